import { fakeDevice } from '../fakeDevice';

export async function setStringAsync(text) {
  fakeDevice.clipboardText = text;
  return true;
}
