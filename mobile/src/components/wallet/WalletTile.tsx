import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WALLET_ART } from '../../constants/walletArt';
import { useWallet } from '../../hooks/wallet/useWallet';
import { Tile } from '../ui/Tile';

export function WalletTile(): ReactNode {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const wallet = useWallet();
  return (
    <Tile
      isStacked
      art={WALLET_ART.coin}
      title={wallet ? t('coinCount', { count: wallet.balance }) : t('title')}
      caption={t('tileCaption')}
      onPress={() => navigation.navigate('Wallet')}
    />
  );
}
