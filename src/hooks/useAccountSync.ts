import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useUser } from '../stores/sessionStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useUpdateAccount, useUserRefresh } from './useAccount';
import { useLocale } from './useLocale';
import { usePushRegistration } from './usePushRegistration';

/**
 * Sends the phone's language, area and push token to the server when they differ from the account's.
 * Each refresh of the user compares them again, which also retries a failed update.
 */
export function useAccountSync(): void {
  const user = useUser();
  const { language } = useLocale();
  const { pushGateway } = useAdapters();
  const { requestPush } = usePushRegistration();
  const { mutate: updateAccount } = useUpdateAccount();
  const defaultAreaId = useSettingsStore((state) => state.area?.id);
  const refreshedAt = useUserRefresh().dataUpdatedAt;
  const registerDevice = useEffectEvent(requestPush);
  const isSynced = user?.language === language && user.defaultAreaId === defaultAreaId;
  const isStaff = user?.role === 'shop_staff';

  useEffect(() => {
    if (!isSynced) updateAccount({ language, defaultAreaId });
  }, [isSynced, language, defaultAreaId, refreshedAt, updateAccount]);

  useEffect(() => {
    void pushGateway.getPermission().then((permission) => {
      if (permission === 'granted') void registerDevice();
    });
  }, [pushGateway, refreshedAt]);

  // Staff need pushes at once. Owners are asked when they save a vehicle or book.
  useEffect(() => {
    if (isStaff) void registerDevice();
  }, [isStaff]);
}
