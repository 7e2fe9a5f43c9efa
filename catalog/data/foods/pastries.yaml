- id: cookie-chocolate-chip
  name: { en: Chocolate chip cookie, ru: Печенье с шоколадной крошкой }
  aliases:
    { en: [cookie, chips ahoy, maryland cookie, hide and seek biscuit], ru: [кукис, печенье американо] }
  usda: '18159'
  portions: { piece: 16 }
  art: cookie
  diet: vegetarian
  popularity: 70
- id: biscuit-sugar
  name: { en: Sugar cookie, ru: Печенье сахарное }
  aliases:
    {
      en: [biscuit],
      ru:
        [
          печенье,
          печенька,
          юбилейное,
          печенюшка,
          печенюха,
          печенье топлёное молоко,
          печенье к кофе,
          печенье к чаю,
          печенье земляничное,
          печенье юбилейное,
        ],
    }
  usda: '18204'
  portions: { piece: 12, pack: 112 }
  art: cookie
  diet: vegetarian
  popularity: 72
- id: cookie-oatmeal
  name: { en: Oatmeal cookie, ru: Печенье овсяное }
  aliases: { en: [oat biscuit, hobnob, oatmeal raisin cookie, oat and raisin cookie], ru: [печенье с изюмом] }
  usda: '18178'
  portions: { piece: 18 }
  art: cookie
  diet: vegetarian
  popularity: 58
- id: biscuit-marie
  name: { en: Marie biscuit, ru: Печенье «Мария» }
  aliases:
    {
      en:
        [
          rich tea biscuit,
          plain cookie,
          plain biscuit,
          marie cookie,
          maria cookie,
          maria biscuit,
          rich tea,
          marie gold,
          arrowroot biscuit,
          morning coffee biscuit,
        ],
      ru: [галетное печенье, затяжное печенье],
    }
  usda: '28351'
  portions: { piece: 6 }
  art: cookie
  diet: vegetarian
  popularity: 40
- id: shortbread
  name: { en: Shortbread, ru: Печенье песочное }
  aliases: { en: [shortbread finger, nankhatai], ru: [] }
  usda: '18192'
  portions: { piece: 12 }
  art: cookie
  diet: vegetarian
  popularity: 40
- id: cookie-butter
  name: { en: Butter cookie, ru: Печенье сдобное }
  aliases: { en: [], ru: [печенье с орехами, печенье домашнее] }
  usda: '18155'
  portions: { piece: 8 }
  art: cookie
  diet: vegetarian
  popularity: 28
- id: cookie-sandwich-chocolate
  name: { en: Chocolate sandwich cookie, ru: Печенье шоколадное с кремом }
  aliases:
    {
      en:
        [
          oreo,
          chocolate-filled cookie,
          chocolate-filled biscuit,
          cookie with chocolate filling,
          bourbon biscuit,
          bourbon cream,
          milano cookie,
        ],
      ru: [орео, контик, супер контик],
    }
  usda: '18166'
  portions: { piece: 12 }
  art: cookie
  diet: vegetarian
  popularity: 44
- id: cookie-sandwich-vanilla
  name: { en: Vanilla sandwich cookie, ru: Печенье с ванильным кремом }
  aliases:
    {
      en:
        [
          custard cream,
          filled cookie,
          cream biscuit,
          filled biscuit,
          cookie with filling,
          sandwich cookie,
          galleta rellena,
          golden oreo,
          monte carlo biscuit,
        ],
      ru: [печенье с начинкой],
    }
  usda: '18210'
  portions: { piece: 12 }
  art: cookie
  diet: vegetarian
  popularity: 18
- id: biscuit-chocolate
  name: { en: Chocolate-coated biscuit, ru: Печенье в шоколаде }
  aliases:
    {
      en:
        [
          chocolate digestive,
          chocolate biscuit,
          choco leibniz,
          thin mints,
          thin mint cookie,
          girl scout cookie,
        ],
      ru: [],
    }
  usda: '18174'
  portions: { piece: 14 }
  art: cookie
  diet: vegetarian
  popularity: 32
- id: graham-cracker
  name: { en: Graham cracker, ru: Печенье цельнозерновое }
  aliases: { en: [digestive biscuit, digestive], ru: [] }
  usda: '18173'
  portions: { piece: 14 }
  art: cookie
  diet: vegetarian
  popularity: 32
- id: cookie-ginger
  name: { en: Ginger biscuit, ru: Печенье имбирное }
  aliases: { en: [gingersnap, ginger nut], ru: [] }
  usda: '18172'
  portions: { piece: 7 }
  art: cookie
  diet: vegetarian
  popularity: 22
- id: cookie-peanut-butter
  name: { en: Peanut butter cookie, ru: Печенье арахисовое }
  aliases: { en: [], ru: [] }
  usda: '18185'
  portions: { piece: 15 }
  art: cookie
  diet: vegetarian
  popularity: 16
- id: fig-bar
  name: { en: Fig roll, ru: Печенье с инжиром }
  aliases: { en: [fig bar, fig newton, fig roll], ru: [] }
  usda: '18170'
  portions: { piece: 16 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: ladyfingers
  name: { en: Ladyfingers, ru: Савоярди }
  aliases: { en: [sponge fingers], ru: [] }
  usda: '18423'
  portions: { piece: 11 }
  art: cookie
  diet: vegetarian
  popularity: 8
- id: coconut-macaroon
  name: { en: Coconut macaroon, ru: Печенье кокосовое }
  aliases: { en: [macaroon], ru: [кокосанка] }
  usda: '28309'
  portions: { piece: 24 }
  art: cookie
  diet: vegetarian
  popularity: 14
- id: animal-crackers
  name: { en: Animal crackers, ru: Печенье зоологическое }
  aliases: { en: [], ru: [] }
  usda: '28399'
  portions: { handful: 30, piece: 2.5 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: fortune-cookie
  name: { en: Fortune cookie, ru: Печенье с предсказанием }
  aliases: { en: [], ru: [] }
  usda: '18171'
  portions: { piece: 8 }
  art: cookie
  diet: vegetarian
  popularity: 5
- id: kurabye
  name: { en: Kurabye biscuit, ru: Курабье }
  aliases: { en: [], ru: [] }
  per100: { kcal: 476, proteinGrams: 6.1, fatGrams: 21.9, carbsGrams: 62.2 }
  source: 'Open Food Facts, kurabye: median of 6 products sold in Russia'
  portions: { piece: 12 }
  art: cookie
  diet: vegetarian
  popularity: 24
- id: wafer
  name: { en: Cream wafers, ru: Вафли с начинкой }
  aliases:
    {
      en: [wafer, wafer cookie, wafer biscuit, pink wafer],
      ru: [вафли, вафелька, вафли артек, вафли яшкино, вафли лимонные],
    }
  usda: '18209'
  portions: { piece: 18, pack: 200 }
  art: waffle
  diet: vegetarian
  popularity: 48
- id: wafer-chocolate
  name: { en: Chocolate-covered wafer, ru: Вафли в шоколаде }
  aliases: { en: [], ru: [] }
  usda: '28311'
  portions: { piece: 30 }
  art: waffle
  diet: vegetarian
  popularity: 30
- id: pryanik
  name: { en: Pryanik, ru: Пряник }
  aliases:
    { en: [pryaniki, russian gingerbread], ru: [пряничек, пряник мятный, пряник шоколадный, пряник имбирный] }
  per100: { kcal: 360, proteinGrams: 5.7, fatGrams: 6.5, carbsGrams: 71.2 }
  source: 'Open Food Facts, pryanik: median of 52 products sold in Russia'
  portions: { piece: 30 }
  art: cookie
  diet: vegetarian
  popularity: 50
- id: sushki
  name: { en: Sushki, ru: Сушки }
  aliases: { en: [dry bread rings], ru: [сушки с маком] }
  per100: { kcal: 390, proteinGrams: 10.1, fatGrams: 6.5, carbsGrams: 72.5 }
  source: 'Open Food Facts, sushki: median of 20 products sold in Russia'
  portions: { piece: 8, handful: 30 }
  art: bagel
  diet: vegetarian
  popularity: 46
- id: baranki
  name: { en: Baranki, ru: Баранки }
  aliases: { en: [], ru: [] }
  per100: { kcal: 350, proteinGrams: 8.5, fatGrams: 6, carbsGrams: 67.3 }
  source: 'Open Food Facts, baranki: median of 8 products sold in Russia'
  portions: { piece: 25 }
  art: bagel
  diet: vegetarian
  popularity: 28
- id: sweet-rusk
  name: { en: Sweet rusks, ru: Сухари сдобные }
  aliases: { en: [rusk, zwieback], ru: [сухари, ванильные сухари, сухари с изюмом] }
  per100: { kcal: 410, proteinGrams: 9.1, fatGrams: 9.4, carbsGrams: 74.2 }
  source: 'Open Food Facts, sweet rusk: median of 14 products sold in Russia'
  portions: { piece: 15 }
  art: bread
  diet: vegetarian
  popularity: 28
- id: chak-chak
  name: { en: Chak-chak, ru: Чак-чак }
  aliases: { en: [], ru: [] }
  per100: { kcal: 460, proteinGrams: 5, fatGrams: 30.6, carbsGrams: 40 }
  source: 'Open Food Facts, chak-chak: median of 10 products sold in Russia'
  portions: { serving: 50 }
  art: honey
  diet: vegetarian
  popularity: 20
- id: baklava
  name: { en: Baklava, ru: Пахлава }
  aliases: { en: [], ru: [баклава] }
  per100:
    {
      kcal: 440,
      proteinGrams: 6.58,
      fatGrams: 29.34,
      carbsGrams: 37.55,
      fiberGrams: 2.5,
      sugarGrams: 12.8,
      sodiumMilligrams: 311,
    }
  source: USDA FoodData Central 2708044
  portions: { piece: 50 }
  art: pie
  diet: vegetarian
  popularity: 26
- id: croissant
  name: { en: Croissant, ru: Круассан }
  aliases: { en: [butter croissant, medialuna, kouign amann], ru: [рогалик] }
  usda: '18239'
  portions: { piece: 57 }
  art: croissant
  diet: vegetarian
  popularity: 66
- id: croissant-cheese
  name: { en: Cheese croissant, ru: Круассан с сыром }
  aliases: { en: [], ru: [] }
  usda: '18241'
  portions: { piece: 57 }
  art: croissant
  diet: vegetarian
  popularity: 24
- id: croissant-apple
  name: { en: Apple croissant, ru: Круассан с яблоком }
  aliases: { en: [], ru: [] }
  usda: '18240'
  portions: { piece: 57 }
  art: croissant
  diet: vegetarian
  popularity: 10
- id: croissant-chocolate
  name: { en: Chocolate croissant, ru: Круассан с шоколадом }
  aliases: { en: [pain au chocolat, chocolate twist], ru: [] }
  per100: { kcal: 445, proteinGrams: 7.5, fatGrams: 25, carbsGrams: 47.5 }
  source: 'Open Food Facts, chocolate croissant: median of 2 products sold in Russia'
  portions: { piece: 65 }
  art: croissant
  diet: vegetarian
  popularity: 38
- id: danish-fruit
  name: { en: 'Danish pastry, fruit', ru: Слойка с фруктами }
  aliases:
    {
      en:
        [
          danish pastry,
          pastry,
          danish,
          sweet pastry,
          apple danish,
          cherry danish,
          apricot danish,
          custard danish,
        ],
      ru:
        [
          слойка,
          слойка с вишней,
          слойка с малиной,
          слойка с повидлом,
          слойка с абрикосом,
          слойка с клубникой,
          слойка с ягодами,
          слойка с джемом,
          даниш,
        ],
    }
  usda: '18246'
  portions: { piece: 70 }
  art: croissant
  diet: vegetarian
  popularity: 38
- id: danish-cheese
  name: { en: 'Danish pastry, cheese', ru: Слойка с творожным сыром }
  aliases: { en: [cheese danish, cream cheese danish], ru: [слойка с сыром, слойка с творогом] }
  usda: '18245'
  portions: { piece: 70 }
  art: croissant
  diet: vegetarian
  popularity: 28
- id: danish-nut
  name: { en: 'Danish pastry, nut', ru: Слойка с орехами }
  aliases: { en: [pecan plait], ru: [кленовый пекан, слойка с пеканом] }
  usda: '18247'
  portions: { piece: 65 }
  art: croissant
  diet: vegetarian
  popularity: 14
- id: cinnamon-roll
  name: { en: Cinnamon roll, ru: Булочка с корицей }
  aliases:
    {
      en: [cinnamon bun, cinnamon swirl, cinnamon scroll, morning bun, cardamom bun],
      ru: [синнабон, улитка с корицей, булка с корицей, синабон, краффин],
    }
  usda: '18964'
  portions: { piece: 65 }
  art: croissant
  diet: vegetarian
  popularity: 42
- id: raisin-bun
  name: { en: Raisin bun, ru: Булочка с изюмом }
  aliases:
    {
      en: [sweet roll, hot cross bun],
      ru: [булочка, сдобная булочка, плюшка, сдоба, булка с изюмом, булочка с курагой, сдобная булка],
    }
  usda: '18356'
  portions: { piece: 60 }
  art: croissant
  diet: vegetarian
  popularity: 40
- id: poppy-seed-bun
  name: { en: Poppy seed bun, ru: Булочка с маком }
  aliases:
    {
      en: [],
      ru:
        [
          рулет с маком,
          маковник,
          улитка с маком,
          плюшка с маком,
          пирог с маком,
          булка с маком,
          плетёнка с маком,
          лакомка с маком,
        ],
    }
  per100: { kcal: 355, proteinGrams: 8, fatGrams: 11.8, carbsGrams: 53.5 }
  source: 'Open Food Facts, poppy seed bun and roll: median of 12 products sold in Russia'
  portions: { piece: 80 }
  art: croissant
  diet: vegetarian
  popularity: 34
- id: vatrushka
  name: { en: Vatrushka, ru: Ватрушка с творогом }
  aliases: { en: [curd bun], ru: [ватрушка, ватрушка венгерская] }
  per100: { kcal: 290, proteinGrams: 8, fatGrams: 8.5, carbsGrams: 46 }
  source: 'Open Food Facts, vatrushka: median of 5 products sold in Russia'
  portions: { piece: 85 }
  art: croissant
  diet: vegetarian
  popularity: 36
- id: sochnik
  name: { en: Sochnik, ru: Сочник с творогом }
  aliases: { en: [], ru: [сочень] }
  per100: { kcal: 340, proteinGrams: 8.9, fatGrams: 17, carbsGrams: 42.8 }
  source: 'Open Food Facts, sochnik: median of 7 products sold in Russia'
  portions: { piece: 90 }
  art: croissant
  diet: vegetarian
  popularity: 28
- id: scone
  name: { en: Scone, ru: Скон }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 382,
      proteinGrams: 6.67,
      fatGrams: 18.35,
      carbsGrams: 48.07,
      fiberGrams: 1.2,
      sugarGrams: 13.4,
      sodiumMilligrams: 446,
    }
  source: USDA FoodData Central 2707808
  portions: { piece: 60 }
  art: croissant
  diet: vegetarian
  popularity: 30
- id: scone-fruit
  name: { en: Fruit scone, ru: Скон с изюмом }
  aliases: { en: [blueberry scone, date scone, sultana scone, cherry scone, cranberry scone], ru: [] }
  per100:
    {
      kcal: 374,
      proteinGrams: 6.33,
      fatGrams: 16.54,
      carbsGrams: 51.2,
      fiberGrams: 1.5,
      sugarGrams: 18.58,
      sodiumMilligrams: 404,
    }
  source: USDA FoodData Central 2707809
  portions: { piece: 60 }
  art: croissant
  diet: vegetarian
  popularity: 16
- id: buttermilk-biscuit
  name: { en: Buttermilk biscuit, ru: Булочка на пахте }
  aliases: { en: [cheddar bay biscuit, southern biscuit, kfc biscuit, popeyes biscuit], ru: [] }
  usda: '18016'
  portions: { piece: 60 }
  art: croissant
  diet: vegetarian
  popularity: 22
- id: strudel
  name: { en: Apple strudel, ru: Штрудель яблочный }
  aliases: { en: [], ru: [штрудель с вишней, штрудель с яблоком] }
  usda: '18354'
  portions: { piece: 100 }
  art: pie
  diet: vegetarian
  popularity: 26
- id: doughnut
  name: { en: 'Doughnut, glazed', ru: Пончик в глазури }
  aliases:
    {
      en:
        [
          doughnut,
          donut,
          krispy kreme,
          krispy kreme doughnut,
          original glazed,
          dunkin donut,
          sugar doughnut,
          cinnamon doughnut,
          ring doughnut,
        ],
      ru: [пончик, донат],
    }
  usda: '18255'
  portions: { piece: 60 }
  art: doughnut
  diet: vegetarian
  popularity: 54
- id: doughnut-plain
  name: { en: 'Doughnut, plain', ru: Пышка }
  aliases:
    {
      en: [plain donut, old fashioned donut, cider donut, apple cider donut, powdered donut, cake donut],
      ru: [пончик с пудрой, пончик с сахарной пудрой],
    }
  usda: '18248'
  portions: { piece: 47 }
  art: doughnut
  diet: vegetarian
  popularity: 24
- id: doughnut-chocolate
  name: { en: 'Doughnut, chocolate', ru: Пончик шоколадный }
  aliases: { en: [chocolate donut], ru: [] }
  usda: '18249'
  portions: { piece: 60 }
  art: doughnut
  diet: vegetarian
  popularity: 28
- id: doughnut-jam
  name: { en: 'Doughnut, jam', ru: Пончик с джемом }
  aliases: { en: [jelly donut], ru: [берлинер] }
  usda: '18256'
  portions: { piece: 85 }
  art: doughnut
  diet: vegetarian
  popularity: 22
- id: doughnut-cream
  name: { en: 'Doughnut, cream', ru: Пончик с кремом }
  aliases:
    {
      en: [custard donut, boston cream, boston kreme, boston cream donut, boston kreme donut],
      ru: [пончик со сгущёнкой],
    }
  usda: '18254'
  portions: { piece: 85 }
  art: doughnut
  diet: vegetarian
  popularity: 16
- id: churros
  name: { en: Churros, ru: Чуррос }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 419,
      proteinGrams: 6.05,
      fatGrams: 22.21,
      carbsGrams: 48.87,
      fiberGrams: 2.6,
      sugarGrams: 23.38,
      sodiumMilligrams: 309,
    }
  source: USDA FoodData Central 2708070
  portions: { piece: 26 }
  art: doughnut
  diet: vegetarian
  popularity: 14
- id: eclair
  name: { en: Éclair, ru: Эклер }
  aliases:
    {
      en: [eclair, cream puff, profiterole],
      ru:
        [
          заварное пирожное,
          профитроль,
          пирожное,
          пироженка,
          пироженое,
          пирожное шу,
          эклер с кремом,
          эклер со сгущёнкой,
        ],
    }
  usda: '18969'
  portions: { piece: 60 }
  art: doughnut
  diet: vegetarian
  popularity: 40
- id: waffle
  name: { en: Waffle, ru: Вафля венская }
  aliases: { en: [belgian waffle], ru: [бельгийская вафля, гонконгская вафля, мягкая вафля, вафли домашние] }
  usda: '18367'
  portions: { piece: 75 }
  art: waffle
  diet: vegetarian
  popularity: 50
- id: waffle-toaster
  name: { en: Toaster waffle, ru: Вафля для тостера }
  aliases: { en: [frozen waffle, eggo], ru: [] }
  usda: '18403'
  portions: { piece: 33 }
  art: waffle
  diet: vegetarian
  popularity: 24
- id: toaster-pastry
  name: { en: Toaster pastry, ru: Печенье для тостера }
  aliases: { en: [pop-tart], ru: [] }
  usda: '18938'
  portions: { piece: 52 }
  art: cookie
  diet: vegetarian
  popularity: 20
- id: muffin-blueberry
  name: { en: Blueberry muffin, ru: Маффин с черникой }
  aliases: { en: [muffin], ru: [маффин] }
  usda: '18274'
  portions: { piece: 113 }
  art: cupcake
  diet: vegetarian
  popularity: 52
- id: muffin-chocolate
  name: { en: Chocolate muffin, ru: Маффин шоколадный }
  aliases: { en: [chocolate chip muffin, double chocolate muffin], ru: [шоколадный кекс] }
  per100:
    {
      kcal: 395,
      proteinGrams: 6.54,
      fatGrams: 18.75,
      carbsGrams: 50.94,
      fiberGrams: 1.9,
      sugarGrams: 25.98,
      sodiumMilligrams: 339,
    }
  source: USDA FoodData Central 2707833
  portions: { piece: 113 }
  art: cupcake
  diet: vegetarian
  popularity: 38
- id: muffin-oat-bran
  name: { en: Bran muffin, ru: Маффин с отрубями }
  aliases: { en: [], ru: [] }
  usda: '18283'
  portions: { piece: 113 }
  art: cupcake
  diet: vegetarian
  popularity: 14
- id: muffin-corn
  name: { en: Corn muffin, ru: Маффин кукурузный }
  aliases: { en: [cornbread muffin], ru: [] }
  usda: '18279'
  portions: { piece: 113 }
  art: cupcake
  diet: vegetarian
  popularity: 10
- id: cupcake
  name: { en: 'Cupcake, chocolate', ru: Капкейк }
  aliases: { en: [cupcake, vanilla cupcake, chocolate cupcake, red velvet cupcake], ru: [] }
  usda: '18127'
  portions: { piece: 50 }
  art: cupcake
  diet: vegetarian
  popularity: 32
- id: brownie
  name: { en: Brownie, ru: Брауни }
  aliases: { en: [chocolate brownie, fudge brownie], ru: [] }
  usda: '18151'
  portions: { piece: 56 }
  art: cake
  diet: vegetarian
  popularity: 48
- id: kartoshka-cake
  name: { en: Kartoshka cake, ru: Пирожное «Картошка» }
  aliases: { en: [], ru: [] }
  per100: { kcal: 450, proteinGrams: 5.8, fatGrams: 24.5, carbsGrams: 47.6 }
  source: 'Open Food Facts, Kartoshka cake: median of 8 products sold in Russia'
  portions: { piece: 60 }
  art: cake
  diet: vegetarian
  popularity: 30
- id: cake-chocolate
  name: { en: Chocolate cake, ru: Торт шоколадный }
  aliases:
    {
      en: [german chocolate cake, devil's food cake],
      ru: [торт прага, захер, торт захер, торт трюфельный, пирожное прага, торт спартак, торт пражский],
    }
  usda: '18096'
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 56
- id: cake-vanilla
  name: { en: Cake with frosting, ru: Торт бисквитный с кремом }
  aliases:
    {
      en:
        [
          cake,
          birthday cake,
          vanilla cake,
          funfetti cake,
          sheet cake,
          wedding cake,
          coconut cake,
          layer cake,
          white cake,
          yellow cake,
          strawberry cake,
          hummingbird cake,
        ],
      ru: [торт, тортик, тортец, бенто-торт, торт сказка, торт с кремом],
    }
  usda: '18141'
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 62
- id: cake-sponge
  name: { en: Sponge cake, ru: Бисквит }
  aliases: { en: [], ru: [] }
  usda: '18133'
  portions: { slice: 40 }
  art: cake
  diet: vegetarian
  popularity: 28
- id: cake-pound
  name: { en: Pound cake, ru: Кекс }
  aliases:
    {
      en:
        [
          madeira cake,
          loaf cake,
          plain cake,
          queque seco,
          panque,
          bundt cake,
          marble cake,
          orange cake,
          butter cake,
          almond cake,
        ],
      ru: [кексик, кекс лимонный, кекс ванильный],
    }
  usda: '18120'
  portions: { slice: 50 }
  art: cake
  diet: vegetarian
  popularity: 40
- id: fruitcake
  name: { en: Fruitcake, ru: Кекс с сухофруктами }
  aliases: { en: [christmas cake, fruit cake], ru: [штоллен] }
  usda: '18110'
  portions: { slice: 43 }
  art: cake
  diet: vegetarian
  popularity: 14
- id: cake-carrot
  name: { en: Carrot cake, ru: Торт морковный }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 374,
      proteinGrams: 2.49,
      fatGrams: 17.52,
      carbsGrams: 51.8,
      fiberGrams: 1.1,
      sugarGrams: 38.49,
      sodiumMilligrams: 288,
    }
  source: USDA FoodData Central 2707859
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 34
- id: cake-red-velvet
  name: { en: Red velvet cake, ru: Торт «Красный бархат» }
  aliases: { en: [], ru: [красный бархат] }
  per100:
    {
      kcal: 355,
      proteinGrams: 2.79,
      fatGrams: 14.58,
      carbsGrams: 54.36,
      fiberGrams: 1.2,
      sugarGrams: 40.23,
      sodiumMilligrams: 296,
    }
  source: USDA FoodData Central 2707884
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 22
- id: cake-angel-food
  name: { en: Angel food cake, ru: Бисквит белковый }
  aliases: { en: [], ru: [] }
  usda: '18086'
  portions: { slice: 28 }
  art: cake
  diet: vegetarian
  popularity: 8
- id: cake-gingerbread
  name: { en: Gingerbread cake, ru: Коврижка }
  aliases: { en: [gingerbread, ginger cake, parkin, jamaica ginger cake], ru: [] }
  usda: '18116'
  portions: { slice: 74 }
  art: cake
  diet: vegetarian
  popularity: 12
- id: cake-crumb
  name: { en: Crumb cake, ru: Пирог с крошкой }
  aliases: { en: [coffee cake], ru: [] }
  usda: '18104'
  portions: { slice: 63 }
  art: cake
  diet: vegetarian
  popularity: 14
- id: medovik
  name: { en: Honey cake, ru: Торт «Медовик» }
  aliases: { en: [medovik], ru: [медовик, торт рыжик, медовый торт, пирожное медовик] }
  per100: { kcal: 348, proteinGrams: 4.8, fatGrams: 17, carbsGrams: 45 }
  source: 'Open Food Facts, Medovik: median of 17 products sold in Russia'
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 44
- id: napoleon-cake
  name: { en: Napoleon cake, ru: Торт «Наполеон» }
  aliases: { en: [mille-feuille], ru: [наполеон, пирожное наполеон] }
  per100: { kcal: 389, proteinGrams: 5.8, fatGrams: 23.5, carbsGrams: 35 }
  source: 'Open Food Facts, Napoleon cake: median of 13 products sold in Russia'
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 44
- id: cheesecake
  name: { en: Cheesecake, ru: Чизкейк }
  aliases:
    {
      en:
        [
          new york cheesecake,
          blueberry cheesecake,
          strawberry cheesecake,
          biscoff cheesecake,
          basque cheesecake,
          lemon cheesecake,
          chocolate cheesecake,
          raspberry cheesecake,
          vanilla cheesecake,
          oreo cheesecake,
          baked cheesecake,
        ],
      ru: [чизкейк нью-йорк, сан-себастьян, баскский чизкейк],
    }
  usda: '18147'
  portions: { slice: 125 }
  art: cake
  diet: vegetarian
  popularity: 54
- id: tiramisu
  name: { en: Tiramisu, ru: Тирамису }
  aliases: { en: [], ru: [пирожное тирамису] }
  per100:
    {
      kcal: 353,
      proteinGrams: 5.65,
      fatGrams: 23.86,
      carbsGrams: 29.44,
      fiberGrams: 0.6,
      sugarGrams: 18.7,
      sodiumMilligrams: 173,
    }
  source: USDA FoodData Central 2705702
  portions: { serving: 120, slice: 120 }
  art: cake
  diet: vegetarian
  popularity: 38
- id: swiss-roll
  name: { en: Swiss roll, ru: Рулет бисквитный }
  aliases:
    {
      en: [jelly roll],
      ru:
        [рулет с вареньем, рулет с джемом, рулет с кремом, рулет со сгущёнкой, рулет яшкино, рулетик яшкино],
    }
  per100: { kcal: 380, proteinGrams: 4, fatGrams: 16, carbsGrams: 55 }
  source: 'Open Food Facts, sponge roll: median of 8 products sold in Russia'
  portions: { slice: 40 }
  art: cake
  diet: vegetarian
  popularity: 26
- id: pie-apple
  name: { en: Apple pie, ru: Пирог яблочный }
  aliases: { en: [pie, apple tart, dutch apple pie], ru: [пирог, пирог с яблоками, галета с яблоками] }
  usda: '18301'
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 50
- id: pie-cherry
  name: { en: Cherry pie, ru: Пирог вишнёвый }
  aliases: { en: [rhubarb pie, strawberry rhubarb pie, fruit pie], ru: [пирог с вишней] }
  usda: '18308'
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 26
- id: pie-blueberry
  name: { en: Blueberry pie, ru: Пирог черничный }
  aliases:
    {
      en: [berry pie],
      ru: [пирог с ягодами, пирог с брусникой, пирог с малиной, пирог с клубникой, пирог со смородиной],
    }
  usda: '18305'
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 24
- id: pie-peach
  name: { en: Peach pie, ru: Пирог персиковый }
  aliases: { en: [], ru: [пирог с курагой] }
  usda: '18323'
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 10
- id: pie-pumpkin
  name: { en: Pumpkin pie, ru: Пирог тыквенный }
  aliases: { en: [], ru: [] }
  usda: '18326'
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 22
- id: pie-pecan
  name: { en: Pecan pie, ru: Пирог с пеканом }
  aliases: { en: [], ru: [ореховый пирог] }
  usda: '18324'
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 16
- id: pie-lemon
  name: { en: Lemon meringue pie, ru: Пирог лимонный с меренгой }
  aliases: { en: [lemon tart, tarte au citron, lemon meringue], ru: [] }
  usda: '18320'
  portions: { slice: 125 }
  art: pie
  diet: vegetarian
  popularity: 16
- id: custard-tart
  name: { en: Custard tart, ru: Пирог с заварным кремом }
  aliases: { en: [egg tart], ru: [] }
  usda: '18317'
  portions: { slice: 105 }
  art: pie
  diet: vegetarian
  popularity: 12
