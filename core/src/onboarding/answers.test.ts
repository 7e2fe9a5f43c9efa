import { describe, expect, it } from 'vitest';

import {
  answersSchema,
  findAnswerError,
  INITIAL_ANSWERS,
  listProfileChanges,
  updateAnswers,
} from './answers';
import { PROFILE } from '../test/fixtures';

it.each([
  ['birthDate', { birthDate: '1995-02-31' }, 'impossibleDate'],
  ['birthDate', { birthDate: '2020-01-01' }, 'ageOutOfRange'],
  ['goal', { goal: 'lose', birthDate: '2011-01-01' }, 'underage'],
  ['goal', { goal: 'lose', weightKg: 50 }, 'underweight'],
  ['goalWeightKg', { goal: 'lose', goalWeightKg: 50 }, 'underweight'],
  ['goalWeightKg', { goal: 'lose', goalWeightKg: 75 }, 'notBelowWeight'],
  ['goalWeightKg', { goal: 'gain', goalWeightKg: 65 }, 'notAboveWeight'],
  ['goalWeightKg', { goal: 'lose', goalWeightKg: 65 }, null],
] as const)('checks %s with %o as %s', (question, answers, expected) => {
  expect(findAnswerError(question, { ...INITIAL_ANSWERS, ...answers }, '2027-01-07')).toBe(expected);
});

describe('updateAnswers', () => {
  it('suggests a goal weight for a new goal', () => {
    expect(updateAnswers(INITIAL_ANSWERS, { goal: 'lose' }).goalWeightKg).toBe(65);
  });

  it('suggests no goal weight below BMI 18.5', () => {
    expect(updateAnswers({ ...INITIAL_ANSWERS, weightKg: 56 }, { goal: 'lose' }).goalWeightKg).toBe(54);
  });

  it('keeps a typed goal weight when the same goal is chosen again', () => {
    expect(
      updateAnswers({ ...INITIAL_ANSWERS, goal: 'lose', goalWeightKg: 62 }, { goal: 'lose' }).goalWeightKg,
    ).toBe(62);
  });
});

describe('listProfileChanges', () => {
  const answers = answersSchema.parse({ ...PROFILE, weightKg: 77 });

  it('lists only the field that changed', () => {
    expect(listProfileChanges(PROFILE, { ...answers, diet: 'vegan' }, PROFILE.targets)).toEqual({
      diet: 'vegan',
    });
  });

  it('starts a new goal from the current weight', () => {
    const changes = listProfileChanges(
      PROFILE,
      { ...answers, goal: 'gain', goalWeightKg: 82 },
      PROFILE.targets,
    );

    expect(changes.startWeightKg).toBe(77);
  });
});
