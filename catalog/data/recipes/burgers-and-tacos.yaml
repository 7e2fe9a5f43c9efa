- id: turkey-and-sweetcorn-burgers
  title: { en: Turkey and sweetcorn burgers, ru: Бургеры с индейкой и кукурузой }
  description:
    en: Grated carrot keeps the lean patties juicy.
    ru: Тёртая морковь делает постные котлеты сочными.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/turkey-burgers/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: burger
  sourceKcal: 354
  ingredients:
    turkey-ground-raw: 450
    onion: 70
    carrot: 80
    corn-canned: 50
    oregano: 2
    burger-bun: 220
    lettuce: 50
    tomato: 140

- id: beetroot-and-walnut-patties
  title: { en: Beetroot and walnut patties, ru: Свекольные котлеты с грецким орехом }
  description:
    en: Earthy bean patties for a bun or a lettuce leaf.
    ru: Сытные фасолевые котлеты для булочки или листа салата.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Beet-and-Bean-BurgerOCT2021.pdf
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: burger
  sourceKcal: 455
  ingredients:
    olive-oil: 27
    onion: 150
    salt: 1.5
    walnuts: 105
    white-beans-canned: 260
    beetroot-raw: 120
    breadcrumbs: 30
    garlic-powder: 3
    ground-coriander: 1
    egg-raw: 50

- id: black-bean-patties
  title: { en: Black bean patties, ru: Котлеты из чёрной фасоли }
  description:
    en: A can of beans, oats and an egg make three burgers.
    ru: Три котлеты из банки фасоли, хлопьев и яйца.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Black-Bean-BurgersAPR2021.pdf
  servings: 3
  minutes: 20
  slots: [lunch, dinner]
  art: burger
  sourceKcal: 240
  ingredients:
    oats-dry: 40
    black-beans-cooked: 255
    egg-raw: 50
    onion-powder: 2
    garlic-powder: 2
    soy-sauce: 5

- id: baked-chicken-burritos
  title: { en: Baked chicken burritos, ru: Запечённые буррито с курицей }
  description:
    en: Spiced chicken and vegetables, rolled and crisped in the oven.
    ru: Пряная курица с овощами в хрустящей тортилье.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/AnythingBakedBurritosSEP2022.pdf
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: burrito
  sourceKcal: 465
  ingredients:
    cumin: 2
    ground-coriander: 2
    garlic-powder: 3
    chili-powder: 3
    olive-oil: 14
    chicken-breast-raw: 454
    bell-pepper: 150
    onion: 150
    whole-wheat-tortilla: 180
    salsa: 130
    cheddar: 56

- id: loaded-chicken-fajitas
  title: { en: Loaded chicken fajitas, ru: Фахитас с курицей и авокадо }
  description:
    en: Sizzling strips with peppers, salsa and yogurt.
    ru: Горячие полоски курицы с перцем, сальсой и йогуртом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Chicken-FajitasOCT2021.pdf
  servings: 2
  minutes: 30
  slots: [lunch, dinner]
  art: taco
  sourceKcal: 610
  ingredients:
    garlic-powder: 2
    chili-powder: 1
    cumin: 1
    chicken-breast-raw: 227
    olive-oil: 14
    onion: 170
    bell-pepper: 160
    tomato: 220
    avocado: 150
    yogurt-greek-nonfat: 122
    salsa: 130
    whole-wheat-tortilla: 180

- id: pollock-tacos-with-strawberry-salsa
  title: { en: Pollock tacos with strawberry salsa, ru: Тако с минтаем и клубничной сальсой }
  description:
    en: Mild fish under a sweet and hot fruit topping.
    ru: Нежная рыба под сладко-острой ягодной сальсой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Fish-Tacos-with-Strawberry-SalsaNOV2021.pdf
  servings: 2
  minutes: 40
  slots: [lunch, dinner]
  art: taco
  sourceKcal: 370
  ingredients:
    strawberries: 180
    onion: 75
    garlic: 3
    cilantro: 16
    jalapeno: 10
    lime-juice: 30
    pollock-raw: 170
    olive-oil: 14
    whole-wheat-tortilla: 120

- id: cod-tacos-with-lime-slaw
  title: { en: Cod tacos with lime slaw, ru: Тако с треской и капустой }
  description:
    en: Spiced white fish and creamy cabbage in corn tortillas.
    ru: Пряная белая рыба и капустный салат в кукурузных тортильях.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Fish-Tacos-with-Tangy-Slaw-APR2021.pdf
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: taco
  sourceKcal: 400
  ingredients:
    taco-seasoning: 16
    lime-juice: 60
    olive-oil: 27
    cod-raw: 454
    yogurt-greek-nonfat: 61
    olive-oil-mayonnaise: 58
    cilantro: 4
    honey: 21
    salt: 1.5
    cabbage: 280
    corn-tortilla: 200

- id: no-stove-chicken-fajitas
  title: { en: No-stove chicken fajitas, ru: Фахитас из микроволновки }
  description:
    en: Chicken and peppers cooked in the microwave.
    ru: Курица с перцем, для которой не нужна плита.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/MicrowaveChickenFajitasMAY2022.pdf
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: taco
  sourceKcal: 415
  ingredients:
    bell-pepper: 300
    onion: 90
    olive-oil: 14
    taco-seasoning: 32
    chicken-breast-raw: 454
    corn-tortilla: 200

- id: slow-cooked-chicken-wraps
  title: { en: Slow-cooked chicken wraps, ru: Роллы с томлёной курицей }
  description:
    en: Pulled chicken with beans and peppers for a crowd.
    ru: Разваристая курица с фасолью и перцем на большую компанию.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Slow-Cooker-Chicken-Fajitas.pdf
  servings: 12
  minutes: 370
  slots: [lunch, dinner]
  art: burrito
  sourceKcal: 310
  ingredients:
    tomatoes-canned: 454
    chicken-breast-raw: 907
    taco-seasoning: 28
    black-beans-cooked: 270
    bell-pepper: 280
    onion: 145
    whole-wheat-tortilla: 840
