import { THEME_IDS } from '@dayring/core/settings/appearance';
import { getLocalDate } from '@dayring/core/time/localDate';
import { type CoinTransaction, getTransactionId } from '@dayring/core/wallet/coinTransaction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/ui/CardList';
import { ListRow } from '../../components/ui/List';
import { ListScreen, Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { CoinAmount } from '../../components/wallet/CoinAmount';
import { WALLET_ART } from '../../constants/walletArt';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useCoinHistory } from '../../hooks/wallet/useCoinHistory';

export function CoinHistoryScreen(): ReactNode {
  const { t } = useTranslation('wallet');
  const { transactions, loadMore } = useCoinHistory();
  const header = <ScreenHeader title={t('history.title')} />;

  if (transactions === undefined || transactions.length === 0) {
    return (
      <Screen header={header}>
        {transactions ? (
          <StateMessage
            art={WALLET_ART.coin}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }
  return (
    <ListScreen header={header}>
      <CardList
        items={transactions}
        keyExtractor={getTransactionId}
        renderRow={(transaction) => <TransactionRow {...transaction} />}
        onEndReached={loadMore}
      />
    </ListScreen>
  );
}

function TransactionRow({ reason, subject, delta, at }: CoinTransaction): ReactNode {
  const { t } = useTranslation(['wallet', 'settings']);
  const { formatDay } = useFormat();
  const today = useToday();
  const themeId = reason === 'theme' ? THEME_IDS.find((id) => id === subject) : undefined;
  const title = t(`reasons.${reason}`);

  return (
    <ListRow
      art={WALLET_ART[reason]}
      title={themeId ? `${title}: ${t(`settings:appearance.themes.${themeId}`)}` : title}
      subtitle={formatDay(getLocalDate(at), today)}
      trailing={<CoinAmount coins={delta} isEarned={delta > 0} />}
    />
  );
}
