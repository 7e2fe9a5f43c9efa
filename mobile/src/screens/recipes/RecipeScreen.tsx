import { getDefaultAmount } from '@dayring/core/food/amount';
import type { Recipe } from '@dayring/core/recipes/recipe';
import { createRecipeFood } from '@dayring/core/recipes/recipeFood';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NutrientSummary } from '../../components/food/NutrientSummary';
import { PortionSheet } from '../../components/food/PortionSheet';
import { RecipeArt } from '../../components/recipes/RecipeArt';
import { RecipeIngredients } from '../../components/recipes/RecipeIngredients';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column, Row } from '../../components/ui/Stack';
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
      </Column>
      <Row gap="lg" wrap>
        <RecipeTag icon="time-outline" label={t('minutes', { count: recipe.minutes })} />
        {recipe.diet !== 'omni' && <RecipeTag icon="leaf-outline" label={t(`diets.${recipe.diet}`)} />}
      </Row>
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

function RecipeTag({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={17} />
      <Text variant="captionStrong">{label}</Text>
    </Row>
  );
}
