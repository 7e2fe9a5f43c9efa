import shoeArt from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedDate } from '../../context/SelectedDateContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useDayActivity } from '../../hooks/health/useActivity';
import { Tile } from '../ui/Tile';

export function StepsTile(): ReactNode {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  // HealthKit reports denied access as no steps, so zero is never shown as a count.
  const steps = useDayActivity(useSelectedDate().date)?.steps ?? 0;

  return (
    <Tile
      art={shoeArt}
      title={steps > 0 ? formatNumber(steps) : '—'}
      caption={t('stepUnit', { count: steps })}
      label={t('tileLabel', { steps: steps > 0 ? formatNumber(steps) : t('noData') })}
      onPress={() => navigation.navigate('Steps')}
    />
  );
}
