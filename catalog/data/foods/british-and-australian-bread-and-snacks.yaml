- id: oatcake
  name: { en: Oatcake, ru: Шотландская овсяная галета }
  aliases: { en: [oat cake, nairn's oatcake, oat cracker], ru: [] }
  per100: { kcal: 453, proteinGrams: 9.3, fatGrams: 20, carbsGrams: 72.2, fiberGrams: 9.4, sugarGrams: 3.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-823
  portions: { piece: 11 }
  art: cracker
  diet: vegan
  popularity: 28
- id: cheese-biscuits-mini
  name: { en: 'Cheese biscuits, mini', ru: Сырные мини-крекеры }
  aliases: { en: [mini cheddars, arnott's shapes, bbq shapes, pizza shapes], ru: [] }
  per100:
    { kcal: 494, proteinGrams: 10.5, fatGrams: 28.1, carbsGrams: 57.7, fiberGrams: 4.5, sugarGrams: 2.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-821
  portions: { pack: 25, serving: 25 }
  art: cracker
  diet: vegetarian
  popularity: 24
- id: twiglets
  name: { en: Twiglets, ru: 'Солёные палочки «Твиглетс»' }
  per100:
    { kcal: 393, proteinGrams: 12.3, fatGrams: 11.8, carbsGrams: 75.7, fiberGrams: 12.4, sugarGrams: 0.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-694
  portions: { pack: 24, handful: 20 }
  art: pretzel
  diet: vegan
  popularity: 10
- id: cheese-straw
  name: { en: Cheese straw, ru: Сырная слоёная палочка }
  aliases: { en: [cheese twist], ru: [] }
  per100:
    { kcal: 510, proteinGrams: 14.1, fatGrams: 30.3, carbsGrams: 50.8, fiberGrams: 2.5, sugarGrams: 1.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-824
  portions: { piece: 25 }
  art: baguette
  diet: vegetarian
  popularity: 14
- id: makhana-roasted
  name: { en: 'Makhana, roasted', ru: Жареные семена лотоса (махана) }
  aliases: { en: [makhana, fox nuts, phool makhana, popped lotus seeds], ru: [] }
  per100:
    {
      kcal: 429,
      proteinGrams: 9.4,
      fatGrams: 14.3,
      carbsGrams: 66.7,
      fiberGrams: 3.6,
      sugarGrams: 0,
      sodiumMilligrams: 500,
    }
  source: Median of 11 USDA FoodData Central branded products
  portions: { serving: 25, bowl: 25, cup: 14, handful: 10 }
  art: popcorn
  diet: vegetarian
  popularity: 16
- id: malt-loaf
  name: { en: Malt loaf, ru: Солодовый хлеб с изюмом }
  aliases: { en: [soreen, soreen bar], ru: [] }
  per100: { kcal: 295, proteinGrams: 7.8, fatGrams: 2.3, carbsGrams: 68.4, fiberGrams: 3.5, sugarGrams: 22.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-462
  portions: { slice: 30, piece: 30 }
  art: bread
  diet: vegetarian
  popularity: 22
- id: teacake
  name: { en: Teacake, ru: Булочка с коринкой }
  aliases: { en: [toasted teacake, tea cake, currant bun, fruit bun, barmbrack, bara brith], ru: [] }
  per100: { kcal: 280, proteinGrams: 8, fatGrams: 5.6, carbsGrams: 55.5, fiberGrams: 2.9, sugarGrams: 16 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1009
  portions: { piece: 70 }
  art: bread
  diet: vegetarian
  popularity: 22
- id: iced-bun
  name: { en: Iced bun, ru: Булочка в глазури }
  aliases: { en: [iced finger, finger bun], ru: [] }
  per100: { kcal: 322, proteinGrams: 6, fatGrams: 7.8, carbsGrams: 63.3, fiberGrams: 2.5, sugarGrams: 25.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-828
  portions: { piece: 50 }
  art: bread
  diet: vegetarian
  popularity: 14
- id: chelsea-bun
  name: { en: Chelsea bun, ru: 'Булочка «Челси»' }
  aliases: { en: [belgian bun, sticky bun], ru: [] }
  per100: { kcal: 361, proteinGrams: 7.8, fatGrams: 12.5, carbsGrams: 59.4, fiberGrams: 1.6, sugarGrams: 21 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1043
  portions: { piece: 95 }
  art: bread
  diet: vegetarian
  popularity: 14
- id: scotch-pancake
  name: { en: Scotch pancake, ru: Шотландская оладья }
  aliases: { en: [pikelet, drop scone], ru: [] }
  per100: { kcal: 270, proteinGrams: 5.6, fatGrams: 9.6, carbsGrams: 44.9, fiberGrams: 1.9, sugarGrams: 21.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-544
  portions: { piece: 30 }
  art: pancakes
  diet: vegetarian
  popularity: 22
- id: cheese-scone
  name: { en: Cheese scone, ru: Сырный скон }
  aliases: { en: [savoury scone], ru: [] }
  per100:
    { kcal: 358, proteinGrams: 10.1, fatGrams: 16.4, carbsGrams: 47.4, fiberGrams: 2.1, sugarGrams: 1.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1112
  portions: { piece: 70 }
  art: bread
  diet: vegetarian
  popularity: 18
- id: crusty-white-bread
  name: { en: Crusty white bread, ru: Белый хлеб с хрустящей коркой }
  aliases:
    {
      en:
        [
          crusty bread,
          tiger bread,
          tiger loaf,
          bloomer,
          farmhouse loaf,
          farmhouse bread,
          white bloomer,
          damper bread,
        ],
      ru: [],
    }
  per100: { kcal: 247, proteinGrams: 9.2, fatGrams: 1.6, carbsGrams: 55.1, fiberGrams: 2.8, sugarGrams: 2.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-923
  portions: { slice: 45 }
  art: bread
  diet: vegan
  popularity: 28
- id: sandwich-thin
  name: { en: Sandwich thin, ru: Тонкая булочка для сэндвича }
  aliases: { en: [bagel thin, thin bagel, warburtons thin, sandwich round], ru: [] }
  per100:
    {
      kcal: 233,
      proteinGrams: 10.5,
      fatGrams: 2.6,
      carbsGrams: 49.1,
      fiberGrams: 5.3,
      sugarGrams: 3.5,
      sodiumMilligrams: 456,
    }
  source: Median of 40 USDA FoodData Central branded products
  portions: { piece: 43 }
  art: bread
  diet: vegan
  popularity: 24
- id: brioche-bun
  name: { en: Brioche bun, ru: Булочка бриошь }
  aliases: { en: [brioche burger bun], ru: [] }
  per100:
    {
      kcal: 289,
      proteinGrams: 9.3,
      fatGrams: 6.2,
      carbsGrams: 50,
      fiberGrams: 2,
      sugarGrams: 10,
      sodiumMilligrams: 420,
    }
  source: Median of 115 USDA FoodData Central branded products
  portions: { piece: 60 }
  art: bread
  diet: vegetarian
  popularity: 24
- id: peshwari-naan
  name: { en: Peshwari naan, ru: Сладкий наан с кокосом и изюмом }
  aliases: { en: [peshawari naan], ru: [] }
  per100: { kcal: 251, proteinGrams: 7.6, fatGrams: 7.9, carbsGrams: 45.4, fiberGrams: 5.6, sugarGrams: 1.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-910
  portions: { piece: 155 }
  art: flatbread
  diet: vegetarian
  popularity: 14
- id: potato-scone
  name: { en: Potato scone, ru: Шотландская картофельная лепёшка }
  aliases: { en: [tattie scone, potato farl, potato cake, boxty], ru: [] }
  per100: { kcal: 279, proteinGrams: 4.8, fatGrams: 13.6, carbsGrams: 38.7, fiberGrams: 1.9, sugarGrams: 1.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1113
  portions: { piece: 45 }
  art: flatbread
  diet: vegetarian
  popularity: 14
- id: nut-roast
  name: { en: Nut roast, ru: Ореховый рулет }
  aliases: { en: [nut loaf, nut cutlet], ru: [] }
  per100: { kcal: 212, proteinGrams: 5.1, fatGrams: 13, carbsGrams: 19.9, sugarGrams: 1.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 15-212
  portions: { serving: 150, slice: 100 }
  art: nut
  diet: vegetarian
  popularity: 10
