import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface ArtProps {
  /** An imported picture from `@lobehub/fluent-emoji-3d/assets`. */
  source: number;
  size?: number;
}

/** A decorative picture, hidden from screen readers. */
export function Art({ source, size = 32 }: ArtProps): ReactNode {
  return (
    <View aria-hidden>
      <Image source={source} style={{ width: size, height: size }} contentFit="contain" />
    </View>
  );
}

/** A picture on a rounded square, as at the start of a row. */
export function ArtTile({ source, size = sizes.touchTarget }: ArtProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors.fill },
      ]}
    >
      <Art source={source} size={Math.round(size * 0.64)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
