import { assertNoModalPresented, fakeDevice } from '../fakeDevice';

export async function printAsync({ html }) {
  assertNoModalPresented();
  fakeDevice.printedPages.push(html);
}

export async function printToFileAsync({ html }) {
  const uri = 'file:///cache/Print/output.pdf';
  fakeDevice.files.set(uri, Buffer.from(html));
  return { uri, base64: Buffer.from(html).toString('base64') };
}
