- id: sharlotka
  name: { en: Sharlotka, ru: Шарлотка }
  aliases: { en: [russian apple cake, apple cake], ru: [шарлотка с яблоками] }
  ingredients:
    apple: 600
    egg-raw: 200
    sugar: 170
    wheat-flour: 170
    butter: 10
  yieldGrams: 980
  portions: { slice: 110 }
  art: pie
  popularity: 52
- id: mannik
  name: { en: Semolina cake, ru: Манник }
  aliases: { en: [mannik], ru: [манник на кефире] }
  ingredients:
    semolina-dry: 200
    kefir-2-5: 260
    sugar: 160
    egg-raw: 100
    wheat-flour: 100
    butter: 70
    baking-powder: 9
  yieldGrams: 800
  portions: { slice: 90 }
  art: cake
  popularity: 28
- id: cake-batter
  name: { en: Cake batter, ru: Тесто для кекса }
  aliases: { en: [cake dough, sponge cake dough], ru: [] }
  ingredients: { wheat-flour: 200, sugar: 180, egg-raw: 150, butter: 100, milk-whole: 100 }
  yieldGrams: 730
  portions: { spoon: 20, serving: 60 }
  art: cake
  popularity: 3
- id: banana-bread
  name: { en: Banana bread, ru: Хлеб банановый }
  aliases:
    {
      en: [banana cake, banana loaf, banana nut bread],
      ru: [банановый кекс, банановый пирог, банановый маффин],
    }
  ingredients:
    banana: 350
    wheat-flour: 250
    sugar: 140
    butter: 110
    egg-raw: 100
    baking-soda: 5
    salt: 2
  yieldGrams: 850
  portions: { slice: 65 }
  art: bread
  popularity: 40
- id: apple-crumble
  name: { en: Apple crumble, ru: Крамбл яблочный }
  aliases: { en: [apple crisp, crumble], ru: [крамбл] }
  ingredients:
    apple-peeled: 750
    wheat-flour: 160
    oats-dry: 45
    butter: 110
    brown-sugar: 140
    cinnamon: 3
  yieldGrams: 1030
  portions: { serving: 150 }
  art: pie
  popularity: 26
- id: baked-apple-tvorog
  name: { en: Baked apple with tvorog, ru: Яблоко запечённое с творогом }
  aliases: { en: [], ru: [] }
  ingredients:
    apple: 160
    tvorog-5: 45
    honey: 8
    raisins: 6
  yieldGrams: 185
  portions: { piece: 185 }
  art: apple
  popularity: 18
- id: panna-cotta
  name: { en: Panna cotta, ru: Панна-котта }
  aliases: { en: [], ru: [панакота] }
  ingredients:
    cream-30: 350
    milk-whole: 200
    sugar: 60
    gelatin: 7
    vanilla-extract: 4
  yieldGrams: 600
  portions: { serving: 120 }
  art: custard
  popularity: 20
- id: creme-brulee
  name: { en: Crème brûlée, ru: Крем-брюле }
  aliases: { en: [creme brulee], ru: [] }
  ingredients:
    cream-heavy: 480
    egg-yolk-raw: 90
    sugar: 100
    vanilla-extract: 4
  yieldGrams: 620
  portions: { serving: 110 }
  art: custard
  popularity: 16
- id: custard
  name: { en: Custard, ru: Крем заварной }
  aliases: { en: [], ru: [] }
  ingredients:
    milk-whole: 550
    egg-yolk-raw: 68
    sugar: 65
    cornstarch: 20
    vanilla-extract: 4
  yieldGrams: 650
  portions: { serving: 120, spoon: 18 }
  art: custard
  popularity: 20
- id: bread-pudding
  name: { en: Bread and butter pudding, ru: Пудинг хлебный }
  aliases: { en: [bread pudding], ru: [] }
  ingredients:
    white-bread: 260
    milk-whole: 480
    egg-raw: 150
    butter: 50
    sugar: 75
    raisins: 65
  yieldGrams: 950
  portions: { serving: 150 }
  art: custard
  popularity: 14
- id: sticky-toffee-pudding
  name: { en: Sticky toffee pudding, ru: Пудинг финиковый с карамелью }
  aliases: { en: [], ru: [] }
  ingredients:
    dates: 200
    water: 220
    wheat-flour: 180
    brown-sugar: 270
    butter: 150
    egg-raw: 100
    cream-heavy: 200
    baking-soda: 5
  yieldGrams: 1190
  portions: { serving: 130, slice: 130 }
  art: cake
  popularity: 12
- id: trifle
  name: { en: Trifle, ru: Трайфл }
  aliases: { en: [], ru: [] }
  ingredients:
    cake-sponge: 200
    custard: 450
    strawberries: 300
    cream-30: 250
    jam: 50
  yieldGrams: 1250
  portions: { serving: 150 }
  art: custard
  popularity: 16
- id: pavlova
  name: { en: Pavlova, ru: Десерт «Павлова» }
  aliases: { en: [eton mess], ru: [павлова, анна павлова] }
  ingredients: { meringue: 180, cream-heavy: 280, mixed-berries: 320 }
  yieldGrams: 780
  portions: { serving: 100, slice: 100 }
  art: cake
  popularity: 14
- id: flapjack
  name: { en: Flapjack, ru: Флэпджек }
  aliases: { en: [oat bar], ru: [овсяный батончик] }
  ingredients:
    oats-dry: 300
    butter: 160
    brown-sugar: 100
    corn-syrup: 100
  yieldGrams: 630
  portions: { piece: 60 }
  art: cookie
  popularity: 20
- id: energy-balls
  name: { en: Date and nut balls, ru: Конфеты из фиников и орехов }
  aliases:
    { en: [energy balls, protein balls, bliss ball, protein bite, energy bite], ru: [конфеты из сухофруктов] }
  ingredients:
    dates: 220
    almonds: 110
    oats-dry: 40
    cocoa-powder: 14
  yieldGrams: 384
  portions: { piece: 22 }
  art: candy
  popularity: 18
- id: oat-banana-cookies
  name: { en: Banana oat cookies, ru: Печенье овсяно-банановое }
  aliases: { en: [], ru: [] }
  ingredients: { banana: 240, oats-dry: 150, raisins: 40 }
  yieldGrams: 355
  portions: { piece: 25 }
  art: cookie
  popularity: 18
- id: chocolate-salami
  name: { en: Chocolate salami, ru: Колбаса шоколадная }
  aliases: { en: [], ru: [] }
  ingredients:
    biscuit-marie: 350
    butter: 180
    sugar: 100
    milk-whole: 100
    cocoa-powder: 40
    walnuts: 70
  yieldGrams: 820
  portions: { slice: 30 }
  art: chocolate
  popularity: 14
- id: muraveinik
  name: { en: Anthill cake, ru: Торт «Муравейник» }
  aliases: { en: [muraveinik], ru: [муравейник] }
  ingredients:
    wheat-flour: 420
    butter: 330
    smetana-15: 100
    sugar: 70
    milk-condensed-boiled: 380
    poppy-seeds: 12
  yieldGrams: 1220
  portions: { slice: 80 }
  art: cake
  popularity: 14
- id: oreshki
  name: { en: Walnut-shaped cookies with caramel, ru: Орешки со сгущёнкой }
  aliases: { en: [oreshki], ru: [пирожное орешек, печенье орешки] }
  ingredients:
    wheat-flour: 380
    butter: 200
    egg-raw: 100
    sugar: 100
    milk-condensed-boiled: 380
  yieldGrams: 1070
  portions: { piece: 22 }
  art: cookie
  popularity: 20
- id: kulich
  name: { en: Kulich, ru: Кулич }
  aliases: { en: [easter bread], ru: [паска] }
  ingredients:
    wheat-flour: 520
    milk-whole: 220
    egg-raw: 150
    butter: 140
    sugar: 190
    raisins: 120
    dry-yeast: 9
    salt: 3
  yieldGrams: 1200
  portions: { slice: 70 }
  art: cake
  popularity: 14
- id: crepe-chocolate
  name: { en: Crepe with chocolate and banana, ru: Блин с шоколадом и бананом }
  aliases: { en: [nutella crepe], ru: [блины с шоколадом] }
  ingredients: { blini: 55, chocolate-spread: 22, banana: 50 }
  yieldGrams: 127
  portions: { piece: 127 }
  art: pancakes
  popularity: 20
- id: strawberries-cream
  name: { en: Strawberries and cream, ru: Клубника со сливками }
  aliases: { en: [], ru: [] }
  ingredients: { strawberries: 140, cream-30: 35, sugar: 5 }
  yieldGrams: 180
  portions: { serving: 180 }
  art: strawberry
  popularity: 14
- id: croissant-almond
  name: { en: Almond croissant, ru: Круассан миндальный }
  aliases: { en: [], ru: [] }
  ingredients: { croissant: 60, almond-flour: 15, sugar: 12, butter: 8 }
  yieldGrams: 95
  portions: { piece: 95 }
  art: croissant
  popularity: 24
- id: guava-paste
  name: { en: Guava paste, ru: Паста из гуавы }
  aliases: { en: [goiabada, bocadillo de guayaba], ru: [] }
  ingredients: { guava: 500, sugar: 450 }
  yieldGrams: 700
  portions: { slice: 30 }
  art: candy
  popularity: 4
- id: ginataan
  name: { en: Sweet coconut soup, ru: Суп кокосовый сладкий }
  aliases: { en: [ginataan], ru: [] }
  ingredients:
    sweet-potato-boiled: 200
    sago-cooked: 150
    coconut-milk-canned: 250
    sugar: 90
    water: 350
  yieldGrams: 1000
  portions: { bowl: 250 }
  art: custard
  popularity: 3
- id: rice-cake-steamed
  name: { en: Steamed rice cake, ru: Пирожное рисовое на пару }
  aliases: { en: [mochi], ru: [моти] }
  ingredients: { rice-flour: 200, sugar: 110, coconut-milk-canned: 100, water: 170 }
  yieldGrams: 560
  portions: { piece: 40 }
  art: mooncake
  popularity: 10
- id: semolina-halwa
  name: { en: Semolina halwa, ru: Халва манная }
  aliases:
    {
      en:
        [
          sheera,
          kesari,
          suji halwa,
          shira,
          sooji halwa,
          rava halwa,
          suji ka halwa,
          kesari bath,
          rava kesari,
          moong dal halwa,
        ],
      ru: [],
    }
  ingredients: { semolina-dry: 170, sugar: 170, ghee: 80, water: 450 }
  yieldGrams: 780
  portions: { serving: 100 }
  art: cake
  popularity: 5
- id: makroud
  name: { en: Date pastry, ru: Пирожное с финиками }
  aliases: { en: [makroud, makroudh, makrout], ru: [макруд] }
  ingredients: { semolina-dry: 300, dates: 200, sunflower-oil: 120, honey: 100, water: 90 }
  yieldGrams: 730
  portions: { piece: 35 }
  art: cookie
  popularity: 4
- id: mince-pie
  name: { en: Mince pie, ru: Пирожок рождественский с сухофруктами }
  aliases: { en: [], ru: [] }
  ingredients: { shortcrust-dough: 32, mixed-dried-fruit: 16, brown-sugar: 7, butter: 2, apple: 5 }
  yieldGrams: 58
  portions: { piece: 58 }
  art: pie
  popularity: 8
- id: jaffa-cake
  name: { en: Jaffa cake, ru: Печенье с апельсиновым желе }
  aliases: { en: [], ru: [] }
  ingredients: { cake-sponge: 6, orange-marmalade: 4.5, chocolate-dark-50: 2 }
  yieldGrams: 12
  portions: { piece: 12 }
  art: cookie
  popularity: 12
