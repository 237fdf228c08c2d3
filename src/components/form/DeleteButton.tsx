import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useContext } from 'react';

import type { ConfirmationOptions } from '../../adapters/types';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { showSubmitErrorToast } from '../../utils/toast';
import { Button } from '../Button';
import { MarkSavedContext } from './FormScreen';

interface DeleteButtonProps {
  label: string;
  confirmation: Pick<ConfirmationOptions, 'title' | 'message'>;
  mutation: UseMutationResult<unknown, Error, void>;
  /** Runs after the deletion, when leaving the screen no longer asks first. */
  onSuccess: () => void;
}

/** Deletes the subject of the enclosing FormScreen, after a confirmation. */
export function DeleteButton({
  label,
  confirmation,
  mutation,
  onSuccess,
}: DeleteButtonProps): ReactNode {
  const { t } = useLocale();
  const { requestConfirmation } = useAdapters();
  const isOnline = useIsOnline();
  const markSaved = useContext(MarkSavedContext);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...confirmation,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    mutation.mutate(undefined, {
      onSuccess() {
        markSaved();
        onSuccess();
      },
      onError: showSubmitErrorToast,
    });
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={label}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}
