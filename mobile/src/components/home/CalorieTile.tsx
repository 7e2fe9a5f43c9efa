import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import type { DayBudget } from '../../hooks/diary/useDayBudget';
import { AnimatedNumber } from '../ui/AnimatedNumber';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Ring } from '../ui/Ring';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function CalorieTile({ budget, onPress }: { budget: DayBudget; onPress: () => void }): ReactNode {
  const { t } = useTranslation('diary');
  const { formatNumber } = useFormat();
  const isNarrow = useIsNarrowScreen();
  const { targets, eaten, activeKcal } = budget;

  const remainingKcal = Math.round(budget.remainder.kcal);
  const isOver = remainingKcal < 0;
  const status = t(isOver ? 'kcalOver' : 'kcalLeft');
  const details = [
    t('eaten', { kcal: formatNumber(eaten.kcal) }),
    activeKcal > 0
      ? t('active', { kcal: formatNumber(activeKcal) })
      : t('target', { kcal: formatNumber(targets.kcal) }),
  ];

  return (
    <Card
      onPress={onPress}
      label={`${formatNumber(Math.abs(remainingKcal))} ${status}, ${details.join(', ')}`}
      style={styles.tile}
    >
      <Column grow>
        <AnimatedNumber
          value={Math.abs(remainingKcal)}
          variant="hero"
          color={isOver ? 'dangerText' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        <Text variant="bodyStrong">{status}</Text>
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {details.join(isNarrow ? ',\n' : ' · ')}
        </Text>
      </Column>
      <Ring
        size={isNarrow ? 92 : 110}
        thickness={11}
        progress={eaten.kcal / (targets.kcal + activeKcal)}
        color={isOver ? 'accent' : 'primary'}
      >
        <Icon name="flame" size={30} color={isOver ? 'accent' : 'primary'} />
      </Ring>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 20 },
  details: { marginTop: spacing.xs },
});
