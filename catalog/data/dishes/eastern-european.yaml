- id: borscht-pork
  name: { en: Borscht with pork, ru: Борщ со свининой }
  aliases: { en: [ukrainian borscht], ru: [украинский борщ, борщ с салом] }
  ingredients:
    {
      pork-raw: 160,
      beetroot-raw: 110,
      cabbage: 110,
      potato-raw: 139,
      carrot: 37,
      onion: 37,
      sunflower-oil: 11,
      salt: 6,
      tomato-paste: 16,
      salo: 10,
      water: 620,
    }
  yieldGrams: 1080
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 36
- id: borscht-beans
  name: { en: Borscht with beans, ru: Борщ с фасолью }
  aliases: { en: [], ru: [] }
  ingredients: { borscht-vegetarian: 270, kidney-beans-cooked: 30 }
  yieldGrams: 300
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 22
- id: shchi-meatless
  name: { en: Shchi without meat, ru: Щи постные }
  aliases: { en: [], ru: [щи без мяса, щи вегетарианские] }
  ingredients:
    {
      cabbage: 250,
      potato-raw: 157,
      carrot: 42,
      onion: 42,
      sunflower-oil: 13,
      salt: 7,
      tomato-paste: 10,
      water: 620,
    }
  yieldGrams: 1004
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 22
- id: shchi-chicken
  name: { en: Shchi with chicken, ru: Щи с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      chicken-skinless-raw: 150,
      cabbage: 230,
      potato-raw: 145,
      carrot: 39,
      onion: 39,
      sunflower-oil: 12,
      salt: 7,
      tomato-paste: 10,
      water: 620,
    }
  yieldGrams: 1089
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 28
- id: kapustnyak
  name: { en: Sauerkraut and millet soup, ru: Капустняк }
  aliases: { en: [kapusniak], ru: [] }
  ingredients:
    {
      pork-raw: 130,
      sauerkraut: 170,
      millet-dry: 30,
      potato-raw: 133,
      carrot: 35,
      onion: 35,
      sunflower-oil: 11,
      salt: 6,
      water: 680,
    }
  yieldGrams: 1082
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 14
- id: kulesh
  name: { en: Millet soup with pork fat, ru: Кулеш }
  aliases: { en: [kulish], ru: [суп пшённый, суп полевой, суп с пшеном] }
  ingredients:
    {
      millet-dry: 75,
      salo: 20,
      potato-raw: 145,
      carrot: 39,
      onion: 39,
      sunflower-oil: 12,
      salt: 7,
      water: 750,
    }
  yieldGrams: 957
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 16
- id: soup-flour-dumplings
  name: { en: Chicken soup with flour dumplings, ru: Суп с клёцками }
  aliases: { en: [], ru: [суп с галушками, затируха] }
  ingredients:
    {
      chicken-skinless-raw: 130,
      wheat-flour: 50,
      egg-raw: 25,
      potato-raw: 139,
      carrot: 37,
      onion: 37,
      sunflower-oil: 11,
      salt: 6,
      water: 700,
    }
  yieldGrams: 999
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 22
- id: soup-beef-potato
  name: { en: Beef and potato soup, ru: Суп с говядиной }
  aliases: { en: [], ru: [суп с мясом, мясной суп, суп на говяжьем бульоне, суп картофельный с мясом, шулюм] }
  ingredients:
    { beef-raw: 160, potato-raw: 241, carrot: 40, onion: 40, sunflower-oil: 12, salt: 7, water: 640 }
  yieldGrams: 992
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 34
- id: soup-pork-potato
  name: { en: Pork and potato soup, ru: Суп со свининой }
  aliases: { en: [], ru: [] }
  ingredients:
    { pork-raw: 150, potato-raw: 241, carrot: 40, onion: 40, sunflower-oil: 12, salt: 7, water: 640 }
  yieldGrams: 983
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 22
- id: soup-turkey
  name: { en: Turkey and vegetable soup, ru: Суп с индейкой }
  aliases: { en: [], ru: [] }
  ingredients:
    { turkey-breast-raw: 150, potato-raw: 211, carrot: 40, onion: 40, sunflower-oil: 12, salt: 7, water: 650 }
  yieldGrams: 966
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 26
- id: soup-macaroni
  name: { en: Macaroni and potato soup, ru: Суп с макаронами }
  aliases: { en: [], ru: [макаронный суп, суп с рожками] }
  ingredients:
    {
      pasta-dry: 45,
      potato-raw: 151,
      carrot: 40,
      onion: 40,
      sunflower-oil: 12,
      salt: 7,
      chicken-stock: 350,
      water: 420,
    }
  yieldGrams: 958
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 26
- id: soup-peasant
  name: { en: Cabbage and barley soup, ru: Суп крестьянский }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      cabbage: 130,
      pearl-barley-dry: 35,
      potato-raw: 133,
      carrot: 35,
      onion: 35,
      sunflower-oil: 11,
      salt: 6,
      water: 720,
    }
  yieldGrams: 983
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 14
- id: soup-pelmeni
  name: { en: Pelmeni in broth, ru: Пельмени с бульоном }
  aliases: { en: [], ru: [суп с пельменями, пельменный суп] }
  ingredients: { pelmeni: 180, chicken-stock: 170 }
  yieldGrams: 350
  portions: { bowl: 350 }
  art: stew
  popularity: 24
- id: soup-cauliflower
  name: { en: Cauliflower and potato soup, ru: Суп из цветной капусты }
  aliases: { en: [], ru: [] }
  ingredients:
    { cauliflower-raw: 250, potato-raw: 139, carrot: 37, onion: 37, sunflower-oil: 11, salt: 6, water: 620 }
  yieldGrams: 990
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 16
- id: soup-zucchini
  name: { en: Courgette and potato soup, ru: Суп из кабачков }
  aliases: { en: [], ru: [суп-пюре из кабачков] }
  ingredients:
    {
      zucchini: 400,
      potato-raw: 133,
      carrot: 35,
      onion: 35,
      sunflower-oil: 11,
      salt: 6,
      cream-10: 80,
      water: 400,
    }
  yieldGrams: 990
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 16
- id: soup-vegetable-pureed
  name: { en: Pureed vegetable soup with cream, ru: Суп-пюре овощной }
  aliases: { en: [], ru: [суп-пюре, крем-суп, овощной крем-суп] }
  ingredients:
    {
      potato-raw: 199,
      carrot: 53,
      onion: 53,
      sunflower-oil: 16,
      salt: 9,
      zucchini: 150,
      cauliflower-raw: 120,
      cream-10: 100,
      water: 400,
    }
  yieldGrams: 990
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 28
- id: soup-nettle
  name: { en: Nettle soup with egg, ru: Суп из крапивы }
  aliases: { en: [], ru: [щи из крапивы] }
  ingredients:
    {
      spinach: 120,
      egg-boiled: 50,
      potato-raw: 157,
      carrot: 42,
      onion: 42,
      sunflower-oil: 13,
      salt: 7,
      water: 650,
    }
  yieldGrams: 973
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 10
- id: soup-pea-meatless
  name: { en: Split pea soup without meat, ru: Суп гороховый постный }
  aliases: { en: [], ru: [гороховый суп без мяса] }
  ingredients:
    { split-peas-dry: 120, potato-raw: 133, carrot: 35, onion: 35, sunflower-oil: 11, salt: 6, water: 800 }
  yieldGrams: 992
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 18
- id: soup-pink-salmon
  name: { en: Pink salmon soup, ru: Уха из красной рыбы }
  aliases:
    {
      en: [],
      ru: [уха из сёмги, уха из форели, уха из горбуши, суп с горбушей, суп из лосося, суп из форели],
    }
  ingredients:
    {
      pink-salmon-raw: 110,
      salmon-raw: 100,
      potato-raw: 163,
      carrot: 43,
      onion: 43,
      sunflower-oil: 13,
      salt: 8,
      water: 620,
    }
  yieldGrams: 990
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 22
- id: solyanka-fish
  name: { en: Fish solyanka, ru: Солянка рыбная }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      pink-salmon-raw: 220,
      pickles: 80,
      onion: 80,
      tomato-paste: 35,
      black-olives: 30,
      sunflower-oil: 18,
      water: 620,
    }
  yieldGrams: 953
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 12
- id: solyanka-mushroom
  name: { en: Mushroom solyanka, ru: Солянка грибная }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      mushrooms: 220,
      cabbage: 120,
      pickles: 70,
      onion: 70,
      tomato-paste: 35,
      black-olives: 25,
      sunflower-oil: 22,
      water: 520,
    }
  yieldGrams: 920
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 12
- id: botvinya
  name: { en: Cold kvass soup with greens and fish, ru: Ботвинья }
  aliases: { en: [botvinya], ru: [] }
  ingredients:
    {
      kvass: 600,
      spinach-cooked: 100,
      sorrel: 60,
      cucumber: 120,
      green-onion: 25,
      zander-cooked: 130,
      salt: 4,
    }
  yieldGrams: 1039
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 10
- id: okroshka-whey
  name: { en: Okroshka with whey, ru: Окрошка на сыворотке }
  aliases: { en: [], ru: [окрошка на минералке, окрошка на воде] }
  ingredients:
    {
      whey-liquid: 500,
      smetana-15: 70,
      potato-boiled: 140,
      egg-boiled: 90,
      sausage-doktorskaya: 100,
      cucumber: 130,
      radish: 40,
      salt: 4,
    }
  yieldGrams: 1074
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 16
- id: okroshka-ayran
  name: { en: Okroshka with ayran, ru: Окрошка на айране }
  aliases: { en: [], ru: [окрошка на тане] }
  ingredients:
    { ayran: 560, potato-boiled: 140, egg-boiled: 90, sausage-doktorskaya: 100, cucumber: 130, radish: 40 }
  yieldGrams: 1060
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 16
- id: soup-instant-cup
  name: { en: Instant soup from a sachet, ru: Суп из пакетика }
  aliases: { en: [], ru: [суп быстрого приготовления, растворимый суп] }
  ingredients: { potato-flakes: 8, croutons: 4, coffee-creamer-powder: 3, stock-cube: 3, water: 200 }
  yieldGrams: 218
  portions: { cup: 218 }
  art: stew
  popularity: 14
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
- id: cepelinai
  name: { en: Potato dumplings with meat, ru: Цеппелины }
  aliases: { en: [cepelinai], ru: [] }
  ingredients:
    { potato-raw: 800, potato-starch: 30, beef-ground-raw: 121, pork-ground-raw: 121, onion: 54, salt: 12 }
  yieldGrams: 967
  portions: { piece: 160 }
  art: dumpling
  popularity: 10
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
- id: halushky
  name: { en: Boiled flour dumplings with butter, ru: Галушки }
  aliases: { en: [halushky], ru: [клёцки] }
  ingredients: { wheat-flour: 300, kefir-2-5: 170, egg-raw: 50, butter: 30, salt: 5 }
  yieldGrams: 694
  portions: { serving: 200, piece: 20 }
  art: dumpling
  popularity: 14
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
- id: beet-korean
  name: { en: Korean-style beetroot, ru: Свёкла по-корейски }
  aliases: { en: [], ru: [] }
  ingredients: { beetroot-raw: 500, sunflower-oil: 45, sugar: 15, vinegar: 25, garlic: 12, salt: 6 }
  yieldGrams: 603
  portions: { serving: 100 }
  art: salad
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
- id: vareniki-potato-mushroom
  name: { en: Vareniki with potato and mushrooms, ru: Вареники с картошкой и грибами }
  aliases: { en: [], ru: [вареники с грибами] }
  ingredients:
    {
      wheat-flour: 297,
      water: 114,
      egg-raw: 35,
      salt: 4.9,
      potato-boiled: 380,
      mushrooms-fried: 150,
      butter: 15,
    }
  yieldGrams: 1095
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 28
- id: vareniki-meat
  name: { en: Vareniki with meat, ru: Вареники с мясом }
  aliases: { en: [], ru: [вареники с печенью, вареники с ливером] }
  ingredients:
    {
      wheat-flour: 297,
      water: 114,
      egg-raw: 35,
      salt: 4.9,
      beef-boiled: 200,
      pork-cooked: 150,
      onion-fried: 70,
      beef-stock: 50,
    }
  yieldGrams: 1031
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 16
- id: vareniki-berry
  name: { en: Vareniki with berries, ru: Вареники с ягодами }
  aliases: { en: [], ru: [вареники с клубникой, вареники с черникой, вареники с малиной] }
  ingredients:
    { wheat-flour: 297, water: 114, egg-raw: 35, salt: 4.9, strawberries: 200, bilberries: 200, sugar: 70 }
  yieldGrams: 995
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 18
- id: vareniki-cheese
  name: { en: Vareniki with salty cheese, ru: Вареники с сыром }
  aliases: { en: [], ru: [вареники с брынзой, квари] }
  ingredients: { wheat-flour: 297, water: 114, egg-raw: 35, salt: 4.9, suluguni: 200, cheese-adyghe: 200 }
  yieldGrams: 936
  portions: { serving: 200, piece: 25 }
  art: dumpling
  popularity: 16
- id: pelmeni-turkey
  name: { en: Pelmeni with turkey, ru: Пельмени с индейкой }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 297, water: 154, egg-raw: 35, salt: 12, turkey-ground-raw: 450, onion: 100 }
  yieldGrams: 1132
  portions: { serving: 200, piece: 13 }
  art: dumpling
  popularity: 22
- id: pelmeni-fish
  name: { en: Pelmeni with fish, ru: Пельмени рыбные }
  aliases: { en: [], ru: [пельмени с лососем] }
  ingredients:
    { wheat-flour: 297, water: 114, egg-raw: 35, salt: 12, pink-salmon-raw: 430, onion: 100, butter: 30 }
  yieldGrams: 1099
  portions: { serving: 200, piece: 13 }
  art: dumpling
  popularity: 12
- id: blini-chicken
  name: { en: Blini with chicken, ru: Блины с курицей }
  aliases: { en: [], ru: [блинчики с курицей] }
  ingredients: { blini: 50, chicken-boiled: 35, onion-fried: 6, smetana-15: 6 }
  yieldGrams: 97
  portions: { piece: 97 }
  art: pancakes
  popularity: 28
- id: blini-chicken-mushroom
  name: { en: Blini with chicken and mushrooms, ru: Блины с курицей и грибами }
  aliases: { en: [], ru: [блинчики с курицей и грибами, блин жульен] }
  ingredients: { blini: 50, julienne: 45 }
  yieldGrams: 95
  portions: { piece: 95 }
  art: pancakes
  popularity: 24
- id: blini-mushroom
  name: { en: Blini with mushrooms, ru: Блины с грибами }
  aliases: { en: [], ru: [блинчики с грибами] }
  ingredients: { blini: 50, mushrooms-fried: 35 }
  yieldGrams: 85
  portions: { piece: 85 }
  art: pancakes
  popularity: 20
- id: blini-cheese
  name: { en: Blini with cheese, ru: Блины с сыром }
  aliases: { en: [], ru: [блинчики с сыром] }
  ingredients: { blini: 50, cheese-russian: 22 }
  yieldGrams: 72
  portions: { piece: 72 }
  art: pancakes
  popularity: 24
- id: blini-caviar
  name: { en: Blini with red caviar, ru: Блины с икрой }
  aliases: { en: [], ru: [блины с красной икрой, блинчики с икрой] }
  ingredients: { blini: 50, caviar: 15, butter: 3 }
  yieldGrams: 68
  portions: { piece: 68 }
  art: pancakes
  popularity: 20
- id: blini-apple
  name: { en: Blini with apple, ru: Блины с яблоком }
  aliases: { en: [], ru: [блинчики с яблоком] }
  ingredients: { blini: 50, apple-baked: 35, sugar: 5 }
  yieldGrams: 90
  portions: { piece: 90 }
  art: pancakes
  popularity: 18
- id: blini-cherry
  name: { en: Blini with berries, ru: Блины с вишней }
  aliases: { en: [], ru: [блинчики с вишней, блины с клубникой, блины с ягодами, блинчики с клубникой] }
  ingredients: { blini: 50, sour-cherries: 30, sugar: 7 }
  yieldGrams: 87
  portions: { piece: 87 }
  art: pancakes
  popularity: 20
- id: blini-liver
  name: { en: Blini with liver, ru: Блины с печенью }
  aliases: { en: [], ru: [блинчики с печенью, блины с печёнкой] }
  ingredients: { blini: 50, beef-liver-braised: 32, onion-fried: 8 }
  yieldGrams: 90
  portions: { piece: 90 }
  art: pancakes
  popularity: 14
- id: blini-cabbage
  name: { en: Blini with cabbage, ru: Блины с капустой }
  aliases: { en: [], ru: [блинчики с капустой] }
  ingredients: { blini: 50, cabbage-braised: 40 }
  yieldGrams: 90
  portions: { piece: 90 }
  art: pancakes
  popularity: 12
- id: blini-banana
  name: { en: Blini with banana, ru: Блины с бананом }
  aliases: { en: [], ru: [блинчики с бананом] }
  ingredients: { blini: 50, banana: 45 }
  yieldGrams: 95
  portions: { piece: 95 }
  art: pancakes
  popularity: 16
- id: blini-water
  name: { en: Blini made with water, ru: Блины на воде }
  aliases: { en: [], ru: [постные блины] }
  ingredients: { wheat-flour: 200, water: 480, egg-raw: 50, sugar: 20, sunflower-oil: 35, salt: 3 }
  yieldGrams: 615
  portions: { piece: 50 }
  art: pancakes
  popularity: 16
- id: blini-cake
  name: { en: Crepe cake with cream, ru: Торт блинный }
  aliases: { en: [], ru: [] }
  ingredients: { blini: 600, smetana-25: 280, sugar: 70 }
  yieldGrams: 950
  portions: { slice: 120 }
  art: cake
  popularity: 14
- id: oladyi-apple
  name: { en: Oladyi with apple, ru: Оладьи с яблоком }
  aliases: { en: [], ru: [яблочные оладушки] }
  ingredients: { oladyi: 320, apple-baked: 80 }
  yieldGrams: 400
  portions: { piece: 45 }
  art: pancakes
  popularity: 20
- id: syrniki-raisins
  name: { en: Syrniki with raisins, ru: Сырники с изюмом }
  aliases: { en: [], ru: [] }
  ingredients: { syrniki: 56, raisins: 5 }
  yieldGrams: 61
  portions: { piece: 61 }
  art: pancakes
  popularity: 24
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
- id: pirozhok-liver
  name: { en: Pirozhok with liver, ru: Пирожок с печенью }
  aliases: { en: [], ru: [пирожок с ливером, пирожок с печёнкой] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      beef-liver-braised: 270,
      onion-fried: 60,
    }
  yieldGrams: 791
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pirozhok-mushroom
  name: { en: Pirozhok with mushrooms, ru: Пирожок с грибами }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      mushrooms-fried: 320,
    }
  yieldGrams: 782
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pirozhok-potato-mushroom
  name: { en: Pirozhok with potato and mushrooms, ru: Пирожок с картошкой и грибами }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      mashed-potatoes: 230,
      mushrooms-fried: 120,
    }
  yieldGrams: 809
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pirozhok-rice-egg
  name: { en: Pirozhok with rice and egg, ru: Пирожок с рисом и яйцом }
  aliases: { en: [], ru: [пирожок с рисом, пирожок с яйцом] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 56,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      white-rice-cooked: 190,
      egg-boiled: 130,
    }
  yieldGrams: 800
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pirozhok-rice-meat
  name: { en: Pirozhok with meat and rice, ru: Пирожок с мясом и рисом }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      white-rice-cooked: 130,
      beef-ground-cooked: 170,
      onion-fried: 40,
    }
  yieldGrams: 800
  portions: { piece: 75 }
  art: pie
  popularity: 18
- id: pirozhok-tvorog
  name: { en: Pirozhok with curd, ru: Пирожок с творогом }
  aliases: { en: [], ru: [булочка с творогом, конвертик с творогом] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 55,
      butter: 36,
      sugar: 60,
      dry-yeast: 4.2,
      salt: 4.2,
      tvorog-9: 280,
    }
  yieldGrams: 809
  portions: { piece: 75 }
  art: pie
  popularity: 26
- id: pirozhok-fish
  name: { en: Pirozhok with fish, ru: Пирожок с рыбой }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      pink-salmon-cooked: 220,
      white-rice-cooked: 70,
      onion-fried: 45,
    }
  yieldGrams: 796
  portions: { piece: 75 }
  art: pie
  popularity: 16
- id: pirozhok-chicken
  name: { en: Pirozhok with chicken, ru: Пирожок с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      chicken-boiled: 270,
      onion-fried: 60,
    }
  yieldGrams: 791
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pirozhok-peas
  name: { en: Pirozhok with split peas, ru: Пирожок с горохом }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      split-peas-cooked: 290,
      onion-fried: 50,
      sunflower-oil: 35,
    }
  yieldGrams: 832
  portions: { piece: 75 }
  art: pie
  popularity: 12
- id: pirozhok-berry
  name: { en: Pirozhok with berries, ru: Пирожок с ягодами }
  aliases:
    {
      en: [],
      ru:
        [
          пирожок с брусникой,
          пирожок с черникой,
          пирожок с малиной,
          пирожок с клубникой,
          пирожок со смородиной,
          пирожок со щавелем,
          булочка с вишней,
        ],
    }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 95,
      dry-yeast: 4.2,
      salt: 4.2,
      mixed-berries: 260,
    }
  yieldGrams: 783
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pirozhok-apricot
  name: { en: Pirozhok with dried apricots, ru: Пирожок с курагой }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 50,
      dry-yeast: 4.2,
      salt: 4.2,
      dried-apricots: 150,
      water: 110,
    }
  yieldGrams: 760
  portions: { piece: 75 }
  art: pie
  popularity: 14
- id: pirozhok-fried-meat
  name: { en: Fried pirozhok with meat, ru: Пирожок жареный с мясом }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      beef-ground-cooked: 260,
      onion-fried: 55,
      sunflower-oil: 60,
    }
  yieldGrams: 832
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pirozhok-fried-cabbage
  name: { en: Fried pirozhok with cabbage, ru: Пирожок жареный с капустой }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      cabbage-braised: 340,
      sunflower-oil: 60,
    }
  yieldGrams: 854
  portions: { piece: 75 }
  art: pie
  popularity: 22
- id: pie-potato
  name: { en: Potato and onion pie, ru: Пирог с картошкой }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      mashed-potatoes: 520,
      onion-fried: 70,
    }
  yieldGrams: 1025
  portions: { slice: 120 }
  art: pie
  popularity: 18
- id: pie-potato-meat
  name: { en: 'Belish, closed beef and potato pie', ru: Пирог с мясом и картошкой }
  aliases: { en: [], ru: [бэлиш, зур бэлиш, балиш, пирог с курицей и картошкой] }
  ingredients:
    { wheat-flour: 324, kefir-2-5: 183, butter: 83, salt: 13, beef-raw: 380, potato-raw: 420, onion: 130 }
  yieldGrams: 1303
  portions: { slice: 150 }
  art: pie
  popularity: 22
- id: pie-tvorog
  name: { en: Curd pie, ru: Пирог с творогом }
  aliases: { en: [], ru: [творожный пирог, королевская ватрушка] }
  ingredients: { wheat-flour: 194, butter: 110, sugar: 165, egg-raw: 172, tvorog-9: 500 }
  yieldGrams: 1027
  portions: { slice: 110 }
  art: pie
  popularity: 28
- id: pie-cheese-savory
  name: { en: Savoury cheese pie, ru: Пирог с сыром }
  aliases: { en: [], ru: [пирог с сыром и зеленью] }
  ingredients:
    {
      wheat-flour: 265,
      kefir-2-5: 150,
      butter: 31,
      salt: 4.4,
      suluguni: 220,
      cheese-russian: 110,
      egg-raw: 55,
    }
  yieldGrams: 752
  portions: { slice: 120 }
  art: pie
  popularity: 20
- id: pie-mushroom
  name: { en: Mushroom pie, ru: Пирог с грибами }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 303,
      milk-2-5: 157,
      egg-raw: 30,
      butter: 36,
      sugar: 15,
      dry-yeast: 4.2,
      salt: 4.2,
      mushrooms-fried: 430,
      smetana-15: 55,
    }
  yieldGrams: 931
  portions: { slice: 120 }
  art: pie
  popularity: 16
- id: pie-egg-onion
  name: { en: Egg and spring onion pie, ru: Пирог с луком и яйцом }
  aliases: { en: [], ru: [луковый пирог] }
  ingredients:
    { wheat-flour: 260, kefir-2-5: 350, egg-raw: 100, butter: 90, egg-boiled: 200, green-onion: 170, salt: 6 }
  yieldGrams: 1011
  portions: { slice: 120 }
  art: pie
  popularity: 18
- id: pie-jam
  name: { en: Shortcrust pie with jam, ru: Пирог с вареньем }
  aliases: { en: [], ru: [тёртый пирог, пирог с повидлом, песочный пирог] }
  ingredients: { wheat-flour: 300, butter: 170, sugar: 100, egg-raw: 50, jam: 280 }
  yieldGrams: 828
  portions: { slice: 80 }
  art: pie
  popularity: 22
- id: pie-plum
  name: { en: Plum cake, ru: Пирог со сливами }
  aliases: { en: [], ru: [пирог с абрикосами, пирог с грушей] }
  ingredients: { wheat-flour: 160, sugar: 150, butter: 110, egg-raw: 100, plum: 420 }
  yieldGrams: 808
  portions: { slice: 110 }
  art: pie
  popularity: 16
- id: pie-apple-smetana
  name: { en: Apple pie with sour cream filling, ru: Пирог цветаевский }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 270, butter: 140, smetana-15: 380, sugar: 170, egg-raw: 50, apple: 600 }
  yieldGrams: 1368
  portions: { slice: 120 }
  art: pie
  popularity: 12
- id: pie-lemon-shortcrust
  name: { en: Lemon shortcrust pie, ru: Пирог лимонник }
  aliases: { en: [], ru: [лимонный пирог] }
  ingredients: { wheat-flour: 300, butter: 170, sugar: 270, egg-raw: 50, lemon: 190 }
  yieldGrams: 902
  portions: { slice: 80 }
  art: pie
  popularity: 14
- id: cake-zebra
  name: { en: Marble sour cream cake, ru: Пирог «Зебра» }
  aliases: { en: [], ru: [торт зебра, кекс зебра, мраморный кекс] }
  ingredients: { wheat-flour: 300, sugar: 250, egg-raw: 200, smetana-15: 220, butter: 110, cocoa-powder: 22 }
  yieldGrams: 992
  portions: { slice: 80 }
  art: cake
  popularity: 14
- id: shanga
  name: { en: Open bun with mashed potato, ru: Шаньга }
  aliases: { en: [shanga], ru: [шанежка, шаньга с картошкой] }
  ingredients:
    {
      wheat-flour: 30,
      milk-2-5: 16,
      egg-raw: 3,
      butter: 3.6,
      sugar: 1.5,
      dry-yeast: 0.4,
      salt: 0.4,
      mashed-potatoes: 45,
      smetana-15: 6,
    }
  yieldGrams: 95
  portions: { piece: 95 }
  art: pie
  popularity: 14
- id: kalitka
  name: { en: Karelian rye pasty, ru: Калитка с картошкой }
  aliases: { en: [karelian pasty], ru: [калитка, карельская калитка, калитка с пшеном] }
  ingredients: { rye-flour: 22, kefir-2-5: 14, mashed-potatoes: 50, smetana-15: 6, butter: 3 }
  yieldGrams: 84
  portions: { piece: 80 }
  art: pie
  popularity: 12
- id: perepechi
  name: { en: Open rye tart with meat and egg, ru: Перепечи }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      rye-flour: 25,
      water: 12,
      butter: 4,
      beef-ground-raw: 11,
      pork-ground-raw: 11,
      onion: 5,
      salt: 0.3,
      egg-raw: 14,
      milk-2-5: 10,
    }
  yieldGrams: 78
  portions: { piece: 70 }
  art: pie
  popularity: 10
- id: placinda
  name: { en: Moldovan flat pie with cheese, ru: Плацинда }
  aliases: { en: [placinta], ru: [плацинда с брынзой, плацинда с творогом, вертута] }
  ingredients:
    { wheat-flour: 218, water: 83, egg-raw: 75, salt: 3.6, tvorog-9: 200, brynza: 150, sunflower-oil: 60 }
  yieldGrams: 695
  portions: { piece: 200, slice: 70 }
  art: pie
  popularity: 14
- id: cheburek-cheese
  name: { en: Cheburek with cheese, ru: Чебурек с сыром }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 49, water: 19, egg-raw: 6, salt: 0.8, suluguni: 55, sunflower-oil: 16 }
  yieldGrams: 131
  portions: { piece: 130 }
  art: pie
  popularity: 18
- id: yantyk
  name: { en: Dry-fried meat turnover, ru: Янтык }
  aliases: { en: [yantyk], ru: [] }
  ingredients:
    {
      wheat-flour: 49,
      water: 19,
      egg-raw: 6,
      salt: 1.6,
      beef-ground-raw: 26,
      pork-ground-raw: 26,
      onion: 12,
      butter: 5,
    }
  yieldGrams: 124
  portions: { piece: 125 }
  art: pie
  popularity: 10
- id: pampushka
  name: { en: Garlic yeast roll, ru: Пампушка }
  aliases: { en: [pampushka], ru: [пампушка с чесноком, булочка с чесноком, чесночная булочка] }
  ingredients:
    {
      wheat-flour: 275,
      milk-2-5: 143,
      egg-raw: 28,
      butter: 33,
      sugar: 14,
      dry-yeast: 3.9,
      salt: 3.9,
      sunflower-oil: 22,
      garlic: 12,
    }
  yieldGrams: 481
  portions: { piece: 35 }
  art: bread
  popularity: 22
- id: bun-sugar
  name: { en: Sugar bun, ru: Булочка с сахаром }
  aliases: { en: [], ru: [московская плюшка, свердловская булочка, свердловская слойка, булочка с посыпкой] }
  ingredients:
    { wheat-flour: 249, milk-2-5: 110, egg-raw: 45, butter: 75, sugar: 90, dry-yeast: 4, salt: 2.5 }
  yieldGrams: 518
  portions: { piece: 80 }
  art: croissant
  popularity: 26
- id: bun-custard
  name: { en: Bun with custard, ru: Булочка с кремом }
  aliases: { en: [], ru: [булочка с заварным кремом] }
  ingredients:
    { wheat-flour: 30, milk-2-5: 13, egg-raw: 5, butter: 5, sugar: 5, dry-yeast: 0.5, salt: 0.3, custard: 32 }
  yieldGrams: 84
  portions: { piece: 85 }
  art: croissant
  popularity: 22
- id: bun-condensed-milk
  name: { en: Bun with caramel filling, ru: Булочка со сгущёнкой }
  aliases: { en: [], ru: [булочка с варёной сгущёнкой, пирожок со сгущёнкой] }
  ingredients:
    {
      wheat-flour: 31,
      milk-2-5: 14,
      egg-raw: 6,
      butter: 6,
      sugar: 6,
      dry-yeast: 0.5,
      salt: 0.3,
      milk-condensed-boiled: 25,
    }
  yieldGrams: 82
  portions: { piece: 80 }
  art: croissant
  popularity: 22
- id: bun-chocolate
  name: { en: Bun with chocolate, ru: Булочка с шоколадом }
  aliases: { en: [], ru: [шоколадная булочка] }
  ingredients:
    {
      wheat-flour: 34,
      milk-2-5: 15,
      egg-raw: 6,
      butter: 6,
      sugar: 6,
      dry-yeast: 0.5,
      salt: 0.3,
      chocolate-dark-50: 18,
    }
  yieldGrams: 79
  portions: { piece: 80 }
  art: croissant
  popularity: 22
- id: bun-cheese-baked
  name: { en: Bun baked with cheese, ru: Булочка с сыром }
  aliases: { en: [], ru: [сырная булочка] }
  ingredients:
    {
      wheat-flour: 37,
      milk-2-5: 19,
      egg-raw: 3.7,
      butter: 4.5,
      sugar: 1.9,
      dry-yeast: 0.5,
      salt: 0.5,
      cheese-russian: 22,
    }
  yieldGrams: 80
  portions: { piece: 80 }
  art: croissant
  popularity: 22
- id: bun-ham-cheese
  name: { en: Bun with ham and cheese, ru: Булочка с ветчиной и сыром }
  aliases: { en: [], ru: [пирожок с ветчиной и сыром] }
  ingredients:
    {
      wheat-flour: 39,
      milk-2-5: 20,
      egg-raw: 3.9,
      butter: 4.6,
      sugar: 1.9,
      dry-yeast: 0.5,
      salt: 0.5,
      ham: 25,
      cheese-russian: 16,
    }
  yieldGrams: 100
  portions: { piece: 100 }
  art: croissant
  popularity: 18
- id: rogalik-jam
  name: { en: Crescent roll with jam, ru: Рогалик с повидлом }
  aliases: { en: [], ru: [рогалик с джемом, рогалик со сгущёнкой] }
  ingredients:
    {
      wheat-flour: 196,
      butter: 73,
      sugar: 50,
      egg-raw: 34,
      milk-2-5: 44,
      dry-yeast: 1.6,
      salt: 1,
      apple-butter: 130,
    }
  yieldGrams: 477
  portions: { piece: 40 }
  art: croissant
  popularity: 18
- id: bublik
  name: { en: 'Bublik, large ring roll', ru: Бублик }
  aliases: { en: [bublik], ru: [бублик с маком] }
  ingredients: { wheat-flour: 500, water: 220, sugar: 50, butter: 35, dry-yeast: 5, poppy-seeds: 8, salt: 7 }
  yieldGrams: 726
  portions: { piece: 90 }
  art: bagel
  popularity: 22
- id: puff-ham-cheese
  name: { en: Puff pastry with ham and cheese, ru: Слойка с ветчиной и сыром }
  aliases: { en: [], ru: [слойка с ветчиной, конвертик с ветчиной и сыром] }
  ingredients:
    {
      puff-pastry-dough: 28,
      wheat-flour: 17,
      milk-2-5: 9,
      egg-raw: 1.7,
      butter: 2,
      sugar: 0.8,
      dry-yeast: 0.2,
      salt: 0.2,
      ham: 25,
      cheese-russian: 18,
    }
  yieldGrams: 90
  portions: { piece: 90 }
  art: croissant
  popularity: 28
- id: puff-chicken
  name: { en: Puff pastry with chicken, ru: Слойка с курицей }
  aliases: { en: [], ru: [слойка с курицей и грибами] }
  ingredients:
    {
      puff-pastry-dough: 28,
      wheat-flour: 17,
      milk-2-5: 9,
      egg-raw: 1.7,
      butter: 2,
      sugar: 0.8,
      dry-yeast: 0.2,
      salt: 0.2,
      chicken-boiled: 32,
      mushrooms-fried: 12,
    }
  yieldGrams: 91
  portions: { piece: 90 }
  art: croissant
  popularity: 22
- id: puff-meat
  name: { en: Puff pastry with meat, ru: Слойка с мясом }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      puff-pastry-dough: 28,
      wheat-flour: 17,
      milk-2-5: 9,
      egg-raw: 1.7,
      butter: 2,
      sugar: 0.8,
      dry-yeast: 0.2,
      salt: 0.2,
      beef-ground-cooked: 35,
      onion-fried: 8,
    }
  yieldGrams: 90
  portions: { piece: 90 }
  art: croissant
  popularity: 18
- id: puff-spinach
  name: { en: Puff pastry with spinach and cheese, ru: Слойка со шпинатом }
  aliases: { en: [], ru: [улитка со шпинатом] }
  ingredients:
    {
      puff-pastry-dough: 28,
      wheat-flour: 17,
      milk-2-5: 9,
      egg-raw: 1.7,
      butter: 2,
      sugar: 0.8,
      dry-yeast: 0.2,
      salt: 0.2,
      spinach-cooked: 25,
      brynza: 20,
    }
  yieldGrams: 91
  portions: { piece: 90 }
  art: croissant
  popularity: 14
- id: puff-sugar
  name: { en: Sugared puff pastry, ru: Язычок слоёный }
  aliases: { en: [], ru: [слоёные ушки, печенье ушки, язычок с сахаром, слойка с сахаром] }
  ingredients: { puff-pastry-dough: 100, sugar: 16 }
  yieldGrams: 111
  portions: { piece: 35 }
  art: croissant
  popularity: 18
- id: croissant-chicken
  name: { en: Croissant with chicken, ru: Круассан с курицей }
  aliases: { en: [], ru: [] }
  ingredients: { croissant: 65, chicken-breast-boiled: 50, tomato: 20, lettuce: 10, caesar-dressing: 15 }
  yieldGrams: 160
  portions: { piece: 160 }
  art: croissant
  popularity: 18
- id: croissant-salmon
  name: { en: Croissant with salmon, ru: Круассан с лососем }
  aliases: { en: [], ru: [круассан с сёмгой, круассан с красной рыбой, круассан с форелью] }
  ingredients: { croissant: 65, salmon-salted: 40, cream-cheese: 22, cucumber: 20 }
  yieldGrams: 147
  portions: { piece: 147 }
  art: croissant
  popularity: 18
- id: croissant-cream
  name: { en: Croissant with cream filling, ru: Круассан с кремом }
  aliases: { en: [], ru: [круассан со сгущёнкой] }
  ingredients: { croissant: 60, custard: 15, milk-condensed-boiled: 12 }
  yieldGrams: 87
  portions: { piece: 87 }
  art: croissant
  popularity: 22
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
- id: cream-horn
  name: { en: Puff pastry horn with meringue cream, ru: Трубочка с кремом }
  aliases: { en: [], ru: [слоёная трубочка, трубочка с белковым кремом] }
  ingredients: { puff-pastry-dough: 32, egg-white-raw: 9, sugar: 18 }
  yieldGrams: 54
  portions: { piece: 55 }
  art: croissant
  popularity: 16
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
- id: tartlet-caviar
  name: { en: Tartlet with red caviar, ru: Тарталетка с икрой }
  aliases: { en: [], ru: [тарталетка с красной икрой] }
  ingredients: { shortcrust-dough: 11, cream-cheese: 7, caviar: 9 }
  yieldGrams: 27
  portions: { piece: 27 }
  art: cracker
  popularity: 16
- id: tartlet-salad
  name: { en: Tartlet with salad filling, ru: Тарталетка с салатом }
  aliases:
    { en: [], ru: [тарталетка, тарталетка с печенью трески, тарталетка с сыром, тарталетка с начинкой] }
  ingredients: { shortcrust-dough: 11, cod-liver-salad: 12, cheese-garlic-salad: 12 }
  yieldGrams: 35
  portions: { piece: 35 }
  art: cracker
  popularity: 16
- id: canape
  name: { en: Canapé, ru: Канапе }
  aliases: { en: [], ru: [] }
  ingredients: { baton-loaf: 8, cheese-russian: 6, ham: 7, green-olives: 4 }
  yieldGrams: 25
  portions: { piece: 25 }
  art: sandwich
  popularity: 16
- id: buterbrod-pate
  name: { en: Open sandwich with pâté, ru: Бутерброд с паштетом }
  aliases: { en: [], ru: [хлеб с паштетом] }
  ingredients: { baton-loaf: 30, liver-pate: 25 }
  yieldGrams: 55
  portions: { piece: 55 }
  art: sandwich
  popularity: 28
- id: buterbrod-salo
  name: { en: Open sandwich with salo, ru: Бутерброд с салом }
  aliases: { en: [], ru: [] }
  ingredients: { black-bread: 35, salo: 20 }
  yieldGrams: 55
  portions: { piece: 55 }
  art: sandwich
  popularity: 24
- id: buterbrod-herring
  name: { en: Open sandwich with herring, ru: Бутерброд с селёдкой }
  aliases: { en: [], ru: [бутерброд с килькой, бутерброд со скумбрией] }
  ingredients: { black-bread: 35, herring-salted: 30, butter: 4 }
  yieldGrams: 69
  portions: { piece: 69 }
  art: sandwich
  popularity: 20
- id: buterbrod-curd-cheese
  name: { en: Open sandwich with cream cheese, ru: Бутерброд с творожным сыром }
  aliases: { en: [], ru: [тост с творожным сыром, бутерброд с творогом] }
  ingredients: { white-bread: 30, curd-cheese-spread: 22 }
  yieldGrams: 52
  portions: { piece: 52 }
  art: sandwich
  popularity: 30
- id: buterbrod-processed-cheese
  name: { en: Open sandwich with processed cheese, ru: Бутерброд с плавленым сыром }
  aliases: { en: [], ru: [] }
  ingredients: { baton-loaf: 30, cheese-processed: 20 }
  yieldGrams: 50
  portions: { piece: 50 }
  art: sandwich
  popularity: 24
- id: buterbrod-honey
  name: { en: Bread with butter and honey, ru: Бутерброд с мёдом }
  aliases: { en: [], ru: [бутерброд с маслом и мёдом] }
  ingredients: { baton-loaf: 30, butter: 6, honey: 14 }
  yieldGrams: 50
  portions: { piece: 50 }
  art: sandwich
  popularity: 18
- id: buterbrod-chocolate-spread
  name: { en: Bread with chocolate spread, ru: Бутерброд с нутеллой }
  aliases: { en: [], ru: [бутерброд с шоколадной пастой, тост с нутеллой] }
  ingredients: { baton-loaf: 30, chocolate-spread: 20 }
  yieldGrams: 50
  portions: { piece: 50 }
  art: sandwich
  popularity: 24
- id: buterbrod-roast-pork
  name: { en: Open sandwich with roast pork, ru: Бутерброд с бужениной }
  aliases: { en: [], ru: [бутерброд с карбонадом, бутерброд с мясом] }
  ingredients: { white-bread: 30, buzhenina: 30 }
  yieldGrams: 60
  portions: { piece: 60 }
  art: sandwich
  popularity: 20
- id: buterbrod-servelat
  name: { en: Open sandwich with smoked sausage, ru: Бутерброд с сервелатом }
  aliases: { en: [], ru: [бутерброд с копчёной колбасой, бутерброд с салями] }
  ingredients: { baton-loaf: 30, servelat: 22 }
  yieldGrams: 52
  portions: { piece: 52 }
  art: sandwich
  popularity: 24
- id: buterbrod-cutlet
  name: { en: Open sandwich with a cutlet, ru: Бутерброд с котлетой }
  aliases: { en: [], ru: [] }
  ingredients: { white-bread: 32, cutlet: 80 }
  yieldGrams: 112
  portions: { piece: 112 }
  art: sandwich
  popularity: 16
- id: buterbrod-cod-liver
  name: { en: Open sandwich with cod liver, ru: Бутерброд с печенью трески }
  aliases: { en: [], ru: [] }
  ingredients: { black-bread: 32, cod-liver: 22 }
  yieldGrams: 54
  portions: { piece: 54 }
  art: sandwich
  popularity: 16
- id: buterbrod-turkey
  name: { en: Open sandwich with turkey, ru: Бутерброд с индейкой }
  aliases: { en: [], ru: [] }
  ingredients: { white-bread: 30, turkey-ham: 30 }
  yieldGrams: 60
  portions: { piece: 60 }
  art: sandwich
  popularity: 20
- id: buterbrod-vegetable
  name: { en: Open sandwich with cucumber or tomato, ru: Бутерброд с огурцом }
  aliases: { en: [], ru: [бутерброд с помидором, бутерброд с овощами] }
  ingredients: { white-bread: 30, butter: 4, cucumber: 18, tomato: 18 }
  yieldGrams: 70
  portions: { piece: 70 }
  art: sandwich
  popularity: 14
- id: buterbrod-ham-cheese
  name: { en: Open sandwich with ham and cheese, ru: Бутерброд с ветчиной и сыром }
  aliases: { en: [], ru: [] }
  ingredients: { baton-loaf: 30, ham: 25, cheese-russian: 18 }
  yieldGrams: 73
  portions: { piece: 73 }
  art: sandwich
  popularity: 30
- id: buterbrod-squash-caviar
  name: { en: Open sandwich with squash spread, ru: Бутерброд с кабачковой икрой }
  aliases: { en: [], ru: [] }
  ingredients: { white-bread: 30, squash-caviar: 35 }
  yieldGrams: 65
  portions: { piece: 65 }
  art: sandwich
  popularity: 14
- id: bruschetta-salmon
  name: { en: Bruschetta with salmon, ru: Брускетта с лососем }
  aliases: { en: [], ru: [брускетта с сёмгой] }
  ingredients: { ciabatta: 35, cream-cheese: 18, salmon-salted: 28 }
  yieldGrams: 81
  portions: { piece: 81 }
  art: sandwich
  popularity: 14
- id: ham-cheese-rolls
  name: { en: Ham rolls with cheese and garlic, ru: Рулетики из ветчины }
  aliases: { en: [], ru: [ветчинные рулетики] }
  ingredients: { ham: 20, cheese-garlic-salad: 18 }
  yieldGrams: 38
  portions: { piece: 38 }
  art: bacon
  popularity: 14
- id: salad-pomegranate-bracelet
  name: { en: 'Layered chicken, beet and pomegranate salad', ru: Салат «Гранатовый браслет» }
  aliases: { en: [], ru: [гранатовый браслет] }
  ingredients:
    {
      chicken-breast-boiled: 250,
      beetroot-boiled: 250,
      potato-boiled: 220,
      carrot-boiled: 130,
      walnuts: 45,
      mayonnaise: 150,
      pomegranate: 120,
    }
  yieldGrams: 1165
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 12
- id: salad-sunflower
  name: { en: Layered chicken salad with crisps, ru: Салат «Подсолнух» }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      chicken-breast-boiled: 280,
      mushrooms-fried: 170,
      egg-boiled: 150,
      cheese-russian: 90,
      mayonnaise: 140,
      black-olives: 40,
      potato-chips: 35,
    }
  yieldGrams: 905
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 12
- id: salad-chicken-prune
  name: { en: 'Chicken, prune and cucumber salad', ru: Салат с курицей и черносливом }
  aliases: { en: [], ru: [салат нежность, салат дамский каприз, салат прага] }
  ingredients:
    { chicken-breast-boiled: 280, prunes: 90, cucumber: 180, egg-boiled: 150, walnuts: 35, mayonnaise: 110 }
  yieldGrams: 845
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 16
- id: salad-beef-egg-cheese
  name: { en: 'Layered beef, egg and cheese salad', ru: Салат «Мужской каприз» }
  aliases: { en: [], ru: [мужской каприз, салат мясной, салат с говядиной, салат с мясом] }
  ingredients:
    { beef-boiled: 280, egg-boiled: 180, onion: 90, cheese-russian: 100, pickles: 80, mayonnaise: 130 }
  yieldGrams: 860
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 20
- id: salad-tashkent
  name: { en: Beef and radish salad, ru: Салат «Ташкент» }
  aliases: { en: [], ru: [] }
  ingredients: { beef-boiled: 200, daikon: 280, egg-boiled: 100, onion-fried: 70, mayonnaise: 90 }
  yieldGrams: 740
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 12
- id: salad-tbilisi
  name: { en: 'Beef, bean and walnut salad', ru: Салат «Тбилиси» }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      beef-boiled: 200,
      kidney-beans-cooked: 240,
      bell-pepper: 120,
      red-onion: 70,
      walnuts: 45,
      cilantro: 20,
      olive-oil: 35,
    }
  yieldGrams: 730
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 12
- id: salad-obzhorka
  name: { en: Meat salad with fried carrot and pickles, ru: Салат «Обжорка» }
  aliases: { en: [], ru: [] }
  ingredients: { chicken-boiled: 280, carrot-boiled: 170, onion-fried: 90, pickles: 150, mayonnaise: 90 }
  yieldGrams: 780
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 12
- id: salad-georgian
  name: { en: Tomato and cucumber salad with walnuts, ru: Салат по-грузински }
  aliases: { en: [], ru: [грузинский салат] }
  ingredients: { tomato: 250, cucumber: 200, red-onion: 45, walnuts: 45, cilantro: 15, sunflower-oil: 12 }
  yieldGrams: 567
  portions: { serving: 200 }
  art: salad
  popularity: 16
- id: salad-tongue
  name: { en: Beef tongue salad, ru: Салат с языком }
  aliases: { en: [], ru: [] }
  ingredients: { beef-tongue: 250, egg-boiled: 130, pickles: 120, green-peas-canned: 100, mayonnaise: 90 }
  yieldGrams: 690
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 12
- id: salad-liver
  name: { en: Liver salad with carrot and onion, ru: Салат с печенью }
  aliases: { en: [], ru: [печёночный салат, салат с куриной печенью, салат с печёнкой] }
  ingredients: { chicken-liver-fried: 280, carrot-boiled: 150, onion-fried: 70, pickles: 110, mayonnaise: 70 }
  yieldGrams: 680
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 16
- id: salad-ham-cheese
  name: { en: 'Ham, cheese and cucumber salad', ru: Салат с ветчиной }
  aliases: { en: [], ru: [салат с ветчиной и сыром, салат с колбасой] }
  ingredients: { ham: 220, cheese-russian: 110, cucumber: 170, egg-boiled: 130, mayonnaise: 100 }
  yieldGrams: 730
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 20
- id: salad-smoked-chicken
  name: { en: Smoked chicken salad, ru: Салат с копчёной курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      turkey-smoked: 260,
      egg-boiled: 130,
      cucumber: 150,
      corn-canned: 110,
      cheese-russian: 60,
      mayonnaise: 100,
    }
  yieldGrams: 810
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 18
- id: salad-croutons-beans
  name: { en: Bean salad with croutons, ru: Салат с сухариками }
  aliases: { en: [], ru: [салат с фасолью и сухариками, салат с кириешками] }
  ingredients:
    { kidney-beans-canned: 240, corn-canned: 140, sausage-smoked: 110, croutons: 60, mayonnaise: 90 }
  yieldGrams: 640
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 16
- id: salad-korean-carrot-chicken
  name: { en: Chicken salad with Korean carrot, ru: Салат с корейской морковкой }
  aliases: { en: [], ru: [] }
  ingredients:
    { korean-carrot: 200, chicken-breast-boiled: 220, egg-boiled: 100, cheese-russian: 70, mayonnaise: 70 }
  yieldGrams: 660
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 16
- id: salad-napa
  name: { en: Chinese cabbage salad with oil, ru: Салат из пекинской капусты }
  aliases: { en: [], ru: [] }
  ingredients: { napa-cabbage: 350, cucumber: 140, corn-canned: 70, sunflower-oil: 22, salt: 3 }
  yieldGrams: 585
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 24
- id: salad-cabbage-cucumber
  name: { en: Cabbage and cucumber salad, ru: Салат из капусты с огурцом }
  aliases: { en: [], ru: [салат из капусты и огурцов] }
  ingredients: { cabbage: 350, cucumber: 200, dill: 12, sunflower-oil: 24, salt: 4 }
  yieldGrams: 590
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 28
- id: salad-radish-black
  name: { en: Grated radish salad, ru: Салат из редьки }
  aliases: { en: [], ru: [редька со сметаной] }
  ingredients: { daikon: 350, carrot: 90, smetana-15: 80, salt: 3 }
  yieldGrams: 523
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 14
- id: salad-sauerkraut
  name: { en: Sauerkraut with onion and oil, ru: Салат из квашеной капусты }
  aliases: { en: [], ru: [квашеная капуста с маслом, квашеная капуста с луком] }
  ingredients: { sauerkraut: 400, onion: 50, sunflower-oil: 26, sugar: 8 }
  yieldGrams: 484
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 22
- id: salad-beet-feta
  name: { en: Beetroot salad with feta, ru: Салат со свёклой и фетой }
  aliases: { en: [], ru: [салат со свёклой и козьим сыром, салат со свёклой и сыром] }
  ingredients: { beetroot-boiled: 130, feta: 40, arugula: 20, walnuts: 10, olive-oil: 10 }
  yieldGrams: 210
  portions: { serving: 210 }
  art: salad
  popularity: 18
- id: salad-beet-oil
  name: { en: Beetroot salad with oil, ru: Салат из свёклы с маслом }
  aliases: { en: [], ru: [свёкла с маслом] }
  ingredients: { beetroot-boiled: 400, sunflower-oil: 22, salt: 3 }
  yieldGrams: 425
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 18
- id: salad-raw-beet-cabbage
  name: { en: 'Raw beet, carrot and cabbage salad', ru: Салат «Щётка» }
  aliases: { en: [], ru: [салат метёлка] }
  ingredients: { cabbage: 200, beetroot-raw: 150, carrot: 150, lemon-juice: 15, olive-oil: 15 }
  yieldGrams: 530
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 12
- id: salad-salmon-greens
  name: { en: Green salad with salted salmon, ru: Салат с лососем }
  aliases: { en: [], ru: [салат с сёмгой, салат с красной рыбой, салат с форелью] }
  ingredients: { salmon-salted: 60, salad-greens: 50, cucumber: 45, cherry-tomatoes: 45, olive-oil: 10 }
  yieldGrams: 210
  portions: { serving: 210 }
  art: salad
  popularity: 22
- id: salad-roast-beef
  name: { en: Green salad with roast beef, ru: Салат с ростбифом }
  aliases: { en: [], ru: [тёплый салат с говядиной, тёплый салат] }
  ingredients: { beef-roast: 70, salad-greens: 50, cherry-tomatoes: 55, bell-pepper: 35, olive-oil: 12 }
  yieldGrams: 222
  portions: { serving: 220 }
  art: salad
  popularity: 16
- id: salad-pear-blue-cheese
  name: { en: Pear and blue cheese salad, ru: Салат с грушей }
  aliases: { en: [], ru: [салат с грушей и горгонзолой, салат с грушей и дорблю] }
  ingredients: { pear: 90, blue-cheese: 35, salad-greens: 45, walnuts: 14, honey: 7, olive-oil: 8 }
  yieldGrams: 199
  portions: { serving: 200 }
  art: salad
  popularity: 12
- id: salad-arugula
  name: { en: Rocket and tomato salad, ru: Салат с рукколой }
  aliases: { en: [], ru: [] }
  ingredients: { arugula: 45, cherry-tomatoes: 90, parmesan: 10, olive-oil: 10 }
  yieldGrams: 155
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 18
- id: salad-vegetable-mayonnaise
  name: { en: Cucumber and tomato salad with mayonnaise, ru: Салат из огурцов и помидоров с майонезом }
  aliases: { en: [], ru: [салат с майонезом] }
  ingredients: { tomato: 250, cucumber: 220, onion: 30, mayonnaise: 50, salt: 3 }
  yieldGrams: 553
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 22
- id: salad-seafood
  name: { en: Seafood salad with mayonnaise, ru: Салат морской }
  aliases: { en: [], ru: [салат с морепродуктами, салат нептун] }
  ingredients: { squid-boiled: 200, shrimp-cooked: 140, crab-sticks: 110, egg-boiled: 130, mayonnaise: 100 }
  yieldGrams: 680
  portions: { serving: 150, spoon: 30 }
  art: salad
  popularity: 14
- id: caesar-salmon
  name: { en: Caesar salad with salmon, ru: Салат «Цезарь» с лососем }
  aliases: { en: [], ru: [цезарь с лососем, цезарь с сёмгой] }
  ingredients: { caesar-plain: 170, salmon-salted: 65 }
  yieldGrams: 235
  portions: { serving: 235 }
  art: salad
  popularity: 18
- id: carrot-garlic-salad
  name: { en: Carrot salad with garlic and mayonnaise, ru: Морковь с чесноком }
  aliases: { en: [], ru: [морковь с сыром и чесноком, морковь с майонезом] }
  ingredients: { carrot: 300, cheese-russian: 45, garlic: 8, mayonnaise: 55 }
  yieldGrams: 408
  portions: { serving: 120 }
  art: salad
  popularity: 16
- id: carrot-smetana
  name: { en: Grated carrot with sour cream, ru: Морковь со сметаной }
  aliases: { en: [], ru: [морковь с сахаром] }
  ingredients: { carrot: 300, smetana-15: 65, sugar: 14 }
  yieldGrams: 379
  portions: { serving: 120 }
  art: salad
  popularity: 14
- id: tomatoes-cheese-garlic
  name: { en: Tomatoes topped with cheese and garlic, ru: Помидоры с сыром и чесноком }
  aliases: { en: [], ru: [] }
  ingredients: { tomato: 30, cheese-garlic-salad: 14 }
  yieldGrams: 44
  portions: { serving: 130, piece: 44 }
  art: salad
  popularity: 14
- id: seaweed-mayonnaise
  name: { en: Seaweed salad with egg and mayonnaise, ru: Морская капуста с майонезом }
  aliases: { en: [], ru: [морская капуста с яйцом] }
  ingredients: { kelp: 250, egg-boiled: 100, mayonnaise: 55 }
  yieldGrams: 405
  portions: { serving: 120 }
  art: salad
  popularity: 12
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
- id: gyoza-shrimp
  name: { en: Shrimp gyoza, ru: Гёдза с креветкой }
  aliases: { en: [], ru: [дим-самы с креветкой] }
  ingredients:
    {
      wheat-flour: 132,
      water: 51,
      egg-raw: 15,
      salt: 2.2,
      shrimp-raw: 260,
      napa-cabbage: 80,
      sesame-oil: 10,
      sunflower-oil: 15,
      soy-sauce: 12,
    }
  yieldGrams: 577
  portions: { serving: 140, piece: 23 }
  art: dumpling
  popularity: 14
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
- id: pickle-brine
  name: { en: Pickle brine, ru: Рассол }
  aliases: { en: [], ru: [огуречный рассол] }
  ingredients: { water: 235, pickles: 10, salt: 5 }
  yieldGrams: 250
  portions: { glass: 250 }
  liquid: true
  art: jar
  popularity: 10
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
- id: soup-chicken-egg
  name: { en: Chicken soup with egg, ru: Суп с яйцом }
  aliases: { en: [], ru: [куриный суп с яйцом] }
  ingredients: { chicken-soup: 275, egg-boiled: 25 }
  yieldGrams: 300
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 18
- id: soup-sausage
  name: { en: Potato soup with sausage, ru: Суп с сосисками }
  aliases: { en: [], ru: [суп с колбасой] }
  ingredients:
    {
      sosiski: 130,
      vermicelli-cooked: 70,
      potato-raw: 151,
      carrot: 40,
      onion: 40,
      sunflower-oil: 12,
      salt: 7,
      water: 600,
    }
  yieldGrams: 945
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 14
- id: soup-shrimp-cream
  name: { en: Creamy seafood soup, ru: Суп с морепродуктами }
  aliases: { en: [], ru: [суп с креветками, сливочный суп с креветками] }
  ingredients:
    {
      seafood-mix: 170,
      potato-raw: 145,
      carrot: 39,
      onion: 39,
      sunflower-oil: 12,
      salt: 7,
      cream-10: 170,
      water: 480,
    }
  yieldGrams: 956
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 14
- id: soup-celery
  name: { en: Celery and cabbage soup, ru: Суп из сельдерея }
  aliases: { en: [], ru: [боннский суп, сельдереевый суп] }
  ingredients: { celery: 150, cabbage: 200, tomato: 120, onion: 80, bell-pepper: 60, salt: 6, water: 520 }
  yieldGrams: 1022
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 10
- id: soup-spinach
  name: { en: Spinach soup with cream, ru: Суп со шпинатом }
  aliases: { en: [], ru: [крем-суп из шпината] }
  ingredients:
    {
      spinach: 200,
      potato-raw: 133,
      carrot: 35,
      onion: 35,
      sunflower-oil: 11,
      salt: 6,
      cream-10: 120,
      water: 480,
    }
  yieldGrams: 918
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 12
- id: borscht-turkey
  name: { en: Borscht with turkey, ru: Борщ с индейкой }
  aliases: { en: [], ru: [] }
  ingredients: { borscht-vegetarian: 275, turkey-roasted: 25 }
  yieldGrams: 300
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 18
- id: okroshka-chicken
  name: { en: Okroshka with chicken, ru: Окрошка с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      kefir-1: 520,
      potato-boiled: 130,
      egg-boiled: 90,
      chicken-breast-boiled: 110,
      cucumber: 140,
      radish: 40,
      salt: 4,
    }
  yieldGrams: 1034
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 14
- id: kharcho-chicken
  name: { en: Kharcho with chicken, ru: Харчо с курицей }
  aliases: { en: [], ru: [куриный харчо] }
  ingredients:
    {
      chicken-skinless-raw: 200,
      white-rice-dry: 50,
      onion: 80,
      tomato-paste: 35,
      walnuts: 20,
      sunflower-oil: 12,
      salt: 7,
      water: 720,
    }
  yieldGrams: 989
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 14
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
- id: beef-vegetables-stewed
  name: { en: Beef stewed with vegetables, ru: Говядина тушёная с овощами }
  aliases: { en: [], ru: [говядина с овощами, мясо с овощами, мясо тушёное с овощами, мясо по-тайски] }
  ingredients:
    {
      beef-raw: 450,
      bell-pepper: 150,
      carrot: 120,
      onion: 110,
      tomato: 170,
      sunflower-oil: 22,
      water: 80,
      salt: 7,
    }
  yieldGrams: 810
  portions: { serving: 250 }
  art: stew
  popularity: 26
- id: cutlet-lentil
  name: { en: Lentil patty, ru: Котлета чечевичная }
  aliases: { en: [], ru: [котлета из нута, котлета из фасоли, нутовая котлета] }
  ingredients:
    { lentils-cooked: 400, onion-fried: 50, carrot-boiled: 60, breadcrumbs: 40, sunflower-oil: 25, salt: 4 }
  yieldGrams: 533
  portions: { piece: 70 }
  art: falafel
  popularity: 12
- id: cabbage-fritters
  name: { en: Cabbage fritters, ru: Оладьи капустные }
  aliases: { en: [], ru: [капустники] }
  ingredients: { cabbage: 500, egg-raw: 100, wheat-flour: 70, kefir-2-5: 60, sunflower-oil: 35, salt: 5 }
  yieldGrams: 601
  portions: { piece: 45 }
  art: pancakes
  popularity: 14
- id: pumpkin-fritters
  name: { en: Pumpkin fritters, ru: Оладьи тыквенные }
  aliases: { en: [], ru: [морковные оладьи] }
  ingredients: { pumpkin: 450, egg-raw: 90, wheat-flour: 110, sugar: 25, sunflower-oil: 35 }
  yieldGrams: 568
  portions: { piece: 45 }
  art: pancakes
  popularity: 14
- id: oat-fritters
  name: { en: Oat fritters, ru: Оладьи овсяные }
  aliases: { en: [], ru: [] }
  ingredients: { oats-dry: 130, kefir-2-5: 220, egg-raw: 90, sugar: 15, sunflower-oil: 18 }
  yieldGrams: 407
  portions: { piece: 40 }
  art: pancakes
  popularity: 14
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
- id: sandwich-sausage
  name: { en: Sandwich with sausage and cheese, ru: Сэндвич с колбасой }
  aliases: { en: [], ru: [] }
  ingredients: { white-bread: 60, servelat: 30, cheese-russian: 18, tomato: 20, lettuce: 8, mayonnaise: 10 }
  yieldGrams: 146
  portions: { piece: 146 }
  art: sandwich
  popularity: 20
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
- id: flatbread-cheese-pan
  name: { en: Pan-fried flatbread with cheese, ru: Лепёшка с сыром }
  aliases: { en: [], ru: [лепёшка с творогом, лепёшка с зеленью, ленивый хачапури] }
  ingredients: { wheat-flour: 50, kefir-2-5: 28, butter: 6, salt: 0.8, cheese-russian: 35, sunflower-oil: 7 }
  yieldGrams: 117
  portions: { piece: 117 }
  art: flatbread
  popularity: 22
- id: flatbread-kefir
  name: { en: Pan-fried kefir flatbread, ru: Лепёшка на кефире }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 60, kefir-2-5: 40, sunflower-oil: 5, salt: 1 }
  yieldGrams: 95
  portions: { piece: 90 }
  art: flatbread
  popularity: 14
- id: flatbread-potato
  name: { en: Pan-fried flatbread with potato, ru: Лепёшка с картошкой }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 47, kefir-2-5: 27, butter: 5, salt: 0.8, mashed-potatoes: 60, sunflower-oil: 8 }
  yieldGrams: 136
  portions: { piece: 135 }
  art: flatbread
  popularity: 14
- id: oat-pancake-cheese
  name: { en: Oat pancake with cheese, ru: Овсяноблин с сыром }
  aliases: { en: [], ru: [] }
  ingredients: { oat-pancake: 105, cheese-russian: 25 }
  yieldGrams: 130
  portions: { piece: 130 }
  art: pancakes
  popularity: 24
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
- id: syrniki-rice-flour
  name: { en: Low-fat syrniki with rice flour, ru: Сырники на рисовой муке }
  aliases: { en: [], ru: [сырники без сахара, сырники из рикотты] }
  ingredients: { tvorog-5: 400, egg-raw: 50, rice-flour: 45, sunflower-oil: 6 }
  yieldGrams: 451
  portions: { piece: 55 }
  art: pancakes
  popularity: 20
- id: blini-egg-onion
  name: { en: Blini with egg and spring onion, ru: Блины с яйцом и луком }
  aliases: { en: [], ru: [] }
  ingredients: { blini: 50, egg-boiled: 28, green-onion: 7, butter: 3 }
  yieldGrams: 88
  portions: { piece: 88 }
  art: pancakes
  popularity: 12
- id: blini-large-filled
  name: { en: 'Large pancake with meat, mushrooms and cheese', ru: Блин «Илья Муромец» }
  aliases: { en: [], ru: [блин богатырь, блин цезарь] }
  ingredients: { blini: 120, buzhenina: 50, mushrooms-fried: 45, cheese-russian: 30 }
  yieldGrams: 245
  portions: { piece: 245 }
  art: pancakes
  popularity: 12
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
- id: roll-nut-yeast
  name: { en: Yeast roll with walnuts, ru: Рулет с орехами }
  aliases: { en: [], ru: [булочка с орехами] }
  ingredients:
    {
      wheat-flour: 249,
      milk-2-5: 150,
      egg-raw: 45,
      butter: 45,
      sugar: 115,
      dry-yeast: 4,
      salt: 2.5,
      walnuts: 130,
    }
  yieldGrams: 666
  portions: { slice: 60, piece: 80 }
  art: croissant
  popularity: 14
- id: vatrushka-jam
  name: { en: Open bun with jam, ru: Ватрушка с повидлом }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      wheat-flour: 31,
      milk-2-5: 14,
      egg-raw: 6,
      butter: 6,
      sugar: 6,
      dry-yeast: 0.5,
      salt: 0.3,
      apple-butter: 28,
    }
  yieldGrams: 84
  portions: { piece: 83 }
  art: croissant
  popularity: 14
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
