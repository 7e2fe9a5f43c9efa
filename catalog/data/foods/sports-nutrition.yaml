- id: whey-protein
  name: { en: Whey protein powder, ru: Протеин сывороточный }
  aliases: { en: [protein powder, whey, protein], ru: [протеин, протеиновый порошок] }
  usda: '14066'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegetarian
  popularity: 76
- id: whey-isolate
  name: { en: Whey isolate powder, ru: Изолят сывороточный }
  aliases: { en: [], ru: [изолят] }
  usda: '14058'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegetarian
  popularity: 40
- id: soy-protein-powder
  name: { en: Soy protein powder, ru: Протеин соевый }
  aliases: { en: [plant protein powder, vegan protein], ru: [растительный протеин] }
  usda: '14067'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegan
  popularity: 32
- id: soy-protein-isolate
  name: { en: Soy protein isolate, ru: Изолят соевый }
  aliases: { en: [], ru: [] }
  usda: '16122'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegan
  popularity: 12
- id: milk-protein-powder
  name: { en: Milk protein powder, ru: Протеин молочный }
  aliases: { en: [muscle milk], ru: [] }
  usda: '01223'
  portions: { scoop: 35 }
  art: jar
  diet: vegetarian
  popularity: 16
- id: meal-replacement-powder
  name: { en: Meal replacement powder, ru: Заменитель питания сухой }
  aliases: { en: [nutrition shake mix], ru: [] }
  usda: '14654'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegetarian
  popularity: 14
- id: protein-bar
  name: { en: Protein bar, ru: Батончик протеиновый }
  aliases: { en: [], ru: [белковый батончик] }
  per100: { kcal: 391, proteinGrams: 25, fatGrams: 15, carbsGrams: 41 }
  source: 'Open Food Facts, protein bar: median of 33 products sold in Russia'
  portions: { piece: 60 }
  art: chocolate
  diet: omni
  popularity: 70
- id: protein-cookie
  name: { en: Protein cookie, ru: Печенье протеиновое }
  aliases: { en: [], ru: [] }
  per100: { kcal: 289, proteinGrams: 25, fatGrams: 13, carbsGrams: 17.5 }
  source: 'Open Food Facts, protein cookie: median of 19 products sold in Russia'
  portions: { piece: 40 }
  art: cookie
  diet: vegetarian
  popularity: 34
- id: energy-bar
  name: { en: Energy bar, ru: Батончик энергетический }
  aliases: { en: [power bar, clif bar], ru: [] }
  usda: '25017'
  portions: { piece: 68 }
  art: chocolate
  diet: vegetarian
  popularity: 32
- id: meal-replacement-bar
  name: { en: Meal replacement bar, ru: Батончик — заменитель питания }
  aliases: { en: [], ru: [] }
  usda: '25020'
  portions: { piece: 55 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: fiber-bar
  name: { en: Fiber bar, ru: Батончик с клетчаткой }
  aliases: { en: [fibre bar], ru: [] }
  usda: '25045'
  portions: { piece: 40 }
  art: chocolate
  diet: vegetarian
  popularity: 14
- id: protein-drink
  name: { en: 'Protein drink, bottled', ru: Напиток протеиновый готовый }
  aliases: { en: [ready-to-drink protein], ru: [] }
  per100:
    {
      kcal: 61,
      proteinGrams: 6.59,
      fatGrams: 3.38,
      carbsGrams: 0.85,
      fiberGrams: 0.4,
      sugarGrams: 0.6,
      sodiumMilligrams: 72,
    }
  source: USDA FoodData Central 2710726
  portions: { bottle: 330, glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 38
- id: sports-drink
  name: { en: Sports drink, ru: Изотоник }
  aliases: { en: [gatorade, powerade, isotonic drink], ru: [спортивный напиток] }
  usda: '14460'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 36
- id: sports-drink-zero
  name: { en: 'Sports drink, sugar-free', ru: Изотоник без сахара }
  aliases: { en: [electrolyte drink], ru: [] }
  usda: '14599'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 16
