import type { Board } from '@dayring/core/arena/socialContracts';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createTestArena, type TestArena } from './testArena';
import { advanceBattles } from '../../src/arena/battles/advanceBattles';
import { pairClans } from '../../src/arena/battles/pairClans';
import { removeMember } from '../../src/arena/clans/founderActions';
import { deleteArenaData } from '../../src/arena/deleteArenaData';
import { getPlayers, getReports } from '../../src/arena/documents';
import { acceptFriend, listFriends, removeFriend, requestFriend } from '../../src/arena/friends';
import { getLeaderboard, refreshLeaderboard, setLeaderboard } from '../../src/arena/leaderboards';
import { reportName, setBlock } from '../../src/arena/moderation';
import { createPlayerDocument, saveNickname } from '../../src/arena/players';
import { readQuery } from '../../src/arena/readDocuments';

async function sendRequest(arena: TestArena, sender: string, recipient: string) {
  return requestFriend({ code: (await arena.readPlayer(recipient)).friendCode }, arena.getContext(sender));
}

async function createFriendship(arena: TestArena, sender: string, recipient: string) {
  await sendRequest(arena, sender, recipient);
  await acceptFriend({ nickname: sender }, arena.getContext(recipient));
}

async function enableBoard(arena: TestArena, board: Board, nicknames: string[]) {
  for (const nickname of nicknames) await setLeaderboard({ board, isOn: true }, arena.getContext(nickname));
}

async function listRowsForAnn(arena: TestArena, board: Board) {
  const { leaderboard } = await getLeaderboard({ board }, arena.getContext('Ann'));
  return leaderboard?.rows.map(({ nickname }) => nickname).sort();
}

function blockPlayer(arena: TestArena, blocker: string, nickname: string) {
  return setBlock({ target: { kind: 'player', nickname }, isBlocked: true }, arena.getContext(blocker));
}

describe('leaderboards', () => {
  it.each(['global', 'friends'] as const)(
    'lists on the %s board only those who switched it on',
    async (board) => {
      const arena = await createTestArena(['Ann', 'Bob', 'Cat']);
      await createFriendship(arena, 'Bob', 'Ann');
      await createFriendship(arena, 'Cat', 'Ann');

      await enableBoard(arena, board, ['Ann', 'Bob']);
      await enableBoard(arena, board === 'global' ? 'friends' : 'global', ['Cat']);

      expect(await listRowsForAnn(arena, board)).toEqual(['Ann', 'Bob']);
    },
  );

  it('removes a row as soon as it is switched off', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);
    await enableBoard(arena, 'global', ['Ann', 'Bob']);

    await setLeaderboard({ board: 'global', isOn: false }, arena.getContext('Bob'));

    expect(await listRowsForAnn(arena, 'global')).toEqual(['Ann']);
  });

  it('ranks a player who is below the listed rows', async () => {
    const arena = await createTestArena(['Ann']);
    await enableBoard(arena, 'global', ['Ann']);
    const batch = arena.firestore.batch();
    for (const score of range(1, 71)) {
      const player = {
        ...createPlayerDocument(`uid-${score}`, `Player ${score}`),
        score,
        boards: { global: true, friends: false },
      };
      batch.set(getPlayers(arena.firestore).doc(player.uid), player);
    }
    await batch.commit();

    await refreshLeaderboard(arena.getJobContext());

    expect((await getLeaderboard({ board: 'global' }, arena.getContext('Ann'))).leaderboard?.ownRank).toBe(
      71,
    );
  });

  it('resets a profile score that has not been confirmed for 14 days', async () => {
    const arena = await createTestArena(['Ann']);
    await arena.submitScores('Ann', {}, 95);
    arena.setTime('2027-01-21T12:00');

    await refreshLeaderboard(arena.getJobContext());

    expect((await arena.readPlayer('Ann')).score).toBe(0);
  });
});

describe('friends', () => {
  it('does not let the sender accept a request', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);
    await sendRequest(arena, 'Ann', 'Bob');

    await expect(acceptFriend({ nickname: 'Bob' }, arena.getContext('Ann'))).rejects.toMatchObject({
      refusal: 'playerNotFound',
    });
  });

  it('makes friends of two players who request each other', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);
    await sendRequest(arena, 'Ann', 'Bob');

    expect(await sendRequest(arena, 'Bob', 'Ann')).toEqual({ nickname: 'Ann', isFriend: true });
  });

  it('removes a friendship for the other player too', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);
    await createFriendship(arena, 'Ann', 'Bob');

    await removeFriend({ nickname: 'Bob' }, arena.getContext('Ann'));

    expect((await listFriends({}, arena.getContext('Bob'))).friends).toEqual([]);
  });
});

describe('names', () => {
  it('frees the previous nickname after a change', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);
    await expect(saveNickname({ nickname: 'ann' }, arena.getContext('Bob'))).rejects.toMatchObject({
      refusal: 'nameTaken',
    });

    await saveNickname({ nickname: 'Annie' }, arena.getContext('Ann'));
    await saveNickname({ nickname: 'ann' }, arena.getContext('Bob'));

    expect((await arena.readPlayer('Bob')).nickname).toBe('ann');
  });

  it('hides a blocked player from the leaderboard', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);
    await enableBoard(arena, 'global', ['Ann', 'Bob']);

    await blockPlayer(arena, 'Ann', 'Bob');

    expect(await listRowsForAnn(arena, 'global')).toEqual(['Ann']);
  });

  it('refuses a request from a blocked player', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);

    await blockPlayer(arena, 'Ann', 'Bob');

    await expect(sendRequest(arena, 'Bob', 'Ann')).rejects.toMatchObject({ refusal: 'codeNotFound' });
  });

  it('stores a repeated report once', async () => {
    const arena = await createTestArena(['Ann', 'Bob']);
    const request = { target: { kind: 'player', nickname: 'Bob' } } as const;

    await reportName(request, arena.getContext('Ann'));
    await reportName(request, arena.getContext('Ann'));

    expect(await readQuery(getReports(arena.firestore))).toMatchObject([
      { name: 'Bob', reporterId: 'uid-Ann' },
    ]);
  });
});

it("leaves a deleted account's uid and nickname in no document", async () => {
  const arena = await createTestArena(['Deleted', 'Bob', 'Cat']);
  await arena.foundClan('Owls', 'Cat', ['Deleted']);
  await removeMember({ nickname: 'Deleted' }, arena.getContext('Cat'));
  await arena.foundClan('Wolves', 'Deleted', ['Bob']);
  await createFriendship(arena, 'Deleted', 'Bob');
  await blockPlayer(arena, 'Cat', 'Deleted');
  await reportName({ target: { kind: 'player', nickname: 'Deleted' } }, arena.getContext('Cat'));
  await reportName({ target: { kind: 'player', nickname: 'Cat' } }, arena.getContext('Deleted'));
  await pairClans(arena.getJobContext());
  arena.setTime('2027-01-11T00:00');
  await advanceBattles(arena.getJobContext());

  await deleteArenaData(arena.getContext('Deleted'));

  const collections = await arena.firestore.listCollections();
  const storedText = JSON.stringify(
    await Promise.all(collections.map((collection) => readQuery(collection))),
  );
  expect(storedText).toContain('"ownerId":"uid-Bob"');
  expect(storedText).not.toContain('Deleted');
});
