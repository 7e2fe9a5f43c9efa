import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet, SheetBody } from '../ui/Sheet';
import { TimeWheels } from '../ui/TimeWheels';

interface TimeSheetProps {
  title: string;
  initialMinuteOfDay: number;
  /** Adds a button that saves null. */
  removeLabel?: string;
  /** Resolves to whether it succeeded. The sheet stays open when it did not. */
  onSave: (minuteOfDay: number | null) => Promise<boolean>;
  onClose: () => void;
}

export function TimeSheet({
  title,
  initialMinuteOfDay,
  removeLabel,
  onSave,
  onClose,
}: TimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [minuteOfDay, setMinuteOfDay] = useState(initialMinuteOfDay);

  async function saveTime(value: number | null): Promise<void> {
    if (await onSave(value)) onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody footer={<Button label={t('save')} onPress={() => saveTime(minuteOfDay)} />}>
        <TimeWheels minuteOfDay={minuteOfDay} onChange={setMinuteOfDay} />
        {removeLabel !== undefined && (
          <Button isCompact variant="danger" label={removeLabel} onPress={() => saveTime(null)} />
        )}
      </SheetBody>
    </Sheet>
  );
}
