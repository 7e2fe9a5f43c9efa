import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WARNING_COLOR } from './LabelHint';
import { radius, sizes } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import type { LabelWarning } from '../../hooks/label/useLabelFigures';
import { BareInput, type BareInputProps } from '../ui/BareInput';

export const INPUT_WIDTH = '27%';

interface LabelNumberInputProps extends BareInputProps {
  warning: LabelWarning | null;
  hasError: boolean;
}

/** One cell of the table of values. */
export function LabelNumberInput({ warning, hasError, ...props }: LabelNumberInputProps): ReactNode {
  const { t } = useTranslation('label');
  const { colors } = useTheme();
  const validBorderColor = warning === null ? colors.fill : colors[WARNING_COLOR];
  return (
    <BareInput
      variant="cardTitle"
      inputMode="decimal"
      selectTextOnFocus
      maxLength={7}
      accessibilityHint={warning === null ? undefined : t(`warnings.${warning}`)}
      style={[
        styles.input,
        { backgroundColor: colors.fill, borderColor: hasError ? colors.dangerText : validBorderColor },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: INPUT_WIDTH,
    minHeight: sizes.touchTarget,
    borderRadius: radius.field,
    borderWidth: 2,
    textAlign: 'center',
  },
});
