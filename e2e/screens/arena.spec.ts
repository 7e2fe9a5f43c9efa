import { expect } from '@playwright/test';

import { signUp } from '../support/account';
import { chooseNickname, foundClan, pressRow, seedArena } from '../support/arena';
import { test } from '../support/test';

test('Arena for a new player', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Arena');
  await capture('arena-signed-out');

  await signUp(app);
  await app.press(app.t('arena:nickname.choose'));
  await app.press(app.t('save'));
  await capture('arena-nickname');
  await app.goBack();
  await chooseNickname(app);

  await pressRow(app, app.t('arena:friends.subtitle'));
  await app.expectText(app.t('arena:friends.emptyTitle'));
  await capture('arena-friends-empty');
  await app.press(app.t('arena:friends.add'));
  await app.fill(app.t('arena:friends.codeLabel'), 'zzzz 2222');
  await app.press(app.t('arena:friends.send'));
  await app.expectText(app.t('arena:failures.codeNotFound'));
  await capture('arena-friend-code');
  await app.press(app.t('close'));
  await app.goBack();

  await app.control(({ services }) => services.network.setOnline(false));
  await pressRow(app, app.t('arena:score.title'));
  await app.goBack();
  await app.expectText(app.t('needsConnection.title'));
  await capture('arena-offline');
  await app.control(({ services }) => services.network.setOnline(true));

  await foundClan(app);
  await capture('arena-clan-new');
  await app.press(app.t('arena:clan.menu'));
  await app.press(app.t('arena:clan.edit'));
  await capture('arena-clan-editor');
  await app.goBack();
  await app.press(app.t('arena:clan.menu'));
  await app.press(app.t('arena:clan.disband'));
  await capture('arena-clan-disband');
  await page.getByRole('alertdialog').getByRole('button').first().click();
  await app.search('qqq');
  await app.expectText(app.t('arena:clans.noMatchTitle'));
  await capture('arena-clans-no-match');
});

test('Arena with sample players', async ({ app, capture, page }) => {
  await app.open({ diary: 14, time: '2027-01-07T21:30' });
  const { email } = await signUp(app);
  await app.openTab('Arena');
  await chooseNickname(app);
  await seedArena(app, email);

  await pressRow(app, app.t('arena:duel.title'));
  await app.expectText(app.t('arena:duel.history'));
  await capture('arena-duel');
  await app.press(app.t('arena:duel.start'));
  await expect(app.getButton(app.t('arena:duel.start'))).toBeDisabled();
  await page.getByText(app.t('arena:duel.history')).scrollIntoViewIfNeeded();
  await capture('arena-duel-breakdown');
  await app.goBack();
  await capture('arena-tab');

  await pressRow(app, app.t('arena:score.title'));
  await capture('arena-score');
  await pressRow(app, app.t('arena:achievements.title'));
  await capture('arena-achievements');
  await app.press(/^(Collect|Забрать) /);
  await capture('arena-achievements-claimed');
  await app.press(app.t('continue'));
  await app.goBack();
  await app.goBack();

  await pressRow(app, 'Iron Wolves');
  await app.expectText('Kettlebelle');
  await capture('arena-clan');
  await app.press(app.t('arena:battle.history'));
  await app.expectText(app.t('arena:battle.rules'));
  await capture('arena-battles');
  await app.goBack();
  await app.getButton(app.t('arena:clans.browse')).scrollIntoViewIfNeeded();
  await capture('arena-clan-members');
  await app.press(app.t('arena:clans.browse'));
  await app.expectText('Dawn Patrol');
  await capture('arena-clans');
  await app.goBack();
  await app.goBack();

  await pressRow(app, app.t('arena:friends.requestCount', { count: 1 }));
  await app.expectText('Early Bird');
  await capture('arena-friends');
  await app.goBack();

  await pressRow(app, app.t('arena:leaderboards.subtitle'));
  await app.expectText(app.t('arena:leaderboards.global.offTitle'));
  await capture('arena-leaderboard-off');
  await page.getByRole('switch').click();
  await app.expectText(app.t('arena:leaderboards.ownRank'));
  await capture('arena-leaderboard');
  await pressRow(app, 'Kettlebelle');
  await capture('arena-player-menu');
  await app.press(app.t('arena:moderation.block'));
  await page.getByRole('alertdialog').getByRole('button').first().click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await app.goBack();
  await app.press(app.t('arena:moderation.title'));
  await app.expectText('Kettlebelle');
  await capture('arena-blocked');
});
