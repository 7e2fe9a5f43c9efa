import { KCAL_PER_GRAM, MACRO_NAMES } from '@dayring/core/food/nutrients';
import type { NutritionDay } from '@dayring/core/progress/weekNutrition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MACRO_APPEARANCE } from '../../constants/macros';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/app/useFormat';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 112;
const BAR_WIDTH = 24;

/** Each day's calories, split by macro, over a track as tall as its target. */
export function CalorieBars({ days }: { days: readonly NutritionDay[] }): ReactNode {
  const { colors } = useTheme();
  const { formatDate, formatKcal, formatNumber } = useFormat();
  const heightPerKcal =
    PLOT_HEIGHT / Math.max(...days.flatMap(({ eaten, targets }) => [eaten.kcal, targets.kcal]));

  return (
    <Row>
      {days.map(({ date, eaten, targets }) => (
        <Column
          key={date}
          grow
          align="center"
          gap="xxs"
          accessible
          role="img"
          aria-label={`${formatDate(date, 'weekday')}: ${formatKcal(eaten.kcal)}`}
        >
          <View style={styles.plot}>
            <View
              style={[styles.bar, { height: targets.kcal * heightPerKcal, backgroundColor: colors.fill }]}
            />
            <View
              style={[
                styles.bar,
                { height: eaten.kcal * heightPerKcal, backgroundColor: colors.textSecondary },
              ]}
            >
              {MACRO_NAMES.map((name) => (
                <View
                  key={name}
                  style={{
                    flexGrow: eaten[name] * KCAL_PER_GRAM[name],
                    backgroundColor: colors[MACRO_APPEARANCE[name].color],
                  }}
                />
              ))}
            </View>
          </View>
          <Text variant="micro" maxFontSizeMultiplier={1}>
            {eaten.kcal > 0 ? formatNumber(eaten.kcal) : '–'}
          </Text>
          <Text variant="micro" color="textSecondary">
            {formatDate(date, 'weekdayShort')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { width: BAR_WIDTH, height: PLOT_HEIGHT, marginBottom: 4 },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: BAR_WIDTH,
    flexDirection: 'column-reverse',
    borderRadius: 7,
    overflow: 'hidden',
  },
});
