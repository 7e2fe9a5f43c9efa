- id: pita-pizzas-with-vegetable-faces
  title: { en: Pita pizzas with vegetable faces, ru: Пицца-рожицы на пите }
  description:
    en: Quick pizzas that children can decorate themselves.
    ru: Быстрая пицца, которую дети украсят сами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pizza-pitta-faces/
  servings: 4
  minutes: 10
  slots: [lunch, snack]
  art: pizza
  sourceKcal: 260
  ingredients:
    whole-wheat-pita: 240
    tomato-paste: 21
    oregano: 1
    cucumber: 40
    cherry-tomatoes: 90
    yellow-bell-pepper: 140
    cheddar-reduced-fat: 40

- id: tortilla-calzone
  title: { en: Tortilla calzone, ru: Кальцоне из тортильи }
  description:
    en: A folded pizza with peppers and mushrooms, and no dough to make.
    ru: Закрытая пицца с перцем и грибами без возни с тестом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/cheats-pizza-calzone/
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 242
  ingredients:
    whole-wheat-tortilla: 200
    tomato: 360
    cheddar-reduced-fat: 80
    bell-pepper: 140
    yellow-bell-pepper: 140
    mushrooms: 150
    salad-greens: 80
    carrot: 80
    celery: 80
    oregano: 3

- id: four-topping-pizza
  title: { en: Four-topping pizza, ru: Пицца с четырьмя начинками }
  description:
    en: Ham, pineapple, mushrooms and chicken share one base.
    ru: Ветчина, ананас, грибы и курица на одной основе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/four-seasons-pizza/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 182
  ingredients:
    pizza-base: 200
    tomato-paste: 16
    tomato: 180
    mozzarella: 50
    oregano: 1
    ham-lean: 25
    pineapple-canned: 25
    mushrooms: 36
    chicken-breast-cooked: 25

- id: chicken-naan-pizzas
  title: { en: Chicken naan pizzas, ru: Пицца с курицей на наане }
  description:
    en: Small flatbreads with tomato sauce and a fresh chili salad.
    ru: Лепёшки с томатным соусом и свежим острым салатом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chicken-pizza-naan/
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 265
  ingredients:
    green-onion: 50
    tomatoes-canned: 400
    tomato-paste: 32
    oregano: 2
    naan: 240
    chicken-breast-cooked: 150
    cheddar-reduced-fat: 50
    cherry-tomatoes: 180
    cucumber: 90
    red-onion: 70
    green-chili-pepper: 3
    cilantro: 1

- id: ham-zucchini-and-arugula-pizza
  title: { en: 'Ham, zucchini and arugula pizza', ru: 'Пицца с ветчиной, кабачком и рукколой' }
  description:
    en: A thin, crisp pizza made without cheese.
    ru: Тонкая хрустящая пицца без сыра.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/courgette-rocket-and-ham-pizza/
  servings: 4
  minutes: 22
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 275
  ingredients:
    pizza-base: 300
    tomato-paste: 64
    oregano: 2
    olive-oil: 9
    red-onion: 170
    zucchini: 200
    arugula: 40
    ham-lean: 66
    basil: 3

- id: tomato-and-olive-wrap-pizzas
  title: { en: Tomato and olive wrap pizzas, ru: Пицца на тортилье с маслинами }
  description:
    en: A wrap makes the thinnest of bases.
    ru: Из тортильи выходит самая тонкая основа.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pronto-pizza-squares/
  servings: 4
  minutes: 22
  slots: [lunch]
  art: pizza
  sourceKcal: 321
  ingredients:
    whole-wheat-tortilla: 240
    tomato-paste: 128
    oregano: 4
    tomato: 720
    cheddar-reduced-fat: 80
    black-olives: 42
    basil: 3
    salad-greens: 40

- id: chicken-and-broccoli-pita-pizzas
  title: { en: Chicken and broccoli pita pizzas, ru: Пицца на пите с курицей и брокколи }
  description:
    en: One small pizza each, finished with parmesan.
    ru: По маленькой пицце с пармезаном на каждого.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/pita-pizzas
  servings: 4
  minutes: 18
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 275
  ingredients:
    marinara-sauce: 250
    chicken-breast-cooked: 140
    broccoli-cooked: 156
    parmesan: 10
    basil: 3
    whole-wheat-pita: 256

- id: pesto-and-chickpea-pizzas
  title: { en: Pesto and chickpea pizzas, ru: Пицца с песто и нутом }
  description:
    en: Green sauce, sweet pepper and mozzarella on pita.
    ru: Зелёный соус, сладкий перец и моцарелла на пите.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Pesto-and-Chickpea-Pita-PizzasDEC2021.pdf
  servings: 2
  minutes: 15
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 395
  ingredients:
    whole-wheat-pita: 128
    pesto: 63
    bell-pepper: 70
    chickpeas-canned: 80
    mozzarella: 28

- id: pizza-on-a-quinoa-base
  title: { en: Pizza on a quinoa base, ru: Пицца на основе из киноа }
  description:
    en: Soaked quinoa blends into a gluten-free crust.
    ru: Из замоченной киноа получается корж без глютена.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Quinoa-Crust-PizzaJAN2022.pdf
  servings: 4
  minutes: 420
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 215
  ingredients:
    quinoa-dry: 128
    olive-oil: 27
    baking-powder: 2
    salt: 3
    marinara-sauce: 128
    mozzarella: 112

- id: mushroom-tortilla-pizzas
  title: { en: Mushroom tortilla pizzas, ru: Пицца с грибами на тортилье }
  description:
    en: Crisp bases with plenty of vegetables and mozzarella.
    ru: Хрустящая основа, много овощей и моцареллы.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/VegetableTortillaPizzasMay2021.pdf
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: pizza
  sourceKcal: 310
  ingredients:
    olive-oil: 5
    bell-pepper: 135
    onion: 150
    mushrooms: 227
    tomato-sauce: 227
    garlic-powder: 2
    oregano: 2
    whole-wheat-tortilla: 180
    mozzarella-light: 227
