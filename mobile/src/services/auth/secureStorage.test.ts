import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = 'Ёж🍎'.repeat(1500);

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  deleteItemAsync: async (key: string) => void mockItems.delete(key),
  setItemAsync: jest.fn(async (key: string, value: string) => void mockItems.set(key, value)),
}));

beforeEach(() => mockItems.clear());

it('returns null for a key that was never set', async () => {
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
});

it('reads back a long value', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

it('uses only the key characters that SecureStore allows', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

  expect([...mockItems.keys()].join('')).toMatch(/^[\w.-]+$/);
});

it('stores at most 2,048 bytes under one key', async () => {
  await secureStorage.setItem(FIREBASE_KEY, '🍎'.repeat(1500));

  const byteCounts = [...mockItems.values()].map((value) => new TextEncoder().encode(value).length);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(2048);
});

it('keeps the previous value when writing a chunk fails', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'previous');
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keychain is unavailable'));

  await expect(secureStorage.setItem(FIREBASE_KEY, LONG_VALUE)).rejects.toThrow();

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('previous');
});

it('leaves no chunk of a replaced and then removed value', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await secureStorage.setItem(FIREBASE_KEY, 'short');

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(mockItems.size).toBe(0);
});
