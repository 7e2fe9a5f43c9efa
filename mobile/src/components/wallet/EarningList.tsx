import {
  EARNING_REASONS,
  type EarningReason,
  selectTransactions,
} from '@dayring/core/wallet/coinTransaction';
import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinAmount } from './CoinAmount';
import { WALLET_ART } from '../../constants/walletArt';
import { useToday } from '../../hooks/app/useClock';
import { useDay } from '../../hooks/diary/useRecords';
import { ListGroup, ListRow } from '../ui/List';

const ARENA_REASONS: EarningReason[] = ['duelWin', 'achievement', 'battleWin'];
const DAILY_REASONS = difference(EARNING_REASONS, ARENA_REASONS);

/** The ways to earn coins, with those that have paid today marked. */
export function EarningList(): ReactNode {
  const { t } = useTranslation('wallet');
  const transactions = useDay(useToday(), selectTransactions) ?? [];

  function renderRow(reason: EarningReason): ReactNode {
    const isEarned = transactions.some((transaction) => transaction.reason === reason);
    return (
      <ListRow
        key={reason}
        art={WALLET_ART[reason]}
        title={t(`reasons.${reason}`)}
        subtitle={isEarned ? t('earn.done') : undefined}
        trailing={<CoinAmount coins={EARNING_COINS[reason]} isEarned={isEarned} />}
      />
    );
  }

  return (
    <>
      <ListGroup title={t('earn.daily')}>{DAILY_REASONS.map(renderRow)}</ListGroup>
      <ListGroup title={t('earn.arena')}>{ARENA_REASONS.map(renderRow)}</ListGroup>
    </>
  );
}
