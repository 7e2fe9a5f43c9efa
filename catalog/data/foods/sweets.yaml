- id: chocolate-milk
  name: { en: Milk chocolate, ru: Шоколад молочный }
  aliases:
    {
      en:
        [
          chocolate,
          chocolate bar,
          dairy milk,
          chocolate confectionery,
          cadbury,
          cadbury chocolate,
          cadbury dairy milk,
          dove chocolate,
          tony's chocolonely,
          whittaker's,
        ],
      ru:
        [
          шоколад,
          шоколадка,
          шоколад россия,
          россия щедрая душа,
          шоколад нестле,
          шоколад дав,
          линдт,
          шоколад казахстанский,
          шоколад рахат,
          шоколад казахстанский рахат,
          шоколад рошен,
          шоколад коммунарка,
          шоколадная медаль,
        ],
    }
  usda: '19120'
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 84
- id: chocolate-dark
  name: { en: 'Dark chocolate, 70–85%', ru: Шоколад горький }
  aliases:
    {
      en:
        [
          dark chocolate,
          bitter chocolate,
          lindt dark chocolate,
          lindt excellence,
          green and black's,
          ghirardelli,
        ],
      ru: [чёрный шоколад],
    }
  usda: '19904'
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 78
- id: chocolate-dark-50
  name: { en: 'Dark chocolate, 45–59%', ru: Шоколад тёмный }
  aliases: { en: [plain chocolate, bournville], ru: [] }
  usda: '19902'
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 56
- id: chocolate-white
  name: { en: White chocolate, ru: Шоколад белый }
  aliases: { en: [milkybar, milky bar], ru: [] }
  usda: '19087'
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 36
- id: chocolate-almond
  name: { en: Milk chocolate with almonds, ru: Шоколад с миндалём }
  aliases: { en: [chocolate with nuts], ru: [шоколад с орехами, молочный шоколад с орехами] }
  usda: '19132'
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 40
- id: chocolate-crisp
  name: { en: Milk chocolate with crisped rice, ru: Шоколад с воздушным рисом }
  aliases: { en: [], ru: [] }
  usda: '19134'
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: chocolate-chips
  name: { en: Chocolate chips, ru: Шоколадные капли }
  aliases: { en: [semisweet chocolate], ru: [] }
  usda: '19080'
  portions: { spoon: 11, cup: 168 }
  art: chocolate
  diet: vegetarian
  popularity: 30
- id: chocolate-candy
  name: { en: Chocolate candy, ru: Конфета шоколадная }
  aliases:
    {
      en:
        [
          chocolates,
          candy,
          sweets,
          bonbon,
          praline,
          quality street,
          cadbury roses,
          cadbury heroes,
          celebrations chocolate,
          milk tray,
        ],
      ru: [конфета, конфетка, конфетина, конфета рошен, конфета из коробки, конфета ассорти],
    }
  per100: { kcal: 512, proteinGrams: 6, fatGrams: 30, carbsGrams: 54 }
  source: 'Open Food Facts, chocolate candy: median of 46 products sold in Russia'
  portions: { piece: 13 }
  art: candy
  diet: vegetarian
  popularity: 72
- id: chocolate-truffle
  name: { en: Chocolate truffle, ru: Конфета трюфель }
  aliases: { en: [lindt ball, lindt truffle], ru: [] }
  usda: '19138'
  portions: { piece: 12 }
  art: candy
  diet: vegetarian
  popularity: 26
- id: snickers
  name: { en: Snickers bar, ru: Сникерс }
  aliases: { en: [candy bar, snickers], ru: [шоколадный батончик] }
  usda: '19155'
  portions: { piece: 50 }
  art: chocolate
  diet: vegetarian
  popularity: 52
- id: twix
  name: { en: Twix bar, ru: Твикс }
  aliases: { en: [twix], ru: [палочка твикса, твикс экстра] }
  usda: '19160'
  portions: { pack: 55, piece: 27.5 }
  art: chocolate
  diet: vegetarian
  popularity: 38
- id: kit-kat
  name: { en: Kit Kat bar, ru: Кит-кат }
  aliases:
    {
      en: [kitkat, kit kat, kit kat chunky, kitkat chunky, four finger kit kat, coffee crisp],
      ru: [киткат, палочка киткат],
    }
  usda: '19109'
  portions: { piece: 42 }
  art: chocolate
  diet: vegetarian
  popularity: 40
- id: mars-bar
  name: { en: Caramel nougat bar, ru: Батончик с нугой и карамелью }
  aliases: { en: [mars bar, milky way, mars], ru: [марс, марсик] }
  usda: '19135'
  portions: { piece: 50 }
  art: chocolate
  diet: vegetarian
  popularity: 32
- id: bounty
  name: { en: Coconut chocolate bar, ru: Батончик кокосовый в шоколаде }
  aliases: { en: [bounty, mounds], ru: [баунти] }
  usda: '19142'
  portions: { pack: 55, piece: 27.5 }
  art: chocolate
  diet: vegetarian
  popularity: 30
- id: toblerone
  name: { en: Toblerone, ru: Тоблерон }
  aliases: { en: [], ru: [] }
  usda: '19001'
  portions: { serving: 35 }
  art: chocolate
  diet: vegetarian
  popularity: 10
- id: peanut-butter-cup
  name: { en: Peanut butter cups, ru: Конфеты с арахисовой пастой }
  aliases: { en: [reese's, reese's cup, reese's peanut butter cup], ru: [] }
  usda: '19150'
  portions: { piece: 21, pack: 42 }
  art: chocolate
  diet: vegetarian
  popularity: 28
- id: m-and-ms
  name: { en: "M&M's, chocolate", ru: Драже шоколадное }
  aliases: { en: [m&m's, m&ms], ru: [эмэндэмс, ммдемс, эмэмдэмс, эмемдемс] }
  usda: '19141'
  portions: { pack: 45, handful: 30 }
  art: candy
  diet: vegetarian
  popularity: 32
- id: m-and-ms-peanut
  name: { en: "M&M's, peanut", ru: Драже с арахисом }
  aliases: { en: [], ru: [] }
  usda: '19140'
  portions: { pack: 45, handful: 30 }
  art: candy
  diet: vegetarian
  popularity: 28
- id: skittles
  name: { en: Skittles, ru: Скитлс }
  aliases: { en: [], ru: [] }
  usda: '19370'
  portions: { pack: 38, piece: 1, handful: 30 }
  art: candy
  diet: vegetarian
  popularity: 16
- id: chocolate-peanuts
  name: { en: Chocolate-covered peanuts, ru: Арахис в шоколаде }
  aliases: { en: [], ru: [орехи в шоколаде, орешки в шоколаде] }
  usda: '19126'
  portions: { handful: 30, piece: 4 }
  art: candy
  diet: vegetarian
  popularity: 18
- id: chocolate-raisins
  name: { en: Chocolate-covered raisins, ru: Изюм в шоколаде }
  aliases: { en: [], ru: [морские камешки] }
  usda: '19127'
  portions: { handful: 30 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: sugared-almonds
  name: { en: Sugared almonds, ru: Миндаль в сахаре }
  aliases: { en: [], ru: [] }
  usda: '19858'
  portions: { handful: 30, piece: 3.5 }
  art: candy
  diet: vegetarian
  popularity: 6
- id: hard-candy
  name: { en: Hard candy, ru: Леденец }
  aliases:
    {
      en:
        [
          boiled sweet,
          lollipop,
          jolly rancher,
          werther's,
          werther's original,
          cough drop,
          butterscotch candy,
          candy cane,
          chupa chups,
        ],
      ru:
        [
          карамелька,
          чупа-чупс,
          барбариска,
          дюшеска,
          сосалка,
          сосачка,
          сосательная конфета,
          монпансье,
          холлс,
          мятная конфета,
          петушок на палочке,
          аскорбинка,
          чупик,
        ],
    }
  usda: '19107'
  portions: { piece: 6 }
  art: lollipop
  diet: vegan
  popularity: 38
- id: caramel-candy
  name: { en: Caramels, ru: Ирис }
  aliases: { en: [caramel], ru: [ириска, карамель, золотой ключик, кис-кис, ирис кис-кис, конфета лёвушка] }
  usda: '19074'
  portions: { piece: 10 }
  art: candy
  diet: vegetarian
  popularity: 28
- id: toffee
  name: { en: Toffee, ru: Тоффи }
  aliases: { en: [], ru: [] }
  usda: '19383'
  portions: { piece: 12 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: fudge
  name: { en: 'Fudge, vanilla', ru: Помадка сливочная }
  aliases: { en: [fudge], ru: [конфета коровка, коровка] }
  usda: '19103'
  portions: { piece: 16 }
  art: candy
  diet: vegetarian
  popularity: 26
- id: fudge-chocolate
  name: { en: 'Fudge, chocolate', ru: Помадка шоколадная }
  aliases: { en: [], ru: [] }
  usda: '19100'
  portions: { piece: 17 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: nougat
  name: { en: Nougat, ru: Нуга }
  aliases: { en: [], ru: [] }
  usda: '43046'
  portions: { piece: 14 }
  art: candy
  diet: vegetarian
  popularity: 10
- id: peanut-brittle
  name: { en: Peanut brittle, ru: Грильяж }
  aliases: { en: [], ru: [] }
  usda: '19148'
  portions: { serving: 30 }
  art: candy
  diet: vegetarian
  popularity: 12
- id: sesame-brittle
  name: { en: Sesame brittle, ru: Козинак кунжутный }
  aliases: { en: [sesame snaps], ru: [] }
  usda: '19154'
  portions: { serving: 30 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: kozinak
  name: { en: Sunflower brittle, ru: Козинак подсолнечный }
  aliases: { en: [kozinaki], ru: [козинак] }
  per100: { kcal: 578, proteinGrams: 15, fatGrams: 43, carbsGrams: 34 }
  source: 'Open Food Facts, sunflower kozinak: median of 6 products sold in Russia'
  portions: { serving: 30 }
  art: candy
  diet: vegetarian
  popularity: 26
- id: halva
  name: { en: 'Halva, sunflower', ru: Халва подсолнечная }
  aliases: { en: [halva], ru: [халва, халва арахисовая] }
  per100: { kcal: 554, proteinGrams: 12, fatGrams: 36.5, carbsGrams: 44 }
  source: 'Open Food Facts, sunflower halva: median of 9 products sold in Russia'
  portions: { serving: 30, piece: 20 }
  art: candy
  diet: vegan
  popularity: 48
- id: halva-sesame
  name: { en: 'Halva, sesame', ru: Халва тахинная }
  aliases: { en: [halvah], ru: [кунжутная халва] }
  usda: '19117'
  portions: { serving: 30, piece: 20 }
  art: candy
  diet: vegetarian
  popularity: 18
- id: zefir
  name: { en: Zefir, ru: Зефир }
  aliases: { en: [zephyr], ru: [зефирка, зефирина, зефир ванильный] }
  per100: { kcal: 325, proteinGrams: 1, fatGrams: 0, carbsGrams: 80 }
  source: 'Open Food Facts, unglazed zefir: median of 43 products sold in Russia'
  portions: { piece: 35 }
  art: candy
  diet: vegetarian
  popularity: 58
- id: zefir-chocolate
  name: { en: Zefir in chocolate, ru: Зефир в шоколаде }
  aliases: { en: [], ru: [] }
  per100: { kcal: 370, proteinGrams: 2, fatGrams: 10, carbsGrams: 71 }
  source: 'Open Food Facts, glazed zefir: median of 15 products sold in Russia'
  portions: { piece: 35 }
  art: candy
  diet: vegetarian
  popularity: 36
- id: pastila
  name: { en: Pastila, ru: Пастила }
  aliases: { en: [], ru: [] }
  per100: { kcal: 304, proteinGrams: 1.8, fatGrams: 0, carbsGrams: 69.5 }
  source: 'Open Food Facts, pastila: median of 46 products sold in Russia'
  portions: { piece: 18, serving: 30 }
  art: candy
  diet: vegetarian
  popularity: 42
- id: fruit-jelly-candy
  name: { en: Fruit jelly candy, ru: Мармелад }
  aliases:
    { en: [gumdrops, fruit jellies], ru: [мармеладка, лимонные дольки, мармеладные дольки, мармеладина] }
  per100: { kcal: 320, proteinGrams: 4.8, fatGrams: 0.1, carbsGrams: 75 }
  source: 'Open Food Facts, fruit jelly candy: median of 42 products sold in Russia'
  portions: { piece: 15, serving: 30 }
  art: candy
  diet: omni
  popularity: 46
- id: gummy-candy
  name: { en: Gummy bears, ru: Мармелад жевательный }
  aliases:
    {
      en: [gummies, haribo, gummy worms, swedish fish, starmix, nerds gummy clusters],
      ru: [мармеладные мишки, харибо, мармеладные червячки, мармеладки харибо],
    }
  per100: { kcal: 320, proteinGrams: 5.5, fatGrams: 0.1, carbsGrams: 73 }
  source: 'Open Food Facts, gummy candy: median of 9 products sold in Russia'
  portions: { handful: 30, piece: 3 }
  art: candy
  diet: omni
  popularity: 38
- id: jelly-beans
  name: { en: Jelly beans, ru: Драже желейное }
  aliases: { en: [jelly belly, mike and ike, hot tamales candy], ru: [] }
  usda: '19108'
  portions: { handful: 28, piece: 1.1 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: marshmallows
  name: { en: Marshmallows, ru: Маршмеллоу }
  aliases: { en: [flump, marshmallow fluff, marshmallow peeps], ru: [] }
  usda: '19116'
  portions: { piece: 7, cup: 50 }
  art: candy
  diet: omni
  popularity: 28
- id: ptichye-moloko
  name: { en: Bird's milk candy, ru: Конфета «Птичье молоко» }
  aliases: { en: [ptichye moloko], ru: [суфле в шоколаде, птичье молоко, конфета суфле] }
  per100: { kcal: 435, proteinGrams: 2.8, fatGrams: 23.7, carbsGrams: 56 }
  source: 'Open Food Facts, Ptichye Moloko: median of 4 products sold in Russia'
  portions: { piece: 13 }
  art: candy
  diet: vegetarian
  popularity: 28
- id: turkish-delight
  name: { en: Turkish delight, ru: Рахат-лукум }
  aliases: { en: [lokum], ru: [лукум] }
  per100: { kcal: 345, proteinGrams: 0.4, fatGrams: 0.2, carbsGrams: 80 }
  source: 'Open Food Facts, Turkish delight: median of 8 products sold in Russia'
  portions: { piece: 15 }
  art: candy
  diet: vegan
  popularity: 22
- id: shcherbet
  name: { en: Shcherbet, ru: Щербет }
  aliases: { en: [milk fudge with nuts], ru: [шербет с арахисом, щербет с арахисом] }
  per100: { kcal: 425, proteinGrams: 5, fatGrams: 11, carbsGrams: 77 }
  source: 'Open Food Facts, shcherbet: median of 4 products sold in Russia'
  portions: { serving: 30 }
  art: candy
  diet: vegetarian
  popularity: 16
- id: hematogen
  name: { en: Hematogen, ru: Гематоген }
  aliases: { en: [], ru: [] }
  per100: { kcal: 380, proteinGrams: 6.2, fatGrams: 3.5, carbsGrams: 77 }
  source: 'Open Food Facts, hematogen: median of 20 products sold in Russia'
  portions: { piece: 40 }
  art: candy
  diet: omni
  popularity: 18
- id: meringue
  name: { en: Meringue, ru: Безе }
  aliases: { en: [meringue nest], ru: [меренга] }
  per100: { kcal: 365, proteinGrams: 7.5, fatGrams: 0, carbsGrams: 83 }
  source: 'Open Food Facts, meringue: median of 2 products sold in Russia'
  portions: { piece: 8 }
  art: candy
  diet: vegetarian
  popularity: 20
- id: chewing-gum
  name: { en: Chewing gum, ru: Жевательная резинка }
  aliases: { en: [gum], ru: [жвачка, орбит, дирол, жевачка] }
  usda: '19163'
  portions: { piece: 3 }
  art: candy
  diet: vegetarian
  popularity: 18
- id: fruit-leather
  name: { en: Fruit leather, ru: Пастила фруктовая листовая }
  aliases:
    {
      en: [fruit roll, fruit roll up, fruit winder, bear yoyo, fruit by the foot],
      ru: [тклапи, фруктовый лаваш],
    }
  usda: '19014'
  portions: { piece: 21 }
  art: candy
  diet: vegan
  popularity: 14
- id: ice-cream-vanilla
  name: { en: 'Ice cream, vanilla', ru: Мороженое ванильное }
  aliases:
    {
      en:
        [
          ice cream,
          icecream,
          neapolitan ice cream,
          coffee ice cream,
          mango ice cream,
          raspberry ripple,
          frozen custard,
          carte d'or,
          breyers,
          mackie's ice cream,
          blue bell ice cream,
        ],
      ru: [мороженое, мороженка, сливочное мороженое, баскин роббинс],
    }
  usda: '19095'
  portions: { scoop: 66, serving: 100, cup: 132 }
  art: iceCream
  diet: vegetarian
  popularity: 76
- id: ice-cream-chocolate
  name: { en: 'Ice cream, chocolate', ru: Мороженое шоколадное }
  aliases: { en: [], ru: [] }
  usda: '19270'
  portions: { scoop: 66, serving: 100, cup: 132 }
  art: iceCream
  diet: vegetarian
  popularity: 50
- id: ice-cream-strawberry
  name: { en: 'Ice cream, strawberry', ru: Мороженое клубничное }
  aliases: { en: [], ru: [] }
  usda: '19271'
  portions: { scoop: 66, serving: 100, cup: 132 }
  art: iceCream
  diet: vegetarian
  popularity: 32
- id: ice-cream-light
  name: { en: 'Ice cream, light', ru: Мороженое молочное }
  aliases: { en: [low-fat ice cream], ru: [] }
  usda: '19088'
  portions: { scoop: 66, serving: 100, cup: 132 }
  art: iceCream
  diet: vegetarian
  popularity: 24
- id: plombir
  name: { en: Plombir ice cream, ru: Пломбир }
  aliases:
    {
      en: [],
      ru:
        [
          мороженое в стаканчике,
          вафельный стаканчик,
          мороженое стаканчик,
          мороженое пломбир,
          чистая линия,
          коровка из кореновки,
          мороженое чистая линия,
          брикет мороженого,
          мороженое в вафельном стаканчике,
          пломбир в вафельном стаканчике,
          золотой стандарт,
          мороженое филёвское,
          мороженое инмарко,
        ],
    }
  per100: { kcal: 250, proteinGrams: 4, fatGrams: 14.8, carbsGrams: 25 }
  source: 'Open Food Facts, plombir: median of 209 products sold in Russia'
  portions: { piece: 80, serving: 100 }
  art: iceCream
  diet: vegetarian
  popularity: 60
- id: ice-cream-bar
  name: { en: Ice cream bar, ru: Эскимо }
  aliases:
    {
      en:
        [
          choc ice,
          magnum,
          chocolate-coated ice cream,
          klondike bar,
          golden gaytime,
          dove bar,
          feast ice cream,
          chocobar,
        ],
      ru:
        [
          мороженое на палочке,
          пломбир в шоколаде,
          мороженое в шоколаде,
          мороженое сникерс,
          мороженое марс,
          эскимо в шоколаде,
        ],
    }
  usda: '01237'
  portions: { piece: 70 }
  art: iceCream
  diet: vegetarian
  popularity: 40
- id: ice-cream-cone
  name: { en: Ice cream cone, ru: Мороженое рожок }
  aliases:
    {
      en: [cornetto, drumstick cone, drumstick ice cream],
      ru: [мороженое экстрем, сахарный рожок, вафельный рожок],
    }
  usda: '01240'
  portions: { piece: 96 }
  art: iceCream
  diet: vegetarian
  popularity: 34
- id: ice-cream-sandwich
  name: { en: Ice cream sandwich, ru: Мороженое сэндвич }
  aliases: { en: [], ru: [] }
  usda: '01238'
  portions: { piece: 70 }
  art: iceCream
  diet: vegetarian
  popularity: 20
- id: soft-serve
  name: { en: Soft serve, ru: Мороженое мягкое }
  aliases: { en: [], ru: [] }
  usda: '19090'
  portions: { serving: 86 }
  art: softIceCream
  diet: vegetarian
  popularity: 20
- id: gelato
  name: { en: Gelato, ru: Джелато }
  aliases: { en: [talenti], ru: [] }
  per100:
    {
      kcal: 249,
      proteinGrams: 3.5,
      fatGrams: 16.2,
      carbsGrams: 22.29,
      fiberGrams: 0,
      sugarGrams: 20.65,
      sodiumMilligrams: 61,
    }
  source: USDA FoodData Central 2705636
  portions: { scoop: 66, serving: 100, cup: 132 }
  art: iceCream
  diet: vegetarian
  popularity: 18
- id: frozen-yogurt
  name: { en: Frozen yogurt, ru: Йогурт замороженный }
  aliases: { en: [froyo], ru: [] }
  usda: '42187'
  portions: { serving: 87, cup: 174 }
  art: softIceCream
  diet: vegetarian
  popularity: 24
- id: sorbet
  name: { en: Sorbet, ru: Сорбет }
  aliases:
    {
      en:
        [
          water ice,
          fruit ice,
          nieve de agua,
          mango sorbet,
          lemon sorbet,
          raspberry sorbet,
          italian ice,
          snow cone,
          shaved ice,
        ],
      ru: [мороженое манго, мороженое щербет],
    }
  per100:
    {
      kcal: 110,
      proteinGrams: 0.79,
      fatGrams: 0.05,
      carbsGrams: 27.12,
      fiberGrams: 0.5,
      sugarGrams: 25.78,
      sodiumMilligrams: 13,
    }
  source: USDA FoodData Central 2709314
  portions: { scoop: 66, serving: 100, cup: 132 }
  art: shavedIce
  diet: vegan
  popularity: 20
- id: sherbet
  name: { en: 'Sherbet, orange', ru: Шербет апельсиновый }
  aliases: { en: [sherbet], ru: [] }
  usda: '19097'
  portions: { scoop: 66, serving: 100, cup: 132 }
  art: shavedIce
  diet: vegetarian
  popularity: 8
- id: ice-pop
  name: { en: Ice pop, ru: Фруктовый лёд }
  aliases:
    {
      en:
        [
          popsicle,
          ice lolly,
          calippo,
          icy pole,
          zooper dooper,
          freezie,
          freeze pop,
          ice block,
          rocket lolly,
          otter pop,
          outshine bar,
        ],
      ru: [],
    }
  usda: '19283'
  portions: { piece: 52 }
  art: shavedIce
  diet: vegan
  popularity: 24
- id: pudding-chocolate
  name: { en: 'Pudding, chocolate', ru: Пудинг шоколадный }
  aliases: { en: [pudding cup], ru: [] }
  usda: '19183'
  portions: { serving: 110 }
  art: custard
  diet: vegetarian
  popularity: 28
- id: pudding-vanilla
  name: { en: 'Pudding, vanilla', ru: Пудинг ванильный }
  aliases: { en: [pudding, blancmange], ru: [пудинг] }
  usda: '19201'
  portions: { serving: 110 }
  art: custard
  diet: vegetarian
  popularity: 29
- id: rice-pudding
  name: { en: Rice pudding, ru: Пудинг рисовый }
  aliases: { en: [arroz con leche, sutlac, roz bel laban, muller rice, ambrosia rice pudding], ru: [] }
  usda: '19193'
  portions: { serving: 110 }
  art: custard
  diet: vegetarian
  popularity: 26
- id: tapioca-pudding
  name: { en: Tapioca pudding, ru: Пудинг из тапиоки }
  aliases: { en: [], ru: [] }
  usda: '19218'
  portions: { serving: 110 }
  art: custard
  diet: vegetarian
  popularity: 8
- id: creme-caramel
  name: { en: Crème caramel, ru: Крем-карамель }
  aliases: { en: [flan, caramel custard, flan napolitano], ru: [флан] }
  usda: '19094'
  portions: { serving: 153 }
  art: custard
  diet: vegetarian
  popularity: 14
- id: chocolate-mousse
  name: { en: Chocolate mousse, ru: Мусс шоколадный }
  aliases: { en: [], ru: [] }
  usda: '19182'
  portions: { serving: 100 }
  art: custard
  diet: vegetarian
  popularity: 20
- id: gelatin-dessert
  name: { en: Jelly dessert, ru: Желе }
  aliases: { en: [jello, gelatin dessert, prepared gelatin, jelly pot, jello cup], ru: [] }
  usda: '19173'
  portions: { serving: 135 }
  art: custard
  diet: omni
  popularity: 28
- id: gelatin-dessert-sugar-free
  name: { en: 'Jelly dessert, sugar-free', ru: Желе без сахара }
  aliases: { en: [sugar-free jelly, sugar-free jello, sugar-free gelatin], ru: [] }
  usda: '19176'
  portions: { serving: 117 }
  art: custard
  diet: omni
  popularity: 12
