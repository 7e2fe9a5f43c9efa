import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createTestArena, TODAY } from './testArena';
import { disbandClan, removeMember, transferClan, updateClan } from '../../src/arena/clans/founderActions';
import { joinClan, leaveClan } from '../../src/arena/clans/membership';
import { getClan, listClans, readClan } from '../../src/arena/clans/readClans';
import { getClans } from '../../src/arena/documents';
import { setBlock } from '../../src/arena/moderation';

/** Ann founded the clan, Zoe joined before Bob, and Dan has no clan. */
async function createWolves() {
  const arena = await createTestArena(['Ann', 'Zoe', 'Bob', 'Dan']);
  const clanId = await arena.foundClan('Iron Wolves', 'Ann', ['Zoe', 'Bob']);
  const searchNames = async (query: string) =>
    (await listClans({ query }, arena.getContext('Dan'))).clans.map(({ name }) => name);
  return { ...arena, clanId, searchNames, readWolves: () => readClan(arena.firestore, clanId) };
}

it('refuses a name that differs only in case and spacing', async () => {
  const { foundClan } = await createWolves();

  await expect(foundClan('IRONWOLVES', 'Dan')).rejects.toMatchObject({ refusal: 'nameTaken' });
});

it('keeps a player in one clan', async () => {
  const { foundClan, getContext } = await createWolves();
  const clanId = await foundClan('Owls', 'Dan');

  await expect(joinClan({ clanId }, getContext('Bob'))).rejects.toMatchObject({ refusal: 'alreadyInClan' });
});

it('holds the limit of 30 under concurrent joins', async () => {
  const applicants = ['Bob', 'Cat', 'Dan'];
  const arena = await createTestArena(['Ann', ...applicants]);
  const clanId = await arena.foundClan('Iron Wolves', 'Ann');
  await getClans(arena.firestore)
    .doc(clanId)
    .update({ memberIds: range(29).map(String) });

  const outcomes = await Promise.allSettled(
    applicants.map((nickname) => joinClan({ clanId }, arena.getContext(nickname))),
  );

  const refusals = outcomes.flatMap((outcome) =>
    outcome.status === 'rejected' ? [outcome.reason.refusal] : [],
  );
  expect(refusals).toEqual(['clanFull', 'clanFull']);
  expect((await readClan(arena.firestore, clanId))?.memberIds).toHaveLength(30);
});

it('passes the clan to the longest-standing member when the founder leaves', async () => {
  const { getContext, readWolves } = await createWolves();

  await leaveClan({}, getContext('Ann'));

  expect((await readWolves())?.ownerId).toBe('uid-Zoe');
});

it('frees the name when the last member leaves', async () => {
  const { getContext, foundClan, searchNames } = await createWolves();
  for (const nickname of ['Ann', 'Zoe', 'Bob']) await leaveClan({}, getContext(nickname));

  await foundClan('iron wolves', 'Dan');

  expect(await searchNames('iron')).toEqual(['iron wolves']);
});

it("refuses a founder's actions after the clan is handed over", async () => {
  const context = (await createWolves()).getContext('Ann');
  await transferClan({ nickname: 'Bob' }, context);
  const expectedError = { refusal: 'notFounder' };

  await expect(updateClan({ name: 'Mine', emblem: 'fire' }, context)).rejects.toMatchObject(expectedError);
  await expect(removeMember({ nickname: 'Zoe' }, context)).rejects.toMatchObject(expectedError);
  await expect(transferClan({ nickname: 'Zoe' }, context)).rejects.toMatchObject(expectedError);
  await expect(disbandClan({}, context)).rejects.toMatchObject(expectedError);
});

it("refuses to remove another clan's member", async () => {
  const { getContext, foundClan } = await createWolves();
  await foundClan('Owls', 'Dan');

  await expect(removeMember({ nickname: 'Bob' }, getContext('Dan'))).rejects.toMatchObject({
    refusal: 'playerNotFound',
  });
});

it('keeps a removed member out', async () => {
  const { getContext, clanId } = await createWolves();

  await removeMember({ nickname: 'Bob' }, getContext('Ann'));

  await expect(joinClan({ clanId }, getContext('Bob'))).rejects.toMatchObject({ refusal: 'removedFromClan' });
});

it('releases the members of a disbanded clan', async () => {
  const { getContext, readPlayer } = await createWolves();

  await disbandClan({}, getContext('Ann'));

  expect((await readPlayer('Bob')).clanId).toBeNull();
});

it('finds a renamed clan by the start of its second word', async () => {
  const { getContext, searchNames } = await createWolves();

  await updateClan({ name: 'Весёлые Ёжики', emblem: 'fire' }, getContext('Ann'));

  expect(await searchNames(' ежи')).toEqual(['Весёлые Ёжики']);
});

it('finds a clan by its invite code', async () => {
  const { clanId, searchNames } = await createWolves();

  expect(await searchNames(clanId.toLowerCase())).toEqual(['Iron Wolves']);
});

it('leaves a blocked clan out of the list', async () => {
  const { clanId, getContext, searchNames } = await createWolves();

  await setBlock({ target: { kind: 'clan', clanId }, isBlocked: true }, getContext('Dan'));

  expect(await searchNames('')).toEqual([]);
});

it("shows each member's part of this week's score", async () => {
  const { clanId, getContext, submitScores } = await createWolves();
  await submitScores('Ann', { [TODAY]: 30 });
  await submitScores('Bob', { '2027-01-03': 99, '2027-01-04': 50, [TODAY]: 20 });

  const clan = await getClan({ clanId, today: TODAY }, getContext('Ann'));

  expect(clan).toMatchObject({
    weekScore: 100,
    members: [
      { nickname: 'Bob', weekScore: 70 },
      { nickname: 'Ann', weekScore: 30 },
      { nickname: 'Zoe', weekScore: 0 },
    ],
  });
});
