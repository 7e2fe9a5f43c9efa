import { MEAL_SLOTS } from '@dayring/core/diary/mealSlot';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddFoodBar } from '../../components/food/AddFoodBar';
import { DayBudgetCard } from '../../components/food/DayBudgetCard';
import { DayTotals } from '../../components/food/DayTotals';
import { FoodShortcut } from '../../components/food/FoodShortcut';
import { MealCard } from '../../components/food/MealCard';
import { TabHeader } from '../../components/navigation/TabHeader';
import { PhotoShortcuts } from '../../components/photo/PhotoShortcuts';
import { Screen } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { useSelectedDate } from '../../context/SelectedDateContext';

export function FoodScreen(): ReactNode {
  const { t } = useTranslation(['food', 'recipes']);
  const navigation = useNavigation();
  const { date } = useSelectedDate();

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <AddFoodBar />
      <Row gap="sm">
        <PhotoShortcuts />
        <FoodShortcut
          icon="book-outline"
          label={t('recipes:title')}
          onPress={() => navigation.navigate('Recipes')}
        />
        <FoodShortcut
          icon="bookmark-outline"
          label={t('myFoods.shortTitle')}
          onPress={() => navigation.navigate('MyFoods')}
        />
      </Row>
      <Column gap="sm">
        <DayBudgetCard />
        {MEAL_SLOTS.map((slot) => (
          <MealCard key={slot} date={date} slot={slot} />
        ))}
      </Column>
      <DayTotals date={date} />
    </Screen>
  );
}
