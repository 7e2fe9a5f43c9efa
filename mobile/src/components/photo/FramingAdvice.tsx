import cameraArt from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FramingIllustration } from './FramingIllustration';
import { usePermission } from '../../hooks/app/usePermission';
import { useProAccess } from '../../hooks/billing/useProAccess';
import type { PhotoKind } from '../../hooks/photo/usePhotoRecognition';
import { useSearchInstead } from '../../hooks/photo/useSearchInstead';
import type { PhotoSource } from '../../services/photoPicker/photoPicker';
import { ProLockedState } from '../billing/ProLockedState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column, Row } from '../ui/Stack';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

const PHOTO_KINDS: PhotoKind[] = ['plate', 'label'];
const ROUTE_NAMES: Record<PhotoKind, string> = { plate: 'PlatePhoto', label: 'LabelPhoto' };
const TIPS = [
  { name: 'frame', icon: 'scan-outline' },
  { name: 'angle', icon: 'phone-portrait-outline' },
  { name: 'light', icon: 'sunny-outline' },
] as const;

interface FramingAdviceProps {
  kind: PhotoKind;
  onCapture: (source: PhotoSource) => Promise<void>;
}

/** The screen before the camera opens. */
export function FramingAdvice({ kind, onCapture }: FramingAdviceProps): ReactNode {
  const { t } = useTranslation(['photo', 'common']);
  const navigation = useNavigation();
  const { isPro } = useProAccess();
  const camera = usePermission('camera');
  const search = useSearchInstead();
  const header = <ScreenHeader title={t(`kinds.${kind}.title`)} />;
  const libraryButton = (
    <Button
      variant="secondary"
      icon="images-outline"
      label={t('chooseFromLibrary')}
      onPress={() => onCapture('library')}
    />
  );

  if (!isPro) {
    return (
      <Screen header={header}>
        <ProLockedState feature={kind} secondaryAction={search} />
      </Screen>
    );
  }

  if (camera.status === 'denied') {
    return (
      <Screen header={header} footer={libraryButton}>
        <StateMessage
          art={cameraArt}
          title={t('common:permissionOff.camera')}
          message={t('cameraDenied')}
          action={{ label: t('common:openSettings'), onPress: camera.openSystemSettings }}
          secondaryAction={search}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button icon="camera-outline" label={t('takePhoto')} onPress={() => onCapture('camera')} />
          {libraryButton}
        </>
      }
    >
      <SegmentedControl
        label={t('tile.caption')}
        options={PHOTO_KINDS.map((value) => ({ value, label: t(`kinds.${value}.name`) }))}
        value={kind}
        onChange={(value) => navigation.dispatch(StackActions.replace(ROUTE_NAMES[value]))}
      />
      <FramingIllustration kind={kind} />
      <Card gap="md">
        {TIPS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <Icon name={icon} />
            <Column grow>
              <Text>{t(`kinds.${kind}.tips.${name}`)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('privacy')}
      </Text>
    </Screen>
  );
}
