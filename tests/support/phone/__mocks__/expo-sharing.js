import { assertNoModalPresented, fakeDevice } from '../fakeDevice';

export async function shareAsync(uri) {
  assertNoModalPresented();
  if (!fakeDevice.files.has(uri)) throw new Error(`${uri} does not exist`);
  fakeDevice.sharedFileUris.push(uri);
}
