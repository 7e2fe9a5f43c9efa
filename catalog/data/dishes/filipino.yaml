- id: corn-grits-steamed
  name: { en: 'Corn grits, steamed', ru: Крупа кукурузная рассыпчатая }
  aliases: { en: [boiled corn grits, bugas mais, corn rice, kan-on nga mais], ru: [] }
  ingredients: { corn-grits-white-dry: 320, water: 800 }
  yieldGrams: 1020
  portions: { serving: 200, cup: 160 }
  art: corn
  popularity: 6
- id: pancit-canton
  name: { en: Pancit canton, ru: 'Пансит кантон, жареная лапша' }
  aliases: { en: [pancit, pansit, filipino fried noodles], ru: [пансит, пансит кантон] }
  ingredients:
    {
      egg-noodles-dry: 250,
      pork-raw: 150,
      cabbage: 200,
      carrot: 100,
      onion: 60,
      soy-sauce: 45,
      coconut-oil: 45,
      water: 500,
    }
  yieldGrams: 1150
  portions: { serving: 220, cup: 150 }
  art: noodles
  popularity: 11
- id: pancit-bihon
  name: { en: Pancit bihon, ru: 'Пансит бихон, жареная рисовая лапша' }
  aliases: { en: [bihon guisado, pansit bihon], ru: [пансит бихон] }
  ingredients:
    {
      rice-noodles-dry: 250,
      chicken-thigh-raw: 200,
      cabbage: 200,
      carrot: 100,
      onion: 60,
      soy-sauce: 50,
      coconut-oil: 35,
      water: 550,
    }
  yieldGrams: 1200
  portions: { serving: 220, cup: 150 }
  art: noodles
  popularity: 10
- id: spaghetti-filipino
  name: { en: Filipino spaghetti, ru: Спагетти сладкие по-филиппински }
  aliases: { en: [pinoy spaghetti, jolly spaghetti], ru: [] }
  ingredients:
    {
      spaghetti-cooked: 1100,
      pork-ground-raw: 250,
      frankfurter: 150,
      tomato-sauce: 400,
      banana-ketchup: 200,
      onion: 80,
      cheese-processed: 80,
      coconut-oil: 20,
    }
  yieldGrams: 2100
  portions: { serving: 250 }
  art: pasta
  popularity: 7
- id: lumpiang-shanghai
  name: { en: Lumpiang Shanghai, ru: Рулетики жареные со свининой }
  aliases: { en: [lumpia shanghai, pork lumpia], ru: [] }
  ingredients:
    {
      pork-ground-raw: 500,
      wonton-wrappers: 250,
      carrot: 100,
      onion: 80,
      egg-raw: 50,
      coconut-oil: 70,
      salt: 7,
    }
  yieldGrams: 860
  portions: { piece: 20, serving: 100 }
  art: stuffedFlatbread
  popularity: 8
- id: tinola
  name: { en: Chicken tinola, ru: 'Тинола, куриный суп с имбирём' }
  aliases: { en: [tinola, tinolang manok], ru: [тинола] }
  ingredients:
    {
      chicken-raw: 550,
      chayote: 350,
      moringa-leaves: 60,
      onion: 70,
      ginger: 25,
      fish-sauce: 30,
      coconut-oil: 15,
      water: 1100,
    }
  yieldGrams: 1850
  portions: { bowl: 350 }
  art: stew
  popularity: 9
- id: nilaga
  name: { en: Beef nilaga, ru: 'Нилага, филиппинский суп с говядиной' }
  aliases: { en: [nilagang baka, bulalo], ru: [нилага] }
  ingredients:
    {
      beef-brisket-raw: 500,
      potato-raw: 300,
      cabbage: 250,
      bok-choy: 120,
      onion: 80,
      fish-sauce: 30,
      water: 1500,
    }
  yieldGrams: 2150
  portions: { bowl: 350 }
  art: stew
  popularity: 7
- id: kare-kare
  name: { en: Kare-kare, ru: 'Каре-каре, говядина в арахисовом соусе' }
  aliases: { en: [], ru: [каре-каре] }
  ingredients:
    {
      beef-brisket-raw: 600,
      peanut-butter: 130,
      eggplant: 200,
      yardlong-beans: 150,
      bok-choy: 150,
      rice-flour: 30,
      onion: 70,
      coconut-oil: 20,
      water: 900,
    }
  yieldGrams: 1700
  portions: { serving: 250 }
  art: stew
  popularity: 7
- id: kaldereta
  name: { en: Kaldereta, ru: 'Калдерета, тушёная говядина в томате' }
  aliases: { en: [caldereta, mechado], ru: [калдерета] }
  ingredients:
    {
      beef-stewing-raw: 700,
      potato-raw: 300,
      carrot: 150,
      bell-pepper: 100,
      tomato-sauce: 250,
      liver-pate: 85,
      onion: 100,
      coconut-oil: 40,
      salt: 7,
      water: 500,
    }
  yieldGrams: 1600
  portions: { serving: 220 }
  art: stew
  popularity: 7
- id: afritada
  name: { en: Chicken afritada, ru: 'Афритада, курица в томате' }
  aliases: { en: [afritada, apritada], ru: [афритада] }
  ingredients:
    {
      chicken-raw: 650,
      potato-raw: 300,
      carrot: 150,
      bell-pepper: 100,
      tomato-sauce: 250,
      onion: 80,
      coconut-oil: 25,
      fish-sauce: 20,
      water: 300,
    }
  yieldGrams: 1500
  portions: { serving: 220 }
  art: stew
  popularity: 6
- id: menudo-filipino
  name: { en: Filipino menudo, ru: Свинина с печенью и картофелем }
  aliases: { en: [pork menudo, menudong baboy], ru: [] }
  ingredients:
    {
      pork-shoulder-raw: 500,
      pork-liver-braised: 120,
      potato-raw: 250,
      carrot: 130,
      tomato-sauce: 250,
      raisins: 30,
      onion: 80,
      coconut-oil: 25,
      soy-sauce: 30,
      water: 250,
    }
  yieldGrams: 1300
  portions: { serving: 200 }
  art: stew
  popularity: 6
- id: sisig
  name: { en: Pork sisig, ru: 'Сисиг, жареная рубленая свинина' }
  aliases: { en: [sisig], ru: [сисиг] }
  ingredients:
    {
      pork-ears: 250,
      pork-belly-boiled: 300,
      chicken-liver-boiled: 80,
      onion: 130,
      calamansi: 30,
      mayonnaise: 35,
      soy-sauce: 20,
    }
  yieldGrams: 760
  portions: { serving: 150 }
  art: panDish
  popularity: 8
- id: lechon-kawali
  name: { en: Lechon kawali, ru: Свиная грудинка во фритюре }
  aliases: { en: [bagnet, crispy pork belly], ru: [] }
  ingredients: { pork-belly-boiled: 600, salt: 6 }
  yieldGrams: 500
  portions: { serving: 100 }
  art: bacon
  popularity: 7
- id: bicol-express
  name: { en: Bicol express, ru: Свинина в кокосовом молоке с чили }
  aliases: { en: [], ru: [] }
  ingredients:
    {
      pork-shoulder-raw: 500,
      coconut-milk-canned: 400,
      green-chili-pepper: 100,
      onion: 80,
      bagoong: 30,
      coconut-oil: 15,
    }
  yieldGrams: 800
  portions: { serving: 150 }
  art: curry
  popularity: 5
- id: beef-tapa
  name: { en: Beef tapa, ru: Говядина жареная по-филиппински }
  aliases: { en: [tapang baka], ru: [] }
  ingredients: { beef-lean-raw: 500, soy-sauce: 50, sugar: 25, garlic: 20, coconut-oil: 30 }
  yieldGrams: 420
  portions: { serving: 90 }
  art: steak
  popularity: 6
- id: monggo-guisado
  name: { en: Ginisang monggo, ru: Похлёбка из маша }
  aliases: { en: [monggo, munggo, ginisang munggo, mung bean stew], ru: [] }
  ingredients:
    {
      mung-beans-dry: 250,
      pork-raw: 100,
      tomato: 120,
      onion: 70,
      moringa-leaves: 50,
      coconut-oil: 20,
      fish-sauce: 25,
      water: 1300,
    }
  yieldGrams: 1550
  portions: { bowl: 250 }
  art: beans
  popularity: 9
- id: pinakbet
  name: { en: Pinakbet, ru: 'Пинакбет, тушёные овощи' }
  aliases: { en: [pakbet], ru: [пинакбет] }
  ingredients:
    {
      butternut-squash-raw: 250,
      eggplant: 200,
      bitter-gourd: 150,
      okra: 100,
      yardlong-beans: 120,
      tomato: 120,
      pork-belly-raw: 80,
      bagoong: 35,
      coconut-oil: 15,
      water: 150,
    }
  yieldGrams: 1050
  portions: { serving: 180 }
  art: panDish
  popularity: 7
- id: laing
  name: { en: Laing, ru: Листья таро в кокосовом молоке }
  aliases: { en: [taro leaves in coconut milk], ru: [] }
  ingredients: { taro-leaves: 450, coconut-milk-canned: 600, pork-belly-raw: 80, onion: 70, bagoong: 25 }
  yieldGrams: 950
  portions: { serving: 120 }
  art: leafyGreen
  popularity: 5
- id: tortang-talong
  name: { en: Eggplant omelette, ru: Омлет с баклажаном }
  aliases: { en: [tortang talong], ru: [] }
  ingredients: { eggplant-cooked: 240, egg-raw: 150, coconut-oil: 25, salt: 3 }
  yieldGrams: 370
  portions: { piece: 120 }
  art: eggplant
  popularity: 7
- id: cassava-cake-filipino
  name: { en: Filipino cassava cake, ru: Пирог из маниока филиппинский }
  aliases: { en: [cassava bibingka], ru: [] }
  ingredients:
    { cassava: 900, coconut-milk-canned: 400, milk-condensed: 390, egg-raw: 100, sugar: 60, butter: 30 }
  yieldGrams: 1650
  portions: { slice: 80 }
  art: cake
  popularity: 5
- id: ampalaya-egg
  name: { en: Bitter melon with egg, ru: Горькая тыква с яйцом }
  aliases: { en: [ginisang ampalaya, ampalaya with egg, bitter gourd with egg], ru: [] }
  ingredients: { bitter-gourd: 400, egg-raw: 150, tomato: 120, onion: 60, coconut-oil: 20, salt: 4 }
  yieldGrams: 670
  portions: { serving: 130 }
  art: panDish
  popularity: 5
- id: scad-cooked
  name: { en: 'Scad, cooked', ru: Ставрида отварная }
  aliases: { en: [scad, round scad, galunggong, horse mackerel], ru: [ставрида] }
  ingredients: { scad-raw: 500, salt: 4 }
  yieldGrams: 410
  portions: { piece: 55, serving: 110 }
  art: fish
  popularity: 9
- id: scad-fried
  name: { en: 'Scad, fried', ru: Ставрида жареная }
  aliases: { en: [fried round scad, fried galunggong, fried horse mackerel], ru: [] }
  ingredients: { scad-raw: 500, coconut-oil: 30, salt: 5 }
  yieldGrams: 370
  portions: { piece: 50, serving: 100 }
  art: fish
  popularity: 10
- id: sardine-indian-cooked
  name: { en: 'Indian sardine, cooked', ru: Сардинелла отварная }
  aliases: { en: [indian sardine, tamban, sardinella], ru: [] }
  ingredients: { sardine-indian-raw: 500, salt: 4 }
  yieldGrams: 410
  portions: { serving: 100, piece: 33 }
  art: fish
  popularity: 5
- id: tilapia-fried
  name: { en: 'Tilapia, fried', ru: Тилапия жареная }
  aliases: { en: [pritong tilapia], ru: [] }
  ingredients: { tilapia-raw: 500, coconut-oil: 30, salt: 5 }
  yieldGrams: 390
  portions: { piece: 120 }
  art: fish
  popularity: 11
