- id: roll-philadelphia
  name: { en: Philadelphia roll, ru: Ролл «Филадельфия» }
  aliases: { en: [philly roll], ru: [филадельфия, роллы, ролл] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    salmon-raw: 70
    cream-cheese: 40
    cucumber: 20
  yieldGrams: 254
  portions: { serving: 250, piece: 31 }
  art: sushi
  popularity: 62
- id: roll-california
  name: { en: California roll, ru: Ролл «Калифорния» }
  aliases:
    {
      en:
        [
          sushi,
          sushi roll,
          kimbap,
          gimbap,
          rainbow roll,
          maki,
          maki roll,
          sushi platter,
          sushi box,
          sushi set,
        ],
      ru: [калифорния],
    }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    crab-sticks: 40
    avocado: 28
    cucumber: 20
    mayonnaise: 8
    fish-roe: 10
  yieldGrams: 230
  portions: { serving: 210, piece: 26 }
  art: sushi
  popularity: 60
- id: roll-salmon
  name: { en: Salmon maki, ru: Ролл с лососем }
  aliases: { en: [salmon roll], ru: [сяке маки] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    salmon-raw: 50
  yieldGrams: 174
  portions: { serving: 120, piece: 20 }
  art: sushi
  popularity: 40
- id: roll-salmon-avocado
  name: { en: Salmon and avocado roll, ru: Ролл с лососем и авокадо }
  aliases: { en: [], ru: [] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    salmon-raw: 45
    avocado: 35
  yieldGrams: 204
  portions: { serving: 200, piece: 25 }
  art: sushi
  popularity: 30
- id: roll-tuna
  name: { en: Spicy tuna roll, ru: Ролл с тунцом острый }
  aliases: { en: [tuna roll], ru: [] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    tuna-raw: 60
    mayonnaise: 10
    sriracha: 5
    cucumber: 15
  yieldGrams: 214
  portions: { serving: 200, piece: 25 }
  art: sushi
  popularity: 32
- id: roll-cucumber
  name: { en: Cucumber maki, ru: Ролл с огурцом }
  aliases: { en: [cucumber roll], ru: [каппа маки] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    cucumber: 45
    sesame-seeds: 2
  yieldGrams: 171
  portions: { serving: 110, piece: 18 }
  art: sushi
  popularity: 24
- id: roll-avocado
  name: { en: Avocado maki, ru: Ролл с авокадо }
  aliases: { en: [avocado roll], ru: [] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    avocado: 45
  yieldGrams: 169
  portions: { serving: 110, piece: 18 }
  art: sushi
  popularity: 22
- id: roll-eel
  name: { en: Eel roll, ru: Ролл с угрём }
  aliases: { en: [dragon roll], ru: [ролл дракон, ролл канада, суши с угрём] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    eel-cooked: 50
    avocado: 25
    cucumber: 20
    teriyaki-sauce: 10
    sesame-seeds: 2
  yieldGrams: 231
  portions: { serving: 230, piece: 29 }
  art: sushi
  popularity: 28
- id: roll-tempura
  name: { en: Tempura roll, ru: Ролл темпура }
  aliases: { en: [shrimp tempura roll], ru: [жареный ролл, горячий ролл] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    shrimp-cooked: 40
    cream-cheese: 28
    wheat-flour: 18
    water: 15
    sunflower-oil: 14
  yieldGrams: 239
  portions: { serving: 250, piece: 31 }
  art: sushi
  popularity: 30
- id: roll-baked
  name: { en: Baked sushi roll, ru: Ролл запечённый }
  aliases: { en: [], ru: [] }
  ingredients:
    short-grain-rice-cooked: 110
    vinegar: 7
    sugar: 4
    salt: 1
    nori: 2
    salmon-raw: 45
    cream-cheese: 25
    mayonnaise: 20
    cheese-russian: 15
  yieldGrams: 220
  portions: { serving: 250, piece: 31 }
  art: sushi
  popularity: 34
- id: nigiri-salmon
  name: { en: Salmon nigiri, ru: Суши с лососем }
  aliases: { en: [nigiri, salmon sushi], ru: [суши, нигири] }
  ingredients:
    short-grain-rice-cooked: 120
    vinegar: 7
    sugar: 4
    salt: 1
    salmon-raw: 80
  yieldGrams: 212
  portions: { piece: 35 }
  art: sushi
  popularity: 50
- id: nigiri-tuna
  name: { en: Tuna nigiri, ru: Суши с тунцом }
  aliases: { en: [], ru: [] }
  ingredients:
    short-grain-rice-cooked: 120
    vinegar: 7
    sugar: 4
    salt: 1
    tuna-raw: 80
  yieldGrams: 212
  portions: { piece: 35 }
  art: sushi
  popularity: 20
- id: nigiri-shrimp
  name: { en: Shrimp nigiri, ru: Суши с креветкой }
  aliases: { en: [], ru: [] }
  ingredients:
    short-grain-rice-cooked: 120
    vinegar: 7
    sugar: 4
    salt: 1
    shrimp-cooked: 55
  yieldGrams: 187
  portions: { piece: 30 }
  art: sushi
  popularity: 18
- id: onigiri
  name: { en: Onigiri with tuna, ru: Онигири с тунцом }
  aliases: { en: [rice ball], ru: [онигири] }
  ingredients:
    short-grain-rice-cooked: 95
    tuna-canned: 16
    mayonnaise: 5
    nori: 1
    salt: 0.6
  yieldGrams: 118
  portions: { piece: 118 }
  art: riceBall
  popularity: 20
- id: poke-salmon
  name: { en: Salmon poke bowl, ru: Поке с лососем }
  aliases: { en: [poke, poke bowl, salmon bowl, salmon rice bowl], ru: [поке, боул, боул с лососем] }
  ingredients:
    white-rice-cooked: 160
    salmon-raw: 90
    avocado: 45
    edamame: 35
    cucumber: 45
    soy-sauce: 15
    sesame-oil: 4
    sesame-seeds: 3
  yieldGrams: 397
  portions: { bowl: 397 }
  art: bowl
  popularity: 40
- id: poke-tuna
  name: { en: Tuna poke bowl, ru: Поке с тунцом }
  aliases: { en: [], ru: [] }
  ingredients:
    white-rice-cooked: 160
    tuna-raw: 90
    avocado: 45
    edamame: 35
    cucumber: 45
    soy-sauce: 15
    sesame-oil: 4
    sesame-seeds: 3
  yieldGrams: 397
  portions: { bowl: 397 }
  art: bowl
  popularity: 26
- id: buddha-bowl
  name: { en: Buddha bowl, ru: Боул с киноа и нутом }
  aliases: { en: [grain bowl, quinoa bowl], ru: [] }
  ingredients:
    quinoa-cooked: 130
    chickpeas-cooked: 80
    sweet-potato-baked: 90
    avocado: 40
    kale: 30
    tahini: 15
    lemon-juice: 10
    salt: 1.5
  yieldGrams: 396
  portions: { bowl: 396 }
  art: bowl
  popularity: 24
- id: summer-roll
  name: { en: Summer roll, ru: Спринг-ролл с креветками }
  aliases: { en: [fresh spring roll, rice paper roll], ru: [] }
  ingredients:
    rice-paper: 10
    water: 8
    shrimp-cooked: 20
    rice-noodles-cooked: 25
    lettuce: 10
    carrot: 10
    mint: 2
  yieldGrams: 85
  portions: { piece: 85 }
  art: burrito
  popularity: 18
- id: fried-rice
  name: { en: Egg fried rice, ru: Рис жареный с яйцом }
  aliases:
    {
      en:
        [
          fried rice,
          cantonese rice,
          arroz cantones,
          special fried rice,
          house fried rice,
          pork fried rice,
          veg fried rice,
          schezwan fried rice,
          yangzhou fried rice,
          mushroom rice,
        ],
      ru: [жареный рис],
    }
  ingredients:
    white-rice-cooked: 650
    egg-raw: 150
    peas-and-carrots: 130
    green-onion: 30
    soy-sauce: 35
    sunflower-oil: 35
  yieldGrams: 960
  portions: { serving: 200, cup: 140 }
  art: rice
  popularity: 54
- id: fried-rice-chicken
  name: { en: Chicken fried rice, ru: Рис жареный с курицей }
  aliases: { en: [], ru: [тяхан] }
  ingredients:
    white-rice-cooked: 650
    chicken-breast-raw: 300
    egg-raw: 100
    peas-and-carrots: 130
    soy-sauce: 40
    sunflower-oil: 40
  yieldGrams: 1120
  portions: { serving: 280, cup: 160 }
  art: rice
  popularity: 44
- id: fried-rice-shrimp
  name: { en: Shrimp fried rice, ru: Рис жареный с креветками }
  aliases: { en: [], ru: [] }
  ingredients:
    white-rice-cooked: 650
    shrimp-raw: 280
    egg-raw: 100
    peas-and-carrots: 130
    soy-sauce: 40
    sunflower-oil: 40
  yieldGrams: 1120
  portions: { serving: 280, cup: 160 }
  art: rice
  popularity: 24
- id: chicken-stir-fry
  name: { en: Chicken stir-fry, ru: Курица с овощами вок }
  aliases: { en: [stir fry], ru: [стир-фрай] }
  ingredients:
    chicken-breast-raw: 500
    broccoli-raw: 250
    bell-pepper: 200
    carrot: 110
    soy-sauce: 55
    sunflower-oil: 30
    cornstarch: 10
    garlic: 10
    ginger: 10
    water: 60
  yieldGrams: 990
  portions: { serving: 280, cup: 180 }
  art: takeout
  popularity: 52
- id: beef-broccoli
  name: { en: Beef and broccoli, ru: Говядина с брокколи }
  aliases: { en: [beef stir-fry], ru: [говядина вок] }
  ingredients:
    beef-raw: 500
    broccoli-raw: 420
    soy-sauce: 50
    oyster-sauce: 35
    sunflower-oil: 30
    cornstarch: 14
    sugar: 10
    garlic: 10
    water: 90
  yieldGrams: 930
  portions: { serving: 280, cup: 180 }
  art: takeout
  popularity: 36
- id: tofu-stir-fry
  name: { en: Tofu stir-fry, ru: Тофу с овощами вок }
  aliases: { en: [], ru: [] }
  ingredients:
    extra-firm-tofu: 400
    broccoli-raw: 250
    bell-pepper: 180
    soy-sauce: 50
    sunflower-oil: 30
    cornstarch: 12
    ginger: 8
  yieldGrams: 780
  portions: { serving: 280, cup: 180 }
  art: takeout
  popularity: 26
- id: chicken-teriyaki
  name: { en: Teriyaki chicken, ru: Курица терияки }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-thigh-raw: 650
    teriyaki-sauce: 120
    honey: 25
    sunflower-oil: 15
    sesame-seeds: 6
  yieldGrams: 610
  portions: { serving: 180 }
  art: poultry
  popularity: 44
- id: sweet-sour-chicken
  name: { en: Sweet and sour chicken, ru: Курица в кисло-сладком соусе }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-breast-raw: 500
    cornstarch: 70
    egg-raw: 50
    sunflower-oil: 65
    sweet-and-sour-sauce: 240
    bell-pepper: 150
    pineapple-canned: 140
  yieldGrams: 1030
  portions: { serving: 250 }
  art: takeout
  popularity: 36
- id: sweet-sour-pork
  name: { en: Sweet and sour pork, ru: Свинина в кисло-сладком соусе }
  aliases: { en: [], ru: [] }
  ingredients:
    pork-raw: 500
    cornstarch: 70
    egg-raw: 50
    sunflower-oil: 55
    sweet-and-sour-sauce: 240
    bell-pepper: 150
    pineapple-canned: 140
  yieldGrams: 1020
  portions: { serving: 250 }
  art: takeout
  popularity: 22
- id: kung-pao-chicken
  name: { en: Kung pao chicken, ru: Курица гунбао }
  aliases: { en: [kung po chicken], ru: [кунг пао] }
  ingredients:
    chicken-thigh-raw: 550
    peanuts: 75
    bell-pepper: 200
    soy-sauce: 45
    sunflower-oil: 35
    sugar: 18
    vinegar: 18
    cornstarch: 12
    chili-pepper: 15
    water: 60
  yieldGrams: 820
  portions: { serving: 250 }
  art: takeout
  popularity: 22
- id: mapo-tofu
  name: { en: Mapo tofu, ru: Мапо тофу }
  aliases: { en: [], ru: [] }
  ingredients:
    silken-tofu: 550
    pork-ground-raw: 150
    tomato-chili-sauce: 35
    soy-sauce: 20
    sunflower-oil: 28
    cornstarch: 10
    water: 170
  yieldGrams: 870
  portions: { serving: 250 }
  art: takeout
  popularity: 10
- id: bulgogi
  name: { en: Bulgogi, ru: Пулькоги }
  aliases: { en: [korean bbq beef, galbi, kalbi, korean bbq, korean short ribs], ru: [бульгоги] }
  ingredients:
    beef-raw: 600
    soy-sauce: 65
    sugar: 28
    asian-pear: 80
    onion: 110
    sesame-oil: 18
    garlic: 14
  yieldGrams: 680
  portions: { serving: 180 }
  art: steak
  popularity: 18
- id: bibimbap
  name: { en: Bibimbap, ru: Пибимпап }
  aliases: { en: [], ru: [бибимбап] }
  ingredients:
    white-rice-cooked: 200
    bulgogi: 70
    egg-fried: 46
    spinach-cooked: 45
    bean-sprouts: 40
    carrot: 35
    sriracha: 15
    sesame-oil: 6
  yieldGrams: 457
  portions: { bowl: 457 }
  art: bowl
  popularity: 22
- id: pad-thai
  name: { en: Pad thai, ru: Пад-тай }
  aliases: { en: [], ru: [пад тай] }
  ingredients:
    rice-noodles-cooked: 600
    shrimp-raw: 220
    egg-raw: 100
    bean-sprouts: 130
    peanuts: 50
    sunflower-oil: 50
    fish-sauce: 40
    brown-sugar: 40
    tamarind: 25
  yieldGrams: 1130
  portions: { serving: 300, cup: 180 }
  art: noodles
  popularity: 42
- id: chow-mein
  name: { en: Chicken chow mein, ru: Лапша вок с курицей }
  aliases: { en: [chow mein, lo mein, chicken noodles], ru: [вок, лапша с курицей] }
  ingredients:
    egg-noodles-cooked: 600
    chicken-breast-raw: 330
    cabbage: 170
    carrot: 90
    soy-sauce: 50
    oyster-sauce: 30
    sunflower-oil: 42
  yieldGrams: 1150
  portions: { serving: 300, cup: 180 }
  art: noodles
  popularity: 46
- id: noodles-vegetable
  name: { en: Vegetable noodles, ru: Лапша вок с овощами }
  aliases:
    {
      en: [vegetable lo mein, yakisoba, hakka noodles, veg noodles, schezwan noodles, vegetable chow mein],
      ru: [],
    }
  ingredients:
    egg-noodles-cooked: 600
    cabbage: 170
    bell-pepper: 140
    carrot: 100
    soy-sauce: 50
    sunflower-oil: 35
  yieldGrams: 1000
  portions: { serving: 300, cup: 180 }
  art: noodles
  popularity: 26
- id: noodles-beef
  name: { en: Beef noodles, ru: Лапша вок с говядиной }
  aliases: { en: [beef chow mein, chow fun, beef chow fun, dan dan noodles, beef lo mein], ru: [] }
  ingredients:
    egg-noodles-cooked: 600
    beef-raw: 330
    bell-pepper: 160
    onion: 100
    soy-sauce: 50
    oyster-sauce: 30
    sunflower-oil: 38
  yieldGrams: 1150
  portions: { serving: 300, cup: 180 }
  art: noodles
  popularity: 26
- id: udon-chicken
  name: { en: Udon with chicken, ru: Удон с курицей }
  aliases: { en: [yaki udon], ru: [] }
  ingredients:
    udon-cooked: 600
    chicken-thigh-raw: 330
    bell-pepper: 130
    carrot: 90
    onion: 80
    teriyaki-sauce: 85
    sunflower-oil: 35
  yieldGrams: 1190
  portions: { serving: 300, cup: 180 }
  art: noodles
  popularity: 34
- id: soba-chicken
  name: { en: Soba with chicken, ru: Соба с курицей }
  aliases: { en: [], ru: [гречневая лапша с курицей] }
  ingredients:
    soba-cooked: 600
    chicken-breast-raw: 320
    bell-pepper: 130
    carrot: 90
    soy-sauce: 55
    sunflower-oil: 35
  yieldGrams: 1080
  portions: { serving: 300, cup: 180 }
  art: noodles
  popularity: 22
- id: funchoza
  name: { en: Glass noodles with vegetables, ru: Фунчоза с овощами }
  aliases: { en: [japchae, funchoza salad], ru: [салат с фунчозой] }
  ingredients:
    glass-noodles-cooked: 450
    carrot: 120
    bell-pepper: 120
    cucumber: 120
    soy-sauce: 35
    sunflower-oil: 35
    garlic: 8
  yieldGrams: 870
  portions: { serving: 200 }
  art: noodles
  popularity: 32
- id: instant-noodles
  name: { en: 'Instant noodles, prepared', ru: Лапша быстрого приготовления }
  aliases:
    {
      en:
        [
          instant noodles,
          instant ramen,
          cup noodles,
          pot noodle,
          instant noodle soup,
          ramen noodles,
          top ramen,
          maruchan,
          maruchan ramen,
          shin ramyun,
          koka noodles,
          mr noodles,
          chicken and mushroom pot noodle,
        ],
      ru: [доширак, дошик, чан рамен, доширак с говядиной, доширак с курицей, дошира],
    }
  ingredients: { instant-noodles-dry: 85, water: 350 }
  yieldGrams: 435
  portions: { pack: 435 }
  art: noodles
  popularity: 52
- id: chicken-curry
  name: { en: Chicken curry, ru: Карри с курицей }
  aliases: { en: [curry, chicken gravy curry, chicken karahi], ru: [карри, курица карри] }
  ingredients:
    chicken-thigh-raw: 700
    onion: 260
    tomatoes-canned: 400
    yogurt-plain: 130
    sunflower-oil: 40
    curry-powder: 18
    garlic: 15
    ginger: 15
    water: 180
    salt: 9
  yieldGrams: 1340
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 56
- id: chicken-tikka-masala
  name: { en: Chicken tikka masala, ru: Курица тикка масала }
  aliases: { en: [tikka masala], ru: [] }
  ingredients:
    chicken-breast-raw: 650
    yogurt-plain: 140
    passata: 420
    cream-heavy: 160
    onion: 180
    ghee: 35
    curry-powder: 18
    garlic: 15
    ginger: 15
    salt: 9
  yieldGrams: 1280
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 44
- id: butter-chicken
  name: { en: Butter chicken, ru: Баттер чикен }
  aliases: { en: [murgh makhani], ru: [] }
  ingredients:
    chicken-thigh-raw: 650
    yogurt-plain: 110
    passata: 400
    cream-heavy: 190
    butter: 60
    onion: 130
    curry-powder: 16
    sugar: 10
    salt: 9
  yieldGrams: 1230
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 40
- id: chicken-korma
  name: { en: Chicken korma, ru: Курица корма }
  aliases: { en: [korma, pasanda, chicken pasanda], ru: [] }
  ingredients:
    chicken-breast-raw: 600
    onion: 220
    yogurt-plain: 180
    cream-20: 160
    cashews: 70
    ghee: 35
    curry-powder: 14
    sugar: 10
    water: 130
    salt: 9
  yieldGrams: 1140
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 24
- id: tandoori-chicken
  name: { en: Tandoori chicken, ru: Курица тандури }
  aliases:
    { en: [chicken tikka, malai tikka, chicken malai tikka, reshmi kebab, chicken tikka pieces], ru: [] }
  ingredients:
    chicken-thigh-raw: 800
    yogurt-plain: 140
    lemon-juice: 25
    sunflower-oil: 18
    curry-powder: 14
    paprika: 6
    salt: 9
  yieldGrams: 710
  portions: { serving: 180 }
  art: poultry
  popularity: 22
- id: lamb-curry
  name: { en: Lamb curry, ru: Карри с бараниной }
  aliases: { en: [rogan josh, mutton curry], ru: [] }
  ingredients:
    lamb-lean-raw: 700
    onion: 260
    tomatoes-canned: 350
    yogurt-plain: 140
    ghee: 50
    curry-powder: 20
    water: 280
    salt: 9
  yieldGrams: 1300
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 20
- id: beef-curry
  name: { en: Beef curry, ru: Карри с говядиной }
  aliases: { en: [beef madras], ru: [] }
  ingredients:
    beef-raw: 700
    onion: 260
    tomatoes-canned: 400
    sunflower-oil: 40
    curry-powder: 22
    water: 330
    salt: 9
  yieldGrams: 1270
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 18
- id: thai-green-curry
  name: { en: Thai chicken curry, ru: Карри тайский с курицей }
  aliases:
    { en: [green curry, red curry, thai curry, yellow curry, thai red curry, thai yellow curry], ru: [] }
  ingredients:
    chicken-breast-raw: 500
    coconut-milk-canned: 400
    curry-paste: 55
    eggplant: 170
    bell-pepper: 130
    fish-sauce: 25
    sugar: 12
    sunflower-oil: 12
    water: 170
  yieldGrams: 1270
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 32
- id: shrimp-curry
  name: { en: Shrimp curry, ru: Карри с креветками }
  aliases: { en: [prawn curry, prawn masala, prawn bhuna, prawn madras], ru: [] }
  ingredients:
    shrimp-raw: 500
    coconut-milk-canned: 300
    tomatoes-canned: 250
    onion: 160
    sunflower-oil: 22
    curry-powder: 14
    salt: 6
  yieldGrams: 1030
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 16
- id: vegetable-curry
  name: { en: Vegetable curry, ru: Карри овощной }
  aliases: { en: [sweet potato curry, cauliflower curry], ru: [] }
  ingredients:
    potato-raw: 320
    cauliflower-raw: 320
    carrot: 150
    green-peas-frozen: 120
    tomatoes-canned: 380
    coconut-milk-canned: 240
    onion: 150
    sunflower-oil: 28
    curry-powder: 16
    salt: 9
  yieldGrams: 1470
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 30
- id: chana-masala
  name: { en: Chickpea curry, ru: Карри из нута }
  aliases:
    { en: [chana masala, chole, chickpea stew, chickpea curry, chana curry, kadala curry, cholay], ru: [] }
  ingredients:
    chickpeas-cooked: 600
    tomatoes-canned: 400
    onion: 200
    sunflower-oil: 35
    curry-powder: 15
    garlic: 12
    water: 180
    salt: 7
  yieldGrams: 1250
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 30
- id: dal
  name: { en: Dal, ru: Дал }
  aliases:
    {
      en: [dhal, daal, lentil curry, dal curry, dal stew, dal tadka, dal fry, masoor dal, red lentil dal],
      ru: [чечевичное карри],
    }
  ingredients:
    red-lentils-dry: 280
    onion: 150
    tomato: 200
    sunflower-oil: 35
    garlic: 12
    turmeric: 4
    cumin: 4
    water: 950
    salt: 8
  yieldGrams: 1380
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 34
- id: palak-paneer
  name: { en: Palak paneer, ru: Палак панир }
  aliases: { en: [saag paneer], ru: [] }
  ingredients:
    spinach: 550
    paneer: 260
    onion: 140
    tomato: 130
    cream-20: 70
    ghee: 28
    curry-powder: 9
    water: 100
    salt: 4
  yieldGrams: 1010
  portions: { serving: 250, cup: 235 }
  art: curry
  popularity: 18
- id: aloo-gobi
  name: { en: Aloo gobi, ru: Алу гоби }
  aliases: { en: [], ru: [] }
  ingredients:
    potato-raw: 450
    cauliflower-raw: 500
    onion: 130
    tomato: 160
    sunflower-oil: 42
    curry-powder: 12
    salt: 8
  yieldGrams: 1020
  portions: { serving: 200 }
  art: curry
  popularity: 12
- id: biryani
  name: { en: Chicken biryani, ru: Бирьяни с курицей }
  aliases: { en: [biryani, biriyani, biriani, chicken biriyani, chicken pulao], ru: [бирьяни] }
  ingredients:
    white-rice-dry: 420
    chicken-thigh-raw: 620
    yogurt-plain: 170
    onion: 280
    ghee: 70
    curry-powder: 18
    water: 800
    salt: 14
  yieldGrams: 1940
  portions: { serving: 300, cup: 200 }
  art: rice
  popularity: 36
- id: katsu-curry
  name: { en: Chicken katsu curry, ru: Кацу карри с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-schnitzel: 130
    white-rice-cooked: 180
    chicken-stock: 110
    onion: 25
    carrot: 20
    wheat-flour: 8
    sunflower-oil: 6
    curry-powder: 4
    soy-sauce: 5
  yieldGrams: 470
  portions: { serving: 470 }
  art: curry
  popularity: 20
- id: pilau-rice
  name: { en: Pilau rice, ru: Рис пилау }
  aliases: { en: [pulao, pilau, polao, pulav, palav], ru: [] }
  ingredients:
    white-rice-dry: 300
    onion: 90
    ghee: 28
    turmeric: 2
    cumin: 2
    water: 620
    salt: 5
  yieldGrams: 920
  portions: { serving: 180 }
  art: rice
  popularity: 18
- id: sticky-rice-steamed
  name: { en: 'Sticky rice, steamed', ru: Рис клейкий на пару }
  aliases: { en: [sticky rice, glutinous rice, steamed sticky rice, khao niao], ru: [клейкий рис] }
  ingredients: { sticky-rice-dry: 100, water: 60 }
  yieldGrams: 160
  portions: { serving: 120, cup: 170 }
  art: riceBall
  popularity: 20
- id: mango-sticky-rice
  name: { en: Mango sticky rice, ru: Клейкий рис с манго }
  aliases: { en: [], ru: [] }
  ingredients: { sticky-rice-steamed: 110, coconut-milk-canned: 60, sugar: 15, mango: 120 }
  yieldGrams: 305
  portions: { serving: 300 }
  art: mango
  popularity: 8
- id: coconut-rice
  name: { en: Coconut rice, ru: Рис на кокосовом молоке }
  aliases: { en: [coconut milk rice, rice in coconut milk, nasi uduk], ru: [] }
  ingredients: { white-rice-dry: 300, coconut-milk-canned: 200, salt: 4, water: 350 }
  yieldGrams: 780
  portions: { serving: 220, cup: 170 }
  art: rice
  popularity: 12
- id: rice-congee-plain
  name: { en: Rice congee, ru: Конджи рисовая }
  aliases: { en: [rice porridge, rice gruel, lugaw, jook], ru: [] }
  ingredients: { white-rice-dry: 100, salt: 3, water: 900 }
  yieldGrams: 800
  portions: { bowl: 300 }
  art: bowl
  popularity: 8
- id: fried-noodles
  name: { en: Fried noodles, ru: Лапша жареная }
  aliases: { en: [mee goreng, mie goreng, maggi goreng, fried instant noodles, fried spaghetti], ru: [] }
  ingredients:
    egg-noodles-cooked: 450
    cabbage: 100
    egg-raw: 50
    soy-sauce: 30
    sunflower-oil: 35
    sugar: 8
  yieldGrams: 630
  portions: { serving: 300 }
  art: noodles
  popularity: 16
- id: fried-rice-noodles
  name: { en: Fried rice noodles, ru: Лапша рисовая жареная }
  aliases: { en: [pad see ew, bihon, singapore noodles, drunken noodles, pad kee mao], ru: [] }
  ingredients:
    rice-noodles-cooked: 450
    bean-sprouts: 100
    egg-raw: 60
    shrimp-raw: 60
    soy-sauce: 30
    sunflower-oil: 40
  yieldGrams: 690
  portions: { serving: 300 }
  art: noodles
  popularity: 12
- id: rice-noodle-soup
  name: { en: Rice noodle soup, ru: Суп с рисовой лапшой }
  aliases: { en: [chicken pho, pho ga, bee hoon soup], ru: [фо га] }
  ingredients:
    rice-noodles-cooked: 200
    chicken-breast-cooked: 50
    bean-sprouts: 30
    chicken-broth-packaged: 320
  yieldGrams: 600
  portions: { bowl: 600 }
  art: noodles
  popularity: 10
- id: laksa
  name: { en: Laksa, ru: Лакса }
  aliases: { en: [curry noodle soup, curry laksa], ru: [] }
  ingredients:
    rice-noodles-cooked: 200
    coconut-milk-canned: 100
    shrimp-cooked: 50
    tofu-fried: 25
    curry-paste: 25
    chicken-broth-packaged: 220
  yieldGrams: 600
  portions: { bowl: 600 }
  art: noodles
  popularity: 8
- id: rendang
  name: { en: Beef rendang, ru: Ренданг }
  aliases: { en: [rendang], ru: [] }
  ingredients: { beef-stewing-raw: 700, coconut-milk-canned: 400, curry-paste: 80, onion: 100, sugar: 15 }
  yieldGrams: 800
  portions: { serving: 180 }
  art: curry
  popularity: 6
- id: curry-puff
  name: { en: Curry puff, ru: Пирожок с карри }
  aliases: { en: [currypuff, karipap], ru: [] }
  ingredients: { shortcrust-dough: 200, potato-bhaji: 200, sunflower-oil: 20 }
  yieldGrams: 380
  portions: { piece: 45 }
  art: dumpling
  popularity: 5
- id: roti-canai
  name: { en: Roti canai, ru: Роти чанай }
  aliases: { en: [roti prata, parotta, malawach], ru: [] }
  ingredients: { wheat-flour: 300, ghee: 60, sugar: 10, salt: 5, water: 170 }
  yieldGrams: 480
  portions: { piece: 85 }
  art: flatbread
  popularity: 6
- id: sambal
  name: { en: Sambal, ru: Самбал }
  aliases: { en: [chili paste], ru: [] }
  ingredients: { chili-pepper: 200, shallot: 80, sunflower-oil: 35, sugar: 20, salt: 8 }
  yieldGrams: 270
  portions: { spoon: 15, teaspoon: 5 }
  art: jar
  popularity: 8
- id: papaya-salad
  name: { en: Green papaya salad, ru: Салат из зелёной папайи }
  aliases: { en: [papaya salad, som tam, som tum, tam mak hoong], ru: [сом там] }
  ingredients:
    papaya-green: 200
    tomato: 60
    green-beans-raw: 30
    peanuts: 15
    fish-sauce: 20
    lime-juice: 20
    sugar: 22
  yieldGrams: 365
  portions: { serving: 200 }
  art: salad
  popularity: 6
- id: banana-fritters
  name: { en: Banana fritters, ru: Бананы в кляре }
  aliases: { en: [fried banana, battered banana, pisang goreng, kluay tod, maruya], ru: [жареный банан] }
  ingredients: { banana: 400, rice-flour: 90, sugar: 20, sunflower-oil: 55, water: 90 }
  yieldGrams: 520
  portions: { piece: 60 }
  art: banana
  popularity: 6
- id: adobo
  name: { en: Chicken adobo, ru: Адобо из курицы }
  aliases: { en: [adobo], ru: [] }
  ingredients:
    chicken-thigh-raw: 800
    soy-sauce: 70
    vinegar: 70
    garlic: 20
    sunflower-oil: 25
    sugar: 10
  yieldGrams: 750
  portions: { serving: 200 }
  art: stew
  popularity: 10
- id: sinigang
  name: { en: Sinigang, ru: Синиганг }
  aliases: { en: [], ru: [] }
  ingredients:
    pork-ribs-raw: 400
    tomato: 150
    daikon: 150
    water-spinach: 120
    tamarind: 30
    fish-sauce: 25
    water: 1200
  yieldGrams: 1800
  portions: { bowl: 350 }
  art: stew
  popularity: 4
- id: steamed-bun
  name: { en: Steamed bun, ru: Пампушка на пару }
  aliases: { en: [mantou, pau], ru: [маньтоу] }
  ingredients: { wheat-flour: 300, sugar: 20, sunflower-oil: 8, dry-yeast: 4, water: 165 }
  yieldGrams: 490
  portions: { piece: 70 }
  art: dumpling
  popularity: 6
- id: tteokbokki
  name: { en: Tteokbokki, ru: Токпокки }
  aliases: { en: [], ru: [] }
  ingredients: { rice-flour: 200, sugar: 25, sambal: 40, fish-cutlet: 80, water: 400 }
  yieldGrams: 650
  portions: { serving: 280 }
  art: panDish
  popularity: 8
- id: sago-cooked
  name: { en: 'Tapioca pearls, cooked', ru: Саго варёное }
  aliases: { en: [cooked sago, sabudana, tapioca, sago, tapioca sago], ru: [] }
  ingredients: { tapioca-pearls-dry: 100, water: 300 }
  yieldGrams: 380
  portions: { serving: 150 }
  art: bowl
  popularity: 4
- id: leafy-greens
  name: { en: 'Leafy greens, cooked', ru: Зелень листовая варёная }
  aliases: { en: [leafy greens, leafy vegetables, greens], ru: [] }
  ingredients: { spinach-cooked: 50, kale-cooked: 25, amaranth-leaves: 25 }
  yieldGrams: 100
  portions: { serving: 100, cup: 150 }
  art: leafyGreen
  popularity: 14
