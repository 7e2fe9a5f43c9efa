import { selectEntries, sumEntries } from '@dayring/core/diary/entry';
import type { LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CopySheet } from './CopySheet';
import { NutrientSummary } from './NutrientSummary';
import { useDay } from '../../hooks/diary/useRecords';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

export function DayTotals({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation('food');
  const entries = useDay(date, selectEntries);
  const [isCopying, setIsCopying] = useState(false);
  if (!entries?.length) return null;

  return (
    <>
      <SectionTitle
        title={t('dayTotal')}
        action={{ label: t('copy.day'), onPress: () => setIsCopying(true) }}
      />
      <Card>
        <NutrientSummary nutrients={sumEntries(entries)} />
      </Card>
      {isCopying && (
        <CopySheet
          title={t('copy.day')}
          entries={entries}
          sourceDate={date}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
