- id: cheddar
  name: { en: Cheddar cheese, ru: Сыр чеддер }
  aliases:
    {
      en:
        [
          cheese,
          cheddar,
          hard cheese,
          grated cheese,
          mature cheddar,
          sharp cheddar,
          mild cheddar,
          extra mature cheddar,
          white cheddar,
          marble cheese,
          cathedral city,
          vintage cheddar,
          dubliner cheese,
          cheese curds,
        ],
      ru: [чеддер],
    }
  usda: '01009'
  portions: { slice: 21, serving: 30, cup: 113, spoon: 7 }
  art: cheese
  diet: vegetarian
  popularity: 90
- id: cheese-russian
  name: { en: Russian cheese, ru: Сыр российский }
  aliases:
    {
      en: [rossiysky cheese],
      ru:
        [
          сыр,
          твёрдый сыр,
          тёртый сыр,
          ламбер,
          сыр ламбер,
          пошехонский,
          костромской,
          сыр пошехонский,
          сыр костромской,
          сыр сметанковый,
          сыр мраморный,
        ],
    }
  per100: { kcal: 354, proteinGrams: 24.5, fatGrams: 28.5, carbsGrams: 0 }
  source: 'Open Food Facts, Rossiysky cheese: median of 5 products sold in Russia'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 89
- id: cheddar-reduced-fat
  name: { en: 'Cheddar, reduced-fat', ru: Сыр чеддер лёгкий }
  aliases: { en: [reduced-fat cheese, light cheese], ru: [лёгкий сыр] }
  usda: '01260'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 38
- id: cheese-low-fat
  name: { en: Low-fat cheese, ru: Сыр нежирный }
  aliases: { en: [eatlean, protein cheese], ru: [] }
  usda: '01168'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 30
- id: gouda
  name: { en: Gouda cheese, ru: Сыр гауда }
  aliases:
    {
      en:
        [
          gouda,
          kashkaval,
          cascaval,
          kashkaval cheese,
          vitosha cheese,
          vitosha yellow cheese,
          bulgarian yellow cheese,
        ],
      ru: [гауда, кашкавал],
    }
  usda: '01022'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 60
- id: edam
  name: { en: Edam cheese, ru: Сыр эдам }
  aliases: { en: [edam, dutch cheese], ru: [голландский сыр, эдам] }
  usda: '01018'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 52
- id: swiss-cheese
  name: { en: Swiss cheese, ru: Сыр швейцарский }
  aliases:
    { en: [emmental, swiss, emmenthal, emmentaler, emmenthal cheese, jarlsberg, leerdammer], ru: [эмменталь] }
  usda: '01040'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 54
- id: maasdam
  name: { en: Maasdam cheese, ru: Сыр маасдам }
  aliases: { en: [maasdam], ru: [маасдам] }
  per100: { kcal: 343, proteinGrams: 26.7, fatGrams: 26.3, carbsGrams: 0 }
  source: 'Open Food Facts, Maasdam: median of 4 products sold in Russia'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 42
- id: tilsit
  name: { en: Tilsit cheese, ru: Сыр тильзитер }
  aliases: { en: [tilsiter], ru: [тильзитер] }
  usda: '01041'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 32
- id: gruyere
  name: { en: Gruyère cheese, ru: Сыр грюйер }
  aliases: { en: [gruyere], ru: [грюйер] }
  usda: '01023'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: omni
  popularity: 22
- id: parmesan
  name: { en: Parmesan cheese, ru: Сыр пармезан }
  aliases: { en: [parmesan, parmigiano, grana padano, grana, parm], ru: [пармезан] }
  usda: '01033'
  portions: { spoon: 5, serving: 30 }
  art: cheese
  diet: omni
  popularity: 64
- id: cheese-hard-grated
  name: { en: 'Italian-style hard cheese, grated', ru: Сыр выдержанный тёртый }
  aliases: { en: [italian-style hard cheese, vegetarian hard cheese], ru: [] }
  usda: '01032'
  portions: { spoon: 5, cup: 100 }
  art: cheese
  diet: vegetarian
  popularity: 18
- id: pecorino
  name: { en: Pecorino cheese, ru: Сыр пекорино }
  aliases: { en: [romano], ru: [пекорино] }
  usda: '01038'
  portions: { spoon: 5, serving: 30 }
  art: cheese
  diet: omni
  popularity: 14
- id: mozzarella
  name: { en: Mozzarella, ru: Моцарелла }
  aliases: { en: [mozzarella cheese], ru: [сыр моцарелла] }
  usda: '01026'
  portions: { serving: 30, slice: 20, piece: 125, cup: 112 }
  art: cheese
  diet: vegetarian
  popularity: 74
- id: mozzarella-light
  name: { en: 'Mozzarella, part-skim', ru: Моцарелла лёгкая }
  aliases: { en: [light mozzarella, shredded mozzarella], ru: [] }
  usda: '01028'
  portions: { serving: 30, slice: 20, cup: 112 }
  art: cheese
  diet: vegetarian
  popularity: 38
- id: string-cheese
  name: { en: String cheese, ru: Сырная палочка }
  aliases: { en: [cheese stick, cheestring, cheese string], ru: [] }
  usda: '01029'
  portions: { piece: 28 }
  art: cheese
  diet: vegetarian
  popularity: 38
- id: burrata
  name: { en: Burrata, ru: Буррата }
  aliases: { en: [], ru: [] }
  per100: { kcal: 222, proteinGrams: 12.9, fatGrams: 18, carbsGrams: 2.4 }
  source: 'Open Food Facts, burrata: median of 3 products sold in Russia'
  portions: { piece: 125, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 20
- id: feta
  name: { en: Feta cheese, ru: Сыр фета }
  aliases: { en: [feta, feta crumbles, whipped feta], ru: [фета, фетакса, сиртаки, сыр сиртаки] }
  usda: '01019'
  portions: { serving: 30, cup: 150, spoon: 9 }
  art: cheese
  diet: vegetarian
  popularity: 64
- id: brynza
  name: { en: Brynza, ru: Брынза }
  aliases: { en: [bryndza, brined cheese, white cheese], ru: [сыр чанах, сыр лори, осетинский сыр] }
  per100: { kcal: 202, proteinGrams: 11.9, fatGrams: 15.5, carbsGrams: 2.6 }
  source: 'Open Food Facts, brynza: median of 4 products sold in Russia'
  portions: { serving: 30, slice: 20 }
  art: cheese
  diet: vegetarian
  popularity: 42
- id: suluguni
  name: { en: Suluguni, ru: Сулугуни }
  aliases: { en: [sulguni], ru: [сыр сулугуни] }
  per100: { kcal: 292, proteinGrams: 22.6, fatGrams: 21.4, carbsGrams: 2.2 }
  source: 'Open Food Facts, suluguni: median of 4 products sold in Russia'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 46
- id: cheese-adyghe
  name: { en: Adyghe cheese, ru: Сыр адыгейский }
  aliases: { en: [], ru: [имеретинский сыр, адыгейский, иримшик] }
  per100: { kcal: 221, proteinGrams: 17, fatGrams: 17, carbsGrams: 0.8 }
  source: 'Open Food Facts, Adyghe cheese: median of 2 products sold in Russia'
  portions: { serving: 30, slice: 25 }
  art: cheese
  diet: vegetarian
  popularity: 48
- id: chechil
  name: { en: Chechil, ru: Чечил }
  aliases: { en: [braided cheese], ru: [сыр косичка, косичка, сыр чечил, палочка чечила] }
  per100: { kcal: 276, proteinGrams: 23, fatGrams: 20, carbsGrams: 1 }
  source: 'Open Food Facts, chechil: median of 7 products sold in Russia'
  portions: { serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 22
- id: halloumi
  name: { en: Halloumi, ru: Халуми }
  aliases: { en: [grilling cheese, saganaki], ru: [сыр для жарки] }
  per100: { kcal: 288, proteinGrams: 18.1, fatGrams: 23.1, carbsGrams: 1.8 }
  source: 'Open Food Facts, halloumi: median of 2 products sold in Russia'
  portions: { slice: 30, serving: 80 }
  art: cheese
  diet: vegetarian
  popularity: 32
- id: paneer
  name: { en: Paneer, ru: Панир }
  aliases: { en: [indian cheese], ru: [] }
  per100:
    {
      kcal: 321,
      proteinGrams: 21.4,
      fatGrams: 25,
      carbsGrams: 3.6,
      fiberGrams: 0,
      sugarGrams: 3.6,
      sodiumMilligrams: 18,
    }
  source: USDA FoodData Central 2440033
  portions: { serving: 50 }
  art: cheese
  diet: vegetarian
  popularity: 26
- id: queso-blanco
  name: { en: Queso blanco, ru: Сыр кесо бланко }
  aliases: { en: [], ru: [] }
  usda: '01229'
  portions: { serving: 50, cup: 118 }
  art: cheese
  diet: vegetarian
  popularity: 8
- id: queso-fresco
  name: { en: Queso fresco, ru: Сыр кесо фреско }
  aliases: { en: [fresh cheese], ru: [домашний сыр] }
  usda: '01228'
  portions: { serving: 30, cup: 122 }
  art: cheese
  diet: vegetarian
  popularity: 14
- id: brie
  name: { en: Brie, ru: Сыр бри }
  aliases: { en: [brie cheese], ru: [бри] }
  usda: '01006'
  portions: { serving: 30, slice: 20 }
  art: cheese
  diet: vegetarian
  popularity: 42
- id: camembert
  name: { en: Camembert, ru: Камамбер }
  aliases: { en: [], ru: [сыр с белой плесенью] }
  usda: '01007'
  portions: { serving: 30, slice: 20 }
  art: cheese
  diet: vegetarian
  popularity: 38
- id: blue-cheese
  name: { en: Blue cheese, ru: Сыр с голубой плесенью }
  aliases:
    {
      en: [stilton, gorgonzola, danish blue, dolcelatte, cambozola, st agur],
      ru: [дорблю, горгонзола, сыр с плесенью],
    }
  usda: '01004'
  portions: { serving: 30, cup: 135 }
  art: cheese
  diet: vegetarian
  popularity: 34
- id: roquefort
  name: { en: Roquefort, ru: Рокфор }
  aliases: { en: [], ru: [] }
  usda: '01039'
  portions: { serving: 30 }
  art: cheese
  diet: omni
  popularity: 10
- id: goat-cheese
  name: { en: 'Goat cheese, soft', ru: Сыр козий мягкий }
  aliases: { en: [goat cheese, chevre], ru: [козий сыр] }
  usda: '01159'
  portions: { serving: 30, spoon: 14 }
  art: cheese
  diet: vegetarian
  popularity: 38
- id: goat-cheese-hard
  name: { en: 'Goat cheese, hard', ru: Сыр козий твёрдый }
  aliases: { en: [], ru: [] }
  usda: '01156'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 12
- id: ricotta
  name: { en: Ricotta, ru: Рикотта }
  aliases: { en: [ricotta cheese], ru: [] }
  usda: '01036'
  portions: { serving: 60, spoon: 15, cup: 246 }
  art: cheese
  diet: vegetarian
  popularity: 42
- id: ricotta-light
  name: { en: 'Ricotta, part-skim', ru: Рикотта лёгкая }
  aliases: { en: [], ru: [] }
  usda: '01037'
  portions: { serving: 60, spoon: 15, cup: 246 }
  art: cheese
  diet: vegetarian
  popularity: 20
- id: mascarpone
  name: { en: Mascarpone, ru: Маскарпоне }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 400,
      proteinGrams: 3.3,
      fatGrams: 40,
      carbsGrams: 3.3,
      fiberGrams: 0,
      sugarGrams: 3.3,
      sodiumMilligrams: 33,
    }
  source: USDA FoodData Central 2604491
  portions: { spoon: 15, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 26
- id: cream-cheese
  name: { en: Cream cheese, ru: Крем-сыр }
  aliases:
    {
      en: [philadelphia, soft cheese, cream cheese spread, chive cream cheese, schmear],
      ru: [сливочный сыр, сыр филадельфия, крем-чиз],
    }
  usda: '01017'
  portions: { spoon: 15, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 64
- id: cream-cheese-light
  name: { en: 'Cream cheese, light', ru: Крем-сыр лёгкий }
  aliases:
    {
      en: [low-fat cream cheese, low-fat soft cheese, light philadelphia, philadelphia light, light philly],
      ru: [],
    }
  usda: '43274'
  portions: { spoon: 15, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 34
- id: cream-cheese-fat-free
  name: { en: 'Cream cheese, fat-free', ru: Крем-сыр обезжиренный }
  aliases: { en: [], ru: [] }
  usda: '01186'
  portions: { spoon: 18, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 10
- id: curd-cheese-spread
  name: { en: Curd cheese spread, ru: Сыр творожный }
  aliases: { en: [], ru: [альметте, виолетта, хохланд творожный, творожный сыр хохланд] }
  per100: { kcal: 235, proteinGrams: 6.7, fatGrams: 21.6, carbsGrams: 3 }
  source: 'Open Food Facts, curd cheese spread: median of 50 products sold in Russia'
  portions: { spoon: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 68
- id: neufchatel
  name: { en: Neufchâtel cheese, ru: Сыр нёшатель }
  aliases: { en: [neufchatel], ru: [] }
  usda: '01031'
  portions: { serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 6
- id: cheese-processed
  name: { en: Processed cheese, ru: Сыр плавленый }
  aliases:
    {
      en: [cheese spread, cheez whiz, primula],
      ru: [плавленый сырок, виола, сыр виола, сыр янтарь, сыр президент плавленый],
    }
  per100: { kcal: 248, proteinGrams: 11, fatGrams: 20, carbsGrams: 5.4 }
  source: 'Open Food Facts, processed cheese: median of 69 products sold in Russia'
  portions: { serving: 30, spoon: 20, piece: 90 }
  art: cheese
  diet: vegetarian
  popularity: 58
- id: american-cheese
  name: { en: American cheese, ru: Сыр плавленый в ломтиках }
  aliases: { en: [cheese slice, burger cheese, kraft single, velveeta, amul cheese], ru: [тостовый сыр] }
  usda: '01042'
  portions: { slice: 21 }
  art: cheese
  diet: vegetarian
  popularity: 50
- id: cheese-smoked
  name: { en: Smoked processed cheese, ru: Сыр колбасный }
  aliases: { en: [smoked cheese], ru: [копчёный сыр] }
  per100: { kcal: 250, proteinGrams: 8.9, fatGrams: 19.4, carbsGrams: 7.5 }
  source: 'Open Food Facts, smoked processed cheese: median of 4 products sold in Russia'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 22
- id: provolone
  name: { en: Provolone, ru: Проволоне }
  aliases: { en: [], ru: [] }
  usda: '01035'
  portions: { slice: 28 }
  art: cheese
  diet: vegetarian
  popularity: 28
- id: monterey-jack
  name: { en: Monterey Jack, ru: Сыр монтерей джек }
  aliases: { en: [pepper jack], ru: [] }
  usda: '01025'
  portions: { slice: 28, cup: 113 }
  art: cheese
  diet: vegetarian
  popularity: 28
- id: colby
  name: { en: Colby cheese, ru: Сыр колби }
  aliases: { en: [colby jack, colby jack cheese], ru: [] }
  usda: '01011'
  portions: { slice: 28, cup: 113 }
  art: cheese
  diet: vegetarian
  popularity: 16
- id: muenster
  name: { en: Muenster cheese, ru: Сыр мюнстер }
  aliases: { en: [port salut], ru: [] }
  usda: '01030'
  portions: { slice: 28 }
  art: cheese
  diet: vegetarian
  popularity: 14
- id: fontina
  name: { en: Fontina, ru: Сыр фонтина }
  aliases: { en: [], ru: [] }
  usda: '01020'
  portions: { slice: 20, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 8
- id: cheese-mexican-blend
  name: { en: Mexican cheese blend, ru: Сырная смесь мексиканская }
  aliases: { en: [shredded cheese], ru: [] }
  usda: '01251'
  portions: { serving: 28, cup: 112 }
  art: cheese
  diet: vegetarian
  popularity: 28
