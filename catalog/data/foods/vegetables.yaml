- id: tomato
  name: { en: Tomato, ru: Помидор }
  aliases:
    {
      en: [plum tomatoes, vine tomatoes, beef tomato, roma tomato, heirloom tomato],
      ru: [томат, помидорка, помидорчик, помидорина],
    }
  usda: '11529'
  portions: { piece: 123, slice: 20, cup: 180 }
  art: tomato
  diet: vegan
  popularity: 96

- id: cherry-tomatoes
  name: { en: Cherry tomatoes, ru: Помидоры черри }
  aliases: { en: [grape tomatoes], ru: [черри, томаты черри] }
  per100:
    { kcal: 27, proteinGrams: 0.8, fatGrams: 0.6, carbsGrams: 5.5, fiberGrams: 2.1, sodiumMilligrams: 6 }
  source: USDA FoodData Central 321360
  portions: { serving: 100, piece: 17, cup: 149 }
  art: tomato
  diet: vegan
  popularity: 78

- id: yellow-tomato
  name: { en: Yellow tomato, ru: Помидор жёлтый }
  usda: '11696'
  portions: { piece: 150 }
  art: tomato
  diet: vegan
  popularity: 14

- id: tomatoes-cooked
  name: { en: 'Tomatoes, cooked', ru: Помидоры тушёные }
  aliases: { en: [grilled tomatoes], ru: [запечённые помидоры] }
  usda: '11530'
  portions: { piece: 123, cup: 240 }
  art: tomato
  diet: vegan
  popularity: 22

- id: tomatoes-canned
  name: { en: 'Tomatoes, canned', ru: Томаты в собственном соку }
  aliases:
    {
      en: [tinned tomatoes, chopped tomatoes, diced tomatoes, preserved tomatoes],
      ru: [консервированные помидоры],
    }
  usda: '11531'
  portions: { cup: 240, can: 400 }
  art: cannedFood
  diet: vegan
  popularity: 42

- id: crushed-tomatoes
  name: { en: Crushed tomatoes, ru: Томаты измельчённые }
  usda: '11693'
  portions: { cup: 242, can: 400 }
  art: cannedFood
  diet: vegan
  popularity: 20

- id: sun-dried-tomatoes
  name: { en: Sun-dried tomatoes, ru: Томаты вяленые }
  aliases: { en: [sundried tomatoes], ru: [вяленые помидоры] }
  usda: '11956'
  portions: { serving: 20, piece: 3, cup: 110 }
  art: tomato
  diet: vegan
  popularity: 34

- id: pickled-tomatoes
  name: { en: Pickled tomatoes, ru: Помидоры маринованные }
  aliases: { en: [], ru: [солёные помидоры] }
  per100: { kcal: 30, proteinGrams: 0.5, fatGrams: 0, carbsGrams: 6.5 }
  source: Median of 3 Open Food Facts products
  portions: { piece: 70 }
  art: jar
  diet: vegan
  popularity: 32

- id: cucumber
  name: { en: Cucumber, ru: Огурец }
  aliases: { en: [], ru: [огурчик, огурцы, свежий огурец] }
  usda: '11205'
  portions: { piece: 120, slice: 7, cup: 104 }
  art: cucumber
  diet: vegan
  popularity: 96

- id: pickles
  name: { en: Pickles, ru: Огурец солёный }
  aliases: { en: [dill pickle], ru: [солёные огурцы, малосольный огурец] }
  usda: '11937'
  portions: { piece: 65, slice: 7 }
  art: cucumber
  diet: vegan
  popularity: 62

- id: gherkins
  name: { en: Gherkins, ru: Огурцы маринованные }
  aliases: { en: [cornichons, pickled cucumber], ru: [корнишоны] }
  usda: '11941'
  portions: { piece: 25, serving: 50 }
  art: cucumber
  diet: vegan
  popularity: 48

- id: sweet-pickles
  name: { en: Sweet pickles, ru: Огурцы в сладком маринаде }
  aliases: { en: [bread and butter pickles], ru: [] }
  usda: '11940'
  portions: { piece: 25, slice: 7 }
  art: cucumber
  diet: vegan
  popularity: 14

- id: potato-boiled
  name: { en: 'Potato, boiled', ru: Картофель варёный }
  aliases:
    {
      en: [potato, spuds, maris piper, yukon gold, yukon gold potatoes, red potatoes, white potato],
      ru:
        [
          картошка,
          картофель,
          отварной картофель,
          варёная картошка,
          картошечка,
          картошина,
          картофелина,
          бульба,
          картоха варёная,
        ],
    }
  usda: '11367'
  portions: { serving: 200, piece: 125, cup: 156 }
  art: potato
  diet: vegan
  popularity: 93

- id: potato-raw
  name: { en: 'Potato, raw', ru: Картофель сырой }
  aliases: { en: [], ru: [сырая картошка] }
  usda: '11352'
  portions: { piece: 150, cup: 150 }
  art: potato
  diet: vegan
  popularity: 52

- id: potato-baked
  name: { en: 'Potato, baked', ru: Картофель запечённый }
  aliases:
    {
      en: [jacket potato, baked potatoes, russet potato],
      ru: [печёная картошка, запечённая картошка, картошка в духовке],
    }
  usda: '11674'
  portions: { piece: 173, serving: 200 }
  art: potato
  diet: vegan
  popularity: 76

- id: potato-boiled-in-skin
  name: { en: 'Potato, boiled in skin', ru: Картофель в мундире }
  aliases:
    { en: [new potatoes, baby potatoes, fingerling potatoes], ru: [картошка в мундире, молодая картошка] }
  usda: '11365'
  portions: { serving: 200, piece: 136 }
  art: potato
  diet: vegan
  popularity: 50

- id: potato-flakes
  name: { en: Potato flakes, ru: Картофельные хлопья }
  aliases: { en: [instant mash powder], ru: [] }
  usda: '11378'
  portions: { serving: 30, cup: 60 }
  art: potato
  diet: vegan
  popularity: 12

- id: sweet-potato-baked
  name: { en: 'Sweet potato, baked', ru: Батат запечённый }
  aliases: { en: [sweet potato, kumara], ru: [батат, сладкий картофель] }
  usda: '11508'
  portions: { piece: 114, cup: 200 }
  art: sweetPotato
  diet: vegan
  popularity: 72

- id: sweet-potato-raw
  name: { en: 'Sweet potato, raw', ru: Батат сырой }
  usda: '11507'
  portions: { piece: 130, cup: 133 }
  art: sweetPotato
  diet: vegan
  popularity: 36

- id: sweet-potato-boiled
  name: { en: 'Sweet potato, boiled', ru: Батат варёный }
  aliases: { en: [mashed sweet potato, sweet potato mash], ru: [] }
  usda: '11510'
  portions: { piece: 151, cup: 328 }
  art: sweetPotato
  diet: vegan
  popularity: 34

- id: carrot
  name: { en: Carrot, ru: Морковь }
  aliases: { en: [raw carrot], ru: [морковка, сырая морковь, морковина] }
  usda: '11124'
  portions: { piece: 61, cup: 110 }
  art: carrot
  diet: vegan
  popularity: 86

- id: carrot-boiled
  name: { en: 'Carrot, boiled', ru: Морковь варёная }
  aliases: { en: [cooked carrots, steamed carrots], ru: [отварная морковь, варёная морковка] }
  usda: '11125'
  portions: { serving: 80, piece: 46, cup: 156 }
  art: carrot
  diet: vegan
  popularity: 54

- id: baby-carrots
  name: { en: Baby carrots, ru: Мини-морковь }
  aliases: { en: [carrot sticks], ru: [морковные палочки] }
  usda: '11960'
  portions: { serving: 85, piece: 10 }
  art: carrot
  diet: vegan
  popularity: 52

- id: onion
  name: { en: Onion, ru: Лук репчатый }
  aliases: { en: [yellow onion, white onion], ru: [лук, луковица, лучок, лучком, луковка] }
  usda: '11282'
  portions: { piece: 110, slice: 14, spoon: 10, cup: 160 }
  art: onion
  diet: vegan
  popularity: 80

- id: red-onion
  name: { en: Red onion, ru: Лук красный }
  aliases: { en: [], ru: [ялтинский лук] }
  per100:
    {
      kcal: 44,
      proteinGrams: 0.9,
      fatGrams: 0.1,
      carbsGrams: 9.9,
      fiberGrams: 2.2,
      sugarGrams: 5.8,
      sodiumMilligrams: 1,
    }
  source: USDA FoodData Central 790577
  portions: { piece: 110, slice: 14, cup: 160 }
  art: onion
  diet: vegan
  popularity: 52

- id: onion-fried
  name: { en: 'Onion, fried', ru: Лук жареный }
  aliases: { en: [sauteed onions], ru: [пассерованный лук] }
  usda: '11286'
  portions: { spoon: 15, cup: 87 }
  art: onion
  diet: vegan
  popularity: 38

- id: onion-boiled
  name: { en: 'Onion, boiled', ru: Лук варёный }
  usda: '11283'
  portions: { piece: 94, cup: 210 }
  art: onion
  diet: vegan
  popularity: 12

- id: sweet-onion
  name: { en: Sweet onion, ru: Лук сладкий }
  aliases: { en: [vidalia], ru: [салатный лук] }
  usda: '11294'
  portions: { piece: 200, slice: 20 }
  art: onion
  diet: vegan
  popularity: 14

- id: shallot
  name: { en: Shallot, ru: Лук-шалот }
  aliases: { en: [], ru: [шалот] }
  usda: '11677'
  portions: { piece: 30, spoon: 10 }
  art: onion
  diet: vegan
  popularity: 20

- id: leek
  name: { en: Leek, ru: Лук-порей }
  aliases: { en: [], ru: [порей] }
  usda: '11246'
  portions: { piece: 89, cup: 89 }
  art: onion
  diet: vegan
  popularity: 30

- id: leek-boiled
  name: { en: 'Leek, boiled', ru: Лук-порей варёный }
  usda: '11247'
  portions: { piece: 124 }
  art: onion
  diet: vegan
  popularity: 10

- id: garlic
  name: { en: Garlic, ru: Чеснок }
  aliases: { en: [garlic clove], ru: [зубчик чеснока, чесночок] }
  usda: '11215'
  portions: { piece: 3, teaspoon: 3 }
  art: garlic
  diet: vegan
  popularity: 62

- id: ginger
  name: { en: Ginger, ru: Имбирь }
  aliases: { en: [ginger root], ru: [корень имбиря] }
  usda: '11216'
  portions: { teaspoon: 2, slice: 2 }
  art: ginger
  diet: vegan
  popularity: 38

- id: bell-pepper
  name: { en: Bell pepper, ru: Перец болгарский }
  aliases:
    { en: [red pepper, sweet pepper, capsicum, pepper], ru: [перец, сладкий перец, перчик, перец рамиро] }
  usda: '11821'
  portions: { piece: 119, cup: 149, slice: 10 }
  art: bellPepper
  diet: vegan
  popularity: 82

- id: green-bell-pepper
  name: { en: Green bell pepper, ru: Перец болгарский зелёный }
  aliases: { en: [green pepper], ru: [] }
  usda: '11333'
  portions: { piece: 119, cup: 149 }
  art: bellPepper
  diet: vegan
  popularity: 48

- id: yellow-bell-pepper
  name: { en: Yellow bell pepper, ru: Перец болгарский жёлтый }
  aliases: { en: [yellow pepper], ru: [] }
  usda: '11951'
  portions: { piece: 150, cup: 149 }
  art: bellPepper
  diet: vegan
  popularity: 40

- id: bell-pepper-sauteed
  name: { en: 'Bell pepper, sauteed', ru: Перец жареный }
  aliases: { en: [fried peppers], ru: [] }
  usda: '11921'
  portions: { serving: 80, cup: 106 }
  art: bellPepper
  diet: vegan
  popularity: 20

- id: roasted-red-peppers
  name: { en: Roasted red peppers, ru: Перец печёный консервированный }
  aliases: { en: [jarred peppers, pimento], ru: [] }
  usda: '11916'
  portions: { piece: 60, cup: 140 }
  art: bellPepper
  diet: vegan
  popularity: 20

- id: chili-pepper
  name: { en: Chili pepper, ru: Перец чили }
  aliases: { en: [red chilli, hot pepper], ru: [острый перец] }
  usda: '11819'
  portions: { piece: 15, teaspoon: 3 }
  art: chili
  diet: vegan
  popularity: 30

- id: green-chili-pepper
  name: { en: Green chili pepper, ru: Перец чили зелёный }
  aliases: { en: [green chilli], ru: [] }
  usda: '11670'
  portions: { piece: 15 }
  art: chili
  diet: vegan
  popularity: 16

- id: green-chilies-canned
  name: { en: 'Green chilies, canned', ru: Перец чили консервированный }
  usda: '11980'
  portions: { spoon: 15, can: 113 }
  art: chili
  diet: vegan
  popularity: 8

- id: jalapeno
  name: { en: Jalapeno, ru: Халапеньо }
  usda: '11979'
  portions: { piece: 14 }
  art: chili
  diet: vegan
  popularity: 26

- id: jalapeno-pickled
  name: { en: 'Jalapeno, pickled', ru: Халапеньо маринованный }
  aliases: { en: [pepperoncini, banana peppers], ru: [] }
  usda: '11632'
  portions: { spoon: 10, piece: 22 }
  art: chili
  diet: vegan
  popularity: 18

- id: cabbage
  name: { en: Cabbage, ru: Капуста белокочанная }
  aliases: { en: [white cabbage, green cabbage], ru: [капуста, свежая капуста, капустка] }
  usda: '11109'
  portions: { serving: 100, cup: 89 }
  art: leafyGreen
  diet: vegan
  popularity: 78

- id: cabbage-boiled
  name: { en: 'Cabbage, boiled', ru: Капуста варёная }
  aliases: { en: [cooked cabbage], ru: [отварная капуста] }
  usda: '11110'
  portions: { serving: 150, cup: 150 }
  art: leafyGreen
  diet: vegan
  popularity: 32

- id: red-cabbage
  name: { en: Red cabbage, ru: Капуста краснокочанная }
  aliases: { en: [purple cabbage], ru: [красная капуста] }
  usda: '11112'
  portions: { serving: 100, cup: 89 }
  art: leafyGreen
  diet: vegan
  popularity: 36

- id: napa-cabbage
  name: { en: Napa cabbage, ru: Капуста пекинская }
  aliases: { en: [chinese cabbage, chinese leaf, celery cabbage], ru: [пекинка, китайская капуста] }
  usda: '11119'
  portions: { serving: 100, cup: 76 }
  art: leafyGreen
  diet: vegan
  popularity: 56

- id: savoy-cabbage
  name: { en: Savoy cabbage, ru: Капуста савойская }
  usda: '11114'
  portions: { serving: 100, cup: 70 }
  art: leafyGreen
  diet: vegan
  popularity: 14

- id: bok-choy
  name: { en: Bok choy, ru: Пак-чой }
  aliases: { en: [pak choi], ru: [бок-чой] }
  usda: '11116'
  portions: { cup: 70 }
  art: leafyGreen
  diet: vegan
  popularity: 24

- id: sauerkraut
  name: { en: Sauerkraut, ru: Капуста квашеная }
  aliases: { en: [], ru: [кислая капуста, квашенка] }
  usda: '11439'
  portions: { serving: 100, cup: 142, spoon: 15 }
  art: leafyGreen
  diet: vegan
  popularity: 62

- id: kimchi
  name: { en: Kimchi, ru: Кимчи }
  aliases: { en: [], ru: [кимчхи] }
  usda: '11118'
  portions: { serving: 50, cup: 150 }
  art: leafyGreen
  diet: vegan
  popularity: 38

- id: red-cabbage-pickled
  name: { en: 'Red cabbage, pickled', ru: Капуста маринованная }
  per100:
    {
      kcal: 49,
      proteinGrams: 1,
      fatGrams: 0.2,
      carbsGrams: 10.5,
      fiberGrams: 1.7,
      sugarGrams: 8.1,
      sodiumMilligrams: 954,
    }
  source: USDA FoodData Central 2710076
  portions: { serving: 50 }
  art: jar
  diet: vegan
  popularity: 14

- id: broccoli-cooked
  name: { en: 'Broccoli, cooked', ru: Брокколи варёная }
  aliases:
    {
      en:
        [
          broccoli,
          steamed broccoli,
          boiled broccoli,
          tenderstem broccoli,
          broccolini,
          purple sprouting broccoli,
        ],
      ru: [брокколи, брокколи на пару],
    }
  usda: '11091'
  portions: { cup: 156, serving: 100, piece: 37 }
  art: broccoli
  diet: vegan
  popularity: 84

- id: broccoli-raw
  name: { en: 'Broccoli, raw', ru: Брокколи сырая }
  aliases: { en: [], ru: [свежая брокколи] }
  usda: '11090'
  portions: { cup: 91, piece: 31 }
  art: broccoli
  diet: vegan
  popularity: 58

- id: broccoli-frozen
  name: { en: 'Broccoli, frozen', ru: Брокколи замороженная }
  usda: '11092'
  portions: { cup: 156 }
  art: broccoli
  diet: vegan
  popularity: 34

- id: broccoli-rabe
  name: { en: Broccoli rabe, ru: Рапини }
  aliases: { en: [rapini, cime di rapa, turnip tops, grelos], ru: [] }
  usda: '11097'
  portions: { serving: 85 }
  art: broccoli
  diet: vegan
  popularity: 8

- id: cauliflower-cooked
  name: { en: 'Cauliflower, cooked', ru: Цветная капуста варёная }
  aliases: { en: [cauliflower, steamed cauliflower, cauli, cauliflower steak], ru: [цветная капуста] }
  usda: '11136'
  portions: { cup: 124, serving: 100 }
  art: broccoli
  diet: vegan
  popularity: 64

- id: cauliflower-raw
  name: { en: 'Cauliflower, raw', ru: Цветная капуста сырая }
  aliases: { en: [cauliflower rice, riced cauliflower, cauli rice], ru: [] }
  usda: '11135'
  portions: { cup: 107, piece: 13 }
  art: broccoli
  diet: vegan
  popularity: 46

- id: brussels-sprouts-cooked
  name: { en: 'Brussels sprouts, cooked', ru: Брюссельская капуста варёная }
  aliases: { en: [brussels sprouts, brussel sprouts], ru: [брюссельская капуста] }
  usda: '11099'
  portions: { cup: 156, piece: 21 }
  art: leafyGreen
  diet: vegan
  popularity: 48

- id: brussels-sprouts-raw
  name: { en: 'Brussels sprouts, raw', ru: Брюссельская капуста сырая }
  usda: '11098'
  portions: { cup: 88, piece: 19 }
  art: leafyGreen
  diet: vegan
  popularity: 22

- id: kohlrabi
  name: { en: Kohlrabi, ru: Кольраби }
  usda: '11241'
  portions: { cup: 135 }
  art: leafyGreen
  diet: vegan
  popularity: 14

- id: zucchini
  name: { en: Zucchini, ru: Кабачок }
  aliases: { en: [courgette, marrow, zucchini noodles, zoodles, courgetti], ru: [цукини, кабачки] }
  usda: '11477'
  portions: { piece: 196, cup: 124 }
  art: cucumber
  diet: vegan
  popularity: 68

- id: zucchini-cooked
  name: { en: 'Zucchini, cooked', ru: Кабачок варёный }
  aliases: { en: [steamed courgette], ru: [кабачки на пару] }
  usda: '11478'
  portions: { cup: 180, serving: 150 }
  art: cucumber
  diet: vegan
  popularity: 44

- id: yellow-squash
  name: { en: Yellow squash, ru: Кабачок жёлтый }
  aliases: { en: [summer squash], ru: [] }
  usda: '11467'
  portions: { piece: 196, cup: 127 }
  art: cucumber
  diet: vegan
  popularity: 16

- id: pattypan-squash
  name: { en: Pattypan squash, ru: Патиссон }
  usda: '11475'
  portions: { cup: 130 }
  art: cucumber
  diet: vegan
  popularity: 9

- id: eggplant
  name: { en: Eggplant, ru: Баклажан }
  aliases: { en: [aubergine, brinjal, baingan], ru: [синенькие] }
  usda: '11209'
  portions: { piece: 300, cup: 82 }
  art: eggplant
  diet: vegan
  popularity: 56

- id: eggplant-cooked
  name: { en: 'Eggplant, cooked', ru: Баклажан варёный }
  aliases: { en: [baked aubergine], ru: [запечённый баклажан, печёный баклажан] }
  usda: '11210'
  portions: { serving: 150, cup: 99 }
  art: eggplant
  diet: vegan
  popularity: 40

- id: eggplant-pickled
  name: { en: 'Eggplant, pickled', ru: Баклажаны маринованные }
  usda: '43146'
  portions: { serving: 50, cup: 136 }
  art: eggplant
  diet: vegan
  popularity: 9

- id: pumpkin
  name: { en: Pumpkin, ru: Тыква }
  aliases: { en: [raw pumpkin], ru: [сырая тыква, тыковка] }
  usda: '11422'
  portions: { serving: 150, cup: 116 }
  art: melon
  diet: vegan
  popularity: 52

- id: pumpkin-cooked
  name: { en: 'Pumpkin, cooked', ru: Тыква варёная }
  aliases: { en: [baked pumpkin], ru: [запечённая тыква] }
  usda: '11423'
  portions: { serving: 150, cup: 245 }
  art: melon
  diet: vegan
  popularity: 40

- id: pumpkin-puree
  name: { en: Pumpkin puree, ru: Тыквенное пюре }
  aliases: { en: [canned pumpkin], ru: [] }
  usda: '11424'
  portions: { cup: 245, spoon: 15 }
  art: cannedFood
  diet: vegan
  popularity: 24

- id: butternut-squash-raw
  name: { en: 'Butternut squash, raw', ru: Тыква мускатная сырая }
  usda: '11485'
  portions: { cup: 140 }
  art: melon
  diet: vegan
  popularity: 24

- id: butternut-squash-baked
  name: { en: 'Butternut squash, baked', ru: Тыква мускатная запечённая }
  aliases: { en: [butternut squash, squash, calabaza, kabocha, butternut], ru: [баттернат] }
  usda: '11486'
  portions: { cup: 205 }
  art: melon
  diet: vegan
  popularity: 38

- id: acorn-squash-baked
  name: { en: 'Acorn squash, baked', ru: Тыква акорн запечённая }
  usda: '11483'
  portions: { cup: 205 }
  art: melon
  diet: vegan
  popularity: 10

- id: spaghetti-squash-raw
  name: { en: 'Spaghetti squash, raw', ru: Тыква-спагетти сырая }
  usda: '11492'
  portions: { cup: 101 }
  art: melon
  diet: vegan
  popularity: 6

- id: spaghetti-squash-cooked
  name: { en: 'Spaghetti squash, cooked', ru: Тыква-спагетти запечённая }
  aliases: { en: [spaghetti squash], ru: [] }
  usda: '11493'
  portions: { cup: 155 }
  art: melon
  diet: vegan
  popularity: 16

- id: beetroot-boiled
  name: { en: 'Beetroot, boiled', ru: Свёкла варёная }
  aliases: { en: [beetroot, beets], ru: [свёкла, отварная свёкла, буряк, свеколка] }
  usda: '11081'
  portions: { piece: 100, cup: 170 }
  art: sweetPotato
  diet: vegan
  popularity: 66

- id: beetroot-raw
  name: { en: 'Beetroot, raw', ru: Свёкла сырая }
  aliases: { en: [raw beets], ru: [] }
  usda: '11080'
  portions: { piece: 82, cup: 136 }
  art: sweetPotato
  diet: vegan
  popularity: 36

- id: beetroot-pickled
  name: { en: 'Beetroot, pickled', ru: Свёкла маринованная }
  aliases: { en: [pickled beets], ru: [] }
  usda: '11609'
  portions: { serving: 50, cup: 227 }
  art: jar
  diet: vegan
  popularity: 18

- id: radish
  name: { en: Radish, ru: Редис }
  aliases: { en: [], ru: [редиска] }
  usda: '11429'
  portions: { serving: 80, piece: 12, cup: 116 }
  art: carrot
  diet: vegan
  popularity: 54

- id: daikon
  name: { en: Daikon, ru: Дайкон }
  aliases: { en: [mooli, white radish], ru: [редька] }
  usda: '11430'
  portions: { serving: 100, piece: 338 }
  art: carrot
  diet: vegan
  popularity: 30

- id: turnip
  name: { en: Turnip, ru: Репа }
  aliases: { en: [], ru: [репка] }
  usda: '11564'
  portions: { piece: 122, cup: 130 }
  art: onion
  diet: vegan
  popularity: 22

- id: turnip-boiled
  name: { en: 'Turnip, boiled', ru: Репа варёная }
  aliases: { en: [], ru: [пареная репа] }
  usda: '11565'
  portions: { cup: 156 }
  art: onion
  diet: vegan
  popularity: 10

- id: rutabaga
  name: { en: Rutabaga, ru: Брюква }
  aliases: { en: [swede], ru: [] }
  usda: '11435'
  portions: { cup: 140 }
  art: onion
  diet: vegan
  popularity: 14

- id: rutabaga-boiled
  name: { en: 'Rutabaga, boiled', ru: Брюква варёная }
  aliases: { en: [mashed swede, neeps, carrot and swede mash, swede mash], ru: [] }
  usda: '11436'
  portions: { cup: 170 }
  art: onion
  diet: vegan
  popularity: 9

- id: parsnip
  name: { en: Parsnip, ru: Пастернак }
  usda: '11298'
  portions: { piece: 100, cup: 133 }
  art: carrot
  diet: vegan
  popularity: 18

- id: parsnip-boiled
  name: { en: 'Parsnip, boiled', ru: Пастернак варёный }
  usda: '11299'
  portions: { cup: 156 }
  art: carrot
  diet: vegan
  popularity: 10

- id: celery
  name: { en: Celery, ru: Сельдерей }
  aliases: { en: [celery stick, celery stalk], ru: [стебель сельдерея] }
  usda: '11143'
  portions: { piece: 40, cup: 101 }
  art: leafyGreen
  diet: vegan
  popularity: 56

- id: celeriac
  name: { en: Celeriac, ru: Корень сельдерея }
  aliases: { en: [celery root], ru: [] }
  usda: '11141'
  portions: { cup: 156 }
  art: potato
  diet: vegan
  popularity: 18

- id: fennel
  name: { en: Fennel, ru: Фенхель }
  aliases: { en: [fennel bulb], ru: [] }
  usda: '11957'
  portions: { cup: 87, piece: 234 }
  art: onion
  diet: vegan
  popularity: 16

- id: jerusalem-artichoke
  name: { en: Jerusalem artichoke, ru: Топинамбур }
  aliases: { en: [sunchoke], ru: [] }
  usda: '11226'
  portions: { cup: 150 }
  art: ginger
  diet: vegan
  popularity: 10

- id: artichoke
  name: { en: Artichoke, ru: Артишок }
  aliases: { en: [artichoke hearts], ru: [] }
  usda: '11008'
  portions: { piece: 120, cup: 168 }
  art: leafyGreen
  diet: vegan
  popularity: 22

- id: asparagus-cooked
  name: { en: 'Asparagus, cooked', ru: Спаржа варёная }
  aliases: { en: [asparagus, steamed asparagus], ru: [спаржа] }
  usda: '11012'
  portions: { serving: 90, piece: 15, cup: 180 }
  art: seedling
  diet: vegan
  popularity: 54

- id: asparagus-raw
  name: { en: 'Asparagus, raw', ru: Спаржа сырая }
  usda: '11011'
  portions: { piece: 16, cup: 134 }
  art: seedling
  diet: vegan
  popularity: 28

- id: corn-on-the-cob
  name: { en: Corn on the cob, ru: Кукуруза варёная }
  aliases:
    {
      en:
        [
          boiled corn,
          maize,
          boiled maize,
          roasted corn,
          grilled corn,
          corncob,
          ear of corn,
          corn cobette,
          corn cob,
        ],
      ru: [початок кукурузы],
    }
  usda: '11168'
  portions: { piece: 103, cup: 149 }
  art: corn
  diet: vegan
  popularity: 58

- id: corn-canned
  name: { en: 'Corn, canned', ru: Кукуруза консервированная }
  aliases: { en: [corn, sweetcorn, sweet corn], ru: [кукуруза] }
  usda: '11172'
  portions: { serving: 80, spoon: 20, cup: 164 }
  art: corn
  diet: vegan
  popularity: 68

- id: corn-frozen
  name: { en: 'Corn, frozen', ru: Кукуруза замороженная }
  aliases: { en: [frozen sweetcorn], ru: [] }
  usda: '11178'
  portions: { cup: 136 }
  art: corn
  diet: vegan
  popularity: 24

- id: corn-raw
  name: { en: 'Corn, raw', ru: Кукуруза сырая }
  usda: '11167'
  portions: { piece: 102, cup: 145 }
  art: corn
  diet: vegan
  popularity: 16

- id: green-peas-cooked
  name: { en: 'Green peas, cooked', ru: Горошек зелёный варёный }
  aliases: { en: [peas, garden peas, green peas], ru: [] }
  usda: '11305'
  portions: { serving: 80, cup: 160, spoon: 15 }
  art: peas
  diet: vegan
  popularity: 62

- id: green-peas-canned
  name: { en: 'Green peas, canned', ru: Горошек консервированный }
  aliases: { en: [tinned peas], ru: [горошек, зелёный горошек] }
  usda: '11308'
  portions: { serving: 80, spoon: 20, cup: 175 }
  art: peas
  diet: vegan
  popularity: 58

- id: green-peas-frozen
  name: { en: 'Green peas, frozen', ru: Горошек замороженный }
  aliases: { en: [petits pois], ru: [] }
  usda: '11312'
  portions: { serving: 80, cup: 134 }
  art: peas
  diet: vegan
  popularity: 40

- id: green-peas-raw
  name: { en: 'Green peas, raw', ru: Горошек свежий }
  aliases: { en: [], ru: [молодой горох] }
  usda: '11304'
  portions: { handful: 50, cup: 145 }
  art: peas
  diet: vegan
  popularity: 22

- id: snap-peas
  name: { en: Snap peas, ru: Горох стручковый }
  aliases: { en: [snow peas, mangetout, sugar snaps], ru: [] }
  usda: '11300'
  portions: { serving: 80, cup: 63 }
  art: peas
  diet: vegan
  popularity: 32

- id: green-beans-cooked
  name: { en: 'Green beans, cooked', ru: Фасоль стручковая варёная }
  aliases:
    {
      en: [green beans, string beans, french beans, stir-fried beans, runner beans, fine beans],
      ru: [стручковая фасоль, спаржевая фасоль],
    }
  usda: '11053'
  portions: { cup: 125, serving: 100 }
  art: peas
  diet: vegan
  popularity: 64

- id: green-beans-raw
  name: { en: 'Green beans, raw', ru: Фасоль стручковая сырая }
  usda: '11052'
  portions: { cup: 100 }
  art: peas
  diet: vegan
  popularity: 30

- id: green-beans-frozen
  name: { en: 'Green beans, frozen', ru: Фасоль стручковая замороженная }
  usda: '11060'
  portions: { cup: 121 }
  art: peas
  diet: vegan
  popularity: 28

- id: green-beans-canned
  name: { en: 'Green beans, canned', ru: Фасоль стручковая консервированная }
  usda: '11056'
  portions: { cup: 135 }
  art: cannedFood
  diet: vegan
  popularity: 18

- id: okra
  name: { en: Okra, ru: Бамия }
  aliases: { en: [ladies fingers], ru: [окра] }
  usda: '11278'
  portions: { cup: 100, piece: 12 }
  art: chili
  diet: vegan
  popularity: 16

- id: mixed-vegetables-frozen
  name: { en: 'Mixed vegetables, frozen', ru: Овощная смесь замороженная }
  aliases: { en: [frozen veg], ru: [замороженные овощи, мексиканская смесь] }
  usda: '11583'
  portions: { serving: 150, pack: 400 }
  art: broccoli
  diet: vegan
  popularity: 46

- id: mixed-vegetables-cooked
  name: { en: 'Mixed vegetables, cooked', ru: Овощи варёные }
  aliases:
    { en: [vegetables, veggies, steamed vegetables, mixed veg], ru: [овощи, овощи на пару, овощная смесь] }
  usda: '11584'
  portions: { serving: 150, cup: 182 }
  art: broccoli
  diet: vegan
  popularity: 66

- id: peas-and-carrots
  name: { en: Peas and carrots, ru: Горошек с морковью }
  usda: '11322'
  portions: { cup: 140 }
  art: peas
  diet: vegan
  popularity: 14

- id: bamboo-shoots
  name: { en: Bamboo shoots, ru: Побеги бамбука }
  usda: '11028'
  portions: { cup: 131 }
  art: seedling
  diet: vegan
  popularity: 7

- id: water-chestnuts
  name: { en: Water chestnuts, ru: Водяной орех }
  usda: '11590'
  portions: { cup: 140 }
  art: nut
  diet: vegan
  popularity: 7

- id: hearts-of-palm
  name: { en: Hearts of palm, ru: Сердцевина пальмы }
  usda: '11961'
  portions: { piece: 33, cup: 146 }
  art: cannedFood
  diet: vegan
  popularity: 7

- id: cassava
  name: { en: 'Cassava, raw', ru: Маниок сырой }
  aliases: { en: [raw yuca, raw manioc], ru: [] }
  usda: '11134'
  portions: { cup: 206 }
  art: sweetPotato
  diet: vegan
  popularity: 10

- id: yam-cooked
  name: { en: 'Yam, cooked', ru: Ямс варёный }
  aliases: { en: [yam], ru: [ямс] }
  usda: '11602'
  portions: { cup: 136 }
  art: sweetPotato
  diet: vegan
  popularity: 14

- id: taro-cooked
  name: { en: 'Taro, cooked', ru: Таро варёный }
  aliases: { en: [taro, cocoyam, dasheen, eddoe, malanga, gabi, tannia], ru: [] }
  usda: '11519'
  portions: { cup: 132 }
  art: sweetPotato
  diet: vegan
  popularity: 6

- id: jicama
  name: { en: Jicama, ru: Хикама }
  aliases: { en: [yam bean, yambean], ru: [] }
  usda: '11603'
  portions: { cup: 130 }
  art: potato
  diet: vegan
  popularity: 8

- id: tomatillo
  name: { en: Tomatillo, ru: Томатильо }
  usda: '11954'
  portions: { piece: 34 }
  art: tomato
  diet: vegan
  popularity: 6

- id: squash-caviar
  name: { en: Squash caviar, ru: Икра кабачковая }
  aliases: { en: [zucchini spread], ru: [икра из кабачков] }
  per100: { kcal: 96, proteinGrams: 1, fatGrams: 7, carbsGrams: 7 }
  source: Median of 15 Open Food Facts products
  portions: { serving: 100, spoon: 25 }
  art: jar
  diet: vegan
  popularity: 48

- id: eggplant-caviar
  name: { en: Eggplant caviar, ru: Икра баклажанная }
  aliases: { en: [aubergine spread], ru: [икра из баклажанов] }
  per100: { kcal: 110, proteinGrams: 1, fatGrams: 9, carbsGrams: 8 }
  source: Median of 11 Open Food Facts products
  portions: { serving: 100, spoon: 25 }
  art: jar
  diet: vegan
  popularity: 34

- id: lecho
  name: { en: Lecho, ru: Лечо }
  aliases: { en: [lecso], ru: [] }
  per100: { kcal: 56, proteinGrams: 1, fatGrams: 0, carbsGrams: 12.5 }
  source: Median of 3 Open Food Facts products
  portions: { serving: 100, spoon: 25 }
  art: jar
  diet: vegan
  popularity: 30

- id: stir-fry-vegetables-frozen
  name: { en: 'Stir-fry vegetables, frozen', ru: Овощи для вока замороженные }
  aliases: { en: [stir fry mix], ru: [азиатская смесь] }
  per100:
    {
      kcal: 35,
      proteinGrams: 1.2,
      fatGrams: 0,
      carbsGrams: 6.3,
      fiberGrams: 2.4,
      sugarGrams: 3,
      sodiumMilligrams: 26,
    }
  source: Median of 19 USDA FoodData Central branded products
  portions: { serving: 150, pack: 400 }
  art: broccoli
  diet: vegan
  popularity: 30

- id: baby-corn
  name: { en: Baby corn, ru: Мини-кукуруза }
  aliases: { en: [baby sweetcorn], ru: [] }
  per100:
    {
      kcal: 36,
      proteinGrams: 1.5,
      fatGrams: 0,
      carbsGrams: 5.9,
      fiberGrams: 2.3,
      sugarGrams: 3.6,
      sodiumMilligrams: 226,
    }
  source: Median of 11 USDA FoodData Central branded products
  portions: { serving: 80, piece: 10 }
  art: corn
  diet: vegan
  popularity: 16

- id: chayote
  name: { en: Chayote, ru: Чайот }
  aliases: { en: [cho cho, sayote, christophene], ru: [мексиканский огурец] }
  usda: '11149'
  portions: { piece: 203, cup: 132 }
  art: pear
  diet: vegan
  popularity: 5
