# Breads and cereal staples
- id: pao-frances
  name: { en: Brazilian French roll, ru: Булочка бразильская }
  aliases: { en: [pao frances, pao de sal, cacetinho, french roll], ru: [пан франсес] }
  per100:
    { kcal: 300, proteinGrams: 8, fatGrams: 3.1, carbsGrams: 58.6, fiberGrams: 2.3, sodiumMilligrams: 648 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 53'
  portions: { piece: 50 }
  art: bread
  diet: vegan
  popularity: 10

- id: pan-frances-peruvian
  name: { en: Peruvian bread roll, ru: Булочка перуанская }
  aliases: { en: [pan frances], ru: [] }
  per100: { kcal: 277, proteinGrams: 8.4, fatGrams: 0.2, carbsGrams: 62.9, fiberGrams: 2.4 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food A49'
  portions: { piece: 35 }
  art: bread
  diet: vegan
  popularity: 4

- id: pan-de-yema
  name: { en: Egg yolk roll, ru: Булочка на желтках }
  aliases: { en: [pan de yema, egg yolk bread], ru: [] }
  per100: { kcal: 321, proteinGrams: 9.4, fatGrams: 8.1, carbsGrams: 55.4, fiberGrams: 2.9 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food A124'
  portions: { piece: 40 }
  art: bread
  diet: vegetarian
  popularity: 3

- id: pao-de-queijo
  name: { en: Pão de queijo, ru: Булочка сырная бразильская }
  aliases: { en: [brazilian cheese bread, cheese bread balls, chipa], ru: [пан-де-кейжу] }
  per100:
    { kcal: 363, proteinGrams: 5.1, fatGrams: 24.6, carbsGrams: 34.2, fiberGrams: 0.6, sodiumMilligrams: 773 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 140'
  portions: { piece: 20 }
  art: bread
  diet: vegetarian
  popularity: 10

- id: pandebono
  name: { en: Pandebono, ru: 'Пандебоно, булочка сырная' }
  aliases: { en: [pan de bono, colombian cheese bread], ru: [пандебоно] }
  per100: { kcal: 357, proteinGrams: 15.8, fatGrams: 10.1, carbsGrams: 50.7 }
  source: Tabla de Composición de Alimentos Colombianos, 2018, food A070
  portions: { piece: 50 }
  art: bread
  diet: vegetarian
  popularity: 4

- id: pan-de-yuca
  name: { en: Pan de yuca, ru: Булочка из маниока с сыром }
  aliases: { en: [pandeyuca], ru: [] }
  per100: { kcal: 355, proteinGrams: 15.8, fatGrams: 12.2, carbsGrams: 45.5 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food A067'
  portions: { piece: 35 }
  art: bread
  diet: vegetarian
  popularity: 3

- id: almojabana
  name: { en: Almojábana, ru: Булочка кукурузная с сыром }
  aliases: { en: [], ru: [альмохабана] }
  per100: { kcal: 285, proteinGrams: 13, fatGrams: 12.3, carbsGrams: 30.6 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food A002'
  portions: { piece: 60 }
  art: bread
  diet: vegetarian
  popularity: 3

- id: arepa-white
  name: { en: Arepa paisa, ru: Арепа из белой кукурузы }
  aliases: { en: [white arepa, colombian arepa, arepa blanca, grilled arepa], ru: [] }
  per100: { kcal: 162, proteinGrams: 4.1, fatGrams: 0, carbsGrams: 36.3 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food A006'
  portions: { piece: 80 }
  art: flatbread
  diet: vegan
  popularity: 6

- id: arepa-cheese
  name: { en: Arepa with cheese, ru: Арепа с сыром }
  aliases: { en: [cheese arepa, arepa de queso, arepa con queso], ru: [] }
  per100: { kcal: 211, proteinGrams: 4.8, fatGrams: 8.4, carbsGrams: 29 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food A007'
  portions: { piece: 100 }
  art: flatbread
  diet: vegetarian
  popularity: 7

- id: arepa-fried
  name: { en: 'Arepa, fried', ru: Арепа жареная }
  aliases: { en: [arepa frita], ru: [] }
  per100: { kcal: 325, proteinGrams: 3.4, fatGrams: 20.3, carbsGrams: 32.1 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food A008'
  portions: { piece: 80 }
  art: flatbread
  diet: vegan
  popularity: 3

- id: envuelto
  name: { en: Envuelto de mazorca, ru: Рулет из молодой кукурузы в листе }
  aliases: { en: [envuelto, bollo de mazorca], ru: [] }
  per100:
    { kcal: 185, proteinGrams: 4.8, fatGrams: 7.9, carbsGrams: 23.5, fiberGrams: 0.8, sodiumMilligrams: 132 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food A019'
  portions: { piece: 100 }
  art: tamale
  diet: vegetarian
  popularity: 2

- id: cuscuz
  name: { en: 'Corn couscous, steamed', ru: Кускус кукурузный }
  aliases: { en: [cuscuz, cuscuz de milho, cuscuz nordestino, corn couscous, brazilian couscous], ru: [] }
  per100:
    { kcal: 113, proteinGrams: 2.2, fatGrams: 0.7, carbsGrams: 25.3, fiberGrams: 2.1, sodiumMilligrams: 248 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 533'
  portions: { serving: 135, slice: 135 }
  art: corn
  diet: vegan
  popularity: 8

- id: cuscuz-paulista
  name: { en: Cuscuz paulista, ru: 'Кускус паулиста, кукурузная запеканка' }
  aliases: { en: [], ru: [кускус паулиста] }
  per100:
    { kcal: 142, proteinGrams: 2.6, fatGrams: 4.6, carbsGrams: 22.5, fiberGrams: 2.4, sodiumMilligrams: 236 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 534
  portions: { slice: 120 }
  art: corn
  diet: omni
  popularity: 2

- id: farinha-de-mandioca
  name: { en: 'Cassava meal, toasted', ru: Мука из маниока обжаренная }
  aliases:
    { en: [farinha, farinha de mandioca, toasted cassava flour, toasted manioc flour, manioc meal], ru: [] }
  per100:
    { kcal: 365, proteinGrams: 1.2, fatGrams: 0.3, carbsGrams: 89.2, fiberGrams: 6.5, sodiumMilligrams: 10 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 122'
  portions: { spoon: 16, serving: 35 }
  art: grain
  diet: vegan
  popularity: 5

- id: farofa
  name: { en: Farofa, ru: Фарофа }
  aliases: { en: [seasoned cassava flour], ru: [] }
  per100:
    { kcal: 406, proteinGrams: 2.1, fatGrams: 9.1, carbsGrams: 80.3, fiberGrams: 7.8, sodiumMilligrams: 575 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 131'
  portions: { spoon: 15, serving: 35 }
  art: grain
  diet: vegan
  popularity: 6

- id: farofa-banana
  name: { en: Farofa with banana, ru: Фарофа с бананом }
  aliases: { en: [banana farofa, farofa de banana], ru: [] }
  per100: { kcal: 310, proteinGrams: 1.7, fatGrams: 11.2, carbsGrams: 52.9, fiberGrams: 5.3 }
  source: 'IBGE POF 2008-2009 composition tables, food 8506001'
  portions: { spoon: 20, serving: 60 }
  art: grain
  diet: vegetarian
  popularity: 2

- id: tapioca-butter
  name: { en: Tapioca crepe with butter, ru: Блин из тапиоки с маслом }
  aliases: { en: [tapioca with butter, tapioca with margarine], ru: [] }
  per100:
    { kcal: 348, proteinGrams: 0.1, fatGrams: 10.9, carbsGrams: 63.6, fiberGrams: 0, sodiumMilligrams: 158 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 551'
  portions: { piece: 75 }
  art: pancakes
  diet: vegetarian
  popularity: 3

- id: cancha
  name: { en: 'Cancha, toasted corn', ru: Кукуруза жареная перуанская }
  aliases: { en: [cancha, cancha serrana, toasted corn], ru: [канча] }
  per100: { kcal: 342, proteinGrams: 6.7, fatGrams: 2.7, carbsGrams: 79.8, fiberGrams: 5.2 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food A32'
  portions: { handful: 30 }
  art: corn
  diet: vegan
  popularity: 3

- id: mote
  name: { en: 'Mote, boiled corn kernels', ru: 'Моте, зерно кукурузы варёное' }
  aliases: { en: [mote, mote de maiz], ru: [моте] }
  per100: { kcal: 103, proteinGrams: 2.6, fatGrams: 1.3, carbsGrams: 21.1 }
  source: Tablas Peruanas de Composición de Alimentos, 2017, food A39
  portions: { serving: 120 }
  art: corn
  diet: vegan
  popularity: 2

- id: choclo
  name: { en: 'Choclo, Andean corn', ru: Кукуруза андская }
  aliases: { en: [choclo, andean corn, peruvian corn], ru: [чокло] }
  per100: { kcal: 104, proteinGrams: 3.3, fatGrams: 0.8, carbsGrams: 27.8, fiberGrams: 2.7 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food A34'
  portions: { piece: 130, serving: 100 }
  art: corn
  diet: vegan
  popularity: 3

- id: canihua-flour
  name: { en: Cañihua flour, ru: Мука из каньиуа }
  aliases: { en: [kaniwa flour, canihua, kaniwa], ru: [] }
  per100:
    { kcal: 327, proteinGrams: 15.2, fatGrams: 8.3, carbsGrams: 63, fiberGrams: 14.9, sodiumMilligrams: 11 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food A80'
  portions: { spoon: 10 }
  art: grain
  diet: vegan
  popularity: 2

- id: kiwicha-flour
  name: { en: Amaranth flour, ru: Мука амарантовая }
  aliases: { en: [kiwicha flour], ru: [] }
  per100:
    { kcal: 352, proteinGrams: 12.2, fatGrams: 7.9, carbsGrams: 66.4, fiberGrams: 8.4, sodiumMilligrams: 2 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food A97'
  portions: { spoon: 10, cup: 120 }
  art: grain
  diet: vegan
  popularity: 5

- id: farinha-lactea
  name: { en: Farinha láctea, ru: Каша молочная бразильская сухая }
  per100:
    { kcal: 415, proteinGrams: 11.9, fatGrams: 5.8, carbsGrams: 77.8, fiberGrams: 1.9, sodiumMilligrams: 125 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 36'
  portions: { spoon: 10 }
  art: grain
  diet: vegetarian
  popularity: 2

# Beans
- id: beans-in-broth
  name: { en: Beans in broth, ru: Фасоль в отваре }
  aliases:
    {
      en:
        [
          feijao,
          frijoles de la olla,
          frijoles,
          brazilian beans,
          carioca beans,
          feijao carioca,
          purple beans,
          beans with broth,
        ],
      ru: [фейжан],
    }
  per100: { kcal: 97, proteinGrams: 5.8, fatGrams: 1.8, carbsGrams: 15.1, fiberGrams: 3.8 }
  source: IBGE POF 2008-2009 composition tables, food 6303102
  portions: { serving: 140, spoon: 17, cup: 240 }
  art: beans
  diet: vegan
  popularity: 8

- id: black-beans-in-broth
  name: { en: Black beans in broth, ru: Фасоль чёрная в отваре }
  aliases: { en: [feijao preto, brazilian black beans, black beans with broth], ru: [] }
  per100: { kcal: 77, proteinGrams: 4.5, fatGrams: 0.5, carbsGrams: 14, fiberGrams: 8.4, sodiumMilligrams: 2 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 567'
  portions: { serving: 140, spoon: 17, cup: 240 }
  art: beans
  diet: vegan
  popularity: 6

- id: pigeon-peas-in-broth
  name: { en: Pigeon peas in broth, ru: Голубиный горох в отваре }
  aliases: { en: [andu, andu beans, guandu], ru: [] }
  per100: { kcal: 97, proteinGrams: 5.8, fatGrams: 1.8, carbsGrams: 15.1, fiberGrams: 3.8 }
  source: 'IBGE POF 2008-2009 composition tables, food 6302602'
  portions: { serving: 140 }
  art: beans
  diet: vegan
  popularity: 2

- id: cowpeas-green
  name: { en: 'Green cowpeas, cooked', ru: Вигна молодая варёная }
  aliases: { en: [feijao de corda, feijao verde], ru: [] }
  per100: { kcal: 121, proteinGrams: 3.2, fatGrams: 3.1, carbsGrams: 20.3, fiberGrams: 5 }
  source: 'IBGE POF 2008-2009 composition tables, food 6301603'
  portions: { serving: 140 }
  art: beans
  diet: vegan
  popularity: 2

- id: caldo-de-feijao
  name: { en: Caldo de feijão, ru: Суп-пюре фасолевый бразильский }
  aliases: { en: [bean broth, caldinho de feijao], ru: [] }
  per100: { kcal: 76, proteinGrams: 4.8, fatGrams: 1.8, carbsGrams: 10.3, fiberGrams: 2.2 }
  source: 'IBGE POF 2008-2009 composition tables, food 8503203'
  portions: { cup: 200, bowl: 300 }
  art: stew
  diet: omni
  popularity: 3

- id: feijao-tropeiro
  name: { en: Feijão tropeiro, ru: Фасоль с маниоковой мукой и беконом }
  aliases: { en: [tropeiro beans, tropeiro], ru: [фейжан тропейру] }
  per100:
    { kcal: 152, proteinGrams: 10.2, fatGrams: 6.8, carbsGrams: 19.6, fiberGrams: 3.6, sodiumMilligrams: 365 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 539'
  portions: { serving: 180, spoon: 35 }
  art: beans
  diet: omni
  popularity: 4

- id: tutu-de-feijao
  name: { en: Tutu de feijão, ru: Пюре фасолевое с маниоковой мукой }
  aliases: { en: [tutu, bean tutu], ru: [] }
  per100: { kcal: 124, proteinGrams: 5.4, fatGrams: 1.6, carbsGrams: 22.3, fiberGrams: 4 }
  source: 'IBGE POF 2008-2009 composition tables, food 8507001'
  portions: { serving: 150 }
  art: beans
  diet: omni
  popularity: 2

- id: feijoada
  name: { en: Feijoada, ru: Фейжоада }
  per100:
    { kcal: 117, proteinGrams: 8.7, fatGrams: 6.5, carbsGrams: 11.6, fiberGrams: 5.1, sodiumMilligrams: 278 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 540'
  portions: { serving: 300 }
  art: stew
  diet: omni
  popularity: 8

- id: tarwi
  name: { en: 'Tarwi, Andean lupin', ru: Люпин андский варёный }
  aliases: { en: [tarwi, tarhui, chochos], ru: [] }
  per100: { kcal: 140, proteinGrams: 11.6, fatGrams: 8.6, carbsGrams: 9.5, fiberGrams: 2.8 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food T37'
  portions: { serving: 100 }
  art: beans
  diet: vegan
  popularity: 2

# Rice dishes
- id: baiao-de-dois
  name: { en: Baião de dois, ru: Рис с вигной по-бразильски }
  aliases: { en: [], ru: [байан-ди-дойс] }
  per100:
    { kcal: 136, proteinGrams: 6.2, fatGrams: 3.2, carbsGrams: 20.4, fiberGrams: 5.1, sodiumMilligrams: 93 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 527'
  portions: { serving: 220 }
  art: rice
  diet: omni
  popularity: 4

- id: arroz-carreteiro
  name: { en: Arroz carreteiro, ru: Рис с вяленой говядиной }
  aliases: { en: [carreteiro rice, carreteiro, rice with dried beef], ru: [] }
  per100:
    {
      kcal: 154,
      proteinGrams: 10.8,
      fatGrams: 7.1,
      carbsGrams: 11.6,
      fiberGrams: 1.5,
      sodiumMilligrams: 1622,
    }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 526'
  portions: { serving: 250 }
  art: rice
  diet: omni
  popularity: 3

- id: galinhada
  name: { en: Galinhada, ru: Рис с курицей по-бразильски }
  aliases: { en: [], ru: [галиньяда] }
  per100: { kcal: 144, proteinGrams: 4.5, fatGrams: 3.1, carbsGrams: 23.9, fiberGrams: 0.7 }
  source: 'IBGE POF 2008-2009 composition tables, food 8506301'
  portions: { serving: 300 }
  art: rice
  diet: omni
  popularity: 3

- id: arroz-chaufa
  name: { en: Arroz chaufa, ru: Рис жареный по-перуански }
  aliases: { en: [chaufa, peruvian fried rice], ru: [чауфа] }
  per100:
    { kcal: 174, proteinGrams: 6.5, fatGrams: 2.6, carbsGrams: 29.8, fiberGrams: 0, sodiumMilligrams: 223 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food SS23C'
  portions: { serving: 350 }
  art: rice
  diet: omni
  popularity: 4

# Meat and fish dishes
- id: carne-de-sol
  name: { en: Carne de sol, ru: 'Карне-де-сол, бразильская солонина' }
  aliases: { en: [carne seca, sun-dried meat, sun-dried beef], ru: [карне-де-сол] }
  per100: { kcal: 313, proteinGrams: 26.9, fatGrams: 21.9, carbsGrams: 0, sodiumMilligrams: 1943 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 384
  portions: { serving: 80 }
  art: steak
  diet: omni
  popularity: 4

- id: charque
  name: { en: 'Charque, cooked', ru: 'Чарки, солонина варёная' }
  aliases: { en: [charque, charqui, jaba], ru: [] }
  per100: { kcal: 263, proteinGrams: 36.4, fatGrams: 11.9, carbsGrams: 0, sodiumMilligrams: 1443 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 338'
  portions: { serving: 80 }
  art: steak
  diet: omni
  popularity: 2

- id: picanha
  name: { en: 'Picanha, grilled', ru: Пиканья на гриле }
  aliases: { en: [picanha, rump cap], ru: [пиканья] }
  per100: { kcal: 289, proteinGrams: 26.4, fatGrams: 19.5, carbsGrams: 0, sodiumMilligrams: 60 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 381'
  portions: { serving: 150, slice: 50 }
  art: steak
  diet: omni
  popularity: 10

- id: asado-ribs
  name: { en: Asado beef ribs, ru: Рёбра говяжьи асадо }
  aliases: { en: [asado, asado de tira, tira de asado, costela], ru: [асадо] }
  per100: { kcal: 373, proteinGrams: 28.8, fatGrams: 27.7, carbsGrams: 0, sodiumMilligrams: 92 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 347'
  portions: { serving: 180 }
  art: meatOnBone
  diet: omni
  popularity: 6

- id: linguica
  name: { en: 'Linguiça, grilled', ru: Колбаска бразильская жареная }
  aliases:
    { en: [linguica, calabresa, calabresa sausage, chorizo criollo, argentine chorizo], ru: [лингуиса] }
  per100: { kcal: 296, proteinGrams: 23.2, fatGrams: 21.9, carbsGrams: 0, sodiumMilligrams: 1456 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 423'
  portions: { piece: 60 }
  art: hotDog
  diet: omni
  popularity: 5

- id: alpaca-raw
  name: { en: 'Alpaca meat, raw', ru: Мясо альпаки сырое }
  aliases: { en: [alpaca, alpaca meat], ru: [] }
  per100: { kcal: 109, proteinGrams: 24.1, fatGrams: 0.5, carbsGrams: 0.3 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food F61'
  portions: { serving: 120 }
  art: steak
  diet: omni
  popularity: 2

- id: cuy
  name: { en: 'Cuy, raw', ru: Мясо морской свинки сырое }
  aliases: { en: [cuy, guinea pig], ru: [] }
  per100: { kcal: 96, proteinGrams: 19, fatGrams: 1.6, carbsGrams: 0.1, fiberGrams: 0 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food F74'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 2

- id: chicken-blood
  name: { en: 'Chicken blood, cooked', ru: Кровь куриная варёная }
  aliases: { en: [chicken blood, sangrecita], ru: [] }
  per100: { kcal: 69, proteinGrams: 16, fatGrams: 0.1, carbsGrams: 0 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food F29'
  portions: { serving: 60 }
  art: poultry
  diet: omni
  popularity: 2

- id: chicken-stroganoff
  name: { en: Chicken Stroganoff, ru: Бефстроганов из курицы }
  aliases: { en: [strogonoff de frango, estrogonofe de frango], ru: [куриный строганов] }
  per100: { kcal: 157, proteinGrams: 17.6, fatGrams: 8, carbsGrams: 2.6, sodiumMilligrams: 99 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 538'
  portions: { serving: 200 }
  art: stew
  diet: omni
  popularity: 12

- id: vaca-atolada
  name: { en: Vaca atolada, ru: 'Рёбра говяжьи, тушённые с маниоком' }
  aliases: { en: [beef with cassava], ru: [] }
  per100:
    { kcal: 145, proteinGrams: 5.1, fatGrams: 9.3, carbsGrams: 10.1, fiberGrams: 2.3, sodiumMilligrams: 26 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 553'
  portions: { serving: 300 }
  art: stew
  diet: omni
  popularity: 2

- id: moqueca
  name: { en: Moqueca, ru: Рыба в кокосовом молоке по-бразильски }
  aliases: { en: [moqueca baiana, brazilian fish stew], ru: [мокека] }
  per100: { kcal: 130, proteinGrams: 13.6, fatGrams: 7.5, carbsGrams: 1.7, fiberGrams: 0.2 }
  source: 'IBGE POF 2008-2009 composition tables, food 8506401'
  portions: { serving: 250 }
  art: stew
  diet: omni
  popularity: 4

- id: pirao
  name: { en: Pirão, ru: Каша маниоковая на рыбном бульоне }
  aliases: { en: [], ru: [пиран] }
  per100: { kcal: 120, proteinGrams: 8.1, fatGrams: 5.8, carbsGrams: 8.9, fiberGrams: 0.8 }
  source: 'IBGE POF 2008-2009 composition tables, food 8506601'
  portions: { serving: 120 }
  art: bowl
  diet: omni
  popularity: 2

- id: vatapa
  name: { en: Vatapá, ru: 'Ватапа, пюре из креветок с кокосом' }
  aliases: { en: [], ru: [ватапа] }
  per100:
    { kcal: 255, proteinGrams: 6, fatGrams: 23.2, carbsGrams: 9.7, fiberGrams: 1.7, sodiumMilligrams: 880 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 554
  portions: { serving: 120 }
  art: curry
  diet: omni
  popularity: 2

- id: salpicao
  name: { en: Salpicão, ru: Салат куриный бразильский }
  aliases: { en: [brazilian chicken salad], ru: [] }
  per100:
    { kcal: 148, proteinGrams: 13.9, fatGrams: 7.8, carbsGrams: 4.6, fiberGrams: 0.4, sodiumMilligrams: 248 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 547'
  portions: { serving: 120 }
  art: salad
  diet: omni
  popularity: 2

- id: salada-de-maionese
  name: { en: Vegetable salad with mayonnaise, ru: Салат овощной с майонезом }
  aliases: { en: [mayonnaise salad, salada de maionese], ru: [] }
  per100: { kcal: 210, proteinGrams: 2.7, fatGrams: 16.8, carbsGrams: 12.7, fiberGrams: 1.4 }
  source: 'IBGE POF 2008-2009 composition tables, food 8500802'
  portions: { serving: 120, spoon: 35 }
  art: salad
  diet: vegetarian
  popularity: 5

- id: vinagrete
  name: { en: Vinagrete salsa, ru: Сальса из помидоров и лука с маслом }
  aliases: { en: [vinagrete, brazilian vinaigrette, salsa criolla, sarsa criolla], ru: [] }
  per100: { kcal: 77, proteinGrams: 0.7, fatGrams: 6.2, carbsGrams: 3.7, fiberGrams: 0.9 }
  source: 'IBGE POF 2008-2009 composition tables, food 7079202'
  portions: { spoon: 30 }
  art: salad
  diet: vegan
  popularity: 3

- id: papa-a-la-huancaina
  name: { en: Papa a la huancaína, ru: Картофель в сырном соусе по-перуански }
  aliases: { en: [huancaina, huancaina potatoes], ru: [] }
  per100:
    { kcal: 118, proteinGrams: 3.4, fatGrams: 3.7, carbsGrams: 18.6, fiberGrams: 1.3, sodiumMilligrams: 115 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food SE74C'
  portions: { serving: 200 }
  art: potato
  diet: vegetarian
  popularity: 3

- id: causa
  name: { en: Causa rellena, ru: 'Кауса, закуска из картофеля с курицей' }
  aliases: { en: [causa, causa limena, causa de pollo], ru: [кауса] }
  per100:
    { kcal: 129, proteinGrams: 4.5, fatGrams: 5.8, carbsGrams: 15.5, fiberGrams: 1.3, sodiumMilligrams: 285 }
  source: Tablas Peruanas de Composición de Alimentos, 2017, food SE18A
  portions: { serving: 200 }
  art: potato
  diet: omni
  popularity: 3

- id: aji-de-gallina-rice
  name: { en: Ají de gallina with rice, ru: Курица в сливочно-перечном соусе с рисом }
  aliases: { en: [aji de pollo with rice], ru: [] }
  per100:
    { kcal: 146, proteinGrams: 5.9, fatGrams: 2.8, carbsGrams: 23.7, fiberGrams: 0.4, sodiumMilligrams: 138 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food SS10C'
  portions: { serving: 400 }
  art: curry
  diet: omni
  popularity: 2

- id: seco-de-res-rice
  name: { en: Seco de res with rice, ru: 'Говядина, тушённая с кинзой, с рисом' }
  aliases: { en: [seco de carne with rice], ru: [] }
  per100:
    { kcal: 136, proteinGrams: 6.6, fatGrams: 2.3, carbsGrams: 21.9, fiberGrams: 0.8, sodiumMilligrams: 256 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food SS294C'
  portions: { serving: 400 }
  art: stew
  diet: omni
  popularity: 2

- id: tallarines-rojos
  name: { en: Tallarines rojos, ru: Спагетти с курицей по-перуански }
  per100:
    { kcal: 132, proteinGrams: 8.2, fatGrams: 2.3, carbsGrams: 20.3, fiberGrams: 1.2, sodiumMilligrams: 227 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food SS317C'
  portions: { serving: 400 }
  art: pasta
  diet: omni
  popularity: 2

- id: aguadito
  name: { en: Aguadito de pollo, ru: Суп куриный с рисом и кинзой }
  aliases: { en: [aguadito], ru: [] }
  per100:
    { kcal: 45, proteinGrams: 2.4, fatGrams: 1, carbsGrams: 6.7, fiberGrams: 0.4, sodiumMilligrams: 212 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food SE1C'
  portions: { bowl: 400 }
  art: stew
  diet: omni
  popularity: 2

- id: caldo-de-gallina
  name: { en: Caldo de gallina, ru: Суп куриный перуанский }
  aliases: { en: [hen soup], ru: [] }
  per100:
    { kcal: 45, proteinGrams: 2.9, fatGrams: 0.6, carbsGrams: 7.2, fiberGrams: 0.3, sodiumMilligrams: 215 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food SE9C'
  portions: { bowl: 450 }
  art: stew
  diet: omni
  popularity: 3

- id: ajiaco
  name: { en: Ajiaco, ru: 'Ахиако, суп картофельный с курицей' }
  aliases: { en: [ajiaco santafereno, colombian potato soup], ru: [ахиако] }
  per100:
    { kcal: 82, proteinGrams: 6.4, fatGrams: 0.8, carbsGrams: 11.3, fiberGrams: 2.2, sodiumMilligrams: 248 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food S001'
  portions: { bowl: 450 }
  art: stew
  diet: omni
  popularity: 4

- id: bandeja-paisa
  name: { en: Bandeja paisa, ru: 'Бандеха пайса, ассорти с фасолью и мясом' }
  aliases: { en: [], ru: [бандеха пайса] }
  per100:
    { kcal: 212, proteinGrams: 11.7, fatGrams: 11, carbsGrams: 15.3, fiberGrams: 2.3, sodiumMilligrams: 282 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food S004'
  portions: { serving: 600 }
  art: plate
  diet: omni
  popularity: 4

- id: lechona
  name: { en: Lechona, ru: 'Свинина, фаршированная горохом' }
  aliases: { en: [], ru: [лечона] }
  per100:
    { kcal: 242, proteinGrams: 21.8, fatGrams: 12, carbsGrams: 10.2, fiberGrams: 2.9, sodiumMilligrams: 452 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food S018'
  portions: { serving: 250 }
  art: meatOnBone
  diet: omni
  popularity: 2

- id: tamal-tolimense
  name: { en: Tamal tolimense, ru: Тамаль колумбийский }
  aliases: { en: [colombian tamale], ru: [] }
  per100:
    { kcal: 132, proteinGrams: 5.7, fatGrams: 3.8, carbsGrams: 16.7, fiberGrams: 4, sodiumMilligrams: 265 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food S032'
  portions: { piece: 400 }
  art: tamale
  diet: omni
  popularity: 2

# Savoury snacks
- id: coxinha
  name: { en: Coxinha, ru: Кошинья }
  per100:
    { kcal: 283, proteinGrams: 9.6, fatGrams: 11.8, carbsGrams: 34.5, fiberGrams: 5, sodiumMilligrams: 532 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 386'
  portions: { piece: 70 }
  art: dumpling
  diet: omni
  popularity: 6

- id: pastel-beef
  name: { en: Pastel with beef, ru: Пирожок бразильский жареный с мясом }
  aliases: { en: [pastel, pastel de carne, meat pastel, beef pastel], ru: [] }
  per100:
    { kcal: 388, proteinGrams: 10.1, fatGrams: 20.1, carbsGrams: 43.8, fiberGrams: 1, sodiumMilligrams: 1040 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 56
  portions: { piece: 80 }
  art: dumpling
  diet: omni
  popularity: 4

- id: pastel-cheese
  name: { en: Pastel with cheese, ru: Пирожок бразильский жареный с сыром }
  aliases: { en: [pastel de queijo, cheese pastel], ru: [] }
  per100:
    { kcal: 422, proteinGrams: 8.7, fatGrams: 22.7, carbsGrams: 48.1, fiberGrams: 0.9, sodiumMilligrams: 821 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 58
  portions: { piece: 80 }
  art: dumpling
  diet: vegetarian
  popularity: 3

- id: empada
  name: { en: Empada with chicken, ru: 'Эмпада, пирожок с курицей' }
  aliases: { en: [empada, empadinha, empadao], ru: [эмпада] }
  per100:
    { kcal: 358, proteinGrams: 6.9, fatGrams: 15.6, carbsGrams: 47.5, fiberGrams: 2.2, sodiumMilligrams: 525 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 389
  portions: { piece: 55 }
  art: pie
  diet: omni
  popularity: 2

- id: esfiha
  name: { en: Esfiha with beef, ru: Сфиха бразильская с мясом }
  aliases: { en: [esfiha, esfirra], ru: [] }
  per100: { kcal: 346, proteinGrams: 11.9, fatGrams: 21.4, carbsGrams: 26.2, fiberGrams: 1.1 }
  source: 'IBGE POF 2008-2009 composition tables, food 8500223'
  portions: { piece: 80 }
  art: pie
  diet: omni
  popularity: 3

- id: quibe-fried
  name: { en: 'Quibe, fried', ru: Кибе бразильские жареные }
  aliases: { en: [quibe, kibe], ru: [] }
  per100: { kcal: 254, proteinGrams: 14.9, fatGrams: 15.8, carbsGrams: 12.3, sodiumMilligrams: 836 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 442'
  portions: { piece: 50 }
  art: falafel
  diet: omni
  popularity: 3

- id: quibe-baked
  name: { en: 'Quibe, baked', ru: Кибе бразильские запечённые }
  aliases: { en: [baked kibe], ru: [] }
  per100:
    { kcal: 136, proteinGrams: 14.6, fatGrams: 2.7, carbsGrams: 12.9, fiberGrams: 1.9, sodiumMilligrams: 40 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 440'
  portions: { slice: 100 }
  art: pie
  diet: omni
  popularity: 2

- id: acaraje
  name: { en: Acarajé, ru: 'Акараже, пончик из вигны' }
  aliases: { en: [], ru: [акараже] }
  per100:
    { kcal: 289, proteinGrams: 8.3, fatGrams: 19.9, carbsGrams: 19.1, fiberGrams: 9.4, sodiumMilligrams: 305 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 525'
  portions: { piece: 100 }
  art: falafel
  diet: omni
  popularity: 2

- id: biscoito-de-polvilho
  name: { en: Cassava starch puffs, ru: Печенье воздушное из тапиоки }
  aliases: { en: [biscoito de polvilho, polvilho biscuit], ru: [] }
  per100:
    { kcal: 438, proteinGrams: 1.3, fatGrams: 12.2, carbsGrams: 80.5, fiberGrams: 1.2, sodiumMilligrams: 98 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 99'
  portions: { handful: 15, pack: 100 }
  art: cracker
  diet: vegetarian
  popularity: 3

- id: potato-sticks
  name: { en: Potato sticks, ru: Картофель пай }
  aliases: { en: [shoestring potatoes, batata palha, straw potatoes, papas pay], ru: [картофельная соломка] }
  per100: { kcal: 546, proteinGrams: 5.2, fatGrams: 35.2, carbsGrams: 54.5, fiberGrams: 4.5 }
  source: 'IBGE POF 2008-2009 composition tables, food 8501503'
  portions: { spoon: 13, handful: 25 }
  art: fries
  diet: vegan
  popularity: 6

- id: empanada-chicken
  name: { en: 'Empanada, chicken', ru: Эмпанада с курицей }
  aliases: { en: [empanada de pollo], ru: [] }
  per100:
    {
      kcal: 309,
      proteinGrams: 12.6,
      fatGrams: 16.5,
      carbsGrams: 27.4,
      fiberGrams: 1.6,
      sodiumMilligrams: 460,
    }
  source: USDA FoodData Central 2708713
  portions: { piece: 89 }
  art: dumpling
  diet: omni
  popularity: 6

# Cheese and dairy
- id: queijo-minas
  name: { en: Minas cheese, ru: Сыр минас }
  aliases: { en: [queijo minas, minas frescal], ru: [] }
  per100: { kcal: 264, proteinGrams: 17.4, fatGrams: 20.2, carbsGrams: 3.2, sodiumMilligrams: 31 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 461'
  portions: { slice: 30 }
  art: cheese
  diet: vegetarian
  popularity: 4

- id: queijo-prato
  name: { en: Prato cheese, ru: Сыр прато }
  aliases: { en: [queijo prato, danbo cheese, queso tybo], ru: [] }
  per100: { kcal: 360, proteinGrams: 22.7, fatGrams: 29.1, carbsGrams: 1.9, sodiumMilligrams: 580 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 467'
  portions: { slice: 20 }
  art: cheese
  diet: vegetarian
  popularity: 3

- id: queijo-coalho
  name: { en: Coalho cheese, ru: Сыр коалью для гриля }
  aliases: { en: [queijo coalho, queijo de coalho], ru: [] }
  per100: { kcal: 373, proteinGrams: 24.5, fatGrams: 30.3, carbsGrams: 0.7 }
  source: 'IBGE POF 2008-2009 composition tables, food 7902005'
  portions: { slice: 30, piece: 60 }
  art: cheese
  diet: vegetarian
  popularity: 3

- id: requeijao
  name: { en: Requeijão, ru: Сыр сливочный бразильский }
  aliases: { en: [catupiry], ru: [рекейжан] }
  per100: { kcal: 257, proteinGrams: 9.6, fatGrams: 23.4, carbsGrams: 2.4, sodiumMilligrams: 558 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 468'
  portions: { spoon: 30 }
  art: cheese
  diet: vegetarian
  popularity: 4

# Tubers, vegetables and fruit
- id: arracacha
  name: { en: 'Arracacha, boiled', ru: Арракача варёная }
  aliases: { en: [arracacha, mandioquinha, batata baroa, peruvian parsnip], ru: [арракача] }
  per100:
    { kcal: 80, proteinGrams: 0.9, fatGrams: 0.2, carbsGrams: 18.9, fiberGrams: 1.8, sodiumMilligrams: 2 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 86'
  portions: { serving: 120 }
  art: carrot
  diet: vegan
  popularity: 2

- id: olluco
  name: { en: Olluco, ru: 'Уллюко, клубни' }
  aliases: { en: [ulluco, papa lisa, melloco], ru: [уллюко] }
  per100: { kcal: 59, proteinGrams: 1.1, fatGrams: 0.1, carbsGrams: 14.3 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food U17'
  portions: { serving: 150 }
  art: potato
  diet: vegan
  popularity: 2

- id: oca
  name: { en: Oca, ru: 'Ока, клубни кислицы' }
  aliases: { en: [oca tuber], ru: [] }
  per100: { kcal: 53, proteinGrams: 0.7, fatGrams: 0, carbsGrams: 15.6, fiberGrams: 2.4 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food U50'
  portions: { serving: 150 }
  art: potato
  diet: vegan
  popularity: 2

- id: yacon
  name: { en: Yacón, ru: Якон }
  per100: { kcal: 51, proteinGrams: 0.3, fatGrams: 0.3, carbsGrams: 12.5 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food U10'
  portions: { piece: 150 }
  art: sweetPotato
  diet: vegan
  popularity: 2

- id: papa-amarilla
  name: { en: Peruvian yellow potato, ru: Картофель андский жёлтый }
  aliases: { en: [papa amarilla, papa criolla, andean potato], ru: [] }
  per100: { kcal: 101, proteinGrams: 2, fatGrams: 0.4, carbsGrams: 23.3, fiberGrams: 0.4 }
  source: Tablas Peruanas de Composición de Alimentos, 2017, food U18
  portions: { piece: 90 }
  art: potato
  diet: vegan
  popularity: 3

- id: chuno
  name: { en: 'Chuño, freeze-dried potato', ru: 'Чуньо, картофель сублимированный' }
  aliases: { en: [chuno, moraya, tunta], ru: [чуньо] }
  per100: { kcal: 323, proteinGrams: 1.9, fatGrams: 0.5, carbsGrams: 77.7 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food U24'
  portions: { serving: 40 }
  art: potato
  diet: vegan
  popularity: 2

- id: maca-powder
  name: { en: Maca powder, ru: Мака перуанская молотая }
  aliases: { en: [maca, maca flour], ru: [мака перуанская] }
  per100:
    { kcal: 328, proteinGrams: 8.7, fatGrams: 4.1, carbsGrams: 78.9, fiberGrams: 8.6, sodiumMilligrams: 3 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food U47'
  portions: { teaspoon: 5, spoon: 10 }
  art: jar
  diet: vegan
  popularity: 6

- id: couve-refogada
  name: { en: 'Collard greens, fried', ru: Капуста листовая жареная }
  aliases: { en: [couve, couve refogada, couve mineira], ru: [] }
  per100:
    { kcal: 90, proteinGrams: 1.7, fatGrams: 6.6, carbsGrams: 8.7, fiberGrams: 5.7, sodiumMilligrams: 11 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 116'
  portions: { serving: 60, spoon: 20 }
  art: leafyGreen
  diet: vegan
  popularity: 3

- id: caigua
  name: { en: Caigua, ru: 'Кайгуа, перуанский огурец' }
  aliases: { en: [caihua, stuffing cucumber], ru: [кайгуа] }
  per100: { kcal: 15, proteinGrams: 0.5, fatGrams: 0.2, carbsGrams: 3.3 }
  source: Tablas Peruanas de Composición de Alimentos, 2017, food B22
  portions: { piece: 80 }
  art: cucumber
  diet: vegan
  popularity: 2

- id: aji-amarillo
  name: { en: Ají amarillo, ru: Перец жёлтый острый перуанский }
  aliases: { en: [yellow chili pepper], ru: [] }
  per100: { kcal: 39, proteinGrams: 0.9, fatGrams: 0.7, carbsGrams: 8.8 }
  source: Tablas Peruanas de Composición de Alimentos, 2017, food B3
  portions: { piece: 35, spoon: 15 }
  art: chili
  diet: vegan
  popularity: 2

- id: pinhao
  name: { en: 'Pinhão, boiled', ru: Семена араукарии варёные }
  aliases: { en: [pinhao, araucaria seeds], ru: [] }
  per100:
    { kcal: 174, proteinGrams: 3, fatGrams: 0.7, carbsGrams: 43.9, fiberGrams: 15.6, sodiumMilligrams: 1 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 595'
  portions: { handful: 50 }
  art: nut
  diet: vegan
  popularity: 2

- id: acai-pulp
  name: { en: 'Açaí pulp, unsweetened', ru: Пюре асаи без сахара }
  aliases: { en: [acai pulp, acai puree, acai berries], ru: [ягоды асаи] }
  per100:
    { kcal: 58, proteinGrams: 0.8, fatGrams: 3.9, carbsGrams: 6.2, fiberGrams: 2.6, sodiumMilligrams: 5 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 168'
  portions: { pack: 100 }
  art: blueberries
  diet: vegan
  popularity: 7

- id: acai-sweetened
  name: { en: Açaí with guaraná syrup, ru: Асаи с сиропом гуараны }
  aliases: { en: [sweetened acai, acai sorbet], ru: [] }
  per100:
    { kcal: 110, proteinGrams: 0.7, fatGrams: 3.7, carbsGrams: 21.5, fiberGrams: 1.7, sodiumMilligrams: 15 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 167'
  portions: { bowl: 300, cup: 200 }
  art: bowl
  diet: vegan
  popularity: 5

- id: acerola
  name: { en: Acerola, ru: Ацерола }
  aliases: { en: [barbados cherry], ru: [] }
  per100: { kcal: 33, proteinGrams: 0.9, fatGrams: 0.2, carbsGrams: 8, fiberGrams: 1.5, sodiumMilligrams: 0 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 169'
  portions: { handful: 50 }
  art: cherries
  diet: vegan
  popularity: 3

- id: cashew-apple
  name: { en: Cashew apple, ru: Плод кешью }
  aliases: { en: [caju, cashew fruit], ru: [] }
  per100: { kcal: 43, proteinGrams: 1, fatGrams: 0.3, carbsGrams: 10.3, fiberGrams: 1.7, sodiumMilligrams: 3 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 186'
  portions: { piece: 80 }
  art: apple
  diet: vegan
  popularity: 2

- id: jabuticaba
  name: { en: Jabuticaba, ru: Жаботикаба }
  aliases: { en: [jaboticaba], ru: [] }
  per100:
    { kcal: 58, proteinGrams: 0.6, fatGrams: 0.1, carbsGrams: 15.3, fiberGrams: 2.3, sodiumMilligrams: 0 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 203'
  portions: { cup: 140 }
  art: grapes
  diet: vegan
  popularity: 2

- id: lucuma
  name: { en: Lúcuma, ru: 'Лукума, перуанский фрукт' }
  aliases: { en: [], ru: [фрукт лукума] }
  per100: { kcal: 97, proteinGrams: 2.1, fatGrams: 0.2, carbsGrams: 34.9, fiberGrams: 10.2 }
  source: Tablas Peruanas de Composición de Alimentos, 2017, food C35
  portions: { piece: 120 }
  art: mango
  diet: vegan
  popularity: 2

- id: camu-camu
  name: { en: Camu camu, ru: Каму-каму }
  per100: { kcal: 24, proteinGrams: 0.5, fatGrams: 0.1, carbsGrams: 5.9 }
  source: 'Tablas Peruanas de Composición de Alimentos, 2017, food C9'
  portions: { handful: 50 }
  art: cherries
  diet: vegan
  popularity: 2

- id: tamarillo
  name: { en: Tamarillo, ru: Тамарилло }
  aliases: { en: [tree tomato, tomate de arbol], ru: [] }
  per100: { kcal: 55, proteinGrams: 2, fatGrams: 0.2, carbsGrams: 10.2, fiberGrams: 2, sodiumMilligrams: 0 }
  source: 'Tabla de Composición de Alimentos Colombianos, 2018, food C082'
  portions: { piece: 70 }
  art: tomato
  diet: vegan
  popularity: 2

# Sweets
- id: bolo-de-milho
  name: { en: Brazilian corn cake, ru: Кекс кукурузный }
  aliases: { en: [cornmeal cake, bolo de milho, bolo de fuba], ru: [] }
  per100:
    { kcal: 311, proteinGrams: 4.8, fatGrams: 12.4, carbsGrams: 45.1, fiberGrams: 0.7, sodiumMilligrams: 134 }
  source: TACO (NEPA-UNICAMP), 4th edition, food 18
  portions: { slice: 60 }
  art: cake
  diet: vegetarian
  popularity: 4

- id: bolo-de-aipim
  name: { en: Brazilian cassava cake, ru: Кекс из маниока бразильский }
  aliases: { en: [bolo de aipim, bolo de mandioca, bolo de macaxeira], ru: [] }
  per100:
    { kcal: 324, proteinGrams: 4.4, fatGrams: 12.7, carbsGrams: 47.9, fiberGrams: 0.7, sodiumMilligrams: 111 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 15'
  portions: { slice: 80 }
  art: cake
  diet: vegetarian
  popularity: 2

- id: brigadeiro
  name: { en: Brigadeiro, ru: 'Бригадейро, конфета из сгущёнки' }
  aliases: { en: [], ru: [бригадейро] }
  per100: { kcal: 334, proteinGrams: 7.5, fatGrams: 10.1, carbsGrams: 54.9, fiberGrams: 0.2 }
  source: 'IBGE POF 2008-2009 composition tables, food 6903601'
  portions: { piece: 20 }
  art: chocolate
  diet: vegetarian
  popularity: 5

- id: pacoca
  name: { en: Paçoca, ru: 'Пасока, конфета арахисовая' }
  aliases: { en: [pacoquinha], ru: [пасока] }
  per100:
    { kcal: 487, proteinGrams: 16, fatGrams: 26.1, carbsGrams: 52.4, fiberGrams: 7.3, sodiumMilligrams: 167 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 579'
  portions: { piece: 20 }
  art: peanuts
  diet: vegan
  popularity: 3

- id: cocada
  name: { en: Cocada, ru: 'Кокада, сладость кокосовая' }
  aliases: { en: [], ru: [кокада] }
  per100:
    { kcal: 449, proteinGrams: 1.1, fatGrams: 13.6, carbsGrams: 81.4, fiberGrams: 3.6, sodiumMilligrams: 29 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 499'
  portions: { piece: 50 }
  art: coconut
  diet: vegetarian
  popularity: 2

- id: canjica
  name: { en: Canjica, ru: Каша из белой кукурузы на молоке }
  aliases: { en: [munguza, mugunza, sweet hominy, hominy pudding], ru: [] }
  per100:
    { kcal: 112, proteinGrams: 2.4, fatGrams: 1.2, carbsGrams: 23.6, fiberGrams: 1.2, sodiumMilligrams: 28 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 20'
  portions: { bowl: 200 }
  art: bowl
  diet: vegetarian
  popularity: 3

- id: curau
  name: { en: Curau, ru: Пудинг из молодой кукурузы }
  per100:
    { kcal: 78, proteinGrams: 2.4, fatGrams: 1.6, carbsGrams: 13.9, fiberGrams: 0.5, sodiumMilligrams: 21 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 29'
  portions: { serving: 150 }
  art: custard
  diet: vegetarian
  popularity: 2

# Drinks
- id: guarana-soda
  name: { en: Guaraná soda, ru: Газировка с гуараной }
  aliases: { en: [guarana, guarana soft drink, guarana antarctica], ru: [] }
  per100: { kcal: 39, proteinGrams: 0, fatGrams: 0, carbsGrams: 10, sodiumMilligrams: 9 }
  source: 'TACO (NEPA-UNICAMP), 4th edition, food 481'
  portions: { can: 350, glass: 240 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 6

- id: refresco
  name: { en: Diluted fruit juice with sugar, ru: Сок разбавленный с сахаром }
  aliases: { en: [refresco], ru: [] }
  per100: { kcal: 47, proteinGrams: 0, fatGrams: 0, carbsGrams: 11.9, fiberGrams: 0.2 }
  source: 'IBGE POF 2008-2009 composition tables, food 8500601'
  portions: { glass: 240 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 5

- id: acerola-juice
  name: { en: Acerola juice, ru: Сок ацеролы }
  aliases: { en: [suco de acerola], ru: [] }
  usda: '09002'
  portions: { glass: 240 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 3

- id: cupuacu-juice
  name: { en: Cupuaçu juice, ru: Сок купуасу }
  per100: { kcal: 24, proteinGrams: 0.6, fatGrams: 0.5, carbsGrams: 5.2, fiberGrams: 1.6 }
  source: 'IBGE POF 2008-2009 composition tables, food 8500405'
  portions: { glass: 240 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 2

- id: vitamina-avocado
  name: { en: Avocado smoothie with milk, ru: Коктейль молочный с авокадо }
  aliases: { en: [vitamina de abacate], ru: [] }
  per100: { kcal: 100, proteinGrams: 2.7, fatGrams: 4.6, carbsGrams: 12.8, fiberGrams: 1.3 }
  source: 'IBGE POF 2008-2009 composition tables, food 8500506'
  portions: { glass: 240 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 3

- id: vitamina
  name: { en: 'Vitamina, milk and fruit shake', ru: Коктейль молочно-фруктовый бразильский }
  aliases: { en: [vitamina, vitamina de banana, licuado de banana], ru: [] }
  per100: { kcal: 93, proteinGrams: 2.5, fatGrams: 2.3, carbsGrams: 16.4, fiberGrams: 0.6 }
  source: 'IBGE POF 2008-2009 composition tables, food 8500501'
  portions: { glass: 240 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 3

- id: cafe-com-leite
  name: { en: Café com leite, ru: Кофе пополам с молоком }
  aliases: { en: [cafe con leche], ru: [] }
  per100: { kcal: 31, proteinGrams: 1.7, fatGrams: 1.7, carbsGrams: 2.6, fiberGrams: 0.2 }
  source: IBGE POF 2008-2009 composition tables, food 8501303
  portions: { cup: 200 }
  art: coffee
  diet: vegetarian
  popularity: 6
  liquid: true
