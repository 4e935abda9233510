import { buildProfile, readActiveProfile } from '../profiles.js';

/**
 * Returns the uid for a verified `email`, creating its profile on first use. The lookup is in
 * `users`, which only the server writes: Firebase Auth lets clients claim an unverified address.
 */
export function findOrCreateAccount({ firestore }, email) {
  const profiles = firestore.collection('users');

  return firestore.runTransaction(async (transaction) => {
    const matches = await transaction.get(profiles.where('email', '==', email).limit(1));
    if (!matches.empty) return matches.docs[0].id;

    const reference = profiles.doc();
    transaction.create(reference, buildProfile(reference.id, email));
    return reference.id;
  });
}

/** Returns the reply that signs the app in as `uid`. Firebase creates the Auth user on first use. */
export async function issueSignInToken({ auth, firestore }, uid) {
  const { email } = await readActiveProfile(firestore, uid);
  return { token: await auth.createCustomToken(uid), email };
}
