import { diaryRecordSchema } from '@dayring/core/records/diaryRecord';
import { getPartitionId } from '@dayring/core/records/partition';
import { attempt } from 'es-toolkit';
import type { CollectionReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  type BackupState,
  type BackupStore,
  INITIAL_BACKUP_STATE,
  type StoredPartition,
} from './backupStore';
import { getUserDocument } from '../server/userDocument';

const recordsSchema = z.array(diaryRecordSchema);

export function createFirestoreBackupStore(firestore: Firestore, uid: string): BackupStore {
  const stateDocument = getUserDocument(firestore, uid).collection('backup').doc('state');
  const generations = getUserDocument(firestore, uid).collection('backupGenerations');
  const getPartitions = (generation: number): CollectionReference =>
    generations.doc(String(generation)).collection('partitions');

  return {
    readState: async () => parseState(await stateDocument.get()),

    transact: (operation) =>
      firestore.runTransaction((transaction) =>
        operation({
          readState: async () => parseState(await transaction.get(stateDocument)),
          async readPartitions(generation, ids) {
            if (ids.length === 0) return [];
            const snapshots = await transaction.getAll(...ids.map((id) => getPartitions(generation).doc(id)));
            return snapshots.filter((snapshot) => snapshot.exists).map(parsePartition);
          },
          writeState(state) {
            transaction.set(stateDocument, state);
          },
          // As one string the records need no index entries and can hold nested arrays.
          writePartition(generation, { id, revision, records }) {
            transaction.set(getPartitions(generation).doc(id), {
              revision,
              recordsJson: JSON.stringify(records),
            });
          },
        }),
      ),

    async *streamPartitions(generation, revision, limit) {
      const query = getPartitions(generation)
        .where('revision', '>', revision)
        .orderBy('revision')
        .limit(limit);
      // The SDK types this object stream as a stream of bytes.
      for await (const snapshot of query.stream())
        yield parsePartition(snapshot as unknown as DocumentSnapshot);
    },

    async deleteGenerations(lastGeneration) {
      for (const document of await generations.listDocuments()) {
        if (Number(document.id) <= lastGeneration) await firestore.recursiveDelete(document);
      }
    },
  };
}

function parseState(snapshot: DocumentSnapshot): BackupState {
  return (snapshot.data() as BackupState | undefined) ?? INITIAL_BACKUP_STATE;
}

// The security rules let the owner write a partition, so its content is untrusted.
function parsePartition(snapshot: DocumentSnapshot): StoredPartition {
  const [, records] = attempt(() => recordsSchema.parse(JSON.parse(snapshot.get('recordsJson'))));
  return {
    id: snapshot.id,
    revision: snapshot.get('revision'),
    records: (records ?? []).filter((record) => getPartitionId(record) === snapshot.id),
  };
}
