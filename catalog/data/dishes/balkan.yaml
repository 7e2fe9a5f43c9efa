- id: balkan-white-bread
  name: { en: Bulgarian white bread, ru: Хлеб белый болгарский }
  aliases: { en: [bulgarian bread, stara zagora bread, romanian white bread, franzela], ru: [] }
  ingredients: { wheat-flour: 1000, water: 600, fresh-yeast: 20, salt: 15 }
  yieldGrams: 1450
  portions: { slice: 35 }
  art: bread
  popularity: 4
- id: dobrudzha-bread
  name: { en: Dobrudzha bread, ru: Хлеб «Добруджа» }
  aliases: { en: [dobrudja bread, dobroudja bread], ru: [] }
  ingredients: { wheat-flour: 800, whole-wheat-flour: 200, water: 630, fresh-yeast: 20, salt: 15 }
  yieldGrams: 1480
  portions: { slice: 35 }
  art: bread
  popularity: 2
- id: banitsa
  name: { en: Banitsa, ru: Баница с брынзой }
  aliases:
    { en: [banitza, banica, banichka, cheese banitsa, gibanica, placinta cu branza], ru: [баница, гибаница] }
  ingredients: { filo-dough: 500, sirene: 350, egg-raw: 200, yogurt-plain: 200, sunflower-oil: 110 }
  yieldGrams: 1170
  portions: { piece: 150, slice: 120 }
  art: pie
  popularity: 8
- id: tikvenik
  name: { en: Pumpkin banitsa, ru: Баница с тыквой }
  aliases: { en: [tikvenik], ru: [тиквеник] }
  ingredients: { filo-dough: 500, pumpkin: 800, sugar: 180, walnuts: 100, sunflower-oil: 120 }
  yieldGrams: 1350
  portions: { slice: 110 }
  art: pie
  popularity: 2
- id: burek-meat
  name: { en: Burek with meat, ru: Бурек с мясом }
  aliases: { en: [burek, meat burek, meat borek], ru: [] }
  ingredients: { filo-dough: 500, beef-ground-raw: 500, onion: 200, sunflower-oil: 110, water: 100, salt: 10 }
  yieldGrams: 1130
  portions: { slice: 200 }
  art: pie
  popularity: 6
- id: tutmanik
  name: { en: Bulgarian cheese bread, ru: Тутманик }
  aliases: { en: [tutmanik, milinka], ru: [] }
  ingredients:
    wheat-flour: 500
    yogurt-plain: 250
    egg-raw: 150
    sirene: 250
    sunflower-oil: 90
    fresh-yeast: 20
  yieldGrams: 1120
  portions: { slice: 120 }
  art: bread
  popularity: 2
- id: mekitsa
  name: { en: Mekitsa, ru: Мекица }
  aliases: { en: [mekitsi, mekitza], ru: [] }
  ingredients:
    wheat-flour: 500
    yogurt-plain: 280
    egg-raw: 100
    sunflower-oil: 110
    baking-soda: 4
    salt: 6
  yieldGrams: 870
  portions: { piece: 70 }
  art: doughnut
  popularity: 3
- id: kozunak
  name: { en: Kozunak, ru: Козунак }
  aliases: { en: [cozonac, tsoureki], ru: [козонак, цуреки] }
  ingredients:
    wheat-flour: 1000
    milk-whole: 330
    sugar: 260
    egg-raw: 280
    butter: 170
    raisins: 80
    fresh-yeast: 42
    salt: 6
  yieldGrams: 1950
  portions: { slice: 60 }
  art: bread
  popularity: 4
- id: covrig
  name: { en: Romanian pretzel, ru: Крендель румынский }
  aliases: { en: [covrig, covrigi], ru: [] }
  ingredients:
    { wheat-flour: 500, water: 280, sugar: 20, sunflower-oil: 20, poppy-seeds: 15, fresh-yeast: 15, salt: 12 }
  yieldGrams: 720
  portions: { piece: 80 }
  art: pretzel
  popularity: 2
- id: papanasi
  name: { en: Papanași, ru: Папанаши }
  aliases: { en: [romanian cheese doughnuts], ru: [] }
  ingredients:
    tvorog-9: 500
    wheat-flour: 250
    egg-raw: 100
    sugar: 60
    sunflower-oil: 90
    sour-cream: 200
    jam: 180
  yieldGrams: 1290
  portions: { piece: 160 }
  art: doughnut
  popularity: 2
- id: mamaliga
  name: { en: Mămăligă, ru: Мамалыга }
  aliases: { en: [kachamak, firm polenta], ru: [качамак] }
  ingredients: { cornmeal: 250, water: 1000, salt: 8 }
  yieldGrams: 1080
  portions: { serving: 200 }
  art: bowl
  popularity: 7
- id: mamaliga-cheese
  name: { en: Mămăligă with cheese and sour cream, ru: Мамалыга с брынзой и сметаной }
  aliases: { en: [bulz, banosh], ru: [банош] }
  ingredients: { mamaliga: 250, sirene: 60, sour-cream: 50 }
  yieldGrams: 360
  portions: { serving: 360 }
  art: bowl
  popularity: 3
- id: shopska-salad
  name: { en: Shopska salad, ru: Салат шопский }
  aliases: { en: [shopska, shopska salata], ru: [] }
  ingredients:
    tomato: 300
    cucumber: 200
    green-bell-pepper: 80
    onion: 40
    sirene: 100
    sunflower-oil: 22
    salt: 2
  yieldGrams: 744
  portions: { serving: 280 }
  art: salad
  popularity: 9
- id: snezhanka-salad
  name: { en: Snezhanka salad, ru: Салат «Снежанка» }
  aliases: { en: [snezhanka, yogurt and cucumber salad], ru: [] }
  ingredients: { yogurt-greek-whole: 400, cucumber: 200, walnuts: 25, sunflower-oil: 15, garlic: 6, salt: 4 }
  yieldGrams: 640
  portions: { serving: 150 }
  art: salad
  popularity: 2
- id: lyutenitsa
  name: { en: Lyutenitsa, ru: Лютеница }
  aliases: { en: [liutenitsa, lutenitsa, ljutenica, lutenica], ru: [] }
  ingredients: { bell-pepper: 1000, tomato-paste: 280, carrot: 150, sunflower-oil: 65, sugar: 50, salt: 16 }
  yieldGrams: 1120
  portions: { spoon: 20 }
  art: jar
  popularity: 5
- id: zacusca
  name: { en: Zacuscă, ru: Икра овощная по-румынски }
  aliases: { en: [], ru: [закуска по-румынски] }
  ingredients: { eggplant: 1500, bell-pepper: 1000, onion: 500, passata: 400, sunflower-oil: 230, salt: 25 }
  yieldGrams: 2000
  portions: { spoon: 20 }
  art: jar
  popularity: 2
- id: eggplant-salad-romanian
  name: { en: Roasted eggplant spread, ru: Паста из печёных баклажанов }
  aliases: { en: [salata de vinete, kyopolou, melitzanosalata], ru: [кьопоолу] }
  ingredients: { eggplant-cooked: 500, onion: 50, sunflower-oil: 60, salt: 5 }
  yieldGrams: 615
  portions: { serving: 100, spoon: 20 }
  art: eggplant
  popularity: 3
- id: tarator
  name: { en: Tarator, ru: Таратор }
  aliases: { en: [cold yogurt and cucumber soup], ru: [] }
  ingredients:
    yogurt-plain: 500
    cucumber: 300
    water: 300
    walnuts: 25
    sunflower-oil: 15
    garlic: 6
    dill: 8
    salt: 6
  yieldGrams: 1160
  portions: { bowl: 300 }
  art: bowl
  popularity: 5
- id: tripe-soup
  name: { en: Tripe soup, ru: Суп из рубца }
  aliases: { en: [shkembe chorba, ciorba de burta, patsas], ru: [шкембе чорба] }
  ingredients:
    beef-tripe: 500
    milk-whole: 500
    butter: 50
    wheat-flour: 25
    garlic: 15
    water: 900
    salt: 12
  yieldGrams: 1800
  portions: { bowl: 350 }
  art: stew
  popularity: 3
- id: bob-chorba
  name: { en: Bulgarian bean soup, ru: Суп фасолевый по-болгарски }
  aliases: { en: [bob chorba, ciorba de fasole, fasolada], ru: [боб чорба, фасолада] }
  ingredients:
    white-beans-dry: 300
    onion: 150
    carrot: 120
    bell-pepper: 80
    tomatoes-canned: 200
    sunflower-oil: 55
    water: 1700
    salt: 12
  yieldGrams: 2100
  portions: { bowl: 350 }
  art: stew
  popularity: 3
- id: ciorba-perisoare
  name: { en: Romanian sour meatball soup, ru: Чорба с фрикадельками }
  aliases: { en: [ciorba, ciorba de perisoare, supa topcheta], ru: [чорба] }
  ingredients:
    pork-ground-raw: 400
    white-rice-dry: 60
    egg-raw: 50
    onion: 150
    carrot: 150
    bell-pepper: 100
    passata: 150
    sunflower-oil: 20
    water: 2000
    salt: 16
  yieldGrams: 2700
  portions: { bowl: 350 }
  art: stew
  popularity: 3
- id: kebapche
  name: { en: Kebapche, ru: Кебапче }
  aliases: { en: [kebapcheta, mici, mititei, cevapi, cevapcici, kyufte], ru: [мититеи, чевапчичи] }
  ingredients: { pork-ground-raw: 600, beef-ground-raw: 400, water: 80, cumin: 4, salt: 16 }
  yieldGrams: 830
  portions: { piece: 60, serving: 180 }
  art: skewer
  popularity: 6
- id: potato-moussaka
  name: { en: Potato moussaka, ru: Мусака с картофелем }
  aliases: { en: [bulgarian moussaka, musaka], ru: [мусака по-болгарски] }
  ingredients:
    potato-raw: 1000
    pork-ground-raw: 300
    beef-ground-raw: 200
    onion: 150
    tomatoes-canned: 200
    yogurt-plain: 400
    egg-raw: 150
    wheat-flour: 40
    sunflower-oil: 50
    water: 250
    salt: 14
  yieldGrams: 2200
  portions: { serving: 320 }
  art: panDish
  popularity: 5
- id: vegetable-moussaka
  name: { en: Vegetable moussaka, ru: Мусака овощная }
  aliases: { en: [vegetable musaka, vegetarian moussaka], ru: [] }
  ingredients:
    potato-raw: 600
    zucchini: 400
    eggplant: 300
    carrot: 150
    onion: 150
    tomatoes-canned: 250
    yogurt-plain: 300
    egg-raw: 100
    wheat-flour: 30
    sunflower-oil: 70
    salt: 12
  yieldGrams: 1900
  portions: { serving: 300 }
  art: panDish
  popularity: 3
- id: kavarma
  name: { en: Kavarma, ru: Каварма }
  aliases: { en: [tochitura], ru: [] }
  ingredients:
    pork-raw: 700
    onion: 400
    bell-pepper: 250
    mushrooms: 200
    tomato: 250
    sunflower-oil: 45
    water: 150
    salt: 12
  yieldGrams: 1400
  portions: { serving: 300 }
  art: stew
  popularity: 2
- id: gyuvech
  name: { en: Gyuvech, ru: Гювеч овощной }
  aliases: { en: [ghiveci, guvech], ru: [гювеч] }
  ingredients:
    potato-raw: 500
    eggplant: 300
    bell-pepper: 250
    green-beans-raw: 200
    green-peas-frozen: 150
    tomato: 400
    onion: 200
    sunflower-oil: 90
    water: 200
    salt: 12
  yieldGrams: 1850
  portions: { serving: 300 }
  art: stew
  popularity: 3
- id: mish-mash
  name: { en: Bulgarian eggs with peppers and cheese, ru: Миш-маш }
  aliases: { en: [mish-mash], ru: [] }
  ingredients: { bell-pepper: 350, tomato: 300, onion: 100, egg-raw: 250, sirene: 160, sunflower-oil: 35 }
  yieldGrams: 900
  portions: { serving: 250 }
  art: panDish
  popularity: 2
