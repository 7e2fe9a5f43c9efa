import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { DiaryContext } from './DiaryContext';
import { QueryProvider } from './QueryProvider';
import { SelectedDateProvider } from './SelectedDateContext';
import { SyncProvider } from './SyncContext';
import { ThemeProvider } from './ThemeContext';
import { useActiveLocale } from '../hooks/settings/useActiveLocale';
import { useActiveTheme } from '../hooks/settings/useActiveTheme';
import { getI18n } from '../locales/i18n';
import type { DiarySession } from '../stores/diary/diarySession';

/** Provides the open diary, and everything that follows from its settings. */
export function SessionProviders({
  session,
  children,
}: {
  session: DiarySession;
  children: ReactNode;
}): ReactNode {
  return (
    <DiaryContext value={session}>
      <PreferenceProviders>
        <QueryProvider>
          <SyncProvider>
            <SelectedDateProvider>{children}</SelectedDateProvider>
          </SyncProvider>
        </QueryProvider>
      </PreferenceProviders>
    </DiaryContext>
  );
}

function PreferenceProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <I18nextProvider i18n={getI18n(useActiveLocale())}>
      <ThemeProvider theme={useActiveTheme()}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
