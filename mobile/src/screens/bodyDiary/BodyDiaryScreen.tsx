import lockArt from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyPhotoGallery } from '../../components/bodyDiary/BodyPhotoGallery';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useServices } from '../../context/ServicesContext';
import { useBodyDiaryLock } from '../../hooks/bodyDiary/useBodyDiaryLock';

export function BodyDiaryScreen(): ReactNode {
  const { t } = useTranslation(['bodyDiary', 'common']);
  const { permissions } = useServices();
  const { status, unlockDiary } = useBodyDiaryLock();
  if (status === 'unlocked') return <BodyPhotoGallery />;

  const settingsAction = { label: t('common:openSettings'), onPress: permissions.openSystemSettings };
  const unlockAction = { label: t('lock.unlock'), onPress: unlockDiary };
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <StateMessage
        art={lockArt}
        title={t(`lock.${status}.title`)}
        message={t(`lock.${status}.message`)}
        action={status === 'unavailable' ? settingsAction : unlockAction}
        secondaryAction={status === 'unavailable' ? unlockAction : undefined}
      />
    </Screen>
  );
}
