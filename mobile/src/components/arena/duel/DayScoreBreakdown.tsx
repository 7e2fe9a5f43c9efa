import {
  DAY_SCORE_PARTS,
  type DayScore,
  type DayScorePart,
  MAX_DAY_POINTS,
} from '@dayring/core/arena/dayScore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/app/useFormat';
import { ListGroup } from '../../ui/List';
import { Column } from '../../ui/Stack';
import { ScorePartRow } from '../score/ScorePartBar';

/** The five parts of a day score, each with what would raise it. */
export function DayScoreBreakdown({ score: { points, remainder } }: { score: DayScore }): ReactNode {
  const { t } = useTranslation('arena');
  const { formatKcal, formatGrams, formatMeasure } = useFormat();
  const advice: Record<DayScorePart, string> = {
    calories: t(remainder.kcal < 0 ? 'duel.advice.overBudget' : 'duel.advice.calories', {
      amount: formatKcal(Math.abs(remainder.kcal)),
    }),
    protein: t('duel.advice.remaining', {
      amount: formatGrams(Math.max(0, Math.ceil(remainder.proteinGrams))),
    }),
    water: t('duel.advice.remaining', { amount: formatMeasure('volume', remainder.waterMl) }),
    movement: t('duel.advice.movement'),
    weight: t('duel.actions.weight'),
  };

  return (
    <ListGroup title={t('duel.breakdown')} footnote={t('duel.footnote')}>
      <Column gap="lg" style={styles.parts}>
        {DAY_SCORE_PARTS.map((part) => (
          <ScorePartRow
            key={part}
            part={part}
            points={points[part]}
            maxPoints={MAX_DAY_POINTS[part]}
            caption={points[part] === MAX_DAY_POINTS[part] ? t('duel.advice.complete') : advice[part]}
          />
        ))}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  parts: { paddingVertical: spacing.md },
});
