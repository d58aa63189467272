import * as Haptics from 'expo-haptics';

type Feedback = 'press' | 'selection' | 'success';

const PLAYERS: Record<Feedback, () => Promise<void>> = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function haptic(feedback: Feedback): void {
  // A device without a vibrator rejects, and the press must still count.
  PLAYERS[feedback]().catch(() => undefined);
}
