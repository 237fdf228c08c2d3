import type { PartCategory, Purpose, RepairType, WorkCategory } from '../services/generated';
import { zPartCategory, zPurpose, zRepairType } from '../services/generated/zod.gen';

/** The work that the user is looking for, as far as it is known. */
export interface Job {
  service?: Purpose;
  category?: WorkCategory;
}

/** A job as the parameters of a shop search. */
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

/** Returns undefined for a purpose that has several categories. */
export function getPurposeCategory(purpose: Purpose): WorkCategory | undefined {
  return purpose === 'inspection' || purpose === 'oil_change' ? purpose : undefined;
}

/** `other` can be a part or a repair, so it names no job. */
export function toJob(category: WorkCategory | undefined): Job {
  return category && category !== 'other'
    ? { service: getCategoryPurpose(category), category }
    : {};
}

export function toJobFilter({ service: purpose, category }: Job): JobFilter {
  if (purpose === 'parts_install')
    return { purpose, partCategory: zPartCategory.safeParse(category).data };
  if (purpose === 'repair') return { purpose, repairType: zRepairType.safeParse(category).data };
  return { purpose };
}

export function fromJobFilter({ purpose, partCategory, repairType }: JobFilter): Job {
  return { service: purpose, category: partCategory ?? repairType };
}
