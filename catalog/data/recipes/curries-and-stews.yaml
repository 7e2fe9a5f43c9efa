- id: mung-and-red-lentil-dal
  title: { en: Mung and red lentil dal, ru: Дал из маша и красной чечевицы }
  description:
    en: Soft Punjabi lentils with fried onion, cumin and chili.
    ru: Разваристый пенджабский дал с жареным луком, зирой и чили.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/panjabi-dhal/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 245
  ingredients:
    red-lentils-dry: 50
    mung-beans-dry: 170
    water: 1500
    onion: 180
    garlic: 12
    green-chili-pepper: 24
    canola-oil: 28
    salt: 6
    turmeric: 4
    cumin: 2

- id: beef-stew-with-parsley-dumplings
  title: { en: Beef stew with parsley dumplings, ru: Говяжье рагу с клёцками }
  description:
    en: Long, gentle cooking with mushrooms and carrots.
    ru: Долго томится с грибами и морковью.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/super-stew-and-dumplings/
  servings: 4
  minutes: 140
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 307
  ingredients:
    canola-oil: 9
    beef-lean-raw: 280
    vegetable-stock: 450
    onion: 260
    garlic: 6
    carrot: 160
    celery: 80
    mushrooms: 250
    self-raising-flour: 100
    parsley: 8
    light-spread: 50

- id: lentil-stew-with-scone-topping
  title: { en: Lentil stew with scone topping, ru: Чечевичное рагу под булочками }
  description:
    en: Vegetables bubble under a lid of golden scones.
    ru: Овощи томятся под румяными булочками.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/vegetable-and-lentil-cobbler/
  servings: 4
  minutes: 65
  slots: [lunch, dinner]
  art: pie
  sourceKcal: 409
  ingredients:
    olive-oil: 9
    garlic: 3
    onion: 130
    celery: 80
    parsnip: 110
    carrot: 160
    cauliflower-raw: 180
    mushrooms: 140
    tomatoes-canned: 400
    red-lentils-dry: 75
    cornstarch: 16
    vegetable-stock: 450
    parsley: 4
    self-raising-flour: 150
    light-spread: 45
    egg-raw: 50
    milk-2: 31

- id: beef-chili-with-rice
  title: { en: Beef chili with rice, ru: Чили с говядиной и рисом }
  description:
    en: Lean mince, beans and mushrooms in a spicy tomato sauce.
    ru: Постный фарш, фасоль и грибы в остром томатном соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chilli-con-carne/
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: chili
  sourceKcal: 488
  ingredients:
    beef-ground-lean-raw: 300
    onion: 180
    garlic: 6
    tomatoes-canned: 400
    tomato-paste: 32
    chili-powder: 5
    cumin: 2
    bell-pepper: 140
    mushrooms: 140
    kidney-beans-canned: 245
    vegetable-stock: 150
    white-rice-dry: 300

- id: beef-and-tomato-curry
  title: { en: Beef and tomato curry, ru: Карри с говядиной и томатами }
  description:
    en: Mango chutney rounds off a mild sauce, served with rice.
    ru: Мягкий соус с манговым чатни и рис на гарнир.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/brilliant-beef-curry/
  servings: 4
  minutes: 110
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 384
  ingredients:
    beef-lean-raw: 240
    onion: 260
    bell-pepper: 140
    carrot: 160
    garlic: 6
    curry-powder: 4
    tomatoes-canned: 800
    chutney: 36
    tomato-paste: 32
    water: 300
    white-rice-dry: 200

- id: sausage-and-white-bean-stew
  title: { en: Sausage and white bean stew, ru: Рагу с колбасками и белой фасолью }
  description:
    en: Two sausages flavour a whole pot of beans.
    ru: Две колбаски дают вкус целой кастрюле фасоли.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/sausage-and-bean-stew/
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 229
  ingredients:
    reduced-fat-pork-sausage-raw: 114
    canola-oil: 9
    onion: 180
    garlic: 6
    tomatoes-canned: 400
    white-beans-canned: 245
    potato-raw: 75
    oregano: 2

- id: jamaican-tofu-curry-with-rice-and-beans
  title: { en: Jamaican tofu curry with rice and beans, ru: Ямайское карри с тофу и рисом }
  description:
    en: Sweet potato curry beside coconut rice.
    ru: Карри с бататом и кокосовый рис с фасолью.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/caribbean-tofu-and-sweet-potato-curry-with-rice-and-peas/
  servings: 4
  minutes: 110
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 440
  ingredients:
    kidney-beans-dry: 125
    onion: 260
    green-onion: 60
    chili-pepper: 15
    black-pepper: 2
    garlic: 15
    light-coconut-milk: 100
    white-rice-dry: 125
    extra-firm-tofu: 300
    canola-oil: 14
    turmeric: 2
    paprika: 2
    curry-powder: 4
    sweet-potato-raw: 90
    cilantro: 4

- id: chicken-korma-with-banana
  title: { en: Chicken korma with banana, ru: Корма с курицей и бананом }
  description:
    en: A mild, fruity curry on brown rice.
    ru: Мягкое фруктовое карри с бурым рисом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chicken-and-banana-korma/
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 552
  ingredients:
    canola-oil: 9
    chicken-breast-raw: 500
    onion: 180
    apple: 150
    garlic: 6
    curry-paste: 32
    vegetable-stock: 400
    sultanas: 25
    dried-apricots: 25
    brown-rice-dry: 300
    cornstarch: 8
    banana: 110
    yogurt-low-fat: 80
    cilantro: 2

- id: turkey-keema-with-peas
  title: { en: Turkey keema with peas, ru: Кима из индейки с горошком }
  description:
    en: Punjabi-style mince with ginger and green chilies.
    ru: Фарш по-пенджабски с имбирём и зелёным чили.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/panjabi-keema/
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 451
  ingredients:
    canola-oil: 28
    onion: 260
    garlic: 12
    tomatoes-canned: 400
    ginger: 20
    green-chili-pepper: 24
    green-peas-frozen: 150
    turmeric: 4
    turkey-ground-raw: 700
    salt: 6
    cumin: 3
    ground-coriander: 3
    curry-powder: 4

- id: chickpea-and-cauliflower-jalfrezi
  title: { en: Chickpea and cauliflower jalfrezi, ru: Джалфрези с нутом и цветной капустой }
  description:
    en: A tomato curry with brown rice and cooling yogurt.
    ru: Томатное карри с бурым рисом и прохладным йогуртом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/vegetable-jalfrezi/
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 401
  ingredients:
    canola-oil: 9
    onion: 260
    apple: 150
    garlic: 3
    curry-paste: 32
    carrot: 80
    green-bell-pepper: 140
    tomato: 400
    cauliflower-raw: 240
    chickpeas-canned: 245
    vegetable-stock: 300
    brown-rice-dry: 180
    green-peas-frozen: 50
    cilantro: 4
    yogurt-low-fat: 80

- id: meat-free-chili-with-rice
  title: { en: Meat-free chili with rice, ru: Чили без мяса с рисом }
  description:
    en: Soy mince, beans and peppers with fresh chili.
    ru: Соевый фарш, фасоль и перец со свежим чили.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tasty-vegetarian-chilli/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: chili
  sourceKcal: 400
  ingredients:
    canola-oil: 9
    garlic: 6
    onion: 130
    carrot: 80
    chili-pepper: 12
    plant-based-mince: 300
    kidney-beans-canned: 250
    tomatoes-canned: 400
    brown-rice-dry: 200
    bell-pepper: 280
    tomato-paste: 11
    vegetable-stock: 100

- id: pork-apple-and-bean-casserole
  title: { en: 'Pork, apple and bean casserole', ru: 'Свинина, тушённая с фасолью и яблоком' }
  description:
    en: Tender shoulder in a thick tomato sauce.
    ru: Нежная лопатка в густом томатном соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pork-and-bean-casserole/
  servings: 4
  minutes: 100
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 379
  ingredients:
    canola-oil: 5
    pork-lean-raw: 350
    onion: 180
    garlic: 3
    carrot: 160
    apple: 150
    tomatoes-canned: 400
    white-beans-canned: 480
    vegetable-stock: 300
    tomato-paste: 32
    worcestershire-sauce: 17
    oregano: 2
    parsley: 8

- id: asaro-with-boiled-eggs
  title: { en: Asaro with boiled eggs, ru: Асаро с варёными яйцами }
  description:
    en: Two kinds of potato stewed in a hot pepper sauce.
    ru: Картофель и батат, тушённые в остром перечном соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/asaro-mpoto-mpoto-potato-casserole-pottage/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 329
  ingredients:
    chili-pepper: 10
    onion: 130
    bell-pepper: 280
    water: 300
    sweet-potato-raw: 306
    potato-raw: 319
    palm-oil: 9
    stock-cube: 5
    kale: 80
    egg-raw: 200

- id: rajma-with-basmati
  title: { en: Rajma with basmati, ru: Раджма с рисом басмати }
  description:
    en: North Indian kidney bean curry with cucumber and yogurt.
    ru: Индийское карри из красной фасоли с огурцом и йогуртом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/kidney-bean-rajma-curry/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 446
  ingredients:
    canola-oil: 28
    mustard-powder: 6
    cumin: 6
    tomatoes-canned: 400
    green-chili-pepper: 18
    garlic: 9
    ginger: 20
    turmeric: 2
    ground-coriander: 3
    salt: 6
    kidney-beans-canned: 480
    water: 200
    cilantro: 10
    white-rice-dry: 200
    cucumber: 200
    yogurt-low-fat: 80

- id: bengali-chicken-and-pepper-curry
  title: { en: Bengali chicken and pepper curry, ru: Бенгальское карри с курицей }
  description:
    en: Whole spices and green peppers, served with basmati.
    ru: С цельными пряностями, зелёным перцем и рисом басмати.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/bengali-chicken-curry/
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 428
  ingredients:
    chicken-thigh-raw: 375
    chili-powder: 4
    onion: 330
    garlic: 18
    ginger: 20
    curry-powder: 1
    canola-oil: 14
    cumin: 2
    turmeric: 1
    paprika: 5
    water: 200
    green-bell-pepper: 280
    white-rice-dry: 300

- id: pink-beans-with-plantain
  title: { en: Pink beans with plantain, ru: Розовая фасоль с плантаном }
  description:
    en: A Caribbean bean pot made without oil.
    ru: Карибская тушёная фасоль без масла.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/caribbean-pink-beans
  servings: 16
  minutes: 70
  slots: [lunch, dinner]
  art: beans
  sourceKcal: 133
  ingredients:
    pink-beans-dry: 454
    plantain-raw: 358
    tomato: 182
    bell-pepper: 74
    onion: 110
    garlic: 12
    salt: 9

- id: green-chili-chicken-stew
  title: { en: Green chili chicken stew, ru: 'Курица, тушённая с зелёным чили' }
  description:
    en: Roast chilies and long simmering, and little else.
    ru: Печёный чили, долгое томление и почти ничего больше.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/chicken-chile-stew
  servings: 10
  minutes: 125
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 189
  ingredients:
    chicken-breast-raw: 1361
    celery: 120
    tomato: 123
    green-chili-pepper: 315
    garlic: 12

- id: summer-squash-and-corn-stew
  title: { en: Summer squash and corn stew, ru: Рагу из кабачков с кукурузой }
  description:
    en: A light vegetable pot scented with thyme.
    ru: Лёгкое овощное рагу с ароматом тимьяна.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/vegetable-stew
  servings: 8
  minutes: 65
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 119
  ingredients:
    vegetable-stock: 710
    potato-raw: 300
    carrot: 244
    yellow-squash: 620
    corn-canned: 255
    dried-thyme: 1
    garlic: 6
    green-onion: 15
    chili-pepper: 7
    onion: 160
    tomato: 180

- id: slow-cooked-tikka-masala
  title: { en: Slow-cooked tikka masala, ru: Томлёная тикка масала }
  description:
    en: Chicken in a tomato and coconut sauce.
    ru: Курица в томатно-кокосовом соусе.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Chicken-Tikka-Masala-DEC2020.pdf
  servings: 4
  minutes: 330
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 255
  ingredients:
    canola-oil: 14
    chicken-breast-raw: 454
    ginger: 6
    garlic: 6
    curry-powder: 6
    paprika: 1
    turmeric: 2
    salt: 1.5
    tomato-sauce: 425
    light-coconut-milk: 220

- id: pumpkin-and-turkey-chili
  title: { en: Pumpkin and turkey chili, ru: Чили с тыквой и индейкой }
  description:
    en: Pumpkin puree thickens a pot of three kinds of beans.
    ru: Три вида бобовых в густом тыквенном соусе.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Hearty-Pumpkin-ChiliJUL2021.pdf
  servings: 8
  minutes: 60
  slots: [lunch, dinner]
  art: chili
  sourceKcal: 365
  ingredients:
    turkey-ground-raw: 454
    onion: 250
    chili-powder: 24
    mixed-spice: 6
    cumin: 2
    garlic-powder: 3
    black-pepper: 2
    salt: 1.5
    chicken-broth-packaged: 480
    tomatoes-canned: 822
    pumpkin-puree: 425
    kidney-beans-canned: 260
    black-beans-cooked: 255
    chickpeas-canned: 253
    green-chilies-canned: 113
    apple-cider-vinegar: 30

- id: coconut-chicken-with-spinach
  title: { en: Coconut chicken with spinach, ru: Курица в кокосовом молоке со шпинатом }
  description:
    en: A half-hour curry on brown rice.
    ru: Карри за полчаса с бурым рисом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Indian-Style-Simmered-Chicken-APR2021.pdf
  servings: 6
  minutes: 30
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 380
  ingredients:
    brown-rice-dry: 143
    garlic-powder: 5
    ground-coriander: 3
    cumin: 3
    salt: 4.5
    chicken-breast-raw: 680
    olive-oil: 14
    ginger: 4
    light-coconut-milk: 385
    tomatoes-canned: 425
    spinach: 170
    lime-juice: 30

- id: chicken-and-barley-stew
  title: { en: Chicken and barley stew, ru: Рагу с курицей и перловкой }
  description:
    en: A homely pot made with frozen vegetables.
    ru: Домашнее рагу с замороженными овощами.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/One-Pot-Chicken-Barley-StewAPR2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 385
  ingredients:
    olive-oil: 14
    onion: 200
    garlic: 10
    salt: 1.5
    chicken-broth-packaged: 1440
    pearl-barley-dry: 160
    mixed-vegetables-frozen: 284
    chicken-breast-cooked: 280

- id: moroccan-chickpea-and-squash-stew
  title: { en: Moroccan chickpea and squash stew, ru: Марокканское рагу с нутом и тыквой }
  description:
    en: Red lentils melt into a cinnamon and ginger sauce.
    ru: Красная чечевица тает в соусе с корицей и имбирём.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Slow-Cooker-Moroccan-Chickpea-Lentil-StewJAN2022.pdf
  servings: 6
  minutes: 380
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 195
  ingredients:
    vegetable-stock: 480
    chickpeas-canned: 253
    tomato-sauce: 425
    butternut-squash-raw: 400
    bell-pepper: 135
    onion: 150
    red-lentils-dry: 96
    ginger: 6
    garlic: 12
    turmeric: 3
    cumin: 2
    paprika: 2
    cinnamon: 1
    black-pepper: 1
    salt: 3

- id: chili-with-three-beans
  title: { en: Chili with three beans, ru: Чили из трёх видов фасоли }
  description:
    en: A thick, meatless pot from the cupboard.
    ru: Густое блюдо без мяса из домашних запасов.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Three-Bean-Chili.pdf
  servings: 6
  minutes: 45
  slots: [lunch, dinner]
  art: chili
  sourceKcal: 330
  ingredients:
    canola-oil: 14
    onion: 130
    bell-pepper: 238
    kidney-beans-canned: 266
    black-beans-cooked: 255
    pinto-beans-canned: 277
    crushed-tomatoes: 794
    tomatoes-canned: 411
    chili-powder: 8
    cumin: 6
    onion-powder: 2
    garlic-powder: 3

- id: smoky-turkey-chili
  title: { en: Smoky turkey chili, ru: Чили с индейкой и копчёной паприкой }
  description:
    en: Beans, corn and peppers to feed eight.
    ru: Фасоль, кукуруза и перец на восемь порций.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/TurkeyChiliwithBeansandCornMay2021.pdf
  servings: 8
  minutes: 60
  slots: [lunch, dinner]
  art: chili
  sourceKcal: 345
  ingredients:
    olive-oil: 14
    onion: 400
    bell-pepper: 380
    turkey-ground-raw: 454
    garlic: 12
    chili-powder: 28
    paprika: 10
    cumin: 18
    salt: 3
    crushed-tomatoes: 794
    kidney-beans-canned: 260
    black-beans-cooked: 255
    corn-frozen: 312

- id: red-curry-with-tofu
  title: { en: Red curry with tofu, ru: Красное карри с тофу }
  description:
    en: Vegetables in coconut milk over brown rice.
    ru: Овощи в кокосовом молоке с бурым рисом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/VegetableThaiCurryMay2021.pdf
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: curry
  sourceKcal: 390
  ingredients:
    olive-oil: 14
    onion: 150
    ginger: 6
    garlic: 8
    bell-pepper: 150
    broccoli-raw: 180
    carrot: 120
    curry-paste: 32
    coconut-milk-canned: 226
    vegetable-stock: 480
    sugar: 8
    extra-firm-tofu: 454
    lime-juice: 15
    brown-rice-cooked: 400

- id: white-bean-and-kale-stew
  title: { en: White bean and kale stew, ru: Рагу из белой фасоли с кейлом }
  description:
    en: Tomatoes, rice and a whole head of garlic.
    ru: С томатами, рисом и целой головкой чеснока.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Vegan-WhiteBean-Kale-tomato-Stew.pdf
  servings: 8
  minutes: 60
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 230
  ingredients:
    canola-oil: 14
    onion: 150
    carrot: 140
    garlic: 36
    kale: 150
    vegetable-stock: 1920
    tomatoes-canned: 822
    white-beans-canned: 880
    brown-rice-cooked: 250
    oregano: 6

- id: white-turkey-chili
  title: { en: White turkey chili, ru: Белый чили с индейкой }
  description:
    en: Cannellini beans and green peppers, with no tomato.
    ru: С белой фасолью и зелёным перцем, без томатов.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/White-Chili.pdf
  servings: 6
  minutes: 60
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 320
  ingredients:
    canola-oil: 14
    onion: 130
    celery: 80
    green-bell-pepper: 357
    garlic: 3
    turkey-ground-raw: 454
    white-beans-canned: 530
    chicken-broth-packaged: 960
    cumin: 2
    ground-coriander: 2
    oregano: 1
    cilantro: 2

- id: oven-ratatouille
  title: { en: Oven ratatouille, ru: Рататуй }
  description:
    en: Eggplant, zucchini and tomatoes cooked soft in olive oil.
    ru: Баклажан, кабачки и помидоры, томлённые в оливковом масле.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Summer-Vegetable-RatatouilleOCT2021.pdf
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: eggplant
  sourceKcal: 145
  ingredients:
    tomato: 500
    bell-pepper: 119
    eggplant: 246
    zucchini: 196
    yellow-squash: 196
    onion: 130
    olive-oil: 27
    salt: 1.5
    garlic: 6
    basil: 5
