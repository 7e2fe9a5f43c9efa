import { ApiError } from '@dayring/core/api/apiError';
import type { Contract } from '@dayring/core/api/contract';
import { restoreDaysContract, setBackupContract, syncDaysContract } from '@dayring/core/sync/syncContracts';
import { putWater } from '@dayring/dev/sync/backupFixture';
import { createInProcessBackupApi } from '@dayring/dev/sync/inProcessBackupApi';
import { createMemoryBackupStore } from '@dayring/dev/sync/memoryBackupStore';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { BackupSettings } from './BackupSettings';
import { RestoreOverlay } from './RestoreOverlay';
import { createTestServices, flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';
import { pressButton } from '../../test/userActions';

async function renderSignedIn() {
  const services = createTestServices();
  const store = createMemoryBackupStore();
  const server = createInProcessBackupApi(store);
  const contracts: Contract[] = [syncDaysContract, restoreDaysContract, setBackupContract];
  for (const contract of contracts)
    services.api.setHandler(contract, (request) => server.call(contract, request));
  return { store, ...(await renderScreen(<BackupSettings />, { services, isSignedIn: true })) };
}

async function switchBackupOff() {
  fireEvent(screen.getByLabelText('Backup'), 'valueChange', false);
  await flushUpdates();
}

describe('the backup in Settings', () => {
  it('leads a signed-out user to sign-in', async () => {
    const { onNavigate } = await renderScreen(<BackupSettings />);

    await pressButton(/Sign in to keep a copy/);

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignIn' }));
  });

  it('shows when the diary was last backed up', async () => {
    await renderSignedIn();

    expect(screen.getByText(/Today, 9:41/)).toBeOnTheScreen();
  });

  it('syncs when the app returns to the foreground', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { diary, store } = await renderSignedIn();
    await act(() => diary.write([putWater('glass', TODAY)]));

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(store.listPartitions().map(({ id }) => id)).toContain(TODAY);
  });

  it('asks to sign in again when the token has expired', async () => {
    const { services } = await renderSignedIn();
    services.api.setHandler(syncDaysContract, () =>
      Promise.reject(new ApiError('unauthenticated', 'expired token')),
    );

    await pressButton(/Everything is backed up/);

    expect(screen.getByText('Sign in again to back up')).toBeOnTheScreen();
  });

  it('names a day that is too large', async () => {
    const { diary } = await renderSignedIn();
    await act(() =>
      diary.write([{ type: 'note', id: 'note', date: TODAY, data: { text: 'x'.repeat(950_000) } }]),
    );

    await pressButton(/Backing up/);

    expect(screen.getByText('Too large to back up: 7 Jan 2027')).toBeOnTheScreen();
  });

  it('keeps the server copy when the user declines to turn backup off', async () => {
    const { store } = await renderSignedIn();
    await switchBackupOff();

    await pressButton('Keep backup');

    expect(store.listPartitions()).not.toEqual([]);
  });

  it('says why backup cannot be turned off offline', async () => {
    const { services } = await renderSignedIn();
    await act(async () => services.network.setOnline(false));
    await switchBackupOff();

    await pressButton('Turn off and delete');

    expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
  });

  it('shares no file for an empty diary', async () => {
    await renderScreen(<BackupSettings />);

    await pressButton(/Export diary/);

    expect(screen.getByText(/Nothing to export/)).toBeOnTheScreen();
  });
});

describe('the restore screen', () => {
  it('offers a retry when the server cannot be reached', async () => {
    await renderScreen(<RestoreOverlay />, { isSignedIn: true, profile: null });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('does not cover a diary that is usable', async () => {
    await renderScreen(<RestoreOverlay />, { isSignedIn: true });

    expect(screen.queryByRole('button')).toBeNull();
  });
});
