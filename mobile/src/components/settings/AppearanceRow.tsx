import { themeSetting } from '@dayring/core/settings/appearance';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingValue } from '../../hooks/settings/useSetting';
import { ListRow } from '../ui/List';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const choice = useSettingValue(themeSetting);
  return (
    <ListRow
      icon="color-palette-outline"
      title={t('appearance.title')}
      value={choice === 'system' ? t('system') : t(`appearance.themes.${choice}`)}
      onPress={() => navigation.navigate('Appearance')}
    />
  );
}
