import { getBattleStatus } from '@dayring/core/arena/battle';
import { expect, it } from 'vitest';

import { createTestArena, type TestArena, TODAY } from './testArena';
import { ARENA_JOBS } from '../../src/arena/arenaFunctions';
import { advanceBattles } from '../../src/arena/battles/advanceBattles';
import { pairClans } from '../../src/arena/battles/pairClans';
import { listBattles } from '../../src/arena/battles/readBattles';
import { disbandClan } from '../../src/arena/clans/founderActions';
import { joinClan } from '../../src/arena/clans/membership';
import { refreshClans } from '../../src/arena/clans/refreshClans';
import { getBattles, getPlayers } from '../../src/arena/documents';
import { getOverview } from '../../src/arena/getOverview';
import { iterateQuery, readQuery } from '../../src/arena/readDocuments';

const MONDAY = '2027-01-11';
const START_TIME = `${MONDAY}T00:00`;
const SETTLEMENT_TIME = '2027-01-18T12:00';

function advanceTo(arena: TestArena, time: string) {
  arena.setTime(time);
  return advanceBattles(arena.getJobContext());
}

/** Ann and Bob's clan against Cat's. Dan has no clan. */
async function scheduleBattle() {
  const arena = await createTestArena(['Ann', 'Bob', 'Cat', 'Dan']);
  const clanId = await arena.foundClan('Wolves', 'Ann', ['Bob']);
  await arena.foundClan('Owls', 'Cat');
  await pairClans(arena.getJobContext());
  const readBattle = async () =>
    (await listBattles({ clanId, today: MONDAY }, arena.getContext('Ann'))).battles[0]!;
  const listWinners = async () =>
    (await readQuery(getPlayers(arena.firestore).where('battleWinCount', '==', 1))).map(
      ({ nickname }) => nickname,
    );
  return { ...arena, clanId, readBattle, listWinners };
}

async function playMonday(scores: Record<string, number>) {
  const arena = await scheduleBattle();
  await advanceTo(arena, START_TIME);
  for (const [nickname, score] of Object.entries(scores))
    await arena.submitScores(nickname, { [MONDAY]: score });
  return arena;
}

it.each([
  [START_TIME, 'live'],
  [SETTLEMENT_TIME, 'win'],
])('at %s shows the status "%s" in the overview', async (time, expectedStatus) => {
  const arena = await playMonday({ Ann: 98, Bob: 98, Cat: 7 });
  await advanceTo(arena, time);

  const { overview } = await getOverview({ today: MONDAY }, arena.getContext('Ann'));

  expect(overview?.battleStatus).toBe(expectedStatus);
});

it.each([
  [MONDAY, { own: 60, opponent: 84 }],
  ['2027-01-12', { own: 30, opponent: 42 }],
])("shows the hourly job's score in the overview of a viewer on %s", async (today, expectedScore) => {
  const arena = await playMonday({ Ann: 70, Bob: 50, Cat: 84 });
  await advanceTo(arena, `${MONDAY}T23:00`);

  const { overview } = await getOverview({ today }, arena.getContext('Ann'));

  expect(overview?.battleScore).toEqual(expectedScore);
});

it('shows no score in the overview for a scheduled battle', async () => {
  const arena = await scheduleBattle();

  const { overview } = await getOverview({ today: TODAY }, arena.getContext('Ann'));

  expect(overview).toMatchObject({ battleStatus: 'scheduled', battleScore: null });
});

it('pairs neighbours in strength and gives the weakest a bye', async () => {
  const scores = { Ann: 98, Bob: 28, Cat: 91, Dan: 7, Eve: 35 };
  const arena = await createTestArena(Object.keys(scores));
  for (const [nickname, score] of Object.entries(scores)) {
    await arena.foundClan(nickname, nickname);
    await arena.submitScores(nickname, { [TODAY]: score });
  }
  arena.setTime('2027-01-10T12:30');
  await refreshClans(arena.getJobContext());

  await pairClans(arena.getJobContext());

  const battles = await readQuery(getBattles(arena.firestore));
  expect(battles.map(({ sides }) => sides.map(({ name }) => name).join()).sort()).toEqual([
    'Ann,Cat',
    'Dan',
    'Eve,Bob',
  ]);
});

it('moves a battle through scheduled, live and done', async () => {
  const arena = await scheduleBattle();
  const states = [];

  for (const time of ['2027-01-10T23:59', START_TIME, '2027-01-18T11:59', SETTLEMENT_TIME]) {
    await advanceTo(arena, time);
    states.push((await arena.readBattle()).state);
  }

  expect(states).toEqual(['scheduled', 'live', 'live', 'done']);
});

it('shows the mean day score of each side while live', async () => {
  const { readBattle } = await playMonday({ Ann: 70, Bob: 50, Cat: 84 });

  expect(await readBattle()).toMatchObject({ clan: { score: 60 }, opponent: { score: 84 } });
});

it('rewards the smaller clan for the higher mean', async () => {
  const arena = await playMonday({ Ann: 70, Bob: 50, Cat: 84 });

  await advanceTo(arena, SETTLEMENT_TIME);

  expect(await arena.listWinners()).toEqual(['Cat']);
});

it('leaves out a member who joined after the start', async () => {
  const arena = await playMonday({ Ann: 70, Bob: 70, Cat: 56 });
  await joinClan({ clanId: arena.clanId }, arena.getContext('Dan'));

  await advanceTo(arena, SETTLEMENT_TIME);

  expect(await arena.listWinners()).toEqual(['Ann', 'Bob']);
});

it('rewards nobody for a draw', async () => {
  const arena = await playMonday({ Ann: 70, Bob: 70, Cat: 70 });

  await advanceTo(arena, SETTLEMENT_TIME);

  expect(await arena.listWinners()).toEqual([]);
});

it('ignores a result that arrives after the settlement time and before the job', async () => {
  const arena = await playMonday({ Cat: 14 });
  arena.setTime(SETTLEMENT_TIME);
  await arena.submitScores('Ann', { '2027-01-17': 100 });

  await advanceTo(arena, SETTLEMENT_TIME);

  expect(getBattleStatus(await arena.readBattle())).toBe('loss');
});

it('turns a battle into a bye when the opponent disbands before it starts', async () => {
  const arena = await scheduleBattle();
  await disbandClan({}, arena.getContext('Cat'));

  await advanceTo(arena, START_TIME);

  expect(getBattleStatus(await arena.readBattle())).toBe('bye');
});

it('changes no document when every job runs a second time', async () => {
  const arena = await playMonday({ Ann: 70, Cat: 14 });
  arena.setTime(SETTLEMENT_TIME);
  async function runJobsAndReadAll() {
    for (const { runJob } of ARENA_JOBS) await runJob(arena.getJobContext());
    const collections = ['players', 'rewards', 'clans', 'battles', 'histograms'];
    return Promise.all(collections.map((name) => readQuery(arena.firestore.collectionGroup(name))));
  }

  const expectedDocuments = await runJobsAndReadAll();

  expect(await runJobsAndReadAll()).toEqual(expectedDocuments);
});

it('pages through equal sort values without skipping a document', async () => {
  const nicknames = ['Ann', 'Bob', 'Cat', 'Dan', 'Eve'];
  const { firestore } = await createTestArena(nicknames);
  const visitedNicknames = [];

  for await (const { nickname } of iterateQuery(getPlayers(firestore).orderBy('score'), 2))
    visitedNicknames.push(nickname);

  expect(visitedNicknames).toEqual(nicknames);
});
