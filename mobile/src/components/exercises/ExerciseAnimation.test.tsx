import { getExercise } from '@dayring/catalog/exercises/exerciseLibrary';
import { getKeyframePosition, getLoopOpacity, solveKeyframes } from '@dayring/core/exercises/figure/playback';
import { traceShapes } from '@dayring/core/exercises/figure/traceShapes';
import { render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ExerciseAnimation } from './ExerciseAnimation';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

const squat = getExercise('back-squat')!;
const QUERY_OPTIONS = { includeHiddenElements: true };

/** Lists the functions reachable from `value` that the Babel plugin did not compile into worklets. */
function listPlainFunctions(value: unknown): string[] {
  if (typeof value !== 'function') {
    return [];
  }
  return '__closure' in value
    ? Object.values(value.__closure as object).flatMap(listPlainFunctions)
    : [value.name];
}

describe('ExerciseAnimation', () => {
  it('plays by default', () => {
    render(<ExerciseAnimation exercise={squat} />);

    expect(screen.getByTestId('animated-figure', QUERY_OPTIONS)).toBeOnTheScreen();
  });

  it('shows a still picture under reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValueOnce(true);

    render(<ExerciseAnimation exercise={squat} />);

    expect(screen.getByTestId('still-figure', QUERY_OPTIONS)).toBeOnTheScreen();
  });

  it('shows a still picture while paused', () => {
    render(<ExerciseAnimation exercise={squat} isPlaying={false} />);

    expect(screen.getByTestId('still-figure', QUERY_OPTIONS)).toBeOnTheScreen();
  });

  // Jest and the browser have one thread, so only a phone would crash on a missing directive.
  it('calls only worklets on the UI thread', () => {
    const frameFunctions = [getKeyframePosition, getLoopOpacity, solveKeyframes, traceShapes];

    expect(frameFunctions.flatMap(listPlainFunctions)).toEqual([]);
  });
});
