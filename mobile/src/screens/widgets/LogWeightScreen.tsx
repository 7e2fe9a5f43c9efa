import {
  findLatestWeightKg,
  listWeightBuckets,
  WEIGHT_KG_RANGE,
  weightIndex,
} from '@dayring/core/profile/weightLog';
import scaleArt from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkConfirmation } from '../../components/widgets/LinkConfirmation';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useIndex } from '../../hooks/diary/useRecords';
import { useProfile } from '../../hooks/profile/useProfile';
import { useWeightActions } from '../../hooks/profile/useWeightActions';

export function LogWeightScreen({ route }: StaticScreenProps<{ kg?: string } | undefined>): ReactNode {
  const { t } = useTranslation('widgets');
  const { formatMeasure } = useFormat();
  const { startWeightKg } = useProfile();
  const { saveWeight } = useWeightActions();
  const today = useToday();
  const weights = useIndex(weightIndex, listWeightBuckets(today), (weightsByDate) => weightsByDate);
  if (weights === undefined) return null;

  const todayKg = weights[today];
  return (
    <LinkConfirmation
      key={route.params?.kg}
      kind="weight"
      art={scaleArt}
      measure="bodyWeight"
      range={WEIGHT_KG_RANGE}
      linkText={route.params?.kg}
      defaultValue={findLatestWeightKg(weights, today) ?? startWeightKg}
      warning={
        todayKg === undefined
          ? undefined
          : t('link.replaces', { weight: formatMeasure('bodyWeight', todayKg) })
      }
      onConfirm={(kg) => saveWeight(today, kg)}
    />
  );
}
