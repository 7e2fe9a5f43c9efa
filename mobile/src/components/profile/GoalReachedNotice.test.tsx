import { putWeight } from '@dayring/core/profile/weightLog';
import { screen } from '@testing-library/react-native';

import { GoalReachedNotice } from './GoalReachedNotice';
import { TargetProposalNotice } from './TargetProposalNotice';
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

it.each([
  [67, 1],
  [64.9, 0],
])('on the way to 65 kg, a weight of %d kg gets %i proposals of a lower target', async (kg, expected) => {
  await renderScreen(<TargetProposalNotice />, {
    profile: { goal: 'lose', startWeightKg: 70, targetsWeightKg: 70, goalWeightKg: 65 },
    changes: [putWeight(TODAY, { kg, loggedAt: 0 })],
  });

  expect(screen.queryAllByText('Update your targets?')).toHaveLength(expected);
});
