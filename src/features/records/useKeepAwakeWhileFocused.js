import { useFocusEffect } from '@react-navigation/native';

import { acquireWakeLock } from '../../services/device/keepAwake';

/** Keeps the screen on only while the calling screen is in front. */
export function useKeepAwakeWhileFocused() {
  useFocusEffect(acquireWakeLock);
}
