import { assertNoModalPresented, fakeDevice } from '../fakeDevice';

function buildResult(uris) {
  return uris.length > 0
    ? { canceled: false, assets: uris.map((uri) => ({ uri })) }
    : { canceled: true, assets: null };
}

export const requestCameraPermissionsAsync = async () => ({
  granted: fakeDevice.permissions.camera,
});
export const getPendingResultAsync = async () => buildResult(fakeDevice.pendingImageUris.splice(0));

export async function launchImageLibraryAsync({ selectionLimit }) {
  assertNoModalPresented();
  return buildResult((await fakeDevice.pickedImageUris).slice(0, selectionLimit || undefined));
}

export async function launchCameraAsync() {
  if (!fakeDevice.permissions.camera) throw new Error('Missing camera permission');
  return launchImageLibraryAsync({ selectionLimit: 1 });
}
