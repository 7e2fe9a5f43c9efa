import { compact } from 'es-toolkit';
import type { CollectionReference, Query, Transaction } from 'firebase-admin/firestore';

const JOB_PAGE_SIZE = 200;
const JOB_CONCURRENCY = 10;

export async function readQuery<Data>(query: Query<Data>, transaction?: Transaction): Promise<Data[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => snapshot.data());
}

/** Returns the documents that exist, in the order of `ids`. */
export async function readByIds<Data>(
  collection: CollectionReference<Data>,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<Data[]> {
  if (ids.length === 0) return [];
  const references = ids.map((id) => collection.firestore.collection(collection.path).doc(id));
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : collection.firestore.getAll(...references));
  return compact(snapshots.map((snapshot) => snapshot.data())) as Data[];
}

/** Yields every result of `query`, while holding one page in memory. */
export async function* iterateQuery<Data>(
  query: Query<Data>,
  pageSize = JOB_PAGE_SIZE,
): AsyncGenerator<Data> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    for (const snapshot of docs) yield snapshot.data();
    if (docs.length < pageSize) return;
    pageQuery = query.startAfter(docs.at(-1)).limit(pageSize);
  }
}

/** Runs `handleDocument` on every result of `query`, `JOB_CONCURRENCY` at a time. */
export async function processQuery<Data>(
  query: Query<Data>,
  handleDocument: (data: Data) => Promise<unknown>,
): Promise<void> {
  const batch: Data[] = [];
  const flushBatch = (): Promise<unknown> => Promise.all(batch.splice(0).map((data) => handleDocument(data)));
  for await (const data of iterateQuery(query)) {
    batch.push(data);
    if (batch.length === JOB_CONCURRENCY) await flushBatch();
  }
  await flushBatch();
}
