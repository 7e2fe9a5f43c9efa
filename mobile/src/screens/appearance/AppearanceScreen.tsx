import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIconPicker } from '../../components/appearance/AppIconPicker';
import { ThemePicker } from '../../components/appearance/ThemePicker';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useWallet } from '../../hooks/wallet/useWallet';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'wallet']);
  const wallet = useWallet();
  const subtitle = wallet && t('wallet:coinCount', { count: wallet.balance });
  return (
    <Screen header={<ScreenHeader title={t('appearance.title')} subtitle={subtitle} />}>
      <ThemePicker />
      <AppIconPicker />
    </Screen>
  );
}
