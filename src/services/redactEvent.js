const EMAIL_PATTERN = /[^\s@]+@[^\s@]+/g;
const MESSAGE_URL_PATTERN = /\b(mailto|sms|tel):\S+/g;

function redactText(text = '') {
  return text.replace(MESSAGE_URL_PATTERN, '$1:[redacted]').replace(EMAIL_PATTERN, '[email]');
}

/** Removes the parts of a Sentry event that can hold users' text or an e-mail address. */
export function redactEvent({ request: _request, user: _user, extra: _extra, ...event }) {
  if (!event.exception) return event;
  const values = event.exception.values.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return { ...event, exception: { values } };
}
