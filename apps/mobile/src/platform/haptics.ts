import * as Haptics from "expo-haptics";

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // A device without a vibrator rejects; the action that requested feedback is unaffected.
  EFFECTS[effect]().catch(() => undefined);
}
