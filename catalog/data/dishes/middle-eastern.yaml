- id: simit
  name: { en: Simit, ru: 'Симит, бублик с кунжутом' }
  aliases: { en: [turkish bagel, sesame bread ring, gevrek, koulouri], ru: [симит] }
  ingredients:
    { wheat-flour: 500, sesame-seeds: 90, molasses: 35, sunflower-oil: 15, dry-yeast: 6, salt: 9, water: 290 }
  yieldGrams: 790
  portions: { piece: 100 }
  art: bagel
  popularity: 9

- id: pide-bread
  name: { en: Turkish pide bread, ru: Лепёшка турецкая пиде }
  aliases: { en: [turkish bread, ramazan pidesi, bazlama], ru: [базлама] }
  ingredients:
    {
      wheat-flour: 500,
      yogurt-plain: 40,
      olive-oil: 15,
      sesame-seeds: 8,
      sugar: 8,
      dry-yeast: 7,
      salt: 9,
      water: 320,
    }
  yieldGrams: 770
  portions: { serving: 80, piece: 300 }
  art: flatbread
  popularity: 7

- id: pogaca
  name: { en: Poğaça, ru: 'Погача, турецкая булочка с сыром' }
  aliases: { en: [pogaca, acma], ru: [погача] }
  ingredients:
    {
      wheat-flour: 500,
      butter: 100,
      sunflower-oil: 80,
      yogurt-plain: 150,
      egg-raw: 60,
      feta: 150,
      sugar: 15,
      dry-yeast: 7,
      salt: 7,
      water: 50,
    }
  yieldGrams: 980
  portions: { piece: 75 }
  art: bread
  popularity: 5

- id: pide-meat
  name: { en: Pide with meat, ru: Пиде с мясом }
  aliases: { en: [pide, kiymali pide], ru: [пиде] }
  ingredients:
    {
      wheat-flour: 130,
      beef-ground-raw: 100,
      onion: 35,
      tomato: 35,
      green-bell-pepper: 15,
      butter: 10,
      salt: 3,
      water: 80,
    }
  yieldGrams: 320
  portions: { piece: 320, slice: 50 }
  art: pizza
  popularity: 6

- id: pide-cheese
  name: { en: Pide with cheese, ru: Пиде с сыром }
  aliases: { en: [cheese pide, kasarli pide], ru: [] }
  ingredients: { wheat-flour: 130, gouda: 90, butter: 10, salt: 2, water: 80 }
  yieldGrams: 280
  portions: { piece: 280, slice: 45 }
  art: pizza
  popularity: 4

- id: gozleme
  name: { en: Gözleme, ru: 'Гёзлеме, лепёшка с сыром и шпинатом' }
  aliases: { en: [gozleme], ru: [гёзлеме] }
  ingredients: { wheat-flour: 80, feta: 50, spinach: 40, butter: 12, salt: 1, water: 48 }
  yieldGrams: 195
  portions: { piece: 195 }
  art: stuffedFlatbread
  popularity: 6

- id: manakish-zaatar
  name: { en: Manakish with za'atar, ru: Манакиш с заатаром }
  aliases: { en: [manakish, manoushe, manakeesh, zaatar bread], ru: [манакиш] }
  ingredients:
    { wheat-flour: 80, olive-oil: 20, sesame-seeds: 5, dried-thyme: 6, sugar: 2, salt: 2, water: 50 }
  yieldGrams: 140
  portions: { piece: 140 }
  art: flatbread
  popularity: 6

- id: manakish-cheese
  name: { en: Manakish with cheese, ru: Манакиш с сыром }
  aliases: { en: [cheese manakish, cheese manoushe], ru: [] }
  ingredients: { wheat-flour: 80, halloumi: 65, olive-oil: 6, sugar: 2, salt: 1, water: 50 }
  yieldGrams: 175
  portions: { piece: 175 }
  art: flatbread
  popularity: 4
- id: fatayer-spinach
  name: { en: Spinach fatayer, ru: Фатаер со шпинатом }
  aliases: { en: [fatayer, fatayer sabanekh], ru: [фатаер] }
  ingredients:
    {
      wheat-flour: 300,
      spinach: 450,
      onion: 120,
      olive-oil: 80,
      lemon-juice: 40,
      dry-yeast: 4,
      salt: 8,
      water: 170,
    }
  yieldGrams: 830
  portions: { piece: 40 }
  art: dumpling
  popularity: 4
- id: lahmacun
  name: { en: Lahmacun, ru: Лахмаджун }
  aliases: { en: [lahmajoun, lahm bi ajeen, sfiha, turkish pizza], ru: [ламаджо, лахмаджо] }
  ingredients:
    {
      wheat-flour: 300,
      beef-ground-raw: 250,
      tomato: 150,
      onion: 100,
      green-bell-pepper: 60,
      tomato-paste: 25,
      olive-oil: 15,
      salt: 8,
      water: 180,
    }
  yieldGrams: 820
  portions: { piece: 130 }
  art: pizza
  popularity: 9

- id: rice-vermicelli
  name: { en: Turkish rice pilaf, ru: Рис с вермишелью }
  aliases: { en: [rice with vermicelli, lebanese rice, egyptian rice, pirinc pilavi, pilav], ru: [пилав] }
  ingredients: { white-rice-dry: 360, pasta-dry: 40, butter: 45, salt: 8, water: 720 }
  yieldGrams: 1050
  portions: { serving: 180, cup: 165 }
  art: rice
  popularity: 8

- id: maqluba
  name: { en: Maqluba, ru: 'Маклюбе, плов с баклажанами' }
  aliases: { en: [makloubeh, maklouba, maqlooba], ru: [маклюбе, маклуба] }
  ingredients:
    {
      white-rice-dry: 450,
      chicken-raw: 550,
      eggplant: 450,
      onion: 120,
      tomato: 150,
      sunflower-oil: 90,
      salt: 13,
      water: 850,
    }
  yieldGrams: 2100
  portions: { serving: 350 }
  art: rice
  popularity: 4

- id: mansaf
  name: { en: Mansaf, ru: 'Мансаф, баранина с рисом в йогурте' }
  aliases: { en: [], ru: [мансаф] }
  ingredients:
    {
      white-rice-dry: 450,
      lamb-raw: 700,
      yogurt-plain: 700,
      lavash: 80,
      ghee: 40,
      almonds: 40,
      salt: 13,
      water: 900,
    }
  yieldGrams: 2450
  portions: { serving: 400 }
  art: rice
  popularity: 3

- id: kabsa
  name: { en: Kabsa with chicken, ru: 'Кабса, рис с курицей и специями' }
  aliases: { en: [kabsa, machboos, mandi rice, chicken mandi], ru: [кабса] }
  ingredients:
    {
      white-rice-dry: 450,
      chicken-raw: 650,
      onion: 150,
      tomato: 200,
      carrot: 80,
      raisins: 25,
      sunflower-oil: 45,
      salt: 12,
      water: 800,
    }
  yieldGrams: 1950
  portions: { serving: 350 }
  art: rice
  popularity: 5
- id: moghrabieh
  name: { en: Moghrabieh, ru: Мограбия с курицей }
  aliases: { en: [moghrabia, maftoul], ru: [мограбия, мафтуль] }
  ingredients:
    {
      couscous-dry: 400,
      chicken-skinless-raw: 500,
      chickpeas-cooked: 250,
      onion: 300,
      butter: 50,
      salt: 12,
      water: 1000,
    }
  yieldGrams: 2100
  portions: { serving: 350 }
  art: bowl
  popularity: 2
- id: mujaddara
  name: { en: Mujaddara, ru: Муджаддара }
  aliases: { en: [mujadara, moujadara, mjadra, mdardara, lentils with rice and onions], ru: [маджадра] }
  ingredients: { lentils-dry: 200, white-rice-dry: 130, onion: 300, olive-oil: 55, salt: 7, water: 800 }
  yieldGrams: 1100
  portions: { serving: 250, cup: 200 }
  art: rice
  popularity: 6
- id: bulgur-tomato
  name: { en: Bulgur pilaf with tomato, ru: Булгур с томатами }
  aliases:
    { en: [bulgur pilaf, bulgur with tomato, bulgur pilavi, burghul bi banadoura], ru: [плов из булгура] }
  ingredients:
    { bulgur-dry: 250, tomato: 350, onion: 120, tomato-paste: 20, olive-oil: 45, salt: 6, water: 380 }
  yieldGrams: 980
  portions: { serving: 200, cup: 180 }
  art: bowl
  popularity: 9
- id: sayadieh
  name: { en: Sayadieh, ru: 'Саядия, рис с рыбой по-ливански' }
  aliases: { en: [sayadia, sayadiyah], ru: [саядия] }
  ingredients:
    { white-rice-dry: 350, cod-raw: 500, onion: 300, olive-oil: 70, pine-nuts: 20, salt: 10, water: 700 }
  yieldGrams: 1550
  portions: { serving: 300 }
  art: rice
  popularity: 2
- id: hashweh
  name: { en: Lebanese rice with meat, ru: Рис с фаршем по-ливански }
  aliases: { en: [hashweh, riz bi lahma, ouzi], ru: [] }
  ingredients:
    { white-rice-dry: 350, beef-ground-raw: 300, onion: 100, ghee: 30, almonds: 30, salt: 9, water: 680 }
  yieldGrams: 1280
  portions: { serving: 300 }
  art: rice
  popularity: 3
- id: fatteh
  name: { en: Fatteh with chickpeas, ru: Фатте с нутом }
  aliases: { en: [fatteh, fattet hummus], ru: [фатте] }
  ingredients:
    {
      chickpeas-cooked: 400,
      yogurt-plain: 450,
      pita: 110,
      tahini: 30,
      butter: 25,
      pine-nuts: 20,
      garlic: 6,
      salt: 5,
    }
  yieldGrams: 1020
  portions: { bowl: 300 }
  art: bowl
  popularity: 3
- id: shish-barak
  name: { en: Shish barak, ru: 'Шиш-барак, пельмени в йогурте' }
  aliases: { en: [shishbarak, turkish manti, manti with yogurt], ru: [шиш-барак, турецкие манты] }
  ingredients:
    {
      wheat-flour: 220,
      beef-ground-raw: 250,
      onion: 90,
      yogurt-plain: 800,
      cornstarch: 15,
      butter: 25,
      salt: 9,
      water: 380,
    }
  yieldGrams: 1620
  portions: { serving: 300 }
  art: dumpling
  popularity: 3

- id: kisir
  name: { en: Kısır, ru: 'Кысыр, салат из булгура' }
  aliases: { en: [kisir, bulgur salad], ru: [кысыр, салат из булгура] }
  ingredients:
    {
      bulgur-dry: 250,
      tomato-paste: 50,
      tomato: 150,
      green-onion: 60,
      parsley: 50,
      lemon-juice: 40,
      olive-oil: 65,
      salt: 6,
      water: 330,
    }
  yieldGrams: 990
  portions: { serving: 150 }
  art: salad
  popularity: 5

- id: cig-kofte
  name: { en: 'Çiğ köfte, meatless', ru: Чиг-кёфте из булгура }
  aliases: { en: [cig kofte, bulgur kofte], ru: [чиг-кёфте] }
  ingredients:
    {
      bulgur-dry: 400,
      tomato-paste: 110,
      onion: 100,
      chili-powder: 30,
      olive-oil: 60,
      walnuts: 30,
      salt: 9,
      water: 330,
    }
  yieldGrams: 1050
  portions: { piece: 25, serving: 150 }
  art: falafel
  popularity: 4

- id: mercimek-kofte
  name: { en: Lentil köfte, ru: Кёфте из чечевицы }
  aliases: { en: [lentil kofte, mercimek koftesi], ru: [] }
  ingredients:
    {
      red-lentils-dry: 200,
      bulgur-dry: 170,
      onion: 120,
      tomato-paste: 50,
      green-onion: 60,
      olive-oil: 65,
      salt: 8,
      water: 700,
    }
  yieldGrams: 1180
  portions: { piece: 35, serving: 175 }
  art: falafel
  popularity: 3

- id: red-lentil-soup
  name: { en: Red lentil soup, ru: Суп-пюре из красной чечевицы }
  aliases:
    {
      en: [mercimek soup, mercimek corbasi, turkish lentil soup, ezogelin, shorbat adas],
      ru: [мерджимек, турецкий чечевичный суп],
    }
  ingredients:
    {
      red-lentils-dry: 220,
      onion: 120,
      carrot: 100,
      potato-raw: 100,
      butter: 35,
      wheat-flour: 12,
      salt: 11,
      water: 1600,
    }
  yieldGrams: 1900
  portions: { bowl: 250 }
  art: stew
  popularity: 12

- id: yogurt-soup
  name: { en: Yogurt soup, ru: Суп йогуртовый с рисом }
  aliases: { en: [yayla soup, yayla corbasi], ru: [яйла] }
  ingredients:
    {
      yogurt-plain: 450,
      white-rice-dry: 75,
      wheat-flour: 25,
      egg-yolk-raw: 17,
      butter: 30,
      salt: 9,
      water: 1300,
    }
  yieldGrams: 1650
  portions: { bowl: 250 }
  art: bowl
  popularity: 3

- id: tarhana-soup
  name: { en: Tarhana soup, ru: Суп тархана }
  aliases: { en: [tarhana, trahana soup], ru: [тархана] }
  ingredients:
    { wheat-flour: 80, yogurt-plain: 45, tomato-paste: 35, onion: 20, butter: 30, salt: 8, water: 1250 }
  yieldGrams: 1280
  portions: { bowl: 250 }
  art: bowl
  popularity: 3

- id: menemen
  name: { en: Menemen, ru: 'Менемен, яичница с томатами и перцем' }
  aliases: { en: [turkish scrambled eggs], ru: [менемен] }
  ingredients: { egg-raw: 200, tomato: 350, green-bell-pepper: 100, onion: 60, olive-oil: 30, salt: 4 }
  yieldGrams: 570
  portions: { serving: 250 }
  art: panDish
  popularity: 6

- id: karniyarik
  name: { en: Karnıyarık, ru: 'Карныярык, баклажаны с фаршем' }
  aliases: { en: [karniyarik, stuffed eggplant, sheikh el mahshi], ru: [карныярык, баклажаны фаршированные] }
  ingredients:
    {
      eggplant: 800,
      beef-ground-raw: 280,
      onion: 150,
      tomato: 250,
      green-bell-pepper: 80,
      sunflower-oil: 85,
      salt: 8,
      water: 120,
    }
  yieldGrams: 1250
  portions: { piece: 210 }
  art: eggplant
  popularity: 5

- id: imam-bayildi
  name: { en: İmam bayıldı, ru: Имам баялды }
  aliases: { en: [imam bayildi], ru: [] }
  ingredients:
    { eggplant: 800, onion: 300, tomato: 300, garlic: 20, olive-oil: 110, sugar: 8, salt: 8, water: 100 }
  yieldGrams: 1180
  portions: { piece: 200 }
  art: eggplant
  popularity: 3
- id: green-beans-oil
  name: { en: Green beans stewed in olive oil, ru: 'Стручковая фасоль, тушённая в томате' }
  aliases: { en: [green bean stew, loubieh, loubia bil zeit, taze fasulye, fasolakia], ru: [] }
  ingredients:
    { green-beans-raw: 600, tomato: 400, onion: 150, garlic: 15, olive-oil: 60, salt: 7, water: 100 }
  yieldGrams: 1050
  portions: { serving: 200 }
  art: stew
  popularity: 5
- id: maghmour
  name: { en: Eggplant and chickpea stew, ru: 'Баклажаны, тушённые с нутом' }
  aliases: { en: [maghmour, lebanese moussaka, mesakaa], ru: [] }
  ingredients:
    { eggplant: 700, chickpeas-cooked: 300, tomato: 450, onion: 180, garlic: 15, olive-oil: 100, salt: 9 }
  yieldGrams: 1380
  portions: { serving: 220 }
  art: eggplant
  popularity: 3
- id: kousa-mahshi
  name: { en: Zucchini stuffed with rice, ru: 'Кабачки, фаршированные рисом' }
  aliases: { en: [kousa mahshi, mahshi, mahashi], ru: [махши] }
  ingredients:
    {
      zucchini: 800,
      white-rice-dry: 160,
      beef-ground-raw: 220,
      tomato: 300,
      butter: 25,
      salt: 10,
      water: 400,
    }
  yieldGrams: 1600
  portions: { piece: 80, serving: 250 }
  art: cucumber
  popularity: 4
- id: malfouf
  name: { en: Lebanese cabbage rolls, ru: Голубцы по-ливански }
  aliases: { en: [malfouf, mahshi cromb], ru: [мальфуф] }
  ingredients:
    {
      cabbage: 800,
      white-rice-dry: 180,
      beef-ground-raw: 250,
      lemon-juice: 50,
      garlic: 20,
      olive-oil: 25,
      salt: 10,
      water: 450,
    }
  yieldGrams: 1580
  portions: { piece: 35, serving: 250 }
  art: leafyGreen
  popularity: 2

- id: dolma-rice
  name: { en: Grape leaves stuffed with rice, ru: Долма с рисом без мяса }
  aliases:
    {
      en: [yaprak sarma, warak enab, yalanji, vegetarian dolma, dolmades, stuffed vine leaves],
      ru: [долма постная],
    }
  ingredients:
    {
      grape-leaves: 200,
      white-rice-dry: 250,
      onion: 250,
      parsley: 30,
      lemon-juice: 40,
      olive-oil: 110,
      salt: 9,
      water: 550,
    }
  yieldGrams: 1300
  portions: { piece: 25, serving: 150 }
  art: leafyGreen
  popularity: 6

- id: kibbeh-fried
  name: { en: 'Kibbeh, fried', ru: Киббе жареное }
  aliases: { en: [icli kofte, kibbeh balls], ru: [ичли кёфте] }
  ingredients:
    {
      bulgur-dry: 250,
      beef-ground-raw: 500,
      onion: 220,
      pine-nuts: 30,
      sunflower-oil: 85,
      salt: 10,
      water: 230,
    }
  yieldGrams: 1050
  portions: { piece: 55 }
  art: falafel
  popularity: 4
- id: kibbeh-baked
  name: { en: 'Kibbeh, baked', ru: Киббе запечённое }
  aliases: { en: [kibbeh, kibbe, kebbeh, kubba], ru: [киббе] }
  ingredients:
    {
      bulgur-dry: 250,
      beef-ground-lean-raw: 400,
      beef-ground-raw: 300,
      onion: 250,
      pine-nuts: 40,
      olive-oil: 70,
      salt: 11,
      water: 230,
    }
  yieldGrams: 1250
  portions: { piece: 100 }
  art: panDish
  popularity: 6
- id: kafta-potatoes
  name: { en: Kafta with potatoes, ru: Кефта с картофелем }
  aliases: { en: [kofta with potatoes, kafta bil sanieh, izmir kofte], ru: [] }
  ingredients:
    {
      beef-ground-raw: 500,
      potato-raw: 600,
      tomato: 400,
      onion: 150,
      parsley: 30,
      sunflower-oil: 30,
      salt: 11,
      water: 150,
    }
  yieldGrams: 1450
  portions: { serving: 300 }
  art: panDish
  popularity: 3

- id: adana-kebab
  name: { en: Adana kebab, ru: Адана-кебаб }
  aliases: { en: [urfa kebab], ru: [] }
  ingredients: { lamb-ground-raw: 300, lamb-lean-raw: 200, bell-pepper: 50, chili-powder: 6, salt: 7 }
  yieldGrams: 410
  portions: { piece: 140 }
  art: skewer
  popularity: 6

- id: iskender-kebab
  name: { en: İskender kebab, ru: Искендер-кебаб }
  aliases: { en: [iskender, iskender kebab], ru: [] }
  ingredients: { shawarma-meat-beef: 150, pita: 80, yogurt-plain: 90, passata: 70, butter: 25 }
  yieldGrams: 415
  portions: { serving: 415 }
  art: panDish
  popularity: 4

- id: shish-tawook
  name: { en: Shish tawook, ru: Шиш-таук }
  aliases: { en: [shish taouk, tavuk sis], ru: [] }
  ingredients:
    { chicken-breast-raw: 600, yogurt-plain: 60, lemon-juice: 25, garlic: 12, olive-oil: 25, salt: 6 }
  yieldGrams: 510
  portions: { piece: 100, serving: 200 }
  art: skewer
  popularity: 5
- id: shawarma-meat-chicken
  name: { en: Chicken shawarma meat, ru: Мясо для шаурмы куриное }
  aliases: { en: [chicken doner meat], ru: [] }
  ingredients:
    {
      chicken-thigh-raw: 700,
      chicken-breast-raw: 300,
      yogurt-plain: 60,
      sunflower-oil: 45,
      lemon-juice: 30,
      salt: 10,
    }
  yieldGrams: 780
  portions: { serving: 150 }
  art: poultry
  popularity: 6
- id: shawarma-meat-beef
  name: { en: Beef shawarma meat, ru: Мясо для шаурмы говяжье }
  aliases: { en: [shawarma meat], ru: [] }
  ingredients: { beef-stewing-raw: 850, beef-tallow: 60, sunflower-oil: 25, vinegar: 30, salt: 10 }
  yieldGrams: 680
  portions: { serving: 150 }
  art: steak
  popularity: 5

- id: shawarma-beef
  name: { en: Beef shawarma, ru: Шаурма с говядиной }
  aliases:
    { en: [lamb shawarma, beef shawarma sandwich, shawarma with beef], ru: [шаурма с бараниной, тантуни] }
  ingredients:
    { pita: 90, shawarma-meat-beef: 100, tomato: 35, onion: 15, pickles: 15, tahini: 15, lemon-juice: 5 }
  yieldGrams: 275
  portions: { piece: 275 }
  art: burrito
  popularity: 12

- id: kumpir
  name: { en: Kumpir, ru: 'Кумпир, печёный картофель с начинкой' }
  aliases: { en: [], ru: [кумпир] }
  ingredients:
    {
      potato-baked: 330,
      butter: 20,
      gouda: 35,
      corn-canned: 25,
      sosiski: 30,
      green-olives: 15,
      pickles: 20,
      mayonnaise: 20,
    }
  yieldGrams: 495
  portions: { piece: 500 }
  art: potato
  popularity: 3

- id: shepherd-salad
  name: { en: Shepherd's salad, ru: Салат пастуший }
  aliases: { en: [coban salad, coban salatasi, arabic salad, israeli salad, salata baladi], ru: [чобан] }
  ingredients:
    {
      tomato: 350,
      cucumber: 250,
      green-bell-pepper: 60,
      onion: 70,
      parsley: 20,
      lemon-juice: 25,
      olive-oil: 30,
      salt: 4,
    }
  yieldGrams: 805
  portions: { serving: 170 }
  art: salad
  popularity: 6
- id: fattoush
  name: { en: Fattoush, ru: Салат фаттуш }
  aliases: { en: [fattoush salad, fatoush], ru: [фаттуш] }
  ingredients:
    {
      romaine-lettuce: 200,
      tomato: 250,
      cucumber: 200,
      radish: 60,
      parsley: 30,
      pita: 70,
      olive-oil: 45,
      lemon-juice: 40,
      salt: 4,
    }
  yieldGrams: 880
  portions: { serving: 180, cup: 100 }
  art: salad
  popularity: 7

- id: cacik
  name: { en: Cacık, ru: 'Джаджик, йогурт с огурцами' }
  aliases: { en: [cacik, yogurt with cucumber], ru: [джаджик] }
  ingredients: { yogurt-plain: 400, cucumber: 250, garlic: 5, olive-oil: 8, salt: 4, water: 120 }
  yieldGrams: 785
  portions: { bowl: 200 }
  art: bowl
  popularity: 4

- id: labneh
  name: { en: Labneh, ru: 'Лабне, йогуртовый сыр' }
  aliases: { en: [labne, labna, yogurt cheese], ru: [лабне, сузьма, сюзьма, чакка] }
  ingredients: { yogurt-greek-whole: 850, cream-heavy: 150, salt: 9 }
  yieldGrams: 900
  portions: { spoon: 20, serving: 50 }
  art: cheese
  popularity: 8

- id: muhammara
  name: { en: Muhammara, ru: 'Мухаммара, паста из перца с орехами' }
  aliases: { en: [acuka], ru: [мухаммара] }
  ingredients:
    { roasted-red-peppers: 300, walnuts: 120, breadcrumbs: 50, olive-oil: 40, molasses: 20, salt: 2 }
  yieldGrams: 530
  portions: { serving: 50, spoon: 18 }
  art: bowl
  popularity: 3

- id: tahini-sauce
  name: { en: Tahini sauce, ru: Соус из тахини }
  aliases: { en: [tarator sauce, tahini dressing], ru: [] }
  ingredients: { tahini: 120, lemon-juice: 55, garlic: 5, salt: 3, water: 90 }
  yieldGrams: 273
  portions: { spoon: 15 }
  art: jar
  popularity: 5

- id: toum
  name: { en: Toum, ru: 'Тум, ливанский чесночный соус' }
  aliases: { en: [lebanese garlic sauce], ru: [тум] }
  ingredients: { sunflower-oil: 400, garlic: 90, lemon-juice: 60, salt: 6, water: 50 }
  yieldGrams: 606
  portions: { spoon: 14 }
  art: garlic
  popularity: 3

- id: muhallebi
  name: { en: Muhallebi, ru: 'Мухаллеби, молочный пудинг' }
  aliases: { en: [muhallabia, mahalabia, malabi, kazandibi], ru: [мухаллеби, казандиби] }
  ingredients: { milk-whole: 1000, sugar: 140, cornstarch: 45, rice-flour: 30 }
  yieldGrams: 1100
  portions: { serving: 160 }
  art: custard
  popularity: 4

- id: ashure
  name: { en: Aşure, ru: 'Ашуре, сладкая каша с сухофруктами' }
  aliases: { en: [asure, ashure, noah's pudding], ru: [ашуре] }
  ingredients:
    {
      wheat-grain-dry: 200,
      chickpeas-cooked: 120,
      white-beans-cooked: 120,
      sugar: 330,
      dried-apricots: 70,
      raisins: 70,
      walnuts: 60,
      water: 1900,
    }
  yieldGrams: 2250
  portions: { bowl: 220 }
  art: bowl
  popularity: 2

- id: tulumba
  name: { en: Tulumba, ru: 'Тулумба, пончики в сиропе' }
  aliases: { en: [balah el sham], ru: [тулумба] }
  ingredients: { wheat-flour: 250, egg-raw: 150, butter: 30, sunflower-oil: 130, sugar: 400, water: 500 }
  yieldGrams: 1150
  portions: { piece: 25 }
  art: doughnut
  popularity: 3

- id: lokma
  name: { en: Lokma, ru: 'Локма, шарики из теста в сиропе' }
  aliases: { en: [luqaimat, awameh, loukoumades], ru: [локма] }
  ingredients: { wheat-flour: 300, sunflower-oil: 90, sugar: 250, dry-yeast: 5, water: 380 }
  yieldGrams: 830
  portions: { piece: 15, serving: 100 }
  art: doughnut
  popularity: 3

- id: sekerpare
  name: { en: Şekerpare, ru: 'Шекерпаре, печенье в сиропе' }
  aliases: { en: [sekerpare], ru: [шекерпаре] }
  ingredients: { wheat-flour: 330, semolina-dry: 80, butter: 150, egg-raw: 100, sugar: 480, water: 400 }
  yieldGrams: 1300
  portions: { piece: 50 }
  art: cookie
  popularity: 2
- id: nammoura
  name: { en: Nammoura, ru: 'Намура, манник в сиропе' }
  aliases: { en: [namoura, harissa cake], ru: [намура] }
  ingredients: { semolina-dry: 450, sugar: 480, butter: 120, yogurt-plain: 240, almonds: 30, water: 220 }
  yieldGrams: 1370
  portions: { piece: 50 }
  art: cake
  popularity: 2
- id: knafeh
  name: { en: Knafeh, ru: Кнафе }
  aliases: { en: [kunafa, kunefe, kanafeh, konafa], ru: [кюнефе, кунафа] }
  ingredients: { filo-dough: 300, mozzarella: 400, ghee: 110, sugar: 250, pistachios-raw: 25, water: 140 }
  yieldGrams: 1100
  portions: { piece: 150 }
  art: pie
  popularity: 8
- id: qatayef
  name: { en: Qatayef with cream, ru: Катаеф со сливками }
  aliases: { en: [qatayef, atayef, katayef], ru: [катаеф] }
  ingredients:
    {
      wheat-flour: 180,
      semolina-dry: 60,
      ricotta: 250,
      cream-heavy: 80,
      sugar: 170,
      pistachios-raw: 20,
      water: 450,
    }
  yieldGrams: 1020
  portions: { piece: 50 }
  art: pancakes
  popularity: 3
- id: halawet-el-jibn
  name: { en: Halawet el jibn, ru: Сырные рулетики в сиропе }
  aliases: { en: [halawat el jiben], ru: [] }
  ingredients:
    {
      mozzarella: 400,
      semolina-dry: 160,
      ricotta: 250,
      cream-heavy: 60,
      sugar: 280,
      pistachios-raw: 20,
      water: 380,
    }
  yieldGrams: 1400
  portions: { piece: 35 }
  art: cake
  popularity: 2
- id: maamoul-date
  name: { en: Maamoul with dates, ru: Маамуль с финиками }
  aliases: { en: [maamoul, mamoul, date maamoul], ru: [маамуль] }
  ingredients: { semolina-dry: 350, wheat-flour: 100, butter: 220, dates: 400, sugar: 30, milk-whole: 80 }
  yieldGrams: 1080
  portions: { piece: 35 }
  art: cookie
  popularity: 5
- id: maamoul-walnut
  name: { en: Maamoul with walnuts, ru: Маамуль с орехами }
  aliases: { en: [walnut maamoul, maamoul with nuts], ru: [] }
  ingredients: { semolina-dry: 350, wheat-flour: 100, butter: 220, walnuts: 230, sugar: 130, milk-whole: 80 }
  yieldGrams: 1020
  portions: { piece: 35 }
  art: cookie
  popularity: 2

- id: salep
  name: { en: Salep, ru: 'Салеп, горячий молочный напиток' }
  aliases: { en: [sahlab, sahlep], ru: [салеп] }
  ingredients: { milk-whole: 500, sugar: 40, cornstarch: 15, cinnamon: 1 }
  yieldGrams: 520
  portions: { cup: 200 }
  art: milk
  popularity: 3
  liquid: true
