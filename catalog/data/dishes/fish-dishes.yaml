- id: fish-fried
  name: { en: 'Fish, pan-fried', ru: Рыба жареная }
  aliases: { en: [fried fish], ru: [] }
  ingredients:
    hake-raw: 600
    wheat-flour: 35
    sunflower-oil: 40
    salt: 6
  yieldGrams: 540
  portions: { serving: 150, piece: 100 }
  art: fish
  popularity: 54
- id: pollock-fried
  name: { en: 'Pollock, pan-fried', ru: Минтай жареный }
  aliases: { en: [], ru: [] }
  ingredients:
    pollock-raw: 600
    wheat-flour: 35
    sunflower-oil: 40
    salt: 6
  yieldGrams: 540
  portions: { serving: 150, piece: 100 }
  art: fish
  popularity: 40
- id: carp-fried
  name: { en: 'Carp, pan-fried', ru: Карп жареный }
  aliases: { en: [], ru: [жареный карась] }
  ingredients:
    carp-raw: 600
    wheat-flour: 35
    sunflower-oil: 35
    salt: 6
  yieldGrams: 540
  portions: { serving: 150, piece: 100 }
  art: fish
  popularity: 20
- id: fish-cutlet
  name: { en: Fish cutlet, ru: Котлета рыбная }
  aliases:
    {
      en: [fish patty],
      ru:
        [
          рыбные тефтели,
          котлета из щуки,
          котлета из минтая,
          котлета из трески,
          щучья котлета,
          котлета из горбуши,
          рыбные биточки,
        ],
    }
  ingredients:
    hake-raw: 600
    baton-loaf: 80
    milk-2-5: 90
    onion: 120
    egg-raw: 50
    breadcrumbs: 35
    sunflower-oil: 35
    salt: 7
  yieldGrams: 850
  portions: { piece: 75 }
  art: fish
  popularity: 48
- id: fishcake
  name: { en: Fishcake, ru: Котлета рыбная с картофелем }
  aliases:
    {
      en: [fish cake, salmon patty, salmon fishcake, salmon cake, thai fishcake, cod fishcake, tuna patty],
      ru: [],
    }
  ingredients:
    cod-cooked: 300
    potato-boiled: 400
    egg-raw: 50
    breadcrumbs: 70
    sunflower-oil: 35
    parsley: 10
    salt: 5
  yieldGrams: 800
  portions: { piece: 90 }
  art: fish
  popularity: 22
- id: fish-marinade
  name: { en: Fish braised with carrots and onions, ru: Рыба под маринадом }
  aliases:
    {
      en: [],
      ru: [тушёная рыба, рыба с овощами, минтай тушёный, минтай под маринадом, минтай с овощами, хек тушёный],
    }
  ingredients:
    pollock-raw: 700
    carrot: 300
    onion: 250
    tomato-paste: 60
    sunflower-oil: 50
    wheat-flour: 25
    water: 200
    sugar: 8
    salt: 9
  yieldGrams: 1250
  portions: { serving: 200 }
  art: fish
  popularity: 30
- id: fish-cheese-bake
  name: { en: Fish baked with cheese, ru: Рыба запечённая с сыром }
  aliases: { en: [], ru: [рыба по-французски] }
  ingredients:
    pink-salmon-raw: 600
    onion: 120
    tomato: 180
    cheese-russian: 100
    smetana-15: 80
    salt: 6
  yieldGrams: 870
  portions: { serving: 180 }
  art: fish
  popularity: 24
- id: fish-and-chips
  name: { en: Fish and chips, ru: Фиш-энд-чипс }
  aliases:
    {
      en: [cod and chips, haddock and chips, fish supper, fish n chips, flake and chips],
      ru: [рыба с картофелем фри],
    }
  ingredients: { fish-battered: 180, french-fries: 180 }
  yieldGrams: 360
  portions: { serving: 360 }
  art: fries
  popularity: 40
- id: fish-pie
  name: { en: Fish pie, ru: Запеканка рыбная с пюре }
  aliases: { en: [], ru: [] }
  ingredients:
    cod-raw: 300
    salmon-raw: 200
    potato-raw: 800
    milk-whole: 450
    butter: 60
    wheat-flour: 35
    green-peas-frozen: 100
    cheddar: 50
    salt: 8
  yieldGrams: 1760
  portions: { serving: 300 }
  art: pie
  popularity: 20
- id: salmon-teriyaki
  name: { en: Teriyaki salmon, ru: Лосось терияки }
  aliases: { en: [miso salmon, honey garlic salmon, glazed salmon], ru: [] }
  ingredients:
    salmon-raw: 500
    teriyaki-sauce: 80
    honey: 15
    sesame-seeds: 5
  yieldGrams: 500
  portions: { serving: 150 }
  art: fish
  popularity: 28
- id: salmon-rice-broccoli
  name: { en: Salmon with rice and broccoli, ru: Лосось с рисом и брокколи }
  aliases: { en: [], ru: [] }
  ingredients:
    salmon-cooked: 130
    white-rice-cooked: 160
    broccoli-cooked: 90
    soy-sauce: 8
  yieldGrams: 388
  portions: { serving: 388 }
  art: plate
  popularity: 28
- id: garlic-shrimp
  name: { en: Garlic shrimp, ru: Креветки жареные с чесноком }
  aliases: { en: [garlic prawns, shrimp scampi, gambas, gambas al ajillo], ru: [жареные креветки] }
  ingredients:
    shrimp-raw: 500
    butter: 25
    olive-oil: 15
    garlic: 18
    lemon-juice: 15
    salt: 3
  yieldGrams: 460
  portions: { serving: 150 }
  art: shrimp
  popularity: 32
- id: paella
  name: { en: Seafood paella, ru: Паэлья с морепродуктами }
  aliases: { en: [paella], ru: [паэлья] }
  ingredients:
    short-grain-rice-dry: 350
    shrimp-raw: 250
    mussels-raw: 180
    squid-raw: 180
    tomato: 200
    bell-pepper: 130
    onion: 120
    green-peas-frozen: 80
    olive-oil: 55
    fish-stock: 1000
    salt: 6
  yieldGrams: 1940
  portions: { serving: 300 }
  art: panDish
  popularity: 28
- id: seafood-mix
  name: { en: 'Seafood mix, cooked', ru: Морской коктейль }
  aliases: { en: [seafood], ru: [морепродукты] }
  ingredients:
    shrimp-cooked: 150
    mussels-cooked: 120
    squid-raw: 180
    octopus: 50
    salt: 2
  yieldGrams: 465
  portions: { serving: 150 }
  art: shrimp
  popularity: 30
- id: ceviche
  name: { en: Ceviche, ru: Севиче }
  aliases: { en: [], ru: [] }
  ingredients:
    sea-bass-raw: 400
    lime-juice: 100
    red-onion: 70
    tomato: 120
    cilantro: 15
    chili-pepper: 10
    salt: 5
  yieldGrams: 720
  portions: { serving: 150 }
  art: fish
  popularity: 12
- id: tuna-pasta-bake
  name: { en: Tuna pasta bake, ru: Запеканка из макарон с тунцом }
  aliases: { en: [tuna casserole, tuna pasta, tuna mornay, tuna bake], ru: [паста с тунцом] }
  ingredients:
    pasta-cooked: 800
    tuna-canned: 260
    milk-2: 450
    cheddar: 140
    corn-canned: 160
    butter: 35
    wheat-flour: 35
    salt: 4
  yieldGrams: 1700
  portions: { serving: 300 }
  art: pasta
  popularity: 28
- id: mackerel-smoked-fillet
  name: { en: 'Mackerel, smoked', ru: Скумбрия копчёная }
  aliases:
    {
      en: [smoked mackerel, peppered mackerel],
      ru: [скумбрия горячего копчения, скумбрия холодного копчения],
    }
  ingredients: { mackerel-raw: 100, salt: 1.5 }
  yieldGrams: 80
  portions: { serving: 100, piece: 250 }
  art: fish
  popularity: 34
