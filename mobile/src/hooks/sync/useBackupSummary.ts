import { isDayPartition } from '@dayring/core/records/partition';
import { getLocalDate, getMinuteOfDay } from '@dayring/core/time/localDate';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { Backup } from './useBackup';
import { useToday } from '../app/useClock';
import { useFormat } from '../app/useFormat';

/** Returns the backup's status in the user's words. */
export function useBackupSummary({ status, syncedAt, refusedIds }: Backup): {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation('sync');
  const { formatDate, formatDay, formatTime } = useFormat();
  const today = useToday();

  const refusedNames = refusedIds.map((id) =>
    isDayPartition(id) ? formatDate(id, 'dayMonthYear') : t('savedItems'),
  );
  return {
    title: t(`status.${status}.title`),
    subtitle: t(`status.${status}.detail`, {
      names: uniq(refusedNames).join(', '),
      day: syncedAt === null ? '' : formatDay(getLocalDate(syncedAt), today),
      time: syncedAt === null ? '' : formatTime(getMinuteOfDay(syncedAt)),
    }),
  };
}
