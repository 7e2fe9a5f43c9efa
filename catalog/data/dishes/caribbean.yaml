- id: rice-and-peas
  name: { en: Rice and peas, ru: Рис с фасолью на кокосовом молоке }
  aliases: { en: [jamaican rice and peas, rice and gungo peas], ru: [] }
  ingredients:
    {
      white-rice-dry: 400,
      kidney-beans-cooked: 300,
      coconut-milk-canned: 200,
      green-onion: 30,
      salt: 8,
      water: 700,
    }
  yieldGrams: 1450
  portions: { serving: 220, cup: 170 }
  art: rice
  popularity: 12
- id: pelau
  name: { en: Pelau, ru: 'Пелау, рис с курицей и горохом' }
  aliases: { en: [chicken pelau, cook-up rice], ru: [пелау] }
  ingredients:
    {
      parboiled-rice-dry: 400,
      chicken-thigh-skin-raw: 550,
      pigeon-peas: 250,
      coconut-milk-canned: 150,
      carrot: 120,
      onion: 100,
      brown-sugar: 35,
      soybean-oil: 20,
      salt: 10,
      water: 800,
    }
  yieldGrams: 2100
  portions: { serving: 300, cup: 180 }
  art: rice
  popularity: 9
- id: macaroni-pie
  name: { en: Macaroni pie, ru: Запеканка из макарон с сыром карибская }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      pasta-dry: 340,
      cheddar: 300,
      milk-evaporated: 350,
      egg-raw: 100,
      onion: 60,
      ketchup: 30,
      butter: 25,
      water: 450,
    }
  yieldGrams: 1500
  portions: { slice: 160 }
  art: pasta
  popularity: 9
- id: cou-cou
  name: { en: Cou-cou, ru: Кукурузная каша с бамией }
  aliases: { en: [coucou, coo-coo, fungee, turn cornmeal], ru: [] }
  ingredients: { cornmeal: 250, okra: 120, butter: 35, salt: 6, water: 1050 }
  yieldGrams: 1250
  portions: { serving: 220 }
  art: corn
  popularity: 5
- id: cornmeal-porridge-milk
  name: { en: Cornmeal porridge with milk and sugar, ru: Каша из кукурузной муки с молоком и сахаром }
  aliases: { en: [jamaican cornmeal porridge, cornmeal porridge with milk], ru: [] }
  ingredients: { cornmeal: 130, milk-whole: 400, sugar: 55, salt: 2, water: 650 }
  yieldGrams: 1100
  portions: { bowl: 280 }
  art: bowl
  popularity: 7
- id: dumpling-flour-boiled
  name: { en: Jamaican flour dumplings, ru: Клёцки мучные ямайские }
  aliases: { en: [flour dumplings, jamaican dumplings, spinners], ru: [] }
  ingredients: { wheat-flour: 250, salt: 3, water: 220 }
  yieldGrams: 460
  portions: { piece: 75 }
  art: dumpling
  popularity: 8
- id: johnny-cake
  name: { en: Johnny cake, ru: Пышка карибская жареная }
  aliases: { en: [johnnycake, fried bake, jamaican fried dumpling], ru: [] }
  ingredients:
    { wheat-flour: 375, butter: 25, sugar: 15, baking-powder: 10, salt: 4, soybean-oil: 45, water: 210 }
  yieldGrams: 610
  portions: { piece: 60 }
  art: doughnut
  popularity: 8
- id: festival-dumpling
  name: { en: Festival dumpling, ru: Пышка кукурузная сладкая }
  aliases: { en: [jamaican festival], ru: [] }
  ingredients:
    { wheat-flour: 250, cornmeal: 100, sugar: 50, baking-powder: 10, salt: 3, soybean-oil: 50, water: 200 }
  yieldGrams: 590
  portions: { piece: 60 }
  art: doughnut
  popularity: 4
- id: coco-bread
  name: { en: Coco bread, ru: Булочка ямайская на кокосовом молоке }
  aliases: { en: [], ru: [] }
  ingredients:
    { wheat-flour: 450, coconut-milk-canned: 120, butter: 60, sugar: 35, dry-yeast: 7, salt: 6, water: 160 }
  yieldGrams: 750
  portions: { piece: 95 }
  art: bread
  popularity: 5
- id: bammy
  name: { en: Bammy, ru: Лепёшка ямайская из маниока }
  aliases: { en: [], ru: [] }
  ingredients: { cassava: 500, coconut-milk-canned: 60, soybean-oil: 20, salt: 3 }
  yieldGrams: 400
  portions: { piece: 100 }
  art: flatbread
  popularity: 4
- id: dhalpuri
  name: { en: Dhalpuri roti, ru: 'Далпури, лепёшка с горохом' }
  aliases: { en: [dhalpuri, dhal puri, roti skin], ru: [далпури] }
  ingredients:
    { wheat-flour: 500, split-peas-cooked: 300, soybean-oil: 60, baking-powder: 12, salt: 8, water: 310 }
  yieldGrams: 1060
  portions: { piece: 150 }
  art: flatbread
  popularity: 6
- id: chicken-roti
  name: { en: Chicken roti, ru: Лепёшка с карри из курицы }
  aliases: { en: [curry chicken roti], ru: [] }
  ingredients:
    {
      wheat-flour: 75,
      split-peas-cooked: 45,
      chicken-thigh-raw: 150,
      potato-raw: 100,
      onion: 25,
      soybean-oil: 20,
      curry-powder: 5,
      salt: 3,
      water: 90,
    }
  yieldGrams: 410
  portions: { piece: 410 }
  art: burrito
  popularity: 7
- id: doubles
  name: { en: Trinidad doubles, ru: 'Даблс, лепёшки с нутом' }
  aliases: { en: [bara and channa], ru: [даблс] }
  ingredients:
    {
      wheat-flour: 300,
      chickpeas-cooked: 650,
      soybean-oil: 80,
      onion: 60,
      curry-powder: 10,
      sugar: 10,
      salt: 10,
      water: 480,
    }
  yieldGrams: 1400
  portions: { piece: 140 }
  art: stuffedFlatbread
  popularity: 6
- id: ground-provisions
  name: { en: Ground provisions, ru: Корнеплоды варёные по-карибски }
  aliases: { en: [boiled provisions], ru: [] }
  ingredients: { yam-cooked: 200, taro-cooked: 200, sweet-potato-yellow-boiled: 200, plantain-cooked: 200 }
  yieldGrams: 800
  portions: { serving: 220 }
  art: sweetPotato
  popularity: 6
- id: oil-down
  name: { en: Oil down, ru: Плод хлебного дерева с мясом в кокосовом молоке }
  aliases: { en: [oildown], ru: [] }
  ingredients:
    {
      breadfruit: 800,
      pig-tail: 200,
      chicken-raw: 300,
      coconut-milk-canned: 500,
      taro-leaves: 150,
      carrot: 120,
      wheat-flour: 120,
      onion: 100,
      salt: 8,
      water: 500,
    }
  yieldGrams: 2300
  portions: { serving: 350 }
  art: stew
  popularity: 4
- id: ackee-saltfish
  name: { en: Ackee and saltfish, ru: Аки с солёной треской }
  aliases: { en: [], ru: [] }
  ingredients:
    { ackee: 340, cod-dried: 110, onion: 100, tomato: 100, bell-pepper: 60, soybean-oil: 35, water: 110 }
  yieldGrams: 780
  portions: { serving: 200 }
  art: panDish
  popularity: 7
- id: saltfish-stew
  name: { en: Saltfish stew, ru: Треска солёная тушёная с овощами }
  aliases: { en: [stewed saltfish, buljol, salt fish stew], ru: [] }
  ingredients: { cod-dried: 220, onion: 150, tomato: 200, bell-pepper: 120, soybean-oil: 50, water: 300 }
  yieldGrams: 880
  portions: { serving: 130 }
  art: fish
  popularity: 7
- id: saltfish-fritters
  name: { en: Saltfish fritters, ru: Оладьи с солёной треской }
  aliases: { en: [accras, stamp and go, bajan fish cakes, codfish fritters], ru: [] }
  ingredients: { cod-dried: 110, wheat-flour: 200, onion: 70, soybean-oil: 70, baking-powder: 8, water: 290 }
  yieldGrams: 600
  portions: { piece: 35 }
  art: friedShrimp
  popularity: 5
- id: escovitch-fish
  name: { en: Escovitch fish, ru: Рыба жареная с маринованными овощами }
  aliases: { en: [escoveitch fish, escovitch], ru: [] }
  ingredients:
    {
      snapper-cooked: 450,
      soybean-oil: 45,
      onion: 100,
      carrot: 80,
      bell-pepper: 60,
      vinegar: 80,
      sugar: 8,
      salt: 6,
    }
  yieldGrams: 720
  portions: { serving: 220 }
  art: fish
  popularity: 4
- id: brown-stew-chicken
  name: { en: Brown stew chicken, ru: 'Курица, тушённая по-карибски' }
  aliases: { en: [caribbean stew chicken], ru: [] }
  ingredients:
    {
      chicken-raw: 800,
      onion: 120,
      tomato: 120,
      carrot: 80,
      brown-sugar: 25,
      ketchup: 35,
      soybean-oil: 20,
      salt: 8,
      water: 300,
    }
  yieldGrams: 1080
  portions: { serving: 200 }
  art: stew
  popularity: 8
- id: curry-goat
  name: { en: Curry goat, ru: Карри из козлятины }
  aliases: { en: [curried goat], ru: [] }
  ingredients:
    { goat-meat: 600, potato-raw: 200, onion: 130, soybean-oil: 45, curry-powder: 25, salt: 9, water: 450 }
  yieldGrams: 1250
  portions: { serving: 220 }
  art: curry
  popularity: 7
- id: goat-water
  name: { en: Goat stew, ru: Рагу из козлятины }
  aliases: { en: [goat water, stewed goat], ru: [] }
  ingredients:
    { goat-meat: 500, onion: 130, tomato: 120, wheat-flour: 45, soybean-oil: 30, salt: 9, water: 900 }
  yieldGrams: 1450
  portions: { bowl: 300 }
  art: stew
  popularity: 5
- id: oxtail-stew
  name: { en: Oxtail stew, ru: Бычьи хвосты тушёные }
  aliases: { en: [stewed oxtail, braised oxtail, jamaican oxtail], ru: [] }
  ingredients:
    {
      oxtail: 500,
      butter-beans-cooked: 220,
      onion: 120,
      carrot: 100,
      brown-sugar: 15,
      soybean-oil: 15,
      salt: 8,
      water: 400,
    }
  yieldGrams: 1200
  portions: { serving: 230 }
  art: stew
  popularity: 6
- id: stew-peas
  name: { en: Jamaican stew peas, ru: 'Фасоль, тушённая с мясом и клёцками' }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      kidney-beans-dry: 350,
      pig-tail: 250,
      coconut-milk-canned: 250,
      wheat-flour: 120,
      onion: 100,
      salt: 5,
      water: 1600,
    }
  yieldGrams: 2100
  portions: { serving: 280 }
  art: beans
  popularity: 5
- id: callaloo-soup
  name: { en: Callaloo soup, ru: Суп из листьев таро с бамией }
  aliases: { en: [trinidad callaloo], ru: [] }
  ingredients:
    {
      taro-leaves: 400,
      okra: 150,
      pumpkin: 150,
      coconut-milk-canned: 250,
      onion: 80,
      butter: 15,
      salt: 6,
      water: 450,
    }
  yieldGrams: 1300
  portions: { bowl: 250, serving: 130 }
  art: leafyGreen
  popularity: 5
- id: sorrel-drink
  name: { en: Sorrel drink, ru: Напиток из каркаде с имбирём }
  aliases: { en: [sorrel punch, sorrel juice, jamaican sorrel], ru: [] }
  ingredients: { tea-hibiscus: 1000, sugar: 130, ginger: 10 }
  yieldGrams: 1140
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 6
- id: mauby
  name: { en: Mauby, ru: 'Моби, карибский напиток из коры' }
  aliases: { en: [mauby drink, mabi], ru: [моби] }
  ingredients: { water: 1000, brown-sugar: 115 }
  yieldGrams: 1115
  portions: { glass: 250 }
  art: juice
  popularity: 4
  liquid: true
