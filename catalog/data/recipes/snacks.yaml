- id: roast-roots-with-two-dips
  title: { en: Roast roots with two dips, ru: Печёные коренья с двумя соусами }
  description:
    en: Carrot, parsnip and sweet potato with beetroot and cucumber dips.
    ru: Морковь, пастернак и батат со свекольным и огуречным соусами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/roasted-root-veg-with-beetroot-and-cucumber-dips/
  servings: 4
  minutes: 55
  slots: [lunch, snack]
  art: carrot
  sourceKcal: 208
  ingredients:
    carrot: 250
    parsnip: 250
    sweet-potato-raw: 250
    olive-oil: 14
    cumin: 2
    beetroot-boiled: 100
    white-beans-canned: 100
    yogurt-low-fat: 140
    cucumber: 50

- id: sweet-potato-wedges-with-salsa
  title: { en: Sweet potato wedges with salsa, ru: Дольки батата с сальсой }
  description:
    en: Oven wedges with a fresh tomato and cucumber dip.
    ru: Запечённые дольки со свежим соусом из помидоров и огурца.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/sweet-potato-chips-with-salsa/
  servings: 4
  minutes: 50
  slots: [lunch, dinner, snack]
  art: sweetPotato
  sourceKcal: 258
  ingredients:
    sweet-potato-raw: 1000
    canola-oil: 9
    tomato: 180
    red-onion: 70
    cucumber: 90
    tomato-paste: 64

- id: cocoa-popcorn-bites-with-cherries
  title: { en: Cocoa popcorn bites with cherries, ru: Попкорн с какао и вишней }
  description:
    en: Airy baked clusters sweetened by dried fruit.
    ru: Воздушное печенье из попкорна, сладкое от вяленой вишни.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chocolate-cherry-popcorn-cakes/
  servings: 14
  minutes: 18
  slots: [snack]
  art: popcorn
  sourceKcal: 48
  ingredients:
    canola-oil: 9
    popcorn-kernels: 100
    egg-white-raw: 66
    cocoa-powder: 4
    dried-cherries: 65

- id: spicy-popcorn-with-pomegranate
  title: { en: Spicy popcorn with pomegranate, ru: Острый попкорн с гранатом }
  description:
    en: Chili heat with bursts of juicy seeds.
    ru: Жгучий перец и сочные зёрна граната.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/piri-piri-pomegranate-popcorn/
  servings: 4
  minutes: 10
  slots: [snack]
  art: popcorn
  sourceKcal: 176
  ingredients:
    canola-oil: 9
    popcorn-kernels: 160
    cayenne-pepper: 2
    pomegranate: 100

- id: grilled-plantain-with-salsa
  title: { en: Grilled plantain with salsa, ru: Плантан на гриле с сальсой }
  description:
    en: Sweet charred slices with cool chopped vegetables.
    ru: Сладкие румяные ломтики с прохладной овощной нарезкой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/grilled-plantain-with-fresh-salsa-recipe/
  servings: 4
  minutes: 25
  slots: [snack]
  art: banana
  sourceKcal: 94
  ingredients:
    plantain-raw: 358
    tomato: 90
    cucumber: 90
    green-onion: 36

- id: bean-and-corn-salsa-with-lime
  title: { en: Bean and corn salsa with lime, ru: Сальса из чёрной фасоли и кукурузы }
  description:
    en: Chunky enough to eat with a spoon.
    ru: Такая густая, что её можно есть ложкой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Black-Bean-and-Corn-SalsaJUL2021.pdf
  servings: 12
  minutes: 135
  slots: [snack]
  art: corn
  sourceKcal: 50
  ingredients:
    black-beans-cooked: 255
    corn-frozen: 290
    tomato: 400
    onion: 150
    cilantro: 4
    jalapeno: 14
    lime-juice: 30
    wine-vinegar: 15
    cumin: 1
    salt: 1.5

- id: sweet-onion-yogurt-dip
  title: { en: Sweet onion yogurt dip, ru: Йогуртовый соус с томлёным луком }
  description:
    en: A creamy dip for raw vegetables.
    ru: Сливочный соус к свежим овощам.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Snacks/Caramelized-Onion-DipOCT2021.pdf
  servings: 6
  minutes: 25
  slots: [snack]
  art: onion
  sourceKcal: 75
  ingredients:
    olive-oil: 14
    onion: 150
    yogurt-greek-nonfat: 170
    olive-oil-mayonnaise: 58

- id: chickpea-cookie-dough
  title: { en: Chickpea cookie dough, ru: Сладкое тесто из нута }
  description:
    en: An egg-free treat with peanut butter and chocolate chips.
    ru: Лакомство без яиц с арахисовой пастой и шоколадом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/ChocolateChipChickpeaCookieDoughOCT2022.pdf
  servings: 12
  minutes: 10
  slots: [snack]
  art: cookie
  sourceKcal: 150
  ingredients:
    chocolate-dark: 85
    chickpeas-canned: 253
    peanut-butter: 129
    maple-syrup: 40
    vanilla-extract: 4

- id: hazelnut-and-chickpea-truffles
  title: { en: Hazelnut and chickpea truffles, ru: Трюфели из фундука и нута }
  description:
    en: Chocolate bites rolled by hand and chilled.
    ru: Шоколадные шарики, которые не нужно выпекать.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Desserts/Chocolate-HazelnutTrufflesDEC2022.pdf
  servings: 18
  minutes: 75
  slots: [snack]
  art: candy
  sourceKcal: 165
  ingredients:
    oats-dry: 81
    hazelnuts-roasted: 68
    chickpeas-canned: 253
    chocolate-spread: 197
    vanilla-extract: 4

- id: cinnamon-tortilla-chips
  title: { en: Cinnamon tortilla chips, ru: Чипсы из тортильи с корицей }
  description:
    en: Sweet, crisp triangles from the oven.
    ru: Сладкие хрустящие треугольники из духовки.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Homemade-Tortilla-ChipsJUL2021.pdf
  servings: 4
  minutes: 20
  slots: [snack]
  art: cracker
  sourceKcal: 200
  ingredients:
    sugar: 13
    cinnamon: 3
    olive-oil: 27
    whole-wheat-tortilla: 225

- id: coconut-and-seed-energy-balls
  title: { en: Coconut and seed energy balls, ru: Энергетические шарики с кокосом }
  description:
    en: Oats and seeds bound with honey and peanut butter.
    ru: Хлопья и семена, скреплённые мёдом и арахисовой пастой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/No-BakeEnergyBallsNOV2022.pdf
  servings: 20
  minutes: 40
  slots: [breakfast, snack]
  art: coconut
  sourceKcal: 105
  ingredients:
    oats-dry: 81
    desiccated-coconut: 50
    flaxseed: 56
    pumpkin-seeds: 62
    peanut-butter: 129
    honey: 170
    chia-seeds: 12
    vanilla-extract: 4
    cinnamon: 1

- id: gingerbread-date-bites
  title: { en: Gingerbread date bites, ru: Пряничные шарики из фиников }
  description:
    en: Dates, oats and almonds with winter spices.
    ru: Финики, хлопья и миндаль с зимними пряностями.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Desserts/No-Bake-Gingerbread-Energy-BitesDEC2021.pdf
  servings: 10
  minutes: 15
  slots: [snack]
  art: cookie
  sourceKcal: 130
  ingredients:
    oats-dry: 81
    almond-flour: 52
    cinnamon: 5
    ground-ginger: 2
    dates: 250
    honey: 42
    vanilla-extract: 8

- id: peanut-and-cherry-bars
  title: { en: Peanut and cherry bars, ru: Арахисовые батончики с вишней }
  description:
    en: Chewy oat bars that set in the fridge.
    ru: Овсяные батончики, которые застывают в холодильнике.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/PeanutButterEnergyBarsOCT2022.pdf
  servings: 24
  minutes: 70
  slots: [breakfast, snack]
  art: peanuts
  sourceKcal: 170
  ingredients:
    flaxseed: 112
    peanut-butter: 258
    honey: 170
    vanilla-extract: 4
    oats-dry: 162
    dried-cherries: 80
    almonds: 46

- id: beetroot-and-white-bean-dip
  title: { en: Beetroot and white bean dip, ru: Паштет из свёклы и белой фасоли }
  description:
    en: A bright pink spread with tahini and lemon.
    ru: Ярко-розовая намазка с тахини и лимоном.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Snacks/Roasted-Beet-HummusOCT2021.pdf
  servings: 8
  minutes: 55
  slots: [snack]
  art: bowl
  sourceKcal: 120
  ingredients:
    beetroot-raw: 204
    olive-oil: 54
    garlic: 9
    lemon-juice: 45
    white-beans-canned: 260
    tahini: 30
    salt: 1.5

- id: strawberry-and-pineapple-salsa
  title: { en: Strawberry and pineapple salsa, ru: Сальса из клубники и ананаса }
  description:
    en: Finely diced fruit with lime and basil.
    ru: Мелко нарезанные фрукты с лаймом и базиликом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Strawberry-Basil-SalsaJUL2021.pdf
  servings: 8
  minutes: 10
  slots: [snack]
  art: strawberry
  sourceKcal: 40
  ingredients:
    strawberries: 332
    apple: 140
    pineapple: 165
    lime-juice: 30
    basil: 3
    salt: 1.5

- id: mango-and-jalapeno-salsa
  title: { en: Mango and jalapeno salsa, ru: Сальса из манго с халапеньо }
  description:
    en: Sweet, sharp and a little hot.
    ru: Сладкая, с кислинкой и лёгкой остротой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Tropical-Fruit-SalsaJUL2021.pdf
  servings: 8
  minutes: 15
  slots: [snack]
  art: mango
  sourceKcal: 45
  ingredients:
    mango: 180
    pineapple: 330
    bell-pepper: 135
    jalapeno: 14
    lime-juice: 30
    cilantro: 1
    salt: 1.5

- id: mackerel-and-shrimp-toasts
  title: { en: Mackerel and shrimp toasts, ru: Тосты со скумбрией и креветками }
  description:
    en: A smoky fish topping mixed with yogurt and lemon zest.
    ru: Намазка из копчёной рыбы с йогуртом и лимонной цедрой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/fishy-toast-toppers/
  servings: 4
  minutes: 15
  slots: [lunch, snack]
  art: fish
  sourceKcal: 217
  ingredients:
    mackerel-salted: 80
    shrimp-cooked: 50
    yogurt-greek-nonfat: 80
    green-onion: 36
    tomato: 90
    cucumber: 180
    lemon-zest: 6
    whole-wheat-bread: 144
    watercress: 15

- id: crumpet-pizzas
  title: { en: Crumpet pizzas, ru: Мини-пиццы на крампетах }
  description:
    en: Tomato and melted cheese on a toasted crumpet.
    ru: Помидор и расплавленный сыр на пористой лепёшке.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pizza-crumpets/
  servings: 4
  minutes: 10
  slots: [snack]
  art: pizza
  sourceKcal: 138
  ingredients:
    crumpet: 220
    tomato-paste: 64
    tomato: 360
    oregano: 2
    cheddar-reduced-fat: 40
