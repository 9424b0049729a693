import * as Haptics from 'expo-haptics';

export type Touch = 'tick' | 'light' | 'medium' | 'heavy' | 'success' | 'warning';

const TOUCHES: Record<Touch, () => Promise<void>> = {
  tick: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** A device without a motor stays still, which is no fault. */
export function haptic(touch: Touch): void {
  TOUCHES[touch]().catch(() => undefined);
}
