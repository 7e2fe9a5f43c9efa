import type { LocalDate } from '@dayring/core/time/localDate';
import { createContext, type ReactNode, useState } from 'react';

import { useRequiredContext } from './useRequiredContext';
import { useToday } from '../hooks/app/useClock';

interface SelectedDate {
  date: LocalDate;
  selectDate: (date: LocalDate) => void;
}

const SelectedDateContext = createContext<SelectedDate | null>(null);
SelectedDateContext.displayName = 'SelectedDateContext';

/** Returns the day that Home, Food and Water show. */
export function useSelectedDate(): SelectedDate {
  return useRequiredContext(SelectedDateContext);
}

export function SelectedDateProvider({ children }: { children: ReactNode }): ReactNode {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });

  const value: SelectedDate = {
    // A selection lasts until midnight, so that tomorrow's breakfast never lands on an old date.
    date: selection.selectedOn === today ? selection.date : today,
    selectDate: (date) => setSelection({ date, selectedOn: today }),
  };
  return <SelectedDateContext value={value}>{children}</SelectedDateContext>;
}
