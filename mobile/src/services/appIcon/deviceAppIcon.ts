import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import { ALTERNATE_ICON_IDS, type AppIcon, type AppIconId } from './appIcon';

function getReportedIconId(): AppIconId {
  const iconName = getAppIconName();
  return ALTERNATE_ICON_IDS.find((iconId) => iconId === iconName) ?? 'Classic';
}

export function createDeviceAppIcon(): AppIcon {
  let chosenIconId: AppIconId | null = null;
  return {
    getIconId: () => chosenIconId ?? getReportedIconId(),
    async setIconId(iconId) {
      // On Android the library reports, and disables, the alias that launched the activity.
      // A second change from the same activity would leave two icons in the launcher.
      if (chosenIconId !== null && chosenIconId !== getReportedIconId()) return 'needsRestart';
      await setAlternateAppIcon(iconId === 'Classic' ? null : iconId);
      chosenIconId = iconId;
      return 'changed';
    },
  };
}
