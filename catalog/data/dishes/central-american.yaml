- id: arroz-tico
  name: { en: Costa Rican white rice, ru: Рис белый по-костарикански }
  aliases: { en: [arroz blanco, arroz tico], ru: [] }
  ingredients: { white-rice-dry: 400, bell-pepper: 40, onion: 40, sunflower-oil: 25, salt: 7, water: 720 }
  yieldGrams: 1120
  portions: { serving: 170, cup: 160 }
  art: rice
  popularity: 5
- id: casado-chicken
  name: { en: Casado with chicken, ru: 'Рис с фасолью, плантаном и курицей' }
  aliases: { en: [casado, casado de pollo], ru: [касадо] }
  ingredients:
    {
      arroz-tico: 160,
      black-beans-cooked: 90,
      chicken-breast-grilled: 100,
      plantain-fried: 50,
      cabbage: 45,
      tomato: 25,
      sunflower-oil: 5,
    }
  yieldGrams: 475
  portions: { serving: 475 }
  art: plate
  popularity: 4
- id: casado-beef
  name: { en: Casado with beef, ru: 'Рис с фасолью, плантаном и говядиной' }
  aliases: { en: [casado de carne, casado de bistec], ru: [] }
  ingredients:
    {
      arroz-tico: 160,
      black-beans-cooked: 90,
      beef-cooked: 100,
      plantain-fried: 50,
      cabbage: 45,
      tomato: 25,
      sunflower-oil: 5,
    }
  yieldGrams: 475
  portions: { serving: 475 }
  art: plate
  popularity: 3
- id: casado-fish
  name: { en: Casado with fish, ru: 'Рис с фасолью, плантаном и рыбой' }
  aliases: { en: [casado de pescado], ru: [] }
  ingredients:
    {
      arroz-tico: 160,
      black-beans-cooked: 90,
      tilapia-cooked: 110,
      plantain-fried: 50,
      cabbage: 45,
      tomato: 25,
      sunflower-oil: 10,
    }
  yieldGrams: 490
  portions: { serving: 490 }
  art: plate
  popularity: 3
- id: chifrijo
  name: { en: Chifrijo, ru: 'Чифрихо, рис с фасолью и жареной свининой' }
  aliases: { en: [], ru: [чифрихо] }
  ingredients:
    {
      arroz-tico: 110,
      kidney-beans-cooked: 100,
      water: 30,
      carnitas: 90,
      pico-de-gallo: 50,
      tortilla-chips: 15,
    }
  yieldGrams: 395
  portions: { bowl: 400 }
  art: bowl
  popularity: 3
- id: baleada
  name: { en: Baleada, ru: 'Балеада, лепёшка с фасолью и сыром' }
  aliases: { en: [], ru: [балеада] }
  ingredients: { flour-tortilla: 70, frijoles-molidos: 50, queso-seco: 15, crema-mexicana: 15 }
  yieldGrams: 150
  portions: { piece: 150 }
  art: stuffedFlatbread
  popularity: 3
- id: chorreada
  name: { en: Chorreada, ru: Оладья из молодой кукурузы }
  aliases: { en: [sweet corn pancake, guirila, riguas], ru: [] }
  ingredients:
    { corn-raw: 500, wheat-flour: 50, egg-raw: 50, milk-whole: 80, sugar: 30, sunflower-oil: 20, salt: 3 }
  yieldGrams: 600
  portions: { piece: 90 }
  art: pancakes
  popularity: 3
- id: arepa-wheat
  name: { en: Wheat flour arepa, ru: Оладья пшеничная костариканская }
  aliases: { en: [wheat arepa, costa rican arepa, arepa de harina], ru: [] }
  ingredients: { wheat-flour: 250, milk-whole: 300, egg-raw: 50, sugar: 50, margarine: 30, baking-powder: 8 }
  yieldGrams: 600
  portions: { piece: 60 }
  art: pancakes
  popularity: 3
- id: tortilla-de-queso
  name: { en: Corn and cheese tortilla, ru: Лепёшка кукурузная с сыром в тесте }
  aliases: { en: [tortilla de queso, tortilla alinada], ru: [] }
  ingredients: { masa-harina: 200, queso-fresco: 150, sour-cream: 30, water: 250, salt: 3 }
  yieldGrams: 540
  portions: { piece: 90 }
  art: flatbread
  popularity: 3
- id: empanada-corn-bean
  name: { en: Fried corn empanada with beans, ru: Пирожок кукурузный жареный с фасолью }
  aliases: { en: [bean empanada, empanada de frijol], ru: [] }
  ingredients: { masa-harina: 200, water: 260, frijoles-molidos: 200, sunflower-oil: 60, salt: 3 }
  yieldGrams: 630
  portions: { piece: 80 }
  art: dumpling
  popularity: 3
- id: picadillo-papa
  name: { en: Potato picadillo, ru: Пикадильо из картофеля с фаршем }
  aliases: { en: [picadillo de papa, potato picadillo with meat], ru: [] }
  ingredients:
    {
      potato-raw: 700,
      beef-ground-raw: 200,
      onion: 70,
      bell-pepper: 50,
      sunflower-oil: 25,
      salt: 7,
      water: 100,
    }
  yieldGrams: 1000
  portions: { serving: 130 }
  art: panDish
  popularity: 4
- id: picadillo-chayote
  name: { en: Chayote picadillo, ru: Пикадильо из чайота с кукурузой }
  aliases: { en: [picadillo de chayote, chayote hash], ru: [] }
  ingredients: { chayote: 700, corn-raw: 120, onion: 60, bell-pepper: 40, margarine: 25, salt: 6 }
  yieldGrams: 820
  portions: { serving: 120 }
  art: panDish
  popularity: 3
- id: picadillo-platano
  name: { en: Green plantain picadillo, ru: Пикадильо из зелёного плантана }
  aliases: { en: [picadillo de platano, plantain hash], ru: [] }
  ingredients:
    { plantain-cooked: 600, onion: 70, bell-pepper: 50, tomato: 60, sunflower-oil: 25, salt: 6, water: 100 }
  yieldGrams: 820
  portions: { serving: 120 }
  art: panDish
  popularity: 2
- id: picadillo-vainica
  name: { en: Green bean picadillo, ru: Пикадильо из стручковой фасоли с фаршем }
  aliases: { en: [picadillo de vainica], ru: [] }
  ingredients:
    { green-beans-raw: 450, carrot: 200, beef-ground-raw: 150, onion: 60, sunflower-oil: 20, salt: 6 }
  yieldGrams: 780
  portions: { serving: 120 }
  art: panDish
  popularity: 2
- id: olla-de-carne
  name: { en: Olla de carne, ru: Суп говяжий с корнеплодами и плантаном }
  aliases: { en: [costa rican beef soup], ru: [] }
  ingredients:
    {
      beef-stewing-raw: 700,
      cassava: 350,
      potato-raw: 300,
      plantain-raw: 200,
      chayote: 300,
      corn-raw: 150,
      carrot: 150,
      sweet-potato-raw: 150,
      onion: 100,
      salt: 16,
      water: 2200,
    }
  yieldGrams: 3900
  portions: { bowl: 500 }
  art: stew
  popularity: 3
- id: sopa-negra
  name: { en: Sopa negra, ru: Суп из чёрной фасоли с яйцом }
  aliases: { en: [black bean soup with egg], ru: [] }
  ingredients:
    {
      black-beans-cooked: 450,
      egg-boiled: 200,
      onion: 70,
      bell-pepper: 50,
      sunflower-oil: 15,
      salt: 7,
      water: 900,
    }
  yieldGrams: 1550
  portions: { bowl: 380 }
  art: stew
  popularity: 3
- id: carne-en-salsa
  name: { en: Carne en salsa, ru: Говядина в томатном соусе по-костарикански }
  aliases: { en: [carne mechada, hilachas, carne desmechada], ru: [] }
  ingredients:
    {
      beef-stewing-raw: 600,
      tomato: 300,
      onion: 100,
      bell-pepper: 60,
      sunflower-oil: 20,
      salt: 7,
      water: 300,
    }
  yieldGrams: 900
  portions: { serving: 150 }
  art: stew
  popularity: 4
- id: bistec-encebollado
  name: { en: Bistec encebollado, ru: Бифштекс тонкий с луком }
  aliases: { en: [bistec, beef bistec], ru: [] }
  ingredients: { beef-lean-raw: 500, onion: 200, sunflower-oil: 25, salt: 5 }
  yieldGrams: 530
  portions: { serving: 130 }
  art: steak
  popularity: 5
- id: pepian
  name: { en: Pepián, ru: 'Пепиан, курица в соусе из тыквенных семечек' }
  aliases: { en: [pepian de pollo, chicken pipian], ru: [пепиан] }
  ingredients:
    {
      chicken-thigh-raw: 700,
      tomato: 300,
      tomatillo: 100,
      pumpkin-seeds: 50,
      sesame-seeds: 40,
      chili-dried: 15,
      potato-raw: 300,
      chayote: 200,
      onion: 80,
      corn-tortilla: 30,
      salt: 10,
      water: 700,
    }
  yieldGrams: 2100
  portions: { bowl: 350 }
  art: stew
  popularity: 3
- id: vigoron
  name: { en: Vigorón, ru: Маниок со шкварками и капустой }
  aliases: { en: [yuca con chicharron], ru: [] }
  ingredients: { cassava: 180, water: 30, pork-rinds: 40, cabbage: 70, tomato: 30, lime-juice: 10, salt: 2 }
  yieldGrams: 362
  portions: { serving: 360 }
  art: plate
  popularity: 2
- id: queso-frito
  name: { en: Fried white cheese, ru: Сыр жареный по-никарагуански }
  aliases: { en: [queso frito, fried fresh cheese], ru: [] }
  ingredients: { queso-blanco: 100, sunflower-oil: 5 }
  yieldGrams: 95
  portions: { slice: 40 }
  art: cheese
  popularity: 3
- id: curtido
  name: { en: Curtido, ru: Капуста маринованная по-сальвадорски }
  aliases: { en: [salvadoran slaw], ru: [] }
  ingredients: { cabbage: 400, carrot: 80, onion: 60, vinegar: 100, salt: 6 }
  yieldGrams: 620
  portions: { serving: 60 }
  art: salad
  popularity: 3
- id: ensalada-repollo
  name: { en: Cabbage and tomato salad with lime, ru: Салат из капусты и помидоров с лаймом }
  aliases:
    { en: [ensalada de repollo, cabbage salad with lemon juice, cabbage salad with lime juice], ru: [] }
  ingredients: { cabbage: 300, tomato: 150, carrot: 50, cucumber: 50, lime-juice: 35, salt: 4 }
  yieldGrams: 589
  portions: { serving: 80 }
  art: salad
  popularity: 4
- id: rellenitos
  name: { en: Plantain fritters with sweet beans, ru: Пончики из плантана с фасолью }
  aliases: { en: [rellenitos, rellenitos de platano, empanadas de platano], ru: [] }
  ingredients: { plantain-cooked: 600, frijoles-colados: 150, sugar: 50, sunflower-oil: 45 }
  yieldGrams: 780
  portions: { piece: 75 }
  art: doughnut
  popularity: 2
- id: pinolillo
  name: { en: Pinolillo, ru: Напиток из жареной кукурузы и какао }
  aliases: { en: [pinolillo drink, pinolillo with water, tiste], ru: [пинолильо] }
  ingredients: { pinolillo-powder: 20, sugar: 18, water: 240 }
  yieldGrams: 278
  portions: { glass: 280 }
  art: milk
  popularity: 3
  liquid: true
- id: agua-dulce
  name: { en: Agua dulce, ru: Напиток горячий из тростникового сахара }
  aliases: { en: [aguadulce], ru: [] }
  ingredients: { piloncillo: 28, water: 230 }
  yieldGrams: 258
  portions: { cup: 250 }
  liquid: true
  art: tea
  popularity: 3
- id: fresco-de-cas
  name: { en: Cas drink, ru: Напиток из кислой гуавы }
  aliases: { en: [fresco de cas, refresco de cas, sour guava drink], ru: [] }
  ingredients: { guava: 120, sugar: 90, water: 900 }
  yieldGrams: 1110
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 3
- id: fresco-de-mora
  name: { en: Blackberry drink, ru: Напиток из ежевики }
  aliases: { en: [fresco de mora, refresco de mora], ru: [] }
  ingredients: { blackberries: 150, sugar: 90, water: 900 }
  yieldGrams: 1140
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 3
- id: fresco-de-avena
  name: { en: Fresco de avena, ru: Напиток овсяный на воде с сахаром }
  aliases: { en: [agua de avena, refresco de avena], ru: [] }
  ingredients: { oats-dry: 45, sugar: 70, water: 1000 }
  yieldGrams: 1115
  portions: { glass: 250 }
  liquid: true
  art: milk
  popularity: 3
- id: milk-with-oats
  name: { en: Milk with oats, ru: Молоко с овсяными хлопьями }
  aliases: { en: [leche con avena], ru: [] }
  ingredients: { milk-whole: 250, oats-dry: 20 }
  yieldGrams: 270
  portions: { glass: 270 }
  liquid: true
  art: milk
  popularity: 4
- id: atol-de-elote
  name: { en: Sweet corn atole, ru: Атоле из молодой кукурузы }
  aliases: { en: [atol de elote, atole de elote], ru: [] }
  ingredients: { corn-raw: 400, milk-whole: 500, sugar: 100, water: 500 }
  yieldGrams: 1400
  portions: { cup: 250 }
  liquid: true
  art: milk
  popularity: 3
