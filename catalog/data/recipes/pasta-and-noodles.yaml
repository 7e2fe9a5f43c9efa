- id: spaghetti-with-tomato-and-basil
  title: { en: Spaghetti with tomato and basil, ru: Спагетти с томатами и базиликом }
  description:
    en: The sauce is ready by the time the pasta is.
    ru: Соус готовится, пока варится паста.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/perfect-pasta-and-tomato-sauce/
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 343
  ingredients:
    olive-oil: 5
    onion: 70
    garlic: 3
    tomatoes-canned: 400
    tomato-paste: 32
    oregano: 2
    pasta-dry: 350
    basil: 3

- id: creamy-salmon-and-broccoli-pasta
  title: { en: Creamy salmon and broccoli pasta, ru: Паста с лососем и брокколи }
  description:
    en: Soft cheese and lemon zest make the sauce.
    ru: С соусом из творожного сыра и лимонной цедры.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/salmon-and-broccoli-pasta/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 465
  ingredients:
    salmon-raw: 250
    whole-wheat-pasta-dry: 250
    green-onion: 60
    broccoli-raw: 400
    green-peas-frozen: 100
    cream-cheese-light: 150
    milk-skim: 155
    lemon-zest: 4
    parsley: 8
    cheddar-reduced-fat: 10

- id: pasta-with-meatballs-and-mushrooms
  title: { en: Pasta with meatballs and mushrooms, ru: Паста с фрикадельками и грибами }
  description:
    en: Small beef meatballs in a vegetable-rich sauce.
    ru: Маленькие говяжьи фрикадельки в густом овощном соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/meatballs-and-sauce/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 320
  ingredients:
    onion: 130
    garlic: 6
    beef-ground-10-raw: 200
    olive-oil: 14
    tomatoes-canned: 400
    pasta-dry: 200
    mushrooms: 200
    bell-pepper: 140
    oregano: 2

- id: lighter-carbonara
  title: { en: Lighter carbonara, ru: Лёгкая карбонара }
  description:
    en: Lean bacon and soft cheese cut the fat.
    ru: С постным беконом и творожным сыром.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pasta-carbonara/
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 409
  ingredients:
    pasta-dry: 300
    back-bacon: 112
    green-onion: 60
    cream-cheese-light: 150
    egg-raw: 50
    milk-2: 155
    cheddar-reduced-fat: 40
    canola-oil: 5
    parsley: 8

- id: macaroni-bake-with-zucchini
  title: { en: Macaroni bake with zucchini, ru: 'Макароны, запечённые с кабачками' }
  description:
    en: Summer vegetables and pasta under a thin cheese crust.
    ru: Летние овощи и макароны под тонкой сырной корочкой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pasta-ratatouille-bake/
  servings: 4
  minutes: 65
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 293
  ingredients:
    pasta-dry: 200
    olive-oil: 14
    onion: 260
    garlic: 3
    oregano: 2
    tomato: 360
    zucchini: 800
    green-beans-raw: 200
    vegetable-stock: 125
    cheddar: 25

- id: bolognese-with-extra-vegetables
  title: { en: Bolognese with extra vegetables, ru: Болоньезе с овощами }
  description:
    en: Lean beef with mushrooms, pepper, carrot and zucchini.
    ru: Постная говядина с грибами, перцем, морковью и кабачком.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/easy-spaghetti-bolognese/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 431
  ingredients:
    beef-ground-lean-raw: 300
    tomatoes-canned: 400
    pasta-dry: 300
    onion: 180
    garlic: 6
    tomato-paste: 32
    oregano: 2
    bell-pepper: 140
    mushrooms: 210
    carrot: 80
    zucchini: 200
    vegetable-stock: 150

- id: pasta-with-greens-and-herb-cheese
  title: { en: Pasta with greens and herb cheese, ru: Паста с зелёными овощами и сыром }
  description:
    en: Broccoli and peas in a quick lemony sauce.
    ru: Брокколи и горошек в быстром лимонном соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/herby-pasta-with-veg/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 345
  ingredients:
    pasta-dry: 250
    canola-oil: 5
    green-onion: 60
    snap-peas: 100
    broccoli-raw: 200
    bell-pepper: 140
    green-peas-frozen: 75
    cherry-tomatoes: 240
    cream-cheese-light: 200
    milk-2: 52
    lemon-zest: 4

- id: tuna-and-corn-pasta
  title: { en: Tuna and corn pasta, ru: Паста с тунцом и кукурузой }
  description:
    en: A store-cupboard dinner in tomato sauce.
    ru: Ужин из домашних запасов в томатном соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tasty-tuna-and-sweetcorn-pasta/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 406
  ingredients:
    whole-wheat-pasta-dry: 300
    olive-oil: 5
    red-onion: 130
    garlic: 3
    tomatoes-canned: 400
    tomato-paste: 16
    corn-canned: 150
    oregano: 2
    tuna-canned: 224

- id: chicken-and-pea-pasta-with-horseradish
  title: { en: Chicken and pea pasta with horseradish, ru: 'Паста с курицей, горошком и хреном' }
  description:
    en: A fast way to use up roast chicken.
    ru: Быстрый способ доесть запечённую курицу.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chicken-pasta-with-peas/
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 424
  ingredients:
    pasta-dry: 350
    green-peas-frozen: 175
    chicken-breast-cooked: 175
    horseradish: 15
    sour-cream: 15
    parsley: 4

- id: pesto-pasta-with-roast-squash
  title: { en: Pesto pasta with roast squash, ru: Паста с песто и печёной тыквой }
  description:
    en: Long ribbons tossed with sweet roast vegetables.
    ru: Длинная паста со сладкими овощами из духовки.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pesto-tagliatelle-peppers-and-squash/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 393
  ingredients:
    butternut-squash-raw: 294
    bell-pepper: 140
    yellow-bell-pepper: 140
    red-onion: 130
    olive-oil: 5
    pasta-dry: 250
    zucchini: 200
    reduced-fat-pesto: 60
    cheddar-reduced-fat: 10

- id: turkey-meatballs-with-mozzarella
  title: { en: Turkey meatballs with mozzarella, ru: Фрикадельки из индейки с моцареллой }
  description:
    en: Served on pasta with a simple tomato sauce.
    ru: Подаются с пастой с простым томатным соусом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/eyeball-halloween-meatballs/
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 396
  ingredients:
    turkey-breast-raw: 400
    onion: 180
    carrot: 80
    oregano: 2
    canola-oil: 5
    tomatoes-canned: 400
    vegetable-stock: 150
    pasta-dry: 200
    mozzarella-light: 64
    cherry-tomatoes: 120
    basil: 3

- id: plant-based-bolognese
  title: { en: Plant-based bolognese, ru: Растительная болоньезе }
  description:
    en: Soy mince, eggplant and mushrooms on wholemeal spaghetti.
    ru: Соевый фарш, баклажан и грибы с цельнозерновыми спагетти.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/veggie-spag-bol-recipe/
  servings: 4
  minutes: 55
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 453
  ingredients:
    plant-based-mince: 300
    onion: 180
    garlic: 6
    chili-pepper: 3
    celery: 80
    carrot: 80
    eggplant: 300
    vegetable-stock: 400
    tomatoes-canned: 400
    oregano: 2
    tomato-paste: 32
    mushrooms: 200
    whole-wheat-pasta-dry: 250

- id: cold-fusilli-with-chickpeas
  title: { en: Cold fusilli with chickpeas, ru: Холодные фузилли с нутом }
  description:
    en: A summer pasta with raw vegetables and parmesan.
    ru: Летняя паста со свежими овощами и пармезаном.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/cold-fusilli-pasta-summer
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 418
  ingredients:
    whole-wheat-pasta-dry: 227
    cherry-tomatoes: 298
    green-bell-pepper: 164
    red-onion: 60
    zucchini: 160
    chickpeas-canned: 260
    basil: 3
    salt: 1.5
    olive-oil: 14
    balsamic-vinegar: 32
    parmesan: 40

- id: angel-hair-with-chicken-and-broccoli
  title: { en: Angel hair with chicken and broccoli, ru: Капеллини с курицей и брокколи }
  description:
    en: Fine pasta in a lightly spicy tomato sauce.
    ru: Тонкая паста в слегка остром томатном соусе.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/heavenly-chicken-angel-hair-pasta
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 452
  ingredients:
    onion: 160
    garlic: 9
    broccoli-raw: 380
    olive-oil: 14
    chicken-breast-raw: 227
    marinara-sauce: 737
    salt: 3
    whole-wheat-pasta-dry: 227

- id: pasta-shells-with-turkey-ragu
  title: { en: Pasta shells with turkey ragu, ru: Ракушки с рагу из индейки }
  description:
    en: A lean meat sauce with anise and parmesan.
    ru: Нежирный мясной соус с анисом и пармезаном.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/turkey-bolognese-shell-pasta
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 463
  ingredients:
    onion: 160
    celery: 50
    carrot: 115
    garlic: 9
    olive-oil: 14
    turkey-breast-raw: 340
    anise-seeds: 2
    salt: 1.5
    pasta-dry: 227
    tomato-paste: 64
    parmesan: 40

- id: one-pot-spring-linguine
  title: { en: One-pot spring linguine, ru: Весенние лингвини в одной кастрюле }
  description:
    en: Asparagus, broccoli and peas cook along with the pasta.
    ru: Спаржа, брокколи и горошек варятся вместе с пастой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Vegetarian-Pasta-Primavera.pdf
  servings: 5
  minutes: 35
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 325
  ingredients:
    canola-oil: 28
    chicken-broth-packaged: 960
    whole-wheat-pasta-dry: 227
    onion: 70
    broccoli-raw: 454
    asparagus-raw: 340
    mushrooms: 227
    garlic: 12
    black-pepper: 1
    green-peas-frozen: 100
    cream-heavy: 60
    parmesan: 10
    lemon-zest: 4

- id: skillet-pasta-with-sausage
  title: { en: Skillet pasta with sausage, ru: Паста с колбасками на сковороде }
  description:
    en: Wholegrain spirals with vegetables and marinara.
    ru: Цельнозерновые спирали с овощами и томатным соусом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Pasta-Skillet-with-Sausage-and-VegetablesAPR2021.pdf
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 350
  ingredients:
    whole-wheat-pasta-dry: 227
    olive-oil: 14
    zucchini: 124
    bell-pepper: 135
    sausage-chicken: 170
    marinara-sauce: 390
    oregano: 1
    parmesan: 45

- id: garlic-shrimp-and-broccoli-pasta
  title: { en: Garlic shrimp and broccoli pasta, ru: Паста с креветками и брокколи }
  description:
    en: Lemon, garlic and olive oil are all the sauce it needs.
    ru: Вместо соуса лимон, чеснок и оливковое масло.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Shrimp-and-Broccoli-PastaJUL2021.pdf
  servings: 6
  minutes: 20
  slots: [lunch, dinner]
  art: shrimp
  sourceKcal: 340
  ingredients:
    whole-wheat-pasta-dry: 284
    olive-oil: 27
    garlic: 9
    black-pepper: 1
    broccoli-frozen: 454
    lemon-juice: 38
    shrimp-raw: 454
    parmesan: 10

- id: one-pot-pasta-with-beans-and-spinach
  title: { en: One-pot pasta with beans and spinach, ru: Паста с фасолью и шпинатом }
  description:
    en: Everything simmers together in tomato broth.
    ru: Всё варится вместе в томатном бульоне.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Vegan-Tomato-Spinach-Cannellini-Pasta.pdf
  servings: 6
  minutes: 35
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 340
  ingredients:
    canola-oil: 14
    onion: 130
    garlic: 12
    vegetable-stock: 960
    whole-wheat-pasta-dry: 340
    tomatoes-canned: 411
    spinach-frozen: 284
    white-beans-canned: 265
    oregano: 2
    black-pepper: 2

- id: chili-macaroni-with-walnuts
  title: { en: Chili macaroni with walnuts, ru: Макароны с чили и грецким орехом }
  description:
    en: Chopped nuts replace half of the beef.
    ru: Рубленые орехи заменяют половину говядины.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Walnut-Chili-Mac.pdf
  servings: 8
  minutes: 55
  slots: [lunch, dinner]
  art: pasta
  sourceKcal: 280
  ingredients:
    canola-oil: 14
    onion: 80
    beef-ground-10-raw: 227
    walnuts: 88
    water: 355
    salsa: 259
    tomato: 124
    white-beans-canned: 265
    whole-wheat-pasta-dry: 160

- id: turkey-and-orange-noodles
  title: { en: Turkey and orange noodles, ru: Лапша с индейкой и апельсином }
  description:
    en: A quick stir-fry in a citrus and soy glaze.
    ru: Быстрый вок в цитрусово-соевой глазури.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/turkey-stir-fry/
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: noodles
  sourceKcal: 301
  ingredients:
    egg-noodles-dry: 125
    orange-juice: 55
    reduced-salt-soy-sauce: 14
    cornstarch: 8
    canola-oil: 14
    turkey-breast-raw: 350
    green-onion: 60
    bell-pepper: 140
    carrot: 80
    celery: 80
    mushrooms: 70
