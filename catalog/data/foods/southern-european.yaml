# CREA gives available carbohydrate as monosaccharides, which weigh 10% more than starch.
# Its carbsGrams here are its starch, sugars and fibre, added by weight.
- id: italian-white-bread
  name: { en: Italian white bread, ru: Хлеб итальянский белый }
  aliases:
    {
      en:
        [
          italian country bread,
          tuscan bread,
          pane bianco,
          pane comune,
          pane casereccio,
          pane toscano,
          pagnotta,
          filone,
        ],
      ru: [итальянский хлеб, тосканский хлеб],
    }
  per100:
    {
      kcal: 268,
      proteinGrams: 8.1,
      fatGrams: 0.5,
      carbsGrams: 58.1,
      fiberGrams: 3.8,
      sugarGrams: 2,
      sodiumMilligrams: 293,
    }
  source: CREA food composition tables, 2019, 000530
  portions: { slice: 40, serving: 50 }
  art: bread
  diet: vegan
  popularity: 12
- id: rosetta-roll
  name: { en: Rosetta roll, ru: Булочка розетта }
  aliases: { en: [rosetta, rosetta bread, michetta], ru: [розетта] }
  per100:
    {
      kcal: 275,
      proteinGrams: 9,
      fatGrams: 1.9,
      carbsGrams: 56.1,
      fiberGrams: 3.1,
      sugarGrams: 7.5,
      sodiumMilligrams: 317,
    }
  source: CREA food composition tables, 2019, 000560
  portions: { piece: 60 }
  art: bread
  diet: vegan
  popularity: 5
- id: olive-oil-roll
  name: { en: Olive oil roll, ru: Булочка на оливковом масле }
  aliases: { en: ["panino all'olio", "pane all'olio"], ru: [] }
  per100: { kcal: 288, proteinGrams: 7.7, fatGrams: 5.8, carbsGrams: 51.9, fiberGrams: 3.7, sugarGrams: 4 }
  source: CREA food composition tables, 2019, 000590
  portions: { piece: 50 }
  art: bread
  diet: vegan
  popularity: 4
- id: milk-roll
  name: { en: Milk roll, ru: Булочка молочная }
  aliases: { en: [panino al latte, pane al latte], ru: [] }
  per100:
    {
      kcal: 298,
      proteinGrams: 9,
      fatGrams: 8.7,
      carbsGrams: 45.9,
      fiberGrams: 1.9,
      sugarGrams: 2.7,
      sodiumMilligrams: 460,
    }
  source: CREA food composition tables, 2019, 000580
  portions: { piece: 40 }
  art: bread
  diet: vegetarian
  popularity: 6
- id: country-bread
  name: { en: Country bread, ru: Хлеб деревенский }
  aliases:
    {
      en:
        [
          pain de campagne,
          rustic bread,
          pan de pueblo,
          pan de payes,
          hogaza,
          pao alentejano,
          horiatiko psomi,
          spanish bread,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 253,
      proteinGrams: 8.2,
      fatGrams: 1.3,
      carbsGrams: 54.3,
      fiberGrams: 4.3,
      sugarGrams: 2.5,
      sodiumMilligrams: 539,
    }
  source: Anses Ciqual French food composition table, 2020, 7100
  portions: { slice: 40 }
  art: bread
  diet: vegan
  popularity: 12
- id: pizza-bianca
  name: { en: Pizza bianca, ru: Пицца бьянка }
  aliases:
    {
      en: [roman white pizza, italian white pizza, white pizza bread, schiacciata],
      ru: [римская белая пицца],
    }
  per100:
    {
      kcal: 306,
      proteinGrams: 7.9,
      fatGrams: 5.9,
      carbsGrams: 55.1,
      fiberGrams: 2.3,
      sugarGrams: 2.1,
      sodiumMilligrams: 789,
    }
  source: CREA food composition tables, 2019, 000700
  portions: { slice: 100 }
  art: flatbread
  diet: vegan
  popularity: 5
- id: pizza-rossa
  name: { en: Pizza with tomato, ru: Пицца с томатным соусом без сыра }
  aliases: { en: [pizza rossa, pizza marinara, cheeseless pizza], ru: [пицца маринара] }
  per100:
    {
      kcal: 248,
      proteinGrams: 7.6,
      fatGrams: 6.6,
      carbsGrams: 40,
      fiberGrams: 2.7,
      sugarGrams: 2.9,
      sodiumMilligrams: 280,
    }
  source: CREA food composition tables, 2019, 000710
  portions: { slice: 100, piece: 280 }
  art: pizza
  diet: vegan
  popularity: 7
- id: fette-biscottate
  name: { en: Fette biscottate, ru: Сухарики итальянские тостовые }
  aliases: { en: [fetta biscottata, italian rusk, toast rusk, biscotte, friganies], ru: [фетте бискоттате] }
  per100: { kcal: 387, proteinGrams: 11.3, fatGrams: 6, carbsGrams: 71.9, fiberGrams: 3.5, sugarGrams: 2.2 }
  source: CREA food composition tables, 2019, 001500
  portions: { piece: 9 }
  art: cracker
  diet: vegan
  popularity: 7
- id: fette-biscottate-whole-wheat
  name: { en: 'Fette biscottate, whole wheat', ru: Сухарики тостовые цельнозерновые }
  aliases: { en: [fette biscottate integrali, wholemeal rusk, whole wheat rusk, biscotte complete], ru: [] }
  per100: { kcal: 394, proteinGrams: 14.2, fatGrams: 10, carbsGrams: 62.8, fiberGrams: 5.4, sugarGrams: 1.1 }
  source: CREA food composition tables, 2019, 001510
  portions: { piece: 9 }
  art: cracker
  diet: vegan
  popularity: 4
- id: tortellini-meat
  name: { en: 'Meat tortellini, cooked', ru: Тортеллини с мясом }
  aliases:
    {
      en:
        [
          tortellini,
          meat tortellini,
          tortellini with meat,
          meat-filled tortellini,
          meat-filled pasta,
          cappelletti,
          meat ravioli,
          ravioli with meat,
          agnolotti,
        ],
      ru: [тортеллини, равиоли с мясом],
    }
  per100:
    {
      kcal: 174,
      proteinGrams: 6.9,
      fatGrams: 4.7,
      carbsGrams: 27.2,
      fiberGrams: 2.1,
      sugarGrams: 1,
      sodiumMilligrams: 206,
    }
  source: Anses Ciqual French food composition table, 2020, 25158
  portions: { serving: 230 }
  art: pasta
  diet: omni
  popularity: 12
- id: tortellini-meat-uncooked
  name: { en: 'Meat tortellini, uncooked', ru: Тортеллини с мясом сырые }
  aliases: { en: [fresh meat tortellini], ru: [] }
  per100: { kcal: 302, proteinGrams: 12.2, fatGrams: 7.1, carbsGrams: 46.7, fiberGrams: 1.2, sugarGrams: 1.3 }
  source: CREA food composition tables, 2019, 000880
  portions: { serving: 125 }
  art: pasta
  diet: omni
  popularity: 4
- id: tortellini-dry
  name: { en: 'Tortellini, dry', ru: Тортеллини сухие }
  aliases: { en: [tortellini secchi], ru: [] }
  per100:
    { kcal: 379, proteinGrams: 15.7, fatGrams: 10.8, carbsGrams: 54.1, fiberGrams: 1.6, sugarGrams: 1.5 }
  source: CREA food composition tables, 2019, 000890
  portions: { serving: 80 }
  art: pasta
  diet: omni
  popularity: 2
- id: ravioli-uncooked
  name: { en: 'Ravioli, uncooked', ru: Равиоли сырые }
  per100: { kcal: 265, proteinGrams: 10.6, fatGrams: 7.3, carbsGrams: 39.4, fiberGrams: 2.2, sugarGrams: 1.8 }
  source: CREA food composition tables, 2019, 000875
  portions: { serving: 125 }
  art: pasta
  diet: omni
  popularity: 4
- id: ravioli-tomato
  name: { en: Ravioli with tomato sauce, ru: Равиоли в томатном соусе }
  aliases: { en: [ravioli al pomodoro, tortellini with tomato sauce], ru: [] }
  per100:
    {
      kcal: 135,
      proteinGrams: 4.8,
      fatGrams: 5.1,
      carbsGrams: 18,
      fiberGrams: 1.8,
      sugarGrams: 2.3,
      sodiumMilligrams: 490,
    }
  source: CREA food composition tables, 2019, PC0026
  portions: { serving: 280 }
  art: pasta
  diet: vegetarian
  popularity: 8
- id: ravioli-butter-sage
  name: { en: Ravioli with butter and sage, ru: Равиоли с маслом и шалфеем }
  aliases: { en: [ravioli burro e salvia], ru: [] }
  per100:
    {
      kcal: 238,
      proteinGrams: 6.5,
      fatGrams: 12.9,
      carbsGrams: 24.2,
      fiberGrams: 1.6,
      sugarGrams: 1.4,
      sodiumMilligrams: 1,
    }
  source: CREA food composition tables, 2019, PC0025
  portions: { serving: 220 }
  art: pasta
  diet: vegetarian
  popularity: 3
- id: cannelloni
  name: { en: Cannelloni, ru: Каннеллони }
  aliases: { en: [canelones, manicotti, spinach and ricotta cannelloni], ru: [] }
  per100:
    {
      kcal: 160,
      proteinGrams: 8.83,
      fatGrams: 7.28,
      carbsGrams: 15.11,
      fiberGrams: 0.8,
      sugarGrams: 1.54,
      sodiumMilligrams: 432,
    }
  source: USDA FoodData Central 2708777
  portions: { serving: 280, piece: 90 }
  art: pasta
  diet: omni
  popularity: 9
- id: pasta-amatriciana
  name: { en: Pasta amatriciana, ru: Паста аматричана }
  aliases: { en: [amatriciana, bucatini amatriciana, spaghetti amatriciana], ru: [аматричана] }
  per100:
    {
      kcal: 241,
      proteinGrams: 7.5,
      fatGrams: 11,
      carbsGrams: 28.2,
      fiberGrams: 2,
      sugarGrams: 1.8,
      sodiumMilligrams: 459,
    }
  source: CREA food composition tables, 2019, PC0039
  portions: { serving: 250 }
  art: pasta
  diet: omni
  popularity: 7
- id: pasta-cacio-e-pepe
  name: { en: Pasta cacio e pepe, ru: Паста качо-э-пепе }
  aliases: { en: [cacio e pepe], ru: [качо э пепе] }
  per100:
    {
      kcal: 167,
      proteinGrams: 6.9,
      fatGrams: 3.8,
      carbsGrams: 26.4,
      fiberGrams: 1.3,
      sugarGrams: 1.4,
      sodiumMilligrams: 185,
    }
  source: CREA food composition tables, 2019, PC0033
  portions: { serving: 250 }
  art: pasta
  diet: vegetarian
  popularity: 7
- id: pasta-aglio-e-olio
  name: { en: Pasta with garlic and oil, ru: Паста с чесноком и маслом }
  aliases:
    { en: [aglio e olio, aglio olio, spaghetti aglio e olio, spaghetti with garlic and oil], ru: [алио олио] }
  per100:
    {
      kcal: 190,
      proteinGrams: 4.2,
      fatGrams: 7.9,
      carbsGrams: 25.7,
      fiberGrams: 1.4,
      sugarGrams: 1.2,
      sodiumMilligrams: 1,
    }
  source: CREA food composition tables, 2019, PC0035
  portions: { serving: 230 }
  art: pasta
  diet: vegan
  popularity: 8
- id: pasta-vongole
  name: { en: Pasta with clams, ru: Паста с вонголе }
  aliases:
    { en: [spaghetti alle vongole, spaghetti vongole, spaghetti with clams, linguine with clams], ru: [] }
  per100:
    {
      kcal: 157,
      proteinGrams: 6.7,
      fatGrams: 2.4,
      carbsGrams: 27.1,
      fiberGrams: 1.3,
      sugarGrams: 0.8,
      sodiumMilligrams: 430,
    }
  source: CREA food composition tables, 2019, PC0038
  portions: { serving: 280 }
  art: pasta
  diet: omni
  popularity: 5
- id: pasta-e-fagioli
  name: { en: Pasta e fagioli, ru: Суп с пастой и фасолью }
  aliases: { en: [pasta and bean soup, pasta with beans, pasta fagioli], ru: [паста э фаджоли] }
  per100:
    {
      kcal: 116,
      proteinGrams: 4.9,
      fatGrams: 5.1,
      carbsGrams: 13.6,
      fiberGrams: 2.3,
      sugarGrams: 1.8,
      sodiumMilligrams: 564,
    }
  source: CREA food composition tables, 2019, PC0010
  portions: { bowl: 300 }
  art: stew
  diet: omni
  popularity: 6
- id: risotto-parmesan
  name: { en: Parmesan risotto, ru: Ризотто с пармезаном }
  aliases:
    {
      en: [risotto alla parmigiana, risotto milanese, saffron risotto, cheese risotto],
      ru: [ризотто по-милански],
    }
  per100:
    {
      kcal: 181,
      proteinGrams: 4.1,
      fatGrams: 7.5,
      carbsGrams: 23.8,
      fiberGrams: 0.7,
      sugarGrams: 0.3,
      sodiumMilligrams: 564,
    }
  source: CREA food composition tables, 2019, PC0009
  portions: { serving: 260 }
  art: rice
  diet: omni
  popularity: 7
- id: gnocchi-tomato
  name: { en: Gnocchi with tomato sauce, ru: Ньокки в томатном соусе }
  aliases: { en: [gnocchi al pomodoro], ru: [] }
  per100:
    {
      kcal: 112,
      proteinGrams: 2.5,
      fatGrams: 2.8,
      carbsGrams: 19.6,
      fiberGrams: 1.8,
      sugarGrams: 2.2,
      sodiumMilligrams: 427,
    }
  source: CREA food composition tables, 2019, PC0022
  portions: { serving: 280 }
  art: pasta
  diet: vegetarian
  popularity: 6
- id: calzone
  name: { en: Calzone, ru: Кальцоне }
  aliases: { en: [panzerotto, stromboli, pepperoni calzone, panzerotti], ru: [] }
  per100:
    {
      kcal: 343,
      proteinGrams: 14.84,
      fatGrams: 17.69,
      carbsGrams: 31.31,
      fiberGrams: 1.4,
      sugarGrams: 0.59,
      sodiumMilligrams: 434,
    }
  source: USDA FoodData Central 2708685
  portions: { piece: 250 }
  art: stuffedFlatbread
  diet: omni
  popularity: 9
- id: jambon-beurre
  name: { en: Ham and butter baguette, ru: Багет с ветчиной и маслом }
  aliases: { en: [jambon-beurre, ham baguette], ru: [] }
  per100:
    {
      kcal: 285,
      proteinGrams: 9.9,
      fatGrams: 11.5,
      carbsGrams: 36.9,
      fiberGrams: 3.2,
      sugarGrams: 2.3,
      sodiumMilligrams: 675,
    }
  source: Anses Ciqual French food composition table, 2020, 25517
  portions: { piece: 190 }
  art: sandwich
  diet: omni
  popularity: 7
- id: baguette-ham-cheese
  name: { en: Ham and cheese baguette, ru: Багет с ветчиной и сыром }
  aliases: { en: [baguette sandwich], ru: [] }
  per100:
    {
      kcal: 286,
      proteinGrams: 12.2,
      fatGrams: 10.9,
      carbsGrams: 36.9,
      fiberGrams: 4.2,
      sugarGrams: 2.9,
      sodiumMilligrams: 614,
    }
  source: Anses Ciqual French food composition table, 2020, 25521
  portions: { piece: 210 }
  art: sandwich
  diet: omni
  popularity: 7
- id: galette-complete
  name: { en: 'Buckwheat galette with ham, egg and cheese', ru: 'Галета гречневая с ветчиной, яйцом и сыром' }
  aliases: { en: [galette complete, breton galette, buckwheat galette], ru: [бретонская галета] }
  per100:
    {
      kcal: 209,
      proteinGrams: 12.7,
      fatGrams: 9.8,
      carbsGrams: 19.7,
      fiberGrams: 4.5,
      sugarGrams: 1.1,
      sodiumMilligrams: 445,
    }
  source: Anses Ciqual French food composition table, 2020, 25562
  portions: { piece: 200 }
  art: pancakes
  diet: omni
  popularity: 4
- id: tarte-flambee
  name: { en: Tarte flambée, ru: Тарт фламбе }
  aliases: { en: [flammekueche, flammkuchen], ru: [фламмкухен] }
  per100:
    {
      kcal: 300,
      proteinGrams: 8.8,
      fatGrams: 14.8,
      carbsGrams: 33.5,
      fiberGrams: 1.7,
      sugarGrams: 4.2,
      sodiumMilligrams: 654,
    }
  source: Anses Ciqual French food composition table, 2020, 25550
  portions: { piece: 260, slice: 65 }
  art: pizza
  diet: omni
  popularity: 3
- id: cassoulet
  name: { en: Cassoulet, ru: Кассуле }
  per100:
    {
      kcal: 129,
      proteinGrams: 8.1,
      fatGrams: 5.8,
      carbsGrams: 13,
      fiberGrams: 3.5,
      sugarGrams: 1.1,
      sodiumMilligrams: 388,
    }
  source: Anses Ciqual French food composition table, 2020, 25002
  portions: { serving: 350 }
  art: stew
  diet: omni
  popularity: 4
- id: choucroute-garnie
  name: { en: Choucroute garnie, ru: Шукрут }
  aliases: { en: [choucroute], ru: [] }
  per100:
    {
      kcal: 109,
      proteinGrams: 5.1,
      fatGrams: 8.1,
      carbsGrams: 5.5,
      fiberGrams: 2.7,
      sugarGrams: 0.7,
      sodiumMilligrams: 552,
    }
  source: Anses Ciqual French food composition table, 2020, 25003
  portions: { serving: 350 }
  art: stew
  diet: omni
  popularity: 3
- id: veal-blanquette
  name: { en: Veal blanquette, ru: Бланкет из телятины }
  aliases: { en: [blanquette, blanquette de veau], ru: [] }
  per100:
    {
      kcal: 113,
      proteinGrams: 15.4,
      fatGrams: 4,
      carbsGrams: 3.9,
      fiberGrams: 0.8,
      sugarGrams: 0.3,
      sodiumMilligrams: 295,
    }
  source: Anses Ciqual French food composition table, 2020, 25001
  portions: { serving: 250 }
  art: stew
  diet: omni
  popularity: 3
- id: coq-au-vin
  name: { en: Coq au vin, ru: Петух в вине }
  aliases: { en: [chicken in red wine], ru: [кок-о-вен] }
  per100:
    {
      kcal: 133,
      proteinGrams: 13,
      fatGrams: 7,
      carbsGrams: 4.9,
      fiberGrams: 0.9,
      sugarGrams: 1,
      sodiumMilligrams: 420,
    }
  source: Anses Ciqual French food composition table, 2020, 25121
  portions: { serving: 250 }
  art: stew
  diet: omni
  popularity: 5
- id: tartiflette
  name: { en: Tartiflette, ru: Тартифлет }
  per100:
    {
      kcal: 161,
      proteinGrams: 6,
      fatGrams: 8.9,
      carbsGrams: 14.3,
      fiberGrams: 0.8,
      sugarGrams: 1.2,
      sodiumMilligrams: 300,
    }
  source: Anses Ciqual French food composition table, 2020, 25137
  portions: { serving: 300 }
  art: panDish
  diet: omni
  popularity: 4
- id: duck-confit
  name: { en: Duck confit, ru: Утка конфи }
  aliases: { en: [confit de canard], ru: [конфи из утки] }
  per100:
    {
      kcal: 273,
      proteinGrams: 25.7,
      fatGrams: 18.8,
      carbsGrams: 0.6,
      fiberGrams: 0.4,
      sugarGrams: 0.1,
      sodiumMilligrams: 568,
    }
  source: Anses Ciqual French food composition table, 2020, 8110
  portions: { piece: 150 }
  art: poultry
  diet: omni
  popularity: 4
- id: mussels-mariniere
  name: { en: Moules marinières, ru: Мидии в белом вине }
  aliases: { en: [mussels in white wine], ru: [] }
  per100:
    {
      kcal: 92,
      proteinGrams: 10.3,
      fatGrams: 2.2,
      carbsGrams: 8,
      fiberGrams: 0.5,
      sugarGrams: 1.1,
      sodiumMilligrams: 345,
    }
  source: Anses Ciqual French food composition table, 2020, 10082
  portions: { serving: 200 }
  art: oyster
  diet: omni
  popularity: 4
- id: frollini
  name: { en: Frollini, ru: Печенье песочное итальянское }
  aliases: { en: [frollino, italian shortbread biscuit, italian breakfast biscuit], ru: [фроллини] }
  per100:
    {
      kcal: 426,
      proteinGrams: 7.2,
      fatGrams: 13.8,
      carbsGrams: 69.1,
      fiberGrams: 1.9,
      sugarGrams: 22,
      sodiumMilligrams: 223,
    }
  source: CREA food composition tables, 2019, 000900
  portions: { piece: 10 }
  art: cookie
  diet: vegetarian
  popularity: 6
- id: petit-beurre
  name: { en: Petit beurre, ru: Печенье «Пти-бёр» }
  aliases: { en: [petit beurre biscuit, tea biscuit, biscotti secchi], ru: [] }
  per100:
    {
      kcal: 444,
      proteinGrams: 8.1,
      fatGrams: 12.1,
      carbsGrams: 76.8,
      fiberGrams: 2.3,
      sugarGrams: 21.5,
      sodiumMilligrams: 462,
    }
  source: Anses Ciqual French food composition table, 2020, 24015, with energy computed from its macros
  portions: { piece: 8 }
  art: cookie
  diet: vegetarian
  popularity: 7
- id: biscuit-whole-wheat
  name: { en: Wholemeal biscuit, ru: Печенье из цельнозерновой муки }
  aliases: { en: [whole wheat cookie, biscotti integrali], ru: [] }
  per100:
    {
      kcal: 419,
      proteinGrams: 7.8,
      fatGrams: 12.3,
      carbsGrams: 73,
      fiberGrams: 6,
      sugarGrams: 28.8,
      sodiumMilligrams: 225,
    }
  source: CREA food composition tables, 2019, 000910
  portions: { piece: 9 }
  art: cookie
  diet: vegetarian
  popularity: 7
- id: biscuit-breakfast
  name: { en: Breakfast biscuit, ru: Печенье злаковое для завтрака }
  aliases: { en: [cereal biscuit, belvita], ru: [] }
  per100:
    {
      kcal: 445,
      proteinGrams: 7.4,
      fatGrams: 15.7,
      carbsGrams: 73,
      fiberGrams: 5.3,
      sugarGrams: 23.4,
      sodiumMilligrams: 348,
    }
  source: Anses Ciqual French food composition table, 2020, 24041
  portions: { piece: 12.5, pack: 50 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: biscotti
  name: { en: Biscotti, ru: Бискотти }
  aliases: { en: [cantucci, cantuccini], ru: [кантуччи] }
  per100:
    {
      kcal: 373,
      proteinGrams: 7.63,
      fatGrams: 8.38,
      carbsGrams: 66.99,
      fiberGrams: 1.4,
      sugarGrams: 28.44,
      sodiumMilligrams: 262,
    }
  source: USDA FoodData Central 2707902
  portions: { piece: 15 }
  art: cookie
  diet: vegetarian
  popularity: 9
- id: speculoos
  name: { en: Speculoos, ru: Печенье спекулос }
  aliases: { en: [biscoff, speculaas, lotus biscoff, biscoff biscuit, lotus biscuit], ru: [] }
  per100:
    {
      kcal: 481,
      proteinGrams: 5.9,
      fatGrams: 19.7,
      carbsGrams: 70.9,
      fiberGrams: 1.9,
      sugarGrams: 32.6,
      sodiumMilligrams: 343,
    }
  source: Anses Ciqual French food composition table, 2020, 24009, with energy computed from its macros
  portions: { piece: 8 }
  art: cookie
  diet: vegan
  popularity: 9
- id: palmier
  name: { en: Palmier, ru: Печенье слоёное «Ушки» }
  aliases: { en: [palmera, palmerita, khari biscuit], ru: [пальмье] }
  per100:
    {
      kcal: 501,
      proteinGrams: 5.9,
      fatGrams: 28.2,
      carbsGrams: 58.4,
      fiberGrams: 5.3,
      sugarGrams: 21.8,
      sodiumMilligrams: 463,
    }
  source: Anses Ciqual French food composition table, 2020, 24660, with energy computed from its macros
  portions: { piece: 25 }
  art: cookie
  diet: vegetarian
  popularity: 5
- id: macaron
  name: { en: Macaron, ru: Пирожное макарон }
  aliases: { en: [french macaron], ru: [макаронс, макарун, пирожное макарон, макарунс] }
  per100:
    {
      kcal: 435,
      proteinGrams: 10,
      fatGrams: 21.2,
      carbsGrams: 52.6,
      fiberGrams: 2.9,
      sugarGrams: 45.2,
      sodiumMilligrams: 66,
    }
  source: Anses Ciqual French food composition table, 2020, 23024, with energy computed from its macros
  portions: { piece: 15 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: madeleine
  name: { en: Madeleine, ru: Печенье мадлен }
  aliases: { en: [magdalena], ru: [мадлен] }
  per100:
    {
      kcal: 464,
      proteinGrams: 5.2,
      fatGrams: 25.2,
      carbsGrams: 54.7,
      fiberGrams: 1.2,
      sugarGrams: 23.8,
      sodiumMilligrams: 355,
    }
  source: Anses Ciqual French food composition table, 2020, 24632, with energy computed from its macros
  portions: { piece: 25 }
  art: cupcake
  diet: vegetarian
  popularity: 7
- id: cornetto-pastry
  name: { en: Italian croissant, ru: Корнетто }
  aliases: { en: [cornetto pastry, cornetti], ru: [] }
  per100:
    {
      kcal: 403,
      proteinGrams: 7.2,
      fatGrams: 18.3,
      carbsGrams: 52.8,
      fiberGrams: 2.1,
      sugarGrams: 10.6,
      sodiumMilligrams: 350,
    }
  source: CREA food composition tables, 2019, 002500
  portions: { piece: 50 }
  art: croissant
  diet: vegetarian
  popularity: 5
- id: merendina
  name: { en: Italian snack cake, ru: Кекс итальянский порционный }
  aliases: { en: [merendina, merendine, brioche snack cake], ru: [] }
  per100: { kcal: 440, proteinGrams: 8.2, fatGrams: 17.6, carbsGrams: 62.8, fiberGrams: 1, sugarGrams: 22.5 }
  source: CREA food composition tables, 2019, 210060
  portions: { piece: 40 }
  art: cupcake
  diet: vegetarian
  popularity: 4
- id: pain-aux-raisins
  name: { en: Pain aux raisins, ru: Улитка с изюмом }
  aliases: { en: [raisin swirl, pain au raisin, raisin danish], ru: [] }
  per100:
    {
      kcal: 333,
      proteinGrams: 5.6,
      fatGrams: 9,
      carbsGrams: 58.7,
      fiberGrams: 2.8,
      sugarGrams: 18.7,
      sodiumMilligrams: 280,
    }
  source: Anses Ciqual French food composition table, 2020, 7720
  portions: { piece: 110 }
  art: croissant
  diet: vegetarian
  popularity: 9
- id: pain-au-lait
  name: { en: Pain au lait, ru: Булочка сдобная французская }
  aliases: { en: [brioche roll], ru: [] }
  per100:
    {
      kcal: 359,
      proteinGrams: 8.9,
      fatGrams: 12.3,
      carbsGrams: 54,
      fiberGrams: 1.8,
      sugarGrams: 11.9,
      sodiumMilligrams: 423,
    }
  source: Anses Ciqual French food composition table, 2020, 7711
  portions: { piece: 35 }
  art: bread
  diet: vegetarian
  popularity: 5
- id: apple-turnover
  name: { en: Apple turnover, ru: Слойка с яблоком }
  aliases: { en: [chausson aux pommes], ru: [] }
  per100:
    {
      kcal: 338,
      proteinGrams: 4.2,
      fatGrams: 18.7,
      carbsGrams: 39.7,
      fiberGrams: 3.1,
      sugarGrams: 11.2,
      sodiumMilligrams: 340,
    }
  source: Anses Ciqual French food composition table, 2020, 23480
  portions: { piece: 100 }
  art: pie
  diet: vegetarian
  popularity: 12
- id: crostata
  name: { en: Jam tart, ru: Кростата с джемом }
  aliases: { en: [crostata, crostatina], ru: [кростата] }
  per100: { kcal: 339, proteinGrams: 4.9, fatGrams: 8.2, carbsGrams: 65.5 }
  source: CREA food composition tables, 2019, 208510
  portions: { slice: 70 }
  art: pie
  diet: vegetarian
  popularity: 7
- id: tarte-tatin
  name: { en: Tarte Tatin, ru: Тарт татен }
  per100:
    {
      kcal: 243,
      proteinGrams: 2.3,
      fatGrams: 9.3,
      carbsGrams: 37.8,
      fiberGrams: 0.7,
      sugarGrams: 24.9,
      sodiumMilligrams: 76,
    }
  source: Anses Ciqual French food composition table, 2020, 23496, with energy computed from its macros
  portions: { slice: 120 }
  art: pie
  diet: vegetarian
  popularity: 4
- id: flan-patissier
  name: { en: Flan pâtissier, ru: Флан парижский }
  aliases: { en: [parisian flan], ru: [] }
  per100:
    {
      kcal: 235,
      proteinGrams: 3.7,
      fatGrams: 11.3,
      carbsGrams: 29.9,
      fiberGrams: 0.7,
      sugarGrams: 18.4,
      sodiumMilligrams: 94,
    }
  source: Anses Ciqual French food composition table, 2020, 23525, with energy computed from its macros
  portions: { slice: 140 }
  art: pie
  diet: vegetarian
  popularity: 3
- id: clafoutis
  name: { en: Clafoutis, ru: Клафути }
  per100:
    {
      kcal: 192,
      proteinGrams: 5.1,
      fatGrams: 6.5,
      carbsGrams: 29.1,
      fiberGrams: 1.9,
      sugarGrams: 21.4,
      sodiumMilligrams: 77,
    }
  source: Anses Ciqual French food composition table, 2020, 39216
  portions: { slice: 120 }
  art: pie
  diet: vegetarian
  popularity: 3
- id: panettone
  name: { en: Panettone, ru: Панеттоне }
  per100:
    { kcal: 337, proteinGrams: 6.4, fatGrams: 10.7, carbsGrams: 55.3, fiberGrams: 2.1, sugarGrams: 22.9 }
  source: CREA food composition tables, 2019, 216000
  portions: { slice: 80 }
  art: cake
  diet: vegetarian
  popularity: 8
- id: cannoli
  name: { en: Cannoli, ru: Канноли }
  aliases: { en: [cannolo], ru: [] }
  per100:
    {
      kcal: 325,
      proteinGrams: 7.2,
      fatGrams: 14.6,
      carbsGrams: 43.3,
      fiberGrams: 2.1,
      sugarGrams: 26.1,
      sodiumMilligrams: 118,
    }
  source: CREA food composition tables, 2019, PC0002
  portions: { piece: 90 }
  art: cake
  diet: omni
  popularity: 7
- id: torrone
  name: { en: Almond nougat, ru: Нуга миндальная }
  aliases: { en: [torrone, turron], ru: [туррон, торроне] }
  per100: { kcal: 483, proteinGrams: 10.8, fatGrams: 26.8, carbsGrams: 53.9, fiberGrams: 1.9, sugarGrams: 52 }
  source: CREA food composition tables, 2019, 202800
  portions: { piece: 25 }
  art: candy
  diet: vegetarian
  popularity: 5
- id: marzipan
  name: { en: Marzipan, ru: Марципан }
  aliases: { en: [almond paste, mazapan], ru: [] }
  per100:
    {
      kcal: 432,
      proteinGrams: 7,
      fatGrams: 13.5,
      carbsGrams: 73.1,
      fiberGrams: 2.8,
      sugarGrams: 60.1,
      sodiumMilligrams: 7,
    }
  source: Anses Ciqual French food composition table, 2020, 15201
  portions: { piece: 20 }
  art: candy
  diet: vegan
  popularity: 9
- id: mozzarella-fresh
  name: { en: 'Mozzarella, fresh', ru: Моцарелла в рассоле }
  aliases: { en: [fior di latte, mozzarella ball, bocconcini, mozzarella pearls], ru: [фиор ди латте] }
  per100:
    {
      kcal: 253,
      proteinGrams: 18.7,
      fatGrams: 19.5,
      carbsGrams: 0.7,
      fiberGrams: 0,
      sugarGrams: 0.7,
      sodiumMilligrams: 200,
    }
  source: CREA food composition tables, 2019, 164820
  portions: { piece: 125, slice: 20 }
  art: cheese
  diet: vegetarian
  popularity: 14
- id: mozzarella-buffalo
  name: { en: Buffalo mozzarella, ru: Моцарелла из молока буйволицы }
  aliases: { en: [buffalo mozzarella cheese, mozzarella di bufala], ru: [моцарелла буффало] }
  per100: { kcal: 288, proteinGrams: 16.7, fatGrams: 24.4, carbsGrams: 0.4, fiberGrams: 0, sugarGrams: 0.4 }
  source: CREA food composition tables, 2019, 164810
  portions: { piece: 125, slice: 20 }
  art: cheese
  diet: vegetarian
  popularity: 9
- id: ricotta-sheep
  name: { en: "Sheep's milk ricotta", ru: Рикотта овечья }
  aliases: { en: [sheep ricotta, sheep milk ricotta cheese, ricotta di pecora, anthotyro], ru: [] }
  per100:
    {
      kcal: 157,
      proteinGrams: 9.5,
      fatGrams: 11.5,
      carbsGrams: 4.2,
      fiberGrams: 0,
      sugarGrams: 4.2,
      sodiumMilligrams: 85,
    }
  source: CREA food composition tables, 2019, 166810
  portions: { serving: 100, spoon: 25 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: stracchino
  name: { en: Stracchino, ru: Сыр страккино }
  aliases: { en: [stracchino cheese, crescenza, crescenza cheese], ru: [страккино] }
  per100: { kcal: 300, proteinGrams: 18.5, fatGrams: 25.1, carbsGrams: 0, fiberGrams: 0, sugarGrams: 0 }
  source: CREA food composition tables, 2019, 167250
  portions: { serving: 50 }
  art: cheese
  diet: vegetarian
  popularity: 5
- id: caciotta
  name: { en: Caciotta, ru: Сыр качотта }
  aliases: { en: [caciotta cheese], ru: [качотта] }
  per100: { kcal: 384, proteinGrams: 24.5, fatGrams: 31, carbsGrams: 1.8, fiberGrams: 0, sugarGrams: 1.8 }
  source: CREA food composition tables, 2019, 160820
  portions: { slice: 25, serving: 50 }
  art: cheese
  diet: vegetarian
  popularity: 6
- id: caciocavallo
  name: { en: Caciocavallo, ru: Сыр качокавалло }
  aliases: { en: [caciocavallo cheese], ru: [качокавалло] }
  per100:
    {
      kcal: 431,
      proteinGrams: 35.7,
      fatGrams: 31.1,
      carbsGrams: 2.3,
      fiberGrams: 0,
      sugarGrams: 2.3,
      sodiumMilligrams: 960,
    }
  source: CREA food composition tables, 2019, 160800
  portions: { slice: 25, serving: 50 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: scamorza
  name: { en: Scamorza, ru: Сыр скаморца }
  aliases: { en: [scamorza cheese, provola], ru: [скаморца] }
  per100: { kcal: 334, proteinGrams: 25, fatGrams: 25.6, carbsGrams: 1, fiberGrams: 0, sugarGrams: 1 }
  source: CREA food composition tables, 2019, 167200
  portions: { slice: 25, serving: 50 }
  art: cheese
  diet: vegetarian
  popularity: 5
- id: taleggio
  name: { en: Taleggio, ru: Сыр таледжо }
  aliases: { en: [taleggio cheese], ru: [таледжо] }
  per100:
    {
      kcal: 315,
      proteinGrams: 19,
      fatGrams: 26.2,
      carbsGrams: 0.9,
      fiberGrams: 0,
      sugarGrams: 0.9,
      sodiumMilligrams: 873,
    }
  source: CREA food composition tables, 2019, 167600
  portions: { serving: 40 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: robiola
  name: { en: Robiola, ru: Сыр робиола }
  aliases: { en: [robiola cheese], ru: [робиола] }
  per100: { kcal: 338, proteinGrams: 20, fatGrams: 27.7, carbsGrams: 2.3, fiberGrams: 0, sugarGrams: 2.3 }
  source: CREA food composition tables, 2019, 166850
  portions: { serving: 50 }
  art: cheese
  diet: vegetarian
  popularity: 2
- id: comte
  name: { en: Comté, ru: Сыр конте }
  aliases: { en: [comte cheese, beaufort], ru: [конте] }
  per100:
    {
      kcal: 418,
      proteinGrams: 26.7,
      fatGrams: 34.6,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 322,
    }
  source: Anses Ciqual French food composition table, 2020, 12110
  portions: { serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 7
- id: raclette
  name: { en: Raclette cheese, ru: Сыр раклет }
  aliases: { en: [raclette], ru: [раклет] }
  per100:
    {
      kcal: 342,
      proteinGrams: 22.9,
      fatGrams: 27.5,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 676,
    }
  source: Anses Ciqual French food composition table, 2020, 12749
  portions: { slice: 28 }
  art: cheese
  diet: vegetarian
  popularity: 5
- id: reblochon
  name: { en: Reblochon, ru: Сыр реблошон }
  aliases: { en: [reblochon cheese], ru: [реблошон] }
  per100:
    {
      kcal: 326,
      proteinGrams: 19.9,
      fatGrams: 27.4,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 509,
    }
  source: Anses Ciqual French food composition table, 2020, 12045
  portions: { serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 2
- id: sheep-cheese-pressed
  name: { en: "Sheep's cheese, semi-hard", ru: Сыр овечий полутвёрдый }
  aliases:
    {
      en: [sheep cheese, manchego, manchego cheese, ossau-iraty, graviera, kefalotyri],
      ru: [манчего, овечий сыр],
    }
  per100:
    {
      kcal: 384,
      proteinGrams: 23.4,
      fatGrams: 32.3,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 738,
    }
  source: Anses Ciqual French food composition table, 2020, 12827
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 8
- id: fromage-blanc
  name: { en: Fromage blanc, ru: Фромаж блан }
  aliases: { en: [queso batido], ru: [] }
  per100:
    {
      kcal: 77,
      proteinGrams: 7.9,
      fatGrams: 3.3,
      carbsGrams: 3.5,
      fiberGrams: 0,
      sugarGrams: 3.5,
      sodiumMilligrams: 42,
    }
  source: Anses Ciqual French food composition table, 2020, 19646
  portions: { serving: 100, spoon: 25 }
  art: milk
  diet: vegetarian
  popularity: 5
- id: yogurt-whole-fruit
  name: { en: Whole milk yogurt with fruit, ru: Йогурт фруктовый из цельного молока }
  aliases: { en: [whole milk fruit yogurt, full-fat fruit yogurt], ru: [] }
  per100:
    {
      kcal: 96,
      proteinGrams: 3.5,
      fatGrams: 2.4,
      carbsGrams: 14.4,
      fiberGrams: 0.2,
      sugarGrams: 13.6,
      sodiumMilligrams: 47,
    }
  source: Anses Ciqual French food composition table, 2020, 19587
  portions: { pack: 125 }
  art: milk
  diet: vegetarian
  popularity: 10
- id: yogurt-sheep
  name: { en: "Sheep's milk yogurt", ru: Йогурт овечий }
  aliases: { en: [sheep yogurt], ru: [] }
  per100:
    {
      kcal: 69,
      proteinGrams: 3.8,
      fatGrams: 3.4,
      carbsGrams: 5,
      fiberGrams: 0,
      sugarGrams: 2.6,
      sodiumMilligrams: 3,
    }
  source: Anses Ciqual French food composition table, 2020, 19550
  portions: { pack: 125 }
  art: milk
  diet: vegetarian
  popularity: 3
- id: prosciutto-cotto
  name: { en: Prosciutto cotto, ru: Ветчина варёная итальянская }
  aliases: { en: [italian cooked ham, jambon blanc, jambon de paris, jamon york], ru: [прошутто котто] }
  per100:
    { kcal: 138, proteinGrams: 15.7, fatGrams: 7.6, carbsGrams: 1.7, fiberGrams: 0, sodiumMilligrams: 840 }
  source: CREA food composition tables, 2019, 110400
  portions: { slice: 20 }
  art: bacon
  diet: omni
  popularity: 8
- id: serrano-ham
  name: { en: Serrano ham, ru: Хамон серрано }
  aliases: { en: [jamon, jamon serrano, presunto], ru: [хамон] }
  per100:
    {
      kcal: 235,
      proteinGrams: 30.4,
      fatGrams: 12.3,
      carbsGrams: 0.8,
      fiberGrams: 0,
      sugarGrams: 0.4,
      sodiumMilligrams: 1990,
    }
  source: Anses Ciqual French food composition table, 2020, 28845
  portions: { slice: 15 }
  art: bacon
  diet: omni
  popularity: 12
- id: speck
  name: { en: Speck, ru: Шпек }
  aliases: { en: [speck ham], ru: [] }
  per100:
    { kcal: 299, proteinGrams: 30.7, fatGrams: 19.1, carbsGrams: 1.2, fiberGrams: 0, sodiumMilligrams: 1640 }
  source: CREA food composition tables, 2019, 110800
  portions: { slice: 12 }
  art: bacon
  diet: omni
  popularity: 4
- id: coppa
  name: { en: Coppa, ru: Коппа }
  aliases: { en: [capocollo, capicola], ru: [] }
  per100:
    { kcal: 400, proteinGrams: 28.9, fatGrams: 31.6, carbsGrams: 0, fiberGrams: 0, sodiumMilligrams: 1960 }
  source: CREA food composition tables, 2019, 110150
  portions: { slice: 8 }
  art: bacon
  diet: omni
  popularity: 5
- id: pancetta
  name: { en: Pancetta, ru: Панчетта }
  aliases: { en: [raw pancetta, salted pancetta], ru: [] }
  per100:
    {
      kcal: 337,
      proteinGrams: 20.9,
      fatGrams: 28.1,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1016,
    }
  source: CREA food composition tables, 2019, 110310
  portions: { slice: 12, serving: 30 }
  art: bacon
  diet: omni
  popularity: 10
- id: lardons
  name: { en: Lardons, ru: Лардоны из грудинки }
  aliases: { en: [bacon lardons], ru: [] }
  per100:
    {
      kcal: 275,
      proteinGrams: 16.7,
      fatGrams: 22.6,
      carbsGrams: 1.3,
      fiberGrams: 0.3,
      sugarGrams: 0.8,
      sodiumMilligrams: 1100,
    }
  source: Anses Ciqual French food composition table, 2020, 28720
  portions: { serving: 50 }
  art: bacon
  diet: omni
  popularity: 6
- id: saucisson-sec
  name: { en: Saucisson sec, ru: Колбаса сыровяленая французская }
  aliases: { en: [saucisson, fuet, salchichon], ru: [фуэт, сальчичон] }
  per100:
    {
      kcal: 418,
      proteinGrams: 24.2,
      fatGrams: 34.5,
      carbsGrams: 3.1,
      fiberGrams: 0.7,
      sugarGrams: 1.2,
      sodiumMilligrams: 1900,
    }
  source: Anses Ciqual French food composition table, 2020, 30300
  portions: { slice: 5, serving: 30 }
  art: bacon
  diet: omni
  popularity: 7
- id: rillettes
  name: { en: Pork rillettes, ru: Рийет из свинины }
  aliases: { en: [rillettes], ru: [рийет] }
  per100:
    {
      kcal: 414,
      proteinGrams: 16.7,
      fatGrams: 38.3,
      carbsGrams: 0.6,
      fiberGrams: 0.5,
      sugarGrams: 0.2,
      sodiumMilligrams: 389,
    }
  source: Anses Ciqual French food composition table, 2020, 8001
  portions: { spoon: 20 }
  art: jar
  diet: omni
  popularity: 3
- id: country-pate
  name: { en: Country pâté, ru: Паштет деревенский }
  aliases: { en: [pate de campagne, pork terrine], ru: [террин] }
  per100:
    {
      kcal: 323,
      proteinGrams: 15.5,
      fatGrams: 28.2,
      carbsGrams: 1.5,
      fiberGrams: 0,
      sugarGrams: 0.6,
      sodiumMilligrams: 617,
    }
  source: Anses Ciqual French food composition table, 2020, 8211
  portions: { slice: 50 }
  art: jar
  diet: omni
  popularity: 4
- id: horse-meat-raw
  name: { en: 'Horse meat, raw', ru: Конина сырая }
  usda: '17170'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 3
- id: anchovies-salted
  name: { en: 'Anchovies, salted', ru: Анчоусы солёные }
  aliases: { en: [], ru: [хамса солёная] }
  per100: { kcal: 137, proteinGrams: 25, fatGrams: 3.1, carbsGrams: 2.3, fiberGrams: 0, sugarGrams: 2.3 }
  source: CREA food composition tables, 2019, 120030
  portions: { piece: 6 }
  art: fish
  diet: omni
  popularity: 3
- id: anchovies-marinated
  name: { en: 'Anchovies, marinated', ru: Анчоусы маринованные }
  aliases: { en: [boquerones, alici marinate], ru: [] }
  per100:
    {
      kcal: 120,
      proteinGrams: 14.2,
      fatGrams: 6.4,
      carbsGrams: 1.5,
      fiberGrams: 0.1,
      sugarGrams: 1.4,
      sodiumMilligrams: 280,
    }
  source: CREA food composition tables, 2019, PC0036
  portions: { serving: 60 }
  art: fish
  diet: omni
  popularity: 3
- id: taramasalata
  name: { en: Taramasalata, ru: Тарамасалата }
  aliases: { en: [tarama, taramosalata, salata de icre], ru: [тарама] }
  per100:
    {
      kcal: 534,
      proteinGrams: 6.8,
      fatGrams: 54.8,
      carbsGrams: 3.9,
      fiberGrams: 0.7,
      sugarGrams: 0.8,
      sodiumMilligrams: 676,
    }
  source: Anses Ciqual French food composition table, 2020, 8293
  portions: { spoon: 18 }
  art: jar
  diet: omni
  popularity: 5
- id: porcini
  name: { en: Porcini mushrooms, ru: Белые грибы }
  aliases:
    {
      en: [porcini, porcino, porcino mushrooms, ceps],
      ru: [боровики, подберёзовики, подосиновики, лесные грибы],
    }
  per100:
    {
      kcal: 31,
      proteinGrams: 3.9,
      fatGrams: 0.7,
      carbsGrams: 3.5,
      fiberGrams: 2.5,
      sugarGrams: 1,
      sodiumMilligrams: 52,
    }
  source: CREA food composition tables, 2019, 006030
  portions: { serving: 100 }
  art: mushroom
  diet: vegan
  popularity: 10
- id: chicory-greens
  name: { en: Chicory greens, ru: Цикорий листовой }
  aliases: { en: [cicoria, wild chicory], ru: [] }
  usda: '11152'
  portions: { serving: 80 }
  art: leafyGreen
  diet: vegan
  popularity: 3
