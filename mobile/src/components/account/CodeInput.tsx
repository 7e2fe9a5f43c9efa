import { CODE_LENGTH, extractDigits } from '@dayring/core/account/credentials';
import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { BareInput } from '../ui/BareInput';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** A box for each digit, under one invisible input so that pasting and autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(digitIndex: number): string {
    if (hasError) return colors.dangerText;
    return isFocused && digitIndex === code.length ? colors.primary : colors.border;
  }

  function handleChangeText(text: string): void {
    const digits = extractDigits(text);
    // Typing or pasting after a full code starts a new one.
    const isAppended = code.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const nextCode = digits.slice(isAppended ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
    if (nextCode !== code) onChange(nextCode);
  }

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {range(CODE_LENGTH).map((digitIndex) => (
          <View
            key={digitIndex}
            style={[styles.box, { backgroundColor: colors.card, borderColor: getBorderColor(digitIndex) }]}
          >
            <Text variant="title" isTabular>
              {code[digitIndex]}
            </Text>
          </View>
        ))}
      </Row>
      <BareInput
        label={t('code.label')}
        value={code}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.field,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
