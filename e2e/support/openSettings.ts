import type { AppDriver } from './appDriver';

/** Goes from any tab to Settings. */
export async function openSettings(app: AppDriver): Promise<void> {
  await app.openTab('Me');
  await app.press(app.t('settings:title'));
}
