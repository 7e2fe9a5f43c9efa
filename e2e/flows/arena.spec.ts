import { putTestEntry } from '@dayring/core/test/fixtures';
import { runScheduledJob } from '@dayring/dev/functions/scheduledJobs';
import { expect } from '@playwright/test';

import { AppDriver } from '../support/appDriver';
import { foundClan, openAsPlayer, shareInvitePath } from '../support/arena';
import { test as base } from '../support/test';

const test = base.extend<{ secondApp: AppDriver }>({
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
});

/** 2,000 kcal and 100 g of protein, which is a day score of 51 for the sample profile. */
function putFullDay(date: string) {
  return putTestEntry({ date, grams: 1000 });
}

test('acceptance 11: the start button is disabled once the duel has been played today', async ({ app }) => {
  await openAsPlayer(app);
  await app.pressRow('Duel of the day');
  await app.press('Start duel');
  await app.expectText('One duel a day');

  await app.restart('/duel');

  await expect(app.getButton('Start duel')).toBeDisabled();
});

test('a duel won at midnight is celebrated and paid', async ({ app }) => {
  // No other test has results on the day before this one, so the ghost is the default of 40.
  await openAsPlayer(app, { time: '2026-10-07T13:30', records: [putFullDay('2026-10-07')] });
  await app.pressRow('Duel of the day');
  await app.press('Start duel');
  await app.expectText('You’re winning');
  await app.goBack();

  await app.setTime('2026-10-08T07:00');

  await app.expectText('You beat the ghost!');
  await app.press('Continue');
  await expect(app.getButton(/: 30 coins/)).toBeVisible();
});

test('two users join and found clans, and their battle is settled', async ({ app, secondApp }) => {
  // The jobs run over the shared database. In an earlier week they leave other tests' battles alone.
  const options = { time: '2026-06-07T10:00', records: [putFullDay('2026-06-06')] };
  await openAsPlayer(app, { ...options, records: [...options.records, putFullDay('2026-06-08')] });
  const secondNickname = await openAsPlayer(secondApp, options);
  const clanName = await foundClan(app);

  await secondApp.restart(await shareInvitePath(app));
  await secondApp.press('Join clan');
  await secondApp.expectText(secondNickname);
  await secondApp.expectText('2 / 30');
  await secondApp.press('Clan options');
  await secondApp.press('Leave clan');
  await secondApp.page.getByRole('alertdialog').getByRole('button', { name: 'Leave clan' }).click();
  await secondApp.openTab('Arena');
  const rivalName = await foundClan(secondApp);

  await runScheduledJob('arenaRefreshClans', Date.parse('2026-06-07T12:00Z'));
  await runScheduledJob('arenaPairClans', Date.parse('2026-06-07T12:30Z'));
  await runScheduledJob('arenaAdvanceBattles', Date.parse('2026-06-08T00:00Z'));
  await app.setTime('2026-06-08T20:00');
  await app.expectText(rivalName);
  await app.expectText(/^51$/);
  await runScheduledJob('arenaAdvanceBattles', Date.parse('2026-06-08T20:00Z'));
  await app.goBack();
  await app.goBack();
  await app.expectText('Battle live · 51 to 0');

  await runScheduledJob('arenaAdvanceBattles', Date.parse('2026-06-15T12:00Z'));
  await app.setTime('2026-06-15T13:00');
  await app.expectText('Your clan won the battle!');
  await app.press('Continue');
  await expect(app.getButton(/: 50 coins/)).toBeVisible();

  await secondApp.press('Battles');
  await secondApp.expectText('Defeat');
  await secondApp.expectText(clanName);
});

test('a friend added by link is on the friends board until they switch it off', async ({
  app,
  secondApp,
}) => {
  await openAsPlayer(app);
  const friendNickname = await openAsPlayer(secondApp);
  await app.pressRow('Add by code or link');
  await secondApp.restart(await shareInvitePath(app));
  await secondApp.press('Send request');
  await secondApp.expectText('Waiting for a reply');
  await app.goBack();
  await app.pressRow('1 new request');
  await app.press(`Accept ${friendNickname}`);
  await app.expectText('Your friends');

  for (const player of [secondApp, app]) {
    await player.goBack();
    await player.openTab('Arena');
    await player.pressRow('Leaderboards');
    await player.choose('Friends');
    await player.page.getByRole('switch', { name: 'Show my score to friends' }).click();
    await player.expectText('Your rank');
  }
  await app.expectText(friendNickname);

  await secondApp.page.getByRole('switch').click();
  await secondApp.expectText('Compare with friends');
  await app.choose('Global');
  await app.choose('Friends');
  await app.expectText('It’s only you so far');
});
