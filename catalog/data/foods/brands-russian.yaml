- id: alenka-chocolate
  name: { en: Alenka milk chocolate, ru: Шоколад «Алёнка» }
  aliases: { en: [alenka], ru: [алёнка] }
  per100: { kcal: 560, proteinGrams: 7, fatGrams: 35, carbsGrams: 53 }
  source: 'Open Food Facts, Alenka chocolate: median of 14 products sold in Russia'
  portions: { serving: 25, piece: 6, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 38
- id: milka-chocolate
  name: { en: Milka chocolate, ru: Шоколад Milka }
  aliases: { en: [milka], ru: [милка, шоколад милка, милка с фундуком, милка с орехами, милка орео] }
  per100: { kcal: 546, proteinGrams: 6, fatGrams: 33, carbsGrams: 56.5 }
  source: 'Open Food Facts, Milka chocolate: median of 22 products sold in Russia'
  portions: { serving: 25, piece: 5, pack: 85 }
  art: chocolate
  diet: vegetarian
  popularity: 38
- id: alpen-gold-chocolate
  name: { en: Alpen Gold chocolate, ru: Шоколад Alpen Gold }
  aliases: { en: [alpen gold], ru: [альпен гольд, альпенгольд, альпен голд, шоколад альпен гольд] }
  per100: { kcal: 520, proteinGrams: 5.4, fatGrams: 28, carbsGrams: 60 }
  source: 'Open Food Facts, Alpen Gold chocolate: median of 23 products sold in Russia'
  portions: { serving: 25, piece: 5, pack: 85 }
  art: chocolate
  diet: vegetarian
  popularity: 36
- id: ritter-sport-chocolate
  name: { en: Ritter Sport chocolate, ru: Шоколад Ritter Sport }
  aliases: { en: [ritter sport], ru: [риттер спорт, риттер] }
  per100: { kcal: 524, proteinGrams: 6.8, fatGrams: 30, carbsGrams: 52 }
  source: 'Open Food Facts, Ritter Sport chocolate: median of 7 products sold in Russia'
  portions: { serving: 25, piece: 6, pack: 100 }
  art: chocolate
  diet: vegetarian
  popularity: 30
- id: babaevsky-chocolate
  name: { en: Babaevsky dark chocolate, ru: Шоколад «Бабаевский» }
  aliases: { en: [], ru: [бабаевский, шоколад вдохновение] }
  per100: { kcal: 540, proteinGrams: 8.5, fatGrams: 36, carbsGrams: 42.5 }
  source: 'Open Food Facts, Babaevsky chocolate: median of 22 products sold in Russia'
  portions: { serving: 25, piece: 5, pack: 90 }
  art: chocolate
  diet: vegetarian
  popularity: 28
- id: chocolate-aerated
  name: { en: Aerated chocolate, ru: Шоколад пористый }
  aliases: { en: [], ru: [воздушный шоколад, виспа] }
  per100: { kcal: 535, proteinGrams: 5, fatGrams: 30, carbsGrams: 59 }
  source: 'Open Food Facts, aerated chocolate: median of 9 products sold in Russia'
  portions: { serving: 25, piece: 4, pack: 80 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chocolate-no-sugar
  name: { en: Chocolate with no added sugar, ru: Шоколад без сахара }
  aliases: { en: [], ru: [шоколад на стевии] }
  per100: { kcal: 469, proteinGrams: 11, fatGrams: 33.9, carbsGrams: 36 }
  source: 'Open Food Facts, sugar-free chocolate: median of 5 products sold in Russia'
  portions: { serving: 25, piece: 5, pack: 100 }
  art: chocolate
  diet: vegetarian
  popularity: 22
- id: kinder-bueno
  name: { en: Kinder Bueno, ru: Киндер Буэно }
  aliases: { en: [], ru: [буэно] }
  per100:
    {
      kcal: 571,
      proteinGrams: 9.5,
      fatGrams: 38.1,
      carbsGrams: 52.4,
      fiberGrams: 0,
      sugarGrams: 47.6,
      sodiumMilligrams: 95,
    }
  source: USDA FoodData Central 2156165
  portions: { pack: 43, piece: 21.5 }
  art: chocolate
  diet: vegetarian
  popularity: 32
- id: kinder-chocolate
  name: { en: Kinder Chocolate, ru: Киндер шоколад }
  aliases: { en: [kinder], ru: [киндер, шоколадка киндер] }
  per100: { kcal: 566, proteinGrams: 8.7, fatGrams: 35, carbsGrams: 53.5 }
  source: 'Open Food Facts, Kinder Chocolate: product 40084701'
  portions: { piece: 12.5, pack: 50 }
  art: chocolate
  diet: vegetarian
  popularity: 32
- id: kinder-maxi
  name: { en: Kinder Maxi, ru: Киндер Макси }
  aliases: { en: [kinder country], ru: [киндер кантри] }
  per100: { kcal: 566, proteinGrams: 8.7, fatGrams: 35, carbsGrams: 53.5 }
  source: 'Open Food Facts, Kinder Chocolate: product 40084701'
  portions: { piece: 21 }
  art: chocolate
  diet: vegetarian
  popularity: 18
- id: kinder-surprise
  name: { en: Kinder Surprise, ru: Киндер-сюрприз }
  aliases: { en: [kinder egg, kinder joy], ru: [шоколадное яйцо, киндер джой, яйцо киндер] }
  per100:
    {
      kcal: 567,
      proteinGrams: 10,
      fatGrams: 36.7,
      carbsGrams: 53.3,
      fiberGrams: 0,
      sugarGrams: 53.3,
      sodiumMilligrams: 117,
    }
  source: USDA FoodData Central 2674578
  portions: { piece: 20 }
  art: chocolate
  diet: vegetarian
  popularity: 28
- id: kinder-milk-slice
  name: { en: Kinder Milk Slice, ru: Киндер молочный ломтик }
  aliases: { en: [milk slice], ru: [киндер ломтик, молочный ломтик] }
  per100: { kcal: 445, proteinGrams: 5.9, fatGrams: 28.4, carbsGrams: 40.9 }
  source: 'Open Food Facts, milk slice: median of 2 products sold in Russia'
  portions: { piece: 28 }
  art: cake
  diet: vegetarian
  popularity: 26
- id: raffaello
  name: { en: Raffaello, ru: Конфета Raffaello }
  aliases: { en: [], ru: [рафаэлло, раффаэлло, рафаэлка, рафаелло, рафаэло, конфета рафаэлло] }
  per100: { kcal: 627, proteinGrams: 7.4, fatGrams: 48.3, carbsGrams: 38.6 }
  source: 'Open Food Facts, Raffaello: product 8000500232057'
  portions: { piece: 10, pack: 150 }
  art: candy
  diet: vegetarian
  popularity: 32
- id: ferrero-rocher
  name: { en: Ferrero Rocher, ru: Конфета Ferrero Rocher }
  aliases: { en: [], ru: [ферреро роше, ферреро, конфета ферреро] }
  per100: { kcal: 603, proteinGrams: 8.2, fatGrams: 42.7, carbsGrams: 44.4 }
  source: 'Open Food Facts, Ferrero Rocher: product 8000500170779'
  portions: { piece: 12.5, pack: 200 }
  art: candy
  diet: vegetarian
  popularity: 24
- id: merci-chocolate
  name: { en: Merci chocolate, ru: Конфета Merci }
  aliases: { en: [], ru: [мерси, конфета мерси, шоколадка мерси] }
  per100:
    {
      kcal: 560,
      proteinGrams: 8,
      fatGrams: 36,
      carbsGrams: 56,
      fiberGrams: 4,
      sugarGrams: 48,
      sodiumMilligrams: 60,
    }
  source: USDA FoodData Central 2679909
  portions: { piece: 12.5, pack: 250 }
  art: candy
  diet: vegetarian
  popularity: 20
- id: toffifee
  name: { en: Toffifee, ru: Конфета Toffifee }
  aliases: { en: [toffifay], ru: [тоффифи, тофифи] }
  per100:
    {
      kcal: 515,
      proteinGrams: 6.1,
      fatGrams: 30.3,
      carbsGrams: 60.6,
      fiberGrams: 3,
      sugarGrams: 45.5,
      sodiumMilligrams: 76,
    }
  source: USDA FoodData Central 2132530
  portions: { piece: 8.3, pack: 125 }
  art: candy
  diet: vegetarian
  popularity: 16
- id: lindor-truffle
  name: { en: Lindor truffle, ru: Конфета Lindor }
  aliases: { en: [lindor], ru: [линдор] }
  per100: { kcal: 627, proteinGrams: 5, fatGrams: 48, carbsGrams: 43 }
  source: 'Open Food Facts, Lindor: product 8003340097978'
  portions: { piece: 12.5 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: korkunov-candy
  name: { en: Korkunov praline, ru: Конфета «Коркунов» }
  aliases: { en: [], ru: [коркунов] }
  per100: { kcal: 560, proteinGrams: 6.6, fatGrams: 35.7, carbsGrams: 51.8 }
  source: 'Open Food Facts, Korkunov pralines: median of 2 products sold in Russia'
  portions: { piece: 12, pack: 192 }
  art: candy
  diet: vegetarian
  popularity: 18
- id: milky-way-european
  name: { en: 'Milky Way, European bar', ru: Милки Вэй }
  aliases: { en: [], ru: [милки вей, милкивей, милки уэй] }
  per100: { kcal: 449, proteinGrams: 3, fatGrams: 16.4, carbsGrams: 72 }
  source: 'Open Food Facts, Milky Way: median of 4 products sold in Russia'
  portions: { piece: 26 }
  art: chocolate
  diet: vegetarian
  popularity: 28
- id: nuts-bar
  name: { en: Nestlé Nuts hazelnut bar, ru: Батончик Nuts }
  aliases: { en: [], ru: [натс, батончик натс] }
  per100: { kcal: 497, proteinGrams: 5.3, fatGrams: 24, carbsGrams: 63.3 }
  source: 'Open Food Facts, Nuts bar: median of 3 products sold in Russia'
  portions: { piece: 50 }
  art: chocolate
  diet: vegetarian
  popularity: 20
- id: picnic-bar
  name: { en: Picnic peanut bar, ru: Батончик Picnic }
  aliases: { en: [], ru: [батончик пикник, шоколадка пикник] }
  per100: { kcal: 481, proteinGrams: 7.2, fatGrams: 24, carbsGrams: 57 }
  source: 'Open Food Facts, Picnic bar: median of 3 products sold in Russia'
  portions: { piece: 38 }
  art: chocolate
  diet: vegetarian
  popularity: 20
- id: candy-wafer-praline
  name: { en: Wafer praline candy, ru: Конфета вафельная }
  aliases:
    {
      en: [],
      ru:
        [
          мишка косолапый,
          мишка на севере,
          красная шапочка,
          конфета мишка,
          конфета гулливер,
          конфета тузик,
          конфета ананасная,
        ],
    }
  per100: { kcal: 510, proteinGrams: 6.8, fatGrams: 30, carbsGrams: 55.5 }
  source: 'Open Food Facts, wafer candies: median of 10 products sold in Russia'
  portions: { piece: 15 }
  art: candy
  diet: vegetarian
  popularity: 30
- id: candy-praline
  name: { en: Nut praline candy, ru: Конфета пралине }
  aliases:
    {
      en: [],
      ru:
        [
          конфета белочка,
          кара-кум,
          каракум,
          конфета маска,
          конфета красный мак,
          конфета с орехом,
          ореховая конфета,
        ],
    }
  per100: { kcal: 530, proteinGrams: 8, fatGrams: 30, carbsGrams: 55 }
  source: 'Open Food Facts, praline candies: median of 3 products sold in Russia'
  portions: { piece: 14 }
  art: candy
  diet: vegetarian
  popularity: 26
- id: candy-rot-front-bar
  name: { en: Peanut praline stick, ru: Батончик «Рот Фронт» }
  aliases: { en: [], ru: [рот фронт, конфета батончик, соевый батончик] }
  per100: { kcal: 525, proteinGrams: 10, fatGrams: 29, carbsGrams: 55 }
  source: 'Open Food Facts, Rot Front bar: product 4607117890973'
  portions: { piece: 15 }
  art: candy
  diet: vegetarian
  popularity: 24
- id: candy-caramel-peanut
  name: { en: Caramel and peanut candy, ru: Конфета «Степ» }
  aliases: { en: [], ru: [золотой степ] }
  per100: { kcal: 491, proteinGrams: 8, fatGrams: 28.7, carbsGrams: 52.1 }
  source: 'Open Food Facts, Step candies: median of 3 products sold in Russia'
  portions: { piece: 20 }
  art: candy
  diet: vegetarian
  popularity: 16
- id: candy-jelly
  name: { en: Jelly candy, ru: Конфета желейная }
  aliases: { en: [], ru: [желейка] }
  per100: { kcal: 325, proteinGrams: 3.3, fatGrams: 0.2, carbsGrams: 77.5 }
  source: 'Open Food Facts, jelly candies: median of 2 products sold in Russia'
  portions: { piece: 13 }
  art: candy
  diet: vegetarian
  popularity: 20
- id: chewy-candy
  name: { en: Chewy fruit candy, ru: Конфета жевательная }
  aliases: { en: [], ru: [фрутелла, фруттелла, мамба, ментос] }
  per100: { kcal: 397, proteinGrams: 1.6, fatGrams: 5.9, carbsGrams: 84.8 }
  source: 'Open Food Facts, Mamba: product 4014400932683'
  portions: { piece: 4, pack: 38 }
  art: candy
  diet: vegetarian
  popularity: 18
- id: marmalade-chocolate
  name: { en: Fruit jelly in chocolate, ru: Мармелад в шоколаде }
  aliases: { en: [], ru: [] }
  per100: { kcal: 368, proteinGrams: 1.3, fatGrams: 9.1, carbsGrams: 69.2 }
  source: 'Open Food Facts, glazed marmalade: median of 2 products sold in Russia'
  portions: { piece: 18 }
  art: candy
  diet: vegetarian
  popularity: 14
- id: pastila-belyov
  name: { en: Belyov apple pastila, ru: Пастила белёвская }
  aliases: { en: [], ru: [белёвская, пастила без сахара] }
  per100: { kcal: 276, proteinGrams: 4, fatGrams: 0, carbsGrams: 65 }
  source: 'Open Food Facts, Belyov pastila: median of 22 products sold in Russia'
  portions: { serving: 30, slice: 20 }
  art: candy
  diet: vegetarian
  popularity: 22
- id: peanuts-coated
  name: { en: Peanuts in a crunchy coating, ru: Арахис в глазури }
  aliases: { en: [], ru: [арахис в корочке, арахис в сахаре, арахис в оболочке, арахис в кунжуте] }
  per100: { kcal: 475, proteinGrams: 13.9, fatGrams: 23.9, carbsGrams: 51 }
  source: 'Open Food Facts, coated peanuts: median of 4 products sold in Russia'
  portions: { handful: 30, pack: 70 }
  art: peanuts
  diet: vegetarian
  popularity: 18
- id: choco-pie
  name: { en: Choco Pie, ru: Чоко Пай }
  aliases: { en: [chocopie], ru: [чокопай, чоко-пай] }
  per100: { kcal: 430, proteinGrams: 4.5, fatGrams: 18, carbsGrams: 62 }
  source: 'Open Food Facts, Choco Pie: median of 18 products sold in Russia'
  portions: { piece: 30 }
  art: cookie
  diet: vegetarian
  popularity: 34
- id: barni-cake
  name: { en: Barni sponge bear, ru: Пирожное «Барни» }
  aliases: { en: [], ru: [барни, медвежонок барни, мишка барни] }
  per100: { kcal: 392, proteinGrams: 6.3, fatGrams: 14, carbsGrams: 59 }
  source: 'Open Food Facts, Barni: product 4600375914399'
  portions: { piece: 30 }
  art: cupcake
  diet: vegetarian
  popularity: 26
- id: croissant-7-days
  name: { en: 7 Days filled croissant, ru: Круассан 7 Days }
  aliases: { en: [], ru: [севен дейс, севен дэйс, круассан севен дейс] }
  per100: { kcal: 450, proteinGrams: 6, fatGrams: 26.5, carbsGrams: 45.5 }
  source: 'Open Food Facts, 7 Days croissants: median of 6 products sold in Russia'
  portions: { piece: 65 }
  art: croissant
  diet: vegetarian
  popularity: 24
- id: tuc-crackers
  name: { en: TUC crackers, ru: Крекер TUC }
  aliases: { en: [tuc], ru: [крекер тук, печенье тук] }
  per100: { kcal: 492, proteinGrams: 8.4, fatGrams: 22, carbsGrams: 65 }
  source: 'Open Food Facts, TUC crackers: median of 5 products sold in Russia'
  portions: { serving: 30, piece: 4, pack: 100 }
  art: cracker
  diet: vegetarian
  popularity: 20
- id: belvita-biscuit
  name: { en: belVita breakfast biscuit, ru: Печенье «Утреннее» }
  aliases: { en: [], ru: [бельвита, белвита] }
  per100: { kcal: 461, proteinGrams: 7, fatGrams: 17, carbsGrams: 67 }
  source: 'Open Food Facts, belVita biscuits: median of 4 products sold in Russia'
  portions: { piece: 12.5, pack: 50 }
  art: cookie
  diet: vegetarian
  popularity: 16
- id: pryanik-tula
  name: { en: Tula gingerbread, ru: Пряник тульский }
  aliases: { en: [], ru: [печатный пряник, пряник с начинкой] }
  per100: { kcal: 378, proteinGrams: 6, fatGrams: 7.3, carbsGrams: 70 }
  source: 'Open Food Facts, Tula gingerbread: median of 7 products sold in Russia'
  portions: { piece: 130, slice: 35 }
  art: cookie
  diet: vegetarian
  popularity: 22
- id: bread-straws-sweet
  name: { en: Sweet bread straws, ru: Соломка сладкая }
  aliases: { en: [], ru: [соломка, соломка с маком] }
  per100: { kcal: 380, proteinGrams: 10, fatGrams: 5, carbsGrams: 68 }
  source: 'Open Food Facts, bread straws: median of 7 products sold in Russia'
  portions: { handful: 25, piece: 3, pack: 100 }
  art: pretzel
  diet: vegetarian
  popularity: 18
- id: cereal-pillows
  name: { en: Filled cereal pillows, ru: Подушечки с начинкой }
  aliases: { en: [], ru: [подушечки, шоколадные подушечки] }
  per100: { kcal: 441, proteinGrams: 6.4, fatGrams: 16.8, carbsGrams: 67 }
  source: 'Open Food Facts, cereal pillows: median of 21 products sold in Russia'
  portions: { serving: 40, handful: 25 }
  art: bowl
  diet: vegetarian
  popularity: 24
- id: fruit-nut-bar
  name: { en: Pressed dried fruit bar, ru: Батончик фруктово-ореховый }
  aliases: { en: [], ru: [фруктовый батончик, финиковый батончик, батончик bite, батончик байт] }
  per100: { kcal: 340, proteinGrams: 7, fatGrams: 12, carbsGrams: 49 }
  source: 'Open Food Facts, fruit bars: median of 9 products sold in Russia'
  portions: { piece: 40 }
  art: cookie
  diet: vegan
  popularity: 22
- id: protein-brownie
  name: { en: Protein brownie, ru: Брауни протеиновое }
  aliases: { en: [], ru: [протеиновое пирожное, протеин рекс] }
  per100: { kcal: 380, proteinGrams: 14.6, fatGrams: 22.5, carbsGrams: 25 }
  source: 'Open Food Facts, protein brownies: median of 7 products sold in Russia'
  portions: { piece: 50 }
  art: cake
  diet: vegetarian
  popularity: 18
- id: mass-gainer
  name: { en: Mass gainer powder, ru: Гейнер }
  aliases: { en: [gainer], ru: [] }
  per100: { kcal: 383, proteinGrams: 15, fatGrams: 1.9, carbsGrams: 75.4 }
  source: 'Open Food Facts, mass gainers: median of 5 products sold in Russia'
  portions: { serving: 100, scoop: 50 }
  art: jar
  diet: vegetarian
  popularity: 16
- id: activia-fruit
  name: { en: Activia fruit yogurt, ru: Йогурт «Активиа» }
  aliases: { en: [activia], ru: [активиа, активия, актибио, йогурт активия] }
  per100: { kcal: 89, proteinGrams: 4.1, fatGrams: 2.9, carbsGrams: 11.3 }
  source: 'Open Food Facts, Activia fruit yogurts: median of 19 products sold in Russia'
  portions: { piece: 130, can: 130, glass: 130 }
  art: milk
  diet: vegetarian
  popularity: 38
- id: activia-plain
  name: { en: Activia plain yogurt, ru: Активиа натуральная }
  aliases: { en: [], ru: [активия натуральная, активиа термостатная, активия без добавок] }
  per100: { kcal: 75, proteinGrams: 3.4, fatGrams: 2.8, carbsGrams: 9.2 }
  source: 'Open Food Facts, Activia plain yogurts: median of 2 products sold in Russia'
  portions: { piece: 130, can: 130, glass: 130 }
  art: milk
  diet: vegetarian
  popularity: 22
- id: activia-drink
  name: { en: Activia yogurt drink, ru: Активиа питьевая }
  aliases: { en: [], ru: [активия питьевая, актибио питьевой] }
  per100: { kcal: 72, proteinGrams: 3, fatGrams: 2.1, carbsGrams: 10.1 }
  source: 'Open Food Facts, Activia drinks: median of 3 products sold in Russia'
  portions: { bottle: 260, glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 28
- id: actimel
  name: { en: Actimel, ru: Актимель }
  aliases: { en: [danactive], ru: [актимел, актимуно] }
  per100:
    {
      kcal: 75,
      proteinGrams: 3.2,
      fatGrams: 1.1,
      carbsGrams: 14,
      fiberGrams: 0,
      sugarGrams: 14,
      sodiumMilligrams: 48,
    }
  source: USDA FoodData Central 2752383
  portions: { bottle: 100 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 30
- id: imunele
  name: { en: Imunele fermented milk drink, ru: Имунеле }
  aliases: { en: [], ru: [иммунеле] }
  per100: { kcal: 70, proteinGrams: 2.7, fatGrams: 1.4, carbsGrams: 11.4 }
  source: 'Open Food Facts, Imunele: median of 4 products sold in Russia'
  portions: { bottle: 100 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 24
- id: danissimo
  name: { en: Danissimo curd dessert, ru: Даниссимо }
  aliases: { en: [danissimo], ru: [данисимо, творожок даниссимо, йогурт даниссимо, даниссимо фантазия] }
  per100: { kcal: 132, proteinGrams: 5.2, fatGrams: 5.5, carbsGrams: 15.5 }
  source: 'Open Food Facts, Danissimo: median of 17 products sold in Russia'
  portions: { piece: 130, can: 130, glass: 130 }
  art: custard
  diet: vegetarian
  popularity: 32
- id: chudo-yogurt
  name: { en: Chudo fruit yogurt, ru: Йогурт «Чудо» }
  aliases: { en: [], ru: [чудо йогурт питьевой] }
  per100: { kcal: 88, proteinGrams: 2.8, fatGrams: 2, carbsGrams: 14.2 }
  source: 'Open Food Facts, Chudo yogurts: median of 10 products sold in Russia'
  portions: { bottle: 270, piece: 115 }
  art: milk
  diet: vegetarian
  popularity: 26
- id: chudo-curd
  name: { en: Chudo curd dessert, ru: Творожок «Чудо» }
  aliases: { en: [], ru: [] }
  per100: { kcal: 131, proteinGrams: 4.5, fatGrams: 4.2, carbsGrams: 18.8 }
  source: 'Open Food Facts, Chudo curd desserts: median of 7 products sold in Russia'
  portions: { piece: 100, can: 100, glass: 100 }
  art: custard
  diet: vegetarian
  popularity: 24
- id: chudo-milkshake
  name: { en: Chudo flavoured milk, ru: Коктейль «Чудо» }
  aliases: { en: [], ru: [молоко чудо, чудо шоколадное молоко, молочный коктейль чудо, чудо шоколадное] }
  per100: { kcal: 72, proteinGrams: 2.8, fatGrams: 2, carbsGrams: 10.6 }
  source: 'Open Food Facts, Chudo flavoured milk: median of 8 products sold in Russia'
  portions: { pack: 200, glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 24
- id: curd-children
  name: { en: Children's fruit curd, ru: Творожок детский }
  aliases:
    {
      en: [],
      ru: [агуша, творожок агуша, растишка, творожок растишка, творожок тёма, детский творог, творог агуша],
    }
  per100: { kcal: 103, proteinGrams: 7.4, fatGrams: 3.9, carbsGrams: 9.7 }
  source: 'Open Food Facts, Agusha curds: median of 5 products sold in Russia'
  portions: { piece: 100, can: 100, glass: 100 }
  art: babyBottle
  diet: vegetarian
  popularity: 28
- id: epica-yogurt
  name: { en: Epica yogurt, ru: Йогурт Epica }
  aliases: { en: [epica], ru: [эпика, йогурт эпика, эпика с вишней] }
  per100: { kcal: 120, proteinGrams: 5.7, fatGrams: 4.8, carbsGrams: 13.4 }
  source: 'Open Food Facts, Epica yogurts: median of 10 products sold in Russia'
  portions: { piece: 130, can: 130, glass: 130 }
  art: milk
  diet: vegetarian
  popularity: 28
- id: teos-yogurt
  name: { en: Teos Greek yogurt, ru: Йогурт Teos }
  aliases: { en: [teos], ru: [теос, йогурт теос, греческий йогурт теос] }
  per100: { kcal: 67, proteinGrams: 8, fatGrams: 2, carbsGrams: 4.2 }
  source: 'Open Food Facts, Teos plain yogurts: median of 3 products sold in Russia'
  portions: { piece: 140, can: 140, glass: 140, pack: 250 }
  art: milk
  diet: vegetarian
  popularity: 28
- id: ermigurt
  name: { en: Fruit yogurt dessert, ru: Эрмигурт }
  aliases: { en: [], ru: [фругурт, йогуртный продукт] }
  per100: { kcal: 97, proteinGrams: 2.7, fatGrams: 2.2, carbsGrams: 16.5 }
  source: 'Open Food Facts, Ermigurt and Frugurt: median of 14 products sold in Russia'
  portions: { piece: 100, can: 100, glass: 100 }
  art: milk
  diet: vegetarian
  popularity: 16
- id: exponenta-drink
  name: { en: Exponenta high-protein drink, ru: Напиток Exponenta }
  aliases: { en: [exponenta], ru: [экспонента, экспонента клубничная, экспонента хай про] }
  per100: { kcal: 61, proteinGrams: 12.2, fatGrams: 0, carbsGrams: 2.8 }
  source: 'Open Food Facts, Exponenta High-Pro: median of 18 products sold in Russia'
  portions: { bottle: 250, cup: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 28
- id: milk-high-protein
  name: { en: High-protein milk, ru: Молоко высокобелковое }
  aliases: { en: [], ru: [молоко с повышенным содержанием белка] }
  per100: { kcal: 63, proteinGrams: 7, fatGrams: 1.8, carbsGrams: 4.6 }
  source: 'Open Food Facts, high-protein milk: median of 3 products sold in Russia'
  portions: { glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 14
- id: milk-6
  name: { en: 'Milk, 6% fat', ru: Молоко 6% }
  aliases: { en: [], ru: [] }
  per100: { kcal: 84, proteinGrams: 3, fatGrams: 6, carbsGrams: 4.7 }
  source: 'Open Food Facts, 6% milk: median of 2 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 14
- id: banana-oat-drink
  name: { en: Banana oat drink, ru: Молоко банановое }
  aliases: { en: [], ru: [] }
  per100: { kcal: 65, proteinGrams: 1.5, fatGrams: 3, carbsGrams: 8 }
  source: 'Open Food Facts, banana oat drink: product 4607124144441'
  portions: { glass: 250 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 14
- id: whey-juice-drink
  name: { en: Whey drink with juice, ru: Мажитэль }
  aliases: { en: [], ru: [мажитель, сывороточный напиток] }
  per100: { kcal: 42, proteinGrams: 0.4, fatGrams: 0, carbsGrams: 10.1 }
  source: 'Open Food Facts, Mazhitel: product 4690228029622'
  portions: { bottle: 260, glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 12
- id: grand-dessert
  name: { en: Grand Dessert pudding, ru: Пудинг Grand Dessert }
  aliases: { en: [grand dessert], ru: [гранд десерт] }
  per100: { kcal: 120, proteinGrams: 2.7, fatGrams: 4.7, carbsGrams: 16.6 }
  source: 'Open Food Facts, Grand Dessert: median of 4 products sold in Russia'
  portions: { piece: 200, can: 200, glass: 200 }
  art: custard
  diet: vegetarian
  popularity: 16
- id: tvorog-1
  name: { en: 'Tvorog, 1% fat', ru: Творог 1% }
  aliases: { en: [], ru: [] }
  per100: { kcal: 85, proteinGrams: 18, fatGrams: 1, carbsGrams: 1.3 }
  source: 'Open Food Facts, 1% tvorog: median of 7 products sold in Russia'
  portions: { serving: 150, pack: 180, spoon: 25 }
  art: cheese
  diet: vegetarian
  popularity: 24
- id: tvorog-3
  name: { en: 'Tvorog, 3% fat', ru: Творог 3% }
  aliases: { en: [], ru: [творог 4%] }
  per100: { kcal: 95, proteinGrams: 16, fatGrams: 3, carbsGrams: 1.4 }
  source: 'Open Food Facts, 3% tvorog: median of 2 products sold in Russia'
  portions: { serving: 150, pack: 180, spoon: 25 }
  art: cheese
  diet: vegetarian
  popularity: 20
- id: tvorog-18
  name: { en: 'Tvorog, 18% fat', ru: Творог 18% }
  aliases: { en: [], ru: [творог деревенский] }
  per100: { kcal: 229, proteinGrams: 14, fatGrams: 18, carbsGrams: 3 }
  source: 'Open Food Facts, 18% tvorog: product 4620016810613'
  portions: { serving: 150, pack: 180, spoon: 25 }
  art: cheese
  diet: vegetarian
  popularity: 14
- id: smetana-30
  name: { en: 'Sour cream, 30% fat', ru: Сметана 30% }
  aliases: { en: [kaymak], ru: [деревенская сметана, каймак] }
  per100: { kcal: 292, proteinGrams: 2.3, fatGrams: 30, carbsGrams: 3.1 }
  source: 'Open Food Facts, 30% sour cream: median of 3 products sold in Russia'
  portions: { spoon: 20, teaspoon: 8 }
  art: milk
  diet: vegetarian
  popularity: 18
- id: curd-bar-premium
  name: { en: 'Curd bar in chocolate, 26% fat', ru: Сырок «Александров» }
  aliases: { en: [], ru: [сырок б ю александров, сырок бю александров] }
  per100: { kcal: 410, proteinGrams: 8.5, fatGrams: 28, carbsGrams: 33 }
  source: 'Open Food Facts, Aleksandrov curd bars: median of 5 products sold in Russia'
  portions: { piece: 50 }
  art: chocolate
  diet: vegetarian
  popularity: 30
- id: cheese-druzhba
  name: { en: Druzhba processed cheese, ru: Сырок плавленый «Дружба» }
  aliases: { en: [], ru: [сырок дружба, сыр дружба, сырок орбита, сырок карат] }
  per100: { kcal: 264, proteinGrams: 10.3, fatGrams: 23.2, carbsGrams: 7.5 }
  source: 'Open Food Facts, Druzhba processed cheese: median of 5 products sold in Russia'
  portions: { piece: 90, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 28
- id: cheese-triangle
  name: { en: Processed cheese triangle, ru: Сыр плавленый Hochland }
  aliases:
    { en: [], ru: [хохланд, хохланд плавленый, сыр хохланд, треугольник сыра, треугольник плавленого сыра] }
  per100: { kcal: 283, proteinGrams: 11, fatGrams: 23, carbsGrams: 5 }
  source: 'Open Food Facts, Hochland processed cheese: median of 9 products sold in Russia'
  portions: { piece: 17.5, slice: 19, spoon: 20 }
  art: cheese
  diet: vegetarian
  popularity: 24
- id: stracciatella
  name: { en: Stracciatella cheese, ru: Страчателла }
  aliases: { en: [], ru: [сыр страчателла] }
  per100: { kcal: 236, proteinGrams: 11, fatGrams: 20, carbsGrams: 1 }
  source: 'Open Food Facts, stracciatella: median of 5 products sold in Russia'
  portions: { serving: 60, spoon: 20 }
  art: cheese
  diet: vegetarian
  popularity: 14
- id: butter-chocolate
  name: { en: Chocolate butter, ru: Масло шоколадное }
  aliases: { en: [], ru: [] }
  per100: { kcal: 642, proteinGrams: 1.2, fatGrams: 62, carbsGrams: 19.3 }
  source: 'Open Food Facts, chocolate butter: median of 2 products sold in Russia'
  portions: { serving: 15, teaspoon: 5 }
  art: butter
  diet: vegetarian
  popularity: 14
- id: ice-cream-magnat
  name: { en: Magnat ice cream bar, ru: Мороженое «Магнат» }
  aliases: { en: [], ru: [магнат] }
  per100: { kcal: 319, proteinGrams: 4, fatGrams: 18.4, carbsGrams: 34.2 }
  source: 'Open Food Facts, Magnat ice cream: median of 14 products sold in Russia'
  portions: { piece: 74 }
  art: iceCream
  diet: vegetarian
  popularity: 22
- id: ice-cream-maxibon
  name: { en: Maxibon ice cream sandwich, ru: Мороженое «Максибон» }
  aliases: { en: [], ru: [максибон, максидуо] }
  per100: { kcal: 310, proteinGrams: 3.8, fatGrams: 14.1, carbsGrams: 40.1 }
  source: 'Open Food Facts, Maxibon: median of 6 products sold in Russia'
  portions: { piece: 90 }
  art: iceCream
  diet: vegetarian
  popularity: 16
- id: ice-cream-lakomka
  name: { en: Lakomka glazed ice cream, ru: Мороженое «Лакомка» }
  aliases: { en: [], ru: [лакомка] }
  per100: { kcal: 300, proteinGrams: 3.1, fatGrams: 23, carbsGrams: 20.8 }
  source: 'Open Food Facts, Lakomka ice cream: median of 5 products sold in Russia'
  portions: { piece: 90 }
  art: iceCream
  diet: vegetarian
  popularity: 22
- id: plombir-chocolate
  name: { en: Chocolate plombir ice cream, ru: Пломбир шоколадный }
  aliases: { en: [], ru: [] }
  per100: { kcal: 264, proteinGrams: 3.9, fatGrams: 14.9, carbsGrams: 25.4 }
  source: 'Open Food Facts, chocolate plombir: median of 18 products sold in Russia'
  portions: { piece: 80 }
  art: iceCream
  diet: vegetarian
  popularity: 24
- id: plombir-creme-brulee
  name: { en: Crème brûlée ice cream, ru: Мороженое крем-брюле }
  aliases: { en: [], ru: [пломбир крем-брюле] }
  per100: { kcal: 246, proteinGrams: 3.9, fatGrams: 14.8, carbsGrams: 24.5 }
  source: 'Open Food Facts, creme brulee ice cream: median of 14 products sold in Russia'
  portions: { piece: 80 }
  art: iceCream
  diet: vegetarian
  popularity: 20
- id: plombir-pistachio
  name: { en: Pistachio plombir ice cream, ru: Мороженое фисташковое }
  aliases: { en: [], ru: [пломбир фисташковый] }
  per100: { kcal: 275, proteinGrams: 4.5, fatGrams: 14, carbsGrams: 31.9 }
  source: 'Open Food Facts, pistachio ice cream: median of 13 products sold in Russia'
  portions: { piece: 80, scoop: 66 }
  art: iceCream
  diet: vegetarian
  popularity: 18
- id: ice-cream-protein
  name: { en: High-protein ice cream, ru: Мороженое протеиновое }
  aliases: { en: [], ru: [] }
  per100: { kcal: 157, proteinGrams: 15, fatGrams: 6.5, carbsGrams: 12 }
  source: 'Open Food Facts, protein ice cream: median of 7 products sold in Russia'
  portions: { piece: 80 }
  art: iceCream
  diet: vegetarian
  popularity: 14
- id: chebupeli
  name: { en: Small fried meat turnovers, ru: Чебупели }
  aliases: { en: [], ru: [] }
  per100: { kcal: 255, proteinGrams: 7, fatGrams: 11, carbsGrams: 32 }
  source: 'Open Food Facts, Chebupeli: median of 6 products sold in Russia'
  portions: { pack: 300, piece: 25 }
  art: dumpling
  diet: omni
  popularity: 22
- id: chebupizza
  name: { en: Small fried pizza pockets, ru: Чебупицца }
  aliases: { en: [], ru: [] }
  per100: { kcal: 270, proteinGrams: 8, fatGrams: 13, carbsGrams: 29 }
  source: 'Open Food Facts, Chebupizza: median of 7 products sold in Russia'
  portions: { pack: 250, piece: 40 }
  art: pizza
  diet: omni
  popularity: 18
- id: hotsters
  name: { en: Small sausages in pastry, ru: Хотстеры }
  aliases: { en: [], ru: [] }
  per100: { kcal: 210, proteinGrams: 8, fatGrams: 12, carbsGrams: 17 }
  source: 'Open Food Facts, Hotsters: median of 3 products sold in Russia'
  portions: { pack: 250, piece: 40 }
  art: hotDog
  diet: omni
  popularity: 12
- id: soda-russian
  name: { en: 'Sweet soda, tarragon or pear', ru: Лимонад газированный }
  aliases:
    {
      en: [],
      ru:
        [
          тархун,
          дюшес,
          буратино,
          байкал,
          саяны,
          ситро,
          лимонад колокольчик,
          натахтари,
          черноголовка,
          живчик,
          грузинский лимонад,
          лимонад тархун,
          лимонад дюшес,
        ],
    }
  usda: '14145'
  portions: { glass: 250, bottle: 500, can: 330 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 30
- id: energy-drink-large
  name: { en: Adrenaline Rush energy drink, ru: Энергетик Adrenaline Rush }
  aliases:
    {
      en: [],
      ru:
        [
          адреналин раш,
          адреналин,
          энергетик адреналин,
          энергетик берн,
          энергетик монстр,
          энергетик флэш,
          флэш,
          энергетик горилла,
          энергетик торнадо,
          лит энерджи,
          энергетик драйв,
          берн,
          монстр,
        ],
    }
  per100: { kcal: 50, proteinGrams: 0, fatGrams: 0, carbsGrams: 12 }
  source: 'Open Food Facts, energy drinks: median of 20 products sold in Russia'
  portions: { can: 449 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 26
- id: cherry-nectar
  name: { en: Sour cherry nectar, ru: Нектар вишнёвый }
  aliases: { en: [], ru: [сок вишнёвый] }
  per100: { kcal: 46, proteinGrams: 0, fatGrams: 0, carbsGrams: 11.5 }
  source: 'Open Food Facts, cherry nectar: median of 2 products sold in Russia'
  portions: { glass: 250, pack: 200 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 22
- id: beet-juice
  name: { en: Beet juice, ru: Сок свекольный }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 25,
      proteinGrams: 0.72,
      fatGrams: 0.06,
      carbsGrams: 5.91,
      fiberGrams: 1.1,
      sugarGrams: 4.84,
      sodiumMilligrams: 19,
    }
  source: USDA FoodData Central 2709682
  portions: { glass: 250 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 10
