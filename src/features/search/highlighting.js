import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { SEARCHED_COLLECTIONS } from './searchIndex';
import {
  expandLexeme,
  findPhoneNumbers,
  joinTokens,
  LEXEME_PATTERN,
  parseQuery,
} from './tokenizer';
import { getFieldValue } from '../../domain/changes';
import { COLLECTIONS } from '../../domain/collections';
import { normalizeText } from '../../domain/text';

const CONTEXT_LENGTH = 30;
const SNIPPET_LENGTH = 160;

/** Covers the typed prefix where the lexeme is spelled like it, and otherwise the whole lexeme. */
function getLexemeRange(match, { token }) {
  const [lexeme] = match;
  const isSpelledAlike = normalizeText(lexeme.slice(0, token.length)) === token;
  return {
    token,
    start: match.index,
    end: match.index + (isSpelledAlike ? token.length : lexeme.length),
  };
}

/** Returns the `{ start, end, token }` of each match of `query` in `text`, in order. */
function findMatchRanges(text, query) {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    const start = text.indexOf(query);
    return start === -1 ? [] : [{ token: query, start, end: start + query.length }];
  }

  const lexemeRanges = [...text.matchAll(LEXEME_PATTERN)].flatMap((match) => {
    const tokens = joinTokens(expandLexeme(match[0]));
    return terms
      .filter(({ needle }) => tokens.includes(needle))
      .map((term) => getLexemeRange(match, term));
  });
  const phoneRanges = findPhoneNumbers(text).flatMap(({ digits, start, end }) =>
    terms
      .filter(({ phoneDigits }) => phoneDigits && digits.includes(phoneDigits))
      .map(({ token }) => ({ token, start, end })),
  );
  return sortBy([...phoneRanges, ...lexemeRanges], 'start');
}

/** Splits `text` into `{ text, isMatch }` segments. */
export function splitByMatches(text, query) {
  const segments = [];
  let index = 0;
  for (const { start, end } of findMatchRanges(text, query)) {
    const matchStart = Math.max(start, index);
    segments.push(
      { text: text.slice(index, matchStart), isMatch: false },
      { text: text.slice(matchStart, end), isMatch: true },
    );
    index = Math.max(end, index);
  }
  segments.push({ text: text.slice(index), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

function cropAroundIndex(line, index) {
  const start = index > CONTEXT_LENGTH ? line.lastIndexOf(' ', index - CONTEXT_LENGTH / 2) + 1 : 0;
  return (start > 0 ? '…' : '') + line.slice(start, start + SNIPPET_LENGTH);
}

/** Returns `{ field, label, text }` for the line outside the title that matches best, or null. */
export function findSnippet(collection, record, query) {
  const { titleFields } = SEARCHED_COLLECTIONS[collection];
  const lines = Object.entries(COLLECTIONS[collection].textFields)
    .filter(([field]) => !titleFields.includes(field))
    .flatMap(([field, { label }]) =>
      (getFieldValue(record, field) ?? '')
        .split('\n')
        .map((line) => ({ field, label, line, ranges: findMatchRanges(line, query) })),
    );

  const best = maxBy(lines, ({ ranges }) => uniqBy(ranges, 'token').length);
  if (!best?.ranges.length) return null;
  return {
    field: best.field,
    label: best.label,
    text: cropAroundIndex(best.line, best.ranges[0].start),
  };
}
