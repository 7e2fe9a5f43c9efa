- id: strawberries
  name: { en: Strawberries, ru: Клубника }
  aliases: { en: [strawbs], ru: [земляника, клубничка, клубничина] }
  usda: '09316'
  portions: { cup: 152, pack: 400, piece: 12, handful: 80 }
  art: strawberry
  diet: vegan
  popularity: 88

- id: strawberries-frozen
  name: { en: 'Strawberries, frozen', ru: Клубника замороженная }
  usda: '09318'
  portions: { cup: 149, handful: 80 }
  art: strawberry
  diet: vegan
  popularity: 38

- id: blueberries
  name: { en: Blueberries, ru: Голубика }
  usda: '09050'
  portions: { handful: 70, pack: 150, cup: 148, spoon: 10 }
  art: blueberries
  diet: vegan
  popularity: 84

- id: bilberries
  name: { en: Bilberries, ru: Черника }
  aliases: { en: [wild blueberries], ru: [] }
  usda: '09053'
  portions: { handful: 70, cup: 140, spoon: 10 }
  art: blueberries
  diet: vegan
  popularity: 58

- id: blueberries-frozen
  name: { en: 'Blueberries, frozen', ru: Голубика замороженная }
  usda: '09054'
  portions: { handful: 70, cup: 155 }
  art: blueberries
  diet: vegan
  popularity: 40

- id: raspberries
  name: { en: Raspberries, ru: Малина }
  aliases: { en: [], ru: [малинка] }
  usda: '09302'
  portions: { handful: 60, pack: 150, cup: 123, piece: 2 }
  art: strawberry
  diet: vegan
  popularity: 76

- id: raspberries-frozen
  name: { en: 'Raspberries, frozen', ru: Малина замороженная }
  usda: '09518'
  portions: { handful: 60, cup: 140 }
  art: strawberry
  diet: vegan
  popularity: 30

- id: blackberries
  name: { en: Blackberries, ru: Ежевика }
  aliases: { en: [brambles], ru: [] }
  usda: '09042'
  portions: { handful: 70, piece: 5, pack: 150, cup: 144 }
  art: blueberries
  diet: vegan
  popularity: 54

- id: cherries
  name: { en: Cherries, ru: Черешня }
  aliases: { en: [sweet cherries], ru: [] }
  usda: '09070'
  portions: { cup: 138, handful: 80, piece: 8 }
  art: cherries
  diet: vegan
  popularity: 70

- id: sour-cherries
  name: { en: Sour cherries, ru: Вишня }
  aliases: { en: [tart cherries, morello], ru: [вишенка] }
  usda: '09063'
  portions: { cup: 155, handful: 70, piece: 4 }
  art: cherries
  diet: vegan
  popularity: 58

- id: sour-cherries-frozen
  name: { en: 'Sour cherries, frozen', ru: Вишня замороженная }
  usda: '09068'
  portions: { cup: 155, handful: 70 }
  art: cherries
  diet: vegan
  popularity: 30

- id: cocktail-cherries
  name: { en: Cocktail cherries, ru: Вишня коктейльная }
  aliases: { en: [maraschino, glace cherries], ru: [] }
  usda: '09328'
  portions: { piece: 5 }
  art: cherries
  diet: vegan
  popularity: 8

- id: cranberries
  name: { en: Cranberries, ru: Клюква }
  usda: '09078'
  portions: { handful: 50, cup: 100, spoon: 10 }
  art: cherries
  diet: vegan
  popularity: 44

- id: lingonberries
  name: { en: Lingonberries, ru: Брусника }
  aliases: { en: [cowberries], ru: [] }
  usda: '35030'
  portions: { handful: 50, glass: 140, spoon: 12 }
  art: cherries
  diet: vegan
  popularity: 36

- id: blackcurrants
  name: { en: Blackcurrants, ru: Смородина чёрная }
  aliases: { en: [black currants, currants], ru: [смородина] }
  usda: '09083'
  portions: { handful: 50, cup: 112 }
  art: blueberries
  diet: vegan
  popularity: 48

- id: redcurrants
  name: { en: Redcurrants, ru: Смородина красная }
  aliases: { en: [red currants], ru: [белая смородина] }
  usda: '09084'
  portions: { handful: 50, cup: 112 }
  art: cherries
  diet: vegan
  popularity: 32

- id: gooseberries
  name: { en: Gooseberries, ru: Крыжовник }
  usda: '09107'
  portions: { handful: 70, cup: 150 }
  art: grapes
  diet: vegan
  popularity: 30

- id: cloudberries
  name: { en: Cloudberries, ru: Морошка }
  usda: '35027'
  portions: { handful: 60 }
  art: strawberry
  diet: vegan
  popularity: 12

- id: mulberries
  name: { en: Mulberries, ru: Шелковица }
  aliases: { en: [], ru: [тутовник] }
  usda: '09190'
  portions: { handful: 60, cup: 140 }
  art: blueberries
  diet: vegan
  popularity: 14

- id: elderberries
  name: { en: Elderberries, ru: Бузина }
  usda: '09088'
  portions: { cup: 145 }
  art: blueberries
  diet: vegan
  popularity: 4

- id: physalis
  name: { en: Physalis, ru: Физалис }
  aliases: { en: [cape gooseberries, goldenberries], ru: [] }
  usda: '09138'
  portions: { handful: 50, cup: 140 }
  art: cherries
  diet: vegan
  popularity: 8

- id: rose-hips
  name: { en: Rose hips, ru: Шиповник }
  usda: '35203'
  portions: { spoon: 10, cup: 127 }
  art: cherries
  diet: vegan
  popularity: 10

- id: mixed-berries
  name: { en: Mixed berries, ru: Ягоды }
  aliases: { en: [berries, forest fruits], ru: [ягодная смесь, лесные ягоды] }
  per100:
    {
      kcal: 44,
      proteinGrams: 0.7,
      fatGrams: 0.2,
      carbsGrams: 9.9,
      fiberGrams: 2,
      sugarGrams: 6.2,
      sodiumMilligrams: 0,
    }
  source: USDA FoodData Central 2709271
  portions: { handful: 70, cup: 150 }
  art: blueberries
  diet: vegan
  popularity: 68

- id: mixed-berries-frozen
  name: { en: 'Mixed berries, frozen', ru: Ягоды замороженные }
  aliases: { en: [frozen berries], ru: [] }
  per100:
    {
      kcal: 52,
      proteinGrams: 0.8,
      fatGrams: 0.3,
      carbsGrams: 12.5,
      fiberGrams: 4.1,
      sugarGrams: 6.6,
      sodiumMilligrams: 1,
    }
  source: USDA FoodData Central 2709272
  portions: { handful: 70, cup: 150 }
  art: blueberries
  diet: vegan
  popularity: 46
