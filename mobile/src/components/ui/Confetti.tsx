import { range } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';

const PIECES_PER_COLOR = 7;
const BURST_DURATION_MS = 1600;
const GOLDEN_ANGLE = 2.39996;

/** One burst from the centre of its parent. Under reduced motion the animation ends at once, unseen. */
export function Confetti(): ReactNode {
  const { colors } = useTheme();
  const pieceColors = range(PIECES_PER_COLOR).flatMap(() => [
    colors.accent,
    colors.carbs,
    colors.fat,
    colors.success,
    colors.water,
  ]);

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.burst]}>
      {pieceColors.map((color, index) => (
        <ConfettiPiece key={index} index={index} color={color} progress={progress} />
      ))}
    </View>
  );
}

interface ConfettiPieceProps {
  index: number;
  color: string;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, color, progress }: ConfettiPieceProps): ReactNode {
  const angle = index * GOLDEN_ANGLE;
  const distance = 90 + index * 4;
  const flightStyle = useAnimatedStyle(() => {
    const elapsed = progress.get();
    return {
      opacity: 1 - elapsed ** 4,
      transform: [
        { translateX: Math.cos(angle) * distance * elapsed },
        { translateY: Math.sin(angle) * distance * elapsed + 90 * elapsed ** 3 },
        { rotate: `${angle + elapsed * 9}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, flightStyle]} />;
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
