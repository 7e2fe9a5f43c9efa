- id: oatmeal-milk
  name: { en: Oatmeal with milk, ru: Каша овсяная на молоке }
  aliases:
    {
      en: [porridge with milk, cooked oats with milk, instant oatmeal with milk],
      ru: [каша, овсянка на молоке, геркулес на молоке, геркулесовая каша на молоке],
    }
  ingredients:
    oats-dry: 50
    milk-2-5: 220
    water: 30
    sugar: 5
    salt: 1
  yieldGrams: 275
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 88
- id: oatmeal-banana
  name: { en: Oatmeal with banana, ru: Овсянка с бананом }
  aliases: { en: [banana porridge], ru: [] }
  ingredients:
    oats-dry: 50
    milk-2-5: 150
    water: 80
    banana: 100
    salt: 1
  yieldGrams: 350
  portions: { bowl: 300 }
  art: bowl
  popularity: 58
- id: oatmeal-berries
  name: { en: Oatmeal with berries, ru: Овсянка с ягодами }
  aliases: { en: [], ru: [] }
  ingredients:
    oats-dry: 50
    milk-2-5: 150
    water: 80
    mixed-berries: 70
    honey: 7
    salt: 1
  yieldGrams: 330
  portions: { bowl: 300 }
  art: bowl
  popularity: 54
- id: oatmeal-honey-nuts
  name: { en: Oatmeal with honey and nuts, ru: Овсянка с мёдом и орехами }
  aliases: { en: [], ru: [] }
  ingredients:
    oats-dry: 50
    water: 240
    honey: 15
    walnuts: 15
    salt: 1
  yieldGrams: 290
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 36
- id: overnight-oats
  name: { en: Overnight oats, ru: Овсянка ленивая }
  aliases: { en: [bircher muesli, bircher], ru: [овсянка в банке] }
  ingredients:
    oats-dry: 50
    milk-2: 120
    yogurt-greek: 70
    chia-seeds: 10
    honey: 10
    blueberries: 40
  yieldGrams: 300
  portions: { serving: 300 }
  art: bowl
  popularity: 52
- id: rice-porridge
  name: { en: Rice porridge with milk, ru: Каша рисовая на молоке }
  aliases: { en: [], ru: [рисовая каша, молочная каша] }
  ingredients:
    short-grain-rice-dry: 150
    milk-2-5: 650
    water: 300
    sugar: 25
    butter: 20
    salt: 3
  yieldGrams: 1010
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 62
- id: semolina-porridge
  name: { en: Semolina porridge with milk, ru: Каша манная на молоке }
  aliases: { en: [], ru: [манка, манная каша] }
  ingredients:
    semolina-dry: 60
    milk-2-5: 600
    sugar: 20
    butter: 12
    salt: 2
  yieldGrams: 650
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 56
- id: millet-porridge
  name: { en: Millet porridge with milk, ru: Каша пшённая на молоке }
  aliases: { en: [], ru: [пшённая каша, пшёнка на молоке] }
  ingredients:
    millet-dry: 170
    milk-2-5: 600
    water: 350
    sugar: 25
    butter: 25
    salt: 3
  yieldGrams: 1020
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 52
- id: millet-pumpkin-porridge
  name: { en: Millet porridge with pumpkin, ru: Каша пшённая с тыквой }
  aliases: { en: [], ru: [тыквенная каша, пшёнка с тыквой] }
  ingredients:
    millet-dry: 160
    pumpkin: 400
    milk-2-5: 600
    water: 200
    sugar: 30
    butter: 25
    salt: 3
  yieldGrams: 1230
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 34
- id: buckwheat-milk
  name: { en: Buckwheat with milk, ru: Каша гречневая с молоком }
  aliases: { en: [], ru: [гречка с молоком] }
  ingredients: { buckwheat-cooked: 150, milk-2-5: 150, sugar: 5 }
  yieldGrams: 305
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 46
- id: buckwheat-butter
  name: { en: Buckwheat with butter, ru: Гречка с маслом }
  aliases: { en: [], ru: [] }
  ingredients: { buckwheat-cooked: 200, butter: 8, salt: 1 }
  yieldGrams: 209
  portions: { serving: 200, spoon: 25 }
  art: bowl
  popularity: 58
- id: corn-porridge
  name: { en: Corn porridge with milk, ru: Каша кукурузная на молоке }
  aliases: { en: [], ru: [кукурузная каша] }
  ingredients:
    corn-grits-dry: 150
    milk-2-5: 550
    water: 400
    sugar: 25
    butter: 20
    salt: 3
  yieldGrams: 1000
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 36
- id: wheat-porridge
  name: { en: Wheat porridge, ru: Каша пшеничная }
  aliases: { en: [], ru: [пшеничка, каша артек] }
  ingredients:
    wheat-groats-dry: 200
    water: 750
    butter: 20
    salt: 4
  yieldGrams: 850
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 34
- id: barley-porridge
  name: { en: Barley porridge, ru: Каша ячневая }
  aliases: { en: [], ru: [ячневая, ячка на молоке] }
  ingredients:
    barley-groats-dry: 200
    water: 800
    butter: 20
    salt: 4
  yieldGrams: 890
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 30
- id: druzhba-porridge
  name: { en: Rice and millet porridge, ru: Каша «Дружба» }
  aliases: { en: [], ru: [] }
  ingredients:
    short-grain-rice-dry: 80
    millet-dry: 80
    milk-2-5: 650
    water: 300
    sugar: 25
    butter: 20
    salt: 3
  yieldGrams: 1010
  portions: { bowl: 250, cup: 240, spoon: 25 }
  art: bowl
  popularity: 30
- id: pea-puree
  name: { en: Pease pudding, ru: Пюре гороховое }
  aliases: { en: [], ru: [гороховая каша, горошница] }
  ingredients:
    split-peas-dry: 250
    water: 750
    butter: 20
    salt: 4
  yieldGrams: 800
  portions: { serving: 200, spoon: 25 }
  art: bowl
  popularity: 30
- id: split-pea-stew
  name: { en: Split pea stew, ru: Горох тушёный }
  aliases: { en: [pea stew], ru: [] }
  ingredients: { split-peas-dry: 200, onion: 120, sunflower-oil: 35, garlic: 8, salt: 6, water: 750 }
  yieldGrams: 900
  portions: { bowl: 250 }
  art: stew
  popularity: 6
- id: chia-pudding
  name: { en: Chia pudding, ru: Чиа-пудинг }
  aliases: { en: [chia pot], ru: [] }
  ingredients: { chia-seeds: 28, milk-2: 150, honey: 10 }
  yieldGrams: 188
  portions: { serving: 188 }
  art: bowl
  popularity: 34
- id: congee
  name: { en: Congee with chicken, ru: Конджи с курицей }
  aliases: { en: [congee], ru: [] }
  ingredients:
    white-rice-dry: 150
    chicken-thigh-raw: 200
    ginger: 10
    soy-sauce: 20
    water: 1600
  yieldGrams: 1580
  portions: { bowl: 300 }
  art: bowl
  popularity: 12
- id: milk-reconstituted
  name: { en: Milk from powder, ru: Молоко восстановленное }
  aliases: { en: [reconstituted milk, prepared milk powder], ru: [] }
  ingredients: { milk-powder-whole: 30, water: 210 }
  yieldGrams: 240
  portions: { glass: 250, cup: 240 }
  liquid: true
  art: milk
  popularity: 3
- id: baby-cereal-prepared
  name: { en: 'Baby cereal, prepared', ru: Каша детская готовая }
  aliases: { en: [], ru: [] }
  ingredients: { baby-cereal-dry: 25, water: 125 }
  yieldGrams: 150
  portions: { bowl: 150 }
  art: babyBottle
  popularity: 6
