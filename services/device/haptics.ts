import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { Feel } from '..';

const PLAYERS: Record<Feel, () => Promise<void>> = {
  select: selectionAsync,
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(feel: Feel): void {
  // A phone with no haptic motor rejects, and there is nothing to tell the user.
  PLAYERS[feel]().catch(() => undefined);
}
