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
  aliases: { en: [burrito bowl], ru: [] }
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
  aliases: { en: [enchilada], ru: [энчилада] }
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
  aliases: { en: [carnitas taco, taco al pastor], ru: [] }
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
