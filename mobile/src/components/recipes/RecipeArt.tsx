import type { Recipe } from '@dayring/core/recipes/recipe';
import { orderBy, uniq, without } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOOD_ART } from '../../constants/foodArt';
import type { ColorName } from '../../constants/themes';
import { useTheme } from '../../context/ThemeContext';
import { useFoodsById } from '../../hooks/food/useFoodsById';
import { Art } from '../ui/Art';

const TINTS: ColorName[] = ['protein', 'carbs', 'success', 'water'];

const INGREDIENT_POSITIONS = [
  { top: '10%', left: '8%', transform: [{ rotate: '-14deg' }] },
  { bottom: '9%', right: '8%', transform: [{ rotate: '12deg' }] },
  { top: '8%', right: '10%', transform: [{ rotate: '20deg' }, { scale: 0.8 }] },
] as const;

/** The dish among its three heaviest ingredients, on a tint that varies from recipe to recipe. */
export function RecipeArt({ recipe, height }: { recipe: Recipe; height: number }): ReactNode {
  const { colors } = useTheme();
  const tint = colors[TINTS[recipe.id.length % TINTS.length] ?? 'accent'];
  const foodIds = orderBy(recipe.ingredients, ['grams'], ['desc']).map(({ foodId }) => foodId);
  const foodsById = useFoodsById(foodIds);
  const artNames = uniq(foodIds.flatMap((foodId) => foodsById?.get(foodId)?.art ?? []));
  const ingredientArt = without(artNames, recipe.art, 'water', 'plate', 'jar').slice(
    0,
    INGREDIENT_POSITIONS.length,
  );

  return (
    <LinearGradient
      colors={[`${tint}1F`, `${tint}47`]}
      end={{ x: 1, y: 1 }}
      style={[styles.canvas, { height }]}
    >
      {ingredientArt.map((name, index) => (
        <View key={name} style={[styles.ingredient, INGREDIENT_POSITIONS[index]]}>
          <Art source={FOOD_ART[name]} size={height * 0.26} />
        </View>
      ))}
      <Art source={FOOD_ART[recipe.art]} size={height * 0.62} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  canvas: { alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  ingredient: { position: 'absolute' },
});
