import { assertNoModalPresented, fakeDevice } from '../fakeDevice';

export const isAvailableAsync = async () => true;

export async function sendSMSAsync(_addresses, text) {
  assertNoModalPresented();
  fakeDevice.composedTexts.push(text);
  return { result: 'unknown' };
}
