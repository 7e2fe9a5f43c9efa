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
  aliases: { en: [pogaca, acma], ru: [] }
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

- id: dolma-rice
  name: { en: Grape leaves stuffed with rice, ru: Долма с рисом без мяса }
  aliases: { en: [yaprak sarma, warak enab, yalanji, vegetarian dolma, dolmades], ru: [долма постная] }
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

- id: shawarma-beef
  name: { en: Beef shawarma, ru: Шаурма с говядиной }
  aliases:
    {
      en: [lamb shawarma, beef shawarma sandwich, sandwich with beef shawarma, shawarma with beef],
      ru: [шаурма с бараниной],
    }
  ingredients:
    { pita: 90, shawarma-meat-beef: 110, tomato: 35, onion: 15, pickles: 15, tahini: 15, lemon-juice: 5 }
  yieldGrams: 285
  portions: { piece: 285 }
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
  portions: { piece: 495 }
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
  aliases: { en: [labne, labna, yogurt cheese], ru: [лабне] }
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
  aliases: { en: [lebanese garlic sauce], ru: [] }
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

- id: salep
  name: { en: Salep, ru: 'Салеп, горячий молочный напиток' }
  aliases: { en: [sahlab, sahlep], ru: [салеп] }
  ingredients: { milk-whole: 500, sugar: 40, cornstarch: 15, cinnamon: 1 }
  yieldGrams: 520
  portions: { cup: 200 }
  art: milk
  popularity: 3
  liquid: true
