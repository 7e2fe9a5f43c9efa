import { scaleNutrients } from '@dayring/core/food/nutrients';
import { getDishGrams, sumIngredients } from '@dayring/core/food/ownDish';
import { parseDecimal } from '@dayring/core/language/parseDecimal';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NutrientSummary } from './NutrientSummary';
import { useFormat } from '../../hooks/app/useFormat';
import type { DishForm } from '../../hooks/food/useDishForm';
import { Card } from '../ui/Card';
import { NumberField } from '../ui/FormField';
import { SectionTitle } from '../ui/SectionTitle';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** How much a dish makes, and the live figures of one serving. */
export function DishYieldFields({ form: { control } }: { form: DishForm }): ReactNode {
  const { t } = useTranslation('food');
  const { locale, units, formatInput, formatUnit } = useFormat();
  const [ingredients, servingsText] = useWatch({ control, name: ['ingredients', 'servings'] });
  const servings = parseDecimal(servingsText, locale);

  return (
    <>
      <Card gap="sm">
        <Row gap="sm" align="flex-start">
          <NumberField grow control={control} name="servings" label={t('editor.servings')} />
          <NumberField
            grow
            control={control}
            name="cookedGrams"
            label={t('editor.cookedWeight')}
            suffix={formatUnit('foodWeight')}
            placeholder={formatInput(getDishGrams({ ingredients, cookedGrams: null }), units.foodWeight)}
          />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('editor.cookedWeightHint')}
        </Text>
      </Card>
      <SectionTitle title={t('editor.perServing')} />
      <Card>
        <NutrientSummary
          nutrients={servings ? scaleNutrients(sumIngredients(ingredients), 1 / servings) : null}
        />
      </Card>
    </>
  );
}
