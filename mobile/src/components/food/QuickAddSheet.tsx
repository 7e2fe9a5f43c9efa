import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickEntryFields } from './QuickEntryFields';
import { SlotControl } from './SlotControl';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useCurrentSlot } from '../../hooks/diary/useCurrentSlot';
import { useEntryActions } from '../../hooks/diary/useEntryActions';
import { useQuickEntryForm } from '../../hooks/food/useQuickEntryForm';
import { Button } from '../ui/Button';
import { Sheet, SheetBody } from '../ui/Sheet';

/** Logs calories on the selected day without a food. */
export function QuickAddSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('food');
  return (
    <Sheet title={t('quickAdd.title')} onClose={onClose}>
      <QuickAddForm onLogged={onClose} />
    </Sheet>
  );
}

function QuickAddForm({ onLogged }: { onLogged: () => void }): ReactNode {
  const { t } = useTranslation('food');
  const { date } = useSelectedDate();
  const { logQuickEntry } = useEntryActions();
  const [slot, setSlot] = useState(useCurrentSlot());
  const form = useQuickEntryForm();

  const submitForm = form.handleSubmit(async (fields) => {
    if (await logQuickEntry(date, { ...fields, slot })) onLogged();
  });

  return (
    <SheetBody footer={<Button label={t(`addTo.${slot}`)} onPress={submitForm} />}>
      <QuickEntryFields form={form} autoFocus />
      <SlotControl slot={slot} onChange={setSlot} />
    </SheetBody>
  );
}
