import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { FOOD_ART } from '../../constants/foodArt';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import type { PhotoKind } from '../../hooks/photo/usePhotoRecognition';
import { Art } from '../ui/Art';

const MIN_HEIGHT = 120;
const MAX_ILLUSTRATION_SIZE = 260;
const VIEWFINDER_PATH =
  'M2 18V9a7 7 0 0 1 7-7h9M82 2h9a7 7 0 0 1 7 7v9M98 82v9a7 7 0 0 1-7 7h-9M18 98H9a7 7 0 0 1-7-7v-9';
const LABEL_NAMES_PATH = 'M29 42h20M29 54h14M29 66h25M29 78h17';
const LABEL_VALUES_PATH = 'M61 42h10M65 54h6M63 66h8M65 78h6';
/** Positions and sizes are shares of the picture. */
const PLATE_FOODS = [
  { art: FOOD_ART.broccoli, left: 0.49, top: 0.23, size: 0.27 },
  { art: FOOD_ART.steak, left: 0.2, top: 0.3, size: 0.37 },
  { art: FOOD_ART.tomato, left: 0.51, top: 0.53, size: 0.22 },
];

/** A well-framed plate or label in a viewfinder. It takes the height that the screen has to spare. */
export function FramingIllustration({ kind }: { kind: PhotoKind }): ReactNode {
  const { colors, gradient } = useTheme();
  const [height, setHeight] = useState(MIN_HEIGHT);
  const illustrationSize = Math.min(height - 2 * spacing.md, MAX_ILLUSTRATION_SIZE);

  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      style={styles.card}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.layer}>
        <Svg
          width={illustrationSize}
          height={illustrationSize}
          viewBox="0 0 100 100"
          fill="none"
          strokeLinecap="round"
        >
          <Path d={VIEWFINDER_PATH} stroke={colors.text} strokeWidth={1.8} />
          {kind === 'plate' ? (
            <>
              <Circle cx={50} cy={50} r={43} fill={colors.card} />
              <Circle cx={50} cy={50} r={35} stroke={colors.border} strokeWidth={0.8} />
            </>
          ) : (
            <>
              <Rect x={21} y={11} width={58} height={78} rx={5} fill={colors.card} />
              <Path d="M30 22h26" stroke={colors.text} strokeWidth={5} />
              <Path d="M28 32h44" stroke={colors.text} strokeWidth={1} />
              <Path d={LABEL_NAMES_PATH} stroke={colors.border} strokeWidth={3.5} />
              <Path d={LABEL_VALUES_PATH} stroke={colors.accent} strokeWidth={3.5} />
            </>
          )}
        </Svg>
        {kind === 'plate' &&
          PLATE_FOODS.map(({ art, left, top, size }) => (
            <View
              key={top}
              style={[styles.layer, { left: left * illustrationSize, top: top * illustrationSize }]}
            >
              <Art source={art} size={size * illustrationSize} />
            </View>
          ))}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  layer: { position: 'absolute' },
});
