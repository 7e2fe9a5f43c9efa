import { themeSetting } from '@dayring/core/settings/appearance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingPickerRow } from './SettingPickerRow';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <SettingPickerRow
      icon="color-palette-outline"
      title={t('appearance.title')}
      setting={themeSetting}
      options={[
        { value: 'system', label: t('system') },
        { value: 'light', label: t('appearance.light') },
        { value: 'dark', label: t('appearance.dark') },
      ]}
    />
  );
}
