- id: curried-vegetable-rice
  title: { en: Curried vegetable rice, ru: Рис с овощами и карри }
  description:
    en: Mushrooms, peas and baby corn in one pan.
    ru: Грибы, горошек и мини-кукуруза в одной сковороде.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/super-mixed-veg-rice/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: rice
  sourceKcal: 183
  ingredients:
    canola-oil: 5
    onion: 130
    mushrooms: 100
    white-rice-dry: 150
    vegetable-stock: 300
    green-peas-frozen: 75
    baby-corn: 100
    curry-powder: 2
    tomato: 90

- id: mushroom-and-pea-risotto
  title: { en: Mushroom and pea risotto, ru: Ризотто с грибами и горошком }
  description:
    en: Stirring makes it creamy without butter or cheese.
    ru: Кремовое ризотто без сливочного масла и сыра.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/mushroom-risotto/
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: rice
  sourceKcal: 317
  ingredients:
    canola-oil: 5
    green-onion: 60
    short-grain-rice-dry: 300
    garlic: 3
    mushrooms: 210
    vegetable-stock: 900
    green-peas-frozen: 75

- id: somali-spiced-rice-with-chicken
  title: { en: Somali spiced rice with chicken, ru: Сомалийский рис с курицей }
  description:
    en: Basmati cooked with cinnamon, cumin and chicken thighs.
    ru: Басмати с корицей, зирой и куриными бёдрами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/bariis-iskukaris/
  servings: 4
  minutes: 55
  slots: [lunch, dinner]
  art: rice
  sourceKcal: 475
  ingredients:
    canola-oil: 9
    onion: 150
    garlic: 14
    cinnamon: 3
    cumin: 4
    tomato: 120
    chicken-thigh-raw: 450
    turmeric: 3
    ground-coriander: 4
    stock-cube: 5
    carrot: 100
    white-rice-dry: 200
    water: 600

- id: three-fish-kedgeree
  title: { en: Three-fish kedgeree, ru: Кеджери с тремя видами рыбы }
  description:
    en: Curried rice with flaked fish, peas and boiled eggs.
    ru: Рис с карри, рыбой, горошком и варёными яйцами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/kedgeree-with-a-kick/
  servings: 4
  minutes: 35
  slots: [breakfast, lunch, dinner]
  art: rice
  sourceKcal: 489
  ingredients:
    white-rice-dry: 300
    egg-raw: 200
    cod-raw: 200
    haddock-raw: 120
    salmon-raw: 120
    curry-powder: 4
    green-peas-frozen: 150
    parsley: 8

- id: pigeon-pea-pilau
  title: { en: Pigeon pea pilau, ru: Плов с голубиным горохом }
  description:
    en: Spiced brown basmati with a quick carrot pickle and yogurt.
    ru: Пряный бурый басмати с маринованной морковью и йогуртом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pigeon-peas-pilau-with-carrot-pickle/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: rice
  sourceKcal: 483
  ingredients:
    brown-rice-dry: 300
    pigeon-peas: 320
    canola-oil: 14
    turmeric: 3
    cumin: 6
    salt: 6
    garlic: 18
    ginger: 20
    green-chili-pepper: 5
    water: 800
    carrot: 320
    lime-juice: 12
    yogurt-low-fat: 80

- id: couscous-with-roast-vegetables
  title: { en: Couscous with roast vegetables, ru: Кускус с печёными овощами }
  description:
    en: A tray of peppers, zucchini and sweet garlic over fluffy grains.
    ru: Перец, кабачки и сладкий чеснок с рассыпчатым кускусом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/roasted-veg-and-couscous/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: bowl
  sourceKcal: 385
  ingredients:
    bell-pepper: 140
    yellow-bell-pepper: 140
    zucchini: 400
    garlic: 12
    red-onion: 170
    canola-oil: 5
    couscous-dry: 300
    vegetable-stock: 450
    cherry-tomatoes: 250

- id: shrimp-jambalaya
  title: { en: Shrimp jambalaya, ru: Джамбалайя с креветками }
  description:
    en: Cajun-spiced rice with celery and green pepper.
    ru: Рис с каджунскими специями, сельдереем и зелёным перцем.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/prawn-jambalaya/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: shrimp
  sourceKcal: 342
  ingredients:
    white-rice-dry: 250
    canola-oil: 5
    onion: 130
    celery: 80
    green-bell-pepper: 140
    mushrooms: 140
    tomato: 360
    shrimp-cooked: 250
    parsley: 8
    paprika: 5
    chili-powder: 1

- id: couscous-with-chicken-and-corn
  title: { en: Couscous with chicken and corn, ru: Кускус с курицей и кукурузой }
  description:
    en: Only the kettle needs to boil.
    ru: Нужно лишь вскипятить чайник.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/quick-chicken-couscous/
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: bowl
  sourceKcal: 322
  ingredients:
    couscous-dry: 200
    chicken-broth-packaged: 450
    chicken-breast-cooked: 250
    corn-canned: 100
    tomato: 180
    cucumber: 90
    lemon-juice: 15

- id: couscous-with-walnuts-and-raisins
  title: { en: Couscous with walnuts and raisins, ru: Кускус с орехами и изюмом }
  description:
    en: A lightly sweet side with carrot and cinnamon.
    ru: Сладковатый гарнир с морковью и корицей.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/couscous-carrots-walnuts-and
  servings: 4
  minutes: 17
  slots: [lunch, dinner]
  art: bowl
  sourceKcal: 218
  ingredients:
    couscous-dry: 173
    olive-oil: 5
    walnuts: 15
    salt: 1.5
    cinnamon: 1
    water: 315
    raisins: 19
    carrot: 55

- id: red-beans-with-brown-rice
  title: { en: Red beans with brown rice, ru: Красная фасоль с бурым рисом }
  description:
    en: A Louisiana-style pot with cumin and green pepper.
    ru: Блюдо по-луизиански с зирой и зелёным перцем.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/red-beans-and-rice
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: beans
  sourceKcal: 344
  ingredients:
    olive-oil: 14
    onion: 160
    green-bell-pepper: 149
    garlic: 9
    cumin: 3
    oregano: 2
    vegetable-stock: 411
    brown-rice-dry: 48
    kidney-beans-canned: 520

- id: couscous-paella-with-chicken
  title: { en: Couscous paella with chicken, ru: Паэлья из кускуса с курицей }
  description:
    en: Paprika, peas and tomatoes, with no added oil.
    ru: С паприкой, горошком и помидорами, без масла.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Chicken-Couscous-Paella.pdf
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 205
  ingredients:
    onion: 70
    garlic: 9
    green-peas-frozen: 67
    celery: 50
    bell-pepper: 75
    fennel-seeds: 1
    black-pepper: 1
    paprika: 1
    tomato: 364
    chicken-broth-packaged: 180
    couscous-dry: 87
    chicken-breast-cooked: 227

- id: chicken-burrito-bowls
  title: { en: Chicken burrito bowls, ru: Буррито-боул с курицей }
  description:
    en: Four lunches of rice, beans and salsa packed at once.
    ru: Сразу четыре обеда с рисом, фасолью и сальсой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Make-Ahead-Burrito-BowlsAPR2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: bowl
  sourceKcal: 470
  ingredients:
    brown-rice-cooked: 400
    green-chilies-canned: 198
    black-beans-cooked: 255
    chicken-breast-cooked: 560
    corn-frozen: 140
    lettuce: 144
    salsa: 130
    yogurt-greek-nonfat: 122
    green-onion: 50

- id: quinoa-with-pesto-and-white-beans
  title: { en: Quinoa with pesto and white beans, ru: Киноа с песто и белой фасолью }
  description:
    en: A warm bowl with green beans, spinach and tomatoes.
    ru: Тёплый боул со стручковой фасолью, шпинатом и помидорами.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Pesto-Quinoa-Bowl-MAY2020.pdf
  servings: 5
  minutes: 30
  slots: [lunch, dinner]
  art: bowl
  sourceKcal: 385
  ingredients:
    quinoa-dry: 170
    water: 475
    olive-oil: 14
    garlic: 18
    green-beans-raw: 200
    spinach: 142
    cherry-tomatoes: 149
    white-beans-canned: 260
    pesto: 126

- id: quinoa-and-black-bean-bake
  title: { en: Quinoa and black bean bake, ru: Запеканка из киноа и чёрной фасоли }
  description:
    en: Enchilada flavours under melted cheese.
    ru: Вкус энчилады под расплавленным сыром.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Quinoa-Enchilada-BakeJAN2022.pdf
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: panDish
  sourceKcal: 350
  ingredients:
    quinoa-dry: 85
    water: 237
    olive-oil: 14
    bell-pepper: 135
    onion: 75
    chili-powder: 5
    cumin: 1
    garlic-powder: 2
    black-beans-cooked: 255
    corn-frozen: 136
    enchilada-sauce: 230
    green-chilies-canned: 142
    cheddar: 112
    cilantro: 4
    lime-juice: 25

- id: quinoa-with-shrimp-and-corn
  title: { en: Quinoa with shrimp and corn, ru: Киноа с креветками и кукурузой }
  description:
    en: A lean one-pan dinner with black beans and cumin.
    ru: Нежирный ужин в одной посуде с чёрной фасолью и зирой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Quinoa-Shrimp-BlackBean-Casserole.pdf
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: shrimp
  sourceKcal: 325
  ingredients:
    canola-oil: 5
    onion: 80
    garlic: 9
    quinoa-dry: 128
    vegetable-stock: 425
    cumin: 2
    corn-frozen: 136
    black-beans-cooked: 255
    cilantro: 8
    shrimp-raw: 454

- id: brown-rice-with-vegetables-and-cranberries
  title: { en: Brown rice with vegetables and cranberries, ru: Бурый рис с овощами и клюквой }
  description:
    en: A simple pilaf with a sweet and sour note.
    ru: Простой плов с кисло-сладкой ноткой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Rice-and-Vegetable-MedleyJUL2021.pdf
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: rice
  sourceKcal: 240
  ingredients:
    brown-rice-dry: 185
    olive-oil: 27
    onion: 40
    carrot: 62
    celery: 45
    mushrooms: 50
    green-peas-frozen: 70
    dried-cranberries: 35
