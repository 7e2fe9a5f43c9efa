import { putPurchase } from '@dayring/core/wallet/shop';
import { range } from 'es-toolkit';

import { TODAY } from '../support/appDriver';
import { scrollToEnd } from '../support/scrollToEnd';
import { createCoinRecords, getStreakTile, logPastDays } from '../support/streak';
import { test } from '../support/test';

test('streak, wallet and appearance', async ({ app, capture, page }) => {
  await app.open({
    records: createCoinRecords(1400),
    beforeStart: () => logPastDays(app, [2, 3, ...range(5, 16), 18, 19]),
  });
  await getStreakTile(app).click();
  await capture('streak-broken');
  await app.press(app.t('streak:repair.action'));
  await capture('streak-repair');
  await app.press(app.t('wallet:purchase.buy', { count: 300 }));
  await capture('streak-repaired');
  await app.press(app.t('previousMonth'));
  await page.getByText(app.t('streak:rules.repairDetail')).scrollIntoViewIfNeeded();
  await capture('streak-rules');
  await app.goBack();
  await app.press(new RegExp(`^${app.t('water:addAmount', { amount: '250.*' })}`));
  await capture('streak-celebration');
  await app.press(app.t('continue'));

  await app.openTab('Me');
  await app.press(new RegExp(app.t('wallet:tileCaption')));
  await capture('wallet');
  await scrollToEnd(app);
  await capture('wallet-end');
  await app.press(app.t('wallet:history.title'));
  await capture('wallet-history');
  await app.goBack();
  await app.press(new RegExp(`^${app.t('wallet:items.themes')}`));
  await capture('appearance');
  await app.choose(`${app.t('settings:appearance.themes.nebula')},`);
  await capture('appearance-purchase');
  await app.press(app.t('wallet:purchase.buy', { count: 1200 }));
  await app.choose(app.t('settings:appearance.icons.Nebula'));
  await capture('appearance-icons');
  await app.choose(app.t('settings:appearance.themes.blossom'));
  await capture('appearance-shortfall');
});

test('a streak that a shield has kept', async ({ app, capture }) => {
  await app.open({ beforeStart: () => logPastDays(app, range(2, 9)) });
  await getStreakTile(app).click();
  await app.expectText(app.t('streak:todayAfterShield'));
  await capture('streak-shielded');
});

test('streak and wallet at first use', async ({ app, capture }) => {
  await app.open();
  await getStreakTile(app).click();
  await capture('streak-empty');
  await app.press(app.t('streak:getShield'));
  await capture('streak-shield-shortfall');
  await app.press(app.t('close'));
  await app.goBack();

  await app.openTab('Me');
  await app.press(new RegExp(app.t('wallet:tileCaption')));
  await app.press(app.t('wallet:history.title'));
  await capture('wallet-history-empty');
});

test('an overdrawn wallet', async ({ app, capture }) => {
  await app.open({
    records: [
      ...createCoinRecords(250),
      putPurchase({ kind: 'theme', themeId: 'matcha' }, Date.parse(TODAY)),
    ],
  });
  await app.openTab('Me');
  await app.press(new RegExp(app.t('wallet:tileCaption')));
  await app.expectText(app.t('wallet:overdrawn'));
  await capture('wallet-overdrawn');
});
