import { v5 as createNameBasedUuid } from 'uuid';

// Changing this would make an earlier import's records be imported again.
const ID_NAMESPACE = '5f0e7c0a-6c5d-4b0e-9f57-3d1c8a2b7e41';

/** Returns the same id for the same owner and `sourceKey`, so that a repeated import adds nothing. */
function deriveRecordId(ownerId, sourceKey) {
  return createNameBasedUuid(new TextEncoder().encode(`${ownerId}/${sourceKey}`), ID_NAMESPACE);
}

/** Derives ids in a fixed sequence from `sourceKey`, and returns the first that is not `isTaken`. */
export function deriveAvailableId(ownerId, sourceKey, isTaken) {
  let id = deriveRecordId(ownerId, sourceKey);
  while (isTaken(id)) id = deriveRecordId(ownerId, id);
  return id;
}
