- id: maize-flatbread
  name: { en: Maize flatbread, ru: Лепёшка кукурузная }
  aliases: { en: [unleavened corn bread, maize kita, mchadi], ru: [мчади] }
  ingredients: { corn-flour-whole: 300, salt: 3, water: 270 }
  yieldGrams: 470
  portions: { piece: 80 }
  art: flatbread
  popularity: 6
- id: dabo-maize
  name: { en: 'Dabo, maize', ru: Хлеб дабо кукурузный }
  aliases: { en: [leavened maize bread], ru: [] }
  ingredients: { corn-flour-whole: 500, dry-yeast: 4, salt: 6, water: 480 }
  yieldGrams: 880
  portions: { slice: 100 }
  art: bread
  popularity: 3
- id: dabo-sorghum
  name: { en: 'Dabo, sorghum', ru: Хлеб дабо из сорго }
  aliases: { en: [leavened sorghum bread], ru: [] }
  ingredients: { sorghum-flour: 500, dry-yeast: 4, salt: 6, water: 480 }
  yieldGrams: 880
  portions: { slice: 100 }
  art: bread
  popularity: 2
- id: chapati-east-african
  name: { en: 'Chapati, East African', ru: Чапати восточноафриканская }
  aliases: { en: [kenyan chapati, ugandan chapati, chapo], ru: [] }
  ingredients: { wheat-flour: 500, sunflower-oil: 90, sugar: 10, salt: 6, water: 290 }
  yieldGrams: 780
  portions: { piece: 95 }
  art: flatbread
  popularity: 5
- id: rolex
  name: { en: 'Rolex, chapati with omelette', ru: 'Ролекс, чапати с омлетом' }
  aliases: { en: [ugandan rolex, rolex], ru: [ролекс] }
  ingredients:
    {
      wheat-flour: 60,
      egg-raw: 100,
      cabbage: 25,
      tomato: 25,
      onion: 10,
      sunflower-oil: 18,
      salt: 2,
      water: 35,
    }
  yieldGrams: 245
  portions: { piece: 245 }
  art: burrito
  popularity: 3
- id: kisra
  name: { en: Kisra, ru: 'Кисра, тонкая лепёшка из сорго' }
  aliases: { en: [kissra], ru: [кисра] }
  ingredients: { sorghum-flour: 300, water: 550 }
  yieldGrams: 650
  portions: { piece: 70 }
  art: flatbread
  popularity: 2
- id: canjeero
  name: { en: Canjeero, ru: 'Анджеро, сомалийский блин' }
  aliases: { en: [anjero, lahoh, laxoox], ru: [анджеро] }
  ingredients:
    { wheat-flour: 250, corn-flour-whole: 80, dry-yeast: 3, sunflower-oil: 10, salt: 3, water: 520 }
  yieldGrams: 680
  portions: { piece: 60 }
  art: pancakes
  popularity: 2
- id: maize-porridge
  name: { en: Maize porridge, ru: Каша кукурузная жидкая }
  aliases: { en: [cornmeal porridge, flour porridge, uji, pap, soft pap, phala], ru: [] }
  ingredients: { corn-flour-whole: 100, sugar: 30, water: 950 }
  yieldGrams: 950
  portions: { bowl: 300, cup: 240 }
  art: bowl
  popularity: 8
- id: millet-porridge-water
  name: { en: Millet porridge with water, ru: Каша пшённая на воде }
  aliases: { en: [], ru: [] }
  ingredients: { millet-dry: 100, water: 400, salt: 2 }
  yieldGrams: 440
  portions: { bowl: 250 }
  art: bowl
  popularity: 15
- id: sorghum-porridge
  name: { en: Sorghum porridge, ru: Каша из сорго }
  aliases: { en: [mabele, maltabella, uji wa mtama], ru: [] }
  ingredients: { sorghum-flour: 120, sugar: 25, water: 1000 }
  yieldGrams: 1020
  portions: { bowl: 300, cup: 240 }
  art: bowl
  popularity: 4
- id: millet-flour-porridge
  name: { en: Millet flour porridge, ru: Каша из просяной муки }
  aliases: { en: [uji wa wimbi, wimbi porridge, finger millet porridge, bushera], ru: [] }
  ingredients: { millet-flour: 110, sugar: 25, water: 1000 }
  yieldGrams: 1010
  portions: { bowl: 300, cup: 240 }
  art: bowl
  popularity: 4
- id: teff-porridge
  name: { en: Teff porridge, ru: Каша из тефа }
  aliases: { en: [teff flour porridge], ru: [] }
  ingredients: { teff-dry: 200, salt: 3, water: 700 }
  yieldGrams: 780
  portions: { bowl: 250 }
  art: bowl
  popularity: 3
- id: wheat-flour-porridge
  name: { en: Wheat flour porridge, ru: Каша из пшеничной муки }
  ingredients: { wheat-flour: 100, sugar: 30, water: 800 }
  yieldGrams: 840
  portions: { bowl: 250 }
  art: bowl
  popularity: 3
- id: wheat-flour-porridge-milk
  name: { en: Wheat flour porridge with milk, ru: Каша из пшеничной муки на молоке }
  ingredients: { wheat-flour: 90, sugar: 30, milk-whole: 500, water: 300 }
  yieldGrams: 830
  portions: { bowl: 250 }
  art: bowl
  popularity: 2
- id: maize-porridge-coconut
  name: { en: Maize porridge with coconut milk, ru: Каша кукурузная на кокосовом молоке }
  ingredients: { corn-flour-whole: 100, sugar: 35, coconut-milk-canned: 150, water: 700 }
  yieldGrams: 890
  portions: { bowl: 250 }
  art: bowl
  popularity: 2
- id: maize-porridge-peanut
  name: { en: Maize porridge with peanuts, ru: Каша кукурузная с арахисом }
  aliases: { en: [maize porridge with peanut butter, tom brown], ru: [] }
  ingredients: { corn-flour-whole: 100, peanut-butter: 40, sugar: 25, water: 950 }
  yieldGrams: 1000
  portions: { bowl: 300 }
  art: bowl
  popularity: 2
- id: ogi
  name: { en: 'Ogi, fermented maize porridge', ru: 'Оги, кислая кукурузная каша' }
  aliases: { en: [ogi, akamu, fermented maize porridge], ru: [оги] }
  ingredients: { corn-flour-whole: 70, water: 500 }
  yieldGrams: 530
  portions: { bowl: 300, cup: 240 }
  art: bowl
  popularity: 4
- id: hausa-koko
  name: { en: 'Hausa koko, fermented millet porridge', ru: 'Хауса коко, кислая просяная каша' }
  aliases: { en: [hausa koko, fermented millet porridge, ben saalga], ru: [хауса коко] }
  ingredients: { millet-flour: 70, sugar: 25, ginger: 5, water: 530 }
  yieldGrams: 590
  portions: { bowl: 300, cup: 240 }
  art: bowl
  popularity: 3
- id: stiff-pap
  name: { en: 'Pap, stiff', ru: 'Пап, густая кукурузная каша' }
  aliases: { en: [mieliepap, mealie pap, stywe pap, phutu, putu pap, krummelpap], ru: [] }
  ingredients: { cornmeal: 350, salt: 4, water: 750 }
  yieldGrams: 950
  portions: { serving: 250 }
  art: riceBall
  popularity: 5
- id: ugali
  name: { en: Ugali, ru: Угали }
  aliases: { en: [sadza, posho, stiff maize porridge, sima, funge, tuwo masara], ru: [] }
  ingredients: { corn-flour-whole: 350, water: 750 }
  yieldGrams: 1020
  portions: { serving: 250 }
  art: corn
  popularity: 8
- id: ugali-millet
  name: { en: Millet ugali, ru: Угали из проса }
  aliases: { en: [finger millet ugali, ugali wa wimbi, kalo, millet sadza, stiff millet porridge], ru: [] }
  ingredients: { ragi-flour: 350, water: 700 }
  yieldGrams: 980
  portions: { serving: 250 }
  art: riceBall
  popularity: 3
- id: ugali-sorghum
  name: { en: Sorghum ugali, ru: Угали из сорго }
  aliases: { en: [stiff sorghum porridge, brown ugali, bogobe], ru: [] }
  ingredients: { sorghum-flour: 350, water: 750 }
  yieldGrams: 1020
  portions: { serving: 250 }
  art: riceBall
  popularity: 3
- id: ugali-cassava
  name: { en: Cassava ugali, ru: Угали из маниока }
  aliases: { en: [stiff cassava porridge, ugali wa muhogo, ubugali], ru: [] }
  ingredients: { cassava-flour: 350, water: 620 }
  yieldGrams: 920
  portions: { serving: 250 }
  art: riceBall
  popularity: 3
- id: nsima
  name: { en: Nsima, ru: 'Нсима, густая кукурузная каша' }
  aliases: { en: [nshima, xima], ru: [нсима] }
  ingredients: { corn-flour-whole: 280, water: 850 }
  yieldGrams: 1030
  portions: { serving: 400, piece: 200 }
  art: riceBall
  popularity: 5
- id: fufu
  name: { en: Fufu, ru: Фуфу }
  aliases: { en: [foufou, foutou, cassava fufu, akpu], ru: [] }
  ingredients: { cassava: 500, plantain-raw: 250, water: 120 }
  yieldGrams: 850
  portions: { serving: 280 }
  art: riceBall
  popularity: 10
- id: banku
  name: { en: Banku, ru: Каша густая ганская из кукурузы и маниока }
  aliases: { en: [akple], ru: [] }
  ingredients: { corn-flour-whole: 250, cassava: 200, salt: 5, water: 650 }
  yieldGrams: 950
  portions: { piece: 300 }
  art: riceBall
  popularity: 4
- id: kenkey
  name: { en: Kenkey, ru: 'Кенкей, кислое кукурузное тесто на пару' }
  aliases: { en: [dokono, fermented maize dough], ru: [кенкей] }
  ingredients: { corn-flour-whole: 400, salt: 5, water: 700 }
  yieldGrams: 1080
  portions: { piece: 300 }
  art: tamale
  popularity: 4
- id: eba
  name: { en: Eba, ru: 'Эба, густая каша из маниока' }
  aliases: { en: [garri swallow], ru: [эба] }
  ingredients: { gari: 200, water: 420 }
  yieldGrams: 600
  portions: { serving: 280 }
  art: riceBall
  popularity: 6
- id: amala
  name: { en: Amala, ru: 'Амала, густая каша из ямсовой муки' }
  aliases: { en: [], ru: [амала] }
  ingredients: { yam-flour: 200, water: 550 }
  yieldGrams: 690
  portions: { serving: 280 }
  art: riceBall
  popularity: 4
- id: yam-flour
  name: { en: Yam flour, ru: Мука из ямса }
  aliases: { en: [elubo], ru: [] }
  # Sliced, dried and milled.
  ingredients: { yam-raw: 1000 }
  yieldGrams: 340
  portions: { spoon: 9, cup: 130 }
  art: grain
  popularity: 2
- id: pounded-yam
  name: { en: Pounded yam, ru: Ямс толчёный }
  aliases: { en: [iyan, yam fufu], ru: [] }
  ingredients: { yam-cooked: 800, water: 60 }
  yieldGrams: 850
  portions: { serving: 300 }
  art: riceBall
  popularity: 6
- id: yam-fried
  name: { en: 'Yam, fried', ru: Ямс жареный }
  aliases: { en: [yam chips, yam fries, dundun], ru: [] }
  ingredients: { yam-raw: 500, sunflower-oil: 35, salt: 2 }
  yieldGrams: 370
  portions: { serving: 150, piece: 40 }
  art: fries
  popularity: 4
- id: tuwo-shinkafa
  name: { en: 'Tuwo shinkafa, rice balls', ru: 'Туво, густая рисовая каша' }
  aliases: { en: [tuwo, tuwo shinkafa, omo tuo], ru: [туво] }
  ingredients: { white-rice-dry: 250, water: 850 }
  yieldGrams: 900
  portions: { serving: 280 }
  art: riceBall
  popularity: 3
- id: attieke
  name: { en: Attiéké, ru: 'Атьеке, кускус из маниока' }
  aliases: { en: [cassava couscous], ru: [атьеке] }
  ingredients: { gari: 300, sunflower-oil: 5, salt: 3, water: 240 }
  yieldGrams: 545
  portions: { serving: 250 }
  art: rice
  popularity: 3
- id: fonio-cooked
  name: { en: 'Fonio, cooked', ru: Фонио варёное }
  aliases: { en: [fonio, acha], ru: [фонио] }
  ingredients: { fonio-dry: 100, water: 190 }
  yieldGrams: 270
  portions: { serving: 180, cup: 160 }
  art: grain
  popularity: 3
- id: chikwangue
  name: { en: Chikwangue, ru: 'Чикванг, маниоковое тесто в листьях' }
  aliases: { en: [kwanga, bobolo, baton de manioc], ru: [чикванг] }
  ingredients: { cassava-flour: 300, water: 330 }
  yieldGrams: 610
  portions: { piece: 250 }
  art: tamale
  popularity: 2
- id: yam-pottage
  name: { en: Yam pottage, ru: Ямс тушёный с пальмовым маслом }
  aliases: { en: [asaro, yam porridge, mpotompoto], ru: [] }
  ingredients: { yam-raw: 800, tomato: 150, bell-pepper: 80, onion: 100, palm-oil: 60, salt: 8, water: 400 }
  yieldGrams: 1350
  portions: { serving: 300 }
  art: stew
  popularity: 4
- id: matoke-stew
  name: { en: Matoke stew, ru: 'Матоке, тушёные зелёные бананы' }
  aliases: { en: [katogo, stewed green bananas, green banana stew], ru: [матоке] }
  ingredients: { plantain-raw: 700, tomato: 200, onion: 100, sunflower-oil: 30, salt: 6, water: 400 }
  yieldGrams: 1250
  portions: { serving: 300 }
  art: stew
  popularity: 3
- id: mukimo
  name: { en: Mukimo, ru: 'Мукимо, пюре с кукурузой и зеленью' }
  aliases: { en: [irio], ru: [мукимо] }
  ingredients:
    { potato-raw: 600, green-maize-boiled: 180, pumpkin-leaves: 120, onion: 50, sunflower-oil: 15, salt: 5 }
  yieldGrams: 950
  portions: { serving: 250 }
  art: potato
  popularity: 3
- id: green-maize-roasted
  name: { en: 'Green maize, roasted', ru: Кукуруза несладкая на углях }
  aliases: { en: [mahindi choma, roasted mealies, roasted field corn], ru: [] }
  ingredients: { green-maize-boiled: 100 }
  yieldGrams: 82
  portions: { piece: 125 }
  art: corn
  popularity: 4
- id: kolo
  name: { en: 'Kolo, roasted barley', ru: 'Коло, жареный ячмень' }
  aliases: { en: [kolo, qolo, roasted barley, barley kolo], ru: [] }
  ingredients: { pearl-barley-dry: 400, chickpeas-dry: 60, peanuts: 40, salt: 3 }
  yieldGrams: 470
  portions: { handful: 30 }
  art: grain
  popularity: 4
- id: kolo-maize
  name: { en: Maize kolo, ru: Коло из кукурузы }
  aliases: { en: [roasted maize grain, roasted dried maize, parched maize], ru: [] }
  ingredients: { corn-grain-dry: 300 }
  yieldGrams: 280
  portions: { handful: 30 }
  art: corn
  popularity: 2
- id: kolo-wheat
  name: { en: Wheat kolo, ru: Коло из пшеницы }
  aliases: { en: [roasted wheat grain, roasted wheat], ru: [] }
  ingredients: { wheat-grain-dry: 300 }
  yieldGrams: 280
  portions: { handful: 30 }
  art: grain
  popularity: 2
- id: kolo-peas
  name: { en: Pea kolo, ru: Коло из гороха }
  aliases: { en: [ater kolo, parched peas], ru: [] }
  ingredients: { split-peas-dry: 300 }
  yieldGrams: 280
  portions: { handful: 30 }
  art: peas
  popularity: 2
- id: nifro
  name: { en: 'Nifro, boiled wheat and chickpeas', ru: 'Нифро, варёная пшеница с нутом' }
  aliases: { en: [nifro, nefro], ru: [нифро] }
  ingredients: { wheat-grain-dry: 250, chickpeas-dry: 150, salt: 4, water: 450 }
  yieldGrams: 830
  portions: { serving: 150, handful: 40 }
  art: beans
  popularity: 2
- id: kurkufa
  name: { en: 'Kurkufa, dumplings with greens', ru: 'Куркуфа, клёцки с зеленью' }
  aliases: { en: [kurkufa, fosesse], ru: [куркуфа] }
  ingredients:
    { corn-flour-whole: 300, ethiopian-kale-raw: 250, onion: 60, sunflower-oil: 35, salt: 7, water: 500 }
  yieldGrams: 1000
  portions: { serving: 300 }
  art: dumpling
  popularity: 2
- id: githeri
  name: { en: Githeri, ru: Гитери }
  aliases: { en: [maize and beans, makande], ru: [] }
  ingredients:
    corn-grain-dry: 200
    kidney-beans-dry: 200
    onion: 80
    sunflower-oil: 20
    salt: 6
    water: 800
  yieldGrams: 1150
  portions: { serving: 300 }
  art: beans
  popularity: 4
- id: samp-and-beans
  name: { en: Samp and beans, ru: Дроблёная кукуруза с фасолью }
  aliases: { en: [umngqusho, samp, muthokoi], ru: [] }
  ingredients:
    { corn-grits-dry: 300, pink-beans-dry: 150, onion: 80, sunflower-oil: 25, salt: 7, water: 1200 }
  yieldGrams: 1450
  portions: { serving: 280 }
  art: beans
  popularity: 3
- id: cachupa
  name: { en: Cachupa, ru: 'Кашупа, рагу из кукурузы и фасоли' }
  aliases: { en: [katchupa], ru: [кашупа] }
  ingredients:
    {
      corn-grain-dry: 300,
      kidney-beans-dry: 200,
      pork-shoulder-raw: 200,
      chorizo: 80,
      cabbage: 200,
      cassava: 150,
      onion: 120,
      olive-oil: 40,
      salt: 10,
      water: 1600,
    }
  yieldGrams: 2400
  portions: { serving: 350 }
  art: stew
  popularity: 3
- id: cachupa-fish
  name: { en: Cachupa with fish, ru: Кашупа с рыбой }
  aliases: { en: [fish cachupa], ru: [] }
  ingredients:
    {
      corn-grain-dry: 300,
      kidney-beans-dry: 200,
      tuna-raw: 300,
      cabbage: 200,
      cassava: 150,
      onion: 120,
      olive-oil: 50,
      salt: 10,
      water: 1600,
    }
  yieldGrams: 2400
  portions: { serving: 350 }
  art: stew
  popularity: 2
- id: couscous-meat
  name: { en: Couscous with meat, ru: Кускус с мясом }
  aliases:
    {
      en: [couscous with lamb, couscous with beef, lamb couscous],
      ru: [кускус с бараниной, кускус с говядиной],
    }
  ingredients:
    couscous-dry: 400
    lamb-raw: 400
    carrot: 200
    zucchini: 200
    onion: 150
    chickpeas-cooked: 150
    tomato-paste: 60
    olive-oil: 70
    salt: 12
    water: 850
  yieldGrams: 2150
  portions: { serving: 350 }
  art: bowl
  popularity: 10
- id: couscous-vegetables
  name: { en: Couscous with vegetables, ru: Кускус с овощами }
  aliases: { en: [], ru: [] }
  ingredients:
    couscous-dry: 400
    carrot: 250
    zucchini: 250
    onion: 150
    chickpeas-cooked: 150
    tomato-paste: 60
    olive-oil: 60
    salt: 10
    water: 750
  yieldGrams: 1900
  portions: { serving: 300 }
  art: bowl
  popularity: 10
- id: jollof-rice
  name: { en: Jollof rice, ru: Рис джолоф }
  aliases: { en: [jollof], ru: [] }
  ingredients:
    white-rice-dry: 400
    tomato: 350
    tomato-paste: 60
    bell-pepper: 120
    onion: 150
    sunflower-oil: 70
    salt: 9
    water: 650
  yieldGrams: 1500
  portions: { serving: 280, cup: 180 }
  art: rice
  popularity: 16
- id: waakye
  name: { en: Waakye, ru: 'Ваачи, рис с вигной' }
  aliases: { en: [], ru: [ваачи] }
  ingredients: { white-rice-dry: 350, black-eyed-peas-dry: 170, salt: 7, water: 1100 }
  yieldGrams: 1400
  portions: { serving: 300 }
  art: rice
  popularity: 4
- id: thieboudienne
  name: { en: Thieboudienne, ru: 'Чебуджен, рис с рыбой' }
  aliases: { en: [ceebu jen, thiebou dieune, benachin], ru: [чебуджен] }
  ingredients:
    {
      white-rice-dry: 500,
      hake-raw: 400,
      carrot: 150,
      cabbage: 200,
      cassava: 150,
      eggplant: 100,
      onion: 150,
      tomato-paste: 80,
      peanut-oil: 140,
      salt: 14,
      water: 900,
    }
  yieldGrams: 2400
  portions: { serving: 400 }
  art: rice
  popularity: 3
- id: pilau-beef
  name: { en: Swahili pilau, ru: Пилау по-суахилийски с говядиной }
  aliases: { en: [beef pilau, kenyan pilau, pilau with beef], ru: [] }
  ingredients:
    {
      white-rice-dry: 400,
      beef-stewing-raw: 350,
      onion: 200,
      potato-raw: 150,
      sunflower-oil: 70,
      cumin: 5,
      salt: 9,
      water: 800,
    }
  yieldGrams: 1650
  portions: { serving: 300 }
  art: rice
  popularity: 3
- id: lentil-stew
  name: { en: Lentil stew, ru: Рагу из чечевицы }
  ingredients: { lentils-dry: 250, onion: 200, sunflower-oil: 45, chili-powder: 15, salt: 7, water: 900 }
  yieldGrams: 1200
  portions: { serving: 250 }
  art: stew
  popularity: 14
- id: bean-stew
  name: { en: Bean stew, ru: Рагу из фасоли }
  aliases: { en: [white bean stew, loubia, stewed beans, kuru fasulye], ru: [] }
  ingredients: { white-beans-dry: 250, onion: 150, tomato-paste: 40, olive-oil: 45, salt: 7, water: 1000 }
  yieldGrams: 1200
  portions: { serving: 250 }
  art: stew
  popularity: 14
- id: ful-medames
  name: { en: Ful medames, ru: Фуль }
  aliases: { en: [ful, foul medames, foul mudammas, ful mudammas], ru: [] }
  ingredients: { fava-beans-cooked: 400, olive-oil: 30, tomato: 80, lemon-juice: 20, salt: 4, water: 60 }
  yieldGrams: 590
  portions: { serving: 220 }
  art: beans
  popularity: 5
- id: moin-moin
  name: { en: Moin moin, ru: Мой-мой }
  aliases: { en: [moi moi], ru: [] }
  ingredients:
    black-eyed-peas-dry: 250
    bell-pepper: 100
    onion: 80
    sunflower-oil: 50
    salt: 6
    water: 500
  yieldGrams: 950
  portions: { piece: 150 }
  art: beans
  popularity: 4
- id: akara
  name: { en: Akara, ru: Акара }
  aliases: { en: [bean fritters], ru: [] }
  ingredients: { black-eyed-peas-dry: 250, onion: 80, sunflower-oil: 80, salt: 5, water: 280 }
  yieldGrams: 590
  portions: { piece: 35 }
  art: falafel
  popularity: 4
- id: red-red
  name: { en: 'Red red, black-eyed pea stew', ru: 'Ред-ред, вигна с пальмовым маслом' }
  aliases:
    { en: [black-eyed pea stew, cowpea stew, ewa riro, ewa agoyin, beans porridge, red red], ru: [ред-ред] }
  ingredients: { black-eyed-peas-dry: 300, tomato: 200, onion: 150, palm-oil: 70, salt: 7, water: 850 }
  yieldGrams: 1200
  portions: { serving: 250 }
  art: beans
  popularity: 4
- id: ndengu
  name: { en: 'Ndengu, mung bean stew', ru: 'Нденгу, тушёный маш' }
  aliases: { en: [ndengu, green gram stew], ru: [нденгу] }
  ingredients: { mung-beans-dry: 250, onion: 100, tomato: 150, sunflower-oil: 30, salt: 6, water: 850 }
  yieldGrams: 1100
  portions: { serving: 250 }
  art: beans
  popularity: 3
- id: potato-stew
  name: { en: Potato stew, ru: Рагу картофельное }
  aliases: { en: [], ru: [] }
  ingredients: { potato-raw: 600, onion: 150, tomato: 100, sunflower-oil: 40, salt: 7, water: 300 }
  yieldGrams: 1000
  portions: { serving: 250 }
  art: stew
  popularity: 10
- id: fish-stew
  name: { en: Fish stew, ru: Рагу рыбное }
  aliases: { en: [], ru: [] }
  ingredients: { hake-raw: 500, onion: 150, tomato: 300, bell-pepper: 100, palm-oil: 40, salt: 6, water: 100 }
  yieldGrams: 980
  portions: { serving: 250 }
  art: stew
  popularity: 10
- id: tagine
  name: { en: Tagine with chicken, ru: Тажин с курицей }
  aliases: { en: [tagine, tajine], ru: [тажин] }
  ingredients:
    chicken-thigh-raw: 600
    onion: 250
    carrot: 200
    potato-raw: 200
    green-olives: 60
    olive-oil: 40
    salt: 7
    water: 200
  yieldGrams: 1200
  portions: { serving: 300 }
  art: stew
  popularity: 8
- id: harira
  name: { en: Harira, ru: Харира }
  aliases: { en: [chorba], ru: [] }
  ingredients:
    lamb-lean-raw: 200
    lentils-dry: 100
    chickpeas-cooked: 200
    tomato: 400
    onion: 150
    wheat-flour: 30
    olive-oil: 30
    salt: 10
    water: 1400
  yieldGrams: 2200
  portions: { bowl: 300 }
  art: stew
  popularity: 4
- id: groundnut-stew
  name: { en: Peanut stew, ru: Рагу арахисовое }
  aliases: { en: [peanut soup, mafe, maafe, domoda], ru: [] }
  ingredients:
    chicken-skinless-raw: 400
    peanut-butter: 160
    tomato: 250
    onion: 150
    sunflower-oil: 20
    salt: 7
    water: 600
  yieldGrams: 1350
  portions: { bowl: 280 }
  art: stew
  popularity: 6
- id: egusi-soup
  name: { en: Egusi soup, ru: Суп эгуси }
  aliases: { en: [egusi], ru: [] }
  ingredients:
    egusi-seeds: 180
    palm-oil: 80
    beef-stewing-raw: 300
    spinach: 200
    onion: 100
    tomato: 150
    salt: 8
    water: 500
  yieldGrams: 1250
  portions: { bowl: 250 }
  art: stew
  popularity: 8
- id: okra-soup
  name: { en: Okra soup, ru: Суп из бамии }
  aliases: { en: [okra stew, okro soup], ru: [] }
  ingredients: { okra: 400, palm-oil: 50, hake-raw: 200, onion: 80, salt: 6, water: 500 }
  yieldGrams: 1050
  portions: { bowl: 250 }
  art: stew
  popularity: 4
- id: nigerian-stew
  name: { en: Nigerian tomato stew, ru: Соус томатный по-нигерийски }
  aliases: { en: [nigerian stew, obe ata, buka stew, ghanaian stew], ru: [] }
  ingredients: { tomato: 700, bell-pepper: 250, onion: 200, tomato-paste: 60, sunflower-oil: 130, salt: 9 }
  yieldGrams: 880
  portions: { serving: 120 }
  art: stew
  popularity: 4
- id: ogbono-soup
  name: { en: Ogbono soup, ru: Суп огбоно }
  aliases: { en: [ogbono, draw soup], ru: [] }
  # Desiccated coconut replaces ground ogbono seed, which SR28 lacks.
  ingredients:
    { desiccated-coconut: 70, palm-oil: 60, beef-stewing-raw: 300, spinach: 80, salt: 8, water: 800 }
  yieldGrams: 1100
  portions: { bowl: 250 }
  art: stew
  popularity: 3
- id: efo-riro
  name: { en: Efo riro, ru: 'Эфо риро, зелень с мясом' }
  aliases: { en: [edikang ikong, afang soup, nigerian vegetable soup], ru: [эфо риро] }
  ingredients:
    { spinach: 600, beef-stewing-raw: 300, bell-pepper: 200, onion: 100, palm-oil: 90, salt: 8, water: 100 }
  yieldGrams: 1050
  portions: { bowl: 220 }
  art: stew
  popularity: 4
- id: palm-nut-soup
  name: { en: Palm nut soup, ru: Суп из плодов масличной пальмы }
  aliases: { en: [banga soup, abenkwan, sauce graine, moambe, muamba], ru: [] }
  ingredients:
    { chicken-skinless-raw: 400, palm-oil: 130, tomato: 200, onion: 120, okra: 80, salt: 9, water: 800 }
  yieldGrams: 1400
  portions: { bowl: 280 }
  art: stew
  popularity: 3
- id: pepper-soup
  name: { en: Nigerian pepper soup, ru: Суп острый с козлятиной }
  aliases: { en: [goat pepper soup, ghanaian light soup, nkrakra], ru: [] }
  ingredients: { goat-meat-raw: 500, onion: 100, tomato: 100, chili-pepper: 20, salt: 9, water: 1100 }
  yieldGrams: 1400
  portions: { bowl: 300 }
  art: stew
  popularity: 3
- id: palaver-sauce
  name: { en: Palaver sauce, ru: Рагу из листьев таро }
  aliases: { en: [palava sauce, kontomire stew, plasas], ru: [] }
  ingredients:
    {
      taro-leaves: 350,
      egusi-seeds: 80,
      mackerel-smoked: 120,
      tomato: 200,
      onion: 100,
      palm-oil: 90,
      salt: 5,
      water: 100,
    }
  yieldGrams: 900
  portions: { serving: 180 }
  art: stew
  popularity: 2
- id: cassava-leaf-stew
  name: { en: Cassava leaf stew, ru: Рагу из листьев маниока }
  aliases: { en: [pondu, saka saka, sombe, isombe, matapa, kizaca, cassava leaf soup], ru: [] }
  ingredients: { cassava-leaves: 500, peanut-butter: 60, onion: 100, palm-oil: 60, salt: 7, water: 400 }
  yieldGrams: 950
  portions: { serving: 180 }
  art: stew
  popularity: 3
- id: ndole
  name: { en: Ndolé, ru: 'Ндоле, зелень с арахисом и мясом' }
  aliases: { en: [], ru: [ндоле] }
  ingredients:
    {
      amaranth-leaves: 400,
      peanuts: 200,
      beef-stewing-raw: 350,
      onion: 150,
      sunflower-oil: 80,
      salt: 9,
      water: 500,
    }
  yieldGrams: 1400
  portions: { serving: 250 }
  art: stew
  popularity: 2
- id: sukuma-wiki
  name: { en: Sautéed greens, ru: Зелень тушёная с луком }
  aliases: { en: [sukuma wiki, sukuma, fried kale, morogo], ru: [] }
  ingredients: { kale: 400, onion: 100, tomato: 100, sunflower-oil: 30, salt: 4 }
  yieldGrams: 520
  portions: { serving: 130 }
  art: leafyGreen
  popularity: 6
- id: greens-peanut
  name: { en: Greens with peanut sauce, ru: Зелень с арахисовым соусом }
  aliases: { en: [ifisashi, muriwo une dovi, pumpkin leaves with peanuts], ru: [] }
  ingredients: { pumpkin-leaves: 400, peanuts: 80, tomato: 120, salt: 4, water: 120 }
  yieldGrams: 640
  portions: { serving: 130 }
  art: leafyGreen
  popularity: 2
- id: calulu
  name: { en: Calulu, ru: 'Калулу, рыба с зеленью и бамией' }
  aliases: { en: [calulu de peixe], ru: [калулу] }
  ingredients:
    {
      mackerel-smoked: 200,
      hake-raw: 200,
      sweet-potato-leaves: 300,
      okra: 150,
      eggplant: 150,
      tomato: 200,
      onion: 120,
      palm-oil: 80,
      wheat-flour: 20,
      salt: 6,
      water: 500,
    }
  yieldGrams: 1600
  portions: { serving: 280 }
  art: stew
  popularity: 2
- id: chicken-yassa
  name: { en: Chicken yassa, ru: Курица ясса с луком и лимоном }
  aliases: { en: [yassa, poulet yassa], ru: [ясса] }
  ingredients:
    { chicken-thigh-raw: 700, onion: 600, lemon-juice: 80, mustard: 30, peanut-oil: 70, salt: 8, water: 150 }
  yieldGrams: 1200
  portions: { serving: 250 }
  art: stew
  popularity: 3
- id: kapenta-stew
  name: { en: Kapenta stew, ru: Капента тушёная с томатами }
  aliases: { en: [omena stew, dagaa stew, fried kapenta, fried omena], ru: [] }
  ingredients: { kapenta-dried: 100, tomato: 200, onion: 80, sunflower-oil: 35, salt: 3, water: 100 }
  yieldGrams: 400
  portions: { serving: 100 }
  art: fish
  popularity: 2
- id: nyama-choma
  name: { en: Nyama choma, ru: 'Ньяма чома, мясо на углях' }
  aliases: { en: [mbuzi choma], ru: [ньяма чома] }
  ingredients: { goat-meat-raw: 500, lamb-raw: 500, salt: 8 }
  yieldGrams: 680
  portions: { serving: 200 }
  art: meatOnBone
  popularity: 4
- id: suya
  name: { en: Suya, ru: 'Суя, острый шашлык с арахисом' }
  aliases: { en: [chichinga, tsire], ru: [] }
  ingredients: { beef-lean-raw: 600, peanuts: 50, peanut-oil: 25, cayenne-pepper: 6, salt: 7 }
  yieldGrams: 480
  portions: { serving: 120, piece: 50 }
  art: skewer
  popularity: 4
- id: bobotie
  name: { en: Bobotie, ru: 'Боботи, запеканка из фарша' }
  aliases: { en: [], ru: [боботи] }
  ingredients:
    {
      beef-ground-raw: 600,
      onion: 200,
      white-bread: 60,
      milk-whole: 300,
      egg-raw: 100,
      raisins: 50,
      chutney: 40,
      curry-powder: 10,
      sunflower-oil: 15,
      salt: 7,
    }
  yieldGrams: 1150
  portions: { serving: 250 }
  art: panDish
  popularity: 3
- id: boerewors
  name: { en: Boerewors, ru: 'Буреворс, колбаса на гриле' }
  aliases: { en: [], ru: [буреворс] }
  ingredients: { beef-ground-20-raw: 700, pork-ground-raw: 300, vinegar: 25, ground-coriander: 8, salt: 15 }
  yieldGrams: 830
  portions: { piece: 120 }
  art: hotDog
  popularity: 4
- id: chakalaka
  name: { en: Chakalaka, ru: 'Чакалака, острые овощи с фасолью' }
  aliases: { en: [], ru: [чакалака] }
  ingredients:
    {
      baked-beans: 400,
      carrot: 250,
      bell-pepper: 200,
      tomato: 200,
      onion: 150,
      sunflower-oil: 40,
      curry-powder: 8,
    }
  yieldGrams: 1080
  portions: { serving: 120 }
  art: beans
  popularity: 3
- id: bunny-chow
  name: { en: Bunny chow, ru: 'Банни чау, карри в буханке' }
  aliases: { en: [], ru: [банни чау] }
  ingredients:
    {
      white-bread: 170,
      lamb-raw: 110,
      potato-raw: 80,
      onion: 40,
      tomato: 40,
      sunflower-oil: 12,
      curry-powder: 4,
      salt: 2,
      water: 80,
    }
  yieldGrams: 480
  portions: { piece: 480 }
  art: stuffedFlatbread
  popularity: 2
- id: brik
  name: { en: Brik, ru: Брик }
  aliases: { en: [brik with tuna, tunisian brick, bourek], ru: [] }
  ingredients: { filo-dough: 20, egg-raw: 50, tuna-canned: 20, potato-boiled: 25, sunflower-oil: 12 }
  yieldGrams: 115
  portions: { piece: 115 }
  art: dumpling
  popularity: 3
- id: chipsi-mayai
  name: { en: Chipsi mayai, ru: Омлет с картофелем фри }
  aliases: { en: [chips mayai], ru: [] }
  ingredients: { french-fries: 180, egg-raw: 100, sunflower-oil: 8, salt: 1 }
  yieldGrams: 275
  portions: { serving: 275 }
  art: friedEgg
  popularity: 3
- id: kachumbari
  name: { en: Kachumbari, ru: 'Качумбари, салат из помидоров и лука' }
  aliases: { en: [], ru: [качумбари] }
  ingredients: { tomato: 300, red-onion: 100, cilantro: 10, lemon-juice: 20, salt: 3 }
  yieldGrams: 430
  portions: { serving: 100 }
  art: salad
  popularity: 3
- id: mandazi
  name: { en: Mandazi, ru: Мандази }
  aliases: { en: [mahamri, maandazi, mandasi], ru: [] }
  ingredients: { wheat-flour: 300, sugar: 55, milk-whole: 170, sunflower-oil: 65, dry-yeast: 5 }
  yieldGrams: 520
  portions: { piece: 50 }
  art: doughnut
  popularity: 6
- id: puff-puff
  name: { en: Puff-puff, ru: 'Пафф-пафф, пончики' }
  aliases: { en: [bofrot, mikate], ru: [пафф-пафф] }
  ingredients: { wheat-flour: 300, sugar: 80, sunflower-oil: 70, dry-yeast: 6, salt: 2, water: 260 }
  yieldGrams: 610
  portions: { piece: 30 }
  art: doughnut
  popularity: 5
- id: vetkoek
  name: { en: Vetkoek, ru: 'Феткук, жареная булочка' }
  aliases: { en: [magwinya, amagwinya], ru: [феткук] }
  ingredients: { wheat-flour: 500, sugar: 25, sunflower-oil: 90, dry-yeast: 8, salt: 6, water: 330 }
  yieldGrams: 860
  portions: { piece: 80 }
  art: doughnut
  popularity: 3
- id: chin-chin
  name: { en: Chin chin, ru: 'Чин-чин, жареное печенье' }
  aliases: { en: [chinchin], ru: [чин-чин] }
  ingredients:
    { wheat-flour: 500, sugar: 110, margarine: 70, egg-raw: 50, milk-whole: 120, sunflower-oil: 90 }
  yieldGrams: 790
  portions: { handful: 30 }
  art: cookie
  popularity: 4
- id: dabo-kolo
  name: { en: Dabo kolo, ru: 'Дабо коло, хрустящие кусочки теста' }
  aliases: { en: [], ru: [дабо коло] }
  ingredients: { wheat-flour: 300, sugar: 20, sunflower-oil: 45, berbere: 5, salt: 4, water: 130 }
  yieldGrams: 360
  portions: { handful: 30 }
  art: cracker
  popularity: 2
- id: koeksister
  name: { en: Koeksister, ru: 'Куксистер, плетёнка в сиропе' }
  aliases: { en: [], ru: [куксистер] }
  ingredients:
    { wheat-flour: 250, butter: 30, egg-raw: 50, milk-whole: 100, sunflower-oil: 80, sugar: 260, water: 80 }
  yieldGrams: 780
  portions: { piece: 50 }
  art: doughnut
  popularity: 2
- id: milk-tart
  name: { en: Milk tart, ru: Пирог молочный с корицей }
  aliases: { en: [melktert], ru: [] }
  ingredients:
    {
      shortcrust-dough: 250,
      milk-whole: 750,
      sugar: 130,
      egg-raw: 100,
      cornstarch: 45,
      butter: 25,
      cinnamon: 2,
    }
  yieldGrams: 1180
  portions: { slice: 120 }
  art: pie
  popularity: 2
- id: thiakry
  name: { en: Thiakry, ru: 'Чакри, просо с йогуртом' }
  aliases: { en: [degue, chakery, fura da nono], ru: [чакри] }
  ingredients: { millet-cooked: 300, yogurt-plain: 450, sugar: 60 }
  yieldGrams: 810
  portions: { cup: 220 }
  art: bowl
  popularity: 2
- id: zobo
  name: { en: 'Hibiscus drink, sweetened', ru: Каркаде с сахаром }
  aliases: { en: [zobo, bissap, sobolo], ru: [] }
  ingredients: { tea-hibiscus: 900, sugar: 85 }
  yieldGrams: 985
  portions: { glass: 250 }
  liquid: true
  art: tropicalDrink
  popularity: 4
- id: mahewu
  name: { en: Mahewu, ru: 'Махеу, кислый напиток из кукурузы' }
  aliases: { en: [mageu, maheu, amahewu, thobwa, munkoyo], ru: [махеу] }
  ingredients: { cornmeal: 80, sugar: 40, water: 950 }
  yieldGrams: 1000
  portions: { glass: 250, bottle: 500 }
  art: milk
  popularity: 3
  liquid: true
- id: kunu
  name: { en: Kunu, ru: 'Куну, напиток из проса' }
  aliases: { en: [kunun zaki, kunu zaki], ru: [куну] }
  ingredients: { millet-flour: 80, sugar: 55, ginger: 8, water: 920 }
  yieldGrams: 1000
  portions: { glass: 250 }
  art: milk
  popularity: 2
  liquid: true
- id: coffee-leaf-tea
  name: { en: Coffee leaf tea, ru: Чай из кофейных листьев }
  aliases: { en: [kuti], ru: [] }
  ingredients: { tea-herbal: 1000, ginger: 5, salt: 2 }
  yieldGrams: 1000
  portions: { cup: 150 }
  liquid: true
  art: tea
  popularity: 2
