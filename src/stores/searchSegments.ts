import type { Purpose, WorkCategory } from '../services/generated';
import {
  fromJobFilter,
  getPurposeCategory,
  type Job,
  toJob,
  toJobFilter,
} from '../utils/workTypes';
import type { SearchSegment, SearchState } from './searchStore';

function getSearchedJob(search: SearchState): Job {
  const { segment, shopJob, workRecordCategory, couponPurpose } = search;
  if (segment === 'coupons') return { service: couponPurpose };
  if (segment === 'workRecords') return toJob(workRecordCategory);
  return fromJobFilter(shopJob);
}

/** Returns `previousCategory` if it belongs to `service`, and otherwise the service's only category. */
function getCategoryForService(
  service: Purpose,
  previousCategory: WorkCategory | undefined,
): WorkCategory | undefined {
  return toJob(previousCategory).service === service
    ? previousCategory
    : getPurposeCategory(service);
}

/** Returns the changes that show `segment` for the job of the current segment, if that has one. */
export function getSegmentChanges(
  search: SearchState,
  segment: SearchSegment,
): Partial<SearchState> {
  const { service, category } = getSearchedJob(search);
  if (!service) return { segment };

  if (segment === 'coupons') return { segment, couponPurpose: service };
  if (segment === 'workRecords') {
    const workRecordCategory =
      category ?? getCategoryForService(service, search.workRecordCategory);
    return { segment, workRecordCategory };
  }
  const keepsShopJob = !category && search.shopJob.purpose === service;
  return { segment, shopJob: keepsShopJob ? search.shopJob : toJobFilter({ service, category }) };
}
