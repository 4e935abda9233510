import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export const isCameraSupported = Platform.OS !== 'web';

function listUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

export async function requestCameraPermission() {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

export async function takePhoto() {
  return listUris(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** Sets no selection limit, because Android would drop the excess without telling anyone. */
export async function pickImages() {
  return listUris(
    await ImagePicker.launchImageLibraryAsync({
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
