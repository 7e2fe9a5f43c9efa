- id: glazed-drumsticks-with-mash
  title: { en: Glazed drumsticks with mash, ru: Голени в глазури с пюре }
  description:
    en: Tomato and soy chicken with carrots and peas.
    ru: Курица в томатно-соевой глазури с морковью и горошком.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/roast-chicken-drumsticks/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 404
  ingredients:
    tomato-paste: 11
    reduced-salt-soy-sauce: 9
    lemon-juice: 30
    chicken-drumstick-skinless-raw: 520
    potato-raw: 660
    carrot: 320
    green-peas-frozen: 320
    milk-1: 60

- id: jerk-chicken-skewers-with-corn
  title: { en: Jerk chicken skewers with corn, ru: Шашлычки джерк с кукурузой }
  description:
    en: Caribbean-spiced chicken for the grill.
    ru: Курица с карибскими специями для гриля.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/jerk-style-chicken-skewers/
  servings: 4
  minutes: 26
  slots: [lunch, dinner]
  art: skewer
  sourceKcal: 186
  ingredients:
    garlic: 3
    lemon-juice: 20
    olive-oil: 14
    allspice: 3
    chicken-breast-raw: 300
    bell-pepper: 140
    onion: 130
    corn-on-the-cob: 240

- id: turkey-koftas-with-mint-yogurt
  title: { en: Turkey koftas with mint yogurt, ru: Кофта из индейки с мятным йогуртом }
  description:
    en: Cumin-scented skewers with a tomato and onion salad.
    ru: Люля с зирой и салатом из помидоров и лука.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/turkey-koftas/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: skewer
  sourceKcal: 162
  ingredients:
    onion: 65
    carrot: 50
    turkey-ground-raw: 250
    garlic: 3
    cumin: 2
    tomato-paste: 16
    whole-wheat-bread: 36
    egg-yolk-raw: 17
    yogurt-greek-nonfat: 80
    mint: 6
    tomato: 180
    red-onion: 110
    olive-oil: 9

- id: paprika-chicken-with-baked-potato
  title: { en: Paprika chicken with baked potato, ru: Курица с паприкой и печёным картофелем }
  description:
    en: Chicken breast in a sweet pepper sauce, with broccoli.
    ru: Грудка в соусе из сладкого перца с брокколи.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/roast-chicken-breast-with-peppers/
  servings: 4
  minutes: 80
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 384
  ingredients:
    potato-raw: 900
    canola-oil: 5
    onion: 70
    bell-pepper: 140
    yellow-bell-pepper: 140
    paprika: 7
    oregano: 2
    wheat-flour: 30
    chicken-breast-raw: 600
    vegetable-stock: 300
    broccoli-raw: 500

- id: five-spice-chicken-parcels
  title: { en: Five-spice chicken parcels, ru: Курица с пятью специями в конверте }
  description:
    en: Chicken and vegetables steam in their own juices.
    ru: Курица и овощи запекаются в собственном соку.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chicken-and-vegetable-parcels/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 158
  ingredients:
    chicken-breast-raw: 600
    green-onion: 50
    carrot: 80
    zucchini: 200
    mixed-spice: 2
    ground-ginger: 2
    reduced-salt-soy-sauce: 9

- id: sweet-and-sour-chicken-with-rice
  title: { en: Sweet and sour chicken with rice, ru: Курица в кисло-сладком соусе с рисом }
  description:
    en: Pineapple gives all the sweetness.
    ru: Всю сладость соусу даёт ананас.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/sweet-and-sour-chicken/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: takeout
  sourceKcal: 295
  ingredients:
    brown-rice-dry: 150
    pineapple-canned: 227
    cornstarch: 8
    tomato-paste: 32
    reduced-salt-soy-sauce: 5
    canola-oil: 9
    chicken-breast-raw: 300
    onion: 130
    bell-pepper: 140
    celery: 120
    tomato: 180

- id: peppers-stuffed-with-turkey-and-rice
  title: { en: Peppers stuffed with turkey and rice, ru: Перец с индейкой и рисом }
  description:
    en: Baked halves with a mild paprika filling.
    ru: Запечённые половинки с начинкой и паприкой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/spicy-turkey-stuffed-peppers/
  servings: 4
  minutes: 55
  slots: [lunch, dinner]
  art: bellPepper
  sourceKcal: 302
  ingredients:
    bell-pepper: 560
    white-rice-dry: 150
    canola-oil: 5
    onion: 70
    garlic: 3
    turkey-breast-raw: 300
    tomato: 180
    green-peas-frozen: 75
    paprika: 2
    oregano: 1

- id: tandoori-chicken-with-pita
  title: { en: Tandoori chicken with pita, ru: Курица тандури с питой }
  description:
    en: Yogurt-marinated legs roasted until charred.
    ru: Окорочка в йогуртовом маринаде, запечённые до корочки.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tandoori-chicken-quarters/
  servings: 4
  minutes: 70
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 432
  ingredients:
    chicken-thigh-raw: 660
    red-onion: 110
    canola-oil: 14
    paprika: 7
    yogurt-low-fat: 120
    curry-powder: 12
    tomato-paste: 16
    lemon-juice: 40
    whole-wheat-pita: 240
    salad-greens: 80

- id: turkey-tikka-skewers-with-rice
  title: { en: Turkey tikka skewers with rice, ru: Шашлычки тикка из индейки с рисом }
  description:
    en: Grilled with vegetables and served with a fresh tomato relish.
    ru: Готовятся на гриле с овощами и подаются с томатной сальсой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/turkey-tikka-kebabs/
  servings: 4
  minutes: 42
  slots: [lunch, dinner]
  art: skewer
  sourceKcal: 376
  ingredients:
    turkey-breast-raw: 500
    yogurt-low-fat: 150
    curry-paste: 10
    cilantro: 6
    bell-pepper: 140
    zucchini: 200
    tomato: 180
    red-onion: 70
    green-chili-pepper: 8
    brown-rice-dry: 180
    lettuce: 50
    cucumber: 90

- id: little-chicken-and-vegetable-pies
  title: { en: Little chicken and vegetable pies, ru: Порционные пироги с курицей }
  description:
    en: A tomato and vegetable filling under a pastry lid.
    ru: Курица с овощами в томате под крышкой из теста.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/halloween-spider-chicken-pies/
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: pie
  sourceKcal: 431
  ingredients:
    potato-raw: 188
    canola-oil: 9
    tomatoes-canned: 400
    leek: 89
    oregano: 1
    cauliflower-raw: 200
    broccoli-raw: 100
    chicken-breast-raw: 300
    vegetable-stock: 200
    mixed-vegetables-frozen: 100
    shortcrust-dough: 150
    wheat-flour: 10
    milk-skim: 60
    poppy-seeds: 8

- id: quick-creole-chicken
  title: { en: Quick Creole chicken, ru: Быстрая курица по-креольски }
  description:
    en: Strips of breast in a chili and tomato sauce.
    ru: Полоски грудки в остром томатном соусе.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/20-minute-chicken-creole
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 274
  ingredients:
    chicken-breast-raw: 340
    tomatoes-canned: 240
    tomato-chili-sauce: 273
    green-bell-pepper: 224
    celery: 152
    onion: 40
    garlic: 9
    basil: 3
    parsley: 4
    salt: 1.5

- id: chicken-fricassee-with-mushrooms
  title: { en: Chicken fricassee with mushrooms, ru: Фрикасе из курицы с грибами }
  description:
    en: Braised with leeks and potatoes in a light sauce.
    ru: Тушится с пореем и картофелем в лёгком соусе.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/chicken-and-mushroom-fricassee
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 242
  ingredients:
    olive-oil: 14
    mushrooms: 284
    leek: 89
    potato-raw: 150
    celery: 101
    onion: 140
    chicken-broth-packaged: 720
    chicken-thigh-raw: 454
    parsley: 8
    chives: 6
    lemon-juice: 15
    cornstarch: 8
    sour-cream-fat-free: 30
    salt: 3

- id: picadillo-with-chicken
  title: { en: Picadillo with chicken, ru: Пикадильо с курицей }
  description:
    en: Sweet raisins meet salty olives and capers.
    ru: Сладкий изюм с солёными оливками и каперсами.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/chicken-picadillo
  servings: 6
  minutes: 40
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 162
  ingredients:
    olive-oil: 9
    onion: 150
    green-bell-pepper: 119
    bell-pepper: 119
    garlic: 12
    chicken-breast-raw: 340
    tomato-sauce: 82
    chicken-broth-packaged: 80
    lemon-juice: 81
    water: 80
    sultanas: 38
    capers: 9
    green-olives: 17

- id: hawaiian-chicken-skewers
  title: { en: Hawaiian chicken skewers, ru: Гавайские куриные шашлычки }
  description:
    en: Chicken and pineapple in a honey and ginger glaze.
    ru: Курица и ананас в медово-имбирной глазури.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/hawaiian-huli-huli-chicken
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: skewer
  sourceKcal: 156
  ingredients:
    chicken-breast-raw: 340
    pineapple: 165
    ketchup: 34
    reduced-salt-soy-sauce: 28
    honey: 42
    orange-juice: 10
    garlic: 3
    ginger: 2

- id: chicken-adobo
  title: { en: Chicken adobo, ru: Курица адобо }
  description:
    en: A peppery Filipino braise in soy sauce and vinegar.
    ru: Филиппинская курица, тушённая в соевом соусе с уксусом.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/marinated-chicken-adobong-manok
  servings: 4
  minutes: 100
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 190
  ingredients:
    olive-oil: 5
    garlic: 6
    onion: 220
    chicken-breast-raw: 454
    reduced-salt-soy-sauce: 28
    vinegar: 60
    paprika: 2
    black-pepper: 14

- id: air-fryer-drumsticks
  title: { en: Air fryer drumsticks, ru: Голени в аэрогриле }
  description:
    en: Crisp skin with paprika and garlic.
    ru: Хрустящая корочка с паприкой и чесноком.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Air-Fried-Chicken-DrumsticksSEPT2021.pdf
  servings: 2
  minutes: 30
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 300
  ingredients:
    paprika: 1
    garlic-powder: 2
    black-pepper: 1
    salt: 1.5
    chicken-drumstick-raw: 305
    olive-oil: 14

- id: layered-chicken-enchiladas
  title: { en: Layered chicken enchiladas, ru: Слоёная энчилада с курицей }
  description:
    en: Tortillas, spinach and cheese stacked like a lasagne.
    ru: Тортильи, шпинат и сыр, уложенные как лазанья.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Baked-Enchilada-CasseroleAUG2021.pdf
  servings: 6
  minutes: 50
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 405
  ingredients:
    olive-oil: 14
    onion: 150
    spinach: 284
    chicken-breast-cooked: 680
    green-chilies-canned: 113
    enchilada-sauce: 750
    corn-tortilla: 234
    cheddar: 224

- id: honey-ginger-chicken-stir-fry
  title: { en: Honey ginger chicken stir-fry, ru: 'Вок с курицей, мёдом и имбирём' }
  description:
    en: Glossy chicken and vegetables over brown rice.
    ru: Курица и овощи в глазури с бурым рисом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Chicken-and-Vegetable-Stir-FryOCT2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: takeout
  sourceKcal: 350
  ingredients:
    reduced-salt-soy-sauce: 57
    water: 60
    cornstarch: 8
    rice-vinegar: 30
    honey: 42
    ginger: 12
    garlic: 6
    canola-oil: 28
    chicken-breast-raw: 454
    stir-fry-vegetables-frozen: 450
    brown-rice-cooked: 400

- id: enchilada-skillet-with-cauliflower-rice
  title: { en: Enchilada skillet with cauliflower rice, ru: Курица с рисом из цветной капусты }
  description:
    en: Minced chicken in enchilada sauce, low in carbs.
    ru: Куриный фарш в остром соусе, мало углеводов.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Chicken-Cauliflower-Enchilada-Skillet.pdf
  servings: 6
  minutes: 30
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 270
  ingredients:
    canola-oil: 9
    chicken-ground-raw: 454
    tomatoes-canned: 284
    tomato-sauce: 227
    enchilada-sauce: 284
    cauliflower-raw: 620
    cheddar: 56

- id: cornflake-crusted-chicken
  title: { en: Cornflake-crusted chicken, ru: Курица в кукурузных хлопьях }
  description:
    en: The crunch of fried chicken from the oven.
    ru: Хрустит как жареная, но готовится в духовке.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Crispy-Oven-Fried-Chicken-APR2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 355
  ingredients:
    whole-wheat-flour: 23
    egg-raw: 50
    milk-1: 30
    yogurt-greek-nonfat: 61
    dijon-mustard: 15
    corn-flakes: 84
    chicken-breast-raw: 454

- id: turkey-pepper-and-rice-skillet
  title: { en: 'Turkey, pepper and rice skillet', ru: Индейка с перцем и рисом }
  description:
    en: One pan of mince and sweet peppers in tomato sauce.
    ru: Фарш и сладкий перец в томатном соусе на одной сковороде.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Hearty-Bell-Pepper-and-Turkey-Skillet.pdf
  servings: 5
  minutes: 55
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 415
  ingredients:
    canola-oil: 14
    garlic: 3
    onion: 130
    turkey-ground-raw: 454
    bell-pepper: 476
    tomatoes-canned: 411
    brown-rice-dry: 95
    oregano: 3
    beef-stock: 420
    tomato-sauce: 227
    worcestershire-sauce: 6

- id: small-turkey-meatloaves
  title: { en: Small turkey meatloaves, ru: Мясные хлебцы из индейки }
  description:
    en: Single portions with hidden vegetables and a sweet glaze.
    ru: Порционные хлебцы с овощами внутри и сладкой глазурью.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Mini-Turkey-MeatloavesAPR2021.pdf
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: steak
  sourceKcal: 245
  ingredients:
    turkey-ground-raw: 454
    oats-dry: 40
    carrot: 55
    spinach-frozen: 39
    parmesan: 30
    egg-raw: 50
    tomato-sauce: 92
    worcestershire-sauce: 11
    brown-sugar: 14

- id: lemon-chicken-tray-bake
  title: { en: Lemon chicken tray bake, ru: Курица с овощами на противне }
  description:
    en: Sweet potato and vegetables roast beside the chicken.
    ru: Батат и овощи запекаются вместе с курицей и лимоном.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Sheet-Pan-Chicken-and-VegetablesAUG21.pdf
  servings: 2
  minutes: 45
  slots: [lunch, dinner]
  art: poultry
  sourceKcal: 370
  ingredients:
    sweet-potato-raw: 150
    olive-oil: 27
    salt: 1.5
    chicken-breast-raw: 227
    broccoli-raw: 180
    bell-pepper: 200
    lemon-juice: 30
    oregano: 1
    garlic-powder: 2
    parmesan: 25

- id: sausage-and-squash-tray-bake
  title: { en: Sausage and squash tray bake, ru: Колбаски с тыквой на противне }
  description:
    en: Frozen vegetables go straight into the oven.
    ru: Замороженные овощи отправляются прямо в духовку.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Sheet-Pan-Sausage-and-Veggie-BakeSEPT2021.pdf
  servings: 2
  minutes: 40
  slots: [lunch, dinner]
  art: hotDog
  sourceKcal: 268
  ingredients:
    bell-pepper: 300
    onion: 154
    sausage-chicken: 170
    butternut-squash-raw: 284
    garlic-powder: 2
    oregano: 1

- id: spaghetti-squash-with-turkey-sauce
  title: { en: Spaghetti squash with turkey sauce, ru: Тыква-спагетти с рагу из индейки }
  description:
    en: Strands of squash stand in for pasta.
    ru: Волокна тыквы заменяют пасту.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/SpaghettiSquashwithTurkeyRaguMay2021.pdf
  servings: 6
  minutes: 45
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 375
  ingredients:
    spaghetti-squash-raw: 1450
    olive-oil: 14
    mushrooms: 100
    onion: 150
    carrot: 90
    celery: 35
    garlic: 15
    turkey-ground-raw: 454
    marinara-sauce: 666

- id: chicken-in-spicy-creole-sauce
  title: { en: Chicken in spicy Creole sauce, ru: Курица в остром креольском соусе }
  description:
    en: Celery, pepper and onion in a rich tomato base.
    ru: Сельдерей, перец и лук в насыщенном томатном соусе.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/SpicyChickenCreoleMay2021.pdf
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 275
  ingredients:
    olive-oil: 14
    chicken-breast-raw: 454
    bell-pepper: 190
    celery: 200
    onion: 150
    chili-powder: 3
    crushed-tomatoes: 425
    tomato-paste: 113
    brown-sugar: 14
    vinegar: 30
    basil: 10
    parsley: 15

- id: peppers-stuffed-with-turkey-and-spinach
  title: { en: Peppers stuffed with turkey and spinach, ru: Перец с индейкой и шпинатом }
  description:
    en: A rice-free filling with salsa and corn.
    ru: Начинка без риса, с сальсой и кукурузой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/StuffedBellPeppersMay2021.pdf
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: bellPepper
  sourceKcal: 280
  ingredients:
    bell-pepper: 476
    olive-oil: 14
    turkey-ground-raw: 454
    onion: 150
    garlic: 6
    black-pepper: 1
    chili-powder: 4
    cumin: 3
    spinach-frozen: 284
    salsa: 195
    corn-frozen: 68

- id: turkey-sloppy-joes
  title: { en: Turkey sloppy joes, ru: Слоппи джо с индейкой }
  description:
    en: Saucy mince and beans piled into buns.
    ru: Сочный фарш с фасолью в булочке.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/TurkeyJoesMay2021.pdf
  servings: 8
  minutes: 40
  slots: [lunch, dinner]
  art: burger
  sourceKcal: 260
  ingredients:
    turkey-ground-raw: 454
    onion: 150
    garlic: 6
    bell-pepper: 135
    kidney-beans-canned: 260
    tomato-sauce: 425
    wine-vinegar: 15
    worcestershire-sauce: 17
    mustard-powder: 2
    whole-wheat-burger-bun: 448

- id: lazy-stuffed-peppers
  title: { en: Lazy stuffed peppers, ru: Ленивый фаршированный перец }
  description:
    en: All the parts cooked in one pan under cheese.
    ru: Всё готовится в одной сковороде под сыром.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Un-Stuffed-Pepper-SkilletOCT2021.pdf
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 420
  ingredients:
    turkey-ground-raw: 454
    brown-rice-dry: 48
    tomatoes-canned: 411
    tomato-sauce: 227
    beef-stock: 240
    yellow-bell-pepper: 135
    bell-pepper: 135
    onion: 150
    brown-sugar: 14
    oregano: 1
    black-pepper: 1
    cheddar: 84
