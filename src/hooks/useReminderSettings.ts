import type { LeadDays } from '../services/generated';
import { useUser } from '../stores/sessionStore';
import { toggleItem } from '../utils/arrays';
import { showSubmitErrorToast } from '../utils/toast';
import { useUpdateAccount } from './useAccount';
import { usePushRegistration } from './usePushRegistration';

interface ReminderSettings {
  isEnabled: boolean;
  selectedLeadDays: LeadDays[];
  setEnabled(isEnabled: boolean): void;
  toggleLeadDays(leadDays: LeadDays): void;
}

/** A change shows at once and is saved in the background. If saving fails, it is undone and reported. */
export function useReminderSettings(): ReminderSettings {
  const user = useUser();
  const accountUpdate = useUpdateAccount();
  const { requestPush } = usePushRegistration();
  const settings = accountUpdate.isPending ? accountUpdate.variables : user;
  const isEnabled = settings?.remindersEnabled ?? false;
  const selectedLeadDays = settings?.reminderLeadDays ?? [];

  function saveSettings(remindersEnabled: boolean, reminderLeadDays: LeadDays[]): void {
    accountUpdate.mutateAsync({ remindersEnabled, reminderLeadDays }).catch(showSubmitErrorToast);
  }

  return {
    isEnabled,
    selectedLeadDays,
    setEnabled(remindersEnabled) {
      saveSettings(remindersEnabled, selectedLeadDays);
      if (remindersEnabled) void requestPush();
    },
    toggleLeadDays: (leadDays) => saveSettings(isEnabled, toggleItem(selectedLeadDays, leadDays)),
  };
}
