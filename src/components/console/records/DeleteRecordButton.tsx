import type { ReactNode } from 'react';

import { useLocale } from '../../../hooks/useLocale';
import { useOpenConsole } from '../../../hooks/useOpenConsole';
import { useDeleteWorkRecord } from '../../../hooks/useShopConsole';
import { showSuccessToast } from '../../../utils/toast';
import { DeleteButton } from '../../form/DeleteButton';

export function DeleteRecordButton({ recordId }: { recordId: string }): ReactNode {
  const { t } = useLocale();
  const openConsole = useOpenConsole();
  const deleteMutation = useDeleteWorkRecord(recordId);

  function showRemainingRecords(): void {
    showSuccessToast(t('console.records.deleted'));
    openConsole({ segment: 'records' });
  }

  return (
    <DeleteButton
      label={t('console.records.delete')}
      confirmation={{
        title: t('console.records.deleteTitle'),
        message: t('console.records.deleteMessage'),
      }}
      mutation={deleteMutation}
      onSuccess={showRemainingRecords}
    />
  );
}
