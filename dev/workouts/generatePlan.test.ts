import { getExercise, listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import { EQUIPMENT, EXERCISE_LEVELS, EXERCISE_LOCATIONS } from '@dayring/core/exercises/exercise';
import { canTrainBack, generatePlan } from '@dayring/core/workouts/plan/generatePlan';
import {
  createDefaultPlanOptions,
  PLAN_EQUIPMENT,
  type PlanOptions,
  TRAINING_GOALS,
} from '@dayring/core/workouts/plan/planOptions';
import { MIN_EXPERIENCE, STAPLES } from '@dayring/core/workouts/plan/staples';
import { ISO_WEEKDAYS, type WeekPlan } from '@dayring/core/workouts/planDay';
import { difference, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const anyOptions = fc.record({
  location: fc.constantFrom(...EXERCISE_LOCATIONS),
  equipment: fc.subarray([...EQUIPMENT]),
  goal: fc.constantFrom(...TRAINING_GOALS),
  experience: fc.constantFrom(...EXERCISE_LEVELS),
  weekdays: fc.shuffledSubarray(ISO_WEEKDAYS, { minLength: 2, maxLength: 6 }),
});
const gymOptions = anyOptions.map((options) => ({ ...options, equipment: PLAN_EQUIPMENT.gym }));

function assertForPlans(
  arbitrary: fc.Arbitrary<PlanOptions>,
  assertPlan: (plan: WeekPlan, options: PlanOptions) => void,
) {
  fc.assert(
    fc.property(arbitrary, (options) => assertPlan(generatePlan(options, listExercises()), options)),
    { numRuns: 200 },
  );
}

function listDays(plan: WeekPlan) {
  return Object.values(plan).map((routine) =>
    routine!.exercises.map(({ exerciseId }) => getExercise(exerciseId)!),
  );
}

describe('generatePlan', () => {
  it('draws on staples that are all in the catalogue', () => {
    const exerciseIds = [...Object.values(STAPLES).flat(), ...Object.keys(MIN_EXPERIENCE)];

    expect(exerciseIds.filter((exerciseId) => !getExercise(exerciseId))).toEqual([]);
  });

  it('never needs equipment that the user lacks', () => {
    assertForPlans(anyOptions, (plan, options) => {
      const requiredEquipment = listDays(plan)
        .flat()
        .flatMap(({ equipment }) => equipment);

      expect(difference(requiredEquipment, options.equipment)).toEqual([]);
    });
  });

  it('trains on exactly the chosen days', () => {
    assertForPlans(anyOptions, (plan, { weekdays }) => {
      expect(Object.keys(plan).map(Number)).toEqual([...weekdays].sort());
    });
  });

  it('gives every day at least four exercises', () => {
    assertForPlans(anyOptions, (plan) => {
      for (const day of listDays(plan)) expect(day.length).toBeGreaterThanOrEqual(4);
    });
  });

  it('repeats no exercise within a day', () => {
    assertForPlans(anyOptions, (plan) => {
      for (const day of listDays(plan)) expect(uniq(day)).toHaveLength(day.length);
    });
  });

  it('puts compound lifts before isolation work', () => {
    assertForPlans(anyOptions, (plan) => {
      for (const day of listDays(plan)) {
        const mechanics = day
          .filter(({ primaryMuscles }) => primaryMuscles[0] !== 'abs')
          .map(({ mechanic }) => mechanic);

        expect(mechanics.join()).not.toContain('isolation,compound');
      }
    });
  });

  it('never gives two days in a row the same focus, Sunday and Monday included', () => {
    assertForPlans(anyOptions, (plan, { weekdays }) => {
      for (const weekday of weekdays) expect(plan[(weekday % 7) + 1]?.focus).not.toBe(plan[weekday]!.focus);
    });
  });

  it('trains every large muscle group each week in a gym', () => {
    assertForPlans(gymOptions, (plan) => {
      const muscles = listDays(plan)
        .flat()
        .flatMap(({ primaryMuscles }) => primaryMuscles);

      expect(muscles).toEqual(
        expect.arrayContaining(['chest', 'shoulders', 'lats', 'upperBack', 'quads', 'hamstrings', 'abs']),
      );
    });
  });

  it('opens a strength day with a heavy barbell lift', () => {
    const plan = generatePlan({ ...createDefaultPlanOptions('gym'), goal: 'strength' }, listExercises());

    expect(plan[1]!.exercises[0]).toMatchObject({
      exerciseId: 'back-squat',
      targetRange: { min: 3, max: 5 },
      restSeconds: 180,
    });
  });
});

describe('canTrainBack', () => {
  it('is false without equipment', () => {
    expect(canTrainBack(createDefaultPlanOptions('home'), listExercises())).toBe(false);
  });

  it('is true with a pull-up bar', () => {
    expect(
      canTrainBack({ ...createDefaultPlanOptions('home'), equipment: ['pullUpBar'] }, listExercises()),
    ).toBe(true);
  });
});
