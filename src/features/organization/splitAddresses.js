import uniq from 'lodash/uniq';

/** Splits a pasted list into candidate addresses, without display names such as "Sam <…>". */
export function splitAddresses(text) {
  const entries = text
    .toLowerCase()
    .replace(/"[^"@]*"/g, '')
    .split(/[\n,;]/);
  return uniq(
    entries.flatMap((entry) => entry.match(/[^\s<>()"]+@[^\s<>()"]+/g) ?? entry.trim()),
  ).filter(Boolean);
}
