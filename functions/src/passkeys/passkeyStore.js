import { hashKey } from '../hashKey.js';

export function getPasskeyReference(firestore, credentialId) {
  return firestore.collection('passkeys').doc(hashKey(credentialId));
}

export async function listPasskeys({ firestore }, { profile }) {
  const snapshot = await firestore.collection('passkeys').where('ownerId', '==', profile.id).get();
  const passkeys = snapshot.docs.map((document) => {
    const { credentialId, name, createdAt, lastUsedAt } = document.data();
    return {
      credentialId,
      name,
      createdAt: createdAt.toMillis(),
      lastUsedAt: lastUsedAt?.toMillis() ?? null,
    };
  });
  return { passkeys: passkeys.sort((first, second) => first.createdAt - second.createdAt) };
}

export async function removePasskey({ firestore }, { input, profile }) {
  const snapshot = await getPasskeyReference(firestore, input.credentialId).get();
  if (snapshot.get('ownerId') === profile.id) await snapshot.ref.delete();
  return {};
}
