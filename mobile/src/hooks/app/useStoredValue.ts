import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useShallow } from 'zustand/shallow';

import { useDiary, useDiarySession } from '../../context/DiaryContext';
import type { StoredValue } from '../../stores/storage/storedValue';
import type { ValueStore } from '../../stores/storage/valueStore';

/** Runs `select` when one of `storedValues` changes, and re-renders when its result differs deeply. */
function useCachedValues<Value, Selection>(
  store: ValueStore,
  storedValues: readonly StoredValue<Value>[],
  select: (values: (Value | undefined)[]) => Selection,
): Selection {
  const getValues = useShallow((source: ValueStore) =>
    storedValues.map((storedValue) => source.get(storedValue)),
  );
  return useSyncExternalStoreWithSelector(
    store.state.subscribe,
    () => getValues(store),
    null,
    select,
    isEqual,
  );
}

/** Selects from values that were loaded when the store was opened. */
export function useLoadedValues<Value, Selection>(
  store: ValueStore,
  storedValues: readonly StoredValue<Value>[],
  select: (values: Value[]) => Selection,
): Selection {
  return useCachedValues(store, storedValues, (values) =>
    select(values.filter((value) => value !== undefined)),
  );
}

/** Loads `storedValues` and selects from them. The result is undefined until all have loaded. */
export function useStoredValues<Value, Selection>(
  store: ValueStore,
  storedValues: readonly StoredValue<Value>[],
  select: (values: Value[]) => Selection,
): Selection | undefined {
  const { showBoundary } = useErrorBoundary();
  const joinedKeys = storedValues.map(({ key }) => key).join();
  const loadValues = useEffectEvent(() => store.load(storedValues).catch(showBoundary));
  useEffect(() => void loadValues(), [store, joinedKeys]);

  return useCachedValues(store, storedValues, (values) =>
    values.every((value) => value !== undefined) ? select(values) : undefined,
  );
}

/** Returns a value that belongs to the current diary and never leaves this phone. */
export function useLocalValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  return useStoredValues(useDiary().values, [storedValue], ([value]) => value);
}

/** Returns a value that belongs to this installation, whoever is signed in. */
export function useDeviceValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  return useStoredValues(useDiarySession().deviceValues, [storedValue], ([value]) => value);
}
