import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before unsaved changes are discarded. */
export function DiscardDialog({ onConfirm, onCancel }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
