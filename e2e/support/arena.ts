import { createUniqueName } from '@dayring/dev/arena/createUniqueName';
import { seedArenaContract } from '@dayring/dev/arena/seedContract';
import { DEV_TIME_HEADER, getAuthUrl, getFunctionsUrl } from '@dayring/dev/functions/devServer';
import { TEST_PASSWORD } from '@dayring/dev/testLogins';

import { signUp } from './account';
import type { AppDriver } from './appDriver';

/** Goes from the Arena tab through the nickname form, and returns the nickname. */
export async function chooseNickname(app: AppDriver): Promise<string> {
  const nickname = createUniqueName('Fox');
  await app.press(app.t('arena:nickname.choose'));
  await app.fill(app.t('arena:nickname.title'), nickname);
  await app.press(app.t('save'));
  await app.expectText(app.t('arena:duel.title'));
  return nickname;
}

/** Starts the app on the Arena tab as a new player, and returns the nickname. */
export async function openAsPlayer(
  app: AppDriver,
  options: Parameters<AppDriver['open']>[0] = {},
): Promise<string> {
  await app.open({ ...options, beforeStart: () => signUp(app) });
  await app.openTab('Arena');
  return chooseNickname(app);
}

/** Goes from the Arena tab to the screen of a new clan, and returns its name. */
export async function foundClan(app: AppDriver): Promise<string> {
  const name = createUniqueName('Owls');
  await app.pressRow(app.t('arena:clans.subtitle'));
  await app.press(app.t('arena:clans.create'));
  await app.fill(app.t('arena:clan.name'), name);
  await app.press(app.t('save'));
  await app.pressRow(name);
  await app.expectText(app.t('arena:invite.title.clan'));
  return name;
}

/** Presses Share, and returns the path of the link in the shared message. */
export async function shareInvitePath(app: AppDriver): Promise<string> {
  await app.press(app.t('arena:invite.share'));
  const message = await app.control(({ services }) => services.textSharing.state.getState().lastMessage);
  return `/${message?.match(/dayring:\/\/(\S+)/)?.[1]}`;
}

/** Runs the dev seed as the player with `email`. */
export async function seedArena(app: AppDriver, email: string): Promise<void> {
  const { request } = app.page;
  const session = await request.post(
    `${getAuthUrl()}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`,
    {
      data: { email, password: TEST_PASSWORD, returnSecureToken: true },
    },
  );
  const now = await app.control(({ services }) => services.clock.getNow());
  await request.post(`${getFunctionsUrl()}/${seedArenaContract.name}`, {
    data: { data: {} },
    headers: { Authorization: `Bearer ${(await session.json()).idToken}`, [DEV_TIME_HEADER]: String(now) },
    failOnStatusCode: true,
    timeout: 0,
  });
}
