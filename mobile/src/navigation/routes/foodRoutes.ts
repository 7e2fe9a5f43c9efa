import { BarcodeScreen } from '../../screens/food/BarcodeScreen';
import { DishEditorScreen } from '../../screens/food/DishEditorScreen';
import { FoodEditorScreen } from '../../screens/food/FoodEditorScreen';
import { FoodSearchScreen } from '../../screens/food/FoodSearchScreen';
import { MyFoodsScreen } from '../../screens/food/MyFoodsScreen';
import { RecipeScreen } from '../../screens/recipes/RecipeScreen';
import { RecipesScreen } from '../../screens/recipes/RecipesScreen';

export const foodRoutes = {
  FoodSearch: FoodSearchScreen,
  Barcode: BarcodeScreen,
  MyFoods: MyFoodsScreen,
  FoodEditor: FoodEditorScreen,
  DishEditor: DishEditorScreen,
  Recipes: { screen: RecipesScreen, linking: 'recipes' },
  Recipe: RecipeScreen,
};
