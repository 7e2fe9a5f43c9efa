- id: chicken-drumstick-skinless-raw
  name: { en: 'Chicken drumstick, skinless, raw', ru: Голень куриная без кожи сырая }
  usda: '05071'
  portions: { piece: 75 }
  art: poultry
  diet: omni
  popularity: 20

- id: reduced-fat-pork-sausage-raw
  name: { en: 'Reduced-fat pork sausage, raw', ru: Колбаски свиные нежирные сырые }
  usda: '07965'
  portions: { piece: 57 }
  art: hotDog
  diet: omni
  popularity: 10

- id: fat-free-evaporated-milk
  name: { en: Fat-free evaporated milk, ru: Молоко концентрированное обезжиренное }
  usda: '01097'
  portions: { spoon: 16, cup: 256 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 8

- id: reduced-fat-feta
  name: { en: Reduced-fat feta, ru: Фета лёгкая }
  aliases: { en: [light feta], ru: [] }
  per100:
    {
      kcal: 214,
      proteinGrams: 21.4,
      fatGrams: 12.5,
      carbsGrams: 3.6,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1214,
    }
  source: Median of 20 USDA FoodData Central branded products
  portions: { serving: 30, spoon: 9 }
  art: cheese
  diet: vegetarian
  popularity: 20

- id: reduced-fat-pesto
  name: { en: Reduced-fat pesto, ru: Песто лёгкий }
  aliases: { en: [light pesto], ru: [] }
  per100:
    {
      kcal: 371,
      proteinGrams: 12.9,
      fatGrams: 29,
      carbsGrams: 12.9,
      fiberGrams: 1.6,
      sugarGrams: 6.5,
      sodiumMilligrams: 742,
    }
  source: USDA FoodData Central 2675456
  portions: { spoon: 16 }
  art: herb
  diet: vegetarian
  popularity: 6
