import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // The call rejects on a device without a haptic engine, which must not fail the user's action.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
