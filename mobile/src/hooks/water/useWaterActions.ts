import { deleteRecord, type LiveRecord, putRecord } from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';
import { createWaterLog, type WaterLog, waterLogRecordType } from '@dayring/core/water/waterLog';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../app/useFormat';
import { useSave } from '../diary/useSave';

interface WaterActions {
  addWater: (date: LocalDate, ml: number) => Promise<boolean>;
  deleteWater: (record: LiveRecord<WaterLog>) => Promise<boolean>;
}

export function useWaterActions(): WaterActions {
  const { t } = useTranslation('water');
  const { formatMeasure } = useFormat();
  const { clock, createId } = useServices();
  const save = useSave();

  return {
    addWater: (date, ml) =>
      save([putRecord(waterLogRecordType, { id: createId(), date }, createWaterLog(ml, clock.getNow()))], {
        undoMessage: t('added', { amount: formatMeasure('volume', ml) }),
      }),
    deleteWater: (record) =>
      save([deleteRecord(waterLogRecordType, record)], {
        undoMessage: t('deleted', { amount: formatMeasure('volume', record.data.ml) }),
      }),
  };
}
