import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../constants/tokens';
import { WALLET_ART } from '../../constants/walletArt';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useWallet } from '../../hooks/wallet/useWallet';
import { AnimatedNumber } from '../ui/AnimatedNumber';
import { Art } from '../ui/Art';
import { Touchable } from '../ui/Touchable';
import { useCardSurface } from '../ui/useCardSurface';

/** The balance in a header. It opens the wallet. */
export function CoinPill(): ReactNode {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const surface = useCardSurface();
  const wallet = useLastDefined(useWallet());
  if (wallet === undefined) return null;

  return (
    <Touchable
      aria-label={`${t('title')}: ${t('coinCount', { count: wallet.balance })}`}
      onPress={() => navigation.navigate('Wallet')}
      style={[styles.pill, surface]}
    >
      <Art source={WALLET_ART.coin} size={22} />
      <AnimatedNumber value={wallet.balance} variant="captionStrong" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
});
