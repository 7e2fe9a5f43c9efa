- id: white-bread
  name: { en: White bread, ru: Хлеб белый }
  aliases:
    {
      en:
        [
          bread,
          sandwich bread,
          white wheat bread,
          warburtons,
          wonder bread,
          kingsmill,
          half and half bread,
          best of both bread,
          toastie bread,
        ],
      ru: [хлеб, пшеничный хлеб, тостовый хлеб, хлебушек, паляница, каравай, корочка хлеба, хлеб кирпичик],
    }
  usda: '18069'
  portions: { slice: 29 }
  art: bread
  diet: vegan
  popularity: 94

- id: white-toast
  name: { en: White toast, ru: Тост из белого хлеба }
  aliases: { en: [toast], ru: [тост] }
  usda: '18070'
  portions: { slice: 26 }
  art: bread
  diet: vegan
  popularity: 76

- id: whole-wheat-bread
  name: { en: Whole wheat bread, ru: Хлеб цельнозерновой }
  aliases:
    {
      en: [wholemeal bread, brown bread, whole grain bread, hovis, wheat bread, atta bread, spelt bread],
      ru: [],
    }
  usda: '18075'
  portions: { slice: 32 }
  art: bread
  diet: vegan
  popularity: 88

- id: whole-wheat-toast
  name: { en: Whole wheat toast, ru: Тост цельнозерновой }
  aliases: { en: [wholemeal toast, brown toast], ru: [] }
  usda: '18076'
  portions: { slice: 28 }
  art: bread
  diet: vegan
  popularity: 56

- id: multigrain-bread
  name: { en: Multigrain bread, ru: Хлеб зерновой }
  aliases:
    {
      en:
        [
          seeded bread,
          granary bread,
          dave's killer bread,
          granary toast,
          seeded toast,
          multigrain toast,
          seeded loaf,
          vogel's bread,
        ],
      ru: [мультизлаковый хлеб, хлеб с семечками, гречневый хлеб, хлеб фитнес, злаковый хлеб],
    }
  usda: '28397'
  portions: { slice: 33 }
  art: bread
  diet: vegan
  popularity: 62

- id: rye-bread
  name: { en: Rye bread, ru: Хлеб ржаной }
  aliases: { en: [rye, rye toast], ru: [ржаной хлеб с семечками] }
  usda: '18060'
  portions: { slice: 32 }
  art: bread
  diet: vegan
  popularity: 78

- id: black-bread
  name: { en: Black bread, ru: Хлеб чёрный }
  aliases:
    {
      en: [darnitsky bread, dark rye bread],
      ru:
        [
          дарницкий,
          ржано-пшеничный хлеб,
          серый хлеб,
          черняшка,
          хлеб столичный,
          хлеб украинский,
          хлеб дарницкий,
          горбушка,
          краюха,
        ],
    }
  per100: { kcal: 200, proteinGrams: 6.6, fatGrams: 1.1, carbsGrams: 41 }
  source: Median of 18 Open Food Facts products
  portions: { slice: 35 }
  art: bread
  diet: vegan
  popularity: 80

- id: borodinsky-bread
  name: { en: Borodinsky bread, ru: Хлеб бородинский }
  aliases: { en: [], ru: [бородинский, рижский хлеб, заварной хлеб] }
  per100: { kcal: 207, proteinGrams: 6.9, fatGrams: 1.4, carbsGrams: 41.8 }
  source: Median of 16 Open Food Facts products
  portions: { slice: 35 }
  art: bread
  diet: vegan
  popularity: 68

- id: baton-loaf
  name: { en: Baton loaf, ru: Батон }
  aliases: { en: [russian white loaf], ru: [нарезной батон, булка] }
  per100: { kcal: 265, proteinGrams: 7.5, fatGrams: 3, carbsGrams: 51.4 }
  source: Median of 29 Open Food Facts products
  portions: { slice: 25 }
  art: baguette
  diet: vegan
  popularity: 76

- id: sourdough-bread
  name: { en: Sourdough bread, ru: Хлеб на закваске }
  aliases: { en: [sourdough, sourdough toast], ru: [бездрожжевой хлеб, хлеб тартин] }
  per100:
    {
      kcal: 272,
      proteinGrams: 10.8,
      fatGrams: 2.4,
      carbsGrams: 51.9,
      fiberGrams: 2.2,
      sugarGrams: 4.6,
      sodiumMilligrams: 602,
    }
  source: USDA FoodData Central 2707646
  portions: { slice: 50 }
  art: bread
  diet: vegan
  popularity: 68

- id: baguette
  name: { en: Baguette, ru: Багет }
  aliases: { en: [french bread, french stick, barra de pan], ru: [французский батон] }
  per100:
    {
      kcal: 287,
      proteinGrams: 9.1,
      fatGrams: 1.4,
      carbsGrams: 61,
      fiberGrams: 2.7,
      sugarGrams: 2.3,
      sodiumMilligrams: 518,
    }
  source: Anses Ciqual French food composition table, 2020, 7001
  portions: { slice: 30, piece: 250 }
  art: baguette
  diet: vegan
  popularity: 56

- id: ciabatta
  name: { en: Ciabatta, ru: Чиабатта }
  aliases: { en: [italian bread, olive bread, turkish roll], ru: [] }
  usda: '18033'
  portions: { slice: 30, piece: 90 }
  art: baguette
  diet: vegan
  popularity: 42

- id: focaccia
  name: { en: Focaccia, ru: Фокачча }
  usda: '18973'
  portions: { piece: 57 }
  art: flatbread
  diet: vegan
  popularity: 24

- id: pumpernickel
  name: { en: Pumpernickel, ru: Пумперникель }
  usda: '18044'
  portions: { slice: 32 }
  art: bread
  diet: vegan
  popularity: 16

- id: bran-bread
  name: { en: Bran bread, ru: Хлеб с отрубями }
  aliases: { en: [], ru: [отрубной хлеб] }
  usda: '18066'
  portions: { slice: 36 }
  art: bread
  diet: vegan
  popularity: 38

- id: oat-bread
  name: { en: Oat bread, ru: Хлеб овсяный }
  aliases: { en: [oatmeal bread], ru: [] }
  usda: '18039'
  portions: { slice: 27 }
  art: bread
  diet: vegetarian
  popularity: 16

- id: sprouted-bread
  name: { en: Sprouted bread, ru: Хлеб из пророщенного зерна }
  aliases: { en: [ezekiel bread], ru: [] }
  usda: '28316'
  portions: { slice: 34 }
  art: bread
  diet: vegan
  popularity: 22

- id: potato-bread
  name: { en: Potato bread, ru: Хлеб картофельный }
  usda: '18971'
  portions: { slice: 32 }
  art: bread
  diet: vegetarian
  popularity: 12

- id: protein-bread
  name: { en: Protein bread, ru: Хлеб белковый }
  aliases: { en: [keto bread, low carb bread], ru: [протеиновый хлеб] }
  usda: '18043'
  portions: { slice: 30 }
  art: bread
  diet: vegetarian
  popularity: 16

- id: light-bread
  name: { en: Light bread, ru: Хлеб низкокалорийный }
  aliases: { en: [reduced-calorie bread], ru: [] }
  usda: '18055'
  portions: { slice: 23 }
  art: bread
  diet: vegetarian
  popularity: 14

- id: gluten-free-bread
  name: { en: Gluten-free bread, ru: Хлеб без глютена }
  aliases: { en: [], ru: [безглютеновый хлеб] }
  usda: '28337'
  portions: { slice: 35 }
  art: bread
  diet: vegetarian
  popularity: 26

- id: raisin-bread
  name: { en: Raisin bread, ru: Хлеб с изюмом }
  aliases: { en: [fruit bread, fruit loaf, raisin toast, fruit toast, cinnamon raisin bread], ru: [] }
  usda: '18047'
  portions: { slice: 26 }
  art: bread
  diet: vegetarian
  popularity: 20

- id: challah
  name: { en: Challah, ru: Хала }
  aliases: { en: [egg bread], ru: [плетёнка] }
  usda: '18027'
  portions: { slice: 40 }
  art: bread
  diet: vegetarian
  popularity: 14

- id: brioche
  name: { en: Brioche, ru: Бриошь }
  per100:
    { kcal: 374, proteinGrams: 9.8, fatGrams: 14.7, carbsGrams: 52.2, fiberGrams: 3, sodiumMilligrams: 590 }
  source: Anses Ciqual French food composition table, 2020, 7742
  portions: { slice: 35, piece: 77 }
  art: bread
  diet: vegetarian
  popularity: 26

- id: cornbread
  name: { en: Cornbread, ru: Хлеб кукурузный }
  aliases: { en: [corn bread], ru: [] }
  usda: '18024'
  portions: { piece: 65 }
  art: bread
  diet: vegetarian
  popularity: 22

- id: soda-bread
  name: { en: Soda bread, ru: Хлеб содовый }
  aliases: { en: [irish soda bread, wheaten bread, soda farl, brown soda bread], ru: [] }
  usda: '18032'
  portions: { slice: 45 }
  art: bread
  diet: vegetarian
  popularity: 9

- id: garlic-bread
  name: { en: Garlic bread, ru: Хлеб чесночный }
  aliases:
    {
      en: [texas toast, garlic toast, garlic baguette, cheesy garlic bread],
      ru: [чесночный багет, багет с чесноком],
    }
  per100:
    {
      kcal: 349,
      proteinGrams: 8.3,
      fatGrams: 16.6,
      carbsGrams: 41.6,
      fiberGrams: 2.5,
      sugarGrams: 3.7,
      sodiumMilligrams: 620,
    }
  source: USDA FoodData Central 2707626
  portions: { slice: 40 }
  art: baguette
  diet: vegetarian
  popularity: 40

- id: cheese-bread
  name: { en: Cheese bread, ru: Хлеб сырный }
  aliases: { en: [], ru: [сырная лепёшка] }
  usda: '18972'
  portions: { slice: 48 }
  art: bread
  diet: vegetarian
  popularity: 16

- id: lavash
  name: { en: Lavash, ru: Лаваш }
  aliases: { en: [armenian flatbread], ru: [тонкий лаваш, армянский лаваш] }
  per100: { kcal: 270, proteinGrams: 9, fatGrams: 1, carbsGrams: 55 }
  source: Median of 19 Open Food Facts products
  portions: { serving: 50, piece: 100 }
  art: flatbread
  diet: vegan
  popularity: 70

- id: pita
  name: { en: Pita, ru: Пита }
  aliases: { en: [pitta bread, flatbread, khobz, arabic bread, lebanese bread, garlic pitta], ru: [лепёшка] }
  usda: '18041'
  portions: { piece: 60 }
  art: flatbread
  diet: vegan
  popularity: 52

- id: whole-wheat-pita
  name: { en: Whole wheat pita, ru: Пита цельнозерновая }
  aliases: { en: [wholemeal pitta], ru: [] }
  usda: '18042'
  portions: { piece: 64 }
  art: flatbread
  diet: vegan
  popularity: 30

- id: naan
  name: { en: Naan, ru: Наан }
  aliases: { en: [naan bread], ru: [] }
  usda: '28307'
  portions: { piece: 90 }
  art: flatbread
  diet: vegetarian
  popularity: 40

- id: whole-wheat-naan
  name: { en: Whole wheat naan, ru: Наан цельнозерновой }
  usda: '28287'
  portions: { piece: 106 }
  art: flatbread
  diet: vegetarian
  popularity: 10

- id: chapati
  name: { en: Chapati, ru: Чапати }
  aliases: { en: [roti, chapatti, chappati, chapathi, rotti], ru: [роти] }
  usda: '28306'
  portions: { piece: 43 }
  art: flatbread
  diet: vegan
  popularity: 32

- id: paratha
  name: { en: Paratha, ru: Парата }
  aliases: { en: [parantha, porota, lachha paratha], ru: [] }
  usda: '28286'
  portions: { piece: 79 }
  art: flatbread
  diet: vegetarian
  popularity: 16

- id: flour-tortilla
  name: { en: Flour tortilla, ru: Тортилья пшеничная }
  aliases:
    {
      en:
        [tortilla, tortilla wrap, tortilla de harina, wheat tortilla, plain wrap, white wrap, mountain bread],
      ru: [тортилья],
    }
  usda: '18364'
  portions: { piece: 49 }
  art: flatbread
  diet: vegan
  popularity: 68

- id: whole-wheat-tortilla
  name: { en: Whole wheat tortilla, ru: Тортилья цельнозерновая }
  aliases: { en: [wholemeal wrap, whole wheat wrap], ru: [] }
  usda: '28295'
  portions: { piece: 41 }
  art: flatbread
  diet: vegan
  popularity: 42

- id: corn-tortilla
  name: { en: Corn tortilla, ru: Тортилья кукурузная }
  aliases: { en: [tortilla de maiz], ru: [] }
  usda: '18363'
  portions: { piece: 24 }
  art: flatbread
  diet: vegan
  popularity: 46

- id: taco-shell
  name: { en: Taco shell, ru: Ракушка для тако }
  aliases: { en: [tostada], ru: [] }
  usda: '18360'
  portions: { piece: 13 }
  art: taco
  diet: vegan
  popularity: 18

- id: bagel
  name: { en: Bagel, ru: Бейгл }
  aliases:
    {
      en:
        [
          plain bagel,
          everything bagel,
          sesame bagel,
          onion bagel,
          blueberry bagel,
          poppy seed bagel,
          cheese bagel,
          asiago bagel,
          seeded bagel,
        ],
      ru: [],
    }
  usda: '18001'
  portions: { piece: 105 }
  art: bagel
  diet: vegan
  popularity: 68

- id: whole-wheat-bagel
  name: { en: Whole wheat bagel, ru: Бейгл цельнозерновой }
  aliases: { en: [wholemeal bagel], ru: [] }
  usda: '18968'
  portions: { piece: 98 }
  art: bagel
  diet: vegan
  popularity: 30

- id: cinnamon-raisin-bagel
  name: { en: Cinnamon raisin bagel, ru: Бейгл с изюмом и корицей }
  usda: '18005'
  portions: { piece: 105 }
  art: bagel
  diet: vegan
  popularity: 24

- id: english-muffin
  name: { en: English muffin, ru: Английский маффин }
  aliases: { en: [breakfast muffin], ru: [] }
  usda: '18258'
  portions: { piece: 57 }
  art: bread
  diet: vegetarian
  popularity: 48

- id: whole-wheat-english-muffin
  name: { en: Whole wheat English muffin, ru: Английский маффин цельнозерновой }
  usda: '18266'
  portions: { piece: 66 }
  art: bread
  diet: vegetarian
  popularity: 22

- id: crumpet
  name: { en: Crumpet, ru: Крампет }
  per100:
    {
      kcal: 181,
      proteinGrams: 6.8,
      fatGrams: 0,
      carbsGrams: 40.7,
      fiberGrams: 2.3,
      sugarGrams: 0,
      sodiumMilligrams: 430,
    }
  source: USDA FoodData Central 1930285
  portions: { piece: 55 }
  art: bread
  diet: vegan
  popularity: 22

- id: bread-roll
  name: { en: Bread roll, ru: Булочка пшеничная }
  aliases:
    {
      en: [dinner roll, roll, bap, bun, pav, barm, barm cake, bread cob, morning roll, stottie],
      ru: [сайка, калач, булочка с кунжутом],
    }
  usda: '18342'
  portions: { piece: 43 }
  art: bread
  diet: vegetarian
  popularity: 52

- id: crusty-roll
  name: { en: Crusty roll, ru: Булочка кайзер }
  aliases: { en: [kaiser roll, hard roll], ru: [] }
  usda: '18353'
  portions: { piece: 57 }
  art: bread
  diet: vegan
  popularity: 20

- id: whole-wheat-roll
  name: { en: Whole wheat roll, ru: Булочка цельнозерновая }
  aliases: { en: [wholemeal roll], ru: [булочка с отрубями] }
  usda: '18348'
  portions: { piece: 43 }
  art: bread
  diet: vegetarian
  popularity: 26

- id: rye-roll
  name: { en: Rye roll, ru: Булочка ржаная }
  aliases: { en: [], ru: [ржаная лепёшка, краюшки] }
  usda: '18346'
  portions: { piece: 43 }
  art: bread
  diet: vegan
  popularity: 18

- id: burger-bun
  name: { en: Burger bun, ru: Булочка для бургера }
  aliases: { en: [hamburger bun, hot dog bun, hamburger roll], ru: [булочка для хот-дога] }
  usda: '18350'
  portions: { piece: 50 }
  art: bread
  diet: vegan
  popularity: 44

- id: whole-wheat-burger-bun
  name: { en: Whole wheat burger bun, ru: Булочка для бургера цельнозерновая }
  usda: '28313'
  portions: { piece: 50 }
  art: bread
  diet: vegan
  popularity: 14

- id: crispbread
  name: { en: Crispbread, ru: Хлебцы }
  aliases:
    {
      en: [rye crispbread, ryvita, wasa, cruskit, crackerbread],
      ru: [хлебец, ржаные хлебцы, финн крисп, хлебцы цельнозерновые, хлебцы пшеничные],
    }
  usda: '18216'
  portions: { piece: 10 }
  art: cracker
  diet: vegan
  popularity: 70

- id: buckwheat-crispbread
  name: { en: Buckwheat crispbread, ru: Хлебцы гречневые }
  per100: { kcal: 350, proteinGrams: 12.5, fatGrams: 2, carbsGrams: 71 }
  source: Median of 6 Open Food Facts products
  portions: { piece: 10 }
  art: cracker
  diet: vegan
  popularity: 36

- id: melba-toast
  name: { en: Melba toast, ru: Сухарики пшеничные тонкие }
  usda: '18220'
  portions: { piece: 5 }
  art: cracker
  diet: vegan
  popularity: 12

- id: matzo
  name: { en: Matzo, ru: Маца }
  aliases: { en: [matzah, pane azzimo], ru: [] }
  usda: '18217'
  portions: { piece: 28 }
  art: cracker
  diet: vegan
  popularity: 10

- id: breadsticks
  name: { en: Breadsticks, ru: Хлебные палочки }
  aliases: { en: [grissini], ru: [гриссини] }
  usda: '18080'
  portions: { piece: 10 }
  art: baguette
  diet: vegan
  popularity: 22

- id: croutons
  name: { en: Croutons, ru: Крутоны }
  aliases: { en: [], ru: [сухарики для салата] }
  usda: '18242'
  portions: { handful: 10, cup: 30 }
  art: bread
  diet: vegan
  popularity: 30

- id: bread-stuffing
  name: { en: Bread stuffing, ru: Хлебная начинка }
  aliases:
    {
      en: [stuffing, stuffing ball, sage and onion stuffing, stove top stuffing, paxo, cornbread dressing],
      ru: [],
    }
  usda: '18082'
  portions: { serving: 100, cup: 200 }
  art: bread
  diet: omni
  popularity: 12
