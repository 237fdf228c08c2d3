import type { ReactNode } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { showErrorToast } from '../../utils/toast';
import { Notice } from '../Notice';

/** Renders nothing unless the push permission is denied. */
export function PushDeniedNotice(): ReactNode {
  const { t } = useLocale();
  const { linkOpener } = useAdapters();
  const { permission } = usePushRegistration();

  function openSettings(): void {
    linkOpener.openSettings().catch(() => showErrorToast(t('common.linkFailed')));
  }

  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message={t('notifications.pushDenied')}
      action={{ label: t('notifications.openSettings'), onPress: openSettings }}
    />
  );
}
