import { parseDecimal } from '@dayring/core/language/parseDecimal';
import type { LabelReading } from '@dayring/core/photo/label/labelReading';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabelHint } from './LabelHint';
import { LabelNumberInput } from './LabelNumberInput';
import { useFormat } from '../../hooks/app/useFormat';
import type { LabelWarning } from '../../hooks/label/useLabelFigures';
import { type LabelForm, markAsChecked, useEatenUnit } from '../../hooks/label/useLabelForm';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface LabelServingCardProps {
  form: LabelForm;
  reading: LabelReading;
  warning: LabelWarning | null;
}

/** The weight of the serving that the label's values refer to. */
export function LabelServingCard({ form, reading, warning }: LabelServingCardProps): ReactNode {
  const { t } = useTranslation(['label', 'food']);
  const { locale, formatInput } = useFormat();
  const eatenUnit = useEatenUnit(reading);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'servingGrams',
    rules: { deps: 'nutrients' },
  });
  const { ref, value, onChange } = field;

  function changeServing(text: string): void {
    onChange(text);
    markAsChecked(form, 'servingGrams');
    markAsChecked(form, 'basis');
    // The amount eaten is one serving until the user sets it.
    if (!form.getFieldState('amount').isTouched)
      form.setValue('amount', formatInput(parseDecimal(text, locale) ?? undefined, eatenUnit));
  }

  return (
    <Card gap="xs">
      <Row gap="sm">
        <Column grow>
          <Text variant="bodyStrong">{t('food:editor.servingSize')}</Text>
          {warning === null ? (
            <Text variant="caption" color="textSecondary">
              {t(reading.isLiquid ? 'millilitres' : 'grams')}
            </Text>
          ) : (
            <LabelHint message={t(warning === 'missing' ? 'servingMissing' : 'warnings.doubtful')} />
          )}
        </Column>
        <LabelNumberInput
          ref={ref}
          label={t('food:editor.servingSize')}
          value={value}
          warning={warning}
          hasError={fieldState.invalid}
          onChangeText={changeServing}
        />
      </Row>
      <FieldError message={fieldState.error?.message} align="right" />
    </Card>
  );
}
