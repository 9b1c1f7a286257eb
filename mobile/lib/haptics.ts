import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a motor refuses, which is no reason to fail.
const ignore = (): void => {};

export const haptics = {
  select: (): void => void selectionAsync().catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  error: (): void => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
