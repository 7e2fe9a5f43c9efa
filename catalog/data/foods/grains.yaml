- id: buckwheat-cooked
  name: { en: 'Buckwheat, cooked', ru: Гречка варёная }
  aliases:
    {
      en: [buckwheat, kasha],
      ru:
        [гречка, греча, гречневая каша, гречневая каша на воде, отварная гречка, гречуха, гречка рассыпчатая],
    }
  usda: '20010'
  portions: { serving: 200, spoon: 25, cup: 168 }
  art: bowl
  diet: vegan
  popularity: 92

- id: buckwheat-dry
  name: { en: 'Buckwheat, dry', ru: Гречка сухая }
  aliases: { en: [buckwheat groats], ru: [гречневая крупа, ядрица] }
  usda: '20009'
  portions: { serving: 60, spoon: 20, cup: 164, glass: 200 }
  art: grain
  diet: vegan
  popularity: 66

- id: green-buckwheat-dry
  name: { en: 'Green buckwheat, dry', ru: Гречка зелёная сухая }
  aliases: { en: [raw buckwheat], ru: [] }
  usda: '20008'
  portions: { serving: 60, cup: 170 }
  art: grain
  diet: vegan
  popularity: 24

- id: buckwheat-flakes
  name: { en: Buckwheat flakes, ru: Гречневые хлопья }
  per100: { kcal: 355, proteinGrams: 10.2, fatGrams: 2.2, carbsGrams: 70 }
  source: Median of 8 Open Food Facts products
  portions: { serving: 40, spoon: 10 }
  art: grain
  diet: vegan
  popularity: 18

- id: white-rice-cooked
  name: { en: 'White rice, cooked', ru: Рис белый варёный }
  aliases:
    {
      en:
        [
          rice,
          white rice,
          steamed rice,
          boiled rice,
          basmati rice,
          jasmine rice,
          basmati,
          microwave rice,
          rice pouch,
          plain rice,
          long grain white rice,
          uncle ben's rice,
          sona masoori,
          chawal,
          minute rice,
        ],
      ru: [рис, отварной рис, басмати, рис жасмин],
    }
  usda: '20045'
  portions: { serving: 180, cup: 158, spoon: 25, bowl: 250 }
  art: rice
  diet: vegan
  popularity: 97

- id: white-rice-dry
  name: { en: 'White rice, dry', ru: Рис белый сухой }
  aliases: { en: [uncooked rice, raw rice, long grain rice], ru: [рисовая крупа, сырой рис] }
  usda: '20044'
  portions: { serving: 60, cup: 185, spoon: 20, glass: 200 }
  art: rice
  diet: vegan
  popularity: 60

- id: brown-rice-cooked
  name: { en: 'Brown rice, cooked', ru: Рис бурый варёный }
  aliases: { en: [brown rice, wholegrain rice, black rice], ru: [бурый рис, коричневый рис] }
  usda: '20037'
  portions: { serving: 180, cup: 202, spoon: 25 }
  art: rice
  diet: vegan
  popularity: 74

- id: brown-rice-dry
  name: { en: 'Brown rice, dry', ru: Рис бурый сухой }
  aliases: { en: [uncooked brown rice], ru: [] }
  usda: '20036'
  portions: { serving: 60, cup: 185 }
  art: rice
  diet: vegan
  popularity: 36

- id: parboiled-rice-cooked
  name: { en: 'Parboiled rice, cooked', ru: Рис пропаренный варёный }
  aliases: { en: [easy cook rice, instant rice], ru: [] }
  usda: '20047'
  portions: { serving: 180, cup: 158 }
  art: rice
  diet: vegan
  popularity: 32

- id: parboiled-rice-dry
  name: { en: 'Parboiled rice, dry', ru: Рис пропаренный сухой }
  usda: '20046'
  portions: { serving: 60, cup: 185 }
  art: rice
  diet: vegan
  popularity: 24

- id: short-grain-rice-cooked
  name: { en: 'Short-grain rice, cooked', ru: Рис круглозёрный варёный }
  aliases: { en: [sushi rice], ru: [рис для суши, круглый рис] }
  usda: '20053'
  portions: { serving: 180, cup: 186 }
  art: rice
  diet: vegan
  popularity: 38

- id: short-grain-rice-dry
  name: { en: 'Short-grain rice, dry', ru: Рис круглозёрный сухой }
  aliases: { en: [arborio, risotto rice], ru: [арборио] }
  usda: '20052'
  portions: { serving: 60, cup: 200 }
  art: rice
  diet: vegan
  popularity: 22

- id: sticky-rice-cooked
  name: { en: 'Sticky rice, boiled', ru: Рис клейкий варёный }
  aliases: { en: [], ru: [] }
  usda: '20055'
  portions: { cup: 174 }
  art: riceBall
  diet: vegan
  popularity: 18

- id: wild-rice-cooked
  name: { en: 'Wild rice, cooked', ru: Рис дикий варёный }
  aliases: { en: [wild rice], ru: [дикий рис] }
  usda: '20089'
  portions: { serving: 150, cup: 164 }
  art: rice
  diet: vegan
  popularity: 24

- id: wild-rice-dry
  name: { en: 'Wild rice, dry', ru: Рис дикий сухой }
  usda: '20088'
  portions: { serving: 50, cup: 160 }
  art: rice
  diet: vegan
  popularity: 10

- id: oats-dry
  name: { en: 'Oats, dry', ru: Овсяные хлопья }
  aliases:
    {
      en:
        [
          oats,
          rolled oats,
          porridge oats,
          quick oats,
          dry oatmeal,
          jumbo oats,
          quaker oats,
          flahavan's,
          old fashioned oats,
        ],
      ru: [геркулес, сухая овсянка],
    }
  usda: '08120'
  portions: { serving: 40, spoon: 10, cup: 81 }
  art: grain
  diet: vegan
  popularity: 90

- id: oatmeal-with-water
  name: { en: Oatmeal with water, ru: Овсянка на воде }
  aliases:
    {
      en: [oatmeal, porridge, cooked oats, instant oatmeal, cooked instant oats],
      ru: [овсянка, овсяная каша, геркулесовая каша],
    }
  usda: '08121'
  portions: { bowl: 250, cup: 234, spoon: 25 }
  art: bowl
  diet: vegan
  popularity: 93

- id: steel-cut-oats-dry
  name: { en: 'Steel-cut oats, dry', ru: Овсяная крупа }
  aliases: { en: [oat groats, pinhead oats], ru: [овёс] }
  usda: '20038'
  portions: { serving: 40, cup: 156 }
  art: grain
  diet: vegan
  popularity: 30

- id: oat-bran
  name: { en: Oat bran, ru: Отруби овсяные }
  usda: '20033'
  portions: { spoon: 7, cup: 94 }
  art: grain
  diet: vegan
  popularity: 38

- id: wheat-bran
  name: { en: Wheat bran, ru: Отруби пшеничные }
  aliases: { en: [bran], ru: [отруби] }
  usda: '20077'
  portions: { spoon: 4, cup: 58 }
  art: grain
  diet: vegan
  popularity: 30

- id: rye-bran
  name: { en: Rye bran, ru: Отруби ржаные }
  per100: { kcal: 221, proteinGrams: 12.5, fatGrams: 3.1, carbsGrams: 32 }
  source: Median of 5 Open Food Facts products
  portions: { spoon: 7, handful: 20 }
  art: grain
  diet: vegan
  popularity: 16

- id: wheat-germ
  name: { en: Wheat germ, ru: Зародыши пшеницы }
  usda: '20078'
  portions: { spoon: 7, cup: 115 }
  art: grain
  diet: vegan
  popularity: 12

- id: bulgur-cooked
  name: { en: 'Bulgur, cooked', ru: Булгур варёный }
  aliases: { en: [bulgur, bulgar wheat, freekeh], ru: [булгур] }
  usda: '20013'
  portions: { serving: 180, cup: 182, spoon: 25 }
  art: bowl
  diet: vegan
  popularity: 64

- id: bulgur-dry
  name: { en: 'Bulgur, dry', ru: Булгур сухой }
  usda: '20012'
  portions: { serving: 60, cup: 140 }
  art: grain
  diet: vegan
  popularity: 40

- id: quinoa-cooked
  name: { en: 'Quinoa, cooked', ru: Киноа варёная }
  aliases: { en: [quinoa], ru: [киноа] }
  usda: '20137'
  portions: { serving: 150, cup: 185, spoon: 20 }
  art: bowl
  diet: vegan
  popularity: 70

- id: quinoa-dry
  name: { en: 'Quinoa, dry', ru: Киноа сухая }
  aliases: { en: [uncooked quinoa], ru: [] }
  usda: '20035'
  portions: { serving: 50, cup: 170 }
  art: grain
  diet: vegan
  popularity: 38

- id: couscous-cooked
  name: { en: 'Couscous, cooked', ru: Кускус готовый }
  aliases: { en: [couscous], ru: [кускус, кус-кус] }
  usda: '20029'
  portions: { serving: 150, cup: 157, spoon: 20 }
  art: bowl
  diet: vegan
  popularity: 58

- id: couscous-dry
  name: { en: 'Couscous, dry', ru: Кускус сухой }
  usda: '20028'
  portions: { serving: 60, cup: 173 }
  art: grain
  diet: vegan
  popularity: 32

- id: pearl-barley-cooked
  name: { en: 'Pearl barley, cooked', ru: Перловка варёная }
  aliases: { en: [barley, pearl barley], ru: [перловка, перловая каша] }
  usda: '20006'
  portions: { serving: 200, cup: 157, spoon: 25 }
  art: bowl
  diet: vegan
  popularity: 54

- id: pearl-barley-dry
  name: { en: 'Pearl barley, dry', ru: Перловка сухая }
  aliases: { en: [], ru: [перловая крупа] }
  usda: '20005'
  portions: { serving: 60, cup: 200 }
  art: grain
  diet: vegan
  popularity: 30

- id: barley-groats-dry
  name: { en: 'Barley groats, dry', ru: Ячневая крупа }
  aliases: { en: [hulled barley], ru: [ячка, ячмень] }
  usda: '20004'
  portions: { serving: 60, cup: 184 }
  art: grain
  diet: vegan
  popularity: 22

- id: millet-cooked
  name: { en: 'Millet, cooked', ru: Пшено варёное }
  aliases: { en: [millet], ru: [пшёнка, пшённая каша на воде] }
  usda: '20032'
  portions: { serving: 200, cup: 174, spoon: 25 }
  art: bowl
  diet: vegan
  popularity: 50

- id: millet-dry
  name: { en: 'Millet, dry', ru: Пшено сухое }
  aliases: { en: [], ru: [пшено, пшённая крупа, просо] }
  usda: '20031'
  portions: { serving: 60, cup: 200 }
  art: grain
  diet: vegan
  popularity: 34

- id: semolina-dry
  name: { en: 'Semolina, dry', ru: Манная крупа }
  aliases: { en: [semolina, rava, sooji, suji], ru: [сухая манка] }
  usda: '20466'
  portions: { spoon: 15, cup: 167 }
  art: grain
  diet: vegan
  popularity: 36

- id: farina-cooked
  name: { en: 'Farina, cooked', ru: Манная каша на воде }
  aliases: { en: [cream of wheat], ru: [] }
  usda: '08113'
  portions: { bowl: 250, cup: 240 }
  art: bowl
  diet: vegan
  popularity: 20

- id: wheat-groats-dry
  name: { en: 'Wheat groats, dry', ru: Пшеничная крупа }
  aliases: { en: [cracked wheat, wheat berries], ru: [пшеница, полтавская крупа] }
  usda: '20076'
  portions: { serving: 60, cup: 192 }
  art: grain
  diet: vegan
  popularity: 20

- id: spelt-cooked
  name: { en: 'Spelt, cooked', ru: Полба варёная }
  aliases: { en: [spelt, farro], ru: [полба, спельта] }
  usda: '20141'
  portions: { serving: 180, cup: 194 }
  art: bowl
  diet: vegan
  popularity: 26

- id: spelt-dry
  name: { en: 'Spelt, dry', ru: Полба сухая }
  usda: '20140'
  portions: { serving: 60, cup: 174 }
  art: grain
  diet: vegan
  popularity: 16

- id: corn-grits-dry
  name: { en: 'Corn grits, dry', ru: Кукурузная крупа }
  aliases: { en: [dry polenta], ru: [] }
  usda: '08160'
  portions: { serving: 50, cup: 156 }
  art: corn
  diet: vegan
  popularity: 24

- id: polenta-cooked
  name: { en: 'Polenta, cooked', ru: Кукурузная каша на воде }
  aliases:
    { en: [polenta, grits, corn grits, cooked cornmeal, cooked corn grits, cheese grits], ru: [полента] }
  usda: '08164'
  portions: { bowl: 250, cup: 233 }
  art: bowl
  diet: vegan
  popularity: 34

- id: amaranth-cooked
  name: { en: 'Amaranth, cooked', ru: Амарант варёный }
  usda: '20002'
  portions: { cup: 246 }
  art: bowl
  diet: vegan
  popularity: 8

- id: amaranth-dry
  name: { en: 'Amaranth, dry', ru: Амарант сухой }
  usda: '20001'
  portions: { serving: 50, cup: 193 }
  art: grain
  diet: vegan
  popularity: 6

- id: teff-cooked
  name: { en: 'Teff, cooked', ru: Теф варёный }
  usda: '20143'
  portions: { cup: 252 }
  art: bowl
  diet: vegan
  popularity: 3

- id: sorghum-dry
  name: { en: 'Sorghum, dry', ru: Сорго }
  usda: '20067'
  portions: { serving: 50, cup: 192 }
  art: grain
  diet: vegan
  popularity: 4

- id: rye-grain
  name: { en: Rye grain, ru: Рожь }
  aliases: { en: [rye berries], ru: [] }
  usda: '20062'
  portions: { serving: 50, cup: 169 }
  art: grain
  diet: vegan
  popularity: 4

- id: hominy
  name: { en: Hominy, ru: Хомини }
  usda: '20030'
  portions: { cup: 165 }
  art: corn
  diet: vegan
  popularity: 5

- id: tapioca-pearls-dry
  name: { en: 'Tapioca pearls, dry', ru: Тапиока }
  aliases: { en: [dry sago], ru: [саго] }
  usda: '20068'
  portions: { spoon: 10, cup: 152 }
  art: grain
  diet: vegan
  popularity: 9

- id: popcorn-kernels
  name: { en: Popcorn kernels, ru: Зёрна для попкорна }
  aliases: { en: [popping corn], ru: [] }
  usda: '20014'
  portions: { serving: 30, cup: 166 }
  art: corn
  diet: vegan
  popularity: 12
