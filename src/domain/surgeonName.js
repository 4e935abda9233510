const DEFAULT_TITLE = 'Dr.';
const TITLE_PATTERN = /^(?:(?:dr|dra|doctor|prof|professor|mr|mrs|ms|miss|mx)(?:\.\s*|\s+|$))+/i;

function splitTitle(text) {
  const trimmedText = text.trim();
  const title = trimmedText.match(TITLE_PATTERN)?.[0] ?? '';
  return { title: title.trim(), name: trimmedText.slice(title.length) };
}

/** Separates a title typed into either name field from the names. */
export function parseSurgeonName({ firstName, lastName }) {
  const first = splitTitle(firstName);
  const last = splitTitle(lastName);
  // A last name that consists of a title word, such as "Doctor", is a name.
  if (last.name === '') {
    return { title: first.title || DEFAULT_TITLE, firstName: first.name, lastName: last.title };
  }
  const title = first.title || last.title || DEFAULT_TITLE;
  return { title, firstName: first.name, lastName: last.name };
}

/** Returns a name such as "Dr. Lena Ortiz". */
export function formatSurgeonName(surgeon) {
  const { title, firstName, lastName } = parseSurgeonName(surgeon);
  return [title, firstName, lastName].filter(Boolean).join(' ');
}

/** Returns a name such as "Dr. Ortiz". */
export function formatShortSurgeonName(surgeon) {
  const { title, lastName } = parseSurgeonName(surgeon);
  return `${title} ${lastName}`;
}

export function getSurgeonInitials(surgeon) {
  const { firstName, lastName } = parseSurgeonName(surgeon);
  return [firstName, lastName]
    .map(([initial = '']) => initial)
    .join('')
    .toUpperCase();
}
