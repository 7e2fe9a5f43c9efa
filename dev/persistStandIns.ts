import type { StoreApi } from 'zustand/vanilla';

import type { DevServices } from './devServices';

/** Keeps the `state` of each stand-in across restarts, as the device that it stands for would. */
export async function persistStandIns(services: DevServices): Promise<void> {
  for (const [name, service] of Object.entries(services)) {
    const { state } = service as { state?: StoreApi<object> };
    if (state === undefined) continue;

    const key = `dev/${name}`;
    const savedText = new Map(await services.storage.multiGet([key])).get(key);
    if (savedText) state.setState(JSON.parse(savedText));

    const saveState = (): Promise<void> =>
      services.storage.multiSet([[key, JSON.stringify(state.getState())]]);
    await saveState();
    state.subscribe(saveState);
  }
}
