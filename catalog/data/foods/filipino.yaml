- id: pandesal
  name: { en: Pandesal, ru: Булочка пандесаль }
  aliases: { en: [pan de sal, filipino bread roll], ru: [пандесаль] }
  per100:
    {
      kcal: 330,
      proteinGrams: 10.1,
      fatGrams: 4.2,
      carbsGrams: 62.9,
      fiberGrams: 2.5,
      sugarGrams: 7.6,
      sodiumMilligrams: 596,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A042
  portions: { piece: 30 }
  art: bread
  diet: vegetarian
  popularity: 15
- id: bread-filipino-loaf
  name: { en: Filipino white bread, ru: Хлеб белый филиппинский }
  aliases: { en: [pan amerikano], ru: [] }
  per100:
    {
      kcal: 329,
      proteinGrams: 9.7,
      fatGrams: 5.1,
      carbsGrams: 61.1,
      fiberGrams: 3.3,
      sugarGrams: 6.8,
      sodiumMilligrams: 592,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A048
  portions: { slice: 28 }
  art: bread
  diet: vegetarian
  popularity: 6
- id: monay
  name: { en: Monay bread, ru: Булочка монай }
  aliases: { en: [monay, pan de monay], ru: [] }
  per100:
    {
      kcal: 318,
      proteinGrams: 10.6,
      fatGrams: 3.4,
      carbsGrams: 61.3,
      fiberGrams: 2.4,
      sugarGrams: 7.4,
      sodiumMilligrams: 582,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A041
  portions: { piece: 60 }
  art: bread
  diet: vegetarian
  popularity: 6
- id: pan-de-coco
  name: { en: Pan de coco, ru: Булочка с кокосовой начинкой }
  aliases: { en: [coconut bread roll], ru: [] }
  per100:
    {
      kcal: 349,
      proteinGrams: 9.2,
      fatGrams: 7.6,
      carbsGrams: 60.9,
      fiberGrams: 6.6,
      sugarGrams: 16.7,
      sodiumMilligrams: 262,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A038
  portions: { piece: 45 }
  art: bread
  diet: vegetarian
  popularity: 6
- id: pan-de-leche
  name: { en: Pan de leche, ru: Булочка молочная филиппинская }
  aliases: { en: [sweet milk bread], ru: [] }
  per100:
    {
      kcal: 323,
      proteinGrams: 10.5,
      fatGrams: 3,
      carbsGrams: 63.5,
      fiberGrams: 2.5,
      sugarGrams: 3.1,
      sodiumMilligrams: 527,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A039
  portions: { piece: 45 }
  art: bread
  diet: vegetarian
  popularity: 5
- id: spanish-bread-filipino
  name: { en: Filipino Spanish bread, ru: Рогалик филиппинский с сахаром }
  aliases: { en: [senorita bread], ru: [] }
  per100: { kcal: 371, proteinGrams: 9.3, fatGrams: 12.4, carbsGrams: 55.5, fiberGrams: 1 }
  source: FNRI Philippine Food Composition Tables, online edition, A030
  portions: { piece: 40 }
  art: croissant
  diet: vegetarian
  popularity: 5
- id: ensaymada
  name: { en: Ensaymada, ru: Булочка энсаймада }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 326,
      proteinGrams: 8.6,
      fatGrams: 5,
      carbsGrams: 61.6,
      fiberGrams: 1.3,
      sugarGrams: 8.8,
      sodiumMilligrams: 383,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A045
  portions: { piece: 60 }
  art: bread
  diet: vegetarian
  popularity: 7
- id: mamon
  name: { en: Mamon, ru: Бисквит мамон }
  aliases: { en: [filipino sponge cake], ru: [] }
  per100:
    {
      kcal: 368,
      proteinGrams: 5.4,
      fatGrams: 10.7,
      carbsGrams: 62.6,
      fiberGrams: 0.6,
      sugarGrams: 41.4,
      sodiumMilligrams: 704,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A060
  portions: { piece: 43 }
  art: cupcake
  diet: vegetarian
  popularity: 5
- id: hopia
  name: { en: Hopia, ru: Слойка хопия с машем }
  aliases: { en: [hopiang munggo, mung bean pastry], ru: [] }
  per100:
    {
      kcal: 383,
      proteinGrams: 6.5,
      fatGrams: 12,
      carbsGrams: 62.3,
      fiberGrams: 1.2,
      sugarGrams: 19.6,
      sodiumMilligrams: 18,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A129
  portions: { piece: 35 }
  art: mooncake
  diet: vegetarian
  popularity: 6
- id: buko-pie
  name: { en: Buko pie, ru: Пирог с молодым кокосом }
  aliases: { en: [young coconut pie], ru: [] }
  per100:
    {
      kcal: 266,
      proteinGrams: 4.4,
      fatGrams: 7.2,
      carbsGrams: 45.9,
      fiberGrams: 2,
      sugarGrams: 18.8,
      sodiumMilligrams: 380,
    }
  source: FNRI Philippine Food Composition Tables, online edition, R016
  portions: { slice: 100 }
  art: pie
  diet: vegetarian
  popularity: 5
- id: siopao
  name: { en: Siopao, ru: Паровой пирожок сиопао }
  aliases: { en: [siopao asado], ru: [сиопао] }
  per100: { kcal: 294, proteinGrams: 9.2, fatGrams: 11.2, carbsGrams: 39 }
  source: FNRI Philippine Food Composition Tables, online edition, R005
  portions: { piece: 100 }
  art: dumpling
  diet: omni
  popularity: 8
- id: corn-grits-white-dry
  name: { en: 'White corn grits, dry', ru: Крупа кукурузная белая сухая }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 357,
      proteinGrams: 8.3,
      fatGrams: 1.5,
      carbsGrams: 77.5,
      fiberGrams: 4.5,
      sugarGrams: 0.6,
      sodiumMilligrams: 1,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A001
  portions: { cup: 160 }
  art: corn
  diet: vegan
  popularity: 3
- id: rice-corn-boiled
  name: { en: 'Rice with corn grits, boiled', ru: Рис с кукурузной крупой варёный }
  aliases: { en: [rice-corn mix, bigas-mais], ru: [] }
  per100:
    {
      kcal: 96,
      proteinGrams: 2.2,
      fatGrams: 0.3,
      carbsGrams: 21,
      fiberGrams: 1,
      sugarGrams: 0.1,
      sodiumMilligrams: 0,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A023
  portions: { serving: 200, cup: 160 }
  art: rice
  diet: vegan
  popularity: 4
- id: sinangag
  name: { en: Garlic fried rice, ru: Рис жареный с чесноком }
  aliases: { en: [sinangag, garlic rice], ru: [] }
  per100:
    {
      kcal: 187,
      proteinGrams: 2.6,
      fatGrams: 4,
      carbsGrams: 35.2,
      fiberGrams: 0.5,
      sugarGrams: 0.1,
      sodiumMilligrams: 4,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A021
  portions: { serving: 160, cup: 160 }
  art: rice
  diet: vegan
  popularity: 12
- id: arroz-caldo
  name: { en: Arroz caldo, ru: Рисовая каша с курицей и имбирём }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 63,
      proteinGrams: 2,
      fatGrams: 0.4,
      carbsGrams: 12.8,
      fiberGrams: 0.5,
      sugarGrams: 0.7,
      sodiumMilligrams: 453,
    }
  source: FNRI Philippine Food Composition Tables, online edition, R011
  portions: { bowl: 300 }
  art: bowl
  diet: omni
  popularity: 7
- id: champorado
  name: { en: Champorado, ru: Рисовая каша шоколадная }
  aliases: { en: [chocolate rice porridge, tsampurado], ru: [] }
  per100:
    {
      kcal: 97,
      proteinGrams: 1.7,
      fatGrams: 0.2,
      carbsGrams: 22,
      fiberGrams: 0.7,
      sugarGrams: 4.8,
      sodiumMilligrams: 13,
    }
  source: FNRI Philippine Food Composition Tables, online edition, R012
  portions: { bowl: 250 }
  art: bowl
  diet: vegetarian
  popularity: 7
- id: misua-cooked
  name: { en: 'Misua noodles, boiled', ru: Лапша мисуа варёная }
  aliases: { en: [misua, miswa], ru: [] }
  per100:
    {
      kcal: 100,
      proteinGrams: 0.9,
      fatGrams: 0.1,
      carbsGrams: 23.8,
      fiberGrams: 1.2,
      sugarGrams: 1.4,
      sodiumMilligrams: 395,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A145
  portions: { serving: 150, cup: 160 }
  art: noodles
  diet: vegan
  popularity: 4
- id: miki-cooked
  name: { en: 'Miki noodles, boiled', ru: Лапша мики варёная }
  aliases: { en: [miki, miki noodles], ru: [] }
  per100:
    {
      kcal: 110,
      proteinGrams: 1.7,
      fatGrams: 2.9,
      carbsGrams: 19.2,
      fiberGrams: 0.9,
      sugarGrams: 0.3,
      sodiumMilligrams: 4,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A147
  portions: { serving: 150, cup: 160 }
  art: noodles
  diet: vegetarian
  popularity: 4
- id: sweet-potato-yellow-boiled
  name: { en: 'Sweet potato, tropical, boiled', ru: Батат тропический варёный }
  aliases:
    {
      en: [white sweet potato, purple sweet potato, kamote, boniato, yellow sweet potato],
      ru: [белый батат, жёлтый батат],
    }
  per100:
    {
      kcal: 128,
      proteinGrams: 0.5,
      fatGrams: 0.3,
      carbsGrams: 30.7,
      fiberGrams: 4,
      sugarGrams: 9.2,
      sodiumMilligrams: 43,
    }
  source: FNRI Philippine Food Composition Tables, online edition, B014
  portions: { piece: 130, cup: 160 }
  art: sweetPotato
  diet: vegan
  popularity: 9
- id: saba-boiled
  name: { en: 'Saba banana, boiled', ru: Банан саба варёный }
  aliases: { en: [saba banana, nilagang saging, cardaba], ru: [] }
  per100:
    {
      kcal: 159,
      proteinGrams: 1.2,
      fatGrams: 0,
      carbsGrams: 38.6,
      fiberGrams: 4.2,
      sugarGrams: 19.9,
      sodiumMilligrams: 2,
    }
  source: FNRI Philippine Food Composition Tables, online edition, E015
  portions: { piece: 65 }
  art: banana
  diet: vegan
  popularity: 7
- id: biko
  name: { en: Biko, ru: Сладкий клейкий рис бико }
  aliases: { en: [sinukmani, sweet sticky rice cake], ru: [] }
  per100:
    {
      kcal: 252,
      proteinGrams: 2.2,
      fatGrams: 0.9,
      carbsGrams: 58.7,
      fiberGrams: 2,
      sugarGrams: 22.4,
      sodiumMilligrams: 94,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A168
  portions: { slice: 80 }
  art: riceBall
  diet: vegan
  popularity: 6
- id: suman
  name: { en: Suman, ru: Клейкий рис в пальмовом листе }
  aliases: { en: [suman sa ibos, sticky rice in coconut leaf], ru: [] }
  per100:
    {
      kcal: 171,
      proteinGrams: 3.1,
      fatGrams: 0.7,
      carbsGrams: 38,
      fiberGrams: 2.2,
      sugarGrams: 1.5,
      sodiumMilligrams: 367,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A191
  portions: { piece: 60 }
  art: tamale
  diet: vegan
  popularity: 6
- id: puto
  name: { en: Puto, ru: Рисовый кекс путо на пару }
  aliases: { en: [puto puti], ru: [] }
  per100:
    {
      kcal: 214,
      proteinGrams: 2.8,
      fatGrams: 0.3,
      carbsGrams: 49.9,
      fiberGrams: 1.5,
      sugarGrams: 19.2,
      sodiumMilligrams: 225,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A177
  portions: { piece: 30 }
  art: cupcake
  diet: vegetarian
  popularity: 7
- id: kutsinta
  name: { en: Kutsinta, ru: Рисовое пирожное кутсинта }
  aliases: { en: [cuchinta], ru: [] }
  per100:
    {
      kcal: 166,
      proteinGrams: 1.4,
      fatGrams: 0.8,
      carbsGrams: 38.4,
      fiberGrams: 0.7,
      sugarGrams: 18,
      sodiumMilligrams: 86,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A179
  portions: { piece: 30 }
  art: custard
  diet: vegan
  popularity: 5
- id: bibingka
  name: { en: Bibingka, ru: Рисовый пирог бибингка }
  aliases: { en: [], ru: [бибингка] }
  per100:
    {
      kcal: 234,
      proteinGrams: 3.6,
      fatGrams: 0.9,
      carbsGrams: 52.9,
      fiberGrams: 0.8,
      sugarGrams: 10,
      sodiumMilligrams: 139,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A173
  portions: { slice: 80, piece: 150 }
  art: cake
  diet: vegetarian
  popularity: 6
- id: palitaw
  name: { en: Palitaw, ru: Рисовые лепёшки с кокосом и сахаром }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 213,
      proteinGrams: 2.6,
      fatGrams: 4.5,
      carbsGrams: 40.5,
      fiberGrams: 2,
      sugarGrams: 14.7,
      sodiumMilligrams: 5,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A189
  portions: { piece: 30 }
  art: riceBall
  diet: vegan
  popularity: 4
- id: kalamay
  name: { en: Kalamay, ru: Сладкая паста из клейкого риса }
  aliases: { en: [calamay], ru: [] }
  per100:
    {
      kcal: 208,
      proteinGrams: 2.7,
      fatGrams: 0.4,
      carbsGrams: 48.5,
      fiberGrams: 2.1,
      sugarGrams: 19.9,
      sodiumMilligrams: 16,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A186
  portions: { serving: 60 }
  art: custard
  diet: vegan
  popularity: 4
- id: maja-blanca
  name: { en: Maja blanca, ru: Кокосовый пудинг с кукурузой }
  aliases: { en: [white corn pudding, coconut corn pudding], ru: [] }
  per100:
    {
      kcal: 149,
      proteinGrams: 1.3,
      fatGrams: 1.1,
      carbsGrams: 33.4,
      fiberGrams: 1.9,
      sugarGrams: 17.6,
      sodiumMilligrams: 14,
    }
  source: FNRI Philippine Food Composition Tables, online edition, A104
  portions: { slice: 80 }
  art: custard
  diet: vegetarian
  popularity: 5
- id: banana-cue
  name: { en: Banana cue, ru: Банан жареный в карамели }
  aliases: { en: [bananacue, banana q], ru: [] }
  per100:
    {
      kcal: 183,
      proteinGrams: 2,
      fatGrams: 2.6,
      carbsGrams: 37.8,
      fiberGrams: 1.6,
      sugarGrams: 36.2,
      sodiumMilligrams: 6,
    }
  source: FNRI Philippine Food Composition Tables, online edition, E101
  portions: { piece: 70, serving: 140 }
  art: skewer
  diet: vegan
  popularity: 8
- id: kamote-cue
  name: { en: Kamote cue, ru: Батат жареный в карамели }
  aliases: { en: [camote cue, kamotecue], ru: [] }
  per100:
    {
      kcal: 239,
      proteinGrams: 1.1,
      fatGrams: 6.9,
      carbsGrams: 43.1,
      fiberGrams: 4.3,
      sugarGrams: 27.4,
      sodiumMilligrams: 7,
    }
  source: FNRI Philippine Food Composition Tables, online edition, B037
  portions: { serving: 110 }
  art: skewer
  diet: vegan
  popularity: 5
- id: turon
  name: { en: Turon, ru: Банан в хрустящем блинчике }
  aliases: { en: [banana spring roll, banana lumpia], ru: [] }
  per100:
    {
      kcal: 259,
      proteinGrams: 2.4,
      fatGrams: 6.4,
      carbsGrams: 48,
      fiberGrams: 1.6,
      sugarGrams: 28.8,
      sodiumMilligrams: 89,
    }
  source: FNRI Philippine Food Composition Tables, online edition, E102
  portions: { piece: 70 }
  art: banana
  diet: vegan
  popularity: 8
- id: taho
  name: { en: Taho, ru: Соевый пудинг с сиропом }
  aliases: { en: [tofu pudding with syrup], ru: [тахо] }
  per100:
    {
      kcal: 62,
      proteinGrams: 2.2,
      fatGrams: 0.1,
      carbsGrams: 13.1,
      fiberGrams: 0.1,
      sugarGrams: 6.2,
      sodiumMilligrams: 23,
    }
  source: FNRI Philippine Food Composition Tables, online edition, C066
  portions: { cup: 240 }
  art: custard
  diet: vegan
  popularity: 7
- id: halo-halo
  name: { en: Halo-halo, ru: Ледяной десерт хало-хало }
  aliases: { en: [haluhalo, halu-halo], ru: [хало-хало] }
  per100: { kcal: 82, proteinGrams: 1, fatGrams: 0.3, carbsGrams: 18.7 }
  source: FNRI Philippine Food Composition Tables, online edition, R019
  portions: { glass: 350 }
  art: shavedIce
  diet: vegetarian
  popularity: 8
- id: leche-flan
  name: { en: Leche flan, ru: Флан на сгущённом молоке }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 228,
      proteinGrams: 5.9,
      fatGrams: 4.3,
      carbsGrams: 41.4,
      fiberGrams: 0,
      sugarGrams: 38.1,
      sodiumMilligrams: 87,
    }
  source: FNRI Philippine Food Composition Tables, online edition, M016
  portions: { slice: 60 }
  art: custard
  diet: vegetarian
  popularity: 7
- id: ube-halaya
  name: { en: Ube halaya, ru: Паста из фиолетового ямса }
  aliases: { en: [ube jam, purple yam jam], ru: [] }
  per100:
    {
      kcal: 296,
      proteinGrams: 7.1,
      fatGrams: 0.4,
      carbsGrams: 66.1,
      fiberGrams: 1.2,
      sugarGrams: 52.7,
      sodiumMilligrams: 35,
    }
  source: FNRI Philippine Food Composition Tables, online edition, M027
  portions: { spoon: 20, serving: 60 }
  art: jar
  diet: vegetarian
  popularity: 5
- id: polvoron
  name: { en: Polvoron, ru: Молочная конфета польворон }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 469,
      proteinGrams: 6.8,
      fatGrams: 16.4,
      carbsGrams: 73.6,
      fiberGrams: 1.2,
      sugarGrams: 46.2,
      sodiumMilligrams: 194,
    }
  source: FNRI Philippine Food Composition Tables, online edition, M040
  portions: { piece: 15 }
  art: candy
  diet: vegetarian
  popularity: 4
- id: lechon
  name: { en: Lechon, ru: 'Лечон, поросёнок на вертеле' }
  aliases: { en: [pork lechon, lechon baboy, litson], ru: [лечон] }
  per100:
    {
      kcal: 385,
      proteinGrams: 21,
      fatGrams: 31.6,
      carbsGrams: 4.1,
      fiberGrams: 0,
      sugarGrams: 0.3,
      sodiumMilligrams: 350,
    }
  source: FNRI Philippine Food Composition Tables, online edition, F269
  portions: { serving: 100 }
  art: meatOnBone
  diet: omni
  popularity: 8
- id: lechon-manok
  name: { en: Lechon manok, ru: Курица на вертеле по-филиппински }
  aliases: { en: [chicken inasal, chicken lechon], ru: [] }
  per100:
    {
      kcal: 226,
      proteinGrams: 24.8,
      fatGrams: 12,
      carbsGrams: 4.7,
      fiberGrams: 0,
      sugarGrams: 1.5,
      sodiumMilligrams: 716,
    }
  source: FNRI Philippine Food Composition Tables, online edition, F265
  portions: { serving: 120 }
  art: poultry
  diet: omni
  popularity: 7
- id: lechon-paksiw
  name: { en: Lechon paksiw, ru: 'Свинина, тушённая с уксусом' }
  aliases: { en: [paksiw na lechon], ru: [] }
  per100:
    {
      kcal: 214,
      proteinGrams: 12.8,
      fatGrams: 15.2,
      carbsGrams: 6.4,
      fiberGrams: 0.2,
      sugarGrams: 4.3,
      sodiumMilligrams: 326,
    }
  source: FNRI Philippine Food Composition Tables, online edition, R060 (canned)
  portions: { serving: 150 }
  art: stew
  diet: omni
  popularity: 4
- id: paksiw-na-pata
  name: { en: Paksiw na pata, ru: 'Рулька, тушённая с уксусом' }
  aliases: { en: [pinaksiw, pata paksiw], ru: [] }
  per100:
    {
      kcal: 188,
      proteinGrams: 13.1,
      fatGrams: 12.1,
      carbsGrams: 6.6,
      fiberGrams: 0.3,
      sugarGrams: 1.3,
      sodiumMilligrams: 294,
    }
  source: FNRI Philippine Food Composition Tables, online edition, R057 (canned)
  portions: { serving: 150 }
  art: stew
  diet: omni
  popularity: 3
- id: pork-adobo
  name: { en: Pork adobo, ru: Адобо из свинины }
  aliases: { en: [adobong baboy], ru: [] }
  per100:
    {
      kcal: 277,
      proteinGrams: 10.3,
      fatGrams: 24.8,
      carbsGrams: 3.1,
      fiberGrams: 0.3,
      sugarGrams: 0.1,
      sodiumMilligrams: 254,
    }
  source: FNRI Philippine Food Composition Tables, online edition, R050 (canned)
  portions: { serving: 130 }
  art: stew
  diet: omni
  popularity: 13
- id: dinuguan
  name: { en: Dinuguan, ru: Рагу из свинины с кровью }
  aliases: { en: [pork blood stew], ru: [] }
  per100: { kcal: 155, proteinGrams: 14.8, fatGrams: 10.6, carbsGrams: 0, fiberGrams: 0.2, sugarGrams: 0 }
  source: FNRI Philippine Food Composition Tables, online edition, R053 (canned)
  portions: { serving: 180 }
  art: stew
  diet: omni
  popularity: 6
- id: pork-belly-grilled
  name: { en: 'Pork belly, grilled', ru: Свиная грудинка на гриле }
  aliases: { en: [liempo, inihaw na liempo], ru: [] }
  per100:
    {
      kcal: 404,
      proteinGrams: 26.6,
      fatGrams: 32.2,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 448,
    }
  source: USDA FoodData Central 2705901
  portions: { serving: 100, slice: 60 }
  art: bacon
  diet: omni
  popularity: 9
- id: pork-belly-fried
  name: { en: 'Pork belly, fried', ru: Свиная грудинка жареная }
  aliases: { en: [pritong liempo], ru: [] }
  per100:
    {
      kcal: 404,
      proteinGrams: 26.6,
      fatGrams: 32.2,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 448,
    }
  source: USDA FoodData Central 2705901
  portions: { serving: 100, slice: 60 }
  art: bacon
  diet: omni
  popularity: 9
- id: pork-belly-boiled
  name: { en: 'Pork belly, boiled', ru: Свиная грудинка варёная }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 444,
      proteinGrams: 13,
      fatGrams: 43.6,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 89,
    }
  source: FNRI Philippine Food Composition Tables, online edition, F151
  portions: { serving: 80 }
  art: bacon
  diet: omni
  popularity: 6
- id: pork-barbecue-filipino
  name: { en: Filipino pork barbecue, ru: Шашлычок из свинины по-филиппински }
  aliases: { en: [pinoy barbecue], ru: [] }
  per100:
    { kcal: 408, proteinGrams: 21.5, fatGrams: 29.8, carbsGrams: 13.5, fiberGrams: 0, sodiumMilligrams: 340 }
  source: FNRI Philippine Food Composition Tables, online edition, F267
  portions: { piece: 40 }
  art: skewer
  diet: omni
  popularity: 6
- id: tocino
  name: { en: Pork tocino, ru: 'Тосино, сладкая свинина' }
  aliases: { en: [tocino], ru: [тосино] }
  per100:
    {
      kcal: 206,
      proteinGrams: 11.2,
      fatGrams: 6.4,
      carbsGrams: 25.9,
      fiberGrams: 0,
      sugarGrams: 20.2,
      sodiumMilligrams: 1037,
    }
  source: FNRI Philippine Food Composition Tables, online edition, F245
  portions: { serving: 80 }
  art: bacon
  diet: omni
  popularity: 8
- id: longganisa
  name: { en: Longganisa, ru: Колбаска лонганиса }
  aliases: { en: [longanisa, filipino sausage], ru: [] }
  per100:
    {
      kcal: 315,
      proteinGrams: 11.8,
      fatGrams: 22.7,
      carbsGrams: 15.8,
      fiberGrams: 0.9,
      sodiumMilligrams: 714,
    }
  source: FNRI Philippine Food Composition Tables, online edition, F257
  portions: { piece: 40 }
  art: hotDog
  diet: omni
  popularity: 8
- id: isaw
  name: { en: 'Chicken intestines, grilled', ru: Куриные потроха на шпажке }
  aliases: { en: [isaw, chicken intestines], ru: [] }
  per100:
    {
      kcal: 210,
      proteinGrams: 28.2,
      fatGrams: 9.6,
      carbsGrams: 3,
      fiberGrams: 0,
      sugarGrams: 0.2,
      sodiumMilligrams: 554,
    }
  source: FNRI Philippine Food Composition Tables, online edition, F101
  portions: { piece: 25 }
  art: skewer
  diet: omni
  popularity: 4
- id: balut
  name: { en: Balut, ru: Утиное яйцо балют }
  aliases: { en: [], ru: [балют] }
  per100:
    {
      kcal: 172,
      proteinGrams: 12.8,
      fatGrams: 12.4,
      carbsGrams: 2.2,
      fiberGrams: 0,
      sugarGrams: 0.9,
      sodiumMilligrams: 141,
    }
  source: FNRI Philippine Food Composition Tables, online edition, H016
  portions: { piece: 60 }
  art: egg
  diet: omni
  popularity: 4
- id: egg-duck-salted
  name: { en: Salted duck egg, ru: Яйцо утиное солёное }
  aliases: { en: [itlog na maalat], ru: [] }
  per100:
    {
      kcal: 192,
      proteinGrams: 13.6,
      fatGrams: 13.3,
      carbsGrams: 4.4,
      fiberGrams: 0,
      sugarGrams: 1.5,
      sodiumMilligrams: 483,
    }
  source: FNRI Philippine Food Composition Tables, online edition, H021
  portions: { piece: 60 }
  art: egg
  diet: vegetarian
  popularity: 6
- id: scad-raw
  name: { en: 'Scad, raw', ru: Ставрида сырая }
  aliases: { en: [raw galunggong], ru: [] }
  per100:
    {
      kcal: 100,
      proteinGrams: 20.4,
      fatGrams: 2.1,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 88,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G105
  portions: { piece: 70 }
  art: fish
  diet: omni
  popularity: 4
- id: sardine-indian-raw
  name: { en: 'Indian sardine, raw', ru: Сардинелла сырая }
  aliases: { en: [raw tamban], ru: [] }
  per100:
    {
      kcal: 120,
      proteinGrams: 19.5,
      fatGrams: 4.7,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 68,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G103
  portions: { piece: 40 }
  art: fish
  diet: omni
  popularity: 3
- id: mackerel-short-fried
  name: { en: 'Short mackerel, fried', ru: Скумбрия индийская жареная }
  aliases: { en: [hasa-hasa, alumahan, fried indian mackerel, ikan kembung, pla tu], ru: [] }
  per100:
    {
      kcal: 221,
      proteinGrams: 21.6,
      fatGrams: 14.9,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 117,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G071
  portions: { piece: 70 }
  art: fish
  diet: omni
  popularity: 6
- id: milkfish-fried
  name: { en: 'Milkfish, fried', ru: Ханос жареный }
  aliases: { en: [fried bangus, daing na bangus], ru: [] }
  per100:
    {
      kcal: 188,
      proteinGrams: 23.6,
      fatGrams: 10.4,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 106,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G076
  portions: { serving: 120, slice: 70 }
  art: fish
  diet: omni
  popularity: 9
- id: trevally-fried
  name: { en: 'Trevally, fried', ru: Каранкс жареный }
  aliases: { en: [fried talakitok, fried cavalla, fried jackfish], ru: [] }
  per100:
    {
      kcal: 160,
      proteinGrams: 20.2,
      fatGrams: 8.8,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 87,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G016
  portions: { serving: 120 }
  art: fish
  diet: omni
  popularity: 4
- id: skipjack-cooked
  name: { en: 'Skipjack tuna, cooked', ru: Тунец полосатый запечённый }
  aliases: { en: [skipjack, bonito, frigate tuna, tulingan], ru: [] }
  usda: '15220'
  portions: { serving: 120 }
  art: fish
  diet: omni
  popularity: 7
- id: tuyo
  name: { en: 'Sardines, dried and salted', ru: Сардина вяленая солёная }
  aliases: { en: [tuyo, dried sardine, dried indian sardine, dried slipmouth], ru: [] }
  per100: { kcal: 215, proteinGrams: 43, fatGrams: 4.8, carbsGrams: 0, fiberGrams: 0, sugarGrams: 0 }
  source: FNRI Philippine Food Composition Tables, online edition, G200
  portions: { piece: 12, serving: 30 }
  art: fish
  diet: omni
  popularity: 8
- id: scad-dried
  name: { en: 'Scad, dried and salted', ru: Ставрида вяленая }
  aliases: { en: [daing, dried scad, dried round scad, dried mackerel, dried galunggong], ru: [] }
  per100:
    {
      kcal: 199,
      proteinGrams: 41.1,
      fatGrams: 3.8,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 6751,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G207
  portions: { piece: 25, serving: 40 }
  art: fish
  diet: omni
  popularity: 6
- id: rabbitfish-dried
  name: { en: 'Rabbitfish, dried and salted', ru: Сиган вяленый }
  aliases: { en: [danggit, dried siganid, dried rabbitfish], ru: [] }
  per100:
    {
      kcal: 184,
      proteinGrams: 42.5,
      fatGrams: 1.6,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 5814,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G213
  portions: { serving: 25 }
  art: fish
  diet: omni
  popularity: 4
- id: anchovies-dried
  name: { en: 'Anchovies, dried', ru: Анчоусы сушёные }
  aliases: { en: [dilis, ikan bilis], ru: [] }
  per100: { kcal: 318, proteinGrams: 69, fatGrams: 4.7, carbsGrams: 0, fiberGrams: 0, sugarGrams: 0 }
  source: FNRI Philippine Food Composition Tables, online edition, G150
  portions: { serving: 15, spoon: 5 }
  art: fish
  diet: omni
  popularity: 7
- id: anchovies-fresh
  name: { en: 'Anchovies, fresh', ru: Хамса свежая }
  aliases: { en: [raw anchovies, boiled anchovies], ru: [] }
  usda: '15001'
  portions: { serving: 80 }
  art: fish
  diet: omni
  popularity: 4
- id: tinapa
  name: { en: 'Scad, smoked', ru: Ставрида копчёная }
  aliases: { en: [tinapa], ru: [] }
  per100:
    {
      kcal: 158,
      proteinGrams: 31.6,
      fatGrams: 3.5,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1478,
    }
  source: FNRI Philippine Food Composition Tables, online edition, G208
  portions: { piece: 50 }
  art: fish
  diet: omni
  popularity: 6
- id: bagoong
  name: { en: Fermented fish paste, ru: Паста рыбная ферментированная }
  aliases: { en: [bagoong, bagoong isda, ginamos], ru: [] }
  per100:
    {
      kcal: 110,
      proteinGrams: 23.4,
      fatGrams: 1.8,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 3391,
    }
  source: FNRI Philippine Food Composition Tables, online edition, N009
  portions: { spoon: 15 }
  art: jar
  diet: omni
  popularity: 6
- id: banana-ketchup
  name: { en: Banana ketchup, ru: Кетчуп банановый }
  aliases: { en: [banana catsup], ru: [] }
  per100: { kcal: 129, proteinGrams: 0, fatGrams: 0, carbsGrams: 29, sugarGrams: 25.8, sodiumMilligrams: 968 }
  source: USDA FoodData Central 2024579
  portions: { spoon: 17 }
  art: jar
  diet: vegan
  popularity: 5
- id: milk-powder-filled
  name: { en: Filled milk powder, ru: Молоко сухое с растительным жиром }
  aliases: { en: [powdered filled milk, bear brand], ru: [] }
  per100:
    {
      kcal: 508,
      proteinGrams: 26.2,
      fatGrams: 28,
      carbsGrams: 37.8,
      fiberGrams: 0,
      sugarGrams: 37.8,
      sodiumMilligrams: 466,
    }
  source: FNRI Philippine Food Composition Tables, online edition, J019
  portions: { spoon: 8, pack: 33 }
  art: milk
  diet: vegetarian
  popularity: 6
- id: calamansi
  name: { en: Calamansi, ru: Каламанси }
  aliases: { en: [kalamansi, calamondin, philippine lemon], ru: [] }
  per100:
    {
      kcal: 44,
      proteinGrams: 0.4,
      fatGrams: 1,
      carbsGrams: 8.3,
      fiberGrams: 2.4,
      sugarGrams: 1.5,
      sodiumMilligrams: 3,
    }
  source: FNRI Philippine Food Composition Tables, online edition, E023
  portions: { piece: 6 }
  art: lemon
  diet: vegan
  popularity: 5
- id: star-apple
  name: { en: Star apple, ru: Звёздчатое яблоко }
  aliases: { en: [caimito, kaymito, green star apple], ru: [каимито] }
  per100:
    {
      kcal: 74,
      proteinGrams: 0.7,
      fatGrams: 1.1,
      carbsGrams: 15.3,
      fiberGrams: 2.7,
      sugarGrams: 10,
      sodiumMilligrams: 8,
    }
  source: FNRI Philippine Food Composition Tables, online edition, E085
  portions: { piece: 120 }
  art: greenApple
  diet: vegan
  popularity: 4
- id: sago-gulaman
  name: { en: Sago at gulaman, ru: Напиток с саго и желе }
  aliases: { en: [gulaman, sago palamig, palamig], ru: [] }
  per100:
    {
      kcal: 73,
      proteinGrams: 0,
      fatGrams: 1.2,
      carbsGrams: 15.5,
      fiberGrams: 0,
      sugarGrams: 11.6,
      sodiumMilligrams: 5,
    }
  source: FNRI Philippine Food Composition Tables, online edition, Q052
  portions: { glass: 300 }
  liquid: true
  art: bubbleTea
  diet: vegan
  popularity: 5
