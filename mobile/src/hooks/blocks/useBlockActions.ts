import { type EventBlock, putEventCheck } from '@dayring/core/blocks/calendarEvent';
import type { DayBlock } from '@dayring/core/blocks/dayBlock';
import { dailyBlocksSetting, type PlannedBlock } from '@dayring/core/blocks/dayPlan';
import {
  deleteDailyBlock,
  putBlock,
  putBlockCheck,
  putBlockRemoval,
  putDailyBlock,
} from '@dayring/core/blocks/editBlocks';
import type { LocalDate } from '@dayring/core/time/localDate';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../app/useFormat';
import { useSave } from '../diary/useSave';
import { useSettingValue } from '../settings/useSetting';

/** With `isDaily`, a change applies to the daily blocks as well as to the date. */
interface BlockActions {
  toggleCheck: (block: DayBlock | EventBlock) => Promise<boolean>;
  saveBlock: (block: PlannedBlock & Pick<DayBlock, 'isChecked'>, isDaily: boolean) => Promise<boolean>;
  removeBlock: (block: PlannedBlock, isDaily: boolean) => Promise<boolean>;
}

export function useBlockActions(date: LocalDate): BlockActions {
  const { t } = useTranslation('blocks');
  const { formatTime } = useFormat();
  const dailyBlocks = useSettingValue(dailyBlocksSetting);
  const save = useSave();
  const getTitle = ({ title, kind }: PlannedBlock): string => title || t(`kinds.${kind}`);

  return {
    toggleCheck: (block) =>
      save([
        block.kind === 'calendar'
          ? putEventCheck(date, block, !block.isChecked)
          : putBlockCheck(date, block, !block.isChecked),
      ]),
    saveBlock: (block, isDaily) => {
      const dailyChanges = isDaily ? [putDailyBlock(dailyBlocks, block)] : [];
      return save([putBlock(date, block), ...dailyChanges], {
        undoMessage: t('editor.saved', { title: getTitle(block), time: formatTime(block.minuteOfDay) }),
      });
    },
    removeBlock: (block, isDaily) => {
      const dailyChanges = isDaily ? [deleteDailyBlock(dailyBlocks, block.id)] : [];
      return save([putBlockRemoval(date, block), ...dailyChanges], {
        undoMessage: t(isDaily ? 'editor.removedEveryDay' : 'editor.removed', { title: getTitle(block) }),
      });
    },
  };
}
