import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../constants/tokens';
import { usePermission } from '../../hooks/app/usePermission';
import { useBodyPhotoActions } from '../../hooks/bodyDiary/useBodyPhotos';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

export function AddPhotoButtons(): ReactNode {
  const { t } = useTranslation(['bodyDiary', 'common']);
  const { addPhoto } = useBodyPhotoActions();
  const camera = usePermission('camera');
  const [isDenialShown, setIsDenialShown] = useState(false);
  const closeDenial = (): void => setIsDenialShown(false);

  return (
    <Row gap="sm">
      <Column grow>
        <Button
          icon="camera"
          label={t('takePhoto')}
          onPress={() => (camera.status === 'denied' ? setIsDenialShown(true) : addPhoto('camera'))}
        />
      </Column>
      <IconButton
        icon="images-outline"
        size={sizes.control}
        label={t('choosePhoto')}
        onPress={() => addPhoto('library')}
      />
      {isDenialShown && (
        <ConfirmDialog
          title={t('common:permissionOff.camera')}
          message={t('cameraOff')}
          confirmLabel={t('common:openSettings')}
          onConfirm={() => camera.openSystemSettings().then(closeDenial)}
          onCancel={closeDenial}
        />
      )}
    </Row>
  );
}
