import { ledgerIndex } from '@dayring/core/streak/ledger';
import { getLocalDate, getMonth } from '@dayring/core/time/localDate';
import { type CoinTransaction, selectTransactions } from '@dayring/core/wallet/coinTransaction';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';

import { useLastDefined } from '../app/useLastDefined';
import { useDiaryMonths, useIndex, useLibrary } from '../diary/useRecords';

const PAGE_MONTH_COUNT = 12;

interface CoinHistory {
  /** Latest first. Undefined while the first page loads. */
  transactions: CoinTransaction[] | undefined;
  loadMore: () => void;
}

export function useCoinHistory(): CoinHistory {
  const months = useDiaryMonths();
  const [monthCount, setMonthCount] = useState(PAGE_MONTH_COUNT);
  const lastUnloadedMonth = months.at(-monthCount - 1);

  const datedTransactions = useLastDefined(
    useIndex(ledgerIndex, months.slice(-monthCount), (days) =>
      Object.values(days).flatMap((day) => day.transactions),
    ),
  );
  const undatedTransactions = useLibrary(selectTransactions).filter(
    ({ at }) => lastUnloadedMonth === undefined || getMonth(getLocalDate(at)) > lastUnloadedMonth,
  );

  return {
    transactions:
      datedTransactions && orderBy([...datedTransactions, ...undatedTransactions], ['at'], ['desc']),
    loadMore: () => {
      if (lastUnloadedMonth !== undefined) setMonthCount(monthCount + PAGE_MONTH_COUNT);
    },
  };
}
