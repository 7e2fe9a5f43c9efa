- id: new-potato-and-tuna-salad
  title: { en: New potato and tuna salad, ru: Салат с молодым картофелем и тунцом }
  description:
    en: Dressed with lemon and parsley in place of mayonnaise.
    ru: Вместо майонеза заправлен лимоном и петрушкой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tuna-and-potato-salad/
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 199
  ingredients:
    potato-raw: 800
    lemon-juice: 30
    garlic: 3
    parsley: 8
    red-onion: 70
    tuna-canned: 150
    cherry-tomatoes: 160
    cucumber: 90

- id: rice-salad-with-coconut-and-lime
  title: { en: Rice salad with coconut and lime, ru: Рисовый салат с кокосом и лаймом }
  description:
    en: Brown rice tossed with crisp raw vegetables.
    ru: Бурый рис с хрустящими свежими овощами.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/coconut-rice-salad/
  servings: 4
  minutes: 45
  slots: [lunch, dinner]
  art: rice
  sourceKcal: 127
  ingredients:
    brown-rice-dry: 100
    bell-pepper: 140
    carrot: 80
    green-onion: 90
    lime-juice: 25
    cilantro: 2
    desiccated-coconut: 7

- id: tomato-olive-and-feta-salad
  title: { en: 'Tomato, olive and feta salad', ru: 'Салат с помидорами, маслинами и фетой' }
  description:
    en: A Greek-style salad with lemon and oregano.
    ru: Салат по-гречески с лимоном и орегано.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/greek-salad/
  servings: 4
  minutes: 15
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 131
  ingredients:
    lemon-juice: 20
    olive-oil: 27
    oregano: 1
    cherry-tomatoes: 200
    red-onion: 110
    cucumber: 180
    black-olives: 28
    reduced-fat-feta: 100

- id: shrimp-and-potato-salad-with-chili
  title: { en: Shrimp and potato salad with chili, ru: Салат с креветками и картофелем }
  description:
    en: A lime and green chili dressing wakes it up.
    ru: С бодрящей заправкой из лайма и зелёного чили.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/kicking-prawn-salad/
  servings: 4
  minutes: 10
  slots: [lunch, dinner]
  art: shrimp
  sourceKcal: 194
  ingredients:
    olive-oil: 9
    lime-juice: 25
    green-chili-pepper: 20
    cilantro: 4
    shrimp-cooked: 200
    romaine-lettuce: 300
    potato-boiled-in-skin: 480
    cherry-tomatoes: 320

- id: chicken-and-fruit-rice-salad
  title: { en: Chicken and fruit rice salad, ru: Рисовый салат с курицей и фруктами }
  description:
    en: Pineapple, banana and grapes in a yogurt dressing.
    ru: Ананас, банан и виноград под йогуртовой заправкой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/caribbean-chicken-salad/
  servings: 4
  minutes: 30
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 349
  ingredients:
    white-rice-dry: 150
    pineapple-canned: 150
    banana: 210
    grapes: 100
    sultanas: 25
    lemon-juice: 15
    yogurt-low-fat: 80
    light-mayonnaise: 5
    chicken-breast-cooked: 250
    lettuce: 25

- id: creamy-cabbage-and-apple-salad
  title: { en: Creamy cabbage and apple salad, ru: Капустный салат с яблоком и сыром }
  description:
    en: A winter slaw dressed with soft cheese and yogurt.
    ru: Зимний салат с заправкой из творожного сыра и йогурта.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/fruity-winter-salad/
  servings: 4
  minutes: 20
  slots: [lunch]
  art: salad
  sourceKcal: 132
  ingredients:
    cabbage: 500
    red-onion: 70
    carrot: 80
    apple: 150
    lemon-juice: 15
    sultanas: 30
    cream-cheese-light: 100
    yogurt-low-fat: 150

- id: apple-cranberry-and-walnut-salad
  title: { en: 'Apple, cranberry and walnut salad', ru: 'Салат с яблоком, клюквой и орехами' }
  description:
    en: Green leaves with sweet, sour and crunchy toppings.
    ru: Зелёные листья со сладкими, кислыми и хрустящими добавками.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/autumn-salad
  servings: 6
  minutes: 10
  slots: [lunch]
  art: salad
  sourceKcal: 138
  ingredients:
    green-apple: 167
    lemon-juice: 30
    salad-greens: 200
    dried-cranberries: 70
    walnuts: 29
    sunflower-seeds: 35
    light-italian-dressing: 80

- id: chicken-and-celery-salad
  title: { en: Chicken and celery salad, ru: Салат с курицей и сельдереем }
  description:
    en: A lean classic for a plate or a sandwich.
    ru: Нежирная классика для тарелки или сэндвича.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/chicken-salad
  servings: 5
  minutes: 30
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 176
  ingredients:
    chicken-breast-cooked: 455
    celery: 26
    lemon-juice: 15
    onion-powder: 1
    light-mayonnaise: 45

- id: potato-salad-with-peppers
  title: { en: Potato salad with peppers, ru: Картофельный салат с перцем }
  description:
    en: A picnic salad with egg, celery and dill.
    ru: Салат для пикника с яйцом, сельдереем и укропом.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/savory-potato-salad
  servings: 10
  minutes: 50
  slots: [lunch, dinner]
  art: potato
  sourceKcal: 98
  ingredients:
    potato-raw: 907
    celery: 80
    green-onion: 30
    bell-pepper: 37
    green-bell-pepper: 37
    onion: 10
    egg-raw: 50
    light-mayonnaise: 90
    mustard: 5
    salt: 3

- id: apple-and-sweet-onion-salad
  title: { en: Apple and sweet onion salad, ru: Салат из яблок и сладкого лука }
  description:
    en: A sharp, crisp side in cider vinegar.
    ru: Хрустящий гарнир с яблочным уксусом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/PartiesHolidays/Apple-and-OnionSaladOCT2021.pdf
  servings: 4
  minutes: 10
  slots: [lunch, dinner]
  art: greenApple
  sourceKcal: 135
  ingredients:
    apple-cider-vinegar: 30
    olive-oil: 27
    apple: 600
    sweet-onion: 190

- id: coleslaw-with-apple-and-raisins
  title: { en: Coleslaw with apple and raisins, ru: Коулслоу с яблоком и изюмом }
  description:
    en: Half of the mayonnaise is swapped for yogurt.
    ru: Половину майонеза заменяет йогурт.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Apple-ColeslawOCT2021.pdf
  servings: 4
  minutes: 15
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 150
  ingredients:
    yogurt-greek-nonfat: 61
    olive-oil-mayonnaise: 58
    lemon-juice: 10
    salt: 1.5
    cabbage: 180
    carrot: 60
    apple: 150
    raisins: 73

- id: napa-slaw-with-peanut-dressing
  title: { en: Napa slaw with peanut dressing, ru: Пекинская капуста с арахисовой заправкой }
  description:
    en: Shredded vegetables with ginger, lime and honey.
    ru: Тонко нарезанные овощи с имбирём, лаймом и мёдом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Asian-Slaw-with-Peanut-DressingDEC2021.pdf
  servings: 6
  minutes: 25
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 160
  ingredients:
    peanut-butter: 64
    rice-vinegar: 45
    honey: 63
    ginger: 6
    lime-juice: 15
    sesame-oil: 14
    reduced-salt-soy-sauce: 14
    napa-cabbage: 380
    bell-pepper: 120
    carrot: 60
    jalapeno: 14
    green-onion: 30
    cilantro: 2

- id: beetroot-orange-and-mozzarella-salad
  title: { en: 'Beetroot, orange and mozzarella salad', ru: 'Салат со свёклой, апельсином и моцареллой' }
  description:
    en: Sweet and juicy on a bed of arugula.
    ru: Сладкий и сочный, на подушке из рукколы.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Bright-Beet-and-Orange-SaladOCT2021.pdf
  servings: 2
  minutes: 15
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 220
  ingredients:
    olive-oil: 14
    wine-vinegar: 15
    dijon-mustard: 5
    beetroot-boiled: 170
    orange: 184
    arugula: 60
    mozzarella: 57

- id: carrot-and-raisin-salad
  title: { en: Carrot and raisin salad, ru: Морковный салат с изюмом }
  description:
    en: Dressed with orange juice and cinnamon.
    ru: С заправкой из апельсинового сока и корицы.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Carrot-and-Raisin-SlawOCT2021.pdf
  servings: 4
  minutes: 15
  slots: [lunch, snack]
  art: carrot
  sourceKcal: 130
  ingredients:
    orange-juice: 62
    olive-oil: 14
    lemon-juice: 5
    cinnamon: 1
    carrot: 230
    raisins: 110

- id: cabbage-and-cashew-salad
  title: { en: Cabbage and cashew salad, ru: Капустный салат с кешью }
  description:
    en: Edamame and crisp noodles in a sesame dressing.
    ru: С эдамаме, хрустящей лапшой и кунжутной заправкой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Cashew-Crunch-SaladOCT2021.pdf
  servings: 4
  minutes: 15
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 280
  ingredients:
    yogurt-greek-nonfat: 61
    sugar: 13
    vinegar: 45
    olive-oil: 14
    sesame-oil: 14
    salt: 1.5
    cabbage: 425
    carrot: 120
    edamame: 78
    cashews-roasted: 68
    crispy-noodles: 28

- id: quinoa-salad-with-cranberries-and-feta
  title: { en: Quinoa salad with cranberries and feta, ru: 'Салат с киноа, клюквой и фетой' }
  description:
    en: Pecans and an orange dressing make it festive.
    ru: Пекан и апельсиновая заправка делают его праздничным.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Colorful-Quinoa-Salad-APR2021.pdf
  servings: 6
  minutes: 35
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 280
  ingredients:
    quinoa-dry: 170
    vegetable-stock: 480
    olive-oil: 27
    orange-juice: 62
    wine-vinegar: 15
    dijon-mustard: 15
    spinach: 60
    green-onion: 55
    dried-cranberries: 70
    parsley: 15
    pecans: 27
    feta: 75

- id: couscous-and-black-bean-salad
  title: { en: Couscous and black bean salad, ru: Салат с кускусом и чёрной фасолью }
  description:
    en: Finely diced vegetables with lime and cilantro.
    ru: Мелко нарезанные овощи с лаймом и кинзой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Confetti-Couscous-APR2021.pdf
  servings: 6
  minutes: 25
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 230
  ingredients:
    water: 355
    cumin: 1
    couscous-dry: 173
    olive-oil: 27
    lime-juice: 45
    onion: 150
    cilantro: 8
    corn-frozen: 136
    bell-pepper: 135
    cucumber: 135
    black-beans-cooked: 255

- id: potato-egg-and-pea-salad
  title: { en: 'Potato, egg and pea salad', ru: 'Салат из картофеля, яиц и горошка' }
  description:
    en: A yogurt and mustard dressing keeps it light.
    ru: Заправка из йогурта и горчицы делает его лёгким.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Creamy-Potato-Salad-APR2021.pdf
  servings: 6
  minutes: 100
  slots: [lunch, dinner]
  art: potato
  sourceKcal: 170
  ingredients:
    potato-raw: 680
    egg-raw: 200
    yogurt-greek-nonfat: 82
    olive-oil-mayonnaise: 30
    dijon-mustard: 15
    wine-vinegar: 15
    salt: 3
    green-peas-frozen: 134
    chives: 9

- id: edamame-and-corn-salad
  title: { en: Edamame and corn salad, ru: Салат с эдамаме и кукурузой }
  description:
    en: A colourful bean salad that keeps for days.
    ru: Яркий бобовый салат, который хранится несколько дней.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Edamame-Salad-with-Lime-Dressing-APR2021.pdf
  servings: 8
  minutes: 15
  slots: [lunch, dinner]
  art: peas
  sourceKcal: 220
  ingredients:
    edamame: 454
    corn-frozen: 408
    black-beans-cooked: 255
    cherry-tomatoes: 298
    green-onion: 55
    apple-cider-vinegar: 75
    olive-oil: 41
    lime-juice: 60
    sugar: 4
    salt: 3
    garlic: 6

- id: fennel-and-carrot-salad
  title: { en: Fennel and carrot salad, ru: Салат из фенхеля и моркови }
  description:
    en: Thin slices marinated in mustard and vinegar.
    ru: Тонкие ломтики в горчично-уксусном маринаде.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Fennel-Carrot-SlawOCT2021.pdf
  servings: 2
  minutes: 75
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 85
  ingredients:
    fennel: 150
    carrot: 60
    parsley: 4
    vinegar: 30
    dijon-mustard: 15
    olive-oil: 5

- id: corn-peach-and-avocado-salad
  title: { en: 'Corn, peach and avocado salad', ru: 'Салат с кукурузой, персиком и авокадо' }
  description:
    en: Late-summer produce in a lemon and ginger dressing.
    ru: Дары конца лета в лимонно-имбирной заправке.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Fresh-Corn-and-Roasted-Red-Pepper-SaladOCT2021.pdf
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: corn
  sourceKcal: 375
  ingredients:
    corn-raw: 306
    olive-oil: 54
    lemon-juice: 90
    ginger: 6
    honey: 21
    turmeric: 2
    salt: 1.5
    red-cabbage: 140
    roasted-red-peppers: 160
    peach: 300
    cherry-tomatoes: 149
    basil: 21
    avocado: 150
    feta: 38

- id: green-salad-with-honey-and-lemon
  title: { en: Green salad with honey and lemon, ru: Зелёный салат с мёдом и лимоном }
  description:
    en: An everyday side with a dressing shaken in a jar.
    ru: Салат на каждый день с домашней заправкой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Fresh-Green-Salad-with-Lemony-Dressing-APR2021.pdf
  servings: 4
  minutes: 10
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 100
  ingredients:
    salad-greens: 210
    cherry-tomatoes: 149
    cucumber: 104
    carrot: 55
    olive-oil: 27
    lemon-juice: 45
    dijon-mustard: 5
    honey: 14

- id: quinoa-salad-with-grapes-and-avocado
  title: { en: Quinoa salad with grapes and avocado, ru: 'Салат с киноа, виноградом и авокадо' }
  description:
    en: Mint and lime keep it fresh.
    ru: Мята и лайм придают ему свежесть.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Grape-and-Avocado-Quinoa-Salad-APR2021.pdf
  servings: 8
  minutes: 55
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 215
  ingredients:
    lime-juice: 45
    olive-oil: 54
    quinoa-dry: 170
    water: 475
    grapes: 302
    cucumber: 200
    spinach: 90
    green-onion: 70
    mint: 15
    avocado: 150

- id: kale-salad-with-pear-and-blue-cheese
  title: { en: Kale salad with pear and blue cheese, ru: 'Салат с кейлом, грушей и голубым сыром' }
  description:
    en: Shaved fennel and walnuts add crunch.
    ru: Тонкий фенхель и грецкие орехи добавляют хруста.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Kale-and-Shaved-Fennel-SaladOCT2021.pdf
  servings: 6
  minutes: 30
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 325
  ingredients:
    lemon-juice: 60
    olive-oil: 54
    honey: 42
    dijon-mustard: 5
    salt: 1.5
    fennel: 234
    kale: 280
    pear: 178
    blue-cheese: 100
    walnuts: 88

- id: lemon-kale-salad-with-seeds
  title: { en: Lemon kale salad with seeds, ru: Салат из кейла с семечками }
  description:
    en: The leaves soften when rubbed with oil and lemon.
    ru: Листья становятся нежными, если помять их с маслом и лимоном.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Massaged-Kale-SaladOCT2021.pdf
  servings: 6
  minutes: 15
  slots: [lunch, dinner]
  art: leafyGreen
  sourceKcal: 155
  ingredients:
    kale: 454
    lemon-juice: 90
    olive-oil: 41
    honey: 7
    salt: 1.5
    cherry-tomatoes: 298
    sunflower-seeds: 35

- id: barley-salad-with-dates-and-almonds
  title: { en: Barley salad with dates and almonds, ru: 'Салат с перловкой, финиками и миндалём' }
  description:
    en: Chickpeas, roast peppers and feta make it a meal.
    ru: Нут, печёный перец и фета делают его сытным.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Mediterranean-Barley-Salad-MAY2020.pdf
  servings: 8
  minutes: 20
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 250
  ingredients:
    almonds: 61
    pearl-barley-cooked: 314
    chickpeas-canned: 253
    roasted-red-peppers: 200
    medjool-dates: 144
    reduced-fat-feta: 65
    olive-oil: 54
    wine-vinegar: 45
    garlic: 3
    oregano: 1
    paprika: 2

- id: chopped-chickpea-salad
  title: { en: Chopped chickpea salad, ru: Салат с нутом и свежими овощами }
  description:
    en: Tomato, cucumber and pepper with lemon and olive oil.
    ru: Помидор, огурец и перец с лимоном и оливковым маслом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Mediterranean-Chickpea-Salad-APR2021.pdf
  servings: 4
  minutes: 25
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 145
  ingredients:
    lemon-juice: 30
    olive-oil: 27
    oregano: 1
    cayenne-pepper: 1
    onion: 75
    garlic: 5
    chickpeas-canned: 253
    tomato: 150
    cucumber: 85
    bell-pepper: 65

- id: quinoa-salad-with-olives-and-feta
  title: { en: Quinoa salad with olives and feta, ru: 'Салат с киноа, маслинами и фетой' }
  description:
    en: Full of parsley and good for a packed lunch.
    ru: В нём много петрушки, и его удобно брать с собой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Mediterranean-Quinoa-Salad-APR2021.pdf
  servings: 2
  minutes: 50
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 280
  ingredients:
    quinoa-dry: 85
    water: 237
    cucumber: 85
    cherry-tomatoes: 75
    black-olives: 34
    parsley: 30
    feta: 38
    olive-oil: 14
    wine-vinegar: 30
    lemon-juice: 30
    dijon-mustard: 5

- id: turkey-taco-salad
  title: { en: Turkey taco salad, ru: Тако-салат с индейкой }
  description:
    en: Spiced mince on romaine with corn and crushed chips.
    ru: Пряный фарш на романо с кукурузой и крошкой чипсов.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Crunchy-Taco-Salad-May2021.pdf
  servings: 2
  minutes: 20
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 365
  ingredients:
    turkey-ground-raw: 227
    taco-seasoning: 8
    lime-juice: 30
    apple-cider-vinegar: 15
    olive-oil: 9
    sugar: 4
    romaine-lettuce: 188
    tomato: 90
    cucumber: 85
    corn-frozen: 75
    cheddar: 14
    tortilla-chips: 12

- id: grilled-chicken-and-black-bean-bowl
  title: { en: Grilled chicken and black bean bowl, ru: Боул с курицей гриль и фасолью }
  description:
    en: A big salad with avocado and a lime yogurt dressing.
    ru: Большой салат с авокадо и йогуртово-лаймовой заправкой.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/GrilledChickenTacoSaladBowlsMAY2022.pdf
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 455
  ingredients:
    olive-oil: 14
    lime-juice: 60
    cumin: 1
    paprika: 1
    chicken-breast-raw: 454
    yogurt-greek-nonfat: 150
    cilantro: 4
    salt: 1.5
    romaine-lettuce: 376
    tomato: 150
    corn-frozen: 140
    black-beans-cooked: 255
    avocado: 150
    onion: 85

- id: herb-marinated-vegetables
  title: { en: Herb-marinated vegetables, ru: Овощи в маринаде с травами }
  description:
    en: Raw vegetables soaked in olive oil and wine vinegar.
    ru: Свежие овощи в оливковом масле и винном уксусе.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/SideDishes/Marinated-Vegetables-APR2021.pdf
  servings: 8
  minutes: 45
  slots: [lunch, dinner]
  art: salad
  sourceKcal: 185
  ingredients:
    olive-oil: 162
    wine-vinegar: 60
    lemon-juice: 5
    garlic-powder: 3
    oregano: 2
    salt: 3
    black-pepper: 1
    cherry-tomatoes: 149
    cucumber: 104
    broccoli-raw: 91
    cauliflower-raw: 107
