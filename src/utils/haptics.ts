import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from './logError';

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logError);
}

export function playWarningHaptic(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(logError);
}
