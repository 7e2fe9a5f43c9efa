- id: khash
  name: { en: 'Khash, beef trotter soup', ru: Хаш }
  aliases: { en: [khash], ru: [] }
  ingredients: { beef-stock: 700, beef-tripe: 150, beef-brisket: 110, gelatin: 20, garlic: 12, salt: 6 }
  yieldGrams: 998
  portions: { bowl: 350 }
  art: stew
  popularity: 12
- id: bozbash
  name: { en: Lamb and chickpea soup with potatoes, ru: Бозбаш }
  aliases: { en: [bozbash], ru: [кюфта-бозбаш, нохат шурпа, суп пити] }
  ingredients:
    { lamb-raw: 250, chickpeas-cooked: 120, potato-raw: 200, onion: 70, tomato: 60, salt: 7, water: 520 }
  yieldGrams: 1018
  portions: { bowl: 350 }
  art: stew
  popularity: 12
- id: spas
  name: { en: Yogurt and wheat soup, ru: Суп спас }
  aliases: { en: [tanapur, dovga], ru: [танапур, довга, суп довга] }
  ingredients:
    {
      matsoni: 450,
      wheat-groats-dry: 50,
      egg-raw: 25,
      wheat-flour: 10,
      butter: 12,
      cilantro: 30,
      salt: 5,
      water: 480,
    }
  yieldGrams: 977
  portions: { bowl: 300 }
  art: stew
  popularity: 12
- id: chuchvara
  name: { en: 'Chuchvara, small dumplings in broth', ru: Чучвара }
  aliases: { en: [chuchvara, dushbara], ru: [дюшбара, дюшпара] }
  ingredients: { pelmeni-beef: 170, beef-stock: 170, onion-fried: 10 }
  yieldGrams: 350
  portions: { bowl: 350 }
  art: stew
  popularity: 14
- id: mastava
  name: { en: Rice and lamb soup with vegetables, ru: Мастава }
  aliases: { en: [mastava], ru: [] }
  ingredients:
    {
      lamb-raw: 140,
      white-rice-dry: 55,
      potato-raw: 139,
      carrot: 37,
      onion: 37,
      sunflower-oil: 11,
      salt: 6,
      tomato: 70,
      water: 620,
    }
  yieldGrams: 981
  portions: { bowl: 350 }
  art: stew
  popularity: 12
- id: mashkhurda
  name: { en: Mung bean and rice soup, ru: Машхурда }
  aliases: { en: [mashkhurda], ru: [] }
  ingredients:
    {
      beef-raw: 120,
      mung-beans-dry: 70,
      white-rice-dry: 35,
      potato-raw: 102,
      carrot: 27,
      onion: 27,
      sunflower-oil: 8,
      salt: 4.8,
      water: 750,
    }
  yieldGrams: 995
  portions: { bowl: 350 }
  art: stew
  popularity: 12
- id: kuksi
  name: { en: Cold noodle soup with beef, ru: Кукси }
  aliases: { en: [kuksi], ru: [] }
  ingredients:
    {
      egg-noodles-cooked: 170,
      beef-braised: 50,
      cucumber: 55,
      cabbage: 40,
      omelette: 25,
      sunflower-oil: 8,
      soy-sauce: 12,
      sugar: 4,
      water: 150,
    }
  yieldGrams: 514
  portions: { bowl: 500 }
  art: stew
  popularity: 14
- id: ashlyanfu
  name: { en: Cold noodles with starch jelly, ru: Ашлянфу }
  aliases: { en: [ashlyanfu], ru: [ашлямфу, ашлян-фу] }
  ingredients:
    {
      egg-noodles-cooked: 140,
      cornstarch: 18,
      omelette: 30,
      bell-pepper: 25,
      tomato: 30,
      sunflower-oil: 10,
      vinegar: 10,
      salt: 3,
      water: 200,
    }
  yieldGrams: 466
  portions: { bowl: 450 }
  art: stew
  popularity: 12
- id: sorpa
  name: { en: Lamb broth, ru: Сорпа }
  aliases: { en: [sorpa], ru: [бараний бульон] }
  ingredients: { beef-stock: 285, lamb-cooked: 15 }
  yieldGrams: 300
  portions: { bowl: 250, cup: 250 }
  art: stew
  popularity: 16
- id: kespe
  name: { en: 'Beef noodle soup, Kazakh style', ru: Кеспе }
  aliases: { en: [kespe], ru: [кесме, мампар] }
  ingredients: { beef-raw: 170, egg-noodles-dry: 70, onion: 50, carrot: 50, salt: 7, water: 760 }
  yieldGrams: 974
  portions: { bowl: 350 }
  art: stew
  popularity: 12
- id: chalop
  name: { en: Cold yogurt soup with radish, ru: Чалоп }
  aliases: { en: [chalop], ru: [] }
  ingredients: { matsoni: 350, water: 250, cucumber: 180, radish: 90, dill: 20, salt: 4 }
  yieldGrams: 894
  portions: { bowl: 300 }
  art: stew
  popularity: 10
- id: nauryz-kozhe
  name: { en: 'Nauryz kozhe, grain and yogurt soup', ru: Наурыз-коже }
  aliases: { en: [nauryz kozhe], ru: [] }
  ingredients:
    {
      beef-boiled: 70,
      pearl-barley-cooked: 130,
      millet-cooked: 70,
      white-rice-cooked: 60,
      matsoni: 300,
      beef-stock: 370,
      salt: 5,
    }
  yieldGrams: 1005
  portions: { bowl: 250 }
  art: stew
  popularity: 10
- id: buuz
  name: { en: 'Buuz, steamed meat dumplings', ru: Буузы }
  aliases: { en: [buuz], ru: [бууза, позы бурятские] }
  ingredients:
    {
      wheat-flour: 231,
      water: 158,
      egg-raw: 27,
      salt: 12,
      beef-ground-raw: 262,
      pork-ground-raw: 262,
      onion: 118,
    }
  yieldGrams: 1049
  portions: { piece: 80 }
  art: dumpling
  popularity: 20
- id: kurze
  name: { en: 'Kurze, Dagestani dumplings', ru: Курзе }
  aliases: { en: [kurze], ru: [] }
  ingredients:
    { wheat-flour: 297, water: 114, egg-raw: 35, salt: 12, beef-ground-raw: 400, onion: 140, tomato: 60 }
  yieldGrams: 1143
  portions: { serving: 220, piece: 28 }
  art: dumpling
  popularity: 12
- id: khinkal-dagestani
  name: { en: Boiled dough with lamb and garlic sauce, ru: Хинкал аварский }
  aliases: { en: [], ru: [хинкал дагестанский, жижиг-галнаш] }
  ingredients: { halushky: 170, lamb-cooked: 110, smetana-15: 30, garlic: 5 }
  yieldGrams: 315
  portions: { serving: 315 }
  art: dumpling
  popularity: 12
- id: khinkali-cheese
  name: { en: Khinkali with cheese, ru: Хинкали с сыром }
  aliases: { en: [], ru: [] }
  ingredients:
    { wheat-flour: 297, water: 114, egg-raw: 35, salt: 4.9, suluguni: 250, cheese-adyghe: 200, butter: 25 }
  yieldGrams: 1000
  portions: { piece: 75 }
  art: dumpling
  popularity: 16
- id: khanum
  name: { en: Steamed roll with potato and meat, ru: Ханум }
  aliases: { en: [khanum], ru: [орама, оромо, ленивые манты] }
  ingredients:
    {
      wheat-flour: 264,
      water: 101,
      egg-raw: 31,
      salt: 12,
      potato-raw: 350,
      beef-ground-raw: 250,
      onion: 170,
      sunflower-oil: 35,
    }
  yieldGrams: 1213
  portions: { serving: 250, slice: 120 }
  art: dumpling
  popularity: 16
- id: manti-potato
  name: { en: Manti with potato, ru: Манты с картошкой }
  aliases: { en: [], ru: [] }
  ingredients:
    { wheat-flour: 264, water: 101, egg-raw: 31, salt: 12, potato-raw: 480, onion: 170, butter: 55 }
  yieldGrams: 1113
  portions: { piece: 70 }
  art: dumpling
  popularity: 14
- id: kystybyi
  name: { en: Flatbread folded with mashed potato, ru: Кыстыбый }
  aliases: { en: [kystybyi], ru: [] }
  ingredients: { wheat-flour: 26, kefir-2-5: 15, butter: 9, salt: 0.4, mashed-potatoes: 65 }
  yieldGrams: 108
  portions: { piece: 110 }
  art: stuffedFlatbread
  popularity: 14
- id: elesh
  name: { en: Round pie with chicken and potato, ru: Элеш }
  aliases: { en: [elesh], ru: [вак-балиш, вак-бэлиш] }
  ingredients:
    {
      wheat-flour: 41,
      kefir-2-5: 23,
      butter: 13,
      salt: 0.7,
      chicken-skinless-raw: 40,
      potato-raw: 35,
      onion: 12,
    }
  yieldGrams: 140
  portions: { piece: 140 }
  art: pie
  popularity: 14
- id: gubadia
  name: { en: 'Layered pie with rice, egg and raisins', ru: Губадия }
  aliases: { en: [gubadia], ru: [] }
  ingredients:
    {
      wheat-flour: 220,
      milk-2-5: 114,
      egg-raw: 22,
      butter: 136,
      sugar: 66,
      dry-yeast: 3.1,
      salt: 3.1,
      white-rice-cooked: 330,
      egg-boiled: 150,
      raisins: 110,
      tvorog-9: 130,
    }
  yieldGrams: 1181
  portions: { slice: 130 }
  art: pie
  popularity: 10
- id: chudu
  name: { en: Thin Dagestani flatbread with filling, ru: Чуду дагестанское }
  aliases: { en: [chudu], ru: [чуду с зеленью, чуду с творогом, чуду с тыквой, чепалгаш, хингалш] }
  ingredients: { wheat-flour: 53, kefir-2-5: 30, butter: 18, salt: 0.9, tvorog-9: 55, green-onion: 20 }
  yieldGrams: 159
  portions: { piece: 160 }
  art: stuffedFlatbread
  popularity: 12
- id: chudu-meat
  name: { en: Thin flatbread with minced beef, ru: Чуду с мясом }
  aliases: { en: [], ru: [хычин с мясом] }
  ingredients: { wheat-flour: 53, kefir-2-5: 30, butter: 16, salt: 0.9, beef-ground-raw: 65, onion: 20 }
  yieldGrams: 159
  portions: { piece: 160 }
  art: stuffedFlatbread
  popularity: 12
- id: qutab-meat
  name: { en: Qutab with meat, ru: Кутаб с мясом }
  aliases: { en: [], ru: [кутаб с бараниной] }
  ingredients:
    { wheat-flour: 30, water: 11, egg-raw: 3.5, salt: 0.5, lamb-ground-raw: 35, onion: 12, butter: 4 }
  yieldGrams: 83
  portions: { piece: 80 }
  art: stuffedFlatbread
  popularity: 14
- id: qutab-cheese
  name: { en: Qutab with cheese, ru: Кутаб с сыром }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 30, water: 11, egg-raw: 3.5, salt: 0.5, suluguni: 35, butter: 4 }
  yieldGrams: 77
  portions: { piece: 78 }
  art: stuffedFlatbread
  popularity: 14
- id: kubdari
  name: { en: Svan flatbread with spiced meat, ru: Кубдари }
  aliases: { en: [kubdari], ru: [] }
  ingredients:
    {
      wheat-flour: 165,
      milk-2-5: 86,
      egg-raw: 17,
      butter: 35,
      sugar: 8,
      dry-yeast: 2.3,
      salt: 6,
      beef-raw: 170,
      pork-raw: 110,
      onion: 70,
    }
  yieldGrams: 576
  portions: { slice: 120 }
  art: stuffedFlatbread
  popularity: 12
- id: lobiani
  name: { en: Flatbread with bean filling, ru: Лобиани }
  aliases: { en: [lobiani], ru: [] }
  ingredients:
    {
      wheat-flour: 165,
      milk-2-5: 86,
      egg-raw: 17,
      butter: 60,
      sugar: 8,
      dry-yeast: 2.3,
      salt: 5,
      kidney-beans-cooked: 280,
    }
  yieldGrams: 573
  portions: { slice: 110 }
  art: stuffedFlatbread
  popularity: 14
- id: khachapuri-puff
  name: { en: Puff pastry khachapuri, ru: Хачапури слоёный }
  aliases: { en: [penovani], ru: [пеновани, хачапури пеновани] }
  ingredients: { puff-pastry-dough: 50, wheat-flour: 23, water: 9, egg-raw: 11, salt: 0.4, suluguni: 65 }
  yieldGrams: 146
  portions: { piece: 140 }
  art: stuffedFlatbread
  popularity: 20
- id: achma
  name: { en: Layered cheese pie, ru: Ачма }
  aliases: { en: [achma], ru: [сабурани] }
  ingredients:
    { wheat-flour: 264, water: 231, egg-raw: 31, salt: 4.4, suluguni: 500, butter: 150, matsoni: 100 }
  yieldGrams: 1178
  portions: { slice: 150, serving: 180 }
  art: stuffedFlatbread
  popularity: 14
- id: chvishtari
  name: { en: Cornbread with cheese, ru: Чвиштари }
  aliases: { en: [chvishtari], ru: [] }
  ingredients: { cornmeal: 200, suluguni: 170, milk-2-5: 150, egg-raw: 45, sunflower-oil: 30 }
  yieldGrams: 536
  portions: { piece: 90 }
  art: stuffedFlatbread
  popularity: 10
- id: elarji
  name: { en: Cornmeal with melted cheese, ru: Эларджи }
  aliases: { en: [elarji], ru: [] }
  ingredients: { corn-grits-dry: 170, water: 650, suluguni: 350 }
  yieldGrams: 1030
  portions: { serving: 250 }
  art: bowl
  popularity: 10
- id: zhingyalov-hats
  name: { en: Flatbread stuffed with herbs, ru: Женгялов хац }
  aliases: { en: [], ru: [жингялов хац] }
  ingredients:
    {
      wheat-flour: 59,
      water: 23,
      egg-raw: 7,
      salt: 1,
      spinach: 50,
      cilantro: 20,
      green-onion: 20,
      sunflower-oil: 10,
    }
  yieldGrams: 160
  portions: { piece: 160 }
  art: stuffedFlatbread
  popularity: 10
- id: samsa-cheese
  name: { en: Samsa with cheese, ru: Самса с сыром }
  aliases: { en: [], ru: [] }
  ingredients: { puff-pastry-dough: 35, wheat-flour: 20, water: 8, egg-raw: 2.3, salt: 0.3, suluguni: 55 }
  yieldGrams: 109
  portions: { piece: 110 }
  art: stuffedFlatbread
  popularity: 18
- id: samsa-pumpkin
  name: { en: Samsa with pumpkin, ru: Самса с тыквой }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 36, water: 14, egg-raw: 4.2, salt: 0.6, butter: 12, pumpkin: 55, onion: 15 }
  yieldGrams: 118
  portions: { piece: 120 }
  art: stuffedFlatbread
  popularity: 14
- id: samsa-potato
  name: { en: Samsa with potato, ru: Самса с картошкой }
  aliases: { en: [], ru: [] }
  ingredients: { wheat-flour: 36, water: 14, egg-raw: 4.2, salt: 0.6, butter: 12, potato-raw: 55, onion: 15 }
  yieldGrams: 119
  portions: { piece: 120 }
  art: stuffedFlatbread
  popularity: 14
- id: tandoor-flatbread
  name: { en: Uzbek tandoor bread, ru: Лепёшка узбекская }
  aliases:
    {
      en: [obi non],
      ru: [тандырная лепёшка, лепёшка из тандыра, оби нон, токаш, чурек, самаркандская лепёшка],
    }
  ingredients: { wheat-flour: 240, water: 153, dry-yeast: 2.4, salt: 4.3, sunflower-oil: 5 }
  yieldGrams: 340
  portions: { slice: 60, piece: 330 }
  art: flatbread
  popularity: 30
- id: patyr
  name: { en: Rich tandoor flatbread, ru: Патыр }
  aliases: { en: [patyr, katlama], ru: [патир, фатир, катлама, каттама] }
  ingredients: { wheat-flour: 500, milk-2-5: 270, butter: 110, dry-yeast: 5, salt: 9 }
  yieldGrams: 778
  portions: { slice: 60, piece: 350 }
  art: flatbread
  popularity: 14
- id: shoti
  name: { en: Georgian tandoor bread, ru: Шотис пури }
  aliases:
    { en: [shotis puri, matnakash], ru: [хлеб шоти, тонис пури, грузинский лаваш, матнакаш, толстый лаваш] }
  ingredients: { wheat-flour: 240, water: 153, dry-yeast: 2.4, salt: 4.3 }
  yieldGrams: 336
  portions: { slice: 50, piece: 300 }
  art: flatbread
  popularity: 20
- id: naryn
  name: { en: Thin noodles with horse meat, ru: Нарын }
  aliases: { en: [naryn], ru: [норин] }
  ingredients: { egg-noodles-cooked: 180, horse-meat: 90, onion-fried: 20, sunflower-oil: 6 }
  yieldGrams: 296
  portions: { serving: 300 }
  art: noodles
  popularity: 14
- id: lagman-fried
  name: { en: Fried lagman, ru: Лагман жареный }
  aliases: { en: [], ru: [цомян, босо лагман, гуйру лагман, ковурма лагман] }
  ingredients:
    {
      egg-noodles-cooked: 220,
      beef-raw: 100,
      bell-pepper: 50,
      onion: 35,
      tomato: 50,
      sunflower-oil: 20,
      soy-sauce: 10,
    }
  yieldGrams: 398
  portions: { serving: 400 }
  art: noodles
  popularity: 18
- id: ganfan
  name: { en: Rice with beef and vegetable gravy, ru: Ганфан }
  aliases: { en: [ganfan], ru: [] }
  ingredients:
    {
      white-rice-cooked: 200,
      beef-raw: 90,
      bell-pepper: 45,
      onion: 30,
      tomato: 45,
      daikon: 25,
      sunflower-oil: 15,
      water: 50,
    }
  yieldGrams: 440
  portions: { serving: 400 }
  art: rice
  popularity: 10
- id: shavlya
  name: { en: Soft rice with meat and tomato, ru: Шавля }
  aliases: { en: [shavlya], ru: [] }
  ingredients:
    {
      white-rice-dry: 300,
      beef-raw: 300,
      carrot: 250,
      onion: 130,
      tomato: 150,
      sunflower-oil: 80,
      water: 850,
      salt: 12,
    }
  yieldGrams: 1699
  portions: { serving: 300 }
  art: rice
  popularity: 10
- id: mashkichiri
  name: { en: Mung bean and rice porridge with meat, ru: Машкичири }
  aliases: { en: [mashkichiri], ru: [] }
  ingredients:
    {
      mung-beans-dry: 200,
      white-rice-dry: 140,
      beef-raw: 250,
      onion: 110,
      carrot: 110,
      sunflower-oil: 70,
      water: 1100,
      salt: 11,
    }
  yieldGrams: 1653
  portions: { serving: 300 }
  art: stew
  popularity: 10
- id: harissa-armenian
  name: { en: Wheat and chicken porridge, ru: Ариса армянская }
  aliases: { en: [], ru: [армянская хариса] }
  ingredients: { wheat-groats-dry: 250, chicken-skinless-raw: 450, butter: 60, water: 1300, salt: 10 }
  yieldGrams: 1573
  portions: { serving: 300 }
  art: bowl
  popularity: 10
- id: qurutob
  name: { en: Flatbread with yogurt sauce and vegetables, ru: Курутоб }
  aliases: { en: [qurutob], ru: [] }
  ingredients: { patyr: 130, labneh: 90, water: 60, tomato: 70, cucumber: 40, onion: 30, sunflower-oil: 14 }
  yieldGrams: 434
  portions: { serving: 430 }
  art: stew
  popularity: 10
- id: plov-fruit
  name: { en: Plov with dried fruit, ru: Плов с сухофруктами }
  aliases: { en: [], ru: [сладкий плов, плов с изюмом, фруктовый плов] }
  ingredients: { white-rice-dry: 300, raisins: 70, dried-apricots: 80, carrot: 100, butter: 60, water: 600 }
  yieldGrams: 1016
  portions: { serving: 250 }
  art: rice
  popularity: 14
- id: plov-turkey
  name: { en: Plov with turkey, ru: Плов с индейкой }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      white-rice-dry: 350,
      turkey-thigh-raw: 450,
      carrot: 250,
      onion: 130,
      sunflower-oil: 60,
      water: 620,
      salt: 12,
    }
  yieldGrams: 1479
  portions: { serving: 250 }
  art: rice
  popularity: 24
- id: plov-mushroom
  name: { en: Plov with mushrooms, ru: Плов с грибами }
  aliases: { en: [], ru: [постный плов] }
  ingredients:
    { white-rice-dry: 350, mushrooms: 350, carrot: 220, onion: 130, sunflower-oil: 60, water: 600, salt: 10 }
  yieldGrams: 1324
  portions: { serving: 250 }
  art: rice
  popularity: 14
- id: shah-plov
  name: { en: Plov baked in a lavash crust, ru: Шах-плов }
  aliases: { en: [shah plov], ru: [] }
  ingredients:
    { white-rice-cooked: 700, lamb-cooked: 280, lavash: 170, ghee: 120, dried-apricots: 70, raisins: 50 }
  yieldGrams: 1307
  portions: { serving: 300 }
  art: rice
  popularity: 10
- id: khashlama
  name: { en: Lamb stewed with vegetables in broth, ru: Хашлама }
  aliases: { en: [khashlama], ru: [сырне из баранины, буглама] }
  ingredients:
    { lamb-raw: 600, potato-raw: 350, tomato: 250, bell-pepper: 170, onion: 170, water: 180, salt: 11 }
  yieldGrams: 1385
  portions: { bowl: 350 }
  art: stew
  popularity: 14
- id: chakapuli
  name: { en: Lamb stewed with tarragon and sour plums, ru: Чакапули }
  aliases: { en: [chakapuli], ru: [] }
  ingredients:
    { lamb-raw: 600, green-onion: 110, cilantro: 70, plum: 110, wine-white: 140, water: 230, salt: 8 }
  yieldGrams: 913
  portions: { bowl: 300 }
  art: stew
  popularity: 10
- id: kuchmachi
  name: { en: Chicken offal with walnuts, ru: Кучмачи }
  aliases: { en: [kuchmachi], ru: [джиз-быз] }
  ingredients:
    {
      chicken-heart: 150,
      chicken-gizzard: 130,
      chicken-liver-fried: 150,
      onion-fried: 70,
      walnuts: 35,
      pomegranate: 30,
      sunflower-oil: 15,
    }
  yieldGrams: 580
  portions: { serving: 200 }
  art: stew
  popularity: 10
- id: sadj
  name: { en: Meat and vegetables fried on a saj, ru: Садж }
  aliases: { en: [], ru: [садж из баранины, садж с курицей] }
  ingredients:
    {
      lamb-raw: 400,
      potato-raw: 220,
      eggplant: 200,
      bell-pepper: 130,
      tomato: 130,
      onion: 80,
      ghee: 50,
      salt: 9,
    }
  yieldGrams: 829
  portions: { serving: 350 }
  art: panDish
  popularity: 10
- id: kyufta
  name: { en: Boiled beef meatball, ru: Кюфта }
  aliases: { en: [], ru: [ишли кюфта] }
  ingredients:
    { beef-ground-10-raw: 500, onion: 70, egg-raw: 45, wheat-flour: 22, water: 90, butter: 35, salt: 7 }
  yieldGrams: 654
  portions: { serving: 180, piece: 120 }
  art: meatOnBone
  popularity: 10
- id: hasip
  name: { en: Lamb and rice sausage, ru: Хасип }
  aliases: { en: [hasip], ru: [] }
  ingredients:
    { lamb-ground-raw: 300, beef-liver-braised: 110, white-rice-dry: 110, onion: 130, water: 260, salt: 8 }
  yieldGrams: 826
  portions: { serving: 150 }
  art: hotDog
  popularity: 10
- id: kazy
  name: { en: Horse meat sausage, ru: Казы }
  aliases: { en: [kazy], ru: [казы конская, шужук, чучук] }
  ingredients: { horse-meat-raw: 700, lard: 200, salt: 14, garlic: 8 }
  yieldGrams: 701
  portions: { serving: 60, slice: 20 }
  art: bacon
  popularity: 20
- id: pelamushi
  name: { en: Grape and cornmeal pudding, ru: Пеламуши }
  aliases: { en: [pelamushi], ru: [] }
  ingredients: { grape-juice: 1000, cornmeal: 80, wheat-flour: 50, sugar: 40 }
  yieldGrams: 936
  portions: { serving: 150 }
  art: custard
  popularity: 10
- id: gata
  name: { en: 'Gata, Armenian sweet pastry', ru: Гата }
  aliases: { en: [gata], ru: [кята, назук] }
  ingredients: { wheat-flour: 480, butter: 260, sugar: 190, matsoni: 170, egg-raw: 50 }
  yieldGrams: 1035
  portions: { piece: 60 }
  art: cookie
  popularity: 14
- id: shekerbura
  name: { en: Pastry filled with ground nuts, ru: Шекербура }
  aliases: { en: [shekerbura], ru: [] }
  ingredients: { wheat-flour: 300, butter: 115, smetana-15: 90, egg-raw: 30, hazelnuts: 190, sugar: 190 }
  yieldGrams: 851
  portions: { piece: 50 }
  art: cookie
  popularity: 10
- id: zhent
  name: { en: Millet sweet with butter and sugar, ru: Жент }
  aliases: { en: [zhent], ru: [] }
  ingredients: { millet-dry: 250, ghee: 110, sugar: 90, honey: 35, raisins: 40 }
  yieldGrams: 525
  portions: { serving: 40, piece: 25 }
  art: candy
  popularity: 10
- id: sumalak
  name: { en: Sprouted wheat pudding, ru: Сумаляк }
  aliases: { en: [sumalak], ru: [сумалак, сумолок] }
  ingredients: { wheat-sprouts: 300, wheat-flour: 450, sunflower-oil: 130, water: 2200 }
  yieldGrams: 1694
  portions: { serving: 100, spoon: 25 }
  art: custard
  popularity: 10
- id: shubat
  name: { en: 'Shubat, fermented camel milk', ru: Шубат }
  aliases: { en: [shubat], ru: [верблюжье молоко] }
  ingredients: { milk-whole: 96, cream-30: 4 }
  yieldGrams: 100
  portions: { glass: 250, cup: 200, bottle: 500 }
  liquid: true
  art: milk
  popularity: 14
- id: maksym
  name: { en: Fermented barley drink, ru: Напиток максым }
  aliases: { en: [maksym], ru: [жарма, шоро] }
  ingredients: { barley-groats-dry: 55, wheat-flour: 15, sunflower-oil: 5, ayran: 60, salt: 5, water: 900 }
  yieldGrams: 1040
  portions: { glass: 250, cup: 200, bottle: 500 }
  liquid: true
  art: milk
  popularity: 10
- id: tea-salted-milk
  name: { en: Salted milk tea with butter, ru: Чай калмыцкий }
  aliases: { en: [], ru: [джомба, атканчай, ширчай] }
  ingredients: { tea-green: 130, milk-whole: 115, butter: 5, salt: 1 }
  yieldGrams: 251
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 10
