import { layOutPins, type Size } from '@dayring/core/photo/plate/pinLayout';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useLocale } from '../../../hooks/app/useLocale';
import type { DraftDish } from '../../../hooks/photo/usePlateDraft';
import { Text } from '../../ui/Text';

const PIN_HEIGHT = 34;
const MAX_PIN_WIDTH = 170;
const CHARACTER_WIDTH = 8.5;
const STAGGER_MS = 70;
const BUTTON_AREA_SIZE = spacing.lg + sizes.touchTarget;
/** What follows the food itself in a name such as "White rice, cooked". */
const NAME_QUALIFIER = /, .*/;

interface PlatePinsProps {
  photo: Size;
  dishes: readonly DraftDish[];
  selectedId: number | undefined;
}

/** Names each recognized food where it lies on the photo. Screen readers get the list instead. */
export function PlatePins({ photo, dishes, selectedId }: PlatePinsProps): ReactNode {
  const locale = useLocale();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size | null>(null);

  const labels = dishes.flatMap(({ id, food, proposal }) => {
    if (proposal === null) return [];
    const name = food.name[locale].replace(NAME_QUALIFIER, '');
    const width = Math.min(name.length * CHARACTER_WIDTH + 2 * spacing.lg, MAX_PIN_WIDTH);
    return { id, name, ...proposal.region.pin, width, height: PIN_HEIGHT };
  });
  const boxes =
    frame &&
    layOutPins(labels, {
      photo,
      frame,
      bounds: {
        left: spacing.xs,
        top,
        width: frame.width - 2 * spacing.xs,
        height: frame.height - top - radius.sheet - spacing.xs,
      },
      obstacles: [0, frame.width - BUTTON_AREA_SIZE].map((left) => ({
        left,
        top,
        width: BUTTON_AREA_SIZE,
        height: BUTTON_AREA_SIZE,
      })),
    });

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {boxes &&
        labels.map(({ id, name }, index) => (
          <View key={id} style={[styles.box, boxes[index]]}>
            <Animated.View
              entering={ZoomIn.delay(index * STAGGER_MS)}
              style={[styles.pin, { backgroundColor: id === selectedId ? colors.primary : colors.card }]}
            >
              <Text
                variant="captionStrong"
                color={id === selectedId ? 'onPrimary' : 'text'}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {name}
              </Text>
            </Animated.View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  pin: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
});
