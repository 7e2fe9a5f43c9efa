import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, type TextVariant, typography } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

export interface BareInputProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input without a box, for controls that draw their own. */
export function BareInput({ label, variant = 'body', style, ...props }: BareInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // A line height pushes a single-line input's text off centre on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, font, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
