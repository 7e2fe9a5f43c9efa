- id: chocolate-dipped-strawberries
  name: { en: Chocolate-dipped strawberries, ru: Клубника в шоколаде }
  aliases:
    {
      en: [chocolate strawberries, chocolate covered strawberries],
      ru: [малина в шоколаде, вишня в шоколаде, банан в шоколаде],
    }
  per100:
    {
      kcal: 133,
      proteinGrams: 1.4,
      fatGrams: 6.7,
      carbsGrams: 20.1,
      fiberGrams: 2.7,
      sugarGrams: 15.7,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2709295
  portions: { piece: 28, serving: 110 }
  art: strawberry
  diet: vegetarian
  popularity: 14
- id: popped-potato-chips
  name: { en: Popped potato chips, ru: Воздушные картофельные чипсы }
  aliases: { en: [popchips, pop chips, popcorners, snack a jacks], ru: [] }
  per100:
    {
      kcal: 469,
      proteinGrams: 5,
      fatGrams: 18.2,
      carbsGrams: 71.4,
      fiberGrams: 4.8,
      sugarGrams: 5,
      sodiumMilligrams: 536,
    }
  source: USDA FoodData Central 2709443
  portions: { pack: 23, serving: 28 }
  art: fries
  diet: vegetarian
  popularity: 24
- id: lentil-chips
  name: { en: Lentil chips, ru: Чечевичные чипсы }
  aliases: { en: [lentil crisps, lentil curls, hummus chips, hippeas, chickpea puffs], ru: [] }
  per100:
    {
      kcal: 448,
      proteinGrams: 14.6,
      fatGrams: 21.6,
      carbsGrams: 53.1,
      fiberGrams: 9.7,
      sugarGrams: 1.1,
      sodiumMilligrams: 410,
    }
  source: USDA FoodData Central 2707428
  portions: { pack: 23, serving: 28 }
  art: fries
  diet: vegetarian
  popularity: 16
- id: multigrain-chips
  name: { en: Multigrain chips, ru: Мультизерновые чипсы }
  aliases: { en: [sun chips, sunbites, grain waves], ru: [] }
  per100:
    {
      kcal: 491,
      proteinGrams: 8,
      fatGrams: 21.1,
      carbsGrams: 67.3,
      fiberGrams: 8.8,
      sugarGrams: 7.2,
      sodiumMilligrams: 423,
    }
  source: USDA FoodData Central 2708290
  portions: { serving: 28, pack: 28, handful: 15 }
  art: fries
  diet: vegetarian
  popularity: 24
- id: onion-ring-snacks
  name: { en: Onion ring snacks, ru: Кукурузные колечки со вкусом лука }
  aliases: { en: [funyuns], ru: [] }
  per100:
    {
      kcal: 499,
      proteinGrams: 7.7,
      fatGrams: 22.6,
      carbsGrams: 65.1,
      fiberGrams: 3.9,
      sugarGrams: 4.8,
      sodiumMilligrams: 950,
    }
  source: USDA FoodData Central 2708245
  portions: { pack: 28, serving: 28 }
  art: fries
  diet: vegetarian
  popularity: 14
- id: rolled-chili-tortilla-chips
  name: { en: Rolled chili tortilla chips, ru: Острые кукурузные трубочки }
  aliases: { en: [takis], ru: [] }
  per100:
    {
      kcal: 533,
      proteinGrams: 7.1,
      fatGrams: 28.6,
      carbsGrams: 57.1,
      fiberGrams: 3.6,
      sugarGrams: 3.6,
      sodiumMilligrams: 1088,
    }
  source: Median of 67 USDA FoodData Central branded products
  portions: { serving: 28, pack: 56, handful: 20 }
  art: fries
  diet: vegetarian
  popularity: 24
- id: veggie-straws
  name: { en: Veggie straws, ru: Овощная соломка }
  per100:
    {
      kcal: 464,
      proteinGrams: 3.6,
      fatGrams: 25,
      carbsGrams: 60.7,
      fiberGrams: 3.6,
      sugarGrams: 3.6,
      sodiumMilligrams: 893,
    }
  source: Median of 81 USDA FoodData Central branded products
  portions: { serving: 28, pack: 28, handful: 12 }
  art: fries
  diet: vegetarian
  popularity: 18
- id: roasted-seaweed-snack
  name: { en: Roasted seaweed snack, ru: Чипсы из нори }
  aliases: { en: [seaweed snacks, seaweed thins, roasted seaweed], ru: [] }
  per100:
    {
      kcal: 500,
      proteinGrams: 20,
      fatGrams: 40,
      carbsGrams: 20,
      fiberGrams: 20,
      sugarGrams: 0,
      sodiumMilligrams: 1000,
    }
  source: Median of 70 USDA FoodData Central branded products
  portions: { pack: 5 }
  art: leafyGreen
  diet: vegan
  popularity: 16
- id: key-lime-pie
  name: { en: Key lime pie, ru: Лаймовый пирог }
  aliases: { en: [lime pie], ru: [] }
  per100:
    {
      kcal: 322,
      proteinGrams: 5.8,
      fatGrams: 14.9,
      carbsGrams: 42.2,
      fiberGrams: 0.3,
      sugarGrams: 35.9,
      sodiumMilligrams: 182,
    }
  source: USDA FoodData Central 2708001
  portions: { slice: 120 }
  art: pie
  diet: vegetarian
  popularity: 20
- id: sweet-potato-pie
  name: { en: Sweet potato pie, ru: Пирог из батата }
  per100:
    {
      kcal: 269,
      proteinGrams: 5,
      fatGrams: 9.8,
      carbsGrams: 41.1,
      fiberGrams: 1.3,
      sugarGrams: 25.2,
      sodiumMilligrams: 269,
    }
  source: USDA FoodData Central 2708012
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 12
- id: cream-pie
  name: { en: Cream pie, ru: Пирог с кремом }
  aliases:
    {
      en:
        [
          banana cream pie,
          chocolate cream pie,
          coconut cream pie,
          chocolate pie,
          french silk pie,
          mississippi mud pie,
          peanut butter pie,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 291,
      proteinGrams: 2.8,
      fatGrams: 16.7,
      carbsGrams: 32.5,
      fiberGrams: 0.7,
      sugarGrams: 19.3,
      sodiumMilligrams: 167,
    }
  source: USDA FoodData Central 2708005
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 14
- id: peach-cobbler
  name: { en: Peach cobbler, ru: Персиковый коблер }
  aliases: { en: [cobbler, berry cobbler, blackberry cobbler, apple cobbler], ru: [] }
  per100:
    {
      kcal: 217,
      proteinGrams: 2.2,
      fatGrams: 8.7,
      carbsGrams: 33,
      fiberGrams: 1.7,
      sugarGrams: 16.6,
      sodiumMilligrams: 182,
    }
  source: USDA FoodData Central 2708022
  portions: { serving: 180, cup: 250 }
  art: pie
  diet: vegetarian
  popularity: 16
- id: frosted-shredded-wheat
  name: { en: Frosted shredded wheat, ru: Пшеничные подушечки в глазури }
  aliases: { en: [mini wheats, frosted mini wheats], ru: [] }
  usda: '08319'
  portions: { serving: 54, cup: 54, bowl: 65 }
  art: bowl
  diet: omni
  popularity: 22
- id: fruit-rings-cereal
  name: { en: Fruit rings cereal, ru: Фруктовые колечки }
  aliases: { en: [froot loops, fruit loops, apple jacks, trix, fruity pebbles], ru: [] }
  usda: '08030'
  portions: { serving: 39, cup: 29, bowl: 45 }
  art: bowl
  diet: vegetarian
  popularity: 22
- id: cinnamon-squares-cereal
  name: { en: Cinnamon squares cereal, ru: Хрустящие квадратики с корицей }
  aliases: { en: [cinnamon toast crunch, curiously cinnamon, golden grahams], ru: [] }
  usda: '08272'
  portions: { serving: 41, cup: 41, bowl: 55 }
  art: bowl
  diet: vegetarian
  popularity: 22
- id: sweet-corn-and-oat-cereal
  name: { en: Sweet corn and oat cereal, ru: Сладкие кукурузно-овсяные подушечки }
  aliases: { en: [cap'n crunch, captain crunch, corn pops, reese's puffs, cookie crisp], ru: [] }
  usda: '08010'
  portions: { serving: 37, cup: 36, bowl: 45 }
  art: bowl
  diet: vegetarian
  popularity: 16
- id: oat-cluster-cereal
  name: { en: Oat cluster cereal, ru: Хлопья с овсяными гранулами }
  aliases: { en: [honey bunches of oats, oat clusters, honey clusters], ru: [] }
  per100:
    {
      kcal: 392,
      proteinGrams: 7.4,
      fatGrams: 6.1,
      carbsGrams: 76.2,
      fiberGrams: 4.6,
      sugarGrams: 20.7,
      sodiumMilligrams: 428,
    }
  source: USDA FoodData Central 2708462
  portions: { serving: 41, cup: 41, bowl: 55 }
  art: bowl
  diet: vegetarian
  popularity: 22
- id: wheat-and-barley-nuggets
  name: { en: Wheat and barley nuggets, ru: Пшенично-ячменные гранулы }
  aliases: { en: [grape nuts], ru: [] }
  usda: '08038'
  portions: { serving: 58, cup: 116 }
  art: bowl
  diet: vegan
  popularity: 12
- id: rice-squares-cereal
  name: { en: Rice squares cereal, ru: Рисовые квадратики }
  aliases: { en: [chex, rice chex, corn chex, crispix], ru: [] }
  usda: '08064'
  portions: { serving: 40, cup: 27, bowl: 40 }
  art: bowl
  diet: vegan
  popularity: 14
- id: chocolate-filled-cereal
  name: { en: Chocolate-filled cereal, ru: 'Подушечки «Крейв» с шоколадом' }
  aliases: { en: [krave, krave cereal], ru: [] }
  usda: '08652'
  portions: { serving: 30, bowl: 45, cup: 41 }
  art: bowl
  diet: vegetarian
  popularity: 14
- id: multigrain-cereal
  name: { en: Multigrain cereal, ru: Мультизерновой сухой завтрак }
  aliases: { en: [nutri-grain cereal, life cereal, kashi, wheaties, oatmeal squares], ru: [] }
  per100:
    {
      kcal: 373,
      proteinGrams: 11.6,
      fatGrams: 3.6,
      carbsGrams: 74,
      fiberGrams: 14.6,
      sugarGrams: 20.1,
      sodiumMilligrams: 233,
    }
  source: USDA FoodData Central 2708465
  portions: { serving: 40, bowl: 45, cup: 40 }
  art: bowl
  diet: vegetarian
  popularity: 16
- id: cream-of-rice-dry
  name: { en: 'Cream of rice, dry', ru: 'Рисовая крупка для каши, сухая' }
  aliases: { en: [cream of rice], ru: [] }
  usda: '08100'
  portions: { serving: 45, cup: 173, spoon: 10 }
  art: rice
  diet: vegan
  popularity: 16
- id: psyllium-husk
  name: { en: Psyllium husk, ru: Шелуха подорожника (псиллиум) }
  aliases: { en: [psyllium, isabgol, metamucil], ru: [] }
  per100: { kcal: 350, proteinGrams: 0, fatGrams: 0, carbsGrams: 80, fiberGrams: 70, sodiumMilligrams: 100 }
  source: Median of 4 USDA FoodData Central branded products
  portions: { spoon: 5, teaspoon: 2 }
  art: jar
  diet: vegan
  popularity: 14
- id: dextrose
  name: { en: Dextrose, ru: Декстроза }
  aliases: { en: [glucose powder, maltodextrin, carb powder, cyclic dextrin], ru: [] }
  per100:
    {
      kcal: 375,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 93.3,
      fiberGrams: 0,
      sugarGrams: 3.6,
      sodiumMilligrams: 0,
    }
  source: Median of 3 USDA FoodData Central branded products
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegan
  popularity: 10
- id: fish-oil
  name: { en: Fish oil, ru: Рыбий жир }
  aliases: { en: [omega 3, fish oil capsule, cod liver oil, omega 3 capsule], ru: [омега-3, капсула омеги] }
  usda: '04589'
  portions: { piece: 1, teaspoon: 4.5 }
  art: jar
  diet: omni
  popularity: 14
- id: havarti
  name: { en: Havarti, ru: Сыр хаварти }
  aliases: { en: [havarti cheese], ru: [] }
  per100:
    {
      kcal: 393,
      proteinGrams: 21.4,
      fatGrams: 33.3,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 679,
    }
  source: Median of 164 USDA FoodData Central branded products
  portions: { slice: 21, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 16
- id: asiago
  name: { en: Asiago, ru: Сыр азиаго }
  aliases: { en: [asiago cheese], ru: [] }
  per100:
    {
      kcal: 393,
      proteinGrams: 25,
      fatGrams: 29.3,
      carbsGrams: 3.6,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1035.5,
    }
  source: Median of 24 USDA FoodData Central branded products
  portions: { serving: 28, spoon: 5 }
  art: cheese
  diet: vegetarian
  popularity: 10
- id: vegan-cheese
  name: { en: Vegan cheese, ru: Растительный сыр }
  aliases: { en: [dairy free cheese, plant based cheese, violife, daiya], ru: [] }
  per100:
    {
      kcal: 277,
      proteinGrams: 0,
      fatGrams: 22.5,
      carbsGrams: 23.3,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 773,
    }
  source: Median of 33 USDA FoodData Central branded products
  portions: { serving: 28, slice: 20 }
  art: cheese
  diet: vegan
  popularity: 16
- id: pimento-cheese
  name: { en: Pimento cheese, ru: Сырная намазка с перцем }
  per100:
    {
      kcal: 373,
      proteinGrams: 10.9,
      fatGrams: 35.7,
      carbsGrams: 6.7,
      fiberGrams: 0,
      sugarGrams: 1.2,
      sodiumMilligrams: 643,
    }
  source: Median of 59 USDA FoodData Central branded products
  portions: { serving: 30, spoon: 15 }
  art: cheese
  diet: vegetarian
  popularity: 10
- id: fry-sauce
  name: { en: Fry sauce, ru: Соус для фри }
  aliases:
    {
      en: [chick-fil-a sauce, cane's sauce, marie rose, marie rose sauce, big mac sauce, special sauce],
      ru: [],
    }
  per100:
    {
      kcal: 535,
      proteinGrams: 1,
      fatGrams: 56.2,
      carbsGrams: 7.3,
      fiberGrams: 0.1,
      sugarGrams: 5.7,
      sodiumMilligrams: 481,
    }
  source: USDA FoodData Central 2710176
  portions: { pack: 28, spoon: 15 }
  art: jar
  diet: vegetarian
  popularity: 20
- id: whipped-salad-dressing
  name: { en: Whipped salad dressing, ru: 'Майонезная заправка «Миракл Уип»' }
  aliases: { en: [miracle whip], ru: [] }
  per100:
    {
      kcal: 250,
      proteinGrams: 0.7,
      fatGrams: 21.6,
      carbsGrams: 14.8,
      fiberGrams: 0,
      sugarGrams: 10,
      sodiumMilligrams: 653,
    }
  source: USDA FoodData Central 2710207
  portions: { spoon: 15 }
  art: jar
  diet: vegetarian
  popularity: 14
- id: cocktail-sauce
  name: { en: Cocktail sauce, ru: Коктейльный соус }
  per100:
    {
      kcal: 128,
      proteinGrams: 1.4,
      fatGrams: 1.1,
      carbsGrams: 28.2,
      fiberGrams: 1.8,
      sugarGrams: 11.8,
      sodiumMilligrams: 1262,
    }
  source: USDA FoodData Central 2709753
  portions: { serving: 30, spoon: 17 }
  art: jar
  diet: vegetarian
  popularity: 10
- id: gochujang
  name: { en: Gochujang, ru: Паста кочуджан }
  aliases: { en: [gochujang paste], ru: [] }
  per100:
    {
      kcal: 206,
      proteinGrams: 5.6,
      fatGrams: 2.9,
      carbsGrams: 41.2,
      fiberGrams: 5,
      sugarGrams: 23.5,
      sodiumMilligrams: 2000,
    }
  source: Median of 5 USDA FoodData Central branded products
  portions: { spoon: 18, teaspoon: 6 }
  art: jar
  diet: vegan
  popularity: 14
- id: chili-crisp
  name: { en: Chili crisp, ru: Хрустящее масло чили }
  aliases: { en: [chilli oil, crispy chilli oil, chili crunch], ru: [] }
  per100:
    {
      kcal: 600,
      proteinGrams: 7.1,
      fatGrams: 56.2,
      carbsGrams: 13.6,
      fiberGrams: 0.5,
      sugarGrams: 3,
      sodiumMilligrams: 522,
    }
  source: Median of 18 USDA FoodData Central branded products
  portions: { teaspoon: 5, spoon: 14 }
  art: jar
  diet: vegan
  popularity: 14
- id: spiced-cookie-spread
  name: { en: Spiced cookie spread, ru: Паста из печенья }
  aliases: { en: [biscoff spread, speculoos butter, lotus spread, speculoos spread], ru: [] }
  per100:
    {
      kcal: 567,
      proteinGrams: 3.3,
      fatGrams: 35.1,
      carbsGrams: 56.8,
      fiberGrams: 0,
      sugarGrams: 35.1,
      sodiumMilligrams: 200,
    }
  source: Median of 27 USDA FoodData Central branded products
  portions: { spoon: 16, teaspoon: 6 }
  art: jar
  diet: vegan
  popularity: 20
- id: balsamic-glaze
  name: { en: Balsamic glaze, ru: Бальзамический крем-соус }
  aliases: { en: [balsamic reduction], ru: [] }
  per100:
    {
      kcal: 233,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 53.3,
      fiberGrams: 0,
      sugarGrams: 40,
      sodiumMilligrams: 0,
    }
  source: Median of 13 USDA FoodData Central branded products
  portions: { spoon: 18, teaspoon: 6 }
  art: jar
  diet: vegan
  popularity: 14
- id: spinach-and-artichoke-dip
  name: { en: Spinach and artichoke dip, ru: Дип из шпината и артишоков }
  aliases: { en: [spinach artichoke dip, spinach dip, artichoke dip], ru: [] }
  per100:
    {
      kcal: 329,
      proteinGrams: 4.2,
      fatGrams: 32.8,
      carbsGrams: 5.1,
      fiberGrams: 1.2,
      sugarGrams: 1.5,
      sodiumMilligrams: 620,
    }
  source: USDA FoodData Central 2705783
  portions: { serving: 60, spoon: 15 }
  art: jar
  diet: vegetarian
  popularity: 14
- id: sausage-gravy
  name: { en: Sausage gravy, ru: Белая подлива с колбасным фаршем }
  aliases: { en: [country gravy, white gravy], ru: [] }
  per100:
    {
      kcal: 180,
      proteinGrams: 6.8,
      fatGrams: 13.6,
      carbsGrams: 7.7,
      fiberGrams: 0.1,
      sugarGrams: 3.9,
      sodiumMilligrams: 421,
    }
  source: USDA FoodData Central 2706406
  portions: { serving: 120, cup: 240, spoon: 15 }
  art: jar
  diet: omni
  popularity: 12
- id: bacon-bits
  name: { en: Bacon bits, ru: Беконная крошка }
  aliases: { en: [bacon crumbles], ru: [] }
  per100:
    {
      kcal: 393,
      proteinGrams: 42.9,
      fatGrams: 25,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 2321.5,
    }
  source: Median of 24 USDA FoodData Central branded products
  portions: { spoon: 7 }
  art: bacon
  diet: omni
  popularity: 16
- id: crispy-fried-onions
  name: { en: Crispy fried onions, ru: Хрустящий жареный лук }
  aliases: { en: [crispy onions, french fried onions], ru: [] }
  per100:
    {
      kcal: 643,
      proteinGrams: 0,
      fatGrams: 50,
      carbsGrams: 42.9,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 500,
    }
  source: Median of 52 USDA FoodData Central branded products
  portions: { spoon: 7, handful: 10 }
  art: onion
  diet: vegan
  popularity: 12
- id: slider
  name: { en: Slider, ru: Мини-бургер (слайдер) }
  aliases: { en: [mini burger, beef slider, cheeseburger slider, white castle slider], ru: [] }
  per100:
    {
      kcal: 297,
      proteinGrams: 18.1,
      fatGrams: 16.4,
      carbsGrams: 17.9,
      fiberGrams: 0.6,
      sugarGrams: 2.9,
      sodiumMilligrams: 431,
    }
  source: USDA FoodData Central 2706894
  portions: { piece: 70 }
  art: burger
  diet: omni
  popularity: 16
- id: taco-salad
  name: { en: Taco salad, ru: Салат тако }
  aliases: { en: [taco bowl], ru: [] }
  per100:
    {
      kcal: 179,
      proteinGrams: 7.5,
      fatGrams: 9.3,
      carbsGrams: 16.5,
      fiberGrams: 2.9,
      sugarGrams: 1.8,
      sodiumMilligrams: 319,
    }
  source: USDA FoodData Central 2708508
  portions: { serving: 400, bowl: 400 }
  art: salad
  diet: omni
  popularity: 20
- id: frozen-dinner
  name: { en: Frozen dinner, ru: Замороженный готовый обед }
  aliases: { en: [ready meal, microwave meal, tv dinner, frozen meal], ru: [] }
  per100:
    {
      kcal: 146,
      proteinGrams: 6.8,
      fatGrams: 8.4,
      carbsGrams: 10.9,
      fiberGrams: 1.2,
      sugarGrams: 1.4,
      sodiumMilligrams: 268,
    }
  source: USDA FoodData Central 2707095
  portions: { pack: 350 }
  art: bento
  diet: omni
  popularity: 20
- id: frozen-dinner-light
  name: { en: 'Frozen dinner, light', ru: Лёгкий замороженный обед }
  aliases: { en: [lean cuisine, healthy choice meal, weight watchers meal, smart ones], ru: [] }
  per100:
    {
      kcal: 111,
      proteinGrams: 9.8,
      fatGrams: 3,
      carbsGrams: 11,
      fiberGrams: 0.8,
      sugarGrams: 1.9,
      sodiumMilligrams: 410,
    }
  source: USDA FoodData Central 2707110
  portions: { pack: 270 }
  art: bento
  diet: omni
  popularity: 16
- id: meat-feast-pizza
  name: { en: Meat feast pizza, ru: Пицца с несколькими видами мяса }
  aliases: { en: [meat lovers pizza, meat lover's pizza, meatlovers pizza, mighty meaty, meat feast], ru: [] }
  per100:
    {
      kcal: 274,
      proteinGrams: 13.8,
      fatGrams: 12.4,
      carbsGrams: 26.6,
      fiberGrams: 1.8,
      sugarGrams: 2.9,
      sodiumMilligrams: 571,
    }
  source: USDA FoodData Central 2708658
  portions: { slice: 125 }
  art: pizza
  diet: omni
  popularity: 24
- id: stuffed-crust-pizza
  name: { en: Stuffed-crust pizza, ru: Пицца с сырным бортиком }
  aliases: { en: [cheese burst pizza], ru: [] }
  per100:
    {
      kcal: 296,
      proteinGrams: 12.9,
      fatGrams: 15,
      carbsGrams: 27.2,
      fiberGrams: 1.5,
      sugarGrams: 2.6,
      sodiumMilligrams: 709,
    }
  source: USDA FoodData Central 2708642
  portions: { slice: 140 }
  art: pizza
  diet: omni
  popularity: 18
- id: deep-dish-pizza
  name: { en: Deep-dish pizza, ru: Пицца на толстом тесте }
  aliases: { en: [deep pan pizza, pan pizza, chicago pizza, detroit pizza, thick crust pizza], ru: [] }
  per100:
    {
      kcal: 287,
      proteinGrams: 11.5,
      fatGrams: 12.6,
      carbsGrams: 31.8,
      fiberGrams: 2.2,
      sugarGrams: 2.9,
      sodiumMilligrams: 620,
    }
  source: USDA FoodData Central 2708641
  portions: { slice: 140 }
  art: pizza
  diet: omni
  popularity: 18
- id: white-pizza
  name: { en: White pizza, ru: Белая пицца }
  aliases: { en: [garlic pizza, garlic pizza bread], ru: [] }
  per100:
    {
      kcal: 285,
      proteinGrams: 12.4,
      fatGrams: 13.7,
      carbsGrams: 27.6,
      fiberGrams: 1.1,
      sugarGrams: 3,
      sodiumMilligrams: 521,
    }
  source: USDA FoodData Central 2708676
  portions: { slice: 100 }
  art: pizza
  diet: vegetarian
  popularity: 12
- id: tater-tots
  name: { en: Tater tots, ru: 'Картофельные крокеты «Тейтер тотс»' }
  aliases: { en: [tots, potato gems, potato tots, hash brown bites], ru: [] }
  per100:
    {
      kcal: 237,
      proteinGrams: 1.9,
      fatGrams: 15.5,
      carbsGrams: 24.4,
      fiberGrams: 2.3,
      sugarGrams: 0.3,
      sodiumMilligrams: 421,
    }
  source: USDA FoodData Central 2709511
  portions: { serving: 110, piece: 9, cup: 130 }
  art: fries
  diet: vegan
  popularity: 24
- id: cheese-fries
  name: { en: Cheese fries, ru: Картофель фри с сыром }
  aliases:
    { en: [cheesy chips, cheesy fries, chips and cheese, loaded fries, dirty fries, animal fries], ru: [] }
  per100:
    {
      kcal: 260,
      proteinGrams: 3.3,
      fatGrams: 14.2,
      carbsGrams: 29.8,
      fiberGrams: 2.6,
      sugarGrams: 0.3,
      sodiumMilligrams: 365,
    }
  source: USDA FoodData Central 2709469
  portions: { serving: 280 }
  art: fries
  diet: vegetarian
  popularity: 24
- id: chili-cheese-fries
  name: { en: Chili cheese fries, ru: Картофель фри с чили и сыром }
  aliases: { en: [chili fries], ru: [] }
  per100:
    {
      kcal: 221,
      proteinGrams: 4.7,
      fatGrams: 11.4,
      carbsGrams: 24.9,
      fiberGrams: 2.7,
      sugarGrams: 0.6,
      sodiumMilligrams: 363,
    }
  source: USDA FoodData Central 2709470
  portions: { serving: 320 }
  art: fries
  diet: omni
  popularity: 12
- id: glazed-carrots
  name: { en: Glazed carrots, ru: Глазированная морковь }
  aliases: { en: [honey glazed carrots, honey roast carrots], ru: [] }
  per100:
    {
      kcal: 97,
      proteinGrams: 0.9,
      fatGrams: 2.8,
      carbsGrams: 17.3,
      fiberGrams: 2.9,
      sugarGrams: 12.1,
      sodiumMilligrams: 214,
    }
  source: USDA FoodData Central 2709677
  portions: { serving: 100, cup: 160 }
  art: carrot
  diet: vegetarian
  popularity: 16
- id: stuffed-mushrooms
  name: { en: Stuffed mushrooms, ru: Фаршированные шампиньоны }
  aliases: { en: [], ru: [грибы фаршированные, шампиньоны с сыром] }
  per100:
    {
      kcal: 288,
      proteinGrams: 10.7,
      fatGrams: 15,
      carbsGrams: 27.7,
      fiberGrams: 3,
      sugarGrams: 4,
      sodiumMilligrams: 638,
    }
  source: USDA FoodData Central 2710052
  portions: { serving: 100, piece: 24 }
  art: mushroom
  diet: vegetarian
  popularity: 12
- id: jalapeno-poppers
  name: { en: Jalapeño poppers, ru: Халапеньо с сыром в панировке }
  aliases: { en: [jalapeno popper, chilli cheese bites], ru: [] }
  per100:
    {
      kcal: 241,
      proteinGrams: 8.8,
      fatGrams: 15.9,
      carbsGrams: 16.5,
      fiberGrams: 2.5,
      sugarGrams: 3.7,
      sodiumMilligrams: 444,
    }
  source: USDA FoodData Central 2710045
  portions: { serving: 120, piece: 25 }
  art: chili
  diet: vegetarian
  popularity: 14
- id: chicken-salad-sandwich
  name: { en: Chicken salad sandwich, ru: Сэндвич с куриным салатом }
  aliases:
    {
      en:
        [
          chicken mayo sandwich,
          chicken and sweetcorn sandwich,
          coronation chicken sandwich,
          chicken and avocado sandwich,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 246,
      proteinGrams: 12.4,
      fatGrams: 13.7,
      carbsGrams: 18.3,
      fiberGrams: 1,
      sugarGrams: 3.2,
      sodiumMilligrams: 473,
    }
  source: USDA FoodData Central 2706990
  portions: { piece: 175 }
  art: sandwich
  diet: omni
  popularity: 28
- id: salami-sandwich
  name: { en: Salami sandwich, ru: Сэндвич с салями }
  aliases: { en: [bologna sandwich, pepperoni sandwich], ru: [] }
  per100:
    {
      kcal: 321,
      proteinGrams: 15.1,
      fatGrams: 17.1,
      carbsGrams: 25.8,
      fiberGrams: 1.2,
      sugarGrams: 2.9,
      sodiumMilligrams: 1080,
    }
  source: USDA FoodData Central 2707046
  portions: { piece: 120 }
  art: sandwich
  diet: omni
  popularity: 16
- id: steak-sandwich
  name: { en: Steak sandwich, ru: Сэндвич со стейком }
  aliases: { en: [steak baguette, brisket sandwich, steak ciabatta], ru: [] }
  per100:
    {
      kcal: 249,
      proteinGrams: 17.9,
      fatGrams: 8.1,
      carbsGrams: 25.4,
      fiberGrams: 1.2,
      sugarGrams: 2.8,
      sodiumMilligrams: 411,
    }
  source: USDA FoodData Central 2706958
  portions: { piece: 240 }
  art: sandwich
  diet: omni
  popularity: 20
- id: french-dip-sandwich
  name: { en: French dip sandwich, ru: Сэндвич с ростбифом и бульоном }
  aliases: { en: [french dip, italian beef sandwich, beef dip], ru: [] }
  per100:
    {
      kcal: 184,
      proteinGrams: 13.2,
      fatGrams: 3.5,
      carbsGrams: 24.5,
      fiberGrams: 1.1,
      sugarGrams: 2.8,
      sodiumMilligrams: 631,
    }
  source: USDA FoodData Central 2706957
  portions: { piece: 300 }
  art: sandwich
  diet: omni
  popularity: 12
- id: cuban-sandwich
  name: { en: Cuban sandwich, ru: Кубинский сэндвич }
  aliases: { en: [cubano], ru: [] }
  per100:
    {
      kcal: 228,
      proteinGrams: 15.9,
      fatGrams: 10.7,
      carbsGrams: 16.3,
      fiberGrams: 0.8,
      sugarGrams: 2.5,
      sodiumMilligrams: 553,
    }
  source: USDA FoodData Central 2706973
  portions: { piece: 280 }
  art: sandwich
  diet: omni
  popularity: 12
- id: po-boy
  name: { en: Po' boy, ru: 'Сэндвич «По-бой» с морепродуктами' }
  aliases: { en: [shrimp po boy, poboy], ru: [] }
  per100:
    {
      kcal: 234,
      proteinGrams: 11.3,
      fatGrams: 9.8,
      carbsGrams: 24.7,
      fiberGrams: 1.1,
      sugarGrams: 1.9,
      sodiumMilligrams: 439,
    }
  source: USDA FoodData Central 2707024
  portions: { piece: 300 }
  art: sandwich
  diet: omni
  popularity: 10
- id: fried-chicken-wrap
  name: { en: Fried chicken wrap, ru: Ролл с жареной курицей в панировке }
  aliases:
    {
      en:
        [
          buffalo chicken wrap,
          twister wrap,
          kfc twister,
          southern fried chicken wrap,
          sweet chilli chicken wrap,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 299,
      proteinGrams: 12.7,
      fatGrams: 16.7,
      carbsGrams: 24.4,
      fiberGrams: 2,
      sugarGrams: 1.9,
      sodiumMilligrams: 694,
    }
  source: USDA FoodData Central 2707016
  portions: { piece: 200 }
  art: burrito
  diet: omni
  popularity: 20
- id: plant-based-burger-patty
  name: { en: Plant-based burger patty, ru: Растительная котлета для бургера }
  aliases: { en: [beyond patty, impossible patty, beyond meat, impossible meat], ru: [] }
  per100:
    {
      kcal: 204,
      proteinGrams: 17.2,
      fatGrams: 11.9,
      carbsGrams: 7.1,
      fiberGrams: 3.1,
      sugarGrams: 0.5,
      sodiumMilligrams: 336,
    }
  source: Median of 2 USDA FoodData Central branded products
  portions: { piece: 113 }
  art: steak
  diet: vegan
  popularity: 16
- id: steak-burrito
  name: { en: Steak burrito, ru: Буррито со стейком }
  aliases:
    {
      en:
        [
          chipotle burrito,
          carne asada burrito,
          carnitas burrito,
          barbacoa burrito,
          california burrito,
          pork burrito,
          mission burrito,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 225,
      proteinGrams: 10.8,
      fatGrams: 8.3,
      carbsGrams: 26.1,
      fiberGrams: 2,
      sugarGrams: 1.6,
      sodiumMilligrams: 465,
    }
  source: USDA FoodData Central 2708538
  portions: { piece: 430 }
  art: burrito
  diet: omni
  popularity: 24
- id: vegetable-burrito
  name: { en: Vegetable burrito, ru: Буррито с овощами и рисом }
  aliases: { en: [bean and rice burrito, vegetarian burrito, sofritas burrito], ru: [] }
  per100:
    {
      kcal: 202,
      proteinGrams: 6.9,
      fatGrams: 4.9,
      carbsGrams: 32.2,
      fiberGrams: 3.2,
      sugarGrams: 1.6,
      sodiumMilligrams: 430,
    }
  source: USDA FoodData Central 2708549
  portions: { piece: 380 }
  art: burrito
  diet: vegetarian
  popularity: 18
- id: breakfast-taco
  name: { en: Breakfast taco, ru: Тако с яйцом и беконом }
  aliases: { en: [egg taco, bacon and egg taco], ru: [] }
  per100:
    {
      kcal: 260,
      proteinGrams: 12.1,
      fatGrams: 14.8,
      carbsGrams: 19.1,
      fiberGrams: 1.3,
      sugarGrams: 1.7,
      sodiumMilligrams: 534,
    }
  source: USDA FoodData Central 2707345
  portions: { piece: 110 }
  art: taco
  diet: omni
  popularity: 16
- id: egg-bites
  name: { en: Egg bites, ru: Яичные маффины }
  aliases: { en: [sous vide egg bites, starbucks egg bites, egg cups, egg white bites], ru: [] }
  per100:
    {
      kcal: 208,
      proteinGrams: 13.1,
      fatGrams: 14.2,
      carbsGrams: 4.5,
      fiberGrams: 0,
      sugarGrams: 1.3,
      sodiumMilligrams: 404,
    }
  source: Median of 81 USDA FoodData Central branded products
  portions: { serving: 130, piece: 65 }
  art: egg
  diet: omni
  popularity: 22
- id: breakfast-casserole
  name: { en: Breakfast casserole, ru: Яичная запеканка с колбасой }
  aliases: { en: [egg casserole, egg bake], ru: [] }
  per100:
    {
      kcal: 175,
      proteinGrams: 11.4,
      fatGrams: 9.8,
      carbsGrams: 10.2,
      fiberGrams: 0.4,
      sugarGrams: 2.8,
      sodiumMilligrams: 420,
    }
  source: USDA FoodData Central 2707192
  portions: { serving: 200 }
  art: panDish
  diet: omni
  popularity: 14
- id: biscuits-and-gravy
  name: { en: Biscuits and gravy, ru: Булочки с мясной подливой }
  aliases: { en: [biscuits with gravy, biscuits and sausage gravy], ru: [] }
  per100:
    {
      kcal: 224,
      proteinGrams: 6.2,
      fatGrams: 14.7,
      carbsGrams: 17,
      fiberGrams: 0.8,
      sugarGrams: 3.9,
      sodiumMilligrams: 451,
    }
  source: USDA FoodData Central 2708744
  portions: { serving: 280 }
  art: panDish
  diet: omni
  popularity: 18
- id: corned-beef-hash
  name: { en: Corned beef hash, ru: Хаш из солонины с картофелем }
  per100:
    {
      kcal: 164,
      proteinGrams: 8.7,
      fatGrams: 10.2,
      carbsGrams: 9.3,
      fiberGrams: 1.1,
      sugarGrams: 0.3,
      sodiumMilligrams: 412,
    }
  source: USDA FoodData Central 2706477
  portions: { serving: 235, cup: 235, can: 425 }
  art: panDish
  diet: omni
  popularity: 14
- id: chicken-and-dumplings
  name: { en: Chicken and dumplings, ru: Курица с клёцками }
  aliases: { en: [chicken n dumplings], ru: [] }
  per100:
    {
      kcal: 144,
      proteinGrams: 15.7,
      fatGrams: 5.5,
      carbsGrams: 8,
      fiberGrams: 0.3,
      sugarGrams: 0.5,
      sodiumMilligrams: 488,
    }
  source: USDA FoodData Central 2706543
  portions: { bowl: 350, cup: 245 }
  art: stew
  diet: omni
  popularity: 16
- id: chicken-cacciatore
  name: { en: Chicken cacciatore, ru: Курица каччаторе }
  aliases: { en: [chicken chasseur], ru: [] }
  per100:
    {
      kcal: 174,
      proteinGrams: 13.2,
      fatGrams: 10.6,
      carbsGrams: 6.9,
      fiberGrams: 1.1,
      sugarGrams: 1.6,
      sodiumMilligrams: 664,
    }
  source: USDA FoodData Central 2706421
  portions: { serving: 260 }
  art: poultry
  diet: omni
  popularity: 14
- id: chicken-cordon-bleu
  name: { en: Chicken cordon bleu, ru: Куриный кордон блю }
  aliases: { en: [cordon bleu], ru: [кордон блю, кордон-блю] }
  per100:
    {
      kcal: 210,
      proteinGrams: 22.6,
      fatGrams: 9.2,
      carbsGrams: 9.3,
      fiberGrams: 0.6,
      sugarGrams: 0.6,
      sodiumMilligrams: 589,
    }
  source: USDA FoodData Central 2706441
  portions: { piece: 200 }
  art: poultry
  diet: omni
  popularity: 14
- id: barbecue-chicken
  name: { en: Barbecue chicken, ru: Курица барбекю }
  aliases: { en: [bbq chicken breast, honey bbq chicken, pulled chicken], ru: [] }
  per100:
    {
      kcal: 167,
      proteinGrams: 19,
      fatGrams: 4.6,
      carbsGrams: 12.2,
      fiberGrams: 0.3,
      sugarGrams: 10,
      sodiumMilligrams: 550,
    }
  source: USDA FoodData Central 2706434
  portions: { serving: 170, piece: 170 }
  art: poultry
  diet: omni
  popularity: 26
- id: boneless-wings
  name: { en: Boneless wings, ru: Куриные кусочки в остром соусе }
  aliases:
    { en: [boneless chicken wings, boneless buffalo wings, buffalo chicken, buffalo chicken bites], ru: [] }
  per100:
    {
      kcal: 282,
      proteinGrams: 12.4,
      fatGrams: 16.9,
      carbsGrams: 20,
      fiberGrams: 0.9,
      sugarGrams: 5.7,
      sodiumMilligrams: 877,
    }
  source: USDA FoodData Central 2706079
  portions: { serving: 200, piece: 28 }
  art: poultry
  diet: omni
  popularity: 22
- id: salisbury-steak
  name: { en: Salisbury steak, ru: Рубленый бифштекс с подливой }
  aliases: { en: [hamburger steak], ru: [] }
  per100:
    {
      kcal: 149,
      proteinGrams: 7,
      fatGrams: 10.5,
      carbsGrams: 6.8,
      fiberGrams: 1,
      sugarGrams: 0.3,
      sodiumMilligrams: 509,
    }
  source: USDA FoodData Central 2706380
  portions: { serving: 220 }
  art: steak
  diet: omni
  popularity: 12
- id: swedish-meatballs
  name: { en: Swedish meatballs, ru: Шведские фрикадельки в соусе }
  aliases: { en: [ikea meatballs], ru: [] }
  per100:
    {
      kcal: 170,
      proteinGrams: 12.5,
      fatGrams: 10.3,
      carbsGrams: 6.3,
      fiberGrams: 0.2,
      sugarGrams: 2.5,
      sodiumMilligrams: 537,
    }
  source: USDA FoodData Central 2706384
  portions: { serving: 240, piece: 30 }
  art: meatOnBone
  diet: omni
  popularity: 16
- id: turkey-meatballs
  name: { en: Turkey meatballs, ru: Фрикадельки из индейки }
  per100:
    {
      kcal: 176,
      proteinGrams: 16.5,
      fatGrams: 10.6,
      carbsGrams: 7.1,
      fiberGrams: 1.2,
      sugarGrams: 1.2,
      sodiumMilligrams: 553,
    }
  source: Median of 51 USDA FoodData Central branded products
  portions: { serving: 140, piece: 28 }
  art: meatOnBone
  diet: omni
  popularity: 22
- id: sausage-and-peppers
  name: { en: Sausage and peppers, ru: Колбаски с перцем и луком }
  per100:
    {
      kcal: 247,
      proteinGrams: 14,
      fatGrams: 19.9,
      carbsGrams: 3.3,
      fiberGrams: 0.3,
      sugarGrams: 1.9,
      sodiumMilligrams: 551,
    }
  source: USDA FoodData Central 2706776
  portions: { serving: 220 }
  art: hotDog
  diet: omni
  popularity: 12
- id: sausage-patty
  name: { en: Sausage patty, ru: Колбасная котлета }
  aliases: { en: [lorne sausage, square sausage, breakfast sausage patty], ru: [] }
  per100:
    {
      kcal: 325,
      proteinGrams: 18.5,
      fatGrams: 27.2,
      carbsGrams: 1.4,
      fiberGrams: 0,
      sugarGrams: 1.1,
      sodiumMilligrams: 814,
    }
  source: USDA FoodData Central 2706191
  portions: { piece: 45, slice: 55 }
  art: steak
  diet: omni
  popularity: 22
- id: prime-rib
  name: { en: Prime rib, ru: Ростбиф из толстого края }
  aliases: { en: [rib roast, standing rib roast], ru: [] }
  usda: '13826'
  portions: { serving: 225, slice: 170 }
  art: steak
  diet: omni
  popularity: 16
- id: jambalaya
  name: { en: Jambalaya, ru: Джамбалайя }
  aliases: { en: [dirty rice], ru: [] }
  per100:
    {
      kcal: 161,
      proteinGrams: 13.8,
      fatGrams: 8,
      carbsGrams: 8.7,
      fiberGrams: 0.7,
      sugarGrams: 0.9,
      sodiumMilligrams: 379,
    }
  source: USDA FoodData Central 2706727
  portions: { serving: 350, bowl: 350, cup: 245 }
  art: rice
  diet: omni
  popularity: 18
- id: gumbo
  name: { en: Gumbo, ru: Гамбо }
  aliases: { en: [chicken gumbo, seafood gumbo, chicken and sausage gumbo, etouffee], ru: [] }
  per100:
    {
      kcal: 89,
      proteinGrams: 8.2,
      fatGrams: 3.4,
      carbsGrams: 6.5,
      fiberGrams: 0.9,
      sugarGrams: 1.7,
      sodiumMilligrams: 400,
    }
  source: USDA FoodData Central 2706726
  portions: { bowl: 380, cup: 245 }
  art: stew
  diet: omni
  popularity: 16
- id: vegetarian-chili
  name: { en: Vegetarian chili, ru: Вегетарианское чили }
  aliases: { en: [veggie chili, bean chili, three bean chili, vegan chili, chili sin carne], ru: [] }
  per100:
    {
      kcal: 119,
      proteinGrams: 6.3,
      fatGrams: 2.4,
      carbsGrams: 18.9,
      fiberGrams: 6,
      sugarGrams: 1.6,
      sodiumMilligrams: 316,
    }
  source: USDA FoodData Central 2707411
  portions: { bowl: 300, cup: 255 }
  art: stew
  diet: vegan
  popularity: 22
- id: white-chicken-chili
  name: { en: White chicken chili, ru: Белое чили с курицей }
  aliases: { en: [white chili], ru: [] }
  per100:
    {
      kcal: 95,
      proteinGrams: 9.9,
      fatGrams: 1.9,
      carbsGrams: 9.7,
      fiberGrams: 2.4,
      sugarGrams: 1,
      sodiumMilligrams: 324,
    }
  source: USDA FoodData Central 2706427
  portions: { bowl: 300, cup: 255 }
  art: stew
  diet: omni
  popularity: 16
- id: cheeseburger-macaroni
  name: { en: Cheeseburger macaroni, ru: Макароны с фаршем и сыром }
  aliases: { en: [hamburger helper, chili mac, beefaroni], ru: [] }
  per100:
    {
      kcal: 144,
      proteinGrams: 8.2,
      fatGrams: 7.6,
      carbsGrams: 10.3,
      fiberGrams: 0.3,
      sugarGrams: 2.3,
      sodiumMilligrams: 284,
    }
  source: USDA FoodData Central 2708819
  portions: { serving: 300, cup: 245 }
  art: pasta
  diet: omni
  popularity: 16
- id: boxed-macaroni-and-cheese
  name: { en: Boxed macaroni and cheese, ru: Макароны с сыром из пачки }
  aliases: { en: [kraft dinner, kraft mac and cheese, easy mac, annie's mac and cheese], ru: [] }
  per100:
    {
      kcal: 179,
      proteinGrams: 4.6,
      fatGrams: 8,
      carbsGrams: 22.2,
      fiberGrams: 1,
      sugarGrams: 3.5,
      sodiumMilligrams: 161,
    }
  source: USDA FoodData Central 2708813
  portions: { serving: 220, cup: 200, bowl: 300 }
  art: pasta
  diet: vegetarian
  popularity: 22
- id: stuffed-pasta-shells
  name: { en: Stuffed pasta shells, ru: Фаршированные ракушки }
  aliases: { en: [stuffed shells], ru: [] }
  per100:
    {
      kcal: 146,
      proteinGrams: 7,
      fatGrams: 5.8,
      carbsGrams: 16.9,
      fiberGrams: 0.9,
      sugarGrams: 1.8,
      sodiumMilligrams: 422,
    }
  source: USDA FoodData Central 2708780
  portions: { serving: 300, piece: 85 }
  art: pasta
  diet: vegetarian
  popularity: 12
- id: seasoned-rice-mix
  name: { en: Seasoned rice mix, ru: Рис со специями из пакета }
  aliases:
    {
      en:
        [
          rice-a-roni,
          savoury rice,
          spicy rice,
          nando's spicy rice,
          yellow rice,
          cilantro lime rice,
          lime rice,
          golden vegetable rice,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 137,
      proteinGrams: 3.3,
      fatGrams: 3,
      carbsGrams: 24.1,
      fiberGrams: 0.4,
      sugarGrams: 0.5,
      sodiumMilligrams: 414,
    }
  source: USDA FoodData Central 2709077
  portions: { serving: 170, cup: 200, pack: 250 }
  art: rice
  diet: vegetarian
  popularity: 22
- id: broccoli-salad
  name: { en: Broccoli salad, ru: Салат из брокколи с беконом }
  per100:
    {
      kcal: 270,
      proteinGrams: 5.8,
      fatGrams: 22.8,
      carbsGrams: 10.4,
      fiberGrams: 1.6,
      sugarGrams: 6.4,
      sodiumMilligrams: 340,
    }
  source: USDA FoodData Central 2709812
  portions: { serving: 120, cup: 150 }
  art: salad
  diet: omni
  popularity: 14
- id: seafood-bisque
  name: { en: Seafood bisque, ru: Биск из морепродуктов }
  aliases: { en: [lobster bisque, crab bisque, shrimp bisque, bisque], ru: [] }
  per100:
    {
      kcal: 75,
      proteinGrams: 2.3,
      fatGrams: 4.8,
      carbsGrams: 5.9,
      fiberGrams: 0.9,
      sugarGrams: 1.9,
      sodiumMilligrams: 239,
    }
  source: USDA FoodData Central 2707140
  portions: { bowl: 300, cup: 245 }
  art: stew
  diet: omni
  popularity: 12
- id: corn-chowder
  name: { en: Corn chowder, ru: Кукурузный чаудер }
  aliases: { en: [sweetcorn chowder, loaded potato soup, baked potato soup], ru: [] }
  per100:
    {
      kcal: 109,
      proteinGrams: 3.8,
      fatGrams: 6.4,
      carbsGrams: 8.8,
      fiberGrams: 1,
      sugarGrams: 0.9,
      sodiumMilligrams: 246,
    }
  source: USDA FoodData Central 2709557
  portions: { bowl: 300, cup: 245 }
  art: stew
  diet: omni
  popularity: 14
- id: egg-drop-soup
  name: { en: Egg drop soup, ru: Китайский яичный суп }
  per100:
    {
      kcal: 27,
      proteinGrams: 1.2,
      fatGrams: 0.6,
      carbsGrams: 4.3,
      fiberGrams: 0.4,
      sugarGrams: 0.1,
      sodiumMilligrams: 370,
    }
  source: USDA FoodData Central 2707282
  portions: { bowl: 300, cup: 245 }
  art: stew
  diet: omni
  popularity: 14
- id: hot-and-sour-soup
  name: { en: Hot and sour soup, ru: Кисло-острый суп }
  aliases: { en: [manchow soup], ru: [] }
  per100:
    {
      kcal: 39,
      proteinGrams: 2.6,
      fatGrams: 1.2,
      carbsGrams: 4.3,
      fiberGrams: 0.5,
      sugarGrams: 0.4,
      sodiumMilligrams: 376,
    }
  source: USDA FoodData Central 2707136
  portions: { bowl: 300, cup: 245 }
  art: stew
  diet: omni
  popularity: 16
- id: matzo-ball-soup
  name: { en: Matzo ball soup, ru: Суп с клёцками из мацы }
  per100:
    {
      kcal: 73,
      proteinGrams: 3.1,
      fatGrams: 2,
      carbsGrams: 10.7,
      fiberGrams: 0.9,
      sugarGrams: 1.1,
      sodiumMilligrams: 264,
    }
  source: USDA FoodData Central 2709151
  portions: { bowl: 350, cup: 245 }
  art: stew
  diet: omni
  popularity: 10
- id: italian-wedding-soup
  name: { en: Italian wedding soup, ru: Итальянский свадебный суп }
  aliases: { en: [wedding soup], ru: [] }
  per100:
    {
      kcal: 66,
      proteinGrams: 3.6,
      fatGrams: 2.4,
      carbsGrams: 7.4,
      fiberGrams: 0.9,
      sugarGrams: 0.7,
      sodiumMilligrams: 239,
    }
  source: USDA FoodData Central 2707130
  portions: { bowl: 300, cup: 245 }
  art: stew
  diet: omni
  popularity: 12
- id: lemon-chicken-chinese
  name: { en: 'Lemon chicken, Chinese', ru: Курица в лимонном соусе }
  aliases: { en: [lemon chicken, honey chicken, honey garlic chicken, honey sesame chicken], ru: [] }
  per100:
    {
      kcal: 262,
      proteinGrams: 14.5,
      fatGrams: 12.7,
      carbsGrams: 22.5,
      fiberGrams: 0.8,
      sugarGrams: 13.6,
      sodiumMilligrams: 553,
    }
  source: USDA FoodData Central 2706443
  portions: { serving: 250 }
  art: takeout
  diet: omni
  popularity: 18
- id: cashew-chicken
  name: { en: Cashew chicken, ru: Курица с кешью }
  aliases: { en: [chicken and cashew nuts, chicken with cashew nuts, almond chicken], ru: [] }
  per100: { kcal: 160, proteinGrams: 18.4, fatGrams: 7, carbsGrams: 5.7, fiberGrams: 0.9, sugarGrams: 2.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-569
  portions: { serving: 300 }
  art: takeout
  diet: omni
  popularity: 18
- id: mongolian-beef
  name: { en: Mongolian beef, ru: Говядина по-монгольски }
  aliases: { en: [mongolian lamb, teriyaki beef], ru: [] }
  per100:
    {
      kcal: 187,
      proteinGrams: 15.9,
      fatGrams: 12.4,
      carbsGrams: 3.4,
      fiberGrams: 0.5,
      sugarGrams: 1.1,
      sodiumMilligrams: 333,
    }
  source: USDA FoodData Central 2706386
  portions: { serving: 250 }
  art: takeout
  diet: omni
  popularity: 18
- id: korean-fried-chicken
  name: { en: Korean fried chicken, ru: Жареная курица по-корейски }
  aliases: { en: [korean chicken wings, yangnyeom chicken], ru: [] }
  per100:
    {
      kcal: 276,
      proteinGrams: 16.9,
      fatGrams: 17.4,
      carbsGrams: 13.1,
      fiberGrams: 0.2,
      sugarGrams: 7.5,
      sodiumMilligrams: 761,
    }
  source: USDA FoodData Central 2706071
  portions: { serving: 250 }
  art: poultry
  diet: omni
  popularity: 16
- id: crab-rangoon
  name: { en: Crab rangoon, ru: Вонтоны с крабом и сливочным сыром }
  aliases: { en: [cream cheese wonton, fried wonton], ru: [] }
  per100:
    {
      kcal: 314,
      proteinGrams: 9.4,
      fatGrams: 15.1,
      carbsGrams: 35.1,
      fiberGrams: 1.2,
      sugarGrams: 3.5,
      sodiumMilligrams: 840,
    }
  source: USDA FoodData Central 2708707
  portions: { serving: 100, piece: 25 }
  art: dumpling
  diet: omni
  popularity: 14
- id: egg-foo-young
  name: { en: Egg foo young, ru: Омлет фу юнг }
  aliases: { en: [egg foo yung, foo yung], ru: [] }
  per100:
    {
      kcal: 125,
      proteinGrams: 11.7,
      fatGrams: 6.2,
      carbsGrams: 5.2,
      fiberGrams: 0.3,
      sugarGrams: 3.1,
      sodiumMilligrams: 340,
    }
  source: USDA FoodData Central 2707193
  portions: { serving: 260 }
  art: takeout
  diet: omni
  popularity: 10
- id: coconut-shrimp
  name: { en: Coconut shrimp, ru: Креветки в кокосовой панировке }
  aliases: { en: [bang bang shrimp], ru: [] }
  per100:
    {
      kcal: 260,
      proteinGrams: 8.2,
      fatGrams: 15,
      carbsGrams: 23.6,
      fiberGrams: 1.8,
      sugarGrams: 4.7,
      sodiumMilligrams: 484,
    }
  source: Median of 23 USDA FoodData Central branded products
  portions: { serving: 130, piece: 22 }
  art: friedShrimp
  diet: omni
  popularity: 14
- id: arctic-char
  name: { en: Arctic char, ru: Арктический голец }
  aliases: { en: [char fillet], ru: [] }
  usda: '15241'
  portions: { serving: 150, piece: 150 }
  art: fish
  diet: omni
  popularity: 10
- id: monkfish
  name: { en: Monkfish, ru: Морской чёрт }
  usda: '15203'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 10
- id: cheesy-mashed-potatoes
  name: { en: Cheesy mashed potatoes, ru: Картофельное пюре с сыром }
  aliases: { en: [cheesy mash, loaded mash, loaded mashed potatoes], ru: [] }
  per100:
    {
      kcal: 138,
      proteinGrams: 4.3,
      fatGrams: 8.1,
      carbsGrams: 12.1,
      fiberGrams: 1.7,
      sugarGrams: 1.6,
      sodiumMilligrams: 336,
    }
  source: USDA FoodData Central 2709508
  portions: { serving: 200, cup: 250 }
  art: potato
  diet: vegetarian
  popularity: 16
- id: hash-brown-casserole
  name: { en: Hash brown casserole, ru: Картофельная запеканка с сыром и сметаной }
  aliases: { en: [funeral potatoes, cheesy potatoes, potato bake], ru: [] }
  per100:
    {
      kcal: 206,
      proteinGrams: 6.7,
      fatGrams: 14.3,
      carbsGrams: 13,
      fiberGrams: 0.7,
      sugarGrams: 2,
      sodiumMilligrams: 408,
    }
  source: USDA FoodData Central 2709449
  portions: { serving: 180, cup: 245 }
  art: potato
  diet: vegetarian
  popularity: 14
- id: chicken-noodle-casserole
  name: { en: Chicken noodle casserole, ru: Запеканка из курицы с лапшой }
  aliases:
    {
      en:
        [
          chicken tetrazzini,
          turkey tetrazzini,
          chicken spaghetti,
          king ranch casserole,
          chicken pasta bake,
          chicken and noodles,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 146,
      proteinGrams: 8.9,
      fatGrams: 6.2,
      carbsGrams: 13.6,
      fiberGrams: 0.6,
      sugarGrams: 0.2,
      sodiumMilligrams: 341,
    }
  source: USDA FoodData Central 2706533
  portions: { serving: 320, cup: 225 }
  art: pasta
  diet: omni
  popularity: 20
- id: chicken-and-rice-casserole
  name: { en: Chicken and rice casserole, ru: Запеканка из курицы с рисом }
  aliases: { en: [chicken broccoli rice casserole, chicken rice bake], ru: [] }
  per100:
    {
      kcal: 136,
      proteinGrams: 8.1,
      fatGrams: 5.9,
      carbsGrams: 12.8,
      fiberGrams: 0.5,
      sugarGrams: 2,
      sodiumMilligrams: 380,
    }
  source: USDA FoodData Central 2706539
  portions: { serving: 320, cup: 250 }
  art: rice
  diet: omni
  popularity: 14
- id: broccoli-and-rice-casserole
  name: { en: Broccoli and rice casserole, ru: Запеканка из брокколи с рисом }
  aliases: { en: [broccoli rice casserole, broccoli casserole], ru: [] }
  per100:
    {
      kcal: 107,
      proteinGrams: 4.1,
      fatGrams: 3.6,
      carbsGrams: 15.1,
      fiberGrams: 1.9,
      sugarGrams: 1.2,
      sodiumMilligrams: 188,
    }
  source: USDA FoodData Central 2709655
  portions: { serving: 200, cup: 230 }
  art: broccoli
  diet: vegetarian
  popularity: 10
- id: vegetable-fajitas
  name: { en: Vegetable fajitas, ru: Фахитас с овощами }
  per100:
    {
      kcal: 166,
      proteinGrams: 3.2,
      fatGrams: 7.8,
      carbsGrams: 20.4,
      fiberGrams: 2,
      sugarGrams: 3.7,
      sodiumMilligrams: 343,
    }
  source: USDA FoodData Central 2708607
  portions: { piece: 130 }
  art: burrito
  diet: vegetarian
  popularity: 12
- id: beef-tips-in-gravy
  name: { en: Beef tips in gravy, ru: Кусочки говядины в подливе }
  aliases: { en: [beef tips, beef cheek, ox cheek, braised beef cheek], ru: [] }
  per100:
    {
      kcal: 156,
      proteinGrams: 21.6,
      fatGrams: 7,
      carbsGrams: 1.6,
      fiberGrams: 0,
      sugarGrams: 0.1,
      sodiumMilligrams: 360,
    }
  source: USDA FoodData Central 2706379
  portions: { serving: 220, cup: 250 }
  art: stew
  diet: omni
  popularity: 12
- id: steak-tartare
  name: { en: Steak tartare, ru: Тартар из говядины }
  aliases: { en: [beef tartare], ru: [] }
  per100:
    {
      kcal: 216,
      proteinGrams: 17.4,
      fatGrams: 15.6,
      carbsGrams: 0.3,
      fiberGrams: 0.2,
      sugarGrams: 0.1,
      sodiumMilligrams: 370,
    }
  source: USDA FoodData Central 2706394
  portions: { serving: 140 }
  art: steak
  diet: omni
  popularity: 10
- id: seafood-stew
  name: { en: Seafood stew, ru: Рагу из морепродуктов }
  aliases: { en: [cioppino, bouillabaisse], ru: [] }
  per100:
    {
      kcal: 67,
      proteinGrams: 8.2,
      fatGrams: 3,
      carbsGrams: 1.6,
      fiberGrams: 0.3,
      sugarGrams: 0.7,
      sodiumMilligrams: 225,
    }
  source: USDA FoodData Central 2706717
  portions: { bowl: 400 }
  art: stew
  diet: omni
  popularity: 10
- id: fried-clams
  name: { en: Fried clams, ru: Моллюски в кляре }
  aliases: { en: [clam strips, fried oysters], ru: [] }
  per100:
    {
      kcal: 230,
      proteinGrams: 13.1,
      fatGrams: 12.9,
      carbsGrams: 14.4,
      fiberGrams: 0.5,
      sugarGrams: 0.2,
      sodiumMilligrams: 386,
    }
  source: USDA FoodData Central 2706341
  portions: { serving: 150 }
  art: friedShrimp
  diet: omni
  popularity: 10
- id: turkey-jerky
  name: { en: Turkey jerky, ru: Вяленая индейка }
  per100:
    {
      kcal: 286,
      proteinGrams: 42.9,
      fatGrams: 1.8,
      carbsGrams: 21.4,
      fiberGrams: 0,
      sugarGrams: 17.9,
      sodiumMilligrams: 1750,
    }
  source: Median of 25 USDA FoodData Central branded products
  portions: { serving: 28, pack: 28 }
  art: bacon
  diet: omni
  popularity: 12
- id: personal-pizza
  name: { en: Personal pizza, ru: Маленькая пицца на одного }
  aliases:
    {
      en:
        [mini pizza, individual pizza, personal pan pizza, french bread pizza, flatbread pizza, pitta pizza],
      ru: [],
    }
  per100:
    {
      kcal: 271,
      proteinGrams: 10.8,
      fatGrams: 10.5,
      carbsGrams: 33.2,
      fiberGrams: 2.2,
      sugarGrams: 3.3,
      sodiumMilligrams: 540,
    }
  source: USDA FoodData Central 2708617
  portions: { piece: 220, slice: 55 }
  art: pizza
  diet: vegetarian
  popularity: 16
- id: cheese-crisps
  name: { en: Cheese crisps, ru: Чипсы из запечённого сыра }
  aliases: { en: [parmesan crisps, whisps], ru: [] }
  per100:
    {
      kcal: 567,
      proteinGrams: 35.7,
      fatGrams: 39.3,
      carbsGrams: 7.1,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1222,
    }
  source: Median of 32 USDA FoodData Central branded products
  portions: { serving: 28, pack: 18 }
  art: cheese
  diet: vegetarian
  popularity: 10
- id: kale-chips
  name: { en: Kale chips, ru: Чипсы из кейла }
  aliases: { en: [kale crisps], ru: [] }
  per100:
    {
      kcal: 464,
      proteinGrams: 17.9,
      fatGrams: 28.3,
      carbsGrams: 39.1,
      fiberGrams: 10.7,
      sugarGrams: 7.1,
      sodiumMilligrams: 857,
    }
  source: Median of 66 USDA FoodData Central branded products
  portions: { serving: 28, pack: 28 }
  art: leafyGreen
  diet: vegan
  popularity: 10
- id: apple-chips
  name: { en: Apple chips, ru: Яблочные чипсы }
  aliases: { en: [apple crisps], ru: [фрипсы, фруктовые чипсы] }
  per100:
    {
      kcal: 393,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 90,
      fiberGrams: 10.7,
      sugarGrams: 70,
      sodiumMilligrams: 0,
    }
  source: Median of 74 USDA FoodData Central branded products
  portions: { serving: 28, pack: 20 }
  art: apple
  diet: vegan
  popularity: 10
- id: roasted-chickpeas
  name: { en: Roasted chickpeas, ru: Хрустящий жареный нут }
  aliases: { en: [crispy chickpeas], ru: [] }
  per100:
    {
      kcal: 433,
      proteinGrams: 17.9,
      fatGrams: 13.6,
      carbsGrams: 60,
      fiberGrams: 17.9,
      sugarGrams: 7.1,
      sodiumMilligrams: 411,
    }
  source: Median of 43 USDA FoodData Central branded products
  portions: { serving: 28, handful: 28 }
  art: beans
  diet: vegan
  popularity: 14
- id: reduced-fat-sour-cream
  name: { en: Reduced-fat sour cream, ru: Сметана лёгкая }
  aliases: { en: [light sour cream, half fat creme fraiche, light creme fraiche, low fat sour cream], ru: [] }
  per100:
    {
      kcal: 136,
      proteinGrams: 3.5,
      fatGrams: 10.6,
      carbsGrams: 7.1,
      fiberGrams: 0,
      sugarGrams: 0.2,
      sodiumMilligrams: 83,
    }
  source: USDA FoodData Central 2705615
  portions: { spoon: 15, serving: 30, cup: 230 }
  art: jar
  diet: vegetarian
  popularity: 18
- id: vegetable-shortening
  name: { en: Vegetable shortening, ru: Кулинарный растительный жир }
  aliases: { en: [crisco, trex, vanaspati], ru: [] }
  usda: '04031'
  portions: { spoon: 13, cup: 205 }
  art: butter
  diet: vegan
  popularity: 10
- id: bean-dip
  name: { en: Bean dip, ru: Дип из фасоли }
  aliases: { en: [seven layer dip, layer dip], ru: [] }
  per100:
    {
      kcal: 146,
      proteinGrams: 5.4,
      fatGrams: 11.3,
      carbsGrams: 6.7,
      fiberGrams: 2.1,
      sugarGrams: 1.7,
      sodiumMilligrams: 538,
    }
  source: USDA FoodData Central 2707401
  portions: { serving: 60, spoon: 16 }
  art: jar
  diet: vegetarian
  popularity: 10
- id: salmon-sashimi
  name: { en: Salmon sashimi, ru: Сашими из лосося }
  usda: '15236'
  portions: { serving: 110, slice: 18 }
  art: sushi
  diet: omni
  popularity: 20
- id: barbecue-rib-sandwich
  name: { en: Barbecue rib sandwich, ru: 'Сэндвич со свининой барбекю «Макриб»' }
  aliases: { en: [mcrib], ru: [] }
  per100:
    {
      kcal: 223,
      proteinGrams: 13.7,
      fatGrams: 6.5,
      carbsGrams: 26.5,
      fiberGrams: 0.9,
      sugarGrams: 9.1,
      sodiumMilligrams: 466,
    }
  source: USDA FoodData Central 2706974
  portions: { piece: 215 }
  art: sandwich
  diet: omni
  popularity: 10
- id: steak-burrito-bowl
  name: { en: Steak burrito bowl, ru: Боул-буррито со стейком }
  aliases: { en: [steak bowl, carnitas bowl, barbacoa bowl, chipotle steak bowl], ru: [] }
  per100:
    {
      kcal: 171,
      proteinGrams: 12.5,
      fatGrams: 8.5,
      carbsGrams: 10.6,
      fiberGrams: 1,
      sugarGrams: 0.2,
      sodiumMilligrams: 310,
    }
  source: USDA FoodData Central 2708559
  portions: { bowl: 450 }
  art: bowl
  diet: omni
  popularity: 16
- id: sweet-and-sour-prawns
  name: { en: Sweet and sour prawns, ru: Креветки в кисло-сладком соусе }
  per100:
    {
      kcal: 172,
      proteinGrams: 5.9,
      fatGrams: 9.2,
      carbsGrams: 16.2,
      fiberGrams: 0.6,
      sugarGrams: 8.4,
      sodiumMilligrams: 347,
    }
  source: USDA FoodData Central 2706456
  portions: { serving: 250 }
  art: takeout
  diet: omni
  popularity: 10
- id: konjac-noodles
  name: { en: Konjac noodles, ru: Лапша ширатаки }
  aliases: { en: [shirataki, shirataki noodles, miracle noodles], ru: [] }
  per100:
    {
      kcal: 9,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 2.7,
      fiberGrams: 2.7,
      sugarGrams: 0,
      sodiumMilligrams: 0,
    }
  source: Median of 14 USDA FoodData Central branded products
  portions: { serving: 110, pack: 200 }
  art: noodles
  diet: vegan
  popularity: 12
- id: dried-pineapple
  name: { en: Dried pineapple, ru: Ананас сушёный }
  per100:
    {
      kcal: 347,
      proteinGrams: 1.2,
      fatGrams: 0.7,
      carbsGrams: 84.1,
      fiberGrams: 2.4,
      sugarGrams: 77.1,
      sodiumMilligrams: 0,
    }
  source: USDA FoodData Central 2709210
  portions: { handful: 30, piece: 15 }
  art: pineapple
  diet: vegan
  popularity: 10
