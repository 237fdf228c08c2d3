import type { PartCategory, Purpose, RepairType, WorkCategory } from '../services/generated';
import { zPartCategory, zPurpose, zRepairType } from '../services/generated/zod.gen';

/** The job that a shop must offer. */
export interface JobFilter {
  purpose?: Purpose;
  partCategory?: PartCategory;
  repairType?: RepairType;
}

export const ALL_PURPOSES: Purpose[] = zPurpose.options;
/** Both lists end with `other`. */
export const ALL_PART_CATEGORIES: PartCategory[] = zPartCategory.options;
export const ALL_REPAIR_TYPES: RepairType[] = zRepairType.options;

/** Returns the purpose that covers `category`. `other` counts as a repair. */
export function getCategoryPurpose(category: WorkCategory): Purpose {
  if (category === 'inspection' || category === 'oil_change') return category;
  return zRepairType.safeParse(category).success ? 'repair' : 'parts_install';
}
