- id: cappuccino
  name: { en: Cappuccino, ru: Капучино }
  aliases: { en: [capp], ru: [капуччино, капуч, капучинка] }
  ingredients: { espresso: 40, milk-whole: 150, water: 10 }
  yieldGrams: 200
  portions: { cup: 200 }
  liquid: true
  art: coffee
  popularity: 88
- id: latte
  name: { en: Latte, ru: Латте }
  aliases:
    {
      en:
        [
          caffe latte,
          coffee made with milk,
          cafe latte,
          latte macchiato,
          starbucks latte,
          costa latte,
          mccafe latte,
        ],
      ru: [латте макиато, кофе латте],
    }
  ingredients: { espresso: 50, milk-2: 280 }
  yieldGrams: 330
  portions: { cup: 330 }
  liquid: true
  art: coffee
  popularity: 86
- id: latte-skim
  name: { en: Latte with skim milk, ru: Латте на обезжиренном молоке }
  aliases: { en: [skinny latte], ru: [] }
  ingredients: { espresso: 50, milk-skim: 280 }
  yieldGrams: 330
  portions: { cup: 330 }
  liquid: true
  art: coffee
  popularity: 34
- id: latte-oat
  name: { en: Latte with oat milk, ru: Латте на овсяном молоке }
  aliases: { en: [oat latte, oat flat white, oat milk flat white], ru: [латте на овсяном] }
  ingredients: { espresso: 50, oat-milk: 280 }
  yieldGrams: 330
  portions: { cup: 330 }
  liquid: true
  art: coffee
  popularity: 46
- id: latte-almond
  name: { en: Latte with almond milk, ru: Латте на миндальном молоке }
  aliases: { en: [almond latte, almond flat white, almond cappuccino], ru: [латте на миндальном] }
  ingredients: { espresso: 50, almond-milk: 280 }
  yieldGrams: 330
  portions: { cup: 330 }
  liquid: true
  art: coffee
  popularity: 30
- id: latte-soy
  name: { en: Latte with soy milk, ru: Латте на соевом молоке }
  aliases: { en: [soy flat white, soy cappuccino], ru: [латте на соевом] }
  ingredients: { espresso: 50, soy-milk: 280 }
  yieldGrams: 330
  portions: { cup: 330 }
  liquid: true
  art: coffee
  popularity: 22
- id: latte-syrup
  name: { en: Latte with syrup, ru: Латте с сиропом }
  aliases:
    {
      en:
        [
          vanilla latte,
          caramel latte,
          caramel macchiato,
          hazelnut latte,
          flavored latte,
          spanish latte,
          honey latte,
          lavender latte,
        ],
      ru: [карамельный латте, капучино с сиропом, ванильный латте, тыквенный латте, пряный латте],
    }
  ingredients:
    espresso: 50
    milk-2: 270
    sugar: 18
    water: 10
  yieldGrams: 348
  portions: { cup: 348 }
  liquid: true
  art: coffee
  popularity: 42
- id: latte-iced
  name: { en: Iced latte, ru: Айс-латте }
  aliases: { en: [], ru: [] }
  ingredients: { espresso: 60, milk-2: 200, water: 90 }
  yieldGrams: 350
  portions: { glass: 350 }
  liquid: true
  art: coffee
  popularity: 42
- id: cappuccino-sugar
  name: { en: Cappuccino with sugar, ru: Капучино с сахаром }
  aliases: { en: [], ru: [] }
  ingredients: { cappuccino: 200, sugar: 10 }
  yieldGrams: 210
  portions: { cup: 210 }
  liquid: true
  art: coffee
  popularity: 44
- id: cappuccino-oat
  name: { en: Cappuccino with oat milk, ru: Капучино на овсяном молоке }
  aliases: { en: [oat cap], ru: [капучино на овсяном] }
  ingredients: { espresso: 40, oat-milk: 150, water: 10 }
  yieldGrams: 200
  portions: { cup: 200 }
  liquid: true
  art: coffee
  popularity: 26
- id: flat-white
  name: { en: Flat white, ru: Флэт уайт }
  aliases: { en: [], ru: [флет уайт] }
  ingredients: { espresso: 60, milk-whole: 130 }
  yieldGrams: 190
  portions: { cup: 220 }
  liquid: true
  art: coffee
  popularity: 50
- id: americano
  name: { en: Americano, ru: Американо }
  aliases: { en: [long black, iced americano, lungo, nespresso], ru: [лунго, айс американо] }
  ingredients: { espresso: 60, water: 160 }
  yieldGrams: 220
  portions: { cup: 220 }
  liquid: true
  art: coffee
  popularity: 72
- id: macchiato
  name: { en: Macchiato, ru: Макиато }
  aliases: { en: [], ru: [] }
  ingredients: { espresso: 40, milk-whole: 20 }
  yieldGrams: 60
  portions: { cup: 60 }
  liquid: true
  art: coffee
  popularity: 20
- id: cortado
  name: { en: Cortado, ru: Кортадо }
  aliases: { en: [piccolo, piccolo latte], ru: [] }
  ingredients: { espresso: 60, milk-whole: 60 }
  yieldGrams: 120
  portions: { cup: 120 }
  liquid: true
  art: coffee
  popularity: 16
- id: mocha
  name: { en: Mocha, ru: Мокко }
  aliases: { en: [mocha latte, mochaccino], ru: [мокачино, моккачино] }
  ingredients:
    espresso: 50
    milk-2: 240
    chocolate-sauce: 30
    cream-whipped: 12
  yieldGrams: 332
  portions: { cup: 332 }
  liquid: true
  art: coffee
  popularity: 38
- id: raf-coffee
  name: { en: Raf coffee, ru: Раф }
  aliases:
    {
      en: [],
      ru: [раф-кофе, раф лавандовый, раф ванильный, раф цитрусовый, раф карамельный, раф солёная карамель],
    }
  ingredients: { espresso: 40, cream-10: 220, sugar: 15 }
  yieldGrams: 275
  portions: { cup: 275 }
  liquid: true
  art: coffee
  popularity: 44
- id: coffee-milk
  name: { en: Coffee with milk, ru: Кофе с молоком }
  aliases: { en: [white coffee, cafe au lait, white americano], ru: [кофе с молоком без сахара] }
  ingredients: { coffee-black: 200, milk-2-5: 45 }
  yieldGrams: 245
  portions: { cup: 245 }
  liquid: true
  art: coffee
  popularity: 90
- id: coffee-milk-sugar
  name: { en: Coffee with milk and sugar, ru: Кофе с молоком и сахаром }
  aliases: { en: [], ru: [] }
  ingredients: { coffee-black: 195, milk-2-5: 45, sugar: 10 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: coffee
  popularity: 74
- id: coffee-sugar
  name: { en: Coffee with sugar, ru: Кофе с сахаром }
  aliases: { en: [instant coffee with sugar, black coffee with sugar], ru: [сладкий кофе] }
  ingredients: { coffee-black: 230, sugar: 10 }
  yieldGrams: 240
  portions: { cup: 240 }
  liquid: true
  art: coffee
  popularity: 58
- id: coffee-cream
  name: { en: Coffee with cream, ru: Кофе со сливками }
  aliases: { en: [], ru: [] }
  ingredients: { coffee-black: 210, cream-10: 30 }
  yieldGrams: 240
  portions: { cup: 240 }
  liquid: true
  art: coffee
  popularity: 56
- id: coffee-three-in-one
  name: { en: 'Coffee, 3-in-1', ru: Кофе 3 в 1 }
  aliases: { en: [], ru: [кофе три в одном, маккофе, кофе из пакетика] }
  ingredients:
    coffee-instant-powder: 2
    sugar: 10
    coffee-creamer-powder: 6
    water: 180
  yieldGrams: 198
  portions: { cup: 198 }
  liquid: true
  art: coffee
  popularity: 28
- id: tea-sugar
  name: { en: Tea with sugar, ru: Чай с сахаром }
  aliases: { en: [sweet tea], ru: [сладкий чай] }
  ingredients: { tea-black: 240, sugar: 10 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 82
- id: tea-milk
  name: { en: Tea with milk, ru: Чай с молоком }
  aliases: { en: [cuppa], ru: [] }
  ingredients: { tea-black: 220, milk-2: 30 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 60
- id: tea-milk-sugar
  name: { en: Tea with milk and sugar, ru: Чай с молоком и сахаром }
  aliases: { en: [builder's tea], ru: [] }
  ingredients: { tea-black: 212, milk-2: 30, sugar: 8 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 44
- id: tea-lemon
  name: { en: Tea with lemon, ru: Чай с лимоном }
  aliases: { en: [], ru: [] }
  ingredients: { tea-black: 243, lemon: 7 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 50
- id: tea-lemon-sugar
  name: { en: Tea with lemon and sugar, ru: Чай с лимоном и сахаром }
  aliases: { en: [], ru: [] }
  ingredients: { tea-black: 233, lemon: 7, sugar: 10 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 42
- id: tea-honey
  name: { en: Tea with honey, ru: Чай с мёдом }
  aliases: { en: [], ru: [] }
  ingredients: { tea-black: 238, honey: 12 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 44
- id: ginger-tea
  name: { en: Ginger tea with honey, ru: Чай имбирный с мёдом }
  aliases: { en: [], ru: [чай с имбирём] }
  ingredients:
    water: 225
    ginger: 5
    lemon-juice: 8
    honey: 12
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 22
- id: chai-latte
  name: { en: Chai latte, ru: Чай масала }
  aliases: { en: [masala chai, chai, dirty chai, iced chai, iced chai latte], ru: [] }
  ingredients:
    tea-black: 130
    milk-whole: 155
    sugar: 15
    cinnamon: 0.5
  yieldGrams: 300
  portions: { cup: 300 }
  liquid: true
  art: tea
  popularity: 30
- id: matcha-latte
  name: { en: Matcha latte, ru: Матча-латте }
  aliases: { en: [matcha, iced matcha, iced matcha latte], ru: [матча] }
  ingredients: { tea-green: 60, milk-2: 230, sugar: 10 }
  yieldGrams: 300
  portions: { cup: 300 }
  liquid: true
  art: tea
  popularity: 34
- id: bubble-tea
  name: { en: Bubble tea, ru: Бабл-ти }
  aliases:
    {
      en:
        [
          boba,
          boba tea,
          boba milk tea,
          brown sugar boba,
          brown sugar boba milk tea,
          taro milk tea,
          pearl milk tea,
          bubble milk tea,
        ],
      ru: [],
    }
  ingredients:
    tea-black: 250
    milk-whole: 130
    tapioca-pearls-dry: 35
    water: 55
    brown-sugar: 30
  yieldGrams: 500
  portions: { cup: 500 }
  liquid: true
  art: bubbleTea
  popularity: 26
- id: compote
  name: { en: Dried fruit compote, ru: Компот из сухофруктов }
  aliases: { en: [kompot, compote], ru: [компот, узвар, компотик, взвар, компот из кураги] }
  ingredients: { mixed-dried-fruit: 250, sugar: 150, water: 2500 }
  yieldGrams: 2670
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 58
- id: compote-berry
  name: { en: Berry compote, ru: Компот из ягод }
  aliases: { en: [], ru: [вишнёвый компот, компот клубничный, компот из смородины] }
  ingredients:
    sour-cherries: 300
    mixed-berries: 250
    sugar: 200
    water: 2300
  yieldGrams: 2900
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 36
- id: compote-apple
  name: { en: Apple compote, ru: Компот из яблок }
  aliases: { en: [], ru: [] }
  ingredients: { apple: 600, sugar: 180, water: 2200 }
  yieldGrams: 2830
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 30
- id: mors
  name: { en: Cranberry mors, ru: Морс клюквенный }
  aliases:
    { en: [mors], ru: [морс, ягодный морс, морс брусничный, морс облепиховый, морс смородиновый, морсик] }
  ingredients: { cranberries: 350, sugar: 170, water: 1800 }
  yieldGrams: 2230
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 46
- id: kissel
  name: { en: Kissel, ru: Кисель }
  aliases: { en: [kisel], ru: [] }
  ingredients:
    mixed-berries: 300
    sugar: 140
    potato-starch: 60
    water: 1400
  yieldGrams: 1820
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 32
- id: lemon-water
  name: { en: Lemon water, ru: Вода с лимоном }
  aliases: { en: [hot water with lemon], ru: [] }
  ingredients: { water: 240, lemon-juice: 10 }
  yieldGrams: 250
  portions: { glass: 250 }
  liquid: true
  art: water
  popularity: 40
- id: sugar-water
  name: { en: Water with sugar, ru: Вода с сахаром }
  aliases: { en: [sugar water, syrup water, sweetened water], ru: [] }
  ingredients: { water: 230, sugar: 20 }
  yieldGrams: 250
  portions: { glass: 250 }
  liquid: true
  art: water
  popularity: 5
- id: lemonade-homemade
  name: { en: 'Lemonade, homemade', ru: Лимонад домашний }
  aliases: { en: [], ru: [] }
  ingredients:
    lemon-juice: 180
    sugar: 130
    mint: 6
    water: 1300
  yieldGrams: 1616
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 24
- id: smoothie-berry
  name: { en: Berry smoothie, ru: Смузи ягодный }
  aliases:
    {
      en:
        [smoothie, fruit smoothie, innocent smoothie, naked juice, naked smoothie, boost juice, jamba juice],
      ru: [смузи, смузи с клубникой, клубничный смузи],
    }
  ingredients:
    mixed-berries-frozen: 140
    banana: 70
    yogurt-low-fat: 100
    water: 50
  yieldGrams: 360
  portions: { glass: 300 }
  liquid: true
  art: tropicalDrink
  popularity: 56
- id: smoothie-banana
  name: { en: Banana smoothie, ru: Смузи банановый }
  aliases: { en: [banana milkshake], ru: [банановый коктейль] }
  ingredients: { banana: 120, milk-2: 200, honey: 7 }
  yieldGrams: 327
  portions: { glass: 300 }
  liquid: true
  art: tropicalDrink
  popularity: 42
- id: smoothie-strawberry-banana
  name: { en: Strawberry banana smoothie, ru: Смузи клубнично-банановый }
  aliases: { en: [strawberry smoothie], ru: [] }
  ingredients: { strawberries: 140, banana: 100, milk-2: 130 }
  yieldGrams: 370
  portions: { glass: 300 }
  liquid: true
  art: tropicalDrink
  popularity: 36
- id: smoothie-green
  name: { en: Green smoothie, ru: Смузи зелёный }
  aliases: { en: [spinach smoothie], ru: [смузи со шпинатом] }
  ingredients:
    spinach: 45
    banana: 100
    apple: 100
    water: 140
  yieldGrams: 385
  portions: { glass: 300 }
  liquid: true
  art: tropicalDrink
  popularity: 36
- id: smoothie-mango
  name: { en: Mango smoothie, ru: Смузи с манго }
  aliases: { en: [tropical smoothie], ru: [] }
  ingredients: { mango: 150, banana: 60, orange-juice: 130 }
  yieldGrams: 340
  portions: { glass: 300 }
  liquid: true
  art: tropicalDrink
  popularity: 22
- id: mango-lassi
  name: { en: Mango lassi, ru: Ласси с манго }
  aliases: { en: [], ru: [] }
  ingredients:
    mango: 120
    yogurt-plain: 130
    milk-whole: 50
    sugar: 10
  yieldGrams: 310
  portions: { glass: 250 }
  liquid: true
  art: tropicalDrink
  popularity: 14
- id: protein-shake-milk
  name: { en: Protein shake with milk, ru: Коктейль протеиновый на молоке }
  aliases: { en: [], ru: [протеин на молоке] }
  ingredients: { whey-protein: 30, milk-2: 270 }
  yieldGrams: 300
  portions: { glass: 300 }
  liquid: true
  art: milk
  popularity: 72
- id: protein-shake-water
  name: { en: Protein shake with water, ru: Коктейль протеиновый на воде }
  aliases:
    {
      en: [whey shake, protein shake, prepared whey protein powder],
      ru: [протеин на воде, протеиновый коктейль, белковый коктейль],
    }
  ingredients: { whey-protein: 30, water: 270 }
  yieldGrams: 300
  portions: { glass: 300 }
  art: milk
  popularity: 56
  liquid: true
- id: protein-smoothie
  name: { en: Banana protein smoothie, ru: Смузи протеиновый с бананом }
  aliases: { en: [protein smoothie, peanut butter smoothie], ru: [] }
  ingredients:
    whey-protein: 30
    banana: 110
    peanut-butter: 16
    milk-2: 240
  yieldGrams: 396
  portions: { glass: 396 }
  liquid: true
  art: milk
  popularity: 36
- id: aperol-spritz
  name: { en: Spritz, ru: Апероль-шприц }
  aliases: { en: [aperol spritz, aperol, campari spritz, limoncello spritz], ru: [апероль, апероль спритц] }
  ingredients: { wine-sparkling: 90, liqueur: 30, water-sparkling: 60 }
  yieldGrams: 180
  portions: { glass: 180 }
  liquid: true
  art: cocktail
  popularity: 22
- id: whiskey-cola
  name: { en: Whiskey and cola, ru: Виски с колой }
  aliases: { en: [jack and coke, whiskey and coke, jd and coke, bourbon and coke], ru: [] }
  ingredients: { whiskey: 45, cola: 155 }
  yieldGrams: 200
  portions: { glass: 200 }
  liquid: true
  art: cocktail
  popularity: 22
- id: vodka-soda
  name: { en: Vodka soda, ru: Водка с содовой }
  aliases: { en: [vodka lime soda, vodka lime and soda], ru: [] }
  ingredients: { vodka: 42, water-sparkling: 153, lime-juice: 5 }
  yieldGrams: 200
  portions: { glass: 200 }
  liquid: true
  art: cocktail
  popularity: 16
- id: latte-coconut
  name: { en: Latte with coconut milk, ru: Латте на кокосовом молоке }
  aliases: { en: [coconut latte], ru: [латте на кокосовом] }
  ingredients: { espresso: 40, coconut-drink: 290 }
  yieldGrams: 330
  portions: { cup: 330 }
  liquid: true
  art: coffee
  popularity: 16
- id: sugarcane-juice
  name: { en: Sugarcane juice, ru: Сок сахарного тростника }
  aliases: { en: [sugar cane juice, cane juice], ru: [] }
  ingredients: { sugar: 18, water: 82 }
  yieldGrams: 100
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 5
- id: malted-drink
  name: { en: Malted chocolate drink, ru: Напиток солодовый шоколадный }
  aliases: { en: [milo drink, prepared malted chocolate drink powder, iced milo, hot milo], ru: [] }
  ingredients: { malted-drink-powder: 25, milk-whole: 60, water: 165 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: milk
  popularity: 8
- id: boza
  name: { en: Boza, ru: Буза }
  aliases: { en: [], ru: [] }
  ingredients: { millet-flour: 70, sugar: 90, water: 900 }
  yieldGrams: 1000
  portions: { glass: 250 }
  liquid: true
  art: milk
  popularity: 2
