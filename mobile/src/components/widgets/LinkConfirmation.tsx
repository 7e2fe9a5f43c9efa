import { parseLinkAmount } from '@dayring/core/widgets/parseLinkAmount';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MeasureFieldOptions, useMeasureField } from '../../hooks/app/useMeasureField';
import { Art } from '../ui/Art';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { NumberStepper } from '../ui/NumberStepper';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface LinkConfirmationProps extends Pick<MeasureFieldOptions, 'measure' | 'range'> {
  kind: 'water' | 'weight';
  art: number;
  /** The metric amount as the link spelled it. */
  linkText: string | undefined;
  /** Offered when the link has no valid amount. */
  defaultValue: number;
  warning?: string;
  /** Resolves to whether the value was stored. */
  onConfirm: (metricValue: number) => Promise<boolean>;
}

/** Any app or web page can open a link, so its amount is only a proposal until the user confirms it. */
export function LinkConfirmation(props: LinkConfirmationProps): ReactNode {
  const { kind, art, measure, range, linkText, defaultValue, warning, onConfirm } = props;
  const { t } = useTranslation('widgets');
  const navigation = useNavigation();
  const linkValue = parseLinkAmount(linkText, range);
  const isLinkInvalid = linkText !== undefined && linkValue === null;
  const { value, error, stepperProps } = useMeasureField({
    measure,
    range,
    initialValue: linkValue ?? defaultValue,
  });

  async function confirmValue(): Promise<void> {
    if (value !== null && (await onConfirm(value))) navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`link.${kind}.title`)} />}
      footer={<Button label={t(`link.${kind}.confirm`)} disabled={value === null} onPress={confirmValue} />}
    >
      <Column align="center" gap="md">
        <Art source={art} size={96} />
        <Text align="center" color={isLinkInvalid ? 'dangerText' : 'textSecondary'}>
          {t(isLinkInvalid ? 'link.invalidAmount' : 'link.note')}
        </Text>
      </Column>
      <Card>
        <NumberStepper {...stepperProps} label={t(`link.${kind}.label`)} error={error} />
      </Card>
      {warning !== undefined && (
        <Text variant="caption" align="center" color="textSecondary">
          {warning}
        </Text>
      )}
    </Screen>
  );
}
