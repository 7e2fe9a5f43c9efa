import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from '../../constants/themes';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface LegendLabelProps {
  color: ColorName;
  label: string;
  variant?: 'caption' | 'micro';
}

/** A caption after a dot in its data colour. */
export function LegendLabel({ color, label, variant = 'caption' }: LegendLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant={variant} color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.round },
});
