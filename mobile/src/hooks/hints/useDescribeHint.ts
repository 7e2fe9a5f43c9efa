import { selectFacts } from '@dayring/core/coach/fact';
import type { DayStanding, HintKind } from '@dayring/core/hints/offPlan';
import { findProteinFood } from '@dayring/core/hints/proteinFood';
import { useTranslation } from 'react-i18next';

import type { Destination } from '../../services/notifications/notifications';
import { useFormat } from '../app/useFormat';
import { useLibrary } from '../diary/useRecords';
import { useProfile } from '../profile/useProfile';

export interface HintContent {
  title: string;
  body: string;
  destination: Destination;
}

/** The notification and the card on Home share one wording. */
export function useDescribeHint(): (kind: HintKind, day: DayStanding) => HintContent {
  const { t } = useTranslation('hints');
  const { formatGrams, formatKcal, formatMeasure, locale } = useFormat();
  const { diet } = useProfile();
  const facts = useLibrary(selectFacts);

  return (kind, day) => {
    const title = t(`${kind}.title`);
    switch (kind) {
      case 'nothingLogged':
        return { title, body: t('nothingLogged.message'), destination: { screen: 'FoodSearch' } };
      case 'workout':
        return { title, body: t('workout.message'), destination: { screen: 'Workouts' } };
      case 'overshoot': {
        const amount = formatKcal(day.budgetKcal - day.eatenKcal);
        return { title, body: t('overshoot.message', { amount }), destination: { screen: 'Recipes' } };
      }
      case 'protein': {
        const amount = formatGrams(day.proteinTargetGrams - day.proteinGrams);
        const food = findProteinFood(diet, facts)?.[locale];
        return {
          title,
          body:
            food === undefined
              ? t('protein.messageWithoutFood', { amount })
              : t('protein.message', { amount, food }),
          destination: { screen: 'FoodSearch', query: food },
        };
      }
      case 'water': {
        const amount = formatMeasure('volume', day.waterTargetMl - day.waterMl);
        return { title, body: t('water.message', { amount }), destination: { screen: 'Water' } };
      }
    }
  };
}
