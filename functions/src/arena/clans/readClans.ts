import { createRefusal } from '@dayring/core/api/apiError';
import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import { listElapsedDates, sumDayScores } from '@dayring/core/arena/battle';
import type { ClanSummary } from '@dayring/core/arena/clan';
import type { ClanDetails, getClanContract, listClansContract } from '@dayring/core/arena/clanContracts';
import { parseInviteCode } from '@dayring/core/arena/inviteCode';
import { getNameKey } from '@dayring/core/arena/names';
import { getWeekId } from '@dayring/core/arena/week';
import { compact, orderBy, sumBy, uniqBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../../server/createCallable';
import { readCurrentBattle } from '../battles/readBattles';
import { type ClanDocument, getClans, getNameDocument, getPlayers, type PlayerDocument } from '../documents';
import { requirePlayer } from '../players';
import { readByIds, readQuery } from '../readDocuments';

const CLAN_LIST_SIZE = 25;

export async function readClan(
  firestore: Firestore,
  clanId: string,
  transaction?: Transaction,
): Promise<ClanDocument | undefined> {
  const [clan] = await readByIds(getClans(firestore), [clanId], transaction);
  return clan;
}

export async function requireClan(
  firestore: Firestore,
  clanId: string,
  transaction?: Transaction,
): Promise<ClanDocument> {
  const clan = await readClan(firestore, clanId, transaction);
  if (clan === undefined) throw createRefusal('clanNotFound', `clanId ${clanId} does not exist`);
  return clan;
}

export function summarizeClan({ id, name, emblem, memberIds, weekScore }: ClanDocument): ClanSummary {
  return { id, name, emblem, memberCount: memberIds.length, weekScore };
}

export async function listClans(
  { query }: RequestOf<typeof listClansContract>,
  { firestore, uid }: CallContext<'account'>,
): Promise<ResponseOf<typeof listClansContract>> {
  const viewer = await requirePlayer(firestore, uid);
  const hiddenIds = query.trim() === '' ? [...viewer.blockedClanIds, viewer.clanId] : viewer.blockedClanIds;
  const clans = (await findClans(firestore, query)).filter(({ id }) => !hiddenIds.includes(id));
  const ownClan = viewer.clanId === null ? undefined : await readClan(firestore, viewer.clanId);
  return { clans: clans.map(summarizeClan), ownClan: ownClan ? summarizeClan(ownClan) : null };
}

async function findClans(firestore: Firestore, query: string): Promise<ClanDocument[]> {
  const bestClans = getClans(firestore).orderBy('weekScore', 'desc').limit(CLAN_LIST_SIZE);
  if (query.trim() === '') return readQuery(bestClans.where('isFull', '==', false));
  const searchKey = getNameKey(query);
  if (searchKey === '') return [];

  const reservation = (await getNameDocument(firestore, 'clanNames', query).get()).data();
  const exactMatches = await readByIds(
    getClans(firestore),
    compact([parseInviteCode(query), reservation?.holderId]),
  );
  const prefixMatches = await readQuery(bestClans.where('searchKeys', 'array-contains', searchKey));
  return uniqBy([...exactMatches, ...prefixMatches], ({ id }) => id);
}

export async function getClan(
  { clanId, today }: RequestOf<typeof getClanContract>,
  { firestore, uid }: CallContext<'account'>,
): Promise<ClanDetails> {
  const viewer = await requirePlayer(firestore, uid);
  const clan = await requireClan(firestore, clanId);
  const [players, battle] = await Promise.all([
    readByIds(getPlayers(firestore), clan.memberIds),
    readCurrentBattle(firestore, { viewer, clanId, today }),
  ]);
  const dates = listElapsedDates(getWeekId(today), today);
  const members = players.map((player) => ({
    nickname: player.nickname,
    weekScore: sumDayScores(player.dayResults, dates),
    isFounder: player.uid === clan.ownerId,
    isViewer: player.uid === uid,
    isBlocked: viewer.blockedPlayerIds.includes(player.uid),
  }));
  return {
    ...summarizeClan(clan),
    weekScore: sumBy(members, ({ weekScore }) => weekScore),
    viewerRole: getViewerRole(viewer, clan),
    isBlocked: viewer.blockedClanIds.includes(clanId),
    members: orderBy(members, ['weekScore'], ['desc']),
    battle,
  };
}

function getViewerRole(viewer: PlayerDocument, clan: ClanDocument): ClanDetails['viewerRole'] {
  if (viewer.clanId === null) return 'visitor';
  if (viewer.clanId !== clan.id) return 'otherClanMember';
  return viewer.uid === clan.ownerId ? 'founder' : 'member';
}
