- id: apple
  name: { en: Apple, ru: Яблоко }
  aliases:
    {
      en:
        [
          red apple,
          gala apple,
          pink lady,
          pink lady apple,
          honeycrisp,
          honeycrisp apple,
          fuji apple,
          braeburn,
          golden delicious,
          jazz apple,
          mcintosh apple,
        ],
      ru: [яблочко, красное яблоко, яблоко голден, яблоко гала, яблоко фуджи, мочёные яблоки],
    }
  usda: '09003'
  portions: { piece: 182, slice: 17, cup: 125 }
  art: apple
  diet: vegan
  popularity: 99

- id: green-apple
  name: { en: Green apple, ru: Яблоко зелёное }
  aliases: { en: [granny smith], ru: [гренни смит, антоновка, семеренко, симиренко, белый налив] }
  usda: '09502'
  portions: { piece: 167, cup: 109 }
  art: greenApple
  diet: vegan
  popularity: 70

- id: apple-peeled
  name: { en: 'Apple, peeled', ru: Яблоко без кожуры }
  aliases: { en: [], ru: [очищенное яблоко] }
  usda: '09004'
  portions: { piece: 161, cup: 110 }
  art: apple
  diet: vegan
  popularity: 35

- id: apple-baked
  name: { en: 'Apple, baked', ru: Яблоко печёное }
  aliases: { en: [cooked apple], ru: [запечённое яблоко] }
  usda: '09006'
  portions: { piece: 140, cup: 170 }
  art: apple
  diet: vegan
  popularity: 42

- id: applesauce
  name: { en: Applesauce, ru: Яблочное пюре }
  aliases: { en: [apple sauce, apple puree], ru: [фруктовое пюре] }
  usda: '09019'
  portions: { serving: 122, cup: 244, spoon: 15 }
  art: apple
  diet: vegan
  popularity: 50

- id: banana
  name: { en: Banana, ru: Банан }
  aliases: { en: [], ru: [бананчик] }
  usda: '09040'
  portions: { piece: 118, cup: 150 }
  art: banana
  diet: vegan
  popularity: 100

- id: orange
  name: { en: Orange, ru: Апельсин }
  aliases: { en: [navel orange, blood orange, cara cara], ru: [апельсинчик] }
  usda: '09200'
  portions: { piece: 131, cup: 180, slice: 13 }
  art: orange
  diet: vegan
  popularity: 90

- id: tangerine
  name: { en: Tangerine, ru: Мандарин }
  aliases: { en: [mandarin, satsuma], ru: [мандаринка] }
  usda: '09218'
  portions: { piece: 76, cup: 195, slice: 8 }
  art: orange
  diet: vegan
  popularity: 86

- id: clementine
  name: { en: Clementine, ru: Клементин }
  aliases: { en: [easy peeler], ru: [] }
  usda: '09433'
  portions: { piece: 74 }
  art: orange
  diet: vegan
  popularity: 56

- id: mandarins-canned
  name: { en: 'Mandarins, canned', ru: Мандарины консервированные }
  aliases: { en: [tinned mandarins], ru: [] }
  usda: '09383'
  portions: { cup: 189 }
  art: orange
  diet: vegan
  popularity: 14

- id: grapefruit
  name: { en: Grapefruit, ru: Грейпфрут }
  aliases: { en: [pink grapefruit], ru: [грейп] }
  usda: '09112'
  portions: { piece: 246, cup: 230 }
  art: orange
  diet: vegan
  popularity: 66

- id: pomelo
  name: { en: Pomelo, ru: Помело }
  aliases: { en: [pummelo], ru: [памела, свити] }
  usda: '09295'
  portions: { serving: 150, piece: 609, cup: 190, slice: 45 }
  art: orange
  diet: vegan
  popularity: 40

- id: lemon
  name: { en: Lemon, ru: Лимон }
  aliases: { en: [], ru: [лимончик] }
  usda: '09150'
  portions: { slice: 7, piece: 58 }
  art: lemon
  diet: vegan
  popularity: 60

- id: lime
  name: { en: Lime, ru: Лайм }
  aliases: { en: [musk lime], ru: [] }
  usda: '09159'
  portions: { piece: 67, slice: 8 }
  art: lemon
  diet: vegan
  popularity: 36

- id: lemon-juice
  name: { en: Lemon juice, ru: Лимонный сок }
  aliases: { en: [], ru: [сок лимона] }
  usda: '09152'
  portions: { spoon: 15, teaspoon: 5 }
  liquid: true
  art: lemon
  diet: vegan
  popularity: 44

- id: lime-juice
  name: { en: Lime juice, ru: Сок лайма }
  aliases: { en: [], ru: [лаймовый сок] }
  usda: '09160'
  portions: { spoon: 15, teaspoon: 5 }
  liquid: true
  art: lemon
  diet: vegan
  popularity: 26

- id: lemon-zest
  name: { en: Lemon zest, ru: Цедра лимона }
  aliases: { en: [lemon peel], ru: [] }
  usda: '09156'
  portions: { teaspoon: 2, spoon: 6 }
  art: lemon
  diet: vegan
  popularity: 10

- id: orange-zest
  name: { en: Orange zest, ru: Цедра апельсина }
  aliases: { en: [orange peel], ru: [] }
  usda: '09216'
  portions: { teaspoon: 2, spoon: 6 }
  art: orange
  diet: vegan
  popularity: 8

- id: kumquat
  name: { en: Kumquat, ru: Кумкват }
  aliases: { en: [], ru: [кинкан] }
  usda: '09149'
  portions: { piece: 19 }
  art: orange
  diet: vegan
  popularity: 16

- id: pear
  name: { en: Pear, ru: Груша }
  aliases: { en: [], ru: [грушка, конференция] }
  usda: '09252'
  portions: { piece: 178, cup: 140 }
  art: pear
  diet: vegan
  popularity: 85

- id: asian-pear
  name: { en: Asian pear, ru: Груша азиатская }
  aliases: { en: [nashi], ru: [китайская груша] }
  usda: '09340'
  portions: { piece: 122 }
  art: pear
  diet: vegan
  popularity: 20

- id: pears-canned
  name: { en: 'Pears, canned', ru: Груши консервированные }
  aliases: { en: [tinned pears], ru: [] }
  usda: '09256'
  portions: { cup: 251, piece: 76 }
  art: pear
  diet: vegan
  popularity: 16

- id: peach
  name: { en: Peach, ru: Персик }
  aliases: { en: [donut peach, flat peach], ru: [инжирный персик, плоский персик] }
  usda: '09236'
  portions: { piece: 150, cup: 154 }
  art: peach
  diet: vegan
  popularity: 78

- id: peaches-canned
  name: { en: 'Peaches, canned', ru: Персики консервированные }
  aliases: { en: [tinned peaches], ru: [персики в сиропе] }
  usda: '09240'
  portions: { cup: 251, piece: 98 }
  art: peach
  diet: vegan
  popularity: 34

- id: nectarine
  name: { en: Nectarine, ru: Нектарин }
  usda: '09191'
  portions: { piece: 142, cup: 143 }
  art: peach
  diet: vegan
  popularity: 68

- id: apricot
  name: { en: Apricot, ru: Абрикос }
  aliases: { en: [], ru: [абрикосина] }
  usda: '09021'
  portions: { piece: 35, cup: 155 }
  art: peach
  diet: vegan
  popularity: 64

- id: apricots-canned
  name: { en: 'Apricots, canned', ru: Абрикосы консервированные }
  aliases: { en: [tinned apricots], ru: [] }
  usda: '09026'
  portions: { cup: 253 }
  art: peach
  diet: vegan
  popularity: 12

- id: plum
  name: { en: Plum, ru: Слива }
  aliases: { en: [plumcot, pluot], ru: [алыча] }
  usda: '09279'
  portions: { piece: 66, cup: 165 }
  art: peach
  diet: vegan
  popularity: 68

- id: grapes
  name: { en: Grapes, ru: Виноград }
  aliases:
    {
      en: [red grapes, green grapes, cotton candy grapes, black grapes],
      ru: [кишмиш, виноградина, виноградинка, кисть винограда],
    }
  usda: '09132'
  portions: { serving: 150, cup: 151, handful: 80, piece: 5 }
  art: grapes
  diet: vegan
  popularity: 86

- id: kiwi
  name: { en: Kiwi, ru: Киви }
  aliases: { en: [kiwifruit, kiwi fruit], ru: [] }
  usda: '09148'
  portions: { piece: 69, cup: 180 }
  art: kiwi
  diet: vegan
  popularity: 78

- id: mango
  name: { en: Mango, ru: Манго }
  aliases: { en: [mango chunks], ru: [] }
  usda: '09176'
  portions: { piece: 207, cup: 165 }
  art: mango
  diet: vegan
  popularity: 72

- id: pineapple
  name: { en: Pineapple, ru: Ананас }
  usda: '09266'
  portions: { slice: 84, cup: 165 }
  art: pineapple
  diet: vegan
  popularity: 70

- id: pineapple-canned
  name: { en: 'Pineapple, canned', ru: Ананас консервированный }
  aliases: { en: [tinned pineapple, pineapple chunks, pineapple ring], ru: [] }
  usda: '09354'
  portions: { slice: 47, cup: 181 }
  art: pineapple
  diet: vegan
  popularity: 38

- id: watermelon
  name: { en: Watermelon, ru: Арбуз }
  aliases: { en: [], ru: [арбузик] }
  usda: '09326'
  portions: { slice: 286, cup: 152 }
  art: watermelon
  diet: vegan
  popularity: 80

- id: melon
  name: { en: Melon, ru: Дыня }
  aliases: { en: [cantaloupe, rockmelon], ru: [канталупа, колхозница, дыня колхозница] }
  usda: '09181'
  portions: { slice: 102, cup: 160 }
  art: melon
  diet: vegan
  popularity: 68

- id: honeydew-melon
  name: { en: Honeydew melon, ru: Дыня медовая }
  aliases: { en: [honeydew, galia melon], ru: [дыня торпеда] }
  usda: '09184'
  portions: { slice: 125, cup: 170 }
  art: melon
  diet: vegan
  popularity: 38

- id: avocado
  name: { en: Avocado, ru: Авокадо }
  aliases: { en: [hass avocado, avo], ru: [] }
  usda: '09037'
  portions: { piece: 150, slice: 15, cup: 150 }
  art: avocado
  diet: vegan
  popularity: 88

- id: persimmon
  name: { en: Persimmon, ru: Хурма }
  aliases: { en: [sharon fruit, kaki], ru: [королёк, шарон, хурмина] }
  usda: '09263'
  portions: { piece: 168 }
  art: peach
  diet: vegan
  popularity: 62

- id: pomegranate
  name: { en: Pomegranate, ru: Гранат }
  aliases: { en: [pomegranate seeds], ru: [зёрна граната] }
  usda: '09286'
  portions: { piece: 157, cup: 174, spoon: 11 }
  art: apple
  diet: vegan
  popularity: 58

- id: papaya
  name: { en: Papaya, ru: Папайя }
  aliases: { en: [pawpaw], ru: [] }
  usda: '09226'
  portions: { cup: 145, piece: 157 }
  art: mango
  diet: vegan
  popularity: 34

- id: fig
  name: { en: Fig, ru: Инжир }
  aliases: { en: [fresh fig], ru: [смоква, свежий инжир] }
  usda: '09089'
  portions: { piece: 50 }
  art: grapes
  diet: vegan
  popularity: 42

- id: passion-fruit
  name: { en: Passion fruit, ru: Маракуйя }
  aliases: { en: [passionfruit, granadilla, maracuja], ru: [] }
  usda: '09231'
  portions: { piece: 18 }
  art: mango
  diet: vegan
  popularity: 28

- id: guava
  name: { en: Guava, ru: Гуава }
  aliases: { en: [], ru: [гуайява] }
  usda: '09139'
  portions: { piece: 55, cup: 165 }
  art: greenApple
  diet: vegan
  popularity: 20

- id: lychee
  name: { en: Lychee, ru: Личи }
  aliases: { en: [litchi], ru: [] }
  usda: '09164'
  portions: { piece: 10, cup: 190 }
  art: cherries
  diet: vegan
  popularity: 22

- id: longan
  name: { en: Longan, ru: Лонган }
  aliases: { en: [], ru: [] }
  usda: '09172'
  portions: { handful: 50, piece: 3 }
  art: grapes
  diet: vegan
  popularity: 6

- id: feijoa
  name: { en: Feijoa, ru: Фейхоа }
  usda: '09334'
  portions: { piece: 42 }
  art: kiwi
  diet: vegan
  popularity: 24

- id: quince
  name: { en: Quince, ru: Айва }
  usda: '09296'
  portions: { piece: 92 }
  art: pear
  diet: vegan
  popularity: 20

- id: dragon-fruit
  name: { en: Dragon fruit, ru: Питахайя }
  aliases: { en: [pitaya], ru: [драконий фрукт, питайя] }
  per100:
    {
      kcal: 68,
      proteinGrams: 0.7,
      fatGrams: 0.2,
      carbsGrams: 16.2,
      fiberGrams: 1.8,
      sugarGrams: 12,
      sodiumMilligrams: 1,
    }
  source: USDA FoodData Central 2709234
  portions: { piece: 200, cup: 180 }
  art: kiwi
  diet: vegan
  popularity: 24

- id: star-fruit
  name: { en: Star fruit, ru: Карамбола }
  aliases: { en: [carambola], ru: [] }
  usda: '09060'
  portions: { piece: 91 }
  art: lemon
  diet: vegan
  popularity: 8

- id: jackfruit
  name: { en: Jackfruit, ru: Джекфрут }
  usda: '09144'
  portions: { cup: 165 }
  art: melon
  diet: vegan
  popularity: 12

- id: durian
  name: { en: Durian, ru: Дуриан }
  usda: '09422'
  portions: { serving: 100, cup: 243 }
  art: melon
  diet: vegan
  popularity: 5

- id: cherimoya
  name: { en: Cherimoya, ru: Черимойя }
  aliases: { en: [custard apple], ru: [аннона] }
  usda: '09062'
  portions: { piece: 235 }
  art: greenApple
  diet: vegan
  popularity: 5

- id: plantain-raw
  name: { en: 'Plantain, raw', ru: Плантан сырой }
  usda: '09277'
  portions: { piece: 179 }
  art: banana
  diet: vegan
  popularity: 14

- id: plantain-cooked
  name: { en: 'Plantain, cooked', ru: Плантан варёный }
  aliases:
    { en: [plantain, green banana, unripe banana, cooking banana, matoke, boiled banana], ru: [плантан] }
  usda: '09278'
  portions: { cup: 154 }
  art: banana
  diet: vegan
  popularity: 20

- id: rhubarb
  name: { en: Rhubarb, ru: Ревень }
  usda: '09307'
  portions: { piece: 51, cup: 122 }
  art: leafyGreen
  diet: vegan
  popularity: 16

- id: tamarind
  name: { en: Tamarind, ru: Тамаринд }
  usda: '09322'
  portions: { serving: 30, cup: 120 }
  art: beans
  diet: vegan
  popularity: 7

- id: fruit-cocktail-canned
  name: { en: 'Fruit cocktail, canned', ru: Фрукты консервированные }
  aliases: { en: [tinned fruit, fruit cup, fruit cocktail], ru: [] }
  usda: '09097'
  portions: { cup: 237, serving: 113 }
  art: cannedFood
  diet: vegan
  popularity: 22

- id: black-olives
  name: { en: Black olives, ru: Маслины }
  aliases: { en: [kalamata olives], ru: [чёрные оливки] }
  usda: '09193'
  portions: { serving: 30, piece: 4, spoon: 8 }
  art: olive
  diet: vegan
  popularity: 54

- id: green-olives
  name: { en: Green olives, ru: Оливки }
  aliases: { en: [olives], ru: [зелёные оливки] }
  usda: '09195'
  portions: { serving: 30, piece: 3 }
  art: olive
  diet: vegan
  popularity: 60
