import { LOCALES } from '@dayring/core/language/locale';
import { voiceLanguageSetting, voiceOnSetting } from '@dayring/core/voice/voiceSettings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/app/usePermission';
import { useSetting } from '../../hooks/settings/useSetting';
import { SettingPickerRow } from '../settings/SettingPickerRow';
import { ListGroup, ListRow, SwitchRow } from '../ui/List';

export function VoiceSettings(): ReactNode {
  const { t } = useTranslation(['voice', 'settings']);
  const [isOn, setIsOn] = useSetting(voiceOnSetting);
  const permission = usePermission('microphone');

  return (
    <ListGroup title={t('settings.title')} footnote={t('settings.footnote')}>
      <SwitchRow icon="mic-outline" title={t('settings.isOn')} isOn={isOn} onChange={setIsOn} />
      {isOn && (
        <SettingPickerRow
          icon="chatbubble-ellipses-outline"
          title={t('settings.language')}
          setting={voiceLanguageSetting}
          options={[
            { value: 'app', label: t('settings.appLanguage') },
            ...LOCALES.map((locale) => ({ value: locale, label: t(`settings:language.${locale}`) })),
          ]}
        />
      )}
      {isOn && permission.status === 'denied' && (
        <ListRow
          icon="mic-off-outline"
          title={t('problems.permissionDenied.title')}
          subtitle={t('problems.permissionDenied.message')}
          onPress={permission.openSystemSettings}
        />
      )}
    </ListGroup>
  );
}
