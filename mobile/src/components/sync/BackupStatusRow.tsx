import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Backup, BackupStatus } from '../../hooks/sync/useBackup';
import { useBackupSummary } from '../../hooks/sync/useBackupSummary';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/List';

const STATUS_ICONS: Record<BackupStatus, IconName> = {
  off: 'cloud-offline-outline',
  synced: 'checkmark-done-outline',
  syncing: 'cloud-upload-outline',
  restoring: 'cloud-download-outline',
  needsConnection: 'cloud-offline-outline',
  needsSignIn: 'key-outline',
  incomplete: 'alert-circle-outline',
  failed: 'alert-circle-outline',
};

/** Shows the state of the backup. A press syncs now, or opens sign-in when the session has ended. */
export function BackupStatusRow({ backup }: { backup: Backup }): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const label = { icon: STATUS_ICONS[backup.status], ...useBackupSummary(backup) };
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
