import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useLocale } from '../hooks/useLocale';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocale();

  return (
    <Screen>
      <StateMessage
        icon="construct-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
