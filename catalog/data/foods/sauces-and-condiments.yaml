- id: sugar
  name: { en: Sugar, ru: Сахар }
  aliases:
    {
      en: [white sugar, granulated sugar, caster sugar, sugar cube],
      ru: [сахарный песок, рафинад, сахарок, нават, набат],
    }
  usda: '19335'
  portions: { teaspoon: 4.2, spoon: 12.5, piece: 4, cup: 200 }
  art: salt
  diet: vegan
  popularity: 86

- id: brown-sugar
  name: { en: Brown sugar, ru: Сахар коричневый }
  aliases: { en: [demerara, muscovado, palm sugar, gula melaka], ru: [тростниковый сахар] }
  usda: '19334'
  portions: { teaspoon: 4.6, spoon: 14, cup: 220 }
  art: salt
  diet: vegan
  popularity: 44

- id: powdered-sugar
  name: { en: Powdered sugar, ru: Сахарная пудра }
  aliases: { en: [icing sugar], ru: [] }
  usda: '19336'
  portions: { teaspoon: 2.5, spoon: 8, cup: 120 }
  art: salt
  diet: vegan
  popularity: 20

- id: fructose
  name: { en: Fructose, ru: Фруктоза }
  usda: '43216'
  portions: { teaspoon: 4 }
  art: salt
  diet: vegan
  popularity: 8

- id: stevia
  name: { en: Stevia, ru: Стевия }
  aliases:
    {
      en:
        [
          sweetener,
          sucralose,
          aspartame,
          saccharin,
          splenda,
          truvia,
          canderel,
          sweet n low,
          monk fruit sweetener,
        ],
      ru: [подсластитель, сахарозаменитель, сахзам, эритрит, эритритол, сукралоза, фитпарад],
    }
  usda: '19918'
  # USDA lists 100 g of carbohydrates and no energy.
  polyolGrams: 100
  portions: { pack: 1 }
  art: herb
  diet: vegan
  popularity: 30

- id: honey
  name: { en: Honey, ru: Мёд }
  aliases:
    {
      en: [manuka honey, hot honey, raw honey],
      ru: [медок, мёд в сотах, липовый мёд, цветочный мёд, гречишный мёд],
    }
  usda: '19296'
  portions: { teaspoon: 7, spoon: 21 }
  art: honey
  diet: vegan
  popularity: 80

- id: maple-syrup
  name: { en: Maple syrup, ru: Кленовый сироп }
  usda: '19353'
  portions: { spoon: 20, teaspoon: 7 }
  art: honey
  diet: vegan
  popularity: 52

- id: agave-syrup
  name: { en: Agave syrup, ru: Сироп агавы }
  aliases: { en: [agave nectar, agave], ru: [сироп топинамбура, сироп цикория] }
  usda: '19912'
  portions: { teaspoon: 7, spoon: 21 }
  art: honey
  diet: vegan
  popularity: 22

- id: pancake-syrup
  name: { en: Pancake syrup, ru: Сироп для блинов }
  aliases: { en: [syrup], ru: [] }
  usda: '19129'
  portions: { spoon: 20 }
  art: honey
  diet: vegan
  popularity: 26

- id: fruit-syrup
  name: { en: Fruit syrup, ru: Сироп фруктовый }
  aliases: { en: [rose syrup], ru: [сироп] }
  usda: '19030'
  portions: { spoon: 20, teaspoon: 7 }
  art: honey
  diet: vegan
  popularity: 20

- id: corn-syrup
  name: { en: Corn syrup, ru: Кукурузный сироп }
  aliases: { en: [golden syrup, glucose syrup, liquid glucose], ru: [глюкозный сироп] }
  usda: '19350'
  portions: { spoon: 22 }
  art: honey
  diet: vegan
  popularity: 14

- id: molasses
  name: { en: Molasses, ru: Патока }
  aliases: { en: [treacle], ru: [меласса] }
  usda: '19304'
  portions: { spoon: 20 }
  art: honey
  diet: vegan
  popularity: 8

- id: chocolate-sauce
  name: { en: Chocolate sauce, ru: Шоколадный соус }
  aliases: { en: [hot fudge], ru: [шоколадный топпинг] }
  usda: '19348'
  portions: { spoon: 19 }
  art: chocolate
  diet: vegetarian
  popularity: 18

- id: chocolate-spread
  name: { en: Chocolate spread, ru: Шоколадная паста }
  aliases: { en: [nutella, hazelnut spread], ru: [нутелла] }
  usda: '19125'
  portions: { spoon: 19, teaspoon: 7 }
  art: chocolate
  diet: vegetarian
  popularity: 58

- id: jam
  name: { en: Jam, ru: Варенье }
  aliases:
    {
      en: [preserves, strawberry jam, raspberry jam, fruit jam, fruit jelly, fruit preserves, confiture],
      ru:
        [
          джем,
          конфитюр,
          клубничное варенье,
          малиновое варенье,
          вишнёвое варенье,
          варенье из смородины,
          смородиновое варенье,
          черничное варенье,
          яблочное варенье,
          сливовое варенье,
          вареньице,
        ],
    }
  usda: '19297'
  portions: { spoon: 20, teaspoon: 7 }
  art: jar
  diet: vegan
  popularity: 68

- id: apricot-jam
  name: { en: Apricot jam, ru: Джем абрикосовый }
  aliases: { en: [], ru: [абрикосовое варенье] }
  usda: '19719'
  portions: { spoon: 20, teaspoon: 7 }
  art: jar
  diet: vegan
  popularity: 26

- id: reduced-sugar-jam
  name: { en: Reduced-sugar jam, ru: Джем низкокалорийный }
  aliases: { en: [light jam, diet jam], ru: [] }
  usda: '43344'
  portions: { spoon: 18, teaspoon: 6 }
  art: jar
  diet: vegan
  popularity: 18

- id: grape-jelly
  name: { en: Grape jelly, ru: Джем-желе }
  aliases: { en: [fruit jelly spread, jelly, redcurrant jelly, pepper jelly], ru: [] }
  usda: '19300'
  portions: { spoon: 21 }
  art: jar
  diet: vegan
  popularity: 24

- id: orange-marmalade
  name: { en: Orange marmalade, ru: Джем апельсиновый }
  aliases: { en: [marmalade, lime marmalade], ru: [] }
  usda: '19303'
  portions: { spoon: 20, teaspoon: 7 }
  art: jar
  diet: vegan
  popularity: 26

- id: apple-butter
  name: { en: Apple butter, ru: Повидло }
  aliases: { en: [], ru: [яблочное повидло] }
  usda: '19294'
  portions: { spoon: 17 }
  art: jar
  diet: vegan
  popularity: 20

- id: ketchup
  name: { en: Ketchup, ru: Кетчуп }
  aliases: { en: [catsup, tomato ketchup], ru: [краснодарский соус, кетчуп хайнц] }
  usda: '11935'
  portions: { spoon: 17, teaspoon: 6, pack: 9 }
  art: tomato
  diet: vegan
  popularity: 72

- id: mayonnaise
  name: { en: Mayonnaise, ru: Майонез }
  aliases: { en: [mayo, hellmann's, kewpie mayo], ru: [провансаль, мазик, майонезик, майонез махеевъ, мазек] }
  usda: '04025'
  portions: { spoon: 14, teaspoon: 5 }
  art: jar
  diet: vegetarian
  popularity: 76

- id: light-mayonnaise
  name: { en: Light mayonnaise, ru: Майонез лёгкий }
  aliases: { en: [light mayo, reduced-fat mayonnaise, lighter mayo], ru: [] }
  usda: '04641'
  portions: { spoon: 15, teaspoon: 5 }
  art: jar
  diet: vegetarian
  popularity: 46

- id: olive-oil-mayonnaise
  name: { en: Olive oil mayonnaise, ru: Майонез оливковый лёгкий }
  usda: '04708'
  portions: { spoon: 15 }
  art: jar
  diet: vegetarian
  popularity: 18

- id: vegan-mayonnaise
  name: { en: Vegan mayonnaise, ru: Майонез постный }
  aliases: { en: [vegan mayo], ru: [веганский майонез] }
  per100:
    {
      kcal: 232,
      proteinGrams: 0.3,
      fatGrams: 19.2,
      carbsGrams: 16,
      fiberGrams: 0,
      sugarGrams: 6,
      sodiumMilligrams: 497,
    }
  source: USDA FoodData Central 2710205
  portions: { spoon: 15 }
  art: jar
  diet: vegan
  popularity: 16

- id: mustard
  name: { en: Mustard, ru: Горчица }
  aliases: { en: [yellow mustard], ru: [горчичка] }
  usda: '02046'
  portions: { teaspoon: 5, spoon: 15 }
  art: jar
  diet: vegan
  popularity: 52

- id: dijon-mustard
  name: { en: Dijon mustard, ru: Горчица дижонская }
  aliases: { en: [wholegrain mustard], ru: [зернистая горчица, французская горчица] }
  per100: { kcal: 150, proteinGrams: 6.5, fatGrams: 8.6, carbsGrams: 15.7 }
  source: Median of 7 Open Food Facts products
  portions: { teaspoon: 5, spoon: 15 }
  art: jar
  diet: vegan
  popularity: 32

- id: horseradish
  name: { en: Horseradish, ru: Хрен }
  aliases: { en: [], ru: [столовый хрен] }
  usda: '02055'
  portions: { teaspoon: 5, spoon: 15 }
  art: jar
  diet: vegan
  popularity: 24

- id: creamy-horseradish-sauce
  name: { en: Creamy horseradish sauce, ru: Хрен сливочный }
  usda: '27066'
  portions: { teaspoon: 6, spoon: 17 }
  art: jar
  diet: vegetarian
  popularity: 9

- id: wasabi
  name: { en: Wasabi, ru: Васаби }
  usda: '27064'
  portions: { teaspoon: 7 }
  art: jar
  diet: vegan
  popularity: 16

- id: pickled-ginger
  name: { en: Pickled ginger, ru: Имбирь маринованный }
  aliases: { en: [sushi ginger, gari], ru: [] }
  usda: '31033'
  portions: { spoon: 13 }
  art: ginger
  diet: vegan
  popularity: 20

- id: adjika
  name: { en: Adjika, ru: Аджика }
  aliases: { en: [ajika], ru: [] }
  per100: { kcal: 63, proteinGrams: 1.3, fatGrams: 0, carbsGrams: 14.5 }
  source: Median of 5 Open Food Facts products
  portions: { teaspoon: 7, spoon: 20 }
  art: chili
  diet: vegan
  popularity: 30

- id: soy-sauce
  name: { en: Soy sauce, ru: Соевый соус }
  aliases: { en: [soya sauce, shoyu, ponzu], ru: [] }
  usda: '16123'
  portions: { spoon: 16, teaspoon: 5 }
  art: pouringLiquid
  diet: vegan
  popularity: 62

- id: reduced-salt-soy-sauce
  name: { en: Reduced-salt soy sauce, ru: Соевый соус малосолёный }
  aliases: { en: [low sodium soy sauce], ru: [] }
  usda: '16424'
  portions: { spoon: 14, teaspoon: 5 }
  art: pouringLiquid
  diet: vegan
  popularity: 26

- id: tamari
  name: { en: Tamari, ru: Тамари }
  usda: '16124'
  portions: { spoon: 18, teaspoon: 6 }
  art: pouringLiquid
  diet: vegan
  popularity: 10

- id: teriyaki-sauce
  name: { en: Teriyaki sauce, ru: Соус терияки }
  aliases: { en: [teriyaki, eel sauce, kecap manis, sweet soy sauce], ru: [терияки, соус унаги] }
  usda: '06112'
  portions: { spoon: 18 }
  art: pouringLiquid
  diet: vegan
  popularity: 36

- id: oyster-sauce
  name: { en: Oyster sauce, ru: Устричный соус }
  usda: '06176'
  portions: { spoon: 18 }
  art: pouringLiquid
  diet: omni
  popularity: 16

- id: fish-sauce
  name: { en: Fish sauce, ru: Рыбный соус }
  aliases: { en: [padaek, pa daek, pla ra, nam pla, nuoc mam, budu], ru: [] }
  usda: '06179'
  portions: { spoon: 18, teaspoon: 6 }
  art: pouringLiquid
  diet: omni
  popularity: 14

- id: hoisin-sauce
  name: { en: Hoisin sauce, ru: Соус хойсин }
  usda: '06175'
  portions: { spoon: 16 }
  art: pouringLiquid
  diet: vegan
  popularity: 14

- id: worcestershire-sauce
  name: { en: Worcestershire sauce, ru: Вустерский соус }
  aliases: { en: [worcester sauce], ru: [ворчестер] }
  usda: '06971'
  portions: { teaspoon: 6, spoon: 17 }
  art: pouringLiquid
  diet: omni
  popularity: 16

- id: sweet-and-sour-sauce
  name: { en: Sweet and sour sauce, ru: Кисло-сладкий соус }
  usda: '27050'
  portions: { spoon: 17, pack: 25 }
  art: jar
  diet: vegan
  popularity: 28

- id: sweet-chili-sauce
  name: { en: Sweet chili sauce, ru: Соус чили сладкий }
  aliases: { en: [sweet chilli sauce, sweet chilli], ru: [] }
  per100:
    {
      kcal: 216,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 53,
      fiberGrams: 0,
      sugarGrams: 48.4,
      sodiumMilligrams: 881,
    }
  source: Median of 18 USDA FoodData Central branded products
  portions: { spoon: 18 }
  art: chili
  diet: vegan
  popularity: 30

- id: plum-sauce
  name: { en: Plum sauce, ru: Сливовый соус }
  aliases: { en: [duck sauce], ru: [] }
  usda: '06151'
  portions: { spoon: 19 }
  art: jar
  diet: vegan
  popularity: 10

- id: hot-sauce
  name: { en: Hot sauce, ru: Острый соус }
  aliases: { en: [tabasco, buffalo sauce, frank's red hot, cholula, tapatio], ru: [табаско] }
  usda: '06168'
  portions: { teaspoon: 5 }
  art: chili
  diet: vegan
  popularity: 38

- id: sriracha
  name: { en: Sriracha, ru: Шрирача }
  usda: '06631'
  portions: { teaspoon: 6 }
  art: chili
  diet: vegan
  popularity: 32

- id: tomato-chili-sauce
  name: { en: Tomato chili sauce, ru: Томатный соус с чили }
  aliases: { en: [], ru: [острый кетчуп] }
  usda: '06972'
  portions: { spoon: 17 }
  art: chili
  diet: vegan
  popularity: 12

- id: barbecue-sauce
  name: { en: Barbecue sauce, ru: Соус барбекю }
  aliases: { en: [bbq sauce], ru: [] }
  usda: '06150'
  portions: { spoon: 17, pack: 25 }
  art: jar
  diet: vegan
  popularity: 46

- id: steak-sauce
  name: { en: Steak sauce, ru: Соус для стейка }
  aliases: { en: [brown sauce, hp sauce, a1 sauce, daddies sauce], ru: [] }
  usda: '27048'
  portions: { spoon: 17 }
  art: jar
  diet: vegan
  popularity: 14

- id: tartar-sauce
  name: { en: Tartar sauce, ru: Соус тартар }
  aliases: { en: [tartare sauce], ru: [] }
  usda: '27049'
  portions: { spoon: 15 }
  art: jar
  diet: vegetarian
  popularity: 22

- id: garlic-sauce
  name: { en: Garlic sauce, ru: Чесночный соус }
  aliases: { en: [aioli, garlic mayo], ru: [айоли] }
  per100: { kcal: 420, proteinGrams: 0.8, fatGrams: 40.9, carbsGrams: 8.7 }
  source: Median of 6 Open Food Facts products
  portions: { spoon: 15, pack: 25 }
  art: garlic
  diet: vegetarian
  popularity: 36

- id: cheese-sauce
  name: { en: Cheese sauce, ru: Сырный соус }
  aliases: { en: [queso, nacho cheese], ru: [] }
  usda: '06930'
  portions: { spoon: 16, serving: 63 }
  art: cheese
  diet: vegetarian
  popularity: 34

- id: white-sauce
  name: { en: White sauce, ru: Соус бешамель }
  aliases: { en: [bechamel, parsley sauce], ru: [белый соус] }
  usda: '06166'
  portions: { serving: 60, spoon: 16, cup: 250 }
  art: pouringLiquid
  diet: vegetarian
  popularity: 20

- id: alfredo-sauce
  name: { en: Alfredo sauce, ru: Сливочный соус }
  aliases: { en: [cream sauce], ru: [соус альфредо] }
  per100:
    {
      kcal: 150,
      proteinGrams: 2.1,
      fatGrams: 15,
      carbsGrams: 1.8,
      fiberGrams: 0,
      sugarGrams: 0.9,
      sodiumMilligrams: 552,
    }
  source: USDA FoodData Central 2705809
  portions: { serving: 60, spoon: 16 }
  art: pouringLiquid
  diet: vegetarian
  popularity: 28

- id: hollandaise-sauce
  name: { en: Hollandaise sauce, ru: Голландский соус }
  aliases: { en: [bearnaise, bearnaise sauce, lemon butter sauce], ru: [голландез] }
  per100:
    {
      kcal: 546,
      proteinGrams: 5.4,
      fatGrams: 58,
      carbsGrams: 1,
      fiberGrams: 0,
      sugarGrams: 0.8,
      sodiumMilligrams: 329,
    }
  source: USDA FoodData Central 2710171
  portions: { spoon: 16 }
  art: pouringLiquid
  diet: vegetarian
  popularity: 12

- id: gravy
  name: { en: Gravy, ru: Подлива }
  aliases:
    {
      en: [beef gravy, bisto, onion gravy, chicken gravy, turkey gravy, au jus, red wine sauce, red wine jus],
      ru: [подливка, мясной соус],
    }
  per100:
    {
      kcal: 53,
      proteinGrams: 3.8,
      fatGrams: 2.4,
      carbsGrams: 4.8,
      fiberGrams: 0.4,
      sugarGrams: 0.2,
      sodiumMilligrams: 633,
    }
  source: USDA FoodData Central 2707145
  portions: { serving: 60, spoon: 15 }
  art: pouringLiquid
  diet: omni
  popularity: 34

- id: gravy-granules
  name: { en: Gravy granules, ru: Подлива сухая }
  aliases: { en: [gravy mix], ru: [] }
  usda: '06957'
  portions: { teaspoon: 4 }
  art: jar
  diet: omni
  popularity: 7

- id: pesto
  name: { en: Pesto, ru: Песто }
  aliases: { en: [basil pesto], ru: [соус песто] }
  usda: '06626'
  portions: { spoon: 16, teaspoon: 5 }
  art: herb
  diet: vegetarian
  popularity: 46

- id: marinara-sauce
  name: { en: Marinara sauce, ru: Соус для пасты томатный }
  aliases:
    {
      en: [pasta sauce, spaghetti sauce, marinara, dolmio, vodka sauce, rao's marinara, prego],
      ru: [маринара],
    }
  usda: '06931'
  portions: { serving: 130, spoon: 16, cup: 260 }
  art: tomato
  diet: vegan
  popularity: 50

- id: tomato-sauce
  name: { en: Tomato sauce, ru: Томатный соус }
  aliases: { en: [sauce], ru: [] }
  usda: '11549'
  portions: { serving: 60, spoon: 15, cup: 245 }
  art: tomato
  diet: vegan
  popularity: 44

- id: pizza-sauce
  name: { en: Pizza sauce, ru: Соус для пиццы }
  usda: '06152'
  portions: { spoon: 16, serving: 63 }
  art: tomato
  diet: vegetarian
  popularity: 14

- id: tomato-paste
  name: { en: Tomato paste, ru: Томатная паста }
  aliases: { en: [tomato concentrate], ru: [] }
  usda: '11546'
  portions: { spoon: 16, teaspoon: 5 }
  art: tomato
  diet: vegan
  popularity: 46

- id: passata
  name: { en: Passata, ru: Томаты протёртые }
  aliases: { en: [tomato puree], ru: [пассата, томатное пюре] }
  usda: '11547'
  portions: { serving: 100, cup: 250 }
  art: tomato
  diet: vegan
  popularity: 22

- id: salsa
  name: { en: Salsa, ru: Сальса }
  aliases: { en: [taco sauce, mango salsa, corn salsa], ru: [] }
  usda: '06164'
  portions: { serving: 36, spoon: 18, cup: 259 }
  art: tomato
  diet: vegan
  popularity: 46

- id: salsa-verde
  name: { en: Salsa verde, ru: Сальса верде }
  aliases: { en: [green salsa], ru: [] }
  usda: '27047'
  portions: { spoon: 15 }
  art: chili
  diet: vegan
  popularity: 12

- id: pico-de-gallo
  name: { en: Pico de gallo, ru: Пико-де-гальо }
  aliases: { en: [fresh salsa, chimol, salsa mexicana], ru: [] }
  per100:
    {
      kcal: 17,
      proteinGrams: 0.7,
      fatGrams: 0.1,
      carbsGrams: 3.7,
      fiberGrams: 1.1,
      sugarGrams: 2.1,
      sodiumMilligrams: 443,
    }
  source: USDA FoodData Central 2709737
  portions: { spoon: 15 }
  art: tomato
  diet: vegan
  popularity: 16

- id: enchilada-sauce
  name: { en: Enchilada sauce, ru: Соус для энчилады }
  usda: '27063'
  portions: { serving: 60, cup: 240 }
  art: chili
  diet: vegan
  popularity: 8

- id: guacamole
  name: { en: Guacamole, ru: Гуакамоле }
  aliases: { en: [guac], ru: [] }
  per100:
    {
      kcal: 155,
      proteinGrams: 1.9,
      fatGrams: 14.2,
      carbsGrams: 8.4,
      fiberGrams: 6.5,
      sugarGrams: 0.7,
      sodiumMilligrams: 344,
    }
  source: USDA FoodData Central 2709307
  portions: { serving: 50, spoon: 15 }
  art: avocado
  diet: vegan
  popularity: 48

- id: tzatziki
  name: { en: Tzatziki, ru: Дзадзики }
  aliases: { en: [yogurt sauce, mint yogurt, mint yogurt sauce], ru: [цацики, йогуртовый соус] }
  per100:
    {
      kcal: 91,
      proteinGrams: 5.2,
      fatGrams: 6,
      carbsGrams: 4.1,
      fiberGrams: 0.2,
      sugarGrams: 2.5,
      sodiumMilligrams: 307,
    }
  source: USDA FoodData Central 2705448
  portions: { serving: 50, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 28

- id: peanut-sauce
  name: { en: Peanut sauce, ru: Арахисовый соус }
  aliases: { en: [satay sauce], ru: [ореховый соус] }
  usda: '27059'
  portions: { spoon: 16 }
  art: peanuts
  diet: vegan
  popularity: 16

- id: cranberry-sauce
  name: { en: Cranberry sauce, ru: Клюквенный соус }
  aliases: { en: [], ru: [брусничный соус] }
  usda: '09081'
  portions: { spoon: 17, serving: 70 }
  art: jar
  diet: vegan
  popularity: 16

- id: chutney
  name: { en: Chutney, ru: Чатни }
  aliases: { en: [mango chutney], ru: [] }
  per100:
    {
      kcal: 246,
      proteinGrams: 0.3,
      fatGrams: 0.1,
      carbsGrams: 60.6,
      fiberGrams: 1,
      sugarGrams: 42.7,
      sodiumMilligrams: 802,
    }
  source: USDA FoodData Central 2709309
  portions: { spoon: 17 }
  art: jar
  diet: vegan
  popularity: 16

- id: tapenade
  name: { en: Tapenade, ru: Тапенада }
  aliases: { en: [olive paste], ru: [] }
  per100:
    {
      kcal: 282,
      proteinGrams: 0.7,
      fatGrams: 30.1,
      carbsGrams: 4.2,
      fiberGrams: 1.8,
      sugarGrams: 0.2,
      sodiumMilligrams: 835,
    }
  source: USDA FoodData Central 2710092
  portions: { spoon: 15 }
  art: olive
  diet: omni
  popularity: 6

- id: pickle-relish
  name: { en: Pickle relish, ru: Релиш }
  aliases: { en: [sweet relish, burger relish], ru: [] }
  usda: '11945'
  portions: { spoon: 15 }
  art: jar
  diet: vegan
  popularity: 12

- id: capers
  name: { en: Capers, ru: Каперсы }
  usda: '02054'
  portions: { spoon: 9 }
  art: jar
  diet: vegan
  popularity: 14

- id: miso-paste
  name: { en: Miso paste, ru: Паста мисо }
  aliases: { en: [miso], ru: [мисо] }
  usda: '16112'
  portions: { spoon: 17, teaspoon: 6 }
  art: jar
  diet: vegan
  popularity: 16

- id: curry-paste
  name: { en: Curry paste, ru: Паста карри }
  per100:
    {
      kcal: 176,
      proteinGrams: 2,
      fatGrams: 8.4,
      carbsGrams: 20,
      fiberGrams: 6.7,
      sugarGrams: 6,
      sodiumMilligrams: 2889,
    }
  source: Median of 10 USDA FoodData Central branded products
  portions: { spoon: 15, teaspoon: 5 }
  art: curry
  diet: vegan
  popularity: 14

- id: yeast-extract-spread
  name: { en: Yeast extract spread, ru: Дрожжевой экстракт }
  aliases: { en: [marmite, vegemite], ru: [мармайт] }
  usda: '43406'
  portions: { teaspoon: 6 }
  art: jar
  diet: vegan
  popularity: 14

- id: ranch-dressing
  name: { en: Ranch dressing, ru: Соус ранч }
  aliases: { en: [ranch, green goddess, green goddess dressing], ru: [] }
  usda: '04639'
  portions: { spoon: 15, serving: 30 }
  art: jar
  diet: vegetarian
  popularity: 48

- id: light-ranch-dressing
  name: { en: Light ranch dressing, ru: Соус ранч лёгкий }
  usda: '04640'
  portions: { spoon: 15, serving: 30 }
  art: jar
  diet: vegetarian
  popularity: 18

- id: caesar-dressing
  name: { en: Caesar dressing, ru: Соус цезарь }
  aliases: { en: [], ru: [заправка цезарь] }
  usda: '43015'
  portions: { spoon: 15, serving: 30 }
  art: jar
  diet: omni
  popularity: 38

- id: italian-dressing
  name: { en: Italian dressing, ru: Заправка итальянская }
  usda: '04114'
  portions: { spoon: 15, serving: 30 }
  art: pouringLiquid
  diet: vegan
  popularity: 28

- id: light-italian-dressing
  name: { en: Light Italian dressing, ru: Заправка итальянская лёгкая }
  aliases: { en: [light vinaigrette], ru: [] }
  usda: '04021'
  portions: { spoon: 15, serving: 30 }
  art: pouringLiquid
  diet: vegan
  popularity: 12

- id: vinaigrette-dressing
  name: { en: Vinaigrette dressing, ru: Заправка из масла и уксуса }
  aliases:
    {
      en:
        [
          salad dressing,
          vinaigrette,
          balsamic vinaigrette,
          lemon vinaigrette,
          greek dressing,
          oil and vinegar,
          house dressing,
          lemon dressing,
        ],
      ru: [салатная заправка],
    }
  usda: '04135'
  portions: { spoon: 16, serving: 30 }
  art: pouringLiquid
  diet: vegan
  popularity: 38

- id: french-dressing
  name: { en: French dressing, ru: Заправка французская }
  usda: '04120'
  portions: { spoon: 16 }
  art: pouringLiquid
  diet: vegetarian
  popularity: 14

- id: thousand-island-dressing
  name: { en: Thousand Island dressing, ru: Соус тысяча островов }
  aliases: { en: [burger sauce], ru: [соус для бургеров] }
  usda: '04017'
  portions: { spoon: 16 }
  art: jar
  diet: vegetarian
  popularity: 20

- id: blue-cheese-dressing
  name: { en: Blue cheese dressing, ru: Соус блю чиз }
  aliases: { en: [blue cheese dip], ru: [] }
  usda: '04539'
  portions: { spoon: 15 }
  art: jar
  diet: vegetarian
  popularity: 16

- id: honey-mustard-dressing
  name: { en: Honey mustard dressing, ru: Медово-горчичный соус }
  aliases: { en: [honey mustard, poppy seed dressing], ru: [] }
  usda: '04703'
  portions: { spoon: 15 }
  art: honey
  diet: vegetarian
  popularity: 24

- id: sesame-dressing
  name: { en: Sesame dressing, ru: Кунжутный соус }
  usda: '04016'
  portions: { spoon: 15 }
  art: pouringLiquid
  diet: vegetarian
  popularity: 12

- id: vinegar
  name: { en: Vinegar, ru: Уксус }
  aliases: { en: [white vinegar], ru: [столовый уксус] }
  usda: '02053'
  portions: { spoon: 15, teaspoon: 5 }
  art: pouringLiquid
  diet: vegan
  popularity: 20

- id: apple-cider-vinegar
  name: { en: Apple cider vinegar, ru: Уксус яблочный }
  aliases: { en: [acv], ru: [] }
  usda: '02048'
  portions: { spoon: 15, teaspoon: 5 }
  art: pouringLiquid
  diet: vegan
  popularity: 28

- id: balsamic-vinegar
  name: { en: Balsamic vinegar, ru: Уксус бальзамический }
  aliases: { en: [balsamic], ru: [бальзамик] }
  usda: '02069'
  portions: { spoon: 16, teaspoon: 5 }
  art: pouringLiquid
  diet: vegan
  popularity: 34

- id: wine-vinegar
  name: { en: Wine vinegar, ru: Уксус винный }
  aliases: { en: [red wine vinegar], ru: [] }
  usda: '02068'
  portions: { spoon: 15, teaspoon: 5 }
  art: pouringLiquid
  diet: vegan
  popularity: 14

- id: chicken-stock
  name: { en: Chicken stock, ru: Бульон куриный }
  aliases: { en: [broth, stock, homemade chicken broth], ru: [бульон, бульончик] }
  usda: '06172'
  portions: { cup: 240, bowl: 300 }
  liquid: true
  art: stew
  diet: omni
  popularity: 52

- id: chicken-broth-packaged
  name: { en: 'Chicken broth, packaged', ru: Бульон куриный готовый }
  aliases: { en: [chicken broth], ru: [] }
  usda: '06194'
  portions: { cup: 249 }
  liquid: true
  art: stew
  diet: omni
  popularity: 28

- id: beef-stock
  name: { en: Beef stock, ru: Бульон говяжий }
  aliases: { en: [beef broth, bone broth], ru: [мясной бульон, костный бульон] }
  usda: '06170'
  portions: { cup: 240, bowl: 300 }
  liquid: true
  art: stew
  diet: omni
  popularity: 32

- id: fish-stock
  name: { en: Fish stock, ru: Бульон рыбный }
  aliases: { en: [fish broth], ru: [] }
  usda: '06174'
  portions: { cup: 233, bowl: 300 }
  liquid: true
  art: stew
  diet: omni
  popularity: 12

- id: vegetable-stock
  name: { en: Vegetable stock, ru: Бульон овощной }
  aliases: { en: [vegetable broth], ru: [] }
  usda: '06700'
  portions: { cup: 240, bowl: 300 }
  liquid: true
  art: stew
  diet: vegan
  popularity: 24

- id: stock-cube
  name: { en: Stock cube, ru: Бульонный кубик }
  aliases: { en: [bouillon cube, meat extract], ru: [] }
  usda: '06081'
  portions: { piece: 5 }
  art: salt
  diet: omni
  popularity: 14

- id: rice-vinegar
  name: { en: Rice vinegar, ru: Уксус рисовый }
  per100: { kcal: 0, proteinGrams: 0, fatGrams: 0, carbsGrams: 0, sugarGrams: 0, sodiumMilligrams: 0 }
  source: Median of 15 USDA FoodData Central branded products
  portions: { spoon: 15, teaspoon: 5 }
  art: pouringLiquid
  diet: vegan
  popularity: 14
