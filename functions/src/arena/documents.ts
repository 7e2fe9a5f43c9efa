import type { Battle, DayResults } from '@dayring/core/arena/battle';
import type { Emblem } from '@dayring/core/arena/clan';
import type { Duel } from '@dayring/core/arena/duel';
import { getNameKey } from '@dayring/core/arena/names';
import type { ScoreHistogram } from '@dayring/core/arena/scoreHistogram';
import type { Board } from '@dayring/core/arena/socialContracts';
import type { Tier } from '@dayring/core/arena/tier';
import type { WeekId } from '@dayring/core/arena/week';
import type { LocalDate } from '@dayring/core/time/localDate';
import type { ServerReward } from '@dayring/core/wallet/earnings';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

// firestore.rules closes all of these to clients, so their content can be trusted.

export interface PlayerDocument {
  uid: string;
  nickname: string;
  friendCode: string;
  /** The profile score, which also decides the tier. */
  score: number;
  /** Only the phone can calculate `score`, so it resets when no phone has confirmed it by this time. */
  scoreExpiresAt: number | null;
  boards: Record<Board, boolean>;
  clanId: string | null;
  dayResults: DayResults;
  lastResultDate: LocalDate | null;
  /** The latest first. Only that one can be pending. */
  duels: Duel[];
  pendingDuelEndsAt: number | null;
  duelWinCount: number;
  battleWinCount: number;
  friendIds: string[];
  incomingRequestIds: string[];
  outgoingRequestIds: string[];
  blockedPlayerIds: string[];
  blockedClanIds: string[];
}

export interface ClanDocument {
  id: string;
  name: string;
  searchKeys: string[];
  emblem: Emblem;
  ownerId: string;
  /** The longest-standing member first. */
  memberIds: string[];
  isFull: boolean;
  /** Players whom a founder removed. They cannot join again. */
  removedIds: string[];
  weekScore: number;
  /** The members' mean day score over the last seven days. */
  strength: number;
  pairedWeekId: WeekId | null;
}

export interface BattleSideDocument {
  clanId: string;
  name: string;
  emblem: Emblem;
  /** The members when the battle began. Empty unless it is live. */
  rosterIds: string[];
  /** Zero until the battle is done. */
  score: number;
}

export interface BattleDocument extends Pick<Battle, 'id' | 'weekId' | 'state' | 'startsAt' | 'endsAt'> {
  /** Two sides, or one for a bye. */
  sides: BattleSideDocument[];
  /**
   * By clan id, the score after 0 to 7 dates of the week, as of the last hourly job. Viewers in different
   * time zones are on different dates.
   */
  runningScores?: Record<string, number[]>;
  /** These two repeat the sides' fields for `array-contains` queries. */
  clanIds: string[];
  rosterIds: string[];
}

export interface RewardDocument extends ServerReward {
  /** The number of rewards that the player had before this one. */
  index: number;
}

export interface ReportDocument {
  id: string;
  reporterId: string;
  kind: 'player' | 'clan';
  targetId: string;
  name: string;
  reportedAt: number;
}

/** Reserves a name for the player or the clan with the id `holderId`. */
export interface NameDocument {
  holderId: string;
}

export const NAME_COLLECTIONS = ['nicknames', 'clanNames'] as const;
export type NameCollection = (typeof NAME_COLLECTIONS)[number];

export function getPlayers(firestore: Firestore): CollectionReference<PlayerDocument> {
  return firestore.collection('players') as CollectionReference<PlayerDocument>;
}

export function getRewards(firestore: Firestore, uid: string): CollectionReference<RewardDocument> {
  return getPlayers(firestore).doc(uid).collection('rewards') as CollectionReference<RewardDocument>;
}

export function getClans(firestore: Firestore): CollectionReference<ClanDocument> {
  return firestore.collection('clans') as CollectionReference<ClanDocument>;
}

export function getBattles(firestore: Firestore): CollectionReference<BattleDocument> {
  return firestore.collection('battles') as CollectionReference<BattleDocument>;
}

export function getReports(firestore: Firestore): CollectionReference<ReportDocument> {
  return firestore.collection('reports') as CollectionReference<ReportDocument>;
}

export function getNameDocument(
  firestore: Firestore,
  collection: NameCollection,
  name: string,
): DocumentReference<NameDocument> {
  return firestore.collection(collection).doc(getNameKey(name)) as DocumentReference<NameDocument>;
}

/** The day scores of `date` in each tier. */
export function getDayHistograms(
  firestore: Firestore,
  date: LocalDate,
): DocumentReference<Partial<Record<Tier, ScoreHistogram>>> {
  return firestore.collection('histograms').doc(date);
}

/** The profile scores on the global leaderboard. */
export function getLeaderboardHistogram(
  firestore: Firestore,
): DocumentReference<{ counts?: ScoreHistogram }> {
  return firestore.collection('histograms').doc('leaderboard');
}
