import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';
import { useCardSurface } from './useCardSurface';
import { radius, sizes } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  /** "card" sits on the screen's background, and "fill" inside a card. */
  variant?: 'card' | 'fill' | 'primary' | 'plain';
  size?: number;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, variant = 'card', size = sizes.touchTarget, disabled } = props;
  const { colors } = useTheme();
  const surfaces = {
    card: useCardSurface(),
    fill: { backgroundColor: colors.fill },
    primary: { backgroundColor: colors.primary },
    plain: null,
  };

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      style={[styles.button, surfaces[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
