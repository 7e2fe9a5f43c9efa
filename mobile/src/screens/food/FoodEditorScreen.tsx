import type { Food } from '@dayring/core/food/food';
import { MAX_FOOD_NAME_LENGTH } from '@dayring/core/food/ownFood';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FoodNameFields } from '../../components/food/FoodNameFields';
import { FoodNutritionFields } from '../../components/food/FoodNutritionFields';
import { FoodPortionFields } from '../../components/food/FoodPortionFields';
import { Card } from '../../components/ui/Card';
import { FormField } from '../../components/ui/FormField';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListGroup, ListRow, SwitchRow } from '../../components/ui/List';
import { useServices } from '../../context/ServicesContext';
import { useFoodForm } from '../../hooks/food/useFoodForm';
import { useOwnFoodActions } from '../../hooks/food/useOwnFoods';

type FoodEditorParams = {
  /** The own food to edit. */
  food?: Food;
  /** For a new food: what was searched for, or the code that was scanned. */
  name?: string;
  barcode?: string;
};

export function FoodEditorScreen({ route }: StaticScreenProps<FoodEditorParams | undefined>): ReactNode {
  const { t } = useTranslation('food');
  const { createId } = useServices();
  const { saveOwnFood, deleteOwnFood } = useOwnFoodActions();
  const food = route.params?.food;
  const barcode = food?.barcode ?? route.params?.barcode;
  const form = useFoodForm(food, route.params?.name);

  return (
    <FormScreen
      title={t(food ? 'editor.editFood' : 'myFoods.newFood')}
      form={form}
      onSave={(fields) => saveOwnFood({ id: createId(), source: 'user', ...food, ...fields, barcode })}
      onDelete={food && (() => deleteOwnFood(food))}
    >
      <Card gap="md">
        <FoodNameFields />
        <FormField
          control={form.control}
          name="brand"
          label={t('editor.brand')}
          maxLength={MAX_FOOD_NAME_LENGTH}
        />
      </Card>
      <FoodNutritionFields form={form} />
      <FoodPortionFields form={form} />
      <ListGroup>
        <Controller
          control={form.control}
          name="isLiquid"
          render={({ field }) => (
            <SwitchRow
              icon="cafe-outline"
              title={t('editor.isLiquid')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {barcode !== undefined && (
          <ListRow icon="barcode-outline" title={t('editor.barcode')} subtitle={barcode} />
        )}
      </ListGroup>
    </FormScreen>
  );
}
