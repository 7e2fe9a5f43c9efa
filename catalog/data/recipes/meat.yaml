- id: cottage-pie
  title: { en: Cottage pie, ru: Картофельная запеканка с говядиной }
  description:
    en: Lean mince and vegetables under browned mash.
    ru: Постный фарш и овощи под румяным пюре.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/classic-cottage-pie/
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: pie
  sourceKcal: 363
  ingredients:
    potato-raw: 1000
    beef-ground-lean-raw: 350
    onion: 70
    carrot: 80
    zucchini: 200
    green-beans-raw: 100
    oregano: 1
    water: 450
    gravy-granules: 16
    corn-canned: 50

- id: leeks-wrapped-in-ham
  title: { en: Leeks wrapped in ham, ru: Порей в ветчине под сыром }
  description:
    en: Baked in a mustard and cheddar sauce.
    ru: Запекается в соусе с горчицей и чеддером.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/cheesy-ham-and-leek-bake/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 236
  ingredients:
    leek: 534
    ham-lean: 180
    wheat-flour: 35
    light-spread: 20
    milk-2: 309
    cheddar-reduced-fat: 75
    dijon-mustard: 5

- id: baked-potatoes-with-beef
  title: { en: Baked potatoes with beef, ru: Печёный картофель с фаршем }
  description:
    en: A savoury mushroom and mince topping with salad.
    ru: С начинкой из фарша и грибов и свежим салатом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/baked-potatoes-with-mince/
  servings: 4
  minutes: 75
  slots: [lunch, dinner]
  art: potato
  sourceKcal: 306
  ingredients:
    potato-raw: 900
    beef-ground-lean-raw: 250
    onion: 70
    garlic: 3
    mushrooms: 70
    vegetable-stock: 100
    tomato-paste: 5
    lettuce: 25
    red-onion: 130
    cherry-tomatoes: 80

- id: pork-casserole-under-garlic-bread
  title: { en: Pork casserole under garlic bread, ru: Свинина под чесночными гренками }
  description:
    en: Tenderloin and apple with a crisp baguette topping.
    ru: Вырезка с яблоком под хрустящими ломтиками багета.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pork-garlic-bread-bake/
  servings: 4
  minutes: 105
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 426
  ingredients:
    oregano: 2
    wheat-flour: 25
    pork-tenderloin-raw: 450
    canola-oil: 5
    onion: 180
    celery: 80
    apple: 150
    vegetable-stock: 500
    light-spread: 20
    garlic: 3
    baguette: 250
    cheddar-reduced-fat: 20

- id: lamb-and-lentil-hotpot
  title: { en: Lamb and lentil hotpot, ru: Баранина с чечевицей под картофелем }
  description:
    en: Slow-baked with leeks under sliced potatoes.
    ru: Долго запекается с пореем под ломтиками картофеля.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/slow-cooked-lamb-and-leek-bake/
  servings: 4
  minutes: 95
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 406
  ingredients:
    canola-oil: 5
    lamb-raw: 350
    onion: 180
    leek: 89
    carrot: 160
    red-lentils-dry: 100
    green-peas-frozen: 50
    vegetable-stock: 750
    tomato-paste: 32
    cumin: 2
    paprika: 2
    potato-raw: 400

- id: pork-with-apple-and-mash
  title: { en: Pork with apple and mash, ru: Свинина с яблоком и пюре }
  description:
    en: Tenderloin and celery in an apple juice sauce.
    ru: Вырезка с сельдереем в соусе из яблочного сока.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pork-with-apples-and-celery/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: steak
  sourceKcal: 327
  ingredients:
    potato-raw: 750
    canola-oil: 9
    apple: 150
    sugar: 2
    pork-tenderloin-raw: 400
    oregano: 2
    onion: 130
    celery: 80
    vegetable-stock: 150
    apple-juice: 156
    milk-1: 60

- id: slow-cooked-pork-with-apple-and-honey
  title: { en: Slow-cooked pork with apple and honey, ru: Томлёная свинина с яблоком и мёдом }
  description:
    en: Cinnamon tenderloin on a bed of carrots and potatoes.
    ru: Вырезка с корицей на подушке из моркови и картофеля.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Apple-Pork-Tenderloin.pdf
  servings: 8
  minutes: 260
  slots: [lunch, dinner]
  art: steak
  sourceKcal: 250
  ingredients:
    baby-carrots: 454
    potato-raw: 300
    pork-tenderloin-raw: 907
    apple: 182
    honey: 42
    reduced-salt-soy-sauce: 28
    dijon-mustard: 15
    balsamic-vinegar: 16
    cinnamon: 6
    garlic: 9

- id: meatloaf-with-peppers-and-herbs
  title: { en: Meatloaf with peppers and herbs, ru: Мясной рулет с перцем и травами }
  description:
    en: Lean beef kept moist with vegetables.
    ru: Постная говядина, сочная благодаря овощам.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Italian-Meatloaf-APR2021.pdf
  servings: 6
  minutes: 60
  slots: [lunch, dinner]
  art: steak
  sourceKcal: 230
  ingredients:
    olive-oil: 14
    bell-pepper: 135
    onion: 75
    salt: 1.5
    beef-ground-10-raw: 454
    carrot: 60
    ketchup: 90
    egg-raw: 50
    breadcrumbs: 15
    tomato-paste: 32
    mustard: 15
    oregano: 2

- id: lamb-skewers-with-tzatziki
  title: { en: Lamb skewers with tzatziki, ru: Шашлык из баранины с дзадзики }
  description:
    en: Rosemary-marinated lamb grilled with vegetables.
    ru: Баранина в розмариновом маринаде с овощами на гриле.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/LambVegetableKabobsWithTzatzikiMAR2022.pdf
  servings: 6
  minutes: 55
  slots: [lunch, dinner]
  art: skewer
  sourceKcal: 220
  ingredients:
    yogurt-greek-nonfat: 245
    cucumber: 35
    mint: 2
    lemon-juice: 60
    beef-stock: 120
    wine-vinegar: 60
    olive-oil: 20
    garlic: 12
    rosemary: 2
    lamb-lean-raw: 454
    zucchini: 196
    bell-pepper: 119
    onion: 65

- id: orange-beef-stir-fry
  title: { en: Orange beef stir-fry, ru: Вок с говядиной и апельсином }
  description:
    en: Thin strips of steak with plenty of vegetables.
    ru: Тонкие полоски говядины и много овощей.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Orange-Beef-and-Vegetable-Stir-Fry-APR2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: takeout
  sourceKcal: 360
  ingredients:
    egg-raw: 50
    beef-lean-raw: 454
    cornstarch: 16
    orange-juice: 124
    reduced-salt-soy-sauce: 43
    rice-vinegar: 15
    honey: 21
    canola-oil: 14
    green-onion: 50
    garlic: 15
    ginger: 6
    stir-fry-vegetables-frozen: 680

- id: sweet-and-sour-pork-loin
  title: { en: Sweet and sour pork loin, ru: Свиная корейка в кисло-сладком соусе }
  description:
    en: A slow cooker roast with vegetables and rice.
    ru: Мясо из медленноварки с овощами и рисом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Sweet-And-Sour-Pork-Roast.pdf
  servings: 6
  minutes: 305
  slots: [lunch, dinner]
  art: steak
  sourceKcal: 575
  ingredients:
    pork-loin-raw: 907
    brown-sugar: 110
    apple-juice: 124
    apple-cider-vinegar: 60
    reduced-salt-soy-sauce: 28
    stir-fry-vegetables-frozen: 907
    brown-rice-cooked: 227
