import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MESSAGES_BY_REASON = {
  'wrong-code': 'That code isn’t right. Check the latest e-mail and try again.',
  'code-expired': 'That code has expired or was already used. Ask for a new one.',
  'too-many-attempts': 'Too many wrong tries for this code. Ask for a new one.',
  'passkey-failed': 'This device couldn’t use a passkey. Use an e-mailed code.',
  'passkey-unknown': 'That passkey was removed from its account. Use an e-mailed code.',
  'passkey-invalid': 'We couldn’t verify that passkey. Use an e-mailed code.',
  'passkey-other-address': 'That passkey belongs to a different e-mail address.',
  'challenge-expired': 'That took too long. Please try again.',
  'mail-failed': 'We couldn’t send the e-mail. Check the address and try again.',
  'account-deleted': 'This account is being deleted. Try again in an hour to start a new one.',
};

/** Returns the message for an error from a sign-in function or from Firebase Auth. */
export function describeSignInError(error) {
  if (error.reason === 'rate-limited') {
    const delay = formatDistanceStrict(error.details.retryAfterSeconds * 1000, 0, {
      roundingMethod: 'ceil',
    });
    return `Too many tries. Try again in ${delay}.`;
  }
  return (
    MESSAGES_BY_REASON[error.reason] ??
    'We couldn’t reach Scrubfolio. Check your connection and try again.'
  );
}
