import { AGE_YEARS_RANGE } from '@dayring/core/profile/profile';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionProps } from './questionProps';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { WheelGroup, WheelPicker } from '../ui/WheelPicker';

const DAYS = range(1, 32);
const MONTHS = range(1, 13);

/** The result may be an impossible date, such as 31 February, which the flow then reports. */
function joinDate(year: number, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

export function BirthDateQuestion({ answers, onChange }: QuestionProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const { formatDate } = useFormat();
  const currentYear = Number(useToday().slice(0, 4));
  const years = range(currentYear - AGE_YEARS_RANGE.max, currentYear - AGE_YEARS_RANGE.min + 1);
  const [year = currentYear, month = 1, day = 1] = answers.birthDate.split('-').map(Number);

  return (
    <WheelGroup>
      <WheelPicker
        label={t('fields.day')}
        values={DAYS}
        value={day}
        formatValue={String}
        onChange={(value) => onChange({ birthDate: joinDate(year, month, value) })}
      />
      <WheelPicker
        flex={1.8}
        label={t('fields.month')}
        values={MONTHS}
        value={month}
        formatValue={(value) => formatDate(joinDate(currentYear, value, 1), 'month')}
        onChange={(value) => onChange({ birthDate: joinDate(year, value, day) })}
      />
      <WheelPicker
        label={t('fields.year')}
        values={years}
        value={year}
        formatValue={String}
        onChange={(value) => onChange({ birthDate: joinDate(value, month, day) })}
      />
    </WheelGroup>
  );
}
