import { calculateMeanDayScore, sumDayScores } from '@dayring/core/arena/battle';
import { getUtcDate } from '@dayring/core/arena/week';
import { addDays, listDates, listWeekDates, type LocalDate } from '@dayring/core/time/localDate';
import { sumBy } from 'es-toolkit';

import { writeClan } from './membership';
import { readClan } from './readClans';
import type { JobContext } from '../../server/createScheduledJob';
import { type ClanDocument, getClans, getPlayers, type PlayerDocument } from '../documents';
import { processQuery, readByIds } from '../readDocuments';

const STRENGTH_DAY_COUNT = 7;

export function calculateClanScores(
  members: readonly PlayerDocument[],
  today: LocalDate,
): Pick<ClanDocument, 'weekScore' | 'strength'> {
  const weekDates = listWeekDates(today);
  return {
    weekScore: sumBy(members, ({ dayResults }) => sumDayScores(dayResults, weekDates)),
    strength: calculateMeanDayScore(
      members,
      listDates(addDays(today, -STRENGTH_DAY_COUNT), addDays(today, -1)),
    ),
  };
}

/** Stores the scores by which clans are listed and paired, so that submitting a day score writes no clan. */
export function refreshClans({ firestore, now }: JobContext): Promise<void> {
  return processQuery(getClans(firestore), async ({ id, memberIds, weekScore, strength }) => {
    const scores = calculateClanScores(await readByIds(getPlayers(firestore), memberIds), getUtcDate(now));
    if (scores.weekScore === weekScore && scores.strength === strength) return;
    await firestore.runTransaction(async (transaction) => {
      const clan = await readClan(firestore, id, transaction);
      if (clan) writeClan(firestore, { ...clan, ...scores }, transaction);
    });
  });
}
