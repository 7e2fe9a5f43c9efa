/** Each is a pair of files in mobile/assets/icons. expo-alternate-app-icons requires PascalCase. */
export const ALTERNATE_ICON_IDS = ['Midnight', 'Coral', 'Matcha', 'Ocean', 'Nebula'] as const;
export const APP_ICON_IDS = ['Classic', ...ALTERNATE_ICON_IDS] as const;
export type AppIconId = (typeof APP_ICON_IDS)[number];

/** The system keeps the choice, so neither a theme nor a restored backup changes the icon. */
export interface AppIcon {
  getIconId(): AppIconId;
  setIconId(iconId: AppIconId): Promise<'changed' | 'needsRestart'>;
}
