import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import {
  parseValue,
  putValue,
  parseValidItems,
  serializeValue,
  type StoredValue,
  type ValueWrite,
} from './storedValue';
import type { Clock } from '../../services/clock/clock';
import type { KeyValueStorage } from '../../services/storage/keyValueStorage';

export const QUARANTINE_KEY_PREFIX = 'quarantine/';

export interface StoreDependencies {
  storage: KeyValueStorage;
  clock: Pick<Clock, 'getNow'>;
}

export interface Transaction {
  read<Value>(storedValue: StoredValue<Value>): Promise<Value>;
  readAll<Value>(storedValues: readonly StoredValue<Value>[]): Promise<Value[]>;
  /** Stores all of `writes` or none. */
  write(writes: readonly ValueWrite[]): Promise<void>;
}

interface ValueStoreState {
  /** The values that have been loaded, by key. */
  cache: Record<string, unknown>;
  /** The unreadable values that storage had no room to quarantine, by key. Each transaction retries them. */
  deferredQuarantines: Record<string, StoredValue<unknown>>;
}

/** Runs before the unreadable value of `key` is removed, so an interrupted quarantine runs it again. */
type QuarantineHandler = (transaction: Transaction, key: string) => Promise<void>;

/** One namespace of AsyncStorage, with validated values, serial transactions and an observable cache. */
export class ValueStore {
  readonly state = createStore<ValueStoreState>(() => ({ cache: {}, deferredQuarantines: {} }));

  private readonly mutex = new Mutex();
  private readonly storage: KeyValueStorage;
  private readonly clock: StoreDependencies['clock'];
  private readonly keyPrefix: string;
  private readonly onQuarantine: QuarantineHandler | undefined;
  private readonly transaction: Transaction = {
    read: async (storedValue) => this.resolveValue(storedValue, await this.readTexts([storedValue])),
    readAll: (storedValues) => this.readValues(storedValues),
    write: (writes) => this.writeValues(writes),
  };

  constructor({ storage, clock }: StoreDependencies, namespace: string, onQuarantine?: QuarantineHandler) {
    this.storage = storage;
    this.clock = clock;
    this.keyPrefix = `dayring/${namespace}/`;
    this.onQuarantine = onQuarantine;
  }

  /** Returns the cached value, or undefined when it has not been loaded. */
  get<Value>({ key }: StoredValue<Value>): Value | undefined {
    return this.state.getState().cache[key] as Value | undefined;
  }

  /** Puts `storedValues` into the cache, where later writes keep them current. */
  async load(storedValues: readonly StoredValue<unknown>[]): Promise<void> {
    const missingValues = storedValues.filter((storedValue) => this.get(storedValue) === undefined);
    if (missingValues.length === 0) return;

    await this.transact(async (transaction) => {
      const values = await transaction.readAll(missingValues);
      this.updateCache(missingValues.map(({ key }, index) => ({ key, value: values[index] })));
    });
  }

  read<Value>(storedValue: StoredValue<Value>): Promise<Value> {
    return this.transact((transaction) => transaction.read(storedValue));
  }

  write<Value>(storedValue: StoredValue<Value>, value: NoInfer<Value>): Promise<void> {
    return this.update(storedValue, () => value);
  }

  update<Value>(storedValue: StoredValue<Value>, getNext: (value: Value) => Value): Promise<void> {
    return this.transact(async (transaction) => {
      const value = await transaction.read(storedValue);
      await transaction.write([putValue(storedValue, getNext(value))]);
    });
  }

  /** Runs `operation` with exclusive access. It must use `transaction`, not this store's methods. */
  async transact<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      await this.retryQuarantines();
      return await operation(this.transaction);
    } finally {
      this.mutex.release();
    }
  }

  /** Lists the namespace's keys. Its cost grows with the diary, so start-up and logging never call it. */
  async listKeys(): Promise<string[]> {
    const storageKeys = await this.storage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(this.keyPrefix))
      .map((storageKey) => storageKey.slice(this.keyPrefix.length));
  }

  /** Copies the quarantined texts into `target`, unchanged. */
  async copyQuarantineTo(target: ValueStore): Promise<void> {
    for (const key of await this.listKeys()) {
      if (!key.startsWith(QUARANTINE_KEY_PREFIX)) continue;
      const [pair] = await this.storage.multiGet([this.keyPrefix + key]);
      await this.storage.multiSet([[target.keyPrefix + key, pair?.[1] ?? '']]);
    }
  }

  /** Removes every value of the namespace, quarantined ones included. */
  erase(): Promise<void> {
    return this.transact(async () => {
      const keys = await this.listKeys();
      if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
      this.state.setState({ cache: {}, deferredQuarantines: {} });
    });
  }

  private async readValues<Value>(storedValues: readonly StoredValue<Value>[]): Promise<Value[]> {
    const texts = await this.readTexts(storedValues);
    const values: Value[] = [];
    // One at a time, since a quarantine reads and writes other values.
    for (const storedValue of storedValues) values.push(await this.resolveValue(storedValue, texts));
    return values;
  }

  private async readTexts(
    storedValues: readonly StoredValue<unknown>[],
  ): Promise<Map<string, string | null>> {
    const storageKeys = storedValues
      .filter((storedValue) => this.get(storedValue) === undefined)
      .map(({ key }) => this.keyPrefix + key);
    return new Map(storageKeys.length > 0 ? await this.storage.multiGet(storageKeys) : []);
  }

  private async resolveValue<Value>(
    storedValue: StoredValue<Value>,
    textsByStorageKey: Map<string, string | null>,
  ): Promise<Value> {
    const cachedValue = this.get(storedValue);
    if (cachedValue !== undefined) return cachedValue;

    return this.parseText(storedValue, textsByStorageKey.get(this.keyPrefix + storedValue.key));
  }

  /** Quarantines an unreadable `text`, and returns the value that replaces it. */
  private async parseText<Value>(
    storedValue: StoredValue<Value>,
    text: string | null = null,
  ): Promise<Value> {
    if (text === null) return storedValue.defaultValue;

    const value = parseValue(text, storedValue.schema);
    if (value !== undefined) return value;

    const recoveredValue = await this.recoverValue(storedValue, text);
    try {
      await this.quarantineText(storedValue.key, text, recoveredValue);
    } catch (error) {
      // With full storage the value must still open for reading.
      console.warn(`Quarantining key "${storedValue.key}" failed`, error);
      this.state.setState(({ deferredQuarantines }) => ({
        deferredQuarantines: { ...deferredQuarantines, [storedValue.key]: storedValue },
      }));
    }
    return recoveredValue ?? storedValue.defaultValue;
  }

  /** Returns the replica, or else the readable items of `text`, or else undefined. */
  private async recoverValue<Value>(
    { replica, itemSchema }: StoredValue<Value>,
    text: string,
  ): Promise<Value | undefined> {
    const replicaValue = replica && (await this.transaction.read(replica));
    return replicaValue ?? (itemSchema && (parseValidItems(text, itemSchema) as Value | undefined));
  }

  /** Sets `text` aside, and stores `recoveredValue` in its place. */
  private async quarantineText(key: string, text: string, recoveredValue: unknown): Promise<void> {
    await this.storage.multiSet([
      [`${this.keyPrefix}${QUARANTINE_KEY_PREFIX}${key}/${this.clock.getNow()}`, text],
    ]);
    await this.onQuarantine?.(this.transaction, key);

    if (recoveredValue === undefined) await this.storage.multiRemove([this.keyPrefix + key]);
    else await this.writeValues([{ key, value: recoveredValue }]);
  }

  private async retryQuarantines(): Promise<void> {
    const storedValues = Object.values(this.state.getState().deferredQuarantines);
    if (storedValues.length === 0) return;
    const texts = new Map(await this.storage.multiGet(storedValues.map(({ key }) => this.keyPrefix + key)));
    this.state.setState({ deferredQuarantines: {} });
    for (const storedValue of storedValues)
      await this.parseText(storedValue, texts.get(this.keyPrefix + storedValue.key));
  }

  private async writeValues(writes: readonly ValueWrite[]): Promise<void> {
    // AsyncStorage rejects an empty `multiSet`.
    if (writes.length === 0) return;
    const [deferredKey] = Object.keys(this.state.getState().deferredQuarantines);
    if (deferredKey !== undefined)
      throw new Error(`Unreadable key "${deferredKey}" must be quarantined before any write`);
    await this.storage.multiSet(
      writes.map(({ key, value }) => [this.keyPrefix + key, serializeValue(value)]),
    );
    this.updateCache(writes.filter(({ key }) => key in this.state.getState().cache));
  }

  private updateCache(writes: readonly ValueWrite[]): void {
    if (writes.length === 0) return;
    const values = Object.fromEntries(writes.map(({ key, value }) => [key, value]));
    this.state.setState(({ cache }) => ({ cache: { ...cache, ...values } }));
  }
}
