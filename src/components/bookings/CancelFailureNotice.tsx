import type { ReactNode } from 'react';

import { useLinks } from '../../hooks/useLinks';
import { useLocale } from '../../hooks/useLocale';
import { getSubmitErrorMessage, isRefusal } from '../../services/apiError';
import { Notice } from '../Notice';

interface CancelFailureNoticeProps {
  error: Error | null;
  shopPhone: string;
}

/** Says why a cancellation failed, with a Call button when it is too late for the app. */
export function CancelFailureNotice({ error, shopPhone }: CancelFailureNoticeProps): ReactNode {
  const { t } = useLocale();
  const { dialPhone } = useLinks();

  if (!error) return null;
  const callAction = { label: t('common.call'), onPress: () => dialPhone(shopPhone) };
  return (
    <Notice
      tone="danger"
      message={getSubmitErrorMessage(error)}
      action={isRefusal(error, 'cancellation_too_late') ? callAction : undefined}
    />
  );
}
