- id: toffee-apple
  name: { en: Toffee apple, ru: Яблоко в карамели }
  aliases: { en: [candy apple, caramel apple], ru: [] }
  per100:
    {
      kcal: 134,
      proteinGrams: 1.3,
      fatGrams: 2.1,
      carbsGrams: 29.6,
      fiberGrams: 1.8,
      sugarGrams: 24.2,
      sodiumMilligrams: 62,
    }
  source: USDA FoodData Central 2709294
  portions: { piece: 190 }
  art: apple
  diet: vegetarian
  popularity: 10
- id: crisps-single-bag
  name: { en: 'Crisps, single bag', ru: 'Чипсы, маленькая пачка' }
  aliases:
    {
      en:
        [
          ready salted crisps,
          ready salted,
          salt and vinegar crisps,
          salt and vinegar chips,
          cheese and onion crisps,
          prawn cocktail crisps,
          smoky bacon crisps,
          roast chicken crisps,
          walkers crisps,
          walkers cheese and onion,
          walkers salt and vinegar,
          walkers ready salted,
          tayto,
          tayto crisps,
          crisps,
          walkers,
        ],
      ru: [],
    }
  per100: { kcal: 493, proteinGrams: 6.2, fatGrams: 28.8, carbsGrams: 60.2, fiberGrams: 4.4, sugarGrams: 0.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-671
  portions: { pack: 30, serving: 30, handful: 15 }
  art: fries
  diet: vegetarian
  popularity: 40
- id: potato-rings
  name: { en: Potato rings, ru: Картофельные колечки }
  aliases: { en: [hula hoops, pom bears], ru: [] }
  per100: { kcal: 480, proteinGrams: 3.6, fatGrams: 22.4, carbsGrams: 73.1, fiberGrams: 2.6, sugarGrams: 0.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-643
  portions: { pack: 24, handful: 15 }
  art: fries
  diet: vegetarian
  popularity: 24
- id: corn-snacks
  name: { en: Corn snacks, ru: Кукурузные снеки }
  aliases: { en: [monster munch, quavers, frazzles, space raiders, nik naks, skips crisps, bugles], ru: [] }
  per100: { kcal: 526, proteinGrams: 6, fatGrams: 30.4, carbsGrams: 62.1, fiberGrams: 1.3, sugarGrams: 5.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-645
  portions: { pack: 20, handful: 10 }
  art: fries
  diet: vegetarian
  popularity: 24
- id: salami-snack-stick
  name: { en: Salami snack stick, ru: Мини-салями }
  aliases: { en: [peperami, pepperoni stick, slim jim, salami stick], ru: [] }
  per100: { kcal: 504, proteinGrams: 25.1, fatGrams: 44, carbsGrams: 2.4, fiberGrams: 0.5, sugarGrams: 1.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-508
  portions: { piece: 23 }
  art: hotDog
  diet: omni
  popularity: 24
- id: eccles-cake
  name: { en: Eccles cake, ru: 'Слойка с коринкой «Экклс»' }
  per100: { kcal: 365, proteinGrams: 4.4, fatGrams: 18.3, carbsGrams: 52.4, fiberGrams: 3.6, sugarGrams: 34 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-838
  portions: { piece: 50 }
  art: pie
  diet: vegetarian
  popularity: 10
- id: bakewell-tart
  name: { en: Bakewell tart, ru: 'Миндальный тарт «Бейквелл»' }
  aliases: { en: [cherry bakewell, bakewell, bakewell slice, almond slice, frangipane tart], ru: [] }
  per100: { kcal: 411, proteinGrams: 3.1, fatGrams: 16.8, carbsGrams: 67, fiberGrams: 1.1, sugarGrams: 45.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-845
  portions: { piece: 48, slice: 80 }
  art: pie
  diet: vegetarian
  popularity: 22
- id: treacle-tart
  name: { en: Treacle tart, ru: Тарт с патокой }
  per100:
    { kcal: 380, proteinGrams: 3.8, fatGrams: 15.9, carbsGrams: 60.9, fiberGrams: 1.7, sugarGrams: 33.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1126
  portions: { slice: 95 }
  art: pie
  diet: vegetarian
  popularity: 12
- id: fruit-tart
  name: { en: Fruit tart, ru: Фруктовая тарталетка }
  aliases: { en: [strawberry tart, fruit tartlet], ru: [] }
  per100: { kcal: 202, proteinGrams: 2.4, fatGrams: 10.1, carbsGrams: 29.4, fiberGrams: 2.2, sugarGrams: 7.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1123
  portions: { piece: 110, slice: 110 }
  art: pie
  diet: vegetarian
  popularity: 16
- id: banoffee-pie
  name: { en: Banoffee pie, ru: 'Пирог «Баноффи»' }
  aliases: { en: [banoffee], ru: [] }
  per100: { kcal: 319, proteinGrams: 3.8, fatGrams: 20, carbsGrams: 34.7, fiberGrams: 1.8, sugarGrams: 20.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-394
  portions: { slice: 110 }
  art: pie
  diet: vegetarian
  popularity: 16
- id: fruit-crumble
  name: { en: Fruit crumble, ru: Фруктовый крамбл }
  aliases:
    {
      en:
        [
          rhubarb crumble,
          berry crumble,
          plum crumble,
          blackberry crumble,
          apple and blackberry crumble,
          berry crisp,
          peach crisp,
        ],
      ru: [],
    }
  per100: { kcal: 219, proteinGrams: 2.4, fatGrams: 8.3, carbsGrams: 38.3, fiberGrams: 2.3, sugarGrams: 21.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1020
  portions: { serving: 150, bowl: 200 }
  art: pie
  diet: vegetarian
  popularity: 22
- id: shredded-wheat
  name: { en: Shredded wheat, ru: Пшеничные подушечки без сахара }
  aliases: { en: [shredded wheat cereal], ru: [] }
  per100:
    { kcal: 333, proteinGrams: 10.9, fatGrams: 2.5, carbsGrams: 83.4, fiberGrams: 12.2, sugarGrams: 0.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-775
  portions: { serving: 45, piece: 22, bowl: 45, cup: 49 }
  art: bowl
  diet: vegan
  popularity: 22
- id: malted-wheat-squares
  name: { en: Malted wheat squares, ru: Солодовые пшеничные квадратики }
  aliases: { en: [shreddies, malt wheats, wheat chex], ru: [] }
  per100: { kcal: 339, proteinGrams: 8.7, fatGrams: 2.3, carbsGrams: 84.3, fiberGrams: 8.6, sugarGrams: 20.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-761
  portions: { serving: 40, bowl: 45, cup: 55 }
  art: bowl
  diet: vegan
  popularity: 22
- id: fruit-and-fibre-cereal
  name: { en: Fruit and fibre cereal, ru: Пшеничные хлопья с сухофруктами }
  aliases: { en: [fruit n fibre, fruit and fibre, fruit & fibre, just right cereal], ru: [] }
  per100: { kcal: 348, proteinGrams: 8, fatGrams: 5.8, carbsGrams: 78.9, fiberGrams: 8.6, sugarGrams: 26.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-779
  portions: { serving: 40, bowl: 45, cup: 55 }
  art: bowl
  diet: vegetarian
  popularity: 22
- id: honey-puffed-wheat
  name: { en: Honey puffed wheat, ru: Воздушная пшеница с мёдом }
  aliases: { en: [sugar puffs, honey smacks, honey monster puffs], ru: [] }
  per100: { kcal: 355, proteinGrams: 4.7, fatGrams: 1.2, carbsGrams: 89.9, fiberGrams: 3.1, sugarGrams: 36.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-757
  portions: { serving: 30, bowl: 40, cup: 36 }
  art: bowl
  diet: vegetarian
  popularity: 12
- id: porridge-pot
  name: { en: Porridge pot, ru: Овсяная каша в стаканчике }
  aliases:
    { en: [oat so simple, oats so simple, instant porridge, golden syrup porridge, ready brek], ru: [] }
  per100: { kcal: 98, proteinGrams: 4.4, fatGrams: 2.4, carbsGrams: 16.6, fiberGrams: 1, sugarGrams: 7.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-795
  portions: { serving: 215, pack: 215, bowl: 215 }
  art: bowl
  diet: vegetarian
  popularity: 28
- id: clotted-cream
  name: { en: Clotted cream, ru: Густые топлёные сливки }
  per100: { kcal: 586, proteinGrams: 1.6, fatGrams: 63.5, carbsGrams: 2.3, fiberGrams: 0, sugarGrams: 2.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-592
  portions: { serving: 28, spoon: 18 }
  art: butter
  diet: vegetarian
  popularity: 14
- id: soft-margarine-spread
  name: { en: Soft margarine spread, ru: Мягкий растительный спред }
  aliases:
    {
      en:
        [
          flora spread,
          flora margarine,
          olive spread,
          sunflower spread,
          bertolli,
          country crock,
          nuttelex,
          smart balance,
          vegan butter,
          plant butter,
          utterly butterly,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 533,
      proteinGrams: 0.2,
      fatGrams: 59.8,
      carbsGrams: 0.9,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 674,
    }
  source: USDA FoodData Central 2710160
  portions: { serving: 10, teaspoon: 5, spoon: 14 }
  art: butter
  diet: vegetarian
  popularity: 26
- id: red-leicester
  name: { en: Red Leicester, ru: Сыр ред лестер }
  aliases: { en: [red leicester cheese, double gloucester, double gloucester cheese], ru: [] }
  per100: { kcal: 403, proteinGrams: 25, fatGrams: 33.6, carbsGrams: 0.1, fiberGrams: 0, sugarGrams: 0.1 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-485
  portions: { serving: 30, slice: 21 }
  art: cheese
  diet: vegetarian
  popularity: 20
- id: crumbly-english-cheese
  name: { en: Crumbly English cheese, ru: Рассыпчатый английский сыр }
  aliases: { en: [wensleydale, wensleydale cheese, cheshire cheese, lancashire cheese, caerphilly], ru: [] }
  per100: { kcal: 381, proteinGrams: 23.7, fatGrams: 31.8, carbsGrams: 0.1, fiberGrams: 0, sugarGrams: 0.1 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-489
  portions: { serving: 30, slice: 21 }
  art: cheese
  diet: vegetarian
  popularity: 14
- id: mini-wax-coated-cheese
  name: { en: Mini wax-coated cheese, ru: Мини-сыр в восковой оболочке }
  aliases: { en: [babybel, mini babybel, babybel cheese, baby bell], ru: [] }
  per100:
    {
      kcal: 333,
      proteinGrams: 23.8,
      fatGrams: 28.6,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 750,
    }
  source: Median of 35 USDA FoodData Central branded products
  portions: { piece: 20 }
  art: cheese
  diet: vegetarian
  popularity: 28
- id: cheese-spread-triangle
  name: { en: Cheese spread triangle, ru: Плавленый сырок-треугольник }
  aliases:
    {
      en:
        [laughing cow, laughing cow cheese, laughing cow wedge, dairylea, dairylea triangle, cheese triangle],
      ru: [],
    }
  per100: { kcal: 237, proteinGrams: 11.3, fatGrams: 18.6, carbsGrams: 6.5, fiberGrams: 0, sugarGrams: 6.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-540
  portions: { piece: 17, spoon: 15 }
  art: cheese
  diet: vegetarian
  popularity: 24
- id: garlic-and-herb-soft-cheese
  name: { en: Garlic and herb soft cheese, ru: Мягкий сыр с чесноком и травами }
  aliases: { en: [boursin, boursin cheese], ru: [] }
  per100:
    {
      kcal: 414,
      proteinGrams: 6.9,
      fatGrams: 37.9,
      carbsGrams: 6.9,
      fiberGrams: 0,
      sugarGrams: 3.5,
      sodiumMilligrams: 405.5,
    }
  source: Median of 12 USDA FoodData Central branded products
  portions: { serving: 28, spoon: 14 }
  art: cheese
  diet: vegetarian
  popularity: 14
- id: salad-cream
  name: { en: Salad cream, ru: Салатный крем-соус }
  per100:
    { kcal: 326, proteinGrams: 1.5, fatGrams: 26.7, carbsGrams: 21.7, fiberGrams: 0.5, sugarGrams: 16.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-703
  portions: { spoon: 15, teaspoon: 5 }
  art: jar
  diet: vegetarian
  popularity: 20
- id: sweet-pickle-relish-brown
  name: { en: 'Sweet pickle relish, brown', ru: Сладкий овощной пикл }
  aliases:
    {
      en:
        [
          branston,
          branston pickle,
          sandwich pickle,
          ploughman's pickle,
          caramelised onion chutney,
          tomato relish,
        ],
      ru: [],
    }
  per100: { kcal: 111, proteinGrams: 0.6, fatGrams: 0.1, carbsGrams: 29.2, fiberGrams: 1.2, sugarGrams: 24.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-718
  portions: { spoon: 20, teaspoon: 7 }
  art: jar
  diet: vegan
  popularity: 20
- id: piccalilli
  name: { en: Piccalilli, ru: Пиккалилли (овощи в горчичном маринаде) }
  per100: { kcal: 84, proteinGrams: 1, fatGrams: 0.5, carbsGrams: 17.6, sugarGrams: 14.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-702
  portions: { spoon: 20 }
  art: jar
  diet: vegan
  popularity: 10
- id: mint-sauce
  name: { en: Mint sauce, ru: Мятный соус }
  aliases: { en: [mint jelly], ru: [] }
  per100: { kcal: 101, proteinGrams: 1.6, fatGrams: 0, carbsGrams: 21.5, sugarGrams: 21.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-707
  portions: { teaspoon: 7, spoon: 17 }
  art: jar
  diet: vegan
  popularity: 14
- id: bread-sauce
  name: { en: Bread sauce, ru: Хлебный соус }
  per100: { kcal: 97, proteinGrams: 4, fatGrams: 2.5, carbsGrams: 15.6, sugarGrams: 5.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-664
  portions: { serving: 45, spoon: 20 }
  art: jar
  diet: vegetarian
  popularity: 10
- id: curry-sauce
  name: { en: Curry sauce, ru: Соус карри }
  aliases: { en: [katsu sauce, chip shop curry sauce, katsu curry sauce], ru: [] }
  per100:
    {
      kcal: 95,
      proteinGrams: 1.4,
      fatGrams: 8.2,
      carbsGrams: 5,
      fiberGrams: 1.4,
      sugarGrams: 3.4,
      sodiumMilligrams: 383,
    }
  source: USDA FoodData Central 2710178
  portions: { serving: 100, spoon: 16 }
  art: curry
  diet: vegetarian
  popularity: 20
- id: peri-peri-sauce
  name: { en: Peri-peri sauce, ru: Соус пири-пири }
  aliases: { en: [piri piri sauce, nando's sauce], ru: [] }
  per100:
    {
      kcal: 56,
      proteinGrams: 0,
      fatGrams: 5,
      carbsGrams: 5,
      fiberGrams: 0,
      sugarGrams: 5,
      sodiumMilligrams: 2200,
    }
  source: Median of 3 USDA FoodData Central branded products
  portions: { spoon: 15, teaspoon: 5 }
  art: jar
  diet: vegan
  popularity: 14
- id: lemon-curd
  name: { en: Lemon curd, ru: Лимонный курд }
  per100: { kcal: 266, proteinGrams: 0.6, fatGrams: 4.9, carbsGrams: 58.4, sugarGrams: 52.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-762
  portions: { spoon: 20, teaspoon: 7 }
  art: jar
  diet: vegetarian
  popularity: 14
- id: sour-cream-dip
  name: { en: Sour cream dip, ru: Сметанный дип }
  aliases:
    {
      en:
        [
          sour cream and chive dip,
          onion dip,
          french onion dip,
          ranch dip,
          garlic and herb dip,
          garlic dip,
          veggie dip,
        ],
      ru: [],
    }
  per100: { kcal: 360, proteinGrams: 2.9, fatGrams: 37, carbsGrams: 4, sugarGrams: 2 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-299
  portions: { serving: 30, spoon: 15, pack: 25 }
  art: jar
  diet: vegetarian
  popularity: 20
- id: pickled-onion
  name: { en: Pickled onion, ru: Маринованный лук }
  aliases: { en: [pickled red onion], ru: [] }
  per100: { kcal: 24, proteinGrams: 0.9, fatGrams: 0.2, carbsGrams: 6.5, fiberGrams: 1.6, sugarGrams: 3.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 13-309
  portions: { piece: 15, spoon: 12 }
  art: onion
  diet: vegan
  popularity: 12
- id: chip-shop-chips
  name: { en: Chip-shop chips, ru: Картофель фри по-английски }
  aliases:
    {
      en:
        [
          chippy chips,
          chip shop chips,
          hot chips,
          chunky chips,
          thick cut chips,
          steak fries,
          pub chips,
          triple cooked chips,
          salt and pepper chips,
        ],
      ru: [],
    }
  per100: { kcal: 214, proteinGrams: 3.5, fatGrams: 8.4, carbsGrams: 36.4, fiberGrams: 3.2, sugarGrams: 0.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 13-485
  portions: { serving: 250, handful: 50 }
  art: fries
  diet: vegan
  popularity: 34
- id: potato-croquette
  name: { en: Potato croquette, ru: Картофельный крокет }
  per100: { kcal: 214, proteinGrams: 3.7, fatGrams: 13.1, carbsGrams: 21.6, sugarGrams: 0.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 13-038
  portions: { piece: 35, serving: 105 }
  art: potato
  diet: vegetarian
  popularity: 12
- id: steak-bake
  name: { en: Steak bake, ru: Слойка с говядиной }
  aliases: { en: [greggs steak bake, steak slice, steak pasty, sausage bean and cheese melt], ru: [] }
  per100: { kcal: 292, proteinGrams: 9.2, fatGrams: 17.7, carbsGrams: 27.6, fiberGrams: 2.1, sugarGrams: 1.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 18-506
  portions: { piece: 140 }
  art: pie
  diet: omni
  popularity: 22
- id: chicken-bake-pastry
  name: { en: 'Chicken bake, pastry', ru: Слойка с курицей в соусе }
  aliases: { en: [greggs chicken bake, chicken pasty, festive bake, chicken puff, chicken bake], ru: [] }
  per100: { kcal: 289, proteinGrams: 8.1, fatGrams: 18.5, carbsGrams: 26.8, fiberGrams: 2.9, sugarGrams: 1.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-469
  portions: { piece: 145 }
  art: pie
  diet: omni
  popularity: 22
- id: cheese-and-onion-pasty
  name: { en: Cheese and onion pasty, ru: Слойка с сыром и луком }
  aliases:
    {
      en:
        [
          cheese and onion bake,
          cheese and onion slice,
          cheese and onion roll,
          cheese and onion pie,
          cheese pasty,
        ],
      ru: [],
    }
  per100: { kcal: 327, proteinGrams: 8.2, fatGrams: 20, carbsGrams: 33.3, fiberGrams: 2.9, sugarGrams: 3 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-997
  portions: { piece: 140 }
  art: pie
  diet: vegetarian
  popularity: 22
- id: beef-pie-individual
  name: { en: 'Beef pie, individual', ru: Порционный пирог с говядиной }
  aliases:
    {
      en:
        [
          scotch pie,
          mince and cheese pie,
          meat and potato pie,
          four n twenty,
          four n twenty pie,
          beef pie,
          aussie meat pie,
          pukka pie,
          mince beef pie,
          mince and onion pie,
          steak and cheese pie,
          tourtiere,
        ],
      ru: [],
    }
  per100: { kcal: 292, proteinGrams: 9.2, fatGrams: 17.7, carbsGrams: 27.6, fiberGrams: 2.1, sugarGrams: 1.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 18-506
  portions: { piece: 175 }
  art: pie
  diet: omni
  popularity: 22
- id: party-pie
  name: { en: Party pie, ru: Мини-пирожок с мясом }
  aliases: { en: [mini meat pie, mini sausage roll], ru: [] }
  per100: { kcal: 292, proteinGrams: 9.2, fatGrams: 17.7, carbsGrams: 27.6, fiberGrams: 2.1, sugarGrams: 1.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 18-506
  portions: { piece: 42 }
  art: pie
  diet: omni
  popularity: 12
- id: steak-and-kidney-pie
  name: { en: Steak and kidney pie, ru: Пирог с говядиной и почками }
  aliases: { en: [steak and kidney pudding], ru: [] }
  per100: { kcal: 305, proteinGrams: 14.6, fatGrams: 18.1, carbsGrams: 24, fiberGrams: 1.8, sugarGrams: 0.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-629
  portions: { piece: 200 }
  art: pie
  diet: omni
  popularity: 16
- id: beef-wellington
  name: { en: Beef Wellington, ru: Говядина веллингтон }
  per100:
    {
      kcal: 368,
      proteinGrams: 19.2,
      fatGrams: 27.4,
      carbsGrams: 10.2,
      fiberGrams: 0.4,
      sugarGrams: 0.1,
      sodiumMilligrams: 182,
    }
  source: USDA FoodData Central 2706501
  portions: { serving: 200, slice: 150 }
  art: steak
  diet: omni
  popularity: 12
- id: salmon-en-croute
  name: { en: Salmon en croûte, ru: Лосось в слоёном тесте }
  aliases: { en: [salmon wellington], ru: [] }
  per100: { kcal: 288, proteinGrams: 11.8, fatGrams: 19.1, carbsGrams: 18, sugarGrams: 0.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 16-453
  portions: { serving: 190, piece: 190 }
  art: fish
  diet: omni
  popularity: 12
- id: cheese-and-pickle-sandwich
  name: { en: Cheese and pickle sandwich, ru: Сэндвич с сыром и пиклом }
  aliases:
    {
      en:
        [
          ploughman's sandwich,
          cheese ploughman's,
          cheese and onion sandwich,
          cheese and tomato sandwich,
          cheese salad sandwich,
        ],
      ru: [],
    }
  per100: { kcal: 282, proteinGrams: 12, fatGrams: 14.4, carbsGrams: 29.2, fiberGrams: 1.5, sugarGrams: 4.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-963
  portions: { piece: 160 }
  art: sandwich
  diet: vegetarian
  popularity: 24
- id: ham-salad-sandwich
  name: { en: Ham salad sandwich, ru: Сэндвич с ветчиной и овощами }
  aliases: { en: [ham and tomato sandwich, ham and salad roll, ham salad roll], ru: [] }
  per100: { kcal: 163, proteinGrams: 8.2, fatGrams: 4.1, carbsGrams: 26.6, fiberGrams: 1.6, sugarGrams: 2.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-965
  portions: { piece: 175 }
  art: sandwich
  diet: omni
  popularity: 20
- id: chocolate-spread-sandwich
  name: { en: Chocolate spread sandwich, ru: Сэндвич с шоколадной пастой }
  aliases: { en: [nutella sandwich], ru: [] }
  per100:
    {
      kcal: 362,
      proteinGrams: 8,
      fatGrams: 12.7,
      carbsGrams: 53.8,
      fiberGrams: 3.4,
      sugarGrams: 22.3,
      sodiumMilligrams: 308,
    }
  source: USDA FoodData Central 2707566
  portions: { piece: 95 }
  art: sandwich
  diet: vegetarian
  popularity: 16
- id: vegetable-sandwich
  name: { en: Vegetable sandwich, ru: Сэндвич с овощами }
  aliases:
    {
      en:
        [
          salad sandwich,
          cucumber sandwich,
          tomato sandwich,
          veggie delite,
          veggie sub,
          hummus sandwich,
          avocado sandwich,
          bombay sandwich,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 147,
      proteinGrams: 5.8,
      fatGrams: 5.1,
      carbsGrams: 19.6,
      fiberGrams: 1.4,
      sugarGrams: 3.9,
      sodiumMilligrams: 446,
    }
  source: USDA FoodData Central 2709133
  portions: { piece: 190 }
  art: sandwich
  diet: vegetarian
  popularity: 22
- id: haggis
  name: { en: Haggis, ru: Хаггис }
  per100: { kcal: 310, proteinGrams: 10.7, fatGrams: 21.7, carbsGrams: 19.2, sugarGrams: 0 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-132
  portions: { serving: 150, slice: 60 }
  art: meatOnBone
  diet: omni
  popularity: 10
- id: faggots-in-gravy
  name: { en: Faggots in gravy, ru: Мясные биточки с печенью в подливе }
  aliases: { en: [pork faggots], ru: [] }
  per100: { kcal: 148, proteinGrams: 8.2, fatGrams: 7.5, carbsGrams: 12.6, sugarGrams: 1.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-131
  portions: { serving: 200, piece: 100 }
  art: meatOnBone
  diet: omni
  popularity: 10
- id: savoury-mince
  name: { en: Savoury mince, ru: Тушёный фарш с овощами }
  aliases: { en: [savory mince, mince and onions, mince and gravy], ru: [] }
  per100: { kcal: 122, proteinGrams: 9.2, fatGrams: 7.2, carbsGrams: 6.9, fiberGrams: 1.2, sugarGrams: 2.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-606
  portions: { serving: 220 }
  art: stew
  diet: omni
  popularity: 16
- id: lancashire-hotpot
  name: { en: Lancashire hotpot, ru: Ланкаширское рагу с картофелем }
  aliases: { en: [hotpot, lamb hotpot, beef hotpot, scouse stew], ru: [] }
  per100: { kcal: 119, proteinGrams: 7.3, fatGrams: 6.9, carbsGrams: 8.5, fiberGrams: 1.1, sugarGrams: 1.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-601
  portions: { serving: 350, bowl: 350 }
  art: stew
  diet: omni
  popularity: 14
- id: sausage-casserole
  name: { en: Sausage casserole, ru: Рагу с колбасками }
  aliases: { en: [sausage stew, dublin coddle, sausage and bean casserole, curried sausages], ru: [] }
  per100: { kcal: 165, proteinGrams: 11.9, fatGrams: 10.9, carbsGrams: 6.8, fiberGrams: 1.6, sugarGrams: 2 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-484
  portions: { serving: 330, bowl: 330 }
  art: stew
  diet: omni
  popularity: 22
- id: beef-stew-with-dumplings
  name: { en: Beef stew with dumplings, ru: Говяжье рагу с клёцками }
  aliases: { en: [stew and dumplings, beef stew and dumplings, mince and dumplings], ru: [] }
  per100: { kcal: 190, proteinGrams: 10.1, fatGrams: 10, carbsGrams: 16.2, sugarGrams: 1.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-590
  portions: { bowl: 350, serving: 350 }
  art: stew
  diet: omni
  popularity: 18
- id: coronation-chicken
  name: { en: Coronation chicken, ru: Курица в соусе карри с майонезом }
  per100: { kcal: 362, proteinGrams: 16.6, fatGrams: 31.4, carbsGrams: 3.7, fiberGrams: 0.2, sugarGrams: 3.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-477
  portions: { serving: 120, spoon: 30 }
  art: poultry
  diet: omni
  popularity: 14
- id: chipolata
  name: { en: Chipolata, ru: Тонкая колбаска чиполата }
  aliases: { en: [chipolata sausage, sausage link, breakfast link, link sausage], ru: [] }
  per100:
    { kcal: 294, proteinGrams: 14.5, fatGrams: 22.1, carbsGrams: 12.1, fiberGrams: 2.3, sugarGrams: 1.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-509
  portions: { piece: 26 }
  art: hotDog
  diet: omni
  popularity: 22
- id: cocktail-sausage
  name: { en: Cocktail sausage, ru: Коктейльная колбаска }
  aliases: { en: [little smokies, mini sausage, vienna sausage], ru: [] }
  per100:
    { kcal: 294, proteinGrams: 14.5, fatGrams: 22.1, carbsGrams: 12.1, fiberGrams: 2.3, sugarGrams: 1.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-509
  portions: { piece: 9 }
  art: hotDog
  diet: omni
  popularity: 14
- id: saveloy
  name: { en: Saveloy, ru: Сарделька савелой }
  per100: { kcal: 296, proteinGrams: 13.8, fatGrams: 22.3, carbsGrams: 10.8, sugarGrams: 1.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-319
  portions: { piece: 90 }
  art: hotDog
  diet: omni
  popularity: 10
- id: gammon-steak
  name: { en: Gammon steak, ru: Стейк из окорока }
  aliases: { en: [ham steak, bacon chop, boiled bacon, gammon joint], ru: [] }
  per100: { kcal: 199, proteinGrams: 27.5, fatGrams: 9.9, carbsGrams: 0, fiberGrams: 0, sugarGrams: 0 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-505
  portions: { piece: 150, serving: 150 }
  art: steak
  diet: omni
  popularity: 22
- id: mycoprotein-pieces
  name: { en: Mycoprotein pieces, ru: 'Кусочки из микопротеина («Кворн»)' }
  aliases: { en: [quorn, quorn mince, quorn pieces, quorn chicken, quorn fillet], ru: [] }
  per100: { kcal: 73, proteinGrams: 14, fatGrams: 1.4, carbsGrams: 9.4, fiberGrams: 8.3, sugarGrams: 0.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 13-574
  portions: { serving: 100 }
  art: beans
  diet: vegetarian
  popularity: 22
- id: doner-kebab-meat
  name: { en: Doner kebab meat, ru: Мясо для донер-кебаба }
  aliases: { en: [doner meat, kebab meat, gyro meat], ru: [] }
  per100: { kcal: 377, proteinGrams: 23.5, fatGrams: 31.4, carbsGrams: 0, fiberGrams: 0, sugarGrams: 0 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-539
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 14
- id: shish-kebab-in-pitta
  name: { en: Shish kebab in pitta, ru: Шашлык в пите с салатом }
  aliases:
    {
      en: [chicken shish, chicken shish kebab, lamb shish, souvlaki wrap, chicken gyro, chicken pitta],
      ru: [],
    }
  per100: { kcal: 149, proteinGrams: 13.6, fatGrams: 4.1, carbsGrams: 16.6, fiberGrams: 1.2, sugarGrams: 1.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-525
  portions: { piece: 320 }
  art: stuffedFlatbread
  diet: omni
  popularity: 18
- id: canned-spaghetti
  name: { en: Canned spaghetti, ru: Спагетти в томатном соусе из банки }
  aliases: { en: [spaghetti hoops, spaghettios, alphabetti spaghetti, chef boyardee], ru: [] }
  per100: { kcal: 72, proteinGrams: 2.1, fatGrams: 0.3, carbsGrams: 17.1, fiberGrams: 0.9, sugarGrams: 5.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-735
  portions: { serving: 200, can: 400, cup: 250 }
  art: pasta
  diet: vegetarian
  popularity: 16
- id: cheese-fondue
  name: { en: Cheese fondue, ru: Сырное фондю }
  aliases: { en: [fondue], ru: [] }
  per100:
    {
      kcal: 276,
      proteinGrams: 19.3,
      fatGrams: 21.2,
      carbsGrams: 1.9,
      fiberGrams: 0,
      sugarGrams: 0.5,
      sodiumMilligrams: 303,
    }
  source: USDA FoodData Central 2705791
  portions: { serving: 150 }
  art: fondue
  diet: vegetarian
  popularity: 10
- id: cream-of-chicken-soup
  name: { en: Cream of chicken soup, ru: Куриный крем-суп }
  aliases: { en: [], ru: [суп-пюре куриный] }
  per100: { kcal: 58, proteinGrams: 1.7, fatGrams: 3.8, carbsGrams: 4.5, fiberGrams: 0, sugarGrams: 1.1 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-695
  portions: { bowl: 300, cup: 245, can: 400 }
  art: stew
  diet: omni
  popularity: 20
- id: cream-of-tomato-soup
  name: { en: Cream of tomato soup, ru: Томатный крем-суп }
  aliases: { en: [tomato bisque, heinz tomato soup, creamy tomato soup], ru: [] }
  per100: { kcal: 51, proteinGrams: 0.9, fatGrams: 2, carbsGrams: 8.4, fiberGrams: 0.6, sugarGrams: 5.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-652
  portions: { bowl: 300, cup: 245, can: 400 }
  art: stew
  diet: vegetarian
  popularity: 26
- id: carrot-and-coriander-soup
  name: { en: Carrot and coriander soup, ru: Морковный суп с кинзой }
  aliases: { en: [carrot soup, carrot and ginger soup, parsnip soup, sweet potato soup], ru: [] }
  per100: { kcal: 45, proteinGrams: 0.9, fatGrams: 2.6, carbsGrams: 5.7, fiberGrams: 1, sugarGrams: 3 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-634
  portions: { bowl: 300, cup: 245, pack: 600 }
  art: stew
  diet: vegetarian
  popularity: 20
- id: instant-cup-soup
  name: { en: Instant cup soup, ru: Суп быстрого приготовления в кружке }
  aliases: { en: [cup a soup, cuppa soup, instant soup, packet soup], ru: [] }
  per100: { kcal: 37, proteinGrams: 0.6, fatGrams: 1.3, carbsGrams: 6.7, fiberGrams: 0.5, sugarGrams: 1.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-660
  portions: { cup: 220, pack: 220 }
  art: stew
  diet: vegetarian
  popularity: 20
- id: oxtail-soup
  name: { en: Oxtail soup, ru: Суп из бычьих хвостов }
  per100: { kcal: 44, proteinGrams: 2.4, fatGrams: 1.7, carbsGrams: 5.1, sugarGrams: 0.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-700
  portions: { bowl: 300, cup: 245, can: 400 }
  art: stew
  diet: omni
  popularity: 10
- id: mulligatawny
  name: { en: Mulligatawny, ru: Суп маллигатони }
  aliases: { en: [mulligatawny soup], ru: [] }
  per100: { kcal: 90, proteinGrams: 1.9, fatGrams: 6.4, carbsGrams: 8.9, fiberGrams: 0.8, sugarGrams: 2.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-813
  portions: { bowl: 300, cup: 245 }
  art: stew
  diet: omni
  popularity: 10
- id: chicken-jalfrezi
  name: { en: Chicken jalfrezi, ru: Курица джалфрези }
  aliases:
    {
      en:
        [
          jalfrezi,
          chicken madras,
          madras curry,
          chicken dopiaza,
          dopiaza,
          chicken pathia,
          pathia,
          chicken dhansak,
          dhansak,
          chicken rogan josh,
          takeaway curry,
          kadai chicken,
          chicken chettinad,
        ],
      ru: [],
    }
  per100: { kcal: 145, proteinGrams: 11.7, fatGrams: 9.8, carbsGrams: 4.7, fiberGrams: 2.2, sugarGrams: 1.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-322
  portions: { serving: 350, cup: 235 }
  art: curry
  diet: omni
  popularity: 26
- id: chicken-balti
  name: { en: Chicken balti, ru: Курица балти }
  aliases: { en: [balti], ru: [] }
  per100: { kcal: 105, proteinGrams: 10.5, fatGrams: 5, carbsGrams: 6.8, fiberGrams: 2, sugarGrams: 3.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-449
  portions: { serving: 350, cup: 235 }
  art: curry
  diet: omni
  popularity: 18
- id: chicken-vindaloo
  name: { en: Chicken vindaloo, ru: Курица виндалу }
  aliases: { en: [vindaloo, pork vindaloo], ru: [] }
  per100: { kcal: 192, proteinGrams: 18.5, fatGrams: 12.5, carbsGrams: 3.3, fiberGrams: 0.7, sugarGrams: 1.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-567
  portions: { serving: 320, cup: 235 }
  art: curry
  diet: omni
  popularity: 14
- id: lamb-curry-restaurant
  name: { en: 'Lamb curry, restaurant', ru: Карри из баранины по-ресторанному }
  aliases:
    {
      en:
        [
          lamb madras,
          lamb vindaloo,
          lamb jalfrezi,
          lamb balti,
          lamb korma,
          lamb pasanda,
          lamb saag,
          saag gosht,
          lamb dhansak,
          lamb karahi,
        ],
      ru: [],
    }
  per100: { kcal: 149, proteinGrams: 14.4, fatGrams: 9.1, carbsGrams: 5.7, fiberGrams: 1.8, sugarGrams: 3 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-595
  portions: { serving: 350, cup: 235 }
  art: curry
  diet: omni
  popularity: 20
- id: beef-in-black-bean-sauce
  name: { en: Beef in black bean sauce, ru: Говядина в соусе из чёрных бобов }
  aliases:
    { en: [black bean beef, beef and black bean, pepper steak, szechuan beef, beef in oyster sauce], ru: [] }
  per100: { kcal: 103, proteinGrams: 10.5, fatGrams: 5.6, carbsGrams: 2.7, sugarGrams: 1 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-460
  portions: { serving: 350 }
  art: takeout
  diet: omni
  popularity: 18
- id: chicken-in-black-bean-sauce
  name: { en: Chicken in black bean sauce, ru: Курица в соусе из чёрных бобов }
  aliases:
    {
      en:
        [black bean chicken, szechuan chicken, chicken chop suey, chop suey, moo goo gai pan, hunan chicken],
      ru: [],
    }
  per100: { kcal: 124, proteinGrams: 19, fatGrams: 4.2, carbsGrams: 2.7, sugarGrams: 2.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-570
  portions: { serving: 320 }
  art: takeout
  diet: omni
  popularity: 18
- id: salt-and-pepper-squid
  name: { en: Salt and pepper squid, ru: Жареный кальмар с солью и перцем }
  aliases: { en: [salt and pepper calamari, salt and chilli squid, calamari rings, squid rings], ru: [] }
  per100:
    {
      kcal: 234,
      proteinGrams: 13.8,
      fatGrams: 13.2,
      carbsGrams: 14.1,
      fiberGrams: 0.5,
      sugarGrams: 0.2,
      sodiumMilligrams: 377,
    }
  source: USDA FoodData Central 2706334
  portions: { serving: 170 }
  art: squid
  diet: omni
  popularity: 18
- id: chicken-balls
  name: { en: Chicken balls, ru: Куриные шарики в кляре }
  aliases: { en: [sweet and sour chicken balls, battered chicken balls], ru: [] }
  per100:
    {
      kcal: 250,
      proteinGrams: 10.1,
      fatGrams: 12.7,
      carbsGrams: 23.9,
      fiberGrams: 1,
      sugarGrams: 11.5,
      sodiumMilligrams: 246,
    }
  source: USDA FoodData Central 2706436
  portions: { serving: 220, piece: 32 }
  art: takeout
  diet: omni
  popularity: 16
- id: sesame-prawn-toast
  name: { en: Sesame prawn toast, ru: Тосты с креветками и кунжутом }
  aliases: { en: [prawn toast, shrimp toast], ru: [] }
  per100:
    { kcal: 382, proteinGrams: 12.9, fatGrams: 29.8, carbsGrams: 20.3, fiberGrams: 3.6, sugarGrams: 0.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 16-367
  portions: { serving: 100, piece: 25 }
  art: takeout
  diet: omni
  popularity: 14
- id: kangaroo
  name: { en: Kangaroo, ru: Мясо кенгуру }
  aliases: { en: [kangaroo fillet, kangaroo steak, kangaroo mince, kanga banga], ru: [] }
  usda: '17165'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 10
- id: rosti
  name: { en: Rösti, ru: Рёшти }
  aliases: { en: [potato rosti], ru: [] }
  per100:
    {
      kcal: 217,
      proteinGrams: 2.6,
      fatGrams: 11.5,
      carbsGrams: 28.2,
      fiberGrams: 3.2,
      sugarGrams: 0.3,
      sodiumMilligrams: 398,
    }
  source: USDA FoodData Central 2709477
  portions: { piece: 90, serving: 150 }
  art: potato
  diet: vegan
  popularity: 12
- id: pork-stir-fry
  name: { en: Pork stir-fry, ru: Стир-фрай со свининой }
  aliases: { en: [moo shu pork], ru: [] }
  per100: { kcal: 103, proteinGrams: 16.4, fatGrams: 2.9, carbsGrams: 2.6, sugarGrams: 1.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-667
  portions: { serving: 300 }
  art: panDish
  diet: omni
  popularity: 16
- id: pork-belly-roasted
  name: { en: 'Pork belly, roasted', ru: 'Свиная грудинка, запечённая' }
  aliases: { en: [pork belly slices, pork belly bites, porchetta, pork belly strips], ru: [] }
  per100: { kcal: 293, proteinGrams: 25.1, fatGrams: 21.4, carbsGrams: 0, fiberGrams: 0, sugarGrams: 0 }
  source: UK Composition of Foods Integrated Dataset 2021, 18-555
  portions: { serving: 150, slice: 60 }
  art: bacon
  diet: omni
  popularity: 18
- id: kangaroo-raw
  name: { en: 'Kangaroo, raw', ru: 'Мясо кенгуру, сырое' }
  aliases: { en: [raw kangaroo fillet, raw kangaroo steak], ru: [] }
  usda: '17164'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 8
- id: venison-raw
  name: { en: 'Venison, raw', ru: Оленина сырая }
  aliases: { en: [raw venison steak], ru: [] }
  usda: '17164'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 10
- id: cornish-hen-roasted
  name: { en: 'Cornish hen, roasted', ru: 'Цыплёнок-корнишон, запечённый' }
  aliases: { en: [cornish hen, poussin], ru: [] }
  usda: '05308'
  portions: { serving: 200 }
  art: poultry
  diet: omni
  popularity: 8
- id: mini-quiche
  name: { en: Mini quiche, ru: Мини-киш }
  aliases: { en: [vol au vent, canape], ru: [] }
  per100: { kcal: 269, proteinGrams: 9.1, fatGrams: 17.6, carbsGrams: 21, fiberGrams: 1.3, sugarGrams: 3.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-936
  portions: { piece: 25 }
  art: pie
  diet: omni
  popularity: 10
- id: mini-scotch-egg
  name: { en: Mini Scotch egg, ru: Мини-яйцо по-шотландски }
  aliases: { en: [picnic egg, savoury egg], ru: [] }
  per100: { kcal: 241, proteinGrams: 12, fatGrams: 16, carbsGrams: 14.8, fiberGrams: 1.7, sugarGrams: 0 }
  source: UK Composition of Foods Integrated Dataset 2021, 19-518
  portions: { piece: 20 }
  art: egg
  diet: omni
  popularity: 10
- id: stir-fry-sauce
  name: { en: Stir-fry sauce, ru: Соус для стир-фрая }
  aliases: { en: [black bean sauce, chow mein sauce], ru: [] }
  per100: { kcal: 92, proteinGrams: 1.4, fatGrams: 1.3, carbsGrams: 20.8, fiberGrams: 0.9, sugarGrams: 16.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-629
  portions: { serving: 60, spoon: 17, pack: 120 }
  art: jar
  diet: vegan
  popularity: 14
- id: roast-pork-roll
  name: { en: Roast pork roll, ru: Булочка с жареной свининой }
  aliases: { en: [hog roast roll, pork sandwich, roast pork sandwich, pork bap], ru: [] }
  per100:
    {
      kcal: 226,
      proteinGrams: 17.7,
      fatGrams: 5.5,
      carbsGrams: 25.4,
      fiberGrams: 1.2,
      sugarGrams: 2.8,
      sodiumMilligrams: 403,
    }
  source: USDA FoodData Central 2706977
  portions: { piece: 200 }
  art: sandwich
  diet: omni
  popularity: 16
