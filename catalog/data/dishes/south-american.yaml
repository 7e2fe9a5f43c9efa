# Tapioca and farofa
- id: tapioca-cheese
  name: { en: Tapioca crepe with cheese, ru: Блин из тапиоки с сыром }
  aliases: { en: [tapioca with cheese], ru: [] }
  ingredients: { tapioca-crepe: 70, mozzarella: 30 }
  yieldGrams: 100
  portions: { piece: 100 }
  art: pancakes
  popularity: 4

- id: crepioca
  name: { en: Crepioca, ru: Блин из тапиоки с яйцом }
  aliases: { en: [tapioca with egg, tapioca crepe with egg], ru: [] }
  ingredients: { tapioca-starch: 20, egg-raw: 50, water: 10, soybean-oil: 2 }
  yieldGrams: 74
  portions: { piece: 75 }
  art: pancakes
  popularity: 3

- id: farofa-meat
  name: { en: Farofa with meat, ru: Фарофа с мясом }
  aliases: { en: [farofa with sausage, farofa with bacon], ru: [] }
  ingredients: { farinha-de-mandioca: 250, linguica: 100, bacon: 40, onion: 60, soybean-oil: 25, salt: 2 }
  yieldGrams: 440
  portions: { serving: 50, spoon: 20 }
  art: grain
  popularity: 2

# Main dishes
- id: milanesa-napolitana
  name: { en: Milanesa napolitana, ru: Шницель с ветчиной и сыром по-аргентински }
  aliases: { en: [bife a parmegiana], ru: [] }
  ingredients: { milanesa: 150, tomato-sauce: 45, ham: 25, mozzarella: 50 }
  yieldGrams: 255
  portions: { piece: 255 }
  art: steak
  popularity: 4

- id: escondidinho
  name: { en: Escondidinho, ru: Запеканка из маниока с вяленой говядиной }
  ingredients:
    { cassava: 700, carne-de-sol: 300, milk-whole: 200, butter: 30, onion: 100, mozzarella: 100, water: 150 }
  yieldGrams: 1480
  portions: { serving: 280 }
  art: pie
  popularity: 2

- id: locro
  name: { en: Locro, ru: 'Локро, рагу из кукурузы, фасоли и мяса' }
  aliases: { en: [], ru: [локро] }
  ingredients:
    {
      corn-grain-dry: 250,
      white-beans-dry: 200,
      pork-shoulder-raw: 300,
      beef-stewing-raw: 250,
      linguica: 150,
      butternut-squash-raw: 500,
      onion: 150,
      sunflower-oil: 30,
      salt: 10,
      water: 2000,
    }
  yieldGrams: 3000
  portions: { bowl: 400 }
  art: stew
  popularity: 3

- id: puchero
  name: { en: Puchero, ru: 'Пучеро, говядина варёная с овощами' }
  aliases: { en: [], ru: [пучеро] }
  ingredients:
    {
      beef-stewing-raw: 600,
      potato-raw: 400,
      sweet-potato-raw: 250,
      butternut-squash-raw: 300,
      carrot: 150,
      corn-raw: 150,
      onion: 120,
      salt: 10,
      water: 600,
    }
  yieldGrams: 2100
  portions: { bowl: 400 }
  art: stew
  popularity: 2

- id: sancocho
  name: { en: Sancocho, ru: 'Санкочо, суп с курицей и корнеплодами' }
  aliases: { en: [sancocho de gallina, sancocho de pollo], ru: [санкочо] }
  ingredients:
    {
      chicken-raw: 600,
      cassava: 300,
      potato-raw: 300,
      plantain-raw: 300,
      corn-raw: 150,
      onion: 120,
      salt: 14,
      water: 2000,
    }
  yieldGrams: 3200
  portions: { bowl: 450 }
  art: stew
  popularity: 5

- id: frijoles-antioquenos
  name: { en: Frijoles antioqueños, ru: Фасоль тушёная по-колумбийски }
  aliases: { en: [colombian beans, frijoles paisas], ru: [] }
  ingredients:
    {
      kidney-beans-dry: 450,
      plantain-raw: 150,
      pork-shoulder-raw: 200,
      tomato: 150,
      onion: 120,
      sunflower-oil: 25,
      salt: 10,
      water: 1700,
    }
  yieldGrams: 2100
  portions: { bowl: 300 }
  art: beans
  popularity: 2

- id: aji-de-gallina
  name: { en: Ají de gallina, ru: Курица в сливочно-перечном соусе }
  aliases: { en: [aji de pollo], ru: [ахи де гальина] }
  ingredients:
    {
      chicken-breast-boiled: 400,
      white-bread: 120,
      milk-evaporated: 180,
      aji-amarillo: 80,
      onion: 150,
      sunflower-oil: 40,
      parmesan: 25,
      chicken-stock: 400,
      salt: 5,
    }
  yieldGrams: 1250
  portions: { serving: 220 }
  art: curry
  popularity: 3

- id: tacu-tacu
  name: { en: Tacu tacu, ru: Лепёшка из риса с фасолью }
  ingredients: { white-rice-cooked: 300, pinto-beans-cooked: 300, onion: 60, soybean-oil: 35, salt: 4 }
  yieldGrams: 650
  portions: { serving: 250 }
  art: rice
  popularity: 2
- id: arroz-a-grega
  name: { en: Arroz à grega, ru: Рис с овощами по-бразильски }
  ingredients:
    {
      white-rice-cooked: 600,
      carrot-boiled: 80,
      green-peas-cooked: 60,
      bell-pepper: 50,
      raisins: 30,
      butter: 25,
      salt: 5,
    }
  yieldGrams: 840
  portions: { serving: 150 }
  art: rice
  popularity: 2

- id: fugazzeta
  name: { en: Fugazzeta, ru: Пицца с луком и сыром по-аргентински }
  aliases: { en: [fugazza], ru: [] }
  ingredients: { pizza-dough: 500, mozzarella: 400, onion: 350, olive-oil: 30 }
  yieldGrams: 1050
  portions: { slice: 130 }
  art: pizza
  popularity: 2

- id: pizza-calabresa
  name: { en: Calabresa pizza, ru: Пицца с колбасой и луком }
  aliases: { en: [calabrese pizza], ru: [] }
  ingredients:
    { pizza-dough: 350, tomato-sauce: 100, mozzarella: 150, linguica: 180, onion: 70, olive-oil: 15 }
  yieldGrams: 780
  portions: { slice: 100 }
  art: pizza
  popularity: 4

- id: choripan
  name: { en: Choripán, ru: 'Чорипан, булка с колбаской' }
  aliases: { en: [], ru: [чорипан] }
  ingredients: { pao-frances: 70, linguica: 90, chimichurri: 15 }
  yieldGrams: 175
  portions: { piece: 175 }
  art: hotDog
  popularity: 3

- id: empanada-ham-cheese
  name: { en: 'Empanada, ham and cheese', ru: Эмпанада с ветчиной и сыром }
  aliases: { en: [empanada de jamon y queso], ru: [] }
  ingredients: { wheat-flour: 20, margarine: 5, water: 9, ham: 20, mozzarella: 28 }
  yieldGrams: 75
  portions: { piece: 75 }
  art: dumpling
  popularity: 4

- id: black-eyed-pea-salad
  name: { en: Black-eyed pea salad, ru: Салат из фасоли «чёрный глаз» }
  aliases: { en: [cowpea salad], ru: [] }
  ingredients: { black-eyed-peas-cooked: 400, tomato: 150, onion: 60, olive-oil: 25, vinegar: 15, salt: 3 }
  yieldGrams: 650
  portions: { serving: 130 }
  art: salad
  popularity: 3

- id: chimichurri
  name: { en: Chimichurri, ru: Соус чимичурри }
  aliases: { en: [], ru: [чимичурри] }
  ingredients:
    { sunflower-oil: 100, parsley: 40, garlic: 12, wine-vinegar: 40, water: 30, oregano: 4, salt: 4 }
  yieldGrams: 230
  portions: { spoon: 15 }
  art: herb
  popularity: 6

# Sweets
- id: pudim-de-leite
  name: { en: Condensed milk flan, ru: Флан из сгущёнки }
  aliases: { en: [pudim, pudim de leite, brazilian flan, condensed milk pudding], ru: [] }
  ingredients: { milk-condensed: 395, milk-whole: 400, egg-raw: 150, sugar: 120 }
  yieldGrams: 980
  portions: { slice: 100 }
  art: custard
  popularity: 4

- id: manjar-de-coco
  name: { en: Coconut pudding, ru: Пудинг кокосовый }
  aliases: { en: [manjar de coco, coconut blancmange], ru: [] }
  ingredients:
    { milk-whole: 750, coconut-milk-canned: 200, sugar: 150, cornstarch: 70, desiccated-coconut: 40 }
  yieldGrams: 1120
  portions: { serving: 110 }
  art: custard
  popularity: 3

- id: pasta-frola
  name: { en: Pasta frola, ru: Пирог песочный с айвовым мармеладом }
  aliases: { en: [pastafrola, quince tart, quince pie], ru: [] }
  ingredients: { wheat-flour: 300, butter: 140, sugar: 110, egg-raw: 100, ate-membrillo: 450 }
  yieldGrams: 1020
  portions: { slice: 85 }
  art: pie
  popularity: 3

- id: mazamorra-morada
  name: { en: Mazamorra morada, ru: Кисель густой из фиолетовой кукурузы }
  aliases: { en: [purple corn pudding], ru: [] }
  ingredients: { sugar: 200, potato-starch: 90, pineapple: 150, prunes: 70, apple: 100, water: 1400 }
  yieldGrams: 1800
  portions: { serving: 200 }
  art: custard
  popularity: 2

# Drinks
- id: juice-diluted
  name: { en: Diluted fruit juice, ru: 'Сок, разбавленный водой' }
  aliases: { en: [diluted juice, watered-down juice], ru: [] }
  ingredients: { apple-juice: 50, orange-juice: 50, water: 100 }
  yieldGrams: 200
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 6

- id: passion-fruit-drink
  name: { en: Passion fruit drink, ru: Напиток из маракуйи }
  aliases: { en: [suco de maracuja, jugo de maracuya, refresco de maracuya], ru: [] }
  ingredients: { passion-fruit-juice: 200, sugar: 75, water: 750 }
  yieldGrams: 1025
  portions: { glass: 240 }
  liquid: true
  art: juice
  popularity: 3

- id: cashew-apple-drink
  name: { en: Cashew apple juice, ru: Сок из плодов кешью }
  aliases: { en: [cashew juice, suco de caju, cajuina], ru: [] }
  ingredients: { cashew-apple: 300, sugar: 65, water: 700 }
  yieldGrams: 1065
  portions: { glass: 240 }
  liquid: true
  art: juice
  popularity: 2

- id: aguapanela
  name: { en: Aguapanela, ru: Напиток из тростникового сахара }
  aliases: { en: [agua de panela, panela water], ru: [агуапанела] }
  ingredients: { piloncillo: 90, water: 950 }
  yieldGrams: 1000
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 3

- id: quinoa-drink
  name: { en: Quinoa drink, ru: Напиток из киноа с яблоком }
  aliases: { en: [bebida de quinua], ru: [] }
  ingredients: { quinoa-dry: 55, apple: 120, sugar: 60, water: 1100 }
  yieldGrams: 1200
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 2

- id: caipirinha
  name: { en: Caipirinha, ru: Кайпиринья }
  ingredients: { rum: 60, lime-juice: 30, sugar: 20, water: 40 }
  yieldGrams: 150
  portions: { glass: 150 }
  liquid: true
  art: cocktail
  popularity: 7

- id: pisco-sour
  name: { en: Pisco sour, ru: Писко сауэр }
  ingredients: { brandy: 75, lime-juice: 25, sugar: 18, egg-white-raw: 20, water: 32 }
  yieldGrams: 170
  portions: { glass: 170 }
  liquid: true
  art: cocktail
  popularity: 4
