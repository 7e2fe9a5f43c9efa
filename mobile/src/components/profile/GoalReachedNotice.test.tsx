import { putWeight } from '@dayring/core/profile/weightLog';
import { screen } from '@testing-library/react-native';

import { GoalReachedNotice } from './GoalReachedNotice';
import { renderScreen, TODAY } from '../../test/renderScreen';

it.each([
  ['lose', 64.9, 1],
  ['lose', 65.5, 0],
  ['keep', 65, 0],
] as const)(
  'with the goal to %s at 65 kg and a weight of %d kg, shows %i notices',
  async (goal, kg, expected) => {
    await renderScreen(<GoalReachedNotice />, {
      profile: { goal, startWeightKg: 70, goalWeightKg: 65 },
      changes: [putWeight(TODAY, { kg, loggedAt: 0 })],
    });

    expect(screen.queryAllByRole('button', { name: 'Choose a new goal' })).toHaveLength(expected);
  },
);
