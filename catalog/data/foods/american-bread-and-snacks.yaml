- id: goldfish-crackers
  name: { en: Goldfish crackers, ru: Сырные крекеры-рыбки }
  aliases: { en: [cheddar goldfish, cheddar bunnies], ru: [] }
  per100:
    {
      kcal: 489,
      proteinGrams: 10.9,
      fatGrams: 22.7,
      carbsGrams: 59.4,
      fiberGrams: 2.3,
      sugarGrams: 4.5,
      sodiumMilligrams: 973,
    }
  source: USDA FoodData Central 2708152
  portions: { serving: 30, pack: 28, handful: 20, cup: 55 }
  art: cracker
  diet: vegetarian
  popularity: 24
- id: woven-wheat-crackers
  name: { en: Woven wheat crackers, ru: Плетёные пшеничные крекеры }
  aliases: { en: [triscuit, triscuit crackers, vita-weat], ru: [] }
  per100:
    {
      kcal: 441,
      proteinGrams: 8.9,
      fatGrams: 15.3,
      carbsGrams: 70.1,
      fiberGrams: 8.6,
      sugarGrams: 8.3,
      sodiumMilligrams: 750,
    }
  source: USDA FoodData Central 2708181
  portions: { serving: 28, piece: 4.5 }
  art: cracker
  diet: vegan
  popularity: 24
- id: thin-wheat-crackers
  name: { en: Thin wheat crackers, ru: Тонкие пшеничные крекеры }
  aliases: { en: [wheat thins], ru: [] }
  per100:
    {
      kcal: 441,
      proteinGrams: 8.9,
      fatGrams: 15.3,
      carbsGrams: 70.1,
      fiberGrams: 8.6,
      sugarGrams: 8.3,
      sodiumMilligrams: 750,
    }
  source: USDA FoodData Central 2708185
  portions: { serving: 31, piece: 2 }
  art: cracker
  diet: vegan
  popularity: 24
- id: peanut-butter-crackers
  name: { en: Peanut butter crackers, ru: Крекеры с арахисовой пастой }
  aliases: { en: [lance crackers], ru: [] }
  per100:
    {
      kcal: 494,
      proteinGrams: 11.5,
      fatGrams: 24.5,
      carbsGrams: 58.4,
      fiberGrams: 2.3,
      sugarGrams: 10.5,
      sodiumMilligrams: 801,
    }
  source: USDA FoodData Central 2708172
  portions: { pack: 39, piece: 6.5 }
  art: cracker
  diet: vegetarian
  popularity: 16
- id: snack-mix
  name: { en: Snack mix, ru: Солёная смесь снеков }
  aliases: { en: [chex mix, party mix, gardetto's], ru: [] }
  per100:
    {
      kcal: 417,
      proteinGrams: 8.7,
      fatGrams: 10.3,
      carbsGrams: 72.2,
      fiberGrams: 4.6,
      sugarGrams: 8,
      sodiumMilligrams: 707,
    }
  source: USDA FoodData Central 2708291
  portions: { serving: 30, handful: 25, cup: 55 }
  art: pretzel
  diet: vegetarian
  popularity: 18
- id: corn-nuts
  name: { en: Corn nuts, ru: Жареные зёрна кукурузы }
  per100:
    {
      kcal: 446,
      proteinGrams: 8.5,
      fatGrams: 15.6,
      carbsGrams: 71.9,
      fiberGrams: 6.9,
      sugarGrams: 0.6,
      sodiumMilligrams: 564,
    }
  source: USDA FoodData Central 2708195
  portions: { serving: 28, pack: 48, handful: 28 }
  art: corn
  diet: vegan
  popularity: 10
- id: kettle-corn
  name: { en: Kettle corn, ru: Сладко-солёный попкорн }
  aliases: { en: [sweet and salty popcorn, sweet and salted popcorn], ru: [] }
  per100:
    {
      kcal: 531,
      proteinGrams: 5.5,
      fatGrams: 30.2,
      carbsGrams: 61,
      fiberGrams: 6.1,
      sugarGrams: 28.5,
      sodiumMilligrams: 495,
    }
  source: USDA FoodData Central 2708238
  portions: { serving: 28, cup: 11, pack: 28 }
  art: popcorn
  diet: vegan
  popularity: 24
- id: cinema-popcorn
  name: { en: Cinema popcorn, ru: Попкорн из кинотеатра }
  aliases: { en: [movie popcorn, movie theater popcorn, theater popcorn], ru: [] }
  per100:
    {
      kcal: 603,
      proteinGrams: 6.2,
      fatGrams: 48.7,
      carbsGrams: 39.9,
      fiberGrams: 6.9,
      sugarGrams: 0.4,
      sodiumMilligrams: 762,
    }
  source: USDA FoodData Central 2708218
  portions: { serving: 100, cup: 11, handful: 10 }
  art: popcorn
  diet: vegetarian
  popularity: 24
- id: honey-roasted-peanuts
  name: { en: Honey-roasted peanuts, ru: Арахис в медовой глазури }
  aliases: { en: [honey roasted nuts, honey roasted cashews, candied nuts, candied pecans], ru: [] }
  per100:
    {
      kcal: 574,
      proteinGrams: 20.7,
      fatGrams: 45.2,
      carbsGrams: 30,
      fiberGrams: 7.1,
      sugarGrams: 16.1,
      sodiumMilligrams: 349,
    }
  source: USDA FoodData Central 2707520
  portions: { handful: 28, pack: 50 }
  art: peanuts
  diet: vegetarian
  popularity: 18
- id: bear-claw
  name: { en: Bear claw, ru: 'Миндальная слойка «Медвежья лапа»' }
  aliases: { en: [almond danish, maple pecan danish, pecan danish], ru: [] }
  per100:
    {
      kcal: 403,
      proteinGrams: 7,
      fatGrams: 22.4,
      carbsGrams: 44.6,
      fiberGrams: 1.3,
      sugarGrams: 19.8,
      sodiumMilligrams: 414,
    }
  source: USDA FoodData Central 2708059
  portions: { piece: 100 }
  art: croissant
  diet: vegetarian
  popularity: 12
- id: toaster-strudel
  name: { en: Toaster strudel, ru: Штрудель для тостера }
  per100:
    {
      kcal: 371,
      proteinGrams: 5.4,
      fatGrams: 18.5,
      carbsGrams: 47.8,
      fiberGrams: 1.9,
      sugarGrams: 27.5,
      sodiumMilligrams: 445,
    }
  source: USDA FoodData Central 2708060
  portions: { piece: 53 }
  art: croissant
  diet: vegetarian
  popularity: 12
- id: french-toast-sticks
  name: { en: French toast sticks, ru: Палочки французского тоста }
  per100:
    {
      kcal: 278,
      proteinGrams: 7.5,
      fatGrams: 9.2,
      carbsGrams: 40.6,
      fiberGrams: 1.3,
      sugarGrams: 12.9,
      sodiumMilligrams: 535,
    }
  source: USDA FoodData Central 2708338
  portions: { serving: 110, piece: 22 }
  art: bread
  diet: vegetarian
  popularity: 12
- id: blueberry-pancakes
  name: { en: Blueberry pancakes, ru: Панкейки с черникой }
  per100:
    {
      kcal: 232,
      proteinGrams: 5.9,
      fatGrams: 9.5,
      carbsGrams: 30.6,
      fiberGrams: 2.4,
      sugarGrams: 7.7,
      sodiumMilligrams: 395,
    }
  source: USDA FoodData Central 2708306
  portions: { piece: 60, serving: 180 }
  art: pancakes
  diet: vegetarian
  popularity: 20
- id: chocolate-chip-pancakes
  name: { en: Chocolate chip pancakes, ru: Панкейки с шоколадной крошкой }
  per100:
    {
      kcal: 341,
      proteinGrams: 7.7,
      fatGrams: 15.9,
      carbsGrams: 41.2,
      fiberGrams: 2.4,
      sugarGrams: 16.1,
      sodiumMilligrams: 438,
    }
  source: USDA FoodData Central 2708308
  portions: { piece: 55, serving: 165 }
  art: pancakes
  diet: vegetarian
  popularity: 16
- id: sub-roll
  name: { en: Sub roll, ru: Длинная булка для сэндвича }
  aliases: { en: [hoagie roll, submarine roll, long roll, panini roll], ru: [] }
  per100:
    {
      kcal: 279,
      proteinGrams: 9.8,
      fatGrams: 3.9,
      carbsGrams: 50.1,
      fiberGrams: 1.8,
      sugarGrams: 7.3,
      sodiumMilligrams: 494,
    }
  source: USDA FoodData Central 2707663
  portions: { piece: 85 }
  art: baguette
  diet: vegan
  popularity: 18
- id: hawaiian-roll
  name: { en: Hawaiian roll, ru: Сладкая гавайская булочка }
  aliases: { en: [king's hawaiian roll, slider bun], ru: [] }
  per100:
    {
      kcal: 286,
      proteinGrams: 9.7,
      fatGrams: 5.4,
      carbsGrams: 50,
      fiberGrams: 2.3,
      sugarGrams: 12.8,
      sodiumMilligrams: 395,
    }
  source: Median of 73 USDA FoodData Central branded products
  portions: { piece: 28 }
  art: bread
  diet: vegetarian
  popularity: 16
- id: crescent-roll
  name: { en: Crescent roll, ru: Слоёный рогалик }
  per100:
    {
      kcal: 357,
      proteinGrams: 5.7,
      fatGrams: 17.9,
      carbsGrams: 42.9,
      fiberGrams: 0,
      sugarGrams: 7.1,
      sodiumMilligrams: 750,
    }
  source: Median of 132 USDA FoodData Central branded products
  portions: { piece: 28 }
  art: croissant
  diet: vegetarian
  popularity: 14
- id: soft-breadstick
  name: { en: Soft breadstick, ru: Мягкая хлебная палочка с чесноком }
  aliases: { en: [garlic knot, garlic breadstick, olive garden breadstick, crazy bread], ru: [] }
  per100:
    {
      kcal: 342,
      proteinGrams: 12.2,
      fatGrams: 12.8,
      carbsGrams: 44.4,
      fiberGrams: 2.4,
      sugarGrams: 1.1,
      sodiumMilligrams: 615,
    }
  source: USDA FoodData Central 2707693
  portions: { piece: 40 }
  art: baguette
  diet: vegetarian
  popularity: 18
- id: low-carb-tortilla
  name: { en: Low-carb tortilla, ru: Низкоуглеводная тортилья }
  aliases: { en: [low carb wrap, keto wrap, carb balance tortilla, keto tortilla], ru: [] }
  per100:
    {
      kcal: 161,
      proteinGrams: 14.2,
      fatGrams: 7.1,
      carbsGrams: 44,
      fiberGrams: 33.5,
      sugarGrams: 0,
      sodiumMilligrams: 729,
    }
  source: Median of 8 USDA FoodData Central branded products
  portions: { piece: 43 }
  art: flatbread
  diet: vegan
  popularity: 24
- id: creamed-corn
  name: { en: Creamed corn, ru: Кукуруза в сливочном соусе }
  aliases: { en: [cream style corn], ru: [] }
  per100:
    {
      kcal: 72,
      proteinGrams: 1.7,
      fatGrams: 0.4,
      carbsGrams: 18.1,
      fiberGrams: 1.2,
      sugarGrams: 3.2,
      sodiumMilligrams: 261,
    }
  source: USDA FoodData Central 2709923
  portions: { serving: 125, cup: 256 }
  art: corn
  diet: vegan
  popularity: 12
- id: hush-puppies
  name: { en: Hush puppies, ru: 'Кукурузные пончики «Хаш паппи»' }
  per100:
    {
      kcal: 296,
      proteinGrams: 6.2,
      fatGrams: 13.2,
      carbsGrams: 40.2,
      fiberGrams: 2.9,
      sugarGrams: 3.8,
      sodiumMilligrams: 813,
    }
  source: USDA FoodData Central 2707819
  portions: { serving: 75, piece: 22 }
  art: corn
  diet: vegetarian
  popularity: 12
- id: breakfast-bagel
  name: { en: Breakfast bagel, ru: Бейгл с яйцом и беконом }
  aliases: { en: [bacon egg and cheese bagel, egg bagel, egg and cheese bagel, bacon and egg bagel], ru: [] }
  per100:
    {
      kcal: 268,
      proteinGrams: 13.7,
      fatGrams: 10.5,
      carbsGrams: 29.4,
      fiberGrams: 0.9,
      sugarGrams: 4.9,
      sodiumMilligrams: 536,
    }
  source: USDA FoodData Central 2707330
  portions: { piece: 200 }
  art: bagel
  diet: omni
  popularity: 24
- id: steak-quesadilla
  name: { en: Steak quesadilla, ru: Кесадилья с говядиной }
  aliases: { en: [beef quesadilla, pork quesadilla], ru: [] }
  per100:
    {
      kcal: 305,
      proteinGrams: 14.1,
      fatGrams: 15.1,
      carbsGrams: 27.3,
      fiberGrams: 1.9,
      sugarGrams: 2.1,
      sodiumMilligrams: 600,
    }
  source: USDA FoodData Central 2708592
  portions: { piece: 200 }
  art: flatbread
  diet: omni
  popularity: 16
- id: mini-bagel
  name: { en: Mini bagel, ru: Мини-бейгл }
  per100:
    {
      kcal: 264,
      proteinGrams: 10.6,
      fatGrams: 1.3,
      carbsGrams: 52.4,
      fiberGrams: 1.6,
      sugarGrams: 8.4,
      sodiumMilligrams: 422,
    }
  source: USDA FoodData Central 2707684
  portions: { piece: 43 }
  art: bagel
  diet: vegan
  popularity: 14
- id: mini-croissant
  name: { en: Mini croissant, ru: Мини-круассан }
  per100:
    {
      kcal: 406,
      proteinGrams: 8.2,
      fatGrams: 21,
      carbsGrams: 45.8,
      fiberGrams: 2.6,
      sugarGrams: 11.3,
      sodiumMilligrams: 300,
    }
  source: USDA FoodData Central 2707678
  portions: { piece: 25 }
  art: croissant
  diet: vegetarian
  popularity: 14
- id: pretzel-bites
  name: { en: Pretzel bites, ru: Кусочки мягкого кренделя }
  aliases: { en: [pretzel nuggets], ru: [] }
  per100:
    {
      kcal: 345,
      proteinGrams: 8,
      fatGrams: 4,
      carbsGrams: 69.4,
      fiberGrams: 1.7,
      sugarGrams: 0.2,
      sodiumMilligrams: 775,
    }
  source: USDA FoodData Central 2708269
  portions: { serving: 110, piece: 11 }
  art: pretzel
  diet: vegetarian
  popularity: 12
- id: peanut-butter-pretzels
  name: { en: Peanut butter pretzels, ru: Крендельки с арахисовой пастой }
  per100:
    {
      kcal: 454,
      proteinGrams: 14,
      fatGrams: 19,
      carbsGrams: 60.8,
      fiberGrams: 3.9,
      sugarGrams: 5,
      sodiumMilligrams: 1039,
    }
  source: USDA FoodData Central 2708266
  portions: { serving: 28, handful: 28, piece: 3 }
  art: pretzel
  diet: vegan
  popularity: 14
- id: bagel-chips
  name: { en: Bagel chips, ru: Чипсы из бейглов }
  per100:
    {
      kcal: 451,
      proteinGrams: 12.3,
      fatGrams: 15.1,
      carbsGrams: 66.4,
      fiberGrams: 4.1,
      sugarGrams: 6,
      sodiumMilligrams: 233,
    }
  source: USDA FoodData Central 2708292
  portions: { serving: 28, handful: 15 }
  art: cracker
  diet: vegan
  popularity: 10
