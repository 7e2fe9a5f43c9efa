import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '../ui/DiscardDialog';
import { IconButton } from '../ui/IconButton';

interface RetakeButtonProps {
  hasChanges: boolean;
  onRetake: () => void;
}

export function RetakeButton({ hasChanges, onRetake }: RetakeButtonProps): ReactNode {
  const { t } = useTranslation('photo');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('retake')}
        onPress={hasChanges ? () => setIsConfirming(true) : onRetake}
      />
      {isConfirming && <DiscardDialog onConfirm={onRetake} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
