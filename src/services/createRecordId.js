import { randomUUID } from 'expo-crypto';

export function createRecordId() {
  return randomUUID();
}
