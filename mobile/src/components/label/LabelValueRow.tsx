import type { Nutrients } from '@dayring/core/food/nutrients';
import type { LabelColumn } from '@dayring/core/photo/label/convertLabelValue';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabelHint } from './LabelHint';
import { LabelNumberInput } from './LabelNumberInput';
import { MACRO_APPEARANCE } from '../../constants/macros';
import type { LabelFigures } from '../../hooks/label/useLabelFigures';
import { type LabelForm, markAsChecked } from '../../hooks/label/useLabelForm';
import { FieldError } from '../ui/FieldError';
import { LegendLabel } from '../ui/LegendLabel';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const LEGENDS = {
  kcal: { color: 'text', unitKey: 'units.kcal' },
  proteinGrams: { color: MACRO_APPEARANCE.proteinGrams.color, unitKey: 'label:grams' },
  carbsGrams: { color: MACRO_APPEARANCE.carbsGrams.color, unitKey: 'label:grams' },
  fatGrams: { color: MACRO_APPEARANCE.fatGrams.color, unitKey: 'label:grams' },
  fiberGrams: { color: 'textSecondary', unitKey: 'label:grams' },
  sugarGrams: { color: 'textSecondary', unitKey: 'label:grams' },
  sodiumMilligrams: { color: 'textSecondary', unitKey: 'units.mg' },
} as const;

export interface ColumnHeading {
  column: LabelColumn;
  title: string;
}

interface LabelValueRowProps {
  name: keyof Nutrients;
  headings: ColumnHeading[];
  form: LabelForm;
  figures: LabelFigures;
}

export function LabelValueRow({ name, headings, form, figures }: LabelValueRowProps): ReactNode {
  const { t } = useTranslation(['common', 'label']);
  // The values are also checked against each other, so a change revalidates them all.
  const { field, fieldState } = useController({
    control: form.control,
    name: `nutrients.${name}.text`,
    rules: { deps: 'nutrients' },
  });
  const { ref, onChange } = field;
  const warning = figures.getWarning(name);

  function changeValue(column: LabelColumn, text: string): void {
    form.setValue(`nutrients.${name}.column`, column);
    onChange(text);
    markAsChecked(form, name);
  }

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column grow>
          <Text variant="bodyStrong">{t(`nutrients.${name}`)}</Text>
          {warning === null ? (
            <LegendLabel color={LEGENDS[name].color} label={t(LEGENDS[name].unitKey)} />
          ) : (
            <LabelHint message={t(`label:warnings.${warning}`)} />
          )}
        </Column>
        {headings.map(({ column, title }) => (
          <LabelNumberInput
            key={column}
            ref={column === 'printed' ? ref : undefined}
            label={`${t(`nutrients.${name}`)}, ${title}`}
            value={figures.getText(name, column)}
            warning={warning}
            hasError={fieldState.invalid}
            onChangeText={(text) => changeValue(column, text)}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} align="right" />
    </Column>
  );
}
