import { distance } from 'fastest-levenshtein';
import minBy from 'lodash/minBy';

import { searchDocuments } from './searchDocuments';
import { LEXEME_PATTERN } from './tokenizer';
import { normalizeText } from '../../domain/text';

// Only words are corrected. A number one edit away is another size or dose.
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,}$/;
const MAX_EDIT_COUNT = 2;

function correctWord(word, savedWords) {
  if (savedWords.some((savedWord) => savedWord.startsWith(word))) return word;
  const maxEditCount = Math.min(MAX_EDIT_COUNT, word.length - 2);
  const candidates = savedWords.filter(
    (savedWord) =>
      Math.abs(savedWord.length - word.length) <= maxEditCount &&
      distance(word, savedWord) <= maxEditCount,
  );
  return minBy(candidates, (candidate) => distance(word, candidate)) ?? word;
}

/** Returns `query` with each unknown word replaced by a near one, or null if that finds nothing. */
export function suggestQuery(query, documents, vocabulary) {
  const savedWords = [...vocabulary].filter((token) => CORRECTABLE_WORD_PATTERN.test(token));
  const suggestion = query.replace(LEXEME_PATTERN, (lexeme) => {
    const word = normalizeText(lexeme);
    return CORRECTABLE_WORD_PATTERN.test(word) ? correctWord(word, savedWords) : lexeme;
  });
  return searchDocuments(documents, suggestion).length > 0 ? suggestion : null;
}
