import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Dependencies } from '../services/dependencies';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

export const haptics: Dependencies['haptics'] = {
  playFeedback(type) {
    if (type === 'selection') void selectionAsync();
    else void notificationAsync(NOTIFICATION_TYPES[type]);
  },
};
