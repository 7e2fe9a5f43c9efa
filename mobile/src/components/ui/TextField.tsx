import type { ReactNode, Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { FieldError } from './FieldError';
import { Column } from './Stack';
import { Text } from './Text';
import { MAX_FONT_SCALE, radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

export interface TextFieldProps extends Omit<TextInputProps, 'error' | 'label' | 'ref' | 'style'> {
  label: string;
  error?: string | null;
  /** Leaves the message of `error` to the caller, for a field too narrow to hold it. */
  isErrorTextHidden?: boolean;
  /** A unit shown at the end of the field. */
  suffix?: string;
  /** Shares a row's width with the other fields in it. */
  grow?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  error,
  isErrorTextHidden,
  suffix,
  grow,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="caption" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View style={styles.field}>
        <TextInput
          mode="outlined"
          aria-label={label}
          accessibilityHint={suffix}
          error={Boolean(error)}
          outlineColor="transparent"
          contentStyle={styles.content}
          outlineStyle={styles.outline}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { backgroundColor: colors.fill }]}
          {...props}
        />
        {suffix !== undefined && (
          <Text color="textSecondary" style={styles.suffix} aria-hidden>
            {suffix}
          </Text>
        )}
      </View>
      {!isErrorTextHidden && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { height: 48 },
  content: { paddingLeft: spacing.md },
  outline: { borderRadius: radius.field },
  suffix: { position: 'absolute', right: 10, pointerEvents: 'none' },
});
