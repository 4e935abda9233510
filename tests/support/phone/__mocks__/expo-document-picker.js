import { assertNoModalPresented, fakeDevice } from '../fakeDevice';

export async function getDocumentAsync({ copyToCacheDirectory }) {
  assertNoModalPresented();
  const { name, bytes } = fakeDevice.pickedDocument;
  const uri = `${copyToCacheDirectory ? 'file:///cache/DocumentPicker' : 'content://documents'}/${name}`;
  fakeDevice.files.set(uri, new Uint8Array(bytes));
  return { canceled: false, assets: [{ name, uri, size: bytes.length }] };
}
