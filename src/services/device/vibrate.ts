import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptic } from '../Services';

export function vibrate(haptic: Haptic): Promise<void> {
  // Heavy, to be felt through a glove.
  if (haptic === 'tap') return impactAsync(ImpactFeedbackStyle.Heavy);
  const { Success, Warning } = NotificationFeedbackType;
  return notificationAsync(haptic === 'success' ? Success : Warning);
}
