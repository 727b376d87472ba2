import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

// Hermes has no global crypto object, which nanoid's default generator needs.
const generateId = customRandom(urlAlphabet, 21, (byteCount) => getRandomValues(new Uint8Array(byteCount)));

export function createRecordId(): string {
  return generateId();
}
