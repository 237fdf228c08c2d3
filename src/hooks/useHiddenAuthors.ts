import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type HiddenAuthor,
  hideAuthor,
  listHiddenAuthors,
  unhideAuthor,
} from '../services/generated';
import { ACCOUNT_SCOPE, queryClient } from '../services/queryClient';
import { showSubmitErrorToast, showSuccessToast } from '../utils/toast';
import { useAccountQueryKey } from './useAccountQueryKey';
import { useLocale } from './useLocale';

export function useHiddenAuthors(): UseQueryResult<HiddenAuthor[]> {
  return useQuery({
    queryKey: useAccountQueryKey('hiddenAuthors'),
    queryFn: async ({ signal }) => (await listHiddenAuthors({ signal })).items,
  });
}

/** Hides or unhides an author's reviews, and reports the outcome in a toast. */
export function useAuthorVisibilityChange(
  visibility: 'hidden' | 'unhidden',
): UseMutationResult<unknown, Error, HiddenAuthor> {
  const { t } = useLocale();
  const sendChange = visibility === 'hidden' ? hideAuthor : unhideAuthor;

  return useMutation({
    mutationFn: ({ id }) => sendChange({ path: { id } }),
    onSuccess(_, { displayName }) {
      showSuccessToast(t(`reviews.hiddenAuthors.${visibility}`, { author: displayName }));
      for (const kind of ['reviews', 'hiddenAuthors']) {
        void queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE, kind] });
      }
    },
    onError: (error) => showSubmitErrorToast(error),
  });
}
