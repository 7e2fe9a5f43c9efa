- id: sandwich-ham-cheese
  name: { en: Ham and cheese sandwich, ru: Сэндвич с ветчиной и сыром }
  aliases:
    {
      en: [sandwich, ham and cheese toastie, ham and swiss, ham toastie, ham and swiss sandwich],
      ru: [сэндвич, сендвич],
    }
  ingredients:
    white-bread: 60
    ham: 50
    cheddar: 21
    butter: 6
    lettuce: 8
  yieldGrams: 145
  portions: { piece: 145 }
  art: sandwich
  popularity: 68
- id: sandwich-ham
  name: { en: Ham sandwich, ru: Сэндвич с ветчиной }
  aliases: { en: [], ru: [багет с ветчиной] }
  ingredients: { white-bread: 60, ham: 56, butter: 8 }
  yieldGrams: 124
  portions: { piece: 124 }
  art: sandwich
  popularity: 46
- id: sandwich-cheese
  name: { en: Cheese sandwich, ru: Сэндвич с сыром }
  aliases: { en: [], ru: [] }
  ingredients: { white-bread: 60, cheddar: 42, butter: 8 }
  yieldGrams: 110
  portions: { piece: 110 }
  art: sandwich
  popularity: 44
- id: grilled-cheese
  name: { en: Grilled cheese sandwich, ru: Сэндвич горячий с сыром }
  aliases:
    { en: [grilled cheese, cheese toastie, toastie, jaffle, cheese jaffle, cheese melt], ru: [тост с сыром] }
  ingredients: { white-bread: 60, cheddar: 45, butter: 12 }
  yieldGrams: 110
  portions: { piece: 110 }
  art: sandwich
  popularity: 54
- id: sandwich-turkey
  name: { en: Turkey sandwich, ru: Сэндвич с индейкой }
  aliases: { en: [turkey and swiss, turkey and cheese sandwich], ru: [] }
  ingredients:
    whole-wheat-bread: 64
    turkey-deli: 70
    tomato: 30
    lettuce: 12
    mayonnaise: 10
  yieldGrams: 186
  portions: { piece: 186 }
  art: sandwich
  popularity: 58
- id: sandwich-salmon
  name: { en: Salmon sandwich, ru: Сэндвич с лососем }
  aliases: { en: [smoked salmon sandwich], ru: [сэндвич с сёмгой, сэндвич с красной рыбой] }
  ingredients: { white-bread: 60, salmon-smoked: 55, cream-cheese: 20, cucumber: 25 }
  yieldGrams: 160
  portions: { piece: 160 }
  art: sandwich
  popularity: 15
- id: sandwich-chicken
  name: { en: Chicken sandwich, ru: Сэндвич с курицей }
  aliases: { en: [], ru: [бутерброд с курицей] }
  ingredients:
    white-bread: 60
    chicken-breast-cooked: 70
    tomato: 25
    lettuce: 12
    mayonnaise: 14
  yieldGrams: 181
  portions: { piece: 181 }
  art: sandwich
  popularity: 58
- id: sandwich-tuna
  name: { en: Tuna sandwich, ru: Сэндвич с тунцом }
  aliases:
    {
      en: [tuna salad sandwich, tuna mayo sandwich, tuna and sweetcorn sandwich, tuna and cucumber sandwich],
      ru: [],
    }
  ingredients: { white-bread: 60, tuna-salad: 100, lettuce: 10 }
  yieldGrams: 170
  portions: { piece: 170 }
  art: sandwich
  popularity: 50
- id: tuna-melt
  name: { en: Tuna melt, ru: Сэндвич горячий с тунцом и сыром }
  aliases: { en: [tuna toastie], ru: [] }
  ingredients:
    white-bread: 60
    tuna-salad: 100
    cheddar: 28
    butter: 8
  yieldGrams: 190
  portions: { piece: 190 }
  art: sandwich
  popularity: 20
- id: sandwich-egg
  name: { en: Egg sandwich, ru: Сэндвич с яйцом }
  aliases:
    {
      en: [egg salad sandwich, egg and cress sandwich, egg mayo sandwich, egg mayo roll],
      ru: [бутерброд с яйцом],
    }
  ingredients: { white-bread: 60, egg-salad: 95 }
  yieldGrams: 155
  portions: { piece: 155 }
  art: sandwich
  popularity: 40
- id: blt
  name: { en: BLT sandwich, ru: Сэндвич с беконом и томатами }
  aliases: { en: [blt], ru: [] }
  ingredients:
    white-toast: 54
    bacon: 34
    tomato: 45
    lettuce: 15
    mayonnaise: 14
  yieldGrams: 162
  portions: { piece: 162 }
  art: sandwich
  popularity: 38
- id: bacon-sandwich
  name: { en: Bacon sandwich, ru: Сэндвич с беконом }
  aliases: { en: [bacon butty, bacon roll, bacon bap, bacon barm, bacon cob], ru: [] }
  ingredients:
    white-bread: 60
    bacon: 40
    butter: 6
    ketchup: 10
  yieldGrams: 116
  portions: { piece: 116 }
  art: sandwich
  popularity: 28
- id: club-sandwich
  name: { en: Club sandwich, ru: Клаб-сэндвич }
  aliases: { en: [turkey club], ru: [] }
  ingredients:
    white-toast: 80
    chicken-breast-cooked: 70
    bacon: 23
    tomato: 45
    lettuce: 18
    mayonnaise: 22
  yieldGrams: 258
  portions: { piece: 258 }
  art: sandwich
  popularity: 36
- id: peanut-butter-jelly
  name: { en: Peanut butter and jelly sandwich, ru: Сэндвич с арахисовой пастой и джемом }
  aliases: { en: [pb&j, pbj], ru: [] }
  ingredients: { white-bread: 60, peanut-butter: 32, jam: 20 }
  yieldGrams: 112
  portions: { piece: 112 }
  art: sandwich
  popularity: 50
- id: peanut-butter-sandwich
  name: { en: Peanut butter sandwich, ru: Сэндвич с арахисовой пастой }
  aliases: { en: [], ru: [] }
  ingredients: { white-bread: 60, peanut-butter: 32 }
  yieldGrams: 92
  portions: { piece: 92 }
  art: sandwich
  popularity: 25
- id: peanut-butter-toast
  name: { en: Peanut butter toast, ru: Тост с арахисовой пастой }
  aliases: { en: [], ru: [] }
  ingredients: { whole-wheat-toast: 30, peanut-butter: 20 }
  yieldGrams: 50
  portions: { piece: 50 }
  art: bread
  popularity: 42
- id: toast-butter
  name: { en: Buttered toast, ru: Тост с маслом }
  aliases: { en: [toast with butter], ru: [] }
  ingredients: { white-toast: 27, butter: 7 }
  yieldGrams: 34
  portions: { piece: 34 }
  art: bread
  popularity: 48
- id: toast-jam
  name: { en: Toast with jam, ru: Тост с джемом }
  aliases: { en: [toast with jelly], ru: [хлеб с вареньем, бутерброд с вареньем, бутерброд с джемом] }
  ingredients: { white-toast: 27, butter: 5, jam: 15 }
  yieldGrams: 47
  portions: { piece: 47 }
  art: bread
  popularity: 36
- id: reuben
  name: { en: Reuben sandwich, ru: Сэндвич «Рубен» }
  aliases: { en: [], ru: [] }
  ingredients:
    rye-bread: 64
    corned-beef: 85
    swiss-cheese: 28
    sauerkraut: 45
    thousand-island-dressing: 20
    butter: 8
  yieldGrams: 240
  portions: { piece: 240 }
  art: sandwich
  popularity: 16
- id: panini-mozzarella
  name: { en: Mozzarella and tomato panini, ru: Панини с моцареллой и томатами }
  aliases: { en: [panini, caprese sandwich], ru: [панини] }
  ingredients:
    ciabatta: 95
    mozzarella: 55
    tomato: 50
    pesto: 14
  yieldGrams: 205
  portions: { piece: 205 }
  art: sandwich
  popularity: 24
- id: croque-monsieur
  name: { en: Croque monsieur, ru: Крок-месье }
  aliases: { en: [], ru: [] }
  ingredients:
    white-bread: 60
    ham: 45
    gruyere: 38
    white-sauce: 40
    butter: 7
  yieldGrams: 180
  portions: { piece: 180 }
  art: sandwich
  popularity: 14
- id: bagel-cream-cheese
  name: { en: Bagel with cream cheese, ru: Бейгл со сливочным сыром }
  aliases: { en: [], ru: [] }
  ingredients: { bagel: 100, cream-cheese: 30 }
  yieldGrams: 130
  portions: { piece: 130 }
  art: bagel
  popularity: 46
- id: bagel-salmon
  name: { en: Smoked salmon bagel, ru: Бейгл с лососем }
  aliases: { en: [bagel and lox], ru: [] }
  ingredients:
    bagel: 100
    cream-cheese: 30
    salmon-smoked: 50
    red-onion: 8
    capers: 4
  yieldGrams: 192
  portions: { piece: 192 }
  art: bagel
  popularity: 26
- id: pulled-pork-sandwich
  name: { en: Pulled pork sandwich, ru: Сэндвич с рваной свининой }
  aliases: { en: [], ru: [] }
  ingredients: { burger-bun: 60, pulled-pork: 130, coleslaw: 40 }
  yieldGrams: 230
  portions: { piece: 230 }
  art: burger
  popularity: 22
- id: sloppy-joe
  name: { en: Sloppy joe, ru: Слоппи джо }
  aliases: { en: [], ru: [] }
  ingredients:
    burger-bun: 55
    beef-ground-cooked: 75
    tomato-sauce: 40
    ketchup: 18
    onion-fried: 12
  yieldGrams: 200
  portions: { piece: 200 }
  art: burger
  popularity: 14
- id: veggie-burger
  name: { en: Veggie burger in a bun, ru: Бургер вегетарианский }
  aliases:
    {
      en:
        [
          vegetarian burger,
          bean burger,
          black bean burger,
          mushroom burger,
          falafel burger,
          spicy bean burger,
        ],
      ru: [],
    }
  ingredients:
    burger-bun: 60
    veggie-burger-patty: 85
    tomato: 25
    lettuce: 12
    ketchup: 14
  yieldGrams: 196
  portions: { piece: 196 }
  art: burger
  popularity: 26
- id: turkey-burger
  name: { en: Turkey burger, ru: Бургер с индейкой }
  aliases: { en: [], ru: [] }
  ingredients:
    burger-bun: 60
    turkey-ground-cooked: 90
    tomato: 25
    lettuce: 12
    light-mayonnaise: 12
  yieldGrams: 199
  portions: { piece: 199 }
  art: burger
  popularity: 26
- id: banh-mi
  name: { en: Banh mi, ru: Бань ми }
  aliases: { en: [], ru: [] }
  ingredients:
    baguette: 95
    pork-roast: 65
    liver-pate: 15
    carrot: 25
    cucumber: 25
    mayonnaise: 12
    cilantro: 4
  yieldGrams: 241
  portions: { piece: 241 }
  art: baguette
  popularity: 14
- id: buterbrod-sausage
  name: { en: Open sandwich with sausage, ru: Бутерброд с колбасой }
  aliases: { en: [buterbrod], ru: [бутерброд, бутер, бутербродик, бутик, бутер с колбасой] }
  ingredients: { baton-loaf: 30, sausage-doktorskaya: 30 }
  yieldGrams: 60
  portions: { piece: 60 }
  art: sandwich
  popularity: 72
- id: buterbrod-cheese
  name: { en: Open sandwich with cheese, ru: Бутерброд с сыром }
  aliases: { en: [], ru: [хлеб с сыром, бутерброд с маслом и сыром, бутер с сыром, батон с сыром] }
  ingredients: { baton-loaf: 30, butter: 5, cheese-russian: 20 }
  yieldGrams: 55
  portions: { piece: 55 }
  art: sandwich
  popularity: 70
- id: buterbrod-sausage-cheese
  name: { en: Open sandwich with sausage and cheese, ru: Бутерброд с колбасой и сыром }
  aliases: { en: [], ru: [] }
  ingredients: { baton-loaf: 30, sausage-doktorskaya: 25, cheese-russian: 18 }
  yieldGrams: 73
  portions: { piece: 73 }
  art: sandwich
  popularity: 58
- id: buterbrod-butter
  name: { en: Bread and butter, ru: Бутерброд с маслом }
  aliases: { en: [], ru: [хлеб с маслом, батон с маслом, бутер с маслом, булка с маслом] }
  ingredients: { baton-loaf: 30, butter: 10 }
  yieldGrams: 40
  portions: { piece: 40 }
  art: bread
  popularity: 56
- id: buterbrod-ham
  name: { en: Open sandwich with ham, ru: Бутерброд с ветчиной }
  aliases: { en: [], ru: [] }
  ingredients: { baton-loaf: 30, ham: 28, cucumber: 12 }
  yieldGrams: 70
  portions: { piece: 70 }
  art: sandwich
  popularity: 36
- id: buterbrod-salmon
  name: { en: Open sandwich with salmon, ru: Бутерброд с красной рыбой }
  aliases:
    {
      en: [salmon toast],
      ru: [бутерброд с сёмгой, тост с лососем, бутерброд с рыбой, бутерброд с лососем, бутерброд с форелью],
    }
  ingredients: { baton-loaf: 30, butter: 6, salmon-salted: 25 }
  yieldGrams: 61
  portions: { piece: 61 }
  art: sandwich
  popularity: 42
- id: buterbrod-caviar
  name: { en: Open sandwich with caviar, ru: Бутерброд с икрой }
  aliases: { en: [], ru: [бутерброд с красной икрой, бутер с икрой, бутерброд с маслом и икрой] }
  ingredients: { baton-loaf: 25, butter: 6, caviar: 14 }
  yieldGrams: 45
  portions: { piece: 45 }
  art: sandwich
  popularity: 28
- id: buterbrod-sprats
  name: { en: Open sandwich with sprats, ru: Бутерброд со шпротами }
  aliases: { en: [], ru: [бутик со шпротами, гренки со шпротами] }
  ingredients:
    black-bread: 30
    sprats: 20
    mayonnaise: 5
    cucumber: 12
  yieldGrams: 67
  portions: { piece: 67 }
  art: sandwich
  popularity: 16
- id: buterbrod-hot
  name: { en: Hot open sandwich, ru: Бутерброд горячий }
  aliases: { en: [], ru: [горячий бутер, горячий бутерброд с сыром, горячий бутерброд с колбасой и сыром] }
  ingredients:
    baton-loaf: 32
    sausage-doktorskaya: 25
    cheese-russian: 20
    tomato: 20
    mayonnaise: 6
  yieldGrams: 95
  portions: { piece: 95 }
  art: sandwich
  popularity: 36
- id: bruschetta
  name: { en: Bruschetta, ru: Брускетта с томатами }
  aliases: { en: [], ru: [брускетта] }
  ingredients:
    baguette: 24
    tomato: 38
    olive-oil: 4
    basil: 1
    garlic: 1
    salt: 0.3
  yieldGrams: 68
  portions: { piece: 68 }
  art: baguette
  popularity: 24
- id: garlic-rye-toast
  name: { en: Fried garlic rye bread, ru: Гренки чесночные }
  aliases: { en: [], ru: [гренки к пиву] }
  ingredients:
    black-bread: 250
    sunflower-oil: 40
    garlic: 12
    salt: 2
  yieldGrams: 260
  portions: { serving: 80, piece: 15 }
  art: bread
  popularity: 20
- id: shawarma
  name: { en: Chicken shawarma, ru: Шаурма с курицей }
  aliases:
    {
      en:
        [
          shawarma,
          shawarma wrap,
          chicken shawarma wrap,
          shawarma sandwich,
          chicken shawarma sandwich,
          chicken doner,
          chicken doner kebab,
          chicken kebab wrap,
        ],
      ru: [шаурма, шаверма, шава, шаурмичка, шаурма в лаваше, шаурма в сырном лаваше, шаурма классическая],
    }
  ingredients:
    lavash: 80
    chicken-thigh-skinless: 120
    cabbage: 50
    tomato: 35
    cucumber: 30
    mayonnaise: 25
    kefir-2-5: 15
    ketchup: 12
    garlic: 2
    salt: 1.5
  yieldGrams: 370
  portions: { piece: 370 }
  art: burrito
  popularity: 68
- id: doner-kebab
  name: { en: Doner kebab, ru: Донер-кебаб }
  aliases: { en: [kebab, doner, donner kebab, lamb doner, donair], ru: [донер, кебаб] }
  ingredients:
    pita: 90
    lamb-cooked: 120
    iceberg-lettuce: 35
    tomato: 35
    onion: 20
    garlic-sauce: 25
    salt: 1.5
  yieldGrams: 326
  portions: { piece: 326 }
  art: stuffedFlatbread
  popularity: 40
- id: gyro
  name: { en: Gyro, ru: Гирос }
  aliases: { en: [gyros], ru: [] }
  ingredients:
    pita: 80
    pork-neck-roasted: 100
    tzatziki: 45
    tomato: 35
    red-onion: 15
    salt: 1
  yieldGrams: 276
  portions: { piece: 276 }
  art: stuffedFlatbread
  popularity: 24
- id: falafel-wrap
  name: { en: Falafel wrap, ru: Ролл с фалафелем }
  aliases: { en: [falafel pitta], ru: [] }
  ingredients:
    lavash: 70
    falafel: 90
    hummus: 35
    tomato: 40
    cucumber: 35
    lettuce: 20
  yieldGrams: 290
  portions: { piece: 290 }
  art: burrito
  popularity: 24
- id: chicken-wrap
  name: { en: Chicken wrap, ru: Ролл с курицей }
  aliases:
    {
      en: [chicken fajita wrap, chicken tikka wrap, chicken and bacon wrap, grilled chicken wrap],
      ru: [лаваш с курицей, тортилья с курицей, сэндвич-ролл],
    }
  ingredients:
    flour-tortilla: 65
    chicken-breast-grilled: 90
    lettuce: 25
    tomato: 35
    ranch-dressing: 20
  yieldGrams: 235
  portions: { piece: 235 }
  art: burrito
  popularity: 52
- id: beef-wrap
  name: { en: Beef wrap, ru: Ролл в тортилье с говядиной }
  aliases: { en: [steak wrap], ru: [] }
  ingredients: { flour-tortilla: 65, beef-cooked: 85, lettuce: 25, tomato: 35, ranch-dressing: 20 }
  yieldGrams: 230
  portions: { piece: 230 }
  art: burrito
  popularity: 12
- id: egg-wrap
  name: { en: Egg wrap, ru: Ролл в тортилье с яйцом }
  aliases: { en: [breakfast wrap], ru: [] }
  ingredients: { flour-tortilla: 65, egg-scrambled: 110, cheddar: 15 }
  yieldGrams: 190
  portions: { piece: 190 }
  art: burrito
  popularity: 12
- id: turkey-wrap
  name: { en: Turkey wrap, ru: Ролл в тортилье с индейкой }
  aliases: { en: [], ru: [] }
  ingredients: { flour-tortilla: 65, turkey-deli: 80, lettuce: 25, tomato: 35, mayonnaise: 12 }
  yieldGrams: 217
  portions: { piece: 217 }
  art: burrito
  popularity: 12
- id: ham-wrap
  name: { en: Ham and cheese wrap, ru: Ролл в тортилье с ветчиной и сыром }
  aliases: { en: [ham wrap], ru: [] }
  ingredients: { flour-tortilla: 65, ham: 55, cheddar: 25, lettuce: 25, tomato: 30 }
  yieldGrams: 200
  portions: { piece: 200 }
  art: burrito
  popularity: 12
- id: tuna-wrap
  name: { en: Tuna wrap, ru: Ролл в тортилье с тунцом }
  aliases: { en: [], ru: [] }
  ingredients: { flour-tortilla: 65, tuna-canned: 80, mayonnaise: 20, lettuce: 25, cucumber: 30 }
  yieldGrams: 220
  portions: { piece: 220 }
  art: burrito
  popularity: 12
- id: wrap-mixed
  name: { en: 'Wrap, mixed filling', ru: Ролл в тортилье с начинкой }
  aliases: { en: [wrap], ru: [] }
  ingredients:
    {
      flour-tortilla: 65,
      chicken-breast-grilled: 25,
      ham: 20,
      hummus: 20,
      cheddar: 15,
      lettuce: 25,
      tomato: 35,
      mayonnaise: 10,
    }
  yieldGrams: 215
  portions: { piece: 215 }
  art: burrito
  popularity: 12
- id: caesar-wrap
  name: { en: Chicken Caesar wrap, ru: Цезарь-ролл }
  aliases: { en: [], ru: [] }
  ingredients:
    flour-tortilla: 65
    chicken-breast-grilled: 85
    romaine-lettuce: 40
    caesar-dressing: 24
    parmesan: 10
  yieldGrams: 224
  portions: { piece: 224 }
  art: burrito
  popularity: 36
- id: veggie-wrap
  name: { en: Hummus and vegetable wrap, ru: Ролл с хумусом и овощами }
  aliases: { en: [veggie wrap, hummus wrap, vegetable wrap], ru: [] }
  ingredients:
    flour-tortilla: 65
    hummus: 55
    cucumber: 40
    bell-pepper: 40
    carrot: 25
    spinach: 15
  yieldGrams: 240
  portions: { piece: 240 }
  art: burrito
  popularity: 22
- id: lavash-cheese
  name: { en: Lavash with cheese, ru: Лаваш с сыром }
  aliases: { en: [], ru: [ёка] }
  ingredients:
    lavash: 60
    suluguni: 55
    egg-raw: 25
    dill: 4
    butter: 5
  yieldGrams: 140
  portions: { piece: 140 }
  art: burrito
  popularity: 26
- id: lavash-salmon-roll
  name: { en: Lavash roll with salmon, ru: Рулет из лаваша с сёмгой }
  aliases: { en: [], ru: [] }
  ingredients:
    lavash: 100
    salmon-salted: 150
    curd-cheese-spread: 140
    cucumber: 80
    dill: 8
  yieldGrams: 478
  portions: { serving: 120, slice: 30 }
  art: burrito
  popularity: 18
