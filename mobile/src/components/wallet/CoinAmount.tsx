import type { ReactNode } from 'react';

import { WALLET_ART } from '../../constants/walletArt';
import { useFormat } from '../../hooks/app/useFormat';
import { Art } from '../ui/Art';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** `isEarned` shows the amount as a gain. */
export function CoinAmount({ coins, isEarned }: { coins: number; isEarned?: boolean }): ReactNode {
  const { formatNumber } = useFormat();
  const gainSign = isEarned ? '+' : '';
  return (
    <Row gap="xs">
      <Text
        variant="bodyStrong"
        color={isEarned ? 'successText' : 'text'}
        isTabular
        maxFontSizeMultiplier={1}
      >
        {(coins < 0 ? '−' : gainSign) + formatNumber(Math.abs(coins))}
      </Text>
      <Art source={WALLET_ART.coin} size={18} />
    </Row>
  );
}
