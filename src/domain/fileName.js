import { truncateText } from './text.js';

const MAX_NAME_PART_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\u0000-\u001F\\/:*?"<>|#%[\]{}^`.\s]+/g;

/** Joins `parts`, which may hold users' text, into a name that every file system accepts. */
export function buildFileName(parts, extension) {
  const safeParts = parts.map((part) =>
    truncateText(part.replace(UNSAFE_CHARACTERS, ' ').trim(), MAX_NAME_PART_LENGTH),
  );
  return `${safeParts.filter(Boolean).join(' - ') || 'Scrubfolio'}.${extension}`;
}
