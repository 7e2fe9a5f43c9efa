- id: mini-carrot-pancakes
  title: { en: Mini carrot pancakes, ru: Морковные оладьи с изюмом }
  description:
    en: Small spiced wholemeal pancakes with no added sugar.
    ru: Пряные цельнозерновые оладушки без сахара.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/carrot-and-sultana-pancakes/
  servings: 8
  minutes: 20
  slots: [breakfast, snack]
  art: pancakes
  sourceKcal: 91
  ingredients:
    whole-wheat-flour: 100
    mixed-spice: 2
    egg-raw: 56
    carrot: 80
    yogurt-low-fat: 80
    milk-2: 103
    sultanas: 30
    canola-oil: 5

- id: pancakes-with-mushrooms-and-tomatoes
  title: { en: Pancakes with mushrooms and tomatoes, ru: Блины с грибами и помидорами }
  description:
    en: Thin pancakes around a herby vegetable filling.
    ru: Тонкие блины с овощной начинкой и травами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pancakes-with-tomato-and-mushrooms/
  servings: 4
  minutes: 25
  slots: [breakfast, lunch]
  art: pancakes
  sourceKcal: 177
  ingredients:
    wheat-flour: 100
    egg-raw: 50
    yogurt-low-fat: 60
    milk-1: 258
    canola-oil: 5
    mushrooms: 200
    vegetable-stock: 50
    cherry-tomatoes: 160
    oregano: 1

- id: pancakes-with-golden-apples
  title: { en: Pancakes with golden apples, ru: Блины с карамельными яблоками }
  description:
    en: Pan-softened apple slices and lemon on thin pancakes.
    ru: Тонкие блины с томлёными яблоками и лимоном.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pancakes-with-caramelised-apples/
  servings: 4
  minutes: 22
  slots: [breakfast, snack]
  art: pancakes
  sourceKcal: 162
  ingredients:
    wheat-flour: 75
    egg-raw: 48
    milk-2: 206
    canola-oil: 9
    apple: 150
    sugar: 4
    lemon-juice: 40

- id: oven-french-toast
  title: { en: Oven French toast, ru: Французские тосты в духовке }
  description:
    en: Eight cinnamon slices are ready at the same time.
    ru: Восемь ломтиков с корицей готовы одновременно.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/BakedFrenchToastOCT2022.pdf
  servings: 4
  minutes: 25
  slots: [breakfast]
  art: bread
  sourceKcal: 280
  ingredients:
    butter: 28
    egg-raw: 150
    vanilla-extract: 13
    brown-sugar: 9
    cinnamon: 3
    milk-1: 244
    whole-wheat-bread: 256

- id: french-toast-in-a-mug
  title: { en: French toast in a mug, ru: Французский тост в кружке }
  description:
    en: Bread cubes set in vanilla custard in the microwave.
    ru: Кубики хлеба в ванильной заливке из микроволновки.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/MicrowaveFrenchToastOCT2022.pdf
  servings: 1
  minutes: 10
  slots: [breakfast]
  art: custard
  sourceKcal: 295
  ingredients:
    butter: 7
    whole-wheat-bread: 64
    milk-1: 61
    egg-raw: 50
    brown-sugar: 5
    cinnamon: 1
    vanilla-extract: 1

- id: buttermilk-oat-pancakes-with-blueberries
  title: { en: Buttermilk oat pancakes with blueberries, ru: Овсяные панкейки с голубикой }
  description:
    en: Soaked oats make them thick and soft.
    ru: Замоченные в пахте хлопья делают их пышными и мягкими.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/BlueberryOatmealPancakesJUL21.pdf
  servings: 4
  minutes: 35
  slots: [breakfast]
  art: pancakes
  sourceKcal: 225
  ingredients:
    oats-dry: 81
    buttermilk: 245
    whole-wheat-flour: 30
    sugar: 19
    baking-powder: 2
    baking-soda: 2
    egg-raw: 50
    butter: 28
    blueberries: 74

- id: flax-and-blueberry-mug-muffin
  title: { en: Flax and blueberry mug muffin, ru: Льняной кекс с голубикой в кружке }
  description:
    en: A flourless muffin with plenty of fibre.
    ru: Кекс без муки, богатый клетчаткой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/FlaxMuffinInAMugNOV2022.pdf
  servings: 1
  minutes: 10
  slots: [breakfast, snack]
  art: cupcake
  sourceKcal: 235
  ingredients:
    egg-raw: 50
    flaxseed: 21
    cinnamon: 8
    baking-powder: 2
    stevia: 1
    blueberries: 74

- id: savoury-carrot-and-zucchini-muffins
  title: { en: Savoury carrot and zucchini muffins, ru: Несладкие маффины с морковью и кабачком }
  description:
    en: Herby oat muffins that travel well.
    ru: Овсяные маффины с травами, которые удобно брать с собой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/carrot-and-courgette-muffins/
  servings: 8
  minutes: 45
  slots: [breakfast, snack]
  art: cupcake
  sourceKcal: 200
  ingredients:
    light-spread: 125
    milk-skim: 30
    egg-raw: 112
    carrot: 100
    zucchini: 100
    whole-wheat-flour: 100
    baking-powder: 5
    oregano: 1
    oats-dry: 75

- id: small-apple-and-banana-muffins
  title: { en: Small apple and banana muffins, ru: Мини-маффины с яблоком и бананом }
  description:
    en: Two-bite muffins kept moist by fruit.
    ru: Сочные фруктовые кексы на два укуса.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/mini-apple-and-banana-muffins/
  servings: 12
  minutes: 45
  slots: [breakfast, snack]
  art: cupcake
  sourceKcal: 99
  ingredients:
    wheat-flour: 150
    baking-powder: 7
    sugar: 50
    milk-2: 103
    egg-raw: 50
    vanilla-extract: 4
    light-spread: 40
    apple-peeled: 130
    banana: 110

- id: banana-oat-muffins-with-dried-blueberries
  title: { en: Banana oat muffins with dried blueberries, ru: Банановые маффины с сушёной голубикой }
  description:
    en: Apple puree and ripe banana replace much of the sugar.
    ru: Яблочное пюре и спелый банан заменяют часть сахара.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/blueberry-and-banana-muffins/
  servings: 8
  minutes: 35
  slots: [breakfast, snack]
  art: cupcake
  sourceKcal: 227
  ingredients:
    light-spread: 125
    milk-2: 30
    vanilla-extract: 4
    egg-raw: 100
    banana: 110
    applesauce: 50
    self-raising-flour: 100
    mixed-spice: 2
    brown-sugar: 50
    dried-blueberries: 75
    oats-dry: 75

- id: cinnamon-carrot-muffins
  title: { en: Cinnamon carrot muffins, ru: Морковные маффины с корицей }
  description:
    en: Carrot cake flavour in a wholegrain muffin.
    ru: Вкус морковного торта в цельнозерновом кексе.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Snacks/Carrot-MuffinsOCT2021.pdf
  servings: 12
  minutes: 35
  slots: [breakfast, snack]
  art: cupcake
  sourceKcal: 185
  ingredients:
    wheat-flour: 94
    whole-wheat-flour: 60
    oats-dry: 40
    baking-powder: 9
    baking-soda: 2
    cinnamon: 5
    salt: 3
    sugar: 100
    yogurt-plain: 122
    canola-oil: 73
    egg-raw: 100
    vanilla-extract: 4
    carrot: 220

- id: cocoa-and-zucchini-muffins
  title: { en: Cocoa and zucchini muffins, ru: Шоколадные маффины с кабачком }
  description:
    en: The zucchini disappears and leaves a moist crumb.
    ru: Кабачок не чувствуется, но делает тесто влажным.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Snacks/Chocolate-Zucchini-MuffinsOCT2021.pdf
  servings: 12
  minutes: 35
  slots: [snack]
  art: cupcake
  sourceKcal: 190
  ingredients:
    whole-wheat-flour: 180
    cocoa-powder: 22
    cinnamon: 3
    baking-soda: 5
    salt: 3
    baking-powder: 1
    egg-raw: 100
    yogurt-plain: 122
    canola-oil: 109
    sugar: 100
    zucchini: 200

- id: fruity-oat-squares
  title: { en: Fruity oat squares, ru: Овсяные квадратики с сухофруктами }
  description:
    en: Soft flapjacks with apple, apricots and sultanas.
    ru: Мягкие овсяные батончики с яблоком, курагой и изюмом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/apple-apricot-sultana-squares/
  servings: 16
  minutes: 35
  slots: [snack]
  art: cookie
  sourceKcal: 134
  ingredients:
    light-spread: 100
    corn-syrup: 84
    oats-dry: 250
    apple: 150
    dried-apricots: 50
    sultanas: 50
    mixed-spice: 1
    egg-raw: 50

- id: black-bean-brownies
  title: { en: Black bean brownies, ru: Брауни из чёрной фасоли }
  description:
    en: Dense chocolate squares with beans in place of flour.
    ru: Плотный шоколадный десерт с фасолью вместо муки.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Desserts/FlourlessBlackBeanBrowniesNOV2022.pdf
  servings: 16
  minutes: 45
  slots: [snack]
  art: chocolate
  sourceKcal: 100
  ingredients:
    black-beans-cooked: 255
    egg-raw: 100
    sugar: 150
    cocoa-powder: 43
    milk-1: 15
    balsamic-vinegar: 5
    olive-oil: 5
    baking-powder: 2
    baking-soda: 2
    chocolate-dark: 125
