- id: raisins
  name: { en: Raisins, ru: Изюм }
  aliases: { en: [], ru: [изюминка] }
  usda: '09298'
  portions: { handful: 30, pack: 28, spoon: 10, cup: 145 }
  art: grapes
  diet: vegan
  popularity: 68

- id: sultanas
  name: { en: Sultanas, ru: Изюм светлый }
  aliases: { en: [golden raisins], ru: [белый изюм] }
  usda: '09297'
  portions: { handful: 30, spoon: 10, cup: 145 }
  art: grapes
  diet: vegan
  popularity: 36

- id: dried-currants
  name: { en: Dried currants, ru: Коринка }
  aliases: { en: [zante currants], ru: [] }
  usda: '09085'
  portions: { spoon: 9, cup: 144 }
  art: grapes
  diet: vegan
  popularity: 8

- id: dried-apricots
  name: { en: Dried apricots, ru: Курага }
  aliases: { en: [], ru: [урюк, сушёные абрикосы, куражина] }
  usda: '09032'
  portions: { handful: 35, piece: 7, cup: 130 }
  art: peach
  diet: vegan
  popularity: 66

- id: prunes
  name: { en: Prunes, ru: Чернослив }
  aliases: { en: [dried plums], ru: [сушёная слива, черносливина] }
  usda: '09291'
  portions: { handful: 40, piece: 10, cup: 174 }
  art: grapes
  diet: vegan
  popularity: 60

- id: dates
  name: { en: Dates, ru: Финики }
  aliases: { en: [deglet noor], ru: [] }
  usda: '09087'
  portions: { piece: 7, handful: 35, cup: 147 }
  art: nut
  diet: vegan
  popularity: 68

- id: medjool-dates
  name: { en: Medjool dates, ru: Финики королевские }
  aliases: { en: [], ru: [меджул] }
  usda: '09421'
  portions: { piece: 24 }
  art: nut
  diet: vegan
  popularity: 44

- id: dried-figs
  name: { en: Dried figs, ru: Инжир сушёный }
  aliases: { en: [], ru: [вяленый инжир] }
  usda: '09094'
  portions: { piece: 15, cup: 149 }
  art: nut
  diet: vegan
  popularity: 40

- id: dried-cranberries
  name: { en: Dried cranberries, ru: Клюква вяленая }
  aliases: { en: [craisins], ru: [сушёная клюква] }
  usda: '09079'
  portions: { handful: 30, spoon: 10, cup: 160 }
  art: cherries
  diet: vegan
  popularity: 46

- id: dried-apples
  name: { en: Dried apples, ru: Яблоки сушёные }
  aliases: { en: [apple rings], ru: [] }
  usda: '09011'
  portions: { handful: 20, piece: 6, cup: 86 }
  art: apple
  diet: vegan
  popularity: 28

- id: dried-mango
  name: { en: Dried mango, ru: Манго сушёное }
  aliases: { en: [], ru: [вяленое манго] }
  usda: '09178'
  portions: { handful: 30, slice: 10 }
  art: mango
  diet: vegan
  popularity: 42

- id: dried-bananas
  name: { en: Dried bananas, ru: Бананы сушёные }
  usda: '09041'
  portions: { handful: 30 }
  art: banana
  diet: vegan
  popularity: 18

- id: dried-cherries
  name: { en: Dried cherries, ru: Вишня вяленая }
  aliases: { en: [], ru: [сушёная вишня] }
  usda: '09044'
  portions: { handful: 30, cup: 160 }
  art: cherries
  diet: vegan
  popularity: 18

- id: dried-blueberries
  name: { en: Dried blueberries, ru: Голубика сушёная }
  aliases: { en: [], ru: [сушёная черника] }
  usda: '09163'
  portions: { handful: 30, cup: 160 }
  art: blueberries
  diet: vegan
  popularity: 12

- id: dried-pears
  name: { en: Dried pears, ru: Груши сушёные }
  usda: '09259'
  portions: { piece: 18, cup: 180 }
  art: pear
  diet: vegan
  popularity: 10

- id: dried-peaches
  name: { en: Dried peaches, ru: Персики сушёные }
  usda: '09246'
  portions: { piece: 13, cup: 160 }
  art: peach
  diet: vegan
  popularity: 9

- id: dried-persimmon
  name: { en: Dried persimmon, ru: Хурма вяленая }
  aliases: { en: [], ru: [сушёная хурма] }
  usda: '09264'
  portions: { piece: 34 }
  art: peach
  diet: vegan
  popularity: 14

- id: goji-berries
  name: { en: Goji berries, ru: Ягоды годжи }
  aliases: { en: [wolfberries], ru: [годжи] }
  usda: '09110'
  portions: { spoon: 6, handful: 28 }
  art: cherries
  diet: vegan
  popularity: 22

- id: candied-fruit
  name: { en: Candied fruit, ru: Цукаты }
  aliases: { en: [candied peel], ru: [] }
  usda: '09426'
  portions: { handful: 30, spoon: 12 }
  art: candy
  diet: vegan
  popularity: 22

- id: mixed-dried-fruit
  name: { en: Mixed dried fruit, ru: Сухофрукты }
  aliases: { en: [dried fruit], ru: [смесь сухофруктов] }
  per100:
    {
      kcal: 298,
      proteinGrams: 2.3,
      fatGrams: 0.6,
      carbsGrams: 78.6,
      fiberGrams: 4.8,
      sugarGrams: 66.3,
      sodiumMilligrams: 32,
    }
  source: USDA FoodData Central 2709195
  portions: { handful: 40, cup: 160 }
  art: grapes
  diet: vegan
  popularity: 46
