import { normalizeText } from '../../domain/text';

// Letters and combining marks. Explicit ranges avoid depending on Unicode property escapes.
const LETTER = 'a-z\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u1FFF\\u3040-\\uD7FF';
const SUTURE_SIZE = '(1[0-2]|[1-9])[-–/.]0(?!\\.?\\d)';
const HALF = '(?:(\\d+)(?:[ -]1/2| ?½)|1/2|½)(?!\\d)';
const NUMBER = '\\d+\\.\\d+|\\B\\.\\d+|\\d+';
const WORD = `[${LETTER}][${LETTER}\\d]*(?:[-'’](?!\\d+[-/.]0)[${LETTER}\\d]+)*`;

/** Matches one lexeme: a suture size, a half size, a number or a (hyphenated) word. */
export const LEXEME_PATTERN = new RegExp([SUTURE_SIZE, HALF, NUMBER, WORD].join('|'), 'gi');
const SUTURE_SIZE_PATTERN = new RegExp(`^${SUTURE_SIZE}$`);
const HALF_PATTERN = new RegExp(`^${HALF}$`);
const PHONE_PATTERN = /\d(?:[ ().-]{0,2}\d){6,}/g;

// A suture size starts with a character that no number does, so "2" is never a prefix of "2-0".
const SUTURE_SIZE_MARKER = '~';
const MIN_PHONE_FRAGMENT_LENGTH = 3;
const NATIONAL_NUMBER_LENGTH = 10;

/** Returns a lexeme's canonical tokens: "CT-1" gives ["ct1"], and "C-arm" gives ["c", "arm"]. */
function splitLexeme(lexeme) {
  const sutureSize = lexeme.match(SUTURE_SIZE_PATTERN);
  if (sutureSize) return [`${SUTURE_SIZE_MARKER}${sutureSize[1]}-0`];
  const half = lexeme.match(HALF_PATTERN);
  if (half) return [`${half[1] ?? 0}.5`];
  if (lexeme.startsWith('.')) return [`0${lexeme}`];
  return normalizeText(lexeme)
    .replace(/-(?=\d)/g, '')
    .split(/[-'’]/);
}

/** Returns the tokens under which a lexeme is found: its parts, and their concatenation. */
export function expandLexeme(lexeme) {
  const tokens = splitLexeme(lexeme);
  return tokens.length > 1 ? [...tokens, tokens.join('')] : tokens;
}

export function findPhoneNumbers(text) {
  return [...text.matchAll(PHONE_PATTERN)].map((match) => ({
    digits: match[0].replace(/\D/g, ''),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/**
 * Parses a query into terms. A term's `needle` is found in a string of space-delimited tokens: by
 * prefix, or whole for a size ("3-0", "#10", a single digit).
 */
export function parseQuery(query) {
  const queryWithoutCountryCode = query.replace(/\+\d{1,3}(?=[ (.-]+\d{2})/, '');
  return [...queryWithoutCountryCode.matchAll(LEXEME_PATTERN)].flatMap((match) => {
    const [lexeme] = match;
    const digits = /^[\d.]+$/.test(lexeme) ? lexeme.replace('.', '') : '';
    const phoneDigits =
      digits.length >= MIN_PHONE_FRAGMENT_LENGTH ? digits.slice(-NATIONAL_NUMBER_LENGTH) : null;

    return splitLexeme(lexeme).map((token) => {
      const isSize =
        token.startsWith(SUTURE_SIZE_MARKER) ||
        /^\d$/.test(token) ||
        (digits !== '' && match.input[match.index - 1] === '#');
      return {
        token,
        needle: isSize ? ` ${token} ` : ` ${token}`,
        phoneDigits: isSize ? null : phoneDigits,
      };
    });
  });
}

export function joinTokens(tokens) {
  return ` ${tokens.join(' ')} `;
}
