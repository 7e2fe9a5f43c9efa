import { clamp } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

const ROW_HEIGHT = sizes.touchTarget;
const EDGE_HEIGHT = 2 * ROW_HEIGHT;

interface WheelPickerProps {
  /** Read by screen readers. */
  label: string;
  values: readonly number[];
  value: number;
  onChange: (value: number) => void;
  formatValue: (value: number) => string;
  /** The wheel's share of its group's width. */
  flex?: number;
}

/** One wheel of a `WheelGroup`. It can be scrolled, tapped, or adjusted by a screen reader. */
export function WheelPicker({
  label,
  values,
  value,
  onChange,
  formatValue,
  flex = 1,
}: WheelPickerProps): ReactNode {
  const { haptics } = useServices();
  const scrollView = useRef<ScrollView>(null);
  const selectedIndex = values.indexOf(value);

  function scrollToIndex(index: number, animated: boolean): void {
    scrollView.current?.scrollTo({ y: clamp(index, 0, values.length - 1) * ROW_HEIGHT, animated });
  }

  function selectOffset(offsetY: number): void {
    // A browser reports the end of a scroll late, and with an offset of 0 if the wheel has been unmounted.
    if (scrollView.current === null) return;
    const centeredValue = values[Math.round(offsetY / ROW_HEIGHT)];
    if (centeredValue === undefined || centeredValue === value) return;
    haptics.play('selection');
    onChange(centeredValue);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={values[0]}
      aria-valuemax={values.at(-1)}
      aria-valuenow={value}
      aria-valuetext={formatValue(value)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        scrollToIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1), false)
      }
      style={[styles.wheel, { flex }]}
    >
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        snapToInterval={ROW_HEIGHT}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToIndex(selectedIndex, false)}
        onScroll={({ nativeEvent }) => selectOffset(nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.rows}
      >
        {values.map((rowValue, index) => (
          <Pressable key={rowValue} onPress={() => scrollToIndex(index, true)} style={styles.row}>
            <Text variant="cardTitle" numberOfLines={1}>
              {formatValue(rowValue)}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

/** A card of wheels that share one selection band. */
export function WheelGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const fadeColors = [colors.card, `${colors.card}80`] as const;
  return (
    <Card>
      <View style={styles.group}>
        <View style={[styles.band, { backgroundColor: colors.fill }]} />
        {children}
        <LinearGradient colors={fadeColors} style={[styles.fade, styles.topFade]} />
        <LinearGradient colors={fadeColors} style={[styles.fade, styles.bottomFade]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  wheel: { height: ROW_HEIGHT + 2 * EDGE_HEIGHT },
  rows: { paddingVertical: EDGE_HEIGHT },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  group: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  band: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderRadius: radius.field,
  },
  fade: { position: 'absolute', left: 0, right: 0, height: EDGE_HEIGHT, pointerEvents: 'none' },
  topFade: { top: 0 },
  bottomFade: { bottom: 0, transform: [{ scaleY: -1 }] },
});
