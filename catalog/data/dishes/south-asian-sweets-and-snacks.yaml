# Fried and steamed snacks

- id: pakora
  name: { en: Pakora, ru: Пакора }
  aliases:
    en: [onion bhaji, onion baji, onion pakoda, kanda bhaji, kanda baji, pakoda, bajji, baji, bhajia, piyaju]
  ingredients: { chickpea-flour: 150, onion: 200, sunflower-oil: 70, salt: 4, water: 90 }
  yieldGrams: 380
  portions: { piece: 30, serving: 90 }
  art: falafel
  popularity: 14

- id: mirchi-bajji
  name: { en: Mirchi bajji, ru: Перец чили в нутовом кляре }
  aliases: { en: [mirchi baji, mirchi bhaji, mirchi pakora, mirchi bada, chili bajji, chili pakora, beguni] }
  ingredients:
    green-chili-pepper: 220
    chickpea-flour: 140
    rice-flour: 15
    sunflower-oil: 60
    salt: 4
    water: 130
  yieldGrams: 430
  portions: { piece: 45 }
  art: chili
  popularity: 4

- id: batata-vada
  name: { en: Batata vada, ru: 'Батата вада, картофель в кляре' }
  aliases: { en: [bonda, aloo bonda, potato bonda, potato vada, aloo chop], ru: [батата вада] }
  ingredients:
    {
      potato-boiled: 400,
      chickpea-flour: 110,
      sunflower-oil: 60,
      green-chili-pepper: 10,
      salt: 6,
      water: 100,
    }
  yieldGrams: 600
  portions: { piece: 55 }
  art: falafel
  popularity: 5

- id: vada-pav
  name: { en: Vada pav, ru: Булочка с картофельной котлетой }
  aliases: { en: [wada pav, vada pao, mcaloo tikki, aloo tikki burger], ru: [вада пав] }
  ingredients: { batata-vada: 70, bread-roll: 45, chutney-powder: 5, green-chutney: 10 }
  yieldGrams: 130
  portions: { piece: 130 }
  art: burger
  popularity: 7

- id: vada
  name: { en: Vada, ru: Вада }
  aliases: { en: [vadai, vade, medu vada, uddina vada, ulundu vada] }
  ingredients: { urad-dal-dry: 200, onion: 50, sunflower-oil: 65, salt: 4, water: 200 }
  yieldGrams: 440
  portions: { piece: 45 }
  art: falafel
  popularity: 8

- id: masala-vada
  name: { en: Masala vada, ru: Вада из нута }
  aliases:
    en:
      [
        dal vada,
        dal vadai,
        dal vade,
        parippu vada,
        parippu vadai,
        parippu vade,
        paruppu vada,
        paruppu vadai,
        paruppu vade,
        ambode,
      ]
  ingredients:
    chana-dal-dry: 200
    onion: 80
    sunflower-oil: 55
    green-chili-pepper: 10
    salt: 4
    water: 150
  yieldGrams: 390
  portions: { piece: 35 }
  art: falafel
  popularity: 4

- id: dahi-vada
  name: { en: Dahi vada, ru: Вада в йогурте }
  aliases: { en: [dahi bhalla, dahi bara, dahi baray, curd vada] }
  ingredients: { vada: 90, yogurt-plain: 160, tamarind-chutney: 20, water: 40 }
  yieldGrams: 310
  portions: { serving: 200, piece: 100 }
  art: bowl
  popularity: 4

- id: aloo-tikki
  name: { en: Aloo tikki, ru: 'Алу тикки, индийские картофельные биточки' }
  aliases: { en: [aloo cutlet], ru: [алу тикки] }
  ingredients:
    { potato-boiled: 500, green-peas-cooked: 50, cornstarch: 25, sunflower-oil: 45, curry-powder: 6, salt: 6 }
  yieldGrams: 570
  portions: { piece: 60 }
  art: falafel
  popularity: 5

- id: kachori
  name: { en: Kachori, ru: Пирожок жареный с далом }
  aliases: { en: [dal kachori, khasta kachori], ru: [качори] }
  ingredients:
    wheat-flour: 200
    moong-dal-dry: 65
    sunflower-oil: 105
    curry-powder: 8
    salt: 6
    water: 150
  yieldGrams: 440
  portions: { piece: 50 }
  art: dumpling
  popularity: 5

- id: dhokla
  name: { en: Dhokla, ru: Докла }
  aliases: { en: [khaman, khaman dhokla] }
  ingredients:
    {
      chickpea-flour: 150,
      yogurt-plain: 60,
      sugar: 20,
      sunflower-oil: 22,
      lemon-juice: 15,
      salt: 5,
      water: 240,
    }
  yieldGrams: 490
  portions: { piece: 35, serving: 140 }
  art: bread
  popularity: 6

- id: besan-vadi
  name: { en: Kothimbir vadi, ru: 'Котимбир вади, нутовые ломтики с кинзой' }
  aliases: { en: [vadi, besan vadi, alu vadi, patra, muthia], ru: [котимбир вади] }
  ingredients:
    {
      chickpea-flour: 150,
      rice-flour: 20,
      cilantro: 100,
      sunflower-oil: 35,
      sesame-seeds: 10,
      salt: 5,
      water: 150,
    }
  yieldGrams: 400
  portions: { piece: 25 }
  art: falafel
  popularity: 2

- id: momos-chicken
  name: { en: Chicken momos, ru: Момо с курицей }
  aliases: { en: [momos], ru: [момо] }
  ingredients:
    wheat-flour: 200
    chicken-ground-raw: 300
    onion: 100
    sunflower-oil: 15
    salt: 7
    water: 120
  yieldGrams: 730
  portions: { piece: 30, serving: 200 }
  art: dumpling
  popularity: 8

- id: momos-vegetable
  name: { en: Vegetable momos, ru: Момо с овощами }
  ingredients:
    wheat-flour: 200
    cabbage: 250
    carrot: 80
    onion: 80
    sunflower-oil: 20
    salt: 7
    water: 120
  yieldGrams: 660
  portions: { piece: 30, serving: 200 }
  art: dumpling
  popularity: 6

- id: kathi-roll
  name: { en: Kathi roll, ru: Ролл из параты с курицей }
  aliases: { en: [kati roll, chicken kathi roll, paratha roll, frankie roll, chicken frankie], ru: [] }
  ingredients: { paratha: 80, tandoori-chicken: 70, egg-fried: 40, onion: 25, green-chutney: 10 }
  yieldGrams: 225
  portions: { piece: 220 }
  art: burrito
  popularity: 5

# Chaat and puffed rice

- id: bhel-puri
  name: { en: Bhel puri, ru: Бхел-пури }
  aliases: { en: [bhel, bhelpuri, churumuri, churmuri, jhal muri, jhalmuri] }
  ingredients: { muri: 60, namkeen: 30, onion: 30, tomato: 30, peanuts: 15, tamarind-chutney: 15 }
  yieldGrams: 180
  portions: { serving: 120 }
  art: rice
  popularity: 6

- id: puffed-rice-upma
  name: { en: Puffed rice upma, ru: Упма из воздушного риса }
  aliases:
    {
      en:
        [
          susla,
          girmit,
          uggani,
          oggarane,
          oggarani,
          mandakki oggarane,
          mandakki upma,
          churmuri oggarane,
          churmuri upma,
        ],
    }
  ingredients: { muri: 120, onion: 100, tomato: 60, peanuts: 20, sunflower-oil: 25, turmeric: 2, water: 140 }
  yieldGrams: 420
  portions: { serving: 150 }
  art: rice
  popularity: 3

- id: pani-puri
  name: { en: Pani puri, ru: Пани-пури }
  aliases: { en: [panipuri, golgappa, gol gappa, puchka, fuchka] }
  ingredients:
    semolina-dry: 24
    sunflower-oil: 9
    potato-boiled: 50
    chickpeas-cooked: 20
    tamarind-chutney: 20
    salt: 2
    water: 100
  yieldGrams: 220
  portions: { serving: 180, piece: 30 }
  art: dumpling
  popularity: 7

- id: papdi-chaat
  name: { en: Papdi chaat, ru: Чаат с йогуртом }
  aliases: { en: [chaat, papri chaat, dahi puri, sev puri, samosa chaat, ragda pattice], ru: [] }
  ingredients:
    mathri: 35
    potato-boiled: 50
    chickpeas-cooked: 30
    yogurt-plain: 70
    tamarind-chutney: 20
    sev: 10
  yieldGrams: 215
  portions: { serving: 200 }
  art: bowl
  popularity: 5

- id: chana-chaat
  name: { en: Chana chaat, ru: Салат из нута с картофелем пряный }
  aliases: { en: [chotpoti, ghugni, aloo chaat] }
  ingredients:
    chickpeas-cooked: 300
    potato-boiled: 120
    onion: 60
    tomato: 80
    tamarind-chutney: 40
    salt: 4
  yieldGrams: 600
  portions: { serving: 180 }
  art: salad
  popularity: 4

- id: misal-pav
  name: { en: Misal pav, ru: Карри из проростков с булочкой }
  aliases: { en: [misal] }
  ingredients: { usal: 160, namkeen: 30, onion: 20, sunflower-oil: 6, water: 70, bread-roll: 80 }
  yieldGrams: 366
  portions: { serving: 360 }
  art: curry
  popularity: 3

# Dry snacks

- id: namkeen
  name: { en: Bombay mix, ru: Закуска бомбейская }
  aliases: { en: [namkeen, farsan, chanachur, nimco, masala peanuts], ru: [] }
  ingredients: { chickpea-flour: 140, rice-flour: 70, sunflower-oil: 90, salt: 5 }
  yieldGrams: 290
  portions: { handful: 30 }
  art: cracker
  popularity: 10

- id: sev
  name: { en: Sev, ru: Соломка из нутовой муки }
  aliases: { en: [shev, bhujia, aloo bhujia, gathiya, khara boondi] }
  ingredients: { chickpea-flour: 200, sunflower-oil: 95, chili-powder: 4, salt: 6, water: 100 }
  yieldGrams: 295
  portions: { handful: 30, spoon: 8 }
  art: cracker
  popularity: 6

- id: chivda
  name: { en: Chivda, ru: Хлопья рисовые жареные с арахисом }
  aliases: { en: [chiwda, chevdo, poha chivda] }
  ingredients:
    rice-flakes-dry: 200
    peanuts: 60
    desiccated-coconut: 15
    sunflower-oil: 45
    sugar: 10
    salt: 6
  yieldGrams: 315
  portions: { handful: 30 }
  art: cracker
  popularity: 5

- id: murukku
  name: { en: Murukku, ru: Спиральки рисовые хрустящие }
  aliases: { en: [chakli, chakri, chakkuli, kodubale, nippattu], ru: [мурукку] }
  ingredients: { rice-flour: 200, urad-dal-dry: 50, sesame-seeds: 8, sunflower-oil: 90, salt: 6, water: 170 }
  yieldGrams: 335
  portions: { piece: 15 }
  art: pretzel
  popularity: 5

- id: mathri
  name: { en: Mathri, ru: Крекеры индийские жареные }
  aliases: { en: [namak pare, nimki] }
  ingredients: { wheat-flour: 250, sunflower-oil: 100, cumin: 4, salt: 6, water: 80 }
  yieldGrams: 340
  portions: { piece: 15 }
  art: cracker
  popularity: 3

- id: khakhra
  name: { en: Khakhra, ru: 'Кхакхра, хрустящая лепёшка' }
  aliases: { en: [khakra], ru: [кхакхра] }
  ingredients: { whole-wheat-flour: 250, sunflower-oil: 28, salt: 5, water: 140 }
  yieldGrams: 268
  portions: { piece: 18 }
  art: cracker
  popularity: 4

- id: sandige
  name: { en: Sandige, ru: Чипсы рисовые индийские }
  aliases: { en: [rice sandige, rice papad, vadam, fryums, kurdai] }
  ingredients: { rice-flour: 100, sunflower-oil: 35, salt: 4 }
  yieldGrams: 130
  portions: { handful: 15, piece: 4 }
  art: cracker
  popularity: 2
- id: papad-fried
  name: { en: 'Poppadom, fried', ru: Пападам жареный }
  aliases:
    {
      en: [poppadom, papadum, papadam, pappadam, appalam, fried papad, popadom, poppadum, pappadum],
      ru: [пападам],
    }
  ingredients: { papad-roasted: 10, sunflower-oil: 3 }
  yieldGrams: 12.5
  portions: { piece: 12 }
  art: cracker
  popularity: 12

- id: roasted-chana
  name: { en: Roasted chana, ru: Нут жареный сухой }
  aliases: { en: [roasted gram, roasted bengal gram, bhuna chana, phutana, sattu], ru: [жареный нут] }
  ingredients: { chickpeas-dry: 100 }
  yieldGrams: 96
  portions: { handful: 30 }
  art: beans
  popularity: 6

# Milk sweets

- id: kheer
  name: { en: Kheer, ru: Кхир }
  aliases: { en: [rice kheer, rice payasam, payasam, payasa, firni, phirni] }
  ingredients: { milk-whole: 1000, white-rice-dry: 70, sugar: 90, cashews: 20, raisins: 20 }
  yieldGrams: 850
  portions: { bowl: 150 }
  art: custard
  popularity: 8

- id: vermicelli-kheer
  name: { en: Vermicelli kheer, ru: Кхир из вермишели }
  aliases:
    en:
      [
        vermicelli payasa,
        vermicelli payasam,
        semiya payasa,
        semiya payasam,
        shavige payasa,
        shavige payasam,
        seviyan,
        sevaiyan,
        semai,
        shemai,
        sheer khurma,
      ]
  ingredients: { milk-whole: 800, pasta-dry: 80, sugar: 95, ghee: 15, cashews: 15, raisins: 15, water: 150 }
  yieldGrams: 950
  portions: { bowl: 150 }
  art: custard
  popularity: 5

- id: sago-kheer
  name: { en: Sago kheer, ru: Кхир из саго }
  aliases: { en: [sabudana kheer, sago payasa, sago payasam, sabbakki payasa, sabbakki payasam] }
  ingredients: { milk-whole: 650, tapioca-pearls-dry: 80, sugar: 85, cashews: 15, water: 300 }
  yieldGrams: 930
  portions: { bowl: 150 }
  art: custard
  popularity: 3

- id: gulab-jamun
  name: { en: Gulab jamun, ru: Гулаб джамун }
  ingredients: { milk-powder-whole: 100, wheat-flour: 40, ghee: 55, milk-whole: 60, sugar: 220, water: 150 }
  yieldGrams: 560
  portions: { piece: 45 }
  art: doughnut
  popularity: 8

- id: rasgulla
  name: { en: Rasgulla, ru: Расгулла }
  aliases: { en: [rosogolla, roshogolla, rasagola, chomchom, cham cham] }
  ingredients: { paneer: 150, semolina-dry: 8, sugar: 190, water: 240 }
  yieldGrams: 580
  portions: { piece: 50 }
  art: candy
  popularity: 5

- id: rasmalai
  name: { en: Rasmalai, ru: Расмалай }
  aliases: { en: [ras malai, roshmalai, rabri], ru: [] }
  ingredients: { paneer: 130, milk-whole: 700, sugar: 150, pistachios-raw: 15, water: 120 }
  yieldGrams: 780
  portions: { piece: 70, serving: 140 }
  art: custard
  popularity: 5
- id: khoa
  name: { en: Khoa, ru: 'Кхоа, молоко уваренное' }
  aliases: { en: [khoya, mawa], ru: [кхоа] }
  ingredients: { milk-whole: 1000 }
  yieldGrams: 190
  portions: { spoon: 20 }
  art: cheese
  popularity: 2

- id: barfi
  name: { en: Barfi, ru: Бурфи }
  aliases: { en: [burfi, milk barfi, peda, pedha, kalakand, sandesh] }
  ingredients: { khoa: 300, sugar: 120, ghee: 10, pistachios-raw: 10 }
  yieldGrams: 410
  portions: { piece: 25 }
  art: candy
  popularity: 6

- id: shrikhand
  name: { en: Shrikhand, ru: Шрикханд }
  aliases: { en: [amrakhand, srikhand] }
  ingredients: { yogurt-greek-whole: 400, sugar: 140, pistachios-raw: 12 }
  yieldGrams: 552
  portions: { serving: 100 }
  art: custard
  popularity: 3

- id: kulfi
  name: { en: Kulfi, ru: Мороженое кулфи }
  aliases: { en: [kulfi ice cream], ru: [кулфи] }
  ingredients: { milk-whole: 1000, sugar: 80, almonds: 15, pistachios-raw: 10 }
  yieldGrams: 520
  portions: { piece: 70 }
  art: iceCream
  popularity: 5

# Grain, pulse and nut sweets

- id: sajjaka
  name: { en: Sajjaka, ru: Каша манная с джаггери }
  aliases: { en: [sajka, sajjige, sanja, lapsi] }
  ingredients: { semolina-dry: 150, jaggery: 150, ghee: 25, water: 560 }
  yieldGrams: 780
  portions: { serving: 120 }
  art: custard
  popularity: 2

- id: godhi-huggi
  name: { en: Godhi huggi, ru: Каша из пшеницы с джаггери }
  aliases: { en: [godhi payasa, wheat kheer, wheat payasam, wheat payasa, wheat huggi] }
  ingredients: { wheat-grain-dry: 180, jaggery: 180, desiccated-coconut: 25, ghee: 12, water: 900 }
  yieldGrams: 1020
  portions: { bowl: 160 }
  art: custard
  popularity: 2

- id: sweet-pongal
  name: { en: Sweet pongal, ru: Рис сладкий с джаггери }
  aliases: { en: [sakkarai pongal, chakkara pongal, zarda, meethe chawal] }
  ingredients: { white-rice-dry: 150, moong-dal-dry: 45, jaggery: 200, ghee: 50, cashews: 20, water: 700 }
  yieldGrams: 920
  portions: { serving: 120 }
  art: rice
  popularity: 3

- id: carrot-halwa
  name: { en: Carrot halwa, ru: Халва морковная }
  aliases: { en: [gajar halwa, gajar ka halwa, gajrela] }
  ingredients: { carrot: 600, milk-whole: 400, khoa: 80, sugar: 130, ghee: 50, cashews: 20 }
  yieldGrams: 760
  portions: { serving: 100 }
  art: custard
  popularity: 6

- id: puran-poli
  name: { en: Puran poli, ru: Лепёшка сладкая с нутом }
  aliases: { en: [puranpoli, holige, obbattu, bobbatlu, bele holige] }
  ingredients: { whole-wheat-flour: 200, chana-dal-dry: 170, jaggery: 200, ghee: 40, water: 400 }
  yieldGrams: 790
  portions: { piece: 70 }
  art: stuffedFlatbread
  popularity: 5

- id: laddu
  name: { en: Laddu, ru: Ладду }
  aliases:
    en:
      [ladoo, laddoo, besan laddu, besan ladoo, boondi laddu, boondi ladoo, motichoor laddu, motichoor ladoo]
  ingredients: { chickpea-flour: 200, ghee: 100, sugar: 160 }
  yieldGrams: 450
  portions: { piece: 35 }
  art: candy
  popularity: 6

- id: rava-laddu
  name: { en: Rava laddu, ru: Ладду из манки }
  aliases: { en: [rava ladoo, rava unde, sooji ladoo, sooji unde, semolina laddu] }
  ingredients: { semolina-dry: 200, sugar: 160, ghee: 65, desiccated-coconut: 30, milk-whole: 50 }
  yieldGrams: 485
  portions: { piece: 35 }
  art: candy
  popularity: 3

- id: kaju-katli
  name: { en: Kaju katli, ru: Помадка из кешью }
  aliases: { en: [kaju barfi, cashew barfi] }
  ingredients: { cashews: 200, sugar: 130, ghee: 8, water: 70 }
  yieldGrams: 355
  portions: { piece: 12 }
  art: candy
  popularity: 5

- id: mysore-pak
  name: { en: Mysore pak, ru: Помадка из нутовой муки и гхи }
  aliases: { en: [mysorepak] }
  ingredients: { chickpea-flour: 100, sugar: 200, ghee: 160, water: 80 }
  yieldGrams: 465
  portions: { piece: 30 }
  art: candy
  popularity: 3

- id: soan-papdi
  name: { en: Soan papdi, ru: 'Соан папди, слоистая халва' }
  aliases: { en: [son papdi, sohan papdi, patisa], ru: [соан папди] }
  ingredients: { chickpea-flour: 80, wheat-flour: 80, sugar: 220, ghee: 110, water: 80 }
  yieldGrams: 485
  portions: { piece: 22 }
  art: candy
  popularity: 4

- id: chikki
  name: { en: Chikki, ru: Козинак арахисовый на джаггери }
  aliases: { en: [peanut chikki, shenga unde, peanut laddu] }
  ingredients: { peanuts: 200, jaggery: 180, ghee: 5 }
  yieldGrams: 360
  portions: { piece: 20 }
  art: candy
  popularity: 5

- id: modak
  name: { en: Modak, ru: Модак с кокосом }
  aliases: { en: [kozhukattai, kadubu, bhapa pitha, pitha] }
  ingredients: { rice-flour: 160, coconut: 150, jaggery: 120, ghee: 8, water: 220 }
  yieldGrams: 600
  portions: { piece: 40 }
  art: dumpling
  popularity: 3

- id: gujiya
  name: { en: Gujiya, ru: Пирожок сладкий с кокосом }
  aliases: { en: [gujia, karanji, karjikai] }
  ingredients: { wheat-flour: 200, khoa: 80, desiccated-coconut: 60, sugar: 110, ghee: 100, water: 80 }
  yieldGrams: 530
  portions: { piece: 40 }
  art: dumpling
  popularity: 3

- id: jalebi
  name: { en: Jalebi, ru: Джалеби }
  aliases: { en: [jilebi, jilapi, imarti, zlabia] }
  ingredients: { wheat-flour: 120, sunflower-oil: 60, sugar: 200, water: 160 }
  yieldGrams: 440
  portions: { piece: 35 }
  art: doughnut
  popularity: 5
