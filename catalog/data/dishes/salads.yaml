- id: olivier
  name: { en: Olivier salad, ru: Салат оливье }
  aliases: { en: [russian salad], ru: [оливье, зимний салат, оливьеха, оливье с колбасой] }
  ingredients:
    potato-boiled: 450
    carrot-boiled: 180
    egg-boiled: 250
    sausage-doktorskaya: 350
    pickles: 200
    green-peas-canned: 240
    mayonnaise: 180
    salt: 4
  yieldGrams: 1854
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 72
- id: stolichny-salad
  name: { en: Stolichny salad, ru: Салат столичный }
  aliases: { en: [], ru: [оливье с курицей] }
  ingredients:
    potato-boiled: 400
    carrot-boiled: 120
    egg-boiled: 200
    chicken-breast-boiled: 350
    pickles: 180
    green-peas-canned: 150
    mayonnaise: 160
    salt: 5
  yieldGrams: 1565
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 30
- id: vinegret
  name: { en: Vinegret, ru: Винегрет }
  aliases: { en: [russian beet salad], ru: [винегрет с фасолью] }
  ingredients:
    beetroot-boiled: 400
    potato-boiled: 350
    carrot-boiled: 200
    pickles: 180
    sauerkraut: 150
    green-peas-canned: 150
    onion: 70
    sunflower-oil: 70
    salt: 5
  yieldGrams: 1575
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 62
- id: herring-fur-coat
  name: { en: Herring under a fur coat, ru: Сельдь под шубой }
  aliases: { en: [shuba, dressed herring], ru: [селёдка под шубой, шуба] }
  ingredients:
    herring-salted: 300
    beetroot-boiled: 450
    potato-boiled: 350
    carrot-boiled: 220
    egg-boiled: 150
    onion: 80
    mayonnaise: 220
  yieldGrams: 1770
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 54
- id: mimosa-salad
  name: { en: Mimosa salad, ru: Салат «Мимоза» }
  aliases: { en: [], ru: [мимоза] }
  ingredients:
    sardines-canned: 220
    potato-boiled: 300
    carrot-boiled: 200
    egg-boiled: 200
    onion: 60
    mayonnaise: 150
  yieldGrams: 1130
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 42
- id: crab-salad
  name: { en: Crab stick salad, ru: Салат крабовый }
  aliases: { en: [], ru: [салат с крабовыми палочками] }
  ingredients:
    crab-sticks: 250
    corn-canned: 250
    egg-boiled: 200
    white-rice-cooked: 150
    cucumber: 150
    mayonnaise: 120
    salt: 2
  yieldGrams: 1122
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 56
- id: caesar-chicken
  name: { en: Caesar salad with chicken, ru: Салат «Цезарь» с курицей }
  aliases: { en: [caesar salad, chicken caesar, chicken caesar salad], ru: [цезарь, салат цезарь] }
  ingredients:
    romaine-lettuce: 110
    chicken-breast-grilled: 90
    caesar-dressing: 30
    croutons: 18
    parmesan: 12
    cherry-tomatoes: 30
  yieldGrams: 290
  portions: { serving: 290, cup: 100 }
  art: salad
  popularity: 74
- id: caesar-plain
  name: { en: Caesar side salad, ru: Салат «Цезарь» без мяса }
  aliases: { en: [], ru: [] }
  ingredients:
    romaine-lettuce: 110
    caesar-dressing: 25
    croutons: 15
    parmesan: 10
  yieldGrams: 160
  portions: { serving: 160, cup: 80 }
  art: salad
  popularity: 34
- id: caesar-shrimp
  name: { en: Caesar salad with shrimp, ru: Салат «Цезарь» с креветками }
  aliases: { en: [], ru: [] }
  ingredients:
    romaine-lettuce: 110
    shrimp-cooked: 80
    caesar-dressing: 30
    croutons: 18
    parmesan: 12
    cherry-tomatoes: 30
  yieldGrams: 280
  portions: { serving: 280 }
  art: salad
  popularity: 34
- id: greek-salad
  name: { en: Greek salad, ru: Салат греческий }
  aliases: { en: [], ru: [] }
  ingredients:
    tomato: 300
    cucumber: 250
    bell-pepper: 120
    red-onion: 50
    feta: 150
    black-olives: 60
    olive-oil: 40
    oregano: 1
    salt: 2
  yieldGrams: 973
  portions: { serving: 200, bowl: 300 }
  art: salad
  popularity: 70
- id: garden-salad
  name: { en: Garden salad, ru: Салат овощной без заправки }
  aliases:
    {
      en: [salad, side salad, mixed salad, vegetable salad, house salad, tossed salad],
      ru: [овощная нарезка, свежие овощи, овощная тарелка, нарезка из огурцов и помидоров],
    }
  ingredients:
    salad-greens: 100
    tomato: 120
    cucumber: 120
    carrot: 40
    red-onion: 20
  yieldGrams: 400
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 72
- id: green-salad
  name: { en: Green salad with dressing, ru: Салат зелёный с заправкой }
  aliases: { en: [green salad, lettuce salad with oil, green salad with oil], ru: [] }
  ingredients:
    salad-greens: 150
    cucumber: 100
    olive-oil: 15
    lemon-juice: 12
    salt: 1
  yieldGrams: 278
  portions: { serving: 100 }
  art: salad
  popularity: 44
- id: cucumber-tomato-salad
  name: { en: Cucumber and tomato salad with oil, ru: Салат из огурцов и помидоров с маслом }
  aliases:
    {
      en: [mixed salad with oil, vegetable salad with oil, tomato salad],
      ru: [салат, овощной салат, салатик, салат из свежих овощей, летний салат],
    }
  ingredients:
    tomato: 300
    cucumber: 300
    onion: 40
    dill: 10
    sunflower-oil: 25
    salt: 3
  yieldGrams: 678
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 80
- id: cucumber-tomato-smetana
  name: { en: Cucumber and tomato salad with sour cream, ru: Салат из огурцов и помидоров со сметаной }
  aliases: { en: [], ru: [овощной салат со сметаной] }
  ingredients:
    tomato: 300
    cucumber: 300
    green-onion: 25
    dill: 10
    smetana-15: 90
    salt: 3
  yieldGrams: 728
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 56
- id: cabbage-salad
  name: { en: Cabbage and carrot salad, ru: Салат из капусты с морковью }
  aliases: { en: [], ru: [витаминный салат, капустный салат, салат из свежей капусты, капуста с морковкой] }
  ingredients:
    cabbage: 500
    carrot: 120
    sunflower-oil: 30
    vinegar: 12
    sugar: 8
    salt: 5
  yieldGrams: 675
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 58
- id: coleslaw
  name: { en: Coleslaw, ru: Коул-слоу }
  aliases: { en: [slaw], ru: [коулслоу] }
  ingredients:
    cabbage: 500
    carrot: 120
    mayonnaise: 130
    vinegar: 20
    sugar: 20
    salt: 4
  yieldGrams: 794
  portions: { serving: 100, cup: 190 }
  art: salad
  popularity: 44
- id: korean-carrot
  name: { en: Korean-style carrots, ru: Морковь по-корейски }
  aliases: { en: [morkovcha], ru: [морковча, корейская морковка] }
  ingredients:
    carrot: 500
    sunflower-oil: 55
    vinegar: 25
    sugar: 18
    garlic: 15
    ground-coriander: 3
    salt: 7
  yieldGrams: 600
  portions: { serving: 100, spoon: 20 }
  art: carrot
  popularity: 46
- id: carrot-apple-salad
  name: { en: Carrot and apple salad, ru: Салат из моркови с яблоком }
  aliases: { en: [], ru: [морковный салат] }
  ingredients:
    carrot: 250
    apple: 200
    smetana-15: 50
    sugar: 10
  yieldGrams: 510
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 24
- id: beet-garlic-salad
  name: { en: Beet salad with garlic, ru: Салат из свёклы с чесноком }
  aliases: { en: [], ru: [свекольный салат, свёкла с майонезом, свёкла с чесноком] }
  ingredients:
    beetroot-boiled: 450
    garlic: 10
    mayonnaise: 50
    salt: 2
  yieldGrams: 512
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 38
- id: beet-prune-salad
  name: { en: Beet salad with prunes and walnuts, ru: Салат из свёклы с черносливом и орехами }
  aliases: { en: [], ru: [] }
  ingredients:
    beetroot-boiled: 400
    prunes: 80
    walnuts: 45
    smetana-15: 70
    salt: 2
  yieldGrams: 597
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 22
- id: radish-salad
  name: { en: Radish and egg salad, ru: Салат из редиса с яйцом }
  aliases: { en: [], ru: [весенний салат] }
  ingredients:
    radish: 250
    cucumber: 200
    egg-boiled: 100
    green-onion: 30
    smetana-15: 80
    salt: 3
  yieldGrams: 663
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 24
- id: seaweed-salad
  name: { en: Seaweed salad, ru: Салат из морской капусты }
  aliases: { en: [chuka], ru: [чука] }
  ingredients:
    kelp: 300
    onion: 25
    sesame-oil: 18
    sesame-seeds: 6
    soy-sauce: 15
    vinegar: 12
    sugar: 6
  yieldGrams: 382
  portions: { serving: 100 }
  art: salad
  popularity: 36
- id: squid-salad
  name: { en: Squid salad, ru: Салат с кальмарами }
  aliases: { en: [], ru: [] }
  ingredients:
    squid-raw: 450
    egg-boiled: 150
    cucumber: 180
    onion: 50
    mayonnaise: 80
    salt: 2
  yieldGrams: 800
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 28
- id: chicken-pineapple-salad
  name: { en: Chicken and pineapple salad, ru: Салат с курицей и ананасами }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-breast-boiled: 300
    pineapple-canned: 250
    cheese-russian: 100
    egg-boiled: 150
    mayonnaise: 100
  yieldGrams: 900
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 30
- id: chicken-mushroom-salad
  name: { en: Chicken and mushroom salad, ru: Салат с курицей и грибами }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-breast-boiled: 300
    mushrooms-boiled: 220
    onion-fried: 70
    egg-boiled: 150
    cheese-russian: 80
    mayonnaise: 100
    salt: 2
  yieldGrams: 922
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 30
- id: cod-liver-salad
  name: { en: Cod liver salad, ru: Салат из печени трески }
  aliases: { en: [], ru: [] }
  ingredients:
    cod-liver: 180
    egg-boiled: 200
    potato-boiled: 200
    pickles: 80
    green-onion: 25
  yieldGrams: 685
  portions: { serving: 100 }
  art: salad
  popularity: 16
- id: cheese-garlic-salad
  name: { en: Cheese and garlic spread, ru: Сыр с чесноком и майонезом }
  aliases: { en: [], ru: [еврейский салат, сырная закуска] }
  ingredients:
    cheese-processed: 180
    egg-boiled: 100
    garlic: 8
    mayonnaise: 50
  yieldGrams: 338
  portions: { serving: 60, spoon: 25 }
  art: salad
  popularity: 18
- id: achichuk
  name: { en: Achichuk, ru: Ачичук }
  aliases: { en: [tomato and onion salad], ru: [шакароб, салат из помидоров с луком] }
  ingredients:
    tomato: 400
    onion: 120
    chili-pepper: 8
    basil: 6
    salt: 3
  yieldGrams: 537
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 16
- id: chicken-salad
  name: { en: Chicken salad with mayonnaise, ru: Салат куриный с майонезом }
  aliases: { en: [chicken salad], ru: [] }
  ingredients:
    chicken-breast-cooked: 400
    celery: 100
    red-onion: 35
    mayonnaise: 110
    lemon-juice: 10
    salt: 2
  yieldGrams: 657
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 50
- id: grilled-chicken-salad
  name: { en: Grilled chicken salad, ru: Салат с курицей и овощами }
  aliases: { en: [], ru: [салат с курицей] }
  ingredients:
    chicken-breast-grilled: 110
    salad-greens: 80
    tomato: 70
    cucumber: 60
    olive-oil: 10
    lemon-juice: 8
    salt: 1
  yieldGrams: 339
  portions: { serving: 339 }
  art: salad
  popularity: 56
- id: tuna-salad
  name: { en: Tuna salad with mayonnaise, ru: Салат из тунца с майонезом }
  aliases: { en: [tuna salad, tuna mayo], ru: [] }
  ingredients:
    tuna-canned: 280
    mayonnaise: 70
    celery: 60
    red-onion: 25
    lemon-juice: 8
  yieldGrams: 443
  portions: { serving: 120, cup: 205 }
  art: salad
  popularity: 50
- id: tuna-vegetable-salad
  name: { en: Tuna and vegetable salad, ru: Салат с тунцом и овощами }
  aliases: { en: [], ru: [салат с тунцом] }
  ingredients:
    tuna-canned: 90
    salad-greens: 50
    tomato: 70
    cucumber: 60
    egg-boiled: 50
    olive-oil: 10
    salt: 1
  yieldGrams: 331
  portions: { serving: 331 }
  art: salad
  popularity: 46
- id: nicoise
  name: { en: Niçoise salad, ru: Салат нисуаз }
  aliases: { en: [nicoise], ru: [] }
  ingredients:
    tuna-canned: 80
    potato-boiled: 80
    green-beans-cooked: 60
    egg-boiled: 50
    tomato: 60
    black-olives: 20
    anchovies: 8
    lettuce: 40
    olive-oil: 15
  yieldGrams: 413
  portions: { serving: 413 }
  art: salad
  popularity: 20
- id: egg-salad
  name: { en: Egg salad, ru: Салат яичный }
  aliases: { en: [egg mayo], ru: [] }
  ingredients:
    egg-boiled: 300
    mayonnaise: 55
    mustard: 6
    green-onion: 15
    salt: 1
  yieldGrams: 377
  portions: { serving: 110 }
  art: salad
  popularity: 34
- id: potato-salad
  name: { en: Potato salad, ru: Салат картофельный }
  aliases: { en: [], ru: [] }
  ingredients:
    potato-boiled: 800
    egg-boiled: 100
    mayonnaise: 130
    celery: 70
    onion: 50
    mustard: 15
    salt: 5
  yieldGrams: 1170
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 38
- id: pasta-salad
  name: { en: Pasta salad, ru: Салат с макаронами }
  aliases: { en: [greek pasta salad, italian pasta salad], ru: [] }
  ingredients:
    pasta-cooked: 500
    cherry-tomatoes: 200
    cucumber: 150
    black-olives: 50
    mozzarella: 100
    italian-dressing: 110
  yieldGrams: 1110
  portions: { serving: 200 }
  art: salad
  popularity: 34
- id: noodle-salad
  name: { en: Noodle salad, ru: Салат с лапшой }
  aliases: { en: [rice noodle salad], ru: [] }
  ingredients:
    {
      rice-noodles-cooked: 400,
      cucumber: 100,
      carrot: 80,
      bean-sprouts: 60,
      peanuts: 25,
      fish-sauce: 20,
      lime-juice: 20,
      sugar: 15,
    }
  yieldGrams: 720
  portions: { serving: 250 }
  art: salad
  popularity: 8
- id: rice-salad
  name: { en: Rice salad, ru: Салат с рисом }
  aliases: { en: [rice and bean salad], ru: [] }
  ingredients:
    {
      white-rice-cooked: 500,
      kidney-beans-cooked: 120,
      corn-canned: 100,
      bell-pepper: 100,
      tomato: 100,
      olive-oil: 35,
      salt: 4,
    }
  yieldGrams: 959
  portions: { serving: 200 }
  art: salad
  popularity: 8
- id: caprese
  name: { en: Caprese salad, ru: Капрезе }
  aliases: { en: [tomato and mozzarella salad, burrata salad], ru: [] }
  ingredients:
    tomato: 250
    mozzarella: 125
    basil: 8
    olive-oil: 15
    salt: 1
  yieldGrams: 399
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 36
- id: cobb-salad
  name: { en: Cobb salad, ru: Кобб-салат }
  aliases: { en: [], ru: [] }
  ingredients:
    romaine-lettuce: 100
    chicken-breast-grilled: 80
    bacon: 20
    egg-boiled: 50
    avocado: 50
    tomato: 60
    blue-cheese: 25
    vinaigrette-dressing: 25
  yieldGrams: 410
  portions: { serving: 410 }
  art: salad
  popularity: 26
- id: waldorf-salad
  name: { en: Waldorf salad, ru: Салат вальдорф }
  aliases: { en: [], ru: [] }
  ingredients:
    apple: 300
    celery: 120
    grapes: 120
    walnuts: 60
    mayonnaise: 70
    lemon-juice: 10
  yieldGrams: 680
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 12
- id: tabbouleh
  name: { en: Tabbouleh, ru: Табуле }
  aliases: { en: [tabouli], ru: [] }
  ingredients:
    bulgur-cooked: 250
    parsley: 120
    tomato: 250
    cucumber: 100
    mint: 15
    olive-oil: 50
    lemon-juice: 45
    salt: 4
  yieldGrams: 834
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 22
- id: quinoa-salad
  name: { en: Quinoa salad, ru: Салат с киноа }
  aliases: { en: [], ru: [] }
  ingredients:
    quinoa-cooked: 400
    cucumber: 180
    cherry-tomatoes: 180
    bell-pepper: 100
    feta: 80
    olive-oil: 35
    lemon-juice: 25
    salt: 3
  yieldGrams: 1003
  portions: { serving: 200 }
  art: salad
  popularity: 32
- id: chickpea-salad
  name: { en: Chickpea salad, ru: Салат с нутом }
  aliases: { en: [], ru: [] }
  ingredients:
    chickpeas-cooked: 400
    cucumber: 200
    tomato: 200
    red-onion: 50
    parsley: 20
    olive-oil: 30
    lemon-juice: 25
    salt: 4
  yieldGrams: 929
  portions: { serving: 200 }
  art: salad
  popularity: 26
- id: bean-salad
  name: { en: Bean salad, ru: Салат с фасолью }
  aliases: { en: [three bean salad], ru: [] }
  ingredients:
    kidney-beans-cooked: 350
    corn-canned: 150
    bell-pepper: 130
    red-onion: 50
    olive-oil: 30
    wine-vinegar: 20
    salt: 3
  yieldGrams: 733
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 28
- id: shrimp-avocado-salad
  name: { en: Shrimp and avocado salad, ru: Салат с креветками и авокадо }
  aliases: { en: [prawn salad], ru: [салат с креветками] }
  ingredients:
    shrimp-cooked: 80
    avocado: 60
    arugula: 30
    cherry-tomatoes: 60
    olive-oil: 8
    lemon-juice: 6
  yieldGrams: 244
  portions: { serving: 244 }
  art: salad
  popularity: 28
- id: prawn-cocktail
  name: { en: Prawn cocktail, ru: Коктейль из креветок }
  aliases: { en: [shrimp cocktail], ru: [] }
  ingredients:
    shrimp-cooked: 85
    iceberg-lettuce: 40
    mayonnaise: 20
    ketchup: 12
    lemon-juice: 4
  yieldGrams: 161
  portions: { serving: 161 }
  art: shrimp
  popularity: 16
- id: fruit-salad
  name: { en: Fruit salad, ru: Салат фруктовый }
  aliases: { en: [mixed fruit, fresh fruit, fruit pot, fruit bowl, fruit platter], ru: [фруктовая нарезка] }
  ingredients:
    apple: 150
    banana: 120
    orange: 140
    kiwi: 75
    grapes: 100
    strawberries: 100
  yieldGrams: 685
  portions: { serving: 150, bowl: 250, spoon: 30 }
  art: salad
  popularity: 50
