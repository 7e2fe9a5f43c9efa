# Rice
- id: com-tam
  name: { en: Broken rice with grilled pork, ru: 'Ком там, дроблёный рис со свининой' }
  aliases: { en: [com tam], ru: [ком там] }
  ingredients:
    white-rice-cooked: 220
    pork-chop: 90
    cucumber: 30
    carrot: 20
    fish-sauce: 12
    sugar: 10
    sunflower-oil: 6
    water: 20
  yieldGrams: 408
  portions: { serving: 400 }
  art: rice
  popularity: 4
- id: khao-tom
  name: { en: Thai rice soup with pork, ru: 'Као том, рисовый суп со свининой' }
  aliases: { en: [khao tom, khao piak khao], ru: [као том] }
  ingredients:
    white-rice-cooked: 150
    pork-ground-raw: 45
    green-onion: 8
    fish-sauce: 8
    sunflower-oil: 3
    water: 270
  yieldGrams: 450
  portions: { bowl: 450 }
  art: bowl
  popularity: 3
- id: xoi
  name: { en: Sticky rice with mung beans, ru: 'Сой, клейкий рис с машем' }
  aliases: { en: [xoi, xoi xeo], ru: [] }
  ingredients: { sticky-rice-steamed: 160, mung-beans-cooked: 45, shallot: 12, sunflower-oil: 8 }
  yieldGrams: 218
  portions: { serving: 200 }
  art: riceBall
  popularity: 3
- id: khao-tom-mat
  name: { en: Sticky rice with banana, ru: Клейкий рис с бананом в банановом листе }
  aliases: { en: [khao tom mat, khao tom mad, banana sticky rice], ru: [] }
  ingredients: { sticky-rice-dry: 250, coconut-milk-canned: 200, sugar: 60, banana: 250, salt: 3, water: 120 }
  yieldGrams: 840
  portions: { piece: 70 }
  art: tamale
  popularity: 3
- id: khao-lam
  name: { en: Sticky rice in bamboo, ru: 'Клейкий рис, запечённый в бамбуке' }
  aliases: { en: [khao lam, lemang, coconut sticky rice, sticky rice with coconut milk], ru: [] }
  ingredients: { sticky-rice-dry: 300, coconut-milk-canned: 250, sugar: 35, salt: 4, water: 120 }
  yieldGrams: 650
  portions: { serving: 120, slice: 35 }
  art: riceBall
  popularity: 3

# Noodles
- id: rice-noodle-soup-pork
  name: { en: Rice noodle soup with pork, ru: Суп с рисовой лапшой и свининой }
  aliases: { en: [pork noodle soup, hu tieu, kuay teow moo], ru: [] }
  ingredients:
    {
      rice-noodles-flat: 170,
      pork-cooked: 50,
      bean-sprouts: 35,
      fish-sauce: 10,
      sugar: 3,
      sunflower-oil: 4,
      chicken-broth-packaged: 300,
    }
  yieldGrams: 570
  portions: { bowl: 570 }
  art: noodles
  popularity: 5
- id: khao-piak-sen
  name: { en: Khao piak sen, ru: 'Као пиак сен, густой суп с рисовой лапшой' }
  aliases: { en: [khao piak, kao piak, banh canh], ru: [као пиак сен] }
  ingredients:
    {
      rice-flour: 40,
      tapioca-starch: 25,
      chicken-boiled: 45,
      green-onion: 8,
      fish-sauce: 8,
      sunflower-oil: 4,
      chicken-broth-packaged: 450,
    }
  yieldGrams: 550
  portions: { bowl: 550 }
  art: noodles
  popularity: 4
- id: khao-poon
  name: { en: Khao poon, ru: 'Као пун, рисовая вермишель в рыбном карри' }
  aliases: { en: [kao poon, khanom jeen nam ya, fermented rice noodles with fish], ru: [као пун] }
  ingredients:
    {
      rice-noodles-cooked: 220,
      white-fish-cooked: 35,
      coconut-milk-canned: 50,
      curry-paste: 12,
      cabbage: 30,
      bean-sprouts: 25,
      fish-sauce: 10,
      water: 140,
    }
  yieldGrams: 520
  portions: { bowl: 520 }
  art: noodles
  popularity: 3
- id: khao-soi
  name: { en: 'Khao soi, Thai', ru: 'Као сой, лапша в кокосовом карри с курицей' }
  aliases: { en: [khao soi], ru: [као сой] }
  ingredients:
    egg-noodles-cooked: 150
    crispy-noodles: 12
    chicken-boiled: 70
    coconut-milk-canned: 100
    curry-paste: 20
    sugar: 5
    fish-sauce: 8
    chicken-broth-packaged: 135
  yieldGrams: 500
  portions: { bowl: 500 }
  art: noodles
  popularity: 5
- id: khao-soi-lao
  name: { en: 'Khao soi, Lao', ru: 'Као сой по-лаосски, суп с лапшой и фаршем' }
  aliases: { en: [kao soi, kao soi noodle soup, lao khao soi], ru: [као сой по-лаосски] }
  ingredients:
    {
      rice-noodles-flat: 170,
      pork-ground-cooked: 40,
      tomato: 30,
      miso-paste: 10,
      sunflower-oil: 6,
      bean-sprouts: 25,
      chicken-broth-packaged: 290,
    }
  yieldGrams: 570
  portions: { bowl: 570 }
  art: noodles
  popularity: 2
- id: bun-bo-hue
  name: { en: Bun bo Hue, ru: 'Бун бо, острый суп с говядиной и вермишелью' }
  aliases: { en: [bun bo], ru: [бун бо] }
  ingredients:
    rice-noodles-cooked: 200
    beef-boiled: 55
    pork-shank: 25
    bean-sprouts: 30
    fish-sauce: 10
    sugar: 3
    sunflower-oil: 5
    beef-stock: 320
  yieldGrams: 648
  portions: { bowl: 650 }
  art: noodles
  popularity: 5
- id: bun-cha
  name: { en: Bun cha, ru: 'Бун ча, вермишель со свининой гриль' }
  aliases: { en: [bun thit nuong, vermicelli bowl], ru: [бун ча] }
  ingredients:
    rice-noodles-cooked: 200
    pork-neck-roasted: 90
    lettuce: 30
    carrot: 25
    fish-sauce: 18
    sugar: 18
    rice-vinegar: 10
    water: 70
  yieldGrams: 461
  portions: { serving: 460 }
  art: noodles
  popularity: 5
- id: banh-cuon
  name: { en: Banh cuon, ru: 'Бань куон, рисовые блинчики со свининой' }
  aliases: { en: [rice noodle rolls with pork], ru: [бань куон] }
  ingredients: { rice-noodle-rolls: 200, pork-ground-cooked: 35, shallot: 10, sunflower-oil: 4 }
  yieldGrams: 245
  portions: { serving: 240, piece: 40 }
  art: noodles
  popularity: 3
- id: instant-rice-noodles
  name: { en: 'Instant rice noodles, prepared', ru: Лапша рисовая быстрого приготовления }
  aliases: { en: [instant rice noodles, instant rice vermicelli, instant pho], ru: [] }
  ingredients: { rice-noodles-dry: 52, stock-cube: 5, palm-oil: 3, water: 320 }
  yieldGrams: 380
  portions: { pack: 380 }
  art: noodles
  popularity: 4
- id: yum-woon-sen
  name: { en: 'Glass noodle salad, Thai', ru: 'Ям вун сен, острый салат с фунчозой' }
  aliases: { en: [yum woon sen, spicy vermicelli salad, spicy noodle salad], ru: [ям вун сен] }
  ingredients:
    {
      glass-noodles-cooked: 140,
      pork-ground-cooked: 30,
      shrimp-cooked: 25,
      tomato: 30,
      onion: 20,
      lime-juice: 20,
      fish-sauce: 15,
      sugar: 7,
    }
  yieldGrams: 287
  portions: { serving: 250 }
  art: salad
  popularity: 3

# Soups
- id: bamboo-shoot-soup
  name: { en: Bamboo shoot soup, ru: Суп из побегов бамбука }
  aliases: { en: [kaeng nor mai, gaeng no mai], ru: [] }
  ingredients:
    bamboo-shoots: 400
    pumpkin: 80
    oyster-mushrooms: 80
    leafy-greens: 50
    sticky-rice-dry: 25
    fish-sauce: 40
    chili-pepper: 10
    water: 650
  yieldGrams: 1200
  portions: { bowl: 250 }
  art: stew
  popularity: 3
- id: bamboo-shoot-soup-meat
  name: { en: Bamboo shoot soup with meat, ru: Суп из побегов бамбука с мясом }
  aliases: { en: [bamboo shoot soup with pork, bamboo shoot soup with buffalo, canh mang], ru: [] }
  ingredients: { bamboo-shoot-soup: 850, pork-raw: 180 }
  yieldGrams: 980
  portions: { bowl: 250 }
  art: stew
  popularity: 2
- id: clear-greens-soup
  name: { en: Clear soup with greens, ru: Прозрачный суп с зеленью }
  aliases:
    {
      en:
        [
          clear vegetable soup,
          chinese cabbage soup,
          mustard leaves soup,
          ivy gourd soup,
          gourd soup,
          fern soup,
          chayote soup,
          canh rau,
        ],
      ru: [],
    }
  ingredients:
    {
      napa-cabbage: 200,
      mustard-greens: 150,
      garlic: 8,
      fish-sauce: 20,
      stock-cube: 6,
      sunflower-oil: 5,
      water: 700,
    }
  yieldGrams: 1000
  portions: { bowl: 250 }
  art: stew
  popularity: 4
- id: clear-greens-soup-pork
  name: { en: Clear soup with greens and pork, ru: Прозрачный суп с зеленью и свининой }
  aliases: { en: [chinese cabbage soup with pork, gourd soup with pork, kaeng jued, gaeng jued], ru: [] }
  ingredients: { clear-greens-soup: 880, pork-ground-raw: 140 }
  yieldGrams: 1000
  portions: { bowl: 250 }
  art: stew
  popularity: 3
- id: fish-soup-sour
  name: { en: Sour fish soup, ru: Кислый рыбный суп }
  aliases:
    {
      en:
        [
          spicy fish soup,
          catfish soup,
          tilapia soup,
          snakehead soup,
          kaeng som,
          gaeng som,
          canh chua,
          tom pla,
        ],
      ru: [кань чуа],
    }
  ingredients:
    {
      tilapia-raw: 300,
      tomato: 100,
      cabbage: 80,
      tamarind: 20,
      shallot: 25,
      fish-sauce: 30,
      chili-pepper: 8,
      water: 650,
    }
  yieldGrams: 1100
  portions: { bowl: 300 }
  art: stew
  popularity: 4
- id: meat-soup-spicy
  name: { en: Hot and sour meat soup, ru: Остро-кислый мясной суп }
  aliases: { en: [tom saap, tom zap, spicy pork soup, buffalo soup], ru: [] }
  ingredients:
    {
      beef-stewing-raw: 250,
      pork-raw: 100,
      tomato: 70,
      shallot: 30,
      lime-juice: 30,
      fish-sauce: 35,
      chili-pepper: 10,
      rice-flour: 8,
      water: 850,
    }
  yieldGrams: 1150
  portions: { bowl: 300 }
  art: stew
  popularity: 3
- id: or-lam
  name: { en: Or lam, ru: 'Ор лам, лаосское рагу с баклажанами' }
  aliases: { en: [aw lam, lao stew, kaeng om, gaeng om], ru: [ор лам] }
  ingredients:
    {
      beef-stewing-raw: 250,
      eggplant: 250,
      yardlong-beans: 100,
      leafy-greens: 80,
      sticky-rice-steamed: 50,
      fish-sauce: 35,
      chili-pepper: 12,
      water: 600,
    }
  yieldGrams: 1150
  portions: { bowl: 250 }
  art: stew
  popularity: 2
- id: tom-kha
  name: { en: Tom kha gai, ru: Том кха с курицей }
  aliases: { en: [tom kha, coconut chicken soup], ru: [том кха] }
  ingredients:
    chicken-thigh-raw: 300
    coconut-milk-canned: 400
    oyster-mushrooms: 150
    lime-juice: 35
    fish-sauce: 35
    sugar: 12
    chicken-broth-packaged: 400
  yieldGrams: 1220
  portions: { bowl: 300 }
  art: stew
  popularity: 8

# Meat, fish and soy
- id: moo-ping
  name: { en: Moo ping, ru: 'Му пинг, тайские шашлычки из свинины' }
  aliases: { en: [thai pork skewers, ping moo, pork satay], ru: [му пинг] }
  ingredients:
    { pork-neck-raw: 500, brown-sugar: 35, oyster-sauce: 25, fish-sauce: 15, coconut-milk-canned: 40 }
  yieldGrams: 430
  portions: { piece: 30, serving: 120 }
  art: skewer
  popularity: 4
- id: beef-sun-dried-fried
  name: { en: 'Sun-dried beef, Lao', ru: Говядина вяленая по-лаосски }
  aliases: { en: [sien savanh], ru: [] }
  ingredients: { beef-lean-raw: 500, sugar: 15, fish-sauce: 20, oyster-sauce: 15, sunflower-oil: 15 }
  yieldGrams: 270
  portions: { serving: 50 }
  art: steak
  popularity: 2
- id: pork-sun-dried-fried
  name: { en: 'Sun-dried pork, Thai', ru: Свинина вяленая по-тайски }
  aliases: { en: [sun-dried pork, sundried pork, moo dad deaw], ru: [] }
  ingredients:
    pork-lean-raw: 350
    pork-raw: 150
    sugar: 15
    fish-sauce: 20
    oyster-sauce: 15
    sunflower-oil: 15
  yieldGrams: 290
  portions: { serving: 50 }
  art: steak
  popularity: 2
- id: sausage-lao
  name: { en: Lao sausage, ru: Колбаски лаосские с лемонграссом }
  aliases: { en: [sai oua, sai ua, thai sausage], ru: [] }
  ingredients:
    pork-ground-raw: 500
    shallot: 40
    lemongrass: 25
    garlic: 15
    sticky-rice-steamed: 40
    fish-sauce: 20
  yieldGrams: 520
  portions: { piece: 70 }
  art: hotDog
  popularity: 2
- id: pork-balls
  name: { en: 'Pork balls, boiled', ru: Фрикадельки свиные по-тайски }
  aliases: { en: [pork balls, look chin], ru: [] }
  ingredients:
    { pork-lean-raw: 350, pork-ground-raw: 150, tapioca-starch: 40, fish-sauce: 15, sugar: 6, water: 70 }
  yieldGrams: 630
  portions: { piece: 12, serving: 70 }
  art: skewer
  popularity: 3
- id: pork-roll-vietnamese
  name: { en: Vietnamese pork roll, ru: Колбаса вьетнамская варёная }
  aliases: { en: [cha lua, gio lua, moo yor, vietnamese ham], ru: [] }
  ingredients:
    { pork-lean-raw: 400, pork-belly-raw: 80, fish-sauce: 25, tapioca-starch: 15, sugar: 6, water: 50 }
  yieldGrams: 560
  portions: { slice: 20, serving: 60 }
  art: hotDog
  popularity: 2

# Salads and dips
- id: larb-chicken
  name: { en: Larb with chicken, ru: Ларб с курицей }
  aliases: { en: [chicken larb, larb gai, thai chicken salad], ru: [] }
  ingredients:
    chicken-ground-raw: 400
    shallot: 50
    green-onion: 25
    mint: 20
    rice-flour: 20
    lime-juice: 40
    fish-sauce: 30
    chili-pepper: 8
  yieldGrams: 490
  portions: { serving: 150 }
  art: salad
  popularity: 4
- id: larb-beef
  name: { en: Larb with beef, ru: Ларб с говядиной }
  aliases: { en: [beef larb, spicy beef salad, thai beef salad, nam tok], ru: [] }
  ingredients:
    beef-lean-raw: 400
    shallot: 50
    green-onion: 25
    mint: 20
    rice-flour: 20
    lime-juice: 40
    fish-sauce: 30
    chili-pepper: 8
  yieldGrams: 490
  portions: { serving: 150 }
  art: salad
  popularity: 5
- id: larb-fish
  name: { en: Larb with fish, ru: Ларб с рыбой }
  aliases: { en: [fish larb, koi pa, spicy fish salad, spicy catfish salad], ru: [] }
  ingredients:
    catfish-raw: 400
    shallot: 50
    green-onion: 25
    mint: 20
    rice-flour: 20
    lime-juice: 40
    fish-sauce: 30
    chili-pepper: 8
  yieldGrams: 520
  portions: { serving: 150 }
  art: salad
  popularity: 2
- id: shrimp-salad-thai
  name: { en: 'Spicy shrimp salad, Thai', ru: Салат с креветками по-тайски }
  aliases: { en: [spicy shrimp salad, yum goong], ru: [] }
  ingredients:
    shrimp-cooked: 200
    onion: 50
    tomato: 60
    lime-juice: 35
    fish-sauce: 25
    sugar: 10
    chili-pepper: 8
  yieldGrams: 388
  portions: { serving: 180 }
  art: salad
  popularity: 3
- id: long-bean-salad
  name: { en: Yardlong bean salad, ru: Салат из спаржевой фасоли острый }
  aliases: { en: [long bean salad, tam mak thua], ru: [] }
  ingredients:
    yardlong-beans: 200
    tomato: 50
    fish-sauce: 25
    lime-juice: 15
    sugar: 8
    garlic: 5
    chili-pepper: 5
  yieldGrams: 308
  portions: { serving: 150 }
  art: salad
  popularity: 2
- id: bamboo-shoot-salad
  name: { en: Bamboo shoot salad, ru: Салат из побегов бамбука }
  aliases: { en: [soop nor mai], ru: [] }
  ingredients:
    bamboo-shoots: 300
    shallot: 25
    green-onion: 15
    rice-flour: 15
    sesame-seeds: 8
    fish-sauce: 30
    lime-juice: 15
    chili-pepper: 6
  yieldGrams: 410
  portions: { serving: 120 }
  art: salad
  popularity: 2
- id: jeow
  name: { en: 'Chili dip, Lao', ru: 'Чео, лаосский соус из чили' }
  aliases: { en: [jeow, jaew, jeaw, nam prik, chili dipping sauce], ru: [чео] }
  ingredients: { chili-pepper: 100, shallot: 30, garlic: 20, fish-sauce: 30, lime-juice: 15, sugar: 4 }
  yieldGrams: 185
  portions: { spoon: 15 }
  art: chili
  popularity: 3
- id: jeow-tomato
  name: { en: 'Tomato chili dip, Lao', ru: Чео из печёных помидоров }
  aliases: { en: [jeow mak len], ru: [] }
  ingredients: { tomato: 300, chili-pepper: 25, shallot: 40, garlic: 15, fish-sauce: 25, cilantro: 10 }
  yieldGrams: 340
  portions: { spoon: 15, serving: 60 }
  art: tomato
  popularity: 2
- id: jeow-bong
  name: { en: 'Sweet chili paste, Lao', ru: 'Чео бонг, сладкая паста из чили' }
  aliases: { en: [jeow bong, nam prik pao, chili jam], ru: [чео бонг] }
  ingredients:
    {
      chili-dried: 40,
      garlic: 60,
      shallot: 70,
      brown-sugar: 45,
      fish-sauce: 30,
      sunflower-oil: 35,
      water: 40,
    }
  yieldGrams: 250
  portions: { teaspoon: 6, spoon: 18 }
  art: jar
  popularity: 2
- id: pon-pa
  name: { en: Mashed fish dip, ru: 'Пон па, толчёная рыба с чили' }
  aliases: { en: [pon pa, pon pla], ru: [пон па] }
  ingredients:
    {
      catfish-cooked: 100,
      white-fish-cooked: 100,
      eggplant-cooked: 80,
      chili-pepper: 20,
      shallot: 25,
      green-onion: 15,
      fish-sauce: 25,
      water: 70,
    }
  yieldGrams: 435
  portions: { serving: 80 }
  art: fish
  popularity: 2
- id: sambal-belacan
  name: { en: Sambal belacan, ru: Самбал с креветочной пастой }
  aliases: { en: [sambal terasi, shrimp paste sambal, chili paste with shrimp paste, nam prik kapi], ru: [] }
  ingredients: { chili-pepper: 120, shrimp-paste: 20, lime-juice: 25, sugar: 10, salt: 2 }
  yieldGrams: 177
  portions: { spoon: 15, teaspoon: 5 }
  art: chili
  popularity: 3
- id: nuoc-cham
  name: { en: Nuoc cham, ru: 'Ныок чам, вьетнамский соус' }
  aliases: { en: [vietnamese dipping sauce], ru: [ныок чам] }
  ingredients: { fish-sauce: 45, sugar: 40, lime-juice: 35, garlic: 8, chili-pepper: 5, water: 120 }
  yieldGrams: 253
  portions: { spoon: 15, serving: 45 }
  art: jar
  popularity: 3

# Vegetables
- id: water-spinach-stir-fried
  name: { en: 'Water spinach, stir-fried', ru: Водяной шпинат жареный }
  aliases:
    {
      en:
        [
          fried kangkong,
          fried morning glory,
          fried swamp cabbage,
          kangkung belacan,
          pad pak boong,
          rau muong xao,
        ],
      ru: [],
    }
  ingredients: { water-spinach: 300, garlic: 12, oyster-sauce: 18, chili-pepper: 8, sunflower-oil: 20 }
  yieldGrams: 335
  portions: { serving: 120 }
  art: leafyGreen
  popularity: 4
- id: asian-greens-pork
  name: { en: Asian greens stir-fried with pork, ru: Капуста листовая жареная со свининой }
  aliases:
    { en: [fried mustard greens with pork, fried bok choy with pork, fried chinese kale with pork], ru: [] }
  ingredients: { mustard-greens: 350, pork-raw: 130, garlic: 10, oyster-sauce: 25, sunflower-oil: 18 }
  yieldGrams: 440
  portions: { serving: 150 }
  art: panDish
  popularity: 2
- id: cabbage-stir-fried
  name: { en: 'Cabbage, stir-fried', ru: 'Капуста, обжаренная в воке' }
  aliases: { en: [kobis goreng], ru: [] }
  ingredients: { cabbage: 400, garlic: 10, soy-sauce: 12, sunflower-oil: 20 }
  yieldGrams: 385
  portions: { serving: 120 }
  art: leafyGreen
  popularity: 6
- id: spinach-stir-fried
  name: { en: 'Spinach, stir-fried', ru: 'Шпинат, обжаренный с чесноком' }
  aliases: { en: [bayam goreng], ru: [] }
  ingredients: { spinach: 400, garlic: 12, salt: 2, sunflower-oil: 18 }
  yieldGrams: 340
  portions: { serving: 100 }
  art: leafyGreen
  popularity: 6
- id: bean-sprouts-stir-fried
  name: { en: 'Bean sprouts, stir-fried', ru: Ростки маша жареные }
  aliases: { en: [fried taugeh], ru: [] }
  ingredients: { bean-sprouts: 300, garlic: 8, soy-sauce: 12, sunflower-oil: 14 }
  yieldGrams: 295
  portions: { serving: 100 }
  art: seedling
  popularity: 3

# Breads and snacks
- id: banh-xeo
  name: { en: Banh xeo, ru: 'Бань сео, рисовый блин с креветками' }
  aliases: { en: [vietnamese pancake], ru: [бань сео] }
  ingredients:
    rice-flour: 45
    coconut-milk-canned: 30
    shrimp-raw: 40
    pork-raw: 30
    bean-sprouts: 60
    sunflower-oil: 14
    water: 80
  yieldGrams: 220
  portions: { piece: 220 }
  art: pancakes
  popularity: 3

# Sweets
- id: sago-coconut
  name: { en: Sago with coconut milk, ru: Саго с кокосовым молоком }
  aliases: { en: [sago gula melaka], ru: [] }
  ingredients: { sago-cooked: 300, coconut-milk-canned: 120, sugar: 55, water: 100 }
  yieldGrams: 575
  portions: { bowl: 180 }
  art: bowl
  popularity: 3
- id: tofu-pudding
  name: { en: Tau fu fah, ru: 'Тау фу фа, соевый пудинг с сиропом' }
  aliases: { en: [tau huey, douhua], ru: [тау фу фа] }
  ingredients: { silken-tofu: 250, sugar: 25, water: 25 }
  yieldGrams: 300
  portions: { bowl: 300 }
  art: custard
  popularity: 3
- id: jobs-tears-coconut
  name: { en: Job's tears with coconut milk, ru: Коикс в сладком кокосовом молоке }
  ingredients: { jobs-tears-dry: 100, coconut-milk-canned: 120, sugar: 65, water: 450 }
  yieldGrams: 650
  portions: { bowl: 180 }
  art: bowl
  popularity: 2
