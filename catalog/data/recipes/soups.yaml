- id: curried-chicken-and-root-soup
  title: { en: Curried chicken and root soup, ru: Куриный суп с кореньями и карри }
  description:
    en: Apple and mild spice warm up leftover chicken.
    ru: Яблоко и мягкие пряности оживляют варёную курицу.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/spiced-chicken-and-vegetable-soup/
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 219
  ingredients:
    canola-oil: 9
    onion: 130
    garlic: 3
    carrot: 160
    rutabaga: 250
    apple: 150
    curry-powder: 6
    cumin: 1
    vegetable-stock: 1000
    tomato: 400
    chicken-breast-cooked: 200
    green-peas-frozen: 50
    yogurt-low-fat: 80

- id: chili-bean-and-corn-soup
  title: { en: Chili bean and corn soup, ru: 'Суп с фасолью, кукурузой и чили' }
  description:
    en: A warming tomato soup made from cans.
    ru: Согревающий томатный суп из консервов.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/mexican-bean-and-tomato-soup/
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 155
  ingredients:
    canola-oil: 9
    garlic: 3
    onion: 70
    chili-powder: 1
    tomatoes-canned: 400
    vegetable-stock: 850
    tomato-paste: 16
    kidney-beans-canned: 120
    white-beans-canned: 120
    corn-canned: 165
    parsley: 4

- id: carrot-and-red-lentil-soup
  title: { en: Carrot and red lentil soup, ru: Морковно-чечевичный суп }
  description:
    en: Sweet pepper and ginger brighten a smooth soup.
    ru: Суп-пюре со сладким перцем и имбирём.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/vegetable-and-lentil-soup/
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 146
  ingredients:
    onion: 180
    carrot: 320
    bell-pepper: 140
    vegetable-stock: 900
    red-lentils-dry: 50
    yogurt-low-fat: 80
    chives: 2

- id: chicken-and-corn-chowder
  title: { en: Chicken and corn chowder, ru: Чаудер с курицей и кукурузой }
  description:
    en: A thick, milky potato soup with parsley.
    ru: Густой картофельный суп на молоке с петрушкой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chicken-and-sweetcorn-soup/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 193
  ingredients:
    light-spread: 15
    onion: 70
    potato-raw: 250
    vegetable-stock: 600
    corn-canned: 100
    chicken-breast-cooked: 100
    milk-2: 309
    cornstarch: 16
    parsley: 8

- id: quick-chicken-noodle-soup
  title: { en: Quick chicken noodle soup, ru: Быстрый куриный суп с лапшой }
  description:
    en: Cooked chicken and stir-fry vegetables save the chopping.
    ru: С готовой курицей и овощной смесью резать почти нечего.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/fast-chicken-noodle-soup/
  servings: 4
  minutes: 10
  slots: [lunch, dinner]
  art: noodles
  sourceKcal: 245
  ingredients:
    egg-noodles-dry: 125
    vegetable-stock: 1200
    stir-fry-vegetables-frozen: 300
    chicken-breast-cooked: 250
    reduced-salt-soy-sauce: 5

- id: green-broccoli-and-leek-soup
  title: { en: Green broccoli and leek soup, ru: Зелёный суп из брокколи и порея }
  description:
    en: Blended with spinach, potato and milk.
    ru: Суп-пюре со шпинатом, картофелем и молоком.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/super-veggie-soup/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: broccoli
  sourceKcal: 127
  ingredients:
    leek: 178
    broccoli-raw: 250
    potato-raw: 188
    vegetable-stock: 600
    spinach: 100
    milk-1: 309

- id: squash-and-apple-cream-soup
  title: { en: Squash and apple cream soup, ru: Тыквенный крем-суп с яблоком }
  description:
    en: A sweet, spiced soup for cold days.
    ru: Сладковатый пряный суп для холодных дней.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/creamy-squash-soup-shredded-apples
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 334
  ingredients:
    butternut-squash-raw: 907
    apple-peeled: 322
    olive-oil: 14
    mixed-spice: 1
    fat-free-evaporated-milk: 750
    salt: 1.5

- id: big-batch-lentil-soup
  title: { en: Big-batch lentil soup, ru: Чечевичный суп впрок }
  description:
    en: A slow-simmered pot that freezes well.
    ru: Долго томится и хорошо переносит заморозку.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/lentil-soup
  servings: 11
  minutes: 105
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 151
  ingredients:
    olive-oil: 27
    carrot: 122
    celery: 80
    onion: 70
    garlic: 6
    oregano: 2
    black-pepper: 1
    lentils-dry: 384
    crushed-tomatoes: 411
    vegetable-stock: 480
    water: 1540

- id: ginger-and-rice-soup
  title: { en: Ginger and rice soup, ru: Рисовый суп с имбирём }
  description:
    en: A gentle broth with sesame oil and green onion.
    ru: Мягкий бульон с кунжутным маслом и зелёным луком.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/AsianGingerRiceSoupOCT2022.pdf
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: bowl
  sourceKcal: 125
  ingredients:
    white-rice-dry: 93
    vegetable-stock: 960
    ginger: 6
    green-onion: 55
    reduced-salt-soy-sauce: 28
    sesame-oil: 9

- id: barley-and-white-bean-soup
  title: { en: Barley and white bean soup, ru: Суп с перловкой и белой фасолью }
  description:
    en: A thick tomato soup with spinach and herbs.
    ru: Густой томатный суп со шпинатом и травами.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Bean-BarleySoup.pdf
  servings: 4
  minutes: 55
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 230
  ingredients:
    canola-oil: 5
    carrot: 64
    celery: 50
    onion: 160
    garlic: 3
    vegetable-stock: 960
    white-beans-canned: 265
    tomatoes-canned: 411
    pearl-barley-dry: 100
    oregano: 2
    spinach-frozen: 284

- id: broccoli-and-cheddar-soup
  title: { en: Broccoli and cheddar soup, ru: Суп из брокколи с чеддером }
  description:
    en: Creamy from milk and cheese, with a touch of mustard.
    ru: Сливочный вкус дают молоко, сыр и немного горчицы.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Broccoli-Cheese-SoupOCT2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: broccoli
  sourceKcal: 220
  ingredients:
    olive-oil: 14
    carrot: 125
    onion: 75
    garlic: 6
    wheat-flour: 16
    broccoli-raw: 273
    vegetable-stock: 480
    milk-1: 244
    dijon-mustard: 5
    cheddar-reduced-fat: 113
    black-pepper: 1

- id: carrot-soup-with-coriander-and-lime
  title: { en: Carrot soup with coriander and lime, ru: Морковный суп с кориандром и лаймом }
  description:
    en: Potato thickens it, so it needs no cream.
    ru: Картофель даёт густоту, и сливки не нужны.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Carrot-and-Coriander-SoupOCT2021.pdf
  servings: 6
  minutes: 50
  slots: [lunch, dinner]
  art: carrot
  sourceKcal: 105
  ingredients:
    olive-oil: 14
    onion: 300
    carrot: 610
    potato-raw: 200
    ground-coriander: 10
    salt: 3
    vegetable-stock: 960
    water: 240
    lime-juice: 15
    black-pepper: 1
    cilantro: 6

- id: celery-and-potato-soup
  title: { en: Celery and potato soup, ru: Суп-пюре из сельдерея }
  description:
    en: Smooth and light, with sage and lemon.
    ru: Лёгкий и гладкий, с шалфеем и лимоном.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Cream-of-Celery-SoupOCT2021.pdf
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 150
  ingredients:
    olive-oil: 14
    butter: 14
    celery: 330
    potato-raw: 240
    onion: 150
    sage: 1
    salt: 1.5
    garlic: 6
    vegetable-stock: 720
    lemon-juice: 15
    parsley: 15

- id: roast-cauliflower-soup
  title: { en: Roast cauliflower soup, ru: Суп из запечённой цветной капусты }
  description:
    en: Roasting first gives it a nutty taste.
    ru: Запекание придаёт супу ореховый вкус.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Creamy-Roasted-Cauliflower-SoupOCT2021.pdf
  servings: 4
  minutes: 70
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 230
  ingredients:
    cauliflower-raw: 800
    olive-oil: 41
    salt: 4.5
    onion: 150
    garlic: 6
    vegetable-stock: 960
    butter: 28
    lemon-juice: 22
    parsley: 15

- id: pumpkin-and-lentil-soup-with-curry
  title: { en: Pumpkin and lentil soup with curry, ru: Тыквенно-чечевичный суп с карри }
  description:
    en: Thick, golden and warmed with ginger.
    ru: Густой золотистый суп с согревающим имбирём.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Curried-Lentil-and-Pumpkin-Soup-APR2021.pdf
  servings: 8
  minutes: 45
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 135
  ingredients:
    olive-oil: 14
    onion: 150
    garlic: 6
    curry-powder: 3
    ground-ginger: 3
    vegetable-stock: 960
    lentils-dry: 192
    pumpkin-puree: 425

- id: egg-drop-soup-with-napa-cabbage
  title: { en: Egg drop soup with napa cabbage, ru: Суп с яйцом и пекинской капустой }
  description:
    en: Ribbons of egg in a light ginger broth.
    ru: Яичные нити в лёгком имбирном бульоне.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Egg-Drop-Cabbage-SoupOCT2021.pdf
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: bowl
  sourceKcal: 95
  ingredients:
    olive-oil: 9
    onion: 75
    garlic: 3
    vegetable-stock: 960
    napa-cabbage: 304
    ground-ginger: 1
    egg-raw: 100
    sesame-oil: 5
    green-onion: 12

- id: gazpacho-with-lime
  title: { en: Gazpacho with lime, ru: Гаспачо с лаймом }
  description:
    en: A chilled tomato soup for hot days.
    ru: Холодный томатный суп для жарких дней.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Garden-Fresh-GazpachoOCT2021.pdf
  servings: 4
  minutes: 140
  slots: [lunch, dinner]
  art: tomato
  sourceKcal: 155
  ingredients:
    tomato: 680
    tomato-juice: 165
    cucumber: 150
    bell-pepper: 135
    onion: 80
    jalapeno: 14
    garlic: 5
    lime-juice: 30
    balsamic-vinegar: 16
    reduced-salt-soy-sauce: 14
    cumin: 1
    salt: 1.5
    olive-oil: 54
    basil: 10

- id: red-lentil-and-spinach-soup
  title: { en: Red lentil and spinach soup, ru: Суп из красной чечевицы со шпинатом }
  description:
    en: Cumin and jalapeno season a filling bowl.
    ru: Сытный суп с зирой и халапеньо.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Hearty-Red-Lentil-Soup-APR2021.pdf
  servings: 6
  minutes: 65
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 195
  ingredients:
    olive-oil: 14
    onion: 150
    celery: 65
    carrot: 125
    jalapeno: 14
    garlic: 6
    red-lentils-dry: 192
    vegetable-stock: 960
    tomatoes-canned: 411
    cumin: 4
    spinach-frozen: 284

- id: summer-soup-with-beans-and-corn
  title: { en: Summer soup with beans and corn, ru: Летний суп с фасолью и кукурузой }
  description:
    en: Zucchini, tomato and pepper in a herby broth.
    ru: Кабачок, помидоры и перец в бульоне с травами.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Italian-Summer-Soup-APR2021.pdf
  servings: 6
  minutes: 50
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 185
  ingredients:
    olive-oil: 27
    onion: 150
    garlic: 18
    oregano: 6
    salt: 3
    tomato: 300
    bell-pepper: 135
    zucchini: 170
    white-beans-canned: 260
    corn-frozen: 136
    vegetable-stock: 960

- id: sausage-orzo-and-spinach-soup
  title: { en: 'Sausage, orzo and spinach soup', ru: 'Суп с колбасками, орзо и шпинатом' }
  description:
    en: A clear Italian-style soup with turkey sausage.
    ru: Прозрачный суп по-итальянски с колбасками из индейки.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Italian-Wedding-Soup-Apr2021.pdf
  servings: 8
  minutes: 40
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 145
  ingredients:
    olive-oil: 14
    onion: 150
    oregano: 1
    garlic: 3
    chicken-broth-packaged: 960
    whole-wheat-pasta-dry: 85
    sausage-turkey: 184
    spinach: 142
    lemon-juice: 5

- id: chicken-and-tortellini-soup
  title: { en: Chicken and tortellini soup, ru: Куриный суп с тортеллини }
  description:
    en: Cheese pasta and kale make it a whole meal.
    ru: Паста с сыром и кейл делают суп полноценным обедом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Chicken-Tortellini-Soup-HTK-Approved.pdf
  servings: 8
  minutes: 30
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 222
  ingredients:
    chicken-broth-packaged: 1920
    tomatoes-canned: 411
    kale-cooked: 284
    oregano: 1
    black-pepper: 1
    cheese-tortellini-uncooked: 255
    chicken-breast-cooked: 350
    parmesan: 22

- id: roast-beetroot-borscht
  title: { en: Roast beetroot borscht, ru: Борщ из печёной свёклы }
  description:
    en: A meatless soup with dill, tart apple and yogurt.
    ru: Борщ без мяса с укропом, кислым яблоком и йогуртом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Roasted-Beet-BorschtOCT2021.pdf
  servings: 8
  minutes: 60
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 165
  ingredients:
    beetroot-raw: 410
    salt: 3
    black-pepper: 1
    olive-oil: 41
    carrot: 200
    onion: 150
    garlic: 6
    vegetable-stock: 1440
    wine-vinegar: 30
    sugar: 13
    dill: 10
    yogurt-greek-nonfat: 122
    green-apple: 150

- id: roast-tomato-and-basil-soup
  title: { en: Roast tomato and basil soup, ru: Суп из печёных помидоров с базиликом }
  description:
    en: The best use for a heap of ripe tomatoes.
    ru: Лучшее применение для горы спелых помидоров.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Roasted-Fresh-Tomato-SoupOCT2021.pdf
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: tomato
  sourceKcal: 145
  ingredients:
    tomato: 1360
    garlic: 15
    onion: 230
    olive-oil: 27
    salt: 1.5
    basil: 25
    sugar: 6

- id: smoky-ham-and-bean-soup
  title: { en: Smoky ham and bean soup, ru: Фасолевый суп с ветчиной }
  description:
    en: Tomato and smoked paprika give it depth.
    ru: Томаты и копчёная паприка дают глубокий вкус.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Smokey-Ham-and-Bean-Soup-APR2021.pdf
  servings: 5
  minutes: 45
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 195
  ingredients:
    olive-oil: 14
    onion: 150
    celery: 130
    carrot: 185
    garlic: 6
    paprika: 1
    crushed-tomatoes: 794
    chicken-broth-packaged: 960
    white-beans-canned: 260
    ham-lean: 140

- id: white-bean-soup-with-parmesan
  title: { en: White bean soup with parmesan, ru: Суп из белой фасоли с пармезаном }
  description:
    en: A Tuscan-style bowl with tomato and spinach.
    ru: Суп по-тоскански с томатами и шпинатом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/TuscanBeanSoupMay2021.pdf
  servings: 6
  minutes: 45
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 135
  ingredients:
    olive-oil: 5
    onion: 75
    celery: 65
    garlic: 3
    oregano: 2
    vegetable-stock: 480
    white-beans-canned: 260
    tomatoes-canned: 411
    spinach: 85
    parmesan: 30

- id: squash-kale-and-bacon-soup
  title: { en: 'Squash, kale and bacon soup', ru: 'Суп с тыквой, кейлом и беконом' }
  description:
    en: A winter pot of potatoes, beans and greens.
    ru: Зимний суп с картофелем, фасолью и зеленью.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/WinterVegetableSoupMay2021.pdf
  servings: 6
  minutes: 50
  slots: [lunch, dinner]
  art: stew
  sourceKcal: 225
  ingredients:
    olive-oil: 5
    bacon-raw: 57
    onion: 150
    garlic: 6
    butternut-squash-raw: 280
    potato-raw: 320
    celery: 65
    carrot: 62
    oregano: 1
    tomatoes-canned: 794
    chicken-broth-packaged: 960
    kale: 150
    white-beans-canned: 260

- id: black-bean-soup-with-lime
  title: { en: Black bean soup with lime, ru: Суп из чёрной фасоли с лаймом }
  description:
    en: Blended from canned beans in a quarter of an hour.
    ru: Готовится из консервированной фасоли за четверть часа.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/ZestyBlackBeanSoupMay2021.pdf
  servings: 6
  minutes: 15
  slots: [lunch, dinner]
  art: beans
  sourceKcal: 220
  ingredients:
    black-beans-cooked: 765
    vegetable-stock: 480
    tomatoes-canned: 200
    cumin: 2
    onion-powder: 2
    garlic-powder: 2
    lime-juice: 22
    yogurt-greek-nonfat: 90
    green-onion: 12
