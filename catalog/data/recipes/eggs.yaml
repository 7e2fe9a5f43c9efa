- id: two-pepper-omelette
  title: { en: Two-pepper omelette, ru: Омлет с разноцветным перцем }
  description:
    en: A bright omelette with sweet peppers and spring onion.
    ru: Яркий омлет со сладким перцем и зелёным луком.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/vegetable-omelettes/
  servings: 4
  minutes: 25
  slots: [breakfast, lunch, dinner]
  art: friedEgg
  sourceKcal: 190
  ingredients:
    canola-oil: 9
    bell-pepper: 140
    yellow-bell-pepper: 140
    green-onion: 70
    egg-raw: 400
    milk-1: 60

- id: potato-and-bacon-hash-with-egg
  title: { en: Potato and bacon hash with egg, ru: Картофель с беконом и яйцом пашот }
  description:
    en: Yesterday's potatoes crisped in the pan under a runny yolk.
    ru: Вчерашний картофель, подрумяненный на сковороде, с жидким желтком.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/potato-and-poached-egg-hash/
  servings: 4
  minutes: 20
  slots: [breakfast, lunch]
  art: panDish
  sourceKcal: 209
  ingredients:
    canola-oil: 9
    back-bacon: 56
    potato-boiled: 400
    green-onion: 50
    tomato: 360
    egg-raw: 200

- id: mushroom-caps-with-scrambled-eggs
  title: { en: Mushroom caps with scrambled eggs, ru: Шляпки грибов с яичницей }
  description:
    en: Big grilled mushrooms hold soft eggs, with peppers and pita alongside.
    ru: Крупные грибы с гриля с нежной болтуньей, перцем и питой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/scrambled-eggs-on-mushrooms-with-grilled-peppers/
  servings: 4
  minutes: 20
  slots: [breakfast, lunch]
  art: mushroom
  sourceKcal: 369
  ingredients:
    bell-pepper: 280
    portobello-mushroom: 336
    egg-raw: 300
    milk-skim: 60
    light-spread: 10
    cherry-tomatoes: 180
    whole-wheat-pita: 240

- id: mini-mushroom-quiches-without-pastry
  title: { en: Mini mushroom quiches without pastry, ru: Мини-киши с грибами без теста }
  description:
    en: Small baked egg cups with a crisp side salad.
    ru: Маленькие яичные запеканки с хрустящим салатом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/no-pastry-mini-mushroom-quiches/
  servings: 4
  minutes: 35
  slots: [breakfast, snack]
  art: pie
  sourceKcal: 99
  ingredients:
    light-spread: 5
    canola-oil: 14
    mushrooms: 100
    onion: 70
    egg-raw: 100
    milk-2: 50
    cheddar-reduced-fat: 10
    iceberg-lettuce: 130
    green-bell-pepper: 70
    celery: 40
    cucumber: 90

- id: shakshuka-with-eggplant-and-chickpeas
  title: { en: Shakshuka with eggplant and chickpeas, ru: Шакшука с баклажаном и нутом }
  description:
    en: Eggs poached in a thick, spiced vegetable sauce.
    ru: Яйца, томлённые в густом пряном овощном соусе.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/shakshuka/
  servings: 4
  minutes: 45
  slots: [breakfast, lunch, dinner]
  art: panDish
  sourceKcal: 417
  ingredients:
    canola-oil: 14
    onion: 130
    bell-pepper: 70
    yellow-bell-pepper: 70
    garlic: 18
    eggplant: 300
    tomatoes-canned: 800
    tomato-paste: 32
    cumin: 4
    chickpeas-canned: 240
    salt: 3
    cayenne-pepper: 1
    spinach: 200
    egg-raw: 270
    cilantro: 15

- id: zucchini-frittata-with-toast
  title: { en: Zucchini frittata with toast, ru: Фриттата с кабачком и тостом }
  description:
    en: Grated zucchini keeps this thick omelette juicy.
    ru: Тёртый кабачок делает пышный омлет сочным.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/courgette-and-tomato-vegetable-frittata/
  servings: 4
  minutes: 22
  slots: [breakfast, lunch, dinner]
  art: friedEgg
  sourceKcal: 222
  ingredients:
    canola-oil: 9
    egg-raw: 300
    milk-2: 30
    whole-wheat-bread: 144
    tomato: 180
    zucchini: 200

- id: pasta-frittata-with-cheese
  title: { en: Pasta frittata with cheese, ru: Фриттата с макаронами и сыром }
  description:
    en: Cut it in wedges and eat it hot or from a lunch box.
    ru: Нарежьте на дольки и ешьте горячей или берите с собой.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/pasta-vegetable-cheese-wedges/
  servings: 4
  minutes: 35
  slots: [lunch, dinner]
  art: friedEgg
  sourceKcal: 218
  ingredients:
    pasta-dry: 100
    canola-oil: 5
    onion: 70
    zucchini: 200
    carrot: 80
    egg-raw: 200
    cheddar-reduced-fat: 50
    oregano: 2

- id: macaroni-and-vegetable-bake
  title: { en: Macaroni and vegetable bake, ru: Запеканка из макарон с овощами }
  description:
    en: Eggs and cheddar hold pasta, peas and pepper in neat slices.
    ru: Яйца и чеддер скрепляют макароны, горошек и перец.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/macaroni-and-vegetable-slices/
  servings: 4
  minutes: 40
  slots: [lunch, dinner]
  art: pie
  sourceKcal: 242
  ingredients:
    pasta-dry: 100
    canola-oil: 5
    bell-pepper: 140
    zucchini: 130
    green-peas-frozen: 100
    egg-raw: 200
    milk-2: 30
    cheddar-reduced-fat: 50
    oregano: 2

- id: eggs-with-paprika-onions
  title: { en: Eggs with paprika onions, ru: Яйца с луком и паприкой }
  description:
    en: Sweet onions and tomatoes on toast, topped with an egg.
    ru: Тост со сладким луком, помидорами и яйцом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/eggs-paprika/
  servings: 4
  minutes: 25
  slots: [breakfast]
  art: friedEgg
  sourceKcal: 209
  ingredients:
    egg-raw: 200
    whole-wheat-bread: 144
    onion: 260
    canola-oil: 9
    tomato: 360
    paprika: 7

- id: scrambled-eggs-with-mushrooms-and-tomatoes
  title: { en: Scrambled eggs with mushrooms and tomatoes, ru: Болтунья с грибами и помидорами }
  description:
    en: Two eggs each, with grilled vegetables and toast.
    ru: По два яйца на порцию, овощи с гриля и тост.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/super-scrambled-eggs/
  servings: 4
  minutes: 15
  slots: [breakfast]
  art: friedEgg
  sourceKcal: 255
  ingredients:
    tomato: 360
    mushrooms: 140
    whole-wheat-bread: 144
    egg-raw: 400
    milk-1: 60
    light-spread: 10

- id: lighter-english-breakfast
  title: { en: Lighter English breakfast, ru: Лёгкий английский завтрак }
  description:
    en: Bacon, egg, beans and vegetables with only a teaspoon of oil.
    ru: Бекон, яйцо, фасоль и овощи всего на чайной ложке масла.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/healthier-full-english-breakfast/
  servings: 4
  minutes: 20
  slots: [breakfast]
  art: bacon
  sourceKcal: 262
  ingredients:
    back-bacon: 100
    tomato: 720
    mushrooms: 250
    water: 50
    baked-beans: 420
    canola-oil: 5
    egg-raw: 200

- id: haddock-with-spinach-and-egg
  title: { en: Haddock with spinach and egg, ru: Пикша со шпинатом и яйцом }
  description:
    en: Poached fish and egg stacked on toast with wilted greens.
    ru: Припущенная рыба и яйцо пашот на тосте со шпинатом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/haddock-florentine/
  servings: 4
  minutes: 15
  slots: [breakfast, lunch]
  art: fish
  sourceKcal: 322
  ingredients:
    haddock-raw: 480
    tomato: 360
    egg-raw: 200
    whole-wheat-bread: 144
    light-spread: 20
    spinach: 300

- id: ham-and-egg-muffins
  title: { en: Ham and egg muffins, ru: Маффины с ветчиной и яйцом }
  description:
    en: A homemade breakfast sandwich in ten minutes.
    ru: Домашний сэндвич на завтрак за десять минут.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/english-breakfast-muffins/
  servings: 4
  minutes: 10
  slots: [breakfast]
  art: sandwich
  sourceKcal: 291
  ingredients:
    english-muffin: 250
    egg-raw: 200
    milk-1: 30
    canola-oil: 2
    cream-cheese-light: 40
    ham-lean: 92

- id: avocado-stuffed-eggs
  title: { en: Avocado stuffed eggs, ru: 'Яйца, фаршированные авокадо' }
  description:
    en: Mashed avocado takes the place of mayonnaise.
    ru: Вместо майонеза в начинке мякоть авокадо.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/AvocadoDeviledEggsOCT2022.pdf
  servings: 1
  minutes: 5
  slots: [breakfast, snack]
  art: egg
  sourceKcal: 270
  ingredients:
    egg-raw: 100
    avocado: 38
    lemon-juice: 4
    olive-oil: 3

- id: egg-muffins-with-chicken
  title: { en: Egg muffins with chicken, ru: Яичные маффины с курицей }
  description:
    en: A make-ahead breakfast that uses up leftover vegetables.
    ru: Завтрак впрок, в который уйдут остатки овощей.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/CrustlessQuicheMuffinsJAN2023.pdf
  servings: 4
  minutes: 35
  slots: [breakfast]
  art: cupcake
  sourceKcal: 165
  ingredients:
    broccoli-cooked: 80
    mushrooms-boiled: 75
    cheddar: 56
    chicken-breast-cooked: 47
    egg-raw: 300
    milk-1: 122
    salt: 1.5

- id: eggs-benedict-with-yogurt-hollandaise
  title: { en: Eggs Benedict with yogurt hollandaise, ru: Яйца бенедикт с йогуртовым соусом }
  description:
    en: The brunch classic with far less butter in the sauce.
    ru: Классика позднего завтрака с лёгким соусом.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Eggs-BenedictAUG2021.pdf
  servings: 2
  minutes: 20
  slots: [breakfast, lunch]
  art: friedEgg
  sourceKcal: 295
  ingredients:
    egg-raw: 100
    whole-wheat-english-muffin: 66
    back-bacon: 56
    yogurt-greek-nonfat: 15
    butter: 5
    egg-yolk-raw: 17
    lemon-juice: 8
    cream-10: 8

- id: avocado-toast-with-egg-and-feta
  title: { en: Avocado toast with egg and feta, ru: 'Тост с авокадо, яйцом и фетой' }
  description:
    en: Garlic-rubbed toast with lime, avocado and a fried egg.
    ru: Натёртый чесноком тост с лаймом, авокадо и глазуньей.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Garlic-Avocado-Toast-with-Fried-EggAUG2021.pdf
  servings: 2
  minutes: 20
  slots: [breakfast, lunch]
  art: avocado
  sourceKcal: 280
  ingredients:
    whole-wheat-bread: 64
    garlic: 3
    avocado: 75
    lime-juice: 15
    egg-raw: 100
    parsley: 4
    feta: 9

- id: three-egg-vegetable-omelette
  title: { en: Three-egg vegetable omelette, ru: Омлет из трёх яиц с овощами }
  description:
    en: Folded around mushrooms, pepper and a little cheese.
    ru: С начинкой из грибов, перца и сыра.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Loaded-Vegetable-OmeletOCT2021.pdf
  servings: 1
  minutes: 20
  slots: [breakfast, lunch, dinner]
  art: friedEgg
  sourceKcal: 350
  ingredients:
    egg-raw: 150
    milk-1: 45
    olive-oil: 4.5
    onion: 53
    mushrooms: 23
    bell-pepper: 50
    cheddar-reduced-fat: 14

- id: sausage-and-egg-strata
  title: { en: Sausage and egg strata, ru: Страта с колбасками и яйцом }
  description:
    en: A savoury bread pudding for one, made in the microwave.
    ru: Сытная хлебная запеканка на одного из микроволновки.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/MicrowaveBreakfastStrataOCT2022.pdf
  servings: 1
  minutes: 10
  slots: [breakfast]
  art: panDish
  sourceKcal: 445
  ingredients:
    bell-pepper: 60
    onion: 40
    sausage-turkey: 56
    whole-wheat-english-muffin: 66
    egg-raw: 100
    cheddar: 14
    milk-1: 30

- id: microwave-omelette-with-turkey
  title: { en: Microwave omelette with turkey, ru: Омлет с индейкой в микроволновке }
  description:
    en: Eggs, sliced turkey and pepper with no pan to wash.
    ru: Яйца, индейка и перец, и не нужно мыть сковороду.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/MicrowaveTurkeyAndVegetableOmeletSEP2022.pdf
  servings: 1
  minutes: 10
  slots: [breakfast]
  art: egg
  sourceKcal: 190
  ingredients:
    egg-raw: 100
    turkey-deli: 45
    bell-pepper: 65
    spinach: 8

- id: mug-omelette-with-cheese
  title: { en: Mug omelette with cheese, ru: Омлет с сыром в кружке }
  description:
    en: Two eggs and whatever vegetables are in the fridge.
    ru: Два яйца и любые овощи из холодильника.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/MicrowaveVegetableOmeletInAMugMAY2022.pdf
  servings: 1
  minutes: 10
  slots: [breakfast]
  art: egg
  sourceKcal: 265
  ingredients:
    bell-pepper: 50
    mushrooms: 35
    onion: 30
    water: 15
    egg-raw: 100
    cheddar: 28

- id: spinach-and-cheddar-frittata
  title: { en: Spinach and cheddar frittata, ru: Фриттата со шпинатом и чеддером }
  description:
    en: An oven omelette packed with greens and red pepper.
    ru: Омлет из духовки, в котором много зелени и красного перца.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Vegetarian-Spinach-and-Red-Pepper-Fritatta.pdf
  servings: 4
  minutes: 60
  slots: [breakfast, lunch, dinner]
  art: friedEgg
  sourceKcal: 225
  ingredients:
    canola-oil: 5
    bell-pepper: 60
    onion: 35
    spinach-frozen: 284
    egg-raw: 400
    milk-skim: 61
    oregano: 2
    cheddar: 56

- id: potato-and-pepper-frittata
  title: { en: Potato and pepper frittata, ru: Фриттата с картофелем и перцем }
  description:
    en: Started on the stove and finished in the oven.
    ru: Начинают готовить на плите, а доводят в духовке.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Breakfast/StoveToOvenVegetableFrittataNOV2022.pdf
  servings: 4
  minutes: 60
  slots: [breakfast, lunch]
  art: panDish
  sourceKcal: 290
  ingredients:
    olive-oil: 14
    bell-pepper: 135
    onion: 150
    salt: 3
    spinach-frozen: 156
    potato-raw: 280
    egg-raw: 400
    milk-1: 122
    cheddar: 56

- id: crustless-quiche-with-greens-and-feta
  title: { en: Crustless quiche with greens and feta, ru: Киш без теста с зеленью и фетой }
  description:
    en: A tender egg bake with zucchini and leafy greens.
    ru: Нежная яичная запеканка с кабачком и зеленью.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/MainDishes/Summer-Vegetable-Crustless-QuicheOCT2021.pdf
  servings: 6
  minutes: 55
  slots: [breakfast, lunch, dinner]
  art: pie
  sourceKcal: 145
  ingredients:
    olive-oil: 14
    onion: 75
    zucchini: 90
    spinach: 60
    egg-raw: 300
    milk-1: 183
    wheat-flour: 24
    baking-powder: 2
    paprika: 1
    salt: 1.5
    feta: 38
