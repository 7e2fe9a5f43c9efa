- id: cutlet-pozharsky
  name: { en: Breaded chicken cutlet with butter, ru: Котлета пожарская }
  aliases: { en: [pozharsky cutlet], ru: [котлета по-пожарски] }
  ingredients:
    {
      chicken-ground-raw: 400,
      white-bread: 60,
      cream-20: 70,
      butter: 45,
      breadcrumbs: 55,
      sunflower-oil: 25,
      salt: 6,
    }
  yieldGrams: 555
  portions: { piece: 110 }
  art: meatOnBone
  popularity: 20
- id: cutlet-chicken-chopped
  name: { en: Chopped chicken fritter, ru: Котлета куриная рубленая }
  aliases:
    {
      en: [],
      ru: [рубленая котлета, куриные оладьи, котлета по-албански, мясо по-албански, оладьи из куриного филе],
    }
  ingredients:
    {
      chicken-breast-raw: 500,
      egg-raw: 100,
      mayonnaise: 50,
      potato-starch: 35,
      onion: 60,
      sunflower-oil: 30,
      salt: 6,
    }
  yieldGrams: 625
  portions: { piece: 60 }
  art: meatOnBone
  popularity: 28
- id: cutlet-cheese
  name: { en: Meat cutlet with cheese, ru: Котлета с сыром }
  aliases: { en: [], ru: [] }
  ingredients: { cutlet: 80, cheese-russian: 15 }
  yieldGrams: 95
  portions: { piece: 95 }
  art: meatOnBone
  popularity: 20
- id: cutlet-buckwheat
  name: { en: Buckwheat and meat patty, ru: Гречаники }
  aliases: { en: [hrechanyky], ru: [котлета гречневая] }
  ingredients:
    {
      beef-ground-raw: 161,
      pork-ground-raw: 161,
      onion: 73,
      salt: 4.8,
      buckwheat-cooked: 300,
      egg-raw: 50,
      wheat-flour: 25,
      sunflower-oil: 30,
    }
  yieldGrams: 684
  portions: { piece: 80 }
  art: meatOnBone
  popularity: 14
- id: cutlet-in-dough
  name: { en: Meat cutlet baked in dough, ru: Котлета в тесте }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 41,
      milk-2-5: 21,
      egg-raw: 4.1,
      butter: 5,
      sugar: 2.1,
      dry-yeast: 0.6,
      salt: 0.6,
      cutlet: 60,
    }
  yieldGrams: 124
  portions: { piece: 125 }
  art: meatOnBone
  popularity: 20
- id: rump-steak-breaded
  name: { en: Breaded beef steak, ru: Ромштекс }
  aliases: { en: [], ru: [отбивная из говядины] }
  ingredients: { beef-lean-raw: 125, egg-raw: 10, breadcrumbs: 15, sunflower-oil: 10, salt: 1 }
  yieldGrams: 124
  portions: { piece: 115 }
  art: meatOnBone
  popularity: 14
- id: meat-rolls-stuffed
  name: { en: Pork rolls with mushrooms, ru: Крученики }
  aliases: { en: [krucheniki], ru: [мясные пальчики, мясные рулетики] }
  ingredients: { pork-raw: 500, mushrooms-fried: 130, smetana-15: 70, sunflower-oil: 20, salt: 6 }
  yieldGrams: 523
  portions: { piece: 70 }
  art: meatOnBone
  popularity: 12
- id: chicken-quenelles
  name: { en: Steamed chicken quenelles, ru: Кнели куриные }
  aliases: { en: [], ru: [кнели, суфле куриное, суфле из индейки] }
  ingredients: { chicken-breast-raw: 400, milk-2-5: 120, white-bread: 35, egg-raw: 50, butter: 15, salt: 4 }
  yieldGrams: 549
  portions: { serving: 120, piece: 40 }
  art: poultry
  popularity: 16
- id: beef-souffle
  name: { en: Steamed beef soufflé, ru: Суфле мясное }
  aliases: { en: [], ru: [суфле из говядины, кнели из говядины] }
  ingredients: { beef-boiled: 300, milk-2-5: 130, egg-raw: 90, wheat-flour: 15, butter: 18, salt: 3 }
  yieldGrams: 512
  portions: { serving: 120 }
  art: meatOnBone
  popularity: 12
- id: fish-souffle
  name: { en: Steamed fish soufflé, ru: Суфле рыбное }
  aliases: { en: [], ru: [рыбные кнели] }
  ingredients: { pollock-raw: 400, milk-2-5: 110, egg-raw: 70, wheat-flour: 15, butter: 20, salt: 4 }
  yieldGrams: 532
  portions: { serving: 120 }
  art: fish
  popularity: 12
- id: tefteli-turkey
  name: { en: Turkey meatballs with rice in sauce, ru: Тефтели из индейки }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      turkey-ground-raw: 400,
      white-rice-cooked: 130,
      onion: 70,
      carrot: 60,
      smetana-15: 50,
      tomato-paste: 20,
      sunflower-oil: 10,
      water: 150,
      salt: 6,
    }
  yieldGrams: 735
  portions: { serving: 180, piece: 55 }
  art: poultry
  popularity: 26
- id: chicken-french-style
  name: { en: Chicken baked with tomato and cheese, ru: Курица по-французски }
  aliases: { en: [], ru: [куриная отбивная с сыром] }
  ingredients: { chicken-breast-raw: 150, tomato: 40, onion: 20, cheese-russian: 28, mayonnaise: 15, salt: 1 }
  yieldGrams: 190
  portions: { piece: 180 }
  art: poultry
  popularity: 26
- id: chicken-roulade
  name: { en: Baked chicken roulade, ru: Рулет куриный }
  aliases: { en: [], ru: [рулет из индейки] }
  ingredients: { chicken-raw: 500, chicken-breast-raw: 300, garlic: 10, salt: 9 }
  yieldGrams: 606
  portions: { serving: 100, slice: 30 }
  art: poultry
  popularity: 20
- id: turkey-goulash
  name: { en: Turkey stewed in gravy, ru: Гуляш из индейки }
  aliases: { en: [], ru: [индейка тушёная, индейка с подливой] }
  ingredients:
    {
      turkey-thigh-raw: 500,
      onion: 100,
      carrot: 80,
      tomato-paste: 25,
      wheat-flour: 15,
      sunflower-oil: 20,
      water: 220,
      salt: 6,
    }
  yieldGrams: 724
  portions: { serving: 200 }
  art: poultry
  popularity: 26
- id: turkey-cream-sauce
  name: { en: Turkey in cream sauce, ru: Индейка в сливочном соусе }
  aliases: { en: [], ru: [индейка в сметане, индейка в сливках, бефстроганов из индейки] }
  ingredients:
    { turkey-breast-raw: 500, onion: 90, cream-10: 250, wheat-flour: 12, sunflower-oil: 18, salt: 6 }
  yieldGrams: 666
  portions: { serving: 200 }
  art: poultry
  popularity: 24
- id: turkey-vegetables
  name: { en: Turkey stewed with vegetables, ru: Индейка тушёная с овощами }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      turkey-breast-raw: 400,
      zucchini: 200,
      bell-pepper: 120,
      carrot: 100,
      onion: 80,
      tomato: 120,
      sunflower-oil: 22,
      salt: 7,
    }
  yieldGrams: 797
  portions: { serving: 250 }
  art: poultry
  popularity: 24
- id: pork-vegetables-stewed
  name: { en: Pork stewed with vegetables, ru: Свинина тушёная с овощами }
  aliases: { en: [], ru: [рагу из свинины, рагу со свининой] }
  ingredients:
    {
      pork-raw: 400,
      zucchini: 150,
      bell-pepper: 120,
      carrot: 100,
      onion: 100,
      tomato: 120,
      sunflower-oil: 15,
      salt: 7,
    }
  yieldGrams: 759
  portions: { serving: 250 }
  art: meatOnBone
  popularity: 20
- id: beef-prunes
  name: { en: Beef stewed with prunes, ru: Говядина с черносливом }
  aliases: { en: [], ru: [мясо с черносливом] }
  ingredients:
    { beef-raw: 500, prunes: 100, onion: 110, tomato-paste: 20, sunflower-oil: 20, water: 220, salt: 6 }
  yieldGrams: 683
  portions: { serving: 200 }
  art: meatOnBone
  popularity: 14
- id: pork-mushrooms
  name: { en: Pork with mushrooms in sour cream, ru: Свинина с грибами }
  aliases: { en: [], ru: [мясо с грибами, мясо по-купечески] }
  ingredients: { pork-raw: 500, mushrooms: 280, onion: 100, smetana-15: 130, sunflower-oil: 20, salt: 7 }
  yieldGrams: 684
  portions: { serving: 200 }
  art: meatOnBone
  popularity: 20
- id: hearts-smetana
  name: { en: Chicken hearts in sour cream, ru: Сердечки в сметане }
  aliases: { en: [], ru: [куриные сердечки в сметане, сердечки в сливках] }
  ingredients:
    { chicken-heart-raw: 500, onion: 100, carrot: 60, smetana-15: 130, sunflower-oil: 18, water: 80, salt: 6 }
  yieldGrams: 608
  portions: { serving: 180 }
  art: poultry
  popularity: 20
- id: liver-cake
  name: { en: Layered liver cake, ru: Торт печёночный }
  aliases: { en: [], ru: [] }
  ingredients: { liver-fritters: 600, mayonnaise: 110, onion-fried: 70, carrot-boiled: 100, garlic: 8 }
  yieldGrams: 888
  portions: { slice: 120, serving: 120 }
  art: meatOnBone
  popularity: 18
- id: meat-nests
  name: { en: Pasta nests with minced meat, ru: Гнёзда с фаршем }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      pasta-dry: 200,
      beef-ground-raw: 161,
      pork-ground-raw: 161,
      onion: 73,
      salt: 4.8,
      cheese-russian: 60,
      tomato-paste: 30,
      sunflower-oil: 15,
      water: 380,
    }
  yieldGrams: 944
  portions: { serving: 250, piece: 120 }
  art: pasta
  popularity: 12
- id: machanka
  name: { en: Pork and sausage in flour gravy, ru: Мачанка }
  aliases: { en: [machanka], ru: [верещака] }
  ingredients:
    {
      pork-ribs-raw: 250,
      sausage-pork-raw: 200,
      onion: 90,
      wheat-flour: 30,
      smetana-15: 90,
      water: 350,
      salt: 5,
    }
  yieldGrams: 771
  portions: { serving: 250 }
  art: meatOnBone
  popularity: 10
- id: kholodets-chicken
  name: { en: Chicken in aspic, ru: Холодец куриный }
  aliases: { en: [], ru: [заливное из курицы, холодец из индейки] }
  ingredients: { chicken-boiled: 350, chicken-stock: 620, gelatin: 18, garlic: 8, salt: 6 }
  yieldGrams: 1002
  portions: { serving: 150, slice: 100 }
  art: poultry
  popularity: 20
- id: fish-aspic
  name: { en: Fish in aspic, ru: Рыба заливная }
  aliases: { en: [], ru: [заливное из рыбы, заливное из судака] }
  ingredients: { zander-cooked: 380, fish-stock: 540, carrot-boiled: 50, gelatin: 18, salt: 6 }
  yieldGrams: 994
  portions: { serving: 150, slice: 100 }
  art: fish
  popularity: 16
- id: tongue-aspic
  name: { en: Beef tongue in aspic, ru: Язык заливной }
  aliases: { en: [], ru: [заливное из языка] }
  ingredients: { beef-tongue: 320, beef-stock: 600, carrot-boiled: 50, gelatin: 18, salt: 6 }
  yieldGrams: 994
  portions: { serving: 150, slice: 100 }
  art: meatOnBone
  popularity: 16
- id: duck-apples
  name: { en: Duck roasted with apples, ru: Утка с яблоками }
  aliases: { en: [], ru: [] }
  ingredients: { duck-roasted: 150, apple-baked: 60 }
  yieldGrams: 210
  portions: { serving: 210 }
  art: poultry
  popularity: 14
- id: shashlik-turkey
  name: { en: Turkey shashlik, ru: Шашлык из индейки }
  aliases: { en: [], ru: [] }
  ingredients: { turkey-thigh-raw: 1000, onion: 80, sunflower-oil: 25, salt: 11 }
  yieldGrams: 781
  portions: { serving: 200, piece: 35 }
  art: skewer
  popularity: 20
- id: shashlik-beef
  name: { en: Beef shashlik, ru: Шашлык из говядины }
  aliases: { en: [], ru: [шашлык из телятины] }
  ingredients: { beef-raw: 1000, onion: 80, sunflower-oil: 25, salt: 11 }
  yieldGrams: 737
  portions: { serving: 200, piece: 35 }
  art: skewer
  popularity: 16
- id: lula-chicken
  name: { en: Chicken lula kebab, ru: Люля-кебаб из курицы }
  aliases: { en: [], ru: [куриный люля] }
  ingredients: { chicken-ground-raw: 500, onion: 80, butter: 20, salt: 6 }
  yieldGrams: 461
  portions: { piece: 90 }
  art: skewer
  popularity: 20
- id: sausage-boiled-fried
  name: { en: Fried bologna sausage, ru: Колбаса жареная }
  aliases: { en: [], ru: [] }
  ingredients: { sausage-doktorskaya: 100, sunflower-oil: 4 }
  yieldGrams: 92
  portions: { serving: 80, slice: 22 }
  art: hotDog
  popularity: 22
- id: sosiski-fried
  name: { en: Fried frankfurters, ru: Сосиски жареные }
  aliases: { en: [], ru: [сосиски гриль] }
  ingredients: { sosiski: 100, sunflower-oil: 3 }
  yieldGrams: 95
  portions: { piece: 46 }
  art: hotDog
  popularity: 22
- id: mince-fried-onion
  name: { en: Fried pork and beef mince, ru: Фарш домашний жареный }
  aliases: { en: [], ru: [] }
  ingredients: { beef-ground-raw: 202, pork-ground-raw: 202, onion: 91, salt: 6, sunflower-oil: 12 }
  yieldGrams: 359
  portions: { serving: 120 }
  art: meatOnBone
  popularity: 20
- id: mince-mixed
  name: { en: 'Pork and beef mince, raw', ru: Фарш домашний }
  aliases: { en: [], ru: [фарш свино-говяжий, смешанный фарш] }
  ingredients: { beef-ground-raw: 50, pork-ground-raw: 50 }
  yieldGrams: 100
  portions: { serving: 100 }
  art: meatOnBone
  popularity: 26
- id: pike-stuffed
  name: { en: Stuffed pike, ru: Щука фаршированная }
  aliases: { en: [], ru: [фаршированная рыба, гефилте фиш] }
  ingredients:
    { pike-cooked: 500, white-bread: 70, milk-2-5: 100, onion-fried: 70, egg-raw: 50, butter: 20, salt: 7 }
  yieldGrams: 760
  portions: { serving: 150, slice: 60 }
  art: fish
  popularity: 10
- id: hake-fried
  name: { en: Hake fried in flour, ru: Хек жареный }
  aliases: { en: [], ru: [] }
  ingredients: { hake-raw: 500, wheat-flour: 28, sunflower-oil: 32, salt: 5 }
  yieldGrams: 441
  portions: { serving: 150, piece: 80 }
  art: fish
  popularity: 26
- id: cod-fried
  name: { en: Cod fried in flour, ru: Треска жареная }
  aliases: { en: [], ru: [] }
  ingredients: { cod-raw: 500, wheat-flour: 28, sunflower-oil: 32, salt: 5 }
  yieldGrams: 441
  portions: { serving: 150, piece: 80 }
  art: fish
  popularity: 20
- id: flounder-fried
  name: { en: Flounder fried in flour, ru: Камбала жареная }
  aliases: { en: [], ru: [] }
  ingredients: { flounder-raw: 500, wheat-flour: 28, sunflower-oil: 35, salt: 5 }
  yieldGrams: 443
  portions: { serving: 150 }
  art: fish
  popularity: 20
- id: pink-salmon-fried
  name: { en: Pink salmon fried in flour, ru: Горбуша жареная }
  aliases: { en: [], ru: [кета жареная] }
  ingredients: { pink-salmon-raw: 500, wheat-flour: 25, sunflower-oil: 30, salt: 5 }
  yieldGrams: 448
  portions: { serving: 150, piece: 100 }
  art: fish
  popularity: 20
- id: capelin-fried
  name: { en: Capelin fried in flour, ru: Мойва жареная }
  aliases: { en: [], ru: [мойва, корюшка жареная, салака жареная] }
  ingredients: { herring-raw: 500, wheat-flour: 35, sunflower-oil: 35, salt: 5 }
  yieldGrams: 460
  portions: { serving: 150, piece: 15 }
  art: fish
  popularity: 20
- id: fish-smetana
  name: { en: White fish baked in sour cream, ru: Рыба в сметане }
  aliases: { en: [], ru: [минтай в сметане, рыба в сливочном соусе, треска в сливках, хек в сметане] }
  ingredients: { pollock-raw: 500, smetana-15: 170, onion: 90, wheat-flour: 15, sunflower-oil: 18, salt: 6 }
  yieldGrams: 623
  portions: { serving: 200 }
  art: fish
  popularity: 20
- id: squid-stewed
  name: { en: Squid stewed in sour cream, ru: Кальмары тушёные }
  aliases: { en: [], ru: [кальмары в сметане] }
  ingredients: { squid-raw: 500, onion: 100, smetana-15: 130, sunflower-oil: 18, salt: 4 }
  yieldGrams: 511
  portions: { serving: 180 }
  art: squid
  popularity: 14
- id: squid-boiled
  name: { en: 'Squid, boiled', ru: Кальмар варёный }
  aliases: { en: [], ru: [] }
  ingredients: { squid-raw: 100 }
  yieldGrams: 75
  portions: { serving: 120, piece: 110 }
  art: squid
  popularity: 24
- id: forshmak
  name: { en: Chopped herring spread, ru: Форшмак }
  aliases: { en: [forshmak], ru: [селёдочное масло] }
  ingredients: { herring-salted: 250, egg-boiled: 90, apple: 80, onion: 40, butter: 55, white-bread: 35 }
  yieldGrams: 550
  portions: { serving: 60, spoon: 20 }
  art: fish
  popularity: 14
- id: herring-oil-onion
  name: { en: Herring in oil with onion, ru: Сельдь в масле }
  aliases: { en: [], ru: [селёдка с луком, пресервы, сельдь в пресервах, сельдь матиас] }
  ingredients: { herring-salted: 100, sunflower-oil: 8, onion: 12 }
  yieldGrams: 120
  portions: { serving: 80, piece: 15, pack: 200 }
  art: fish
  popularity: 28
- id: khe-fish
  name: { en: Korean-style marinated fish, ru: Хе из рыбы }
  aliases: { en: [], ru: [салат хе, рыба хе] }
  ingredients:
    { zander-raw: 400, onion: 110, carrot: 130, sunflower-oil: 50, vinegar: 30, sugar: 10, salt: 8 }
  yieldGrams: 686
  portions: { serving: 120 }
  art: fish
  popularity: 12
- id: capelin-roe-spread
  name: { en: Capelin roe in creamy sauce, ru: Икра мойвы }
  aliases: { en: [], ru: [икра мойвы в соусе, санта бремор] }
  ingredients: { fish-roe: 55, mayonnaise: 35, sunflower-oil: 10 }
  yieldGrams: 100
  portions: { serving: 30, spoon: 18, can: 180 }
  art: jar
  popularity: 18
- id: potato-fried-salo
  name: { en: Potatoes fried with pork fat, ru: Картошка жареная с салом }
  aliases: { en: [], ru: [жареная картошка на сале, картошка со шкварками] }
  ingredients: { potato-raw: 800, salo: 80, onion: 100, salt: 7 }
  yieldGrams: 651
  portions: { serving: 250 }
  art: potato
  popularity: 22
- id: potato-fried-meat
  name: { en: Potatoes fried with pork, ru: Картошка жареная с мясом }
  aliases: { en: [], ru: [жареная картошка со свининой] }
  ingredients: { fried-potatoes: 190, pork-fried: 70 }
  yieldGrams: 260
  portions: { serving: 250 }
  art: potato
  popularity: 22
- id: potato-tushonka
  name: { en: Potatoes stewed with canned beef, ru: Картошка с тушёнкой }
  aliases: { en: [], ru: [] }
  ingredients: { potato-raw: 800, tushonka-beef: 325, onion: 90, carrot: 70, water: 200, salt: 5 }
  yieldGrams: 1296
  portions: { serving: 300 }
  art: potato
  popularity: 22
- id: potato-mince
  name: { en: Potatoes baked with minced meat, ru: Картошка с фаршем }
  aliases: { en: [], ru: [] }
  ingredients:
    { potato-raw: 700, beef-ground-raw: 161, pork-ground-raw: 161, onion: 73, salt: 10, sunflower-oil: 20 }
  yieldGrams: 855
  portions: { serving: 280 }
  art: potato
  popularity: 22
- id: potato-french-style
  name: { en: Potatoes baked with pork and cheese, ru: Картошка по-французски }
  aliases: { en: [], ru: [мясо по-капитански] }
  ingredients: { potato-raw: 700, pork-raw: 400, onion: 120, cheese-russian: 130, mayonnaise: 90, salt: 9 }
  yieldGrams: 1101
  portions: { serving: 250 }
  art: potato
  popularity: 22
- id: potato-stuffed-baked
  name: { en: Baked potato mashed with butter and cheese, ru: Крошка-картошка }
  aliases: { en: [], ru: [крошка картошка с сыром] }
  ingredients: { potato-baked: 270, butter: 12, cheese-russian: 25 }
  yieldGrams: 307
  portions: { piece: 307 }
  art: potato
  popularity: 16
- id: potato-babka
  name: { en: Grated potato bake with bacon, ru: Бабка картофельная }
  aliases: { en: [potato babka], ru: [кугелис] }
  ingredients: { potato-raw: 900, pork-belly-raw: 150, onion: 130, egg-raw: 50, wheat-flour: 25, salt: 9 }
  yieldGrams: 986
  portions: { serving: 250 }
  art: potato
  popularity: 12
- id: draniki-meat
  name: { en: Potato pancakes stuffed with meat, ru: Колдуны }
  aliases: { en: [kolduny], ru: [драники с мясом, драники с фаршем] }
  ingredients:
    {
      potato-raw: 700,
      beef-ground-raw: 121,
      pork-ground-raw: 121,
      onion: 54,
      salt: 11,
      egg-raw: 50,
      wheat-flour: 35,
      sunflower-oil: 55,
    }
  yieldGrams: 826
  portions: { piece: 100, serving: 250 }
  art: potato
  popularity: 16
- id: zrazy-potato-mushroom
  name: { en: Potato patties with mushrooms, ru: Зразы картофельные с грибами }
  aliases: { en: [], ru: [зразы с грибами, картофельные зразы, картопляники] }
  ingredients:
    { potato-boiled: 600, egg-raw: 45, wheat-flour: 45, mushrooms-fried: 180, sunflower-oil: 35, salt: 6 }
  yieldGrams: 838
  portions: { piece: 100 }
  art: potato
  popularity: 18
- id: zrazy-potato-meat
  name: { en: Potato patties with meat, ru: Зразы картофельные с мясом }
  aliases: { en: [], ru: [картофельные зразы с фаршем] }
  ingredients:
    {
      potato-boiled: 600,
      egg-raw: 45,
      wheat-flour: 45,
      beef-ground-cooked: 170,
      onion-fried: 35,
      sunflower-oil: 35,
      salt: 6,
    }
  yieldGrams: 861
  portions: { piece: 100 }
  art: potato
  popularity: 16
- id: mashed-potato-instant-cup
  name: { en: Instant mashed potato in a cup, ru: Пюре быстрого приготовления }
  aliases: { en: [], ru: [пюре роллтон, пюре доширак, пюре из стаканчика] }
  ingredients: { potato-flakes: 34, coffee-creamer-powder: 5, salt: 1, water: 170 }
  yieldGrams: 210
  portions: { pack: 210 }
  art: potato
  popularity: 18
- id: kutia
  name: { en: Wheat berries with honey and poppy seeds, ru: Кутья }
  aliases: { en: [kutia], ru: [сочиво, коливо] }
  ingredients: { wheat-grain-boiled: 450, honey: 70, poppy-seeds: 45, raisins: 55, walnuts: 45, water: 60 }
  yieldGrams: 725
  portions: { serving: 120, spoon: 25 }
  art: bowl
  popularity: 12
- id: guryev-porridge
  name: { en: Semolina pudding with nuts and fruit, ru: Каша гурьевская }
  aliases: { en: [], ru: [] }
  ingredients: { semolina-porridge: 400, cream-20: 50, walnuts: 30, raisins: 30, jam: 30 }
  yieldGrams: 540
  portions: { bowl: 250, spoon: 25 }
  art: bowl
  popularity: 10
- id: flax-porridge
  name: { en: Flaxseed porridge, ru: Каша льняная }
  aliases: { en: [], ru: [] }
  ingredients: { flaxseed: 25, oat-flour: 15, water: 190 }
  yieldGrams: 230
  portions: { bowl: 250, spoon: 25 }
  art: bowl
  popularity: 16
- id: multigrain-porridge
  name: { en: Multigrain porridge with milk, ru: Каша мультизлаковая }
  aliases: { en: [], ru: [каша 5 злаков, каша 4 злака, каша 7 злаков, каша пять злаков, злаковая каша] }
  ingredients: { multigrain-flakes-dry: 45, milk-2-5: 130, water: 110, sugar: 6, butter: 4 }
  yieldGrams: 260
  portions: { bowl: 250, spoon: 25 }
  art: bowl
  popularity: 22
- id: rice-porridge-water
  name: { en: Rice porridge with water, ru: Каша рисовая на воде }
  aliases: { en: [], ru: [] }
  ingredients: { white-rice-dry: 55, water: 240, salt: 1 }
  yieldGrams: 255
  portions: { bowl: 250, spoon: 25 }
  art: bowl
  popularity: 22
- id: barley-porridge-water
  name: { en: Barley porridge with water, ru: Каша ячневая на воде }
  aliases: { en: [], ru: [] }
  ingredients: { barley-groats-dry: 55, water: 235, salt: 1 }
  yieldGrams: 250
  portions: { bowl: 250, spoon: 25 }
  art: bowl
  popularity: 14
- id: pearl-barley-meat
  name: { en: Pearl barley with meat, ru: Перловка с мясом }
  aliases: { en: [], ru: [перловка с тушёнкой, перловая каша с мясом] }
  ingredients: { pearl-barley-cooked: 190, tushonka-beef: 55, onion-fried: 12 }
  yieldGrams: 257
  portions: { serving: 250 }
  art: bowl
  popularity: 18
- id: buckwheat-onion
  name: { en: Buckwheat with fried onion and carrot, ru: Гречка с луком }
  aliases: { en: [], ru: [гречка с овощами, гречка с зажаркой, гречка с луком и морковью] }
  ingredients: { buckwheat-cooked: 180, onion-fried: 18, carrot-boiled: 25, sunflower-oil: 3 }
  yieldGrams: 226
  portions: { serving: 220 }
  art: bowl
  popularity: 26
- id: bulgur-vegetables
  name: { en: Bulgur with vegetables, ru: Булгур с овощами }
  aliases: { en: [], ru: [] }
  ingredients: { bulgur-cooked: 170, bell-pepper: 25, carrot-boiled: 25, onion-fried: 15, sunflower-oil: 4 }
  yieldGrams: 239
  portions: { serving: 220 }
  art: bowl
  popularity: 22
- id: rice-mince
  name: { en: Rice with minced meat, ru: Рис с фаршем }
  aliases: { en: [], ru: [] }
  ingredients: { white-rice-cooked: 175, beef-ground-cooked: 60, onion-fried: 15 }
  yieldGrams: 250
  portions: { serving: 250 }
  art: rice
  popularity: 22
- id: pasta-tushonka
  name: { en: Pasta with canned beef, ru: Макароны с тушёнкой }
  aliases: { en: [], ru: [] }
  ingredients: { pasta-cooked: 200, tushonka-beef: 70, onion-fried: 10 }
  yieldGrams: 280
  portions: { serving: 280 }
  art: pasta
  popularity: 26
- id: pasta-egg-fried
  name: { en: Pasta fried with egg, ru: Макароны с яйцом }
  aliases: { en: [], ru: [жареные макароны с яйцом] }
  ingredients: { pasta-cooked: 200, egg-raw: 55, sunflower-oil: 8 }
  yieldGrams: 247
  portions: { serving: 250 }
  art: pasta
  popularity: 22
- id: pasta-fried
  name: { en: Pasta fried in oil, ru: Макароны жареные }
  aliases: { en: [], ru: [] }
  ingredients: { pasta-cooked: 200, sunflower-oil: 10 }
  yieldGrams: 197
  portions: { serving: 200 }
  art: pasta
  popularity: 16
- id: lentils-vegetables
  name: { en: Lentils stewed with vegetables, ru: Чечевица с овощами }
  aliases: { en: [], ru: [тушёная чечевица] }
  ingredients: { lentils-cooked: 170, carrot-boiled: 25, tomato: 35, onion-fried: 18, sunflower-oil: 3 }
  yieldGrams: 251
  portions: { serving: 220 }
  art: beans
  popularity: 18
- id: noodle-tvorog-bake
  name: { en: Noodle and curd bake, ru: Лапшевник }
  aliases: { en: [], ru: [лапшевник с творогом] }
  ingredients: { egg-noodles-cooked: 450, tvorog-9: 300, egg-raw: 90, sugar: 45, smetana-15: 45, butter: 18 }
  yieldGrams: 853
  portions: { serving: 180, slice: 120 }
  art: panDish
  popularity: 10
- id: krupenik
  name: { en: Buckwheat and curd bake, ru: Крупеник }
  aliases: { en: [], ru: [гречневая запеканка] }
  ingredients: { buckwheat-cooked: 450, tvorog-9: 280, egg-raw: 90, sugar: 35, smetana-15: 55, butter: 18 }
  yieldGrams: 835
  portions: { serving: 180, slice: 120 }
  art: panDish
  popularity: 10
- id: rice-bake
  name: { en: Sweet rice bake, ru: Запеканка рисовая }
  aliases: { en: [], ru: [] }
  ingredients: { rice-porridge: 650, egg-raw: 90, sugar: 30, raisins: 45, smetana-15: 35 }
  yieldGrams: 748
  portions: { serving: 180, slice: 120 }
  art: panDish
  popularity: 14
- id: semolina-bake
  name: { en: Semolina bake, ru: Запеканка манная }
  aliases: { en: [], ru: [манные биточки, манный пудинг] }
  ingredients: { semolina-dry: 130, milk-2-5: 600, egg-raw: 90, sugar: 50, butter: 25 }
  yieldGrams: 770
  portions: { serving: 180, slice: 120 }
  art: panDish
  popularity: 12
- id: vegetable-bake
  name: { en: Vegetable and egg bake, ru: Запеканка овощная }
  aliases: { en: [], ru: [запеканка из брокколи, запеканка из цветной капусты] }
  ingredients:
    {
      cauliflower-raw: 250,
      broccoli-raw: 200,
      carrot: 90,
      egg-raw: 150,
      milk-2-5: 140,
      cheese-russian: 70,
      salt: 5,
    }
  yieldGrams: 742
  portions: { serving: 220, slice: 150 }
  art: panDish
  popularity: 20
- id: zucchini-bake
  name: { en: Courgette bake with cheese, ru: Запеканка из кабачков }
  aliases: { en: [], ru: [кабачки с сыром] }
  ingredients: { zucchini: 700, egg-raw: 150, wheat-flour: 55, smetana-15: 80, cheese-russian: 90, salt: 5 }
  yieldGrams: 799
  portions: { serving: 220, slice: 150 }
  art: panDish
  popularity: 20
- id: cabbage-bake
  name: { en: Cabbage bake, ru: Запеканка капустная }
  aliases: { en: [], ru: [] }
  ingredients: { cabbage: 600, egg-raw: 140, milk-2-5: 140, semolina-dry: 45, butter: 35, salt: 5 }
  yieldGrams: 772
  portions: { serving: 200, slice: 150 }
  art: panDish
  popularity: 12
- id: chicken-bake
  name: { en: Chicken and cheese bake, ru: Запеканка куриная }
  aliases: { en: [], ru: [запеканка с курицей] }
  ingredients:
    { chicken-breast-raw: 500, egg-raw: 100, smetana-15: 120, cheese-russian: 90, tomato: 140, salt: 6 }
  yieldGrams: 746
  portions: { serving: 200, slice: 150 }
  art: panDish
  popularity: 20
- id: meat-bake
  name: { en: Minced meat bake, ru: Запеканка мясная }
  aliases: { en: [], ru: [запеканка с фаршем, запеканка с мясом] }
  ingredients:
    {
      beef-ground-raw: 202,
      pork-ground-raw: 202,
      onion: 91,
      salt: 6,
      potato-raw: 400,
      egg-raw: 90,
      smetana-15: 80,
      cheese-russian: 80,
    }
  yieldGrams: 898
  portions: { serving: 250, slice: 150 }
  art: panDish
  popularity: 20
- id: tvorog-bake-raisins
  name: { en: Curd bake with raisins, ru: Запеканка творожная с изюмом }
  aliases: { en: [], ru: [запеканка с изюмом] }
  ingredients: { tvorog-bake: 140, raisins: 10 }
  yieldGrams: 150
  portions: { serving: 150, slice: 100 }
  art: panDish
  popularity: 28
- id: tvorog-pudding
  name: { en: Steamed curd pudding, ru: Пудинг творожный }
  aliases: { en: [], ru: [суфле творожное] }
  ingredients: { tvorog-5: 400, egg-raw: 100, semolina-dry: 35, sugar: 50, milk-2-5: 70, butter: 15 }
  yieldGrams: 616
  portions: { serving: 150 }
  art: panDish
  popularity: 14
- id: cabbage-sausages
  name: { en: Cabbage stewed with frankfurters, ru: Капуста тушёная с сосисками }
  aliases: { en: [], ru: [капуста с сосисками, капуста с колбасой, солянка капустная, солянка из капусты] }
  ingredients: { cabbage-braised: 190, sosiski: 60 }
  yieldGrams: 250
  portions: { serving: 250 }
  art: leafyGreen
  popularity: 24
- id: cabbage-mushrooms
  name: { en: Cabbage stewed with mushrooms, ru: Капуста тушёная с грибами }
  aliases: { en: [], ru: [капуста с грибами] }
  ingredients: { cabbage-braised: 160, mushrooms-fried: 45 }
  yieldGrams: 205
  portions: { serving: 200 }
  art: leafyGreen
  popularity: 18
- id: cabbage-potato-stew
  name: { en: Cabbage stewed with potatoes, ru: Капуста тушёная с картошкой }
  aliases: { en: [], ru: [] }
  ingredients: { cabbage-braised: 140, potatoes-stewed: 110 }
  yieldGrams: 250
  portions: { serving: 250 }
  art: leafyGreen
  popularity: 18
- id: zucchini-stewed
  name: { en: Courgettes stewed with carrot, ru: Кабачки тушёные }
  aliases: { en: [], ru: [рагу из кабачков, кабачки в сметане] }
  ingredients: { zucchini: 700, carrot: 100, onion: 90, tomato: 120, sunflower-oil: 25, salt: 5 }
  yieldGrams: 770
  portions: { serving: 200 }
  art: cucumber
  popularity: 24
- id: zucchini-battered
  name: { en: Courgettes fried in batter, ru: Кабачки в кляре }
  aliases: { en: [], ru: [] }
  ingredients: { zucchini: 500, egg-raw: 90, wheat-flour: 65, sunflower-oil: 45, salt: 4 }
  yieldGrams: 521
  portions: { serving: 150, piece: 25 }
  art: cucumber
  popularity: 18
- id: eggplant-garlic
  name: { en: Fried aubergine with garlic and tomato, ru: Баклажаны с чесноком }
  aliases: { en: [], ru: [тёщин язык, баклажаны с помидорами] }
  ingredients: { eggplant-fried: 120, tomato: 40, mayonnaise: 10, garlic: 3 }
  yieldGrams: 173
  portions: { serving: 150 }
  art: eggplant
  popularity: 18
- id: eggplant-crispy
  name: { en: Crispy aubergine in sweet chilli sauce, ru: Баклажаны хрустящие }
  aliases: { en: [], ru: [салат с хрустящими баклажанами, салат с баклажанами] }
  ingredients: { eggplant: 300, cornstarch: 30, sunflower-oil: 35, sweet-chili-sauce: 50, tomato: 110 }
  yieldGrams: 410
  portions: { serving: 220 }
  art: eggplant
  popularity: 18
- id: beet-stewed
  name: { en: Stewed beetroot, ru: Свёкла тушёная }
  aliases: { en: [], ru: [икра свекольная] }
  ingredients: { beetroot-boiled: 500, onion: 90, tomato-paste: 25, sunflower-oil: 28, sugar: 8, salt: 4 }
  yieldGrams: 576
  portions: { serving: 120 }
  art: sweetPotato
  popularity: 14
- id: carrot-stewed
  name: { en: Stewed carrots, ru: Морковь тушёная }
  aliases: { en: [], ru: [] }
  ingredients: { carrot: 500, onion: 60, sunflower-oil: 22, water: 80, salt: 3 }
  yieldGrams: 519
  portions: { serving: 150 }
  art: carrot
  popularity: 14
- id: zazharka
  name: { en: Fried onion and carrot base, ru: Зажарка }
  aliases: { en: [], ru: [пассеровка] }
  ingredients: { onion: 120, carrot: 120, sunflower-oil: 28 }
  yieldGrams: 166
  portions: { spoon: 20 }
  art: onion
  popularity: 16
- id: mushroom-caviar
  name: { en: Mushroom spread, ru: Икра грибная }
  aliases: { en: [], ru: [] }
  ingredients: { mushrooms-boiled: 500, onion: 150, carrot: 80, sunflower-oil: 45, salt: 6 }
  yieldGrams: 609
  portions: { serving: 60, spoon: 20 }
  art: mushroom
  popularity: 12
- id: chanterelles-fried
  name: { en: Fried chanterelles, ru: Лисички жареные }
  aliases: { en: [], ru: [] }
  ingredients: { chanterelles: 500, onion: 100, sunflower-oil: 30, salt: 4 }
  yieldGrams: 349
  portions: { serving: 120 }
  art: mushroom
  popularity: 14
- id: cabbage-provencal
  name: { en: Marinated cabbage with oil, ru: Капуста провансаль }
  aliases: { en: [], ru: [пелюстка, капуста по-грузински, капуста по-гурийски] }
  ingredients: { cabbage: 700, carrot: 90, sunflower-oil: 45, sugar: 45, vinegar: 40, salt: 12 }
  yieldGrams: 932
  portions: { serving: 100 }
  art: leafyGreen
  popularity: 14
- id: eggplant-korean
  name: { en: Korean-style aubergine, ru: Баклажаны по-корейски }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      eggplant: 600,
      carrot: 130,
      bell-pepper: 120,
      onion: 80,
      sunflower-oil: 65,
      sugar: 20,
      vinegar: 30,
      soy-sauce: 20,
    }
  yieldGrams: 852
  portions: { serving: 100 }
  art: eggplant
  popularity: 12
- id: cucumber-smashed
  name: { en: Smashed cucumber salad, ru: Огурцы битые }
  aliases: { en: [], ru: [огурцы по-корейски] }
  ingredients: { cucumber: 400, soy-sauce: 22, sesame-oil: 14, sugar: 7, garlic: 8, sesame-seeds: 6 }
  yieldGrams: 457
  portions: { serving: 150 }
  art: cucumber
  popularity: 14
- id: pickle-platter
  name: { en: Assorted pickled vegetables, ru: Соленья ассорти }
  aliases: { en: [], ru: [разносолы] }
  ingredients: { pickles: 50, pickled-tomatoes: 50, sauerkraut: 50 }
  yieldGrams: 150
  portions: { serving: 150 }
  art: cucumber
  popularity: 18
- id: fruit-platter
  name: { en: Assorted fresh fruit, ru: Фрукты свежие }
  aliases: { en: [], ru: [фрукты, фруктовая тарелка, фруктовое ассорти] }
  ingredients: { apple: 60, orange: 50, banana: 40, grapes: 50 }
  yieldGrams: 200
  portions: { serving: 150 }
  art: apple
  popularity: 34
- id: deli-platter
  name: { en: Assorted cold cuts, ru: Нарезка мясная }
  aliases: { en: [], ru: [колбасная нарезка, мясное ассорти, мясная тарелка] }
  ingredients: { servelat: 25, sausage-dry-cured: 15, ham: 20, buzhenina: 20 }
  yieldGrams: 80
  portions: { serving: 80, slice: 12 }
  art: bacon
  popularity: 24
- id: cheese-platter
  name: { en: Assorted cheeses, ru: Нарезка сырная }
  aliases: { en: [], ru: [сырное ассорти] }
  ingredients: { cheese-russian: 25, maasdam: 20, brie: 20, parmesan: 15 }
  yieldGrams: 80
  portions: { serving: 80, slice: 15 }
  art: cheese
  popularity: 20
- id: fish-platter
  name: { en: Assorted cured fish, ru: Нарезка рыбная }
  aliases: { en: [], ru: [рыбное ассорти] }
  ingredients: { salmon-salted: 40, mackerel-smoked-fillet: 25, whitefish-smoked: 15 }
  yieldGrams: 80
  portions: { serving: 80, slice: 15 }
  art: fish
  popularity: 12
- id: smetana-sauce
  name: { en: Sour cream sauce, ru: Соус сметанный }
  aliases: { en: [], ru: [] }
  ingredients: { smetana-15: 200, water: 150, wheat-flour: 15, butter: 12, salt: 3 }
  yieldGrams: 342
  portions: { serving: 50, spoon: 18 }
  art: jar
  popularity: 16
- id: mushroom-cream-sauce
  name: { en: Creamy mushroom sauce, ru: Соус грибной }
  aliases: { en: [], ru: [грибная подлива] }
  ingredients: { mushrooms: 200, onion: 60, cream-10: 220, wheat-flour: 12, butter: 20, salt: 3 }
  yieldGrams: 371
  portions: { serving: 60, spoon: 18 }
  art: jar
  popularity: 16
- id: ketchup-mayonnaise
  name: { en: Ketchup and mayonnaise sauce, ru: Кетчунез }
  aliases: { en: [], ru: [] }
  ingredients: { ketchup: 50, mayonnaise: 50 }
  yieldGrams: 100
  portions: { spoon: 18, serving: 40 }
  art: jar
  popularity: 10
- id: berries-pureed-sugar
  name: { en: Berries pureed with sugar, ru: Ягоды протёртые с сахаром }
  aliases: { en: [], ru: [смородина с сахаром, малина с сахаром, протёртая смородина, протёртая малина] }
  ingredients: { blackcurrants: 50, raspberries: 50, sugar: 120 }
  yieldGrams: 220
  portions: { spoon: 20, teaspoon: 8 }
  art: jar
  popularity: 16
- id: omelette-sausage
  name: { en: Omelette with sausage, ru: Омлет с колбасой }
  aliases: { en: [], ru: [омлет с сосисками] }
  ingredients: { omelette: 140, sausage-doktorskaya: 40 }
  yieldGrams: 180
  portions: { serving: 180 }
  art: friedEgg
  popularity: 30
- id: omelette-chicken
  name: { en: Omelette with chicken, ru: Омлет с курицей }
  aliases: { en: [], ru: [] }
  ingredients: { omelette: 140, chicken-breast-boiled: 50 }
  yieldGrams: 190
  portions: { serving: 190 }
  art: friedEgg
  popularity: 20
- id: omelette-steamed
  name: { en: Steamed omelette, ru: Омлет паровой }
  aliases: { en: [], ru: [омлет на пару, омлет в духовке, омлет как в садике] }
  ingredients: { egg-raw: 100, milk-2-5: 80, salt: 1 }
  yieldGrams: 170
  portions: { serving: 170 }
  art: friedEgg
  popularity: 22
- id: eggs-salo
  name: { en: Eggs fried with pork fat, ru: Яичница с салом }
  aliases: { en: [], ru: [яичница со шкварками] }
  ingredients: { egg-raw: 100, salo: 20 }
  yieldGrams: 103
  portions: { serving: 105, piece: 52 }
  art: friedEgg
  popularity: 16
- id: eggs-onion
  name: { en: Eggs fried with onion, ru: Яичница с луком }
  aliases: { en: [], ru: [] }
  ingredients: { egg-fried: 92, onion-fried: 20 }
  yieldGrams: 112
  portions: { serving: 112, piece: 56 }
  art: friedEgg
  popularity: 18
- id: eggs-cheese
  name: { en: Fried eggs with cheese, ru: Яичница с сыром }
  aliases: { en: [], ru: [] }
  ingredients: { egg-fried: 92, cheese-russian: 20 }
  yieldGrams: 112
  portions: { serving: 112, piece: 56 }
  art: friedEgg
  popularity: 26
- id: egg-mayonnaise
  name: { en: Boiled egg with mayonnaise, ru: Яйцо под майонезом }
  aliases: { en: [], ru: [] }
  ingredients: { egg-boiled: 50, mayonnaise: 15 }
  yieldGrams: 65
  portions: { piece: 65 }
  art: egg
  popularity: 16
- id: ham-cheese-rolls
  name: { en: Ham rolls with cheese and garlic, ru: Рулетики из ветчины }
  aliases: { en: [], ru: [ветчинные рулетики] }
  ingredients: { ham: 20, cheese-garlic-salad: 18 }
  yieldGrams: 38
  portions: { piece: 38 }
  art: bacon
  popularity: 14
- id: big-special
  name: { en: Large beef burger with smoky sauce, ru: Биг Спешиал }
  aliases: { en: [], ru: [биг тейсти] }
  ingredients:
    {
      burger-bun: 100,
      beef-patty: 110,
      american-cheese: 40,
      tomato: 35,
      lettuce: 25,
      onion: 10,
      mayonnaise: 22,
      barbecue-sauce: 8,
    }
  yieldGrams: 350
  portions: { piece: 345 }
  art: burger
  popularity: 26
- id: burger-deluxe
  name: { en: Cheeseburger with lettuce and tomato, ru: Гранд де люкс }
  aliases: { en: [], ru: [роял де люкс, чизбургер де люкс] }
  ingredients:
    {
      burger-bun: 75,
      beef-patty: 80,
      american-cheese: 26,
      tomato: 25,
      lettuce: 15,
      pickles: 8,
      ketchup: 8,
      mayonnaise: 12,
    }
  yieldGrams: 249
  portions: { piece: 245 }
  art: burger
  popularity: 22
- id: chicken-premier
  name: { en: Crispy chicken burger with cheese and bacon, ru: Чикен Премьер }
  aliases: { en: [], ru: [] }
  ingredients:
    { burger-bun: 80, chicken-tenders: 95, american-cheese: 14, bacon: 8, lettuce: 18, ranch-dressing: 20 }
  yieldGrams: 235
  portions: { piece: 235 }
  art: burger
  popularity: 22
- id: whopper-junior
  name: { en: Small flame-grilled burger, ru: Воппер Джуниор }
  aliases: { en: [], ru: [] }
  ingredients: { whopper: 140 }
  yieldGrams: 140
  portions: { piece: 140 }
  art: burger
  popularity: 14
- id: boxmaster
  name: { en: Fried chicken wrap with hash brown, ru: Боксмастер }
  aliases: { en: [boxmaster], ru: [ростмастер] }
  ingredients:
    {
      flour-tortilla: 65,
      chicken-tenders: 85,
      hash-browns: 50,
      american-cheese: 14,
      tomato: 20,
      lettuce: 12,
      mayonnaise: 18,
    }
  yieldGrams: 264
  portions: { piece: 264 }
  art: burrito
  popularity: 22
- id: longer
  name: { en: Fried chicken strip in a bun, ru: Лонгер }
  aliases: { en: [], ru: [] }
  ingredients: { burger-bun: 48, chicken-tenders: 35, pickles: 10, ketchup: 14 }
  yieldGrams: 107
  portions: { piece: 107 }
  art: hotDog
  popularity: 14
- id: shrimp-wrap
  name: { en: Fried shrimp wrap, ru: Шримп ролл }
  aliases: { en: [], ru: [] }
  ingredients: { flour-tortilla: 60, shrimp-fried: 65, iceberg-lettuce: 30, tartar-sauce: 20 }
  yieldGrams: 175
  portions: { piece: 175 }
  art: burrito
  popularity: 14
- id: dodster
  name: { en: Baked chicken and mozzarella wrap, ru: Додстер }
  aliases: { en: [dodster], ru: [] }
  ingredients:
    { flour-tortilla: 65, chicken-breast-cooked: 50, mozzarella: 32, tomato: 35, ranch-dressing: 25 }
  yieldGrams: 199
  portions: { piece: 200 }
  art: burrito
  popularity: 22
- id: french-hot-dog
  name: { en: French-style hot dog, ru: Хот-дог французский }
  aliases: { en: [], ru: [френч-дог] }
  ingredients: { baguette: 60, frankfurter: 70, ketchup: 12, mayonnaise: 12 }
  yieldGrams: 154
  portions: { piece: 154 }
  art: hotDog
  popularity: 22
- id: shawarma-pork
  name: { en: Shawarma with pork, ru: Шаурма со свининой }
  aliases: { en: [], ru: [] }
  ingredients: { lavash: 90, pork-roast: 110, cabbage: 55, tomato: 35, cucumber: 35, garlic-sauce: 35 }
  yieldGrams: 360
  portions: { piece: 360 }
  art: burrito
  popularity: 18
- id: shawarma-small
  name: { en: Mini shawarma with chicken, ru: Шаурма мини }
  aliases: { en: [], ru: [мини-шаверма] }
  ingredients: { shawarma: 230 }
  yieldGrams: 230
  portions: { piece: 230 }
  art: burrito
  popularity: 18
- id: shawarma-vegetable
  name: { en: Vegetable shawarma, ru: Шаурма вегетарианская }
  aliases: { en: [], ru: [овощная шаурма, шаурма без мяса] }
  ingredients: { lavash: 90, cabbage: 70, tomato: 50, cucumber: 50, korean-carrot: 35, garlic-sauce: 30 }
  yieldGrams: 325
  portions: { piece: 325 }
  art: burrito
  popularity: 12
- id: cheese-balls-fried
  name: { en: Fried cheese balls, ru: Шарики сырные }
  aliases: { en: [], ru: [сырные медальоны] }
  ingredients: { cheese-russian: 200, egg-white-raw: 50, breadcrumbs: 45, sunflower-oil: 30 }
  yieldGrams: 299
  portions: { serving: 100, piece: 18 }
  art: cheese
  popularity: 14
- id: potato-balls-fried
  name: { en: Fried potato balls, ru: Шарики картофельные }
  aliases: { en: [], ru: [картофельные крокеты] }
  ingredients: { potato-boiled: 400, egg-raw: 45, breadcrumbs: 50, sunflower-oil: 45, salt: 4 }
  yieldGrams: 479
  portions: { serving: 120, piece: 15 }
  art: fries
  popularity: 12
- id: pizza-carbonara
  name: { en: Pizza with bacon and cream sauce, ru: Пицца «Карбонара» }
  aliases: { en: [], ru: [пицца с беконом] }
  ingredients: { pizza-dough: 300, alfredo-sauce: 70, mozzarella: 120, bacon: 55, cherry-tomatoes: 45 }
  yieldGrams: 519
  portions: { slice: 90 }
  art: pizza
  popularity: 22
- id: pizza-caesar
  name: { en: Caesar pizza, ru: Пицца «Цезарь» }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      pizza-dough: 300,
      caesar-dressing: 50,
      mozzarella: 110,
      chicken-breast-boiled: 100,
      tomato: 60,
      romaine-lettuce: 30,
    }
  yieldGrams: 585
  portions: { slice: 90 }
  art: pizza
  popularity: 18
- id: pizza-barbecue-chicken
  name: { en: Pizza with chicken and barbecue sauce, ru: Пицца барбекю }
  aliases: { en: [], ru: [пицца цыплёнок барбекю] }
  ingredients:
    {
      pizza-dough: 300,
      pizza-sauce: 70,
      mozzarella: 120,
      chicken-breast-boiled: 90,
      bacon: 22,
      barbecue-sauce: 35,
    }
  yieldGrams: 561
  portions: { slice: 90 }
  art: pizza
  popularity: 22
- id: pizza-champignon
  name: { en: Pizza with mushrooms, ru: Пицца с грибами }
  aliases: { en: [], ru: [] }
  ingredients: { pizza-dough: 300, pizza-sauce: 70, mozzarella: 120, mushrooms: 130 }
  yieldGrams: 521
  portions: { slice: 90 }
  art: pizza
  popularity: 22
- id: pizza-shrimp-squid
  name: { en: Pizza with shrimp and squid, ru: Пицца с морепродуктами }
  aliases: { en: [], ru: [пицца с креветками] }
  ingredients: { pizza-dough: 300, pizza-sauce: 70, mozzarella: 120, seafood-mix: 130 }
  yieldGrams: 546
  portions: { slice: 90 }
  art: pizza
  popularity: 16
- id: pizza-ham-cheese
  name: { en: Pizza with ham and cheese, ru: Пицца с ветчиной }
  aliases: { en: [], ru: [пицца ветчина и сыр, пицца с ветчиной и сыром] }
  ingredients: { pizza-dough: 300, pizza-sauce: 70, mozzarella: 120, ham: 100 }
  yieldGrams: 519
  portions: { slice: 90 }
  art: pizza
  popularity: 26
- id: pizza-canteen
  name: { en: Small bakery pizza with sausage, ru: Пицца школьная }
  aliases: { en: [], ru: [мини-пицца, пицца из столовой] }
  ingredients:
    {
      wheat-flour: 44,
      milk-2-5: 23,
      egg-raw: 4.4,
      butter: 5,
      sugar: 2.2,
      dry-yeast: 0.6,
      salt: 0.6,
      sausage-doktorskaya: 25,
      cheese-russian: 15,
      ketchup: 12,
      mayonnaise: 8,
    }
  yieldGrams: 123
  portions: { piece: 125 }
  art: pizza
  popularity: 22
- id: roll-shrimp
  name: { en: Shrimp sushi roll, ru: Ролл с креветкой }
  aliases: { en: [], ru: [эби маки, ролл эби] }
  ingredients: { short-grain-rice-cooked: 130, nori: 3, shrimp-cooked: 45, cream-cheese: 28, cucumber: 22 }
  yieldGrams: 228
  portions: { serving: 230, piece: 29 }
  art: sushi
  popularity: 20
- id: roll-crab
  name: { en: Crab sushi roll, ru: Ролл с крабом }
  aliases: { en: [], ru: [ролл со снежным крабом, ролл лава, ролл аляска] }
  ingredients:
    { short-grain-rice-cooked: 130, nori: 3, crab-sticks: 45, cream-cheese: 20, mayonnaise: 14, cucumber: 20 }
  yieldGrams: 232
  portions: { serving: 230, piece: 29 }
  art: sushi
  popularity: 20
- id: gunkan
  name: { en: Gunkan sushi with spicy filling, ru: Гункан }
  aliases: { en: [], ru: [спайси суши, острые суши] }
  ingredients: { short-grain-rice-cooked: 20, nori: 0.6, salmon-raw: 12, mayonnaise: 4 }
  yieldGrams: 37
  portions: { piece: 37 }
  art: sushi
  popularity: 14
- id: sushi-set
  name: { en: Assorted sushi rolls, ru: Сет роллов }
  aliases: { en: [], ru: [суши-сет, ассорти роллов] }
  ingredients: { roll-philadelphia: 250, roll-california: 210, roll-baked: 250, roll-cucumber: 110 }
  yieldGrams: 820
  portions: { serving: 400, piece: 28 }
  art: sushi
  popularity: 24
- id: udon-beef
  name: { en: Udon stir-fried with beef, ru: Удон с говядиной }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      udon-cooked: 190,
      beef-cooked: 60,
      bell-pepper: 30,
      carrot-boiled: 20,
      teriyaki-sauce: 25,
      sunflower-oil: 10,
    }
  yieldGrams: 318
  portions: { serving: 320 }
  art: noodles
  popularity: 20
- id: udon-seafood
  name: { en: Udon stir-fried with seafood, ru: Удон с морепродуктами }
  aliases: { en: [], ru: [вок с морепродуктами, удон с креветками, вок с креветками] }
  ingredients:
    {
      udon-cooked: 190,
      seafood-mix: 70,
      bell-pepper: 30,
      carrot-boiled: 20,
      oyster-sauce: 20,
      sunflower-oil: 10,
    }
  yieldGrams: 323
  portions: { serving: 320 }
  art: noodles
  popularity: 18
- id: wok-pork
  name: { en: Wok noodles with pork, ru: Лапша вок со свининой }
  aliases: { en: [], ru: [вок со свининой, удон со свининой] }
  ingredients:
    {
      egg-noodles-cooked: 170,
      pork-fried: 65,
      bell-pepper: 30,
      carrot-boiled: 20,
      teriyaki-sauce: 25,
      sunflower-oil: 9,
    }
  yieldGrams: 303
  portions: { serving: 300 }
  art: noodles
  popularity: 18
- id: funchoza-chicken
  name: { en: Glass noodles with chicken, ru: Фунчоза с курицей }
  aliases: { en: [], ru: [фунчоза с мясом] }
  ingredients: { funchoza: 200, chicken-breast-fried: 60 }
  yieldGrams: 260
  portions: { serving: 260 }
  art: noodles
  popularity: 20
- id: poke-chicken
  name: { en: Rice bowl with chicken and vegetables, ru: Поке с курицей }
  aliases: { en: [], ru: [боул с курицей] }
  ingredients:
    {
      short-grain-rice-cooked: 150,
      chicken-teriyaki: 90,
      edamame: 30,
      cucumber: 40,
      avocado: 35,
      corn-canned: 25,
      sesame-dressing: 18,
    }
  yieldGrams: 388
  portions: { bowl: 388 }
  art: bowl
  popularity: 20
- id: poke-shrimp
  name: { en: Rice bowl with shrimp and vegetables, ru: Поке с креветками }
  aliases: { en: [], ru: [боул с креветками] }
  ingredients:
    {
      short-grain-rice-cooked: 150,
      shrimp-cooked: 80,
      edamame: 30,
      cucumber: 40,
      avocado: 40,
      corn-canned: 25,
      sesame-dressing: 18,
    }
  yieldGrams: 383
  portions: { bowl: 383 }
  art: bowl
  popularity: 18
- id: pickle-brine
  name: { en: Pickle brine, ru: Рассол }
  aliases: { en: [], ru: [огуречный рассол] }
  ingredients: { water: 235, pickles: 10, salt: 5 }
  yieldGrams: 250
  portions: { glass: 250 }
  liquid: true
  art: jar
  popularity: 10
- id: lagman-chicken
  name: { en: Lagman with chicken, ru: Лагман с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      egg-noodles-cooked: 150,
      chicken-skinless-raw: 75,
      bell-pepper: 35,
      tomato: 45,
      onion: 25,
      carrot: 20,
      sunflower-oil: 10,
      water: 90,
    }
  yieldGrams: 400
  portions: { bowl: 400 }
  art: noodles
  popularity: 14
- id: chicken-tabaka
  name: { en: Pressed fried chicken, ru: Цыплёнок табака }
  aliases: { en: [chicken tabaka], ru: [цыплёнок тапака] }
  ingredients: { chicken-fried: 390, butter: 8, garlic: 4 }
  yieldGrams: 402
  portions: { serving: 250, piece: 400, slice: 110 }
  art: poultry
  popularity: 16
- id: chicken-soy-honey
  name: { en: Chicken in soy and honey glaze, ru: Курица в соевом соусе }
  aliases: { en: [], ru: [курица в медовом соусе, куриное филе в соевом соусе] }
  ingredients: { chicken-skinless-raw: 600, soy-sauce: 50, honey: 30, sunflower-oil: 20, garlic: 8 }
  yieldGrams: 510
  portions: { serving: 180 }
  art: poultry
  popularity: 22
- id: chicken-pineapple-baked
  name: { en: Chicken baked with pineapple and cheese, ru: Курица запечённая с ананасами }
  aliases: { en: [], ru: [курица с ананасами, курица под ананасами] }
  ingredients: { chicken-breast-raw: 150, pineapple-canned: 45, cheese-russian: 25, mayonnaise: 12 }
  yieldGrams: 179
  portions: { piece: 180 }
  art: poultry
  popularity: 16
- id: turkey-chop-battered
  name: { en: Turkey escalope in batter, ru: Отбивная из индейки }
  aliases: { en: [], ru: [шницель из индейки] }
  ingredients: { turkey-breast-raw: 500, egg-raw: 80, wheat-flour: 40, sunflower-oil: 35, salt: 5 }
  yieldGrams: 515
  portions: { piece: 110 }
  art: poultry
  popularity: 18
- id: turkey-steak
  name: { en: Turkey breast steak, ru: Стейк из индейки }
  aliases: { en: [], ru: [медальоны из индейки] }
  ingredients: { turkey-breast-raw: 500, sunflower-oil: 12, salt: 5 }
  yieldGrams: 383
  portions: { piece: 140, serving: 150 }
  art: poultry
  popularity: 22
- id: chicken-liver-smetana
  name: { en: Chicken liver in sour cream, ru: Печень куриная в сметане }
  aliases:
    { en: [], ru: [куриная печень в сливках, куриная печень с луком, куриная печень в сливочном соусе] }
  ingredients: { chicken-liver-raw: 500, onion: 130, smetana-15: 110, sunflower-oil: 20, salt: 5 }
  yieldGrams: 566
  portions: { serving: 160 }
  art: poultry
  popularity: 24
- id: zrazy-chicken
  name: { en: Chicken patty stuffed with cheese, ru: Зразы куриные }
  aliases: { en: [], ru: [куриная котлета с сыром] }
  ingredients:
    {
      chicken-ground-raw: 420,
      white-bread: 45,
      cheese-russian: 75,
      breadcrumbs: 30,
      sunflower-oil: 25,
      salt: 5,
    }
  yieldGrams: 492
  portions: { piece: 100 }
  art: poultry
  popularity: 14
- id: golubtsy-chicken
  name: { en: Cabbage rolls with chicken, ru: Голубцы с курицей }
  aliases: { en: [], ru: [голубцы с индейкой] }
  ingredients:
    {
      cabbage: 550,
      chicken-ground-raw: 420,
      white-rice-cooked: 220,
      onion-fried: 50,
      smetana-15: 70,
      tomato-paste: 30,
      water: 150,
      salt: 9,
    }
  yieldGrams: 1259
  portions: { piece: 120 }
  art: leafyGreen
  popularity: 16
- id: rabbit-smetana
  name: { en: Rabbit in sour cream, ru: Кролик в сметане }
  aliases: { en: [], ru: [] }
  ingredients: { rabbit-raw: 600, smetana-15: 170, onion: 100, sunflower-oil: 18, water: 110, salt: 6 }
  yieldGrams: 703
  portions: { serving: 200 }
  art: meatOnBone
  popularity: 16
- id: cutlet-lentil
  name: { en: Lentil patty, ru: Котлета чечевичная }
  aliases: { en: [], ru: [котлета из нута, котлета из фасоли, нутовая котлета] }
  ingredients:
    { lentils-cooked: 400, onion-fried: 50, carrot-boiled: 60, breadcrumbs: 40, sunflower-oil: 25, salt: 4 }
  yieldGrams: 533
  portions: { piece: 70 }
  art: falafel
  popularity: 12
- id: cauliflower-egg-fried
  name: { en: Cauliflower fried with egg, ru: Капуста цветная с яйцом }
  aliases: { en: [], ru: [цветная капуста жареная] }
  ingredients: { cauliflower-cooked: 400, egg-raw: 100, sunflower-oil: 20, salt: 3 }
  yieldGrams: 460
  portions: { serving: 180 }
  art: broccoli
  popularity: 16
- id: cauliflower-mash
  name: { en: Mashed cauliflower, ru: Пюре из цветной капусты }
  aliases: { en: [], ru: [пюре из брокколи] }
  ingredients: { cauliflower-cooked: 450, milk-2-5: 50, butter: 15, salt: 3 }
  yieldGrams: 518
  portions: { serving: 180 }
  art: broccoli
  popularity: 12
- id: river-fish-fried
  name: { en: Perch or zander fried in flour, ru: Судак жареный }
  aliases: { en: [], ru: [окунь жареный, щука жареная, речная рыба жареная] }
  ingredients: { zander-raw: 500, wheat-flour: 28, sunflower-oil: 32, salt: 5 }
  yieldGrams: 441
  portions: { serving: 150 }
  art: fish
  popularity: 18
- id: pink-salmon-cheese-bake
  name: { en: Pink salmon baked with vegetables and cheese, ru: Горбуша под шубой }
  aliases: { en: [], ru: [горбуша с сыром, горбуша с овощами] }
  ingredients: { pink-salmon-raw: 500, carrot: 100, onion: 100, cheese-russian: 70, mayonnaise: 55, salt: 5 }
  yieldGrams: 647
  portions: { serving: 200 }
  art: fish
  popularity: 16
- id: shrimp-cream-sauce
  name: { en: Shrimp in cream sauce, ru: Креветки в сливочном соусе }
  aliases: { en: [], ru: [] }
  ingredients: { shrimp-raw: 400, cream-20: 170, butter: 18, garlic: 8, salt: 3 }
  yieldGrams: 455
  portions: { serving: 180 }
  art: shrimp
  popularity: 16
- id: mussels-cream-sauce
  name: { en: Mussels in cream sauce, ru: Мидии в сливочном соусе }
  aliases: { en: [], ru: [мидии запечённые] }
  ingredients: { mussels-cooked: 300, cream-20: 140, cheese-russian: 30, garlic: 6 }
  yieldGrams: 419
  portions: { serving: 160 }
  art: oyster
  popularity: 14
- id: salmon-tartare
  name: { en: Salmon tartare, ru: Тартар из лосося }
  aliases: { en: [], ru: [тартар из тунца, тартар из сёмги] }
  ingredients: { salmon-raw: 90, avocado: 35, soy-sauce: 7, olive-oil: 6 }
  yieldGrams: 138
  portions: { serving: 138 }
  art: fish
  popularity: 12
- id: pasta-four-cheese
  name: { en: Pasta in four-cheese sauce, ru: Паста «Четыре сыра» }
  aliases: { en: [], ru: [паста 4 сыра] }
  ingredients:
    { pasta-cooked: 200, cream-20: 50, blue-cheese: 12, parmesan: 12, mozzarella: 15, cheese-russian: 12 }
  yieldGrams: 301
  portions: { serving: 300 }
  art: pasta
  popularity: 16
- id: pasta-ham-cream
  name: { en: Pasta with ham in cream sauce, ru: Паста с ветчиной }
  aliases: { en: [], ru: [паста с ветчиной и сыром, паста с ветчиной и грибами] }
  ingredients: { pasta-cooked: 190, ham: 45, cream-20: 55, cheese-russian: 12 }
  yieldGrams: 302
  portions: { serving: 300 }
  art: pasta
  popularity: 18
- id: pasta-chicken-mushroom
  name: { en: Pasta with chicken and mushrooms in cream, ru: Паста с курицей и грибами }
  aliases: { en: [], ru: [фетучини с курицей и грибами, макароны с курицей и грибами] }
  ingredients: { pasta-cooked: 180, chicken-mushroom-cream: 130, parmesan: 6 }
  yieldGrams: 316
  portions: { serving: 300 }
  art: pasta
  popularity: 28
- id: lavash-crab-roll
  name: { en: Lavash roll with crab sticks, ru: Рулет из лаваша с крабовыми палочками }
  aliases: { en: [], ru: [лаваш с крабовыми палочками] }
  ingredients: { lavash: 100, crab-sticks: 150, egg-boiled: 90, cheese-russian: 60, mayonnaise: 65 }
  yieldGrams: 465
  portions: { serving: 120, slice: 35 }
  art: burrito
  popularity: 14
- id: lavash-tvorog
  name: { en: Lavash baked with curd, ru: Лаваш с творогом }
  aliases: { en: [], ru: [конвертик из лаваша, треугольник из лаваша] }
  ingredients: { lavash: 45, tvorog-5: 75, cheese-russian: 12, egg-raw: 12 }
  yieldGrams: 134
  portions: { piece: 135 }
  art: burrito
  popularity: 18
- id: omelette-spinach
  name: { en: Omelette with spinach, ru: Омлет со шпинатом }
  aliases: { en: [], ru: [омлет с брокколи] }
  ingredients: { omelette: 140, spinach-cooked: 35 }
  yieldGrams: 175
  portions: { serving: 175 }
  art: friedEgg
  popularity: 18
- id: omelette-ham-plain
  name: { en: Omelette with ham, ru: Омлет с ветчиной }
  aliases: { en: [], ru: [] }
  ingredients: { omelette: 140, ham: 35 }
  yieldGrams: 175
  portions: { serving: 175 }
  art: friedEgg
  popularity: 24
- id: omelette-tvorog
  name: { en: Omelette with curd, ru: Омлет с творогом }
  aliases: { en: [], ru: [] }
  ingredients: { omelette: 130, tvorog-5: 60 }
  yieldGrams: 190
  portions: { serving: 190 }
  art: friedEgg
  popularity: 14
- id: instant-noodles-block
  name: { en: Instant noodles from a packet, ru: Лапша «Роллтон» }
  aliases:
    {
      en: [rollton],
      ru:
        [
          роллтон,
          ролтон,
          роллтон куриный,
          мивина,
          анаком,
          бич-пакет,
          бомж-пакет,
          бпшка,
          вермишель быстрого приготовления,
        ],
    }
  ingredients: { instant-noodles-dry: 60, water: 260 }
  yieldGrams: 320
  portions: { pack: 320, bowl: 320 }
  art: noodles
  popularity: 30
- id: instant-noodles-sauce
  name: { en: Instant noodles with sauce, ru: Лапша «Биг Бон» }
  aliases:
    {
      en: [big bon],
      ru: [биг бон, бигбон, биг ланч, биг бон с говядиной, биг бон с курицей, биг бон лапша с говядиной],
    }
  ingredients: { instant-noodles-dry: 75, tomato-sauce: 12, sunflower-oil: 4, water: 330 }
  yieldGrams: 421
  portions: { pack: 421 }
  art: noodles
  popularity: 20
- id: buldak-noodles
  name: { en: Spicy Korean instant noodles, ru: Лапша «Бульдак» }
  aliases: { en: [buldak], ru: [бульдак, булдак, самьянг] }
  ingredients:
    { instant-noodles-dry: 110, sriracha: 15, soy-sauce: 8, sunflower-oil: 5, sugar: 4, water: 150 }
  yieldGrams: 292
  portions: { pack: 292 }
  art: noodles
  popularity: 14
- id: chicken-breast-smoked
  name: { en: Smoked chicken breast, ru: Грудка куриная копчёная }
  aliases: { en: [], ru: [копчёная грудка, копчёное куриное филе] }
  ingredients: { chicken-breast-raw: 100, salt: 2 }
  yieldGrams: 90
  portions: { serving: 100, slice: 20, piece: 280 }
  art: poultry
  popularity: 24
- id: chicken-smoked
  name: { en: Smoked chicken, ru: Курица копчёная }
  aliases: { en: [], ru: [копчёный окорочок, копчёная ножка, копчёные крылья, копчёные крылышки] }
  ingredients: { chicken-raw: 100, salt: 2 }
  yieldGrams: 97
  portions: { serving: 120 }
  art: poultry
  popularity: 22
- id: vobla
  name: { en: 'Vobla, salt-dried roach', ru: Вобла }
  aliases: { en: [vobla], ru: [тарань, таранка, вяленый лещ, вяленая плотва, вяленая корюшка, чехонь] }
  ingredients: { carp-raw: 50, zander-raw: 50, salt: 6 }
  yieldGrams: 53
  portions: { piece: 60 }
  art: fish
  popularity: 20
- id: sprats-salted
  name: { en: Salted sprats, ru: Килька пряного посола }
  aliases: { en: [], ru: [килька солёная, тюлька] }
  ingredients: { herring-salted: 100 }
  yieldGrams: 100
  portions: { serving: 60, piece: 10 }
  art: fish
  popularity: 14
- id: small-fish-smoked
  name: { en: Smoked capelin or Baltic herring, ru: Мойва копчёная }
  aliases: { en: [], ru: [салака копчёная, салака, килька копчёная] }
  ingredients: { herring-smoked: 100 }
  yieldGrams: 100
  portions: { serving: 100, piece: 18 }
  art: fish
  popularity: 14
- id: melon-dried
  name: { en: 'Melon, dried', ru: Дыня сушёная }
  aliases: { en: [], ru: [] }
  ingredients: { honeydew-melon: 900 }
  yieldGrams: 100
  portions: { serving: 30 }
  art: melon
  popularity: 10
