import { render, screen } from '@testing-library/react-native';

import { MuscleMap } from './MuscleMap';

it('fills primary, secondary and resting muscles with three different colours', () => {
  render(<MuscleMap primary={['chest']} secondary={['triceps']} accessibilityLabel="Chest, triceps" />);

  const fills = ['chest', 'triceps', 'calves'].map(
    (muscle) => screen.getAllByTestId(`muscle-${muscle}`)[0]!.props.fill.payload,
  );

  expect(new Set(fills).size).toBe(3);
});
