import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

interface RetakeButtonProps {
  hasChanges: boolean;
  onRetake: () => void;
}

export function RetakeButton({ hasChanges, onRetake }: RetakeButtonProps): ReactNode {
  const { t } = useTranslation(['common', 'photo']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('photo:retake')}
        onPress={hasChanges ? () => setIsConfirming(true) : onRetake}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={onRetake}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
