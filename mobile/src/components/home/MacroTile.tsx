import type { MacroName } from '@dayring/core/food/nutrients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MACRO_APPEARANCE } from '../../constants/macros';
import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import type { DayBudget } from '../../hooks/diary/useDayBudget';
import { AnimatedNumber } from '../ui/AnimatedNumber';
import { Art } from '../ui/Art';
import { Card } from '../ui/Card';
import { Ring } from '../ui/Ring';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The screen width from which a ring and the longest label fit side by side in three equal tiles. */
const INLINE_MIN_WIDTH = 375;

interface MacroTileProps {
  name: MacroName;
  budget: DayBudget;
  onPress: () => void;
}

export function MacroTile({ name, budget, onPress }: MacroTileProps): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const { formatGrams } = useFormat();
  const isNarrow = useIsNarrowScreen(INLINE_MIN_WIDTH);
  const { color, art } = MACRO_APPEARANCE[name];

  const remainingGrams = Math.round(budget.remainder[name]);
  const isOver = remainingGrams < 0;
  const valueColor = isOver ? 'dangerText' : 'text';
  const title = t(`common:nutrients.${name}`);

  return (
    <Card
      onPress={onPress}
      label={t(isOver ? 'macroOver' : 'macroLeft', {
        name: title,
        grams: formatGrams(Math.abs(remainingGrams)),
      })}
      style={[styles.tile, !isNarrow && styles.inline]}
    >
      <Ring
        size={38}
        thickness={4}
        color={color}
        progress={budget.eaten[name] / Math.max(budget.targets[name], 1)}
      >
        <Art source={art} size={19} />
      </Ring>
      <Column align={isNarrow ? 'center' : 'flex-start'}>
        <Text variant="cardTitle" color={valueColor}>
          {isOver && '+'}
          <AnimatedNumber variant="cardTitle" color={valueColor} value={Math.abs(remainingGrams)} />
          <Text variant="caption" color="textSecondary">
            {` ${t('common:units.g')}`}
          </Text>
        </Text>
        <Text variant="micro" color="textSecondary">
          {title}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: 20,
  },
  inline: { flexDirection: 'row', paddingRight: 0 },
});
