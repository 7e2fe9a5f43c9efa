import { chunk, range } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** Lists the chunks of one value. Writing it last makes replacing a value atomic. */
interface Manifest {
  version: number;
  chunkCount: number;
}

// SecureStore can reject a value over 2,048 bytes, and a character takes up to four.
const CHUNK_CHARACTER_COUNT = 500;

// Readable while the phone is locked, for the watch and widgets, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps Firebase's tokens in the iOS keychain or under the Android keystore. */
export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const chunkKeys = listChunkKeys(key, await readManifest(key));
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key, value) {
    const previousManifest = await readManifest(key);
    const version = previousManifest.version + 1;
    const chunks = chunk([...value], CHUNK_CHARACTER_COUNT);
    const manifest: Manifest = { version, chunkCount: chunks.length };

    await Promise.all(
      chunks.map((characters, index) =>
        SecureStore.setItemAsync(getChunkKey(key, version, index), characters.join(''), OPTIONS),
      ),
    );
    await SecureStore.setItemAsync(escapeKey(key), JSON.stringify(manifest), OPTIONS);
    await deleteKeys(listChunkKeys(key, previousManifest));
  },

  async removeItem(key) {
    await deleteKeys([escapeKey(key), ...listChunkKeys(key, await readManifest(key))]);
  },
};

// SecureStore allows only letters, digits, ".", "-" and "_" in a key. Firebase's keys have ":" and "[".
function escapeKey(key: string): string {
  return key.replace(/[^\dA-Za-z-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, version: number, index: number): string {
  return `${escapeKey(key)}.${version}.${index}`;
}

function listChunkKeys(key: string, { version, chunkCount }: Manifest): string[] {
  return range(chunkCount).map((index) => getChunkKey(key, version, index));
}

async function readManifest(key: string): Promise<Manifest> {
  const text = await SecureStore.getItemAsync(escapeKey(key), OPTIONS);
  return text === null ? { version: 0, chunkCount: 0 } : (JSON.parse(text) as Manifest);
}

async function deleteKeys(keys: readonly string[]): Promise<void> {
  await Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
}
