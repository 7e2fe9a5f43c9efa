import { submitDayScoreContract } from '@dayring/core/arena/arenaContracts';
import type { Battle } from '@dayring/core/arena/battle';
import { type ClanDetails, getClanContract } from '@dayring/core/arena/clanContracts';
import { expect, type Route } from '@playwright/test';

import { signUp } from '../support/account';
import { TODAY } from '../support/appDriver';
import { chooseNickname, foundClan, openAsPlayer, seedArena } from '../support/arena';
import { stubResult } from '../support/callables';
import { scrollToEnd } from '../support/scrollToEnd';
import { test } from '../support/test';

const LONG_CLAN_NAME = 'Непобедимые тяжелоатлеты';
const LONG_NICKNAME = 'Железобетонный Ёжик';

const SCHEDULED_BATTLE: Battle = {
  id: 'battle',
  weekId: '2027-01-11',
  state: 'scheduled',
  startsAt: Date.parse('2027-01-11T00:00Z'),
  endsAt: Date.parse('2027-01-18T12:00Z'),
  clan: { clanId: 'K7QM4XPD', name: 'Night Owls', emblem: 'eagle', score: 0, isBlocked: false },
  opponent: { clanId: 'ZZZZ3333', name: 'Dawn Patrol', emblem: 'rocket', score: 0, isBlocked: false },
  isViewerOnRoster: false,
};

const VISITED_CLAN: ClanDetails = {
  id: 'K7QM4XPD',
  name: 'Night Owls',
  emblem: 'eagle',
  memberCount: 2,
  weekScore: 410,
  viewerRole: 'visitor',
  isBlocked: false,
  members: [
    { nickname: 'Oat Rocket', weekScore: 240, isFounder: true, isViewer: false, isBlocked: false },
    { nickname: LONG_NICKNAME, weekScore: 170, isFounder: false, isViewer: false, isBlocked: false },
  ],
  battle: SCHEDULED_BATTLE,
};

async function lengthenNames(route: Route): Promise<void> {
  const response = await route.fetch();
  const body = (await response.text())
    .replaceAll('Dawn Patrol', LONG_CLAN_NAME)
    .replaceAll('Early Bird', LONG_NICKNAME);
  await route.fulfill({ response, body });
}

test('Arena for a new player', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Arena');
  await capture('arena-signed-out');

  await signUp(app);
  await app.getButton(app.t('arena:nickname.choose')).waitFor();
  await scrollToEnd(app);
  await capture('arena-no-nickname');
  await app.press(app.t('arena:nickname.choose'));
  await app.press(app.t('save'));
  await capture('arena-nickname');
  await app.goBack();
  await chooseNickname(app);

  await app.pressRow(app.t('arena:friends.subtitle'));
  await app.expectText(app.t('arena:friends.emptyTitle'));
  await capture('arena-friends-empty');
  await app.press(app.t('arena:friends.add'));
  await app.fill(app.t('arena:friends.codeLabel'), 'zzzz 2222');
  await app.press(app.t('arena:friends.send'));
  await app.expectText(app.t('arena:failures.codeNotFound'));
  await capture('arena-friend-code');
  await app.press(app.t('close'));
  await app.goBack();

  await app.pressRow(app.t('arena:leaderboards.subtitle'));
  await app.choose(app.t('arena:leaderboards.friends.name'));
  await app.expectText(app.t('arena:leaderboards.friends.offTitle'));
  await page.getByRole('switch').click();
  await app.expectText(app.t('arena:leaderboards.aloneTitle'));
  await capture('arena-leaderboard-alone');
  await app.goBack();
  await app.press(app.t('arena:moderation.title'));
  await app.expectText(app.t('arena:moderation.emptyTitle'));
  await capture('arena-blocked-empty');
  await app.goBack();

  await app.control(({ services }) => services.network.setOnline(false));
  await app.pressRow(app.t('arena:score.title'));
  await app.goBack();
  await app.expectText(app.t('needsConnection.title'));
  await capture('arena-offline');
  await app.control(({ services }) => services.network.setOnline(true));

  await foundClan(app);
  await capture('arena-clan-new');
  await app.press(app.t('arena:battle.history'));
  await app.expectText(app.t('arena:battle.emptyTitle'));
  await capture('arena-battles-empty');
  await app.goBack();
  await app.press(app.t('arena:clan.menu'));
  await capture('arena-clan-menu');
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

  await app.restart('/clan/ZZZZ2222');
  await app.expectText(app.t('arena:clan.missingTitle'));
  await capture('arena-clan-missing');
  await page.route('**/arenaListClans', () => undefined);
  await app.press(app.t('arena:clans.browse'));
  await capture('arena-loading');
  await page.route('**/arenaGetOverview', (route) => route.fulfill({ status: 500, json: {} }));
  await app.restart('/duel');
  await app.expectText(app.t('arena:unavailable'));
  await capture('arena-unavailable');
});

test('Arena with sample players', async ({ app, capture, page }) => {
  await app.open({ diary: 14, time: '2027-01-07T21:30' });
  const { email } = await signUp(app);
  await app.openTab('Arena');
  await chooseNickname(app);
  await seedArena(app, email);

  await app.pressRow(app.t('arena:duel.title'));
  await app.expectText(app.t('arena:duel.history'));
  await capture('arena-duel');
  await app.press(app.t('arena:duel.start'));
  await expect(app.getButton(app.t('arena:duel.start'))).toBeDisabled();
  await page.getByText(app.t('arena:duel.history')).scrollIntoViewIfNeeded();
  await capture('arena-duel-breakdown');
  await app.goBack();
  await capture('arena-tab');
  await scrollToEnd(app);
  await capture('arena-tab-end');

  await app.pressRow(app.t('arena:score.title'));
  await capture('arena-score');
  await app.pressRow(app.t('arena:achievements.title'));
  await capture('arena-achievements');
  await app.pressRow(app.t('arena:achievements.names.streak30'));
  await capture('arena-achievement');
  await app.press(app.t('close'));
  await app.press(/^(Collect|Забрать) /);
  await capture('arena-achievements-claimed');
  await app.press(app.t('continue'));
  await app.goBack();
  await app.goBack();

  await app.pressRow('Iron Wolves');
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
  await page.route('**/arenaGetClan', lengthenNames);
  await app.pressRow('Dawn Patrol');
  await app.expectText(LONG_CLAN_NAME);
  await capture('arena-clan-long-names');
  await page.unroute('**/arenaGetClan');
  await app.goBack();
  await app.goBack();
  await app.goBack();

  await page.route('**/arenaListFriends', lengthenNames);
  await app.pressRow(app.t('arena:friends.requestCount', { count: 1 }));
  await app.expectText(LONG_NICKNAME);
  await capture('arena-friends');
  await app.goBack();

  await app.pressRow(app.t('arena:leaderboards.subtitle'));
  await app.expectText(app.t('arena:leaderboards.global.offTitle'));
  await capture('arena-leaderboard-off');
  await page.getByRole('switch').click();
  await app.expectText(app.t('arena:leaderboards.ownRank'));
  await capture('arena-leaderboard');
  await app.pressRow('Kettlebelle');
  await capture('arena-player-menu');
  await app.press(app.t('arena:moderation.block'));
  await page.getByRole('alertdialog').getByRole('button').first().click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await app.goBack();
  await app.press(app.t('arena:moderation.title'));
  await app.expectText('Kettlebelle');
  await capture('arena-blocked');
});

test('a clan for a visitor and for its founder, and wins', async ({ app, capture }) => {
  await openAsPlayer(app);
  await stubResult(app, getClanContract, VISITED_CLAN);
  await app.restart(`/clan/${VISITED_CLAN.id}`);
  await app.expectText(app.t('arena:clan.join'));
  await capture('arena-clan-join-scheduled');

  const battle = { ...SCHEDULED_BATTLE, opponent: null };
  await stubResult(app, getClanContract, { ...VISITED_CLAN, viewerRole: 'founder', battle });
  await app.restart(`/clan/${VISITED_CLAN.id}`);
  await app.expectText(app.t('arena:battle.status.bye'));
  await capture('arena-clan-bye');
  await app.pressRow(LONG_NICKNAME);
  await app.expectText(app.t('arena:clan.transfer'));
  await capture('arena-member-menu');

  const reward = { subject: 'win', date: TODAY, at: Date.parse(TODAY) };
  await stubResult(app, submitDayScoreContract, {
    rewards: [
      { ...reward, reason: 'duelWin' },
      { ...reward, reason: 'battleWin' },
    ],
    hasMoreRewards: false,
  });
  await app.restart();
  await app.openTab('Arena');
  await app.expectText(app.t('arena:wins.duelWin'));
  await capture('arena-duel-win');
  await app.press(app.t('continue'));
  await app.expectText(app.t('arena:wins.battleWin'));
  await capture('arena-battle-win');
});
