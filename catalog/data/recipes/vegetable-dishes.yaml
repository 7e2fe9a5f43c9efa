- id: meat-free-cottage-pie-with-squash
  title: { en: Meat-free cottage pie with squash, ru: Постная запеканка с тыквенным пюре }
  description:
    en: Lightly curried soy mince under a golden mash.
    ru: Соевый фарш с карри под золотистым пюре.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/meat-free-cottage-pie/
  servings: 4
  minutes: 55
  slots: [lunch, dinner]
  art: pie
  sourceKcal: 345
  ingredients:
    potato-raw: 600
    butternut-squash-raw: 420
    canola-oil: 5
    onion: 130
    garlic: 6
    carrot: 160
    plant-based-mince: 300
    tomatoes-canned: 400
    vegetable-stock: 150
    curry-powder: 4
    mushrooms: 100
    zucchini: 200
    cornstarch: 16

- id: asparagus-with-lemon-mayonnaise
  title: { en: Asparagus with lemon mayonnaise, ru: Спаржа с лимонным соусом }
  description:
    en: Tender spears with a cold, zesty sauce.
    ru: Нежные стебли с холодным лимонным соусом.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/asparagus-lemon-sauce
  servings: 4
  minutes: 15
  slots: [lunch, dinner]
  art: seedling
  sourceKcal: 39
  ingredients:
    asparagus-raw: 320
    lemon-juice: 45
    light-mayonnaise: 30
    dried-parsley: 2

- id: green-beans-with-garlic-and-herbs
  title: { en: Green beans with garlic and herbs, ru: Стручковая фасоль с чесноком }
  description:
    en: A plain side made almost without oil.
    ru: Простой гарнир почти без масла.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/flavorful-green-beans
  servings: 7
  minutes: 50
  slots: [lunch, dinner]
  art: peas
  sourceKcal: 40
  ingredients:
    green-beans-raw: 800
    water: 120
    onion: 53
    garlic: 12
    black-pepper: 1
    oregano: 1

- id: oven-cassava-fries
  title: { en: Oven cassava fries, ru: 'Маниок, запечённый брусочками' }
  description:
    en: Boiled until soft, then baked until golden.
    ru: Сначала отваривается, затем румянится в духовке.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/oven-fried-yucca
  servings: 6
  minutes: 55
  slots: [lunch, dinner, snack]
  art: fries
  sourceKcal: 93
  ingredients:
    cassava: 380

- id: roast-beetroot-with-orange
  title: { en: Roast beetroot with orange, ru: Печёная свёкла с апельсином }
  description:
    en: Sweet wedges in a citrus and anise sauce.
    ru: Сладкие дольки в цитрусовом соусе с анисом.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/roasted-beets-orange-sauce
  servings: 4
  minutes: 55
  slots: [lunch, dinner]
  art: sweetPotato
  sourceKcal: 59
  ingredients:
    beetroot-raw: 456
    olive-oil: 5
    orange-juice: 85
    orange-zest: 4
    anise-seeds: 1

- id: zucchini-with-tomato-and-cheese
  title: { en: Zucchini with tomato and cheese, ru: Кабачки с помидором и сыром }
  description:
    en: Stewed with mushrooms and basil.
    ru: Тушатся с грибами и базиликом.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/zucchini-medley
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: cucumber
  sourceKcal: 52
  ingredients:
    zucchini: 372
    onion: 70
    tomato: 123
    mushrooms: 35
    cheese-low-fat: 57

- id: balsamic-baked-tofu
  title: { en: Balsamic baked tofu, ru: 'Тофу, запечённый в бальзамике' }
  description:
    en: A garlic and herb marinade turns into a dark glaze.
    ru: Маринад с чесноком и травами становится тёмной глазурью.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Baked-Balsamic-TofuJAN2022.pdf
  servings: 4
  minutes: 70
  slots: [lunch, dinner]
  art: plate
  sourceKcal: 225
  ingredients:
    olive-oil: 54
    balsamic-vinegar: 64
    garlic: 10
    maple-syrup: 20
    lemon-zest: 4
    oregano: 3
    salt: 3
    extra-firm-tofu: 425

- id: eggplant-parmesan-from-the-oven
  title: { en: Eggplant parmesan from the oven, ru: Баклажаны пармиджано }
  description:
    en: Crumbed slices with tomato sauce and melted cheese.
    ru: Ломтики в панировке с томатным соусом и сыром.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Baked-Eggplant-ParmesanOCT2021.pdf
  servings: 2
  minutes: 45
  slots: [lunch, dinner]
  art: eggplant
  sourceKcal: 370
  ingredients:
    eggplant: 430
    whole-wheat-flour: 30
    egg-raw: 50
    breadcrumbs: 30
    parmesan: 50
    black-pepper: 1
    olive-oil: 14
    garlic: 12
    tomatoes-canned: 411
    mozzarella: 28
    basil: 10

- id: egg-fried-cauliflower-rice
  title: { en: Egg-fried cauliflower rice, ru: Жареный рис из цветной капусты }
  description:
    en: The takeaway favourite with vegetables in place of rice.
    ru: Любимое азиатское блюдо с капустой вместо риса.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Cauliflower-Fried-RiceOCT2021.pdf
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: takeout
  sourceKcal: 115
  ingredients:
    egg-raw: 100
    olive-oil: 14
    cauliflower-raw: 340
    mixed-vegetables-frozen: 135
    green-onion: 28
    garlic: 6
    reduced-salt-soy-sauce: 28
    sesame-seeds: 18

- id: chickpea-and-pineapple-stir-fry
  title: { en: Chickpea and pineapple stir-fry, ru: Вок с нутом и ананасом }
  description:
    en: Sweet and sour, from the freezer and the cupboard.
    ru: Кисло-сладкое блюдо из заморозки и консервов.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Vegan-Chickpea-Stir-Fry.pdf
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: takeout
  sourceKcal: 300
  ingredients:
    canola-oil: 14
    wheat-flour: 8
    rice-vinegar: 30
    reduced-salt-soy-sauce: 28
    chickpeas-canned: 260
    stir-fry-vegetables-frozen: 454
    pineapple-canned: 227
    water-chestnuts: 140

- id: cinnamon-baby-carrots
  title: { en: Cinnamon baby carrots, ru: Мини-морковь с корицей }
  description:
    en: Glazed with a little butter and brown sugar.
    ru: В глазури из сливочного масла и коричневого сахара.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Cinnamon-Glazed-Baby-Carrots-APR2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: carrot
  sourceKcal: 75
  ingredients:
    baby-carrots: 600
    brown-sugar: 14
    butter: 14
    cinnamon: 2

- id: buttered-corn-with-celery
  title: { en: Buttered corn with celery, ru: Кукуруза с сельдереем }
  description:
    en: A sweet, crisp side from three ingredients.
    ru: Сладкий хрустящий гарнир из трёх ингредиентов.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Corn-and-Celery-SauteOCT2021.pdf
  servings: 2
  minutes: 20
  slots: [lunch, dinner]
  art: corn
  sourceKcal: 100
  ingredients:
    celery: 80
    butter: 7
    corn-frozen: 140

- id: green-beans-with-almonds
  title: { en: Green beans with almonds, ru: Стручковая фасоль с миндалём }
  description:
    en: Tossed in butter with toasted nuts and lemon.
    ru: В сливочном масле с поджаренными орехами и лимоном.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Green-Beans-AlmondineNOV2021.pdf
  servings: 6
  minutes: 25
  slots: [lunch, dinner]
  art: peas
  sourceKcal: 65
  ingredients:
    almonds: 23
    butter: 14
    lemon-juice: 5
    green-beans-raw: 420
    water: 80
    salt: 1.5

- id: garlic-mash-with-skins
  title: { en: Garlic mash with skins, ru: Чесночное пюре с кожурой }
  description:
    en: Rustic potatoes with no peeling and no butter.
    ru: 'Пюре по-деревенски: без чистки и без масла.'
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Garlicky-Mashed-Potatoes-May2021.pdf
  servings: 8
  minutes: 40
  slots: [lunch, dinner]
  art: potato
  sourceKcal: 100
  ingredients:
    potato-raw: 907
    salt: 3
    cream-10: 121
    lemon-juice: 15
    garlic: 9

- id: tofu-and-vegetable-stir-fry
  title: { en: Tofu and vegetable stir-fry, ru: Вок с тофу и овощами }
  description:
    en: Vegetables in a honey and lime sauce over brown rice.
    ru: Овощи в медово-лаймовом соусе с бурым рисом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Hearty-Stir-Fry-May2021.pdf
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: takeout
  sourceKcal: 370
  ingredients:
    reduced-salt-soy-sauce: 28
    honey: 21
    lime-juice: 15
    canola-oil: 14
    extra-firm-tofu: 227
    garlic: 9
    stir-fry-vegetables-frozen: 450
    brown-rice-cooked: 400

- id: spiced-cauliflower-with-peas
  title: { en: Spiced cauliflower with peas, ru: Пряная цветная капуста с горошком }
  description:
    en: A dry Indian curry with turmeric and lime.
    ru: Сухое индийское карри с куркумой и лаймом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Indian-Stir-Fried-CauliflowerOCT2021.pdf
  servings: 8
  minutes: 45
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 90
  ingredients:
    canola-oil: 28
    onion: 150
    salt: 3
    garlic: 9
    ginger: 1
    jalapeno: 28
    ground-coriander: 4
    turmeric: 3
    chili-powder: 3
    water: 60
    cauliflower-raw: 588
    green-peas-frozen: 268
    lime-juice: 25

- id: broccoli-with-garlic-and-parmesan
  title: { en: Broccoli with garlic and parmesan, ru: Брокколи с чесноком и пармезаном }
  description:
    en: Browned in the pan, then steamed until tender.
    ru: Сначала обжаривается, затем доходит на пару.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Lemon-Parmesan-BroccoliOCT2021.pdf
  servings: 4
  minutes: 15
  slots: [lunch, dinner]
  art: broccoli
  sourceKcal: 145
  ingredients:
    olive-oil: 27
    broccoli-raw: 380
    water: 120
    garlic: 12
    lemon-juice: 5
    parmesan: 15

- id: potato-and-cauliflower-mash
  title: { en: Potato and cauliflower mash, ru: Пюре из картофеля и цветной капусты }
  description:
    en: A lighter mash with garlic and butter.
    ru: Облегчённое пюре с чесноком и сливочным маслом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Mashed-Potato-and-CauliflowerOCT2021.pdf
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: potato
  sourceKcal: 140
  ingredients:
    potato-raw: 340
    cauliflower-raw: 350
    garlic: 6
    milk-1: 81
    butter: 28
    salt: 1.5
    parsley: 8

- id: cajun-okra-with-tomatoes
  title: { en: Cajun okra with tomatoes, ru: Бамия с томатами по-каджунски }
  description:
    en: Stewed with onion, garlic and warm spices.
    ru: Тушится с луком, чесноком и жгучими специями.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Okra-with-Tomatoes-APR2021.pdf
  servings: 6
  minutes: 40
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 90
  ingredients:
    olive-oil: 14
    onion: 150
    garlic: 12
    okra: 640
    tomatoes-canned: 411
    water: 120
    paprika: 7
    lemon-juice: 15

- id: zucchini-noodles-with-parmesan
  title: { en: Zucchini noodles with parmesan, ru: Лапша из кабачка с пармезаном }
  description:
    en: Spirals warmed briefly in olive oil.
    ru: Спирали кабачка, слегка прогретые в оливковом масле.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Parmesan-Zucchini-NoodlesOCT2021.pdf
  servings: 2
  minutes: 15
  slots: [lunch, dinner]
  art: noodles
  sourceKcal: 110
  ingredients:
    zucchini: 196
    olive-oil: 14
    parmesan: 10
    basil: 3

- id: roast-beetroot-with-feta
  title: { en: Roast beetroot with feta, ru: Печёная свёкла с фетой }
  description:
    en: Warm, sweet cubes with salty cheese and vinegar.
    ru: Тёплые сладкие кубики с солёным сыром и уксусом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Roasted-Beets-with-FetaOCT2021.pdf
  servings: 2
  minutes: 35
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 170
  ingredients:
    beetroot-raw: 272
    olive-oil: 14
    parsley: 4
    balsamic-vinegar: 5
    wine-vinegar: 5
    feta: 19

- id: roast-broccoli-and-chickpeas-with-herb-yogurt
  title: { en: Roast broccoli and chickpeas with herb yogurt, ru: Брокколи с нутом и йогуртовым соусом }
  description:
    en: A spiced tray bake with fennel.
    ru: Запекаются на противне с фенхелем и специями.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Roasted-Broccoli-Fennel-and-ChickpeasOCT2021.pdf
  servings: 6
  minutes: 35
  slots: [lunch, dinner]
  art: broccoli
  sourceKcal: 195
  ingredients:
    yogurt-greek-nonfat: 245
    parsley: 30
    jalapeno: 7
    lemon-juice: 30
    olive-oil: 41
    garlic: 3
    ground-coriander: 3
    cumin: 2
    paprika: 2
    salt: 1.5
    broccoli-raw: 273
    fennel: 234
    chickpeas-canned: 253

- id: maple-brussels-sprouts-and-carrots
  title: { en: Maple Brussels sprouts and carrots, ru: Брюссельская капуста с морковью }
  description:
    en: Roasted in a maple and mustard glaze.
    ru: Запекаются в кленово-горчичной глазури.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Roasted-Brussels-Sprouts-and-CarrotsOCT2021.pdf
  servings: 6
  minutes: 40
  slots: [lunch, dinner]
  art: leafyGreen
  sourceKcal: 100
  ingredients:
    brussels-sprouts-raw: 420
    olive-oil: 27
    maple-syrup: 20
    dijon-mustard: 5
    salt: 1.5
    carrot: 205

- id: garlic-roast-vegetables
  title: { en: Garlic roast vegetables, ru: Запечённые овощи с чесноком }
  description:
    en: Any firm vegetables, browned in a little olive oil.
    ru: Любые плотные овощи, подрумяненные с оливковым маслом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Roasted-VegetablesOCT2021.pdf
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: broccoli
  sourceKcal: 90
  ingredients:
    broccoli-raw: 150
    cauliflower-raw: 150
    carrot: 154
    olive-oil: 14
    garlic: 12
    salt: 1.5
    parsley: 4

- id: chard-with-garlic-and-balsamic
  title: { en: Chard with garlic and balsamic, ru: Мангольд с чесноком и бальзамиком }
  description:
    en: Both stems and leaves go into the pan.
    ru: На сковороду идут и стебли, и листья.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Sauteed-Swiss-ChardOCT2021.pdf
  servings: 2
  minutes: 20
  slots: [lunch, dinner]
  art: leafyGreen
  sourceKcal: 90
  ingredients:
    olive-oil: 14
    swiss-chard: 300
    green-onion: 28
    garlic: 3
    water: 30
    balsamic-vinegar: 11

- id: steamed-vegetables-with-tahini
  title: { en: Steamed vegetables with tahini, ru: Овощи на пару с тахини }
  description:
    en: A lemon and sesame sauce dresses up plain vegetables.
    ru: Лимонно-кунжутный соус преображает простые овощи.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Steamed-Vegetables-with-Tahini-Sauce-APR2021.pdf
  servings: 4
  minutes: 15
  slots: [lunch, dinner]
  art: broccoli
  sourceKcal: 80
  ingredients:
    broccoli-raw: 180
    carrot: 125
    cauliflower-raw: 107
    tahini: 30
    water: 15
    lemon-juice: 30
    garlic: 3
    salt: 1.5

- id: eggplant-with-soy-and-ginger
  title: { en: Eggplant with soy and ginger, ru: Баклажан с соевым соусом и имбирём }
  description:
    en: Soft, glossy cubes made with little oil.
    ru: Мягкие кубики в глазури, почти без масла.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Stir-Fried-EggplantOCT2021.pdf
  servings: 2
  minutes: 20
  slots: [lunch, dinner]
  art: eggplant
  sourceKcal: 100
  ingredients:
    eggplant: 246
    olive-oil: 9
    reduced-salt-soy-sauce: 14
    brown-sugar: 9
    ginger: 4
    garlic: 3

- id: balsamic-red-cabbage
  title: { en: Balsamic red cabbage, ru: Красная капуста с бальзамиком }
  description:
    en: Braised until sweet, sour and tender.
    ru: Тушится до мягкости и кисло-сладкого вкуса.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Sweet-and-Sour-CabbageOCT2021.pdf
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: leafyGreen
  sourceKcal: 90
  ingredients:
    red-cabbage: 350
    butter: 14
    olive-oil: 14
    brown-sugar: 14
    balsamic-vinegar: 64

- id: sweet-potato-and-spinach-hash
  title: { en: Sweet potato and spinach hash, ru: Батат со шпинатом и луком }
  description:
    en: Roast cubes finished in the pan.
    ru: Запечённые кубики, доведённые на сковороде.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Sweet-Potato-HashAUG2021.pdf
  servings: 4
  minutes: 30
  slots: [breakfast, lunch, dinner]
  art: sweetPotato
  sourceKcal: 50
  ingredients:
    sweet-potato-raw: 142
    olive-oil: 5
    garlic-powder: 2
    salt: 1.5
    onion: 75
    butter: 2
    spinach: 30

- id: honey-and-lemon-carrots
  title: { en: Honey and lemon carrots, ru: Морковь с мёдом и лимоном }
  description:
    en: Simmered until the juices turn into a glaze.
    ru: Томится, пока сок не станет глазурью.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Zesty-Glazed-CarrotsOCT2021.pdf
  servings: 2
  minutes: 15
  slots: [lunch, dinner]
  art: carrot
  sourceKcal: 75
  ingredients:
    carrot: 183
    water: 60
    honey: 14
    butter: 5
    lemon-juice: 15
    parsley: 4

- id: zucchini-and-corn-with-lime
  title: { en: Zucchini and corn with lime, ru: Кабачки с кукурузой и лаймом }
  description:
    en: A quick summer side with basil and parmesan.
    ru: Быстрый летний гарнир с базиликом и пармезаном.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Zucchini-and-Corn-with-ParmesanOCT2021.pdf
  servings: 2
  minutes: 15
  slots: [lunch, dinner]
  art: corn
  sourceKcal: 145
  ingredients:
    olive-oil: 9
    garlic: 3
    zucchini: 320
    corn-canned: 82
    parmesan: 10
    lime-juice: 15
    basil: 3

- id: wholemeal-zucchini-fritters
  title: { en: Wholemeal zucchini fritters, ru: Цельнозерновые оладьи из кабачков }
  description:
    en: Golden cakes made with only a spray of oil.
    ru: Румяные оладьи почти без масла.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Zucchini-Fritters-APR2021.pdf
  servings: 4
  minutes: 40
  slots: [breakfast, lunch, dinner]
  art: pancakes
  sourceKcal: 90
  ingredients:
    zucchini: 370
    onion: 35
    salt: 1.5
    whole-wheat-flour: 60
    egg-raw: 100
