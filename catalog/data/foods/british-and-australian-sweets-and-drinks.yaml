- id: milk-chocolate-bar-single
  name: { en: 'Milk chocolate bar, single', ru: 'Молочный шоколад, маленькая плитка' }
  aliases:
    {
      en:
        [
          hershey's,
          hershey bar,
          hershey's bar,
          galaxy bar,
          galaxy chocolate,
          yorkie,
          yorkie bar,
          cadbury bar,
          cadbury dairy milk bar,
          dairy milk bar,
          dairy milk silk,
        ],
      ru: [],
    }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { piece: 44, pack: 44 }
  art: chocolate
  diet: vegetarian
  popularity: 30
- id: flaked-chocolate-bar
  name: { en: Flaked chocolate bar, ru: Батончик из слоистого шоколада }
  aliases: { en: [cadbury flake, flake bar, chocolate flake, galaxy ripple], ru: [] }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { piece: 32 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chocolate-fingers-flaked-and-coated
  name: { en: 'Chocolate fingers, flaked and coated', ru: 'Шоколадные палочки «Твирл»' }
  aliases: { en: [cadbury twirl, twirl bar], ru: [] }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { piece: 43 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: aerated-chocolate-bar
  name: { en: Aerated chocolate bar, ru: Батончик из пористого шоколада }
  aliases: { en: [wispa, wispa bar, aero, aero bar, mint aero], ru: [] }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { piece: 36 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chocolate-frog
  name: { en: Chocolate frog, ru: Шоколадная фигурка }
  aliases: { en: [freddo, freddo frog, caramello koala], ru: [] }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { piece: 18 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: chocolate-buttons
  name: { en: Chocolate buttons, ru: Шоколадные пуговки }
  aliases: { en: [giant buttons, cadbury buttons, dairy milk buttons], ru: [] }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { pack: 30, piece: 2, handful: 25 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chocolate-easter-egg
  name: { en: Chocolate Easter egg, ru: Шоколадное пасхальное яйцо }
  aliases: { en: [easter egg, chocolate bunny], ru: [] }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { piece: 100 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: chocolate-caramel-bar
  name: { en: Chocolate caramel bar, ru: Шоколадный батончик с карамелью }
  aliases:
    {
      en:
        [
          cadbury caramel,
          dairy milk caramel,
          galaxy caramel,
          caramello,
          wispa gold,
          caramilk,
          '5 star bar',
          cadbury five star,
        ],
      ru: [],
    }
  per100: { kcal: 493, proteinGrams: 4.2, fatGrams: 23.6, carbsGrams: 70.9, fiberGrams: 0.7, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-649
  portions: { piece: 45 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chewy-caramel-bar-in-chocolate
  name: { en: Chewy caramel bar in chocolate, ru: Тянучка в шоколаде }
  aliases: { en: [curly wurly, chomp bar, fudge bar, cadbury fudge], ru: [] }
  per100: { kcal: 493, proteinGrams: 4.2, fatGrams: 23.6, carbsGrams: 70.9, fiberGrams: 0.7, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-649
  portions: { piece: 22 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: caramel-and-cereal-bar-in-chocolate
  name: { en: Caramel and cereal bar in chocolate, ru: Батончик с карамелью и хлопьями в шоколаде }
  aliases:
    {
      en:
        [toffee crisp, picnic bar, double decker, boost bar, starbar, star bar, take 5 bar, '100 grand bar'],
      ru: [],
    }
  per100:
    { kcal: 501, proteinGrams: 5.2, fatGrams: 25.8, carbsGrams: 68.1, fiberGrams: 1.9, sugarGrams: 46.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-658
  portions: { piece: 46 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: chocolate-caramels
  name: { en: Chocolate caramels, ru: Карамель в шоколаде }
  aliases: { en: [rolo, milk duds, nestle munchies], ru: [] }
  usda: '19152'
  portions: { pack: 48, piece: 5.5 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: creme-egg
  name: { en: Creme egg, ru: Шоколадное яйцо с помадкой }
  aliases: { en: [cadbury creme egg, cadbury cream egg, caramel egg], ru: [] }
  per100: { kcal: 425, proteinGrams: 4, fatGrams: 15.9, carbsGrams: 71, sugarGrams: 58 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-763
  portions: { piece: 40 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: malted-milk-balls
  name: { en: Malted milk balls, ru: Хрустящие солодовые шарики в шоколаде }
  aliases: { en: [maltesers, malt balls], ru: [] }
  per100:
    { kcal: 476, proteinGrams: 7.6, fatGrams: 23.3, carbsGrams: 64.7, fiberGrams: 1.7, sugarGrams: 55.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-651
  portions: { pack: 37, piece: 2.1, handful: 25 }
  art: chocolate
  diet: vegetarian
  popularity: 28
- id: sugar-coated-chocolate-drops
  name: { en: Sugar-coated chocolate drops, ru: Шоколадное драже в сахарной глазури }
  aliases: { en: [smarties, minstrels, galaxy minstrels, revels, cadbury gems], ru: [] }
  per100: { kcal: 456, proteinGrams: 5.4, fatGrams: 17.5, carbsGrams: 73.9, sugarGrams: 70.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-096
  portions: { pack: 38, piece: 1.5, handful: 30 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: mini-chocolate-eggs
  name: { en: Mini chocolate eggs, ru: Шоколадные мини-яйца в глазури }
  aliases: { en: [mini eggs, cadbury mini eggs], ru: [] }
  per100: { kcal: 456, proteinGrams: 5.4, fatGrams: 17.5, carbsGrams: 73.9, sugarGrams: 70.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-096
  portions: { serving: 30, piece: 3.3, pack: 80 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: chocolate-mint-thins
  name: { en: Chocolate mint thins, ru: Шоколадные пластинки с мятной начинкой }
  aliases: { en: [after eight, after eight mint, after dinner mint, chocolate mints, andes mint], ru: [] }
  usda: '19153'
  portions: { piece: 8 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: chocolate-orange
  name: { en: Chocolate orange, ru: Шоколадный апельсин }
  aliases: { en: [terry's chocolate orange, chocolate orange segment], ru: [] }
  per100: { kcal: 519, proteinGrams: 7.3, fatGrams: 31.1, carbsGrams: 58.3, fiberGrams: 2.3, sugarGrams: 56 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-648
  portions: { slice: 8, piece: 8, pack: 157 }
  art: chocolate
  diet: vegetarian
  popularity: 16
- id: chocolate-wafer-bar-two-fingers
  name: { en: 'Chocolate wafer bar, two fingers', ru: 'Вафли в шоколаде, две палочки' }
  aliases:
    {
      en:
        [
          two finger kit kat,
          '2 finger kitkat',
          blue riband,
          caramel wafer,
          tunnock's caramel wafer,
          timeout bar,
          munch bar,
          cadbury perk,
        ],
      ru: [],
    }
  per100:
    { kcal: 509, proteinGrams: 5.5, fatGrams: 28.6, carbsGrams: 63.8, fiberGrams: 2.7, sugarGrams: 45.1 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-812
  portions: { piece: 23 }
  art: chocolate
  diet: vegetarian
  popularity: 24
- id: wine-gums
  name: { en: Wine gums, ru: 'Жевательный мармелад «Вайн гамс»' }
  aliases:
    {
      en:
        [
          fruit gums,
          jelly babies,
          percy pigs,
          midget gems,
          jelly snakes,
          pick n mix,
          pick and mix,
          jelly sweets,
          allen's snakes,
          pick 'n' mix,
        ],
      ru: [],
    }
  per100: { kcal: 324, proteinGrams: 6.5, fatGrams: 0, carbsGrams: 79.5, sugarGrams: 58.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-107
  portions: { handful: 35, piece: 6, pack: 130 }
  art: candy
  diet: omni
  popularity: 20
- id: fruit-pastilles
  name: { en: Fruit pastilles, ru: Фруктовые пастилки в сахаре }
  aliases: { en: [jelly tots], ru: [] }
  per100: { kcal: 327, proteinGrams: 2.8, fatGrams: 0, carbsGrams: 84.2, sugarGrams: 59.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-824
  portions: { pack: 50, piece: 3.5, handful: 30 }
  art: candy
  diet: omni
  popularity: 14
- id: liquorice
  name: { en: Liquorice, ru: Лакрица }
  aliases: { en: [licorice, liquorice allsorts, black licorice], ru: [] }
  per100: { kcal: 349, proteinGrams: 3.7, fatGrams: 5.2, carbsGrams: 76.7, sugarGrams: 62.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-777
  portions: { handful: 35, piece: 6 }
  art: candy
  diet: omni
  popularity: 14
- id: peppermints
  name: { en: Peppermints, ru: Мятные леденцы }
  aliases:
    { en: [polo mint, breath mint, mentos, mint imperial, altoids, life savers, extra strong mint], ru: [] }
  per100: { kcal: 393, proteinGrams: 0.5, fatGrams: 0.7, carbsGrams: 102.7, fiberGrams: 0, sugarGrams: 102.7 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-117
  portions: { piece: 2.5, pack: 34 }
  art: candy
  diet: vegetarian
  popularity: 20
- id: chocolate-coated-cream-biscuit
  name: { en: Chocolate-coated cream biscuit, ru: Печенье с кремом в шоколаде }
  aliases: { en: [tim tam, timtam, mint slice], ru: [] }
  per100:
    { kcal: 496, proteinGrams: 5.2, fatGrams: 28.2, carbsGrams: 62.1, fiberGrams: 3.1, sugarGrams: 37.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-810
  portions: { piece: 18, pack: 200 }
  art: cookie
  diet: vegetarian
  popularity: 24
- id: chocolate-biscuit-bar
  name: { en: Chocolate biscuit bar, ru: Батончик-печенье в шоколаде }
  aliases: { en: [penguin bar, penguin biscuit, club biscuit, club bar, rocky bar, breakaway bar], ru: [] }
  per100:
    { kcal: 496, proteinGrams: 5.2, fatGrams: 28.2, carbsGrams: 62.1, fiberGrams: 3.1, sugarGrams: 37.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-810
  portions: { piece: 23 }
  art: cookie
  diet: vegetarian
  popularity: 24
- id: chocolate-finger-biscuit
  name: { en: Chocolate finger biscuit, ru: Печенье-палочка в шоколаде }
  aliases: { en: [chocolate finger, cadbury fingers, pocky], ru: [] }
  per100:
    { kcal: 506, proteinGrams: 6.4, fatGrams: 27.2, carbsGrams: 64.5, fiberGrams: 1.7, sugarGrams: 39.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-809
  portions: { piece: 5.5, pack: 114 }
  art: cookie
  diet: vegetarian
  popularity: 16
- id: chocolate-marshmallow-teacake
  name: { en: Chocolate marshmallow teacake, ru: Печенье с суфле в шоколаде }
  aliases: { en: [tunnock's teacake, tunnock's tea cake, chocolate teacake], ru: [] }
  per100: { kcal: 413, proteinGrams: 4.5, fatGrams: 19, carbsGrams: 62.6, fiberGrams: 2.7, sugarGrams: 41.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-811
  portions: { piece: 24 }
  art: cookie
  diet: omni
  popularity: 16
- id: wagon-wheel
  name: { en: Wagon Wheel, ru: 'Печенье-сэндвич с маршмеллоу «Вэгон Уил»' }
  aliases: { en: [moon pie], ru: [] }
  per100: { kcal: 413, proteinGrams: 4.5, fatGrams: 19, carbsGrams: 62.6, fiberGrams: 2.7, sugarGrams: 41.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-811
  portions: { piece: 37 }
  art: cookie
  diet: omni
  popularity: 12
- id: chocolate-oat-biscuit
  name: { en: Chocolate oat biscuit, ru: Овсяное печенье с шоколадом }
  aliases: { en: [chocolate hobnob], ru: [] }
  per100: { kcal: 489, proteinGrams: 6.6, fatGrams: 24.9, carbsGrams: 69.9, fiberGrams: 6, sugarGrams: 33.1 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1060
  portions: { piece: 19 }
  art: cookie
  diet: vegetarian
  popularity: 24
- id: jam-sandwich-biscuit
  name: { en: Jam sandwich biscuit, ru: Печенье-сэндвич с джемом }
  aliases: { en: [jammie dodger, jammy dodger, jam ring], ru: [] }
  per100: { kcal: 428, proteinGrams: 5.2, fatGrams: 14.4, carbsGrams: 75.2, fiberGrams: 1.2, sugarGrams: 33 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-804
  portions: { piece: 18 }
  art: cookie
  diet: vegetarian
  popularity: 24
- id: iced-biscuit
  name: { en: Iced biscuit, ru: Печенье в сахарной глазури }
  aliases: { en: [party ring, iced gems, iced vovo], ru: [] }
  per100:
    { kcal: 406, proteinGrams: 4.8, fatGrams: 10.8, carbsGrams: 77.7, fiberGrams: 0.6, sugarGrams: 44.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-808
  portions: { piece: 7 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: short-sweet-biscuit
  name: { en: Short sweet biscuit, ru: Сладкое рассыпчатое печенье }
  aliases:
    {
      en:
        [
          malted milk biscuit,
          nice biscuit,
          shortcake biscuit,
          garibaldi,
          garibaldi biscuit,
          good day biscuit,
          scotch finger,
          butter biscuit,
          fruit shortcake,
        ],
      ru: [],
    }
  per100:
    { kcal: 479, proteinGrams: 5.6, fatGrams: 20.9, carbsGrams: 73.9, fiberGrams: 2.2, sugarGrams: 23.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-796
  portions: { piece: 9 }
  art: cookie
  diet: vegetarian
  popularity: 24
- id: glucose-biscuit
  name: { en: Glucose biscuit, ru: 'Печенье «Парле-Джи»' }
  aliases: { en: [parle g, parle g biscuit, parleg], ru: [] }
  per100:
    {
      kcal: 462.5,
      proteinGrams: 7.1,
      fatGrams: 12.4,
      carbsGrams: 78.3,
      fiberGrams: 0,
      sugarGrams: 24.9,
      sodiumMilligrams: 285,
    }
  source: Median of 2 USDA FoodData Central branded products
  portions: { piece: 5, pack: 55 }
  art: cookie
  diet: vegetarian
  popularity: 18
- id: viennese-whirl
  name: { en: Viennese whirl, ru: Венское печенье с кремом }
  aliases: { en: [melting moment], ru: [] }
  per100: { kcal: 564, proteinGrams: 3.4, fatGrams: 37.1, carbsGrams: 57.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1035
  portions: { piece: 28 }
  art: cookie
  diet: vegetarian
  popularity: 10
- id: stroopwafel
  name: { en: Stroopwafel, ru: Голландская вафля с карамелью }
  aliases: { en: [caramel waffle], ru: [] }
  per100:
    {
      kcal: 462,
      proteinGrams: 3.1,
      fatGrams: 19.1,
      carbsGrams: 64.1,
      fiberGrams: 0.8,
      sugarGrams: 34.5,
      sodiumMilligrams: 247,
    }
  source: Median of 29 USDA FoodData Central branded products
  portions: { piece: 31 }
  art: waffle
  diet: vegetarian
  popularity: 14
- id: gingerbread-man
  name: { en: Gingerbread man, ru: Имбирный человечек }
  aliases: { en: [gingerbread biscuit, gingerbread cookie], ru: [] }
  per100:
    { kcal: 443, proteinGrams: 4.8, fatGrams: 15.7, carbsGrams: 77.5, fiberGrams: 2.2, sugarGrams: 31.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-798
  portions: { piece: 30 }
  art: cookie
  diet: vegetarian
  popularity: 14
- id: victoria-sponge
  name: { en: Victoria sponge, ru: 'Бисквитный торт «Виктория»' }
  aliases: { en: [victoria sponge cake, victoria sandwich, jam sponge], ru: [] }
  per100:
    { kcal: 354, proteinGrams: 3.7, fatGrams: 14.8, carbsGrams: 56.3, fiberGrams: 1.2, sugarGrams: 37.6 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-831
  portions: { slice: 75 }
  art: cake
  diet: vegetarian
  popularity: 22
- id: lemon-drizzle-cake
  name: { en: Lemon drizzle cake, ru: Лимонный кекс с пропиткой }
  aliases: { en: [lemon drizzle, lemon cake, lemon loaf, lemon pound cake, lemon drizzle loaf], ru: [] }
  per100:
    {
      kcal: 339,
      proteinGrams: 2.4,
      fatGrams: 13.5,
      carbsGrams: 51.9,
      fiberGrams: 0.4,
      sugarGrams: 38.2,
      sodiumMilligrams: 304,
    }
  source: USDA FoodData Central 2707879
  portions: { slice: 75 }
  art: cake
  diet: vegetarian
  popularity: 22
- id: coffee-and-walnut-cake
  name: { en: Coffee and walnut cake, ru: Кофейный торт с грецкими орехами }
  aliases: { en: [walnut cake, buttercream cake, buttercream sponge], ru: [] }
  per100: { kcal: 476, proteinGrams: 4.5, fatGrams: 27.3, carbsGrams: 57, fiberGrams: 0.8, sugarGrams: 40 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1118
  portions: { slice: 85 }
  art: cake
  diet: vegetarian
  popularity: 16
- id: battenberg-cake
  name: { en: Battenberg cake, ru: 'Кекс «Баттенберг»' }
  aliases: { en: [battenberg, battenburg], ru: [] }
  per100: { kcal: 354, proteinGrams: 4.4, fatGrams: 9.9, carbsGrams: 67.4, fiberGrams: 1.5, sugarGrams: 56.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-835
  portions: { slice: 40 }
  art: cake
  diet: vegetarian
  popularity: 12
- id: chocolate-fudge-cake
  name: { en: Chocolate fudge cake, ru: Шоколадный торт с помадкой }
  aliases: { en: [fudge cake, mud cake, caterpillar cake, colin the caterpillar], ru: [] }
  per100:
    { kcal: 358, proteinGrams: 5.2, fatGrams: 14.3, carbsGrams: 57.6, fiberGrams: 1.9, sugarGrams: 43.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-527
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 22
- id: black-forest-cake
  name: { en: Black Forest cake, ru: 'Торт «Чёрный лес»' }
  aliases:
    {
      en: [black forest gateau, chocolate gateau, gateau],
      ru: [торт пьяная вишня, вишнёвый торт, торт шварцвальд],
    }
  per100: { kcal: 295, proteinGrams: 3.5, fatGrams: 15.7, carbsGrams: 37.2, sugarGrams: 17.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-526
  portions: { slice: 100 }
  art: cake
  diet: vegetarian
  popularity: 16
- id: iced-cake-small
  name: { en: 'Iced cake, small', ru: Маленькое пирожное в глазури }
  aliases: { en: [fairy cake, french fancy, fondant fancy, angel slice, mr kipling, butterfly cake], ru: [] }
  per100:
    { kcal: 381, proteinGrams: 3.3, fatGrams: 16.8, carbsGrams: 58.7, fiberGrams: 1.1, sugarGrams: 44.1 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-839
  portions: { piece: 30 }
  art: cupcake
  diet: vegetarian
  popularity: 22
- id: chocolate-mini-roll
  name: { en: Chocolate mini roll, ru: Шоколадный мини-рулет }
  aliases: { en: [mini roll, cadbury mini roll, cake bar, chocolate cake bar], ru: [] }
  per100:
    { kcal: 414, proteinGrams: 4.5, fatGrams: 22.7, carbsGrams: 54.1, fiberGrams: 3.1, sugarGrams: 41.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-834
  portions: { piece: 27 }
  art: cake
  diet: vegetarian
  popularity: 16
- id: millionaires-shortbread
  name: { en: Millionaire's shortbread, ru: Песочное пирожное с карамелью и шоколадом }
  aliases:
    { en: [caramel slice, caramel shortbread, caramel shortcake, caramel square, millionaire slice], ru: [] }
  per100:
    { kcal: 466, proteinGrams: 4.7, fatGrams: 27.3, carbsGrams: 55.9, fiberGrams: 2.3, sugarGrams: 36.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-837
  portions: { piece: 60 }
  art: cake
  diet: vegetarian
  popularity: 22
- id: welsh-cake
  name: { en: Welsh cake, ru: Валлийская лепёшка с изюмом }
  per100:
    { kcal: 432, proteinGrams: 5.5, fatGrams: 17.8, carbsGrams: 63.6, fiberGrams: 1.7, sugarGrams: 31.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1131
  portions: { piece: 30 }
  art: cookie
  diet: vegetarian
  popularity: 12
- id: rock-cake
  name: { en: Rock cake, ru: 'Булочка «Рок кейк» с изюмом' }
  aliases: { en: [rock bun], ru: [] }
  per100: { kcal: 386, proteinGrams: 5.3, fatGrams: 14.8, carbsGrams: 63.2, fiberGrams: 1.4, sugarGrams: 32 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1109
  portions: { piece: 50 }
  art: cookie
  diet: vegetarian
  popularity: 10
- id: vanilla-slice
  name: { en: Vanilla slice, ru: Слойка с заварным кремом }
  aliases: { en: [custard slice, cream slice, cream horn, cream cake], ru: [] }
  per100:
    { kcal: 415, proteinGrams: 3.3, fatGrams: 27.4, carbsGrams: 44.3, fiberGrams: 2.9, sugarGrams: 27.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-843
  portions: { piece: 90 }
  art: cake
  diet: vegetarian
  popularity: 16
- id: christmas-pudding
  name: { en: Christmas pudding, ru: Рождественский пудинг }
  aliases: { en: [plum pudding, xmas pudding], ru: [] }
  per100: { kcal: 285, proteinGrams: 3, fatGrams: 6.9, carbsGrams: 60.3, fiberGrams: 4, sugarGrams: 46.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1022
  portions: { serving: 100 }
  art: cake
  diet: vegetarian
  popularity: 12
- id: steamed-sponge-pudding
  name: { en: Steamed sponge pudding, ru: Паровой бисквитный пудинг }
  aliases:
    {
      en: [sponge pudding, syrup sponge, treacle sponge, jam roly poly, spotted dick, golden syrup pudding],
      ru: [],
    }
  per100:
    { kcal: 333, proteinGrams: 5.3, fatGrams: 13.3, carbsGrams: 52.3, fiberGrams: 1.2, sugarGrams: 25.8 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1121
  portions: { serving: 110 }
  art: cake
  diet: vegetarian
  popularity: 14
- id: whipped-milk-dessert
  name: { en: Whipped milk dessert, ru: Взбитый молочный десерт }
  aliases: { en: [angel delight, instant whip, strawberry mousse, fruit mousse], ru: [] }
  per100: { kcal: 143, proteinGrams: 4.5, fatGrams: 6.4, carbsGrams: 18, sugarGrams: 18 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-402
  portions: { serving: 90 }
  art: custard
  diet: vegetarian
  popularity: 12
- id: strawberry-milk
  name: { en: Strawberry milk, ru: Клубничное молоко }
  aliases: { en: [banana milk, yazoo, frijj, big m], ru: [] }
  per100: { kcal: 64, proteinGrams: 3.6, fatGrams: 1.5, carbsGrams: 9.6, fiberGrams: 0, sugarGrams: 8.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-326
  portions: { glass: 250, bottle: 400, cup: 244 }
  art: milk
  diet: vegetarian
  popularity: 18
  liquid: true
- id: twin-pot-yogurt
  name: { en: Twin-pot yogurt, ru: Йогурт с добавкой в отдельном уголке }
  aliases: { en: [muller corner, crunch corner, fruit corner, chobani flip], ru: [] }
  per100: { kcal: 148, proteinGrams: 4.2, fatGrams: 5.6, carbsGrams: 21.8, fiberGrams: 0.3, sugarGrams: 18.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-515
  portions: { piece: 130, pack: 130 }
  art: custard
  diet: vegetarian
  popularity: 26
- id: fat-free-fruit-yogurt
  name: { en: Fat-free fruit yogurt, ru: Обезжиренный фруктовый йогурт }
  aliases: { en: [muller light, mullerlight, muller light yogurt, light and fit, light & fit], ru: [] }
  per100: { kcal: 59, proteinGrams: 4.8, fatGrams: 0.2, carbsGrams: 10.5, fiberGrams: 0.4, sugarGrams: 9.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-532
  portions: { serving: 160, pack: 160, spoon: 15 }
  art: custard
  diet: vegetarian
  popularity: 26
- id: greek-style-yogurt
  name: { en: Greek-style yogurt, ru: 'Йогурт по-гречески, 10%' }
  per100: { kcal: 133, proteinGrams: 5.7, fatGrams: 10.2, carbsGrams: 4.8, fiberGrams: 0, sugarGrams: 4.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-555
  portions: { serving: 125, spoon: 18, cup: 245 }
  art: custard
  diet: vegetarian
  popularity: 26
- id: bitter-ale
  name: { en: Bitter ale, ru: Английский биттер }
  aliases:
    {
      en:
        [
          bitter beer,
          best bitter,
          real ale,
          cask ale,
          john smith's,
          doom bar,
          london pride,
          old speckled hen,
          newcastle brown,
          brown ale,
          smithwick's,
        ],
      ru: [],
    }
  per100: { kcal: 33, proteinGrams: 0.3, fatGrams: 0, carbsGrams: 2.2, fiberGrams: 0, sugarGrams: 2.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-208
  alcoholGrams: 3.3
  portions: { glass: 568, bottle: 500, can: 440 }
  art: beer
  diet: vegan
  popularity: 24
  liquid: true
- id: irish-dry-stout
  name: { en: Irish dry stout, ru: Сухой ирландский стаут }
  aliases: { en: [guinness draught, guiness, murphy's stout, beamish, guinness], ru: [] }
  per100: { kcal: 37, proteinGrams: 0.4, fatGrams: 0, carbsGrams: 3.2, fiberGrams: 0, sugarGrams: 3.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-767
  alcoholGrams: 3.2
  portions: { glass: 568, can: 440, bottle: 330 }
  art: beer
  diet: vegan
  popularity: 30
  liquid: true
- id: bottled-lager
  name: { en: Bottled lager, ru: Лагер в маленькой бутылке }
  aliases:
    {
      en:
        [
          corona,
          corona extra,
          corona beer,
          budweiser,
          heineken,
          modelo,
          modelo especial,
          peroni,
          asahi,
          asahi super dry,
          beck's,
          dos equis,
          pacifico,
          sapporo,
          tsingtao,
          tiger beer,
          red stripe,
          pbr,
          pabst,
          yuengling,
          sam adams,
          molson,
          molson canadian,
          labatt,
          labatt blue,
          desperados,
          miller high life,
          coors banquet,
          bira,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 43,
      proteinGrams: 0.5,
      fatGrams: 0,
      carbsGrams: 3.5,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710616
  alcoholGrams: 3.9
  portions: { bottle: 345, can: 355, glass: 500 }
  art: beer
  diet: vegan
  popularity: 32
  liquid: true
- id: irish-coffee
  name: { en: Irish coffee, ru: Кофе по-ирландски }
  per100: { kcal: 125, proteinGrams: 0.4, fatGrams: 8.8, carbsGrams: 2.7, sugarGrams: 2.5 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-594
  alcoholGrams: 4.8
  portions: { glass: 200 }
  art: coffee
  diet: vegetarian
  popularity: 12
  liquid: true
- id: vermouth
  name: { en: Vermouth, ru: Вермут }
  aliases: { en: [dry vermouth], ru: [мартини бьянко, мартини россо, мартини фиеро, чинзано] }
  per100: { kcal: 109, proteinGrams: 0.1, fatGrams: 0, carbsGrams: 3, fiberGrams: 0, sugarGrams: 3 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-239
  alcoholGrams: 13.8
  portions: { glass: 50 }
  art: wine
  diet: vegan
  popularity: 10
  liquid: true
- id: squash-no-added-sugar
  name: { en: 'Squash, no added sugar', ru: Напиток из сиропа без сахара }
  aliases:
    {
      en:
        [
          no added sugar squash,
          sugar free squash,
          robinsons,
          robinsons squash,
          sugar free cordial,
          diluting juice,
          miwadi,
          fruit shoot,
        ],
      ru: [],
    }
  per100: { kcal: 1, proteinGrams: 0, fatGrams: 0, carbsGrams: 0.3, fiberGrams: 0, sugarGrams: 0.3 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-846
  portions: { glass: 250, bottle: 500 }
  art: juice
  diet: vegan
  popularity: 28
  liquid: true
- id: blackcurrant-drink
  name: { en: Blackcurrant drink, ru: Черносмородиновый напиток }
  aliases: { en: [ribena, vimto, blackcurrant squash, blackcurrant cordial], ru: [] }
  per100: { kcal: 27, proteinGrams: 0, fatGrams: 0, carbsGrams: 7.2, fiberGrams: 0, sugarGrams: 7.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-845
  portions: { glass: 250, bottle: 500, pack: 250 }
  art: juice
  diet: vegan
  popularity: 24
  liquid: true
- id: sparkling-fruit-drink
  name: { en: Sparkling fruit drink, ru: Газированный напиток с соком }
  aliases:
    {
      en:
        [
          j2o,
          orangina,
          apple tango,
          orange tango,
          club orange,
          rubicon,
          san pellegrino limonata,
          limonata,
          irn bru,
          irnbru,
        ],
      ru: [],
    }
  per100: { kcal: 27, proteinGrams: 0, fatGrams: 0, carbsGrams: 7.2, fiberGrams: 0, sugarGrams: 7.2 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-735
  portions: { can: 330, bottle: 500, glass: 250 }
  art: softDrink
  diet: vegan
  popularity: 24
  liquid: true
- id: glucose-energy-drink
  name: { en: Glucose energy drink, ru: Газированный напиток с глюкозой }
  aliases: { en: [lucozade, lucozade energy, lucozade orange], ru: [] }
  per100: { kcal: 60, proteinGrams: 0, fatGrams: 0, carbsGrams: 16, fiberGrams: 0, sugarGrams: 11.1 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-761
  portions: { bottle: 380, can: 330 }
  art: softDrink
  diet: vegan
  popularity: 18
  liquid: true
- id: potato-waffle
  name: { en: Potato waffle, ru: Картофельная вафля }
  aliases: { en: [potato smiles, smiley faces, potato shapes, alphabites], ru: [] }
  per100: { kcal: 190, proteinGrams: 2.5, fatGrams: 8.3, carbsGrams: 30.8, fiberGrams: 2.7, sugarGrams: 0.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 13-533
  portions: { piece: 55, serving: 110 }
  art: waffle
  diet: vegan
  popularity: 18
- id: cream-bun
  name: { en: Cream bun, ru: Булочка со сливками }
  aliases: { en: [choux bun], ru: [] }
  per100: { kcal: 395, proteinGrams: 5.3, fatGrams: 34.1, carbsGrams: 18.7, fiberGrams: 0.8, sugarGrams: 0.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 11-1050
  portions: { piece: 80 }
  art: cake
  diet: vegetarian
  popularity: 10
- id: chocolate-dessert-pot
  name: { en: Chocolate dessert pot, ru: Шоколадный десерт в стаканчике }
  aliases: { en: [chocolate pot, gu pot, rolo dessert, milkybar dessert], ru: [] }
  per100: { kcal: 214, proteinGrams: 4.3, fatGrams: 10.7, carbsGrams: 26.7, fiberGrams: 0, sugarGrams: 24 }
  source: UK Composition of Foods Integrated Dataset 2021, 12-398
  portions: { piece: 75 }
  art: custard
  diet: vegetarian
  popularity: 12
- id: sherbet-sweets
  name: { en: Sherbet sweets, ru: Шипучие конфеты }
  aliases: { en: [love hearts, sweetarts, sherbet lemon, nerds candy, parma violets, pez], ru: [] }
  per100: { kcal: 355, proteinGrams: 0.6, fatGrams: 0, carbsGrams: 93.9, fiberGrams: 0, sugarGrams: 93.9 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-828
  portions: { pack: 35, piece: 2 }
  art: candy
  diet: vegetarian
  popularity: 10
- id: cherry-and-coconut-chocolate-bar
  name: { en: Cherry and coconut chocolate bar, ru: Батончик с вишней и кокосом }
  aliases: { en: [cherry ripe], ru: [] }
  per100:
    { kcal: 480, proteinGrams: 3.7, fatGrams: 26.3, carbsGrams: 64.2, fiberGrams: 3.2, sugarGrams: 50.4 }
  source: UK Composition of Foods Integrated Dataset 2021, 17-766
  portions: { piece: 48 }
  art: chocolate
  diet: vegetarian
  popularity: 12
