import { getDefaultAmount } from '@dayring/core/food/amount';
import type { Recipe } from '@dayring/core/recipes/recipe';
import { createRecipeFood } from '@dayring/core/recipes/recipeFood';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NutrientSummary } from '../../components/food/NutrientSummary';
import { PortionSheet } from '../../components/food/PortionSheet';
import { RecipeArt } from '../../components/recipes/RecipeArt';
import { RecipeIngredients } from '../../components/recipes/RecipeIngredients';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/app/useFormat';

export function RecipeScreen({ route }: StaticScreenProps<{ recipe: Recipe }>): ReactNode {
  const { recipe } = route.params;
  const { t } = useTranslation('recipes');
  const { browser } = useServices();
  const navigation = useNavigation();
  const { locale, formatMeasure } = useFormat();
  const [isAdding, setIsAdding] = useState(false);

  const food = createRecipeFood(recipe);
  const serving = getDefaultAmount(food.portions);
  const tags = compact([
    t('minutes', { count: recipe.minutes }),
    recipe.diet !== 'omni' && t(`diets.${recipe.diet}`),
  ]);

  return (
    <Screen
      header={<ScreenHeader title={t('recipe')} />}
      footer={<Button label={t('addToDiary')} onPress={() => setIsAdding(true)} />}
    >
      <RecipeArt recipe={recipe} height={190} />
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {recipe.title[locale]}
        </Text>
        <Text color="textSecondary">{recipe.description[locale]}</Text>
        <Text variant="captionStrong">{tags.join(' · ')}</Text>
      </Column>
      <SectionTitle title={t('perServing', { weight: formatMeasure('foodWeight', serving.grams) })} />
      <Card>
        <NutrientSummary nutrients={recipe.perServing} />
      </Card>
      <SectionTitle title={t('ingredients')} />
      <RecipeIngredients recipe={recipe} />
      <ListGroup footnote={t('computedNote')}>
        <ListRow
          icon="open-outline"
          title={t('openSource')}
          subtitle={t('sourceNote', { publisher: recipe.publisher })}
          onPress={() => browser.openUrl(recipe.sourceUrl)}
        />
      </ListGroup>
      {isAdding && (
        <PortionSheet
          food={food}
          initialAmount={serving}
          createdVia="recipe"
          onLogged={() => navigation.goBack()}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
