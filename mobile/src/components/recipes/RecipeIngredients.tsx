import type { Recipe } from '@dayring/core/recipes/recipe';
import { round } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useFormat } from '../../hooks/app/useFormat';
import { useFoodsById } from '../../hooks/food/useFoodsById';
import { Art } from '../ui/Art';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SkeletonList } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_SERVINGS = 99;

/** The ingredients, scaled to the number of servings that the user cooks. */
export function RecipeIngredients({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatMeasure } = useFormat();
  const [servings, setServings] = useState(recipe.servings);
  const foodsById = useFoodsById(recipe.ingredients.map(({ foodId }) => foodId));
  if (foodsById === undefined) return <SkeletonList />;

  const ingredients = recipe.ingredients.flatMap(({ foodId, grams }) => {
    const food = foodsById.get(foodId);
    return food === undefined ? [] : { food, grams: (grams * servings) / recipe.servings };
  });

  return (
    <Card gap="md">
      <Row justify="space-between">
        <IconButton
          icon="remove"
          variant="fill"
          label={t('decrease')}
          disabled={servings <= 1}
          onPress={() => setServings(servings - 1)}
        />
        <Text variant="cardTitle">{t('portionCount.serving', { count: servings })}</Text>
        <IconButton
          icon="add"
          variant="fill"
          label={t('increase')}
          disabled={servings >= MAX_SERVINGS}
          onPress={() => setServings(servings + 1)}
        />
      </Row>
      {ingredients.map(({ food, grams }) => (
        <Row key={food.id} gap="md">
          <Art source={FOOD_ART[food.art]} size={26} />
          <Column grow>
            <Text>{food.name[locale]}</Text>
          </Column>
          <Text variant="bodyStrong">{formatMeasure('foodWeight', round(grams, grams < 10 ? 1 : 0))}</Text>
        </Row>
      ))}
    </Card>
  );
}
