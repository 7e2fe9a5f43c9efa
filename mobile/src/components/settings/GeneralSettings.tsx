import { languageSetting, LOCALES } from '@dayring/core/language/locale';
import { UNIT_SYSTEMS, unitSystemSetting } from '@dayring/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceRow } from './AppearanceRow';
import { SettingPickerRow } from './SettingPickerRow';
import { ListGroup } from '../ui/List';
import { WidgetsRow } from '../widgets/WidgetsRow';

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <ListGroup title={t('general')}>
      <SettingPickerRow
        icon="language-outline"
        title={t('language.title')}
        setting={languageSetting}
        options={[
          { value: 'system', label: t('system') },
          ...LOCALES.map((locale) => ({ value: locale, label: t(`language.${locale}`) })),
        ]}
      />
      <SettingPickerRow
        icon="speedometer-outline"
        title={t('units.title')}
        setting={unitSystemSetting}
        options={UNIT_SYSTEMS.map((unitSystem) => ({ value: unitSystem, label: t(`units.${unitSystem}`) }))}
      />
      <AppearanceRow />
      <WidgetsRow />
    </ListGroup>
  );
}
