import { LABEL_BASES, type LabelBasis, type LabelReading } from '@dayring/core/photo/label/labelReading';
import { round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LabelHint } from './LabelHint';
import { INPUT_WIDTH } from './LabelNumberInput';
import { LabelServingCard } from './LabelServingCard';
import { type ColumnHeading, LabelValueRow } from './LabelValueRow';
import type { LabelFigures } from '../../hooks/label/useLabelFigures';
import { type LabelForm, markAsChecked } from '../../hooks/label/useLabelForm';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface LabelSectionProps {
  form: LabelForm;
  reading: LabelReading;
  figures: LabelFigures;
}

/** The label's values and their basis. Values per serving get a second, linked column per 100 g. */
export function LabelValues({ form, reading, figures }: LabelSectionProps): ReactNode {
  const { t } = useTranslation('label');
  const { errors } = useFormState({ control: form.control, name: 'nutrients' });
  const { value: basis, onChange } = useController({
    control: form.control,
    name: 'basis',
    rules: { deps: 'nutrients' },
  }).field;
  const nutrientsError = errors.nutrients?.message ?? errors.nutrients?.root?.message;
  const servingWarning = figures.getWarning('servingGrams');

  const headings: ColumnHeading[] = [{ column: 'printed', title: t(`bases.${basis}`) }];
  if (figures.isPerServing)
    headings.push({ column: 'per100', title: t(reading.isLiquid ? 'bases.100ml' : 'bases.100g') });

  function changeBasis(newBasis: LabelBasis): void {
    onChange(newBasis);
    markAsChecked(form, 'basis');
  }

  return (
    <>
      <SegmentedControl
        label={t('basis')}
        options={LABEL_BASES.map((value) => ({ value, label: t(`bases.${value}`) }))}
        value={basis}
        onChange={changeBasis}
      />
      {figures.isBasisDoubtful && servingWarning === null && <LabelHint message={t('basisDoubtful')} />}
      {figures.isPerServing && <LabelServingCard form={form} reading={reading} warning={servingWarning} />}
      <Card gap="sm">
        {figures.isPerServing && (
          <Row gap="sm" justify="flex-end" aria-hidden>
            {headings.map(({ column, title }) => (
              <Text key={column} variant="micro" color="textSecondary" align="center" style={styles.heading}>
                {title}
              </Text>
            ))}
          </Row>
        )}
        {figures.nutrientNames.map((name) => (
          <LabelValueRow key={name} name={name} headings={headings} form={form} figures={figures} />
        ))}
        {figures.printedSaltGrams !== null && (
          <Text variant="caption" color="textSecondary" align="right">
            {t('saltEquivalent', { grams: round(figures.printedSaltGrams, 2), basis: t(`bases.${basis}`) })}
          </Text>
        )}
        <FieldError message={nutrientsError} />
        {figures.hasEnergyMismatch && nutrientsError === undefined && (
          <LabelHint message={t('energyMismatch')} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { width: INPUT_WIDTH },
});
