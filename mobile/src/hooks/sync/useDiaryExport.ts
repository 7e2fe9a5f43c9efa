import { getExercise } from '@dayring/catalog/exercises/exerciseLibrary';
import { findRecord } from '@dayring/core/records/diaryRecord';
import { type CsvLabels, formatCsvHeader, formatCsvRows } from '@dayring/core/sync/diaryCsv';
import { ownExerciseRecordType } from '@dayring/core/workouts/ownExercise';
import { useMutation } from '@tanstack/react-query';
import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast, showToast } from '../app/showToast';
import { useToday } from '../app/useClock';
import { useLocale } from '../app/useLocale';

export function useDiaryExport(): { exportDiary: () => Promise<unknown>; isExporting: boolean } {
  const { t } = useTranslation(['sync', 'common']);
  const { fileSharing } = useServices();
  const diary = useDiary();
  const locale = useLocale();
  const today = useToday();

  async function shareDiary(): Promise<void> {
    const libraryRecords = diary.getLibraryRecords();
    const labels: CsvLabels = {
      locale,
      columns: t('export.columns', { returnObjects: true }),
      kinds: t('export.kinds', { returnObjects: true }),
      slots: t('common:slots', { returnObjects: true }),
      units: t('common:units', { returnObjects: true }),
      getExerciseName: (id) =>
        getExercise(id)?.name[locale] ??
        findRecord(libraryRecords, ownExerciseRecordType, id)?.data.name ??
        id,
    };
    let rows = '';
    await diary.scanRecords((records) => {
      rows += formatCsvRows(records, labels);
    });

    if (rows === '') showToast({ message: t('export.empty') });
    else await fileSharing.shareCsv(`dayring-${today}.csv`, formatCsvHeader(labels) + rows);
  }

  const { mutateAsync, isPending } = useMutation({
    mutationFn: shareDiary,
    onError: () => showErrorToast(t('export.failed')),
  });
  return { exportDiary: () => attemptAsync(() => mutateAsync()), isExporting: isPending };
}
