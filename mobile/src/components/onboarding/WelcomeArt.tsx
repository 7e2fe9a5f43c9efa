import shoeArt from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FOOD_ART } from '../../constants/foodArt';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Art } from '../ui/Art';
import { Logo } from '../ui/Logo';
import { useCardSurface } from '../ui/useCardSurface';

const ORBIT_ART = [FOOD_ART.salad, FOOD_ART.water, bicepsArt, FOOD_ART.avocado, shoeArt, FOOD_ART.strawberry];

/** The app's ring, circled by the parts of a day. */
export function WelcomeArt(): ReactNode {
  const { gradient } = useTheme();
  const cardSurface = useCardSurface();
  const frame = useSafeAreaFrame();
  const size = Math.min(frame.width * 0.84, frame.height * 0.38);
  const badgeSize = size * 0.21;
  const orbitRadius = (size - badgeSize) / 2;

  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <LinearGradient
        colors={gradient}
        style={[styles.circle, { width: 2 * orbitRadius, height: 2 * orbitRadius }]}
      >
        <View style={[styles.circle, cardSurface, { padding: size * 0.05 }]}>
          <Logo size={size * 0.34} />
        </View>
      </LinearGradient>
      {ORBIT_ART.map((art, index) => {
        const angle = (2 * Math.PI * index) / ORBIT_ART.length;
        const position = {
          left: orbitRadius * (1 + Math.sin(angle)),
          top: orbitRadius * (1 - Math.cos(angle)),
        };
        return (
          <Animated.View
            key={index}
            entering={ZoomIn.delay(400 + index * 70)}
            style={[
              styles.circle,
              styles.badge,
              cardSurface,
              position,
              { width: badgeSize, height: badgeSize },
            ]}
          >
            <Art source={art} size={badgeSize * 0.6} />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  badge: { position: 'absolute' },
});
