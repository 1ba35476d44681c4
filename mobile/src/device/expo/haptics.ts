import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../adapters';

export const haptics: Haptics = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => void notificationAsync(NotificationFeedbackType.Error),
  notifySelection: () => void selectionAsync(),
};
