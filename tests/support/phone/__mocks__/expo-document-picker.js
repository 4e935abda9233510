import { assertNoModalPresented, fakeDevice } from '../fakeDevice';

export async function getDocumentAsync() {
  assertNoModalPresented();
  const { name, bytes } = fakeDevice.pickedDocument;
  const uri = `file:///cache/DocumentPicker/${name}`;
  fakeDevice.files.set(uri, new Uint8Array(bytes));
  return { canceled: false, assets: [{ name, uri, size: bytes.length }] };
}
