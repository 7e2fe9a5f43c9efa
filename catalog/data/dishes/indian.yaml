- id: milk-tea-sweetened
  name: { en: 'Milk tea, sweetened', ru: Чай молочный сладкий }
  aliases: { en: [milk tea, indian tea, karak, teh tarik, tea with condensed milk, doodh patti], ru: [карак] }
  ingredients: { tea-black: 130, milk-whole: 100, sugar: 18 }
  yieldGrams: 240
  portions: { cup: 200 }
  liquid: true
  art: tea
  popularity: 30
- id: sambar
  name: { en: Sambar, ru: Самбар }
  aliases: { en: [sambhar, dal sambar], ru: [] }
  ingredients:
    pigeon-peas-dry: 150
    onion: 100
    tomato: 150
    carrot: 100
    eggplant: 100
    tamarind: 20
    sunflower-oil: 30
    curry-powder: 15
    salt: 8
    water: 900
  yieldGrams: 1350
  portions: { bowl: 150, cup: 240 }
  art: curry
  popularity: 18
- id: rasam
  name: { en: Rasam, ru: Расам }
  aliases: { en: [], ru: [] }
  ingredients: { tomato: 250, tamarind: 20, pigeon-peas-dry: 30, sunflower-oil: 10, salt: 6, water: 750 }
  yieldGrams: 950
  portions: { bowl: 150 }
  art: curry
  popularity: 8
- id: idli
  name: { en: Idli, ru: Идли }
  aliases: { en: [idly], ru: [] }
  ingredients: { white-rice-dry: 300, mung-beans-dry: 100, salt: 6, water: 620 }
  yieldGrams: 1000
  portions: { piece: 40 }
  art: riceBall
  popularity: 20
- id: dosa
  name: { en: Dosa, ru: Доса }
  aliases: { en: [dosai, thosai, uttapam], ru: [] }
  ingredients: { white-rice-dry: 300, mung-beans-dry: 100, sunflower-oil: 40, salt: 6, water: 600 }
  yieldGrams: 820
  portions: { piece: 80 }
  art: pancakes
  popularity: 20
- id: masala-dosa
  name: { en: Masala dosa, ru: Масала-доса }
  aliases: { en: [], ru: [] }
  ingredients: { dosa: 90, potato-bhaji: 90 }
  yieldGrams: 180
  portions: { piece: 180 }
  art: pancakes
  popularity: 16
- id: upma
  name: { en: Upma, ru: Упма }
  aliases: { en: [uppittu], ru: [] }
  ingredients: { semolina-dry: 170, onion: 80, green-peas-cooked: 40, sunflower-oil: 30, salt: 5, water: 480 }
  yieldGrams: 700
  portions: { serving: 200, cup: 200 }
  art: bowl
  popularity: 12
- id: poha
  name: { en: Poha, ru: Поха }
  aliases: { en: [kanda poha, avalakki], ru: [] }
  ingredients:
    white-rice-dry: 200
    onion: 100
    potato-raw: 80
    peanuts: 30
    sunflower-oil: 25
    salt: 5
    water: 220
  yieldGrams: 610
  portions: { serving: 180, cup: 150 }
  art: rice
  popularity: 14
- id: khichdi
  name: { en: Khichdi, ru: Кичари }
  aliases: { en: [khichri, kitchari, pongal], ru: [] }
  ingredients: { white-rice-dry: 150, mung-beans-dry: 100, ghee: 25, salt: 6, water: 900 }
  yieldGrams: 1000
  portions: { bowl: 250 }
  art: rice
  popularity: 12
- id: masala-rice
  name: { en: Masala rice, ru: Рис масала }
  aliases: { en: [tomato rice, lemon rice, tamarind rice], ru: [] }
  ingredients:
    white-rice-cooked: 600
    onion: 80
    tomato: 80
    sunflower-oil: 30
    peanuts: 20
    curry-powder: 6
  yieldGrams: 780
  portions: { serving: 220 }
  art: rice
  popularity: 10
- id: curd-rice
  name: { en: Curd rice, ru: Рис с йогуртом }
  aliases: { en: [], ru: [] }
  ingredients: { white-rice-cooked: 300, yogurt-plain: 250, sunflower-oil: 8, salt: 3 }
  yieldGrams: 560
  portions: { bowl: 250 }
  art: rice
  popularity: 8
- id: puri
  name: { en: Puri, ru: Пури }
  aliases: { en: [poori, bhatura, luchi], ru: [] }
  ingredients: { whole-wheat-flour: 250, sunflower-oil: 70, salt: 4, water: 140 }
  yieldGrams: 410
  portions: { piece: 30 }
  art: flatbread
  popularity: 12
- id: millet-roti
  name: { en: Sorghum roti, ru: Роти из сорго }
  aliases: { en: [jowar roti, bajra roti, ragi roti, bhakri, sorghum bread, millet bread], ru: [] }
  ingredients: { sorghum-flour: 250, salt: 3, water: 210 }
  yieldGrams: 370
  portions: { piece: 50 }
  art: flatbread
  popularity: 8
- id: aloo-paratha
  name: { en: Aloo paratha, ru: Алу паратха }
  aliases: { en: [potato paratha], ru: [] }
  ingredients: { whole-wheat-flour: 250, potato-boiled: 300, ghee: 45, salt: 6, water: 150 }
  yieldGrams: 660
  portions: { piece: 110 }
  art: stuffedFlatbread
  popularity: 10
- id: sabzi
  name: { en: Sabzi, ru: Сабджи }
  aliases: { en: [bhaji, sabji, palya, poriyal, thoran, dry vegetable curry], ru: [] }
  ingredients:
    eggplant: 250
    cabbage: 150
    potato-raw: 100
    onion: 150
    tomato: 100
    sunflower-oil: 45
    curry-powder: 8
    salt: 6
  yieldGrams: 620
  portions: { serving: 150 }
  art: curry
  popularity: 16
- id: potato-bhaji
  name: { en: Potato curry, ru: Карри картофельное }
  aliases: { en: [potato bhaji, aloo sabzi, bombay potatoes, aloo curry], ru: [] }
  ingredients: { potato-boiled: 500, onion: 150, sunflower-oil: 35, turmeric: 3, salt: 6, water: 60 }
  yieldGrams: 680
  portions: { serving: 180 }
  art: curry
  popularity: 14
- id: bean-curry
  name: { en: Bean curry, ru: Карри из фасоли }
  aliases: { en: [rajma, usal, bean bhaji, gram bhaji], ru: [] }
  ingredients:
    kidney-beans-cooked: 500
    onion: 150
    tomato: 200
    sunflower-oil: 35
    curry-powder: 10
    salt: 6
    water: 200
  yieldGrams: 950
  portions: { serving: 220 }
  art: curry
  popularity: 14
- id: pakora
  name: { en: Pakora, ru: Пакора }
  aliases: { en: [onion bhaji, bajji, baji, bonda, bhajia], ru: [] }
  ingredients: { chickpea-flour: 150, onion: 200, sunflower-oil: 70, salt: 4, water: 90 }
  yieldGrams: 380
  portions: { piece: 30, serving: 90 }
  art: falafel
  popularity: 14
- id: vada
  name: { en: Vada, ru: Вада }
  aliases: { en: [vadai, medu vada, dal vada], ru: [] }
  ingredients: { mung-beans-dry: 200, onion: 50, sunflower-oil: 65, salt: 4, water: 200 }
  yieldGrams: 440
  portions: { piece: 45 }
  art: falafel
  popularity: 8
- id: bhel-puri
  name: { en: Bhel puri, ru: Бхел-пури }
  aliases: { en: [bhel, churumuri, churmuri, jhal muri], ru: [] }
  ingredients: { puffed-rice: 60, namkeen: 30, onion: 30, tomato: 30, peanuts: 15, chutney: 15 }
  yieldGrams: 180
  portions: { serving: 120 }
  art: rice
  popularity: 6
- id: namkeen
  name: { en: Bombay mix, ru: Закуска бомбейская }
  aliases: { en: [namkeen, sev, bhujia, chivda, murukku, chakli], ru: [] }
  ingredients: { chickpea-flour: 140, rice-flour: 70, sunflower-oil: 90, salt: 5 }
  yieldGrams: 290
  portions: { handful: 30 }
  art: cracker
  popularity: 10
- id: kheer
  name: { en: Kheer, ru: Кхир }
  aliases: { en: [payasam, payasa, firni], ru: [] }
  ingredients: { milk-whole: 1000, white-rice-dry: 70, sugar: 90, cashews: 20, raisins: 20 }
  yieldGrams: 850
  portions: { bowl: 150 }
  art: custard
  popularity: 8
- id: gulab-jamun
  name: { en: Gulab jamun, ru: Гулаб джамун }
  aliases: { en: [], ru: [] }
  ingredients: { milk-powder-whole: 100, wheat-flour: 40, ghee: 55, milk-whole: 60, sugar: 220, water: 150 }
  yieldGrams: 560
  portions: { piece: 45 }
  art: doughnut
  popularity: 8
- id: laddu
  name: { en: Laddu, ru: Ладду }
  aliases: { en: [ladoo, barfi], ru: [] }
  ingredients: { chickpea-flour: 200, ghee: 100, sugar: 160 }
  yieldGrams: 450
  portions: { piece: 35 }
  art: candy
  popularity: 6
- id: jalebi
  name: { en: Jalebi, ru: Джалеби }
  aliases: { en: [zlabia], ru: [] }
  ingredients: { wheat-flour: 120, sunflower-oil: 60, sugar: 200, water: 160 }
  yieldGrams: 440
  portions: { piece: 35 }
  art: doughnut
  popularity: 5
- id: raita
  name: { en: Raita, ru: Райта }
  aliases: { en: [], ru: [] }
  ingredients: { yogurt-plain: 300, cucumber: 120, onion: 30, salt: 3 }
  yieldGrams: 450
  portions: { serving: 80, spoon: 15 }
  art: bowl
  popularity: 10
- id: coconut-chutney
  name: { en: Coconut chutney, ru: Чатни кокосовый }
  aliases: { en: [pol sambol], ru: [] }
  ingredients:
    coconut: 150
    chickpeas-dry: 25
    sunflower-oil: 10
    green-chili-pepper: 10
    salt: 4
    water: 130
  yieldGrams: 325
  portions: { serving: 40, spoon: 15 }
  art: jar
  popularity: 8
- id: indian-pickle
  name: { en: Mango pickle, ru: Ачар из манго }
  aliases: { en: [achar, lime pickle], ru: [] }
  ingredients: { mango: 300, mustard-oil: 60, chili-powder: 20, salt: 40 }
  yieldGrams: 400
  portions: { teaspoon: 7, spoon: 18 }
  art: jar
  popularity: 6
- id: fish-curry
  name: { en: Fish curry, ru: Карри рыбное }
  aliases: { en: [], ru: [] }
  ingredients:
    hake-raw: 500
    onion: 150
    tomato: 200
    coconut-milk-canned: 150
    sunflower-oil: 30
    curry-powder: 15
    salt: 6
    water: 150
  yieldGrams: 1000
  portions: { serving: 250 }
  art: curry
  popularity: 16
- id: egg-curry
  name: { en: Egg curry, ru: Карри с яйцом }
  aliases: { en: [], ru: [] }
  ingredients:
    egg-boiled: 300
    onion: 200
    tomato: 200
    sunflower-oil: 35
    curry-powder: 12
    salt: 5
    water: 200
  yieldGrams: 780
  portions: { serving: 220 }
  art: curry
  popularity: 8
- id: paneer-curry
  name: { en: Paneer curry, ru: Карри с паниром }
  aliases: { en: [paneer butter masala, matar paneer, paneer tikka masala], ru: [] }
  ingredients:
    paneer: 250
    onion: 150
    tomato: 300
    cream-20: 80
    butter: 25
    curry-powder: 10
    salt: 5
    water: 100
  yieldGrams: 780
  portions: { serving: 220 }
  art: curry
  popularity: 14
- id: keema
  name: { en: Keema, ru: Кима }
  aliases: { en: [qeema, mince curry, picadillo], ru: [] }
  ingredients:
    lamb-ground-raw: 500
    onion: 150
    tomato: 150
    green-peas-cooked: 100
    sunflower-oil: 20
    curry-powder: 12
    salt: 6
  yieldGrams: 760
  portions: { serving: 200 }
  art: curry
  popularity: 8
- id: string-hoppers
  name: { en: String hoppers, ru: Идияппам }
  aliases: { en: [idiyappam, hoppers, appam, pittu], ru: [] }
  ingredients: { rice-flour: 250, salt: 3, water: 400 }
  yieldGrams: 620
  portions: { piece: 30 }
  art: noodles
  popularity: 4
