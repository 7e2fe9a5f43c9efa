import { type Amount, getDefaultAmount } from '@dayring/core/food/amount';
import type { Ingredient } from '@dayring/core/food/ownDish';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountSheet } from './AmountSheet';
import { FoodPickerSheet } from './FoodPickerSheet';
import { FoodRow } from './FoodRow';
import { FOOD_ART } from '../../constants/foodArt';
import { useFormat } from '../../hooks/app/useFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';

interface IngredientListProps {
  ingredients: Ingredient[];
  error?: string;
  onChange: (ingredients: Ingredient[]) => void;
}

export function IngredientList({ ingredients, error, onChange }: IngredientListProps): ReactNode {
  const { t } = useTranslation('food');
  const { locale, formatAmount } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  // An index equal to the list's length adds an ingredient.
  const [edited, setEdited] = useState<(Ingredient & { index: number }) | null>(null);

  function saveAmount(amount: Amount): void {
    if (edited === null) return;
    const { food, index } = edited;
    onChange([...ingredients.slice(0, index), { food, amount }, ...ingredients.slice(index + 1)]);
    setEdited(null);
  }

  return (
    <Card gap="xs">
      {ingredients.map(({ food, amount }, index) => (
        <FoodRow
          key={index}
          art={FOOD_ART[food.art]}
          title={food.name[locale]}
          subtitle={formatAmount(amount, food.isLiquid)}
          onPress={() => setEdited({ food, amount, index })}
          action={
            <IconButton
              icon="close"
              variant="plain"
              label={t('editor.removeIngredient', { name: food.name[locale] })}
              onPress={() => onChange(ingredients.filter((_ingredient, otherIndex) => otherIndex !== index))}
            />
          }
        />
      ))}
      <Button
        isCompact
        variant="secondary"
        icon="add"
        label={t('editor.addIngredient')}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={error} />
      {isPicking && (
        <FoodPickerSheet
          title={t('editor.addIngredient')}
          onPick={(food) => {
            setIsPicking(false);
            setEdited({ food, amount: getDefaultAmount(food.portions), index: ingredients.length });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
      {edited && (
        <AmountSheet
          food={edited.food}
          initialAmount={edited.amount}
          onSubmit={saveAmount}
          onClose={() => setEdited(null)}
        />
      )}
    </Card>
  );
}
