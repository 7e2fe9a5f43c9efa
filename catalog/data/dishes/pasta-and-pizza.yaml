- id: spaghetti-bolognese
  name: { en: Spaghetti bolognese, ru: Спагетти болоньезе }
  aliases:
    {
      en: [bolognese, spag bol, spaghetti with meat sauce],
      ru: [паста болоньезе, болоньезе, паста с фаршем, спагетти с фаршем],
    }
  ingredients:
    pasta-cooked: 950
    beef-ground-raw: 450
    tomatoes-canned: 600
    onion: 130
    carrot: 90
    tomato-paste: 35
    olive-oil: 20
    parmesan: 30
    salt: 9
  yieldGrams: 1990
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 70
- id: carbonara
  name: { en: Pasta carbonara, ru: Паста карбонара }
  aliases: { en: [spaghetti carbonara, carbonara], ru: [карбонара, спагетти карбонара, паста с беконом] }
  ingredients:
    pasta-cooked: 900
    bacon-raw: 180
    egg-raw: 150
    parmesan: 75
    water: 70
    black-pepper: 2
    salt: 3
  yieldGrams: 1320
  portions: { serving: 280 }
  art: pasta
  popularity: 62
- id: pasta-tomato
  name: { en: Pasta with tomato sauce, ru: Паста с томатным соусом }
  aliases:
    {
      en:
        [
          spaghetti marinara,
          pasta pomodoro,
          penne arrabbiata,
          pasta arrabbiata,
          arrabbiata,
          puttanesca,
          pasta puttanesca,
          pasta napolitana,
        ],
      ru: [паста арабьята, паста с томатами, паста помодоро],
    }
  ingredients:
    pasta-cooked: 800
    marinara-sauce: 480
    olive-oil: 20
    basil: 8
    salt: 3
  yieldGrams: 1280
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 52
- id: pasta-pesto
  name: { en: Pasta with pesto, ru: Паста с песто }
  aliases: { en: [pesto pasta], ru: [] }
  ingredients:
    pasta-cooked: 800
    pesto: 140
    parmesan: 25
    water: 40
    salt: 3
  yieldGrams: 1008
  portions: { serving: 250 }
  art: pasta
  popularity: 40
- id: fettuccine-alfredo
  name: { en: Fettuccine Alfredo, ru: Фетучини альфредо }
  aliases: { en: [], ru: [паста в сливочном соусе] }
  ingredients:
    pasta-cooked: 800
    cream-heavy: 220
    butter: 35
    parmesan: 85
    salt: 4
  yieldGrams: 1090
  portions: { serving: 280 }
  art: pasta
  popularity: 32
- id: pasta-chicken
  name: { en: Creamy chicken pasta, ru: Паста с курицей в сливочном соусе }
  aliases:
    {
      en: [chicken alfredo, chicken pasta, cajun pasta, cajun chicken pasta, chicken and chorizo pasta],
      ru: [макароны с курицей, паста с курицей, фетучини с курицей, паста с индейкой],
    }
  ingredients:
    pasta-cooked: 800
    chicken-breast-raw: 450
    cream-20: 280
    parmesan: 45
    olive-oil: 18
    garlic: 8
    salt: 8
  yieldGrams: 1420
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 52
- id: pasta-mushroom
  name: { en: Creamy mushroom pasta, ru: Паста с грибами }
  aliases: { en: [], ru: [фетучини с грибами] }
  ingredients:
    pasta-cooked: 800
    mushrooms: 420
    cream-20: 240
    onion: 90
    butter: 25
    salt: 7
  yieldGrams: 1330
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 30
- id: pasta-shrimp
  name: { en: Shrimp pasta, ru: Паста с креветками }
  aliases: { en: [seafood pasta, prawn linguine], ru: [паста с морепродуктами] }
  ingredients:
    pasta-cooked: 800
    shrimp-raw: 400
    cherry-tomatoes: 220
    olive-oil: 45
    garlic: 15
    salt: 6
  yieldGrams: 1340
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 34
- id: pasta-salmon
  name: { en: Creamy salmon pasta, ru: Паста с лососем }
  aliases: { en: [], ru: [] }
  ingredients:
    pasta-cooked: 800
    salmon-raw: 350
    cream-20: 250
    spinach: 80
    salt: 7
  yieldGrams: 1370
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 26
- id: spaghetti-meatballs
  name: { en: Spaghetti and meatballs, ru: Спагетти с фрикадельками }
  aliases: { en: [meatball pasta, pasta and meatballs], ru: [] }
  ingredients: { pasta-cooked: 190, meatballs: 90, marinara-sauce: 110 }
  yieldGrams: 390
  portions: { serving: 390 }
  art: pasta
  popularity: 38
- id: mac-and-cheese
  name: { en: Macaroni and cheese, ru: Макароны в сырном соусе }
  aliases: { en: [mac and cheese, macaroni cheese, mac n cheese, baked mac], ru: [мак-энд-чиз] }
  ingredients:
    pasta-cooked: 750
    milk-whole: 480
    cheddar: 230
    butter: 40
    wheat-flour: 30
    salt: 4
  yieldGrams: 1430
  portions: { serving: 250, cup: 200 }
  art: pasta
  popularity: 56
- id: pasta-cheese
  name: { en: Pasta with grated cheese, ru: Макароны с сыром }
  aliases: { en: [], ru: [макарошки с сыром] }
  ingredients:
    pasta-cooked: 200
    cheese-russian: 25
    butter: 5
    salt: 1
  yieldGrams: 231
  portions: { serving: 231 }
  art: pasta
  popularity: 54
- id: pasta-butter
  name: { en: Buttered pasta, ru: Макароны с маслом }
  aliases: { en: [buttered noodles], ru: [] }
  ingredients: { pasta-cooked: 200, butter: 8, salt: 1 }
  yieldGrams: 209
  portions: { serving: 200 }
  art: pasta
  popularity: 42
- id: pasta-sausages
  name: { en: Pasta with sausages, ru: Макароны с сосисками }
  aliases: { en: [], ru: [] }
  ingredients:
    pasta-cooked: 200
    sosiski: 100
    butter: 5
    salt: 1
  yieldGrams: 306
  portions: { serving: 306 }
  art: pasta
  popularity: 34
- id: lasagna
  name: { en: Lasagna, ru: Лазанья }
  aliases: { en: [lasagne, meat lasagna], ru: [лазанья с мясом] }
  ingredients:
    pasta-dry: 250
    beef-ground-raw: 500
    tomatoes-canned: 700
    onion: 130
    white-sauce: 500
    mozzarella: 200
    parmesan: 45
    olive-oil: 15
    water: 200
    salt: 7
  yieldGrams: 2140
  portions: { serving: 300, slice: 300, cup: 220 }
  art: pasta
  popularity: 58
- id: lasagna-vegetable
  name: { en: Vegetable lasagna, ru: Лазанья овощная }
  aliases: { en: [vegetable lasagne], ru: [] }
  ingredients:
    pasta-dry: 250
    zucchini: 400
    spinach: 220
    marinara-sauce: 700
    ricotta: 400
    mozzarella: 200
    olive-oil: 15
    water: 150
    salt: 4
  yieldGrams: 1920
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 22
- id: ravioli
  name: { en: Ravioli with ricotta and spinach, ru: Равиоли с рикоттой и шпинатом }
  aliases:
    {
      en:
        [
          ravioli,
          filled pasta,
          stuffed pasta,
          cheese tortellini,
          cheese ravioli,
          tortelloni,
          spinach and ricotta tortellini,
          spinach and ricotta ravioli,
        ],
      ru: [равиоли],
    }
  ingredients:
    wheat-flour: 300
    egg-raw: 180
    ricotta: 300
    spinach-cooked: 160
    cheese-hard-grated: 45
    salt: 6
  yieldGrams: 1190
  portions: { serving: 220 }
  art: dumpling
  popularity: 30
- id: gnocchi
  name: { en: Gnocchi, ru: Ньокки }
  aliases: { en: [potato dumplings], ru: [картофельные клёцки] }
  ingredients:
    potato-boiled: 800
    wheat-flour: 220
    egg-raw: 50
    salt: 7
  yieldGrams: 1130
  portions: { serving: 200 }
  art: dumpling
  popularity: 26
- id: baked-ziti
  name: { en: Pasta bake, ru: Запеканка из макарон }
  aliases: { en: [baked ziti, veggie pasta bake, cheese and tomato pasta bake], ru: [макаронник] }
  ingredients:
    pasta-cooked: 900
    marinara-sauce: 650
    ricotta: 250
    mozzarella: 220
    salt: 3
  yieldGrams: 1860
  portions: { serving: 300, cup: 220 }
  art: pasta
  popularity: 28
- id: risotto-mushroom
  name: { en: Mushroom risotto, ru: Ризотто с грибами }
  aliases: { en: [risotto], ru: [ризотто] }
  ingredients:
    short-grain-rice-dry: 300
    mushrooms: 350
    vegetable-stock: 1100
    onion: 110
    wine-white: 90
    butter: 50
    parmesan: 60
    olive-oil: 15
  yieldGrams: 1450
  portions: { serving: 300, cup: 220 }
  art: rice
  popularity: 36
- id: risotto-chicken
  name: { en: Chicken risotto, ru: Ризотто с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    short-grain-rice-dry: 300
    chicken-breast-raw: 380
    chicken-stock: 1100
    onion: 110
    butter: 40
    parmesan: 50
    green-peas-frozen: 100
    salt: 4
  yieldGrams: 1500
  portions: { serving: 300, cup: 220 }
  art: rice
  popularity: 20
- id: pizza-margherita
  name: { en: Pizza Margherita, ru: Пицца «Маргарита» }
  aliases:
    {
      en:
        [
          margherita,
          pizza with tomato and mozzarella,
          tomato and mozzarella pizza,
          neapolitan pizza,
          sourdough pizza,
          wood fired pizza,
        ],
      ru: [маргарита],
    }
  ingredients:
    wheat-flour: 170
    water: 105
    dry-yeast: 2
    salt: 4
    olive-oil: 12
    passata: 85
    mozzarella: 125
    basil: 4
  yieldGrams: 445
  portions: { slice: 80, piece: 445 }
  art: pizza
  popularity: 60
- id: pizza-four-cheese
  name: { en: 'Pizza, four cheese', ru: Пицца «Четыре сыра» }
  aliases: { en: [quattro formaggi], ru: [пицца 4 сыра] }
  ingredients:
    wheat-flour: 170
    water: 105
    dry-yeast: 2
    salt: 4
    olive-oil: 12
    passata: 85
    mozzarella: 90
    blue-cheese: 40
    parmesan: 25
    fontina: 40
  yieldGrams: 500
  portions: { slice: 80, piece: 500 }
  art: pizza
  popularity: 38
- id: pizza-hawaiian
  name: { en: 'Pizza, Hawaiian', ru: Пицца гавайская }
  aliases: { en: [ham and pineapple pizza], ru: [пицца с ананасами] }
  ingredients:
    wheat-flour: 170
    water: 105
    dry-yeast: 2
    salt: 4
    olive-oil: 12
    passata: 85
    mozzarella: 115
    ham: 75
    pineapple-canned: 80
  yieldGrams: 570
  portions: { slice: 90, piece: 570 }
  art: pizza
  popularity: 32
- id: pizza-ham-mushroom
  name: { en: 'Pizza, ham and mushroom', ru: Пицца с ветчиной и грибами }
  aliases: { en: [], ru: [] }
  ingredients:
    wheat-flour: 170
    water: 105
    dry-yeast: 2
    salt: 4
    olive-oil: 12
    passata: 85
    mozzarella: 115
    ham: 80
    mushrooms: 80
  yieldGrams: 560
  portions: { slice: 90, piece: 560 }
  art: pizza
  popularity: 40
- id: pizza-chicken
  name: { en: 'Pizza, barbecue chicken', ru: Пицца с курицей }
  aliases: { en: [chicken pizza, buffalo chicken pizza, chicken tikka pizza], ru: [] }
  ingredients:
    wheat-flour: 170
    water: 105
    dry-yeast: 2
    salt: 4
    olive-oil: 12
    passata: 85
    mozzarella: 115
    chicken-breast-grilled: 100
    barbecue-sauce: 35
    red-onion: 25
  yieldGrams: 570
  portions: { slice: 90, piece: 570 }
  art: pizza
  popularity: 34
- id: pizza-vegetable
  name: { en: 'Pizza, vegetable', ru: Пицца овощная }
  aliases:
    {
      en: [veggie pizza, veggie supreme, veggie supreme pizza, paneer pizza, farmhouse pizza, mushroom pizza],
      ru: [вегетарианская пицца],
    }
  ingredients:
    wheat-flour: 170
    water: 105
    dry-yeast: 2
    salt: 4
    olive-oil: 12
    passata: 85
    mozzarella: 110
    bell-pepper: 60
    mushrooms: 60
    red-onion: 30
    black-olives: 25
  yieldGrams: 560
  portions: { slice: 90, piece: 560 }
  art: pizza
  popularity: 30
- id: pasta-vegetables
  name: { en: Pasta with vegetables, ru: Макароны с овощами }
  aliases: { en: [pasta primavera, macaroni with vegetables], ru: [] }
  ingredients:
    pasta-cooked: 500
    zucchini-cooked: 150
    bell-pepper-sauteed: 100
    tomatoes-cooked: 150
    olive-oil: 25
  yieldGrams: 900
  portions: { serving: 300 }
  art: pasta
  popularity: 20
- id: bolognese-sauce
  name: { en: Bolognese sauce, ru: Соус болоньезе }
  aliases: { en: [meat sauce, ragu], ru: [] }
  ingredients: { beef-ground-raw: 500, tomatoes-canned: 600, onion: 150, carrot: 80, olive-oil: 20, salt: 7 }
  yieldGrams: 1050
  portions: { serving: 150, cup: 245 }
  art: jar
  popularity: 24
