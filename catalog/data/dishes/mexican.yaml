- id: burrito-chicken
  name: { en: 'Burrito, chicken', ru: Буррито с курицей }
  aliases: { en: [], ru: [] }
  ingredients:
    flour-tortilla: 90
    chicken-breast-grilled: 90
    white-rice-cooked: 85
    black-beans-cooked: 55
    cheddar: 25
    salsa: 35
    sour-cream: 20
  yieldGrams: 400
  portions: { piece: 400 }
  art: burrito
  popularity: 48
- id: burrito-bowl
  name: { en: Chicken burrito bowl, ru: Буррито-боул с курицей }
  aliases: { en: [burrito bowl, chipotle bowl, chipotle chicken bowl, chicken burrito bowl], ru: [] }
  ingredients:
    white-rice-cooked: 150
    chicken-thigh-skinless: 110
    black-beans-cooked: 85
    corn-canned: 35
    salsa: 55
    guacamole: 40
    cheddar: 22
    romaine-lettuce: 30
  yieldGrams: 527
  portions: { bowl: 527 }
  art: bowl
  popularity: 42
- id: quesadilla-cheese
  name: { en: 'Quesadilla, cheese', ru: Кесадилья с сыром }
  aliases: { en: [quesadilla], ru: [кесадилья] }
  ingredients: { flour-tortilla: 70, cheese-mexican-blend: 60, butter: 4 }
  yieldGrams: 130
  portions: { piece: 130 }
  art: stuffedFlatbread
  popularity: 38
- id: fajitas-chicken
  name: { en: Chicken fajitas, ru: Фахитас с курицей }
  aliases: { en: [fajitas], ru: [фахитас] }
  ingredients:
    flour-tortilla: 360
    chicken-breast-raw: 550
    bell-pepper: 350
    onion: 170
    sunflower-oil: 30
    taco-seasoning: 18
  yieldGrams: 1230
  portions: { piece: 140 }
  art: taco
  popularity: 36
- id: fajitas-beef
  name: { en: Beef fajitas, ru: Фахитас с говядиной }
  aliases: { en: [steak fajitas], ru: [] }
  ingredients:
    flour-tortilla: 360
    beef-raw: 550
    bell-pepper: 350
    onion: 170
    sunflower-oil: 30
    taco-seasoning: 18
  yieldGrams: 1230
  portions: { piece: 140 }
  art: taco
  popularity: 20
- id: enchiladas
  name: { en: Chicken enchiladas, ru: Энчилада с курицей }
  aliases: { en: [enchilada, beef enchiladas], ru: [энчилада] }
  ingredients:
    corn-tortilla: 260
    chicken-boiled: 400
    enchilada-sauce: 450
    cheese-mexican-blend: 180
    onion: 80
    sunflower-oil: 15
  yieldGrams: 1270
  portions: { piece: 140 }
  art: burrito
  popularity: 30
- id: taco-fish
  name: { en: 'Taco, fish', ru: Тако с рыбой }
  aliases: { en: [], ru: [] }
  ingredients:
    corn-tortilla: 28
    fish-battered: 55
    cabbage: 20
    pico-de-gallo: 15
    sour-cream: 10
  yieldGrams: 128
  portions: { piece: 128 }
  art: taco
  popularity: 24
- id: taco-shrimp
  name: { en: 'Taco, shrimp', ru: Тако с креветками }
  aliases: { en: [], ru: [] }
  ingredients:
    corn-tortilla: 28
    shrimp-cooked: 45
    cabbage: 18
    avocado: 15
    sour-cream: 10
  yieldGrams: 116
  portions: { piece: 116 }
  art: taco
  popularity: 16
- id: taco-pork
  name: { en: 'Taco, pork', ru: Тако со свининой }
  aliases: { en: [carnitas taco, taco de carnitas], ru: [] }
  ingredients:
    corn-tortilla: 28
    pork-neck-roasted: 50
    onion: 10
    salsa-verde: 15
    cilantro: 2
  yieldGrams: 105
  portions: { piece: 105 }
  art: taco
  popularity: 20
- id: nachos-loaded
  name: { en: Loaded nachos, ru: Начос с мясом и сыром }
  aliases: { en: [], ru: [] }
  ingredients:
    tortilla-chips: 200
    beef-ground-cooked: 180
    cheddar: 140
    refried-beans: 150
    salsa: 120
    sour-cream: 70
    jalapeno-pickled: 30
  yieldGrams: 860
  portions: { serving: 220 }
  art: taco
  popularity: 20
- id: huevos-rancheros
  name: { en: Huevos rancheros, ru: Уэвос ранчерос }
  aliases: { en: [], ru: [] }
  ingredients:
    corn-tortilla: 52
    egg-fried: 92
    refried-beans: 80
    salsa: 70
    queso-fresco: 18
  yieldGrams: 312
  portions: { serving: 312 }
  art: friedEgg
  popularity: 12
- id: huevos-mexicana
  name: { en: Huevos a la mexicana, ru: Яичница-болтунья по-мексикански }
  aliases: { en: [mexican scrambled eggs], ru: [] }
  ingredients: { egg-raw: 100, tomato: 50, onion: 20, serrano-pepper: 5, sunflower-oil: 8, salt: 1 }
  yieldGrams: 160
  portions: { serving: 160 }
  art: friedEgg
  popularity: 6
- id: huevos-chorizo
  name: { en: Eggs with chorizo, ru: Яичница с чоризо }
  aliases: { en: [huevos con chorizo], ru: [] }
  ingredients: { egg-raw: 100, chorizo-fresh-fried: 40, sunflower-oil: 3 }
  yieldGrams: 130
  portions: { serving: 130 }
  art: friedEgg
  popularity: 5
- id: entomatadas
  name: { en: Entomatadas, ru: Тортильи в томатном соусе }
  aliases: { en: [tortillas in tomato sauce], ru: [] }
  ingredients:
    {
      corn-tortilla: 90,
      tomato: 180,
      onion: 20,
      sunflower-oil: 15,
      queso-fresco: 35,
      crema-mexicana: 20,
      salt: 2,
    }
  yieldGrams: 310
  portions: { serving: 310, piece: 100 }
  art: burrito
  popularity: 3
- id: tortilla-soup
  name: { en: Tortilla soup, ru: Суп с тортильей }
  aliases: { en: [sopa de tortilla, sopa azteca, chicken tortilla soup, taco soup], ru: [] }
  ingredients:
    {
      tostada-fried: 30,
      chicken-broth-packaged: 250,
      tomato: 70,
      onion: 15,
      sunflower-oil: 4,
      queso-fresco: 20,
      avocado: 25,
      crema-mexicana: 10,
    }
  yieldGrams: 390
  portions: { bowl: 390 }
  art: stew
  popularity: 7
- id: frijoles-charros
  name: { en: Charro beans, ru: Фасоль с беконом и чоризо }
  aliases: { en: [frijoles charros, frijoles puercos], ru: [] }
  ingredients:
    {
      pinto-beans-cooked: 700,
      bacon-raw: 80,
      chorizo-fresh-fried: 80,
      tomato: 150,
      onion: 80,
      salt: 5,
      water: 450,
    }
  yieldGrams: 1400
  portions: { bowl: 250 }
  art: beans
  popularity: 4
- id: bistec-mexicana
  name: { en: Bistec a la mexicana, ru: Говядина тушёная с томатами и чили }
  aliases: { en: [bistec ranchero, steak ranchero], ru: [] }
  ingredients: { beef-lean-raw: 500, tomato: 350, onion: 120, serrano-pepper: 20, sunflower-oil: 25, salt: 6 }
  yieldGrams: 750
  portions: { serving: 180 }
  art: panDish
  popularity: 4
- id: barbacoa
  name: { en: Barbacoa, ru: Мясо томлёное барбакоа }
  aliases: { en: [], ru: [барбакоа] }
  ingredients: { lamb-raw: 500, goat-meat-raw: 500, onion: 60, salt: 10 }
  yieldGrams: 760
  portions: { serving: 120 }
  art: meatOnBone
  popularity: 7
- id: carne-al-pastor
  name: { en: Al pastor pork, ru: Свинина аль пастор }
  aliases: { en: [al pastor, carne al pastor], ru: [] }
  ingredients:
    {
      pork-shoulder-raw: 500,
      pork-lean-raw: 400,
      pineapple: 120,
      onion: 60,
      chili-dried: 20,
      sunflower-oil: 15,
      salt: 10,
    }
  yieldGrams: 800
  portions: { serving: 120 }
  art: skewer
  popularity: 6
- id: pork-salsa-verde
  name: { en: Pork in salsa verde, ru: Свинина в зелёном соусе }
  aliases: { en: [chile verde, puerco en salsa verde, pork in green sauce], ru: [] }
  ingredients:
    {
      pork-shoulder-raw: 600,
      tomatillo: 500,
      onion: 80,
      serrano-pepper: 20,
      sunflower-oil: 15,
      salt: 7,
      water: 200,
    }
  yieldGrams: 1050
  portions: { serving: 220 }
  art: stew
  popularity: 5
- id: sopa-de-albondigas
  name: { en: Albóndigas soup, ru: Суп с фрикадельками по-мексикански }
  aliases: { en: [caldo de albondigas, sopa de albondigas], ru: [] }
  ingredients:
    {
      beef-ground-raw: 500,
      white-rice-dry: 50,
      egg-raw: 50,
      tomato: 300,
      potato-raw: 250,
      carrot: 150,
      zucchini: 200,
      onion: 80,
      sunflower-oil: 15,
      salt: 12,
      water: 1400,
    }
  yieldGrams: 2600
  portions: { bowl: 400 }
  art: stew
  popularity: 4
- id: duros
  name: { en: Puffed wheat snack, ru: Снеки пшеничные воздушные }
  aliases: { en: [chicharron de harina, duros, duritos, sabritones], ru: [] }
  ingredients: { wheat-flour: 55, cornstarch: 20, sunflower-oil: 30, salt: 3 }
  yieldGrams: 100
  portions: { pack: 40, handful: 15 }
  art: cracker
  popularity: 3
- id: tres-leches
  name: { en: Tres leches cake, ru: Торт «Три молока» }
  aliases: { en: [tres leches, pastel de tres leches, three milk cake], ru: [трес лечес] }
  ingredients:
    {
      wheat-flour: 150,
      sugar: 220,
      egg-raw: 250,
      milk-whole: 200,
      milk-condensed: 397,
      milk-evaporated: 360,
      cream-heavy: 300,
    }
  yieldGrams: 1780
  portions: { slice: 130 }
  art: cake
  popularity: 8
- id: paleta-milk
  name: { en: Milk ice pop, ru: Мороженое молочное на палочке домашнее }
  aliases: { en: [milk popsicle, paleta de leche], ru: [] }
  ingredients: { milk-whole: 600, milk-condensed: 200, cream-20: 100, sugar: 30 }
  yieldGrams: 930
  portions: { piece: 80 }
  art: iceCream
  popularity: 4
- id: agua-de-jamaica
  name: { en: Agua de jamaica, ru: Каркаде холодный с сахаром }
  aliases: { en: [hibiscus drink, sweetened hibiscus tea, fresco de jamaica], ru: [] }
  ingredients: { tea-hibiscus: 1000, sugar: 80 }
  yieldGrams: 1080
  portions: { glass: 300 }
  liquid: true
  art: juice
  popularity: 6
- id: agua-de-tamarindo
  name: { en: Agua de tamarindo, ru: Напиток из тамаринда }
  aliases: { en: [tamarind drink, fresco de tamarindo], ru: [] }
  ingredients: { tamarind: 60, sugar: 80, water: 1000 }
  yieldGrams: 1140
  portions: { glass: 300 }
  liquid: true
  art: juice
  popularity: 4
- id: cafe-de-olla
  name: { en: Café de olla, ru: Кофе с корицей и тростниковым сахаром }
  aliases: { en: [mexican spiced coffee], ru: [] }
  ingredients: { coffee-black: 1000, piloncillo: 70 }
  yieldGrams: 1070
  portions: { cup: 240 }
  liquid: true
  art: coffee
  popularity: 4
- id: hot-chocolate-mexican
  name: { en: Mexican hot chocolate, ru: Шоколад горячий по-мексикански }
  aliases: { en: [chocolate con leche, leche con chocolate, chocolate caliente], ru: [] }
  ingredients: { milk-whole: 1000, chocolate-mexican: 90 }
  yieldGrams: 1060
  portions: { cup: 250 }
  liquid: true
  art: coffee
  popularity: 5
- id: hot-chocolate-water
  name: { en: Hot chocolate with water, ru: Шоколад горячий на воде }
  aliases: { en: [chocolate de agua], ru: [] }
  ingredients: { water: 1000, chocolate-mexican: 120 }
  yieldGrams: 1080
  portions: { cup: 250 }
  liquid: true
  art: coffee
  popularity: 3
