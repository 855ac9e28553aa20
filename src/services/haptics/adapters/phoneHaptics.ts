import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../haptics';

export const phoneHaptics: Haptics = {
  play(cue) {
    const playing = cue === 'dawn' ? impactAsync(ImpactFeedbackStyle.Medium) : selectionAsync();
    // Some devices have no motor.
    playing.catch(() => undefined);
  },
};
