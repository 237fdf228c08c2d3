import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  type Coupon,
  type CouponInput,
  type CouponList,
  type CouponState,
  createCoupon,
  createWorkRecord,
  deleteWorkRecord,
  getCoupon,
  listShopCoupons,
  type Shop,
  type ShopInput,
  updateCoupon,
  updateShop,
  updateWorkRecord,
  type WorkRecord,
  type WorkRecordInput,
} from '../services/generated';
import { zCouponInput } from '../services/generated/zod.gen';
import { ignoreRefusal } from '../services/ignoreRefusal';
import { cursorPagination, queryClient } from '../services/queryClient';
import { useAccountQueryKey } from './useAccountQueryKey';

/** A shop's data is embedded in searches, Home, statistics and bookings, so every query is invalidated. */
function useShopMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation({
    mutationFn,
    // A request that timed out may still have been applied.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useShopCoupons(
  shopId: string,
  state: CouponState,
): UseInfiniteQueryResult<InfiniteData<CouponList>> {
  return useInfiniteQuery({
    queryKey: useAccountQueryKey('shopCoupons', shopId, state),
    queryFn: ({ pageParam, signal }) =>
      listShopCoupons({ path: { id: shopId }, query: { state, cursor: pageParam }, signal }),
    ...cursorPagination,
    meta: { persist: 'always' },
  });
}

export function useSaveShopProfile(id: string): UseMutationResult<Shop, Error, ShopInput> {
  return useShopMutation((body: ShopInput) => updateShop({ path: { id }, body }));
}

/** Creates a record when `id` is undefined. */
export function useSaveWorkRecord(
  id: string | undefined,
): UseMutationResult<WorkRecord, Error, WorkRecordInput> {
  return useShopMutation((body: WorkRecordInput) =>
    id ? updateWorkRecord({ path: { id }, body }) : createWorkRecord({ body }),
  );
}

export function useDeleteWorkRecord(id: string): UseMutationResult<unknown, Error, void> {
  return useShopMutation(() => ignoreRefusal(deleteWorkRecord({ path: { id } }), 'not_found'));
}

/** Creates a coupon when `id` is undefined. */
export function useSaveCoupon(
  id: string | undefined,
): UseMutationResult<Coupon, Error, CouponInput> {
  return useShopMutation((body: CouponInput) =>
    id ? updateCoupon({ path: { id }, body }) : createCoupon({ body }),
  );
}

export function useSetCouponActive(id: string): UseMutationResult<Coupon, Error, boolean> {
  return useShopMutation(async (active: boolean) => {
    // PUT replaces every field, and a cached list may predate a colleague's edit.
    const current = zCouponInput.parse(await getCoupon({ path: { id } }));
    return updateCoupon({ path: { id }, body: { ...current, active } });
  });
}
