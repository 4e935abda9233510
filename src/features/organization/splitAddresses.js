import uniq from 'lodash/uniq';

/** Splits a pasted list into candidate addresses. Names beside an address, as in "Sam <…>", go. */
export function splitAddresses(text) {
  const entries = text
    .toLowerCase()
    .replace(/"[^"@]*"/g, '')
    .split(/[\n,;]/);
  return uniq(
    entries.flatMap((entry) => entry.match(/[^\s<>()"]+@[^\s<>()"]+/g) ?? entry.trim()),
  ).filter(Boolean);
}
