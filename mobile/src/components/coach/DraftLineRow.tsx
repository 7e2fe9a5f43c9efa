import { swapLineFood } from '@dayring/core/coach/editDraft';
import { createGramsAmount } from '@dayring/core/food/amount';
import { calculateNutrients } from '@dayring/core/food/nutrients';
import type { DraftLine } from '@dayring/core/meals/mealDraft';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwapFoodSheet } from './SwapFoodSheet';
import { FOOD_ART } from '../../constants/foodArt';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/app/useFormat';
import { AmountSheet } from '../food/AmountSheet';
import { ArtTile } from '../ui/Art';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface LineProps {
  line: DraftLine;
  /** The line's meal and day, when they differ from the draft's. */
  occasionText?: string;
}

/** A line of a draft that has been logged. */
export function LoggedLineRow(props: LineProps): ReactNode {
  const { food, amount } = props.line;
  const { formatAmount } = useFormat();
  return (
    <Row gap="md">
      <LineSummary {...props} />
      <Text color="textSecondary">{formatAmount(createGramsAmount(amount.grams), food.isLiquid)}</Text>
    </Row>
  );
}

/** `onChange` receives null when the line is removed. */
export function DraftLineRow({
  line,
  occasionText,
  onChange,
}: LineProps & { onChange: (line: DraftLine | null) => unknown }): ReactNode {
  const { t } = useTranslation('coach');
  const { colors } = useTheme();
  const { locale, formatMeasure, formatMeasureValue, formatUnit } = useFormat();
  const [openSheet, setOpenSheet] = useState<'food' | 'amount' | null>(null);
  const { food, amount } = line;
  const name = food.name[locale];
  const measure = food.isLiquid ? 'volume' : 'foodWeight';

  function changeLine(newLine: DraftLine | null): void {
    setOpenSheet(null);
    onChange(newLine);
  }

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Touchable
          accessibilityHint={t('draft.changeFood', { name })}
          onPress={() => setOpenSheet('food')}
          style={styles.summary}
        >
          <LineSummary line={line} occasionText={occasionText} />
        </Touchable>
        <Touchable
          aria-label={t('draft.changeAmount', { name, amount: formatMeasure(measure, amount.grams) })}
          onPress={() => setOpenSheet('amount')}
          style={[styles.amount, { backgroundColor: colors.fill }]}
        >
          <Text variant="caption" color="textSecondary">
            <Text variant="bodyStrong">{formatMeasureValue(measure, amount.grams)}</Text>{' '}
            {formatUnit(measure)}
          </Text>
        </Touchable>
      </Row>
      {line.isApproximate && (
        <Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.note}>
          {t('draft.approximate', { text: line.foodText })}
        </Text>
      )}
      {openSheet === 'amount' && (
        <AmountSheet
          food={food}
          initialAmount={amount}
          onSubmit={(newAmount) => changeLine({ ...line, amount: newAmount })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'food' && (
        <SwapFoodSheet
          line={line}
          onPick={(newFood) => changeLine(swapLineFood(line, newFood))}
          onRemove={() => changeLine(null)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}

function LineSummary({ line: { food, amount }, occasionText }: LineProps): ReactNode {
  const { locale, formatKcal } = useFormat();
  const { kcal } = calculateNutrients(food.per100, amount.grams);
  return (
    <>
      <ArtTile source={FOOD_ART[food.art]} />
      <Column grow>
        <Text variant="bodyStrong" numberOfLines={3}>
          {food.name[locale]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {compact([formatKcal(kcal), food.brand, occasionText]).join(' · ')}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { marginLeft: sizes.touchTarget + spacing.md },
  amount: {
    minWidth: 68,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
  },
});
