- id: injera
  name: { en: Injera, ru: Ынджера }
  aliases: { en: [enjera, teff injera, teff enjera], ru: [инджера, ынджера из тефа, эфиопская лепёшка] }
  per100:
    { kcal: 152, proteinGrams: 4.2, fatGrams: 1.3, carbsGrams: 32.9, fiberGrams: 3.8, sodiumMilligrams: 12 }
  source: 'Ethiopian Food Composition Table, 2025, 010109'
  portions: { piece: 300 }
  art: flatbread
  diet: vegan
  popularity: 12
- id: injera-maize
  name: { en: Maize injera, ru: Ынджера кукурузная }
  aliases: { en: [maize enjera], ru: [инджера кукурузная] }
  per100:
    { kcal: 161, proteinGrams: 3.1, fatGrams: 1.9, carbsGrams: 34.8, fiberGrams: 3.9, sodiumMilligrams: 5 }
  source: 'Ethiopian Food Composition Table, 2025, 010052'
  portions: { piece: 300 }
  art: flatbread
  diet: vegan
  popularity: 4
- id: injera-sorghum
  name: { en: Sorghum injera, ru: Ынджера из сорго }
  aliases: { en: [sorghum enjera], ru: [инджера из сорго] }
  per100:
    { kcal: 155, proteinGrams: 4, fatGrams: 1.4, carbsGrams: 33.7, fiberGrams: 4.3, sodiumMilligrams: 9 }
  source: 'Ethiopian Food Composition Table, 2025, 010090'
  portions: { piece: 300 }
  art: flatbread
  diet: vegan
  popularity: 4
- id: injera-millet
  name: { en: Millet injera, ru: Ынджера просяная }
  aliases: { en: [millet enjera], ru: [] }
  per100:
    { kcal: 150, proteinGrams: 3.6, fatGrams: 1.6, carbsGrams: 32.6, fiberGrams: 4.6, sodiumMilligrams: 6 }
  source: 'Ethiopian Food Composition Table, 2025, 010068'
  portions: { piece: 300 }
  art: flatbread
  diet: vegan
  popularity: 3
- id: injera-barley
  name: { en: Barley injera, ru: Ынджера ячменная }
  aliases: { en: [barley enjera], ru: [] }
  per100:
    { kcal: 158, proteinGrams: 4.8, fatGrams: 1.2, carbsGrams: 34.6, fiberGrams: 6, sodiumMilligrams: 47 }
  source: 'Ethiopian Food Composition Table, 2025, 010024'
  portions: { piece: 300 }
  art: flatbread
  diet: vegan
  popularity: 3
- id: injera-wheat
  name: { en: Wheat injera, ru: Ынджера пшеничная }
  aliases: { en: [wheat enjera], ru: [] }
  per100: { kcal: 166, proteinGrams: 4, fatGrams: 2.1, carbsGrams: 35, fiberGrams: 4.6, sodiumMilligrams: 7 }
  source: 'Ethiopian Food Composition Table, 2025, 010138'
  portions: { piece: 300 }
  art: flatbread
  diet: vegan
  popularity: 3
- id: dirkosh
  name: { en: 'Injera, dried', ru: Ынджера сушёная }
  aliases: { en: [dirkosh, injera chips], ru: [] }
  per100:
    { kcal: 352, proteinGrams: 9.9, fatGrams: 2.8, carbsGrams: 73.7, fiberGrams: 3.8, sodiumMilligrams: 10 }
  source: 'Ethiopian Food Composition Table, 2025, 010113'
  portions: { handful: 30 }
  art: cracker
  diet: vegan
  popularity: 2
- id: kita
  name: { en: 'Kita, wheat flatbread', ru: 'Кыта, пресная пшеничная лепёшка' }
  aliases: { en: [kita, kitta, qita, kitcha, wheat kita, unleavened wheat bread], ru: [кыта] }
  per100:
    { kcal: 261, proteinGrams: 6.6, fatGrams: 2.8, carbsGrams: 53.8, fiberGrams: 2.7, sodiumMilligrams: 323 }
  source: Ethiopian Food Composition Table, 2025, 010190
  portions: { piece: 150 }
  art: flatbread
  diet: vegan
  popularity: 5
- id: kita-whole-wheat
  name: { en: 'Kita, whole wheat', ru: Кыта цельнозерновая }
  aliases: { en: [unleavened whole wheat bread], ru: [] }
  per100:
    { kcal: 231, proteinGrams: 6.5, fatGrams: 1.5, carbsGrams: 52.1, fiberGrams: 8.5, sodiumMilligrams: 681 }
  source: 'Ethiopian Food Composition Table, 2025, 010205'
  portions: { piece: 150 }
  art: flatbread
  diet: vegan
  popularity: 3
- id: kita-sorghum
  name: { en: 'Kita, sorghum', ru: Кыта из сорго }
  aliases: { en: [unleavened sorghum bread], ru: [] }
  per100:
    { kcal: 238, proteinGrams: 5.9, fatGrams: 3.3, carbsGrams: 49.4, fiberGrams: 6.4, sodiumMilligrams: 412 }
  source: 'Ethiopian Food Composition Table, 2025, 010209'
  portions: { piece: 150 }
  art: flatbread
  diet: vegan
  popularity: 3
- id: kita-barley
  name: { en: 'Kita, barley', ru: Кыта ячменная }
  aliases: { en: [unleavened barley bread], ru: [] }
  per100:
    { kcal: 242, proteinGrams: 5.5, fatGrams: 1.4, carbsGrams: 55.5, fiberGrams: 7.3, sodiumMilligrams: 384 }
  source: 'Ethiopian Food Composition Table, 2025, 010196'
  portions: { piece: 150 }
  art: flatbread
  diet: vegan
  popularity: 3
- id: kita-teff
  name: { en: 'Kita, teff', ru: Кыта из тефа }
  aliases: { en: [unleavened teff bread], ru: [] }
  per100:
    { kcal: 250, proteinGrams: 7.5, fatGrams: 2, carbsGrams: 53.8, fiberGrams: 6.6, sodiumMilligrams: 421 }
  source: 'Ethiopian Food Composition Table, 2025, 010188'
  portions: { piece: 150 }
  art: flatbread
  diet: vegan
  popularity: 2
- id: dabo
  name: { en: 'Dabo, Ethiopian wheat bread', ru: 'Дабо, эфиопский пшеничный хлеб' }
  aliases: { en: [dabo, difo dabo, ambasha, himbasha, leavened wheat bread], ru: [дабо] }
  per100:
    { kcal: 267, proteinGrams: 7.9, fatGrams: 1.3, carbsGrams: 57.4, fiberGrams: 3, sodiumMilligrams: 294 }
  source: 'Ethiopian Food Composition Table, 2025, 010133'
  portions: { piece: 100, slice: 60 }
  art: bread
  diet: vegan
  popularity: 4
- id: dabo-whole-wheat
  name: { en: 'Dabo, whole wheat', ru: Дабо цельнозерновой }
  aliases: { en: [leavened whole wheat bread], ru: [] }
  per100:
    { kcal: 202, proteinGrams: 10, fatGrams: 2, carbsGrams: 38.6, fiberGrams: 5.3, sodiumMilligrams: 221 }
  source: 'Ethiopian Food Composition Table, 2025, 010131'
  portions: { slice: 80 }
  art: bread
  diet: vegan
  popularity: 2
- id: kocho
  name: { en: 'Kocho, enset bread', ru: 'Кочо, лепёшка из энсеты' }
  aliases: { en: [kocho, qocho, enset, enset bread, false banana bread], ru: [кочо] }
  per100:
    { kcal: 195, proteinGrams: 0.9, fatGrams: 5.9, carbsGrams: 35.9, fiberGrams: 2.6, sodiumMilligrams: 500 }
  source: 'Ethiopian Food Composition Table, 2025, 020043'
  portions: { piece: 150 }
  art: flatbread
  diet: vegan
  popularity: 4
- id: firfir
  name: { en: Firfir, ru: 'Фирфир, ынджера в остром соусе' }
  aliases: { en: [ferfer, fitfit, injera firfir, enjera ferfer, fir fir], ru: [фирфир] }
  per100:
    { kcal: 175, proteinGrams: 2.2, fatGrams: 12.2, carbsGrams: 15.3, fiberGrams: 2.4, sodiumMilligrams: 453 }
  source: 'Ethiopian Food Composition Table, 2025, 010224'
  portions: { serving: 300 }
  art: panDish
  diet: vegan
  popularity: 5
- id: firfir-beef
  name: { en: Firfir with beef, ru: Фирфир с говядиной }
  aliases: { en: [siga firfir, quanta firfir, firfir with meat], ru: [] }
  per100: { kcal: 163, proteinGrams: 5.7, fatGrams: 9.1, carbsGrams: 15.8, fiberGrams: 2.8 }
  source: 'Ethiopian Food Composition Table, 2025, 010214'
  portions: { serving: 300 }
  art: panDish
  diet: omni
  popularity: 3
- id: chechebsa
  name: { en: Chechebsa, ru: 'Чечебса, лепёшка с пряным маслом' }
  aliases: { en: [kita firfir], ru: [чечебса] }
  per100:
    { kcal: 349, proteinGrams: 5.7, fatGrams: 16, carbsGrams: 46.8, fiberGrams: 2.6, sodiumMilligrams: 274 }
  source: 'Ethiopian Food Composition Table, 2025, 010191'
  portions: { serving: 200 }
  art: panDish
  diet: vegetarian
  popularity: 3
- id: genfo
  name: { en: 'Genfo, stiff porridge with butter', ru: 'Генфо, густая каша с маслом' }
  aliases: { en: [genfo, gaat, barley genfo, wheat genfo], ru: [генфо] }
  per100:
    { kcal: 141, proteinGrams: 2.8, fatGrams: 5.8, carbsGrams: 20.9, fiberGrams: 3.1, sodiumMilligrams: 177 }
  source: 'Ethiopian Food Composition Table, 2025, 010199'
  portions: { serving: 300 }
  art: bowl
  diet: vegetarian
  popularity: 4
- id: genfo-maize
  name: { en: Maize genfo, ru: Генфо кукурузное }
  aliases: { en: [maize porridge with butter], ru: [] }
  per100:
    { kcal: 145, proteinGrams: 2.4, fatGrams: 5.2, carbsGrams: 23.7, fiberGrams: 3.1, sodiumMilligrams: 198 }
  source: 'Ethiopian Food Composition Table, 2025, 010208'
  portions: { serving: 300 }
  art: bowl
  diet: vegetarian
  popularity: 3
- id: genfo-sorghum
  name: { en: Sorghum genfo, ru: Генфо из сорго }
  aliases: { en: [sorghum porridge with butter], ru: [] }
  per100:
    { kcal: 144, proteinGrams: 2.6, fatGrams: 6, carbsGrams: 20.9, fiberGrams: 2.3, sodiumMilligrams: 354 }
  source: 'Ethiopian Food Composition Table, 2025, 010200'
  portions: { serving: 300 }
  art: bowl
  diet: vegetarian
  popularity: 2
- id: kinche
  name: { en: 'Kinche, cracked wheat with butter', ru: 'Кинче, пшеничная крупа с пряным маслом' }
  aliases: { en: [kinche, qinche], ru: [кинче] }
  per100:
    { kcal: 141, proteinGrams: 3.5, fatGrams: 4.6, carbsGrams: 23.4, fiberGrams: 3.8, sodiumMilligrams: 301 }
  source: 'Ethiopian Food Composition Table, 2025, 010193'
  portions: { serving: 250 }
  art: bowl
  diet: vegetarian
  popularity: 3
- id: bulla-porridge
  name: { en: Bulla porridge, ru: Каша из крахмала энсеты }
  aliases: { en: [bulla genfo, enset porridge, false banana porridge], ru: [] }
  per100:
    { kcal: 116, proteinGrams: 0.2, fatGrams: 5, carbsGrams: 17.6, fiberGrams: 0.4, sodiumMilligrams: 438 }
  source: 'Ethiopian Food Composition Table, 2025, 020041'
  portions: { serving: 300 }
  art: bowl
  diet: vegetarian
  popularity: 2
- id: besso-chibito
  name: { en: 'Besso chibito, roasted barley dough', ru: 'Бесо, тесто из жареного ячменя' }
  aliases: { en: [besso chibito, chibito, besso with butter], ru: [] }
  per100:
    { kcal: 262, proteinGrams: 5.1, fatGrams: 10.3, carbsGrams: 41.5, fiberGrams: 8.5, sodiumMilligrams: 530 }
  source: 'Ethiopian Food Composition Table, 2025, 010197'
  portions: { serving: 120 }
  art: riceBall
  diet: vegetarian
  popularity: 3
- id: besso-flour
  name: { en: Roasted barley flour, ru: Мука из жареного ячменя }
  aliases: { en: [besso flour, beso flour], ru: [] }
  per100:
    { kcal: 340, proteinGrams: 9.7, fatGrams: 2.4, carbsGrams: 77.9, fiberGrams: 16.1, sodiumMilligrams: 227 }
  source: 'Ethiopian Food Composition Table, 2025, 010018'
  portions: { spoon: 9, cup: 130 }
  art: grain
  diet: vegan
  popularity: 3
- id: fonio-dry
  name: { en: 'Fonio, dry', ru: Фонио сухое }
  aliases: { en: [raw fonio], ru: [] }
  per100:
    { kcal: 377, proteinGrams: 7.2, fatGrams: 1.7, carbsGrams: 81.3, fiberGrams: 2.2, sodiumMilligrams: 3 }
  source: USDA FoodData Central 2710829
  portions: { serving: 50, cup: 170 }
  art: grain
  diet: vegan
  popularity: 2
- id: sorghum-cooked
  name: { en: 'Sorghum, cooked', ru: Сорго варёное }
  aliases: { en: [sorghum nifro], ru: [] }
  per100: { kcal: 141, proteinGrams: 3.3, fatGrams: 1.2, carbsGrams: 31.4, fiberGrams: 4.3 }
  source: 'Ethiopian Food Composition Table, 2025, 010171'
  portions: { serving: 180, cup: 170 }
  art: grain
  diet: vegan
  popularity: 3
- id: wheat-grain-boiled
  name: { en: 'Wheat berries, boiled', ru: Зерно пшеницы варёное }
  aliases: { en: [boiled wheat, cooked wheat, boiled wheat grain, cooked wheat grain], ru: [варёная пшеница] }
  per100:
    { kcal: 186, proteinGrams: 5.3, fatGrams: 1.2, carbsGrams: 41.9, fiberGrams: 6.8, sodiumMilligrams: 1 }
  source: 'Ethiopian Food Composition Table, 2025, 010181'
  portions: { serving: 150, cup: 170 }
  art: grain
  diet: vegan
  popularity: 4
- id: maize-grain-boiled
  name: { en: 'Dried maize, boiled', ru: Зерно кукурузы варёное }
  aliases: { en: [boiled maize grain, maize nifro], ru: [] }
  per100:
    { kcal: 114, proteinGrams: 2.6, fatGrams: 1.5, carbsGrams: 23.9, fiberGrams: 3, sodiumMilligrams: 6 }
  source: Ethiopian Food Composition Table, 2025, 010156
  portions: { serving: 200, cup: 165 }
  art: corn
  diet: vegan
  popularity: 3
- id: green-maize-boiled
  name: { en: 'Green maize, boiled', ru: Кукуруза несладкая варёная }
  aliases: { en: [green maize, green mealies, mealies, boiled field corn], ru: [] }
  per100:
    { kcal: 180, proteinGrams: 5.1, fatGrams: 1.7, carbsGrams: 38.5, fiberGrams: 4.8, sodiumMilligrams: 7 }
  source: Ethiopian Food Composition Table, 2025, 010152
  portions: { piece: 150, cup: 165 }
  art: corn
  diet: vegan
  popularity: 5
- id: cassava-boiled
  name: { en: 'Cassava, boiled', ru: Маниок варёный }
  aliases:
    { en: [cassava, yuca, manioc, boiled yuca, boiled manioc, muhogo, mogo], ru: [маниок, маниока, кассава] }
  per100:
    { kcal: 118, proteinGrams: 1.5, fatGrams: 0.3, carbsGrams: 29.5, fiberGrams: 3.9, sodiumMilligrams: 1 }
  source: 'Ethiopian Food Composition Table, 2025, 020024'
  portions: { serving: 200, piece: 100, cup: 160 }
  art: sweetPotato
  diet: vegan
  popularity: 14
- id: cassava-fried
  name: { en: 'Cassava, fried', ru: Маниок жареный }
  aliases: { en: [fried yuca, fried manioc, yuca fries, cassava fries], ru: [] }
  per100:
    { kcal: 269, proteinGrams: 1.2, fatGrams: 13.9, carbsGrams: 34.7, fiberGrams: 1.6, sodiumMilligrams: 154 }
  source: USDA FoodData Central 2709565
  portions: { serving: 140, cup: 140 }
  art: fries
  diet: vegan
  popularity: 8
- id: cassava-flour
  name: { en: Cassava flour, ru: Мука из маниока }
  aliases: { en: [lafun, fufu flour], ru: [] }
  per100:
    { kcal: 350, proteinGrams: 1.6, fatGrams: 1, carbsGrams: 85.8, fiberGrams: 4.5, sodiumMilligrams: 3 }
  source: 'Ethiopian Food Composition Table, 2025, 020003'
  portions: { spoon: 9, cup: 140 }
  art: grain
  diet: vegan
  popularity: 5
- id: gari
  name: { en: Garri, ru: 'Гари, крупа из маниока' }
  aliases: { en: [cassava gari, cassava granules], ru: [] }
  per100:
    {
      kcal: 357,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 89.3,
      fiberGrams: 7.1,
      sugarGrams: 0,
      sodiumMilligrams: 0,
    }
  source: USDA FoodData Central 2288168
  portions: { serving: 60, spoon: 10, cup: 150 }
  art: grain
  diet: vegan
  popularity: 5
- id: yam-raw
  name: { en: 'Yam, raw', ru: Ямс сырой }
  usda: '11601'
  portions: { cup: 150 }
  art: sweetPotato
  diet: vegan
  popularity: 4
- id: cocoyam-boiled
  name: { en: 'Cocoyam, boiled', ru: Маланга варёная }
  aliases: { en: [matabala, macabo], ru: [] }
  # The figures are of the raw corm, whose weight boiling hardly changes.
  usda: '11991'
  portions: { serving: 180, piece: 90 }
  art: sweetPotato
  diet: vegan
  popularity: 3
- id: amicho
  name: { en: 'Amicho, boiled enset root', ru: Корень энсеты варёный }
  aliases: { en: [amicho, enset root, false banana root], ru: [] }
  per100:
    { kcal: 98, proteinGrams: 1.3, fatGrams: 0.2, carbsGrams: 24.4, fiberGrams: 3.2, sodiumMilligrams: 62 }
  source: 'Ethiopian Food Composition Table, 2025, 020005'
  portions: { serving: 200 }
  art: sweetPotato
  diet: vegan
  popularity: 2
- id: anchote
  name: { en: 'Anchote, boiled', ru: 'Анчоте, клубень варёный' }
  aliases: { en: [anchote], ru: [анчоте] }
  per100:
    { kcal: 66, proteinGrams: 1.2, fatGrams: 0.1, carbsGrams: 15.5, fiberGrams: 0.7, sodiumMilligrams: 1 }
  source: Ethiopian Food Composition Table, 2025, 020033
  portions: { serving: 150 }
  art: potato
  diet: vegan
  popularity: 2
- id: shiro
  name: { en: Shiro, ru: 'Широ, соус из гороховой муки' }
  aliases: { en: [shiro wot, shiro wat, shuro, pea flour stew, chickpea flour stew], ru: [широ] }
  per100:
    { kcal: 146, proteinGrams: 3.2, fatGrams: 11.4, carbsGrams: 8.5, fiberGrams: 1.8, sodiumMilligrams: 672 }
  source: 'Ethiopian Food Composition Table, 2025, 030088'
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 8
- id: shiro-tegabino
  name: { en: Shiro tegabino, ru: Широ густое }
  aliases: { en: [tegabino, tegamino], ru: [] }
  per100:
    { kcal: 157, proteinGrams: 3.9, fatGrams: 11.5, carbsGrams: 10.5, fiberGrams: 2.1, sodiumMilligrams: 344 }
  source: Ethiopian Food Composition Table, 2025, 030091
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 3
- id: shiro-flour
  name: { en: Shiro powder, ru: Мука гороховая пряная для широ }
  aliases: { en: [shiro flour], ru: [] }
  per100:
    { kcal: 337, proteinGrams: 25.3, fatGrams: 1.9, carbsGrams: 59.7, fiberGrams: 9.9, sodiumMilligrams: 543 }
  source: 'Ethiopian Food Composition Table, 2025, 030023'
  portions: { spoon: 9 }
  art: grain
  diet: vegan
  popularity: 2
- id: misir-wot
  name: { en: 'Misir wot, spiced lentil stew', ru: 'Мисир вот, острая чечевица' }
  aliases:
    {
      en: [misir wot, misir wat, mesir wat, misir kik wot, split lentil stew, ethiopian lentil stew],
      ru: [мисир вот],
    }
  per100:
    { kcal: 131, proteinGrams: 5.5, fatGrams: 7.3, carbsGrams: 12.1, fiberGrams: 2.7, sodiumMilligrams: 364 }
  source: 'Ethiopian Food Composition Table, 2025, 030093'
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 6
- id: kik-alicha
  name: { en: 'Kik alicha, mild split pea stew', ru: 'Кик алича, горох с куркумой' }
  aliases: { en: [kik alicha, kik wot, ater kik], ru: [кик алича] }
  per100:
    { kcal: 166, proteinGrams: 7.4, fatGrams: 8.5, carbsGrams: 16.8, fiberGrams: 3.5, sodiumMilligrams: 317 }
  source: Ethiopian Food Composition Table, 2025, 030094
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 4
- id: bakela-wot
  name: { en: Broad bean stew, ru: Рагу из бобов }
  aliases: { en: [bakela wot, fava bean stew, ethiopian ful], ru: [] }
  per100:
    { kcal: 131, proteinGrams: 7.1, fatGrams: 5.5, carbsGrams: 15.2, fiberGrams: 3.8, sodiumMilligrams: 339 }
  source: 'Ethiopian Food Composition Table, 2025, 030103'
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 4
- id: boloke-wot
  name: { en: Kidney bean stew, ru: Рагу из красной фасоли }
  aliases: { en: [boloke wot, maharagwe, maharage], ru: [] }
  per100:
    { kcal: 122, proteinGrams: 6, fatGrams: 4.7, carbsGrams: 16.9, fiberGrams: 5.8, sodiumMilligrams: 527 }
  source: 'Ethiopian Food Composition Table, 2025, 030098'
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 5
- id: azifa
  name: { en: 'Azifa, Ethiopian lentil salad', ru: 'Азифа, салат из чечевицы' }
  aliases: { en: [azifa], ru: [азифа] }
  per100:
    { kcal: 122, proteinGrams: 6.6, fatGrams: 4.7, carbsGrams: 15.5, fiberGrams: 4.4, sodiumMilligrams: 423 }
  source: Ethiopian Food Composition Table, 2025, 030102
  portions: { serving: 150 }
  art: salad
  diet: vegan
  popularity: 2
- id: dinich-wot
  name: { en: 'Dinich wot, spiced potato stew', ru: 'Динич вот, острый картофель' }
  aliases: { en: [dinich wot, dinch wot, ethiopian potato stew], ru: [динич вот] }
  per100:
    { kcal: 130, proteinGrams: 1.6, fatGrams: 8.6, carbsGrams: 12.5, fiberGrams: 1.6, sodiumMilligrams: 324 }
  source: Ethiopian Food Composition Table, 2025, 020052
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 3
- id: atkilt-wot
  name: { en: 'Atkilt wot, cabbage and potato stew', ru: 'Аткилт вот, капуста с картофелем' }
  aliases: { en: [atkilt, atkilt wot, atakilt wat, tikil gomen], ru: [аткилт вот] }
  per100:
    { kcal: 114, proteinGrams: 1.7, fatGrams: 6.6, carbsGrams: 13, fiberGrams: 2.1, sodiumMilligrams: 265 }
  source: Ethiopian Food Composition Table, 2025, 040087
  portions: { serving: 200 }
  art: stew
  diet: vegan
  popularity: 3
- id: key-wot
  name: { en: 'Key wot, spiced beef stew', ru: 'Кей вот, острая тушёная говядина' }
  aliases: { en: [key wot, key wat, siga wot, sega wat, zigni, ethiopian beef stew], ru: [кей вот] }
  per100:
    { kcal: 234, proteinGrams: 11.6, fatGrams: 18.8, carbsGrams: 5.7, fiberGrams: 2.2, sodiumMilligrams: 350 }
  source: Ethiopian Food Composition Table, 2025, 070148
  portions: { serving: 200 }
  art: stew
  diet: omni
  popularity: 4
- id: alicha-wot
  name: { en: 'Alicha wot, mild beef stew', ru: 'Алича вот, говядина с куркумой' }
  aliases: { en: [alicha wot, siga alicha], ru: [алича вот] }
  per100:
    { kcal: 195, proteinGrams: 10.9, fatGrams: 15.9, carbsGrams: 2.4, fiberGrams: 0.6, sodiumMilligrams: 245 }
  source: Ethiopian Food Composition Table, 2025, 070149
  portions: { serving: 200 }
  art: stew
  diet: omni
  popularity: 3
- id: minchet-abish
  name: { en: Minchet abish, ru: 'Минчет абиш, острый тушёный фарш' }
  aliases: { en: [minchet, minchet wot], ru: [минчет абиш] }
  per100:
    { kcal: 204, proteinGrams: 8.1, fatGrams: 16.8, carbsGrams: 6.2, fiberGrams: 2.1, sodiumMilligrams: 374 }
  source: Ethiopian Food Composition Table, 2025, 070159
  portions: { serving: 200 }
  art: stew
  diet: omni
  popularity: 2
- id: doro-wot
  name: { en: Doro wot, ru: 'Доро вот, острая курица с яйцом' }
  aliases: { en: [doro wat, doro wet, ethiopian chicken stew], ru: [доро вот] }
  per100:
    { kcal: 219, proteinGrams: 6.8, fatGrams: 18.4, carbsGrams: 8, fiberGrams: 2.9, sodiumMilligrams: 332 }
  source: 'Ethiopian Food Composition Table, 2025, 070152'
  portions: { serving: 250 }
  art: stew
  diet: omni
  popularity: 6
- id: tibs
  name: { en: 'Tibs, fried beef', ru: 'Тибс, жареная говядина' }
  aliases: { en: [tibs, beef tibs, siga tibs], ru: [тибс] }
  per100:
    { kcal: 191, proteinGrams: 15.4, fatGrams: 12.6, carbsGrams: 4.8, fiberGrams: 1.7, sodiumMilligrams: 479 }
  source: 'Ethiopian Food Composition Table, 2025, 070156'
  portions: { serving: 200 }
  art: panDish
  diet: omni
  popularity: 5
- id: tibs-lamb
  name: { en: Lamb tibs, ru: Тибс из баранины }
  aliases: { en: [yebeg tibs, mutton tibs], ru: [] }
  per100:
    { kcal: 210, proteinGrams: 17.1, fatGrams: 14, carbsGrams: 4.7, fiberGrams: 1.6, sodiumMilligrams: 463 }
  source: 'Ethiopian Food Composition Table, 2025, 070147'
  portions: { serving: 200 }
  art: panDish
  diet: omni
  popularity: 3
- id: kitfo
  name: { en: Kitfo, ru: 'Китфо, тартар с пряным маслом' }
  aliases: { en: [ketfo], ru: [китфо] }
  per100:
    { kcal: 197, proteinGrams: 16.8, fatGrams: 15.9, carbsGrams: 1.4, fiberGrams: 0.4, sodiumMilligrams: 488 }
  source: 'Ethiopian Food Composition Table, 2025, 070153'
  portions: { serving: 200 }
  art: steak
  diet: omni
  popularity: 3
- id: dulet
  name: { en: Dulet, ru: 'Дулет, жареные бараньи потроха' }
  aliases: { en: [dullet], ru: [дулет] }
  per100:
    { kcal: 304, proteinGrams: 23.2, fatGrams: 21.1, carbsGrams: 6.2, fiberGrams: 1.7, sodiumMilligrams: 504 }
  source: Ethiopian Food Composition Table, 2025, 070151
  portions: { serving: 180 }
  art: panDish
  diet: omni
  popularity: 2
- id: enqulal-firfir
  name: { en: 'Enqulal firfir, spiced scrambled eggs', ru: Яичница по-эфиопски }
  aliases: { en: [enqulal firfir, enkulal firfir, egg firfir], ru: [] }
  per100:
    { kcal: 204, proteinGrams: 9.9, fatGrams: 16.6, carbsGrams: 4.1, fiberGrams: 0.6, sodiumMilligrams: 582 }
  source: 'Ethiopian Food Composition Table, 2025, 080013'
  portions: { serving: 150 }
  art: friedEgg
  diet: vegetarian
  popularity: 2
- id: sambusa-lentil
  name: { en: Lentil sambusa, ru: Самбуса с чечевицей }
  aliases: { en: [sambusa, lentil samosa], ru: [] }
  per100:
    { kcal: 322, proteinGrams: 7.9, fatGrams: 14.2, carbsGrams: 42.8, fiberGrams: 4.1, sodiumMilligrams: 224 }
  source: 'Ethiopian Food Composition Table, 2025, 010223'
  portions: { piece: 60 }
  art: dumpling
  diet: vegan
  popularity: 3
- id: gomen
  name: { en: 'Gomen, Ethiopian kale with oil', ru: 'Гомен, тушёная листовая капуста' }
  aliases: { en: [gomen, gomen wot, fried ethiopian kale, ethiopian kale with oil], ru: [гомен] }
  per100:
    { kcal: 182, proteinGrams: 3.8, fatGrams: 16.1, carbsGrams: 7.5, fiberGrams: 4.3, sodiumMilligrams: 553 }
  source: Ethiopian Food Composition Table, 2025, 040092
  portions: { serving: 120 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: ethiopian-kale-boiled
  name: { en: 'Ethiopian kale, boiled', ru: Капуста эфиопская варёная }
  aliases: { en: [ethiopian kale, ethiopian mustard greens], ru: [] }
  per100: { kcal: 36, proteinGrams: 4, fatGrams: 0.3, carbsGrams: 6.4, fiberGrams: 4.4, sodiumMilligrams: 22 }
  source: 'Ethiopian Food Composition Table, 2025, 040050'
  portions: { serving: 120, cup: 130 }
  art: leafyGreen
  diet: vegan
  popularity: 3
- id: ethiopian-kale-raw
  name: { en: 'Ethiopian kale, raw', ru: Капуста эфиопская сырая }
  per100:
    { kcal: 38, proteinGrams: 4.2, fatGrams: 0.3, carbsGrams: 6.7, fiberGrams: 4.6, sodiumMilligrams: 30 }
  source: 'Ethiopian Food Composition Table, 2025, 040008'
  portions: { cup: 60 }
  art: leafyGreen
  diet: vegan
  popularity: 2
- id: cassava-leaves
  name: { en: 'Cassava leaves, boiled', ru: Листья маниока варёные }
  aliases: { en: [cassava leaves, kisamvu], ru: [] }
  # The figures are of boiled moringa leaves, the closest food in SR28.
  usda: '11223'
  portions: { serving: 100, cup: 130 }
  art: leafyGreen
  diet: vegan
  popularity: 3
- id: bambara-groundnuts
  name: { en: 'Bambara groundnuts, boiled', ru: Бамбарский земляной орех варёный }
  aliases: { en: [bambara groundnuts, bambara beans, bambara nuts, nyimo], ru: [] }
  # The figures are of boiled chickpeas, the closest food in SR28.
  usda: '16057'
  portions: { serving: 150, cup: 170 }
  art: beans
  diet: vegan
  popularity: 2
- id: egusi-seeds
  name: { en: Egusi seeds, ru: Семена эгуси }
  aliases: { en: [ground egusi], ru: [] }
  # The figures are of dried watermelon seed kernels, of the same genus.
  usda: '12174'
  portions: { spoon: 9, cup: 110 }
  art: seedling
  diet: vegan
  popularity: 2
- id: baobab-pulp
  name: { en: Baobab fruit pulp, ru: Мякоть баобаба }
  aliases: { en: [baobab, baobab fruit, baobab powder, monkey bread fruit], ru: [баобаб] }
  per100:
    {
      kcal: 227,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 68.2,
      fiberGrams: 45.5,
      sugarGrams: 22.7,
      sodiumMilligrams: 0,
    }
  source: USDA FoodData Central 1918553
  portions: { spoon: 8 }
  art: melon
  diet: vegan
  popularity: 3
- id: ambarella
  name: { en: Ambarella, ru: Амбарелла }
  aliases: { en: [cajamanga, caja-manga, june plum, kedondong], ru: [] }
  per100: { kcal: 46, proteinGrams: 1.3, fatGrams: 0, carbsGrams: 11.4, fiberGrams: 2.6 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 184
  portions: { piece: 90 }
  art: mango
  diet: vegan
  popularity: 2
- id: kapenta-dried
  name: { en: 'Kapenta, dried', ru: 'Капента, сушёная озёрная сардина' }
  aliases: { en: [kapenta, dagaa, omena, usipa, mukene, dried lake sardines], ru: [капента] }
  # The figures are of small whole dried fish.
  per100:
    { kcal: 333, proteinGrams: 59.5, fatGrams: 10.6, carbsGrams: 0, fiberGrams: 0, sodiumMilligrams: 300 }
  source: Ethiopian Food Composition Table, 2025, 090013
  portions: { handful: 25, cup: 60 }
  art: fish
  diet: omni
  popularity: 3
- id: goat-meat-raw
  name: { en: 'Goat meat, raw', ru: Козлятина сырая }
  aliases: { en: [raw goat], ru: [] }
  usda: '17168'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 4
- id: ayib
  name: { en: 'Ayib, Ethiopian cottage cheese', ru: 'Айиб, эфиопский творог' }
  aliases: { en: [ayib, ayibe, ethiopian cottage cheese], ru: [айиб] }
  per100: { kcal: 135, proteinGrams: 16.6, fatGrams: 6, carbsGrams: 3.8, fiberGrams: 0, sodiumMilligrams: 25 }
  source: 'Ethiopian Food Composition Table, 2025, 100003'
  portions: { serving: 60, spoon: 20 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: ayib-butter
  name: { en: Ayib with spiced butter, ru: Айиб с пряным маслом }
  aliases: { en: [ayib with butter, keye ayib], ru: [] }
  per100:
    { kcal: 187, proteinGrams: 15.4, fatGrams: 11.9, carbsGrams: 4.7, fiberGrams: 0.5, sodiumMilligrams: 284 }
  source: 'Ethiopian Food Composition Table, 2025, 100029'
  portions: { serving: 60, spoon: 20 }
  art: cheese
  diet: vegetarian
  popularity: 2
- id: amasi
  name: { en: 'Amasi, fermented milk', ru: 'Амаси, сквашенное молоко' }
  aliases: { en: [amasi, maas, mursik, maziwa lala, ergo, nono, mabisi], ru: [амаси] }
  per100: { kcal: 66, proteinGrams: 3.7, fatGrams: 4, carbsGrams: 3.8, fiberGrams: 0, sodiumMilligrams: 29 }
  source: Ethiopian Food Composition Table, 2025, 100018
  portions: { glass: 250, cup: 245 }
  art: milk
  diet: vegetarian
  popularity: 4
  liquid: true
- id: niter-kibbeh
  name: { en: 'Niter kibbeh, spiced butter', ru: Масло топлёное пряное }
  aliases: { en: [niter kibbeh, niter kibe, ethiopian butter], ru: [] }
  per100: { kcal: 874, proteinGrams: 0.3, fatGrams: 95, carbsGrams: 4.5, sodiumMilligrams: 5 }
  source: 'Ethiopian Food Composition Table, 2025, 110002'
  portions: { spoon: 13, teaspoon: 4 }
  art: butter
  diet: vegetarian
  popularity: 2
- id: berbere
  name: { en: Berbere, ru: 'Бербере, смесь острых пряностей' }
  aliases: { en: [berbere spice], ru: [бербере] }
  per100:
    { kcal: 278, proteinGrams: 8.5, fatGrams: 10.7, carbsGrams: 49.1, fiberGrams: 24, sodiumMilligrams: 5500 }
  source: 'Ethiopian Food Composition Table, 2025, 140051'
  portions: { teaspoon: 3, spoon: 8 }
  art: chili
  diet: vegan
  popularity: 3
- id: atmit
  name: { en: 'Atmit, thin barley gruel', ru: 'Атмит, ячменный кисель' }
  aliases: { en: [atmit], ru: [атмит] }
  per100:
    { kcal: 46, proteinGrams: 0.6, fatGrams: 0.1, carbsGrams: 11.1, fiberGrams: 0.9, sodiumMilligrams: 186 }
  source: Ethiopian Food Composition Table, 2025, 120033
  portions: { cup: 240 }
  art: bowl
  diet: vegan
  popularity: 2
  liquid: true
- id: besso-drink
  name: { en: Besso drink, ru: Напиток из жареного ячменя }
  aliases: { en: [besso, beso, besso juice, beso drink], ru: [бесо] }
  per100:
    { kcal: 67, proteinGrams: 1.4, fatGrams: 0.4, carbsGrams: 15.8, fiberGrams: 2.4, sodiumMilligrams: 35 }
  source: 'Ethiopian Food Composition Table, 2025, 120034'
  portions: { glass: 250 }
  liquid: true
  art: tropicalDrink
  diet: vegan
  popularity: 2
- id: tella
  name: { en: 'Tella, Ethiopian beer', ru: 'Телла, эфиопское домашнее пиво' }
  aliases: { en: [tella, talla], ru: [телла] }
  per100: { kcal: 30, proteinGrams: 0.1, fatGrams: 0.1, carbsGrams: 0 }
  alcoholGrams: 4.1
  source: Ethiopian Food Composition Table, 2025, 120021
  portions: { glass: 330 }
  art: beer
  diet: vegan
  popularity: 2
  liquid: true
- id: tej
  name: { en: 'Tej, honey wine', ru: 'Тедж, эфиопская медовуха' }
  aliases: { en: [tej, tejj], ru: [тедж] }
  per100: { kcal: 60, proteinGrams: 0.2, fatGrams: 0, carbsGrams: 6.1, sodiumMilligrams: 3 }
  source: 'Ethiopian Food Composition Table, 2025, 120017'
  alcoholGrams: 5
  portions: { glass: 250 }
  liquid: true
  art: wine
  diet: vegetarian
  popularity: 2
