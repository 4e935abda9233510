import { fakeDevice } from './fakeDevice';

/** Android's native date or time dialog, in which the user picks `fakeDevice.androidPickerDate`. */
export function createAndroidPicker(action) {
  return {
    open: async () => ({ action, timestamp: fakeDevice.androidPickerDate.getTime(), utcOffset: 0 }),
  };
}
