- id: banana-oats-with-crushed-raspberries
  title: { en: Banana oats with crushed raspberries, ru: Овсянка с бананом и малиной }
  description:
    en: A soft porridge sweetened only by fruit.
    ru: Нежная каша, сладкая только от фруктов.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/banana-and-raspberry-porridge/
  servings: 6
  minutes: 20
  slots: [breakfast]
  art: bowl
  sourceKcal: 214
  ingredients:
    oats-dry: 200
    milk-skim: 300
    water: 750
    banana: 270
    raspberries: 200
    yogurt-greek-nonfat: 70

- id: milk-porridge-with-apple
  title: { en: Milk porridge with apple, ru: Молочная овсянка с яблоком }
  description:
    en: Creamy oats under fresh apple, yogurt and a few raspberries.
    ru: Кремовая каша со свежим яблоком, йогуртом и малиной.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/three-bears-breakfast/
  servings: 4
  minutes: 13
  slots: [breakfast]
  art: bowl
  sourceKcal: 344
  ingredients:
    oats-dry: 200
    milk-1: 1030
    water: 80
    yogurt-low-fat: 80
    apple: 150
    raspberries-frozen: 40

- id: overnight-oats-in-apple-juice
  title: { en: Overnight oats in apple juice, ru: Ленивая овсянка на яблочном соке }
  description:
    en: Oats and dried fruit soak overnight, and berries go on in the morning.
    ru: Хлопья и сухофрукты настаиваются за ночь, а утром к ним добавляют ягоды.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/easy-overnight-oats/
  servings: 4
  minutes: 10
  slots: [breakfast]
  art: jar
  sourceKcal: 294
  ingredients:
    oats-dry: 150
    dried-cranberries: 25
    dried-apricots: 50
    sultanas: 25
    apple-juice: 310
    yogurt-low-fat: 160
    blueberries: 100
    raspberries: 100

- id: toasted-oat-and-seed-bowl
  title: { en: Toasted oat and seed bowl, ru: Поджаренные хлопья с йогуртом }
  description:
    en: A quick pan granola over yogurt, grated apple and grapes.
    ru: Быстрая гранола со сковороды с йогуртом, тёртым яблоком и виноградом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/toasted-oats-with-yoghurt-and-fruit/
  servings: 4
  minutes: 12
  slots: [breakfast]
  art: bowl
  sourceKcal: 479
  ingredients:
    oats-dry: 200
    almonds: 40
    sunflower-seeds: 40
    sesame-seeds: 20
    yogurt-low-fat: 320
    apple-juice: 125
    sultanas: 40
    apple: 150
    grapes: 100

- id: light-berry-porridge
  title: { en: Light berry porridge, ru: Лёгкая овсянка с ягодами }
  description:
    en: Oats cooked in water and finished with cool yogurt.
    ru: Каша на воде с ложкой прохладного йогурта.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/porridge-with-yoghurt-and-berries/
  servings: 4
  minutes: 15
  slots: [breakfast]
  art: bowl
  sourceKcal: 207
  ingredients:
    oats-dry: 150
    yogurt-low-fat: 160
    mixed-berries-frozen: 100

- id: apple-and-cinnamon-oatmeal
  title: { en: Apple and cinnamon oatmeal, ru: Овсянка с яблоком и корицей }
  description:
    en: One warm bowl from the microwave, with nuts for crunch.
    ru: Тёплая каша из микроволновки с хрустящими орехами.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/AppleCinnamonMicrowaveOatmealJUL2021.pdf
  servings: 1
  minutes: 10
  slots: [breakfast]
  art: apple
  sourceKcal: 280
  ingredients:
    apple: 110
    oats-dry: 40
    milk-1: 122
    water: 120
    cinnamon: 1
    walnuts: 8

- id: oat-custard-with-apple
  title: { en: Oat custard with apple, ru: Овсяный пудинг с яблоком }
  description:
    en: An egg sets the oats into a soft breakfast pudding.
    ru: Яйцо превращает хлопья в нежный утренний пудинг.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/AppleOatmealCustardMAR2022.pdf
  servings: 1
  minutes: 10
  slots: [breakfast]
  art: custard
  sourceKcal: 210
  ingredients:
    almond-milk: 120
    apple: 62
    oats-dry: 27
    egg-raw: 50
    honey: 7
    cinnamon: 1

- id: vanilla-overnight-oats-with-berries
  title: { en: Vanilla overnight oats with berries, ru: Ванильная ленивая овсянка с ягодами }
  description:
    en: Stir it in a jar at night and take it with you in the morning.
    ru: Смешайте вечером в банке, а утром возьмите с собой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/BerryVanillaOvernightOatsOCT2022.pdf
  servings: 1
  minutes: 305
  slots: [breakfast, snack]
  art: jar
  sourceKcal: 340
  ingredients:
    oats-dry: 40
    milk-1: 122
    yogurt-greek-vanilla: 150
    mixed-berries-frozen: 75

- id: greek-yogurt-bowl-with-hemp-and-berries
  title: { en: Greek yogurt bowl with hemp and berries, ru: Греческий йогурт с ягодами и семенами }
  description:
    en: A high-protein breakfast that needs no cooking.
    ru: Белковый завтрак, который не нужно готовить.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/BerryYogurtProteinBowlsOCT2022.pdf
  servings: 4
  minutes: 10
  slots: [breakfast]
  art: blueberries
  sourceKcal: 480
  ingredients:
    yogurt-greek-nonfat: 980
    honey: 84
    mixed-berries: 600
    hemp-seeds: 40
    flaxseed: 28

- id: yogurt-with-warm-berries
  title: { en: Yogurt with warm berries, ru: Йогурт с тёплыми ягодами }
  description:
    en: Hot berry sauce meets cold, thick yogurt.
    ru: Горячий ягодный соус на холодном густом йогурте.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Greek-Yogurt-with-Warm-Berry-SauceJUL2021.pdf
  servings: 4
  minutes: 20
  slots: [breakfast, snack]
  art: blueberries
  sourceKcal: 130
  ingredients:
    mixed-berries-frozen: 300
    lime-juice: 15
    yogurt-greek: 490

- id: maple-granola-with-pecans
  title: { en: Maple granola with pecans, ru: Кленовая гранола с пеканом }
  description:
    en: A big oven batch to scatter over yogurt for weeks.
    ru: 'Целый противень гранолы: хватит к йогурту на несколько недель.'
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/MaplePecanGranolaMAY2022.pdf
  servings: 32
  minutes: 35
  slots: [breakfast, snack]
  art: nut
  sourceKcal: 145
  ingredients:
    olive-oil: 108
    maple-syrup: 105
    vanilla-extract: 8
    salt: 6
    cinnamon: 2
    oats-dry: 324
    pecans: 164

- id: oatmeal-with-hemp-and-flax
  title: { en: Oatmeal with hemp and flax, ru: Овсянка с коноплёй и льном }
  description:
    en: Two kinds of seeds make a plain porridge more filling.
    ru: Два вида семян делают простую кашу сытнее.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/Powered-UpMicrowaveOatmealFEB2022.pdf
  servings: 1
  minutes: 10
  slots: [breakfast]
  art: bowl
  sourceKcal: 320
  ingredients:
    oats-dry: 40
    milk-1: 244
    hemp-seeds: 10
    flaxseed: 7
    maple-syrup: 20
    cinnamon: 1

- id: strawberry-and-banana-parfait
  title: { en: Strawberry and banana parfait, ru: Парфе с клубникой и бананом }
  description:
    en: Vanilla yogurt layered with fruit and biscuit crumbs.
    ru: Слои ванильного йогурта, фруктов и крошки печенья.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/strawberry-banana-yogurt-parfait
  servings: 8
  minutes: 10
  slots: [breakfast, snack]
  art: strawberry
  sourceKcal: 179
  ingredients:
    yogurt-light: 980
    banana: 272
    strawberries: 332
    graham-cracker: 168

- id: melon-kiwi-and-grape-bowl
  title: { en: 'Melon, kiwi and grape bowl', ru: 'Салат из дыни, киви и винограда' }
  description:
    en: Juicy fruit with yogurt and a hint of ginger.
    ru: Сочные фрукты с йогуртом и ноткой имбиря.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/breakfast-fruit-salad/
  servings: 4
  minutes: 10
  slots: [breakfast, snack]
  art: kiwi
  sourceKcal: 117
  ingredients:
    kiwi: 276
    grapes: 200
    melon: 350
    yogurt-low-fat: 160

- id: raspberry-yogurt-with-toasted-oats
  title: { en: Raspberry yogurt with toasted oats, ru: Малиновый йогурт с хлопьями }
  description:
    en: Three ingredients, layered in a glass.
    ru: Три ингредиента, выложенные слоями в стакан.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/greek-yoghurt-and-raspberry-chill/
  servings: 4
  minutes: 8
  slots: [breakfast, snack]
  art: strawberry
  sourceKcal: 129
  ingredients:
    oats-dry: 50
    raspberries: 250
    yogurt-greek: 300
