import { sumDatedCoins, sumUndatedCoins } from '@dayring/core/wallet/balance';

import { useLibrary } from '../diary/useRecords';
import { useLedger } from '../streak/useLedger';

interface Wallet {
  /** Negative after two offline devices have spent the same coins. */
  balance: number;
}

/** Returns undefined while the ledger loads. */
export function useWallet(): Wallet | undefined {
  const datedCoins = useLedger(sumDatedCoins);
  const undatedCoins = useLibrary(sumUndatedCoins);
  return datedCoins === undefined ? undefined : { balance: datedCoins + undatedCoins };
}
