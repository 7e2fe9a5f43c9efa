import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';
import type { ColorName } from '../../constants/themes';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'fill', content: 'text' },
  plain: { content: 'text' },
  danger: { background: 'fill', content: 'dangerText' },
};

export interface Action {
  label: string;
  onPress: PressHandler;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isCompact, isLoading, disabled, style } = props;
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      onPress={() => (isLoading ? undefined : onPress())}
      disabled={disabled}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={19} color={content} />}
      <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
