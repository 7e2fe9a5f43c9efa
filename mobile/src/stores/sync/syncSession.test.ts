import { ApiError } from '@dayring/core/api/apiError';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeNetwork } from '@dayring/dev/fakeNetwork';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { waitForMicrotasks } from '@dayring/dev/sync/simulatedDevice';
import { noop } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { startSyncSession, type SyncEngineStore } from './syncSession';
import { GUEST_OWNER_ID, openDiarySession } from '../diary/diarySession';

async function startSession() {
  const clock = createStoppedClock('2027-01-07T09:41');
  const network = createFakeNetwork();
  const call = vi.fn().mockRejectedValue(new ApiError('needsConnection', 'timeout'));
  const session = await openDiarySession({ storage: createFakeStorage(), clock });
  const engineStore: SyncEngineStore = createStore(() => ({ engine: null }));
  startSyncSession(
    { api: { call }, clock, network, startTimer: () => noop, getRandom: () => 0 },
    session,
    engineStore,
  );

  async function showDiary(ownerId: string) {
    await session.activateDiary(await session.openDiary(ownerId));
    await waitForMicrotasks();
  }
  return { call, network, showDiary };
}

describe('startSyncSession', () => {
  it("syncs an account's diary as soon as it opens", async () => {
    const { call, showDiary } = await startSession();

    await showDiary('user');

    expect(call).toHaveBeenCalledExactlyOnceWith(
      expect.anything(),
      { cursor: null },
      { expectedUid: 'user' },
    );
  });

  it('sends nothing after sign-out', async () => {
    const { call, network, showDiary } = await startSession();
    await showDiary('user');
    call.mockClear();

    await showDiary(GUEST_OWNER_ID);
    network.setOnline(true);
    await waitForMicrotasks();

    expect(call).not.toHaveBeenCalled();
  });
});
