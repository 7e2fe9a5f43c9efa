import { countDaysToNextShield, DAYS_PER_SHIELD, type Streak } from '@dayring/core/streak/replayStreak';
import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/tokens';
import { WALLET_ART } from '../../constants/walletArt';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { ArtTile } from '../ui/Art';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PurchaseSheet } from '../wallet/PurchaseSheet';

export function ShieldCard({ streak }: { streak: Streak }): ReactNode {
  const { t } = useTranslation('streak');
  const { colors } = useTheme();
  const { createId } = useServices();
  const [orderId, setOrderId] = useState<string | null>(null);
  const remainingDayCount = countDaysToNextShield(streak);
  const doneDayCount = DAYS_PER_SHIELD - remainingDayCount;

  return (
    <Card gap="md">
      <Row gap="md">
        <ArtTile source={WALLET_ART.shield} />
        <Column grow>
          <Text variant="bodyStrong">{t('shieldCount', { count: streak.shields })}</Text>
          <Text variant="caption" color="textSecondary">
            {t('nextShield', { count: remainingDayCount })}
          </Text>
        </Column>
        <IconButton icon="add" variant="fill" label={t('getShield')} onPress={() => setOrderId(createId())} />
      </Row>
      <Row gap="xs" aria-hidden>
        {range(DAYS_PER_SHIELD).map((dayIndex) => (
          <View
            key={dayIndex}
            style={[
              styles.segment,
              { backgroundColor: dayIndex < doneDayCount ? colors.accent : colors.border },
            ]}
          />
        ))}
      </Row>
      {orderId !== null && (
        <PurchaseSheet item={{ kind: 'shield', orderId }} onClose={() => setOrderId(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radius.round },
});
