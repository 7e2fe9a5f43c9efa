import { PLATE_WEIGHTS } from '@dayring/core/workouts/plates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/app/useFormat';
import { Row } from '../../ui/Stack';

/** In the order of `PLATE_WEIGHTS`, with the colours of competition plates. */
const PLATE_STYLES = [
  { width: 20, height: 96, backgroundColor: '#F0524F' },
  { width: 18, height: 96, backgroundColor: '#4D96FF' },
  { width: 16, height: 86, backgroundColor: '#F7C530' },
  { width: 14, height: 74, backgroundColor: '#34C759' },
  { width: 12, height: 58, backgroundColor: '#C9C9CF' },
  { width: 10, height: 46, backgroundColor: '#63636A' },
  { width: 8, height: 36, backgroundColor: '#9C9CA3' },
  { width: 6, height: 28, backgroundColor: '#9C9CA3' },
];

/** A loaded barbell. Screen readers skip it, as the text beside it lists the same plates. */
export function BarDiagram({ sidePlates }: { sidePlates: readonly number[] }): ReactNode {
  const { colors } = useTheme();
  const { unitSystem } = useFormat();
  const steel = { backgroundColor: colors.border };
  const sleeve = (
    <>
      <View style={[styles.collar, steel]} />
      {sidePlates.map((weight, index) => (
        <View key={index} style={[styles.plate, PLATE_STYLES[PLATE_WEIGHTS[unitSystem].indexOf(weight)]]} />
      ))}
    </>
  );

  return (
    <Row aria-hidden justify="space-between" style={styles.diagram}>
      <View style={[styles.bar, steel]} />
      <Row gap="xxs" style={[styles.sleeve, styles.mirrored]}>
        {sleeve}
      </Row>
      <Row gap="xxs" style={styles.sleeve}>
        {sleeve}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  diagram: { height: 104 },
  bar: { position: 'absolute', left: 0, right: 0, height: 8, borderRadius: radius.round },
  sleeve: { width: '34%' },
  mirrored: { flexDirection: 'row-reverse' },
  collar: { width: 6, height: 22, borderRadius: 2 },
  plate: { flexShrink: 1, borderRadius: 4 },
});
