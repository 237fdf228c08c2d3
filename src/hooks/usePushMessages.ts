import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { PushMessage } from '../adapters/types';
import { useAdapters } from '../contexts/AdaptersContext';
import { ACCOUNT_SCOPE, queryClient } from '../services/queryClient';
import { useOpenNotification } from './useOpenNotification';

const TOAST_DURATION_MS = 8000;

/** Refreshes the account's data on every push, and opens or announces its subject. */
export function usePushMessages(): void {
  const { pushGateway } = useAdapters();
  const openNotification = useOpenNotification();

  const handleMessage = useEffectEvent(({ title, body, data, wasOpened }: PushMessage) => {
    void queryClient.invalidateQueries({ queryKey: [ACCOUNT_SCOPE] });
    if (wasOpened) {
      openNotification(data);
      return;
    }
    Toast.show({
      type: 'info',
      text1: title,
      text2: body,
      visibilityTime: TOAST_DURATION_MS,
      onPress: () => openNotification(data),
    });
    AccessibilityInfo.announceForAccessibility(title);
  });

  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
}
