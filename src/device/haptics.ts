import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { type Haptics } from '../services/services';

const FEEDBACK_BY_EVENT = {
  snap: () => selectionAsync(),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playFeedback(event) {
    FEEDBACK_BY_EVENT[event]().catch((error: unknown) => {
      console.warn(`haptic feedback for ${event} failed`, error);
    });
  },
};
