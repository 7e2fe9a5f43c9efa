import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../ui/Text';

/** A number that can be read from across a room. */
export function LargeNumber({ value }: { value: number }): ReactNode {
  return (
    <Text variant="hero" isTabular maxFontSizeMultiplier={1} style={styles.number}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: { fontSize: 88, lineHeight: 96 },
});
