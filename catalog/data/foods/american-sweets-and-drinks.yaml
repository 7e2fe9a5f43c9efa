- id: chocolate-drops-in-foil
  name: { en: Chocolate drops in foil, ru: 'Шоколадные конфеты «Хершис Киссес»' }
  aliases: { en: [hershey kiss, hershey's kisses], ru: [] }
  usda: '19120'
  portions: { piece: 4.5, handful: 32 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: peppermint-patty
  name: { en: Peppermint patty, ru: Мятная помадка в шоколаде }
  aliases: { en: [york peppermint patty, peppermint pattie, junior mints], ru: [] }
  usda: '19091'
  portions: { piece: 43, pack: 52 }
  art: chocolate
  diet: vegetarian
  popularity: 14
- id: fun-size-chocolate-bar
  name: { en: Fun-size chocolate bar, ru: Шоколадный мини-батончик }
  aliases:
    {
      en:
        [
          fun size snickers,
          mini snickers,
          snickers mini,
          fun size candy bar,
          fun size bar,
          fun size mars bar,
          mini mars bar,
          fun size twix,
          mini twix,
          fun size kit kat,
          mini kit kat,
          halloween candy,
        ],
      ru: [],
    }
  usda: '19155'
  portions: { piece: 17 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chocolate-coated-almonds
  name: { en: Chocolate-coated almonds, ru: Миндаль в шоколаде }
  aliases:
    { en: [chocolate almonds, chocolate covered almonds, dark chocolate almonds], ru: [фундук в шоколаде] }
  per100:
    {
      kcal: 560,
      proteinGrams: 13,
      fatGrams: 38.8,
      carbsGrams: 44,
      fiberGrams: 6.4,
      sugarGrams: 32.8,
      sodiumMilligrams: 49,
    }
  source: USDA FoodData Central 2710326
  portions: { handful: 30, piece: 3.5 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chocolate-coated-pretzels
  name: { en: Chocolate-coated pretzels, ru: Крендельки в шоколаде }
  aliases: { en: [chocolate pretzels, chocolate covered pretzels, yogurt pretzels], ru: [] }
  per100:
    {
      kcal: 467,
      proteinGrams: 7,
      fatGrams: 17.6,
      carbsGrams: 70.1,
      fiberGrams: 3.5,
      sugarGrams: 38.8,
      sodiumMilligrams: 494,
    }
  source: USDA FoodData Central 2708260
  portions: { serving: 30, piece: 5, handful: 25 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: yogurt-coated-raisins
  name: { en: Yogurt-coated raisins, ru: Изюм в йогуртовой глазури }
  aliases: { en: [yogurt raisins, yogurt covered raisins], ru: [] }
  per100:
    {
      kcal: 450,
      proteinGrams: 3.3,
      fatGrams: 20,
      carbsGrams: 68.4,
      fiberGrams: 2.5,
      sugarGrams: 60.7,
      sodiumMilligrams: 58,
    }
  source: Median of 164 USDA FoodData Central branded products
  portions: { handful: 30, pack: 25 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: sour-gummy-sweets
  name: { en: Sour gummy sweets, ru: Кислый жевательный мармелад }
  aliases:
    {
      en:
        [
          sour patch kids,
          tangfastics,
          sour gummies,
          sour gummy worms,
          sour candy,
          fizzy sweets,
          cola bottles,
        ],
      ru: [],
    }
  per100: { kcal: 367, proteinGrams: 0, fatGrams: 0, carbsGrams: 90, sugarGrams: 76, sodiumMilligrams: 71 }
  source: Median of 165 USDA FoodData Central branded products
  portions: { serving: 30, piece: 2.5, pack: 56, handful: 30 }
  art: candy
  diet: omni
  popularity: 20
- id: candy-corn
  name: { en: Candy corn, ru: 'Конфеты «Кэнди корн»' }
  per100:
    {
      kcal: 367,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 90.3,
      fiberGrams: 0,
      sugarGrams: 72.5,
      sodiumMilligrams: 138,
    }
  source: Median of 247 USDA FoodData Central branded products
  portions: { handful: 30 }
  art: candy
  diet: omni
  popularity: 10
- id: fruit-snacks
  name: { en: Fruit snacks, ru: Фруктовые жевательные конфеты }
  aliases: { en: [welch's fruit snacks, gushers, fruit gummies], ru: [] }
  per100:
    {
      kcal: 371,
      proteinGrams: 0.1,
      fatGrams: 3,
      carbsGrams: 85.8,
      fiberGrams: 0,
      sugarGrams: 49.2,
      sodiumMilligrams: 317,
    }
  source: USDA FoodData Central 2710367
  portions: { pack: 25 }
  art: candy
  diet: omni
  popularity: 20
- id: bakery-cookie-large
  name: { en: 'Bakery cookie, large', ru: Большое мягкое печенье с шоколадом }
  aliases:
    {
      en:
        [
          bakery cookie,
          subway cookie,
          double chocolate cookie,
          white chocolate cookie,
          white chocolate macadamia cookie,
          millie's cookie,
          giant cookie,
        ],
      ru: [],
    }
  per100:
    { kcal: 440, proteinGrams: 5.2, fatGrams: 21.3, carbsGrams: 63.1, fiberGrams: 2.5, sugarGrams: 40.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-816
  portions: { piece: 55 }
  art: cookie
  diet: vegetarian
  popularity: 28
- id: snickerdoodle
  name: { en: Snickerdoodle, ru: 'Печенье с корицей «Сникердудл»' }
  aliases: { en: [snickerdoodle cookie], ru: [] }
  per100:
    {
      kcal: 437,
      proteinGrams: 4,
      fatGrams: 17.4,
      carbsGrams: 64.3,
      fiberGrams: 1.8,
      sugarGrams: 31.4,
      sodiumMilligrams: 375,
    }
  source: Median of 112 USDA FoodData Central branded products
  portions: { piece: 30 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: vanilla-wafer-cookie
  name: { en: Vanilla wafer cookie, ru: 'Ванильное печенье «Нилла»' }
  aliases: { en: [nilla wafer], ru: [] }
  per100:
    {
      kcal: 455,
      proteinGrams: 4.9,
      fatGrams: 16.4,
      carbsGrams: 72.6,
      fiberGrams: 1.6,
      sugarGrams: 35.1,
      sodiumMilligrams: 325,
    }
  source: USDA FoodData Central 2707981
  portions: { piece: 4, serving: 30 }
  art: cookie
  diet: vegetarian
  popularity: 14
- id: cookie-dough
  name: { en: Cookie dough, ru: Сырое тесто для печенья }
  per100:
    {
      kcal: 435,
      proteinGrams: 5,
      fatGrams: 22.4,
      carbsGrams: 54.5,
      fiberGrams: 0.9,
      sugarGrams: 29.2,
      sodiumMilligrams: 533,
    }
  source: USDA FoodData Central 2707898
  portions: { serving: 30, spoon: 18 }
  art: cookie
  diet: vegetarian
  popularity: 14
- id: molten-chocolate-cake
  name: { en: Molten chocolate cake, ru: Шоколадный фондан }
  aliases:
    {
      en: [lava cake, chocolate lava cake, chocolate fondant, flourless chocolate cake, chocolate torte],
      ru: [фондан],
    }
  per100:
    {
      kcal: 410,
      proteinGrams: 4.9,
      fatGrams: 29.4,
      carbsGrams: 37.9,
      fiberGrams: 2.4,
      sugarGrams: 34,
      sodiumMilligrams: 119,
    }
  source: USDA FoodData Central 2707871
  portions: { piece: 100 }
  art: cake
  diet: vegetarian
  popularity: 16
- id: banana-pudding
  name: { en: Banana pudding, ru: Банановый пудинг }
  per100:
    {
      kcal: 160,
      proteinGrams: 2.6,
      fatGrams: 4.3,
      carbsGrams: 28,
      fiberGrams: 0.7,
      sugarGrams: 19.7,
      sodiumMilligrams: 128,
    }
  source: USDA FoodData Central 2705697
  portions: { serving: 170, cup: 190 }
  art: custard
  diet: vegetarian
  popularity: 14
- id: strawberry-shortcake
  name: { en: Strawberry shortcake, ru: Клубничный шорткейк }
  per100:
    {
      kcal: 214,
      proteinGrams: 3.3,
      fatGrams: 4.7,
      carbsGrams: 40.1,
      fiberGrams: 0.9,
      sugarGrams: 25.9,
      sodiumMilligrams: 313,
    }
  source: USDA FoodData Central 2707896
  portions: { serving: 150, slice: 150 }
  art: cake
  diet: vegetarian
  popularity: 14
- id: ice-cream-cake
  name: { en: Ice cream cake, ru: Торт-мороженое }
  aliases: { en: [viennetta, arctic roll], ru: [] }
  per100:
    {
      kcal: 283,
      proteinGrams: 3,
      fatGrams: 12.7,
      carbsGrams: 39.3,
      fiberGrams: 0.5,
      sugarGrams: 31.2,
      sodiumMilligrams: 196,
    }
  source: USDA FoodData Central 2707877
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 14
- id: banana-split
  name: { en: Banana split, ru: Банановый сплит }
  per100:
    {
      kcal: 199,
      proteinGrams: 2.4,
      fatGrams: 6.9,
      carbsGrams: 32.6,
      fiberGrams: 1,
      sugarGrams: 24.2,
      sodiumMilligrams: 97,
    }
  source: USDA FoodData Central 2705660
  portions: { serving: 350 }
  art: iceCream
  diet: vegetarian
  popularity: 12
- id: lemon-bar
  name: { en: Lemon bar, ru: Лимонное пирожное }
  aliases: { en: [lemon square], ru: [] }
  per100:
    {
      kcal: 437,
      proteinGrams: 5.1,
      fatGrams: 18.9,
      carbsGrams: 62.6,
      fiberGrams: 0.8,
      sugarGrams: 42.1,
      sodiumMilligrams: 224,
    }
  source: USDA FoodData Central 2707935
  portions: { piece: 50 }
  art: cake
  diet: vegetarian
  popularity: 12
- id: blondie
  name: { en: Blondie, ru: Блонди }
  per100:
    {
      kcal: 405,
      proteinGrams: 4.8,
      fatGrams: 16.3,
      carbsGrams: 63.9,
      fiberGrams: 2.1,
      sugarGrams: 36.6,
      sodiumMilligrams: 286,
    }
  source: USDA FoodData Central 2707907
  portions: { piece: 60 }
  art: cake
  diet: vegetarian
  popularity: 14
- id: crispy-rice-treat
  name: { en: Crispy rice treat, ru: Батончик из воздушного риса с маршмеллоу }
  aliases:
    {
      en:
        [rice krispie treat, rice krispies treat, rice krispies square, rice crispy cake, rice krispie cake],
      ru: [],
    }
  per100:
    {
      kcal: 417,
      proteinGrams: 3.4,
      fatGrams: 9,
      carbsGrams: 80.5,
      fiberGrams: 0,
      sugarGrams: 19.4,
      sodiumMilligrams: 351,
    }
  source: USDA FoodData Central 2707938
  portions: { piece: 30 }
  art: candy
  diet: omni
  popularity: 20
- id: cake-pop
  name: { en: Cake pop, ru: Кейк-попс }
  per100:
    {
      kcal: 350,
      proteinGrams: 3.3,
      fatGrams: 14.6,
      carbsGrams: 53.3,
      fiberGrams: 0.8,
      sugarGrams: 36.8,
      sodiumMilligrams: 333.5,
    }
  source: Median of 32 USDA FoodData Central branded products
  portions: { piece: 35 }
  art: lollipop
  diet: vegetarian
  popularity: 14
- id: honey-bun
  name: { en: Honey bun, ru: Медовая булочка в глазури }
  per100:
    {
      kcal: 404,
      proteinGrams: 5.5,
      fatGrams: 20.1,
      carbsGrams: 50.9,
      fiberGrams: 2.3,
      sugarGrams: 34.5,
      sodiumMilligrams: 266,
    }
  source: USDA FoodData Central 2707673
  portions: { piece: 80 }
  art: doughnut
  diet: vegetarian
  popularity: 14
- id: funnel-cake
  name: { en: Funnel cake, ru: 'Хворост «Фаннел кейк»' }
  aliases: { en: [beavertail, beaver tail pastry], ru: [] }
  per100:
    {
      kcal: 353,
      proteinGrams: 7.9,
      fatGrams: 16.6,
      carbsGrams: 43.5,
      fiberGrams: 1,
      sugarGrams: 15.9,
      sodiumMilligrams: 278,
    }
  source: USDA FoodData Central 2708349
  portions: { piece: 150 }
  art: doughnut
  diet: vegetarian
  popularity: 10
- id: beignet
  name: { en: Beignet, ru: Пончик бенье }
  per100:
    {
      kcal: 417,
      proteinGrams: 5.5,
      fatGrams: 20.2,
      carbsGrams: 53.7,
      fiberGrams: 1.9,
      sugarGrams: 31.1,
      sodiumMilligrams: 281,
    }
  source: USDA FoodData Central 2708071
  portions: { piece: 45 }
  art: doughnut
  diet: vegetarian
  popularity: 10
- id: apple-fritter
  name: { en: Apple fritter, ru: Яблочный пончик-фриттер }
  per100:
    {
      kcal: 403,
      proteinGrams: 6.3,
      fatGrams: 25.6,
      carbsGrams: 37.3,
      fiberGrams: 1.2,
      sugarGrams: 12.4,
      sodiumMilligrams: 321,
    }
  source: USDA FoodData Central 2708025
  portions: { piece: 115 }
  art: doughnut
  diet: vegetarian
  popularity: 14
- id: doughnut-holes
  name: { en: Doughnut holes, ru: Пончики-шарики }
  aliases: { en: [timbits, dunkin munchkins, mini doughnut], ru: [] }
  per100:
    {
      kcal: 426,
      proteinGrams: 5.5,
      fatGrams: 22.9,
      carbsGrams: 49.5,
      fiberGrams: 1.8,
      sugarGrams: 23.5,
      sodiumMilligrams: 378,
    }
  source: USDA FoodData Central 2708069
  portions: { piece: 15 }
  art: doughnut
  diet: vegetarian
  popularity: 20
- id: iced-ring-doughnut
  name: { en: Iced ring doughnut, ru: Пончик-кольцо в глазури }
  aliases:
    {
      en:
        [
          frosted donut,
          sprinkle donut,
          iced doughnut,
          donut with sprinkles,
          maple bar,
          yum yum doughnut,
          cruller,
          long john donut,
          cronut,
          greggs yum yum,
        ],
      ru: [],
    }
  per100: { kcal: 413, proteinGrams: 5.8, fatGrams: 25.7, carbsGrams: 45, fiberGrams: 2.7, sugarGrams: 16.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-850
  portions: { piece: 65 }
  art: doughnut
  diet: vegetarian
  popularity: 20
- id: pumpkin-bread
  name: { en: Pumpkin bread, ru: Тыквенный кекс }
  aliases: { en: [pumpkin loaf, pumpkin muffin], ru: [] }
  per100:
    {
      kcal: 305,
      proteinGrams: 5,
      fatGrams: 12.9,
      carbsGrams: 43.2,
      fiberGrams: 1.4,
      sugarGrams: 22.6,
      sodiumMilligrams: 285,
    }
  source: USDA FoodData Central 2707849
  portions: { slice: 70 }
  art: cake
  diet: vegetarian
  popularity: 16
- id: zucchini-bread
  name: { en: Zucchini bread, ru: Кекс с цукини }
  aliases: { en: [courgette cake], ru: [] }
  per100:
    {
      kcal: 306,
      proteinGrams: 5,
      fatGrams: 13.1,
      carbsGrams: 42.6,
      fiberGrams: 0.9,
      sugarGrams: 22.7,
      sodiumMilligrams: 290,
    }
  source: USDA FoodData Central 2707851
  portions: { slice: 65 }
  art: cake
  diet: vegetarian
  popularity: 12
- id: muffin-plain
  name: { en: 'Muffin, plain', ru: Маффин без начинки }
  aliases:
    {
      en:
        [
          banana muffin,
          banana nut muffin,
          lemon muffin,
          lemon poppy seed muffin,
          poppy seed muffin,
          apple muffin,
          raspberry muffin,
          cinnamon muffin,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 374,
      proteinGrams: 5.9,
      fatGrams: 16.2,
      carbsGrams: 52,
      fiberGrams: 0.8,
      sugarGrams: 27.5,
      sodiumMilligrams: 358,
    }
  source: USDA FoodData Central 2707841
  portions: { piece: 113 }
  art: cupcake
  diet: vegetarian
  popularity: 20
- id: mini-muffin
  name: { en: Mini muffin, ru: Мини-маффин }
  aliases: { en: [little bites muffin], ru: [] }
  per100:
    {
      kcal: 375,
      proteinGrams: 4.5,
      fatGrams: 16.1,
      carbsGrams: 53,
      fiberGrams: 1.1,
      sugarGrams: 31.5,
      sodiumMilligrams: 336,
    }
  source: USDA FoodData Central 2707829
  portions: { piece: 20 }
  art: cupcake
  diet: vegetarian
  popularity: 14
- id: frosting
  name: { en: Frosting, ru: Крем-глазурь для торта }
  aliases: { en: [icing, buttercream, cream cheese frosting, vanilla frosting, chocolate frosting], ru: [] }
  per100:
    {
      kcal: 418,
      proteinGrams: 0,
      fatGrams: 16.2,
      carbsGrams: 67.9,
      fiberGrams: 0,
      sugarGrams: 63.1,
      sodiumMilligrams: 184,
    }
  source: USDA FoodData Central 2710291
  portions: { serving: 33, spoon: 17 }
  art: cupcake
  diet: vegetarian
  popularity: 14
- id: sprinkles
  name: { en: Sprinkles, ru: Кондитерская посыпка }
  aliases: { en: [hundreds and thousands], ru: [] }
  per100:
    {
      kcal: 473,
      proteinGrams: 0,
      fatGrams: 15.3,
      carbsGrams: 84.7,
      fiberGrams: 0,
      sugarGrams: 84.8,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2710334
  portions: { teaspoon: 4, spoon: 12 }
  art: candy
  diet: vegetarian
  popularity: 12
- id: caramel-sauce
  name: { en: Caramel sauce, ru: Карамельный соус }
  aliases: { en: [toffee sauce, salted caramel sauce, butterscotch sauce, caramel drizzle], ru: [] }
  per100:
    {
      kcal: 295,
      proteinGrams: 1.2,
      fatGrams: 12.3,
      carbsGrams: 48.5,
      fiberGrams: 0,
      sugarGrams: 48.5,
      sodiumMilligrams: 368,
    }
  source: USDA FoodData Central 2710292
  portions: { spoon: 20, serving: 40 }
  art: honey
  diet: vegetarian
  popularity: 16
- id: flavored-coffee-syrup
  name: { en: Flavored coffee syrup, ru: Сироп для кофе }
  aliases: { en: [vanilla syrup, caramel syrup, hazelnut syrup, simple syrup, sugar syrup], ru: [] }
  per100:
    {
      kcal: 261,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 65.1,
      fiberGrams: 0,
      sugarGrams: 65,
      sodiumMilligrams: 0,
    }
  source: USDA FoodData Central 2710279
  portions: { serving: 20, spoon: 20, shot: 20 }
  art: honey
  diet: vegan
  popularity: 20
- id: whipped-topping
  name: { en: Whipped topping, ru: Взбитый растительный крем }
  aliases: { en: [cool whip], ru: [] }
  per100:
    {
      kcal: 318,
      proteinGrams: 1.2,
      fatGrams: 25.3,
      carbsGrams: 23.1,
      fiberGrams: 0,
      sugarGrams: 23.1,
      sodiumMilligrams: 25,
    }
  source: USDA FoodData Central 2705611
  portions: { serving: 9, spoon: 4.5, cup: 75 }
  art: softIceCream
  diet: vegetarian
  popularity: 14
- id: premium-ice-cream-with-pieces
  name: { en: Premium ice cream with pieces, ru: Мороженое с кусочками печенья и шоколада }
  aliases:
    {
      en:
        [
          ben and jerry's,
          ben & jerry's,
          ben and jerry's ice cream,
          ben and jerry's cookie dough,
          ben & jerry's cookie dough,
          cookie dough ice cream,
          phish food,
          half baked ice cream,
          chocolate fudge brownie ice cream,
          haagen dazs,
          haagen dazs ice cream,
          salted caramel ice cream,
          caramel ice cream,
        ],
      ru: [],
    }
  per100:
    { kcal: 262, proteinGrams: 4.2, fatGrams: 13.9, carbsGrams: 33.5, fiberGrams: 1.3, sugarGrams: 28.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-511
  portions: { serving: 100, scoop: 70, cup: 190, pack: 420 }
  art: iceCream
  diet: vegetarian
  popularity: 30
- id: ice-cream-with-mix-ins
  name: { en: Ice cream with mix-ins, ru: Ванильное мороженое с добавками }
  aliases:
    {
      en:
        [
          mint chocolate chip ice cream,
          mint choc chip,
          mint chip ice cream,
          mint ice cream,
          chocolate chip ice cream,
          cookies and cream ice cream,
          cookies n cream ice cream,
          rocky road ice cream,
          butter pecan ice cream,
          pistachio ice cream,
          rum and raisin ice cream,
          moose tracks,
          hokey pokey ice cream,
          butterscotch ice cream,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 242,
      proteinGrams: 3.7,
      fatGrams: 11.8,
      carbsGrams: 30.5,
      fiberGrams: 1,
      sugarGrams: 25.3,
      sodiumMilligrams: 105,
    }
  source: USDA FoodData Central 2705631
  portions: { scoop: 66, serving: 100, cup: 135 }
  art: iceCream
  diet: vegetarian
  popularity: 28
- id: low-calorie-ice-cream
  name: { en: Low-calorie ice cream, ru: Низкокалорийное мороженое }
  aliases: { en: [halo top, halo top ice cream, protein ice cream], ru: [] }
  per100:
    {
      kcal: 123,
      proteinGrams: 7.2,
      fatGrams: 3.6,
      carbsGrams: 23.9,
      fiberGrams: 4.5,
      sugarGrams: 9.4,
      sodiumMilligrams: 169,
    }
  source: Median of 37 USDA FoodData Central branded products
  portions: { serving: 85, scoop: 45, cup: 128, pack: 260 }
  art: iceCream
  diet: vegetarian
  popularity: 18
- id: soft-serve-cone
  name: { en: Soft-serve cone, ru: Мягкое мороженое в рожке }
  aliases:
    {
      en: [mr whippy, '99 flake', '99 ice cream', mcdonald's cone, vanilla cone, soft serve cone, whippy],
      ru: [],
    }
  per100:
    {
      kcal: 189,
      proteinGrams: 4.9,
      fatGrams: 4.9,
      carbsGrams: 31.4,
      fiberGrams: 0.4,
      sugarGrams: 21.5,
      sodiumMilligrams: 81,
    }
  source: USDA FoodData Central 2705650
  portions: { piece: 110 }
  art: softIceCream
  diet: vegetarian
  popularity: 24
- id: ice-lolly-with-ice-cream
  name: { en: Ice lolly with ice cream, ru: Фруктовый лёд с мороженым }
  aliases:
    {
      en:
        [solero, twister lolly, fab lolly, creamsicle, mini milk lolly, fudgesicle, paddle pop, fruit split],
      ru: [],
    }
  per100: { kcal: 118, proteinGrams: 1.4, fatGrams: 3.8, carbsGrams: 20.9, fiberGrams: 0, sugarGrams: 20.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-390
  portions: { piece: 70 }
  art: iceCream
  diet: vegetarian
  popularity: 18
- id: mini-ice-cream-bar
  name: { en: Mini ice cream bar, ru: Мини-эскимо }
  aliases: { en: [mini magnum, magnum mini], ru: [] }
  per100: { kcal: 336, proteinGrams: 3.9, fatGrams: 21.1, carbsGrams: 34.9, sugarGrams: 32.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-510
  portions: { piece: 45 }
  art: iceCream
  diet: vegetarian
  popularity: 16
- id: slush-drink
  name: { en: Slush drink, ru: Слаш (ледяной напиток) }
  aliases: { en: [slushie, slushy, slurpee, icee, slush puppie, frozen coke], ru: [] }
  per100:
    {
      kcal: 28,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 7.7,
      fiberGrams: 0,
      sugarGrams: 7.7,
      sodiumMilligrams: 10,
    }
  source: USDA FoodData Central 2710576
  portions: { cup: 470 }
  art: softDrink
  diet: vegan
  popularity: 14
  liquid: true
- id: cashew-milk
  name: { en: Cashew milk, ru: Напиток из кешью }
  per100:
    {
      kcal: 19,
      proteinGrams: 0.4,
      fatGrams: 1.6,
      carbsGrams: 0.8,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 23,
    }
  source: Median of 8 USDA FoodData Central branded products
  portions: { glass: 250, cup: 240, spoon: 15 }
  art: milk
  diet: vegan
  popularity: 14
  liquid: true
- id: flavored-coffee-creamer
  name: { en: Flavored coffee creamer, ru: Ароматизированные сливки для кофе }
  aliases:
    {
      en:
        [
          coffee mate,
          coffeemate,
          coffee mate creamer,
          french vanilla creamer,
          coffee mate french vanilla,
          vanilla creamer,
          hazelnut creamer,
          caramel creamer,
          international delight,
          sweet cream creamer,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 251,
      proteinGrams: 0.7,
      fatGrams: 13.5,
      carbsGrams: 35.1,
      fiberGrams: 1.1,
      sugarGrams: 33,
      sodiumMilligrams: 67,
    }
  source: USDA FoodData Central 2705601
  portions: { serving: 30, spoon: 15 }
  art: milk
  diet: vegetarian
  popularity: 28
  liquid: true
- id: nonfat-greek-yogurt-flavored
  name: { en: 'Nonfat Greek yogurt, flavored', ru: Обезжиренный греческий йогурт с наполнителем }
  aliases:
    {
      en:
        [
          chobani,
          chobani yogurt,
          chobani vanilla,
          chobani strawberry,
          chobani blueberry,
          oikos,
          oikos yogurt,
          blueberry greek yogurt,
          peach greek yogurt,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 83,
      proteinGrams: 9.2,
      fatGrams: 0.3,
      carbsGrams: 10.8,
      fiberGrams: 0.1,
      sugarGrams: 8.2,
      sodiumMilligrams: 36,
    }
  source: USDA FoodData Central 2705432
  portions: { serving: 150, pack: 150, cup: 150, spoon: 18 }
  art: custard
  diet: vegetarian
  popularity: 32
- id: high-protein-yogurt
  name: { en: High-protein yogurt, ru: Высокобелковый йогурт }
  aliases:
    {
      en:
        [
          protein yogurt,
          oikos triple zero,
          oikos pro,
          yopro,
          arla protein,
          chobani fit,
          two good yogurt,
          kvarg,
        ],
      ru: [йогурт протеиновый],
    }
  per100:
    {
      kcal: 60,
      proteinGrams: 10,
      fatGrams: 0,
      carbsGrams: 4.7,
      fiberGrams: 0,
      sugarGrams: 3.3,
      sodiumMilligrams: 37,
    }
  source: Median of 32 USDA FoodData Central branded products
  portions: { serving: 150, pack: 150, spoon: 18 }
  art: custard
  diet: vegetarian
  popularity: 30
- id: yogurt-tube
  name: { en: Yogurt tube, ru: Йогурт в тюбике }
  aliases: { en: [frube, gogurt, go-gurt, yogurt pouch], ru: [] }
  per100:
    {
      kcal: 81,
      proteinGrams: 4.3,
      fatGrams: 1,
      carbsGrams: 13.7,
      fiberGrams: 0.1,
      sugarGrams: 11.4,
      sodiumMilligrams: 60,
    }
  source: USDA FoodData Central 2705443
  portions: { piece: 50 }
  art: custard
  diet: vegetarian
  popularity: 14
- id: coconut-yogurt
  name: { en: Coconut yogurt, ru: Кокосовый йогурт }
  aliases: { en: [coconut milk yogurt, coyo], ru: [] }
  per100:
    {
      kcal: 108,
      proteinGrams: 2.4,
      fatGrams: 5.6,
      carbsGrams: 12.9,
      fiberGrams: 1.2,
      sugarGrams: 8.9,
      sodiumMilligrams: 41,
    }
  source: USDA FoodData Central 2707569
  portions: { serving: 150, spoon: 15, cup: 225 }
  art: custard
  diet: vegan
  popularity: 18
- id: mimosa-cocktail
  name: { en: Mimosa cocktail, ru: 'Коктейль «Мимоза»' }
  aliases: { en: [buck's fizz, bellini, mimosa], ru: [беллини] }
  per100:
    {
      kcal: 64,
      proteinGrams: 0.4,
      fatGrams: 0.2,
      carbsGrams: 6.5,
      fiberGrams: 0.2,
      sugarGrams: 4.7,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710642
  alcoholGrams: 5
  portions: { glass: 180 }
  art: champagne
  diet: vegan
  popularity: 18
  liquid: true
- id: wine-spritzer
  name: { en: Wine spritzer, ru: Вино с содовой }
  aliases: { en: [spritzer, white wine spritzer], ru: [] }
  per100:
    {
      kcal: 49,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 1.6,
      fiberGrams: 0,
      sugarGrams: 0.5,
      sodiumMilligrams: 11,
    }
  source: USDA FoodData Central 2710697
  alcoholGrams: 6.1
  portions: { glass: 250 }
  art: wine
  diet: vegan
  popularity: 18
  liquid: true
- id: manhattan-cocktail
  name: { en: Manhattan cocktail, ru: 'Коктейль «Манхэттен»' }
  aliases: { en: [manhattan], ru: [] }
  per100:
    {
      kcal: 222,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 1.8,
      fiberGrams: 0,
      sugarGrams: 1,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2710637
  alcoholGrams: 30.7
  portions: { glass: 90 }
  art: cocktail
  diet: vegan
  popularity: 14
  liquid: true
- id: moscow-mule
  name: { en: Moscow mule, ru: Московский мул }
  aliases: { en: [dark and stormy, dark n stormy, mule cocktail], ru: [] }
  per100:
    {
      kcal: 91,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 8.6,
      fiberGrams: 0,
      sugarGrams: 8.7,
      sodiumMilligrams: 5,
    }
  source: USDA FoodData Central 2710645
  alcoholGrams: 8.1
  portions: { glass: 220 }
  art: cocktail
  diet: vegan
  popularity: 18
  liquid: true
- id: mai-tai
  name: { en: Mai tai, ru: Май тай }
  aliases: { en: [rum punch, hurricane cocktail], ru: [] }
  per100:
    {
      kcal: 149,
      proteinGrams: 0.2,
      fatGrams: 0.1,
      carbsGrams: 16.5,
      fiberGrams: 0.1,
      sugarGrams: 12.8,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710677
  alcoholGrams: 11.7
  portions: { glass: 180 }
  art: tropicalDrink
  diet: vegan
  popularity: 12
  liquid: true
- id: white-russian
  name: { en: White Russian, ru: Белый русский }
  aliases: { en: [mudslide cocktail], ru: [коктейль белый русский] }
  per100:
    {
      kcal: 181,
      proteinGrams: 2.1,
      fatGrams: 7.9,
      carbsGrams: 11.2,
      fiberGrams: 0,
      sugarGrams: 9.6,
      sodiumMilligrams: 43,
    }
  source: USDA FoodData Central 2710673
  alcoholGrams: 8.1
  portions: { glass: 120 }
  art: cocktail
  diet: vegetarian
  popularity: 12
  liquid: true
- id: vodka-and-juice
  name: { en: Vodka and juice, ru: Водка с соком }
  aliases:
    {
      en:
        [
          screwdriver,
          vodka orange,
          vodka and orange,
          vodka cranberry,
          vodka and cranberry,
          vodka cran,
          sex on the beach,
          sea breeze cocktail,
          woo woo,
        ],
      ru: [коктейль отвёртка, отвёртка],
    }
  per100:
    {
      kcal: 92,
      proteinGrams: 0.6,
      fatGrams: 0.3,
      carbsGrams: 7.7,
      fiberGrams: 0.2,
      sugarGrams: 6.2,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2710650
  alcoholGrams: 8.1
  portions: { glass: 210 }
  art: cocktail
  diet: vegan
  popularity: 18
  liquid: true
- id: tequila-sunrise
  name: { en: Tequila sunrise, ru: Текила санрайз }
  aliases: { en: [], ru: [секс на пляже] }
  per100:
    {
      kcal: 111,
      proteinGrams: 0.5,
      fatGrams: 0.2,
      carbsGrams: 12.6,
      fiberGrams: 0.2,
      sugarGrams: 9.5,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710678
  alcoholGrams: 8.1
  portions: { glass: 200 }
  art: cocktail
  diet: vegan
  popularity: 12
  liquid: true
- id: tom-collins
  name: { en: Tom Collins, ru: Том Коллинз }
  aliases: { en: [gin fizz, french 75, gin and lemonade, hugo spritz], ru: [] }
  per100:
    {
      kcal: 66,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 2.2,
      fiberGrams: 0,
      sugarGrams: 1.9,
      sodiumMilligrams: 16,
    }
  source: USDA FoodData Central 2710685
  alcoholGrams: 8.1
  portions: { glass: 230 }
  art: cocktail
  diet: vegan
  popularity: 12
  liquid: true
- id: vodka-and-cola
  name: { en: Vodka and cola, ru: Водка с колой }
  aliases:
    {
      en: [vodka coke, vodka and coke, vodka lemonade, vodka and lemonade, vodka sprite],
      ru: [коньяк с колой],
    }
  per100:
    {
      kcal: 89,
      proteinGrams: 0,
      fatGrams: 0.2,
      carbsGrams: 7.8,
      fiberGrams: 0,
      sugarGrams: 7.5,
      sodiumMilligrams: 3,
    }
  source: USDA FoodData Central 2710666
  alcoholGrams: 8
  portions: { glass: 200 }
  art: cocktail
  diet: vegan
  popularity: 22
  liquid: true
- id: vodka-and-tonic
  name: { en: Vodka and tonic, ru: Водка с тоником }
  aliases: { en: [vodka tonic], ru: [] }
  per100:
    {
      kcal: 84,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 6.6,
      fiberGrams: 0,
      sugarGrams: 6.6,
      sodiumMilligrams: 9,
    }
  source: USDA FoodData Central 2710670
  alcoholGrams: 8.2
  portions: { glass: 200 }
  art: cocktail
  diet: vegan
  popularity: 18
  liquid: true
- id: spirit-with-diet-mixer
  name: { en: Spirit with diet mixer, ru: Крепкий алкоголь с диетической газировкой }
  aliases:
    {
      en:
        [
          vodka diet coke,
          vodka and diet coke,
          rum and diet coke,
          whiskey and diet coke,
          jack and diet,
          gin and slim,
          gin and slimline,
          gin and slimline tonic,
          gin and diet tonic,
          gin and soda,
          whiskey soda,
          whiskey and soda,
          tequila soda,
          ranch water,
          highball,
          scotch and soda,
          whisky and soda,
          bourbon and diet coke,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 60,
      proteinGrams: 0.1,
      fatGrams: 0,
      carbsGrams: 0.2,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 6,
    }
  source: USDA FoodData Central 2710667
  alcoholGrams: 8.4
  portions: { glass: 190 }
  art: cocktail
  diet: vegan
  popularity: 22
  liquid: true
- id: vodka-and-energy-drink
  name: { en: Vodka and energy drink, ru: Водка с энергетиком }
  aliases: { en: [vodka red bull, vodka redbull, jagerbomb, jager bomb], ru: [] }
  per100:
    {
      kcal: 90,
      proteinGrams: 0.3,
      fatGrams: 0,
      carbsGrams: 7.7,
      fiberGrams: 0,
      sugarGrams: 7.7,
      sodiumMilligrams: 30,
    }
  source: USDA FoodData Central 2710668
  alcoholGrams: 8.3
  portions: { glass: 180 }
  art: cocktail
  diet: vegan
  popularity: 14
  liquid: true
- id: whiskey-and-ginger-ale
  name: { en: Whiskey and ginger ale, ru: Виски с имбирным элем }
  aliases: { en: [whiskey ginger, whiskey and ginger, jameson and ginger, rye and ginger], ru: [] }
  per100:
    {
      kcal: 83,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 6.6,
      fiberGrams: 0,
      sugarGrams: 6.7,
      sodiumMilligrams: 6,
    }
  source: USDA FoodData Central 2710659
  alcoholGrams: 8.1
  portions: { glass: 200 }
  art: cocktail
  diet: vegan
  popularity: 14
  liquid: true
- id: mixed-drink
  name: { en: Mixed drink, ru: Алкогольный коктейль }
  aliases: { en: [cocktail], ru: [] }
  per100:
    {
      kcal: 89,
      proteinGrams: 0,
      fatGrams: 0.2,
      carbsGrams: 7.8,
      fiberGrams: 0,
      sugarGrams: 7.5,
      sodiumMilligrams: 3,
    }
  source: USDA FoodData Central 2710626
  alcoholGrams: 8
  portions: { glass: 225 }
  art: cocktail
  diet: vegan
  popularity: 22
  liquid: true
- id: energy-drink-large-can
  name: { en: 'Energy drink, large can', ru: Энергетик в большой банке }
  aliases:
    {
      en:
        [
          monster energy,
          monster energy drink,
          monster drink,
          rockstar energy,
          relentless energy,
          mother energy drink,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 47,
      proteinGrams: 0.5,
      fatGrams: 0,
      carbsGrams: 11.3,
      fiberGrams: 0,
      sugarGrams: 10.9,
      sodiumMilligrams: 77,
    }
  source: USDA FoodData Central 2710747
  portions: { can: 490 }
  art: softDrink
  diet: vegan
  popularity: 28
  liquid: true
- id: sugar-free-energy-drink-large-can
  name: { en: 'Sugar-free energy drink, large can', ru: Энергетик без сахара в большой банке }
  aliases:
    {
      en:
        [
          monster ultra,
          white monster,
          monster zero,
          monster zero ultra,
          sugar free monster,
          bang energy,
          reign energy,
          ghost energy,
          c4 energy,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 5,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 1.4,
      fiberGrams: 0,
      sugarGrams: 1.4,
      sodiumMilligrams: 75,
    }
  source: USDA FoodData Central 2710758
  portions: { can: 490 }
  art: softDrink
  diet: vegan
  popularity: 28
  liquid: true
- id: citrus-soda
  name: { en: Citrus soda, ru: 'Цитрусовая газировка «Маунтин Дью»' }
  aliases: { en: [mountain dew, mtn dew, baja blast, mello yello], ru: [] }
  per100:
    {
      kcal: 49,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 12.8,
      fiberGrams: 0,
      sugarGrams: 12.9,
      sodiumMilligrams: 18,
    }
  source: USDA FoodData Central 2710553
  portions: { can: 355, bottle: 590, glass: 250 }
  art: softDrink
  diet: vegan
  popularity: 24
  liquid: true
- id: prebiotic-soda
  name: { en: Prebiotic soda, ru: Газировка с пребиотиками }
  aliases: { en: [olipop, poppi, poppi soda], ru: [] }
  per100:
    {
      kcal: 10,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 4,
      fiberGrams: 2.5,
      sugarGrams: 1.1,
      sodiumMilligrams: 7,
    }
  source: Median of 36 USDA FoodData Central branded products
  portions: { can: 355 }
  art: softDrink
  diet: vegan
  popularity: 16
  liquid: true
- id: juice-drink-pouch
  name: { en: Juice drink pouch, ru: Сокосодержащий напиток в пакетике }
  aliases: { en: [capri sun, caprisun, juice pouch, juice box], ru: [] }
  per100:
    {
      kcal: 39,
      proteinGrams: 0,
      fatGrams: 0.1,
      carbsGrams: 10,
      fiberGrams: 0,
      sugarGrams: 9,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2710600
  portions: { pack: 190 }
  art: juice
  diet: vegan
  popularity: 20
  liquid: true
- id: iced-tea-with-lemonade
  name: { en: Iced tea with lemonade, ru: Холодный чай с лимонадом }
  aliases: { en: [arnold palmer], ru: [] }
  per100:
    {
      kcal: 34,
      proteinGrams: 0.2,
      fatGrams: 0.1,
      carbsGrams: 9.2,
      fiberGrams: 0.3,
      sugarGrams: 7.2,
      sodiumMilligrams: 12,
    }
  source: USDA FoodData Central 2710512
  portions: { glass: 350, can: 680 }
  art: softDrink
  diet: vegan
  popularity: 14
  liquid: true
- id: unsweetened-iced-tea
  name: { en: Unsweetened iced tea, ru: Холодный чай без сахара }
  aliases: { en: [unsweet tea, diet iced tea, diet snapple], ru: [] }
  per100:
    {
      kcal: 1,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 0.3,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 3,
    }
  source: USDA FoodData Central 2710517
  portions: { glass: 350, bottle: 500 }
  art: tea
  diet: vegan
  popularity: 24
  liquid: true
- id: mocktail
  name: { en: Mocktail, ru: Безалкогольный коктейль }
  aliases: { en: [virgin mojito, shirley temple, virgin cocktail], ru: [] }
  per100:
    {
      kcal: 56,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 14.2,
      fiberGrams: 0.1,
      sugarGrams: 12.6,
      sodiumMilligrams: 9,
    }
  source: USDA FoodData Central 2710611
  portions: { glass: 250 }
  art: tropicalDrink
  diet: vegan
  popularity: 14
  liquid: true
- id: blended-coffee-drink
  name: { en: Blended coffee drink, ru: Фраппе со сливками }
  aliases:
    {
      en:
        [
          frappe,
          frap,
          caramel frappuccino,
          mocha frappuccino,
          java chip frappuccino,
          vanilla frappuccino,
          caramel frappe,
          mocha frappe,
          iced capp,
          cold coffee,
          frappuccino,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 83,
      proteinGrams: 1.6,
      fatGrams: 2.8,
      carbsGrams: 12.9,
      fiberGrams: 0,
      sugarGrams: 12.6,
      sodiumMilligrams: 21,
    }
  source: USDA FoodData Central 2710401
  portions: { cup: 430 }
  art: coffee
  diet: vegetarian
  popularity: 24
  liquid: true
- id: iced-latte-flavored
  name: { en: 'Iced latte, flavored', ru: Айс-латте с сиропом }
  aliases:
    { en: [iced caramel latte, iced vanilla latte, iced caramel macchiato, iced hazelnut latte], ru: [] }
  per100:
    {
      kcal: 40,
      proteinGrams: 1.7,
      fatGrams: 1,
      carbsGrams: 6.1,
      fiberGrams: 0,
      sugarGrams: 5.8,
      sodiumMilligrams: 23,
    }
  source: USDA FoodData Central 2710434
  portions: { cup: 470, glass: 350 }
  art: coffee
  diet: vegetarian
  popularity: 28
  liquid: true
- id: iced-mocha
  name: { en: Iced mocha, ru: Айс-мокко }
  per100:
    {
      kcal: 50,
      proteinGrams: 1.6,
      fatGrams: 0.9,
      carbsGrams: 8.9,
      fiberGrams: 0,
      sugarGrams: 8,
      sodiumMilligrams: 35,
    }
  source: USDA FoodData Central 2710443
  portions: { cup: 470, glass: 350 }
  art: coffee
  diet: vegetarian
  popularity: 18
  liquid: true
- id: skinny-cappuccino
  name: { en: Skinny cappuccino, ru: Капучино на обезжиренном молоке }
  aliases: { en: [skim cappuccino, nonfat cappuccino, skinny flat white, skinny cap], ru: [] }
  per100:
    {
      kcal: 19,
      proteinGrams: 1.8,
      fatGrams: 0.1,
      carbsGrams: 2.8,
      fiberGrams: 0,
      sugarGrams: 2.5,
      sodiumMilligrams: 24,
    }
  source: USDA FoodData Central 2710473
  portions: { cup: 300 }
  art: coffee
  diet: vegetarian
  popularity: 20
  liquid: true
- id: whoopie-pie
  name: { en: Whoopie pie, ru: 'Пирожное «Вупи пай»' }
  per100:
    {
      kcal: 394,
      proteinGrams: 3.6,
      fatGrams: 20.4,
      carbsGrams: 53,
      fiberGrams: 0.9,
      sugarGrams: 36.7,
      sodiumMilligrams: 316,
    }
  source: Median of 54 USDA FoodData Central branded products
  portions: { piece: 85 }
  art: cake
  diet: vegetarian
  popularity: 10
- id: pineapple-upside-down-cake
  name: { en: Pineapple upside-down cake, ru: Перевёрнутый пирог с ананасом }
  per100:
    {
      kcal: 273,
      proteinGrams: 2.4,
      fatGrams: 12.2,
      carbsGrams: 39.1,
      fiberGrams: 0.7,
      sugarGrams: 28.2,
      sodiumMilligrams: 214,
    }
  source: USDA FoodData Central 2707890
  portions: { slice: 115 }
  art: cake
  diet: vegetarian
  popularity: 10
- id: mochi-ice-cream
  name: { en: Mochi ice cream, ru: Моти с мороженым }
  aliases: { en: [little moons], ru: [] }
  per100:
    {
      kcal: 239,
      proteinGrams: 2.7,
      fatGrams: 7.1,
      carbsGrams: 42.5,
      fiberGrams: 0,
      sugarGrams: 29.1,
      sodiumMilligrams: 43,
    }
  source: Median of 102 USDA FoodData Central branded products
  portions: { piece: 35 }
  art: iceCream
  diet: vegetarian
  popularity: 14
- id: frozen-yogurt-bar
  name: { en: Frozen yogurt bar, ru: Эскимо из замороженного йогурта }
  aliases: { en: [yasso, yasso bar], ru: [] }
  per100:
    {
      kcal: 154,
      proteinGrams: 8.1,
      fatGrams: 2.1,
      carbsGrams: 25.4,
      fiberGrams: 0,
      sugarGrams: 20.1,
      sodiumMilligrams: 82,
    }
  source: Median of 38 USDA FoodData Central branded products
  portions: { piece: 65 }
  art: iceCream
  diet: vegetarian
  popularity: 12
- id: waffle-cone-empty
  name: { en: 'Waffle cone, empty', ru: 'Вафельный рожок, пустой' }
  aliases: { en: [waffle cone, sugar cone, wafer cone], ru: [] }
  per100:
    {
      kcal: 417,
      proteinGrams: 8.1,
      fatGrams: 6.9,
      carbsGrams: 79,
      fiberGrams: 3,
      sugarGrams: 6,
      sodiumMilligrams: 256,
    }
  source: USDA FoodData Central 2707931
  portions: { piece: 15 }
  art: iceCream
  diet: vegetarian
  popularity: 10
- id: gourmet-cookie-extra-large
  name: { en: 'Gourmet cookie, extra large', ru: Очень большое печенье с глазурью }
  aliases: { en: [crumbl cookie, crumbl, levain cookie], ru: [] }
  per100:
    { kcal: 440, proteinGrams: 5.2, fatGrams: 21.3, carbsGrams: 63.1, fiberGrams: 2.5, sugarGrams: 40.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-816
  portions: { piece: 160 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: peanut-butter-sandwich-cookie
  name: { en: Peanut butter sandwich cookie, ru: Печенье-сэндвич с арахисовой пастой }
  aliases: { en: [nutter butter], ru: [] }
  per100:
    {
      kcal: 478,
      proteinGrams: 8.8,
      fatGrams: 21.1,
      carbsGrams: 65.6,
      fiberGrams: 1.9,
      sugarGrams: 35.4,
      sodiumMilligrams: 368,
    }
  source: USDA FoodData Central 2707955
  portions: { piece: 14 }
  art: cookie
  diet: vegetarian
  popularity: 10
- id: bear-shaped-graham-snacks
  name: { en: Bear-shaped graham snacks, ru: Печенье-мишки }
  aliases: { en: [teddy grahams, tiny teddies], ru: [] }
  per100:
    {
      kcal: 430,
      proteinGrams: 6.7,
      fatGrams: 10.6,
      carbsGrams: 77.7,
      fiberGrams: 3.4,
      sugarGrams: 24.9,
      sodiumMilligrams: 516,
    }
  source: USDA FoodData Central 2708134
  portions: { pack: 28, serving: 30, handful: 20 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: toffee-bar-in-chocolate
  name: { en: Toffee bar in chocolate, ru: Хрустящая карамель в шоколаде }
  aliases: { en: [daim, daim bar, dime bar, heath bar, skor, skor bar], ru: [] }
  usda: '19136'
  portions: { piece: 32 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: sugar-free-syrup
  name: { en: Sugar-free syrup, ru: Сироп без сахара }
  aliases: { en: [skinny syrup, sugar free vanilla syrup, zero calorie syrup], ru: [] }
  per100: { kcal: 0, proteinGrams: 0, fatGrams: 0, carbsGrams: 0, sugarGrams: 0, sodiumMilligrams: 33 }
  source: Median of 17 USDA FoodData Central branded products
  portions: { spoon: 15, serving: 30 }
  art: honey
  diet: vegan
  popularity: 14
- id: hemp-milk
  name: { en: Hemp milk, ru: Конопляное молоко }
  per100:
    {
      kcal: 33,
      proteinGrams: 0.8,
      fatGrams: 2.1,
      carbsGrams: 2.5,
      fiberGrams: 0,
      sugarGrams: 1.2,
      sodiumMilligrams: 50,
    }
  source: Median of 11 USDA FoodData Central branded products
  portions: { glass: 250, cup: 240 }
  art: milk
  diet: vegan
  popularity: 10
  liquid: true
- id: alcohol-free-wine
  name: { en: Alcohol-free wine, ru: Безалкогольное вино }
  aliases: { en: [non alcoholic wine, nosecco], ru: [безалкогольное шампанское] }
  per100:
    {
      kcal: 6,
      proteinGrams: 0.5,
      fatGrams: 0,
      carbsGrams: 1.1,
      fiberGrams: 0,
      sugarGrams: 1.1,
      sodiumMilligrams: 7,
    }
  source: USDA FoodData Central 2710609
  portions: { glass: 150 }
  art: wine
  diet: vegan
  popularity: 10
  liquid: true
- id: mint-julep
  name: { en: Mint julep, ru: Мятный джулеп }
  aliases: { en: [sazerac], ru: [] }
  per100:
    {
      kcal: 187,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 5.8,
      fiberGrams: 0,
      sugarGrams: 5.8,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710643
  alcoholGrams: 23.4
  portions: { glass: 90 }
  art: cocktail
  diet: vegan
  popularity: 10
  liquid: true
- id: sidecar-cocktail
  name: { en: Sidecar cocktail, ru: Сайдкар }
  aliases: { en: [kamikaze shot], ru: [] }
  per100:
    {
      kcal: 187,
      proteinGrams: 0.1,
      fatGrams: 0.1,
      carbsGrams: 6.9,
      fiberGrams: 0.1,
      sugarGrams: 5.6,
      sodiumMilligrams: 5,
    }
  source: USDA FoodData Central 2710636
  alcoholGrams: 22.6
  portions: { glass: 90 }
  art: cocktail
  diet: vegan
  popularity: 8
  liquid: true
- id: jello-shot
  name: { en: Jello shot, ru: Алкогольное желе }
  per100:
    {
      kcal: 102,
      proteinGrams: 0.2,
      fatGrams: 0,
      carbsGrams: 2.8,
      fiberGrams: 0,
      sugarGrams: 2.7,
      sodiumMilligrams: 17,
    }
  source: USDA FoodData Central 2710631
  alcoholGrams: 12.8
  portions: { shot: 42 }
  art: cocktail
  diet: omni
  popularity: 8
  liquid: true
- id: canned-cocktail
  name: { en: Canned cocktail, ru: Коктейль в банке }
  aliases: { en: [cutwater, buzzball, gin in a tin, premix can], ru: [] }
  per100:
    {
      kcal: 89,
      proteinGrams: 0,
      fatGrams: 0.2,
      carbsGrams: 7.8,
      fiberGrams: 0,
      sugarGrams: 7.5,
      sodiumMilligrams: 3,
    }
  source: USDA FoodData Central 2710626
  alcoholGrams: 8
  portions: { can: 300 }
  art: cocktail
  diet: vegan
  popularity: 12
  liquid: true
- id: cinnamon-roll-giant
  name: { en: 'Cinnamon roll, giant', ru: Большая булочка с корицей и глазурью }
  aliases: { en: [cinnabon, cinnabon roll], ru: [] }
  per100:
    {
      kcal: 452,
      proteinGrams: 4.5,
      fatGrams: 26.6,
      carbsGrams: 48.6,
      fiberGrams: 1.2,
      sugarGrams: 25.7,
      sodiumMilligrams: 305,
    }
  source: USDA FoodData Central 2707668
  portions: { piece: 200 }
  art: doughnut
  diet: vegetarian
  popularity: 14
- id: ice-cream-cookie-sandwich
  name: { en: Ice cream cookie sandwich, ru: Мороженое между двумя печеньями }
  aliases: { en: [chipwich, maxibon], ru: [] }
  per100:
    {
      kcal: 317,
      proteinGrams: 4.6,
      fatGrams: 14.1,
      carbsGrams: 43.4,
      fiberGrams: 1.7,
      sugarGrams: 26.4,
      sodiumMilligrams: 232,
    }
  source: USDA FoodData Central 2705644
  portions: { piece: 100 }
  art: iceCream
  diet: vegetarian
  popularity: 12
- id: ice-cream-candy-bar
  name: { en: Ice cream candy bar, ru: Мороженое-батончик }
  aliases: { en: [snickers ice cream, mars ice cream, snickers ice cream bar, twix ice cream], ru: [] }
  per100:
    {
      kcal: 323,
      proteinGrams: 4.4,
      fatGrams: 20.2,
      carbsGrams: 30.9,
      fiberGrams: 0.6,
      sugarGrams: 30,
      sodiumMilligrams: 92,
    }
  source: USDA FoodData Central 2705640
  portions: { piece: 50 }
  art: iceCream
  diet: vegetarian
  popularity: 12
