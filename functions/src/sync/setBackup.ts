import { type BackupState, type BackupStore, INITIAL_BACKUP_STATE } from './backupStore';

/** Turning backup off deletes the copy, and turning it on starts a new generation. Idempotent. */
export async function setBackup(store: BackupStore, isOn: boolean): Promise<void> {
  const { generation } = await store.transact(async (transaction) => {
    const state = await transaction.readState();
    if (state.isOn === isOn) return state;

    const nextState: BackupState = {
      ...INITIAL_BACKUP_STATE,
      isOn,
      generation: isOn ? state.generation + 1 : state.generation,
    };
    transaction.writeState(nextState);
    return nextState;
  });

  // The switch is committed first, so no upload can add to a generation while it is being deleted.
  await store.deleteGenerations(isOn ? generation - 1 : generation);
}
