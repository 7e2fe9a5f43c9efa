import { useTranslation } from 'react-i18next';

import { showErrorToast } from './showToast';

/** Returns a function that tells the user that a write to storage failed. */
export function useShowSaveFailure(): () => void {
  const { t } = useTranslation();
  return () => showErrorToast(t('saveFailed'));
}
