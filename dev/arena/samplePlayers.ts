import type { DayResults } from '@dayring/core/arena/battle';
import type { ClanFields } from '@dayring/core/arena/clanContracts';
import { getTier } from '@dayring/core/arena/tier';
import { addDays, listDates, type LocalDate, MS_PER_DAY } from '@dayring/core/time/localDate';

export interface SampleClan extends ClanFields {
  id: string;
  /** The founder first. */
  nicknames: string[];
}

/** An odd number, so that one clan has a bye. */
export const SAMPLE_CLANS = [
  {
    id: 'WLVS2345',
    name: 'Iron Wolves',
    emblem: 'wolf',
    nicknames: ['Kettlebelle', 'Oat Rocket', 'Гречка', 'Plank Pilot', 'Tempo Fox', 'Rep Rover', 'Штангист'],
  },
  {
    id: 'SHRK2345',
    name: 'Salad Sharks',
    emblem: 'shark',
    nicknames: ['Kale Storm', 'Lentil Lord', 'Сырник', 'Macro Mole', 'Zesty', 'Crunch Time'],
  },
  {
    id: 'DRGN2345',
    name: 'Драконы зала',
    emblem: 'dragon',
    nicknames: ['Турник', 'Белка', 'Жаворонок', 'Гиря 32', 'Кефир'],
  },
  {
    id: 'DAWN2345',
    name: 'Dawn Patrol',
    emblem: 'eagle',
    nicknames: ['Early Bird', 'Five AM', 'Stride', 'Hill Repeat', 'Cadence', 'Sunny Side'],
  },
  {
    id: 'WAVE2345',
    name: 'Hydration Nation',
    emblem: 'wave',
    nicknames: ['Two Litres', 'Aqua Otter', 'Капля', 'Sip Happens'],
  },
  {
    id: 'LEGS2345',
    name: 'Leg Day Legion',
    emblem: 'gorilla',
    nicknames: ['Deep Squat', 'Quadzilla', 'Lunge Lark', 'Присед', 'Chalk Dust'],
  },
  { id: 'BURN2345', name: 'Slow Burn', emblem: 'fire', nicknames: ['Easy Pace', 'Zone Two', 'Улитка'] },
] as const satisfies SampleClan[];

export const SAMPLE_NICKNAMES: string[] = SAMPLE_CLANS.flatMap(({ nicknames }) => nicknames);

const SAMPLE_DAY_COUNT = 21;

export function getSampleUid(nickname: string): string {
  return `sample-${SAMPLE_NICKNAMES.indexOf(nickname)}`;
}

/** Spreads the players over the scores from 18 to 96. */
export function getSampleProfileScore(playerIndex: number): number {
  return 96 - ((playerIndex * 37) % 79);
}

/** Day scores rise with the profile score, and a date gets the same score in every seed. */
export function createSampleResults(playerIndex: number, today: LocalDate): DayResults {
  const profileScore = getSampleProfileScore(playerIndex);
  const entries = listDates(addDays(today, 1 - SAMPLE_DAY_COUNT), today).map((date) => {
    const variation = ((Date.parse(date) / MS_PER_DAY) ** 2 + playerIndex * 11) % 37;
    return [date, { score: Math.round(22 + 0.4 * profileScore + variation), tier: getTier(profileScore) }];
  });
  return Object.fromEntries(entries);
}
