- id: mashed-potatoes
  name: { en: Mashed potatoes, ru: Пюре картофельное }
  aliases:
    {
      en: [mash, potato puree, instant mash, garlic mash, garlic mashed potatoes],
      ru:
        [
          пюре,
          пюрешка,
          толчёная картошка,
          толчёнка,
          пюреха,
          картошка пюре,
          пюре на молоке,
          картофельное пюре на молоке,
        ],
    }
  ingredients:
    potato-boiled: 1000
    milk-2-5: 230
    butter: 50
    salt: 7
  yieldGrams: 1287
  portions: { serving: 200, cup: 210, spoon: 30 }
  art: potato
  popularity: 86
- id: mashed-potatoes-water
  name: { en: 'Mashed potatoes, dairy-free', ru: Пюре картофельное на воде }
  aliases: { en: [], ru: [] }
  ingredients: { potato-boiled: 1000, water: 200, salt: 7 }
  yieldGrams: 1207
  portions: { serving: 200, cup: 210, spoon: 30 }
  art: potato
  popularity: 32
- id: fried-potatoes
  name: { en: Fried potatoes, ru: Картофель жареный }
  aliases:
    {
      en: [home fries, sauteed potatoes, breakfast potatoes],
      ru: [жареная картошка, жарёха, жарёха картофельная, жареная картошка с луком, картошка с луком],
    }
  ingredients:
    potato-raw: 1000
    onion: 80
    sunflower-oil: 65
    salt: 8
  yieldGrams: 780
  portions: { serving: 200 }
  art: potato
  popularity: 76
- id: fried-potatoes-mushrooms
  name: { en: Fried potatoes with mushrooms, ru: Картофель жареный с грибами }
  aliases: { en: [], ru: [картошка с грибами] }
  ingredients:
    potato-raw: 900
    mushrooms: 400
    onion: 130
    sunflower-oil: 70
    salt: 9
  yieldGrams: 1000
  portions: { serving: 250 }
  art: potato
  popularity: 38
- id: roast-potatoes
  name: { en: Roast potatoes, ru: Картофель запечённый с маслом }
  aliases:
    {
      en:
        [
          roasties,
          roasted potatoes,
          hasselback potatoes,
          parmentier potatoes,
          air fryer potatoes,
          crispy potatoes,
        ],
      ru: [],
    }
  ingredients: { potato-raw: 1000, olive-oil: 45, salt: 6 }
  yieldGrams: 780
  portions: { serving: 170, piece: 50 }
  art: potato
  popularity: 54
- id: potato-wedges
  name: { en: Potato wedges, ru: Картофель по-деревенски }
  aliases:
    {
      en: [],
      ru: [картошка по-деревенски, картофельные дольки, айдахо, картошка дольками, картошка из аэрогриля],
    }
  ingredients:
    potato-raw: 1000
    sunflower-oil: 50
    paprika: 5
    garlic: 10
    salt: 7
  yieldGrams: 770
  portions: { serving: 150 }
  art: fries
  popularity: 48
- id: potatoes-dill
  name: { en: Potatoes with butter and dill, ru: Картофель с маслом и укропом }
  aliases: { en: [], ru: [картошка с маслом] }
  ingredients:
    potato-boiled: 800
    butter: 35
    dill: 15
    salt: 5
  yieldGrams: 855
  portions: { serving: 200 }
  art: potato
  popularity: 34
- id: potatoes-stewed
  name: { en: Stewed potatoes, ru: Картофель тушёный }
  aliases: { en: [], ru: [тушёная картошка] }
  ingredients:
    potato-raw: 1000
    carrot: 130
    onion: 130
    sunflower-oil: 40
    water: 350
    salt: 10
  yieldGrams: 1430
  portions: { serving: 250 }
  art: potato
  popularity: 36
- id: potato-gratin
  name: { en: Potato gratin, ru: Гратен картофельный }
  aliases: { en: [dauphinoise, scalloped potatoes], ru: [картошка с сыром] }
  ingredients:
    potato-raw: 1000
    cream-20: 300
    milk-whole: 200
    swiss-cheese: 110
    butter: 15
    garlic: 8
    salt: 8
  yieldGrams: 1350
  portions: { serving: 180 }
  art: potato
  popularity: 24
- id: jacket-potato-cheese
  name: { en: Jacket potato with cheese and beans, ru: Картофель печёный с сыром и фасолью }
  aliases: { en: [loaded baked potato, twice baked potato, jacket potato cheese and beans], ru: [] }
  ingredients:
    potato-baked: 230
    baked-beans: 120
    cheddar: 30
    butter: 7
  yieldGrams: 387
  portions: { piece: 387 }
  art: potato
  popularity: 22
- id: draniki
  name: { en: Potato pancakes, ru: Драники }
  aliases: { en: [draniki, latkes], ru: [деруны, картофельные оладьи] }
  ingredients:
    potato-raw: 800
    onion: 100
    egg-raw: 50
    wheat-flour: 45
    sunflower-oil: 65
    salt: 7
  yieldGrams: 770
  portions: { piece: 50, serving: 200 }
  art: pancakes
  popularity: 46
- id: sweet-potato-fries
  name: { en: Sweet potato fries, ru: Батат фри }
  aliases: { en: [fried sweet potato, sweet potato wedges], ru: [] }
  ingredients:
    sweet-potato-raw: 700
    sunflower-oil: 40
    cornstarch: 12
    salt: 4
  yieldGrams: 470
  portions: { serving: 120 }
  art: fries
  popularity: 32
- id: cabbage-braised
  name: { en: Braised cabbage, ru: Капуста тушёная }
  aliases: { en: [stewed cabbage], ru: [жареная капуста] }
  ingredients:
    cabbage: 1000
    carrot: 140
    onion: 140
    tomato-paste: 45
    sunflower-oil: 45
    water: 120
    sugar: 6
    salt: 9
  yieldGrams: 1130
  portions: { serving: 200, spoon: 30 }
  art: panDish
  popularity: 60
- id: vegetable-stew
  name: { en: Vegetable stew, ru: Рагу овощное }
  aliases: { en: [], ru: [рагу, тушёные овощи] }
  ingredients:
    zucchini: 450
    potato-raw: 400
    cabbage: 300
    carrot: 150
    onion: 140
    bell-pepper: 140
    tomato: 220
    sunflower-oil: 50
    salt: 11
  yieldGrams: 1530
  portions: { serving: 200, spoon: 30 }
  art: stew
  popularity: 58
- id: grilled-vegetables
  name: { en: Grilled vegetables, ru: Овощи гриль }
  aliases: { en: [], ru: [] }
  ingredients:
    zucchini: 300
    eggplant: 280
    bell-pepper: 280
    red-onion: 110
    mushrooms: 150
    olive-oil: 30
    salt: 5
  yieldGrams: 850
  portions: { serving: 180 }
  art: panDish
  popularity: 48
- id: roasted-vegetables
  name: { en: Roasted vegetables, ru: Овощи запечённые }
  aliases: { en: [roast veg, mediterranean veg, root veg, roasted root vegetables], ru: [] }
  ingredients:
    carrot: 250
    bell-pepper: 250
    zucchini: 280
    red-onion: 140
    broccoli-raw: 220
    olive-oil: 35
    salt: 5
  yieldGrams: 850
  portions: { serving: 180 }
  art: panDish
  popularity: 50
- id: vegetable-stir-fry
  name: { en: Vegetable stir-fry, ru: Овощи вок }
  aliases: { en: [], ru: [жареные овощи] }
  ingredients:
    broccoli-raw: 250
    bell-pepper: 200
    carrot: 130
    snap-peas: 140
    mushrooms: 130
    soy-sauce: 40
    sunflower-oil: 25
    garlic: 10
    ginger: 8
  yieldGrams: 790
  portions: { serving: 200, spoon: 30 }
  art: panDish
  popularity: 34
- id: ratatouille
  name: { en: Ratatouille, ru: Рататуй }
  aliases: { en: [], ru: [] }
  ingredients:
    eggplant: 400
    zucchini: 400
    bell-pepper: 260
    tomato: 550
    onion: 160
    olive-oil: 55
    garlic: 12
    salt: 9
  yieldGrams: 1370
  portions: { serving: 200, spoon: 30 }
  art: panDish
  popularity: 26
- id: ajapsandali
  name: { en: Ajapsandali, ru: Аджапсандали }
  aliases: { en: [], ru: [соте из баклажанов, овощное соте] }
  ingredients:
    eggplant: 700
    bell-pepper: 300
    tomato: 450
    onion: 200
    sunflower-oil: 70
    garlic: 18
    cilantro: 25
    salt: 10
  yieldGrams: 1310
  portions: { serving: 200, spoon: 30 }
  art: eggplant
  popularity: 18
- id: zucchini-fried
  name: { en: Fried zucchini, ru: Кабачки жареные }
  aliases: { en: [fried courgette], ru: [] }
  ingredients:
    zucchini: 700
    wheat-flour: 45
    sunflower-oil: 45
    salt: 5
  yieldGrams: 560
  portions: { serving: 150 }
  art: panDish
  popularity: 36
- id: zucchini-fritters
  name: { en: Zucchini fritters, ru: Оладьи из кабачков }
  aliases: { en: [courgette fritters], ru: [кабачковые оладьи, кабачковые драники, котлета кабачковая] }
  ingredients:
    zucchini: 650
    egg-raw: 100
    wheat-flour: 95
    sunflower-oil: 40
    garlic: 5
    salt: 5
  yieldGrams: 640
  portions: { piece: 45, serving: 180 }
  art: pancakes
  popularity: 38
- id: eggplant-fried
  name: { en: Fried eggplant, ru: Баклажаны жареные }
  aliases: { en: [fried aubergine], ru: [] }
  ingredients:
    eggplant: 700
    sunflower-oil: 60
    garlic: 10
    salt: 5
  yieldGrams: 530
  portions: { serving: 150 }
  art: eggplant
  popularity: 28
- id: eggplant-walnut-rolls
  name: { en: Eggplant rolls with walnuts, ru: Рулетики из баклажанов с орехами }
  aliases: { en: [badrijani], ru: [бадриджани] }
  ingredients:
    eggplant: 600
    walnuts: 150
    sunflower-oil: 50
    garlic: 12
    cilantro: 20
    water: 50
    salt: 6
  yieldGrams: 660
  portions: { piece: 35 }
  art: eggplant
  popularity: 16
- id: eggplant-parmesan
  name: { en: Eggplant parmesan, ru: Баклажаны пармиджано }
  aliases: { en: [aubergine parmigiana, eggplant parm], ru: [] }
  ingredients:
    eggplant: 900
    marinara-sauce: 550
    mozzarella: 240
    parmesan: 60
    olive-oil: 60
    breadcrumbs: 60
    salt: 4
  yieldGrams: 1390
  portions: { serving: 250 }
  art: eggplant
  popularity: 16
- id: moussaka
  name: { en: Moussaka, ru: Мусака }
  aliases: { en: [], ru: [] }
  ingredients:
    eggplant: 750
    lamb-ground-raw: 450
    tomatoes-canned: 400
    onion: 140
    white-sauce: 450
    parmesan: 45
    olive-oil: 45
    salt: 7
  yieldGrams: 1780
  portions: { serving: 280 }
  art: panDish
  popularity: 20
- id: mushrooms-fried
  name: { en: Fried mushrooms with onions, ru: Грибы жареные с луком }
  aliases: { en: [sauteed mushrooms, garlic mushrooms], ru: [жареные грибы, жареные шампиньоны] }
  ingredients:
    mushrooms: 600
    onion: 160
    sunflower-oil: 35
    salt: 5
  yieldGrams: 480
  portions: { serving: 120 }
  art: mushroom
  popularity: 42
- id: mushrooms-smetana
  name: { en: Mushrooms in sour cream, ru: Грибы в сметане }
  aliases: { en: [], ru: [] }
  ingredients:
    mushrooms: 600
    onion: 130
    smetana-15: 170
    butter: 20
    salt: 5
  yieldGrams: 610
  portions: { serving: 150 }
  art: mushroom
  popularity: 22
- id: cauliflower-battered
  name: { en: Cauliflower in batter, ru: Капуста цветная в кляре }
  aliases: { en: [], ru: [] }
  ingredients:
    cauliflower-cooked: 550
    egg-raw: 100
    wheat-flour: 55
    sunflower-oil: 40
    salt: 4
  yieldGrams: 660
  portions: { serving: 150 }
  art: broccoli
  popularity: 22
- id: cauliflower-cheese
  name: { en: Cauliflower cheese, ru: Капуста цветная с сыром }
  aliases: { en: [], ru: [] }
  ingredients:
    cauliflower-cooked: 700
    milk-2: 420
    cheddar: 120
    butter: 35
    wheat-flour: 35
    salt: 3
  yieldGrams: 1160
  portions: { serving: 200, spoon: 30 }
  art: broccoli
  popularity: 20
- id: green-bean-casserole
  name: { en: Green bean casserole, ru: Запеканка из стручковой фасоли }
  aliases: { en: [], ru: [] }
  ingredients:
    green-beans-cooked: 600
    white-sauce: 300
    mushrooms: 150
    onion-fried: 80
    breadcrumbs: 30
    salt: 3
  yieldGrams: 1020
  portions: { serving: 150 }
  art: panDish
  popularity: 12
- id: creamed-spinach
  name: { en: Creamed spinach, ru: Шпинат в сливках }
  aliases: { en: [], ru: [] }
  ingredients:
    spinach-frozen: 500
    cream-20: 180
    onion: 70
    butter: 20
    salt: 3
  yieldGrams: 620
  portions: { serving: 120 }
  art: leafyGreen
  popularity: 12
- id: cabbage-cutlet
  name: { en: Cabbage cutlet, ru: Котлета капустная }
  aliases: { en: [], ru: [овощная котлета] }
  ingredients:
    cabbage-boiled: 600
    semolina-dry: 65
    egg-raw: 50
    onion: 80
    breadcrumbs: 40
    sunflower-oil: 40
    salt: 6
  yieldGrams: 750
  portions: { piece: 75 }
  art: panDish
  popularity: 14
- id: carrot-cutlet
  name: { en: Carrot cutlet, ru: Котлета морковная }
  aliases: { en: [], ru: [котлета свекольная] }
  ingredients:
    carrot-boiled: 600
    semolina-dry: 60
    egg-raw: 50
    sugar: 12
    breadcrumbs: 40
    sunflower-oil: 35
    salt: 4
  yieldGrams: 700
  portions: { piece: 75 }
  art: carrot
  popularity: 10
- id: potato-cutlet
  name: { en: Potato cutlet, ru: Котлета картофельная }
  aliases: { en: [potato patty], ru: [картофельные биточки] }
  ingredients:
    { potato-boiled: 700, egg-raw: 50, wheat-flour: 30, breadcrumbs: 40, sunflower-oil: 40, salt: 6 }
  yieldGrams: 790
  portions: { piece: 75 }
  art: panDish
  popularity: 20
- id: lobio
  name: { en: Lobio, ru: Лобио }
  aliases: { en: [], ru: [тушёная фасоль] }
  ingredients:
    kidney-beans-cooked: 750
    onion: 200
    walnuts: 55
    sunflower-oil: 30
    garlic: 12
    cilantro: 25
    water: 150
    salt: 8
  yieldGrams: 1130
  portions: { serving: 200, spoon: 30 }
  art: beans
  popularity: 26
- id: pkhali
  name: { en: Spinach pkhali, ru: Пхали из шпината }
  aliases: { en: [], ru: [пхали] }
  ingredients:
    spinach-cooked: 350
    walnuts: 110
    onion: 40
    garlic: 8
    cilantro: 20
    wine-vinegar: 12
    salt: 4
  yieldGrams: 544
  portions: { serving: 100, piece: 35 }
  art: leafyGreen
  popularity: 12
- id: falafel
  name: { en: Falafel, ru: Фалафель }
  aliases: { en: [], ru: [] }
  ingredients:
    chickpeas-dry: 250
    water: 260
    onion: 90
    parsley: 35
    garlic: 12
    cumin: 4
    sunflower-oil: 80
    salt: 7
  yieldGrams: 650
  portions: { serving: 100, piece: 20 }
  art: falafel
  popularity: 36
- id: baba-ganoush
  name: { en: Baba ganoush, ru: Бабагануш }
  aliases: { en: [moutabal, mutabbal], ru: [] }
  ingredients:
    eggplant-cooked: 500
    tahini: 60
    olive-oil: 20
    lemon-juice: 30
    garlic: 6
    salt: 4
  yieldGrams: 620
  portions: { serving: 60, spoon: 15 }
  art: eggplant
  popularity: 12
- id: tofu-scramble
  name: { en: Tofu scramble, ru: Скрэмбл из тофу }
  aliases: { en: [], ru: [] }
  ingredients:
    tofu: 400
    bell-pepper: 90
    spinach: 60
    onion: 60
    olive-oil: 15
    turmeric: 2
    salt: 3
  yieldGrams: 540
  portions: { serving: 200, spoon: 30 }
  art: panDish
  popularity: 16
- id: buckwheat-mushrooms
  name: { en: Buckwheat with mushrooms, ru: Гречка с грибами }
  aliases: { en: [], ru: [] }
  ingredients:
    buckwheat-cooked: 700
    mushrooms: 300
    onion: 130
    sunflower-oil: 30
    salt: 6
  yieldGrams: 1000
  portions: { serving: 200, spoon: 30 }
  art: bowl
  popularity: 40
- id: rice-vegetables
  name: { en: Rice with vegetables, ru: Рис с овощами }
  aliases: { en: [vegetable rice, vegetable pilaf], ru: [овощной плов] }
  ingredients:
    white-rice-cooked: 650
    mixed-vegetables-frozen: 320
    onion: 80
    sunflower-oil: 25
    salt: 6
  yieldGrams: 1020
  portions: { serving: 200, spoon: 30 }
  art: rice
  popularity: 50
- id: rice-butter
  name: { en: Rice with butter, ru: Рис с маслом }
  aliases: { en: [buttered rice], ru: [] }
  ingredients: { white-rice-cooked: 200, butter: 7, salt: 1 }
  yieldGrams: 208
  portions: { serving: 200, spoon: 30 }
  art: rice
  popularity: 34
- id: rice-and-beans
  name: { en: Rice and beans, ru: Рис с фасолью }
  aliases: { en: [red beans and rice], ru: [] }
  ingredients:
    white-rice-cooked: 500
    black-beans-cooked: 400
    onion: 90
    olive-oil: 20
    cumin: 3
    salt: 6
  yieldGrams: 990
  portions: { serving: 250, cup: 200 }
  art: rice
  popularity: 32
- id: mexican-rice
  name: { en: Mexican rice, ru: Рис по-мексикански }
  aliases: { en: [spanish rice, arroz rojo, arroz a la mexicana], ru: [] }
  ingredients:
    white-rice-dry: 280
    passata: 200
    onion: 90
    sunflower-oil: 28
    water: 600
    salt: 7
  yieldGrams: 990
  portions: { serving: 150 }
  art: rice
  popularity: 20
- id: ajvar
  name: { en: Ajvar, ru: Айвар }
  aliases: { en: [], ru: [] }
  ingredients: { bell-pepper: 1000, eggplant: 300, tomato-paste: 80, sunflower-oil: 70, sugar: 20, salt: 10 }
  yieldGrams: 800
  portions: { spoon: 18 }
  art: jar
  popularity: 5
