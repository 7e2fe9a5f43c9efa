import {
  createLedger,
  getRecentStartDate,
  type Ledger,
  ledgerIndex,
  listLedgerMonths,
  selectCheckpoint,
} from '@dayring/core/streak/ledger';
import type { LocalDate } from '@dayring/core/time/localDate';

import { ledgerCheckpointValue } from '../../stores/streak/ledgerCheckpoint';
import { useToday } from '../app/useClock';
import { useLocalValue } from '../app/useStoredValue';
import { useDiaryMonths, useIndex } from '../diary/useRecords';

/**
 * Selects from a ledger that lists the recent days, and those from `startDate` when that is earlier.
 * The result is undefined while they load.
 */
export function useLedger<Selection>(
  select: (ledger: Ledger) => Selection,
  startDate?: LocalDate,
): Selection | undefined {
  const recentStartDate = getRecentStartDate(useToday());
  const firstDate = startDate !== undefined && startDate < recentStartDate ? startDate : recentStartDate;
  const stored = useLocalValue(ledgerCheckpointValue);
  const checkpoint = selectCheckpoint(stored?.checkpoint, firstDate);
  const months = listLedgerMonths(checkpoint, useDiaryMonths());

  return useIndex(ledgerIndex, stored ? months : [], (days) =>
    stored ? select(createLedger(checkpoint, days)) : undefined,
  );
}
