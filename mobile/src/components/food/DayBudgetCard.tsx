import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { type DayBudget, useDayBudget } from '../../hooks/diary/useDayBudget';
import { DateSwitcher } from '../diary/DateSwitcher';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The selected day between its arrows, and how much of its calorie budget is eaten. */
export function DayBudgetCard(): ReactNode {
  const { date, selectDate } = useSelectedDate();
  const budget = useLastDefined(useDayBudget(date));
  return (
    <Card style={styles.card}>
      <DateSwitcher date={date} onChange={selectDate} />
      {budget && <BudgetBar budget={budget} />}
    </Card>
  );
}

function BudgetBar({ budget: { eaten, remainder, targets, activeKcal } }: { budget: DayBudget }): ReactNode {
  const { t } = useTranslation(['food', 'diary', 'common']);
  const { formatKcal, formatNumber } = useFormat();
  const remainingKcal = Math.round(remainder.kcal);
  const isOver = remainingKcal < 0;

  return (
    <Column gap="sm" style={styles.budget}>
      <ProgressBar
        label={t('common:nutrients.kcal')}
        progress={eaten.kcal / (targets.kcal + activeKcal)}
        color={isOver ? 'accent' : 'primary'}
      />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {t('diary:eaten', { kcal: formatNumber(eaten.kcal) })}
        </Text>
        <Text variant="captionStrong" color={isOver ? 'dangerText' : 'text'}>
          {t(isOver ? 'over' : 'left', { kcal: formatKcal(Math.abs(remainingKcal)) })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxs },
  budget: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
