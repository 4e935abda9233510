import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 600;

export const isCameraSupported = Platform.OS !== 'web';

function listUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

/** iOS delivers the result while the picker is still closing, when no dialog can be presented. */
async function waitForPicker(pendingResult) {
  const result = await pendingResult;
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  return listUris(result);
}

export async function requestCameraPermission() {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

export function takePhoto() {
  return waitForPicker(ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** Sets no selection limit, because Android would drop the excess without telling anyone. */
export function pickImages() {
  return waitForPicker(
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),
  );
}

/** Returns, once, what was picked after Android destroyed the app behind the picker. */
export async function recoverPickedImages() {
  return listUris(await ImagePicker.getPendingResultAsync());
}
