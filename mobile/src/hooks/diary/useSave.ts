import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../app/showToast';
import { useShowSaveFailure } from '../app/useShowSaveFailure';

interface SaveOptions {
  /** Shown in a toast that offers Undo. */
  undoMessage?: string;
}

/** Resolves to whether the changes were stored. A failure has already been shown to the user. */
export type Save = (changes: readonly RecordChange[], options?: SaveOptions) => Promise<boolean>;

export function useSave(): Save {
  const diary = useDiary();
  const reportWrite = useReportWrite();
  return (changes, options) => reportWrite(diary.write(changes), options);
}

/** Like `useSave`, for a write that is under way, such as that of `diary.updateDay`. */
export function useReportWrite(): (
  write: Promise<RecordChange[]>,
  options?: SaveOptions,
) => Promise<boolean> {
  const { t } = useTranslation();
  const showSaveFailure = useShowSaveFailure();
  const { haptics } = useServices();
  const diary = useDiary();

  function showFailure(): void {
    haptics.play('error');
    showSaveFailure();
  }

  return async (write, { undoMessage } = {}) => {
    const [, undoChanges] = await attemptAsync(() => write);
    if (undoChanges === null) {
      showFailure();
      return false;
    }
    if (undoMessage !== undefined) {
      const action = { label: t('undo'), onPress: () => diary.write(undoChanges).catch(showFailure) };
      showToast({ message: undoMessage, action });
    }
    return true;
  };
}
