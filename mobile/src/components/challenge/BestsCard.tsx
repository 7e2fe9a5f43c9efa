import type { WeekId } from '@dayring/core/arena/week';
import { getWeekMovement } from '@dayring/core/challenge/challenge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersonalBest, useWeekBest } from '../../hooks/challenge/useChallenge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Statistic } from '../ui/Statistic';

/** Shows nothing before the first attempt at the week's movement. */
export function BestsCard({ weekId }: { weekId: WeekId }): ReactNode {
  const { t } = useTranslation('challenge');
  const weekBest = useWeekBest(weekId);
  const personalBest = usePersonalBest(getWeekMovement(weekId));
  if (!personalBest) return null;

  return (
    <Card>
      <Row gap="md" align="flex-end">
        <Statistic
          label={t('bests.week')}
          value={weekBest ? t('reps', { count: weekBest.repCount }) : t('bests.none')}
        />
        <Statistic label={t('bests.personal')} value={t('reps', { count: personalBest.repCount })} />
      </Row>
    </Card>
  );
}
