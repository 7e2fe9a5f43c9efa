import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, options, value, onChange } = props;
  const { colors, isDark } = useTheme();
  const [trackColor, thumbColor] = isDark ? [colors.card, colors.border] : [colors.border, colors.card];

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: trackColor }]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <View style={[styles.thumb, option.value === value && { backgroundColor: thumbColor }]}>
            <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const THUMB_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.field + THUMB_INSET },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
});
