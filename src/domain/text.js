import deburr from 'lodash/deburr.js';

/** Lower-cases `text` and removes its accents, for sorting and matching. */
export function normalizeText(text) {
  return deburr(text.normalize('NFD')).toLowerCase();
}

/** Returns whether every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesFilter(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Shortens `text` to `maxLength` UTF-16 units, ellipsis included, keeping surrogate pairs whole. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${prefix.trimEnd()}…`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the message for a `text` longer than `maxLength`, or null if it fits. */
export function getLengthError(text, maxLength) {
  if (text.length <= maxLength) return null;
  const excess = formatCount(text.length - maxLength, 'character');
  return `${formatNumber(text.length)} of ${formatNumber(maxLength)} characters. Remove ${excess} to save.`;
}
