import { changeEntryAmount, type Entry, type FoodEntry, type QuickEntry } from '@dayring/core/diary/entry';
import type { LiveRecord } from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';

import { AmountEditor } from './AmountEditor';
import { QuickEntryFields } from './QuickEntryFields';
import { SlotControl } from './SlotControl';
import { useEntryActions } from '../../hooks/diary/useEntryActions';
import { useEntryName } from '../../hooks/diary/useEntryName';
import { useAmountField } from '../../hooks/food/useAmountField';
import { useQuickEntryForm } from '../../hooks/food/useQuickEntryForm';
import { DateSwitcher } from '../diary/DateSwitcher';
import { EditButtons } from '../ui/EditButtons';
import { Sheet, SheetBody } from '../ui/Sheet';
import type { PressHandler } from '../ui/Touchable';

interface EntrySheetProps {
  record: LiveRecord<Entry>;
  date: LocalDate;
  onClose: () => void;
}

/** Edits an entry, moves it to another meal or date, or deletes it. */
export function EntrySheet({ record, date: initialDate, onClose }: EntrySheetProps): ReactNode {
  const getEntryName = useEntryName();
  const { updateEntry, deleteEntry } = useEntryActions();
  const [slot, setSlot] = useState(record.data.slot);
  const [date, setDate] = useState(initialDate);

  const formProps = {
    onSave: async (entry: Entry) => (await updateEntry(record, { ...entry, slot }, date)) && onClose(),
    onDelete: async () => (await deleteEntry(record)) && onClose(),
    children: (
      <>
        <SlotControl slot={slot} onChange={setSlot} />
        <DateSwitcher date={date} onChange={setDate} />
      </>
    ),
  };

  return (
    <Sheet title={getEntryName(record.data)} isTitleHidden={record.data.kind === 'food'} onClose={onClose}>
      {record.data.kind === 'food' ? (
        <FoodEntryForm entry={record.data} {...formProps} />
      ) : (
        <QuickEntryForm entry={record.data} {...formProps} />
      )}
    </Sheet>
  );
}

interface EntryFormProps<EditedEntry> {
  entry: EditedEntry;
  onSave: (entry: EditedEntry) => Promise<unknown>;
  onDelete: PressHandler;
  children: ReactNode;
}

function FoodEntryForm({ entry, onSave, onDelete, children }: EntryFormProps<FoodEntry>): ReactNode {
  const field = useAmountField(entry.food, entry.amount);
  const { amount } = field;
  const saveEntry = amount && (() => onSave(changeEntryAmount(entry, amount)));
  return (
    <SheetBody footer={<EditButtons onSave={saveEntry} onDelete={onDelete} />}>
      <AmountEditor food={entry.food} field={field} />
      {children}
    </SheetBody>
  );
}

function QuickEntryForm({ entry, onSave, onDelete, children }: EntryFormProps<QuickEntry>): ReactNode {
  const form = useQuickEntryForm(entry);
  const saveEntry = form.handleSubmit((fields) => onSave({ ...entry, ...fields }));
  return (
    <SheetBody footer={<EditButtons onSave={saveEntry} onDelete={onDelete} />}>
      <QuickEntryFields form={form} />
      {children}
    </SheetBody>
  );
}
