- id: butter-tart
  name: { en: Butter tart, ru: Канадская тарталетка с масляной начинкой }
  ingredients: { shortcrust-dough: 26, brown-sugar: 16, corn-syrup: 8, butter: 6, egg-raw: 8, raisins: 5 }
  yieldGrams: 62
  portions: { piece: 62 }
  art: pie
  popularity: 12
- id: nanaimo-bar
  name: { en: Nanaimo bar, ru: 'Пирожное «Нанаймо»' }
  ingredients:
    {
      graham-cracker: 10,
      desiccated-coconut: 5,
      butter: 13,
      powdered-sugar: 19,
      cocoa-powder: 2,
      chocolate-dark-50: 8,
      milk-whole: 3,
    }
  yieldGrams: 60
  portions: { piece: 60 }
  art: chocolate
  popularity: 10
- id: smore
  name: { en: S'more, ru: Смор (крекер с шоколадом и маршмеллоу) }
  aliases: { en: [smores, smore], ru: [] }
  ingredients: { graham-cracker: 14, marshmallows: 7, chocolate-milk: 14 }
  yieldGrams: 35
  portions: { piece: 35 }
  art: cookie
  popularity: 14
- id: ice-cream-float
  name: { en: Ice cream float, ru: Газировка с мороженым }
  aliases: { en: [root beer float, coke float], ru: [] }
  ingredients: { root-beer: 300, ice-cream-vanilla: 100 }
  yieldGrams: 400
  portions: { glass: 400 }
  art: softDrink
  popularity: 10
  liquid: true
- id: affogato
  name: { en: Affogato, ru: Аффогато }
  ingredients: { ice-cream-vanilla: 70, espresso: 30 }
  yieldGrams: 100
  portions: { serving: 100 }
  art: coffee
  popularity: 12
- id: baked-oats
  name: { en: Baked oats, ru: Запечённая овсянка }
  aliases: { en: [baked oatmeal], ru: [] }
  ingredients: { oats-dry: 40, banana: 60, egg-raw: 50, milk-2: 60, honey: 7 }
  yieldGrams: 190
  portions: { serving: 190 }
  art: bowl
  popularity: 20
- id: protein-oats
  name: { en: Protein oats, ru: Овсянка с протеином }
  aliases: { en: [proats, protein porridge, protein oatmeal], ru: [] }
  ingredients: { oats-dry: 45, whey-protein: 30, milk-2: 120, water: 150 }
  yieldGrams: 310
  portions: { bowl: 310 }
  art: bowl
  popularity: 22
- id: hard-seltzer
  name: { en: Hard seltzer, ru: Хард-зельцер }
  aliases:
    {
      en:
        [
          white claw,
          whiteclaw,
          truly seltzer,
          truly hard seltzer,
          high noon seltzer,
          spiked seltzer,
          vodka seltzer,
        ],
      ru: [],
    }
  ingredients: { vodka: 40, sugar: 2, water-sparkling: 313 }
  yieldGrams: 355
  portions: { can: 355 }
  art: beer
  popularity: 26
  liquid: true
- id: negroni
  name: { en: Negroni, ru: Негрони }
  aliases: { en: [boulevardier], ru: [] }
  ingredients: { gin: 28, wine-dessert: 30, vodka: 17, sugar: 7, water: 18 }
  yieldGrams: 100
  portions: { glass: 100 }
  art: cocktail
  popularity: 18
  liquid: true
- id: cosmopolitan-cocktail
  name: { en: Cosmopolitan cocktail, ru: 'Коктейль «Космополитен»' }
  aliases: { en: [cosmopolitan, cosmo, lemon drop martini, french martini, appletini], ru: [космополитен] }
  ingredients: { vodka: 40, liqueur: 15, cranberry-juice: 30, lime-juice: 15, water: 15 }
  yieldGrams: 115
  portions: { glass: 115 }
  art: cocktail
  popularity: 18
  liquid: true
- id: espresso-martini
  name: { en: Espresso martini, ru: Эспрессо-мартини }
  ingredients: { vodka: 45, liqueur-coffee: 25, espresso: 30, sugar: 5, water: 15 }
  yieldGrams: 120
  portions: { glass: 120 }
  art: cocktail
  popularity: 22
  liquid: true
- id: passion-fruit-martini
  name: { en: Passion fruit martini, ru: Мартини с маракуйей }
  aliases: { en: [pornstar martini, porn star martini], ru: [] }
  ingredients:
    { vodka: 45, liqueur: 15, passion-fruit-juice: 30, sugar: 10, lime-juice: 10, wine-sparkling: 50 }
  yieldGrams: 160
  portions: { glass: 160 }
  art: cocktail
  popularity: 18
  liquid: true
- id: paloma
  name: { en: Paloma, ru: Палома }
  ingredients: { tequila: 47, grapefruit-juice: 60, sugar: 10, lime-juice: 10, water-sparkling: 100 }
  yieldGrams: 227
  portions: { glass: 227 }
  art: cocktail
  popularity: 12
  liquid: true
- id: hot-toddy
  name: { en: Hot toddy, ru: Горячий тодди }
  aliases: { en: [hot whiskey], ru: [] }
  ingredients: { whiskey: 42, honey: 18, lemon-juice: 15, water: 150 }
  yieldGrams: 225
  portions: { cup: 225 }
  art: tea
  popularity: 10
  liquid: true
- id: soju
  name: { en: Soju, ru: Соджу }
  ingredients: { vodka: 41, sugar: 1, water: 58 }
  yieldGrams: 100
  portions: { shot: 50, bottle: 360 }
  art: spirits
  popularity: 10
  liquid: true
- id: green-juice
  name: { en: Green juice, ru: Зелёный сок }
  aliases: { en: [cold pressed juice, kale juice], ru: [] }
  ingredients: { cucumber: 120, celery: 60, apple-juice: 100, spinach: 20 }
  yieldGrams: 300
  portions: { glass: 300, bottle: 350 }
  art: juice
  popularity: 18
  liquid: true
- id: fruit-refresher
  name: { en: Fruit refresher, ru: Фруктовый рефрешер }
  aliases:
    {
      en: [starbucks refresher, strawberry acai refresher, mango dragonfruit refresher, dunkin refresher],
      ru: [],
    }
  ingredients: { grape-juice: 60, sugar: 13, strawberries: 10, water: 390 }
  yieldGrams: 473
  portions: { cup: 473 }
  art: juice
  popularity: 16
  liquid: true
- id: pink-drink
  name: { en: Pink drink, ru: Клубничный рефрешер с кокосовым молоком }
  aliases: { en: [starbucks pink drink], ru: [] }
  ingredients: { grape-juice: 60, sugar: 13, strawberries: 10, coconut-drink: 170, water: 220 }
  yieldGrams: 473
  portions: { cup: 473 }
  art: juice
  popularity: 14
  liquid: true
- id: pumpkin-spice-latte
  name: { en: Pumpkin spice latte, ru: Тыквенно-пряный латте }
  aliases: { en: [psl, gingerbread latte, eggnog latte, toffee nut latte], ru: [] }
  ingredients:
    { milk-2: 340, espresso: 60, milk-condensed: 30, sugar: 12, pumpkin-puree: 15, cream-whipped: 22 }
  yieldGrams: 479
  portions: { cup: 473 }
  art: coffee
  popularity: 24
  liquid: true
- id: white-chocolate-mocha
  name: { en: White chocolate mocha, ru: Мокко с белым шоколадом }
  aliases: { en: [white mocha, peppermint mocha], ru: [] }
  ingredients: { milk-2: 330, espresso: 60, chocolate-white: 15, milk-condensed: 25, cream-whipped: 20 }
  yieldGrams: 450
  portions: { cup: 450 }
  art: coffee
  popularity: 16
  liquid: true
- id: iced-shaken-espresso
  name: { en: Iced shaken espresso, ru: Взбитый эспрессо со льдом }
  aliases:
    {
      en:
        [
          shaken espresso,
          brown sugar shaken espresso,
          brown sugar oat milk shaken espresso,
          sweet cream cold brew,
          vanilla sweet cream cold brew,
        ],
      ru: [],
    }
  ingredients: { espresso: 90, brown-sugar: 14, oat-milk: 130, water: 216 }
  yieldGrams: 450
  portions: { cup: 450 }
  art: coffee
  popularity: 16
  liquid: true
- id: coffee-with-double-cream-and-sugar
  name: { en: Coffee with double cream and sugar, ru: Кофе с двойными сливками и сахаром }
  aliases: { en: [tim hortons double double, double double coffee], ru: [] }
  ingredients: { coffee-black: 340, cream-20: 60, sugar: 20 }
  yieldGrams: 420
  portions: { cup: 420 }
  art: coffee
  popularity: 16
  liquid: true
- id: butter-coffee
  name: { en: Butter coffee, ru: Кофе с маслом }
  aliases: { en: [bulletproof coffee, keto coffee], ru: [] }
  ingredients: { coffee-black: 240, butter: 14, coconut-oil: 14 }
  yieldGrams: 268
  portions: { cup: 268 }
  art: coffee
  popularity: 12
  liquid: true
- id: turmeric-latte
  name: { en: Turmeric latte, ru: Молоко с куркумой }
  aliases: { en: [golden milk, haldi doodh, turmeric milk], ru: [] }
  ingredients: { milk-whole: 230, turmeric: 2, honey: 8 }
  yieldGrams: 240
  portions: { cup: 240, glass: 240 }
  art: milk
  popularity: 14
  liquid: true
- id: tea-latte
  name: { en: Tea latte, ru: Чайный латте }
  aliases: { en: [london fog, earl grey latte], ru: [] }
  ingredients: { tea-black: 170, milk-2: 170, fruit-syrup: 20 }
  yieldGrams: 360
  portions: { cup: 360 }
  art: tea
  popularity: 12
  liquid: true
- id: spicy-mayonnaise
  name: { en: Spicy mayonnaise, ru: Острый майонез }
  aliases:
    {
      en:
        [
          chipotle mayo,
          sriracha mayo,
          perinaise,
          yum yum sauce,
          chipotle sauce,
          southwest sauce,
          chipotle aioli,
        ],
      ru: [соус спайси],
    }
  ingredients: { mayonnaise: 80, sriracha: 20 }
  yieldGrams: 100
  portions: { spoon: 15, serving: 30 }
  art: jar
  popularity: 20
- id: buffalo-chicken-dip
  name: { en: Buffalo chicken dip, ru: Острый куриный дип }
  aliases: { en: [buffalo dip], ru: [] }
  ingredients:
    { chicken-breast-cooked: 280, cream-cheese: 225, hot-sauce: 120, ranch-dressing: 120, cheddar: 110 }
  yieldGrams: 820
  portions: { serving: 60, spoon: 15 }
  art: jar
  popularity: 12
- id: double-bacon-cheeseburger
  name: { en: Double bacon cheeseburger, ru: Двойной чизбургер с беконом }
  aliases: { en: [baconator, wendy's baconator, bacon double cheeseburger, bacon king], ru: [] }
  ingredients:
    { burger-bun: 70, beef-patty: 160, american-cheese: 36, bacon: 30, mayonnaise: 14, ketchup: 12 }
  yieldGrams: 322
  portions: { piece: 322 }
  art: burger
  popularity: 18
- id: burger-meal-without-drink
  name: { en: 'Burger meal, without drink', ru: 'Комбо из бургера и фри, без напитка' }
  aliases:
    {
      en: [big mac meal, mcdonald's meal, burger meal, whopper meal, quarter pounder meal, combo meal],
      ru: [],
    }
  ingredients: { big-mac: 219, french-fries: 114 }
  yieldGrams: 333
  portions: { serving: 333 }
  art: burger
  popularity: 20
- id: childrens-fast-food-meal
  name: { en: Children's fast-food meal, ru: Детский обед из фастфуда }
  aliases: { en: [happy meal, kids meal], ru: [] }
  ingredients: { chicken-nuggets: 64, french-fries: 70, apple-juice: 200 }
  yieldGrams: 334
  portions: { serving: 334 }
  art: burger
  popularity: 14
- id: crunchwrap
  name: { en: Crunchwrap, ru: Кранчрэп }
  aliases: { en: [crunchwrap supreme, crunch wrap, crunch wrap supreme], ru: [] }
  ingredients:
    {
      flour-tortilla: 85,
      taco-shell: 12,
      beef-ground-cooked: 45,
      cheese-sauce: 30,
      sour-cream: 21,
      lettuce: 25,
      tomato: 25,
    }
  yieldGrams: 243
  portions: { piece: 243 }
  art: burrito
  popularity: 18
- id: chalupa
  name: { en: Chalupa, ru: Чалупа }
  aliases: { en: [chalupa supreme, cheesy gordita crunch], ru: [] }
  ingredients: { fry-bread: 60, beef-ground-cooked: 40, sour-cream: 15, cheddar: 10, lettuce: 15, tomato: 13 }
  yieldGrams: 153
  portions: { piece: 153 }
  art: taco
  popularity: 12
- id: cracker-ham-and-cheese-kit
  name: { en: 'Cracker, ham and cheese kit', ru: 'Набор из крекеров, ветчины и сыра' }
  aliases: { en: [lunchable], ru: [] }
  ingredients: { crackers: 24, ham-lean: 38, american-cheese: 28 }
  yieldGrams: 90
  portions: { pack: 90 }
  art: bento
  popularity: 12
- id: poutine
  name: { en: Poutine, ru: Путин (фри с сыром и подливой) }
  ingredients: { french-fries: 180, cheddar: 60, gravy: 120 }
  yieldGrams: 360
  portions: { serving: 360 }
  art: fries
  popularity: 18
- id: loaded-potato-skins
  name: { en: Loaded potato skins, ru: Картофельные лодочки с сыром и беконом }
  aliases: { en: [potato skins], ru: [] }
  ingredients: { potato-baked: 200, cheddar: 50, bacon: 20, sour-cream: 30, canola-oil: 10 }
  yieldGrams: 290
  portions: { serving: 200, piece: 50 }
  art: potato
  popularity: 12
- id: sweet-potato-casserole
  name: { en: Sweet potato casserole, ru: Запеканка из батата }
  aliases: { en: [candied yams, candied sweet potato], ru: [] }
  ingredients: { sweet-potato-boiled: 900, brown-sugar: 110, butter: 70, marshmallows: 70, pecans: 40 }
  yieldGrams: 1130
  portions: { serving: 150, cup: 240 }
  art: sweetPotato
  popularity: 12
- id: raw-vegetable-sticks
  name: { en: Raw vegetable sticks, ru: Овощные палочки }
  aliases: { en: [crudites, veggie sticks, veggie tray, veggie platter], ru: [] }
  ingredients: { carrot: 40, cucumber: 40, celery: 20, bell-pepper: 30 }
  yieldGrams: 130
  portions: { serving: 130 }
  art: carrot
  popularity: 20
- id: pastrami-sandwich
  name: { en: Pastrami sandwich, ru: Сэндвич с пастрами }
  aliases:
    {
      en: [corned beef sandwich, salt beef sandwich, salt beef bagel, smoked meat sandwich, pastrami on rye],
      ru: [],
    }
  ingredients: { rye-bread: 75, pastrami: 130, swiss-cheese: 21, mustard: 10 }
  yieldGrams: 236
  portions: { piece: 236 }
  art: sandwich
  popularity: 16
- id: lobster-roll
  name: { en: Lobster roll, ru: Булочка с омаром }
  ingredients: { burger-bun: 55, lobster: 115, mayonnaise: 22, butter: 10 }
  yieldGrams: 202
  portions: { piece: 202 }
  art: sandwich
  popularity: 12
- id: plant-based-burger
  name: { en: Plant-based burger, ru: Бургер с растительной котлетой }
  aliases: { en: [impossible burger, beyond burger, mcplant, impossible whopper, vegan burger], ru: [] }
  ingredients:
    {
      burger-bun: 62,
      plant-based-burger-patty: 100,
      vegan-mayonnaise: 15,
      ketchup: 12,
      lettuce: 15,
      tomato: 25,
    }
  yieldGrams: 229
  portions: { piece: 229 }
  art: burger
  popularity: 20
- id: chips-and-salsa
  name: { en: Chips and salsa, ru: Кукурузные чипсы с сальсой }
  aliases: { en: [chips with salsa], ru: [] }
  ingredients: { tortilla-chips: 50, salsa: 70 }
  yieldGrams: 120
  portions: { serving: 120 }
  art: fries
  popularity: 24
- id: chips-and-guacamole
  name: { en: Chips and guacamole, ru: Кукурузные чипсы с гуакамоле }
  aliases: { en: [chips and guac], ru: [] }
  ingredients: { tortilla-chips: 60, guacamole: 90 }
  yieldGrams: 150
  portions: { serving: 150 }
  art: avocado
  popularity: 24
- id: chips-and-queso
  name: { en: Chips and queso, ru: Кукурузные чипсы с сырным соусом }
  ingredients: { tortilla-chips: 60, cheese-sauce: 90 }
  yieldGrams: 150
  portions: { serving: 150 }
  art: fries
  popularity: 18
- id: chicken-and-waffles
  name: { en: Chicken and waffles, ru: Жареная курица с вафлями }
  ingredients: { chicken-tenders: 170, waffle: 130, pancake-syrup: 45, butter: 10 }
  yieldGrams: 355
  portions: { serving: 355 }
  art: waffle
  popularity: 14
- id: shrimp-and-grits
  name: { en: Shrimp and grits, ru: Креветки с кукурузной кашей }
  ingredients: { polenta-cooked: 240, shrimp-cooked: 110, cheddar: 25, butter: 14, bacon: 12 }
  yieldGrams: 401
  portions: { bowl: 400 }
  art: shrimp
  popularity: 12
- id: chicken-piccata
  name: { en: Chicken piccata, ru: Курица пикката }
  aliases: { en: [chicken francese], ru: [] }
  ingredients:
    {
      chicken-breast-raw: 680,
      wheat-flour: 40,
      butter: 50,
      olive-oil: 30,
      lemon-juice: 60,
      chicken-broth-packaged: 120,
      capers: 30,
    }
  yieldGrams: 740
  portions: { serving: 200 }
  art: poultry
  popularity: 14
- id: chicken-marsala
  name: { en: Chicken marsala, ru: Курица в соусе марсала }
  ingredients:
    {
      chicken-breast-raw: 680,
      wheat-flour: 35,
      butter: 35,
      olive-oil: 30,
      mushrooms: 230,
      wine-dessert: 90,
      cream-heavy: 80,
    }
  yieldGrams: 900
  portions: { serving: 250 }
  art: poultry
  popularity: 14
- id: chicken-fried-steak
  name: { en: Chicken-fried steak, ru: Стейк в панировке по-техасски }
  aliases: { en: [country fried steak], ru: [] }
  ingredients: { steak-sirloin-raw: 150, wheat-flour: 35, egg-raw: 20, canola-oil: 22, white-sauce: 80 }
  yieldGrams: 265
  portions: { serving: 265 }
  art: steak
  popularity: 12
- id: penne-alla-vodka
  name: { en: Penne alla vodka, ru: Пенне в сливочно-томатном соусе }
  aliases:
    {
      en: [vodka pasta, pasta alla vodka, rigatoni alla vodka, creamy tomato pasta, pink sauce pasta],
      ru: [],
    }
  ingredients: { pasta-cooked: 220, marinara-sauce: 100, cream-heavy: 40, parmesan: 10, olive-oil: 6 }
  yieldGrams: 365
  portions: { serving: 330, cup: 220 }
  art: pasta
  popularity: 18
- id: charcuterie-board
  name: { en: Charcuterie board, ru: Мясная и сырная тарелка }
  aliases: { en: [charcuterie, antipasto, antipasti, grazing board, grazing platter], ru: [] }
  ingredients:
    { salami: 30, prosciutto: 25, cheddar: 25, brie: 25, crackers: 20, green-olives: 20, grapes: 30 }
  yieldGrams: 175
  portions: { serving: 175 }
  art: cheese
  popularity: 16
- id: chef-salad
  name: { en: Chef salad, ru: 'Салат «Шеф»' }
  aliases: { en: [chef's salad], ru: [] }
  ingredients:
    {
      romaine-lettuce: 140,
      ham-lean: 45,
      turkey-deli: 45,
      cheddar: 30,
      egg-boiled: 50,
      tomato: 50,
      ranch-dressing: 30,
    }
  yieldGrams: 390
  portions: { serving: 390 }
  art: salad
  popularity: 16
- id: wedge-salad
  name: { en: Wedge salad, ru: Салат айсберг с голубым сыром }
  ingredients: { iceberg-lettuce: 150, blue-cheese-dressing: 45, bacon: 15, blue-cheese: 15, tomato: 40 }
  yieldGrams: 265
  portions: { serving: 265 }
  art: salad
  popularity: 12
- id: spinach-salad
  name: { en: Spinach salad, ru: Салат со шпинатом }
  aliases: { en: [strawberry spinach salad, rocket salad, arugula salad], ru: [] }
  ingredients: { spinach: 70, cherry-tomatoes: 50, red-onion: 10, parmesan: 8, vinaigrette-dressing: 18 }
  yieldGrams: 156
  portions: { serving: 156, bowl: 200 }
  art: salad
  popularity: 22
- id: kale-salad
  name: { en: Kale salad, ru: Салат с кейлом }
  aliases: { en: [kale caesar, superfood salad], ru: [] }
  ingredients: { kale: 90, olive-oil: 12, lemon-juice: 12, parmesan: 12, almonds: 10, dried-cranberries: 12 }
  yieldGrams: 148
  portions: { serving: 148, bowl: 200 }
  art: salad
  popularity: 22
- id: goat-cheese-salad
  name: { en: Goat cheese salad, ru: Салат с козьим сыром }
  aliases: { en: [goat's cheese salad, beet and goat cheese salad, beetroot and feta salad], ru: [] }
  ingredients:
    { goat-cheese: 55, salad-greens: 60, beetroot-boiled: 80, walnuts: 15, vinaigrette-dressing: 20 }
  yieldGrams: 230
  portions: { serving: 230 }
  art: salad
  popularity: 18
- id: salmon-salad
  name: { en: Salmon salad, ru: Салат с лососем и зеленью }
  aliases: { en: [smoked salmon salad], ru: [] }
  ingredients:
    { salmon-cooked: 110, salad-greens: 70, cherry-tomatoes: 60, cucumber: 60, vinaigrette-dressing: 20 }
  yieldGrams: 320
  portions: { serving: 320 }
  art: salad
  popularity: 22
- id: steak-salad
  name: { en: Steak salad, ru: Салат со стейком }
  aliases: { en: [beef salad], ru: [] }
  ingredients:
    { steak-sirloin: 120, salad-greens: 80, cherry-tomatoes: 60, red-onion: 15, vinaigrette-dressing: 25 }
  yieldGrams: 300
  portions: { serving: 300 }
  art: salad
  popularity: 18
- id: southwest-chicken-salad
  name: { en: Southwest chicken salad, ru: 'Салат с курицей, фасолью и кукурузой' }
  aliases: { en: [southwest salad, santa fe salad, mexican salad, crispy chicken salad], ru: [] }
  ingredients:
    {
      romaine-lettuce: 130,
      chicken-breast-grilled: 100,
      black-beans-cooked: 45,
      corn-canned: 40,
      cheddar: 20,
      tortilla-chips: 12,
      ranch-dressing: 35,
    }
  yieldGrams: 382
  portions: { serving: 382 }
  art: salad
  popularity: 18
- id: asian-chicken-salad
  name: { en: Asian chicken salad, ru: Азиатский салат с курицей }
  aliases: { en: [chinese chicken salad, sesame chicken salad], ru: [] }
  ingredients:
    {
      napa-cabbage: 130,
      chicken-breast-grilled: 100,
      carrot: 30,
      mandarins-canned: 40,
      crispy-noodles: 15,
      sesame-dressing: 35,
    }
  yieldGrams: 350
  portions: { serving: 350 }
  art: salad
  popularity: 16
- id: steamed-dumplings
  name: { en: Steamed dumplings, ru: Паровые дим-самы }
  aliases:
    {
      en:
        [
          siu mai,
          shumai,
          har gow,
          har gao,
          prawn dumplings,
          wontons,
          soup dumplings,
          xiao long bao,
          chinese dumplings,
        ],
      ru: [],
    }
  ingredients: { wonton-wrappers: 8, pork-ground-raw: 10, shrimp-raw: 7, cabbage: 2, sesame-oil: 0.4 }
  yieldGrams: 28
  portions: { serving: 140, piece: 28 }
  art: dumpling
  popularity: 22
- id: scallion-pancake
  name: { en: Scallion pancake, ru: Лепёшка с зелёным луком }
  aliases: { en: [spring onion pancake, green onion cake], ru: [] }
  ingredients: { wheat-flour: 65, green-onion: 20, canola-oil: 15, water: 40 }
  yieldGrams: 120
  portions: { piece: 120 }
  art: flatbread
  popularity: 10
- id: teriyaki-chicken-bowl
  name: { en: Teriyaki chicken bowl, ru: Боул с курицей терияки и рисом }
  aliases:
    { en: [teriyaki bowl, donburi, chicken donburi, teriyaki rice bowl, hibachi chicken, gyudon], ru: [] }
  ingredients: { white-rice-cooked: 230, chicken-teriyaki: 150, broccoli-cooked: 70 }
  yieldGrams: 450
  portions: { bowl: 450 }
  art: rice
  popularity: 22
- id: bento-box
  name: { en: Bento box, ru: Бенто }
  aliases: { en: [bento], ru: [] }
  ingredients:
    { short-grain-rice-cooked: 170, chicken-teriyaki: 110, gyoza: 46, roll-california: 78, garden-salad: 50 }
  yieldGrams: 454
  portions: { serving: 454 }
  art: bento
  popularity: 14
- id: sashimi-assorted
  name: { en: 'Sashimi, assorted', ru: Ассорти сашими }
  aliases: { en: [sashimi, sashimi platter], ru: [] }
  ingredients: { salmon-raw: 70, tuna-raw: 30 }
  yieldGrams: 100
  portions: { serving: 120, slice: 18 }
  art: sushi
  popularity: 22
- id: sushi-hand-roll
  name: { en: Sushi hand roll, ru: Темаки (ролл-кулёк) }
  aliases: { en: [hand roll, temaki], ru: [] }
  ingredients: { roll-salmon-avocado: 100 }
  yieldGrams: 100
  portions: { piece: 110 }
  art: sushi
  popularity: 14
- id: vegetable-tempura
  name: { en: Vegetable tempura, ru: Овощи темпура }
  aliases: { en: [tempura], ru: [] }
  ingredients: { sweet-potato-raw: 60, zucchini: 60, wheat-flour: 30, canola-oil: 20, water: 30 }
  yieldGrams: 150
  portions: { serving: 150 }
  art: friedShrimp
  popularity: 12
- id: okonomiyaki
  name: { en: Okonomiyaki, ru: Окономияки }
  aliases: { en: [takoyaki], ru: [] }
  ingredients:
    {
      cabbage: 130,
      wheat-flour: 50,
      egg-raw: 50,
      bacon-raw: 30,
      mayonnaise: 15,
      barbecue-sauce: 20,
      canola-oil: 7,
      water: 50,
    }
  yieldGrams: 310
  portions: { serving: 310 }
  art: pancakes
  popularity: 10
- id: kimchi-fried-rice
  name: { en: Kimchi fried rice, ru: Жареный рис с кимчи }
  ingredients: { white-rice-cooked: 220, kimchi: 90, egg-fried: 46, sesame-oil: 5, canola-oil: 8 }
  yieldGrams: 350
  portions: { serving: 350 }
  art: rice
  popularity: 14
- id: tater-tot-casserole
  name: { en: Tater tot casserole, ru: Запеканка с фаршем и картофельными крокетами }
  aliases: { en: [tater tot hotdish], ru: [] }
  ingredients:
    {
      beef-ground-cooked: 340,
      tater-tots: 700,
      mushroom-cream-soup: 400,
      green-beans-cooked: 250,
      cheddar: 150,
    }
  yieldGrams: 1750
  portions: { serving: 300 }
  art: panDish
  popularity: 10
- id: creamy-garlic-chicken
  name: { en: Creamy garlic chicken, ru: Курица в сливочно-чесночном соусе }
  aliases:
    {
      en:
        [
          tuscan chicken,
          marry me chicken,
          creamy tuscan chicken,
          creamy chicken,
          chicken supreme,
          chicken a la king,
          chicken in white sauce,
        ],
      ru: [],
    }
  ingredients:
    {
      chicken-breast-raw: 680,
      cream-heavy: 200,
      chicken-broth-packaged: 120,
      parmesan: 35,
      olive-oil: 20,
      garlic: 12,
      spinach: 60,
    }
  yieldGrams: 900
  portions: { serving: 240 }
  art: poultry
  popularity: 20
- id: pesto-chicken
  name: { en: Pesto chicken, ru: Курица с песто }
  ingredients: { chicken-breast-cooked: 145, pesto: 25 }
  yieldGrams: 170
  portions: { serving: 170 }
  art: poultry
  popularity: 16
- id: honey-mustard-chicken
  name: { en: Honey mustard chicken, ru: Курица в медово-горчичном соусе }
  aliases: { en: [apricot chicken], ru: [] }
  ingredients: { chicken-breast-raw: 680, honey: 70, dijon-mustard: 55, olive-oil: 20 }
  yieldGrams: 640
  portions: { serving: 180 }
  art: poultry
  popularity: 16
- id: stuffed-chicken-breast
  name: { en: Stuffed chicken breast, ru: Фаршированная куриная грудка }
  aliases: { en: [stuffed chicken], ru: [] }
  ingredients: { chicken-breast-cooked: 150, cream-cheese: 25, mozzarella: 15, spinach-cooked: 20 }
  yieldGrams: 210
  portions: { piece: 210 }
  art: poultry
  popularity: 14
- id: chicken-lettuce-wraps
  name: { en: Chicken lettuce wraps, ru: Курица в листьях салата }
  aliases: { en: [lettuce wraps, san choy bow, lettuce cups], ru: [] }
  ingredients:
    { chicken-ground-cooked: 45, hoisin-sauce: 8, water-chestnuts: 10, sesame-oil: 2, iceberg-lettuce: 20 }
  yieldGrams: 85
  portions: { serving: 255, piece: 85 }
  art: leafyGreen
  popularity: 14
- id: egg-roll-in-a-bowl
  name: { en: Egg roll in a bowl, ru: Фарш с капустой по-азиатски }
  aliases: { en: [eggroll bowl], ru: [] }
  ingredients: { pork-ground-cooked: 100, cabbage-boiled: 160, carrot: 25, soy-sauce: 14, sesame-oil: 5 }
  yieldGrams: 304
  portions: { bowl: 304 }
  art: panDish
  popularity: 10
- id: chicken-grain-bowl
  name: { en: Chicken grain bowl, ru: Боул с курицей и крупой }
  aliases:
    {
      en:
        [
          chicken bowl,
          harvest bowl,
          sweetgreen harvest bowl,
          cava bowl,
          mediterranean bowl,
          protein bowl,
          power bowl,
          rice bowl,
          chicken rice bowl,
        ],
      ru: [],
    }
  ingredients:
    {
      brown-rice-cooked: 160,
      chicken-breast-grilled: 115,
      salad-greens: 45,
      roasted-vegetables: 80,
      feta: 20,
      vinaigrette-dressing: 25,
    }
  yieldGrams: 445
  portions: { bowl: 445 }
  art: bowl
  popularity: 24
- id: falafel-bowl
  name: { en: Falafel bowl, ru: Боул с фалафелем }
  aliases: { en: [falafel salad, falafel plate], ru: [] }
  ingredients: { falafel: 100, couscous-cooked: 120, hummus: 50, garden-salad: 110, tahini-sauce: 25 }
  yieldGrams: 405
  portions: { bowl: 405 }
  art: falafel
  popularity: 14
- id: breakfast-bowl
  name: { en: Breakfast bowl, ru: 'Боул с яйцом, картофелем и колбасой' }
  aliases: { en: [breakfast skillet, breakfast hash], ru: [] }
  ingredients: { egg-scrambled: 110, fried-potatoes: 120, sausage-pork: 40, cheddar: 20 }
  yieldGrams: 290
  portions: { bowl: 290 }
  art: friedEgg
  popularity: 14
- id: turkish-eggs
  name: { en: Turkish eggs, ru: Яйца пашот с йогуртом по-турецки }
  aliases: { en: [cilbir], ru: [] }
  ingredients: { egg-poached: 100, yogurt-greek-whole: 140, butter: 14 }
  yieldGrams: 254
  portions: { serving: 254 }
  art: friedEgg
  popularity: 10
- id: shrimp-stir-fry
  name: { en: Shrimp stir-fry, ru: Стир-фрай с креветками }
  aliases: { en: [prawn stir fry], ru: [] }
  ingredients: { shrimp-cooked: 110, vegetable-stir-fry: 180, soy-sauce: 10 }
  yieldGrams: 300
  portions: { serving: 300 }
  art: shrimp
  popularity: 20
- id: seafood-risotto
  name: { en: Seafood risotto, ru: Ризотто с морепродуктами }
  aliases: { en: [prawn risotto, shrimp risotto, salmon risotto], ru: [ризотто с креветками] }
  ingredients: { risotto-parmesan: 250, shrimp-cooked: 70 }
  yieldGrams: 320
  portions: { serving: 320 }
  art: rice
  popularity: 14
- id: vegetable-risotto
  name: { en: Vegetable risotto, ru: Ризотто с овощами }
  aliases: { en: [pumpkin risotto, asparagus risotto, pea risotto, butternut squash risotto], ru: [] }
  ingredients: { risotto-parmesan: 230, butternut-squash-baked: 50, green-peas-cooked: 30 }
  yieldGrams: 310
  portions: { serving: 310 }
  art: rice
  popularity: 14
- id: lentil-bolognese
  name: { en: Lentil bolognese, ru: Спагетти с чечевичным болоньезе }
  aliases: { en: [veggie bolognese, vegan bolognese, quorn bolognese], ru: [] }
  ingredients: { spaghetti-cooked: 190, lentils-cooked: 80, marinara-sauce: 110, olive-oil: 5 }
  yieldGrams: 385
  portions: { serving: 385 }
  art: pasta
  popularity: 14
- id: turkey-bolognese
  name: { en: Turkey bolognese, ru: Спагетти с болоньезе из индейки }
  ingredients: { spaghetti-cooked: 180, turkey-ground-cooked: 80, marinara-sauce: 120 }
  yieldGrams: 380
  portions: { serving: 380 }
  art: pasta
  popularity: 14
- id: tofu-curry
  name: { en: Tofu curry, ru: Карри с тофу }
  ingredients:
    {
      extra-firm-tofu: 400,
      coconut-milk-canned: 250,
      tomatoes-canned: 250,
      onion: 120,
      curry-paste: 40,
      canola-oil: 20,
    }
  yieldGrams: 980
  portions: { serving: 280 }
  art: curry
  popularity: 14
- id: buffalo-cauliflower
  name: { en: Buffalo cauliflower, ru: Цветная капуста в остром кляре }
  aliases: { en: [cauliflower wings, cauliflower bites], ru: [] }
  ingredients: { cauliflower-raw: 500, wheat-flour: 90, butter: 30, hot-sauce: 90, water: 100 }
  yieldGrams: 620
  portions: { serving: 180 }
  art: broccoli
  popularity: 12
- id: beef-carpaccio
  name: { en: Beef carpaccio, ru: Карпаччо из говядины }
  aliases: { en: [carpaccio], ru: [] }
  ingredients: { beef-tenderloin-raw: 80, olive-oil: 10, parmesan: 10, arugula: 15 }
  yieldGrams: 115
  portions: { serving: 115 }
  art: steak
  popularity: 10
- id: surf-and-turf
  name: { en: Surf and turf, ru: Стейк с креветками }
  aliases: { en: [surf n turf], ru: [] }
  ingredients: { steak-sirloin: 180, garlic-shrimp: 100 }
  yieldGrams: 280
  portions: { serving: 280 }
  art: steak
  popularity: 10
- id: shrimp-boil
  name: { en: Shrimp boil, ru: 'Креветки с кукурузой, картофелем и колбасой' }
  aliases: { en: [seafood boil, low country boil, crawfish boil], ru: [] }
  ingredients:
    { shrimp-cooked: 140, potato-boiled-in-skin: 150, corn-on-the-cob: 80, sausage-smoked: 70, butter: 15 }
  yieldGrams: 455
  portions: { serving: 455 }
  art: shrimp
  popularity: 10
- id: fried-okra
  name: { en: Fried okra, ru: Бамия в панировке }
  ingredients: { okra: 400, cornmeal: 90, buttermilk: 80, canola-oil: 60 }
  yieldGrams: 480
  portions: { serving: 110 }
  art: leafyGreen
  popularity: 10
- id: fried-pickles
  name: { en: Fried pickles, ru: Солёные огурцы в кляре }
  ingredients: { pickles: 250, wheat-flour: 70, buttermilk: 70, canola-oil: 45 }
  yieldGrams: 350
  portions: { serving: 130 }
  art: cucumber
  popularity: 10
- id: macaroni-cheese-bites
  name: { en: Macaroni cheese bites, ru: Шарики из макарон с сыром }
  aliases: { en: [mac and cheese bites, mac n cheese bites], ru: [] }
  ingredients: { mac-and-cheese: 100, breadcrumbs: 15, canola-oil: 10 }
  yieldGrams: 118
  portions: { serving: 120, piece: 22 }
  art: cheese
  popularity: 10
- id: cinnamon-toast
  name: { en: Cinnamon toast, ru: Тост с корицей и сахаром }
  aliases: { en: [fairy bread], ru: [] }
  ingredients: { white-toast: 28, butter: 7, sugar: 8 }
  yieldGrams: 43
  portions: { slice: 43 }
  art: bread
  popularity: 12
- id: chocolate-spread-on-toast
  name: { en: Chocolate spread on toast, ru: Тост с шоколадной пастой }
  aliases: { en: [nutella toast, nutella on toast], ru: [] }
  ingredients: { white-toast: 30, chocolate-spread: 19 }
  yieldGrams: 49
  portions: { slice: 49 }
  art: bread
  popularity: 18
- id: lentil-salad
  name: { en: Lentil salad, ru: Салат с чечевицей }
  ingredients: { lentils-cooked: 140, cucumber: 40, tomato: 40, feta: 20, olive-oil: 10, lemon-juice: 10 }
  yieldGrams: 260
  portions: { serving: 260 }
  art: salad
  popularity: 14
- id: feta-salad
  name: { en: Feta salad, ru: Салат с фетой }
  aliases: { en: [watermelon and feta salad, mediterranean salad], ru: [] }
  ingredients: { salad-greens: 60, cucumber: 60, tomato: 70, feta: 45, olive-oil: 10 }
  yieldGrams: 245
  portions: { serving: 245 }
  art: salad
  popularity: 18
- id: avocado-salad
  name: { en: Avocado salad, ru: Салат с авокадо }
  ingredients: { avocado: 80, salad-greens: 50, tomato: 70, olive-oil: 7, lemon-juice: 8 }
  yieldGrams: 215
  portions: { serving: 215 }
  art: salad
  popularity: 18
- id: italian-chopped-salad
  name: { en: Italian chopped salad, ru: Итальянский рубленый салат }
  aliases: { en: [chopped salad, italian salad, antipasto salad], ru: [] }
  ingredients:
    {
      romaine-lettuce: 120,
      salami: 30,
      provolone: 30,
      chickpeas-canned: 40,
      tomato: 50,
      italian-dressing: 35,
    }
  yieldGrams: 305
  portions: { serving: 305 }
  art: salad
  popularity: 14
- id: mug-cake
  name: { en: Mug cake, ru: Кекс в кружке }
  ingredients: { wheat-flour: 30, sugar: 25, cocoa-powder: 8, milk-whole: 45, canola-oil: 18 }
  yieldGrams: 118
  portions: { piece: 118, cup: 118 }
  art: cupcake
  popularity: 12
- id: chocolate-rice-cake
  name: { en: Chocolate rice cake, ru: Рисовый хлебец в шоколаде }
  ingredients: { rice-cakes: 7, chocolate-milk: 10 }
  yieldGrams: 17
  portions: { piece: 17 }
  art: cracker
  popularity: 16
- id: sweet-cold-foam
  name: { en: Sweet cold foam, ru: Сладкая холодная пенка }
  aliases: { en: [cold foam, vanilla cold foam, sweet cream cold foam], ru: [] }
  ingredients: { cream-heavy: 25, milk-2: 17, fruit-syrup: 8 }
  yieldGrams: 50
  portions: { serving: 50 }
  art: milk
  popularity: 14
- id: karaage
  name: { en: Karaage, ru: Курица караагэ }
  aliases: { en: [chicken karaage, japanese fried chicken], ru: [] }
  ingredients: { chicken-thigh-raw: 500, potato-starch: 60, canola-oil: 45, soy-sauce: 30 }
  yieldGrams: 470
  portions: { serving: 170 }
  art: takeout
  popularity: 14
- id: chicken-parmesan-sub
  name: { en: Chicken parmesan sub, ru: Сэндвич с курицей пармиджана }
  aliases:
    {
      en: [chicken parm sub, chicken parm sandwich, chicken cutlet sandwich, chicken schnitzel sandwich],
      ru: [],
    }
  ingredients: { sub-roll: 85, chicken-parmesan: 200 }
  yieldGrams: 285
  portions: { piece: 285 }
  art: sandwich
  popularity: 16
- id: peanut-butter-and-banana-sandwich
  name: { en: Peanut butter and banana sandwich, ru: Сэндвич с арахисовой пастой и бананом }
  aliases: { en: [banana sandwich], ru: [] }
  ingredients: { white-bread: 60, peanut-butter: 28, banana: 70 }
  yieldGrams: 158
  portions: { piece: 158 }
  art: sandwich
  popularity: 16
- id: monte-cristo-sandwich
  name: { en: Monte Cristo sandwich, ru: 'Сэндвич «Монте-Кристо»' }
  aliases: { en: [monte cristo], ru: [] }
  ingredients: { french-toast: 130, ham-lean: 45, turkey-deli: 45, swiss-cheese: 40, butter: 10 }
  yieldGrams: 270
  portions: { piece: 270 }
  art: sandwich
  popularity: 8
- id: egg-white-and-spinach-wrap
  name: { en: Egg white and spinach wrap, ru: 'Ролл с яичным белком, шпинатом и фетой' }
  aliases: { en: [egg white wrap, spinach feta wrap, spinach and feta wrap], ru: [] }
  ingredients: { whole-wheat-tortilla: 58, omelette-egg-white: 60, spinach-cooked: 20, feta: 20 }
  yieldGrams: 158
  portions: { piece: 158 }
  art: burrito
  popularity: 16
- id: spam-musubi
  name: { en: Spam musubi, ru: Мусуби с ветчиной }
  aliases: { en: [musubi], ru: [] }
  ingredients: { short-grain-rice-cooked: 100, luncheon-meat: 40, nori: 1, teriyaki-sauce: 8 }
  yieldGrams: 149
  portions: { piece: 149 }
  art: riceBall
  popularity: 8
- id: chicken-over-rice
  name: { en: Chicken over rice, ru: Курица с рисом и белым соусом }
  aliases: { en: [halal cart chicken, halal guys], ru: [] }
  ingredients: { pilau-rice: 250, shawarma-meat-chicken: 170, garlic-sauce: 40, iceberg-lettuce: 40 }
  yieldGrams: 500
  portions: { serving: 500 }
  art: rice
  popularity: 12
- id: shrimp-alfredo
  name: { en: Shrimp alfredo, ru: Паста альфредо с креветками }
  aliases: { en: [prawn alfredo], ru: [] }
  ingredients: { fettuccine-alfredo: 270, shrimp-cooked: 85 }
  yieldGrams: 355
  portions: { serving: 355 }
  art: pasta
  popularity: 12
- id: honey-walnut-shrimp
  name: { en: Honey walnut shrimp, ru: Креветки с мёдом и грецкими орехами }
  ingredients: { shrimp-fried: 130, walnuts: 15, mayonnaise: 18, honey: 12 }
  yieldGrams: 175
  portions: { serving: 175 }
  art: friedShrimp
  popularity: 10
- id: kimchi-stew
  name: { en: Kimchi stew, ru: Суп с кимчи и свининой }
  aliases: { en: [kimchi jjigae, kimchi soup], ru: [] }
  ingredients: { kimchi: 130, pork-cooked: 50, tofu: 80, sesame-oil: 4, water: 190 }
  yieldGrams: 454
  portions: { bowl: 450 }
  art: stew
  popularity: 10
- id: tuscan-sausage-soup
  name: { en: Tuscan sausage soup, ru: Тосканский суп с колбасками }
  aliases: { en: [zuppa toscana], ru: [] }
  ingredients:
    {
      sausage-italian: 300,
      potato-raw: 500,
      kale: 100,
      cream-heavy: 200,
      onion: 120,
      chicken-broth-packaged: 1200,
    }
  yieldGrams: 2200
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 10
- id: tortellini-soup
  name: { en: Tortellini soup, ru: Суп с тортеллини }
  ingredients:
    {
      cheese-tortellini-uncooked: 280,
      tomatoes-canned: 400,
      spinach: 100,
      onion: 100,
      olive-oil: 15,
      chicken-broth-packaged: 1000,
    }
  yieldGrams: 1800
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 10
- id: pulse-pasta-cooked
  name: { en: 'Pulse pasta, cooked', ru: 'Паста из бобовых, варёная' }
  aliases: { en: [chickpea pasta, lentil pasta, protein pasta, banza, banza pasta, red lentil pasta], ru: [] }
  ingredients: { chickpea-pasta-dry: 100, water: 110 }
  yieldGrams: 210
  portions: { serving: 180, cup: 140 }
  art: pasta
  popularity: 18
