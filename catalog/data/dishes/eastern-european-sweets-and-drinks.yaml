- id: blini-cake
  name: { en: Crepe cake with cream, ru: Торт блинный }
  aliases: { en: [], ru: [] }
  ingredients: { blini: 600, smetana-25: 280, sugar: 70 }
  yieldGrams: 950
  portions: { slice: 120 }
  art: cake
  popularity: 14
- id: cake-zebra
  name: { en: Marble sour cream cake, ru: Пирог «Зебра» }
  aliases: { en: [], ru: [торт зебра, кекс зебра, мраморный кекс] }
  ingredients: { wheat-flour: 300, sugar: 250, egg-raw: 200, smetana-15: 220, butter: 110, cocoa-powder: 22 }
  yieldGrams: 992
  portions: { slice: 80 }
  art: cake
  popularity: 14
- id: shortbread-ring
  name: { en: Shortbread ring with peanuts, ru: Кольцо песочное }
  aliases: { en: [], ru: [кольцо с арахисом, кольцо с орехами] }
  ingredients: { wheat-flour: 242, butter: 137, sugar: 81, egg-raw: 40, peanuts: 55 }
  yieldGrams: 500
  portions: { piece: 60 }
  art: cookie
  popularity: 16
- id: shortbread-jam-slice
  name: { en: Shortbread slice with jam, ru: Полоска песочная }
  aliases: { en: [], ru: [пирожное песочное, пирожное школьное] }
  ingredients:
    { wheat-flour: 242, butter: 137, sugar: 81, egg-raw: 40, apple-butter: 130, powdered-sugar: 50 }
  yieldGrams: 626
  portions: { piece: 60 }
  art: cookie
  popularity: 14
- id: cream-basket
  name: { en: Shortcrust tartlet with cream, ru: Пирожное «Корзиночка» }
  aliases: { en: [], ru: [корзиночка, корзиночка с кремом, тарталетка с ягодами] }
  ingredients:
    { wheat-flour: 14, butter: 13, sugar: 15, egg-raw: 2.3, jam: 12, milk-condensed: 7, egg-white-raw: 5 }
  yieldGrams: 65
  portions: { piece: 65 }
  art: cupcake
  popularity: 20
- id: bouchee-cake
  name: { en: Glazed sponge cake with cream, ru: Пирожное буше }
  aliases: { en: [], ru: [бисквитное пирожное] }
  ingredients: { cake-sponge: 24, butter: 6, milk-condensed: 8, chocolate-dark-50: 10, jam: 5 }
  yieldGrams: 53
  portions: { piece: 55 }
  art: cupcake
  popularity: 12
- id: mousse-cake
  name: { en: Mousse cake, ru: Торт муссовый }
  aliases: { en: [], ru: [муссовое пирожное, торт три шоколада, торт-суфле] }
  ingredients:
    {
      cake-sponge: 130,
      cream-heavy: 330,
      chocolate-milk: 140,
      chocolate-white: 80,
      milk-2-5: 150,
      sugar: 35,
      gelatin: 12,
    }
  yieldGrams: 877
  portions: { slice: 110, piece: 90 }
  art: cake
  popularity: 20
- id: khvorost
  name: { en: Fried pastry twists, ru: Хворост }
  aliases: { en: [], ru: [вергуны] }
  ingredients:
    { wheat-flour: 300, egg-raw: 100, milk-2-5: 60, sugar: 30, sunflower-oil: 85, powdered-sugar: 30 }
  yieldGrams: 508
  portions: { serving: 50, piece: 15 }
  art: cookie
  popularity: 14
- id: doughnut-tvorog
  name: { en: Curd doughnut ball, ru: Пончик творожный }
  aliases: { en: [], ru: [творожные шарики] }
  ingredients: { tvorog-9: 300, wheat-flour: 170, egg-raw: 90, sugar: 60, sunflower-oil: 60 }
  yieldGrams: 612
  portions: { piece: 30 }
  art: doughnut
  popularity: 16
- id: cake-raisin
  name: { en: Raisin pound cake, ru: Кекс столичный }
  aliases: { en: [], ru: [кекс с изюмом] }
  ingredients: { wheat-flour: 234, sugar: 176, butter: 176, egg-raw: 140, raisins: 176 }
  yieldGrams: 785
  portions: { piece: 75, slice: 50 }
  art: cupcake
  popularity: 26
- id: cake-tvorog-loaf
  name: { en: Curd pound cake, ru: Кекс творожный }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 290, sugar: 300, butter: 150, tvorog-9: 260, egg-raw: 165 }
  yieldGrams: 1014
  portions: { piece: 75, slice: 50 }
  art: cupcake
  popularity: 18
- id: paskha
  name: { en: Easter curd dessert, ru: Пасха творожная }
  aliases: { en: [paskha], ru: [] }
  ingredients: { tvorog-9: 500, butter: 100, sugar: 110, smetana-15: 100, raisins: 70, egg-yolk-raw: 35 }
  yieldGrams: 915
  portions: { serving: 100, slice: 80 }
  art: cake
  popularity: 12
- id: meringue-roll
  name: { en: Meringue roll with berries, ru: Рулет меренговый }
  aliases: { en: [], ru: [] }
  ingredients: { meringue: 240, mascarpone: 170, cream-heavy: 170, raspberries: 170 }
  yieldGrams: 750
  portions: { slice: 90 }
  art: cake
  popularity: 20
- id: cake-kyiv
  name: { en: Kyiv cake, ru: Торт «Киевский» }
  aliases: { en: [kiev cake], ru: [] }
  ingredients:
    { meringue: 330, hazelnuts: 150, wheat-flour: 40, butter: 174, milk-condensed: 226, cocoa-powder: 8 }
  yieldGrams: 928
  portions: { slice: 90 }
  art: cake
  popularity: 20
- id: cake-birds-milk
  name: { en: Ptichye moloko soufflé cake, ru: Торт «Птичье молоко» }
  aliases: { en: [], ru: [пирожное птичье молоко] }
  ingredients:
    {
      cake-sponge: 170,
      sugar: 290,
      egg-white-raw: 60,
      butter: 180,
      milk-condensed: 95,
      chocolate-dark-50: 120,
      water: 90,
    }
  yieldGrams: 1005
  portions: { slice: 100 }
  art: cake
  popularity: 24
- id: cake-smetannik
  name: { en: Sour cream cake, ru: Торт «Сметанник» }
  aliases:
    {
      en: [],
      ru:
        [
          сметанник,
          сметанный торт,
          торт панчо,
          торт графские развалины,
          торт черепаха,
          торт молочная девочка,
        ],
    }
  ingredients: { cake-sponge: 480, smetana-25: 416, sugar: 104 }
  yieldGrams: 1000
  portions: { slice: 110 }
  art: cake
  popularity: 24
- id: cake-esterhazy
  name: { en: Esterházy cake, ru: Торт «Эстерхази» }
  aliases: { en: [], ru: [эстерхази, ореховый торт, торт москва] }
  ingredients:
    { egg-white-raw: 200, sugar: 270, almonds: 230, butter: 200, custard: 300, chocolate-white: 80 }
  yieldGrams: 1126
  portions: { slice: 100 }
  art: cake
  popularity: 12
- id: cake-peanut-caramel
  name: { en: Chocolate cake with peanuts and caramel, ru: Торт «Сникерс» }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      cake-sponge: 380,
      cocoa-powder: 25,
      milk-condensed-boiled: 250,
      butter: 140,
      peanuts: 130,
      chocolate-milk: 80,
    }
  yieldGrams: 1005
  portions: { slice: 120 }
  art: cake
  popularity: 16
- id: cake-yogurt
  name: { en: Yogurt cake with fruit, ru: Торт йогуртовый }
  aliases: { en: [], ru: [торт фруктовый, торт с ягодами, торт творожный, торт клубничный, торт с фруктами] }
  ingredients:
    { cake-sponge: 280, yogurt-fruit: 330, cream-heavy: 190, sugar: 50, strawberries: 150, gelatin: 12 }
  yieldGrams: 1012
  portions: { slice: 110 }
  art: cake
  popularity: 22
- id: cookie-tvorog
  name: { en: Curd cookie, ru: Печенье творожное }
  aliases: { en: [], ru: [творожные ушки, печенье гусиные лапки] }
  ingredients: { tvorog-9: 300, wheat-flour: 270, butter: 150, sugar: 90 }
  yieldGrams: 680
  portions: { piece: 22 }
  art: cookie
  popularity: 20
- id: cappuccino-coconut
  name: { en: Cappuccino with coconut drink, ru: Капучино на кокосовом молоке }
  aliases: { en: [], ru: [капучино на кокосовом] }
  ingredients: { espresso: 30, coconut-drink: 170 }
  yieldGrams: 200
  portions: { cup: 200 }
  liquid: true
  art: coffee
  popularity: 22
- id: cappuccino-almond
  name: { en: Cappuccino with almond milk, ru: Капучино на миндальном молоке }
  aliases: { en: [], ru: [капучино на миндальном] }
  ingredients: { espresso: 30, almond-milk: 170 }
  yieldGrams: 200
  portions: { cup: 200 }
  liquid: true
  art: coffee
  popularity: 22
- id: cappuccino-soy
  name: { en: Cappuccino with soy milk, ru: Капучино на соевом молоке }
  aliases: { en: [], ru: [капучино на соевом] }
  ingredients: { espresso: 30, soy-milk: 170 }
  yieldGrams: 200
  portions: { cup: 200 }
  liquid: true
  art: coffee
  popularity: 14
- id: cappuccino-banana
  name: { en: Cappuccino with banana oat drink, ru: Капучино на банановом молоке }
  aliases: { en: [], ru: [капучино на банановом, латте на банановом] }
  ingredients: { espresso: 30, banana-oat-drink: 170 }
  yieldGrams: 200
  portions: { cup: 200 }
  liquid: true
  art: coffee
  popularity: 16
- id: matcha-coconut
  name: { en: Matcha with coconut drink, ru: Матча на кокосовом молоке }
  aliases: { en: [], ru: [матча на кокосовом, матча-латте на кокосовом] }
  ingredients: { tea-green: 60, coconut-drink: 240 }
  yieldGrams: 300
  portions: { cup: 300 }
  liquid: true
  art: tea
  popularity: 16
- id: raf-coconut
  name: { en: Raf coffee with coconut cream, ru: Раф на кокосовом молоке }
  aliases: { en: [], ru: [раф на кокосовом] }
  ingredients: { espresso: 30, coconut-drink: 190, coconut-milk-canned: 45, sugar: 12 }
  yieldGrams: 277
  portions: { cup: 277 }
  liquid: true
  art: coffee
  popularity: 12
- id: bumble-coffee
  name: { en: Espresso with orange juice, ru: Бамбл }
  aliases: { en: [], ru: [бамбл-кофе] }
  ingredients: { espresso: 45, orange-juice: 190, fruit-syrup: 15 }
  yieldGrams: 250
  portions: { glass: 250 }
  liquid: true
  art: coffee
  popularity: 14
- id: coffee-glace
  name: { en: Coffee with ice cream, ru: Кофе глясе }
  aliases: { en: [], ru: [гляссе, глясе, кофе с мороженым] }
  ingredients: { coffee-black: 160, plombir: 50, sugar: 5 }
  yieldGrams: 215
  portions: { cup: 215 }
  liquid: true
  art: coffee
  popularity: 14
- id: coffee-viennese
  name: { en: Coffee with whipped cream, ru: Кофе по-венски }
  aliases: { en: [], ru: [] }
  ingredients: { coffee-black: 150, cream-whipped: 30, sugar: 6 }
  yieldGrams: 186
  portions: { cup: 186 }
  liquid: true
  art: coffee
  popularity: 12
- id: tea-sea-buckthorn
  name: { en: Fruit tea with honey, ru: Чай облепиховый }
  aliases: { en: [], ru: [чай ягодный с мёдом, чай с облепихой] }
  ingredients: { tea-herbal: 240, mixed-berries: 25, orange-juice: 20, honey: 15 }
  yieldGrams: 300
  portions: { cup: 300 }
  liquid: true
  art: tea
  popularity: 18
- id: sbiten
  name: { en: Spiced honey drink, ru: Сбитень }
  aliases: { en: [sbiten], ru: [] }
  ingredients: { water: 220, honey: 28, cinnamon: 0.5 }
  yieldGrams: 248
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 10
- id: mulled-juice
  name: { en: Mulled juice without alcohol, ru: Глинтвейн безалкогольный }
  aliases: { en: [], ru: [безалкогольный пунш] }
  ingredients: { grape-juice: 130, apple-juice: 70, water: 40, honey: 8 }
  yieldGrams: 248
  portions: { glass: 250 }
  liquid: true
  art: tea
  popularity: 14
- id: mojito-virgin
  name: { en: Mojito without alcohol, ru: Мохито безалкогольный }
  aliases: { en: [], ru: [] }
  ingredients: { lemon-lime-soda: 200, water-sparkling: 80, lime-juice: 20, sugar: 6 }
  yieldGrams: 306
  portions: { glass: 300 }
  liquid: true
  art: tropicalDrink
  popularity: 18
- id: rosehip-infusion
  name: { en: Rose hip infusion, ru: Отвар шиповника }
  aliases: { en: [], ru: [настой шиповника, чай с шиповником, напиток из шиповника] }
  ingredients: { water: 245, rose-hips: 5 }
  yieldGrams: 250
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 16
- id: compote-unsweetened
  name: { en: Compote without sugar, ru: Компот без сахара }
  aliases: { en: [], ru: [несладкий компот, узвар без сахара, морс без сахара] }
  ingredients: { water: 240, mixed-dried-fruit: 10 }
  yieldGrams: 250
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 20
- id: birch-sap
  name: { en: Birch sap with sugar, ru: Сок берёзовый }
  aliases: { en: [birch sap], ru: [берёзовик] }
  ingredients: { water: 945, sugar: 55, lemon-juice: 5 }
  yieldGrams: 1005
  portions: { glass: 250, bottle: 500 }
  liquid: true
  art: juice
  popularity: 16
- id: pumpkin-nectar
  name: { en: Pumpkin nectar, ru: Сок тыквенный }
  aliases: { en: [], ru: [нектар тыквенный] }
  ingredients: { pumpkin-puree: 400, water: 510, sugar: 90 }
  yieldGrams: 1000
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 14
- id: wine-red-semi-sweet
  name: { en: 'Red wine, semi-sweet', ru: Вино красное полусладкое }
  aliases:
    {
      en: [],
      ru:
        [
          красное полусладкое,
          киндзмараули,
          хванчкара,
          алазанская долина,
          ламбруско,
          домашнее вино,
          гранатовое вино,
          вино изабелла,
        ],
    }
  ingredients: { wine-red: 965, sugar: 35 }
  yieldGrams: 1000
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  popularity: 36
- id: wine-white-semi-sweet
  name: { en: 'White wine, semi-sweet', ru: Вино белое полусладкое }
  aliases: { en: [], ru: [белое полусладкое] }
  ingredients: { wine-white: 965, sugar: 35 }
  yieldGrams: 1000
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  popularity: 30
- id: wine-semi-dry
  name: { en: 'Wine, off-dry', ru: Вино полусухое }
  aliases:
    {
      en: [],
      ru: [полусухое, красное полусухое, белое полусухое, вино красное полусухое, вино белое полусухое],
    }
  ingredients: { wine-red: 495, wine-white: 495, sugar: 10 }
  yieldGrams: 1000
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  popularity: 26
- id: wine-sparkling-sweet
  name: { en: 'Sparkling wine, semi-sweet', ru: Шампанское полусладкое }
  aliases: { en: [], ru: [советское шампанское, игристое полусладкое, мартини асти, асти] }
  ingredients: { wine-sparkling: 955, sugar: 45 }
  yieldGrams: 1000
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: champagne
  popularity: 26
- id: nastoyka-sweet
  name: { en: Sweet berry infusion on vodka, ru: Настойка сладкая }
  aliases:
    {
      en: [],
      ru:
        [
          настойка,
          клюквенная настойка,
          вишнёвая настойка,
          ягодная настойка,
          клюковка,
          рябина на коньяке,
          спотыкач,
        ],
    }
  ingredients: { vodka: 550, cranberry-juice-unsweetened: 150, sugar: 160, water: 140 }
  yieldGrams: 1000
  portions: { shot: 50, bottle: 500 }
  liquid: true
  art: spirits
  popularity: 22
- id: herbal-liqueur
  name: { en: Herbal liqueur, ru: Ликёр травяной }
  aliases: { en: [jagermeister, becherovka], ru: [егермейстер, ягермейстер, бехеровка, рижский бальзам] }
  ingredients: { vodka: 85, sugar: 14, water: 1 }
  yieldGrams: 100
  portions: { shot: 42 }
  liquid: true
  art: spirits
  popularity: 18
- id: medovukha
  name: { en: 'Medovukha, light mead', ru: Медовуха }
  aliases: { en: [medovukha], ru: [] }
  ingredients: { honey: 100, vodka: 120, water: 780 }
  yieldGrams: 1000
  portions: { glass: 300, bottle: 500 }
  liquid: true
  art: beer
  popularity: 14
- id: beer-fruit
  name: { en: Fruit beer, ru: Пиво фруктовое }
  aliases: { en: [], ru: [вишнёвое пиво, пивной напиток, радлер, эсса, редс, пиво крик] }
  ingredients: { beer: 900, fruit-syrup: 70, water: 30 }
  yieldGrams: 1000
  portions: { bottle: 450, can: 450, glass: 500 }
  liquid: true
  art: beer
  popularity: 18
- id: grog
  name: { en: Grog, ru: Грог }
  aliases: { en: [], ru: [пунш] }
  ingredients: { rum: 45, tea-black: 140, honey: 15, lemon-juice: 10 }
  yieldGrams: 210
  portions: { glass: 210 }
  liquid: true
  art: cocktail
  popularity: 10
- id: waffle-tvorog
  name: { en: Curd waffle, ru: Вафли творожные }
  aliases: { en: [], ru: [] }
  ingredients: { tvorog-5: 200, egg-raw: 100, rice-flour: 55, sugar: 15 }
  yieldGrams: 314
  portions: { piece: 80 }
  art: waffle
  popularity: 14
- id: cake-chocolate-simple
  name: { en: Cocoa and kefir cake, ru: Пирог шоколадный }
  aliases: { en: [], ru: [шоколадный бисквит] }
  ingredients:
    { wheat-flour: 240, sugar: 210, kefir-2-5: 240, egg-raw: 100, sunflower-oil: 85, cocoa-powder: 35 }
  yieldGrams: 810
  portions: { slice: 90 }
  art: cake
  popularity: 18
- id: cake-kefir
  name: { en: Kefir cake, ru: Пирог на кефире }
  aliases: { en: [], ru: [сладкий пирог] }
  ingredients: { wheat-flour: 290, sugar: 190, kefir-2-5: 250, egg-raw: 120, butter: 90 }
  yieldGrams: 837
  portions: { slice: 90 }
  art: cake
  popularity: 16
- id: cake-biscuit-no-bake
  name: { en: No-bake biscuit cake, ru: Торт из печенья }
  aliases: { en: [], ru: [торт без выпечки] }
  ingredients: { biscuit-sugar: 400, smetana-25: 360, sugar: 90 }
  yieldGrams: 850
  portions: { slice: 100 }
  art: cake
  popularity: 12
- id: tvorog-cream
  name: { en: Whipped curd cream, ru: Крем творожный }
  aliases: { en: [], ru: [творожный мусс, бланманже, творожная паста] }
  ingredients: { tvorog-5: 300, smetana-15: 90, sugar: 45 }
  yieldGrams: 435
  portions: { serving: 130 }
  art: custard
  popularity: 14
- id: chocolate-hazelnut
  name: { en: Milk chocolate with hazelnuts, ru: Шоколад с фундуком }
  aliases: { en: [], ru: [молочный шоколад с фундуком] }
  ingredients: { chocolate-milk: 82, hazelnuts: 18 }
  yieldGrams: 100
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  popularity: 30
- id: chocolate-dubai
  name: { en: Chocolate with pistachio and kataifi filling, ru: Шоколад дубайский }
  aliases: { en: [dubai chocolate], ru: [] }
  ingredients: { chocolate-milk: 110, pistachios: 45, chocolate-white: 15, filo-dough: 25, butter: 10 }
  yieldGrams: 197
  portions: { serving: 30, piece: 15, pack: 200 }
  art: chocolate
  popularity: 18
- id: kinder-pingui
  name: { en: Kinder Pingui, ru: Киндер Пингви }
  aliases: { en: [kinder delice], ru: [пингви, киндер делис, киндер макси кинг] }
  ingredients: { kinder-milk-slice: 21, chocolate-dark-50: 9 }
  yieldGrams: 30
  portions: { piece: 30 }
  art: cake
  popularity: 22
- id: snickers-mini
  name: { en: Snickers Minis, ru: Сникерс мини }
  aliases: { en: [], ru: [сникерс минис, конфета сникерс] }
  ingredients: { snickers: 15 }
  yieldGrams: 15
  portions: { piece: 15 }
  art: chocolate
  popularity: 20
- id: snickers-super
  name: { en: Snickers Super, ru: Сникерс супер }
  aliases: { en: [], ru: [двойной сникерс] }
  ingredients: { snickers: 80 }
  yieldGrams: 80
  portions: { pack: 80 }
  art: chocolate
  popularity: 20
- id: candy-fondant-glazed
  name: { en: Chocolate-coated fondant candy, ru: Конфета помадная }
  aliases:
    {
      en: [],
      ru:
        [
          конфета ромашка,
          конфета ласточка,
          конфета василёк,
          конфета буревестник,
          конфета пилот,
          конфета с ликёром,
        ],
    }
  ingredients: { sugar: 58, milk-condensed: 14, chocolate-dark-50: 24, butter: 2, water: 2 }
  yieldGrams: 100
  portions: { piece: 15 }
  art: candy
  popularity: 22
- id: caramel-filled
  name: { en: Filled hard caramel, ru: Карамель с начинкой }
  aliases: { en: [], ru: [раковая шейка, гусиные лапки, конфета рачки, карамель москвичка] }
  ingredients: { hard-candy: 70, chocolate-spread: 15, peanuts: 8, sugar: 7 }
  yieldGrams: 100
  portions: { piece: 8 }
  art: candy
  popularity: 18
- id: prune-chocolate
  name: { en: Prune in chocolate, ru: Чернослив в шоколаде }
  aliases: { en: [], ru: [курага в шоколаде, финик в шоколаде] }
  ingredients: { prunes: 55, chocolate-dark-50: 38, almonds: 7 }
  yieldGrams: 100
  portions: { piece: 22 }
  art: candy
  popularity: 22
- id: cranberries-sugared
  name: { en: Cranberries in powdered sugar, ru: Клюква в сахаре }
  aliases: { en: [], ru: [клюква в сахарной пудре] }
  ingredients: { cranberries: 25, powdered-sugar: 75 }
  yieldGrams: 100
  portions: { handful: 30, piece: 4, pack: 100 }
  art: candy
  popularity: 12
- id: halva-chocolate
  name: { en: Halva in chocolate, ru: Халва в шоколаде }
  aliases: { en: [], ru: [] }
  ingredients: { halva: 70, chocolate-dark-50: 30 }
  yieldGrams: 100
  portions: { piece: 25 }
  art: candy
  popularity: 24
