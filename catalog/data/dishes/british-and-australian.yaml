- id: honeycomb-chocolate-bar
  name: { en: Honeycomb chocolate bar, ru: Батончик с воздушной карамелью }
  aliases: { en: [crunchie, crunchie bar, violet crumble], ru: [] }
  ingredients: { chocolate-milk: 24, sugar: 10, corn-syrup: 6 }
  yieldGrams: 40
  portions: { piece: 40 }
  art: chocolate
  popularity: 24
- id: fruit-and-nut-chocolate
  name: { en: Fruit and nut chocolate, ru: Шоколад с изюмом и орехами }
  aliases:
    { en: [fruit and nut bar, cadbury fruit and nut, dairy milk fruit and nut], ru: [шоколад с изюмом] }
  ingredients: { chocolate-milk: 78, raisins: 15, almonds: 7 }
  yieldGrams: 100
  portions: { serving: 25, piece: 5, pack: 49 }
  art: chocolate
  popularity: 24
- id: anzac-biscuit
  name: { en: Anzac biscuit, ru: 'Овсяно-кокосовое печенье «Анзак»' }
  aliases: { en: [anzac cookie], ru: [] }
  ingredients:
    { oats-dry: 90, wheat-flour: 150, sugar: 160, desiccated-coconut: 70, butter: 125, corn-syrup: 40 }
  yieldGrams: 585
  portions: { piece: 22 }
  art: cookie
  popularity: 12
- id: rocky-road
  name: { en: Rocky road, ru: 'Шоколадный десерт «Роки роуд»' }
  aliases: { en: [rocky road bar, chocolate tiffin, fridge cake, hedgehog slice], ru: [] }
  ingredients:
    { chocolate-milk: 200, butter: 90, corn-syrup: 40, graham-cracker: 150, marshmallows: 70, raisins: 50 }
  yieldGrams: 600
  portions: { piece: 60 }
  art: chocolate
  popularity: 16
- id: lamington
  name: { en: Lamington, ru: Ламингтон (бисквит в шоколаде и кокосе) }
  ingredients:
    { cake-sponge: 38, powdered-sugar: 14, cocoa-powder: 2, butter: 2, milk-whole: 5, desiccated-coconut: 9 }
  yieldGrams: 70
  portions: { piece: 70 }
  art: cake
  popularity: 16
- id: scone-with-jam-and-cream
  name: { en: Scone with jam and cream, ru: Скон с джемом и сливками }
  aliases: { en: [cream tea, devonshire tea], ru: [] }
  ingredients: { scone: 60, jam: 20, clotted-cream: 28 }
  yieldGrams: 108
  portions: { piece: 108 }
  art: bread
  popularity: 18
- id: protein-pudding
  name: { en: Protein pudding, ru: Протеиновый пудинг }
  aliases: { en: [protein mousse], ru: [] }
  ingredients: { milk-skim: 175, casein-powder: 18, cornstarch: 7, cocoa-powder: 3 }
  yieldGrams: 200
  portions: { serving: 200, pack: 200 }
  art: custard
  popularity: 26
- id: spreadable-butter
  name: { en: Spreadable butter, ru: Мягкое сливочное масло с растительным }
  aliases: { en: [lurpak, lurpak spreadable, anchor spreadable, buttery spread], ru: [] }
  ingredients: { butter-salted: 64, canola-oil: 26, water: 10 }
  yieldGrams: 100
  portions: { serving: 10, teaspoon: 5, spoon: 14 }
  art: butter
  popularity: 26
- id: garlic-butter
  name: { en: Garlic butter, ru: Чесночное масло }
  aliases: { en: [herb butter], ru: [] }
  ingredients: { butter-salted: 90, garlic: 8, parsley: 2 }
  yieldGrams: 100
  portions: { serving: 10, teaspoon: 5, spoon: 14 }
  art: butter
  popularity: 16
- id: dough-balls
  name: { en: Dough balls, ru: Шарики из теста с чесночным маслом }
  aliases: { en: [garlic dough balls], ru: [] }
  ingredients: { pizza-dough: 115, butter: 15, garlic: 2 }
  yieldGrams: 120
  portions: { serving: 120, piece: 15 }
  art: bread
  popularity: 14
- id: garlic-naan
  name: { en: Garlic naan, ru: Наан с чесноком и маслом }
  aliases: { en: [butter naan, garlic naan bread, kulcha, garlic and coriander naan], ru: [] }
  ingredients: { naan: 100, butter: 8, garlic: 3 }
  yieldGrams: 111
  portions: { piece: 111 }
  art: flatbread
  popularity: 28
- id: stuffed-naan
  name: { en: Stuffed naan, ru: Наан с начинкой }
  aliases: { en: [keema naan, cheese naan], ru: [] }
  ingredients: { naan: 110, beef-ground-cooked: 20, cheddar: 15, butter: 5 }
  yieldGrams: 150
  portions: { piece: 150 }
  art: flatbread
  popularity: 12
- id: shandy
  name: { en: Shandy, ru: Шенди (пиво с лимонадом) }
  aliases: { en: [lager shandy, bitter shandy, radler, beer shandy], ru: [] }
  ingredients: { beer: 284, lemon-lime-soda: 284 }
  yieldGrams: 568
  portions: { glass: 568, can: 330, bottle: 330 }
  art: beer
  popularity: 16
  liquid: true
- id: fruit-cider
  name: { en: Fruit cider, ru: Фруктовый сидр }
  aliases:
    {
      en:
        [
          kopparberg,
          rekorderlig,
          strongbow dark fruit,
          dark fruits cider,
          old mout,
          berry cider,
          pear cider,
          perry,
        ],
      ru: [],
    }
  ingredients: { cider: 470, sugar: 15, apple-juice: 15 }
  yieldGrams: 500
  portions: { bottle: 500, can: 330, glass: 568 }
  art: beer
  popularity: 20
  liquid: true
- id: pimms-and-lemonade
  name: { en: Pimm's and lemonade, ru: Пиммс с лимонадом }
  aliases: { en: [pimm's, pimm's cup], ru: [] }
  ingredients: { gin: 28, sugar: 8, water: 14, lemon-lime-soda: 150, orange: 20 }
  yieldGrams: 220
  portions: { glass: 250 }
  art: cocktail
  popularity: 14
  liquid: true
- id: ginger-shot
  name: { en: Ginger shot, ru: Имбирный шот }
  aliases: { en: [turmeric shot, wellness shot], ru: [] }
  ingredients: { apple-juice: 42, ginger: 12, lemon-juice: 6 }
  yieldGrams: 60
  portions: { shot: 60, bottle: 60 }
  art: juice
  popularity: 14
  liquid: true
- id: babyccino
  name: { en: Babyccino, ru: Бебичино }
  aliases: { en: [babycino], ru: [] }
  ingredients: { milk-whole: 60, cocoa-mix: 1 }
  yieldGrams: 61
  portions: { cup: 60 }
  art: milk
  popularity: 10
  liquid: true
- id: falooda
  name: { en: Falooda, ru: Фалуда }
  aliases: { en: [faluda], ru: [] }
  ingredients:
    { milk-whole: 200, fruit-syrup: 30, vermicelli-cooked: 30, chia-seeds: 4, ice-cream-vanilla: 60 }
  yieldGrams: 324
  portions: { glass: 324 }
  art: milk
  popularity: 10
  liquid: true
- id: peppercorn-sauce
  name: { en: Peppercorn sauce, ru: Перечный соус }
  aliases: { en: [diane sauce, mushroom sauce], ru: [] }
  ingredients: { cream-heavy: 100, beef-stock: 100, butter: 12, shallot: 25, black-pepper: 4 }
  yieldGrams: 200
  portions: { serving: 50, spoon: 16 }
  art: jar
  popularity: 16
- id: chips-and-gravy
  name: { en: Chips and gravy, ru: Картофель фри с подливой }
  aliases: { en: [chips with gravy, chips and curry sauce, curry chips], ru: [] }
  ingredients: { chip-shop-chips: 250, gravy: 120 }
  yieldGrams: 370
  portions: { serving: 370 }
  art: fries
  popularity: 16
- id: halloumi-fries
  name: { en: Halloumi fries, ru: Палочки из халлуми во фритюре }
  aliases: { en: [halloumi sticks], ru: [] }
  ingredients: { halloumi: 225, wheat-flour: 25, canola-oil: 20 }
  yieldGrams: 245
  portions: { serving: 130 }
  art: fries
  popularity: 14
- id: jacket-potato-with-beans
  name: { en: Jacket potato with beans, ru: Печёный картофель с фасолью }
  aliases: { en: [jacket potato and beans, baked potato with beans], ru: [] }
  ingredients: { potato-baked: 250, baked-beans: 200, butter: 7 }
  yieldGrams: 457
  portions: { piece: 457 }
  art: potato
  popularity: 26
- id: jacket-potato-with-tuna
  name: { en: Jacket potato with tuna, ru: Печёный картофель с тунцом }
  aliases: { en: [jacket potato with tuna mayo, tuna jacket potato, baked potato with tuna], ru: [] }
  ingredients: { potato-baked: 250, tuna-canned: 90, mayonnaise: 22, butter: 5 }
  yieldGrams: 367
  portions: { piece: 367 }
  art: potato
  popularity: 24
- id: colcannon
  name: { en: Colcannon, ru: Колканнон (пюре с капустой) }
  aliases: { en: [champ potatoes, champ mash], ru: [] }
  ingredients: { potato-boiled: 700, cabbage-boiled: 200, butter: 55, milk-whole: 100 }
  yieldGrams: 1055
  portions: { serving: 220 }
  art: potato
  popularity: 12
- id: bubble-and-squeak
  name: { en: Bubble and squeak, ru: Жареное пюре с капустой }
  ingredients: { potato-boiled: 450, cabbage-boiled: 250, butter: 20, canola-oil: 20 }
  yieldGrams: 680
  portions: { serving: 180 }
  art: potato
  popularity: 12
- id: roast-parsnips
  name: { en: Roast parsnips, ru: Запечённый пастернак }
  aliases: { en: [honey roast parsnips], ru: [] }
  ingredients: { parsnip: 500, canola-oil: 25, honey: 15 }
  yieldGrams: 400
  portions: { serving: 90, piece: 30 }
  art: carrot
  popularity: 16
- id: vegan-sausage-roll
  name: { en: Vegan sausage roll, ru: Веганская сосиска в слоёном тесте }
  aliases: { en: [vegetarian sausage roll, greggs vegan sausage roll], ru: [] }
  ingredients: { puff-pastry-dough: 40, vegetarian-sausage: 40, water: 20 }
  yieldGrams: 100
  portions: { piece: 100 }
  art: pie
  popularity: 16
- id: vegetable-puff
  name: { en: Vegetable puff, ru: Слойка с овощами }
  aliases: { en: [veg puff, egg puff, paneer puff, aloo puff], ru: [] }
  ingredients: { puff-pastry-dough: 45, potato-bhaji: 50 }
  yieldGrams: 88
  portions: { piece: 88 }
  art: pie
  popularity: 16
- id: sausage-bap
  name: { en: Sausage bap, ru: Булочка с жареными колбасками }
  aliases: { en: [sausage butty, sausage barm, sausage cob], ru: [] }
  ingredients: { bread-roll: 60, sausage-pork: 90, butter: 6, ketchup: 10 }
  yieldGrams: 166
  portions: { piece: 166 }
  art: sandwich
  popularity: 24
- id: sausage-in-bread
  name: { en: Sausage in bread, ru: Колбаска в ломте хлеба }
  aliases: { en: [sausage sizzle, bunnings snag, bunnings sausage, snag in bread], ru: [] }
  ingredients: { white-bread: 35, sausage-beef: 65, onion-fried: 15, ketchup: 12 }
  yieldGrams: 127
  portions: { piece: 127 }
  art: hotDog
  popularity: 14
- id: fried-egg-roll
  name: { en: Fried egg roll, ru: Булочка с яичницей }
  aliases: { en: [egg bap, egg butty, fried egg sandwich, egg and cheese sandwich], ru: [] }
  ingredients: { bread-roll: 60, egg-fried: 70, butter: 6 }
  yieldGrams: 136
  portions: { piece: 136 }
  art: sandwich
  popularity: 20
- id: bacon-and-egg-roll
  name: { en: Bacon and egg roll, ru: Булочка с беконом и яйцом }
  aliases:
    {
      en:
        [
          bacon and egg sandwich,
          bacon and egg bap,
          bacon egg and cheese,
          bacon egg and cheese sandwich,
          egg and bacon roll,
          sausage and egg sandwich,
          sausage egg and cheese,
          brekkie roll,
        ],
      ru: [],
    }
  ingredients: { bread-roll: 65, egg-fried: 50, bacon: 28, american-cheese: 15, butter: 5 }
  yieldGrams: 163
  portions: { piece: 163 }
  art: sandwich
  popularity: 28
- id: breakfast-roll
  name: { en: Breakfast roll, ru: 'Багет с беконом, колбасками и яйцом' }
  aliases: { en: [breakfast baguette, breakfast bap], ru: [] }
  ingredients: { baguette: 110, sausage-pork: 70, back-bacon: 45, egg-fried: 46, butter: 10 }
  yieldGrams: 281
  portions: { piece: 281 }
  art: sandwich
  popularity: 16
- id: chicken-baguette
  name: { en: Chicken baguette, ru: Багет с курицей }
  aliases:
    {
      en:
        [
          chicken fillet roll,
          chicken roll,
          chicken salad baguette,
          chicken and bacon baguette,
          chicken caesar baguette,
        ],
      ru: [],
    }
  ingredients:
    { baguette: 115, chicken-schnitzel: 45, chicken-breast-cooked: 50, mayonnaise: 18, lettuce: 20 }
  yieldGrams: 248
  portions: { piece: 248 }
  art: baguette
  popularity: 24
- id: tuna-baguette
  name: { en: Tuna baguette, ru: Багет с тунцом }
  aliases: { en: [tuna mayo baguette, tuna and cucumber baguette, tuna crunch baguette], ru: [] }
  ingredients: { baguette: 110, tuna-canned: 75, mayonnaise: 22, cucumber: 25 }
  yieldGrams: 232
  portions: { piece: 232 }
  art: baguette
  popularity: 20
- id: chip-butty
  name: { en: Chip butty, ru: Сэндвич с картофелем фри }
  aliases: { en: [chip sandwich, chip barm, chip cob, chip bap], ru: [] }
  ingredients: { bread-roll: 65, chip-shop-chips: 140, butter: 10 }
  yieldGrams: 215
  portions: { piece: 215 }
  art: sandwich
  popularity: 14
- id: fish-finger-sandwich
  name: { en: Fish finger sandwich, ru: Сэндвич с рыбными палочками }
  aliases: { en: [fish finger butty], ru: [] }
  ingredients: { white-bread: 72, fish-sticks: 84, butter: 7, ketchup: 12 }
  yieldGrams: 175
  portions: { piece: 175 }
  art: sandwich
  popularity: 18
- id: prawn-mayonnaise-sandwich
  name: { en: Prawn mayonnaise sandwich, ru: Сэндвич с креветками }
  aliases: { en: [prawn sandwich, prawn cocktail sandwich, crab sandwich], ru: [] }
  ingredients: { whole-wheat-bread: 72, shrimp-cooked: 60, mayonnaise: 18 }
  yieldGrams: 150
  portions: { piece: 150 }
  art: sandwich
  popularity: 20
- id: chicken-and-bacon-sandwich
  name: { en: Chicken and bacon sandwich, ru: Сэндвич с курицей и беконом }
  aliases:
    { en: [chicken bacon ranch sandwich, chicken club sandwich, chicken and stuffing sandwich], ru: [] }
  ingredients: { multigrain-bread: 72, chicken-breast-cooked: 60, bacon: 18, mayonnaise: 20 }
  yieldGrams: 170
  portions: { piece: 170 }
  art: sandwich
  popularity: 24
- id: jam-sandwich
  name: { en: Jam sandwich, ru: Сэндвич с джемом }
  aliases: { en: [jelly sandwich, honey sandwich, marmalade sandwich], ru: [] }
  ingredients: { white-bread: 64, jam: 25, butter: 8 }
  yieldGrams: 97
  portions: { piece: 97 }
  art: sandwich
  popularity: 18
- id: ham-and-cheese-panini
  name: { en: Ham and cheese panini, ru: Панини с ветчиной и сыром }
  aliases: { en: [turkey panini, ham panini], ru: [] }
  ingredients: { ciabatta: 100, ham-lean: 50, cheddar: 40, olive-oil: 3 }
  yieldGrams: 193
  portions: { piece: 193 }
  art: sandwich
  popularity: 24
- id: chicken-panini
  name: { en: Chicken panini, ru: Панини с курицей }
  aliases: { en: [chicken pesto panini, chicken and mozzarella panini, chicken pesto sandwich], ru: [] }
  ingredients: { ciabatta: 100, chicken-breast-cooked: 65, mozzarella: 35, pesto: 15 }
  yieldGrams: 215
  portions: { piece: 215 }
  art: sandwich
  popularity: 20
- id: cheese-on-toast
  name: { en: Cheese on toast, ru: Тост с расплавленным сыром }
  aliases: { en: [welsh rarebit, cheese toast, cheesy toast], ru: [] }
  ingredients: { white-toast: 32, cheddar: 35, butter: 3 }
  yieldGrams: 70
  portions: { slice: 70 }
  art: bread
  popularity: 26
- id: yeast-extract-on-toast
  name: { en: Yeast extract on toast, ru: Тост с дрожжевой пастой }
  aliases:
    {
      en:
        [
          marmite on toast,
          marmite toast,
          vegemite toast,
          vegemite on toast,
          toast with vegemite,
          toast with marmite,
        ],
      ru: [],
    }
  ingredients: { white-toast: 32, butter: 6, yeast-extract-spread: 4 }
  yieldGrams: 42
  portions: { slice: 42 }
  art: bread
  popularity: 24
- id: halloumi-wrap
  name: { en: Halloumi wrap, ru: Ролл с халлуми }
  aliases: { en: [halloumi pitta, paneer wrap, paneer roll], ru: [] }
  ingredients: { flour-tortilla: 64, halloumi: 80, salad-greens: 25, tomato: 30, sweet-chili-sauce: 18 }
  yieldGrams: 217
  portions: { piece: 217 }
  art: burrito
  popularity: 16
- id: lamb-burger
  name: { en: Lamb burger, ru: Бургер с бараниной }
  ingredients: { burger-bun: 62, lamb-ground-raw: 130, tzatziki: 25, lettuce: 15, tomato: 20 }
  yieldGrams: 220
  portions: { piece: 220 }
  art: burger
  popularity: 12
- id: vegetarian-cooked-breakfast
  name: { en: Vegetarian cooked breakfast, ru: Вегетарианский английский завтрак }
  aliases: { en: [veggie breakfast, vegetarian breakfast, veggie fry up, vegan breakfast], ru: [] }
  ingredients:
    {
      vegetarian-sausage: 75,
      egg-fried: 46,
      baked-beans: 120,
      mushrooms-fried: 60,
      tomatoes-cooked: 60,
      hash-browns: 53,
      white-toast: 30,
    }
  yieldGrams: 444
  portions: { serving: 444 }
  art: friedEgg
  popularity: 14
- id: eggs-royale
  name: { en: Eggs royale, ru: Яйца пашот с лососем и голландским соусом }
  aliases: { en: [salmon eggs benedict], ru: [] }
  ingredients: { english-muffin: 57, egg-poached: 100, salmon-smoked: 55, hollandaise-sauce: 45 }
  yieldGrams: 257
  portions: { serving: 257 }
  art: friedEgg
  popularity: 14
- id: eggs-florentine
  name: { en: Eggs Florentine, ru: Яйца по-флорентийски }
  ingredients: { english-muffin: 57, egg-poached: 100, spinach-cooked: 70, hollandaise-sauce: 45 }
  yieldGrams: 272
  portions: { serving: 272 }
  art: friedEgg
  popularity: 12
- id: mince-and-potatoes
  name: { en: Mince and potatoes, ru: Тушёный фарш с картофелем }
  aliases: { en: [mince and tatties, mince and mash, savoury mince and mash], ru: [] }
  ingredients: { savoury-mince: 180, mashed-potatoes: 220 }
  yieldGrams: 400
  portions: { serving: 400 }
  art: stew
  popularity: 16
- id: hunters-chicken
  name: { en: Hunter's chicken, ru: Курица с беконом и сыром в соусе барбекю }
  ingredients: { chicken-breast-cooked: 140, back-bacon: 30, cheddar: 25, barbecue-sauce: 45 }
  yieldGrams: 240
  portions: { serving: 240 }
  art: poultry
  popularity: 16
- id: peri-peri-chicken
  name: { en: Peri-peri chicken, ru: Курица пири-пири }
  aliases: { en: [piri piri chicken, nando's chicken, nando's, portuguese chicken, charcoal chicken], ru: [] }
  ingredients: { chicken-roasted: 95, hot-sauce: 5 }
  yieldGrams: 100
  portions: { serving: 250, pack: 500 }
  art: poultry
  popularity: 22
- id: mixed-grill
  name: { en: Mixed grill, ru: Мясное ассорти на гриле }
  ingredients:
    { steak-sirloin: 90, lamb-chop: 65, sausage-pork: 48, ham-roasted: 70, chicken-breast-grilled: 80 }
  yieldGrams: 353
  portions: { serving: 353 }
  art: meatOnBone
  popularity: 14
- id: holiday-turkey-dinner
  name: { en: Holiday turkey dinner, ru: Праздничный обед с индейкой }
  aliases:
    { en: [christmas dinner, thanksgiving dinner, turkey dinner, xmas dinner, roast turkey dinner], ru: [] }
  ingredients:
    {
      turkey-roasted: 150,
      roast-potatoes: 180,
      bread-stuffing: 80,
      pigs-in-blankets: 45,
      brussels-sprouts-cooked: 70,
      carrot-boiled: 60,
      gravy: 90,
      cranberry-sauce: 30,
    }
  yieldGrams: 705
  portions: { serving: 705 }
  art: poultry
  popularity: 14
- id: pigs-in-blankets
  name: { en: Pigs in blankets, ru: Колбаски в беконе }
  aliases: { en: [bacon wrapped sausages, kilted sausages], ru: [] }
  ingredients: { sausage-pork: 17, bacon: 5 }
  yieldGrams: 22
  portions: { serving: 66, piece: 22 }
  art: bacon
  popularity: 16
- id: battered-sausage
  name: { en: Battered sausage, ru: Колбаска в кляре }
  aliases: { en: [dagwood dog, battered sav], ru: [] }
  ingredients: { sausage-pork: 80, wheat-flour: 18, canola-oil: 11, water: 11 }
  yieldGrams: 120
  portions: { piece: 120 }
  art: hotDog
  popularity: 14
- id: white-pudding
  name: { en: White pudding, ru: Белая колбаса с овсянкой }
  ingredients: { pork-ground-raw: 40, lard: 12, oats-dry: 24, onion: 8, water: 16 }
  yieldGrams: 100
  portions: { slice: 35 }
  art: hotDog
  popularity: 12
- id: spice-bag
  name: { en: Spice bag, ru: Курица с картофелем фри в специях }
  ingredients: { chip-shop-chips: 260, chicken-tenders: 150, onion-fried: 30, bell-pepper-sauteed: 30 }
  yieldGrams: 470
  portions: { serving: 470 }
  art: takeout
  popularity: 12
- id: doner-meat-and-chips
  name: { en: Doner meat and chips, ru: Мясо донер с картофелем фри }
  aliases: { en: [halal snack pack, hsp, kebab meat and chips, doner and chips], ru: [] }
  ingredients: { chip-shop-chips: 250, doner-kebab-meat: 150, cheddar: 25, garlic-sauce: 30 }
  yieldGrams: 455
  portions: { serving: 455 }
  art: takeout
  popularity: 14
- id: kedgeree
  name: { en: Kedgeree, ru: Кеджери (рис с копчёной рыбой) }
  ingredients:
    { white-rice-cooked: 600, haddock-smoked: 300, egg-boiled: 150, butter: 45, onion: 80, curry-powder: 8 }
  yieldGrams: 1150
  portions: { serving: 320 }
  art: rice
  popularity: 10
- id: cheese-and-crackers
  name: { en: Cheese and crackers, ru: Сыр с крекерами }
  aliases: { en: [cheese and biscuits, cheese board, cheeseboard, cheese plate, cheese platter], ru: [] }
  ingredients: { cheddar: 35, brie: 15, crackers: 24 }
  yieldGrams: 74
  portions: { serving: 74 }
  art: cheese
  popularity: 22
- id: ploughmans-lunch
  name: { en: Ploughman's lunch, ru: Обед пахаря }
  aliases: { en: [ploughman's], ru: [] }
  ingredients:
    {
      crusty-white-bread: 90,
      cheddar: 70,
      ham: 50,
      butter: 12,
      pickle-relish: 25,
      salad-greens: 30,
      apple: 70,
    }
  yieldGrams: 347
  portions: { serving: 347 }
  art: cheese
  popularity: 12
- id: mezze-platter
  name: { en: Mezze platter, ru: Тарелка мезе }
  aliases: { en: [mezze, meze], ru: [] }
  ingredients: { hummus: 60, baba-ganoush: 50, falafel: 60, pita: 60, tabbouleh: 60, green-olives: 20 }
  yieldGrams: 310
  portions: { serving: 310 }
  art: falafel
  popularity: 12
- id: halloumi-salad
  name: { en: Halloumi salad, ru: Салат с халлуми }
  ingredients: { halloumi: 80, salad-greens: 60, cherry-tomatoes: 70, cucumber: 60, vinaigrette-dressing: 18 }
  yieldGrams: 288
  portions: { serving: 288 }
  art: salad
  popularity: 18
- id: chicken-and-sweetcorn-soup
  name: { en: Chicken and sweetcorn soup, ru: Куриный суп с кукурузой }
  aliases: { en: [sweet corn soup, chicken corn soup], ru: [] }
  ingredients:
    { chicken-broth-packaged: 800, chicken-breast-cooked: 120, corn-canned: 250, egg-raw: 50, cornstarch: 25 }
  yieldGrams: 1200
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 16
- id: massaman-curry
  name: { en: Massaman curry, ru: Карри массаман }
  aliases: { en: [beef massaman, massaman, panang curry, penang curry, panang], ru: [] }
  ingredients:
    {
      beef-stewing-raw: 450,
      coconut-milk-canned: 400,
      potato-raw: 250,
      curry-paste: 70,
      peanuts: 40,
      brown-sugar: 20,
      canola-oil: 15,
      water: 100,
    }
  yieldGrams: 1150
  portions: { serving: 320, cup: 235 }
  art: curry
  popularity: 18
- id: gobi-manchurian
  name: { en: Gobi Manchurian, ru: Цветная капуста по-маньчжурски }
  aliases: { en: [veg manchurian, manchurian], ru: [] }
  ingredients:
    {
      cauliflower-raw: 400,
      wheat-flour: 50,
      cornstarch: 40,
      canola-oil: 55,
      onion: 80,
      ketchup: 50,
      soy-sauce: 25,
    }
  yieldGrams: 600
  portions: { serving: 200 }
  art: takeout
  popularity: 16
- id: chilli-chicken-indo-chinese
  name: { en: 'Chilli chicken, Indo-Chinese', ru: Курица чили по-индокитайски }
  aliases: { en: [chicken manchurian, dragon chicken, chicken lollipop, chilli chicken], ru: [] }
  ingredients:
    {
      chicken-thigh-raw: 450,
      cornstarch: 45,
      canola-oil: 50,
      onion: 100,
      green-bell-pepper: 100,
      soy-sauce: 30,
      ketchup: 35,
    }
  yieldGrams: 640
  portions: { serving: 200 }
  art: takeout
  popularity: 16
- id: chilli-paneer
  name: { en: Chilli paneer, ru: Панир чили }
  aliases: { en: [paneer manchurian], ru: [] }
  ingredients:
    {
      paneer: 250,
      cornstarch: 30,
      canola-oil: 35,
      onion: 100,
      green-bell-pepper: 100,
      soy-sauce: 20,
      ketchup: 30,
    }
  yieldGrams: 510
  portions: { serving: 200 }
  art: takeout
  popularity: 14
- id: vegetarian-thali
  name: { en: Vegetarian thali, ru: Вегетарианское тхали }
  aliases: { en: [thali, veg thali, south indian meals, gujarati thali], ru: [] }
  ingredients:
    { chapati: 86, white-rice-cooked: 150, dal: 150, sabzi: 110, paneer-curry: 90, yogurt-plain: 70 }
  yieldGrams: 656
  portions: { serving: 656 }
  art: curry
  popularity: 18
- id: dabeli
  name: { en: Dabeli, ru: Дабели (булочка с пряным картофелем) }
  ingredients: { bread-roll: 43, potato-bhaji: 55, peanuts: 8, tamarind-chutney: 12, butter: 6, sev: 5 }
  yieldGrams: 129
  portions: { piece: 129 }
  art: burger
  popularity: 10
- id: bread-pakora
  name: { en: Bread pakora, ru: Хлеб с картофелем в нутовом кляре }
  aliases: { en: [bread pakoda], ru: [] }
  ingredients: { white-bread: 32, potato-bhaji: 35, chickpea-flour: 18, canola-oil: 13, water: 12 }
  yieldGrams: 110
  portions: { piece: 110 }
  art: sandwich
  popularity: 12
- id: crispy-chilli-beef
  name: { en: Crispy chilli beef, ru: Хрустящая говядина с чили }
  aliases: { en: [crispy shredded beef, crispy beef, beijing beef, ginger beef], ru: [] }
  ingredients:
    {
      beef-lean-raw: 350,
      cornstarch: 60,
      canola-oil: 65,
      sweet-chili-sauce: 80,
      sugar: 25,
      soy-sauce: 30,
      bell-pepper: 100,
      onion: 60,
    }
  yieldGrams: 600
  portions: { serving: 250 }
  art: takeout
  popularity: 18
- id: salt-and-pepper-chicken
  name: { en: Salt and pepper chicken, ru: Жареная курица с солью и перцем }
  aliases: { en: [salt and chilli chicken], ru: [] }
  ingredients: { chicken-thigh-raw: 500, cornstarch: 60, canola-oil: 50, soy-sauce: 15, onion: 40 }
  yieldGrams: 490
  portions: { serving: 220 }
  art: takeout
  popularity: 18
- id: crispy-duck-pancakes
  name: { en: Crispy duck pancakes, ru: Утка по-пекински с блинчиками }
  aliases: { en: [duck pancakes, crispy aromatic duck, crispy duck, peking duck], ru: [] }
  ingredients: { duck-roasted: 28, flour-tortilla: 12, hoisin-sauce: 8, cucumber: 12 }
  yieldGrams: 60
  portions: { serving: 240, piece: 60 }
  art: poultry
  popularity: 16
- id: dim-sim
  name: { en: Dim sim, ru: Дим-сим (австралийский пельмень) }
  aliases: { en: [dimmie], ru: [] }
  ingredients: { wonton-wrappers: 14, pork-ground-raw: 24, cabbage: 14, wheat-flour: 4 }
  yieldGrams: 56
  portions: { piece: 56 }
  art: dumpling
  popularity: 10
- id: sausage-and-chips
  name: { en: Sausage and chips, ru: Колбаски с картофелем фри }
  ingredients: { sausage-pork: 96, chip-shop-chips: 220 }
  yieldGrams: 316
  portions: { serving: 316 }
  art: fries
  popularity: 22
- id: chicken-and-chips
  name: { en: Chicken and chips, ru: Курица с картофелем фри }
  aliases: { en: [chicken n chips], ru: [] }
  ingredients: { chicken-roasted: 170, chip-shop-chips: 220 }
  yieldGrams: 390
  portions: { serving: 390 }
  art: fries
  popularity: 22
- id: pie-and-chips
  name: { en: Pie and chips, ru: Мясной пирог с картофелем фри }
  ingredients: { beef-pie-individual: 175, chip-shop-chips: 220 }
  yieldGrams: 395
  portions: { serving: 395 }
  art: pie
  popularity: 16
- id: pie-and-mash
  name: { en: Pie and mash, ru: Мясной пирог с пюре }
  ingredients: { beef-pie-individual: 175, mashed-potatoes: 220, gravy: 70 }
  yieldGrams: 465
  portions: { serving: 465 }
  art: pie
  popularity: 16
- id: ham-egg-and-chips
  name: { en: 'Ham, egg and chips', ru: Ветчина с яичницей и картофелем фри }
  aliases: { en: [gammon egg and chips, gammon and chips], ru: [] }
  ingredients: { ham-roasted: 110, egg-fried: 70, chip-shop-chips: 200 }
  yieldGrams: 380
  portions: { serving: 380 }
  art: fries
  popularity: 16
- id: scampi-and-chips
  name: { en: Scampi and chips, ru: Скампи в панировке с картофелем фри }
  ingredients: { shrimp-fried: 150, chip-shop-chips: 220 }
  yieldGrams: 370
  portions: { serving: 370 }
  art: fries
  popularity: 16
- id: mussels-and-fries
  name: { en: Mussels and fries, ru: Мидии с картофелем фри }
  aliases: { en: [moules frites], ru: [] }
  ingredients: { mussels-mariniere: 250, french-fries: 150 }
  yieldGrams: 400
  portions: { serving: 400 }
  art: oyster
  popularity: 10
- id: battered-potato-slice
  name: { en: Battered potato slice, ru: Ломтик картофеля в кляре }
  aliases: { en: [potato scallop, potato fritter], ru: [] }
  ingredients: { potato-raw: 55, wheat-flour: 15, canola-oil: 10, water: 10 }
  yieldGrams: 80
  portions: { piece: 80 }
  art: potato
  popularity: 10
- id: zucchini-slice
  name: { en: Zucchini slice, ru: Запеканка из цукини с беконом }
  ingredients:
    {
      zucchini: 375,
      egg-raw: 250,
      self-raising-flour: 150,
      cheddar: 120,
      back-bacon: 120,
      onion: 110,
      canola-oil: 55,
    }
  yieldGrams: 1050
  portions: { slice: 110, piece: 110 }
  art: panDish
  popularity: 12
- id: corn-fritter
  name: { en: Corn fritter, ru: Кукурузная оладья }
  aliases: { en: [sweetcorn fritter], ru: [] }
  ingredients: { corn-canned: 300, self-raising-flour: 120, egg-raw: 100, milk-whole: 100, canola-oil: 35 }
  yieldGrams: 600
  portions: { piece: 55 }
  art: corn
  popularity: 12
- id: suet-dumpling
  name: { en: Suet dumpling, ru: Клёцка на говяжьем жире }
  aliases: { en: [herb dumpling], ru: [] }
  ingredients: { self-raising-flour: 100, beef-tallow: 45, water: 70 }
  yieldGrams: 250
  portions: { piece: 50 }
  art: dumpling
  popularity: 10
- id: halloumi-burger
  name: { en: Halloumi burger, ru: Бургер с халлуми }
  ingredients: { burger-bun: 62, halloumi: 90, mayonnaise: 12, lettuce: 15, tomato: 25 }
  yieldGrams: 204
  portions: { piece: 204 }
  art: burger
  popularity: 12
- id: finger-sandwich
  name: { en: Finger sandwich, ru: Маленький сэндвич без корки }
  aliases: { en: [tea sandwich], ru: [] }
  ingredients: { white-bread: 18, egg-salad: 14, butter: 2 }
  yieldGrams: 34
  portions: { piece: 34 }
  art: sandwich
  popularity: 10
- id: cheese-and-bacon-roll
  name: { en: Cheese and bacon roll, ru: Булочка с сыром и беконом }
  aliases: { en: [cheesymite scroll, cheese roll, cheese and bacon scroll, kolache], ru: [] }
  ingredients: { bread-roll: 65, cheddar: 18, back-bacon: 12 }
  yieldGrams: 95
  portions: { piece: 95 }
  art: bread
  popularity: 12
- id: bun-maska
  name: { en: Bun maska, ru: Булочка с маслом по-бомбейски }
  aliases: { en: [maska pav], ru: [] }
  ingredients: { bread-roll: 60, butter-salted: 15 }
  yieldGrams: 75
  portions: { piece: 75 }
  art: bread
  popularity: 10
- id: chole-bhature
  name: { en: Chole bhature, ru: Нут с жареными лепёшками (чоле бхатуре) }
  aliases: { en: [chana bhatura, chole bhatura], ru: [] }
  ingredients: { chana-masala: 220, bhatura: 140 }
  yieldGrams: 360
  portions: { serving: 360 }
  art: curry
  popularity: 18
- id: ham-salad
  name: { en: Ham salad, ru: Салат с ветчиной и зеленью }
  ingredients: { ham-lean: 70, garden-salad: 170, salad-cream: 15 }
  yieldGrams: 255
  portions: { serving: 255 }
  art: salad
  popularity: 12
- id: friand
  name: { en: Friand, ru: Миндальное пирожное фриан }
  ingredients: { almond-flour: 100, powdered-sugar: 200, wheat-flour: 70, butter: 170, egg-white-raw: 180 }
  yieldGrams: 660
  portions: { piece: 60 }
  art: cupcake
  popularity: 8
- id: lemon-posset
  name: { en: Lemon posset, ru: Лимонный поссет }
  ingredients: { cream-heavy: 300, sugar: 85, lemon-juice: 55 }
  yieldGrams: 420
  portions: { serving: 100 }
  art: custard
  popularity: 8
- id: beef-extract-drink
  name: { en: Beef extract drink, ru: Бульон из говяжьего экстракта }
  aliases: { en: [bovril, beef tea], ru: [] }
  ingredients: { stock-cube: 6, water: 244 }
  yieldGrams: 250
  portions: { cup: 250 }
  art: tea
  popularity: 8
  liquid: true
- id: ham-roll
  name: { en: Ham roll, ru: Булочка с ветчиной }
  aliases: { en: [ham bap, ham cob, ham and cheese roll], ru: [] }
  ingredients: { bread-roll: 60, ham-lean: 45, butter: 7 }
  yieldGrams: 112
  portions: { piece: 112 }
  art: sandwich
  popularity: 16
- id: brie-and-cranberry-sandwich
  name: { en: Brie and cranberry sandwich, ru: Сэндвич с бри и клюквенным соусом }
  aliases: { en: [brie sandwich, brie and bacon sandwich], ru: [] }
  ingredients: { multigrain-bread: 72, brie: 55, cranberry-sauce: 25, salad-greens: 10 }
  yieldGrams: 162
  portions: { piece: 162 }
  art: sandwich
  popularity: 10
- id: yeast-extract-sandwich
  name: { en: Yeast extract sandwich, ru: Сэндвич с дрожжевой пастой }
  aliases: { en: [vegemite sandwich, marmite sandwich], ru: [] }
  ingredients: { white-bread: 64, butter: 10, yeast-extract-spread: 5 }
  yieldGrams: 79
  portions: { piece: 79 }
  art: sandwich
  popularity: 12
- id: crisp-sandwich
  name: { en: Crisp sandwich, ru: Сэндвич с чипсами }
  aliases: { en: [crisp butty, tayto sandwich], ru: [] }
  ingredients: { white-bread: 72, butter: 10, potato-chips: 25 }
  yieldGrams: 107
  portions: { piece: 107 }
  art: sandwich
  popularity: 10
