import type { Food } from '@dayring/core/food/food';
import { createDishFood } from '@dayring/core/food/ownDish';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DishYieldFields } from '../../components/food/DishYieldFields';
import { FoodNameFields } from '../../components/food/FoodNameFields';
import { IngredientList } from '../../components/food/IngredientList';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/FormScreen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useServices } from '../../context/ServicesContext';
import { useDishForm } from '../../hooks/food/useDishForm';
import { useOwnFoodActions } from '../../hooks/food/useOwnFoods';

export function DishEditorScreen({ route }: StaticScreenProps<{ food: Food } | undefined>): ReactNode {
  const { t } = useTranslation('food');
  const { createId } = useServices();
  const { saveOwnFood, deleteOwnFood } = useOwnFoodActions();
  const food = route.params?.food;
  const form = useDishForm(food);

  return (
    <FormScreen
      title={t(food ? 'editor.editDish' : 'myFoods.newDish')}
      form={form}
      onSave={({ name, art, dish }) =>
        saveOwnFood(createDishFood(dish, { id: food?.id ?? createId(), name, art }), dish)
      }
      onDelete={food && (() => deleteOwnFood(food))}
    >
      <Card>
        <FoodNameFields />
      </Card>
      <SectionTitle title={t('editor.ingredients')} />
      <Controller
        control={form.control}
        name="ingredients"
        render={({ field, fieldState }) => (
          <IngredientList
            ingredients={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <DishYieldFields form={form} />
    </FormScreen>
  );
}
