import type { DayBlock } from '@dayring/core/blocks/dayBlock';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from './Timeline';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { WeightSheet } from '../profile/WeightSheet';
import { SectionTitle } from '../ui/SectionTitle';

/** "Your day" on Home, where a block opens the place to log its entry. */
export function HomeTimeline(): ReactNode {
  const { t } = useTranslation('blocks');
  const navigation = useNavigation();
  const { date } = useSelectedDate();
  const [isWeightSheetOpen, setIsWeightSheetOpen] = useState(false);

  function openBlock({ kind, isLogged }: DayBlock): void {
    if (kind === 'weight') setIsWeightSheetOpen(true);
    else if (kind === 'water') navigation.navigate('Water');
    else if (kind === 'workout') navigation.navigate('Tabs', { screen: 'Workouts' });
    else if (kind === 'custom') navigation.navigate('Day');
    else if (isLogged) navigation.navigate('Tabs', { screen: 'Food' });
    else navigation.navigate('FoodSearch', { slot: kind });
  }

  return (
    <>
      <SectionTitle
        title={t('title')}
        action={{ label: t('plan'), onPress: () => navigation.navigate('Day') }}
      />
      <Timeline date={date} onPressBlock={openBlock} />
      {isWeightSheetOpen && <WeightSheet date={date} onClose={() => setIsWeightSheetOpen(false)} />}
    </>
  );
}
