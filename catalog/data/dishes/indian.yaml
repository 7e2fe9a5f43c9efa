# Breads

- id: millet-roti
  name: { en: Sorghum roti, ru: Роти из сорго }
  aliases:
    en:
      [
        jowar roti,
        jowar rotti,
        jowar bhakri,
        jolada roti,
        jolada rotti,
        jolada bhakri,
        jawar roti,
        jawar rotti,
        jawar bhakri,
        bhakri,
        sorghum bread,
        millet bread,
      ]
  ingredients: { sorghum-flour: 250, salt: 3, water: 210 }
  yieldGrams: 370
  portions: { piece: 50 }
  art: flatbread
  popularity: 8

- id: bajra-roti
  name: { en: Bajra roti, ru: Роти из жемчужного проса }
  aliases:
    en:
      [
        bajra bhakri,
        bajra rotla,
        bajri bhakri,
        bajri rotla,
        sajje rotti,
        millet roti,
        pearl millet roti,
        pearl millet flatbread,
      ]
  ingredients: { bajra-flour: 250, salt: 3, water: 190 }
  yieldGrams: 365
  portions: { piece: 55 }
  art: flatbread
  popularity: 6

- id: makki-roti
  name: { en: Makki di roti, ru: Роти кукурузная }
  aliases: { en: [makki roti, maize roti, makki ki roti, maize bhakri] }
  ingredients: { corn-flour-whole: 250, ghee: 15, salt: 3, water: 210 }
  yieldGrams: 385
  portions: { piece: 60 }
  art: flatbread
  popularity: 5

- id: tandoori-roti
  name: { en: Tandoori roti, ru: Роти из тандыра }
  aliases: { en: [khameeri roti, rumali roti, roomali roti] }
  ingredients:
    whole-wheat-flour: 200
    wheat-flour: 50
    yogurt-plain: 20
    sunflower-oil: 5
    salt: 4
    water: 150
  yieldGrams: 355
  portions: { piece: 65 }
  art: flatbread
  popularity: 10

- id: thepla
  name: { en: Thepla, ru: Лепёшка с пажитником }
  aliases: { en: [methi thepla, methi paratha, methi roti] }
  ingredients:
    whole-wheat-flour: 200
    chickpea-flour: 30
    fenugreek-leaves: 50
    yogurt-plain: 50
    sunflower-oil: 35
    salt: 4
    water: 90
  yieldGrams: 385
  portions: { piece: 40 }
  art: flatbread
  popularity: 5

- id: thalipeeth
  name: { en: Thalipeeth, ru: Лепёшка из муки злаков и нута }
  aliases: { en: [thalipith, missi roti] }
  ingredients:
    sorghum-flour: 100
    whole-wheat-flour: 70
    chickpea-flour: 70
    onion: 80
    sunflower-oil: 25
    salt: 4
    water: 160
  yieldGrams: 425
  portions: { piece: 70 }
  art: flatbread
  popularity: 3

- id: aloo-paratha
  name: { en: Aloo paratha, ru: Алу паратха }
  aliases: { en: [potato paratha] }
  ingredients: { whole-wheat-flour: 250, potato-boiled: 300, ghee: 45, salt: 6, water: 150 }
  yieldGrams: 660
  portions: { piece: 110 }
  art: stuffedFlatbread
  popularity: 10

- id: gobi-paratha
  name: { en: Cauliflower paratha, ru: Парата с цветной капустой }
  aliases: { en: [gobi paratha, gobhi paratha, mooli paratha, vegetable paratha, stuffed paratha] }
  ingredients: { whole-wheat-flour: 250, cauliflower-raw: 280, ghee: 45, salt: 6, water: 150 }
  yieldGrams: 600
  portions: { piece: 110 }
  art: stuffedFlatbread
  popularity: 5

- id: paneer-paratha
  name: { en: Paneer paratha, ru: Парата с паниром }
  ingredients: { whole-wheat-flour: 250, paneer: 180, onion: 40, ghee: 40, salt: 6, water: 150 }
  yieldGrams: 580
  portions: { piece: 110 }
  art: stuffedFlatbread
  popularity: 5

- id: puri
  name: { en: Puri, ru: Пури }
  aliases: { en: [poori, luchi] }
  ingredients: { whole-wheat-flour: 250, sunflower-oil: 70, salt: 4, water: 140 }
  yieldGrams: 410
  portions: { piece: 30 }
  art: flatbread
  popularity: 12

- id: bhatura
  name: { en: Bhatura, ru: Бхатура }
  aliases: { en: [bhature, batura] }
  ingredients: { wheat-flour: 250, yogurt-plain: 70, sunflower-oil: 60, sugar: 5, salt: 4, water: 90 }
  yieldGrams: 425
  portions: { piece: 70 }
  art: flatbread
  popularity: 5

# Batters and breakfasts

- id: besan-chilla
  name: { en: Besan chilla, ru: Блин из нутовой муки }
  aliases: { en: [chilla, cheela, besan cheela, pudla] }
  ingredients: { chickpea-flour: 150, onion: 60, tomato: 60, sunflower-oil: 20, salt: 4, water: 200 }
  yieldGrams: 390
  portions: { piece: 70 }
  art: pancakes
  popularity: 5

- id: poha
  name: { en: Poha, ru: Поха }
  aliases: { en: [kanda poha, batata poha, aloo poha, pohe, avalakki] }
  ingredients:
    rice-flakes-dry: 200
    onion: 100
    potato-raw: 80
    peanuts: 30
    sunflower-oil: 25
    salt: 5
    water: 220
  yieldGrams: 610
  portions: { serving: 180, cup: 150 }
  art: rice
  popularity: 14

- id: sabudana-khichdi
  name: { en: Sabudana khichdi, ru: Саго жареное с арахисом }
  aliases: { en: [sago khichdi, sago upma, sabbakki khichdi, sabbakki upma] }
  ingredients:
    tapioca-pearls-dry: 200
    potato-boiled: 140
    peanuts: 70
    sunflower-oil: 30
    sugar: 5
    salt: 5
    water: 170
  yieldGrams: 590
  portions: { serving: 180 }
  art: bowl
  popularity: 5

- id: bhagar
  name: { en: Bhagar, ru: 'Бхагар, каша из индийского проса' }
  aliases: { en: [bagar, varai, sama rice, samak rice, millet khichdi, millet upma], ru: [бхагар] }
  ingredients: { millet-dry: 180, potato-raw: 80, peanuts: 25, sunflower-oil: 20, salt: 5, water: 560 }
  yieldGrams: 740
  portions: { serving: 200 }
  art: bowl
  popularity: 2

- id: dalia
  name: { en: Dalia, ru: Каша из дроблёной пшеницы с овощами }
  aliases: { en: [daliya, dalia khichdi, broken wheat upma] }
  ingredients:
    wheat-groats-dry: 160
    onion: 60
    carrot: 60
    green-peas-raw: 40
    sunflower-oil: 15
    salt: 5
    water: 620
  yieldGrams: 800
  portions: { bowl: 220 }
  art: bowl
  popularity: 4

# Rice

- id: khichdi
  name: { en: Khichdi, ru: Кичари }
  aliases: { en: [khichri, khichadi, kitchari, dal khichdi] }
  ingredients: { white-rice-dry: 150, mung-beans-dry: 100, ghee: 25, salt: 6, water: 900 }
  yieldGrams: 1000
  portions: { bowl: 250 }
  art: rice
  popularity: 12

- id: masala-rice
  name: { en: Masala rice, ru: Рис масала }
  aliases: { en: [tomato bath, vangi bath, tomato rice, masale bhat, tehri] }
  ingredients:
    white-rice-cooked: 600
    onion: 80
    tomato: 80
    sunflower-oil: 30
    peanuts: 20
    curry-powder: 6
  yieldGrams: 780
  portions: { serving: 220 }
  art: rice
  popularity: 10

- id: jeera-rice
  name: { en: Jeera rice, ru: Рис с зирой }
  aliases: { en: [cumin rice, ghee rice] }
  ingredients: { white-rice-dry: 250, ghee: 25, cumin: 4, salt: 5, water: 520 }
  yieldGrams: 720
  portions: { serving: 180, cup: 160 }
  art: rice
  popularity: 7

- id: dal-rice
  name: { en: Dal rice, ru: Рис с далом }
  aliases: { en: [dal chawal, dal bhat, varan bhat] }
  ingredients: { white-rice-cooked: 180, toor-dal: 150 }
  yieldGrams: 330
  portions: { serving: 330 }
  art: rice
  popularity: 8

- id: rajma-chawal
  name: { en: Rajma chawal, ru: Рис с карри из фасоли }
  aliases: { en: [rajma rice] }
  ingredients: { white-rice-cooked: 180, bean-curry: 180 }
  yieldGrams: 360
  portions: { serving: 360 }
  art: rice
  popularity: 5

- id: biryani-vegetable
  name: { en: Vegetable biryani, ru: Бирьяни с овощами }
  aliases: { en: [vegetable biriyani] }
  ingredients:
    white-rice-dry: 300
    mixed-vegetables-frozen: 350
    yogurt-plain: 120
    onion: 200
    ghee: 55
    curry-powder: 12
    salt: 10
    water: 600
  yieldGrams: 1380
  portions: { serving: 280, cup: 180 }
  art: rice
  popularity: 10

- id: biryani-egg
  name: { en: Egg biryani, ru: Бирьяни с яйцом }
  aliases: { en: [egg biriyani] }
  ingredients:
    white-rice-dry: 300
    egg-boiled: 250
    yogurt-plain: 100
    onion: 200
    sunflower-oil: 55
    curry-powder: 12
    salt: 10
    water: 600
  yieldGrams: 1320
  portions: { serving: 300, cup: 190 }
  art: rice
  popularity: 4

# Dals and other pulses

- id: toor-dal
  name: { en: Toor dal, ru: Дал из голубиного гороха }
  aliases: { en: [tur dal, tuvar dal, arhar dal, red gram dal, pigeon pea dal, varan, amti, pappu] }
  ingredients:
    toor-dal-dry: 200
    onion: 80
    tomato: 120
    sunflower-oil: 25
    turmeric: 3
    salt: 7
    water: 850
  yieldGrams: 1100
  portions: { bowl: 150, cup: 240 }
  art: curry
  popularity: 12

- id: moong-dal
  name: { en: Moong dal, ru: Дал из маша }
  aliases: { en: [mung dal, green gram dal, yellow dal] }
  ingredients:
    moong-dal-dry: 200
    onion: 80
    tomato: 120
    sunflower-oil: 25
    turmeric: 3
    salt: 7
    water: 880
  yieldGrams: 1150
  portions: { bowl: 150, cup: 240 }
  art: curry
  popularity: 12

- id: chana-dal
  name: { en: Chana dal, ru: Дал из нута }
  aliases: { en: [bengal gram dal, cholar dal] }
  ingredients:
    chana-dal-dry: 200
    onion: 100
    tomato: 120
    sunflower-oil: 25
    turmeric: 3
    salt: 7
    water: 750
  yieldGrams: 950
  portions: { bowl: 150, cup: 240 }
  art: curry
  popularity: 8

- id: urad-dal
  name: { en: Urad dal, ru: Дал из урда }
  aliases: { en: [black gram dal, mash dal, dal mash] }
  ingredients:
    urad-dal-dry: 200
    onion: 100
    tomato: 100
    sunflower-oil: 30
    turmeric: 3
    salt: 7
    water: 750
  yieldGrams: 950
  portions: { bowl: 150, cup: 240 }
  art: curry
  popularity: 4

- id: dal-makhani
  name: { en: Dal makhani, ru: Дал махани }
  aliases: { en: [black dal, dal makhni] }
  ingredients:
    urad-dal-dry: 160
    kidney-beans-dry: 40
    tomato: 200
    onion: 80
    butter: 50
    cream-20: 80
    salt: 8
    water: 900
  yieldGrams: 1050
  portions: { serving: 200, cup: 240 }
  art: curry
  popularity: 12

- id: dal-palak
  name: { en: Spinach dal, ru: Дал со шпинатом }
  aliases: { en: [palak dal, methi dal, dal saag, keerai kootu, kootu] }
  ingredients:
    toor-dal-dry: 150
    spinach: 250
    onion: 80
    tomato: 80
    sunflower-oil: 25
    salt: 7
    water: 650
  yieldGrams: 1000
  portions: { bowl: 150, cup: 240 }
  art: curry
  popularity: 5

- id: dal-dry-bhaji
  name: { en: Dal bhaji, ru: Дал густой с луком }
  aliases:
    en:
      [
        sukhi dal,
        dal palya,
        red gram dal bhaji,
        toor dal bhaji,
        moong dal bhaji,
        green gram dal bhaji,
        chana dal bhaji,
        bengal gram dal bhaji,
      ]
  ingredients:
    toor-dal-dry: 200
    onion: 120
    tomato: 60
    sunflower-oil: 25
    curry-powder: 6
    salt: 6
    water: 450
  yieldGrams: 700
  portions: { serving: 120 }
  art: curry
  popularity: 3

- id: kadhi
  name: { en: Kadhi, ru: Суп из йогурта с нутовой мукой }
  aliases:
    { en: [karhi, buttermilk curry, buttermilk sambar, majjige huli, mor kuzhambu, moru curry], ru: [кадхи] }
  ingredients: { yogurt-plain: 400, chickpea-flour: 45, sunflower-oil: 20, turmeric: 2, salt: 7, water: 650 }
  yieldGrams: 950
  portions: { bowl: 180 }
  art: curry
  popularity: 6

- id: kadhi-pakora
  name: { en: Kadhi pakora, ru: Кадхи с пакорой }
  aliases: { en: [punjabi kadhi] }
  ingredients: { kadhi: 400, pakora: 90 }
  yieldGrams: 490
  portions: { bowl: 220 }
  art: curry
  popularity: 4

- id: bean-curry
  name: { en: Bean curry, ru: Карри из фасоли }
  aliases: { en: [rajma, rajma masala, rajma curry] }
  ingredients:
    kidney-beans-cooked: 500
    onion: 150
    tomato: 200
    sunflower-oil: 35
    curry-powder: 10
    salt: 6
    water: 200
  yieldGrams: 950
  portions: { serving: 220 }
  art: curry
  popularity: 14

- id: usal
  name: { en: Usal, ru: Карри из пророщенных бобов }
  aliases:
    en:
      [
        usli,
        usali,
        matki usal,
        matki bhaji,
        moong usal,
        moong bhaji,
        moth bean bhaji,
        moth bean palya,
        moth bean curry,
        green gram bhaji,
        green gram palya,
        green gram curry,
        horse gram bhaji,
        horse gram palya,
        horse gram curry,
        sprouts bhaji,
        sprouts palya,
        sprouts curry,
        gram bhaji,
        gram palya,
        gram curry,
        kalu palya,
      ]
  ingredients:
    moth-beans-cooked: 500
    onion: 120
    tomato: 80
    sunflower-oil: 28
    curry-powder: 8
    salt: 6
    water: 80
  yieldGrams: 720
  portions: { serving: 150 }
  art: curry
  popularity: 6

- id: lobia-curry
  name: { en: Black-eyed pea curry, ru: Карри из вигны }
  aliases:
    {
      en:
        [
          lobia,
          lobia masala,
          lobia curry,
          lobia usal,
          chawli masala,
          chawli curry,
          chawli usal,
          cowpea curry,
          cowpea bhaji,
          cowpea palya,
        ],
    }
  ingredients:
    {
      black-eyed-peas-cooked: 500,
      onion: 120,
      tomato: 120,
      sunflower-oil: 28,
      curry-powder: 8,
      salt: 6,
      water: 120,
    }
  yieldGrams: 780
  portions: { serving: 180 }
  art: curry
  popularity: 4

- id: zunka
  name: { en: Zunka, ru: Каша густая из нутовой муки }
  aliases: { en: [zhunka, jhunka, junka] }
  ingredients: { chickpea-flour: 130, onion: 160, sunflower-oil: 30, garlic: 10, salt: 5, water: 220 }
  yieldGrams: 440
  portions: { serving: 120 }
  art: curry
  popularity: 3

- id: pithla
  name: { en: Pithla, ru: Похлёбка из нутовой муки }
  aliases: { en: [pitla, pithale, besan curry] }
  ingredients: { chickpea-flour: 100, onion: 100, sunflower-oil: 22, garlic: 10, salt: 5, water: 500 }
  yieldGrams: 620
  portions: { bowl: 160 }
  art: curry
  popularity: 3

# Vegetables

- id: sabzi
  name: { en: Sabzi, ru: Сабджи }
  aliases:
    en: [bhaji, sabji, subzi, bhaaji, palya, poriyal, thoran, torkari, tarkari, dry vegetable curry]
  ingredients:
    eggplant: 250
    cabbage: 150
    potato-raw: 100
    onion: 150
    tomato: 100
    sunflower-oil: 45
    curry-powder: 8
    salt: 6
  yieldGrams: 620
  portions: { serving: 150 }
  art: curry
  popularity: 16

- id: potato-bhaji
  name: { en: Potato curry, ru: Карри картофельное }
  aliases:
    {
      en:
        [
          potato bhaji,
          potato palya,
          potato sabzi,
          potato masala,
          aloo sabzi,
          aloo bhaji,
          aloo curry,
          batata sabzi,
          batata bhaji,
          batata curry,
          bombay potatoes,
          jeera aloo,
          dum aloo,
          bombay aloo,
          masala potatoes,
        ],
      ru: [],
    }
  ingredients: { potato-boiled: 500, onion: 150, sunflower-oil: 35, turmeric: 3, salt: 6, water: 60 }
  yieldGrams: 680
  portions: { serving: 180 }
  art: curry
  popularity: 14

- id: brinjal-bhaji
  name: { en: Eggplant sabzi, ru: Сабджи из баклажанов }
  aliases:
    en:
      [
        brinjal bhaji,
        brinjal palya,
        brinjal curry,
        eggplant bhaji,
        eggplant palya,
        eggplant curry,
        brinjal sabzi,
        brinjal masala,
        baingan sabzi,
        baingan masala,
        ennegayi,
        bharli vangi,
      ]
  ingredients:
    eggplant: 500
    onion: 120
    tomato: 100
    peanuts: 20
    sunflower-oil: 40
    curry-powder: 8
    salt: 6
    water: 100
  yieldGrams: 680
  portions: { serving: 150 }
  art: eggplant
  popularity: 7

- id: baingan-bharta
  name: { en: Baingan bharta, ru: Баклажаны печёные по-индийски }
  aliases: { en: [baingan bhartha, brinjal bhartha, brinjal bharta, begun bhorta] }
  ingredients: { eggplant: 600, onion: 150, tomato: 150, sunflower-oil: 40, ginger: 10, salt: 6 }
  yieldGrams: 680
  portions: { serving: 150 }
  art: eggplant
  popularity: 6

- id: bhindi-masala
  name: { en: Okra sabzi, ru: Сабджи из бамии }
  aliases:
    en:
      [
        bhindi,
        bhindi masala,
        bhindi fry,
        bhindi sabzi,
        bhindi bhaji,
        okra bhaji,
        okra fry,
        okra palya,
        okra curry,
        ladies finger bhaji,
        ladies finger fry,
        ladies finger palya,
        ladies finger curry,
        lady finger bhaji,
        lady finger fry,
        lady finger palya,
        lady finger curry,
      ]
  ingredients: { okra: 500, onion: 130, tomato: 80, sunflower-oil: 40, curry-powder: 8, salt: 6 }
  yieldGrams: 540
  portions: { serving: 130 }
  art: curry
  popularity: 8

- id: cabbage-bhaji
  name: { en: Cabbage sabzi, ru: Сабджи из капусты }
  aliases: { en: [cabbage bhaji, cabbage palya, cabbage poriyal, cabbage thoran, patta gobi] }
  ingredients:
    cabbage: 500
    onion: 80
    chana-dal-dry: 15
    sunflower-oil: 28
    turmeric: 2
    salt: 5
    water: 40
  yieldGrams: 510
  portions: { serving: 130 }
  art: curry
  popularity: 6

- id: gourd-bhaji
  name: { en: Gourd sabzi, ru: Сабджи из индийских кабачков }
  aliases:
    {
      en:
        [
          gourd bhaji,
          gourd palya,
          gourd curry,
          cucumber bhaji,
          cucumber palya,
          cucumber curry,
          ridge gourd bhaji,
          ridge gourd sabzi,
          bottle gourd bhaji,
          bottle gourd sabzi,
          ivy gourd bhaji,
          ivy gourd sabzi,
          snake gourd bhaji,
          snake gourd sabzi,
          lauki sabzi,
          turai sabzi,
          tinda sabzi,
          parwal sabzi,
        ],
    }
  ingredients: { ridge-gourd: 550, onion: 100, tomato: 80, sunflower-oil: 28, curry-powder: 6, salt: 5 }
  yieldGrams: 590
  portions: { serving: 150 }
  art: curry
  popularity: 5

- id: pumpkin-bhaji
  name: { en: Pumpkin sabzi, ru: Сабджи из тыквы }
  aliases: { en: [pumpkin bhaji, pumpkin palya, pumpkin curry, kaddu sabzi] }
  ingredients:
    pumpkin: 550
    onion: 80
    jaggery: 10
    sunflower-oil: 25
    curry-powder: 6
    salt: 5
    water: 50
  yieldGrams: 580
  portions: { serving: 150 }
  art: curry
  popularity: 4

- id: carrot-bhaji
  name: { en: Carrot sabzi, ru: Сабджи из моркови }
  aliases:
    en:
      [
        carrot bhaji,
        carrot palya,
        carrot poriyal,
        carrot thoran,
        beetroot bhaji,
        beetroot palya,
        beetroot poriyal,
        gajar sabzi,
      ]
  ingredients: { carrot: 500, onion: 80, coconut: 20, sunflower-oil: 22, salt: 5, water: 60 }
  yieldGrams: 560
  portions: { serving: 120 }
  art: carrot
  popularity: 4

- id: beans-bhaji
  name: { en: Green bean sabzi, ru: Сабджи из стручковой фасоли }
  aliases:
    en:
      [
        bean bhaji,
        bean palya,
        bean poriyal,
        bean thoran,
        cluster bean bhaji,
        cluster bean palya,
        field bean bhaji,
        field bean palya,
        french bean bhaji,
        french bean palya,
        green bean bhaji,
        green bean palya,
        gavar sabzi,
        cluster bean sabzi,
        green bean curry,
      ]
  ingredients:
    green-beans-raw: 250
    cluster-beans: 250
    onion: 100
    peanuts: 20
    sunflower-oil: 30
    curry-powder: 6
    salt: 5
    water: 100
  yieldGrams: 600
  portions: { serving: 120 }
  art: peas
  popularity: 5

- id: peas-bhaji
  name: { en: Green pea sabzi, ru: Сабджи из зелёного горошка }
  aliases: { en: [pea bhaji, pea palya, pea masala, pea curry, matar sabzi, matar masala] }
  ingredients:
    green-peas-raw: 400
    onion: 120
    tomato: 120
    sunflower-oil: 28
    curry-powder: 8
    salt: 5
    water: 120
  yieldGrams: 660
  portions: { serving: 150 }
  art: peas
  popularity: 4

- id: aloo-matar
  name: { en: Aloo matar, ru: Карри из картофеля с горошком }
  aliases: { en: [aloo mutter, potato pea curry] }
  ingredients:
    potato-raw: 350
    green-peas-raw: 180
    onion: 120
    tomato: 180
    sunflower-oil: 35
    curry-powder: 8
    salt: 7
    water: 250
  yieldGrams: 920
  portions: { serving: 180 }
  art: curry
  popularity: 6

- id: greens-bhaji
  name: { en: Leafy green sabzi, ru: Сабджи из листовой зелени }
  aliases:
    en:
      [
        shak,
        shaak,
        soppu palya,
        soppina palya,
        keerai poriyal,
        palak bhaji,
        spinach bhaji,
        amaranth bhaji,
        shepu bhaji,
        dill bhaji,
        leaf bhaji,
        onion stalk bhaji,
        spring onion bhaji,
        palak sabzi,
      ]
  ingredients:
    spinach: 250
    amaranth-leaves: 220
    onion: 100
    moong-dal-dry: 20
    sunflower-oil: 25
    garlic: 10
    salt: 4
    water: 40
  yieldGrams: 520
  portions: { serving: 100 }
  art: leafyGreen
  popularity: 5

- id: methi-bhaji
  name: { en: Fenugreek leaf sabzi, ru: Сабджи из листьев пажитника }
  aliases:
    en:
      [
        methi bhaji,
        methi sabzi,
        fenugreek bhaji,
        fenugreek palya,
        fenugreek leaves bhaji,
        fenugreek leaves palya,
      ]
  ingredients:
    fenugreek-leaves: 400
    onion: 120
    moong-dal-dry: 20
    sunflower-oil: 25
    garlic: 10
    salt: 4
    water: 60
  yieldGrams: 470
  portions: { serving: 100 }
  art: leafyGreen
  popularity: 4

- id: sarson-saag
  name: { en: Sarson ka saag, ru: Пюре из листовой горчицы }
  aliases: { en: [saag, sarson saag, sarson da saag] }
  ingredients:
    mustard-greens: 450
    spinach: 200
    onion: 80
    corn-flour-whole: 30
    ghee: 40
    ginger: 15
    salt: 6
    water: 200
  yieldGrams: 780
  portions: { serving: 180 }
  art: leafyGreen
  popularity: 6

- id: saag-aloo
  name: { en: Saag aloo, ru: Картофель со шпинатом по-индийски }
  aliases: { en: [aloo palak, aloo methi, aloo saag, sag aloo] }
  ingredients:
    potato-raw: 400
    spinach: 300
    onion: 120
    sunflower-oil: 38
    curry-powder: 8
    salt: 6
    water: 100
  yieldGrams: 760
  portions: { serving: 180 }
  art: curry
  popularity: 7

- id: pav-bhaji
  name: { en: Pav bhaji, ru: Пав бхаджи }
  aliases: { en: [pao bhaji] }
  ingredients:
    potato-boiled: 110
    tomato: 80
    onion: 40
    green-peas-cooked: 30
    butter: 22
    curry-powder: 4
    salt: 2
    water: 50
    bread-roll: 80
  yieldGrams: 360
  portions: { serving: 320 }
  art: curry
  popularity: 8

- id: paneer-curry
  name: { en: Paneer curry, ru: Карри с паниром }
  aliases:
    en: [paneer butter masala, matar paneer, kadai paneer, shahi paneer, paneer tikka masala, paneer makhani]
  ingredients:
    paneer: 250
    onion: 150
    tomato: 300
    cream-20: 80
    butter: 25
    curry-powder: 10
    salt: 5
    water: 100
  yieldGrams: 780
  portions: { serving: 220 }
  art: curry
  popularity: 14

- id: paneer-tikka
  name: { en: Paneer tikka, ru: Панир на гриле }
  ingredients:
    paneer: 250
    yogurt-plain: 70
    green-bell-pepper: 80
    onion: 80
    sunflower-oil: 12
    curry-powder: 8
    salt: 4
  yieldGrams: 430
  portions: { serving: 150, piece: 25 }
  art: skewer
  popularity: 7

- id: paneer-bhurji
  name: { en: Paneer bhurji, ru: Панир жареный с луком }
  ingredients: { paneer: 250, onion: 120, tomato: 120, sunflower-oil: 18, curry-powder: 5, salt: 4 }
  yieldGrams: 430
  portions: { serving: 150 }
  art: panDish
  popularity: 4

- id: malai-kofta
  name: { en: Malai kofta, ru: Малай кофта }
  aliases: { en: [vegetable kofta, kofta curry] }
  ingredients:
    paneer: 120
    potato-boiled: 200
    cornstarch: 25
    onion: 150
    tomato: 250
    cashews: 35
    cream-20: 90
    sunflower-oil: 60
    salt: 7
    water: 200
  yieldGrams: 900
  portions: { serving: 220 }
  art: curry
  popularity: 5

# Eggs, fish and meat

- id: egg-curry
  name: { en: Egg curry, ru: Карри с яйцом }
  ingredients:
    egg-boiled: 300
    onion: 200
    tomato: 200
    sunflower-oil: 35
    curry-powder: 12
    salt: 5
    water: 200
  yieldGrams: 780
  portions: { serving: 220 }
  art: curry
  popularity: 8

- id: egg-bhurji
  name: { en: Egg bhurji, ru: Яичница-болтунья по-индийски }
  aliases: { en: [anda bhurji, bhurji, akuri] }
  ingredients: { egg-raw: 200, onion: 80, tomato: 70, sunflower-oil: 18, green-chili-pepper: 5, salt: 3 }
  yieldGrams: 310
  portions: { serving: 150 }
  art: friedEgg
  popularity: 6

- id: fish-curry
  name: { en: Fish curry, ru: Карри рыбное }
  aliases: { en: [meen curry, meen kuzhambu] }
  ingredients:
    hake-raw: 500
    onion: 150
    tomato: 200
    coconut-milk-canned: 150
    sunflower-oil: 30
    curry-powder: 15
    salt: 6
    water: 150
  yieldGrams: 1000
  portions: { serving: 250 }
  art: curry
  popularity: 16

- id: fish-fry-masala
  name: { en: Masala fish fry, ru: Рыба жареная в специях }
  aliases: { en: [pomfret fry, tawa fish, amritsari fish, mach bhaja] }
  ingredients: { pomfret-raw: 500, semolina-dry: 30, sunflower-oil: 35, curry-powder: 10, salt: 6 }
  yieldGrams: 450
  portions: { piece: 80, serving: 130 }
  art: fish
  popularity: 6

- id: chicken-saag
  name: { en: Chicken saag, ru: Карри с курицей и шпинатом }
  aliases: { en: [saag chicken, palak chicken, chicken saagwala] }
  ingredients:
    chicken-thigh-raw: 550
    spinach: 400
    onion: 160
    tomato: 120
    sunflower-oil: 45
    curry-powder: 14
    salt: 8
    water: 100
  yieldGrams: 1080
  portions: { serving: 250 }
  art: curry
  popularity: 6

- id: mutton-sukka
  name: { en: Mutton sukka, ru: Баранина тушёная в специях без подливы }
  aliases:
    {
      en:
        [
          mutton sukha,
          mutton chukka,
          mutton bhuna,
          lamb sukha,
          lamb chukka,
          lamb bhuna,
          beef sukha,
          beef chukka,
          beef bhuna,
          beef sukka,
          mutton fry,
          bhuna gosht,
          dry mutton curry,
          kerala beef fry,
        ],
      ru: [],
    }
  ingredients:
    {
      goat-meat-raw: 400,
      lamb-raw: 200,
      onion: 200,
      coconut: 30,
      sunflower-oil: 35,
      curry-powder: 18,
      salt: 7,
      water: 200,
    }
  yieldGrams: 680
  portions: { serving: 150 }
  art: meatOnBone
  popularity: 4

- id: keema
  name: { en: Keema, ru: Кима }
  aliases: { en: [qeema, kheema, mince curry, keema matar], ru: [] }
  ingredients:
    lamb-ground-raw: 500
    onion: 150
    tomato: 150
    green-peas-cooked: 100
    sunflower-oil: 20
    curry-powder: 12
    salt: 6
  yieldGrams: 760
  portions: { serving: 200 }
  art: curry
  popularity: 8

# Salads, chutneys and pickles

- id: raita
  name: { en: Raita, ru: Райта }
  aliases: { en: [pachadi, cucumber raita, onion raita] }
  ingredients: { yogurt-plain: 300, cucumber: 120, onion: 30, salt: 3 }
  yieldGrams: 450
  portions: { serving: 80, spoon: 15 }
  art: bowl
  popularity: 10

- id: kachumber
  name: { en: Kachumber, ru: Салат качумбер }
  aliases: { en: [kachumber salad, koshimbir] }
  ingredients: { cucumber: 200, tomato: 150, onion: 100, lemon-juice: 15, salt: 3 }
  yieldGrams: 465
  portions: { serving: 80 }
  art: salad
  popularity: 4

- id: green-chutney
  name: { en: Mint chutney, ru: Чатни из мяты и кинзы }
  aliases: { en: [green chutney, coriander chutney, cilantro chutney, pudina chutney] }
  ingredients:
    cilantro: 80
    mint: 40
    onion: 30
    green-chili-pepper: 15
    lemon-juice: 20
    salt: 4
    water: 50
  yieldGrams: 235
  portions: { spoon: 15 }
  art: herb
  popularity: 6

- id: tamarind-chutney
  name: { en: Tamarind chutney, ru: Чатни из тамаринда }
  aliases: { en: [imli chutney, saunth] }
  ingredients: { tamarind: 80, jaggery: 130, cumin: 4, salt: 5, water: 350 }
  yieldGrams: 430
  portions: { spoon: 18 }
  art: jar
  popularity: 4

- id: indian-pickle
  name: { en: Mango pickle, ru: Ачар из манго }
  aliases: { en: [achar, achaar, lime pickle, lemon pickle, indian pickle, uppinakayi] }
  ingredients: { mango: 300, mustard-oil: 60, chili-powder: 20, salt: 40 }
  yieldGrams: 400
  portions: { teaspoon: 7, spoon: 18 }
  art: jar
  popularity: 6

# Drinks

- id: milk-tea-sweetened
  name: { en: 'Milk tea, sweetened', ru: Чай молочный сладкий }
  aliases:
    {
      en:
        [
          milk tea,
          indian tea,
          karak,
          teh tarik,
          tea with condensed milk,
          doodh patti,
          cutting chai,
          adrak chai,
          ginger chai,
        ],
      ru: [карак],
    }
  ingredients: { tea-black: 130, milk-whole: 100, sugar: 18 }
  yieldGrams: 240
  portions: { cup: 200 }
  liquid: true
  art: tea
  popularity: 30

- id: lassi-sweet
  name: { en: Sweet lassi, ru: Ласси сладкий }
  aliases: { en: [lassi, meethi lassi], ru: [ласси] }
  ingredients: { yogurt-plain: 170, sugar: 22, water: 70 }
  yieldGrams: 262
  portions: { glass: 250 }
  liquid: true
  art: milk
  popularity: 8

- id: chaas
  name: { en: Chaas, ru: Ласси солёный }
  aliases:
    en:
      [
        chhaas,
        chaach,
        majjige,
        salted lassi,
        salt lassi,
        namkeen lassi,
        masala buttermilk,
        spiced buttermilk,
        indian buttermilk,
        borhani,
      ]
  ingredients: { yogurt-plain: 90, salt: 1, water: 160 }
  yieldGrams: 251
  portions: { glass: 250 }
  liquid: true
  art: milk
  popularity: 7

- id: nimbu-pani
  name: { en: Nimbu pani, ru: Лимонад индийский с солью }
  aliases: { en: [shikanji, lemon sharbat, lime sharbat, fresh lime soda, jaljeera, aam panna], ru: [] }
  ingredients: { lime-juice: 20, sugar: 18, salt: 1, water: 215 }
  yieldGrams: 254
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 4

- id: badam-milk
  name: { en: Badam milk, ru: Молоко сладкое с миндалём и шафраном }
  aliases: { en: [badam doodh, thandai] }
  ingredients: { milk-whole: 250, almonds: 12, sugar: 18 }
  yieldGrams: 255
  portions: { glass: 200 }
  liquid: true
  art: milk
  popularity: 3
