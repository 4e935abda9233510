// Mail programs and Windows cut longer URLs without a warning.
const MAX_URL_LENGTH = 2000;

export const canAttachFiles = false;

/** Resolves to "opened", or to "tooLong" without opening anything. */
async function openComposer(scheme, parameters) {
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  const href = `${scheme}:?${query.join('&')}`;
  if (href.length > MAX_URL_LENGTH) return 'tooLong';
  Object.assign(document.createElement('a'), { href }).click();
  return 'opened';
}

export function composeEmail({ subject, body }) {
  return openComposer('mailto', { subject, body: body.replace(/\r?\n/g, '\r\n') });
}

export function composeSms({ body }) {
  return openComposer('sms', { body });
}
