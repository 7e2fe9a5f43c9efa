- id: pelmeni
  name: { en: Pelmeni, ru: Пельмени }
  aliases:
    {
      en: [dumplings, meat dumplings],
      ru:
        [
          пельмешки,
          пельмень,
          варёные пельмени,
          пельмехи,
          пельмени со свининой,
          пельмени сибирские,
          пельмени русские,
          бульмени,
          пельмени со свининой и говядиной,
        ],
    }
  ingredients:
    wheat-flour: 450
    egg-raw: 50
    water: 200
    beef-ground-raw: 300
    pork-ground-raw: 350
    onion: 150
    salt: 14
  yieldGrams: 1640
  portions: { serving: 200, piece: 13 }
  art: dumpling
  popularity: 82
- id: pelmeni-chicken
  name: { en: Pelmeni with chicken, ru: Пельмени куриные }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 450
    egg-raw: 50
    water: 200
    chicken-ground-raw: 650
    onion: 150
    salt: 14
  yieldGrams: 1640
  portions: { serving: 200, piece: 13 }
  art: dumpling
  popularity: 42
- id: pelmeni-beef
  name: { en: Pelmeni with beef, ru: Пельмени с говядиной }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 450
    egg-raw: 50
    water: 200
    beef-ground-raw: 650
    onion: 150
    salt: 14
  yieldGrams: 1640
  portions: { serving: 200, piece: 13 }
  art: dumpling
  popularity: 36
- id: pelmeni-fried
  name: { en: 'Pelmeni, fried', ru: Пельмени жареные }
  aliases: { en: [], ru: [] }
  ingredients: { pelmeni: 500, sunflower-oil: 25 }
  yieldGrams: 455
  portions: { serving: 200, piece: 12 }
  art: dumpling
  popularity: 26
- id: pelmeni-smetana
  name: { en: Pelmeni with sour cream, ru: Пельмени со сметаной }
  aliases: { en: [], ru: [] }
  ingredients: { pelmeni: 200, smetana-15: 30 }
  yieldGrams: 230
  portions: { serving: 230 }
  art: dumpling
  popularity: 40
- id: vareniki-potato
  name: { en: Vareniki with potato, ru: Вареники с картошкой }
  aliases: { en: [vareniki, pierogi], ru: [вареники, вареники с картофелем] }
  ingredients:
    wheat-flour: 400
    egg-raw: 50
    water: 190
    potato-boiled: 650
    onion-fried: 100
    butter: 30
    salt: 11
  yieldGrams: 1530
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 56
- id: vareniki-tvorog
  name: { en: Vareniki with tvorog, ru: Вареники с творогом }
  aliases: { en: [cheese pierogi], ru: [] }
  ingredients:
    wheat-flour: 400
    egg-raw: 100
    water: 190
    tvorog-9: 550
    sugar: 50
    salt: 7
  yieldGrams: 1390
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 46
- id: vareniki-cherry
  name: { en: Vareniki with cherries, ru: Вареники с вишней }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 400
    egg-raw: 50
    water: 190
    sour-cherries: 550
    sugar: 100
    salt: 5
  yieldGrams: 1360
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 34
- id: vareniki-cabbage
  name: { en: Vareniki with cabbage, ru: Вареники с капустой }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 400
    egg-raw: 50
    water: 190
    cabbage-braised: 650
    salt: 5
  yieldGrams: 1390
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 20
- id: vareniki-lazy
  name: { en: Lazy vareniki, ru: Вареники ленивые }
  aliases: { en: [], ru: [ленивые вареники с творогом] }
  ingredients:
    tvorog-5: 500
    egg-raw: 50
    wheat-flour: 130
    sugar: 35
    salt: 3
  yieldGrams: 780
  portions: { serving: 200, piece: 18 }
  art: dumpling
  popularity: 36
- id: manti
  name: { en: Manti, ru: Манты }
  aliases: { en: [manty], ru: [манты с мясом, манты с говядиной, манты с бараниной] }
  ingredients:
    wheat-flour: 450
    egg-raw: 50
    water: 200
    lamb-raw: 400
    beef-raw: 350
    onion: 450
    butter: 30
    cumin: 3
    salt: 16
  yieldGrams: 1949
  portions: { piece: 70, serving: 280 }
  art: dumpling
  popularity: 48
- id: manti-pumpkin
  name: { en: Manti with pumpkin, ru: Манты с тыквой }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 450
    egg-raw: 50
    water: 200
    pumpkin: 750
    onion: 300
    butter: 80
    salt: 14
  yieldGrams: 1844
  portions: { piece: 70, serving: 280 }
  art: dumpling
  popularity: 16
- id: khinkali
  name: { en: Khinkali, ru: Хинкали }
  aliases: { en: [], ru: [хинкалина, хинкали с мясом, хинкали с говядиной, хинкали с бараниной] }
  ingredients:
    wheat-flour: 500
    water: 450
    beef-ground-raw: 350
    pork-ground-raw: 250
    onion: 180
    cilantro: 25
    salt: 16
  yieldGrams: 1820
  portions: { piece: 85 }
  art: dumpling
  popularity: 46
- id: gyoza
  name: { en: Gyoza, ru: Гёдза }
  aliases:
    {
      en:
        [
          potstickers,
          dim sum,
          pork gyoza,
          chicken gyoza,
          vegetable gyoza,
          duck gyoza,
          mandu,
          pork potstickers,
        ],
      ru: [дим-самы],
    }
  ingredients:
    wonton-wrappers: 240
    pork-ground-raw: 300
    napa-cabbage: 200
    green-onion: 25
    soy-sauce: 20
    sesame-oil: 8
    sunflower-oil: 18
    ginger: 8
  yieldGrams: 819
  portions: { serving: 140, piece: 23 }
  art: dumpling
  popularity: 32
- id: bao-pork
  name: { en: Steamed pork bun, ru: Бао со свининой }
  aliases: { en: [bao, char siu bao, bbq pork bun], ru: [пянсе, баоцзы] }
  ingredients:
    wheat-flour: 350
    water: 200
    sugar: 25
    dry-yeast: 5
    pork-ground-raw: 300
    cabbage: 150
    soy-sauce: 25
    sunflower-oil: 12
  yieldGrams: 1050
  portions: { piece: 90 }
  art: dumpling
  popularity: 18
- id: pirozhok-cabbage
  name: { en: Pirozhok with cabbage, ru: Пирожок с капустой }
  aliases: { en: [pirozhki, piroshki], ru: [пирожок, пирожки] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 7
    cabbage-braised: 650
  yieldGrams: 1400
  portions: { piece: 75 }
  art: pie
  popularity: 52
- id: pirozhok-potato
  name: { en: Pirozhok with potato, ru: Пирожок с картошкой }
  aliases: { en: [], ru: [пирожки с картошкой, пирожок с картофелем] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 80
    sugar: 25
    dry-yeast: 7
    salt: 11
    potato-boiled: 550
    onion-fried: 90
  yieldGrams: 1420
  portions: { piece: 75 }
  art: pie
  popularity: 48
- id: pirozhok-meat
  name: { en: Pirozhok with meat, ru: Пирожок с мясом }
  aliases: { en: [], ru: [пирожки с мясом] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 11
    beef-ground-cooked: 480
    onion-fried: 120
  yieldGrams: 1360
  portions: { piece: 75 }
  art: pie
  popularity: 46
- id: pirozhok-egg
  name: { en: Pirozhok with egg and onion, ru: Пирожок с яйцом и луком }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 95
    sugar: 25
    dry-yeast: 7
    salt: 11
    egg-boiled: 400
    green-onion: 150
  yieldGrams: 1350
  portions: { piece: 75 }
  art: pie
  popularity: 34
- id: pirozhok-apple
  name: { en: Pirozhok with apple, ru: Пирожок с яблоком }
  aliases: { en: [], ru: [булочка с яблоком] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 105
    dry-yeast: 7
    salt: 7
    apple: 600
  yieldGrams: 1370
  portions: { piece: 75 }
  art: pie
  popularity: 36
- id: pirozhok-jam
  name: { en: Pirozhok with jam, ru: Пирожок с повидлом }
  aliases: { en: [], ru: [булочка с повидлом] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 7
    jam: 380
  yieldGrams: 1160
  portions: { piece: 75 }
  art: pie
  popularity: 24
- id: pirozhok-cherry
  name: { en: Pirozhok with cherries, ru: Пирожок с вишней }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 125
    dry-yeast: 7
    salt: 7
    sour-cherries: 500
    potato-starch: 20
  yieldGrams: 1330
  portions: { piece: 75 }
  art: pie
  popularity: 24
- id: pirozhok-fried
  name: { en: Fried pirozhok with potato, ru: Пирожок жареный с картошкой }
  aliases: { en: [], ru: [жареный пирожок] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 11
    potato-boiled: 550
    onion-fried: 90
    sunflower-oil: 120
  yieldGrams: 1510
  portions: { piece: 75 }
  art: pie
  popularity: 30
- id: belyash
  name: { en: Belyash, ru: Беляш }
  aliases: { en: [peremech], ru: [перемяч, беляш с мясом] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 14
    beef-ground-raw: 300
    pork-ground-raw: 300
    onion: 200
    sunflower-oil: 120
  yieldGrams: 1580
  portions: { piece: 110 }
  art: pie
  popularity: 32
- id: cheburek
  name: { en: Cheburek, ru: Чебурек }
  aliases: { en: [], ru: [чебурек с мясом, чебурек с говядиной, чебурек с бараниной] }
  ingredients:
    wheat-flour: 450
    water: 300
    beef-ground-raw: 250
    lamb-ground-raw: 200
    onion: 180
    sunflower-oil: 170
    salt: 13
  yieldGrams: 1330
  portions: { piece: 140 }
  art: stuffedFlatbread
  popularity: 38
- id: samsa
  name: { en: Samsa with meat, ru: Самса с мясом }
  aliases:
    { en: [samsa], ru: [самса, самса с говядиной, самса с бараниной, самса тандырная, самса из тандыра] }
  ingredients:
    wheat-flour: 450
    water: 210
    butter: 130
    lamb-raw: 250
    beef-raw: 300
    onion: 400
    egg-raw: 30
    cumin: 3
    salt: 14
  yieldGrams: 1500
  portions: { piece: 120 }
  art: pie
  popularity: 40
- id: samsa-chicken
  name: { en: Samsa with chicken, ru: Самса с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 450
    water: 210
    butter: 130
    chicken-thigh-raw: 550
    onion: 350
    egg-raw: 30
    salt: 14
  yieldGrams: 1460
  portions: { piece: 120 }
  art: pie
  popularity: 30
- id: echpochmak
  name: { en: Echpochmak, ru: Эчпочмак }
  aliases: { en: [], ru: [треугольник с мясом] }
  ingredients:
    wheat-flour: 450
    kefir-2-5: 220
    butter: 140
    beef-raw: 400
    potato-raw: 400
    onion: 200
    egg-raw: 40
    salt: 14
  yieldGrams: 1620
  portions: { piece: 110 }
  art: pie
  popularity: 16
- id: sausage-in-dough
  name: { en: Sausage in a bun, ru: Сосиска в тесте }
  aliases: { en: [pig in a blanket], ru: [булка с сосиской, булочка с сосиской, пирожок с сосиской] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 7
    sosiski: 800
  yieldGrams: 1570
  portions: { piece: 100 }
  art: pie
  popularity: 40
- id: khachapuri-imeretian
  name: { en: 'Khachapuri, Imeretian', ru: Хачапури по-имеретински }
  aliases: { en: [khachapuri], ru: [хачапури, хачапури с сыром] }
  ingredients:
    wheat-flour: 300
    matsoni: 200
    suluguni: 220
    cheese-adyghe: 180
    egg-raw: 50
    butter: 40
    baking-soda: 3
    salt: 3
  yieldGrams: 900
  portions: { slice: 110, piece: 440 }
  art: flatbread
  popularity: 44
- id: khachapuri-adjarian
  name: { en: 'Khachapuri, Adjarian', ru: Хачапури по-аджарски }
  aliases: { en: [], ru: [лодочка с сыром, аджарули] }
  ingredients:
    wheat-flour: 125
    water: 50
    milk-whole: 30
    dry-yeast: 2
    sunflower-oil: 5
    suluguni: 130
    egg-raw: 50
    butter: 15
    salt: 2
  yieldGrams: 370
  portions: { piece: 370 }
  art: flatbread
  popularity: 42
- id: khachapuri-megrelian
  name: { en: 'Khachapuri, Megrelian', ru: Хачапури по-мегрельски }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 300
    matsoni: 200
    suluguni: 520
    egg-raw: 50
    butter: 40
    baking-soda: 3
    salt: 3
  yieldGrams: 990
  portions: { slice: 120, piece: 480 }
  art: flatbread
  popularity: 20
- id: ossetian-pie
  name: { en: Ossetian pie with cheese and potato, ru: Пирог осетинский с сыром и картофелем }
  aliases: { en: [], ru: [осетинский пирог, осетинский пирог с сыром, уалибах, картофджин, цахараджин] }
  ingredients:
    wheat-flour: 300
    kefir-2-5: 220
    dry-yeast: 4
    potato-boiled: 300
    cheese-adyghe: 250
    butter: 50
    salt: 7
  yieldGrams: 1020
  portions: { slice: 120 }
  art: flatbread
  popularity: 28
- id: ossetian-pie-meat
  name: { en: Ossetian pie with meat, ru: Пирог осетинский с мясом }
  aliases: { en: [], ru: [фыдджин] }
  ingredients:
    wheat-flour: 300
    kefir-2-5: 220
    dry-yeast: 4
    beef-ground-raw: 450
    onion: 150
    butter: 35
    salt: 10
  yieldGrams: 1010
  portions: { slice: 120 }
  art: flatbread
  popularity: 18
- id: qutab
  name: { en: Qutab with herbs, ru: Кутаб с зеленью }
  aliases: { en: [], ru: [кутабы] }
  ingredients:
    wheat-flour: 300
    water: 170
    spinach: 250
    green-onion: 80
    cilantro: 60
    dill: 40
    butter: 45
    salt: 7
  yieldGrams: 800
  portions: { piece: 80 }
  art: stuffedFlatbread
  popularity: 14
- id: khychin
  name: { en: Khychin, ru: Хычин }
  aliases: { en: [], ru: [хычин с сыром, хычин с картошкой] }
  ingredients:
    wheat-flour: 350
    kefir-2-5: 230
    potato-boiled: 350
    cheese-adyghe: 300
    butter: 80
    salt: 8
  yieldGrams: 1230
  portions: { piece: 160 }
  art: flatbread
  popularity: 12
- id: baursak
  name: { en: Baursak, ru: Баурсаки }
  aliases: { en: [boortsog], ru: [боорсок, бауырсак] }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 7
    sunflower-oil: 110
  yieldGrams: 900
  portions: { piece: 20 }
  art: doughnut
  popularity: 12
- id: cabbage-pie
  name: { en: Cabbage pie, ru: Пирог с капустой }
  aliases: { en: [], ru: [заливной пирог, кулебяка с капустой, пирог с капустой и яйцом] }
  ingredients:
    wheat-flour: 280
    kefir-2-5: 300
    egg-raw: 150
    butter: 80
    cabbage-braised: 600
    baking-powder: 10
    salt: 4
  yieldGrams: 1250
  portions: { slice: 120 }
  art: pie
  popularity: 36
- id: meat-pie
  name: { en: Meat pie, ru: Пирог с мясом }
  aliases:
    {
      en: [meat pastry, meat turnover, meat puff pastry, beef puff pastry, beef pastry],
      ru: [кулебяка, мясной пирог],
    }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 14
    beef-ground-raw: 700
    onion: 250
    sunflower-oil: 15
  yieldGrams: 1600
  portions: { slice: 130 }
  art: pie
  popularity: 36
- id: rasstegai
  name: { en: Russian fish pie, ru: Пирог с рыбой }
  aliases:
    {
      en: [rasstegai],
      ru:
        [
          расстегай,
          рыбный пирог,
          кулебяка с рыбой,
          расстегай с рыбой,
          пирог с сёмгой,
          пирог с горбушей,
          пирог с лососем,
        ],
    }
  ingredients:
    wheat-flour: 500
    milk-2-5: 260
    egg-raw: 50
    butter: 60
    sugar: 25
    dry-yeast: 7
    salt: 13
    pink-salmon-raw: 550
    white-rice-cooked: 200
    onion-fried: 120
  yieldGrams: 1550
  portions: { slice: 120 }
  art: pie
  popularity: 22
- id: kurnik
  name: { en: Kurnik, ru: Курник }
  aliases: { en: [], ru: [пирог с курицей] }
  ingredients:
    wheat-flour: 400
    butter: 160
    smetana-15: 160
    egg-raw: 50
    chicken-thigh-raw: 500
    potato-raw: 400
    onion: 180
    salt: 12
  yieldGrams: 1620
  portions: { slice: 140 }
  art: pie
  popularity: 22
- id: chicken-pot-pie
  name: { en: Chicken pot pie, ru: Пирог с курицей в сливочном соусе }
  aliases:
    {
      en:
        [
          chicken pie,
          chicken and mushroom pie,
          chicken and leek pie,
          chicken and ham pie,
          pot pie,
          turkey pot pie,
        ],
      ru: [],
    }
  ingredients:
    shortcrust-dough: 420
    chicken-boiled: 400
    peas-and-carrots: 280
    chicken-stock: 350
    milk-whole: 160
    butter: 55
    wheat-flour: 45
    onion: 80
    salt: 5
  yieldGrams: 1620
  portions: { serving: 230 }
  art: pie
  popularity: 28
- id: steak-pie
  name: { en: Steak pie, ru: Пирог с тушёной говядиной }
  aliases: { en: [steak and ale pie], ru: [] }
  ingredients:
    shortcrust-dough: 450
    beef-raw: 700
    onion: 180
    beef-stock: 400
    wheat-flour: 30
    sunflower-oil: 20
    salt: 7
  yieldGrams: 1360
  portions: { serving: 220 }
  art: pie
  popularity: 18
- id: sausage-roll
  name: { en: Sausage roll, ru: Слойка с колбасным фаршем }
  aliases: { en: [greggs sausage roll], ru: [] }
  ingredients:
    puff-pastry-dough: 320
    sausage-pork-raw: 400
    breadcrumbs: 30
    onion: 60
    egg-raw: 30
  yieldGrams: 710
  portions: { piece: 100 }
  art: pie
  popularity: 28
- id: cornish-pasty
  name: { en: Cornish pasty, ru: Корнуоллский пирожок }
  aliases: { en: [pasty], ru: [] }
  ingredients:
    shortcrust-dough: 550
    beef-raw: 350
    potato-raw: 300
    rutabaga: 150
    onion: 130
    butter: 20
    salt: 7
  yieldGrams: 1310
  portions: { piece: 220 }
  art: pie
  popularity: 16
- id: quiche
  name: { en: Quiche Lorraine, ru: Киш лорен }
  aliases: { en: [quiche, quiche lorraine], ru: [киш] }
  ingredients:
    shortcrust-dough: 250
    egg-raw: 200
    cream-20: 250
    bacon: 80
    gruyere: 100
    onion: 70
    salt: 2
  yieldGrams: 840
  portions: { slice: 130 }
  art: pie
  popularity: 32
- id: quiche-spinach
  name: { en: Spinach quiche, ru: Киш со шпинатом }
  aliases: { en: [], ru: [пирог со шпинатом] }
  ingredients:
    shortcrust-dough: 250
    egg-raw: 200
    cream-10: 250
    spinach: 250
    feta: 120
    onion: 70
    salt: 2
  yieldGrams: 960
  portions: { slice: 130 }
  art: pie
  popularity: 18
- id: spanakopita
  name: { en: Spanakopita, ru: Спанакопита }
  aliases: { en: [spinach pie, borek, cheese pastry, cheese pie, cheese patty], ru: [бурек] }
  ingredients:
    filo-dough: 250
    spinach-frozen: 550
    feta: 280
    egg-raw: 150
    onion: 120
    olive-oil: 90
  yieldGrams: 1150
  portions: { slice: 120 }
  art: pie
  popularity: 14
- id: samosa
  name: { en: Vegetable samosa, ru: Самоса с овощами }
  aliases: { en: [samosa, vegetable pastry, singara, shingara], ru: [] }
  ingredients:
    wheat-flour: 250
    water: 110
    potato-boiled: 450
    green-peas-frozen: 110
    onion: 70
    sunflower-oil: 115
    curry-powder: 8
    salt: 8
  yieldGrams: 1010
  portions: { piece: 60 }
  art: dumpling
  popularity: 26
- id: yorkshire-pudding
  name: { en: Yorkshire pudding, ru: Йоркширский пудинг }
  aliases: { en: [yorkie pud, yorkshire pud, popover], ru: [] }
  ingredients:
    wheat-flour: 140
    egg-raw: 200
    milk-2: 200
    sunflower-oil: 35
    salt: 3
  yieldGrams: 415
  portions: { piece: 35 }
  art: bread
  popularity: 16
