import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { reportError } from '../errorReporting';

export function playLightHaptic() {
  impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
}
