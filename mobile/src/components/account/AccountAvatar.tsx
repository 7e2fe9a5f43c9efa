import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';

export function AccountAvatar({ size }: { size: number }): ReactNode {
  const { gradient } = useTheme();
  return (
    <LinearGradient colors={gradient} style={[styles.circle, { width: size, height: size }]}>
      <Icon name="person" size={size * 0.44} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
