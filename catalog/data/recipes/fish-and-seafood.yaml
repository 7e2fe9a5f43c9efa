- id: barbados-fish-with-cou-cou
  title: { en: Barbados fish with cou-cou, ru: Рыба по-барбадосски с ку-ку }
  description:
    en: Herb-marinated fish in tomato sauce with okra cornmeal.
    ru: Рыба с травами в томатном соусе и кукурузная каша с бамией.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/bajan-cou-cou-with-spicy-fish/
  servings: 4
  minutes: 65
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 410
  ingredients:
    cilantro: 60
    parsley: 35
    celery: 80
    green-onion: 36
    garlic: 15
    onion: 105
    ginger: 12
    thyme: 4
    chili-pepper: 50
    lime-juice: 10
    cod-raw: 650
    canola-oil: 19
    yellow-bell-pepper: 70
    bell-pepper: 70
    tomatoes-canned: 400
    salt: 3
    cornmeal: 200
    okra: 100
    water: 600

- id: haddock-grilled-with-tomato-and-cheese
  title: { en: Haddock grilled with tomato and cheese, ru: Пикша под помидорами и сыром }
  description:
    en: A pizza-style topping on lean white fish.
    ru: Постная белая рыба с начинкой как у пиццы.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/cheese-and-tomato-grilled-fish/
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 172
  ingredients:
    canola-oil: 2
    haddock-raw: 520
    tomato-paste: 64
    tomato: 360
    cheddar-reduced-fat: 40

- id: oven-fish-and-chips
  title: { en: Oven fish and chips, ru: Фиш-энд-чипс из духовки }
  description:
    en: Crumbed fillets and wedges with mushy peas.
    ru: Филе в сухарях, дольки картофеля и гороховое пюре.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/homemade-fish-and-chips/
  servings: 4
  minutes: 50
  slots: [lunch, dinner]
  art: fries
  sourceKcal: 402
  ingredients:
    potato-raw: 750
    canola-oil: 14
    breadcrumbs: 75
    egg-raw: 50
    cod-raw: 520
    split-peas-cooked: 300

- id: fish-pie-with-peas
  title: { en: Fish pie with peas, ru: Рыбная запеканка с горошком }
  description:
    en: White fish in parsley sauce under cheesy mash.
    ru: Белая рыба в соусе с петрушкой под пюре с сыром.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/fabulous-fish-pie/
  servings: 4
  minutes: 70
  slots: [lunch, dinner]
  art: pie
  sourceKcal: 319
  ingredients:
    potato-raw: 525
    milk-1: 438
    light-spread: 25
    wheat-flour: 25
    parsley: 8
    green-peas-frozen: 100
    pollock-raw: 300
    cheddar-reduced-fat: 25

- id: baked-potatoes-with-tuna-and-beans
  title: { en: Baked potatoes with tuna and beans, ru: Печёный картофель с тунцом и фасолью }
  description:
    en: A fresh, crunchy topping on a hot potato.
    ru: Свежая хрустящая начинка на горячей картошке.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tuna-and-bean-jacket-potatoes/
  servings: 4
  minutes: 80
  slots: [lunch, dinner]
  art: potato
  sourceKcal: 281
  ingredients:
    potato-raw: 900
    white-beans-canned: 240
    tuna-canned: 150
    tomato-paste: 11
    bell-pepper: 140
    tomato: 180
    green-onion: 50
    wine-vinegar: 10

- id: salmon-with-green-onion-mash
  title: { en: Salmon with green onion mash, ru: Лосось с пюре и зелёным луком }
  description:
    en: A grilled fillet with broccoli on the side.
    ru: Филе с гриля и брокколи на гарнир.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/salmon-with-spring-onion-mash/
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 445
  ingredients:
    potato-raw: 750
    green-onion: 70
    canola-oil: 5
    salmon-raw: 480
    milk-1: 60
    parsley: 8
    broccoli-raw: 250

- id: fish-fingers-with-sweet-potato
  title: { en: Fish fingers with sweet potato, ru: Рыбные палочки с бататом }
  description:
    en: Homemade and baked, with wedges and peas.
    ru: Домашние палочки из духовки с дольками батата и горошком.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/homemade-fish-fingers-with-sweet-potato-wedges/
  servings: 4
  minutes: 60
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 416
  ingredients:
    canola-oil: 56
    sweet-potato-raw: 700
    black-pepper: 2
    pollock-raw: 500
    egg-raw: 50
    breadcrumbs: 100
    green-peas-frozen: 200

- id: tuna-and-carrot-patties
  title: { en: Tuna and carrot patties, ru: Котлеты из тунца с морковью }
  description:
    en: Canned tuna with grated carrot and cheddar.
    ru: Консервированный тунец с тёртой морковью и чеддером.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tuna-carrot-cheddar-patties/
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 254
  ingredients:
    tuna-canned: 224
    carrot: 160
    onion: 70
    breadcrumbs: 100
    egg-raw: 50
    cheddar-reduced-fat: 50
    parsley: 4
    lettuce: 50

- id: steamed-salmon-with-shiitake
  title: { en: Steamed salmon with shiitake, ru: Лосось на пару с шиитаке }
  description:
    en: Cooked gently over a ginger and soy broth.
    ru: Нежно готовится над имбирно-соевым бульоном.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/asian-style-steamed-salmon
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 175
  ingredients:
    chicken-broth-packaged: 240
    shiitake: 40
    ginger: 12
    green-onion: 25
    reduced-salt-soy-sauce: 14
    salmon-raw: 340

- id: buttermilk-baked-fish
  title: { en: Buttermilk baked fish, ru: 'Рыба, запечённая в хлопьях' }
  description:
    en: Fillets dipped in buttermilk and crushed cornflakes.
    ru: Филе в пахте и крошке из кукурузных хлопьев.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/baked-fish
  servings: 6
  minutes: 35
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 183
  ingredients:
    cod-raw: 907
    lemon-juice: 15
    buttermilk: 61
    garlic: 3
    salt: 1.5
    corn-flakes: 28
    canola-oil: 14
    lemon: 58

- id: tilapia-with-tomatoes-and-olives
  title: { en: Tilapia with tomatoes and olives, ru: Тилапия с помидорами и маслинами }
  description:
    en: A Mediterranean topping keeps the fish moist.
    ru: Средиземноморские овощи сохраняют рыбу сочной.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/baked-tilapia-tomatoes
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 265
  ingredients:
    tilapia-raw: 464
    tomato: 492
    olive-oil: 27
    dried-thyme: 2
    black-olives: 34
    garlic: 6
    red-onion: 80
    lime-juice: 15

- id: cod-and-green-beans-with-pesto
  title: { en: Cod and green beans with pesto, ru: Треска со стручковой фасолью и песто }
  description:
    en: The fish steams on top of the beans.
    ru: Рыба готовится на пару прямо поверх фасоли.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Braised-cod-and-Green-Beans-with-Pesto-APR2021.pdf
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 250
  ingredients:
    olive-oil: 14
    green-beans-raw: 420
    shallot: 85
    cod-raw: 567
    salt: 1.5
    vegetable-stock: 360
    pesto: 63

- id: cod-with-orange-and-quinoa
  title: { en: Cod with orange and quinoa, ru: Треска с апельсином и киноа }
  description:
    en: Burst tomatoes and citrus make a fresh sauce.
    ru: Со свежим соусом из помидоров черри и апельсина.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Citrus-Tomato-Fish-over-Quinoa-APR2021.pdf
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 445
  ingredients:
    quinoa-dry: 170
    vegetable-stock: 480
    olive-oil: 27
    garlic: 6
    ginger: 5
    cherry-tomatoes: 298
    salt: 3
    orange: 131
    cod-raw: 680

- id: cornmeal-crusted-cod
  title: { en: Cornmeal-crusted cod, ru: Треска в кукурузной панировке }
  description:
    en: A crisp oven crust with paprika and dill.
    ru: Хрустящая корочка с паприкой и укропом, из духовки.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Crispy-Baked-CodJUL2021.pdf
  servings: 4
  minutes: 20
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 145
  ingredients:
    cod-raw: 454
    egg-raw: 50
    cornmeal: 29
    whole-wheat-flour: 23
    parmesan: 5
    garlic-powder: 3
    paprika: 2
    black-pepper: 1

- id: curried-salmon-cakes
  title: { en: Curried salmon cakes, ru: Котлетки из лосося с карри }
  description:
    en: A small can of salmon becomes dinner for one.
    ru: Ужин на одного из баночки лосося.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/CurriedSalmonPattiesSEP2022.pdf
  servings: 1
  minutes: 30
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 350
  ingredients:
    olive-oil: 5
    onion: 55
    curry-powder: 4
    salmon-canned: 115
    oats-dry: 15
    olive-oil-mayonnaise: 15
    lemon-juice: 15

- id: lemon-tilapia-with-kale
  title: { en: Lemon tilapia with kale, ru: Тилапия с лимоном и кейлом }
  description:
    en: A seared fillet and wilted greens from one pan.
    ru: Обжаренное филе и припущенная зелень с одной сковороды.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Lemony-Pan-Seared-Fish-with-Wilted-Kale-APR2021.pdf
  servings: 1
  minutes: 25
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 325
  ingredients:
    lemon-juice: 45
    tilapia-raw: 142
    dill: 1
    olive-oil: 14
    kale: 70

- id: parmesan-fish-sticks
  title: { en: Parmesan fish sticks, ru: Рыбные палочки с пармезаном }
  description:
    en: Strips of white fish baked in cheesy crumbs.
    ru: Полоски белой рыбы, запечённые в сырной панировке.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Oven-Baked-Fish-Sticks-APR2021.pdf
  servings: 2
  minutes: 30
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 350
  ingredients:
    cod-raw: 284
    milk-1: 122
    breadcrumbs: 35
    whole-wheat-flour: 30
    parmesan: 25

- id: pan-fried-fish-with-french-dressing
  title: { en: Pan-fried fish with French dressing, ru: Жареная рыба с французской заправкой }
  description:
    en: A bottled dressing serves as the sauce.
    ru: Соусом служит готовая салатная заправка.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Simple-Skillet-Fish-with-French-Dressing-DEC2020.pdf
  servings: 2
  minutes: 11
  slots: [lunch, dinner]
  art: fish
  sourceKcal: 462
  ingredients:
    cod-raw: 284
    olive-oil: 27
    black-pepper: 1
    french-dressing: 63
