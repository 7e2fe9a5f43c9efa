import type { ActivityHistory } from '@dayring/core/health/activity';
import { type HealthSample, SAMPLE_KINDS } from '@dayring/core/health/healthSample';
import { listDates } from '@dayring/core/time/localDate';
import type { Clock } from '@dayring/mobile/src/services/clock/clock';
import type { Health, HealthAccess } from '@dayring/mobile/src/services/health/health';
import { omit, pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSampleActivity } from './sampleData/sampleActivity';

interface FakeHealthState extends HealthAccess {
  /** Null reports sample activity that follows the clock. */
  activity: ActivityHistory | null;
  /** What the app has written, by sample id. */
  samples: Record<string, HealthSample>;
  /** While true, every read and write rejects. */
  isFailing: boolean;
}

export interface FakeHealth extends Health {
  state: StoreApi<FakeHealthState>;
}

/** Grants a first request. Like Health Connect, it rejects the deletion of a sample that it lacks. */
export function createFakeHealth(clock: Clock): FakeHealth {
  const state = createStore<FakeHealthState>(() => ({
    status: 'undetermined',
    writableKinds: [...SAMPLE_KINDS],
    activity: null,
    samples: {},
    isFailing: false,
  }));

  function requireAccess(): FakeHealthState {
    const { status, isFailing } = state.getState();
    if (status !== 'granted') throw new Error(`Health access must be "granted", but is "${status}"`);
    if (isFailing) throw new Error('The health store is set to fail');
    return state.getState();
  }

  return {
    state,
    platform: 'healthKit',
    openSettings: async () => undefined,

    async getAccess() {
      const { status, writableKinds } = state.getState();
      return { status, writableKinds: status === 'granted' ? writableKinds : [] };
    },

    async requestAccess() {
      if (state.getState().status === 'undetermined') state.setState({ status: 'granted' });
    },

    async readActivity(startDate, endDate) {
      const dates = listDates(startDate, endDate);
      return pick(requireAccess().activity ?? createSampleActivity(dates, clock.getNow()), dates);
    },

    async saveSample(sample) {
      const { samples } = requireAccess();
      const storedVersion = samples[sample.id]?.version ?? -1;
      if (sample.version > storedVersion) state.setState({ samples: { ...samples, [sample.id]: sample } });
    },

    async deleteSample({ id }) {
      const { samples } = requireAccess();
      if (!(id in samples)) throw new Error(`No sample has the id "${id}"`);
      state.setState({ samples: omit(samples, [id]) });
    },
  };
}
