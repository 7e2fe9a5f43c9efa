import type { LocalDate } from '@dayring/core/time/localDate';
import { selectWaterLogs } from '@dayring/core/water/waterLog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useFormat } from '../../hooks/app/useFormat';
import { useDay } from '../../hooks/diary/useRecords';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { IconButton } from '../ui/IconButton';
import { ListGroup, ListRow } from '../ui/List';
import { SkeletonList } from '../ui/Skeleton';
import { usePressGuard } from '../ui/usePressGuard';

export function WaterLogList({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation('water');
  const { formatMeasure, formatTime } = useFormat();
  const { deleteWater } = useWaterActions();
  const guardPress = usePressGuard();
  const waterLogs = useDay(date, (records) => selectWaterLogs(records).reverse());
  if (waterLogs === undefined) return <SkeletonList rowCount={2} />;

  return (
    <ListGroup title={t('logTitle')} footnote={t('targetNote')}>
      {waterLogs.length === 0 && (
        <ListRow art={FOOD_ART.pouringLiquid} title={t('empty.title')} subtitle={t('empty.message')} />
      )}
      {waterLogs.map((record) => {
        const amount = formatMeasure('volume', record.data.ml);
        const time = formatTime(record.data.minuteOfDay);
        return (
          <ListRow
            key={record.id}
            art={FOOD_ART.water}
            title={amount}
            subtitle={time}
            trailing={
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={t('deleteAmount', { amount, time })}
                onPress={() => guardPress(() => deleteWater(record))}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
