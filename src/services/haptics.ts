import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { reportError } from './reportError';
import type { Haptics } from './Services';

/** A failed haptic is only logged, so that it never interrupts the action that it accompanies. */
export const haptics: Haptics = {
  playSelection() {
    selectionAsync().catch(reportError);
  },

  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
  },
};
