- id: water
  name: { en: Water, ru: Вода }
  aliases:
    {
      en: [still water, tap water, drinking water, bottled water, spring water],
      ru:
        [
          водичка,
          питьевая вода,
          архыз,
          бонаква,
          бон аква,
          аква минерале,
          святой источник,
          моршинская,
          шишкин лес,
          кипяток,
          водица,
        ],
    }
  usda: '14411'
  portions: { glass: 250, bottle: 500, cup: 240 }
  liquid: true
  art: water
  diet: vegan
  popularity: 92
- id: water-sparkling
  name: { en: Sparkling water, ru: Вода газированная }
  aliases:
    {
      en:
        [
          soda water,
          club soda,
          seltzer,
          mineral water,
          la croix,
          lacroix,
          san pellegrino,
          perrier,
          topo chico,
          bubly,
          spindrift,
          fizzy water,
        ],
      ru:
        [
          минералка,
          минеральная вода,
          боржоми,
          ессентуки,
          нарзан,
          рычал-су,
          джермук,
          набеглави,
          донат магний,
          сарыагаш,
          миргородская,
          содовая вода,
          минеральная,
        ],
    }
  usda: '14121'
  portions: { glass: 250, bottle: 500, cup: 240 }
  liquid: true
  art: water
  diet: vegan
  popularity: 56
- id: water-flavored
  name: { en: 'Flavored water, sugar-free', ru: Вода со вкусом без сахара }
  aliases: { en: [flavored water, flavoured water, sparkling ice, hint water], ru: [] }
  usda: '14604'
  portions: { glass: 250, bottle: 500, cup: 240 }
  liquid: true
  art: water
  diet: vegan
  popularity: 16
- id: vitamin-water
  name: { en: Vitamin water, ru: Вода витаминизированная }
  aliases: { en: [], ru: [] }
  usda: '14605'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: water
  diet: vegan
  popularity: 8
- id: coconut-water
  name: { en: Coconut water, ru: Кокосовая вода }
  aliases: { en: [coconut juice, tender coconut, nariyal pani], ru: [] }
  usda: '14090'
  portions: { glass: 250, bottle: 330 }
  liquid: true
  art: coconut
  diet: vegan
  popularity: 32
- id: tea-black
  name: { en: 'Tea, black', ru: Чай чёрный }
  aliases:
    {
      en:
        [
          tea,
          unsweetened tea,
          earl grey,
          tea leaves,
          english breakfast tea,
          yorkshire tea,
          pg tips,
          barry's tea,
          darjeeling,
          assam tea,
        ],
      ru:
        [
          чай,
          чаёк,
          чай без сахара,
          чаёчек,
          чай с бергамотом,
          эрл грей,
          пуэр,
          чай пуэр,
          чифир,
          чай гринфилд,
          чай ахмад,
          чай липтон,
          чай с чабрецом,
          чай из пакетика,
        ],
    }
  usda: '14355'
  portions: { cup: 250, glass: 200 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 95
- id: tea-green
  name: { en: 'Tea, green', ru: Чай зелёный }
  aliases: { en: [jasmine tea, hojicha, sencha], ru: [жасминовый чай, чай с жасмином, сенча] }
  usda: '14278'
  portions: { cup: 250, glass: 200 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 82
- id: tea-herbal
  name: { en: 'Tea, herbal', ru: Чай травяной }
  aliases:
    {
      en:
        [
          mint tea,
          rooibos,
          herbal infusion,
          lemongrass tea,
          lemon grass tea,
          fever grass tea,
          bush tea,
          peppermint tea,
          fruit tea,
          redbush tea,
          sleepytime tea,
          lemon and ginger tea,
        ],
      ru:
        [
          мятный чай,
          иван-чай,
          ройбуш,
          чай с мятой,
          фруктовый чай,
          ягодный чай,
          липовый чай,
          гречишный чай,
          анчан,
        ],
    }
  usda: '14381'
  portions: { cup: 250, glass: 200 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 52
- id: tea-chamomile
  name: { en: 'Tea, chamomile', ru: Чай ромашковый }
  aliases: { en: [camomile tea], ru: [] }
  usda: '14545'
  portions: { cup: 250, glass: 200 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 32
- id: tea-oolong
  name: { en: 'Tea, oolong', ru: Чай улун }
  aliases: { en: [], ru: [молочный улун] }
  usda: '14185'
  portions: { cup: 250, glass: 200 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 20
- id: tea-hibiscus
  name: { en: 'Tea, hibiscus', ru: Каркаде }
  aliases: { en: [], ru: [чай каркаде] }
  usda: '14649'
  portions: { cup: 250, glass: 200 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 18
- id: iced-tea
  name: { en: 'Iced tea, sweetened', ru: Чай холодный сладкий }
  aliases:
    {
      en:
        [iced tea, ice tea, snapple, arizona iced tea, arizona tea, peach iced tea, lipton iced tea, nestea],
      ru: [айс ти, липтон, липтон холодный чай, нестиа, фьюз ти, холодный чай],
    }
  usda: '14199'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 40
- id: iced-tea-green
  name: { en: 'Iced green tea, sweetened', ru: Чай холодный зелёный }
  aliases: { en: [iced green tea], ru: [] }
  usda: '14206'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: tea
  diet: vegan
  popularity: 18
- id: coffee-black
  name: { en: 'Coffee, black', ru: Кофе чёрный }
  aliases:
    {
      en:
        [
          coffee,
          filter coffee,
          brewed coffee,
          cold brew,
          boiled coffee,
          coffee beans,
          turkish coffee,
          drip coffee,
          pour over,
          nitro cold brew,
          french press coffee,
          black iced coffee,
          keurig coffee,
        ],
      ru:
        [
          кофе,
          кофеёк,
          кофе без сахара,
          фильтр-кофе,
          колд брю,
          кофе по-восточному,
          кофе в турке,
          кофе по-турецки,
          заварной кофе,
          кофе из кофемашины,
          кофе с собой,
          кофейка,
        ],
    }
  usda: '14209'
  portions: { cup: 240 }
  liquid: true
  art: coffee
  diet: vegan
  popularity: 98
- id: espresso
  name: { en: Espresso, ru: Эспрессо }
  aliases: { en: [espresso coffee, ristretto, short black], ru: [экспрессо, ристретто] }
  usda: '14210'
  portions: { shot: 30, cup: 60 }
  liquid: true
  art: coffee
  diet: vegan
  popularity: 66
- id: espresso-double
  name: { en: Double espresso, ru: Эспрессо двойной }
  aliases: { en: [doppio], ru: [доппио] }
  usda: '14210'
  portions: { cup: 60 }
  art: coffee
  diet: vegan
  popularity: 30
  liquid: true
- id: coffee-instant
  name: { en: 'Coffee, instant', ru: Кофе растворимый }
  aliases: { en: [nescafe], ru: [нескафе, якобс, кофе нескафе, кофе якобс] }
  usda: '14215'
  portions: { cup: 240 }
  liquid: true
  art: coffee
  diet: vegan
  popularity: 56
- id: coffee-instant-powder
  name: { en: Instant coffee granules, ru: Кофе растворимый в гранулах }
  aliases: { en: [coffee powder, soluble coffee, dry instant coffee], ru: [] }
  usda: '14214'
  portions: { teaspoon: 2 }
  art: coffee
  diet: vegan
  popularity: 16
- id: coffee-decaf
  name: { en: 'Coffee, decaf', ru: Кофе без кофеина }
  aliases: { en: [decaffeinated coffee, decaf], ru: [декаф] }
  usda: '14201'
  portions: { cup: 240 }
  liquid: true
  art: coffee
  diet: vegan
  popularity: 28
- id: coffee-iced
  name: { en: 'Iced coffee, sweetened', ru: Кофе холодный с молоком }
  aliases: { en: [iced coffee], ru: [айс кофе, фраппе, фраппучино] }
  usda: '14179'
  portions: { cup: 262, bottle: 280 }
  liquid: true
  art: coffee
  diet: vegetarian
  popularity: 42
- id: chicory-drink
  name: { en: Chicory drink, ru: Цикорий }
  aliases: { en: [chicory coffee], ru: [] }
  usda: '14223'
  portions: { cup: 240 }
  liquid: true
  art: coffee
  diet: vegan
  popularity: 32
- id: barley-coffee
  name: { en: Barley coffee, ru: Ячменный напиток }
  aliases: { en: [grain coffee], ru: [кофейный напиток] }
  usda: '14237'
  portions: { cup: 240 }
  liquid: true
  art: coffee
  diet: vegan
  popularity: 6
- id: hot-chocolate
  name: { en: Hot chocolate, ru: Какао на молоке }
  aliases:
    {
      en:
        [
          cocoa,
          hot cocoa,
          cocoa with milk,
          prepared cocoa powder,
          drinking chocolate,
          prepared drinking chocolate powder,
        ],
      ru: [какао, горячий шоколад, какаушка, какао несквик],
    }
  usda: '01105'
  portions: { cup: 250 }
  art: coffee
  diet: vegetarian
  popularity: 54
  liquid: true
- id: hot-chocolate-instant
  name: { en: 'Hot chocolate, instant', ru: Какао растворимое на воде }
  aliases: { en: [swiss miss, options hot chocolate], ru: [] }
  usda: '14194'
  portions: { cup: 206 }
  liquid: true
  art: coffee
  diet: vegetarian
  popularity: 20
- id: cocoa-mix
  name: { en: Drinking chocolate powder, ru: Какао-напиток сухой }
  aliases:
    {
      en:
        [
          cocoa mix,
          chocolate drink powder,
          chocolate powder,
          nesquik,
          achocolatado,
          nescau,
          cocoa drink powder,
        ],
      ru: [несквик],
    }
  usda: '14192'
  portions: { spoon: 10, pack: 28 }
  art: coffee
  diet: vegetarian
  popularity: 14
- id: orange-juice
  name: { en: Orange juice, ru: Сок апельсиновый }
  aliases: { en: [juice, oj, tropicana, minute maid], ru: [апельсиновый сок с мякотью] }
  usda: '09209'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 80
- id: orange-juice-fresh
  name: { en: 'Orange juice, fresh', ru: Сок апельсиновый свежевыжатый }
  aliases: { en: [freshly squeezed orange juice], ru: [фреш] }
  usda: '09206'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 44
- id: apple-juice
  name: { en: Apple juice, ru: Сок яблочный }
  aliases:
    {
      en: [appletiser, martinelli's, apple cider, cloudy apple juice],
      ru:
        [
          сок,
          сочок,
          сок добрый,
          сок рич,
          сок фруктовый сад,
          сок сады придонья,
          яблочный фреш,
          сок с трубочкой,
        ],
    }
  usda: '09016'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 70
- id: apple-juice-concentrate
  name: { en: Apple juice concentrate, ru: Концентрат яблочного сока }
  aliases: { en: [], ru: [] }
  usda: '09017'
  portions: { spoon: 18 }
  art: juice
  diet: vegan
  popularity: 2
- id: grape-juice
  name: { en: Grape juice, ru: Сок виноградный }
  aliases: { en: [], ru: [] }
  usda: '09135'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 30
- id: grapefruit-juice
  name: { en: Grapefruit juice, ru: Сок грейпфрутовый }
  aliases: { en: [], ru: [грейпфрутовый фреш] }
  usda: '09404'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 24
- id: pineapple-juice
  name: { en: Pineapple juice, ru: Сок ананасовый }
  aliases: { en: [], ru: [] }
  usda: '09273'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 32
- id: pomegranate-juice
  name: { en: Pomegranate juice, ru: Сок гранатовый }
  aliases: { en: [], ru: [] }
  usda: '09442'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 30
- id: tomato-juice
  name: { en: Tomato juice, ru: Сок томатный }
  aliases: { en: [], ru: [] }
  usda: '11540'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 50
- id: carrot-juice
  name: { en: Carrot juice, ru: Сок морковный }
  aliases: { en: [], ru: [морковный фреш] }
  usda: '11655'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 22
- id: vegetable-juice
  name: { en: Vegetable juice, ru: Сок овощной }
  aliases: { en: [v8, v8 juice, beetroot juice], ru: [сок сельдерея] }
  usda: '11578'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 18
- id: tangerine-juice
  name: { en: Tangerine juice, ru: Сок мандариновый }
  aliases: { en: [], ru: [] }
  usda: '09221'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 8
- id: prune-juice
  name: { en: Prune juice, ru: Сок из чернослива }
  aliases: { en: [], ru: [] }
  usda: '09294'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 8
- id: cranberry-juice
  name: { en: Cranberry juice drink, ru: Напиток клюквенный }
  aliases: { en: [cranberry juice], ru: [] }
  usda: '14242'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 32
- id: cranberry-juice-unsweetened
  name: { en: 'Cranberry juice, unsweetened', ru: Сок клюквенный без сахара }
  aliases: { en: [], ru: [] }
  usda: '43382'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 12
- id: fruit-juice
  name: { en: Fruit juice, ru: Сок фруктовый }
  aliases:
    {
      en: [mixed fruit juice, multivitamin juice, orange and mango juice, tropical juice, mosambi juice],
      ru: [сок мультифрукт, сок мультивитамин],
    }
  per100:
    {
      kcal: 50,
      proteinGrams: 0.2,
      fatGrams: 0.1,
      carbsGrams: 12.5,
      fiberGrams: 0.2,
      sugarGrams: 10.9,
      sodiumMilligrams: 7,
    }
  source: USDA FoodData Central 2709316
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 30
- id: juice-blend
  name: { en: Fruit and vegetable juice, ru: Сок фруктово-овощной }
  aliases: { en: [], ru: [] }
  usda: '14635'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 26
- id: peach-nectar
  name: { en: Peach nectar, ru: Нектар персиковый }
  aliases: { en: [peach juice, fruit nectar], ru: [персиковый сок] }
  usda: '09251'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 28
- id: apricot-nectar
  name: { en: Apricot nectar, ru: Нектар абрикосовый }
  aliases: { en: [], ru: [абрикосовый сок] }
  usda: '09036'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 14
- id: mango-nectar
  name: { en: Mango nectar, ru: Нектар манго }
  aliases: { en: [mango juice, frooti, maaza], ru: [сок манго] }
  usda: '09436'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 18
- id: pear-nectar
  name: { en: Pear nectar, ru: Нектар грушевый }
  aliases: { en: [], ru: [грушевый сок] }
  usda: '09262'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 10
- id: fruit-punch
  name: { en: Fruit punch, ru: Напиток сокосодержащий }
  aliases:
    {
      en: [juice drink, fruit drink, fruit juice drink, sunny d, hawaiian punch, oasis drink],
      ru: [палпи, добрый палпи],
    }
  usda: '14267'
  portions: { glass: 250, cup: 248, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 18
- id: aloe-drink
  name: { en: Aloe vera drink, ru: Напиток с алоэ }
  aliases: { en: [], ru: [] }
  usda: '14216'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 8
- id: lemonade
  name: { en: Lemonade, ru: Лимонад }
  aliases: { en: [lemonaid, pink lemonade, cloudy lemonade], ru: [] }
  usda: '14293'
  portions: { glass: 250, bottle: 500 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 48
- id: cola
  name: { en: Cola, ru: Кола }
  aliases:
    {
      en:
        [
          coke,
          coca-cola,
          pepsi,
          soda,
          soft drink,
          thums up,
          cherry coke,
          vanilla coke,
          full fat coke,
          fizzy drink,
          mexican coke,
          fountain drink,
          big gulp,
        ],
      ru:
        [
          кока-кола,
          пепси,
          газировка,
          добрый кола,
          газява,
          эвервесс кола,
          кул кола,
          пепси-кола,
          кола черри,
          кола ванильная,
        ],
    }
  usda: '14148'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 76
- id: cola-diet
  name: { en: Diet cola, ru: Кола без сахара }
  aliases:
    {
      en:
        [
          diet coke,
          coke zero,
          pepsi max,
          diet soda,
          diet pepsi,
          pepsi zero,
          coke no sugar,
          diet dr pepper,
          dr pepper zero,
          cherry coke zero,
          coca-cola zero,
          zero sugar coke,
          coke zero sugar,
        ],
      ru:
        [
          кола зеро,
          кола лайт,
          кока-кола зеро,
          пепси макс,
          пепси лайт,
          добрый кола без сахара,
          кока-кола без сахара,
        ],
    }
  usda: '14416'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 66
- id: lemon-lime-soda
  name: { en: Lemon-lime soda, ru: Газировка лимон-лайм }
  aliases:
    {
      en: [sprite, 7up, limca, sierra mist, seven up, lemon lime and bitters, red lemonade, shloer],
      ru: [спрайт, севен ап, маунтин дью, фрустайл, добрый лимон-лайм],
    }
  usda: '14144'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 44
- id: orange-soda
  name: { en: Orange soda, ru: Газировка апельсиновая }
  aliases:
    {
      en:
        [
          fanta,
          orange soft drink,
          fruit soft drink,
          fruit soda,
          mirinda,
          strawberry soda,
          strawberry soft drink,
          strawberry fanta,
          mirinda strawberry,
          sunkist,
          orange crush,
          jarritos,
        ],
      ru: [фанта, миринда, добрый апельсин],
    }
  usda: '14150'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 38
- id: cream-soda
  name: { en: Cream soda, ru: Крем-сода }
  aliases: { en: [], ru: [милкис] }
  usda: '14130'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 14
- id: ginger-ale
  name: { en: Ginger ale, ru: Имбирный эль }
  aliases: { en: [canada dry], ru: [] }
  usda: '14136'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 24
- id: root-beer
  name: { en: Root beer, ru: Рутбир }
  aliases: { en: [dandelion and burdock, sarsaparilla], ru: [] }
  usda: '14157'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 16
- id: pepper-soda
  name: { en: Pepper soda, ru: Газировка «Доктор Пеппер» }
  aliases: { en: [dr pepper], ru: [доктор пеппер] }
  usda: '14153'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 22
- id: tonic-water
  name: { en: Tonic water, ru: Тоник }
  aliases: { en: [tonic], ru: [швепс, эвервесс] }
  usda: '14155'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 22
- id: soda-sugar-free
  name: { en: 'Fruit soda, sugar-free', ru: Газировка без сахара }
  aliases:
    {
      en:
        [
          sprite zero,
          light soft drink,
          diet soft drink,
          soft drink without sugar,
          zero soda,
          sugar-free soft drink,
          diet lemonade,
          slimline tonic,
          diet tonic,
          diet tonic water,
          fanta zero,
          7up free,
          diet mountain dew,
          diet sprite,
          diet irn bru,
          zevia,
          fresca,
          diet ginger ale,
        ],
      ru: [спрайт зеро, фанта зеро, лимонад без сахара, спрайт без сахара],
    }
  usda: '14143'
  portions: { can: 330, glass: 250, bottle: 500 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 22
- id: energy-drink
  name: { en: Energy drink, ru: Энергетик }
  aliases:
    {
      en: [red bull, v energy drink, sting energy drink, redbull],
      ru: [энергетический напиток, ред булл, энергос, редбул, ред бул, редбулл, энергетос],
    }
  usda: '14154'
  portions: { can: 250 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 50
- id: energy-drink-sugar-free
  name: { en: 'Energy drink, sugar-free', ru: Энергетик без сахара }
  aliases:
    {
      en:
        [
          celsius drink,
          celsius energy drink,
          alani nu,
          sugar free red bull,
          red bull zero,
          pre workout drink,
          sugar free redbull,
        ],
      ru:
        [
          редбулл без сахара,
          ред булл без сахара,
          монстр без сахара,
          адреналин без сахара,
          энергос без сахара,
        ],
    }
  usda: '14061'
  portions: { can: 250 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 38
- id: kvass
  name: { en: Kvass, ru: Квас }
  aliases:
    { en: [kvas], ru: [квасок, хлебный квас, квас очаковский, белый квас, квас домашний, разливной квас] }
  per100: { kcal: 22, proteinGrams: 0, fatGrams: 0, carbsGrams: 4.8 }
  source: 'Open Food Facts, kvass: median of 14 products sold in Russia'
  portions: { glass: 250, bottle: 500, cup: 300 }
  liquid: true
  art: beer
  diet: vegan
  popularity: 48
- id: kombucha
  name: { en: Kombucha, ru: Комбуча }
  aliases: { en: [], ru: [чайный гриб] }
  per100:
    {
      kcal: 16,
      proteinGrams: 0.1,
      fatGrams: 0.01,
      carbsGrams: 3.98,
      fiberGrams: 0,
      sugarGrams: 3.99,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2710509
  portions: { glass: 250, bottle: 330 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 28
- id: beer-non-alcoholic
  name: { en: Non-alcoholic beer, ru: Пиво безалкогольное }
  aliases:
    {
      en:
        [
          alcohol-free beer,
          heineken zero,
          guinness zero,
          zero beer,
          na beer,
          athletic brewing,
          lucky saint,
          beck's blue,
        ],
      ru: [нулёвка, балтика нулёвка, безалкоголка],
    }
  usda: '14305'
  portions: { bottle: 500, can: 330 }
  liquid: true
  art: beer
  diet: vegan
  popularity: 28
- id: soy-milk
  name: { en: Soy milk, ru: Молоко соевое }
  aliases: { en: [soya milk], ru: [альпро] }
  usda: '16139'
  portions: { glass: 250, cup: 243, spoon: 15 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 48
- id: soy-milk-unsweetened
  name: { en: 'Soy milk, unsweetened', ru: Молоко соевое без сахара }
  aliases: { en: [], ru: [] }
  usda: '16222'
  portions: { glass: 250, cup: 243, spoon: 15 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 34
- id: almond-milk
  name: { en: 'Almond milk, unsweetened', ru: Молоко миндальное без сахара }
  aliases: { en: [almond milk, almond breeze], ru: [миндальное молоко] }
  usda: '14091'
  portions: { glass: 250, cup: 243, spoon: 15 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 62
- id: almond-milk-vanilla
  name: { en: 'Almond milk, vanilla', ru: Молоко миндальное ванильное }
  aliases: { en: [sweetened almond milk], ru: [] }
  usda: '14016'
  portions: { glass: 250, cup: 243, spoon: 15 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 30
- id: oat-milk
  name: { en: Oat milk, ru: Молоко овсяное }
  aliases:
    { en: [oat drink, oatly, oatly barista, barista oat milk, nemoloko], ru: [овсяный напиток, немолоко] }
  per100:
    {
      kcal: 45,
      proteinGrams: 0.66,
      fatGrams: 2.33,
      carbsGrams: 5.37,
      fiberGrams: 0.5,
      sugarGrams: 2.04,
      sodiumMilligrams: 43,
    }
  source: USDA FoodData Central 2705412
  portions: { glass: 250, cup: 243, spoon: 15 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 60
- id: rice-milk
  name: { en: Rice milk, ru: Молоко рисовое }
  aliases: { en: [], ru: [] }
  usda: '14639'
  portions: { glass: 250, cup: 243, spoon: 15 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 16
- id: coconut-drink
  name: { en: Coconut milk drink, ru: Напиток кокосовый }
  aliases: { en: [], ru: [] }
  usda: '14171'
  portions: { glass: 250, cup: 243, spoon: 15 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 26
