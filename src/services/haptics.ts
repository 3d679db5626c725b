import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

/** Each feels different, since the instructor is watching the road. */
const SENSATIONS = {
  lightOn: () => impactAsync(ImpactFeedbackStyle.Heavy),
  lightOff: () => impactAsync(ImpactFeedbackStyle.Light),
  disturbance: () => notificationAsync(NotificationFeedbackType.Success),
  cue: () => notificationAsync(NotificationFeedbackType.Warning),
  linkLost: () => notificationAsync(NotificationFeedbackType.Error),
  mark: () => selectionAsync(),
};

export function buzz(sensation: keyof typeof SENSATIONS) {
  // A device that cannot vibrate is no reason to interrupt a lesson.
  SENSATIONS[sensation]().catch((error: unknown) => console.warn('Haptic feedback failed', error));
}
