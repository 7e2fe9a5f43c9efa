export const recipes = {
  title: 'Recipes',
  recipe: 'Recipe',
  search: 'Search recipes',
  left: '{{kcal}} left',
  nothingLeft: 'Target reached',
  fits: 'Fits my day',
  diets: {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
  },
  minutes: '{{count, number}} min',
  littleLeft: {
    title: 'Not much left for this day',
    message: 'Few recipes fit, but you can browse them all for tomorrow.',
    action: 'Show all recipes',
  },
  noResults: {
    title: 'No recipes match',
    message: 'Try another word or fewer filters.',
    action: 'Clear filters',
  },
  perServing: 'One serving · {{weight}}',
  ingredients: 'Ingredients',
  openSource: 'Read the method',
  sourceNote: 'On the {{publisher}} website',
  computedNote: 'Nutrition is computed from the ingredients, so it can differ from the source’s figure.',
  addToDiary: 'Add to diary',
} as const;
