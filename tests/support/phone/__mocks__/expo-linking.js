import { fakeDevice } from '../fakeDevice';

export async function openURL(url) {
  if (!fakeDevice.canOpenUrls) throw new Error(`Unable to open URL: ${url}`);
  fakeDevice.openedUrls.push(url);
  return true;
}

export const openSettings = () => openURL('app-settings:');
