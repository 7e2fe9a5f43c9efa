import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 350;

/** Returns whether a small phone, or large text on a usual one, leaves little room in a row. */
export function useIsNarrowScreen(minWidth: number = NARROW_WIDTH): boolean {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
