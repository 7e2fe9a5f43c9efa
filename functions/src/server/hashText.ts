import { createHash } from 'node:crypto';

/** Returns the hexadecimal SHA-256 of `text`, which is valid as a Firestore document id. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
