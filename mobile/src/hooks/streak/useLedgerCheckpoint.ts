import { useEffect } from 'react';

import { useDiary } from '../../context/DiaryContext';
import { ledgerCheckpointValue } from '../../stores/streak/ledgerCheckpoint';
import { saveLedgerCheckpoint } from '../../stores/streak/readStreak';
import { useToday } from '../app/useClock';
import { useLocalValue } from '../app/useStoredValue';
import { useDiaryMonths } from '../diary/useRecords';

/** Advances the checkpoint as days pass, and rebuilds it after sync has brought older days. */
export function useLedgerCheckpoint(): void {
  const diary = useDiary();
  const today = useToday();
  const monthCount = useDiaryMonths().length;
  const hasCheckpoint = useLocalValue(ledgerCheckpointValue)?.checkpoint !== undefined;

  useEffect(() => {
    // Without a checkpoint the streak is the same, only slower to read.
    saveLedgerCheckpoint(diary, today).catch((error) =>
      console.warn('Saving the ledger checkpoint failed', error),
    );
  }, [diary, today, monthCount, hasCheckpoint]);
}
