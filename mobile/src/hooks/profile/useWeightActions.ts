import { deleteWeight, putWeight } from '@dayring/core/profile/weightLog';
import type { LocalDate } from '@dayring/core/time/localDate';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../app/useFormat';
import { useSave } from '../diary/useSave';

interface WeightActions {
  saveWeight: (date: LocalDate, kg: number) => Promise<boolean>;
  removeWeight: (date: LocalDate) => Promise<boolean>;
}

export function useWeightActions(): WeightActions {
  const { t } = useTranslation('profile');
  const { formatMeasure } = useFormat();
  const { clock } = useServices();
  const save = useSave();

  return {
    saveWeight: (date, kg) =>
      save([putWeight(date, { kg, loggedAt: clock.getNow() })], {
        undoMessage: t('weight.saved', { weight: formatMeasure('bodyWeight', kg) }),
      }),
    removeWeight: (date) => save([deleteWeight(date)], { undoMessage: t('weight.deleted') }),
  };
}
