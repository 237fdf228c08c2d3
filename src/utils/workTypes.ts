import type { PartCategory, Purpose, RepairType, WorkCategory } from '../services/generated';
import { zPartCategory, zPurpose, zRepairType } from '../services/generated/zod.gen';

export const PURPOSES: Purpose[] = zPurpose.options;
/** Both lists end with `other`. */
export const PART_CATEGORIES: PartCategory[] = zPartCategory.options;
export const REPAIR_TYPES: RepairType[] = zRepairType.options;

/** Returns the purpose that covers `category`. `other` counts as a repair. */
export function getCategoryPurpose(category: WorkCategory): Purpose {
  if (category === 'inspection' || category === 'oil_change') return category;
  return zRepairType.safeParse(category).success ? 'repair' : 'parts_install';
}
