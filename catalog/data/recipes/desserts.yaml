- id: cherry-and-berry-crumble
  title: { en: Cherry and berry crumble, ru: Крамбл с вишней и ягодами }
  description:
    en: Frozen fruit baked under an oat topping, with yogurt to serve.
    ru: Замороженные ягоды под овсяной крошкой, с йогуртом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/cherry-berry-crumble/
  servings: 6
  minutes: 40
  slots: [snack]
  art: pie
  sourceKcal: 252
  ingredients:
    cherries: 200
    mixed-berries-frozen: 200
    wheat-flour: 150
    light-spread: 75
    oats-dry: 30
    brown-sugar: 13
    yogurt-low-fat: 240

- id: orange-rice-cream
  title: { en: Orange rice cream, ru: Рисовый крем с апельсином }
  description:
    en: A smooth milk pudding sweetened by sultanas.
    ru: Гладкий молочный пудинг, сладкий от изюма.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/orange-and-sultana-milk-pudding/
  servings: 4
  minutes: 15
  slots: [breakfast, snack]
  art: custard
  sourceKcal: 216
  ingredients:
    orange: 280
    milk-2: 618
    rice-flour: 80
    sultanas: 60

- id: grilled-pineapple-with-coconut
  title: { en: Grilled pineapple with coconut, ru: Ананас на гриле с кокосом }
  description:
    en: Charred slices with a squeeze of lime.
    ru: Подрумяненные ломтики с соком лайма.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/chargrilled-pineapple/
  servings: 4
  minutes: 10
  slots: [snack]
  art: pineapple
  sourceKcal: 83
  ingredients:
    pineapple: 600
    lime-juice: 25
    desiccated-coconut: 8

- id: bananas-in-orange-sauce
  title: { en: Bananas in orange sauce, ru: Бананы в апельсиновом соусе }
  description:
    en: Warmed in the pan and served with thick yogurt.
    ru: Прогретые на сковороде бананы с густым йогуртом.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/warm-bananas-and-yoghurt/
  servings: 4
  minutes: 8
  slots: [breakfast, snack]
  art: banana
  sourceKcal: 172
  ingredients:
    light-spread: 20
    banana: 420
    orange-juice: 70
    yogurt-greek: 80

- id: banana-bread-and-butter-pudding
  title: { en: Banana bread and butter pudding, ru: Хлебный пудинг с бананом }
  description:
    en: Bread and fruit baked in a light vanilla custard.
    ru: Хлеб и фрукты, запечённые в лёгкой ванильной заливке.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/banana-and-sultana-bread-and-butter-pudding/
  servings: 4
  minutes: 45
  slots: [snack]
  art: custard
  sourceKcal: 270
  ingredients:
    light-spread: 25
    white-bread: 144
    banana: 210
    sultanas: 25
    egg-raw: 100
    milk-1: 464
    vanilla-extract: 4
    sugar: 10

- id: chocolate-and-avocado-mousse
  title: { en: Chocolate and avocado mousse, ru: Шоколадный мусс из авокадо }
  description:
    en: A rich blender dessert with no cream or eggs.
    ru: Насыщенный десерт из блендера без сливок и яиц.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Desserts/AvocadoChocolateMousseOCT2022.pdf
  servings: 4
  minutes: 10
  slots: [snack]
  art: chocolate
  sourceKcal: 320
  ingredients:
    chocolate-dark: 85
    avocado: 300
    cocoa-powder: 22
    maple-syrup: 80
    milk-1: 45
    vanilla-extract: 4

- id: little-yogurt-cheesecakes
  title: { en: Little yogurt cheesecakes, ru: Йогуртовые мини-чизкейки }
  description:
    en: They set in the fridge on a thin biscuit base.
    ru: Застывают в холодильнике на тонкой основе из печенья.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Desserts/No-Bake-Mini-CheesecakesDEC2021.pdf
  servings: 4
  minutes: 70
  slots: [snack]
  art: cake
  sourceKcal: 170
  ingredients:
    graham-cracker: 18
    butter: 14
    yogurt-greek-nonfat: 180
    cream-cheese-light: 113
    sugar: 31
    vanilla-extract: 4

- id: pumpkin-cheesecake-cups
  title: { en: Pumpkin cheesecake cups, ru: Тыквенные чизкейки в стаканчиках }
  description:
    en: Cinnamon pumpkin cream on an oat and pecan base.
    ru: Тыквенный крем с корицей на основе из хлопьев и пекана.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Desserts/No-BakeMiniPumpkinCheesecakesNOV2022.pdf
  servings: 8
  minutes: 145
  slots: [snack]
  art: cake
  sourceKcal: 200
  ingredients:
    oats-dry: 40
    pecans: 27
    brown-sugar: 41
    butter: 28
    cinnamon: 5
    cream-cheese: 227
    pumpkin-puree: 184
    yogurt-greek-nonfat: 150
    sugar: 67

- id: tofu-tiramisu-cups
  title: { en: Tofu tiramisu cups, ru: Тирамису с тофу }
  description:
    en: Silken tofu lightens the cream between coffee-soaked layers.
    ru: Шёлковый тофу облегчает крем между кофейными слоями.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Desserts/Tiramisu-ParfaitsDEC2021.pdf
  servings: 4
  minutes: 140
  slots: [snack]
  art: cake
  sourceKcal: 345
  ingredients:
    silken-tofu: 349
    cream-cheese-light: 113
    sugar: 50
    coffee-black: 240
    cinnamon: 1
    graham-cracker: 112
    cocoa-powder: 7

- id: tropical-fruit-with-banana-yogurt
  title: { en: Tropical fruit with banana yogurt, ru: Тропические фрукты с банановым соусом }
  description:
    en: Mango, papaya and pineapple to dip and share.
    ru: Манго, папайя и ананас с соусом для макания.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/tropical-fruits-with-banana-dip/
  servings: 4
  minutes: 10
  slots: [breakfast, snack]
  art: mango
  sourceKcal: 130
  ingredients:
    mango: 207
    papaya: 250
    pineapple-canned: 200
    strawberries: 100
    banana: 110
    yogurt-low-fat: 80

- id: frozen-grape-skewers
  title: { en: Frozen grape skewers, ru: Замороженный виноград на шпажках }
  description:
    en: Grapes turn into bites of sorbet in the freezer.
    ru: В морозилке виноград превращается в шарики сорбета.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/grapesicles
  servings: 4
  minutes: 35
  slots: [snack]
  art: grapes
  sourceKcal: 83
  ingredients:
    grapes: 470
