import {
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

const HAPTIC_EFFECTS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  impact: () => impactAsync(),
  selection: () => selectionAsync(),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibration motor rejects, which must not fail the user's action.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
