import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useLocale } from './useLocale';

/** Asks before the user leaves a screen with unsaved input. Call the returned function once it is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useAdapters();
  const { t } = useLocale();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
