- id: ham-and-slaw-pitas
  title: { en: Ham and slaw pitas, ru: Пита с ветчиной и капустой }
  description:
    en: Crunchy yogurt slaw and lean ham in a pocket.
    ru: Хрустящая капуста с йогуртом и нежирная ветчина в лепёшке.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/ham-and-fresh-coleslaw-pittas/
  servings: 4
  minutes: 18
  slots: [lunch, dinner]
  art: stuffedFlatbread
  sourceKcal: 220
  ingredients:
    cabbage: 150
    carrot: 80
    green-onion: 25
    yogurt-low-fat: 40
    whole-wheat-pita: 240
    ham-lean: 92
    cherry-tomatoes: 160
    cucumber: 90

- id: pepper-and-mozzarella-toasts
  title: { en: Pepper and mozzarella toasts, ru: Тосты с перцем и моцареллой }
  description:
    en: Soft peppers and onion under bubbling cheese.
    ru: Мягкий перец и лук под расплавленным сыром.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pepper-and-onion-melts/
  servings: 4
  minutes: 20
  slots: [breakfast, lunch]
  art: sandwich
  sourceKcal: 192
  ingredients:
    bell-pepper: 280
    red-onion: 70
    olive-oil: 9
    whole-wheat-bread: 144
    mozzarella-light: 125
    salad-greens: 20

- id: salmon-and-soft-cheese-wraps
  title: { en: Salmon and soft cheese wraps, ru: Роллы с лососем и творожным сыром }
  description:
    en: Canned salmon with cucumber and peppery leaves.
    ru: Консервированный лосось с огурцом и пряной зеленью.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/salmon-and-cucumber-wraps/
  servings: 4
  minutes: 10
  slots: [lunch, dinner]
  art: burrito
  sourceKcal: 292
  ingredients:
    salmon-canned: 170
    cream-cheese-light: 100
    cucumber: 90
    whole-wheat-tortilla: 200
    lettuce: 25
    watercress: 15
    lemon-juice: 20

- id: herb-crumbed-tomatoes-on-toast
  title: { en: Herb-crumbed tomatoes on toast, ru: Тосты с запечёнными помидорами }
  description:
    en: Juicy tomatoes under a crisp cheese and herb crumb.
    ru: Сочные помидоры под хрустящей сырной крошкой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/baked-tomatoes-on-toast/
  servings: 4
  minutes: 20
  slots: [breakfast, lunch]
  art: tomato
  sourceKcal: 212
  ingredients:
    tomato: 720
    cherry-tomatoes: 240
    oregano: 1
    chives: 2
    breadcrumbs: 14
    cheddar-reduced-fat: 10
    whole-wheat-bread: 144

- id: beans-and-vegetables-on-toast
  title: { en: Beans and vegetables on toast, ru: Тост с фасолью и овощами }
  description:
    en: Baked beans filled out with pepper, mushrooms and tomatoes.
    ru: Фасоль в томате с перцем, грибами и помидорами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/healthy-beans-on-toast/
  servings: 4
  minutes: 20
  slots: [breakfast, lunch]
  art: beans
  sourceKcal: 247
  ingredients:
    bell-pepper: 140
    green-onion: 50
    baked-beans: 420
    mushrooms: 150
    cherry-tomatoes: 240
    whole-wheat-bread: 144
    light-spread: 20

- id: red-cabbage-and-apple-pitas
  title: { en: Red cabbage and apple pitas, ru: Пита с красной капустой и яблоком }
  description:
    en: A sharp mustard slaw with cheese and sultanas.
    ru: Салат с горчичной заправкой, сыром и изюмом в лепёшке.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/crunchy-salad-pittas/
  servings: 4
  minutes: 15
  slots: [lunch, dinner]
  art: stuffedFlatbread
  sourceKcal: 306
  ingredients:
    lemon-juice: 30
    olive-oil: 5
    dijon-mustard: 5
    red-cabbage: 150
    carrot: 80
    red-onion: 70
    apple: 150
    sultanas: 20
    cheddar-reduced-fat: 50
    whole-wheat-pita: 240

- id: baked-falafel-pitas
  title: { en: Baked falafel pitas, ru: Пита с запечённым фалафелем }
  description:
    en: Chickpea patties with salad and yogurt, and no deep frying.
    ru: Нутовые биточки без фритюра, с овощами и йогуртом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/falafels/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: falafel
  sourceKcal: 371
  ingredients:
    chickpeas-canned: 240
    onion: 70
    garlic: 3
    whole-wheat-bread: 36
    cumin: 2
    ground-coriander: 2
    parsley: 8
    olive-oil: 14
    whole-wheat-pita: 280
    lettuce: 30
    tomato: 180
    cucumber: 90
    yogurt-greek-nonfat: 80

- id: salmon-and-zucchini-bagels
  title: { en: Salmon and zucchini bagels, ru: Бейглы с лососем и кабачком }
  description:
    en: Flaked fish, soft cheese and ribbons of zucchini.
    ru: Кусочки рыбы, творожный сыр и ленты кабачка.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/salmon-and-courgette-bagels/
  servings: 4
  minutes: 20
  slots: [breakfast, lunch]
  art: bagel
  sourceKcal: 250
  ingredients:
    zucchini: 200
    whole-wheat-bagel: 340
    cream-cheese-light: 40
    watercress: 15
    salmon-cooked: 100

- id: turkey-sandwich-with-apple-slaw
  title: { en: Turkey sandwich with apple slaw, ru: Сэндвич с индейкой и яблочным салатом }
  description:
    en: Sliced turkey with sweet grated carrot and apple.
    ru: Ломтики индейки с тёртой морковью и яблоком.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/turkey-sarnie-with-coleslaw/
  servings: 4
  minutes: 15
  slots: [lunch]
  art: sandwich
  sourceKcal: 302
  ingredients:
    whole-wheat-bread: 288
    light-spread: 40
    watercress: 15
    turkey-breast-cooked: 120
    carrot: 80
    apple: 150
    sultanas: 30
    yogurt-nonfat: 60
    cherry-tomatoes: 80
    celery: 40

- id: cheese-slaw-lunch-box
  title: { en: Cheese slaw lunch box, ru: Ланч-бокс с сырным салатом }
  description:
    en: A filled pita with cherry tomatoes and a glass of milk.
    ru: Пита с начинкой, помидоры черри и стакан молока.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/cheesy-coleslaw-with-wholemeal-pitta/
  servings: 1
  minutes: 10
  slots: [lunch]
  art: bento
  sourceKcal: 351
  ingredients:
    light-mayonnaise: 5
    yogurt-greek: 40
    cabbage: 40
    carrot: 50
    green-onion: 25
    cheddar-reduced-fat: 20
    whole-wheat-pita: 70
    cherry-tomatoes: 75
    milk-2: 206

- id: hummus-and-pita-lunch-box
  title: { en: Hummus and pita lunch box, ru: Ланч-бокс с хумусом и питой }
  description:
    en: Quick yogurt hummus, vegetable sticks and a banana.
    ru: Быстрый хумус с йогуртом, овощные палочки и банан.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/creamy-hummus-dip-with-pitta-bread-and-vegetable-sticks/
  servings: 1
  minutes: 10
  slots: [lunch]
  art: bento
  sourceKcal: 454
  ingredients:
    chickpeas-canned: 70
    lemon-juice: 20
    yogurt-greek: 20
    olive-oil: 14
    garlic: 3
    whole-wheat-pita: 70
    carrot: 50
    celery: 40
    banana: 100

- id: hummus-wrap-with-berry-yogurt
  title: { en: Hummus wrap with berry yogurt, ru: Ролл с хумусом и ягодный йогурт }
  description:
    en: A carrot and hummus wrap with a small dessert.
    ru: Ролл с морковью и хумусом и небольшой десерт.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/hummus-and-salad-wrap/
  servings: 1
  minutes: 10
  slots: [lunch]
  art: burrito
  sourceKcal: 351
  ingredients:
    hummus: 40
    whole-wheat-tortilla: 64
    carrot: 50
    lettuce: 15
    cherry-tomatoes: 75
    mixed-berries-frozen: 30
    yogurt-greek: 60

- id: roast-beef-and-beetroot-sandwich
  title: { en: Roast beef and beetroot sandwich, ru: Сэндвич с ростбифом и свёклой }
  description:
    en: Lean beef with a tangy grated vegetable relish.
    ru: Постная говядина с пикантными тёртыми овощами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/roast-beef-sandwiches/
  servings: 4
  minutes: 15
  slots: [lunch]
  art: sandwich
  sourceKcal: 263
  ingredients:
    carrot: 80
    beetroot-boiled: 65
    red-onion: 35
    vinegar: 10
    whole-wheat-bread: 288
    light-mayonnaise: 40
    salad-greens: 20
    roast-beef-deli: 100

- id: chicken-and-roast-vegetable-sandwich
  title: { en: Chicken and roast vegetable sandwich, ru: Сэндвич с курицей и печёными овощами }
  description:
    en: Rosemary vegetables and hummus between wholemeal slices.
    ru: Овощи с розмарином и хумус на цельнозерновом хлебе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/mediterranean-vegetable-sandwiches/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: sandwich
  sourceKcal: 339
  ingredients:
    bell-pepper: 140
    zucchini: 200
    red-onion: 70
    cherry-tomatoes: 120
    olive-oil: 9
    rosemary: 1
    whole-wheat-bread: 288
    hummus: 60
    chicken-breast-cooked: 100
    salad-greens: 40

- id: chicken-and-sweetcorn-wraps
  title: { en: Chicken and sweetcorn wraps, ru: Роллы с курицей и кукурузой }
  description:
    en: A creamy cold filling made from leftover roast chicken.
    ru: Нежная холодная начинка из остатков запечённой курицы.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tasty-chicken-wraps/
  servings: 4
  minutes: 15
  slots: [lunch]
  art: burrito
  sourceKcal: 307
  ingredients:
    flour-tortilla: 200
    cream-cheese-light: 60
    yogurt-low-fat: 80
    chicken-breast-cooked: 130
    corn-canned: 100
    cucumber: 90
    lettuce: 25

- id: creamy-mushroom-toast
  title: { en: Creamy mushroom toast, ru: Тост с грибами в молочном соусе }
  description:
    en: Mushrooms simmered in a light white sauce.
    ru: Шампиньоны, томлённые в лёгком белом соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/mushrooms-on-toast/
  servings: 4
  minutes: 15
  slots: [breakfast, lunch]
  art: mushroom
  sourceKcal: 185
  ingredients:
    mushrooms: 280
    milk-2: 309
    whole-wheat-bread: 144
    light-spread: 20
    cornstarch: 32

- id: cheese-and-salsa-tortilla-folds
  title: { en: Cheese and salsa tortilla folds, ru: Конверты с сыром и сальсой }
  description:
    en: Pan-crisped tortillas with fresh chopped vegetables.
    ru: Подрумяненные тортильи со свежими овощами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/hot-cheese-and-salsa-turnovers/
  servings: 4
  minutes: 20
  slots: [lunch]
  art: taco
  sourceKcal: 267
  ingredients:
    tomato: 180
    red-onion: 70
    cucumber: 90
    cilantro: 1
    canola-oil: 5
    whole-wheat-tortilla: 200
    cheddar-reduced-fat: 60

- id: peach-and-plum-toasts
  title: { en: Peach and plum toasts, ru: Тосты с персиком и сливой }
  description:
    en: Grilled fruit on vanilla soft cheese.
    ru: Запечённые фрукты на ванильном творожном сыре.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/plum-and-peach-grills/
  servings: 4
  minutes: 15
  slots: [breakfast, snack]
  art: peach
  sourceKcal: 209
  ingredients:
    whole-wheat-bread: 144
    cream-cheese-light: 80
    vanilla-extract: 2
    peach: 260
    plum: 240
    smetana-15: 60

- id: ham-and-tomato-crumpets
  title: { en: Ham and tomato crumpets, ru: Крампеты с ветчиной и помидором }
  description:
    en: A hot, light bite from under the grill.
    ru: Лёгкая горячая закуска из-под гриля.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/hot-ham-and-tomato-crumpets/
  servings: 4
  minutes: 10
  slots: [breakfast, lunch]
  art: sandwich
  sourceKcal: 119
  ingredients:
    crumpet: 220
    tomato-paste: 64
    ham-lean: 88
    tomato: 360

- id: avocado-and-cheddar-quesadillas
  title: { en: Avocado and cheddar quesadillas, ru: Кесадилья с авокадо и чеддером }
  description:
    en: Melted cheese with a chunky avocado salsa.
    ru: Расплавленный сыр с сальсой из авокадо.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tortilla-cheese-turnovers/
  servings: 4
  minutes: 15
  slots: [lunch]
  art: taco
  sourceKcal: 239
  ingredients:
    tomato: 180
    avocado: 110
    green-onion: 36
    lemon-juice: 5
    canola-oil: 5
    flour-tortilla: 200
    cheddar-reduced-fat: 75

- id: avocado-and-cheese-toast
  title: { en: Avocado and cheese toast, ru: Тост с авокадо и сыром }
  description:
    en: Mashed avocado and tomato under a thin layer of cheese.
    ru: Авокадо и помидор под тонким слоем сыра.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/mashed-avocado-cheese-on-toast/
  servings: 4
  minutes: 10
  slots: [breakfast, lunch]
  art: avocado
  sourceKcal: 301
  ingredients:
    whole-wheat-bread: 144
    avocado: 280
    tomato: 360
    cheddar-reduced-fat: 40

- id: barbecue-chicken-buns
  title: { en: Barbecue chicken buns, ru: Булочки с курицей барбекю }
  description:
    en: Shredded chicken and carrot in a smoky sauce.
    ru: Волокна курицы с морковью в соусе с дымком.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Barbecue-Chicken-SandwichesAPR2021.pdf
  servings: 2
  minutes: 10
  slots: [lunch, dinner]
  art: burger
  sourceKcal: 325
  ingredients:
    chicken-breast-cooked: 142
    carrot: 55
    barbecue-sauce: 51
    olive-oil-mayonnaise: 15
    whole-wheat-burger-bun: 112
    romaine-lettuce: 40

- id: hummus-and-salad-wrap
  title: { en: Hummus and salad wrap, ru: Ролл с хумусом и овощами }
  description:
    en: Crisp raw vegetables with a splash of vinaigrette.
    ru: Хрустящие свежие овощи с лёгкой заправкой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Hummus-and-Veggie-Wrap-UpOCT2021.pdf
  servings: 1
  minutes: 15
  slots: [lunch, dinner]
  art: burrito
  sourceKcal: 250
  ingredients:
    hummus: 30
    whole-wheat-tortilla: 45
    salad-greens: 18
    onion: 20
    cucumber: 26
    tomato: 22
    carrot: 14
    italian-dressing: 15

- id: turkey-and-cranberry-wrap
  title: { en: Turkey and cranberry wrap, ru: Ролл с индейкой и клюквой }
  description:
    en: Leftover roast turkey with avocado and greens.
    ru: Запечённая индейка с авокадо и зеленью.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Leftover-Roasted-Turkey-WrapJUL2021.pdf
  servings: 1
  minutes: 10
  slots: [lunch, dinner]
  art: burrito
  sourceKcal: 430
  ingredients:
    yogurt-greek-nonfat: 15
    cranberry-sauce: 17
    whole-wheat-tortilla: 45
    turkey-breast-cooked: 85
    avocado: 38
    salad-greens: 18
    carrot: 14
    tomato: 22
    green-onion: 6

- id: tuna-and-white-bean-wraps
  title: { en: Tuna and white bean wraps, ru: Роллы с тунцом и белой фасолью }
  description:
    en: A vinegary tuna salad with plenty of crunch.
    ru: Хрустящий салат с тунцом и винным уксусом в тортилье.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Tuscan-Tuna-Salad-WrapOCT2021.pdf
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: burrito
  sourceKcal: 310
  ingredients:
    wine-vinegar: 45
    olive-oil: 14
    onion: 40
    garlic: 3
    white-beans-canned: 130
    tuna-canned: 113
    cherry-tomatoes: 75
    bell-pepper: 75
    celery: 50
    olive-oil-mayonnaise: 58
    whole-wheat-tortilla: 180

- id: vegetable-quesadilla-for-one
  title: { en: Vegetable quesadilla for one, ru: Овощная кесадилья }
  description:
    en: A crisp cheese tortilla with yogurt for dipping.
    ru: Хрустящая тортилья с сыром и йогуртовым соусом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/VegetableQuesadillaMay2021.pdf
  servings: 1
  minutes: 25
  slots: [lunch, dinner]
  art: taco
  sourceKcal: 290
  ingredients:
    tomato: 45
    onion: 40
    bell-pepper: 40
    mushrooms: 20
    whole-wheat-tortilla: 45
    cheddar-reduced-fat: 28
    yogurt-greek-nonfat: 30

- id: fresh-vegetable-spring-rolls
  title: { en: Fresh vegetable spring rolls, ru: Спринг-роллы со свежими овощами }
  description:
    en: Raw vegetables and herbs in soft rice paper.
    ru: Свежие овощи и зелень в мягкой рисовой бумаге.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/vietnamese-fresh-spring-rolls-goi
  servings: 8
  minutes: 15
  slots: [lunch, snack]
  art: burrito
  sourceKcal: 70
  ingredients:
    carrot: 120
    bean-sprouts: 208
    cucumber: 240
    green-onion: 100
    cilantro: 8
    mint: 12
    rice-paper: 72
