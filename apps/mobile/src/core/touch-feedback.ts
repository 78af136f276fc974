import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone without a motor rejects these, which is no reason to stop.
const ignore = (): void => undefined;

export function feelLongPress(): void {
  impactAsync().catch(ignore);
}

export function feelSaved(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
