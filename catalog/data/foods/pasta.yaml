- id: pasta-cooked
  name: { en: 'Pasta, cooked', ru: Макароны варёные }
  aliases:
    {
      en:
        [
          pasta,
          macaroni,
          penne,
          fusilli,
          wheat pasta,
          rigatoni,
          farfalle,
          conchiglie,
          rotini,
          ziti,
          orecchiette,
          cavatappi,
          bow tie pasta,
          pasta shells,
          pasta twists,
          elbow macaroni,
          ditalini,
          gemelli,
          casarecce,
          white pasta,
        ],
      ru:
        [
          макароны,
          паста,
          рожки,
          отварные макароны,
          макарошки,
          макарохи,
          макароны ракушки,
          макароны перья,
          спиральки,
          пенне,
          фузилли,
          фарфалле,
          макароны твёрдых сортов,
          птитим,
          орзо,
        ],
    }
  usda: '20121'
  portions: { serving: 200, cup: 140, spoon: 25 }
  art: pasta
  diet: vegan
  popularity: 94

- id: pasta-dry
  name: { en: 'Pasta, dry', ru: Макароны сухие }
  aliases: { en: [uncooked pasta, dry spaghetti, dry macaroni], ru: [макаронные изделия, сухие спагетти] }
  usda: '20120'
  portions: { serving: 80, cup: 100 }
  art: pasta
  diet: vegan
  popularity: 64

- id: spaghetti-cooked
  name: { en: 'Spaghetti, cooked', ru: Спагетти варёные }
  aliases: { en: [spaghetti, linguine, bucatini, capellini], ru: [спагетти] }
  usda: '20421'
  portions: { serving: 200, cup: 140 }
  art: pasta
  diet: vegan
  popularity: 80

- id: vermicelli-cooked
  name: { en: 'Vermicelli, cooked', ru: Вермишель варёная }
  aliases: { en: [vermicelli, angel hair, orzo], ru: [вермишель] }
  usda: '20521'
  portions: { serving: 180, cup: 140 }
  art: noodles
  diet: vegan
  popularity: 40

- id: whole-wheat-pasta-cooked
  name: { en: 'Whole wheat pasta, cooked', ru: Макароны цельнозерновые варёные }
  aliases: { en: [whole wheat pasta, wholemeal pasta, brown pasta], ru: [цельнозерновые макароны] }
  usda: '20125'
  portions: { serving: 200, cup: 140 }
  art: pasta
  diet: vegan
  popularity: 52

- id: whole-wheat-pasta-dry
  name: { en: 'Whole wheat pasta, dry', ru: Макароны цельнозерновые сухие }
  usda: '20124'
  portions: { serving: 80, cup: 95 }
  art: pasta
  diet: vegan
  popularity: 32

- id: fresh-pasta-cooked
  name: { en: 'Fresh pasta, cooked', ru: Паста свежая варёная }
  aliases: { en: [tagliatelle, fettuccine, fresh pasta, egg pasta, pappardelle], ru: [тальятелле, феттучине] }
  usda: '20094'
  portions: { serving: 200 }
  art: pasta
  diet: vegan
  popularity: 28

- id: fresh-pasta-uncooked
  name: { en: 'Fresh pasta, uncooked', ru: Паста свежая сырая }
  aliases: { en: [fresh lasagne sheets], ru: [] }
  usda: '20093'
  portions: { serving: 125 }
  art: pasta
  diet: vegan
  popularity: 14

- id: spinach-pasta-cooked
  name: { en: 'Spinach pasta, cooked', ru: Макароны со шпинатом варёные }
  aliases: { en: [green pasta], ru: [] }
  usda: '20127'
  portions: { serving: 200, cup: 140 }
  art: pasta
  diet: vegan
  popularity: 9

- id: tricolor-pasta-cooked
  name: { en: 'Tricolor pasta, cooked', ru: Макароны цветные варёные }
  aliases: { en: [vegetable pasta], ru: [] }
  usda: '20106'
  portions: { serving: 200, cup: 134 }
  art: pasta
  diet: vegan
  popularity: 8

- id: gluten-free-pasta-cooked
  name: { en: 'Gluten-free pasta, cooked', ru: Макароны без глютена варёные }
  aliases: { en: [gluten free pasta], ru: [безглютеновые макароны] }
  usda: '20657'
  portions: { serving: 200, cup: 141 }
  art: pasta
  diet: vegan
  popularity: 22

- id: corn-pasta-dry
  name: { en: 'Corn pasta, dry', ru: Макароны кукурузные сухие }
  usda: '20091'
  portions: { serving: 80 }
  art: pasta
  diet: vegan
  popularity: 8

- id: chickpea-pasta-dry
  name: { en: 'Chickpea pasta, dry', ru: Макароны из нута сухие }
  per100:
    {
      kcal: 345,
      proteinGrams: 21.4,
      fatGrams: 6.1,
      carbsGrams: 60.7,
      fiberGrams: 10.7,
      sugarGrams: 3.6,
      sodiumMilligrams: 0,
    }
  source: Median of 30 USDA FoodData Central branded products
  portions: { serving: 56 }
  art: pasta
  diet: vegan
  popularity: 16

- id: lentil-pasta-dry
  name: { en: 'Lentil pasta, dry', ru: Макароны из чечевицы сухие }
  per100:
    {
      kcal: 357,
      proteinGrams: 24.7,
      fatGrams: 1.8,
      carbsGrams: 62.4,
      fiberGrams: 10.7,
      sugarGrams: 1.8,
      sodiumMilligrams: 0,
    }
  source: Median of 41 USDA FoodData Central branded products
  portions: { serving: 56 }
  art: pasta
  diet: vegan
  popularity: 14

- id: egg-noodles-cooked
  name: { en: 'Egg noodles, cooked', ru: Лапша яичная варёная }
  aliases: { en: [noodles, egg noodles], ru: [лапша, домашняя лапша, лапшичка] }
  usda: '20110'
  portions: { serving: 200, cup: 160 }
  art: noodles
  diet: vegan
  popularity: 62

- id: egg-noodles-dry
  name: { en: 'Egg noodles, dry', ru: Лапша яичная сухая }
  usda: '20109'
  portions: { serving: 65, cup: 38 }
  art: noodles
  diet: vegan
  popularity: 24

- id: rice-noodles-cooked
  name: { en: 'Rice noodles, cooked', ru: Лапша рисовая варёная }
  aliases: { en: [rice noodles, rice vermicelli, bee hoon, mee hoon, khanom jeen], ru: [рисовая лапша] }
  usda: '20134'
  portions: { serving: 180, cup: 176 }
  art: noodles
  diet: vegan
  popularity: 46

- id: rice-noodles-dry
  name: { en: 'Rice noodles, dry', ru: Лапша рисовая сухая }
  usda: '20133'
  portions: { serving: 57 }
  art: noodles
  diet: vegan
  popularity: 20

- id: soba-cooked
  name: { en: 'Soba, cooked', ru: Лапша гречневая варёная }
  aliases: { en: [soba, buckwheat noodles], ru: [соба, гречневая лапша] }
  usda: '20115'
  portions: { serving: 180, cup: 114 }
  art: noodles
  diet: vegan
  popularity: 34

- id: soba-dry
  name: { en: 'Soba, dry', ru: Лапша гречневая сухая }
  usda: '20114'
  portions: { serving: 57 }
  art: noodles
  diet: vegan
  popularity: 16

- id: udon-cooked
  name: { en: 'Udon, cooked', ru: Удон варёный }
  aliases: { en: [udon, somen, wheat noodles], ru: [удон, пшеничная лапша] }
  usda: '20117'
  portions: { serving: 200, cup: 176 }
  art: noodles
  diet: vegan
  popularity: 34

- id: glass-noodles-dry
  name: { en: 'Glass noodles, dry', ru: Фунчоза сухая }
  aliases: { en: [bean thread noodles], ru: [] }
  usda: '16082'
  portions: { serving: 50, cup: 140 }
  art: noodles
  diet: vegan
  popularity: 22

- id: glass-noodles-cooked
  name: { en: 'Glass noodles, cooked', ru: Фунчоза варёная }
  aliases: { en: [glass noodles, cellophane noodles, mung bean noodles], ru: [фунчоза, стеклянная лапша] }
  per100:
    {
      kcal: 84,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 20.7,
      fiberGrams: 0.1,
      sugarGrams: 0,
      sodiumMilligrams: 5,
    }
  source: USDA FoodData Central 2708355
  portions: { serving: 180 }
  art: noodles
  diet: vegan
  popularity: 34

- id: crispy-noodles
  name: { en: Crispy noodles, ru: Лапша хрустящая }
  aliases: { en: [crunchy chow mein noodles], ru: [] }
  usda: '20113'
  portions: { handful: 28, cup: 56 }
  art: noodles
  diet: vegan
  popularity: 8

- id: cheese-tortellini-uncooked
  name: { en: 'Cheese tortellini, uncooked', ru: Тортеллини с сыром сырые }
  aliases: { en: [fresh tortellini], ru: [] }
  usda: '22901'
  portions: { serving: 125, cup: 108 }
  art: dumpling
  diet: vegetarian
  popularity: 16
