import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import type { ReactNode } from 'react';

import { useAutomaticHealthSync } from '../../hooks/health/useHealthSync';
import { useSettingValue } from '../../hooks/settings/useSetting';

export function HealthTask(): ReactNode {
  return useSettingValue(healthSyncSetting) && <AutomaticSync />;
}

function AutomaticSync(): ReactNode {
  useAutomaticHealthSync();
  return null;
}
