- id: durum-wheat-bread
  name: { en: Durum wheat bread, ru: Хлеб из твёрдой пшеницы }
  aliases: { en: [semolina bread, altamura bread, pane di grano duro, pane di semola], ru: [хлеб из семолы] }
  ingredients: { semolina-dry: 1000, water: 650, fresh-yeast: 15, salt: 20 }
  yieldGrams: 1370
  portions: { slice: 45 }
  art: bread
  popularity: 5
- id: piadina
  name: { en: Piadina, ru: Пьядина }
  aliases: { en: [piada], ru: [] }
  ingredients: { wheat-flour: 500, lard: 70, water: 240, salt: 9 }
  yieldGrams: 730
  portions: { piece: 100 }
  art: flatbread
  popularity: 6
- id: taralli
  name: { en: Taralli, ru: Таралли }
  aliases: { en: [tarallini], ru: [] }
  ingredients: { wheat-flour: 500, olive-oil: 120, water: 180, salt: 10 }
  yieldGrams: 600
  portions: { handful: 30, piece: 6 }
  art: pretzel
  popularity: 4
- id: broa
  name: { en: Portuguese corn bread, ru: Хлеб кукурузный португальский }
  aliases: { en: [broa, broa de milho], ru: [] }
  ingredients:
    corn-flour-whole: 500
    rye-flour: 150
    wheat-flour: 100
    water: 650
    fresh-yeast: 15
    salt: 12
  yieldGrams: 1230
  portions: { slice: 60 }
  art: bread
  popularity: 2
- id: pan-con-tomate
  name: { en: Bread with tomato and olive oil, ru: Хлеб с томатом и оливковым маслом }
  aliases: { en: [pan con tomate, pa amb tomaquet, tostada con tomate], ru: [пан кон томате] }
  ingredients: { baguette: 60, tomato: 45, olive-oil: 8, salt: 0.5 }
  yieldGrams: 113
  portions: { piece: 110 }
  art: bread
  popularity: 5
- id: bocadillo-jamon
  name: { en: Serrano ham sandwich, ru: Сэндвич с хамоном }
  aliases: { en: [bocadillo, bocadillo de jamon], ru: [бокадильо] }
  ingredients: { baguette: 100, serrano-ham: 40, olive-oil: 6 }
  yieldGrams: 146
  portions: { piece: 145 }
  art: sandwich
  popularity: 4
- id: bifana
  name: { en: Bifana, ru: Бифана }
  aliases: { en: [portuguese pork sandwich], ru: [] }
  ingredients: { crusty-roll: 70, pork-loin-raw: 110, lard: 8, garlic: 3, mustard: 5 }
  yieldGrams: 170
  portions: { piece: 170 }
  art: sandwich
  popularity: 3
- id: francesinha
  name: { en: Francesinha, ru: Франсезинья }
  ingredients:
    white-bread: 70
    steak-sirloin: 80
    ham: 30
    sausage-smoked: 50
    edam: 80
    egg-fried: 46
    tomato-sauce: 60
    beer: 60
    butter: 10
  yieldGrams: 460
  portions: { piece: 460 }
  art: sandwich
  popularity: 2
- id: arancini
  name: { en: Arancini, ru: Аранчини }
  aliases: { en: [arancino, suppli], ru: [] }
  ingredients:
    short-grain-rice-cooked: 1000
    bolognese-sauce: 250
    mozzarella-fresh: 120
    butter: 30
    egg-raw: 100
    breadcrumbs: 140
    sunflower-oil: 100
    salt: 8
  yieldGrams: 1650
  portions: { piece: 150 }
  art: riceBall
  popularity: 6
- id: croquetas
  name: { en: Spanish ham croquettes, ru: Крокеты с хамоном }
  aliases: { en: [croquetas, croquetas de jamon], ru: [крокетас] }
  ingredients:
    milk-whole: 750
    wheat-flour: 100
    butter: 80
    serrano-ham: 120
    egg-raw: 100
    breadcrumbs: 130
    olive-oil: 90
  yieldGrams: 1170
  portions: { piece: 30, serving: 150 }
  art: panDish
  popularity: 5
- id: patatas-bravas
  name: { en: Patatas bravas, ru: Картофель бравас }
  aliases: { en: [papas bravas], ru: [пататас бравас] }
  ingredients: { potato-raw: 800, olive-oil: 65, tomato-sauce: 150, paprika: 5, salt: 5 }
  yieldGrams: 700
  portions: { serving: 200 }
  art: fries
  popularity: 6
- id: paella-chicken
  name: { en: Chicken paella, ru: Паэлья с курицей }
  aliases: { en: [paella valenciana, meat paella], ru: [паэлья валенсиана] }
  ingredients:
    short-grain-rice-dry: 400
    chicken-thigh-raw: 400
    rabbit-raw: 200
    green-beans-raw: 200
    tomato: 150
    olive-oil: 80
    water: 1300
    salt: 12
  yieldGrams: 1950
  portions: { serving: 350 }
  art: panDish
  popularity: 7
- id: cocido
  name: { en: Spanish chickpea and meat stew, ru: Косидо с нутом и мясом }
  aliases: { en: [cocido, cocido madrileno], ru: [косидо] }
  ingredients:
    chickpeas-dry: 300
    beef-stewing-raw: 300
    chicken-thigh-raw: 200
    chorizo: 100
    pork-belly-raw: 80
    potato-raw: 300
    cabbage: 300
    carrot: 150
    water: 1400
    salt: 10
  yieldGrams: 2500
  portions: { bowl: 400 }
  art: stew
  popularity: 3
- id: fabada
  name: { en: Fabada, ru: Фабада }
  aliases: { en: [fabada asturiana, asturian bean stew], ru: [] }
  ingredients:
    white-beans-dry: 500
    chorizo: 170
    blood-sausage: 170
    pork-belly-raw: 130
    onion: 100
    water: 1700
    salt: 6
  yieldGrams: 2200
  portions: { bowl: 350 }
  art: stew
  popularity: 3
- id: lentils-chorizo
  name: { en: Lentils with chorizo, ru: Чечевица с чоризо }
  aliases: { en: [lentejas con chorizo, lentil and chorizo stew], ru: [] }
  ingredients:
    lentils-dry: 300
    chorizo: 140
    potato-raw: 200
    carrot: 120
    onion: 120
    olive-oil: 25
    water: 1300
    salt: 7
  yieldGrams: 1800
  portions: { bowl: 350 }
  art: stew
  popularity: 4
- id: salmorejo
  name: { en: Salmorejo, ru: Сальморехо }
  ingredients: { tomato: 1000, baguette: 180, olive-oil: 110, garlic: 5, salt: 8 }
  yieldGrams: 1280
  portions: { bowl: 220 }
  art: bowl
  popularity: 3
- id: caldo-verde
  name: { en: Caldo verde, ru: Суп калду верде }
  aliases: { en: [portuguese kale soup], ru: [калду верде] }
  ingredients:
    potato-raw: 600
    collard-greens: 200
    onion: 120
    chorizo: 70
    olive-oil: 40
    water: 1400
    salt: 10
  yieldGrams: 2150
  portions: { bowl: 300 }
  art: stew
  popularity: 4
- id: bacalhau-a-bras
  name: { en: Bacalhau à Brás, ru: Треска с картофелем и яйцом по-португальски }
  aliases: { en: [salt cod with potatoes and eggs], ru: [бакаляу а браш] }
  ingredients: { cod-dried: 140, water: 200, potato-raw: 500, egg-raw: 300, onion: 200, olive-oil: 100 }
  yieldGrams: 1050
  portions: { serving: 280 }
  art: panDish
  popularity: 3
- id: salt-cod-cakes
  name: { en: Portuguese cod cakes, ru: Крокеты из трески }
  aliases: { en: [pasteis de bacalhau, pastel de bacalhau, bolinho de bacalhau], ru: [паштейш де бакаляу] }
  ingredients: { cod-dried: 120, water: 160, potato-boiled: 400, egg-raw: 150, onion: 70, sunflower-oil: 90 }
  yieldGrams: 830
  portions: { piece: 35 }
  art: panDish
  popularity: 3
- id: seafood-rice-portuguese
  name: { en: Portuguese seafood rice, ru: Рис с морепродуктами по-португальски }
  aliases: { en: [arroz de marisco, arroz caldoso], ru: [] }
  ingredients:
    short-grain-rice-dry: 300
    shrimp-raw: 300
    mussels-raw: 200
    tomato: 300
    onion: 150
    olive-oil: 55
    water: 1200
    salt: 9
  yieldGrams: 1950
  portions: { bowl: 350 }
  art: rice
  popularity: 2
- id: souvlaki
  name: { en: Souvlaki, ru: Сувлаки }
  aliases: { en: [pork souvlaki, kalamaki], ru: [] }
  ingredients: { pork-lean-raw: 600, pork-neck-raw: 400, olive-oil: 30, lemon-juice: 30, salt: 10 }
  yieldGrams: 730
  portions: { piece: 80, serving: 160 }
  art: skewer
  popularity: 8
- id: pastitsio
  name: { en: Pastitsio, ru: Пастицио }
  aliases: { en: [greek pasta bake], ru: [] }
  ingredients:
    pasta-cooked: 900
    beef-ground-raw: 600
    tomatoes-canned: 400
    onion: 150
    white-sauce: 800
    pecorino: 100
    egg-raw: 100
    olive-oil: 30
    salt: 8
  yieldGrams: 2600
  portions: { serving: 320 }
  art: pasta
  popularity: 4
- id: gemista
  name: { en: Vegetables stuffed with rice, ru: 'Овощи, фаршированные рисом' }
  aliases: { en: [gemista, yemista, rice-stuffed peppers, rice-stuffed tomatoes], ru: [гемиста] }
  ingredients:
    tomato: 900
    green-bell-pepper: 500
    short-grain-rice-dry: 250
    onion: 200
    olive-oil: 130
    water: 250
    salt: 12
  yieldGrams: 1750
  portions: { piece: 190 }
  art: bellPepper
  popularity: 4
- id: gigantes
  name: { en: Giant beans in tomato sauce, ru: Фасоль гигантес в томате }
  aliases: { en: [gigantes, gigantes plaki], ru: [гигантес] }
  ingredients:
    butter-beans-cooked: 1000
    tomatoes-canned: 400
    onion: 180
    carrot: 100
    olive-oil: 100
    salt: 8
  yieldGrams: 1550
  portions: { serving: 250 }
  art: beans
  popularity: 3
- id: spanakorizo
  name: { en: Spinach rice, ru: Рис со шпинатом }
  aliases: { en: [spanakorizo], ru: [спанакоризо] }
  ingredients: { spinach: 800, short-grain-rice-dry: 170, onion: 180, olive-oil: 80, water: 450, salt: 7 }
  yieldGrams: 1350
  portions: { serving: 280 }
  art: rice
  popularity: 3
- id: avgolemono
  name: { en: Greek lemon chicken soup, ru: Суп авголемоно }
  aliases: { en: [avgolemono], ru: [авголемоно] }
  ingredients:
    chicken-boiled: 300
    white-rice-dry: 110
    egg-raw: 150
    lemon-juice: 80
    chicken-stock: 1600
    salt: 6
  yieldGrams: 2000
  portions: { bowl: 320 }
  art: stew
  popularity: 3
- id: tiropita
  name: { en: Greek cheese pie, ru: Тиропита }
  aliases: { en: [tiropita, tyropita], ru: [] }
  ingredients: { filo-dough: 450, feta: 450, egg-raw: 200, milk-whole: 200, butter: 90, olive-oil: 60 }
  yieldGrams: 1220
  portions: { slice: 130 }
  art: pie
  popularity: 5
- id: bougatsa
  name: { en: Bougatsa, ru: Бугаца с заварным кремом }
  ingredients: { filo-dough: 400, milk-whole: 1000, semolina-dry: 120, sugar: 200, egg-raw: 150, butter: 170 }
  yieldGrams: 1750
  portions: { slice: 170 }
  art: pie
  popularity: 2
- id: pastel-de-nata
  name: { en: Pastel de nata, ru: Паштел-де-ната }
  aliases: { en: [pasteis de nata, portuguese custard tart], ru: [пастель де ната] }
  ingredients:
    puff-pastry-dough: 300
    milk-whole: 500
    sugar: 230
    egg-yolk-raw: 110
    wheat-flour: 50
    water: 110
  yieldGrams: 1100
  portions: { piece: 60 }
  art: pie
  popularity: 8
- id: artichokes-in-oil
  name: { en: Artichokes in oil, ru: Артишоки в масле }
  aliases: { en: [marinated artichokes, carciofini], ru: [] }
  ingredients: { artichoke: 200, olive-oil: 18, vinegar: 8, salt: 3 }
  yieldGrams: 229
  portions: { serving: 50, piece: 15 }
  art: jar
  popularity: 4
