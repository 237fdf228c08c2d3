import { getSubmitErrorMessage } from '../services/apiError';
import type { LeadDays } from '../services/generated';
import { useUser } from '../stores/sessionStore';
import { showErrorToast } from '../utils/toast';
import { useUpdateAccount } from './useAccount';
import { usePushRegistration } from './usePushRegistration';

interface ReminderSettings {
  isEnabled: boolean;
  selectedLeadDays: LeadDays[];
  setEnabled(isEnabled: boolean): void;
  setLeadDaysSelected(leadDays: LeadDays, isSelected: boolean): void;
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
    accountUpdate
      .mutateAsync({ remindersEnabled, reminderLeadDays })
      .catch((error) => showErrorToast(getSubmitErrorMessage(error)));
  }

  return {
    isEnabled,
    selectedLeadDays,
    setEnabled(remindersEnabled) {
      saveSettings(remindersEnabled, selectedLeadDays);
      if (remindersEnabled) void requestPush();
    },
    setLeadDaysSelected(leadDays, isSelected) {
      const otherLeadDays = selectedLeadDays.filter((value) => value !== leadDays);
      saveSettings(isEnabled, isSelected ? [...otherLeadDays, leadDays] : otherLeadDays);
    },
  };
}
