import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BackupStatusRow } from './BackupStatusRow';
import { BackupSwitchRow } from './BackupSwitchRow';
import { useTheme } from '../../context/ThemeContext';
import { useBackup } from '../../hooks/sync/useBackup';
import { useDiaryExport } from '../../hooks/sync/useDiaryExport';
import { ListGroup, ListRow } from '../ui/List';

export function BackupSettings(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const backup = useBackup();
  const isOn = backup !== null && backup.status !== 'off';

  return (
    <ListGroup title={t('title')}>
      {backup === null ? (
        <ListRow
          icon="cloud-outline"
          title={t('backup')}
          subtitle={t('signedOut')}
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        // The key closes the dialog and clears its error once the switch has changed, on any device.
        <BackupSwitchRow key={String(isOn)} isOn={isOn} />
      )}
      {isOn && <BackupStatusRow backup={backup} />}
      <ExportRow />
    </ListGroup>
  );
}

function ExportRow(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { colors } = useTheme();
  const { exportDiary, isExporting } = useDiaryExport();
  const label = { icon: 'share-outline', title: t('export.title'), subtitle: t('export.subtitle') } as const;

  return isExporting ? (
    <ListRow
      {...label}
      trailing={<ActivityIndicator aria-label={t('common:loading')} color={colors.textSecondary} />}
    />
  ) : (
    <ListRow {...label} onPress={exportDiary} />
  );
}
