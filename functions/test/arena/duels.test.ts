import { expect, it } from 'vitest';

import { createTestArena, type TestArena, TODAY } from './testArena';
import { settleDuels, startDuel } from '../../src/arena/duels';
import { readGhost, refreshGhosts } from '../../src/arena/ghosts';

const BRONZE_GHOST_SCORE = 40;

function startAnnDuel(arena: TestArena, date = TODAY, midnight = '2027-01-08T00:00+03:00') {
  return startDuel({ date, endsAt: Date.parse(midnight) }, arena.getContext('Ann'));
}

async function createDuel(score: number) {
  const arena = await createTestArena(['Ann']);
  await startAnnDuel(arena);
  await arena.submitScores('Ann', { [TODAY]: score });
  return arena;
}

it.each([
  [BRONZE_GHOST_SCORE, '20:59', 'pending'],
  [BRONZE_GHOST_SCORE, '21:00', 'win'],
  [BRONZE_GHOST_SCORE - 1, '21:00', 'loss'],
])('leaves a duel of %i points at UTC+3, at %s UTC, as %s', async (score, time, expectedResult) => {
  const arena = await createDuel(score);
  arena.setTime(`${TODAY}T${time}`);

  await settleDuels(arena.getJobContext());

  expect((await arena.readPlayer('Ann')).duels).toMatchObject([{ result: expectedResult }]);
});

it('rewards a win once when the job runs twice', async () => {
  const arena = await createDuel(80);
  arena.setTime('2027-01-08T06:00');

  await settleDuels(arena.getJobContext());
  await settleDuels(arena.getJobContext());

  expect((await arena.submitScores('Ann')).rewards).toMatchObject([{ reason: 'duelWin', subject: TODAY }]);
});

it('ignores a score that arrives after midnight and before the job', async () => {
  const arena = await createDuel(10);
  arena.setTime(`${TODAY}T21:01`);

  await arena.submitScores('Ann', { [TODAY]: 100 });

  expect((await arena.readPlayer('Ann')).duels).toMatchObject([{ userScore: 10, result: 'loss' }]);
});

it('gives no second duel to a player who moves east into the next date', async () => {
  const arena = await createDuel(10);

  await expect(startAnnDuel(arena, '2027-01-08', '2027-01-09T00:00+14:00')).rejects.toMatchObject({
    refusal: 'duelAlreadyPlayed',
  });
});

it('gives no second duel to a player who moves west into the same date', async () => {
  const arena = await createDuel(10);
  arena.setTime(`${TODAY}T22:00`);

  await expect(startAnnDuel(arena, TODAY, '2027-01-08T00:00-08:00')).rejects.toMatchObject({
    refusal: 'duelAlreadyPlayed',
  });
});

it('settles the previous duel when the next one starts', async () => {
  const arena = await createDuel(80);
  arena.setTime(`${TODAY}T21:05`);

  await startAnnDuel(arena, '2027-01-08', '2027-01-09T00:00+03:00');

  expect((await arena.readPlayer('Ann')).duels).toMatchObject([{ result: 'pending' }, { result: 'win' }]);
});

it('refuses a date that is today in no time zone', async () => {
  const arena = await createTestArena(['Ann']);

  await expect(startAnnDuel(arena, '2027-01-10', '2027-01-11T00:00Z')).rejects.toMatchObject({
    refusal: 'wrongDate',
  });
});

it('takes the ghost from the previous day of the same tier', async () => {
  const goldScores = { Ann: 20, Bob: 55, Cat: 71, Dan: 80, Eve: 99 };
  const arena = await createTestArena([...Object.keys(goldScores), 'Bronze']);
  for (const [nickname, score] of Object.entries(goldScores)) {
    await arena.submitScores(nickname, { '2027-01-06': score, [TODAY]: 5 }, 60);
  }
  await arena.submitScores('Bronze', { '2027-01-06': 1 });

  await refreshGhosts(arena.getJobContext());

  expect(await readGhost(arena.firestore, 'gold', TODAY)).toMatchObject({
    ghostScore: 71,
    isDefaultGhost: false,
  });
});
