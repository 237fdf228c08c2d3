import type { ReactNode } from 'react';

import { useLocale } from '../hooks/useLocale';
import { getLoadErrorMessage, RefusalError } from '../services/apiError';
import { Notice } from './Notice';
import { StateMessage } from './StateMessage';

interface LoadFailureProps {
  /** Null when the load is waiting for a connection. */
  error: Error | null;
  onRetry: () => unknown;
  /** For one section of a screen, or the foot of a list. */
  isInline?: boolean;
}

export function LoadFailure({ error, onRetry, isInline }: LoadFailureProps): ReactNode {
  const { t } = useLocale();

  if (!error) {
    const offline = { icon: 'cloud-offline-outline', message: t('common.offlineMessage') } as const;
    return isInline ? (
      <Notice tone="neutral" {...offline} />
    ) : (
      <StateMessage title={t('common.offlineTitle')} {...offline} />
    );
  }

  const retry = { label: t('common.retry'), onPress: () => void onRetry() };
  if (isInline) return <Notice tone="danger" message={getLoadErrorMessage(error)} action={retry} />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      title={getLoadErrorMessage(error)}
      message={error instanceof RefusalError ? undefined : t('common.loadFailedHint')}
      action={retry}
    />
  );
}
