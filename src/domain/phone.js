const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const PHONE_PATTERN =
  /^(\(?\+?[\d\s().\-\u2010-\u2015/]+?)(?:[\s,;]*(?:extension|ext|x|#|,)[.:]?\s*(\d{1,8}))?$/i;
// iOS wraps a number copied from Contacts in invisible directional formatting characters.
const DIRECTIONAL_FORMATTING = /[\u200E\u200F\u202A-\u202E]/g;

/** Returns `{ number, extension }` without punctuation, or null if `text` is not a phone number. */
export function parsePhone(text) {
  const match = text.replace(DIRECTIONAL_FORMATTING, '').trim().match(PHONE_PATTERN);
  if (!match) return null;

  const [, formattedNumber, extension = null] = match;
  const digits = formattedNumber.replace(/\D/g, '');
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) return null;
  return { number: formattedNumber.includes('+') ? `+${digits}` : digits, extension };
}

/** Returns the `tel:` URL of a valid phone number. The comma pauses before the extension. */
export function buildPhoneUrl(text) {
  const { number, extension } = parsePhone(text);
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
