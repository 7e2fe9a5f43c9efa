import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import type { AppIconId } from '../../services/appIcon/appIcon';
import { showErrorToast } from '../app/showToast';

export function useAppIcon(): [AppIconId, (iconId: AppIconId) => Promise<void>] {
  const { t } = useTranslation('settings');
  const { appIcon } = useServices();
  const [activeIconId, setActiveIconId] = useState(() => appIcon.getIconId());

  async function changeIcon(iconId: AppIconId): Promise<void> {
    if (iconId === activeIconId) return;
    const [, result] = await attemptAsync(() => appIcon.setIconId(iconId));
    if (result === 'changed') return setActiveIconId(iconId);
    showErrorToast(t(result === 'needsRestart' ? 'appearance.iconNeedsRestart' : 'appearance.iconFailed'));
  }

  return [activeIconId, changeIcon];
}
