- id: hard-dough-bread
  name: { en: Hard dough bread, ru: Хлеб белый ямайский }
  aliases: { en: [hardo bread], ru: [] }
  per100:
    {
      kcal: 280,
      proteinGrams: 10,
      fatGrams: 5,
      carbsGrams: 52,
      fiberGrams: 4,
      sugarGrams: 6,
      sodiumMilligrams: 500,
    }
  source: USDA FoodData Central 2421785
  portions: { slice: 50 }
  art: bread
  diet: vegan
  popularity: 7
- id: spice-bun
  name: { en: Jamaican spice bun, ru: Кекс пряный ямайский }
  aliases: { en: [spice bun, easter bun], ru: [] }
  per100:
    {
      kcal: 316,
      proteinGrams: 5.3,
      fatGrams: 3.5,
      carbsGrams: 64.9,
      fiberGrams: 1.8,
      sugarGrams: 29.8,
      sodiumMilligrams: 175,
    }
  source: USDA FoodData Central 1892433
  portions: { slice: 57, piece: 125 }
  art: bread
  diet: vegetarian
  popularity: 5
- id: bulla
  name: { en: Bulla cake, ru: Пряник ямайский булла }
  aliases: { en: [bulla, ginger bulla], ru: [] }
  per100:
    {
      kcal: 340,
      proteinGrams: 6.4,
      fatGrams: 6.4,
      carbsGrams: 64.7,
      fiberGrams: 1.3,
      sugarGrams: 30.1,
      sodiumMilligrams: 583,
    }
  source: USDA FoodData Central 2415600
  portions: { piece: 90 }
  art: cookie
  diet: vegetarian
  popularity: 4
- id: jamaican-patty
  name: { en: Jamaican beef patty, ru: Пирожок ямайский с говядиной }
  aliases: { en: [jamaican patty], ru: [] }
  per100:
    {
      kcal: 268,
      proteinGrams: 8.4,
      fatGrams: 14.1,
      carbsGrams: 26.1,
      fiberGrams: 0,
      sugarGrams: 1.4,
      sodiumMilligrams: 401,
    }
  source: USDA FoodData Central 2654337
  portions: { piece: 142 }
  art: stuffedFlatbread
  diet: omni
  popularity: 10
- id: jamaican-patty-chicken
  name: { en: Jamaican chicken patty, ru: Пирожок ямайский с курицей }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 232,
      proteinGrams: 9.2,
      fatGrams: 10.6,
      carbsGrams: 25.4,
      fiberGrams: 0,
      sugarGrams: 2.1,
      sodiumMilligrams: 437,
    }
  source: USDA FoodData Central 2415611
  portions: { piece: 142 }
  art: stuffedFlatbread
  diet: omni
  popularity: 6
- id: rice-with-lentils
  name: { en: Rice with lentils, ru: Рис с чечевицей }
  aliases: { en: [white rice with lentils, lentil rice], ru: [] }
  per100:
    {
      kcal: 150,
      proteinGrams: 5.5,
      fatGrams: 4.8,
      carbsGrams: 21.4,
      fiberGrams: 4.1,
      sugarGrams: 1.3,
      sodiumMilligrams: 189,
    }
  source: USDA FoodData Central 2709029
  portions: { serving: 200, cup: 170 }
  art: rice
  diet: vegan
  popularity: 7
- id: macaroni-salad
  name: { en: Macaroni salad, ru: Салат из макарон с майонезом }
  aliases: { en: [macaroni salad with mayonnaise], ru: [] }
  per100:
    {
      kcal: 221,
      proteinGrams: 4.5,
      fatGrams: 11.5,
      carbsGrams: 24.6,
      fiberGrams: 1.4,
      sugarGrams: 1.9,
      sodiumMilligrams: 204,
    }
  source: USDA FoodData Central 2708932
  portions: { serving: 150, cup: 204 }
  art: salad
  diet: vegetarian
  popularity: 12
- id: breadfruit-cooked
  name: { en: 'Breadfruit, cooked', ru: Плод хлебного дерева варёный }
  aliases: { en: [breadfruit, rimas], ru: [плод хлебного дерева] }
  per100:
    {
      kcal: 123,
      proteinGrams: 1,
      fatGrams: 2.8,
      carbsGrams: 26.3,
      fiberGrams: 4.7,
      sugarGrams: 10.7,
      sodiumMilligrams: 123,
    }
  source: USDA FoodData Central 2709879
  portions: { serving: 150, slice: 60 }
  art: melon
  diet: vegan
  popularity: 7
- id: ackee
  name: { en: 'Ackee, canned', ru: Аки консервированный }
  aliases: { en: [ackee], ru: [аки] }
  per100:
    { kcal: 151, proteinGrams: 2.9, fatGrams: 15.2, carbsGrams: 0.8, sugarGrams: 0.8, sodiumMilligrams: 240 }
  source: UK Composition of Foods Integrated Dataset 2021, 13-145
  portions: { serving: 100, cup: 150 }
  art: cannedFood
  diet: vegan
  popularity: 4
- id: sugar-apple
  name: { en: Sugar apple, ru: Сахарное яблоко }
  aliases: { en: [sweetsop, atis], ru: [нойна] }
  usda: '09321'
  portions: { piece: 155 }
  art: greenApple
  diet: vegan
  popularity: 5
- id: chicken-breast-floured
  name: { en: 'Chicken breast, floured and fried', ru: 'Куриная грудка, жаренная в муке' }
  aliases: { en: [floured chicken breast], ru: [] }
  usda: '05059'
  portions: { piece: 170, serving: 120 }
  art: poultry
  diet: omni
  popularity: 8
- id: chicken-drumstick-floured
  name: { en: 'Chicken drumstick, floured and fried', ru: 'Куриная голень, жаренная в муке' }
  aliases: { en: [floured chicken drumstick], ru: [] }
  usda: '05068'
  portions: { piece: 49 }
  art: poultry
  diet: omni
  popularity: 8
- id: chicken-wing-stewed
  name: { en: 'Chicken wings, stewed', ru: Куриные крылья тушёные }
  aliases: { en: [], ru: [] }
  usda: '05104'
  portions: { piece: 40 }
  art: poultry
  diet: omni
  popularity: 7
- id: chicken-back-fried
  name: { en: 'Chicken back, fried', ru: Куриная спинка жареная }
  aliases: { en: [chicken back], ru: [] }
  usda: '05050'
  portions: { piece: 72 }
  art: poultry
  diet: omni
  popularity: 4
- id: oxtail
  name: { en: 'Oxtail, cooked', ru: Бычий хвост варёный }
  aliases: { en: [oxtail], ru: [] }
  per100:
    {
      kcal: 257,
      proteinGrams: 25.9,
      fatGrams: 16.5,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 357,
    }
  source: USDA FoodData Central 2705843
  portions: { serving: 100 }
  art: meatOnBone
  diet: omni
  popularity: 6
- id: pig-tail
  name: { en: 'Pig tail, boiled', ru: Свиной хвост варёный }
  aliases: { en: [pig tail, pigtail], ru: [] }
  usda: '10175'
  portions: { serving: 70 }
  art: meatOnBone
  diet: omni
  popularity: 4
- id: kingfish-cooked
  name: { en: 'King mackerel, cooked', ru: Макрель королевская запечённая }
  aliases: { en: [king mackerel, kingfish, wahoo, tanigue, surmai, seer fish, yellowtail], ru: [] }
  usda: '15200'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 7
- id: conch
  name: { en: 'Conch, cooked', ru: Моллюск стромбус запечённый }
  aliases: { en: [conch, lambi], ru: [] }
  usda: '15250'
  portions: { serving: 120, cup: 127 }
  art: oyster
  diet: omni
  popularity: 4
- id: ginger-beer
  name: { en: Ginger beer, ru: Имбирное пиво безалкогольное }
  aliases: { en: [], ru: [имбирное пиво] }
  per100: { kcal: 45, proteinGrams: 0, fatGrams: 0, carbsGrams: 10.7, sugarGrams: 10.7, sodiumMilligrams: 11 }
  source: USDA FoodData Central 2624132
  portions: { can: 330, bottle: 375, glass: 250 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 12
- id: peanut-punch
  name: { en: Peanut punch, ru: Коктейль молочный арахисовый }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 104,
      proteinGrams: 4,
      fatGrams: 4.8,
      carbsGrams: 10.8,
      fiberGrams: 0.4,
      sugarGrams: 10,
      sodiumMilligrams: 96,
    }
  source: USDA FoodData Central 2567116
  portions: { glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 4
