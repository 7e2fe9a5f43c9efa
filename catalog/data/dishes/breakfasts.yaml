- id: omelette
  name: { en: Omelette, ru: Омлет }
  aliases: { en: [omelet], ru: [омлет с молоком, омлетик] }
  ingredients:
    egg-raw: 100
    milk-2-5: 50
    butter: 5
    salt: 1
  yieldGrams: 140
  portions: { serving: 140 }
  art: friedEgg
  popularity: 86
- id: omelette-cheese
  name: { en: Cheese omelette, ru: Омлет с сыром }
  aliases: { en: [cheese omelet], ru: [] }
  ingredients:
    egg-raw: 100
    milk-2-5: 30
    cheddar: 28
    butter: 5
    salt: 0.5
  yieldGrams: 150
  portions: { serving: 150 }
  art: friedEgg
  popularity: 58
- id: omelette-ham
  name: { en: Ham and cheese omelette, ru: Омлет с ветчиной и сыром }
  aliases: { en: [ham omelet, denver omelet, western omelet], ru: [] }
  ingredients:
    egg-raw: 100
    milk-2-5: 30
    ham: 40
    cheddar: 20
    butter: 5
  yieldGrams: 180
  portions: { serving: 180 }
  art: friedEgg
  popularity: 46
- id: omelette-vegetable
  name: { en: Vegetable omelette, ru: Омлет с овощами }
  aliases: { en: [veggie omelet], ru: [омлет с помидорами] }
  ingredients:
    egg-raw: 100
    milk-2-5: 30
    tomato: 50
    bell-pepper: 35
    onion: 15
    sunflower-oil: 5
    salt: 1
  yieldGrams: 205
  portions: { serving: 205 }
  art: friedEgg
  popularity: 48
- id: omelette-mushroom
  name: { en: Mushroom omelette, ru: Омлет с грибами }
  aliases: { en: [], ru: [] }
  ingredients:
    egg-raw: 100
    milk-2-5: 30
    mushrooms: 70
    butter: 8
    salt: 1
  yieldGrams: 170
  portions: { serving: 170 }
  art: friedEgg
  popularity: 30
- id: omelette-egg-white
  name: { en: Egg white omelette, ru: Омлет белковый }
  aliases: { en: [], ru: [] }
  ingredients:
    egg-white-raw: 130
    milk-1: 30
    olive-oil: 3
    salt: 1
  yieldGrams: 150
  portions: { serving: 150 }
  art: friedEgg
  popularity: 34
- id: eggs-tomatoes
  name: { en: Fried eggs with tomatoes, ru: Яичница с помидорами }
  aliases: { en: [], ru: [] }
  ingredients:
    egg-raw: 100
    tomato: 100
    sunflower-oil: 7
    salt: 1
  yieldGrams: 170
  portions: { serving: 170 }
  art: friedEgg
  popularity: 46
- id: eggs-bacon
  name: { en: Bacon and eggs, ru: Яичница с беконом }
  aliases: { en: [], ru: [] }
  ingredients: { egg-fried: 92, bacon: 23 }
  yieldGrams: 115
  portions: { serving: 115 }
  art: friedEgg
  popularity: 52
- id: eggs-sausage
  name: { en: Fried eggs with sausage, ru: Яичница с колбасой }
  aliases: { en: [], ru: [яичница с сосисками] }
  ingredients:
    egg-raw: 100
    sausage-doktorskaya: 50
    sunflower-oil: 5
    salt: 0.5
  yieldGrams: 140
  portions: { serving: 140 }
  art: friedEgg
  popularity: 44
- id: shakshuka
  name: { en: Shakshuka, ru: Шакшука }
  aliases: { en: [shakshouka], ru: [] }
  ingredients:
    egg-raw: 100
    tomatoes-canned: 180
    bell-pepper: 60
    onion: 40
    olive-oil: 10
    garlic: 3
    cumin: 1
    salt: 1
  yieldGrams: 315
  portions: { serving: 315 }
  art: friedEgg
  popularity: 36
- id: frittata
  name: { en: Frittata, ru: Фриттата }
  aliases: { en: [], ru: [] }
  ingredients:
    egg-raw: 400
    spinach: 100
    bell-pepper: 120
    onion: 80
    feta: 80
    milk-whole: 60
    olive-oil: 20
    salt: 3
  yieldGrams: 740
  portions: { slice: 130 }
  art: friedEgg
  popularity: 26
- id: spanish-omelette
  name: { en: Spanish omelette, ru: Тортилья испанская }
  aliases: { en: [potato omelette], ru: [] }
  ingredients:
    egg-raw: 300
    potato-raw: 500
    onion: 120
    olive-oil: 60
    salt: 6
  yieldGrams: 790
  portions: { slice: 130 }
  art: friedEgg
  popularity: 18
- id: eggs-benedict
  name: { en: Eggs Benedict, ru: Яйца бенедикт }
  aliases: { en: [], ru: [] }
  ingredients:
    egg-poached: 100
    english-muffin: 57
    back-bacon: 40
    hollandaise-sauce: 50
  yieldGrams: 247
  portions: { serving: 247 }
  art: friedEgg
  popularity: 26
- id: english-breakfast
  name: { en: Full English breakfast, ru: Английский завтрак }
  aliases:
    {
      en:
        [
          fry-up,
          full english,
          full irish,
          full irish breakfast,
          full scottish,
          full scottish breakfast,
          ulster fry,
          cooked breakfast,
          big breakfast,
          all day breakfast,
          big brekkie,
          grand slam breakfast,
        ],
      ru: [],
    }
  ingredients:
    egg-fried: 92
    sausage-pork: 96
    back-bacon: 42
    baked-beans: 120
    tomatoes-cooked: 60
    mushrooms-boiled: 50
    white-toast: 28
    butter: 7
  yieldGrams: 495
  portions: { serving: 495 }
  art: friedEgg
  popularity: 30
- id: deviled-eggs
  name: { en: Deviled eggs, ru: Яйца фаршированные }
  aliases: { en: [stuffed eggs], ru: [] }
  ingredients:
    egg-boiled: 300
    mayonnaise: 50
    mustard: 6
    salt: 1
  yieldGrams: 357
  portions: { piece: 30 }
  art: egg
  popularity: 20
- id: oat-pancake
  name: { en: Oat pancake, ru: Овсяноблин }
  aliases: { en: [], ru: [] }
  ingredients:
    oats-dry: 30
    egg-raw: 50
    milk-2-5: 35
    sunflower-oil: 2
    salt: 0.5
  yieldGrams: 105
  portions: { piece: 105 }
  art: pancakes
  popularity: 42
- id: syrniki
  name: { en: Syrniki, ru: Сырники }
  aliases: { en: [cottage cheese pancakes, curd fritters], ru: [творожники, сырнички] }
  ingredients:
    tvorog-5: 500
    egg-raw: 50
    wheat-flour: 70
    sugar: 35
    sunflower-oil: 30
    salt: 2
  yieldGrams: 630
  portions: { piece: 60, serving: 180 }
  art: pancakes
  popularity: 80
- id: syrniki-baked
  name: { en: 'Syrniki, baked', ru: Сырники запечённые }
  aliases: { en: [], ru: [сырники в духовке] }
  ingredients:
    tvorog-5: 500
    egg-raw: 50
    semolina-dry: 45
    sugar: 25
    salt: 2
  yieldGrams: 560
  portions: { piece: 60, serving: 180 }
  art: pancakes
  popularity: 42
- id: tvorog-bake
  name: { en: Tvorog bake, ru: Запеканка творожная }
  aliases:
    {
      en: [zapekanka, cottage cheese casserole],
      ru: [запеканка, запеканка с яблоками, творожная запеканка с яблоками, запеканка с ягодами],
    }
  ingredients:
    tvorog-5: 500
    egg-raw: 100
    semolina-dry: 50
    sugar: 60
    smetana-15: 60
    raisins: 40
    butter: 8
  yieldGrams: 740
  portions: { serving: 150, slice: 100 }
  art: pie
  popularity: 66
- id: tvorog-smetana
  name: { en: Tvorog with sour cream, ru: Творог со сметаной }
  aliases: { en: [], ru: [] }
  ingredients: { tvorog-5: 150, smetana-15: 30 }
  yieldGrams: 180
  portions: { serving: 180 }
  art: bowl
  popularity: 56
- id: tvorog-berries
  name: { en: Tvorog with berries, ru: Творог с ягодами }
  aliases: { en: [], ru: [] }
  ingredients: { tvorog-5: 150, mixed-berries: 60 }
  yieldGrams: 210
  portions: { serving: 210 }
  art: bowl
  popularity: 40
- id: tvorog-honey
  name: { en: Tvorog with honey, ru: Творог с мёдом }
  aliases: { en: [], ru: [] }
  ingredients: { tvorog-5: 150, honey: 20 }
  yieldGrams: 170
  portions: { serving: 170 }
  art: bowl
  popularity: 34
- id: blini
  name: { en: Blini, ru: Блины }
  aliases:
    {
      en: [crepe, thin pancakes],
      ru:
        [
          блин,
          блинчик,
          блины на молоке,
          блины на кефире,
          блины дрожжевые,
          блины на сыворотке,
          блины гречневые,
          блины ржаные,
        ],
    }
  ingredients:
    milk-2-5: 600
    egg-raw: 150
    wheat-flour: 250
    sugar: 30
    sunflower-oil: 35
    butter: 20
    salt: 3
  yieldGrams: 870
  portions: { piece: 50, serving: 150 }
  art: pancakes
  popularity: 80
- id: blini-meat
  name: { en: Blini with meat, ru: Блины с мясом }
  aliases: { en: [], ru: [блинчики с мясом, фаршированные блины, блины с фаршем] }
  ingredients:
    blini: 500
    beef-ground-cooked: 300
    onion-fried: 80
    butter: 15
    salt: 3
  yieldGrams: 880
  portions: { piece: 90 }
  art: pancakes
  popularity: 50
- id: blini-tvorog
  name: { en: Blini with tvorog, ru: Блины с творогом }
  aliases: { en: [cheese blintzes], ru: [блинчики с творогом, налистники, налистники с творогом] }
  ingredients:
    blini: 500
    tvorog-5: 350
    smetana-15: 40
    sugar: 35
  yieldGrams: 925
  portions: { piece: 90 }
  art: pancakes
  popularity: 50
- id: blini-ham-cheese
  name: { en: Blini with ham and cheese, ru: Блины с ветчиной и сыром }
  aliases: { en: [savory crepe], ru: [блины с ветчиной] }
  ingredients: { blini: 50, ham: 30, cheese-russian: 20 }
  yieldGrams: 100
  portions: { piece: 100 }
  art: pancakes
  popularity: 36
- id: blini-jam
  name: { en: Blini with jam, ru: Блины с вареньем }
  aliases: { en: [], ru: [блины с джемом, блинчики с джемом, блинчики с вареньем] }
  ingredients: { blini: 50, jam: 15 }
  yieldGrams: 65
  portions: { piece: 65 }
  art: pancakes
  popularity: 28
- id: blini-condensed-milk
  name: { en: Blini with condensed milk, ru: Блины со сгущёнкой }
  aliases: { en: [], ru: [] }
  ingredients: { blini: 50, milk-condensed: 15 }
  yieldGrams: 65
  portions: { piece: 65 }
  art: pancakes
  popularity: 30
- id: blini-smetana
  name: { en: Blini with sour cream, ru: Блины со сметаной }
  aliases: { en: [], ru: [] }
  ingredients: { blini: 50, smetana-15: 15 }
  yieldGrams: 65
  portions: { piece: 65 }
  art: pancakes
  popularity: 32
- id: blini-salmon
  name: { en: Blini with salmon, ru: Блины с сёмгой }
  aliases: { en: [], ru: [блины с лососем, блины с красной рыбой, блины с форелью] }
  ingredients: { blini: 50, salmon-salted: 25, curd-cheese-spread: 15 }
  yieldGrams: 90
  portions: { piece: 90 }
  art: pancakes
  popularity: 22
- id: oladyi
  name: { en: Oladyi, ru: Оладьи }
  aliases: { en: [kefir pancakes], ru: [оладушки, оладья, оладьи на кефире] }
  ingredients:
    kefir-2-5: 500
    wheat-flour: 320
    egg-raw: 50
    sugar: 40
    sunflower-oil: 55
    baking-soda: 4
    salt: 3
  yieldGrams: 860
  portions: { piece: 40, serving: 160 }
  art: pancakes
  popularity: 62
- id: pancakes
  name: { en: Pancakes, ru: Панкейки }
  aliases:
    {
      en: [american pancakes, hotcakes, buttermilk pancakes, short stack, silver dollar pancakes, dutch baby],
      ru: [],
    }
  ingredients:
    wheat-flour: 200
    milk-whole: 300
    egg-raw: 50
    sugar: 25
    butter: 40
    baking-powder: 10
    salt: 3
  yieldGrams: 550
  portions: { piece: 50, serving: 150 }
  art: pancakes
  popularity: 74
- id: pancakes-syrup
  name: { en: Pancakes with maple syrup, ru: Панкейки с кленовым сиропом }
  aliases: { en: [], ru: [] }
  ingredients: { pancakes: 150, maple-syrup: 40, butter: 7 }
  yieldGrams: 197
  portions: { serving: 197 }
  art: pancakes
  popularity: 34
- id: pancakes-banana
  name: { en: Banana pancakes, ru: Оладьи банановые }
  aliases: { en: [], ru: [] }
  ingredients:
    banana: 120
    egg-raw: 100
    oats-dry: 40
    sunflower-oil: 5
  yieldGrams: 230
  portions: { piece: 40, serving: 160 }
  art: pancakes
  popularity: 30
- id: pancakes-protein
  name: { en: Protein pancakes, ru: Панкейки протеиновые }
  aliases: { en: [kodiak cakes, kodiak pancakes], ru: [] }
  ingredients:
    whey-protein: 30
    oats-dry: 40
    egg-raw: 50
    banana: 60
    milk-2: 70
    baking-powder: 3
    sunflower-oil: 3
  yieldGrams: 225
  portions: { piece: 50, serving: 150 }
  art: pancakes
  popularity: 28
- id: french-toast
  name: { en: French toast, ru: Гренки с яйцом }
  aliases:
    {
      en: [eggy bread],
      ru:
        [
          гренки,
          французский тост,
          сладкие гренки,
          гренки из батона,
          гренки с молоком,
          гренки с яйцом и молоком,
        ],
    }
  ingredients:
    white-bread: 120
    egg-raw: 75
    milk-whole: 80
    sugar: 10
    butter: 14
  yieldGrams: 270
  portions: { slice: 65 }
  art: bread
  popularity: 48
- id: avocado-toast
  name: { en: Avocado toast, ru: Тост с авокадо }
  aliases: { en: [smashed avo, smashed avocado on toast], ru: [бутерброд с авокадо] }
  ingredients:
    whole-wheat-toast: 35
    avocado: 65
    lemon-juice: 3
    salt: 0.5
  yieldGrams: 104
  portions: { piece: 104 }
  art: avocado
  popularity: 60
- id: avocado-toast-egg
  name: { en: Avocado toast with egg, ru: Тост с авокадо и яйцом }
  aliases: { en: [], ru: [] }
  ingredients:
    whole-wheat-toast: 35
    avocado: 55
    egg-poached: 50
    salt: 0.5
  yieldGrams: 140
  portions: { piece: 140 }
  art: avocado
  popularity: 42
- id: beans-on-toast
  name: { en: Beans on toast, ru: Тост с фасолью }
  aliases: { en: [], ru: [] }
  ingredients: { white-toast: 56, baked-beans: 200, butter: 8 }
  yieldGrams: 264
  portions: { serving: 264 }
  art: bread
  popularity: 32
- id: yogurt-granola
  name: { en: Yogurt with granola, ru: Йогурт с гранолой }
  aliases: { en: [yogurt parfait, yogurt bowl, granola pot], ru: [парфе] }
  ingredients: { yogurt-greek: 170, granola: 35, mixed-berries: 60 }
  yieldGrams: 265
  portions: { serving: 265 }
  art: bowl
  popularity: 46
- id: cereal-milk
  name: { en: Cereal with milk, ru: Хлопья с молоком }
  aliases: { en: [bowl of cereal], ru: [] }
  ingredients: { corn-flakes: 35, milk-2: 180 }
  yieldGrams: 215
  portions: { bowl: 215 }
  art: bowl
  popularity: 54
- id: muesli-milk
  name: { en: Muesli with milk, ru: Мюсли с молоком }
  aliases: { en: [], ru: [] }
  ingredients: { muesli: 55, milk-2-5: 170 }
  yieldGrams: 225
  portions: { bowl: 225 }
  art: bowl
  popularity: 34
- id: smoothie-bowl
  name: { en: Smoothie bowl, ru: Смузи-боул }
  aliases: { en: [], ru: [] }
  ingredients:
    banana: 120
    mixed-berries-frozen: 130
    almond-milk: 70
    granola: 30
    chia-seeds: 6
  yieldGrams: 356
  portions: { bowl: 356 }
  art: bowl
  popularity: 24
