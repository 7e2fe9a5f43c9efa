import { splitEmphasis } from '@dayring/core/coach/emphasis';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { fonts, motion, radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useCardSurface } from '../ui/useCardSurface';

const TAIL_RADIUS = 6;
const DOT_DELAYS_MS = [0, 200, 400];

export function UserBubble({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, styles.user, { backgroundColor: colors.primary }]}>
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

/** `isWide` gives a chart or a card all the room that a bubble can have. */
export function CoachBubble({ isWide, children }: { isWide?: boolean; children: ReactNode }): ReactNode {
  const maxWidth = useIsNarrowScreen() ? '100%' : '93%';
  return (
    <Column
      gap="md"
      style={[styles.bubble, styles.coach, useCardSurface(), { maxWidth }, isWide && styles.wide]}
    >
      {children}
    </Column>
  );
}

export function ReplyText({ text }: { text: string }): ReactNode {
  return (
    <Text selectable>
      {splitEmphasis(text).map((part, index) =>
        part.isEmphasized ? (
          <Text key={index} style={styles.emphasis}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

export function TypingBubble(): ReactNode {
  const { t } = useTranslation('coach');
  return (
    <CoachBubble>
      <Row gap="xs" accessible role="progressbar" aria-label={t('typing')}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </CoachBubble>
  );
}

function TypingDot({ delayMs }: { delayMs: number }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.3);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: motion.slowMs }), -1, true))),
    [opacity, delayMs],
  );
  return <Animated.View style={[styles.dot, { backgroundColor: colors.textSecondary }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  user: { alignSelf: 'flex-end', maxWidth: '82%', borderBottomRightRadius: TAIL_RADIUS },
  coach: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
  wide: { width: '100%', paddingVertical: spacing.lg },
  emphasis: { fontFamily: fonts.bold },
  dot: { width: 7, height: 7, marginVertical: 7, borderRadius: radius.round },
});
