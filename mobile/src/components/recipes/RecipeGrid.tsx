import type { Recipe } from '@dayring/core/recipes/recipe';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecipeArt } from './RecipeArt';
import { spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { Card } from '../ui/Card';
import { useBottomPadding } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function RecipeGrid({ recipes, header }: { recipes: Recipe[]; header: ReactElement }): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={recipes}
      numColumns={2}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item }) => <RecipeCard recipe={item} />}
    />
  );
}

function RecipeCard({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { locale, formatKcal } = useFormat();

  return (
    <Card onPress={() => navigation.navigate('Recipe', { recipe })} style={styles.card}>
      <RecipeArt recipe={recipe} height={108} />
      <Column gap="xxs" justify="space-between" style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={4}>
          {recipe.title[locale]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${formatKcal(recipe.perServing.kcal)} · ${t('minutes', { count: recipe.minutes })}`}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs, paddingTop: 0 },
  card: { flexGrow: 1, margin: spacing.xs, padding: 6 },
  text: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
