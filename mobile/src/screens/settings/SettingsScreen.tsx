import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '../../components/account/AccountSettings';
import { SubscriptionSettings } from '../../components/billing/SubscriptionSettings';
import { DaySettings } from '../../components/blocks/DaySettings';
import { AboutSettings } from '../../components/settings/AboutSettings';
import { GeneralSettings } from '../../components/settings/GeneralSettings';
import { BackupSettings } from '../../components/sync/BackupSettings';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VoiceSettings } from '../../components/voice/VoiceSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <AccountSettings />
      <SubscriptionSettings />
      <BackupSettings />
      <DaySettings />
      <GeneralSettings />
      <VoiceSettings />
      <AboutSettings />
    </Screen>
  );
}
