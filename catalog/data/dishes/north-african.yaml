- id: moroccan-bread
  name: { en: Moroccan bread, ru: Хлеб марокканский }
  aliases: { en: [khobz dar, khobz eddar], ru: [] }
  ingredients: { wheat-flour: 350, semolina-dry: 150, olive-oil: 15, dry-yeast: 7, salt: 9, water: 320 }
  yieldGrams: 750
  portions: { serving: 80, piece: 250 }
  art: bread
  popularity: 6

- id: baladi-bread
  name: { en: Baladi bread, ru: Лепёшка египетская балади }
  aliases: { en: [aish baladi, eish baladi, egyptian bread], ru: [] }
  ingredients: { wheat-flour: 300, whole-wheat-flour: 200, wheat-bran: 15, dry-yeast: 5, salt: 6, water: 380 }
  yieldGrams: 730
  portions: { piece: 90 }
  art: flatbread
  popularity: 7

- id: msemen
  name: { en: Msemen, ru: 'Мсемен, слоёная лепёшка' }
  aliases: { en: [msemmen, rghaif, meloui], ru: [мсемен] }
  ingredients:
    { wheat-flour: 350, semolina-dry: 150, sunflower-oil: 70, butter: 40, sugar: 8, salt: 8, water: 300 }
  yieldGrams: 790
  portions: { piece: 80 }
  art: flatbread
  popularity: 6

- id: harcha
  name: { en: Harcha, ru: 'Харша, манная лепёшка' }
  aliases: { en: [harsha], ru: [харша] }
  ingredients: { semolina-dry: 350, butter: 100, milk-whole: 150, sugar: 20, baking-powder: 8, salt: 4 }
  yieldGrams: 570
  portions: { piece: 70 }
  art: flatbread
  popularity: 3

- id: baghrir
  name: { en: Baghrir, ru: 'Багрир, манные блины' }
  aliases: { en: [beghrir, semolina pancakes], ru: [багрир] }
  ingredients:
    { semolina-dry: 250, wheat-flour: 50, sugar: 8, dry-yeast: 7, baking-powder: 8, salt: 3, water: 550 }
  yieldGrams: 700
  portions: { piece: 45 }
  art: pancakes
  popularity: 3

- id: mtabga
  name: { en: Mtabga, ru: 'Мтабга, лепёшка с луком и томатами' }
  aliases: { en: [mtabga bread, mtabka, mhadjeb, mahjouba], ru: [мтабга, махджуба] }
  ingredients:
    {
      semolina-dry: 500,
      onion: 300,
      tomato: 200,
      tomato-paste: 40,
      green-bell-pepper: 80,
      olive-oil: 80,
      salt: 12,
      water: 300,
    }
  yieldGrams: 1170
  portions: { piece: 170 }
  art: stuffedFlatbread
  popularity: 3

- id: feteer
  name: { en: Feteer meshaltet, ru: 'Фытыр, египетская слоёная лепёшка' }
  aliases: { en: [feteer, fiteer], ru: [фытыр] }
  ingredients: { wheat-flour: 500, ghee: 180, sugar: 10, salt: 7, water: 310 }
  yieldGrams: 870
  portions: { serving: 120 }
  art: flatbread
  popularity: 3

- id: bsissa
  name: { en: 'Bsissa, dry', ru: Бсисса сухая }
  aliases: { en: [bsissa powder, bssissa powder, bsissa flour], ru: [] }
  ingredients:
    { whole-wheat-flour: 400, barley-flour: 400, chickpea-flour: 200, fennel-seeds: 15, ground-coriander: 15 }
  yieldGrams: 960
  portions: { spoon: 12 }
  art: grain
  popularity: 2

- id: bsissa-water
  name: { en: Bsissa with water, ru: Бсисса на воде }
  aliases: { en: [bsissa, bssissa, barley bsissa, bsissa drink], ru: [бсисса] }
  ingredients: { barley-flour: 45, chickpea-flour: 10, sugar: 15, water: 200 }
  yieldGrams: 265
  portions: { glass: 250 }
  art: bowl
  popularity: 3

- id: bsissa-oil
  name: { en: Bsissa with olive oil, ru: Бсисса с оливковым маслом }
  aliases: { en: [bsissa with oil, bssissa with oil, zamita, zummita], ru: [] }
  ingredients: { whole-wheat-flour: 80, chickpea-flour: 20, olive-oil: 45, sugar: 25 }
  yieldGrams: 162
  portions: { serving: 60, spoon: 20 }
  art: bowl
  popularity: 3

- id: assida
  name: { en: Assida, ru: 'Асида, густая мучная каша' }
  aliases: { en: [asida, aseeda, white assida], ru: [асида] }
  ingredients: { wheat-flour: 125, semolina-dry: 125, olive-oil: 35, salt: 4, water: 800 }
  yieldGrams: 930
  portions: { serving: 250 }
  art: bowl
  popularity: 3

- id: droo
  name: { en: Droo, ru: 'Дро, сладкая каша из сорго' }
  aliases: { en: [sohlob], ru: [дро] }
  ingredients: { sorghum-flour: 80, milk-2: 500, sugar: 60, water: 300 }
  yieldGrams: 850
  portions: { bowl: 250 }
  art: bowl
  popularity: 3

- id: couscous-fish
  name: { en: Couscous with fish, ru: Кускус с рыбой }
  aliases: { en: [fish couscous, couscous with octopus, couscous with seafood], ru: [] }
  ingredients:
    {
      couscous-dry: 500,
      sea-bass-raw: 450,
      potato-raw: 200,
      pumpkin: 200,
      onion: 150,
      chickpeas-cooked: 100,
      tomato-paste: 70,
      olive-oil: 90,
      salt: 14,
      water: 900,
    }
  yieldGrams: 2350
  portions: { serving: 350 }
  art: bowl
  popularity: 4

- id: couscous-osban
  name: { en: Couscous with osban, ru: Кускус с колбасой осбан }
  aliases: { en: [couscous with osbane], ru: [] }
  ingredients:
    {
      couscous-dry: 500,
      lamb-raw: 150,
      lamb-liver: 120,
      beef-tripe: 200,
      swiss-chard: 200,
      white-rice-dry: 40,
      onion: 150,
      chickpeas-cooked: 120,
      tomato-paste: 70,
      olive-oil: 90,
      salt: 14,
      water: 950,
    }
  yieldGrams: 2300
  portions: { serving: 350 }
  art: bowl
  popularity: 2

- id: masfouf
  name: { en: Masfouf, ru: 'Масфуф, сладкий кускус' }
  aliases: { en: [mesfouf, sweet couscous, seffa, couscous with sugar], ru: [масфуф, сладкий кускус] }
  ingredients: { couscous-dry: 500, butter: 60, sugar: 80, raisins: 60, water: 500 }
  yieldGrams: 1180
  portions: { serving: 200 }
  art: bowl
  popularity: 3

- id: masfouf-milk
  name: { en: Masfouf with milk, ru: Масфуф с молоком }
  aliases: { en: [mesfouf with milk, couscous with milk], ru: [кускус с молоком] }
  ingredients: { couscous-dry: 500, butter: 40, sugar: 80, milk-2: 600, water: 500 }
  yieldGrams: 1700
  portions: { bowl: 300 }
  art: bowl
  popularity: 2

- id: makrouna
  name: { en: Tunisian pasta in tomato sauce, ru: Макароны по-тунисски }
  aliases: { en: [makrouna, makrouna bel salsa, tunisian pasta, tunisian macaroni], ru: [] }
  ingredients:
    {
      pasta-dry: 500,
      tomato-paste: 100,
      onion: 100,
      chickpeas-cooked: 80,
      harissa: 15,
      sunflower-oil: 80,
      salt: 12,
      water: 950,
    }
  yieldGrams: 1650
  portions: { serving: 320 }
  art: pasta
  popularity: 4

- id: pasta-lamb
  name: { en: Pasta with lamb, ru: Макароны с бараниной }
  aliases: { en: [macaroni with lamb, makrouna with lamb], ru: [] }
  ingredients:
    { pasta-dry: 500, lamb-raw: 350, tomato-paste: 100, onion: 100, olive-oil: 60, salt: 12, water: 1000 }
  yieldGrams: 1850
  portions: { serving: 320 }
  art: pasta
  popularity: 5

- id: pasta-tuna
  name: { en: Pasta with tuna, ru: Макароны с тунцом }
  aliases: { en: [macaroni with tuna, spaghetti with tuna], ru: [] }
  ingredients: { pasta-cooked: 900, tuna-canned-oil: 200, passata: 300, onion: 80, olive-oil: 35, salt: 6 }
  yieldGrams: 1400
  portions: { serving: 300 }
  art: pasta
  popularity: 15

- id: nwasser
  name: { en: Nwasser with meat, ru: 'Нуассер, паровая паста с мясом' }
  aliases: { en: [nwasser, nouacer, nouasser, nouacer pasta, trida], ru: [нуассер] }
  ingredients:
    {
      pasta-dry: 500,
      lamb-raw: 400,
      potato-raw: 200,
      onion: 150,
      chickpeas-cooked: 120,
      tomato-paste: 80,
      olive-oil: 80,
      salt: 13,
      water: 850,
    }
  yieldGrams: 2000
  portions: { serving: 320 }
  art: pasta
  popularity: 2

- id: rechta
  name: { en: Rechta with chicken, ru: 'Решта, алжирская лапша с курицей' }
  aliases: { en: [rechta], ru: [решта] }
  ingredients:
    {
      pasta-dry: 400,
      chicken-raw: 500,
      turnip: 300,
      onion: 150,
      chickpeas-cooked: 150,
      sunflower-oil: 40,
      smen: 25,
      salt: 12,
      water: 950,
    }
  yieldGrams: 2100
  portions: { serving: 350 }
  art: noodles
  popularity: 2

- id: chakhchoukha
  name: { en: Chakhchoukha, ru: 'Шахшуха, лепёшка с мясным соусом' }
  aliases: { en: [chekhchoukha, rfissa], ru: [шахшуха, рфисса] }
  ingredients:
    {
      semolina-dry: 500,
      lamb-raw: 400,
      onion: 200,
      chickpeas-cooked: 150,
      tomato-paste: 60,
      sunflower-oil: 60,
      smen: 30,
      salt: 13,
      water: 1100,
    }
  yieldGrams: 2050
  portions: { serving: 350 }
  art: bowl
  popularity: 2

- id: macarona-bechamel
  name: { en: Macarona bechamel, ru: Макароны с фаршем под бешамелем }
  aliases: { en: [macaroni bechamel, pasta with bechamel], ru: [] }
  ingredients:
    {
      pasta-cooked: 950,
      beef-ground-raw: 400,
      onion: 120,
      tomato-paste: 40,
      milk-whole: 900,
      butter: 80,
      wheat-flour: 80,
      egg-raw: 50,
      salt: 12,
    }
  yieldGrams: 2250
  portions: { serving: 280 }
  art: pasta
  popularity: 4

- id: koshari
  name: { en: Koshari, ru: Кошари }
  aliases: { en: [koshary, kushari, koshery], ru: [кушари] }
  ingredients:
    {
      white-rice-cooked: 400,
      pasta-cooked: 350,
      lentils-cooked: 300,
      chickpeas-cooked: 100,
      onion: 250,
      passata: 350,
      sunflower-oil: 65,
      salt: 12,
    }
  yieldGrams: 1550
  portions: { serving: 400 }
  art: rice
  popularity: 6

- id: rice-djerbian
  name: { en: Djerbian rice, ru: Рис по-джербински }
  aliases: { en: [rouz jerbi, riz djerbien, djerbian rice with chicken, djerbian rice with lamb], ru: [] }
  ingredients:
    {
      white-rice-dry: 500,
      chicken-thigh-raw: 350,
      spinach: 250,
      parsley: 80,
      carrot: 150,
      onion: 150,
      green-peas-raw: 100,
      chickpeas-cooked: 100,
      tomato-paste: 80,
      olive-oil: 100,
      salt: 13,
      water: 500,
    }
  yieldGrams: 2100
  portions: { serving: 320 }
  art: rice
  popularity: 3

- id: rice-tuna
  name: { en: Rice with tuna, ru: Рис с тунцом }
  aliases: { en: [tuna rice], ru: [] }
  ingredients:
    { white-rice-cooked: 900, tuna-canned-oil: 200, tomato: 200, onion: 80, olive-oil: 35, salt: 6 }
  yieldGrams: 1350
  portions: { serving: 280 }
  art: rice
  popularity: 10

- id: rice-fish
  name: { en: Rice with fish, ru: Рис с рыбой }
  aliases: { en: [fish rice], ru: [] }
  ingredients:
    { white-rice-dry: 400, hake-raw: 450, tomato-paste: 50, onion: 120, olive-oil: 55, salt: 10, water: 850 }
  yieldGrams: 1700
  portions: { serving: 300 }
  art: rice
  popularity: 8

- id: potato-stew-lamb
  name: { en: Potato stew with lamb, ru: 'Картофель, тушённый с бараниной' }
  aliases: { en: [lamb and potato stew, marqa batata, market batata], ru: [рагу из картофеля с бараниной] }
  ingredients:
    { potato-raw: 700, lamb-raw: 300, onion: 120, tomato-paste: 60, olive-oil: 50, salt: 9, water: 550 }
  yieldGrams: 1450
  portions: { serving: 300 }
  art: stew
  popularity: 7

- id: pea-stew
  name: { en: Green pea stew, ru: Рагу из зелёного горошка }
  aliases: { en: [jelbana, bisilla, bezelye], ru: [] }
  ingredients:
    {
      green-peas-raw: 500,
      carrot: 150,
      potato-raw: 150,
      onion: 120,
      tomato-paste: 60,
      olive-oil: 55,
      salt: 8,
      water: 500,
    }
  yieldGrams: 1250
  portions: { serving: 250 }
  art: stew
  popularity: 4

- id: pea-stew-meat
  name: { en: Green pea stew with meat, ru: Рагу из зелёного горошка с мясом }
  aliases: { en: [pea stew with meat, pea stew with lamb, pea stew with beef, marqa jelbana], ru: [] }
  ingredients:
    {
      green-peas-raw: 500,
      lamb-raw: 300,
      carrot: 100,
      potato-raw: 150,
      onion: 120,
      tomato-paste: 60,
      olive-oil: 50,
      salt: 9,
      water: 550,
    }
  yieldGrams: 1450
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: pea-stew-chicken
  name: { en: Green pea stew with chicken, ru: Рагу из зелёного горошка с курицей }
  aliases: { en: [pea stew with chicken], ru: [] }
  ingredients:
    {
      green-peas-raw: 500,
      chicken-thigh-raw: 350,
      carrot: 100,
      potato-raw: 150,
      onion: 120,
      tomato-paste: 60,
      olive-oil: 55,
      salt: 9,
      water: 500,
    }
  yieldGrams: 1480
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: bean-stew-meat
  name: { en: Bean stew with meat, ru: Рагу из фасоли с мясом }
  aliases:
    {
      en:
        [
          bean stew with beef,
          bean stew with lamb,
          white bean stew with beef,
          white bean stew with lamb,
          etli kuru fasulye,
          fasolia,
        ],
      ru: [фасоль с мясом],
    }
  ingredients:
    {
      white-beans-dry: 300,
      beef-raw: 300,
      onion: 120,
      tomato-paste: 70,
      olive-oil: 55,
      salt: 10,
      water: 1250,
    }
  yieldGrams: 1650
  portions: { serving: 300 }
  art: stew
  popularity: 8

- id: bean-stew-chicken
  name: { en: Bean stew with chicken, ru: Рагу из фасоли с курицей }
  aliases: { en: [white bean stew with chicken], ru: [фасоль с курицей] }
  ingredients:
    {
      white-beans-dry: 300,
      chicken-thigh-raw: 350,
      onion: 120,
      tomato-paste: 70,
      olive-oil: 55,
      salt: 10,
      water: 1250,
    }
  yieldGrams: 1700
  portions: { serving: 300 }
  art: stew
  popularity: 6

- id: chickpea-stew-meat
  name: { en: Chickpea stew with meat, ru: Рагу из нута с мясом }
  aliases: { en: [chickpea stew with lamb, chickpea stew with beef, etli nohut], ru: [нут с мясом] }
  ingredients:
    { chickpeas-dry: 300, lamb-raw: 300, onion: 120, tomato-paste: 60, olive-oil: 40, salt: 10, water: 1150 }
  yieldGrams: 1550
  portions: { serving: 300 }
  art: stew
  popularity: 5

- id: chickpea-stew-chicken
  name: { en: Chickpea stew with chicken, ru: Рагу из нута с курицей }
  aliases: { en: [], ru: [нут с курицей] }
  ingredients:
    {
      chickpeas-dry: 300,
      chicken-thigh-raw: 350,
      onion: 120,
      tomato-paste: 60,
      olive-oil: 45,
      salt: 10,
      water: 1150,
    }
  yieldGrams: 1600
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: lentil-stew-meat
  name: { en: Lentil stew with meat, ru: Рагу из чечевицы с мясом }
  aliases: { en: [lentil stew with beef, lentil stew with lamb], ru: [чечевица с мясом] }
  ingredients:
    {
      lentils-dry: 300,
      beef-raw: 300,
      onion: 120,
      carrot: 100,
      tomato-paste: 50,
      olive-oil: 50,
      salt: 10,
      water: 1200,
    }
  yieldGrams: 1700
  portions: { serving: 300 }
  art: stew
  popularity: 5

- id: lentil-stew-chicken
  name: { en: Lentil stew with chicken, ru: Рагу из чечевицы с курицей }
  aliases: { en: [], ru: [чечевица с курицей] }
  ingredients:
    {
      lentils-dry: 300,
      chicken-thigh-raw: 350,
      onion: 120,
      carrot: 100,
      tomato-paste: 50,
      olive-oil: 50,
      salt: 10,
      water: 1200,
    }
  yieldGrams: 1750
  portions: { serving: 300 }
  art: stew
  popularity: 5

- id: green-bean-stew-meat
  name: { en: Green bean stew with meat, ru: 'Стручковая фасоль, тушённая с мясом' }
  aliases: { en: [green bean stew with beef, green bean stew with lamb], ru: [] }
  ingredients:
    { green-beans-raw: 600, beef-raw: 300, onion: 120, tomato-paste: 60, olive-oil: 55, salt: 8, water: 450 }
  yieldGrams: 1250
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: green-bean-stew-chicken
  name: { en: Green bean stew with chicken, ru: 'Стручковая фасоль, тушённая с курицей' }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      green-beans-raw: 600,
      chicken-thigh-raw: 350,
      onion: 120,
      tomato-paste: 60,
      olive-oil: 55,
      salt: 8,
      water: 400,
    }
  yieldGrams: 1280
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: okra-stew-meat
  name: { en: Okra stew with meat, ru: 'Бамия, тушённая с мясом' }
  aliases: { en: [okra stew with lamb, okra stew with beef, bamia, bamya, gnawia], ru: [] }
  ingredients:
    {
      okra: 500,
      lamb-raw: 350,
      onion: 120,
      tomato: 200,
      tomato-paste: 50,
      olive-oil: 40,
      salt: 8,
      water: 400,
    }
  yieldGrams: 1300
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: eggplant-stew
  name: { en: Eggplant stew, ru: Баклажаны тушёные }
  aliases: { en: [stewed eggplant], ru: [рагу из баклажанов] }
  ingredients:
    { eggplant: 700, onion: 150, tomato: 250, tomato-paste: 40, olive-oil: 70, salt: 8, water: 200 }
  yieldGrams: 1100
  portions: { serving: 250 }
  art: eggplant
  popularity: 6

- id: eggplant-stew-meat
  name: { en: Eggplant stew with meat, ru: 'Баклажаны, тушённые с мясом' }
  aliases: { en: [eggplant stew with beef, eggplant stew with lamb], ru: [] }
  ingredients:
    { eggplant: 700, beef-raw: 300, onion: 150, tomato-paste: 60, olive-oil: 70, salt: 9, water: 400 }
  yieldGrams: 1280
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: eggplant-stew-chicken
  name: { en: Eggplant stew with chicken, ru: 'Баклажаны, тушённые с курицей' }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      eggplant: 700,
      chicken-thigh-raw: 350,
      onion: 150,
      tomato-paste: 60,
      olive-oil: 70,
      salt: 9,
      water: 350,
    }
  yieldGrams: 1300
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: chard-stew-meat
  name: { en: Chard stew with meat, ru: 'Мангольд, тушённый с мясом' }
  aliases:
    {
      en:
        [
          chard stew with lamb,
          chard stew with beef,
          spinach stew with lamb,
          spinach stew with beef,
          spinach stew with meat,
          marqa khodra,
        ],
      ru: [],
    }
  ingredients:
    {
      swiss-chard: 700,
      lamb-raw: 300,
      chickpeas-cooked: 150,
      onion: 120,
      tomato-paste: 60,
      olive-oil: 55,
      salt: 7,
      water: 400,
    }
  yieldGrams: 1300
  portions: { serving: 300 }
  art: stew
  popularity: 3

- id: vegetable-stew-meat
  name: { en: Vegetable stew with meat, ru: Рагу овощное с мясом }
  aliases:
    { en: [vegetable stew with beef, vegetable stew with lamb, marqa, turlu], ru: [овощное рагу с говядиной] }
  ingredients:
    {
      potato-raw: 300,
      carrot: 200,
      zucchini: 250,
      beef-raw: 300,
      onion: 120,
      tomato-paste: 60,
      olive-oil: 50,
      salt: 9,
      water: 450,
    }
  yieldGrams: 1400
  portions: { serving: 300 }
  art: stew
  popularity: 10

- id: mloukhia
  name: { en: Tunisian mloukhia, ru: Млухия по-тунисски }
  aliases: { en: [mloukhia, mloukhiya, jew's mallow stew, jute mallow stew], ru: [млухия] }
  ingredients:
    {
      mloukhia-powder: 100,
      beef-raw: 500,
      olive-oil: 220,
      tomato-paste: 20,
      garlic: 20,
      salt: 12,
      water: 2000,
    }
  yieldGrams: 1500
  portions: { serving: 220 }
  art: stew
  popularity: 3

- id: molokhia-soup
  name: { en: Molokhia soup, ru: Суп молохея }
  aliases: { en: [egyptian molokhia, molokhia with chicken, mulukhiyah, molokheya], ru: [молохея] }
  ingredients: { jute-leaves: 400, chicken-stock: 650, ghee: 25, garlic: 20, salt: 4 }
  yieldGrams: 1020
  portions: { bowl: 250 }
  art: stew
  popularity: 4

- id: kamounia
  name: { en: Kamounia, ru: 'Камуния, рагу из мяса и печени с зирой' }
  aliases: { en: [kammounia, cumin stew, liver stew with cumin], ru: [камуния] }
  ingredients:
    {
      lamb-raw: 300,
      beef-liver-raw: 300,
      tomato-paste: 70,
      garlic: 20,
      cumin: 10,
      olive-oil: 55,
      salt: 8,
      water: 550,
    }
  yieldGrams: 950
  portions: { serving: 250 }
  art: stew
  popularity: 2

- id: mosli-lamb
  name: { en: Baked lamb with potatoes, ru: 'Баранина, запечённая с картофелем' }
  aliases: { en: [potato roast with lamb, roast potatoes with lamb, mosli, koucha], ru: [] }
  ingredients:
    { potato-raw: 800, lamb-raw: 500, onion: 150, tomato: 150, olive-oil: 50, salt: 10, water: 250 }
  yieldGrams: 1400
  portions: { serving: 300 }
  art: panDish
  popularity: 6

- id: tagine-vegetable
  name: { en: Vegetable tagine, ru: Тажин овощной }
  aliases: { en: [tagine with vegetables], ru: [] }
  ingredients:
    {
      potato-raw: 300,
      carrot: 250,
      zucchini: 250,
      tomato: 200,
      onion: 150,
      green-peas-raw: 100,
      olive-oil: 55,
      salt: 8,
      water: 150,
    }
  yieldGrams: 1180
  portions: { serving: 300 }
  art: stew
  popularity: 4

- id: tagine-kefta
  name: { en: Kefta tagine, ru: Тажин с фрикадельками }
  aliases: { en: [meatball tagine, tagine with kefta], ru: [] }
  ingredients: { beef-ground-raw: 500, tomato: 600, onion: 150, egg-raw: 150, olive-oil: 35, salt: 9 }
  yieldGrams: 1080
  portions: { serving: 280 }
  art: stew
  popularity: 3

- id: tagine-prunes
  name: { en: Tagine with lamb and prunes, ru: Тажин с бараниной и черносливом }
  aliases: { en: [tagine with prunes, lamb tagine with prunes, lham lahlou, mrouzia], ru: [] }
  ingredients:
    { lamb-raw: 700, prunes: 250, onion: 250, honey: 40, almonds: 40, olive-oil: 30, salt: 7, water: 450 }
  yieldGrams: 1280
  portions: { serving: 250 }
  art: stew
  popularity: 3

- id: tajine-tunisian
  name: { en: Tunisian tajine, ru: Тажин тунисский с яйцом }
  aliases: { en: [tunisian tagine, tajine malsouka], ru: [] }
  ingredients:
    {
      egg-raw: 400,
      chicken-breast-raw: 250,
      potato-raw: 300,
      gouda: 100,
      onion: 80,
      parsley: 40,
      sunflower-oil: 55,
      salt: 6,
    }
  yieldGrams: 960
  portions: { piece: 120 }
  art: friedEgg
  popularity: 3

- id: kafteji
  name: { en: Kafteji, ru: 'Кафтеджи, жареные овощи с яйцом' }
  aliases: { en: [keftaji, kaftaji], ru: [кафтеджи] }
  ingredients:
    {
      potato-raw: 400,
      green-bell-pepper: 300,
      tomato: 300,
      pumpkin: 250,
      egg-raw: 200,
      sunflower-oil: 110,
      salt: 8,
    }
  yieldGrams: 1050
  portions: { serving: 250 }
  art: panDish
  popularity: 3

- id: ojja
  name: { en: Ojja, ru: 'Оджа, яйца в остром томатном соусе' }
  aliases: { en: [ejja], ru: [оджа] }
  ingredients:
    {
      egg-raw: 250,
      tomato: 300,
      tomato-paste: 40,
      green-bell-pepper: 100,
      harissa: 15,
      olive-oil: 50,
      salt: 5,
      water: 150,
    }
  yieldGrams: 720
  portions: { serving: 240 }
  art: panDish
  popularity: 3

- id: ojja-merguez
  name: { en: Ojja with merguez, ru: Оджа с колбасками мергез }
  aliases: { en: [ojja merguez, shakshuka with merguez], ru: [] }
  ingredients:
    {
      egg-raw: 200,
      merguez: 200,
      tomato: 300,
      tomato-paste: 40,
      green-bell-pepper: 100,
      harissa: 15,
      olive-oil: 35,
      salt: 3,
      water: 150,
    }
  yieldGrams: 860
  portions: { serving: 280 }
  art: panDish
  popularity: 3

- id: chakchouka
  name: { en: Tunisian chakchouka, ru: 'Чакчука, тушёные перцы с томатами' }
  aliases: { en: [chakchouka, tchektchouka], ru: [чакчука] }
  ingredients:
    {
      tomato: 400,
      green-bell-pepper: 250,
      onion: 250,
      potato-raw: 200,
      egg-raw: 100,
      tomato-paste: 30,
      olive-oil: 65,
      salt: 7,
      water: 150,
    }
  yieldGrams: 1100
  portions: { serving: 250 }
  art: panDish
  popularity: 3

- id: tomato-sauce-oil
  name: { en: Tomato sauce with oil, ru: Соус томатный на масле }
  aliases: { en: [], ru: [] }
  ingredients: { tomato: 400, tomato-paste: 80, onion: 120, garlic: 10, olive-oil: 55, salt: 6, water: 300 }
  yieldGrams: 720
  portions: { serving: 100, spoon: 18 }
  art: tomato
  popularity: 5

- id: lablabi
  name: { en: Lablabi, ru: 'Лаблаби, нутовый суп с хлебом' }
  aliases: { en: [leblebi soup], ru: [лаблаби] }
  ingredients:
    {
      chickpeas-cooked: 160,
      baguette: 90,
      egg-poached: 50,
      olive-oil: 15,
      harissa: 12,
      cumin: 2,
      salt: 2,
      water: 230,
    }
  yieldGrams: 560
  portions: { bowl: 550 }
  art: bowl
  popularity: 3

- id: bissara
  name: { en: Bissara, ru: 'Биссара, суп-пюре из бобов' }
  aliases: { en: [bessara, besara, fava bean soup], ru: [биссара] }
  ingredients: { fava-beans-dry: 300, garlic: 15, olive-oil: 50, cumin: 4, salt: 8, water: 1400 }
  yieldGrams: 1400
  portions: { bowl: 300 }
  art: bowl
  popularity: 3

- id: barley-soup
  name: { en: Barley soup, ru: Суп ячменный }
  aliases: { en: [chorba chaair, tchicha, dchicha, belboula], ru: [суп с перловкой] }
  ingredients:
    { barley-groats-dry: 130, onion: 100, celery: 50, tomato-paste: 60, olive-oil: 40, salt: 10, water: 1700 }
  yieldGrams: 1750
  portions: { bowl: 300 }
  art: stew
  popularity: 6

- id: barley-soup-chicken
  name: { en: Barley soup with chicken, ru: Суп ячменный с курицей }
  aliases: { en: [chicken barley soup], ru: [суп с перловкой и курицей] }
  ingredients:
    {
      barley-groats-dry: 130,
      chicken-thigh-raw: 250,
      onion: 100,
      celery: 50,
      tomato-paste: 60,
      olive-oil: 40,
      salt: 11,
      water: 1700,
    }
  yieldGrams: 1920
  portions: { bowl: 300 }
  art: stew
  popularity: 5

- id: barley-soup-meat
  name: { en: Barley soup with meat, ru: Суп ячменный с мясом }
  aliases: { en: [barley soup with lamb, barley soup with beef, beef barley soup, scotch broth], ru: [] }
  ingredients:
    {
      barley-groats-dry: 130,
      lamb-raw: 220,
      onion: 100,
      celery: 50,
      tomato-paste: 60,
      olive-oil: 30,
      salt: 11,
      water: 1750,
    }
  yieldGrams: 1900
  portions: { bowl: 300 }
  art: stew
  popularity: 6

- id: pasta-soup
  name: { en: Pasta soup with vegetables, ru: Суп с макаронами и овощами }
  aliases: { en: [macaroni soup, orzo soup, hlalem, chorba lsan asfour, sehriye soup], ru: [] }
  ingredients:
    {
      pasta-dry: 130,
      carrot: 120,
      potato-raw: 120,
      onion: 100,
      celery: 40,
      tomato-paste: 60,
      olive-oil: 40,
      salt: 11,
      water: 1600,
    }
  yieldGrams: 1900
  portions: { bowl: 300 }
  art: stew
  popularity: 5

- id: vegetable-soup-chicken
  name: { en: Vegetable soup with chicken, ru: Суп овощной с курицей }
  aliases: { en: [chicken vegetable soup, broudou], ru: [] }
  ingredients:
    {
      chicken-thigh-raw: 300,
      potato-raw: 300,
      carrot: 200,
      zucchini: 150,
      onion: 100,
      celery: 50,
      olive-oil: 30,
      salt: 11,
      water: 1300,
    }
  yieldGrams: 2100
  portions: { bowl: 300 }
  art: stew
  popularity: 14

- id: vegetable-soup-meat
  name: { en: Vegetable soup with meat, ru: Суп овощной с мясом }
  aliases: { en: [vegetable soup with beef, vegetable soup with lamb], ru: [суп овощной с говядиной] }
  ingredients:
    {
      beef-raw: 280,
      potato-raw: 300,
      carrot: 200,
      zucchini: 150,
      onion: 100,
      celery: 50,
      olive-oil: 25,
      salt: 11,
      water: 1400,
    }
  yieldGrams: 2080
  portions: { bowl: 300 }
  art: stew
  popularity: 10

- id: mechouia
  name: { en: Mechouia salad, ru: Салат мешуя из печёных перцев }
  aliases:
    { en: [mechouia, slata mechouia, grilled pepper salad, hmiss, taktouka, matbucha], ru: [мешуя, матбуха] }
  ingredients: { green-bell-pepper: 500, tomato: 300, onion: 100, garlic: 12, olive-oil: 50, salt: 6 }
  yieldGrams: 680
  portions: { serving: 120, spoon: 20 }
  art: salad
  popularity: 4

- id: tunisian-salad
  name: { en: Tunisian salad, ru: Салат тунисский }
  aliases: { en: [slata tounsia, moroccan salad], ru: [марокканский салат] }
  ingredients:
    { tomato: 300, cucumber: 250, green-bell-pepper: 100, onion: 80, lemon-juice: 20, olive-oil: 40, salt: 4 }
  yieldGrams: 790
  portions: { serving: 150 }
  art: salad
  popularity: 4

- id: salad-egg-tuna
  name: { en: Mixed salad with egg and tuna, ru: Салат овощной с яйцом и тунцом }
  aliases: { en: [tunisian salad with tuna], ru: [] }
  ingredients:
    {
      tomato: 250,
      cucumber: 150,
      lettuce: 100,
      onion: 60,
      egg-boiled: 100,
      tuna-canned-oil: 100,
      olive-oil: 35,
      salt: 3,
    }
  yieldGrams: 795
  portions: { serving: 200 }
  art: salad
  popularity: 5

- id: cucumber-salad-oil
  name: { en: Cucumber salad with oil, ru: Салат из огурцов с маслом }
  aliases: { en: [], ru: [] }
  ingredients: { cucumber: 400, onion: 30, lemon-juice: 15, olive-oil: 22, salt: 3 }
  yieldGrams: 470
  portions: { serving: 130 }
  art: cucumber
  popularity: 8

- id: tomato-salad-oil
  name: { en: Tomato salad with oil, ru: Салат из помидоров с маслом }
  aliases: { en: [], ru: [] }
  ingredients: { tomato: 400, onion: 50, olive-oil: 24, salt: 3 }
  yieldGrams: 475
  portions: { serving: 150 }
  art: tomato
  popularity: 8

- id: fennel-salad
  name: { en: Fennel salad, ru: Салат из фенхеля }
  aliases: { en: [fennel salad with oil], ru: [] }
  ingredients: { fennel: 400, lemon-juice: 25, olive-oil: 25, salt: 3 }
  yieldGrams: 450
  portions: { serving: 120 }
  art: salad
  popularity: 3

- id: omek-houria
  name: { en: Spicy mashed carrot salad, ru: Салат из морковного пюре с хариссой }
  aliases: { en: [omek houria, ommek houria, mashed carrots with oil, moroccan carrot salad], ru: [] }
  ingredients: { carrot-boiled: 500, harissa: 15, garlic: 8, vinegar: 10, olive-oil: 35, salt: 3 }
  yieldGrams: 570
  portions: { serving: 120 }
  art: carrot
  popularity: 3

- id: zaalouk
  name: { en: Zaalouk, ru: 'Заалук, салат из баклажанов' }
  aliases: { en: [zaalook, moroccan eggplant salad], ru: [заалук] }
  ingredients: { eggplant: 600, tomato: 400, garlic: 15, olive-oil: 55, cumin: 3, salt: 6 }
  yieldGrams: 700
  portions: { serving: 120 }
  art: eggplant
  popularity: 3

- id: taameya
  name: { en: Taameya, ru: 'Таамея, фалафель из бобов' }
  aliases: { en: [tamiya, egyptian falafel, fava bean falafel], ru: [таамея] }
  ingredients:
    {
      fava-beans-dry: 300,
      onion: 100,
      parsley: 50,
      garlic: 12,
      sesame-seeds: 15,
      sunflower-oil: 100,
      salt: 8,
      water: 300,
    }
  yieldGrams: 680
  portions: { piece: 30 }
  art: falafel
  popularity: 4

- id: maakouda
  name: { en: Maakouda, ru: 'Маакуда, картофельные биточки' }
  aliases: { en: [maaqouda], ru: [маакуда] }
  ingredients: { potato-boiled: 600, egg-raw: 80, wheat-flour: 50, parsley: 15, sunflower-oil: 60, salt: 6 }
  yieldGrams: 730
  portions: { piece: 50 }
  art: potato
  popularity: 2

- id: fricassee-tunisian
  name: { en: Tunisian fricassé, ru: 'Фрикасе тунисское, жареная булочка с тунцом' }
  aliases: { en: [tunisian fricassee, fricassee sandwich], ru: [фрикасе тунисское] }
  ingredients:
    {
      wheat-flour: 35,
      sunflower-oil: 10,
      potato-boiled: 25,
      tuna-canned-oil: 15,
      egg-boiled: 12,
      harissa: 5,
      green-olives: 5,
      salt: 1,
      water: 20,
    }
  yieldGrams: 120
  portions: { piece: 120 }
  art: sandwich
  popularity: 3

- id: sandwich-tunisian
  name: { en: Tunisian tuna sandwich, ru: Сэндвич тунисский с тунцом }
  aliases: { en: [tunisian sandwich, casse-croute, kaskrout], ru: [] }
  ingredients:
    {
      baguette: 125,
      tuna-canned-oil: 45,
      egg-boiled: 25,
      potato-boiled: 40,
      tomato: 30,
      cucumber: 20,
      green-olives: 12,
      harissa: 12,
      olive-oil: 10,
    }
  yieldGrams: 319
  portions: { piece: 320 }
  art: sandwich
  popularity: 3

- id: sandwich-mlawi
  name: { en: Mlawi sandwich, ru: Ролл из лепёшки млави }
  aliases: { en: [mlawi with tuna, mlawi wrap, makloub sandwich], ru: [] }
  ingredients:
    { mlawi: 130, tuna-canned-oil: 40, egg-fried: 46, cheese-processed: 17, harissa: 12, tomato: 25 }
  yieldGrams: 270
  portions: { piece: 270 }
  art: burrito
  popularity: 3

- id: hawawshi
  name: { en: Hawawshi, ru: 'Хававши, лепёшка с фаршем' }
  aliases: { en: [], ru: [хававши] }
  ingredients:
    { whole-wheat-pita: 90, beef-ground-raw: 120, onion: 35, green-bell-pepper: 15, ghee: 8, salt: 2 }
  yieldGrams: 220
  portions: { piece: 220 }
  art: stuffedFlatbread
  popularity: 3

- id: sandwich-ful
  name: { en: Ful sandwich, ru: Лепёшка с бобами фуль }
  aliases: { en: [foul sandwich, fava bean sandwich], ru: [] }
  ingredients:
    { whole-wheat-pita: 50, fava-beans-cooked: 80, tomato: 20, tahini: 5, sunflower-oil: 6, salt: 1 }
  yieldGrams: 162
  portions: { piece: 160 }
  art: stuffedFlatbread
  popularity: 3

- id: ghraiba
  name: { en: Ghraiba, ru: 'Грайба, рассыпчатое печенье' }
  aliases: { en: [ghriba, ghoriba, ghorayeba, ghraybeh], ru: [грайба] }
  ingredients: { wheat-flour: 300, ghee: 150, powdered-sugar: 110 }
  yieldGrams: 535
  portions: { piece: 20 }
  art: cookie
  popularity: 3

- id: ghraiba-chickpea
  name: { en: Chickpea ghraiba, ru: Грайба из нутовой муки }
  aliases: { en: [ghraiba homs, chickpea shortbread], ru: [] }
  ingredients: { chickpea-flour: 250, wheat-flour: 100, powdered-sugar: 150, butter: 90, sunflower-oil: 90 }
  yieldGrams: 645
  portions: { piece: 25 }
  art: cookie
  popularity: 2

- id: kahk
  name: { en: Kahk, ru: 'Кахк, египетское печенье' }
  aliases: { en: [kahk el eid], ru: [кахк] }
  ingredients: { wheat-flour: 500, ghee: 250, milk-whole: 120, sesame-seeds: 20, powdered-sugar: 100 }
  yieldGrams: 870
  portions: { piece: 30 }
  art: cookie
  popularity: 2

- id: chebakia
  name: { en: Chebakia, ru: 'Шебакия, хворост в меду' }
  aliases: { en: [chebbakia, griwech, mkharka], ru: [шебакия] }
  ingredients:
    {
      wheat-flour: 500,
      sesame-seeds: 120,
      butter: 50,
      egg-raw: 50,
      sunflower-oil: 180,
      honey: 400,
      water: 120,
    }
  yieldGrams: 1240
  portions: { piece: 25 }
  art: cookie
  popularity: 3

- id: sellou
  name: { en: Sellou, ru: 'Селлу, сладость из жареной муки с миндалём' }
  aliases: { en: [slilou], ru: [селлу] }
  ingredients:
    {
      wheat-flour: 500,
      almonds-roasted: 250,
      sesame-seeds: 250,
      butter: 200,
      honey: 150,
      powdered-sugar: 100,
    }
  yieldGrams: 1360
  portions: { serving: 40, spoon: 20 }
  art: bowl
  popularity: 2

- id: sfenj
  name: { en: Sfenj, ru: 'Сфенж, марокканский пончик' }
  aliases: { en: [ftayer, ftira], ru: [сфенж] }
  ingredients: { wheat-flour: 500, sunflower-oil: 110, dry-yeast: 7, salt: 8, water: 380 }
  yieldGrams: 830
  portions: { piece: 70 }
  art: doughnut
  popularity: 3

- id: bambalouni
  name: { en: Bambalouni, ru: 'Бамбалуни, пончик в сахаре' }
  aliases: { en: [], ru: [бамбалуни] }
  ingredients: { wheat-flour: 500, sunflower-oil: 120, sugar: 110, dry-yeast: 7, salt: 7, water: 380 }
  yieldGrams: 950
  portions: { piece: 100 }
  art: doughnut
  popularity: 2

- id: rfiss
  name: { en: Rfiss, ru: 'Рфис, манная крошка с финиками' }
  aliases: { en: [rfis], ru: [рфис] }
  ingredients: { semolina-dry: 500, dates: 300, butter: 80, olive-oil: 70, sugar: 50, water: 250 }
  yieldGrams: 1120
  portions: { serving: 120 }
  art: bowl
  popularity: 2

- id: assida-zgougou
  name: { en: Assida zgougou, ru: 'Асида згугу, крем из семян сосны' }
  aliases: { en: [zgougou], ru: [згугу, асида згугу] }
  ingredients:
    {
      pine-nuts: 170,
      wheat-flour: 200,
      sugar: 320,
      milk-whole: 400,
      egg-yolk-raw: 35,
      cornstarch: 30,
      almonds: 60,
      water: 1300,
    }
  yieldGrams: 2150
  portions: { bowl: 200 }
  art: custard
  popularity: 2

- id: om-ali
  name: { en: Om Ali, ru: 'Ум Али, египетский пудинг' }
  aliases: { en: [umm ali], ru: [ум али] }
  ingredients:
    {
      puff-pastry-dough: 250,
      milk-whole: 900,
      cream-30: 150,
      sugar: 130,
      almonds: 50,
      raisins: 40,
      desiccated-coconut: 20,
    }
  yieldGrams: 1350
  portions: { serving: 180 }
  art: custard
  popularity: 3

- id: tea-mint-sweet
  name: { en: Moroccan mint tea, ru: Чай марокканский с мятой и сахаром }
  aliases: { en: [moroccan tea, tunisian tea, atay], ru: [марокканский чай] }
  ingredients: { tea-green: 460, sugar: 40 }
  yieldGrams: 500
  portions: { glass: 100, cup: 200 }
  art: teapot
  popularity: 7
  liquid: true

- id: citronnade
  name: { en: Citronnade, ru: Лимонад тунисский }
  aliases: { en: [tunisian lemonade], ru: [цитронад] }
  ingredients: { lemon-juice: 200, sugar: 160, water: 1200 }
  yieldGrams: 1560
  portions: { glass: 250 }
  art: juice
  popularity: 2
  liquid: true
