import { expect, it } from 'vitest';

import { calculateDiaryMetrics } from './achievementMetrics';
import { listAchievements } from './achievements';
import { PROFILE } from '../test/fixtures';

const EMPTY_METRICS = {
  ...calculateDiaryMetrics({}, {}),
  bestStreak: 0,
  completedDayCount: 0,
  goalPercent: 0,
  profileScore: 0,
  duelWinCount: 0,
  battleWinCount: 0,
  friendCount: 0,
  clanCount: 0,
};

it('unlocks the achievements whose threshold is reached', () => {
  const achievements = listAchievements({ ...EMPTY_METRICS, bestStreak: 7 }, []);

  expect(achievements.filter(({ status }) => status !== 'locked').map(({ id }) => id)).toEqual([
    'streak3',
    'streak7',
  ]);
});

it('keeps a claimed achievement after its metric falls', () => {
  const achievement = listAchievements(EMPTY_METRICS, ['clan1']).find(({ id }) => id === 'clan1');

  expect(achievement).toMatchObject({ status: 'claimed', value: 1 });
});

it('counts a day within its budget with the active energy included', () => {
  const eaten = { ...PROFILE.targets, kcal: 3000 };
  const summary = {
    eaten,
    targets: PROFILE.targets,
    loggedSlots: [],
    waterMl: 0,
    weightKg: null,
    recordCounts: {},
  };

  const metrics = calculateDiaryMetrics(
    { '2027-01-06': summary, '2027-01-07': summary },
    { '2027-01-07': { activeKcal: 700 } },
  );

  expect(metrics.budgetDayCount).toBe(1);
});
