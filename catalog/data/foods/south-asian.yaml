# The Bangladeshi and Sri Lankan tables give available carbohydrate, so carbsGrams adds their fibre.

# Grains

- id: ragi-flour
  name: { en: Ragi flour, ru: Мука раги }
  aliases: { en: [ragi, nachni, nachni flour, kurakkan flour], ru: [мука из дагуссы] }
  per100:
    { kcal: 320, proteinGrams: 6.2, fatGrams: 1.5, carbsGrams: 75.7, fiberGrams: 10.5, sodiumMilligrams: 3 }
  source: Ethiopian Food Composition Table, 2025, 010060
  portions: { spoon: 8, cup: 120 }
  art: grain
  diet: vegan
  popularity: 5

- id: bajra-flour
  name: { en: Bajra flour, ru: Мука из жемчужного проса }
  aliases: { en: [bajra, bajri], ru: [мука баджра] }
  usda: '20647'
  portions: { spoon: 8, cup: 120 }
  art: grain
  diet: vegan
  popularity: 4

- id: rice-flakes-dry
  name: { en: 'Flattened rice, dry', ru: Рис плющеный сухой }
  aliases:
    {
      en: [flattened rice, beaten rice, flaked rice, rice flakes, dry poha, raw poha, chira, chiura, aval],
      ru: [рисовые хлопья],
    }
  per100:
    {
      kcal: 333,
      proteinGrams: 6.7,
      fatGrams: 0,
      carbsGrams: 76.7,
      fiberGrams: 6.7,
      sugarGrams: 0,
      sodiumMilligrams: 67,
    }
  source: USDA FoodData Central 2265565
  portions: { serving: 50, cup: 80 }
  art: rice
  diet: vegan
  popularity: 7

- id: rice-flakes-soaked
  name: { en: 'Flattened rice, soaked', ru: Рис плющеный замоченный }
  aliases: { en: [soaked rice flakes, soaked chira, soaked poha] }
  per100:
    kcal: 105
    proteinGrams: 2
    fatGrams: 0.3
    carbsGrams: 23.9
    fiberGrams: 0.9
    sodiumMilligrams: 1
  source: 'Food Composition Table for Bangladesh 2013, 01_0011'
  portions: { serving: 150 }
  art: rice
  diet: vegan
  popularity: 2

- id: muri
  name: { en: 'Puffed rice, salted', ru: Рис воздушный солёный }
  aliases: { en: [muri, murmura, kurmura, churmura, mamra, mandakki] }
  per100:
    kcal: 361
    proteinGrams: 6.7
    fatGrams: 0.1
    carbsGrams: 84.1
    fiberGrams: 1.4
    sodiumMilligrams: 650
  source: 'Food Composition Table for Bangladesh 2013, 01_0023'
  portions: { serving: 30, cup: 16 }
  art: rice
  diet: vegan
  popularity: 7

- id: red-rice-cooked
  name: { en: 'Red rice, cooked', ru: Рис красный варёный }
  aliases: { en: [red rice, matta rice, rosematta rice], ru: [красный рис] }
  per100: { kcal: 110, proteinGrams: 2.7, fatGrams: 1, carbsGrams: 24.2 }
  source: 'Sri Lanka R5N study food composition table 2024, 18030103'
  portions: { serving: 180, cup: 170 }
  art: rice
  diet: vegan
  popularity: 10

# Breads and steamed staples

- id: phulka
  name: { en: Phulka, ru: Чапати без масла }
  aliases:
    en:
      [
        fulka,
        ruti,
        atta roti,
        wheat roti,
        dry chapati,
        chapati without oil,
        chapati without ghee,
        roti without oil,
        roti without ghee,
      ]
    ru: [пхулка]
  per100:
    kcal: 246
    proteinGrams: 7.5
    fatGrams: 1.2
    carbsGrams: 52.8
    fiberGrams: 3.1
    sodiumMilligrams: 231
  source: 'Food Composition Table for Bangladesh 2013, 01_0042'
  portions: { piece: 35 }
  art: flatbread
  diet: vegan
  popularity: 12

- id: pol-roti
  name: { en: Coconut roti, ru: Роти кокосовая }
  aliases: { en: [pol roti] }
  per100: { kcal: 302, proteinGrams: 8, fatGrams: 9.8, carbsGrams: 53.5, fiberGrams: 5.1 }
  source: 'Sri Lanka R5N study food composition table 2024, 11020003'
  portions: { piece: 50 }
  art: flatbread
  diet: vegan
  popularity: 4

- id: string-hoppers
  name: { en: String hoppers, ru: Идияппам }
  aliases: { en: [idiyappam, idiappam, indiappa, noolappam, nool puttu, putu mayam], ru: [] }
  per100: { kcal: 136, proteinGrams: 2.6, fatGrams: 0.3, carbsGrams: 33.6, fiberGrams: 0.9 }
  source: 'Sri Lanka R5N study food composition table 2024, 11040003'
  portions: { piece: 20, serving: 160 }
  art: noodles
  diet: vegan
  popularity: 4

- id: hoppers
  name: { en: Hoppers, ru: Хопперы рисовые }
  aliases: { en: [plain hoppers, rice hoppers] }
  per100: { kcal: 273, proteinGrams: 4.6, fatGrams: 5.2, carbsGrams: 57.2, fiberGrams: 1.8 }
  source: 'Sri Lanka R5N study food composition table 2024, 11040002'
  portions: { piece: 30 }
  art: pancakes
  diet: vegan
  popularity: 4

- id: puttu
  name: { en: Puttu, ru: Путту рисовый с кокосом }
  aliases: { en: [pittu, rice puttu, rice pittu] }
  per100: { kcal: 150, proteinGrams: 2.7, fatGrams: 2.1, carbsGrams: 32.5, fiberGrams: 0.5 }
  source: 'Sri Lanka R5N study food composition table 2024, 11060006'
  portions: { serving: 150 }
  art: rice
  diet: vegan
  popularity: 4

- id: kottu
  name: { en: Chicken kottu, ru: Котту с курицей }
  aliases: { en: [kottu, kottu roti, kothu roti, kothu parotta], ru: [котту] }
  per100: { kcal: 206, proteinGrams: 10.1, fatGrams: 11.1, carbsGrams: 18.3, fiberGrams: 1.3 }
  source: 'Sri Lanka R5N study food composition table 2024, 11050003'
  portions: { serving: 400 }
  art: panDish
  diet: omni
  popularity: 5

- id: kottu-egg
  name: { en: Egg kottu, ru: Котту с яйцом }
  aliases: { en: [vegetable kottu, egg kottu roti] }
  per100: { kcal: 172, proteinGrams: 5.7, fatGrams: 7.1, carbsGrams: 24.8, fiberGrams: 1.9 }
  source: 'Sri Lanka R5N study food composition table 2024, 11050002'
  portions: { serving: 400 }
  art: panDish
  diet: vegetarian
  popularity: 3

- id: bhuna-khichuri
  name: { en: Bhuna khichuri, ru: Кичари бенгальское }
  aliases: { en: [khichuri, khichudi] }
  per100:
    kcal: 163
    proteinGrams: 5.1
    fatGrams: 7.4
    carbsGrams: 20.2
    fiberGrams: 2.5
    sodiumMilligrams: 410
  source: 'Food Composition Table for Bangladesh 2013, 01_0035'
  portions: { bowl: 250 }
  art: rice
  diet: vegetarian
  popularity: 4

# Pulses

- id: toor-dal-dry
  name: { en: 'Toor dal, dry', ru: Горох голубиный колотый сухой }
  aliases:
    {
      en:
        [
          raw toor dal,
          raw tur dal,
          raw arhar dal,
          raw red gram dal,
          dry tur dal,
          dry arhar dal,
          dry red gram dal,
          split pigeon peas,
        ],
    }
  usda: '16101'
  portions: { serving: 40, cup: 200 }
  art: beans
  diet: vegan
  popularity: 6

- id: moong-dal-dry
  name: { en: 'Moong dal, dry', ru: Маш колотый сухой }
  aliases:
    {
      en:
        [raw moong dal, raw mung dal, raw green gram dal, dry mung dal, dry green gram dal, split mung beans],
    }
  usda: '16080'
  portions: { serving: 40, cup: 200 }
  art: beans
  diet: vegan
  popularity: 6

- id: chana-dal-dry
  name: { en: 'Chana dal, dry', ru: Нут колотый сухой }
  aliases: { en: [raw chana dal, raw bengal gram dal, dry bengal gram dal, split chickpeas] }
  usda: '16056'
  portions: { serving: 40, cup: 200 }
  art: beans
  diet: vegan
  popularity: 5

- id: urad-dal-dry
  name: { en: 'Urad dal, dry', ru: Урд колотый сухой }
  aliases: { en: [raw urad dal, raw black gram dal, dry black gram, raw black gram, split black gram] }
  usda: '16083'
  portions: { serving: 40, cup: 200 }
  art: beans
  diet: vegan
  popularity: 4

- id: black-gram-cooked
  name: { en: 'Black gram, cooked', ru: Урд варёный }
  aliases: { en: [black gram, urad, mungo beans], ru: [урд] }
  usda: '16084'
  portions: { serving: 150, cup: 180 }
  art: beans
  diet: vegan
  popularity: 3

- id: kala-chana-cooked
  name: { en: 'Black chickpeas, cooked', ru: Нут чёрный варёный }
  aliases:
    en: [black chickpeas, brown chickpeas, desi chickpeas, kala chana, bengal gram, boiled chana, chola]
  per100: { kcal: 182, proteinGrams: 10.6, fatGrams: 3.1, carbsGrams: 32.4, fiberGrams: 9.1 }
  source: 'Food Composition Table for Bangladesh 2013, 02_0012'
  portions: { serving: 120, cup: 165 }
  art: beans
  diet: vegan
  popularity: 6

- id: horse-gram-dry
  name: { en: 'Horse gram, dry', ru: Бобы кулатха сухие }
  aliases: { en: [horse gram, kulthi, kollu, hurali] }
  # The figures are of moth beans, the closest food in SR28.
  usda: '16078'
  portions: { serving: 40, cup: 200 }
  art: beans
  diet: vegan
  popularity: 2

- id: hyacinth-beans-cooked
  name: { en: 'Hyacinth beans, cooked', ru: Бобы гиацинтовые варёные }
  aliases: { en: [hyacinth beans, lablab beans, avarekalu] }
  usda: '16068'
  portions: { serving: 150, cup: 194 }
  art: beans
  diet: vegan
  popularity: 2

- id: dal-coconut
  name: { en: Dal with coconut milk, ru: Дал на кокосовом молоке }
  aliases: { en: [parippu, parippu curry, coconut dal, sri lankan dal] }
  per100: { kcal: 137, proteinGrams: 6.8, fatGrams: 5.8, carbsGrams: 18.6, fiberGrams: 3.1 }
  source: 'Sri Lanka R5N study food composition table 2024, 15020303'
  portions: { serving: 150, spoon: 20 }
  art: curry
  diet: vegan
  popularity: 6

- id: papad-roasted
  name: { en: 'Papad, roasted', ru: Пападам без масла }
  aliases: { en: [papad, happala] }
  per100:
    {
      kcal: 371,
      proteinGrams: 25.6,
      fatGrams: 3.2,
      carbsGrams: 59.9,
      fiberGrams: 18.6,
      sugarGrams: 0,
      sodiumMilligrams: 1745,
    }
  source: USDA FoodData Central 2707429
  portions: { piece: 10 }
  art: cracker
  diet: vegan
  popularity: 8

# Vegetables and relishes

- id: fenugreek-leaves
  name: { en: Fenugreek leaves, ru: Листья пажитника }
  aliases: { en: [methi leaves, fresh methi] }
  per100: { kcal: 50, proteinGrams: 4.4, fatGrams: 0.9, carbsGrams: 7.1, fiberGrams: 2.1 }
  source: Food Composition Table for Bangladesh 2013, 04_0019
  portions: { cup: 30 }
  art: leafyGreen
  diet: vegan
  popularity: 4

- id: radish-leaves
  name: { en: Radish leaves, ru: Ботва редиса }
  aliases: { en: [radish greens, radish tops, mooli leaves] }
  # The figures are of turnip greens, the closest food in SR28.
  usda: '11568'
  portions: { cup: 35 }
  art: leafyGreen
  diet: vegan
  popularity: 2

- id: cluster-beans
  name: { en: Cluster beans, ru: Гуар стручковый }
  aliases: { en: [guar beans, gavar, gawar] }
  per100:
    {
      kcal: 35,
      proteinGrams: 3,
      fatGrams: 0.3,
      carbsGrams: 5.3,
      fiberGrams: 3.7,
      sugarGrams: 2,
      sodiumMilligrams: 0,
    }
  source: USDA FoodData Central 1912769
  portions: { cup: 100 }
  art: peas
  diet: vegan
  popularity: 3

- id: field-beans-green
  name: { en: 'Flat beans, green', ru: Бобы гиацинтовые стручковые }
  aliases: { en: [field bean pods, avarekai, papdi beans] }
  usda: '11224'
  portions: { cup: 90 }
  art: peas
  diet: vegan
  popularity: 2

- id: drumstick-pods
  name: { en: Moringa pods, ru: Стручки моринги }
  aliases: { en: [drumstick pods, drumstick vegetable, murungakkai] }
  usda: '11620'
  portions: { piece: 40, cup: 100 }
  art: peas
  diet: vegan
  popularity: 3

- id: pointed-gourd
  name: { en: Pointed gourd, ru: Тыква парвал }
  aliases: { en: [parwal, parwar, potol] }
  per100: { kcal: 24, proteinGrams: 2, fatGrams: 0.3, carbsGrams: 4.4, fiberGrams: 2.2 }
  source: Food Composition Table for Bangladesh 2013, 03_0018
  portions: { piece: 35, cup: 100 }
  art: cucumber
  diet: vegan
  popularity: 2

- id: bitter-gourd-fry
  name: { en: 'Bitter gourd, fried', ru: Горькая тыква жареная }
  aliases:
    {
      en:
        [
          karela fry,
          karela bhaji,
          karela sabzi,
          karela palya,
          bitter gourd fry,
          bitter gourd bhaji,
          bitter gourd sabzi,
          bitter gourd palya,
          korola bhaji,
        ],
      ru: [жареная момордика],
    }
  per100:
    { kcal: 130, proteinGrams: 3.1, fatGrams: 9.1, carbsGrams: 11.2, fiberGrams: 4.1, sodiumMilligrams: 469 }
  source: Food Composition Table for Bangladesh 2013, 03_0048
  portions: { serving: 100 }
  art: curry
  diet: vegan
  popularity: 4

- id: aloo-bhorta
  name: { en: Aloo bhorta, ru: Картофель мятый по-бенгальски }
  aliases: { en: [aloo bharta, aloo chokha, alu bharta, alu chokha, alu bhorta, potato bhorta, bhorta] }
  per100:
    kcal: 84
    proteinGrams: 1.4
    fatGrams: 0.8
    carbsGrams: 19.1
    fiberGrams: 2.5
    sodiumMilligrams: 310
  source: 'Food Composition Table for Bangladesh 2013, 05_0021'
  portions: { serving: 80 }
  art: potato
  diet: vegan
  popularity: 3

- id: pol-sambol
  name: { en: Coconut sambol, ru: Самбол кокосовый }
  aliases: { en: [pol sambol, pol sambola] }
  per100: { kcal: 266, proteinGrams: 3, fatGrams: 25.3, carbsGrams: 14.5, fiberGrams: 7.4 }
  source: 'Sri Lanka R5N study food composition table 2024, 12070006'
  portions: { serving: 40, spoon: 15 }
  art: coconut
  diet: vegan
  popularity: 4

- id: mallum
  name: { en: Mallum, ru: Зелень с тёртым кокосом }
  aliases: { en: [mallung, gotukola sambol, leaf sambol] }
  per100: { kcal: 151, proteinGrams: 4.6, fatGrams: 12.1, carbsGrams: 13.3, fiberGrams: 7.9 }
  source: 'Sri Lanka R5N study food composition table 2024, 20059904'
  portions: { serving: 50, spoon: 15 }
  art: leafyGreen
  diet: vegan
  popularity: 3

- id: lime-pickle-salted
  name: { en: 'Lime pickle, oil-free', ru: Лайм солёный }
  aliases: { en: [lunu dehi, salted lime pickle] }
  per100: { kcal: 56, proteinGrams: 1, fatGrams: 0.4, carbsGrams: 14, fiberGrams: 2.8 }
  source: 'Sri Lanka R5N study food composition table 2024, 12050004'
  portions: { teaspoon: 7, spoon: 18 }
  art: jar
  diet: vegan
  popularity: 2

# Fruit

- id: sweet-lime
  name: { en: Sweet lime, ru: Лайм сладкий }
  aliases: { en: [mosambi, musambi, sweet lemon], ru: [мосамби] }
  per100: { kcal: 42, proteinGrams: 0.7, fatGrams: 0.5, carbsGrams: 9, fiberGrams: 0.5 }
  source: Food Composition Table for Bangladesh 2013, 08_0023
  portions: { piece: 130 }
  art: orange
  diet: vegan
  popularity: 5

- id: ber
  name: { en: Indian jujube, ru: Зизифус индийский }
  aliases: { en: [ber, ber fruit, boroi] }
  usda: '09146'
  portions: { piece: 15, handful: 60 }
  art: greenApple
  diet: vegan
  popularity: 3

- id: mango-green
  name: { en: 'Mango, green', ru: Манго зелёное }
  aliases: { en: [green mango, unripe mango, kairi, kachcha aam] }
  per100:
    {
      kcal: 53,
      proteinGrams: 0.3,
      fatGrams: 0.2,
      carbsGrams: 12.5,
      fiberGrams: 1.3,
      sugarGrams: 4.7,
      sodiumMilligrams: 3,
    }
  source: FNRI Philippine Food Composition Tables, online edition, E049
  portions: { piece: 120, slice: 15 }
  art: mango
  diet: vegan
  popularity: 5

- id: amla
  name: { en: Amla, ru: Амла }
  aliases: { en: [indian gooseberry, nelli, amloki], ru: [индийский крыжовник] }
  per100: { kcal: 44, proteinGrams: 0.8, fatGrams: 0.1, carbsGrams: 11.7, fiberGrams: 3.4 }
  source: Food Composition Table for Bangladesh 2013, 08_0012
  portions: { piece: 25 }
  art: greenApple
  diet: vegan
  popularity: 4

- id: jamun
  name: { en: Jamun, ru: Джамболан }
  aliases: { en: [java plum, jambolan, jambul] }
  usda: '09145'
  portions: { cup: 135, piece: 3 }
  art: grapes
  diet: vegan
  popularity: 3

- id: wood-apple
  name: { en: Wood apple, ru: Деревянное яблоко }
  aliases: { en: [woodapple, divul, kodbel], ru: [ферония] }
  per100: { kcal: 64, proteinGrams: 3.1, fatGrams: 0.4, carbsGrams: 13.8, fiberGrams: 3.5 }
  source: Food Composition Table for Bangladesh 2013, 08_0011
  portions: { serving: 100 }
  art: melon
  diet: vegan
  popularity: 2

- id: bael
  name: { en: Bael fruit, ru: Баиль }
  aliases: { en: [bael, beli fruit] }
  per100: { kcal: 111, proteinGrams: 2.9, fatGrams: 0.3, carbsGrams: 27.9, fiberGrams: 7 }
  source: Food Composition Table for Bangladesh 2013, 08_0043
  portions: { serving: 100 }
  art: melon
  diet: vegan
  popularity: 2

# Fish and meat

- id: rohu-raw
  name: { en: 'Rohu, raw', ru: Роху сырой }
  aliases: { en: [raw rui] }
  # The figures are of common carp, of the same family.
  usda: '15008'
  portions: { serving: 120 }
  art: fish
  diet: omni
  popularity: 4

- id: catla-raw
  name: { en: 'Catla, raw', ru: Катля сырая }
  aliases: { en: [raw katla, catla] }
  # The figures are of common carp, of the same family.
  usda: '15008'
  portions: { serving: 120 }
  art: fish
  diet: omni
  popularity: 2

- id: hilsa-raw
  name: { en: 'Hilsa, raw', ru: Хилса сырая }
  aliases: { en: [raw ilish] }
  # The figures are of American shad, of the same family.
  usda: '15094'
  portions: { serving: 100 }
  art: fish
  diet: omni
  popularity: 3

- id: pomfret-raw
  name: { en: 'Pomfret, raw', ru: Помфрет сырой }
  # The figures are of butterfish, of the same family.
  usda: '15007'
  portions: { serving: 120 }
  art: fish
  diet: omni
  popularity: 3

# Dairy and sweets

- id: mishti-doi
  name: { en: Mishti doi, ru: Йогурт сладкий бенгальский }
  aliases: { en: [misti doi, meetha dahi] }
  per100: { kcal: 94, proteinGrams: 3.2, fatGrams: 4, carbsGrams: 11.4, fiberGrams: 0, sodiumMilligrams: 51 }
  source: Food Composition Table for Bangladesh 2013, 12_0003
  portions: { serving: 100 }
  art: custard
  diet: vegetarian
  popularity: 3

- id: jaggery
  name: { en: Jaggery, ru: Джаггери }
  aliases: { en: [gur, cane jaggery], ru: [гур] }
  per100:
    {
      kcal: 367,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 88.7,
      fiberGrams: 0,
      sugarGrams: 88,
      sodiumMilligrams: 8,
    }
  source: USDA FoodData Central 2164542
  portions: { piece: 10, teaspoon: 6 }
  art: candy
  diet: vegan
  popularity: 8

- id: payesh
  name: { en: Payesh, ru: Пудинг рисовый бенгальский }
  aliases: { en: [payes] }
  per100:
    kcal: 205
    proteinGrams: 4.3
    fatGrams: 4.7
    carbsGrams: 36.4
    fiberGrams: 0.2
    sodiumMilligrams: 65
  source: 'Food Composition Table for Bangladesh 2013, 12_0013'
  portions: { bowl: 120 }
  art: custard
  diet: vegetarian
  popularity: 2

- id: watalappan
  name: { en: Watalappan, ru: Пудинг кокосовый ваталаппам }
  aliases: { en: [watalappam, wattalapam] }
  per100: { kcal: 282, proteinGrams: 3.2, fatGrams: 8.9, carbsGrams: 50.7, fiberGrams: 0.4 }
  source: 'Sri Lanka R5N study food composition table 2024, 19060011'
  portions: { serving: 90 }
  art: custard
  diet: vegetarian
  popularity: 2

- id: kavum
  name: { en: Mung kavum, ru: Пирожки кавум с машем }
  aliases: { en: [kavum, kevum, mung kevum] }
  per100: { kcal: 401, proteinGrams: 5.1, fatGrams: 18.5, carbsGrams: 59.1, fiberGrams: 2 }
  source: 'Sri Lanka R5N study food composition table 2024, 19060007'
  portions: { piece: 35 }
  art: doughnut
  diet: vegan
  popularity: 2
