- id: corn-flakes
  name: { en: Corn flakes, ru: Кукурузные хлопья }
  aliases: { en: [cornflakes, cereal, breakfast cereal, maize flakes], ru: [хлопья, сухой завтрак] }
  usda: '08020'
  portions: { serving: 30, cup: 28, bowl: 40 }
  art: bowl
  diet: vegan
  popularity: 68

- id: frosted-flakes
  name: { en: Frosted flakes, ru: Кукурузные хлопья в глазури }
  aliases: { en: [frosties], ru: [сладкие хлопья] }
  usda: '08069'
  portions: { serving: 30, cup: 39, bowl: 45 }
  art: bowl
  diet: vegan
  popularity: 34

- id: honey-nut-corn-flakes
  name: { en: Honey nut corn flakes, ru: Кукурузные хлопья с мёдом }
  aliases: { en: [crunchy nut], ru: [] }
  usda: '08309'
  portions: { serving: 30, cup: 40 }
  art: bowl
  diet: vegetarian
  popularity: 22

- id: granola
  name: { en: Granola, ru: Гранола }
  aliases: { en: [crunchy muesli, protein granola], ru: [запечённые мюсли, кранчи] }
  usda: '08037'
  portions: { serving: 45, spoon: 10, cup: 122 }
  art: bowl
  diet: vegetarian
  popularity: 72

- id: muesli
  name: { en: Muesli, ru: Мюсли }
  aliases: { en: [swiss muesli, alpen, alpen muesli], ru: [] }
  usda: '43218'
  portions: { serving: 50, spoon: 12, cup: 113 }
  art: bowl
  diet: vegetarian
  popularity: 64

- id: bran-flakes
  name: { en: Bran flakes, ru: Хлопья с отрубями }
  usda: '08029'
  portions: { serving: 30, cup: 40 }
  art: bowl
  diet: vegan
  popularity: 32

- id: bran-cereal
  name: { en: Bran cereal, ru: Отруби хрустящие }
  aliases: { en: [all-bran], ru: [] }
  usda: '08001'
  portions: { serving: 31, cup: 62 }
  art: bowl
  diet: vegan
  popularity: 20

- id: raisin-bran
  name: { en: Raisin bran, ru: Хлопья с отрубями и изюмом }
  aliases: { en: [sultana bran], ru: [] }
  usda: '08060'
  portions: { cup: 59 }
  art: bowl
  diet: vegan
  popularity: 24

- id: oat-rings
  name: { en: Oat rings, ru: Овсяные колечки }
  aliases: { en: [cheerios, toasted oat cereal], ru: [] }
  usda: '08013'
  portions: { cup: 28, bowl: 40 }
  art: bowl
  diet: vegan
  popularity: 50

- id: honey-oat-rings
  name: { en: Honey oat rings, ru: Колечки медовые }
  aliases: { en: [honey nut cheerios, golden nuggets cereal], ru: [космостарс] }
  usda: '08045'
  portions: { serving: 28, cup: 37 }
  art: bowl
  diet: vegetarian
  popularity: 38

- id: crisp-rice-cereal
  name: { en: Crisp rice cereal, ru: Рисовые шарики }
  aliases: { en: [rice krispies, rice bubbles], ru: [] }
  usda: '08065'
  portions: { serving: 33, cup: 26 }
  art: bowl
  diet: vegan
  popularity: 28

- id: chocolate-rice-cereal
  name: { en: Chocolate rice cereal, ru: Рисовые шарики шоколадные }
  aliases: { en: [coco pops, cocoa krispies, cocoa pebbles, chocos], ru: [] }
  usda: '08014'
  portions: { serving: 31, cup: 41 }
  art: bowl
  diet: vegetarian
  popularity: 24

- id: chocolate-cereal-balls
  name: { en: Chocolate cereal balls, ru: Шоколадные шарики }
  aliases: { en: [cocoa puffs, nesquik cereal, weetos], ru: [шарики несквик, хрутка, готовый завтрак] }
  usda: '08204'
  portions: { serving: 30, cup: 30 }
  art: bowl
  diet: vegetarian
  popularity: 34

- id: rice-and-wheat-flakes
  name: { en: Rice and wheat flakes, ru: Хлопья рисово-пшеничные }
  aliases: { en: [special k], ru: [фитнес хлопья] }
  usda: '08067'
  portions: { cup: 31 }
  art: bowl
  diet: vegetarian
  popularity: 28

- id: wheat-biscuits
  name: { en: Wheat biscuits, ru: Пшеничные брикеты }
  aliases: { en: [weetabix, weet-bix, oatibix], ru: [витабикс] }
  usda: '42237'
  portions: { serving: 36, piece: 18 }
  art: bowl
  diet: vegan
  popularity: 40

- id: marshmallow-cereal
  name: { en: Marshmallow cereal, ru: Сухой завтрак с маршмеллоу }
  aliases: { en: [lucky charms], ru: [] }
  usda: '42236'
  portions: { serving: 30, cup: 40 }
  art: bowl
  diet: omni
  popularity: 16

- id: puffed-rice
  name: { en: Puffed rice, ru: Рис воздушный }
  usda: '08156'
  portions: { cup: 14 }
  art: bowl
  diet: vegan
  popularity: 14

- id: puffed-wheat
  name: { en: Puffed wheat, ru: Пшеница воздушная }
  usda: '08157'
  portions: { cup: 12 }
  art: bowl
  diet: vegan
  popularity: 9

- id: instant-oats-dry
  name: { en: 'Instant oats, dry', ru: Овсянка быстрого приготовления }
  aliases: { en: [instant oats], ru: [овсянка в пакетике] }
  usda: '08122'
  portions: { pack: 28 }
  art: bowl
  diet: vegan
  popularity: 46

- id: sweet-instant-oats-dry
  name: { en: 'Sweet instant oats, dry', ru: Овсянка быстрого приготовления сладкая }
  aliases: { en: [flavored instant oatmeal, maple brown sugar oatmeal], ru: [быстров] }
  usda: '08680'
  portions: { pack: 43 }
  art: bowl
  diet: vegan
  popularity: 34

- id: multigrain-flakes-dry
  name: { en: 'Multigrain flakes, dry', ru: Хлопья злаковые }
  aliases: { en: [], ru: [хлопья 5 злаков, мультизлаковые хлопья] }
  per100: { kcal: 340, proteinGrams: 11, fatGrams: 3, carbsGrams: 65 }
  source: Median of 9 Open Food Facts products
  portions: { serving: 40, spoon: 10 }
  art: grain
  diet: vegan
  popularity: 24
