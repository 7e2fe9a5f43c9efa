import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BareInput } from './BareInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { sizes } from '../../constants/tokens';

interface NumberStepperProps {
  /** Read by screen readers. */
  label: string;
  text: string;
  /** Shown under the number, such as its unit. */
  caption: string;
  error?: string | null;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

/** A large number that can be typed, or stepped with minus and plus. */
export function NumberStepper({
  text,
  caption,
  error,
  onStep,
  ...inputProps
}: NumberStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row gap="sm">
        <IconButton icon="remove" variant="fill" size={48} label={t('decrease')} onPress={() => onStep(-1)} />
        <Column grow>
          <BareInput
            {...inputProps}
            variant="hero"
            value={text}
            inputMode="decimal"
            selectTextOnFocus
            maxLength={7}
            maxFontSizeMultiplier={1}
            style={styles.input}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {caption}
          </Text>
        </Column>
        <IconButton icon="add" variant="fill" size={48} label={t('increase')} onPress={() => onStep(1)} />
      </Row>
      <FieldError message={error} align="center" />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.control, textAlign: 'center' },
});
