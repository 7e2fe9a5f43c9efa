import type { Entry } from '@dayring/core/diary/entry';
import type { MealSlot } from '@dayring/core/diary/mealSlot';
import type { LiveRecord } from '@dayring/core/records/diaryRecord';
import { addDays, type LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotControl } from './SlotControl';
import { useToday } from '../../hooks/app/useClock';
import { useEntryActions } from '../../hooks/diary/useEntryActions';
import { DateSwitcher } from '../diary/DateSwitcher';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/List';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface CopySheetProps {
  title: string;
  entries: readonly LiveRecord<Entry>[];
  sourceDate: LocalDate;
  /** Set when one meal is copied. A whole day keeps its meals. */
  sourceSlot?: MealSlot;
  onClose: () => void;
}

export function CopySheet({ title, entries, sourceDate, sourceSlot, onClose }: CopySheetProps): ReactNode {
  const { t } = useTranslation('food');
  const { copyEntries } = useEntryActions();
  const today = useToday();
  const [date, setDate] = useState(sourceDate === today ? addDays(today, 1) : today);
  const [slot, setSlot] = useState(sourceSlot);

  async function submitCopy(): Promise<void> {
    if (await copyEntries(entries, date, slot)) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody footer={<Button label={t('copy.submit')} onPress={submitCopy} />}>
        <Text color="textSecondary">{t('copy.target')}</Text>
        <ListGroup>
          <DateSwitcher date={date} onChange={setDate} />
        </ListGroup>
        {slot && <SlotControl slot={slot} onChange={setSlot} />}
      </SheetBody>
    </Sheet>
  );
}
