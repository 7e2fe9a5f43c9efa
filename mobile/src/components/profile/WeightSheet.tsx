import { readWeightKg, WEIGHT_KG_RANGE } from '@dayring/core/profile/weightLog';
import type { LocalDate } from '@dayring/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useDay } from '../../hooks/diary/useRecords';
import { useLatestWeightKg } from '../../hooks/profile/useLatestWeightKg';
import { useWeightActions } from '../../hooks/profile/useWeightActions';
import { MeasureSheet } from '../ui/MeasureSheet';

export function WeightSheet({ date, onClose }: { date: LocalDate; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { formatDay } = useFormat();
  const today = useToday();
  const latestWeightKg = useLatestWeightKg(date);
  const loggedWeightKg = useDay(date, readWeightKg);
  const { saveWeight, removeWeight } = useWeightActions();
  if (loggedWeightKg === undefined) return null;

  return (
    <MeasureSheet
      title={`${t('weight.title')} · ${formatDay(date, today)}`}
      label={t('weight.title')}
      measure="bodyWeight"
      range={WEIGHT_KG_RANGE}
      initialValue={loggedWeightKg ?? latestWeightKg}
      submitLabel={t('common:save')}
      onSubmit={(kg) => saveWeight(date, kg)}
      onDelete={loggedWeightKg === null ? undefined : () => removeWeight(date)}
      onClose={onClose}
    />
  );
}
