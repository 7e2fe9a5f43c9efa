import { AboutSettings } from '../../components/settings/AboutSettings';
import { BackupSettings } from '../../components/sync/BackupSettings';
import { SubscriptionSettings } from '../../components/billing/SubscriptionSettings';
import { AccountSettings } from '../../components/account/AccountSettings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GeneralSettings } from '../../components/settings/GeneralSettings';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <AccountSettings />
      <SubscriptionSettings />
      <BackupSettings />
      <GeneralSettings />
      <AboutSettings />
    </Screen>
  );
}
