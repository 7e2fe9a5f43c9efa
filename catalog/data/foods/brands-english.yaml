- id: butterfinger
  name: { en: Butterfinger, ru: 'Батончик «Баттерфингер»' }
  aliases: { en: [butterfinger bar], ru: [] }
  usda: '19069'
  portions: { piece: 54 }
  art: chocolate
  diet: vegetarian
  popularity: 20
- id: baby-ruth
  name: { en: Baby Ruth, ru: 'Батончик «Бэби Рут»' }
  aliases: { en: [oh henry], ru: [] }
  usda: '19111'
  portions: { piece: 54 }
  art: chocolate
  diet: vegetarian
  popularity: 14
- id: 3-musketeers
  name: { en: '3 Musketeers', ru: 'Батончик «Три мушкетёра»' }
  aliases: { en: [three musketeers, musketeers bar], ru: [] }
  usda: '19159'
  portions: { piece: 54 }
  art: chocolate
  diet: vegetarian
  popularity: 20
- id: almond-joy
  name: { en: Almond Joy, ru: 'Батончик «Алмонд Джой»' }
  usda: '19065'
  portions: { piece: 45 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: crunch-bar
  name: { en: Crunch bar, ru: 'Шоколад «Кранч» с воздушным рисом' }
  aliases: { en: [nestle crunch], ru: [] }
  usda: '19145'
  portions: { piece: 44 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: payday-bar
  name: { en: PayDay bar, ru: 'Арахисовый батончик «Пэйдэй»' }
  usda: '19923'
  portions: { piece: 52 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: reeses-pieces
  name: { en: Reese's Pieces, ru: 'Арахисовое драже «Ризес»' }
  usda: '19151'
  portions: { pack: 43, handful: 30 }
  art: candy
  diet: vegetarian
  popularity: 16
- id: tootsie-roll
  name: { en: Tootsie Roll, ru: 'Ириска «Тутси Ролл»' }
  usda: '19064'
  portions: { piece: 7 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: twizzlers
  name: { en: Twizzlers, ru: 'Жевательные палочки «Твиззлерс»' }
  aliases: { en: [red vines, red licorice, strawberry laces], ru: [] }
  usda: '19112'
  portions: { piece: 11, serving: 45, pack: 70 }
  art: candy
  diet: vegan
  popularity: 20
- id: starburst
  name: { en: Starburst, ru: 'Жевательные конфеты «Старбёрст»' }
  aliases:
    {
      en:
        [
          fruit chews,
          chewy sweets,
          maoam,
          chewits,
          hi-chew,
          laffy taffy,
          taffy,
          airheads,
          fruitella,
          fruittella,
          drumstick lolly,
          minties,
        ],
      ru: [],
    }
  usda: '19156'
  portions: { piece: 5, pack: 45 }
  art: candy
  diet: omni
  popularity: 20
- id: protein-chips
  name: { en: Protein chips, ru: Протеиновые чипсы }
  aliases: { en: [quest chips, protein crisps], ru: [] }
  per100:
    {
      kcal: 438,
      proteinGrams: 59.4,
      fatGrams: 14.8,
      carbsGrams: 15.6,
      fiberGrams: 3.1,
      sugarGrams: 3.1,
      sodiumMilligrams: 938,
    }
  source: Median of 32 USDA FoodData Central branded products
  portions: { pack: 32 }
  art: fries
  diet: vegetarian
  popularity: 18
- id: quest-protein-bar
  name: { en: Quest protein bar, ru: 'Протеиновый батончик «Квест»' }
  aliases: { en: [quest bar], ru: [] }
  per100:
    {
      kcal: 317,
      proteinGrams: 33.3,
      fatGrams: 12.7,
      carbsGrams: 38.3,
      fiberGrams: 21.7,
      sugarGrams: 1.7,
      sodiumMilligrams: 367,
    }
  source: Median of 102 USDA FoodData Central branded products
  portions: { piece: 60 }
  art: chocolate
  diet: vegetarian
  popularity: 26
- id: barebells-protein-bar
  name: { en: Barebells protein bar, ru: 'Протеиновый батончик «Бэрбеллс»' }
  aliases: { en: [barebells, barebells bar], ru: [] }
  per100:
    {
      kcal: 364,
      proteinGrams: 36.4,
      fatGrams: 14.6,
      carbsGrams: 34.5,
      fiberGrams: 5.5,
      sugarGrams: 1.8,
      sodiumMilligrams: 145,
    }
  source: Median of 9 USDA FoodData Central branded products
  portions: { piece: 55 }
  art: chocolate
  diet: vegetarian
  popularity: 26
- id: rxbar
  name: { en: RXBAR, ru: 'Протеиновый батончик «Ар-Икс»' }
  aliases: { en: [rx bar, rxbar protein bar], ru: [] }
  per100:
    {
      kcal: 404,
      proteinGrams: 23.1,
      fatGrams: 15.4,
      carbsGrams: 46.1,
      fiberGrams: 7.7,
      sugarGrams: 27.3,
      sodiumMilligrams: 285,
    }
  source: Median of 116 USDA FoodData Central branded products
  portions: { piece: 52 }
  art: chocolate
  diet: vegetarian
  popularity: 26
- id: kind-nut-bar
  name: { en: KIND nut bar, ru: 'Ореховый батончик «Кайнд»' }
  aliases: { en: [kind bar, eat natural bar], ru: [] }
  per100:
    {
      kcal: 502,
      proteinGrams: 13.9,
      fatGrams: 32.3,
      carbsGrams: 43.7,
      fiberGrams: 5.8,
      sugarGrams: 22.6,
      sodiumMilligrams: 45,
    }
  source: USDA FoodData Central 2708090
  portions: { piece: 40 }
  art: nut
  diet: vegetarian
  popularity: 26
- id: date-and-nut-bar
  name: { en: Date and nut bar, ru: Батончик из фиников и орехов }
  aliases: { en: [larabar, lara bar, nakd bar, nakd, date bar], ru: [] }
  per100:
    {
      kcal: 447,
      proteinGrams: 8.9,
      fatGrams: 22.2,
      carbsGrams: 54.6,
      fiberGrams: 8.6,
      sugarGrams: 36.4,
      sodiumMilligrams: 83,
    }
  source: Median of 294 USDA FoodData Central branded products
  portions: { piece: 42 }
  art: nut
  diet: vegan
  popularity: 26
- id: crunchy-granola-bar-twin-pack
  name: { en: 'Crunchy granola bar, twin pack', ru: 'Хрустящий батончик-гранола, пачка из двух' }
  aliases: { en: [nature valley, nature valley bar, nature valley granola bar], ru: [] }
  per100:
    {
      kcal: 471,
      proteinGrams: 10.1,
      fatGrams: 19.8,
      carbsGrams: 64.4,
      fiberGrams: 5.3,
      sugarGrams: 28.6,
      sodiumMilligrams: 294,
    }
  source: USDA FoodData Central 2708094
  portions: { pack: 42 }
  art: grain
  diet: vegetarian
  popularity: 26
- id: fruit-filled-cereal-bar
  name: { en: Fruit-filled cereal bar, ru: Злаковый батончик с фруктовой начинкой }
  aliases: { en: [nutri-grain bar, nutrigrain bar, nutri-grain, breakfast bar], ru: [] }
  per100:
    {
      kcal: 365,
      proteinGrams: 4.2,
      fatGrams: 8.7,
      carbsGrams: 67.6,
      fiberGrams: 3,
      sugarGrams: 29,
      sodiumMilligrams: 354,
    }
  source: USDA FoodData Central 2708083
  portions: { piece: 37 }
  art: grain
  diet: vegetarian
  popularity: 26
- id: light-cereal-bar
  name: { en: Light cereal bar, ru: Лёгкий злаковый батончик }
  aliases:
    {
      en:
        [
          special k bar,
          alpen bar,
          alpen light bar,
          skinny whip,
          fibre one,
          fiber one,
          fibre one bar,
          fiber one bar,
          fibre one brownie,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 409,
      proteinGrams: 9.1,
      fatGrams: 9.1,
      carbsGrams: 72.7,
      fiberGrams: 1.8,
      sugarGrams: 31.8,
      sodiumMilligrams: 428,
    }
  source: USDA FoodData Central 2708087
  portions: { piece: 24 }
  art: grain
  diet: vegetarian
  popularity: 26
- id: premier-protein-shake
  name: { en: Premier Protein shake, ru: 'Протеиновый коктейль «Премьер»' }
  aliases: { en: [premier protein, premier shake], ru: [] }
  per100:
    {
      kcal: 48,
      proteinGrams: 9.1,
      fatGrams: 0.9,
      carbsGrams: 1.2,
      fiberGrams: 0.6,
      sugarGrams: 0.3,
      sodiumMilligrams: 70,
    }
  source: Median of 63 USDA FoodData Central branded products
  portions: { bottle: 340 }
  art: milk
  diet: vegetarian
  popularity: 24
  liquid: true
- id: core-power-shake
  name: { en: Core Power shake, ru: 'Протеиновый коктейль «Кор Пауэр»' }
  aliases: { en: [core power, fairlife core power, fairlife shake, fairlife protein shake], ru: [] }
  per100:
    {
      kcal: 56,
      proteinGrams: 7.5,
      fatGrams: 1,
      carbsGrams: 2.1,
      fiberGrams: 0.1,
      sugarGrams: 1.9,
      sodiumMilligrams: 60,
    }
  source: Median of 19 USDA FoodData Central branded products
  portions: { bottle: 414 }
  art: milk
  diet: vegetarian
  popularity: 24
  liquid: true
- id: ultra-filtered-milk
  name: { en: Ultra-filtered milk, ru: Ультрафильтрованное молоко }
  aliases: { en: [fairlife, fairlife milk, protein milk, high protein milk], ru: [] }
  per100:
    {
      kcal: 50.5,
      proteinGrams: 5.4,
      fatGrams: 1.9,
      carbsGrams: 2.6,
      fiberGrams: 0,
      sugarGrams: 2.5,
      sodiumMilligrams: 50,
    }
  source: Median of 8 USDA FoodData Central branded products
  portions: { glass: 250, cup: 240, spoon: 15 }
  art: milk
  diet: vegetarian
  popularity: 20
  liquid: true
- id: meal-replacement-drink
  name: { en: Meal replacement drink, ru: 'Напиток — заменитель еды' }
  aliases:
    { en: [huel ready to drink, huel black ready to drink, huel drink, huel bottle, soylent, yfood], ru: [] }
  per100:
    {
      kcal: 97,
      proteinGrams: 4.8,
      fatGrams: 5.8,
      carbsGrams: 8.8,
      fiberGrams: 0.7,
      sugarGrams: 0.2,
      sodiumMilligrams: 72,
    }
  source: Median of 20 USDA FoodData Central branded products
  portions: { bottle: 450 }
  art: milk
  diet: vegan
  popularity: 20
  liquid: true
- id: nutrition-shake
  name: { en: Nutrition shake, ru: Питательный коктейль }
  aliases: { en: [ensure shake, ensure drink, boost shake, boost drink, fortisip, complan], ru: [] }
  per100:
    {
      kcal: 105,
      proteinGrams: 3.8,
      fatGrams: 2.5,
      carbsGrams: 16.9,
      fiberGrams: 0,
      sugarGrams: 9.7,
      sodiumMilligrams: 84,
    }
  source: USDA FoodData Central 2710717
  portions: { bottle: 250 }
  art: milk
  diet: vegetarian
  popularity: 16
  liquid: true
- id: diet-shake
  name: { en: Diet shake, ru: Диетический коктейль }
  aliases: { en: [slimfast, slim fast, slimfast shake], ru: [] }
  per100:
    {
      kcal: 57,
      proteinGrams: 3.3,
      fatGrams: 1.9,
      carbsGrams: 7.7,
      fiberGrams: 1.6,
      sugarGrams: 6,
      sodiumMilligrams: 68,
    }
  source: USDA FoodData Central 2710722
  portions: { bottle: 325 }
  art: milk
  diet: vegetarian
  popularity: 14
  liquid: true
- id: breakfast-drink
  name: { en: Breakfast drink, ru: Молочный напиток для завтрака }
  aliases:
    {
      en: [up & go, up&go, up n go, carnation instant breakfast, carnation breakfast, weetabix drink],
      ru: [],
    }
  per100:
    {
      kcal: 92,
      proteinGrams: 5.5,
      fatGrams: 2,
      carbsGrams: 12.9,
      fiberGrams: 0.1,
      sugarGrams: 12.9,
      sodiumMilligrams: 84,
    }
  source: USDA FoodData Central 2710716
  portions: { pack: 250, bottle: 250 }
  art: milk
  diet: vegetarian
  popularity: 16
  liquid: true
- id: mcdouble
  name: { en: McDouble, ru: 'Бургер «Макдабл»' }
  per100:
    {
      kcal: 282,
      proteinGrams: 16.2,
      fatGrams: 16.2,
      carbsGrams: 18,
      fiberGrams: 0.9,
      sugarGrams: 4.2,
      sodiumMilligrams: 617,
    }
  source: USDA FoodData Central 2706915
  portions: { piece: 147 }
  art: burger
  diet: omni
  popularity: 24
- id: quarter-pounder-double
  name: { en: 'Quarter Pounder, double', ru: 'Двойной бургер «Квотер паундер»' }
  aliases: { en: [double quarter pounder, double quarter pounder with cheese, big tasty], ru: [] }
  usda: '21345'
  portions: { piece: 280 }
  art: burger
  diet: omni
  popularity: 18
- id: whopper-jr
  name: { en: Whopper Jr., ru: 'Бургер «Воппер Джуниор»' }
  aliases: { en: [whopper junior, junior whopper], ru: [] }
  per100:
    {
      kcal: 216,
      proteinGrams: 10.7,
      fatGrams: 9.6,
      carbsGrams: 21.1,
      fiberGrams: 1,
      sugarGrams: 4.3,
      sodiumMilligrams: 315,
    }
  source: USDA FoodData Central 2706923
  portions: { piece: 148 }
  art: burger
  diet: omni
  popularity: 16
- id: double-whopper
  name: { en: Double Whopper, ru: Двойной воппер }
  usda: '21254'
  portions: { piece: 374 }
  art: burger
  diet: omni
  popularity: 14
- id: double-cheeseburger-large
  name: { en: 'Double cheeseburger, large', ru: Большой двойной чизбургер }
  aliases:
    {
      en:
        [
          in-n-out double double,
          double double,
          double double burger,
          five guys burger,
          five guys cheeseburger,
          dave's double,
          double smash burger,
        ],
      ru: [],
    }
  usda: '21243'
  portions: { piece: 310 }
  art: burger
  diet: omni
  popularity: 20
- id: restaurant-cheeseburger
  name: { en: Restaurant cheeseburger, ru: Ресторанный чизбургер }
  aliases:
    {
      en:
        [
          smash burger,
          shackburger,
          shake shack burger,
          in-n-out burger,
          dave's single,
          pub burger,
          gourmet burger,
          angus burger,
          wagyu burger,
          patty melt,
        ],
      ru: [],
    }
  usda: '21510'
  portions: { piece: 215 }
  art: burger
  diet: omni
  popularity: 24
- id: chick-fil-a-chicken-sandwich
  name: { en: Chick-fil-A chicken sandwich, ru: 'Сэндвич с курицей «Чик-фил-Эй»' }
  aliases: { en: [chick-fil-a sandwich, chickfila sandwich, chick-fil-a spicy chicken sandwich], ru: [] }
  usda: '21526'
  portions: { piece: 187 }
  art: burger
  diet: omni
  popularity: 24
- id: chicken-fillet-burger
  name: { en: Chicken fillet burger, ru: Бургер с жареным куриным филе }
  aliases:
    {
      en:
        [
          mccrispy,
          mcspicy,
          zinger,
          zinger burger,
          kfc zinger,
          kfc burger,
          kfc fillet burger,
          chicken royale,
          spicy chicken sandwich,
          fried chicken sandwich,
          fried chicken burger,
          buttermilk chicken burger,
        ],
      ru: [],
    }
  usda: '21403'
  portions: { piece: 215 }
  art: burger
  diet: omni
  popularity: 28
- id: fried-chicken-sandwich-large
  name: { en: 'Fried chicken sandwich, large', ru: Большой сэндвич с жареной курицей }
  aliases: { en: [popeyes chicken sandwich, popeyes sandwich, nashville hot chicken sandwich], ru: [] }
  per100:
    {
      kcal: 281,
      proteinGrams: 12.2,
      fatGrams: 13.5,
      carbsGrams: 27.5,
      fiberGrams: 1.7,
      sugarGrams: 3.1,
      sodiumMilligrams: 571,
    }
  source: USDA FoodData Central 2707003
  portions: { piece: 240 }
  art: burger
  diet: omni
  popularity: 18
- id: mcgriddles
  name: { en: McGriddles, ru: 'Сэндвич на панкейках «Макгриддлс»' }
  aliases: { en: [mcgriddle, sausage mcgriddle], ru: [] }
  usda: '21329'
  portions: { piece: 199 }
  art: sandwich
  diet: omni
  popularity: 16
- id: sausage-biscuit
  name: { en: Sausage biscuit, ru: Булочка с колбасной котлетой }
  aliases: { en: [sausage and biscuit], ru: [] }
  usda: '21361'
  portions: { piece: 117 }
  art: sandwich
  diet: omni
  popularity: 18
- id: bacon-egg-and-cheese-biscuit
  name: { en: 'Bacon, egg and cheese biscuit', ru: 'Булочка с беконом, яйцом и сыром' }
  aliases: { en: [sausage egg and cheese biscuit, breakfast biscuit sandwich, egg biscuit], ru: [] }
  usda: '21360'
  portions: { piece: 150 }
  art: sandwich
  diet: omni
  popularity: 18
- id: chicken-biscuit
  name: { en: Chicken biscuit, ru: Булочка с жареной курицей }
  aliases: { en: [chick-fil-a chicken biscuit], ru: [] }
  usda: '21522'
  portions: { piece: 145 }
  art: sandwich
  diet: omni
  popularity: 14
- id: fast-food-apple-pie
  name: { en: Fast-food apple pie, ru: Яблочный пирожок из фастфуда }
  aliases: { en: [mcdonald's apple pie, hot apple pie], ru: [] }
  usda: '21324'
  portions: { piece: 77 }
  art: pie
  diet: vegetarian
  popularity: 16
- id: frosty-dairy-dessert
  name: { en: Frosty dairy dessert, ru: 'Десерт «Фрости»' }
  aliases: { en: [wendy's frosty, chocolate frosty, vanilla frosty], ru: [] }
  usda: '21248'
  portions: { cup: 300 }
  art: softIceCream
  diet: vegetarian
  popularity: 14
- id: fried-chicken-breast-on-the-bone
  name: { en: 'Fried chicken breast, on the bone', ru: Жареная куриная грудка в панировке }
  aliases: { en: [kfc breast, kfc chicken breast, popeyes chicken breast], ru: [] }
  usda: '21434'
  portions: { piece: 180 }
  art: poultry
  diet: omni
  popularity: 14
- id: fried-chicken-pieces
  name: { en: Fried chicken pieces, ru: Кусочки курицы в панировке из фастфуда }
  aliases:
    {
      en:
        [
          kfc,
          kfc original recipe,
          popeyes chicken,
          southern fried chicken,
          kentucky fried chicken,
          bucket chicken,
        ],
      ru: [],
    }
  usda: '21436'
  portions: { serving: 240, piece: 110 }
  art: poultry
  diet: omni
  popularity: 22
- id: soft-taco-with-beef
  name: { en: Soft taco with beef, ru: Мягкое тако с говядиной }
  aliases: { en: [soft taco, beef soft taco], ru: [] }
  usda: '21261'
  portions: { piece: 102 }
  art: taco
  diet: omni
  popularity: 18
- id: stuffed-pastry-pocket
  name: { en: Stuffed pastry pocket, ru: 'Пирожок «Хот покет»' }
  aliases: { en: [hot pocket, pizza pocket, pizza pop], ru: [] }
  per100:
    {
      kcal: 260,
      proteinGrams: 10.3,
      fatGrams: 11.9,
      carbsGrams: 27.9,
      fiberGrams: 1.6,
      sugarGrams: 3.9,
      sodiumMilligrams: 536,
    }
  source: USDA FoodData Central 2708734
  portions: { piece: 127 }
  art: pie
  diet: omni
  popularity: 18
- id: pizza-rolls
  name: { en: Pizza rolls, ru: Мини-роллы с начинкой для пиццы }
  aliases: { en: [totino's pizza rolls, pizza bites, bagel bites], ru: [] }
  per100:
    {
      kcal: 345,
      proteinGrams: 9.2,
      fatGrams: 10.5,
      carbsGrams: 53.4,
      fiberGrams: 1.3,
      sugarGrams: 3.9,
      sodiumMilligrams: 631,
    }
  source: USDA FoodData Central 2708686
  portions: { serving: 85, piece: 14 }
  art: dumpling
  diet: omni
  popularity: 16
- id: crustless-peanut-butter-sandwich
  name: { en: Crustless peanut butter sandwich, ru: Сэндвич с арахисовой пастой и джемом без корки }
  aliases: { en: [uncrustable], ru: [] }
  per100:
    {
      kcal: 361,
      proteinGrams: 11.4,
      fatGrams: 16.6,
      carbsGrams: 45.2,
      fiberGrams: 2.8,
      sugarGrams: 15,
      sodiumMilligrams: 368,
    }
  source: USDA FoodData Central 2707561
  portions: { piece: 58 }
  art: sandwich
  diet: vegetarian
  popularity: 16
