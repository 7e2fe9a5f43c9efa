- id: lentils-cooked
  name: { en: 'Lentils, cooked', ru: Чечевица варёная }
  aliases: { en: [lentils, cooked red lentils, cooked green lentils], ru: [чечевица, отварная чечевица] }
  usda: '16070'
  portions: { serving: 150, cup: 198, spoon: 20 }
  art: beans
  diet: vegan
  popularity: 70

- id: lentils-dry
  name: { en: 'Lentils, dry', ru: Чечевица сухая }
  aliases: { en: [green lentils, brown lentils], ru: [зелёная чечевица] }
  usda: '16069'
  portions: { serving: 60, cup: 192, spoon: 12 }
  art: beans
  diet: vegan
  popularity: 44

- id: red-lentils-dry
  name: { en: 'Red lentils, dry', ru: Чечевица красная сухая }
  aliases: { en: [split lentils, masoor], ru: [] }
  usda: '16144'
  portions: { serving: 60, cup: 192 }
  art: beans
  diet: vegan
  popularity: 40

- id: chickpeas-cooked
  name: { en: 'Chickpeas, cooked', ru: Нут варёный }
  aliases: { en: [chickpeas, garbanzo beans, chana, kabuli chana], ru: [нут, турецкий горох] }
  usda: '16057'
  portions: { serving: 150, cup: 164, spoon: 20 }
  art: beans
  diet: vegan
  popularity: 68

- id: chickpeas-canned
  name: { en: 'Chickpeas, canned', ru: Нут консервированный }
  aliases: { en: [tinned chickpeas], ru: [] }
  usda: '16358'
  portions: { serving: 120, can: 253, cup: 152 }
  art: beans
  diet: vegan
  popularity: 50

- id: chickpeas-dry
  name: { en: 'Chickpeas, dry', ru: Нут сухой }
  usda: '16056'
  portions: { serving: 60, cup: 200 }
  art: beans
  diet: vegan
  popularity: 30

- id: kidney-beans-cooked
  name: { en: 'Kidney beans, cooked', ru: Фасоль красная варёная }
  aliases:
    { en: [beans, kidney beans, red beans, mixed beans, legumes, cooked beans], ru: [фасоль, красная фасоль] }
  usda: '16033'
  portions: { serving: 150, cup: 177, spoon: 20 }
  art: beans
  diet: vegan
  popularity: 64

- id: kidney-beans-canned
  name: { en: 'Kidney beans, canned', ru: Фасоль красная консервированная }
  aliases: { en: [tinned beans], ru: [консервированная фасоль] }
  usda: '16145'
  portions: { serving: 120, can: 266, spoon: 20 }
  art: beans
  diet: vegan
  popularity: 56

- id: kidney-beans-dry
  name: { en: 'Kidney beans, dry', ru: Фасоль красная сухая }
  usda: '16032'
  portions: { serving: 60, cup: 184 }
  art: beans
  diet: vegan
  popularity: 24

- id: white-beans-cooked
  name: { en: 'White beans, cooked', ru: Фасоль белая варёная }
  aliases: { en: [white beans], ru: [белая фасоль] }
  usda: '16050'
  portions: { serving: 150, cup: 179 }
  art: beans
  diet: vegan
  popularity: 42

- id: white-beans-canned
  name: { en: 'White beans, canned', ru: Фасоль белая консервированная }
  aliases: { en: [cannellini beans, great northern beans, cannellini], ru: [] }
  usda: '16051'
  portions: { serving: 120, cup: 262 }
  art: beans
  diet: vegan
  popularity: 42

- id: white-beans-dry
  name: { en: 'White beans, dry', ru: Фасоль белая сухая }
  usda: '16049'
  portions: { serving: 60, cup: 202 }
  art: beans
  diet: vegan
  popularity: 16

- id: black-beans-cooked
  name: { en: 'Black beans, cooked', ru: Фасоль чёрная варёная }
  aliases: { en: [black beans], ru: [чёрная фасоль] }
  usda: '16015'
  portions: { serving: 130, cup: 172 }
  art: beans
  diet: vegan
  popularity: 60

- id: black-beans-canned
  name: { en: 'Black beans, canned', ru: Фасоль чёрная консервированная }
  usda: '16018'
  portions: { serving: 130, cup: 240 }
  art: beans
  diet: vegan
  popularity: 36

- id: black-beans-dry
  name: { en: 'Black beans, dry', ru: Фасоль чёрная сухая }
  usda: '16014'
  portions: { serving: 60, cup: 194 }
  art: beans
  diet: vegan
  popularity: 12

- id: pinto-beans-cooked
  name: { en: 'Pinto beans, cooked', ru: Фасоль пинто варёная }
  aliases: { en: [pinto beans], ru: [пёстрая фасоль] }
  usda: '16043'
  portions: { serving: 130, cup: 171 }
  art: beans
  diet: vegan
  popularity: 36

- id: pinto-beans-canned
  name: { en: 'Pinto beans, canned', ru: Фасоль пинто консервированная }
  usda: '16146'
  portions: { serving: 130, can: 277 }
  art: beans
  diet: vegan
  popularity: 18

- id: pink-beans-dry
  name: { en: 'Pink beans, dry', ru: Фасоль розовая сухая }
  usda: '16040'
  portions: { serving: 60, cup: 210 }
  art: beans
  diet: vegan
  popularity: 4

- id: navy-beans-cooked
  name: { en: 'Navy beans, cooked', ru: Фасоль мелкая белая варёная }
  aliases: { en: [haricot beans], ru: [] }
  usda: '16038'
  portions: { cup: 182 }
  art: beans
  diet: vegan
  popularity: 14

- id: borlotti-beans-cooked
  name: { en: 'Borlotti beans, cooked', ru: Фасоль борлотти варёная }
  aliases: { en: [cranberry beans], ru: [] }
  usda: '16020'
  portions: { cup: 177 }
  art: beans
  diet: vegan
  popularity: 9

- id: butter-beans-cooked
  name: { en: 'Butter beans, cooked', ru: Фасоль лимская варёная }
  aliases: { en: [butter beans, lima beans], ru: [] }
  usda: '16072'
  portions: { serving: 130, cup: 188 }
  art: beans
  diet: vegan
  popularity: 24

- id: adzuki-beans-cooked
  name: { en: 'Adzuki beans, cooked', ru: Фасоль адзуки варёная }
  usda: '16002'
  portions: { cup: 230 }
  art: beans
  diet: vegan
  popularity: 8

- id: black-eyed-peas-cooked
  name: { en: 'Black-eyed peas, cooked', ru: Фасоль чёрный глаз варёная }
  aliases: { en: [black-eyed peas, cowpeas], ru: [вигна] }
  usda: '16063'
  portions: { cup: 171 }
  art: beans
  diet: vegan
  popularity: 18

- id: black-eyed-peas-dry
  name: { en: 'Black-eyed peas, dry', ru: Фасоль чёрный глаз сухая }
  usda: '16062'
  portions: { serving: 60, cup: 167 }
  art: beans
  diet: vegan
  popularity: 6

- id: fava-beans-cooked
  name: { en: 'Fava beans, cooked', ru: Бобы варёные }
  aliases: { en: [broad beans], ru: [бобы] }
  usda: '16053'
  portions: { cup: 170 }
  art: beans
  diet: vegan
  popularity: 18

- id: mung-beans-cooked
  name: { en: 'Mung beans, cooked', ru: Маш варёный }
  aliases: { en: [mung beans, green gram, moong], ru: [маш] }
  usda: '16081'
  portions: { serving: 150, cup: 202 }
  art: beans
  diet: vegan
  popularity: 24

- id: mung-beans-dry
  name: { en: 'Mung beans, dry', ru: Маш сухой }
  aliases: { en: [moong], ru: [] }
  usda: '16080'
  portions: { serving: 60, cup: 207 }
  art: beans
  diet: vegan
  popularity: 16

- id: split-peas-cooked
  name: { en: 'Split peas, cooked', ru: Горох варёный }
  aliases: { en: [split peas, mushy peas], ru: [горох] }
  usda: '16086'
  portions: { serving: 150, cup: 196 }
  art: peas
  diet: vegan
  popularity: 42

- id: split-peas-dry
  name: { en: 'Split peas, dry', ru: Горох сухой }
  aliases: { en: [dry peas, dry green peas], ru: [колотый горох] }
  usda: '16085'
  portions: { serving: 60, cup: 197 }
  art: peas
  diet: vegan
  popularity: 26

- id: pigeon-peas
  name: { en: Pigeon peas, ru: Голубиный горох }
  aliases: { en: [gungo peas, red gram], ru: [] }
  usda: '11344'
  portions: { cup: 154 }
  art: peas
  diet: vegan
  popularity: 4

- id: baked-beans
  name: { en: Baked beans, ru: Фасоль в томатном соусе }
  aliases:
    {
      en: [beans in tomato sauce, heinz beans, heinz baked beans, bush's beans, pork and beans, bbq beans],
      ru: [фасоль в томате],
    }
  usda: '16006'
  portions: { serving: 200, cup: 254, can: 415 }
  art: beans
  diet: vegan
  popularity: 58

- id: refried-beans
  name: { en: Refried beans, ru: Фасолевая паста }
  aliases: { en: [frijoles refritos, fried beans], ru: [] }
  usda: '16171'
  portions: { serving: 120, cup: 242 }
  art: beans
  diet: vegan
  popularity: 28

- id: edamame
  name: { en: Edamame, ru: Эдамаме }
  aliases: { en: [green soybeans, edamame beans], ru: [зелёные соевые бобы] }
  usda: '11212'
  portions: { serving: 80, bowl: 120, cup: 155 }
  art: peas
  diet: vegan
  popularity: 44

- id: soybeans-cooked
  name: { en: 'Soybeans, cooked', ru: Соя варёная }
  aliases: { en: [soya beans], ru: [соя, соевые бобы] }
  usda: '16109'
  portions: { cup: 172 }
  art: beans
  diet: vegan
  popularity: 14

- id: soybeans-roasted
  name: { en: 'Soybeans, roasted', ru: Соя жареная }
  aliases: { en: [soy nuts, roasted edamame], ru: [] }
  usda: '16111'
  portions: { handful: 28 }
  art: beans
  diet: vegan
  popularity: 8

- id: hummus
  name: { en: Hummus, ru: Хумус }
  aliases:
    {
      en:
        [
          houmous,
          hummous,
          humous,
          red pepper hummus,
          roasted red pepper hummus,
          garlic hummus,
          beetroot hummus,
        ],
      ru: [],
    }
  usda: '16158'
  portions: { serving: 50, spoon: 15, cup: 246 }
  art: bowl
  diet: vegan
  popularity: 70

- id: tofu
  name: { en: Tofu, ru: Тофу }
  aliases: { en: [firm tofu, bean curd, smoked tofu, baked tofu, marinated tofu], ru: [соевый творог] }
  usda: '16126'
  portions: { serving: 100, slice: 28, pack: 400 }
  art: cheese
  diet: vegan
  popularity: 66

- id: extra-firm-tofu
  name: { en: Extra-firm tofu, ru: Тофу плотный }
  aliases: { en: [pressed tofu], ru: [] }
  usda: '16159'
  portions: { serving: 100, pack: 400 }
  art: cheese
  diet: vegan
  popularity: 36

- id: silken-tofu
  name: { en: Silken tofu, ru: Тофу шёлковый }
  aliases: { en: [soft tofu], ru: [мягкий тофу] }
  usda: '16161'
  portions: { serving: 100, pack: 340 }
  art: cheese
  diet: vegan
  popularity: 24

- id: tofu-fried
  name: { en: 'Tofu, fried', ru: Тофу жареный }
  aliases: { en: [tofu puffs, tau pok, tahu goreng, puffed soybean curd], ru: [] }
  usda: '16129'
  portions: { serving: 85, piece: 13 }
  art: cheese
  diet: vegan
  popularity: 30

- id: tempeh
  name: { en: Tempeh, ru: Темпе }
  usda: '16114'
  portions: { serving: 85, cup: 166 }
  art: beans
  diet: vegan
  popularity: 30

- id: natto
  name: { en: Natto, ru: Натто }
  usda: '16113'
  portions: { pack: 45, cup: 175 }
  art: beans
  diet: vegan
  popularity: 8

- id: seitan
  name: { en: Seitan, ru: Сейтан }
  aliases: { en: [wheat meat], ru: [пшеничное мясо] }
  per100:
    {
      kcal: 158,
      proteinGrams: 26.3,
      fatGrams: 2.1,
      carbsGrams: 10.6,
      fiberGrams: 1.8,
      sugarGrams: 1.2,
      sodiumMilligrams: 632,
    }
  source: Median of 9 USDA FoodData Central branded products
  portions: { serving: 85 }
  art: steak
  diet: vegan
  popularity: 20

- id: soy-mince-dry
  name: { en: 'Soy mince, dry', ru: Соевое мясо сухое }
  aliases: { en: [tvp, textured vegetable protein, soya chunks, soy meat], ru: [соевое мясо] }
  usda: '16106'
  portions: { serving: 30, cup: 88 }
  art: beans
  diet: vegan
  popularity: 20

- id: plant-based-mince
  name: { en: Plant-based mince, ru: Фарш растительный }
  aliases: { en: [veggie mince, meatless crumbles, vegan mince], ru: [соевый фарш] }
  per100:
    {
      kcal: 127,
      proteinGrams: 18.2,
      fatGrams: 2.3,
      carbsGrams: 9.7,
      fiberGrams: 4.6,
      sugarGrams: 1.8,
      sodiumMilligrams: 379,
    }
  source: Median of 9 USDA FoodData Central branded products
  portions: { serving: 85 }
  art: beans
  diet: vegan
  popularity: 22

- id: veggie-burger-patty
  name: { en: Veggie burger patty, ru: Котлета вегетарианская }
  aliases: { en: [soy burger], ru: [растительная котлета, соевая котлета] }
  usda: '16147'
  portions: { piece: 70 }
  art: burger
  diet: vegetarian
  popularity: 32

- id: vegetarian-sausage
  name: { en: Vegetarian sausage, ru: Колбаски вегетарианские }
  aliases:
    {
      en:
        [
          veggie sausage,
          quorn sausage,
          linda mccartney sausage,
          vegan sausage,
          meat free sausage,
          beyond sausage,
        ],
      ru: [соевая колбаса],
    }
  usda: '16107'
  portions: { piece: 25 }
  art: hotDog
  diet: vegetarian
  popularity: 20

- id: vegetarian-hot-dog
  name: { en: Vegetarian hot dog, ru: Сосиски вегетарианские }
  aliases: { en: [veggie dog], ru: [соевые сосиски] }
  usda: '43130'
  portions: { piece: 70 }
  art: hotDog
  diet: vegetarian
  popularity: 12

- id: vegetarian-meatballs
  name: { en: Vegetarian meatballs, ru: Фрикадельки вегетарианские }
  aliases: { en: [veggie balls], ru: [] }
  usda: '43132'
  portions: { serving: 85, piece: 18 }
  art: beans
  diet: vegetarian
  popularity: 10

- id: meat-free-chicken-pieces
  name: { en: Meat-free chicken pieces, ru: Растительное филе }
  aliases: { en: [vegetarian chicken, mock chicken, soya chaap, vegan chicken], ru: [] }
  usda: '43128'
  portions: { serving: 85, cup: 168 }
  art: beans
  diet: vegetarian
  popularity: 12

- id: vegetarian-nuggets
  name: { en: Vegetarian nuggets, ru: Наггетсы вегетарианские }
  aliases: { en: [veggie nuggets, quorn nuggets, vegan nuggets], ru: [] }
  usda: '43410'
  portions: { serving: 85, piece: 18 }
  art: beans
  diet: vegetarian
  popularity: 12

- id: vegetarian-bacon
  name: { en: Vegetarian bacon, ru: Бекон вегетарианский }
  aliases: { en: [facon], ru: [] }
  usda: '16104'
  portions: { slice: 5 }
  art: bacon
  diet: vegetarian
  popularity: 6
- id: pigeon-peas-dry
  name: { en: 'Pigeon peas, dry', ru: Голубиный горох сухой }
  aliases: { en: [], ru: [] }
  usda: '16101'
  portions: { serving: 50, cup: 205 }
  art: beans
  diet: vegan
  popularity: 3
