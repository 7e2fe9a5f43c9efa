- id: injera
  name: { en: Injera, ru: Ынджера }
  aliases: { en: [enjera], ru: [инджера] }
  ingredients: { teff-dry: 500, water: 800 }
  yieldGrams: 1050
  portions: { piece: 250 }
  art: flatbread
  popularity: 10
- id: maize-flatbread
  name: { en: Maize flatbread, ru: Лепёшка кукурузная }
  aliases: { en: [unleavened corn bread, makki roti, mchadi], ru: [мчади] }
  ingredients: { corn-flour-whole: 300, salt: 3, water: 270 }
  yieldGrams: 470
  portions: { piece: 80 }
  art: flatbread
  popularity: 6
- id: lentil-stew
  name: { en: Lentil stew, ru: Рагу из чечевицы }
  aliases: { en: [misir wot], ru: [] }
  ingredients: { lentils-dry: 250, onion: 200, sunflower-oil: 45, chili-powder: 15, salt: 7, water: 900 }
  yieldGrams: 1200
  portions: { serving: 250 }
  art: stew
  popularity: 14
- id: shiro
  name: { en: Shiro, ru: Широ }
  aliases: { en: [shiro wot], ru: [] }
  ingredients: { chickpea-flour: 120, onion: 150, sunflower-oil: 45, chili-powder: 12, salt: 6, water: 700 }
  yieldGrams: 850
  portions: { serving: 200 }
  art: stew
  popularity: 6
- id: potato-stew
  name: { en: Potato stew, ru: Рагу картофельное }
  aliases: { en: [], ru: [] }
  ingredients: { potato-raw: 600, onion: 150, tomato: 100, sunflower-oil: 40, salt: 7, water: 300 }
  yieldGrams: 1000
  portions: { serving: 250 }
  art: stew
  popularity: 10
- id: bean-stew
  name: { en: Bean stew, ru: Рагу из фасоли }
  aliases: { en: [white bean stew, loubia, stewed beans], ru: [] }
  ingredients: { white-beans-dry: 250, onion: 150, tomato-paste: 40, olive-oil: 45, salt: 7, water: 1000 }
  yieldGrams: 1200
  portions: { serving: 250 }
  art: stew
  popularity: 14
- id: fish-stew
  name: { en: Fish stew, ru: Рагу рыбное }
  aliases: { en: [moqueca, calulu], ru: [] }
  ingredients: { hake-raw: 500, onion: 150, tomato: 300, bell-pepper: 100, palm-oil: 40, salt: 6, water: 100 }
  yieldGrams: 980
  portions: { serving: 250 }
  art: stew
  popularity: 10
- id: maize-porridge
  name: { en: Maize porridge, ru: Каша кукурузная жидкая }
  aliases: { en: [cornmeal porridge, flour porridge, uji, ogi, pap], ru: [] }
  ingredients: { corn-flour-whole: 100, sugar: 30, water: 950 }
  yieldGrams: 950
  portions: { bowl: 300, cup: 240 }
  art: bowl
  popularity: 8
- id: millet-porridge-water
  name: { en: Millet porridge with water, ru: Каша пшённая на воде }
  aliases: { en: [], ru: [] }
  ingredients: { millet-dry: 100, water: 400, salt: 2 }
  yieldGrams: 440
  portions: { bowl: 250 }
  art: bowl
  popularity: 15
- id: jollof-rice
  name: { en: Jollof rice, ru: Рис джолоф }
  aliases: { en: [jollof, waakye, thieboudienne], ru: [] }
  ingredients:
    white-rice-dry: 400
    tomato: 350
    tomato-paste: 60
    bell-pepper: 120
    onion: 150
    sunflower-oil: 70
    salt: 9
    water: 650
  yieldGrams: 1500
  portions: { serving: 280, cup: 180 }
  art: rice
  popularity: 16
- id: fufu
  name: { en: Fufu, ru: Фуфу }
  aliases: { en: [eba, amala, banku, kenkey, pounded yam], ru: [] }
  ingredients: { cassava: 500, plantain-raw: 250, water: 120 }
  yieldGrams: 850
  portions: { serving: 280 }
  art: riceBall
  popularity: 10
- id: egusi-soup
  name: { en: Egusi soup, ru: Суп эгуси }
  aliases: { en: [egusi], ru: [] }
  ingredients:
    pumpkin-seeds: 180
    palm-oil: 80
    beef-stewing-raw: 300
    spinach: 200
    onion: 100
    tomato: 150
    salt: 8
    water: 500
  yieldGrams: 1250
  portions: { bowl: 250 }
  art: stew
  popularity: 8
- id: groundnut-stew
  name: { en: Peanut stew, ru: Рагу арахисовое }
  aliases: { en: [peanut soup, mafe], ru: [] }
  ingredients:
    chicken-skinless-raw: 400
    peanut-butter: 160
    tomato: 250
    onion: 150
    sunflower-oil: 20
    salt: 7
    water: 600
  yieldGrams: 1350
  portions: { bowl: 280 }
  art: stew
  popularity: 6
- id: okra-soup
  name: { en: Okra soup, ru: Суп из бамии }
  aliases: { en: [okra stew], ru: [] }
  ingredients: { okra: 400, palm-oil: 50, hake-raw: 200, onion: 80, salt: 6, water: 500 }
  yieldGrams: 1050
  portions: { bowl: 250 }
  art: stew
  popularity: 4
- id: moin-moin
  name: { en: Moin moin, ru: Мой-мой }
  aliases: { en: [moi moi], ru: [] }
  ingredients:
    black-eyed-peas-dry: 250
    bell-pepper: 100
    onion: 80
    sunflower-oil: 50
    salt: 6
    water: 500
  yieldGrams: 950
  portions: { piece: 150 }
  art: beans
  popularity: 4
- id: akara
  name: { en: Akara, ru: Акара }
  aliases: { en: [acaraje, bean fritters], ru: [] }
  ingredients: { black-eyed-peas-dry: 250, onion: 80, sunflower-oil: 80, salt: 5, water: 280 }
  yieldGrams: 590
  portions: { piece: 35 }
  art: falafel
  popularity: 4
- id: mandazi
  name: { en: Mandazi, ru: Мандази }
  aliases: { en: [puff puff, vetkoek], ru: [] }
  ingredients: { wheat-flour: 300, sugar: 55, milk-whole: 170, sunflower-oil: 65, dry-yeast: 5 }
  yieldGrams: 520
  portions: { piece: 50 }
  art: doughnut
  popularity: 6
- id: githeri
  name: { en: Githeri, ru: Гитери }
  aliases: { en: [maize and beans], ru: [] }
  ingredients:
    corn-grain-dry: 200
    kidney-beans-dry: 200
    onion: 80
    sunflower-oil: 20
    salt: 6
    water: 800
  yieldGrams: 1150
  portions: { serving: 300 }
  art: beans
  popularity: 4
- id: couscous-meat
  name: { en: Couscous with meat, ru: Кускус с мясом }
  aliases: { en: [couscous with lamb, couscous with beef, couscous with chicken], ru: [] }
  ingredients:
    couscous-dry: 400
    lamb-raw: 400
    carrot: 200
    zucchini: 200
    onion: 150
    chickpeas-cooked: 150
    tomato-paste: 60
    olive-oil: 70
    salt: 12
    water: 850
  yieldGrams: 2150
  portions: { serving: 350 }
  art: bowl
  popularity: 10
- id: couscous-vegetables
  name: { en: Couscous with vegetables, ru: Кускус с овощами }
  aliases: { en: [], ru: [] }
  ingredients:
    couscous-dry: 400
    carrot: 250
    zucchini: 250
    onion: 150
    chickpeas-cooked: 150
    tomato-paste: 60
    olive-oil: 60
    salt: 10
    water: 750
  yieldGrams: 1900
  portions: { serving: 300 }
  art: bowl
  popularity: 10
- id: tagine
  name: { en: Tagine with chicken, ru: Тажин с курицей }
  aliases: { en: [tagine, tajine], ru: [тажин] }
  ingredients:
    chicken-thigh-raw: 600
    onion: 250
    carrot: 200
    potato-raw: 200
    green-olives: 60
    olive-oil: 40
    salt: 7
    water: 200
  yieldGrams: 1200
  portions: { serving: 300 }
  art: stew
  popularity: 8
- id: harira
  name: { en: Harira, ru: Харира }
  aliases: { en: [chorba], ru: [] }
  ingredients:
    lamb-lean-raw: 200
    lentils-dry: 100
    chickpeas-cooked: 200
    tomato: 400
    onion: 150
    wheat-flour: 30
    olive-oil: 30
    salt: 10
    water: 1400
  yieldGrams: 2200
  portions: { bowl: 300 }
  art: stew
  popularity: 4
- id: ful-medames
  name: { en: Ful medames, ru: Фуль }
  aliases: { en: [ful], ru: [] }
  ingredients: { fava-beans-cooked: 400, olive-oil: 30, tomato: 80, lemon-juice: 20, salt: 4, water: 60 }
  yieldGrams: 590
  portions: { serving: 220 }
  art: beans
  popularity: 5
- id: brik
  name: { en: Brik, ru: Брик }
  aliases: { en: [], ru: [] }
  ingredients: { filo-dough: 20, egg-raw: 50, tuna-canned: 20, potato-boiled: 25, sunflower-oil: 12 }
  yieldGrams: 115
  portions: { piece: 115 }
  art: dumpling
  popularity: 3
- id: sukuma-wiki
  name: { en: Sautéed greens, ru: Зелень тушёная с луком }
  aliases: { en: [sukuma wiki, gomen, fried kale], ru: [] }
  ingredients: { kale: 400, onion: 100, tomato: 100, sunflower-oil: 30, salt: 4 }
  yieldGrams: 520
  portions: { serving: 130 }
  art: leafyGreen
  popularity: 6
