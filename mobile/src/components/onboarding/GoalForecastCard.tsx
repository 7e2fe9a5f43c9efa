import { type DraftAnswers, findAnswerError } from '@dayring/core/onboarding/answers';
import { calculateGoalForecast } from '@dayring/core/onboarding/goalForecast';
import { addDays } from '@dayring/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { Card } from '../ui/Card';
import { LineChart } from '../ui/LineChart';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** How long the goal weight would take. It renders nothing for a goal weight that is refused. */
export function GoalForecastCard({ answers }: { answers: DraftAnswers }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { formatMeasure } = useFormat();
  const today = useToday();
  const { goal = 'keep', weightKg, goalWeightKg } = answers;
  if (goal === 'keep' || findAnswerError('goalWeightKg', answers, today) !== null) return null;

  const { kgPerWeek, weekCount, dayCount } = calculateGoalForecast(goal, goalWeightKg - weightKg);
  const title = t('forecast.title', { count: weekCount });
  return (
    <Card gap="sm">
      <Column>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`forecast.${goal}`, { weight: formatMeasure('bodyWeight', kgPerWeek) })}
        </Text>
      </Column>
      <LineChart
        label={title}
        color="fat"
        points={[
          { date: today, value: weightKg },
          { date: addDays(today, dayCount), value: goalWeightKg },
        ]}
        formatValue={(kg) => formatMeasure('bodyWeight', kg)}
      />
    </Card>
  );
}
