import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FEATURE_ART } from './featureArt';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Art } from '../ui/Art';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useCardSurface } from '../ui/useCardSurface';

const CARDS = [
  { feature: 'arena', transform: [{ translateY: spacing.sm }, { rotate: '-8deg' }] },
  { feature: 'backup', transform: [{ translateY: -spacing.xs }] },
  { feature: 'coach', transform: [{ translateY: spacing.sm }, { rotate: '8deg' }] },
] as const;

const MIN_HEIGHT_FOR_BACKDROP = 740;

/** A fan of cards with what an account adds. */
export function SignInHero(): ReactNode {
  const { t } = useTranslation('account');
  const { gradient } = useTheme();
  const cardSurface = useCardSurface();
  const { width, height } = useSafeAreaFrame();
  const cardSize = Math.min(width * 0.26, height * 0.125);
  const backdropSize = height >= MIN_HEIGHT_FOR_BACKDROP ? height * 0.25 : 0;

  return (
    <Row gap="sm" justify="center" style={{ minHeight: backdropSize }}>
      <LinearGradient
        colors={gradient}
        style={[styles.backdrop, { width: backdropSize, height: backdropSize }]}
      />
      {CARDS.map(({ feature, transform }) => (
        <View
          key={feature}
          style={[styles.card, cardSurface, { width: cardSize, minHeight: cardSize, transform }]}
        >
          <Art source={FEATURE_ART[feature]} size={cardSize * 0.52} />
          <Text variant="captionStrong">{t(`benefits.${feature}`)}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', borderRadius: radius.round },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
