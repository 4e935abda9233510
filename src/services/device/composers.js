import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';

export const canAttachFiles = true;

// Each function resolves to "opened", or to "unavailable" if the device has no such composer.

export async function composeEmail({ subject, body, attachmentUris }) {
  if (!(await MailComposer.isAvailableAsync())) return 'unavailable';
  await MailComposer.composeAsync({ subject, body, attachments: attachmentUris });
  return 'opened';
}

export async function composeSms({ body }) {
  if (!(await SMS.isAvailableAsync())) return 'unavailable';
  // Android rejects when no default SMS app is set, although it reports SMS as available.
  return SMS.sendSMSAsync([], body).then(
    () => 'opened',
    () => 'unavailable',
  );
}
