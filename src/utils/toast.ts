import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getSubmitErrorMessage } from '../services/apiError';

function showToast(
  type: 'success' | 'error',
  message: string,
  feedback: Haptics.NotificationFeedbackType,
): void {
  Toast.show({ type, text1: message, position: 'bottom' });
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.notificationAsync(feedback);
}

export function showSuccessToast(message: string): void {
  showToast('success', message, Haptics.NotificationFeedbackType.Success);
}

export function showErrorToast(message: string): void {
  showToast('error', message, Haptics.NotificationFeedbackType.Error);
}

export function showSubmitErrorToast(error: unknown): void {
  showErrorToast(getSubmitErrorMessage(error));
}
