import * as Haptics from 'expo-haptics';

export interface HapticsService {
  playImpact(): void;
  playSuccess(): void;
}

// Feedback is optional, so a device without a vibrator must not fail the action.
function ignoreError(): void {}

export const deviceHaptics: HapticsService = {
  playImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
  },
  playSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
};
