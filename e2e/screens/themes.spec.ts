import { THEME_IDS, themeSetting } from '@dayring/core/settings/appearance';
import { putSetting } from '@dayring/core/settings/setting';
import { putPurchase } from '@dayring/core/wallet/shop';
import { expect } from '@playwright/test';

import { TODAY } from '../support/appDriver';
import { test } from '../support/test';

test('Home in every theme', async ({ app, capture, page }) => {
  await app.open({
    diary: 14,
    records: THEME_IDS.map((themeId) => putPurchase({ kind: 'theme', themeId }, Date.parse(TODAY))),
  });

  for (const themeId of THEME_IDS) {
    await app.control(
      (controls, changes) => controls.writeRecords(changes),
      [putSetting(themeSetting, themeId)],
    );
    await expect(page.getByRole('tablist')).toBeVisible();
    await expect(page.getByTestId('launch-screen')).toBeHidden();
    await capture(`theme-${themeId}`);
  }
});
