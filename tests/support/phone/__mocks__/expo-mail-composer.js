import { assertNoModalPresented, fakeDevice } from '../fakeDevice';

export const isAvailableAsync = async () => fakeDevice.hasMailAccount;

export async function composeAsync(message) {
  assertNoModalPresented();
  if (!fakeDevice.hasMailAccount) throw new Error('Mail services are not available');
  if (!message.attachments.every((uri) => fakeDevice.files.has(uri))) {
    throw new Error('An attachment is unreadable');
  }
  fakeDevice.composedEmails.push(message);
  return { status: 'sent' };
}
