import warningArt from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Backup, BackupStatus } from '../../hooks/sync/useBackup';
import { useBackupSummary } from '../../hooks/sync/useBackupSummary';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/List';

const STATUS_PICTURES: Record<BackupStatus, { icon: IconName } | { art: number }> = {
  off: { icon: 'cloud-offline-outline' },
  synced: { icon: 'checkmark-done-outline' },
  syncing: { icon: 'cloud-upload-outline' },
  restoring: { icon: 'cloud-download-outline' },
  needsConnection: { icon: 'cloud-offline-outline' },
  needsSignIn: { art: warningArt },
  incomplete: { art: warningArt },
  failed: { art: warningArt },
};

/** Shows the state of the backup. A press syncs now, or opens sign-in when the session has ended. */
export function BackupStatusRow({ backup }: { backup: Backup }): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const label = { ...STATUS_PICTURES[backup.status], ...useBackupSummary(backup) };
  if (backup.status === 'needsSignIn')
    return <ListRow {...label} onPress={() => navigation.navigate('SignIn')} />;

  return (
    <ListRow
      {...label}
      onPress={backup.syncNow}
      trailing={
        backup.isSyncing ? (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        ) : (
          <Icon name="refresh" size={20} color="textSecondary" />
        )
      }
    />
  );
}
