import type { CardOfType } from '@dayring/core/coach/reply';
import type { Recipe } from '@dayring/core/recipes/recipe';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import type { FoodWithAmount } from '../../hooks/food/usePersonalFoods';
import { useRecipes } from '../../hooks/recipes/useRecipes';
import { FoodResultRow } from '../food/FoodResultRow';
import { FoodRow } from '../food/FoodRow';
import { PortionSheet } from '../food/PortionSheet';
import { Column } from '../ui/Stack';

/** Foods to log today, and recipes to open. */
export function IdeaList({ card }: { card: CardOfType<'ideas'> }): ReactNode {
  const { t } = useTranslation(['coach', 'recipes']);
  const { locale, formatKcal } = useFormat();
  const navigation = useNavigation();
  const { selectDate } = useSelectedDate();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const { data: allRecipes = [] } = useRecipes();
  const [openedIdea, setOpenedIdea] = useState<FoodWithAmount | null>(null);
  const recipes = card.recipeIds.flatMap((recipeId) => allRecipes.filter(({ id }) => id === recipeId));

  function openFood(idea: FoodWithAmount): void {
    selectDate(today);
    setOpenedIdea(idea);
  }

  function openRecipe(recipe: Recipe): void {
    selectDate(today);
    navigation.navigate('Recipe', { recipe });
  }

  return (
    <Column>
      {card.foods.map((idea) => (
        <FoodResultRow
          key={idea.food.id}
          {...idea}
          onOpen={() => openFood(idea)}
          onLog={() => openFood(idea)}
        />
      ))}
      {recipes.map((recipe) => (
        <FoodRow
          key={recipe.id}
          art={FOOD_ART[recipe.art]}
          title={recipe.title[locale]}
          subtitle={compact([
            t('recipe'),
            !isNarrow && t('recipes:minutes', { count: recipe.minutes }),
            formatKcal(recipe.perServing.kcal),
          ]).join(' · ')}
          hasChevron
          onPress={() => openRecipe(recipe)}
        />
      ))}
      {openedIdea !== null && (
        <PortionSheet
          food={openedIdea.food}
          initialAmount={openedIdea.amount}
          createdVia="chat"
          onLogged={() => setOpenedIdea(null)}
          onClose={() => setOpenedIdea(null)}
        />
      )}
    </Column>
  );
}
