import { attempt, Mutex, union } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';

export const JOURNAL_KEY = 'dayring/journal';

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/** The texts that an unfinished `multiSet` replaces, by key. Null marks a key that did not exist. */
type Journal = Map<string, string | null>;

/**
 * Makes `multiSet` atomic with a rollback journal. On iOS, AsyncStorage writes each value over 1,024
 * characters to a file of its own, so a killed app or a full disk can leave any subset of them stored.
 * Reads see the journal's texts until the next write has put them back, so they need no free space.
 */
export function createJournaledStorage(storage: KeyValueStorage): KeyValueStorage {
  const mutex = new Mutex();
  let loadedJournal: Journal | undefined;

  async function runExclusively<Result>(operation: (journal: Journal) => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      loadedJournal ??= await readJournal(storage);
      return await operation(loadedJournal);
    } finally {
      mutex.release();
    }
  }

  return {
    multiGet: (keys) =>
      runExclusively(async (journal) =>
        (await storage.multiGet(keys)).map(([key, text]) => [
          key,
          journal.has(key) ? (journal.get(key) ?? null) : text,
        ]),
      ),

    getAllKeys: () =>
      runExclusively(async (journal) =>
        union(await storage.getAllKeys(), [...journal.keys()]).filter(
          (key) => key !== JOURNAL_KEY && journal.get(key) !== null,
        ),
      ),

    multiSet: (pairs) =>
      runExclusively(async (journal) => {
        await rollBackWrite(storage, journal);
        for (const [key, text] of await storage.multiGet(pairs.map(([key]) => key))) journal.set(key, text);
        await storage.multiSet([[JOURNAL_KEY, JSON.stringify([...journal])]]);
        await storage.multiSet(pairs);
        await clearJournal(storage, journal);
      }),

    multiRemove: (keys) =>
      runExclusively(async (journal) => {
        await rollBackWrite(storage, journal);
        await storage.multiRemove(keys);
      }),
  };
}

/** An unreadable journal counts as empty. */
async function readJournal(storage: KeyValueStorage): Promise<Journal> {
  const [pair] = await storage.multiGet([JOURNAL_KEY]);
  const [, entries] = attempt(() => journalSchema.parse(JSON.parse(pair?.[1] ?? '[]')));
  return new Map(entries);
}

async function rollBackWrite(storage: KeyValueStorage, journal: Journal): Promise<void> {
  if (journal.size === 0) return;
  const addedKeys = [...journal.keys()].filter((key) => journal.get(key) === null);
  const replacedPairs = [...journal].filter((pair): pair is [string, string] => pair[1] !== null);
  // AsyncStorage rejects an empty list.
  if (addedKeys.length > 0) await storage.multiRemove(addedKeys);
  if (replacedPairs.length > 0) await storage.multiSet(replacedPairs);
  await clearJournal(storage, journal);
}

async function clearJournal(storage: KeyValueStorage, journal: Journal): Promise<void> {
  await storage.multiRemove([JOURNAL_KEY]);
  journal.clear();
}
