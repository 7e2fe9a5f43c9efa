import type { recipes as english } from '../en/recipes';
import type { RussianMessages } from '../russianMessages';

export const recipes: RussianMessages<typeof english> = {
  title: 'Рецепты',
  recipe: 'Рецепт',
  search: 'Найти рецепт',
  left: 'Осталось {{kcal}}',
  nothingLeft: 'Цель достигнута',
  fits: 'По калориям',
  diets: {
    vegetarian: 'Вегетарианское',
    vegan: 'Веганское',
  },
  minutes: '{{count, number}} мин',
  littleLeft: {
    title: 'На этот день осталось немного',
    message: 'Подходящих рецептов мало, но можно выбрать что-то на завтра.',
    action: 'Показать все',
  },
  noResults: {
    title: 'Рецептов не нашлось',
    message: 'Попробуйте другое слово или уберите фильтры.',
    action: 'Сбросить фильтры',
  },
  perServing: 'Одна порция · {{weight}}',
  ingredients: 'Ингредиенты',
  openSource: 'Как готовить',
  sourceNote: 'На сайте {{publisher}}, на английском',
  computedNote: 'Пищевая ценность рассчитана по ингредиентам и может отличаться от указанной в источнике.',
  addToDiary: 'Добавить в дневник',
};
