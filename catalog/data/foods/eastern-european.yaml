- id: rum-baba
  name: { en: Rum baba, ru: Ромовая баба }
  aliases: { en: [], ru: [ром-баба] }
  per100: { kcal: 310, proteinGrams: 4, fatGrams: 8.5, carbsGrams: 55 }
  source: 'Open Food Facts, rum baba: median of 3 products sold in Russia'
  portions: { piece: 90 }
  art: cupcake
  diet: vegetarian
  popularity: 20
- id: korzhik
  name: { en: Milk shortcake, ru: Коржик молочный }
  aliases: { en: [], ru: [коржик] }
  per100: { kcal: 376, proteinGrams: 7.3, fatGrams: 11.5, carbsGrams: 63.5 }
  source: 'Open Food Facts, korzhik: median of 4 products sold in Russia'
  portions: { piece: 75 }
  art: cookie
  diet: vegetarian
  popularity: 20
- id: choux-ring-tvorog
  name: { en: Choux ring with curd cream, ru: Кольцо творожное }
  aliases: { en: [], ru: [кольцо с творогом, заварное кольцо] }
  per100: { kcal: 325, proteinGrams: 7.8, fatGrams: 21.4, carbsGrams: 25.2 }
  source: 'Open Food Facts, curd choux ring: median of 2 products sold in Russia'
  portions: { piece: 70 }
  art: doughnut
  diet: vegetarian
  popularity: 18
- id: wafer-roll-caramel
  name: { en: Wafer roll with caramel filling, ru: Трубочка со сгущёнкой }
  aliases: { en: [], ru: [вафельная трубочка, трубочка с варёной сгущёнкой] }
  per100: { kcal: 406, proteinGrams: 7.7, fatGrams: 16.7, carbsGrams: 56.5 }
  source: 'Open Food Facts, wafer rolls with condensed milk: median of 8 products sold in Russia'
  portions: { piece: 70 }
  art: waffle
  diet: vegetarian
  popularity: 24
- id: cake-wafer
  name: { en: Chocolate wafer cake, ru: Торт вафельный }
  aliases: { en: [], ru: [торт шоколадница, торт причуда] }
  per100: { kcal: 550, proteinGrams: 7, fatGrams: 34, carbsGrams: 50 }
  source: 'Open Food Facts, wafer cake: median of 3 products sold in Russia'
  portions: { slice: 40, pack: 250 }
  art: cake
  diet: vegetarian
  popularity: 22
- id: chicken-mayo-burger
  name: { en: Chicken burger with mayonnaise, ru: Чикен Хит }
  aliases: { en: [], ru: [макчикен, лонг чикен, чикен кинг] }
  usda: '21355'
  portions: { piece: 175 }
  art: burger
  diet: omni
  popularity: 22
- id: chefburger
  name: { en: 'Chefburger, fried chicken burger', ru: Шефбургер }
  aliases: { en: [], ru: [шеф бургер, зингер, шефбургер де люкс] }
  per100: { kcal: 213, proteinGrams: 14.1, fatGrams: 8.4, carbsGrams: 21.2 }
  source: 'Open Food Facts, Chefburger: median of 3 products sold in Russia'
  portions: { piece: 210 }
  art: burger
  diet: omni
  popularity: 26
- id: pie-fried-cherry
  name: { en: Fried cherry turnover, ru: Пирожок вишнёвый хрустящий }
  aliases: { en: [], ru: [пирожок из макдональдса] }
  usda: '18444'
  portions: { piece: 80 }
  art: pie
  diet: vegetarian
  popularity: 14
- id: balyk-pork
  name: { en: Cured pork loin, ru: Балык свиной }
  aliases: { en: [], ru: [балык, корейка, полендвица, корейка копчёная, корейка варёно-копчёная] }
  per100: { kcal: 120, proteinGrams: 18, fatGrams: 5, carbsGrams: 1 }
  source: 'Open Food Facts, cured pork loin: median of 8 products sold in Russia'
  portions: { slice: 15, serving: 50 }
  art: bacon
  diet: omni
  popularity: 22
- id: carpaccio-chicken
  name: { en: Cured chicken fillet, ru: Карпаччо из курицы }
  aliases: { en: [], ru: [карпаччо] }
  per100: { kcal: 117, proteinGrams: 22.8, fatGrams: 2, carbsGrams: 1 }
  source: 'Open Food Facts, poultry carpaccio: median of 14 products sold in Russia'
  portions: { slice: 8, serving: 50 }
  art: bacon
  diet: omni
  popularity: 18
- id: sausage-chicken-boiled
  name: { en: Chicken bologna, ru: Колбаса куриная }
  aliases: { en: [], ru: [колбаса из курицы варёная] }
  per100: { kcal: 240, proteinGrams: 9, fatGrams: 22, carbsGrams: 1.8 }
  source: 'Open Food Facts, chicken sausage: median of 3 products sold in Russia'
  portions: { slice: 25, serving: 50 }
  art: bacon
  diet: omni
  popularity: 20
- id: sosiski-cheese
  name: { en: Frankfurters with cheese, ru: Сосиски с сыром }
  aliases: { en: [], ru: [] }
  per100: { kcal: 258, proteinGrams: 13, fatGrams: 21.1, carbsGrams: 1.9 }
  source: 'Open Food Facts, frankfurters with cheese: median of 13 products sold in Russia'
  portions: { piece: 50 }
  art: hotDog
  diet: omni
  popularity: 24
- id: sujuk
  name: { en: 'Sujuk, dry beef sausage', ru: Суджук }
  aliases: { en: [sujuk], ru: [] }
  per100: { kcal: 463, proteinGrams: 30.3, fatGrams: 37.9, carbsGrams: 0.5 }
  source: 'Open Food Facts, sujuk: product 4650060854523'
  portions: { slice: 6, serving: 30 }
  art: bacon
  diet: omni
  popularity: 12
- id: chicken-skin-roasted
  name: { en: 'Chicken skin, roasted', ru: Кожа куриная }
  aliases: { en: [], ru: [куриная шкурка] }
  usda: '05018'
  portions: { serving: 25 }
  art: poultry
  diet: omni
  popularity: 10
- id: chicken-neck
  name: { en: 'Chicken neck, simmered', ru: Шейки куриные }
  aliases: { en: [], ru: [куриные шеи] }
  usda: '05087'
  portions: { serving: 100, piece: 30 }
  art: poultry
  diet: omni
  popularity: 10
- id: beef-lung
  name: { en: 'Beef lung, braised', ru: Лёгкое говяжье }
  aliases: { en: [], ru: [лёгкое свиное] }
  usda: '13329'
  portions: { serving: 120 }
  art: meatOnBone
  diet: omni
  popularity: 10
- id: fish-rillettes
  name: { en: Fish rillettes, ru: Риет рыбный }
  aliases: { en: [], ru: [риет, риет из тунца, риет из лосося, рыбный паштет] }
  per100: { kcal: 188, proteinGrams: 12, fatGrams: 12, carbsGrams: 5 }
  source: 'Open Food Facts, fish rillettes: median of 9 products sold in Russia'
  portions: { serving: 40, spoon: 18, can: 100 }
  art: fish
  diet: omni
  popularity: 14
- id: sprat-pate
  name: { en: Sprat pâté, ru: Паштет шпротный }
  aliases: { en: [], ru: [] }
  per100: { kcal: 221, proteinGrams: 17, fatGrams: 17, carbsGrams: 0 }
  source: 'Open Food Facts, sprat pate: median of 3 products sold in Russia'
  portions: { serving: 40, spoon: 18, can: 160 }
  art: fish
  diet: omni
  popularity: 14
- id: gobies-tomato
  name: { en: Gobies in tomato sauce, ru: Бычки в томате }
  aliases: { en: [], ru: [] }
  per100: { kcal: 119, proteinGrams: 10.1, fatGrams: 6.2, carbsGrams: 5.8 }
  source: 'Open Food Facts, gobies in tomato sauce: median of 2 products sold in Russia'
  portions: { serving: 100, can: 240 }
  art: cannedFood
  diet: omni
  popularity: 12
- id: mackerel-tinned-oil
  name: { en: 'Mackerel, canned with oil', ru: Скумбрия консервированная }
  aliases: { en: [], ru: [скумбрия в масле, иваси, сардина иваси, сардинелла] }
  per100: { kcal: 215, proteinGrams: 18.5, fatGrams: 15.5, carbsGrams: 0 }
  source: 'Open Food Facts, canned mackerel and sardine: median of 4 products sold in Russia'
  portions: { serving: 100, can: 240 }
  art: cannedFood
  diet: omni
  popularity: 22
- id: mussels-oil
  name: { en: Mussels in oil, ru: Мидии в масле }
  aliases: { en: [], ru: [] }
  per100: { kcal: 180, proteinGrams: 13.5, fatGrams: 14, carbsGrams: 0 }
  source: 'Open Food Facts, mussels in oil: product 4610101142149'
  portions: { serving: 80, piece: 5 }
  art: oyster
  diet: omni
  popularity: 14
- id: squid-dried-snack
  name: { en: Dried squid snack, ru: Кальмар сушёный }
  aliases: { en: [], ru: [кальмары к пиву, стружка кальмара, кальмар копчёный] }
  per100: { kcal: 257, proteinGrams: 28.5, fatGrams: 0.7, carbsGrams: 38.2 }
  source: 'Open Food Facts, dried squid: median of 4 products sold in Russia'
  portions: { pack: 40, handful: 20 }
  art: squid
  diet: omni
  popularity: 22
- id: fish-strips-dried
  name: { en: Dried fish strips, ru: Соломка рыбная }
  aliases: { en: [], ru: [жёлтый полосатик, полосатик, янтарная рыбка, рыбка к пиву, рыба к пиву] }
  per100: { kcal: 260, proteinGrams: 41.1, fatGrams: 4.3, carbsGrams: 20 }
  source: 'Open Food Facts, dried fish strips: median of 3 products sold in Russia'
  portions: { pack: 40, handful: 20 }
  art: fish
  diet: omni
  popularity: 16
- id: butterfish-smoked
  name: { en: Smoked butterfish, ru: Рыба масляная }
  aliases: { en: [], ru: [масляная копчёная, эсколар] }
  usda: '15075'
  portions: { serving: 50, slice: 15 }
  art: fish
  diet: omni
  popularity: 12
- id: whitefish-northern
  name: { en: 'Northern whitefish, baked', ru: Сиг запечённый }
  aliases: { en: [], ru: [муксун, омуль, хариус, пелядь, нельма] }
  usda: '15223'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: bream-baked
  name: { en: 'Bream or crucian carp, baked', ru: Лещ запечённый }
  aliases: { en: [], ru: [лещ, карась, плотва, толстолобик, белый амур, карасик] }
  usda: '15217'
  portions: { serving: 150, piece: 120 }
  art: fish
  diet: omni
  popularity: 16
- id: greenling-baked
  name: { en: 'Greenling, baked', ru: Терпуг запечённый }
  aliases: { en: [], ru: [терпуг] }
  usda: '15199'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 10
- id: rapa-whelk
  name: { en: Sea snail meat, ru: Рапаны }
  aliases: { en: [], ru: [трубач] }
  usda: '15177'
  portions: { serving: 100 }
  art: oyster
  diet: omni
  popularity: 10
- id: soy-skin-korean
  name: { en: Korean-style tofu skin salad, ru: Спаржа по-корейски }
  aliases: { en: [], ru: [соевая спаржа, фучжу] }
  per100: { kcal: 112, proteinGrams: 4, fatGrams: 8.8, carbsGrams: 4.8 }
  source: 'Open Food Facts, Korean-style tofu skin: median of 4 products sold in Russia'
  portions: { serving: 100 }
  art: salad
  diet: vegan
  popularity: 18
- id: cabbage-korean
  name: { en: Korean-style cabbage, ru: Капуста по-корейски }
  aliases: { en: [], ru: [] }
  per100: { kcal: 84, proteinGrams: 1.3, fatGrams: 5.1, carbsGrams: 8 }
  source: 'Open Food Facts, Korean-style cabbage: median of 2 products sold in Russia'
  portions: { serving: 100 }
  art: salad
  diet: vegan
  popularity: 16
- id: hawaiian-mix
  name: { en: 'Rice with corn, peas and pepper', ru: Смесь гавайская }
  aliases: { en: [], ru: [] }
  per100: { kcal: 120, proteinGrams: 4, fatGrams: 1, carbsGrams: 25 }
  source: 'Open Food Facts, Hawaiian mix: median of 5 products sold in Russia'
  portions: { serving: 200, pack: 400 }
  art: rice
  diet: vegan
  popularity: 20
- id: ramsons
  name: { en: Wild garlic, ru: Черемша }
  aliases: { en: [ramsons], ru: [] }
  per100: { kcal: 42, proteinGrams: 3, fatGrams: 0, carbsGrams: 8 }
  source: 'Open Food Facts, wild garlic: product 4850017000571'
  portions: { serving: 30 }
  art: herb
  diet: vegan
  popularity: 10
- id: tkemali
  name: { en: 'Tkemali, sour plum sauce', ru: Ткемали }
  aliases: { en: [tkemali], ru: [соус ткемали] }
  per100: { kcal: 95, proteinGrams: 1.1, fatGrams: 0, carbsGrams: 22.1 }
  source: 'Open Food Facts, tkemali: product 4860118780036'
  portions: { spoon: 18, serving: 40 }
  art: jar
  diet: vegan
  popularity: 16
- id: satsebeli
  name: { en: 'Satsebeli, spiced tomato sauce', ru: Сацебели }
  aliases: { en: [satsebeli], ru: [соус сацебели, шашлычный соус] }
  per100: { kcal: 42, proteinGrams: 0.8, fatGrams: 0.1, carbsGrams: 9.6 }
  source: 'Open Food Facts, satsebeli: median of 2 products sold in Russia'
  portions: { spoon: 18, serving: 40 }
  art: jar
  diet: vegan
  popularity: 16
- id: narsharab
  name: { en: Pomegranate sauce, ru: Наршараб }
  aliases: { en: [narsharab], ru: [гранатовый соус] }
  per100:
    {
      kcal: 333,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 77.8,
      fiberGrams: 0,
      sugarGrams: 50,
      sodiumMilligrams: 28,
    }
  source: USDA FoodData Central 2560758
  portions: { spoon: 20, teaspoon: 7 }
  art: jar
  diet: vegan
  popularity: 10
- id: khrenovina
  name: { en: Tomato and horseradish relish, ru: Хреновина }
  aliases: { en: [], ru: [горлодёр, хренодёр] }
  per100: { kcal: 40, proteinGrams: 1, fatGrams: 0.1, carbsGrams: 8.9 }
  source: 'Open Food Facts, tomato and horseradish relish: median of 2 products sold in Russia'
  portions: { spoon: 18 }
  art: jar
  diet: vegan
  popularity: 12
- id: loquat
  name: { en: Loquat, ru: Мушмула }
  aliases: { en: [], ru: [] }
  usda: '09174'
  portions: { piece: 16, serving: 100 }
  art: peach
  diet: vegan
  popularity: 10
- id: crab-apple
  name: { en: Crab apple, ru: Ранетки }
  aliases: { en: [], ru: [райские яблочки] }
  usda: '09077'
  portions: { piece: 20, handful: 80 }
  art: apple
  diet: vegan
  popularity: 10
