/** Returns up to two initials of a user's display name, or the first letter of their address. */
export function getProfileInitials({ displayName, email }) {
  const words = displayName ? displayName.split(/\s+/) : [email];
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}
