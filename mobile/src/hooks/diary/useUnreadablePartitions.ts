import type { PartitionId } from '@dayring/core/records/partition';
import { useStore } from 'zustand';

import { useDiary } from '../../context/DiaryContext';
import { selectPartitionIds } from '../../stores/diary/partitionWrites';

/** Returns the partitions that have been quarantined since the app started. */
export function useUnreadablePartitions(): PartitionId[] {
  return selectPartitionIds(useStore(useDiary().values.state, ({ quarantinedKeys }) => quarantinedKeys));
}
