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
- id: beet-korean
  name: { en: Korean-style beetroot, ru: Свёкла по-корейски }
  aliases: { en: [], ru: [] }
  ingredients: { beetroot-raw: 500, sunflower-oil: 45, sugar: 15, vinegar: 25, garlic: 12, salt: 6 }
  yieldGrams: 603
  portions: { serving: 100 }
  art: salad
  popularity: 12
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
