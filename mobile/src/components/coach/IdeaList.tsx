import type { CardOfType } from '@dayring/core/coach/reply';
import { calculateNutrients } from '@dayring/core/food/nutrients';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import type { FoodWithAmount } from '../../hooks/food/usePersonalFoods';
import { useRecipes } from '../../hooks/recipes/useRecipes';
import { FoodRow } from '../food/FoodRow';
import { PortionSheet } from '../food/PortionSheet';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';

/** Foods to log today, and recipes to open. */
export function IdeaList({ card }: { card: CardOfType<'ideas'> }): ReactNode {
  const { t } = useTranslation('recipes');
  const { locale, formatAmount, formatKcal } = useFormat();
  const navigation = useNavigation();
  const { selectDate } = useSelectedDate();
  const today = useToday();
  const { data: allRecipes = [] } = useRecipes();
  const [openedIdea, setOpenedIdea] = useState<FoodWithAmount | null>(null);
  const recipes = card.recipeIds.flatMap((recipeId) => allRecipes.filter(({ id }) => id === recipeId));
  const chevron = <Icon name="chevron-forward" size={18} color="textSecondary" />;

  return (
    <Column>
      {card.foods.map(({ food, amount }) => (
        <FoodRow
          key={food.id}
          art={FOOD_ART[food.art]}
          title={food.name[locale]}
          subtitle={`${formatAmount(amount, food.isLiquid)} · ${formatKcal(calculateNutrients(food.per100, amount.grams).kcal)}`}
          action={chevron}
          onPress={() => {
            selectDate(today);
            setOpenedIdea({ food, amount });
          }}
        />
      ))}
      {recipes.map((recipe) => (
        <FoodRow
          key={recipe.id}
          art={FOOD_ART[recipe.art]}
          title={recipe.title[locale]}
          subtitle={`${t('minutes', { count: recipe.minutes })} · ${formatKcal(recipe.perServing.kcal)}`}
          action={chevron}
          onPress={() => {
            selectDate(today);
            navigation.navigate('Recipe', { recipe });
          }}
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
