- id: cutlet
  name: { en: Meat cutlet, ru: Котлета домашняя }
  aliases:
    {
      en: [kotleta, cutlet, rissole],
      ru:
        [
          котлета,
          котлетка,
          мясная котлета,
          биточки,
          биток,
          котлетос,
          котлета столовская,
          котлета свино-говяжья,
          котлета из духовки,
        ],
    }
  ingredients:
    beef-ground-raw: 300
    pork-ground-raw: 300
    baton-loaf: 90
    milk-2-5: 120
    onion: 130
    egg-raw: 50
    sunflower-oil: 30
    salt: 8
  yieldGrams: 820
  portions: { piece: 80 }
  art: meatOnBone
  popularity: 80
- id: cutlet-beef
  name: { en: Beef cutlet, ru: Котлета говяжья }
  aliases: { en: [], ru: [котлета из телятины] }
  ingredients:
    beef-ground-10-raw: 600
    baton-loaf: 90
    milk-2-5: 120
    onion: 120
    egg-raw: 50
    sunflower-oil: 30
    salt: 8
  yieldGrams: 810
  portions: { piece: 80 }
  art: meatOnBone
  popularity: 54
- id: cutlet-pork
  name: { en: Pork cutlet, ru: Котлета свиная }
  aliases: { en: [], ru: [] }
  ingredients:
    pork-ground-raw: 600
    baton-loaf: 90
    milk-2-5: 120
    onion: 120
    egg-raw: 50
    sunflower-oil: 20
    salt: 8
  yieldGrams: 810
  portions: { piece: 80 }
  art: meatOnBone
  popularity: 42
- id: cutlet-chicken
  name: { en: Chicken cutlet, ru: Котлета куриная }
  aliases: { en: [chicken patty], ru: [куриные биточки] }
  ingredients:
    chicken-ground-raw: 600
    baton-loaf: 70
    milk-2-5: 80
    onion: 110
    egg-raw: 50
    sunflower-oil: 25
    salt: 8
  yieldGrams: 770
  portions: { piece: 75 }
  art: poultry
  popularity: 74
- id: cutlet-chicken-steamed
  name: { en: 'Chicken cutlet, steamed', ru: Котлета куриная на пару }
  aliases: { en: [], ru: [паровая котлета] }
  ingredients:
    chicken-breast-raw: 600
    baton-loaf: 60
    milk-2-5: 80
    onion: 100
    egg-raw: 50
    salt: 7
  yieldGrams: 810
  portions: { piece: 75 }
  art: poultry
  popularity: 46
- id: cutlet-turkey
  name: { en: Turkey cutlet, ru: Котлета из индейки }
  aliases: { en: [turkey patty], ru: [котлета из кролика] }
  ingredients:
    turkey-ground-raw: 600
    baton-loaf: 60
    milk-2-5: 80
    onion: 110
    egg-raw: 50
    sunflower-oil: 20
    salt: 8
  yieldGrams: 760
  portions: { piece: 75 }
  art: poultry
  popularity: 50
- id: chicken-kiev
  name: { en: Chicken Kiev, ru: Котлета по-киевски }
  aliases: { en: [chicken kyiv], ru: [] }
  ingredients:
    chicken-breast-raw: 500
    butter: 80
    egg-raw: 80
    breadcrumbs: 90
    wheat-flour: 25
    sunflower-oil: 45
    dill: 8
    salt: 6
  yieldGrams: 730
  portions: { piece: 150 }
  art: poultry
  popularity: 32
- id: tefteli
  name: { en: Meatballs with rice in sauce, ru: Тефтели в соусе }
  aliases:
    {
      en: [tefteli],
      ru:
        [
          тефтели,
          ёжики,
          тефтели с рисом,
          тефтели в томатном соусе,
          тефтели с подливой,
          тефтели в сметанном соусе,
          тефтели в сливочном соусе,
        ],
    }
  ingredients:
    beef-ground-raw: 300
    pork-ground-raw: 200
    white-rice-cooked: 220
    onion: 150
    carrot: 100
    egg-raw: 50
    tomato-paste: 50
    smetana-15: 60
    sunflower-oil: 20
    water: 300
    salt: 10
  yieldGrams: 1240
  portions: { serving: 180, piece: 60 }
  art: panDish
  popularity: 58
- id: meatballs
  name: { en: Meatballs, ru: Фрикадельки }
  aliases: { en: [], ru: [митболы] }
  ingredients:
    beef-ground-raw: 500
    breadcrumbs: 50
    egg-raw: 50
    onion: 80
    milk-whole: 60
    olive-oil: 10
    salt: 6
  yieldGrams: 600
  portions: { serving: 140, piece: 28 }
  art: panDish
  popularity: 56
- id: meatballs-chicken
  name: { en: Chicken meatballs, ru: Фрикадельки куриные }
  aliases: { en: [], ru: [куриные тефтели] }
  ingredients:
    chicken-ground-raw: 500
    breadcrumbs: 40
    egg-raw: 50
    onion: 80
    salt: 6
  yieldGrams: 570
  portions: { serving: 140, piece: 28 }
  art: panDish
  popularity: 34
- id: meatloaf
  name: { en: Meatloaf, ru: Рулет мясной }
  aliases: { en: [], ru: [митлоф, мясной хлеб, мясной рулет с яйцом] }
  ingredients:
    beef-ground-raw: 700
    breadcrumbs: 80
    egg-raw: 100
    onion: 130
    milk-whole: 100
    ketchup: 80
    salt: 8
  yieldGrams: 980
  portions: { slice: 110 }
  art: panDish
  popularity: 34
- id: zrazy
  name: { en: Zrazy with egg, ru: Зразы мясные с яйцом }
  aliases: { en: [], ru: [зразы] }
  ingredients:
    beef-ground-raw: 500
    baton-loaf: 70
    milk-2-5: 90
    egg-boiled: 120
    onion: 130
    breadcrumbs: 35
    sunflower-oil: 25
    salt: 7
  yieldGrams: 810
  portions: { piece: 100 }
  art: panDish
  popularity: 18
- id: golubtsy
  name: { en: Cabbage rolls, ru: Голубцы }
  aliases:
    {
      en: [golubtsy, stuffed cabbage, sarmale, sarma],
      ru: [голубец, голубцы с мясом, голубцы с мясом и рисом, голубчик],
    }
  ingredients:
    cabbage: 800
    beef-ground-raw: 250
    pork-ground-raw: 250
    white-rice-cooked: 300
    onion: 150
    carrot: 130
    tomato-paste: 50
    smetana-15: 80
    sunflower-oil: 30
    water: 300
    salt: 14
  yieldGrams: 2000
  portions: { piece: 120, serving: 240 }
  art: panDish
  popularity: 56
- id: golubtsy-lazy
  name: { en: Lazy cabbage rolls, ru: Голубцы ленивые }
  aliases: { en: [], ru: [] }
  ingredients:
    cabbage: 400
    beef-ground-raw: 250
    pork-ground-raw: 250
    white-rice-cooked: 250
    onion: 130
    carrot: 100
    egg-raw: 50
    tomato-paste: 40
    smetana-15: 80
    sunflower-oil: 25
    water: 200
    salt: 12
  yieldGrams: 1480
  portions: { serving: 200, piece: 100 }
  art: panDish
  popularity: 40
- id: stuffed-peppers
  name: { en: Stuffed peppers, ru: Перец фаршированный }
  aliases:
    {
      en: [stuffed bell pepper, stuffed capsicum],
      ru:
        [
          перчик фаршированный,
          перцы с фаршем,
          перец с мясом и рисом,
          фаршированный перец с мясом,
          фаршированный перец с мясом и рисом,
        ],
    }
  ingredients:
    bell-pepper: 800
    beef-ground-raw: 250
    pork-ground-raw: 250
    white-rice-cooked: 300
    onion: 150
    carrot: 120
    tomato-paste: 50
    sunflower-oil: 25
    water: 250
    salt: 13
  yieldGrams: 1880
  portions: { piece: 170 }
  art: bellPepper
  popularity: 50
- id: stuffed-zucchini
  name: { en: Stuffed zucchini, ru: Кабачки фаршированные }
  aliases: { en: [], ru: [] }
  ingredients:
    zucchini: 800
    chicken-ground-raw: 350
    onion: 100
    tomato: 150
    cheese-russian: 80
    sunflower-oil: 15
    salt: 8
  yieldGrams: 1170
  portions: { serving: 200 }
  art: panDish
  popularity: 20
- id: dolma
  name: { en: Dolma, ru: Долма }
  aliases: { en: [stuffed grape leaves], ru: [толма, долма с мясом] }
  ingredients:
    grape-leaves: 180
    lamb-ground-raw: 250
    beef-ground-raw: 250
    white-rice-dry: 90
    onion: 180
    butter: 30
    cilantro: 25
    water: 400
    salt: 10
  yieldGrams: 1270
  portions: { serving: 180, piece: 30 }
  art: panDish
  popularity: 24
- id: beef-stroganoff
  name: { en: Beef Stroganoff, ru: Бефстроганов }
  aliases: { en: [], ru: [мясо по-строгановски, говядина в сметане, говядина в сливочном соусе] }
  ingredients:
    beef-raw: 600
    onion: 200
    sour-cream: 220
    wheat-flour: 20
    sunflower-oil: 30
    tomato-paste: 20
    water: 150
    salt: 8
  yieldGrams: 900
  portions: { serving: 200 }
  art: panDish
  popularity: 48
- id: goulash
  name: { en: Beef goulash, ru: Гуляш из говядины }
  aliases:
    {
      en: [goulash],
      ru:
        [
          гуляш,
          мясо с подливой,
          говядина в соусе,
          говядина с подливой,
          гуляш с подливой,
          гуляш с подливкой,
          мясо в подливе,
        ],
    }
  ingredients:
    beef-raw: 700
    onion: 220
    carrot: 100
    tomato-paste: 60
    wheat-flour: 25
    sunflower-oil: 35
    water: 500
    paprika: 5
    salt: 10
  yieldGrams: 1190
  portions: { serving: 200 }
  art: stew
  popularity: 54
- id: goulash-pork
  name: { en: Pork goulash, ru: Гуляш из свинины }
  aliases: { en: [], ru: [поджарка] }
  ingredients:
    pork-raw: 700
    onion: 220
    carrot: 100
    tomato-paste: 60
    wheat-flour: 25
    sunflower-oil: 25
    water: 450
    salt: 10
  yieldGrams: 1140
  portions: { serving: 200 }
  art: stew
  popularity: 38
- id: pork-ribs-barbecue
  name: { en: Barbecue ribs, ru: Рёбрышки в соусе барбекю }
  aliases:
    {
      en: [barbecue pork ribs, barbecue spare ribs, baby back ribs, bbq ribs, st louis ribs, sticky ribs],
      ru: [],
    }
  ingredients: { pork-ribs: 500, barbecue-sauce: 120 }
  yieldGrams: 590
  portions: { serving: 250, piece: 40 }
  art: meatOnBone
  popularity: 20
- id: beef-stew
  name: { en: Beef stew, ru: Жаркое из говядины }
  aliases:
    {
      en: [beef casserole, stew, meat stew, potato stew with beef, potato stew with meat],
      ru: [жаркое, жаркое по-домашнему],
    }
  ingredients:
    beef-raw: 600
    potato-raw: 800
    carrot: 220
    onion: 180
    tomato-paste: 40
    sunflower-oil: 35
    water: 500
    salt: 14
  yieldGrams: 1960
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 56
- id: potato-pork-stew
  name: { en: Pork and potato stew, ru: Картофель тушёный с мясом }
  aliases: { en: [], ru: [картошка с мясом, жаркое в горшочке, мясо в горшочке, картошка в горшочке] }
  ingredients:
    pork-raw: 500
    potato-raw: 1000
    carrot: 140
    onion: 150
    sunflower-oil: 30
    water: 400
    salt: 14
  yieldGrams: 1880
  portions: { serving: 300 }
  art: stew
  popularity: 54
- id: potato-chicken-stew
  name: { en: Chicken and potato stew, ru: Картофель тушёный с курицей }
  aliases: { en: [chicken stew, chicken casserole, potato stew with chicken], ru: [картошка с курицей] }
  ingredients:
    chicken-thigh-raw: 600
    potato-raw: 900
    carrot: 150
    onion: 150
    sunflower-oil: 35
    water: 400
    salt: 14
  yieldGrams: 1890
  portions: { serving: 300 }
  art: stew
  popularity: 52
- id: irish-stew
  name: { en: Irish stew, ru: Рагу из баранины }
  aliases: { en: [lamb stew], ru: [] }
  ingredients:
    lamb-raw: 600
    potato-raw: 700
    carrot: 250
    onion: 200
    water: 700
    salt: 13
  yieldGrams: 1970
  portions: { bowl: 300 }
  art: stew
  popularity: 16
- id: azu
  name: { en: Azu, ru: Азу по-татарски }
  aliases: { en: [], ru: [азу] }
  ingredients:
    beef-raw: 500
    potato-raw: 700
    pickles: 180
    onion: 180
    tomato-paste: 50
    sunflower-oil: 50
    garlic: 10
    water: 350
    salt: 8
  yieldGrams: 1580
  portions: { serving: 300 }
  art: stew
  popularity: 26
- id: beef-bourguignon
  name: { en: Beef bourguignon, ru: Говядина по-бургундски }
  aliases: { en: [], ru: [] }
  ingredients:
    beef-raw: 900
    bacon-raw: 100
    wine-red: 350
    beef-stock: 350
    mushrooms: 300
    onion: 220
    carrot: 200
    wheat-flour: 25
    butter: 20
    salt: 8
  yieldGrams: 1630
  portions: { serving: 250 }
  art: stew
  popularity: 14
- id: french-style-meat
  name: { en: French-style baked pork, ru: Мясо по-французски }
  aliases: { en: [], ru: [] }
  ingredients:
    pork-loin-raw: 600
    onion: 200
    tomato: 200
    cheese-russian: 160
    mayonnaise: 90
    salt: 6
  yieldGrams: 950
  portions: { piece: 180 }
  art: panDish
  popularity: 44
- id: pork-chop-battered
  name: { en: Pork chop in batter, ru: Отбивная свиная }
  aliases: { en: [], ru: [отбивная, свинина в кляре, мясо в кляре] }
  ingredients:
    pork-loin-raw: 500
    egg-raw: 100
    wheat-flour: 45
    sunflower-oil: 40
    salt: 5
  yieldGrams: 550
  portions: { piece: 120 }
  art: steak
  popularity: 46
- id: chicken-chop-battered
  name: { en: Chicken breast in batter, ru: Отбивная куриная }
  aliases: { en: [], ru: [курица в кляре, куриное филе в кляре, грудка в кляре] }
  ingredients:
    chicken-breast-raw: 500
    egg-raw: 100
    wheat-flour: 45
    sunflower-oil: 35
    salt: 5
  yieldGrams: 560
  portions: { piece: 110 }
  art: poultry
  popularity: 48
- id: schnitzel
  name: { en: Pork schnitzel, ru: Шницель свиной }
  aliases: { en: [schnitzel, tonkatsu], ru: [шницель] }
  ingredients:
    pork-loin-raw: 500
    egg-raw: 80
    wheat-flour: 35
    breadcrumbs: 90
    sunflower-oil: 60
    salt: 5
  yieldGrams: 630
  portions: { piece: 150 }
  art: steak
  popularity: 34
- id: chicken-schnitzel
  name: { en: Chicken schnitzel, ru: Шницель куриный }
  aliases:
    {
      en:
        [
          breaded chicken,
          chicken katsu,
          chicken milanesa,
          schnitty,
          chicken schnitty,
          chicken escalope,
          crumbed chicken,
        ],
      ru: [курица в панировке, куриное филе в панировке, филе в панировке],
    }
  ingredients:
    chicken-breast-raw: 500
    egg-raw: 80
    wheat-flour: 35
    breadcrumbs: 90
    sunflower-oil: 55
    salt: 5
  yieldGrams: 630
  portions: { piece: 140 }
  art: poultry
  popularity: 38
- id: shashlik-pork
  name: { en: Pork shashlik, ru: Шашлык из свинины }
  aliases:
    {
      en: [shashlik, pork skewers],
      ru: [шашлык, шашлычок, свиной шашлык, мцвади, хоровац, шашлык из шеи, шашлык из свиной шеи],
    }
  ingredients:
    pork-neck-raw: 1000
    onion: 80
    sunflower-oil: 20
    vinegar: 15
    salt: 12
  yieldGrams: 740
  portions: { serving: 200, piece: 35 }
  art: skewer
  popularity: 62
- id: shashlik-chicken
  name: { en: Chicken skewers, ru: Шашлык из курицы }
  aliases:
    {
      en: [chicken kebab, chicken souvlaki, yakitori, chicken souvlaki skewer, chicken kabob],
      ru: [куриный шашлык],
    }
  ingredients:
    chicken-thigh-raw: 1000
    kefir-2-5: 60
    onion: 60
    sunflower-oil: 20
    paprika: 4
    salt: 11
  yieldGrams: 810
  portions: { serving: 200, piece: 30 }
  art: skewer
  popularity: 54
- id: shashlik-lamb
  name: { en: Lamb shish kebab, ru: Шашлык из баранины }
  aliases: { en: [shish kebab], ru: [] }
  ingredients:
    lamb-lean-raw: 600
    lamb-raw: 400
    onion: 80
    cumin: 3
    salt: 11
  yieldGrams: 740
  portions: { serving: 200, piece: 30 }
  art: skewer
  popularity: 28
- id: lula-kebab
  name: { en: Lula kebab, ru: Люля-кебаб }
  aliases: { en: [kofta, kofte, kefta, kafta], ru: [люля] }
  ingredients:
    lamb-ground-raw: 400
    beef-ground-10-raw: 400
    onion: 200
    cilantro: 20
    cumin: 3
    salt: 10
  yieldGrams: 790
  portions: { piece: 90 }
  art: skewer
  popularity: 38
- id: plov
  name: { en: Plov with lamb, ru: Плов с бараниной }
  aliases:
    {
      en: [plov, pilaf],
      ru: [плов, узбекский плов, ош палов, плов по-узбекски, чайханский плов, плов с мясом],
    }
  ingredients:
    lamb-raw: 600
    white-rice-dry: 600
    carrot: 500
    onion: 220
    sunflower-oil: 130
    garlic: 35
    cumin: 5
    salt: 18
    water: 1100
  yieldGrams: 2570
  portions: { serving: 250, cup: 200 }
  art: rice
  popularity: 72
- id: plov-chicken
  name: { en: Plov with chicken, ru: Плов с курицей }
  aliases: { en: [chicken pilaf], ru: [] }
  ingredients:
    chicken-thigh-raw: 700
    white-rice-dry: 500
    carrot: 350
    onion: 200
    sunflower-oil: 80
    garlic: 25
    cumin: 4
    salt: 16
    water: 950
  yieldGrams: 2320
  portions: { serving: 250, cup: 200 }
  art: rice
  popularity: 66
- id: plov-beef
  name: { en: Plov with beef, ru: Плов с говядиной }
  aliases: { en: [], ru: [] }
  ingredients:
    beef-raw: 700
    white-rice-dry: 600
    carrot: 500
    onion: 220
    sunflower-oil: 140
    garlic: 35
    cumin: 5
    salt: 18
    water: 1150
  yieldGrams: 2690
  portions: { serving: 250, cup: 200 }
  art: rice
  popularity: 50
- id: plov-pork
  name: { en: Plov with pork, ru: Плов со свининой }
  aliases: { en: [], ru: [] }
  ingredients:
    pork-raw: 650
    white-rice-dry: 500
    carrot: 350
    onion: 200
    sunflower-oil: 85
    garlic: 25
    salt: 16
    water: 950
  yieldGrams: 2220
  portions: { serving: 250, cup: 200 }
  art: rice
  popularity: 46
- id: beshbarmak
  name: { en: Beshbarmak, ru: Бешбармак }
  aliases: { en: [], ru: [бесбармак, бешбармак из конины, бешбармак с говядиной, мясо по-казахски] }
  ingredients:
    lamb-cooked: 250
    beef-boiled: 250
    egg-noodles-cooked: 700
    onion-boiled: 200
    beef-stock: 200
    salt: 10
  yieldGrams: 1610
  portions: { serving: 350 }
  art: noodles
  popularity: 22
- id: dimlama
  name: { en: Dimlama, ru: Димлама }
  aliases: { en: [], ru: [думляма, басма узбекская, дымляма] }
  ingredients:
    lamb-raw: 600
    potato-raw: 600
    cabbage: 500
    carrot: 250
    onion: 300
    tomato: 300
    bell-pepper: 200
    sunflower-oil: 40
    salt: 16
  yieldGrams: 2390
  portions: { serving: 300 }
  art: stew
  popularity: 10
- id: kuurdak
  name: { en: Kuurdak, ru: Куырдак }
  aliases: { en: [], ru: [куурдак, казан-кебаб] }
  ingredients:
    lamb-raw: 600
    potato-raw: 600
    onion: 250
    sunflower-oil: 40
    salt: 10
  yieldGrams: 1050
  portions: { serving: 250 }
  art: panDish
  popularity: 10
- id: chakhokhbili
  name: { en: Chakhokhbili, ru: Чахохбили }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-thigh-skin-raw: 800
    tomato: 600
    onion: 300
    bell-pepper: 120
    butter: 20
    garlic: 15
    cilantro: 25
    salt: 11
  yieldGrams: 1400
  portions: { serving: 250 }
  art: stew
  popularity: 30
- id: satsivi
  name: { en: Satsivi, ru: Сациви }
  aliases: { en: [chicken in walnut sauce], ru: [] }
  ingredients:
    chicken-boiled: 600
    walnuts: 250
    onion: 180
    chicken-stock: 550
    garlic: 15
    butter: 20
    ground-coriander: 4
    salt: 9
  yieldGrams: 1510
  portions: { serving: 200 }
  art: panDish
  popularity: 14
- id: chkmeruli
  name: { en: Chkmeruli, ru: Чкмерули }
  aliases: { en: [], ru: [шкмерули] }
  ingredients:
    chicken-raw: 900
    cream-20: 250
    milk-whole: 150
    garlic: 40
    butter: 25
    salt: 10
  yieldGrams: 1020
  portions: { serving: 250 }
  art: panDish
  popularity: 14
- id: ojakhuri
  name: { en: Ojakhuri, ru: Оджахури }
  aliases: { en: [], ru: [] }
  ingredients:
    pork-neck-raw: 500
    potato-raw: 700
    onion: 180
    bell-pepper: 100
    sunflower-oil: 55
    garlic: 12
    salt: 10
  yieldGrams: 1090
  portions: { serving: 300 }
  art: panDish
  popularity: 14
- id: chanakhi
  name: { en: Chanakhi, ru: Чанахи }
  aliases: { en: [], ru: [] }
  ingredients:
    lamb-raw: 500
    eggplant: 400
    potato-raw: 450
    tomato: 400
    onion: 180
    bell-pepper: 150
    garlic: 15
    water: 200
    salt: 13
  yieldGrams: 1940
  portions: { bowl: 350 }
  art: stew
  popularity: 10
- id: chashushuli
  name: { en: Chashushuli, ru: Чашушули }
  aliases: { en: [], ru: [остри] }
  ingredients:
    beef-raw: 700
    tomato: 500
    onion: 250
    bell-pepper: 120
    sunflower-oil: 35
    adjika: 20
    water: 200
    salt: 8
  yieldGrams: 1250
  portions: { serving: 250 }
  art: stew
  popularity: 10
- id: kholodets
  name: { en: Meat aspic, ru: Холодец }
  aliases: { en: [kholodets], ru: [студень, заливное из мяса, холодчик] }
  ingredients:
    beef-boiled: 350
    pork-shank: 350
    beef-stock: 900
    gelatin: 20
    garlic: 15
    salt: 10
  yieldGrams: 1645
  portions: { serving: 150 }
  art: panDish
  popularity: 38
- id: navy-pasta
  name: { en: Navy-style pasta, ru: Макароны по-флотски }
  aliases: { en: [pasta with ground beef], ru: [макароны с фаршем, макароны с мясом] }
  ingredients:
    pasta-cooked: 900
    beef-ground-raw: 450
    onion: 170
    sunflower-oil: 30
    salt: 9
  yieldGrams: 1370
  portions: { serving: 250 }
  art: pasta
  popularity: 60
- id: buckwheat-meat
  name: { en: Buckwheat with meat, ru: Гречка с мясом }
  aliases:
    {
      en: [],
      ru:
        [
          гречка по-купечески,
          гречка с фаршем,
          гречневая каша с мясом,
          гречка с говядиной,
          гречка со свининой,
        ],
    }
  ingredients:
    buckwheat-dry: 300
    pork-raw: 400
    onion: 130
    carrot: 130
    sunflower-oil: 25
    water: 750
    salt: 10
  yieldGrams: 1400
  portions: { serving: 250 }
  art: bowl
  popularity: 48
- id: buckwheat-chicken
  name: { en: Buckwheat with chicken, ru: Гречка с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    buckwheat-dry: 300
    chicken-breast-raw: 450
    onion: 120
    carrot: 120
    sunflower-oil: 30
    water: 750
    salt: 10
  yieldGrams: 1460
  portions: { serving: 250 }
  art: bowl
  popularity: 58
- id: buckwheat-tushonka
  name: { en: Buckwheat with canned beef, ru: Гречка с тушёнкой }
  aliases: { en: [], ru: [] }
  ingredients:
    buckwheat-cooked: 750
    tushonka-beef: 325
    onion-fried: 60
    salt: 3
  yieldGrams: 1100
  portions: { serving: 250 }
  art: bowl
  popularity: 26
- id: chicken-rice
  name: { en: Chicken and rice, ru: Рис с курицей }
  aliases: { en: [rice with chicken, chicken with rice], ru: [курица с рисом] }
  ingredients:
    white-rice-cooked: 180
    chicken-breast-cooked: 120
    olive-oil: 5
    salt: 1.5
  yieldGrams: 306
  portions: { serving: 300 }
  art: rice
  popularity: 62
- id: chicken-sour-cream
  name: { en: Chicken in sour cream sauce, ru: Курица в сметанном соусе }
  aliases:
    { en: [], ru: [куриный гуляш, курица с подливой, курица в сметане, подлива с курицей, куриная подлива] }
  ingredients:
    chicken-breast-raw: 600
    smetana-15: 220
    onion: 140
    wheat-flour: 15
    sunflower-oil: 20
    water: 160
    salt: 8
  yieldGrams: 910
  portions: { serving: 200 }
  art: panDish
  popularity: 46
- id: chicken-mushroom-cream
  name: { en: Creamy chicken with mushrooms, ru: Курица с грибами в сливочном соусе }
  aliases:
    {
      en: [chicken fricassee],
      ru:
        [
          фрикасе,
          курица в сливках,
          грудка в сливках,
          куриное филе в сливках,
          курица в сливочном соусе,
          грудка в сливочном соусе,
        ],
    }
  ingredients:
    chicken-breast-raw: 600
    mushrooms: 350
    cream-20: 250
    onion: 120
    sunflower-oil: 25
    salt: 8
  yieldGrams: 970
  portions: { serving: 200 }
  art: panDish
  popularity: 44
- id: chicken-vegetables
  name: { en: Chicken stewed with vegetables, ru: Курица тушёная с овощами }
  aliases: { en: [vegetable stew with chicken], ru: [курица с овощами] }
  ingredients:
    chicken-breast-raw: 550
    zucchini: 300
    bell-pepper: 200
    tomato: 200
    carrot: 120
    onion: 120
    sunflower-oil: 30
    salt: 9
  yieldGrams: 1190
  portions: { serving: 250 }
  art: panDish
  popularity: 48
- id: chicken-potato-bake
  name: { en: Baked chicken with potatoes, ru: Курица запечённая с картофелем }
  aliases: { en: [chicken traybake, potato roast with chicken], ru: [] }
  ingredients:
    chicken-thigh-skin-raw: 700
    potato-raw: 900
    onion: 120
    sunflower-oil: 25
    garlic: 12
    salt: 12
  yieldGrams: 1310
  portions: { serving: 300 }
  art: poultry
  popularity: 44
- id: julienne
  name: { en: Chicken and mushroom julienne, ru: Жульен с курицей и грибами }
  aliases: { en: [], ru: [жульен, жюльен] }
  ingredients:
    chicken-breast-boiled: 300
    mushrooms: 350
    onion: 130
    cream-20: 250
    cheese-russian: 120
    butter: 25
    wheat-flour: 15
    salt: 5
  yieldGrams: 930
  portions: { serving: 120 }
  art: fondue
  popularity: 32
- id: liver-sour-cream
  name: { en: Liver in sour cream sauce, ru: Печень в сметане }
  aliases: { en: [], ru: [печень по-строгановски] }
  ingredients:
    chicken-liver-raw: 550
    onion: 180
    smetana-15: 160
    wheat-flour: 15
    sunflower-oil: 25
    water: 80
    salt: 7
  yieldGrams: 810
  portions: { serving: 150 }
  art: panDish
  popularity: 34
- id: liver-onions
  name: { en: Liver and onions, ru: Печень жареная с луком }
  aliases: { en: [], ru: [] }
  ingredients:
    beef-liver-raw: 500
    onion: 250
    wheat-flour: 30
    sunflower-oil: 35
    salt: 6
  yieldGrams: 590
  portions: { serving: 150 }
  art: panDish
  popularity: 30
- id: liver-fritters
  name: { en: Liver fritters, ru: Оладьи печёночные }
  aliases: { en: [], ru: [печёночные котлеты] }
  ingredients:
    chicken-liver-raw: 500
    onion: 120
    egg-raw: 50
    wheat-flour: 70
    sunflower-oil: 35
    salt: 6
  yieldGrams: 640
  portions: { piece: 45 }
  art: pancakes
  popularity: 26
- id: potato-meat-bake
  name: { en: Potato and meat bake, ru: Запеканка картофельная с мясом }
  aliases: { en: [], ru: [картофельная запеканка, картофельная запеканка с фаршем] }
  ingredients:
    potato-raw: 900
    beef-ground-raw: 450
    onion: 150
    milk-2-5: 150
    egg-raw: 100
    cheese-russian: 90
    butter: 25
    salt: 11
  yieldGrams: 1580
  portions: { serving: 250 }
  art: pie
  popularity: 38
- id: cabbage-meat-stew
  name: { en: Braised cabbage with meat, ru: Капуста тушёная с мясом }
  aliases: { en: [bigos], ru: [бигус, бигос] }
  ingredients:
    cabbage: 1000
    pork-raw: 450
    carrot: 130
    onion: 140
    tomato-paste: 45
    sunflower-oil: 30
    water: 120
    salt: 12
  yieldGrams: 1430
  portions: { serving: 250 }
  art: stew
  popularity: 46
- id: cabbage-chicken-stew
  name: { en: Braised cabbage with chicken, ru: Капуста тушёная с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    cabbage: 1000
    chicken-breast-raw: 450
    carrot: 130
    onion: 140
    tomato-paste: 45
    sunflower-oil: 35
    water: 120
    salt: 12
  yieldGrams: 1450
  portions: { serving: 250 }
  art: stew
  popularity: 40
- id: shepherds-pie
  name: { en: Shepherd's pie, ru: Пастуший пирог }
  aliases: { en: [], ru: [] }
  ingredients:
    lamb-ground-raw: 450
    potato-raw: 850
    onion: 140
    carrot: 150
    green-peas-frozen: 120
    beef-stock: 280
    tomato-paste: 30
    milk-whole: 100
    butter: 35
    salt: 9
  yieldGrams: 1820
  portions: { serving: 350 }
  art: pie
  popularity: 34
- id: cottage-pie
  name: { en: Cottage pie, ru: Коттедж-пай }
  aliases: { en: [pastel de papa], ru: [] }
  ingredients:
    beef-ground-10-raw: 500
    potato-raw: 850
    onion: 140
    carrot: 150
    beef-stock: 300
    tomato-paste: 30
    milk-whole: 100
    butter: 35
    cheddar: 40
    salt: 9
  yieldGrams: 1810
  portions: { serving: 350 }
  art: pie
  popularity: 30
- id: bangers-mash
  name: { en: Bangers and mash, ru: Колбаски с пюре }
  aliases: { en: [sausage and mash], ru: [] }
  ingredients: { sausage-pork: 110, mashed-potatoes: 220, gravy: 70 }
  yieldGrams: 400
  portions: { serving: 400 }
  art: plate
  popularity: 26
- id: toad-in-the-hole
  name: { en: Toad in the hole, ru: Колбаски в тесте по-английски }
  aliases: { en: [], ru: [] }
  ingredients:
    sausage-pork-raw: 450
    wheat-flour: 140
    egg-raw: 150
    milk-2: 250
    sunflower-oil: 20
    salt: 2
  yieldGrams: 810
  portions: { serving: 220 }
  art: panDish
  popularity: 12
- id: roast-dinner
  name: { en: Roast dinner, ru: Воскресное жаркое по-английски }
  aliases:
    {
      en:
        [
          sunday roast,
          carvery,
          roast chicken dinner,
          roast beef dinner,
          roast lamb dinner,
          roast pork dinner,
          sunday dinner,
        ],
      ru: [],
    }
  ingredients:
    beef-roast: 120
    roast-potatoes: 170
    carrot-boiled: 70
    green-peas-cooked: 60
    yorkshire-pudding: 35
    gravy: 70
  yieldGrams: 525
  portions: { serving: 525 }
  art: plate
  popularity: 24
- id: chili-con-carne
  name: { en: Chili con carne, ru: Чили кон карне }
  aliases: { en: [chili, chilli con carne, beef chili], ru: [] }
  ingredients:
    beef-ground-raw: 500
    kidney-beans-canned: 480
    tomatoes-canned: 800
    onion: 160
    bell-pepper: 140
    olive-oil: 15
    chili-powder: 14
    cumin: 4
    salt: 6
    water: 150
  yieldGrams: 1820
  portions: { bowl: 300, cup: 250 }
  art: stew
  popularity: 48
- id: turkey-chili
  name: { en: Turkey chili, ru: Чили с индейкой }
  aliases: { en: [], ru: [] }
  ingredients:
    turkey-ground-raw: 500
    kidney-beans-canned: 480
    tomatoes-canned: 800
    onion: 160
    bell-pepper: 140
    olive-oil: 15
    chili-powder: 14
    salt: 6
    water: 150
  yieldGrams: 1810
  portions: { bowl: 300, cup: 250 }
  art: stew
  popularity: 22
- id: chicken-parmesan
  name: { en: Chicken parmesan, ru: Курица пармиджана }
  aliases:
    {
      en:
        [chicken parm, chicken parmigiana, parmi, chicken parmi, chicken parma, parmy, parmo, chicken parmy],
      ru: [],
    }
  ingredients:
    chicken-breast-raw: 600
    breadcrumbs: 90
    egg-raw: 60
    marinara-sauce: 280
    mozzarella: 140
    parmesan: 40
    olive-oil: 45
    salt: 4
  yieldGrams: 1060
  portions: { piece: 230 }
  art: poultry
  popularity: 32
- id: buffalo-wings
  name: { en: Buffalo wings, ru: Крылышки баффало }
  aliases: { en: [], ru: [] }
  ingredients: { chicken-wing: 600, hot-sauce: 60, butter: 35 }
  yieldGrams: 695
  portions: { serving: 190, piece: 32 }
  art: poultry
  popularity: 34
- id: steak-and-chips
  name: { en: Steak and chips, ru: Стейк с картофелем фри }
  aliases: { en: [steak frites], ru: [] }
  ingredients: { steak-sirloin: 180, oven-chips: 180 }
  yieldGrams: 360
  portions: { serving: 360 }
  art: steak
  popularity: 20
- id: egg-and-chips
  name: { en: Egg and chips, ru: Яичница с картофелем фри }
  aliases: { en: [], ru: [] }
  ingredients: { egg-fried: 92, oven-chips: 180 }
  yieldGrams: 272
  portions: { serving: 272 }
  art: friedEgg
  popularity: 12
- id: rice-meat
  name: { en: Rice with meat, ru: Рис с мясом }
  aliases: { en: [rice with beef, rice with pork, rice with lamb, rice with sausage], ru: [] }
  ingredients: { white-rice-cooked: 550, beef-braised: 220, onion-fried: 60, sunflower-oil: 20 }
  yieldGrams: 850
  portions: { serving: 300 }
  art: rice
  popularity: 20
- id: pasta-meat
  name: { en: Pasta with meat, ru: Макароны с мясом }
  aliases: { en: [macaroni with meat, macaroni with beef, pasta with beef], ru: [] }
  ingredients: { pasta-cooked: 550, beef-braised: 200, tomato-sauce: 200, olive-oil: 25 }
  yieldGrams: 950
  portions: { serving: 320 }
  art: pasta
  popularity: 20
- id: pasta-chicken-tomato
  name: { en: Pasta with chicken, ru: Макароны с курицей в томате }
  aliases: { en: [macaroni with chicken, macaroni with turkey], ru: [] }
  ingredients: { pasta-cooked: 550, chicken-stewed: 200, tomato-sauce: 200, olive-oil: 25 }
  yieldGrams: 950
  portions: { serving: 300 }
  art: pasta
  popularity: 20
- id: sausage-egg-chips
  name: { en: 'Sausage, egg and chips', ru: Колбаски с яичницей и картофелем фри }
  aliases: { en: [], ru: [] }
  ingredients: { sausage-pork: 96, egg-fried: 46, oven-chips: 180 }
  yieldGrams: 322
  portions: { serving: 322 }
  art: plate
  popularity: 10
- id: larb
  name: { en: Larb, ru: Лааб }
  aliases: { en: [laab, larb salad, laap, spicy pork salad, minced pork salad], ru: [ларб] }
  ingredients: { pork-ground-raw: 450, shallot: 60, lime-juice: 40, fish-sauce: 30, rice-flour: 15, mint: 15 }
  yieldGrams: 480
  portions: { serving: 160 }
  art: salad
  popularity: 4
- id: scotch-egg
  name: { en: Scotch egg, ru: Яйцо по-шотландски }
  aliases: { en: [], ru: [] }
  ingredients: { egg-boiled: 50, sausage-pork-raw: 55, breadcrumbs: 15, sunflower-oil: 6 }
  yieldGrams: 115
  portions: { piece: 115 }
  art: egg
  popularity: 10
- id: pork-pie
  name: { en: Pork pie, ru: Пирог со свининой английский }
  aliases: { en: [], ru: [] }
  ingredients: { pork-ground-raw: 70, shortcrust-dough: 75 }
  yieldGrams: 135
  portions: { piece: 135 }
  art: pie
  popularity: 8
