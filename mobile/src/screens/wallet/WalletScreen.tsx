import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/ui/HeroCard';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { EarningList } from '../../components/wallet/EarningList';
import { Shop } from '../../components/wallet/Shop';
import { WALLET_ART } from '../../constants/walletArt';
import { useWallet } from '../../hooks/wallet/useWallet';

export function WalletScreen(): ReactNode {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const wallet = useWallet();

  const historyButton = (
    <IconButton
      icon="time-outline"
      label={t('history.title')}
      onPress={() => navigation.navigate('CoinHistory')}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} actions={historyButton} />}>
      {wallet ? (
        <HeroCard
          art={WALLET_ART.coin}
          value={wallet.balance}
          message={t(wallet.balance < 0 ? 'overdrawn' : 'neverSold')}
        />
      ) : (
        <Skeleton height={140} />
      )}
      <Shop />
      <EarningList />
    </Screen>
  );
}
