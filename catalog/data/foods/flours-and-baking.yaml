- id: wheat-flour
  name: { en: Wheat flour, ru: Мука пшеничная }
  aliases: { en: [flour, plain flour, all-purpose flour, white flour, maida], ru: [мука, мука высшего сорта] }
  usda: '20081'
  portions: { spoon: 8, cup: 125, glass: 130 }
  art: grain
  diet: vegan
  popularity: 58

- id: whole-wheat-flour
  name: { en: Whole wheat flour, ru: Мука цельнозерновая }
  aliases: { en: [wholemeal flour, atta, chapati flour], ru: [обойная мука] }
  usda: '20080'
  portions: { spoon: 8, cup: 120 }
  art: grain
  diet: vegan
  popularity: 36

- id: self-raising-flour
  name: { en: Self-raising flour, ru: Мука с разрыхлителем }
  aliases: { en: [self-rising flour], ru: [] }
  usda: '20082'
  portions: { spoon: 8, cup: 125 }
  art: grain
  diet: vegan
  popularity: 18

- id: bread-flour
  name: { en: Bread flour, ru: Мука хлебопекарная }
  aliases: { en: [strong flour], ru: [] }
  usda: '20083'
  portions: { spoon: 9, cup: 137 }
  art: grain
  diet: vegan
  popularity: 14

- id: rye-flour
  name: { en: Rye flour, ru: Мука ржаная }
  usda: '20064'
  portions: { spoon: 7, cup: 102 }
  art: grain
  diet: vegan
  popularity: 22

- id: rice-flour
  name: { en: Rice flour, ru: Мука рисовая }
  aliases: { en: [ground rice], ru: [] }
  usda: '20061'
  portions: { spoon: 10, cup: 158 }
  art: grain
  diet: vegan
  popularity: 32

- id: oat-flour
  name: { en: Oat flour, ru: Мука овсяная }
  aliases: { en: [], ru: [толокно] }
  usda: '20132'
  portions: { spoon: 7, cup: 104 }
  art: grain
  diet: vegan
  popularity: 28

- id: buckwheat-flour
  name: { en: Buckwheat flour, ru: Мука гречневая }
  usda: '20011'
  portions: { spoon: 8, cup: 120 }
  art: grain
  diet: vegan
  popularity: 14

- id: cornmeal
  name: { en: Cornmeal, ru: Мука кукурузная }
  aliases: { en: [maize meal, milled maize, ground maize], ru: [] }
  usda: '20022'
  portions: { spoon: 10, cup: 157 }
  art: corn
  diet: vegan
  popularity: 24

- id: masa-harina
  name: { en: Masa harina, ru: Мука для тортилий }
  aliases: { en: [masa], ru: [] }
  usda: '20017'
  portions: { cup: 114 }
  art: corn
  diet: vegan
  popularity: 6

- id: almond-flour
  name: { en: Almond flour, ru: Мука миндальная }
  aliases: { en: [ground almonds, almond meal], ru: [] }
  per100:
    { kcal: 578, proteinGrams: 26.2, fatGrams: 50.2, carbsGrams: 16.2, fiberGrams: 9.3, sodiumMilligrams: 1 }
  source: USDA FoodData Central 2261420
  portions: { spoon: 7, cup: 112 }
  art: nut
  diet: vegan
  popularity: 30

- id: coconut-flour
  name: { en: Coconut flour, ru: Мука кокосовая }
  per100:
    {
      kcal: 424,
      proteinGrams: 16.1,
      fatGrams: 15.3,
      carbsGrams: 58.9,
      fiberGrams: 34.2,
      sodiumMilligrams: 47,
    }
  source: USDA FoodData Central 2515382
  portions: { spoon: 7, cup: 112 }
  art: coconut
  diet: vegan
  popularity: 18

- id: chickpea-flour
  name: { en: Chickpea flour, ru: Мука нутовая }
  aliases: { en: [gram flour, besan], ru: [] }
  usda: '16157'
  portions: { spoon: 6, cup: 92 }
  art: grain
  diet: vegan
  popularity: 12

- id: soy-flour
  name: { en: Soy flour, ru: Мука соевая }
  usda: '16115'
  portions: { spoon: 5, cup: 84 }
  art: grain
  diet: vegan
  popularity: 6

- id: barley-flour
  name: { en: Barley flour, ru: Мука ячменная }
  usda: '20130'
  portions: { spoon: 9, cup: 148 }
  art: grain
  diet: vegan
  popularity: 4

- id: cornstarch
  name: { en: Cornstarch, ru: Крахмал кукурузный }
  aliases: { en: [cornflour, starch, maize starch, corn starch], ru: [крахмал] }
  usda: '20027'
  portions: { spoon: 8, teaspoon: 3 }
  art: corn
  diet: vegan
  popularity: 28

- id: potato-starch
  name: { en: Potato starch, ru: Крахмал картофельный }
  per100:
    {
      kcal: 333,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 83.3,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 0,
    }
  source: Median of 5 USDA FoodData Central branded products
  portions: { spoon: 12, teaspoon: 4 }
  art: potato
  diet: vegan
  popularity: 18

- id: wheat-gluten
  name: { en: Wheat gluten, ru: Глютен пшеничный }
  aliases: { en: [vital wheat gluten], ru: [клейковина] }
  usda: '48052'
  portions: { spoon: 8 }
  art: grain
  diet: vegan
  popularity: 5

- id: breadcrumbs
  name: { en: Breadcrumbs, ru: Панировочные сухари }
  aliases: { en: [bread crumbs, panko], ru: [панировка, панко] }
  usda: '18079'
  portions: { spoon: 7, cup: 108 }
  art: bread
  diet: vegan
  popularity: 28

- id: baking-powder
  name: { en: Baking powder, ru: Разрыхлитель }
  aliases: { en: [], ru: [пекарский порошок] }
  usda: '18369'
  portions: { teaspoon: 5 }
  art: salt
  diet: vegan
  popularity: 20

- id: baking-soda
  name: { en: Baking soda, ru: Сода пищевая }
  aliases: { en: [bicarbonate of soda, sodium bicarbonate], ru: [сода] }
  usda: '18372'
  portions: { teaspoon: 5 }
  art: salt
  diet: vegan
  popularity: 12

- id: dry-yeast
  name: { en: Dry yeast, ru: Дрожжи сухие }
  aliases: { en: [yeast], ru: [дрожжи] }
  usda: '18375'
  portions: { teaspoon: 4, pack: 7 }
  art: jar
  diet: vegan
  popularity: 14

- id: fresh-yeast
  name: { en: Fresh yeast, ru: Дрожжи прессованные }
  aliases: { en: [compressed yeast], ru: [живые дрожжи] }
  usda: '18374'
  portions: { piece: 17 }
  art: jar
  diet: vegan
  popularity: 7

- id: nutritional-yeast
  name: { en: Nutritional yeast, ru: Дрожжи пищевые }
  aliases: { en: [nooch], ru: [неактивные дрожжи] }
  per100:
    {
      kcal: 375,
      proteinGrams: 50,
      fatGrams: 3.1,
      carbsGrams: 33.3,
      fiberGrams: 19.4,
      sugarGrams: 0,
      sodiumMilligrams: 167,
    }
  source: Median of 7 USDA FoodData Central branded products
  portions: { spoon: 5 }
  art: jar
  diet: vegan
  popularity: 18

- id: cocoa-powder
  name: { en: Cocoa powder, ru: Какао-порошок }
  aliases: { en: [cacao powder, unsweetened cocoa], ru: [] }
  usda: '19165'
  portions: { spoon: 5, teaspoon: 2 }
  art: chocolate
  diet: vegan
  popularity: 44

- id: carob-powder
  name: { en: Carob powder, ru: Кэроб }
  usda: '16055'
  portions: { spoon: 6 }
  art: chocolate
  diet: vegan
  popularity: 6

- id: baking-chocolate
  name: { en: Baking chocolate, ru: Какао тёртое }
  aliases: { en: [unsweetened chocolate, cocoa mass, cocoa beans, cacao nibs], ru: [] }
  usda: '19078'
  portions: { piece: 29 }
  art: chocolate
  diet: vegan
  popularity: 8

- id: gelatin
  name: { en: Gelatin, ru: Желатин }
  aliases: { en: [gelatine, gelatin powder, gelatin sheet], ru: [] }
  usda: '19177'
  portions: { pack: 7, teaspoon: 3 }
  art: jar
  diet: omni
  popularity: 16

- id: pectin
  name: { en: Pectin, ru: Пектин }
  usda: '19310'
  portions: { teaspoon: 3, pack: 50 }
  art: jar
  diet: vegan
  popularity: 4

- id: agar
  name: { en: Agar, ru: Агар-агар }
  usda: '11663'
  portions: { teaspoon: 2 }
  art: jar
  diet: vegan
  popularity: 6

- id: vanilla-extract
  name: { en: Vanilla extract, ru: Ванильный экстракт }
  aliases: { en: [vanilla], ru: [ваниль] }
  usda: '02050'
  alcoholGrams: 34.4
  portions: { teaspoon: 4 }
  art: jar
  diet: vegan
  popularity: 16

- id: puff-pastry-dough
  name: { en: Puff pastry dough, ru: Тесто слоёное }
  aliases: { en: [puff pastry], ru: [] }
  usda: '18337'
  portions: { serving: 50, piece: 245 }
  art: croissant
  diet: vegetarian
  popularity: 26

- id: shortcrust-dough
  name: { en: Shortcrust dough, ru: Тесто песочное }
  aliases: { en: [shortcrust pastry, pie crust, short pastry, pastry dough], ru: [] }
  usda: '18402'
  portions: { serving: 50 }
  art: pie
  diet: vegetarian
  popularity: 14

- id: filo-dough
  name: { en: Filo dough, ru: Тесто фило }
  aliases: { en: [phyllo, filo pastry], ru: [] }
  usda: '18338'
  portions: { piece: 19 }
  art: flatbread
  diet: vegan
  popularity: 10

- id: pizza-dough
  name: { en: Pizza dough, ru: Тесто для пиццы }
  aliases: { en: [yeast dough, dough], ru: [дрожжевое тесто, тесто] }
  per100:
    {
      kcal: 228,
      proteinGrams: 8.9,
      fatGrams: 1.8,
      carbsGrams: 45.8,
      fiberGrams: 2,
      sugarGrams: 1.8,
      sodiumMilligrams: 454,
    }
  source: Median of 12 USDA FoodData Central branded products
  portions: { serving: 60, pack: 450 }
  art: pizza
  diet: vegan
  popularity: 20

- id: pizza-base
  name: { en: Pizza base, ru: Основа для пиццы }
  aliases: { en: [pizza crust], ru: [] }
  per100:
    {
      kcal: 262,
      proteinGrams: 6.2,
      fatGrams: 3.9,
      carbsGrams: 47.7,
      fiberGrams: 1.5,
      sugarGrams: 4.8,
      sodiumMilligrams: 520,
    }
  source: Median of 21 USDA FoodData Central branded products
  portions: { slice: 40, piece: 200 }
  art: pizza
  diet: vegan
  popularity: 14

- id: wonton-wrappers
  name: { en: Wonton wrappers, ru: Тесто для вонтонов }
  aliases: { en: [dumpling wrappers], ru: [] }
  usda: '18368'
  portions: { piece: 8 }
  art: dumpling
  diet: vegetarian
  popularity: 7

- id: rice-paper
  name: { en: Rice paper, ru: Рисовая бумага }
  aliases: { en: [spring roll wrappers], ru: [] }
  per100:
    {
      kcal: 323,
      proteinGrams: 5.9,
      fatGrams: 1.1,
      carbsGrams: 72.3,
      fiberGrams: 0.5,
      sugarGrams: 0.3,
      sodiumMilligrams: 314,
    }
  source: USDA FoodData Central 2708166
  portions: { piece: 9 }
  art: flatbread
  diet: vegan
  popularity: 16
