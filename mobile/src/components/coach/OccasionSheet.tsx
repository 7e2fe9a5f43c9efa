import type { MealDraft } from '@dayring/core/meals/mealDraft';
import { addDays } from '@dayring/core/time/localDate';
import { uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { SlotControl } from '../food/SlotControl';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet, SheetBody } from '../ui/Sheet';

export type DraftOccasion = Pick<MealDraft, 'date' | 'slot'>;

interface OccasionSheetProps {
  occasion: DraftOccasion;
  onChange: (fields: Partial<DraftOccasion>) => unknown;
  onClose: () => void;
}

export function OccasionSheet({ occasion, onChange, onClose }: OccasionSheetProps): ReactNode {
  const { t } = useTranslation(['coach', 'common']);
  const { formatDay } = useFormat();
  const today = useToday();
  const [initialDate] = useState(occasion.date);
  const dates = uniq([initialDate, addDays(today, -1), today]).sort();

  return (
    <Sheet title={t('draft.occasionTitle')} onClose={onClose}>
      <SheetBody footer={<Button label={t('common:done')} onPress={onClose} />}>
        <SlotControl slot={occasion.slot} onChange={(slot) => onChange({ slot })} />
        <SegmentedControl
          label={t('draft.day')}
          options={dates.map((date) => ({ value: date, label: formatDay(date, today) }))}
          value={occasion.date}
          onChange={(date) => onChange({ date })}
        />
      </SheetBody>
    </Sheet>
  );
}
