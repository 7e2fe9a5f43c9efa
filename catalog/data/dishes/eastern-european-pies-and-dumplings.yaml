- id: cepelinai
  name: { en: Potato dumplings with meat, ru: Цеппелины }
  aliases: { en: [cepelinai], ru: [] }
  ingredients:
    { potato-raw: 800, potato-starch: 30, beef-ground-raw: 121, pork-ground-raw: 121, onion: 54, salt: 12 }
  yieldGrams: 967
  portions: { piece: 160 }
  art: dumpling
  popularity: 10
- id: halushky
  name: { en: Boiled flour dumplings with butter, ru: Галушки }
  aliases: { en: [halushky], ru: [клёцки] }
  ingredients: { wheat-flour: 300, kefir-2-5: 170, egg-raw: 50, butter: 30, salt: 5 }
  yieldGrams: 694
  portions: { serving: 200, piece: 20 }
  art: dumpling
  popularity: 14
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
- id: cream-horn
  name: { en: Puff pastry horn with meringue cream, ru: Трубочка с кремом }
  aliases: { en: [], ru: [слоёная трубочка, трубочка с белковым кремом] }
  ingredients: { puff-pastry-dough: 32, egg-white-raw: 9, sugar: 18 }
  yieldGrams: 54
  portions: { piece: 55 }
  art: croissant
  popularity: 16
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
- id: sandwich-sausage
  name: { en: Sandwich with sausage and cheese, ru: Сэндвич с колбасой }
  aliases: { en: [], ru: [] }
  ingredients: { white-bread: 60, servelat: 30, cheese-russian: 18, tomato: 20, lettuce: 8, mayonnaise: 10 }
  yieldGrams: 146
  portions: { piece: 146 }
  art: sandwich
  popularity: 20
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
