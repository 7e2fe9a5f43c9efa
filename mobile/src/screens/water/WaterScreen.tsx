import { WATER_ML_RANGE } from '@dayring/core/water/waterLog';
import { getWaterPresetMl } from '@dayring/core/water/waterPresets';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { MeasureSheet } from '../../components/ui/MeasureSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { WaterLogList } from '../../components/water/WaterLogList';
import { WaterPresets } from '../../components/water/WaterPresets';
import { WaterRingCard } from '../../components/water/WaterRingCard';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { useWaterProgress } from '../../hooks/water/useWaterProgress';

export function WaterScreen(): ReactNode {
  const { t } = useTranslation(['water', 'common']);
  const { formatDay, unitSystem } = useFormat();
  const { date } = useSelectedDate();
  const today = useToday();
  const water = useWaterProgress(date);
  const { addWater } = useWaterActions();
  const [isCustomSheetOpen, setIsCustomSheetOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={formatDay(date, today)} />}>
      {water === undefined ? <Skeleton height={272} /> : <WaterRingCard {...water} />}
      <WaterPresets onAdd={(ml) => addWater(date, ml)} />
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('customAmount')}
        onPress={() => setIsCustomSheetOpen(true)}
      />
      <WaterLogList date={date} />
      {isCustomSheetOpen && (
        <MeasureSheet
          title={t('customAmount')}
          label={t('amount')}
          measure="volume"
          range={WATER_ML_RANGE}
          initialValue={getWaterPresetMl('glass', unitSystem)}
          submitLabel={t('common:add')}
          onSubmit={(ml) => addWater(date, ml)}
          onClose={() => setIsCustomSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
