import cloudArt from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { RestoreProgress } from './RestoreProgress';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { useHasProfile } from '../../hooks/profile/useProfile';
import { type Backup, useBackup } from '../../hooks/sync/useBackup';
import { Button } from '../ui/Button';
import { NeedsConnection } from '../ui/NeedsConnection';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

/** Covers the app while an account's diary is first downloaded to this phone. Render one per diary. */
export function RestoreOverlay(): ReactNode {
  const backup = useBackup();
  const hasProfile = useHasProfile();
  const [isDismissed, setIsDismissed] = useState(false);
  if (backup === null || backup.restore === null || backup.syncedAt !== null || isDismissed) return null;

  // Someone who already has a diary is interrupted only by a restore of several pages.
  if (hasProfile && backup.restore.totalCount === 0) return null;
  return <RestoreView backup={backup} onDismiss={() => setIsDismissed(true)} />;
}

function RestoreView({ backup, onDismiss }: { backup: Backup; onDismiss: () => void }): ReactNode {
  const { t } = useTranslation('sync');
  useHardwareBack(onDismiss);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={t('restore.title')}
      exiting={FadeOut}
      style={StyleSheet.absoluteFill}
    >
      <Screen footer={<Button variant="plain" label={t('restore.continue')} onPress={onDismiss} />}>
        <RestoreContent backup={backup} />
      </Screen>
    </Animated.View>
  );
}

function RestoreContent({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  switch (backup.status) {
    case 'needsConnection':
      return <NeedsConnection message={t('restore.needsConnection')} onRetry={backup.syncNow} />;
    case 'needsSignIn':
    case 'failed':
      return (
        <StateMessage
          art={cloudArt}
          title={t('restore.failedTitle')}
          message={t(`restore.${backup.status}`)}
          action={{ label: t('common:retry'), onPress: backup.syncNow }}
        />
      );
    default:
      return backup.restore && <RestoreProgress {...backup.restore} />;
  }
}
