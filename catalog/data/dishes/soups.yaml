- id: borscht
  name: { en: Borscht with beef, ru: Борщ с говядиной }
  aliases:
    {
      en: [borscht, borsch, beet soup],
      ru: [борщ, борщик, борщ с мясом, борщец, красный борщ, борщочек, борщ на говяжьем бульоне],
    }
  ingredients:
    beef-raw: 500
    beetroot-raw: 350
    cabbage: 350
    potato-raw: 400
    carrot: 120
    onion: 120
    tomato-paste: 50
    sunflower-oil: 40
    garlic: 10
    sugar: 10
    salt: 20
    water: 2000
  yieldGrams: 3370
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 88
- id: borscht-vegetarian
  name: { en: 'Borscht, vegetarian', ru: Борщ постный }
  aliases: { en: [], ru: [борщ без мяса] }
  ingredients:
    beetroot-raw: 350
    cabbage: 350
    potato-raw: 400
    carrot: 120
    onion: 120
    tomato-paste: 50
    sunflower-oil: 45
    garlic: 10
    sugar: 10
    salt: 18
    water: 1700
  yieldGrams: 2790
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 42
- id: borscht-smetana
  name: { en: Borscht with sour cream, ru: Борщ со сметаной }
  aliases: { en: [], ru: [] }
  ingredients: { borscht: 300, smetana-15: 20 }
  yieldGrams: 320
  portions: { bowl: 320 }
  art: stew
  popularity: 56
- id: borscht-chicken
  name: { en: Borscht with chicken, ru: Борщ с курицей }
  aliases: { en: [], ru: [борщ на курином бульоне] }
  ingredients:
    chicken-raw: 400
    beetroot-raw: 350
    cabbage: 350
    potato-raw: 400
    carrot: 120
    onion: 120
    tomato-paste: 50
    sunflower-oil: 30
    garlic: 10
    salt: 20
    water: 2000
  yieldGrams: 3310
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 48
- id: shchi
  name: { en: Cabbage soup, ru: Щи из свежей капусты }
  aliases: { en: [shchi], ru: [щи, щи с мясом, щи с говядиной, щец, суп с капустой] }
  ingredients:
    beef-raw: 450
    cabbage: 600
    potato-raw: 350
    carrot: 120
    onion: 120
    tomato: 150
    sunflower-oil: 30
    salt: 20
    water: 2000
  yieldGrams: 3260
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 68
- id: shchi-sour
  name: { en: Sauerkraut soup, ru: Щи из квашеной капусты }
  aliases: { en: [], ru: [кислые щи] }
  ingredients:
    pork-raw: 400
    sauerkraut: 500
    potato-raw: 350
    carrot: 120
    onion: 120
    tomato-paste: 30
    sunflower-oil: 30
    salt: 10
    water: 2000
  yieldGrams: 3030
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 44
- id: sorrel-soup
  name: { en: Sorrel soup, ru: Суп щавелевый }
  aliases:
    {
      en: [green borscht],
      ru: [зелёные щи, зелёный борщ, щавелевые щи, щи из щавеля, зелёный борщ с яйцом, щавелевый суп с яйцом],
    }
  ingredients:
    chicken-raw: 350
    sorrel: 250
    potato-raw: 400
    carrot: 100
    onion: 100
    egg-boiled: 150
    sunflower-oil: 20
    salt: 16
    water: 1800
  yieldGrams: 2800
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 36
- id: solyanka
  name: { en: Solyanka, ru: Солянка мясная }
  aliases: { en: [], ru: [солянка, сборная солянка, солянка с колбасой] }
  ingredients:
    beef-raw: 400
    sausage-smoked: 200
    ham: 150
    sosiski: 150
    pickles: 250
    onion: 180
    tomato-paste: 70
    black-olives: 80
    lemon: 40
    sunflower-oil: 30
    water: 1900
  yieldGrams: 2930
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 56
- id: rassolnik
  name: { en: Rassolnik, ru: Рассольник }
  aliases:
    {
      en: [pickle soup],
      ru:
        [
          рассольник ленинградский,
          рассольник с перловкой,
          рассольник с говядиной,
          рассольник с курицей,
          рассольник с мясом,
        ],
    }
  ingredients:
    beef-raw: 400
    pearl-barley-dry: 100
    potato-raw: 400
    pickles: 250
    carrot: 100
    onion: 100
    sunflower-oil: 30
    salt: 10
    water: 2100
  yieldGrams: 2970
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 50
- id: kharcho
  name: { en: Kharcho, ru: Суп харчо }
  aliases: { en: [], ru: [харчо, харчо с говядиной, харчо с бараниной] }
  ingredients:
    beef-brisket-raw: 500
    white-rice-dry: 120
    onion: 200
    tomato: 250
    tomato-paste: 50
    walnuts: 50
    garlic: 20
    cilantro: 20
    sunflower-oil: 20
    salt: 18
    water: 2000
  yieldGrams: 2660
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 48
- id: ukha
  name: { en: Fish soup, ru: Уха }
  aliases: { en: [ukha], ru: [рыбный суп, юшка, ушица] }
  ingredients:
    zander-raw: 350
    salmon-raw: 200
    potato-raw: 400
    carrot: 100
    onion: 100
    dill: 15
    salt: 16
    water: 1700
  yieldGrams: 2590
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 52
- id: salmon-soup
  name: { en: Creamy salmon soup, ru: Суп сливочный с лососем }
  aliases: { en: [], ru: [финская уха] }
  ingredients:
    salmon-raw: 400
    potato-raw: 400
    carrot: 120
    leek: 100
    cream-20: 250
    butter: 20
    dill: 15
    salt: 12
    water: 1000
  yieldGrams: 2090
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 34
- id: canned-fish-soup
  name: { en: Canned fish soup, ru: Суп из рыбных консервов }
  aliases: { en: [], ru: [суп из сайры, суп из консервов] }
  ingredients:
    salmon-canned: 250
    potato-raw: 400
    white-rice-dry: 50
    carrot: 100
    onion: 100
    sunflower-oil: 25
    salt: 12
    water: 1600
  yieldGrams: 2280
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 28
- id: chicken-soup
  name: { en: Chicken soup, ru: Суп куриный }
  aliases: { en: [soup], ru: [суп, супчик, суп с курицей, супец, супешник, похлёбка, суп на курином бульоне] }
  ingredients:
    chicken-raw: 500
    potato-raw: 450
    carrot: 120
    onion: 100
    sunflower-oil: 15
    dill: 10
    salt: 17
    water: 1900
  yieldGrams: 2740
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 84
- id: chicken-noodle-soup
  name: { en: Chicken noodle soup, ru: Суп куриный с лапшой }
  aliases:
    {
      en: [noodle soup],
      ru:
        [
          суп-лапша,
          вермишелевый суп,
          суп с вермишелью,
          куриная лапша,
          лапша на курином бульоне,
          токмач,
          суп с лапшой,
        ],
    }
  ingredients:
    chicken-raw: 450
    egg-noodles-dry: 130
    potato-raw: 200
    carrot: 120
    onion: 100
    sunflower-oil: 15
    salt: 17
    water: 2000
  yieldGrams: 2670
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 74
- id: chicken-rice-soup
  name: { en: Chicken and rice soup, ru: Суп рисовый с курицей }
  aliases: { en: [], ru: [рисовый суп, куриный суп с рисом] }
  ingredients:
    chicken-raw: 400
    white-rice-dry: 100
    potato-raw: 300
    carrot: 100
    onion: 100
    sunflower-oil: 15
    salt: 17
    water: 2000
  yieldGrams: 2670
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 40
- id: buckwheat-soup
  name: { en: Buckwheat soup, ru: Суп гречневый }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-thigh-raw: 350
    buckwheat-dry: 120
    potato-raw: 300
    carrot: 100
    onion: 100
    sunflower-oil: 25
    salt: 17
    water: 1900
  yieldGrams: 2560
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 38
- id: meatball-soup
  name: { en: Meatball soup, ru: Суп с фрикадельками }
  aliases: { en: [], ru: [суп с тефтелями, суп с фаршем] }
  ingredients:
    beef-ground-raw: 400
    potato-raw: 450
    carrot: 120
    onion: 150
    pasta-dry: 50
    sunflower-oil: 20
    salt: 17
    water: 1900
  yieldGrams: 2800
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 54
- id: pea-soup
  name: { en: Split pea soup, ru: Суп гороховый }
  aliases: { en: [pea soup, pea and ham soup], ru: [гороховый суп с копчёностями] }
  ingredients:
    split-peas-dry: 300
    ham-roasted: 200
    pork-belly-smoked: 60
    potato-raw: 350
    carrot: 120
    onion: 120
    sunflower-oil: 25
    salt: 12
    water: 2300
  yieldGrams: 2860
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 60
- id: bean-soup
  name: { en: Bean soup, ru: Суп фасолевый }
  aliases: { en: [], ru: [] }
  ingredients:
    white-beans-dry: 280
    potato-raw: 350
    carrot: 120
    onion: 120
    tomato-paste: 40
    sunflower-oil: 35
    salt: 16
    water: 2200
  yieldGrams: 2590
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 40
- id: lentil-soup
  name: { en: Lentil soup, ru: Суп чечевичный }
  aliases: { en: [], ru: [чечевичная похлёбка] }
  ingredients:
    red-lentils-dry: 280
    carrot: 160
    onion: 150
    tomatoes-canned: 200
    olive-oil: 30
    garlic: 10
    cumin: 3
    salt: 11
    water: 1500
  yieldGrams: 2060
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 54
- id: mushroom-soup
  name: { en: Mushroom soup, ru: Суп грибной }
  aliases: { en: [], ru: [грибница, грибная юшка, грибная похлёбка] }
  ingredients:
    mushrooms: 450
    potato-raw: 450
    carrot: 100
    onion: 120
    butter: 30
    sunflower-oil: 15
    salt: 15
    water: 1600
  yieldGrams: 2450
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 52
- id: mushroom-cream-soup
  name: { en: Cream of mushroom soup, ru: Крем-суп грибной }
  aliases: { en: [], ru: [суп-пюре из шампиньонов, крем-суп из шампиньонов, грибной суп-пюре] }
  ingredients:
    mushrooms: 500
    onion: 120
    potato-raw: 200
    cream-20: 200
    butter: 35
    wheat-flour: 20
    salt: 8
    water: 700
  yieldGrams: 1520
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 44
- id: vegetable-soup
  name: { en: Vegetable soup, ru: Суп овощной }
  aliases:
    {
      en: [veggie soup],
      ru: [суп без мяса, постный суп, диетический суп, вегетарианский суп, суп на овощном бульоне],
    }
  ingredients:
    potato-raw: 400
    cabbage: 250
    carrot: 150
    onion: 120
    zucchini: 200
    green-peas-frozen: 120
    sunflower-oil: 30
    salt: 15
    water: 1600
  yieldGrams: 2600
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 62
- id: potato-soup
  name: { en: Potato soup, ru: Суп картофельный }
  aliases: { en: [], ru: [] }
  ingredients:
    potato-raw: 800
    carrot: 120
    onion: 120
    butter: 40
    dill: 10
    salt: 14
    water: 1500
  yieldGrams: 2340
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 36
- id: leek-potato-soup
  name: { en: Leek and potato soup, ru: Суп из порея и картофеля }
  aliases: { en: [vichyssoise], ru: [] }
  ingredients:
    leek: 400
    potato-raw: 500
    butter: 40
    milk-whole: 250
    vegetable-stock: 900
    salt: 4
  yieldGrams: 1880
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 26
- id: pumpkin-soup
  name: { en: Pumpkin soup, ru: Суп-пюре тыквенный }
  aliases: { en: [butternut squash soup], ru: [тыквенный крем-суп] }
  ingredients:
    pumpkin: 900
    carrot: 150
    onion: 120
    cream-20: 150
    olive-oil: 25
    salt: 9
    water: 600
  yieldGrams: 1720
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 46
- id: broccoli-soup
  name: { en: Cream of broccoli soup, ru: Суп-пюре из брокколи }
  aliases: { en: [], ru: [суп с брокколи] }
  ingredients:
    broccoli-raw: 500
    potato-raw: 200
    onion: 100
    cream-10: 200
    butter: 20
    salt: 8
    water: 650
  yieldGrams: 1510
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 34
- id: broccoli-cheddar-soup
  name: { en: Broccoli cheddar soup, ru: Суп из брокколи с чеддером }
  aliases: { en: [broccoli and stilton soup, broccoli cheese soup], ru: [] }
  ingredients:
    broccoli-raw: 400
    cheddar: 180
    milk-whole: 450
    chicken-stock: 500
    onion: 100
    carrot: 80
    butter: 45
    wheat-flour: 35
    salt: 4
  yieldGrams: 1610
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 24
- id: cheese-soup
  name: { en: Cheese soup with chicken, ru: Суп сырный с курицей }
  aliases:
    {
      en: [],
      ru: [сырный суп, суп с плавленым сырком, суп с плавленым сыром, сырный крем-суп, сырный суп-пюре],
    }
  ingredients:
    chicken-breast-raw: 300
    cheese-processed: 270
    potato-raw: 400
    carrot: 100
    onion: 100
    butter: 20
    salt: 8
    water: 1500
  yieldGrams: 2430
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 46
- id: tomato-soup
  name: { en: Tomato soup, ru: Суп томатный }
  aliases: { en: [tomato and basil soup], ru: [] }
  ingredients:
    tomatoes-canned: 800
    onion: 130
    garlic: 10
    olive-oil: 25
    cream-20: 80
    sugar: 10
    vegetable-stock: 450
    salt: 4
  yieldGrams: 1330
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 52
- id: gazpacho
  name: { en: Gazpacho, ru: Гаспачо }
  aliases: { en: [], ru: [] }
  ingredients:
    tomato: 900
    cucumber: 200
    bell-pepper: 150
    onion: 60
    garlic: 6
    olive-oil: 45
    wine-vinegar: 20
    white-bread: 40
    salt: 8
  yieldGrams: 1429
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 20
- id: minestrone
  name: { en: Minestrone, ru: Минестроне }
  aliases: { en: [], ru: [] }
  ingredients:
    tomatoes-canned: 400
    white-beans-canned: 300
    pasta-dry: 90
    carrot: 120
    celery: 100
    zucchini: 200
    onion: 120
    olive-oil: 35
    salt: 12
    water: 1300
  yieldGrams: 2410
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 32
- id: onion-soup
  name: { en: French onion soup, ru: Суп луковый }
  aliases: { en: [], ru: [] }
  ingredients:
    onion: 800
    butter: 50
    beef-stock: 1200
    wine-white: 100
    baguette: 120
    gruyere: 120
    salt: 6
  yieldGrams: 1800
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 24
- id: clam-chowder
  name: { en: Clam chowder, ru: Клэм-чаудер }
  aliases: { en: [chowder, seafood chowder, cullen skink, fish chowder, new england clam chowder], ru: [] }
  ingredients:
    clams-cooked: 220
    potato-raw: 450
    bacon-raw: 70
    onion: 120
    celery: 80
    wheat-flour: 35
    milk-whole: 450
    cream-20: 200
    water: 450
    salt: 4
  yieldGrams: 1870
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 20
- id: okroshka-kvass
  name: { en: Okroshka with kvass, ru: Окрошка на квасе }
  aliases: { en: [okroshka], ru: [окрошка, окрошка с колбасой] }
  ingredients:
    kvass: 1200
    sausage-doktorskaya: 300
    potato-boiled: 400
    egg-boiled: 200
    cucumber: 300
    radish: 150
    green-onion: 50
    dill: 20
    smetana-15: 100
    salt: 10
  yieldGrams: 2730
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 50
- id: okroshka-kefir
  name: { en: Okroshka with kefir, ru: Окрошка на кефире }
  aliases: { en: [], ru: [окрошка на кефире с колбасой] }
  ingredients:
    kefir-2-5: 1000
    water: 300
    sausage-doktorskaya: 300
    potato-boiled: 400
    egg-boiled: 200
    cucumber: 300
    radish: 150
    green-onion: 50
    dill: 20
    salt: 10
  yieldGrams: 2730
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 48
- id: svekolnik
  name: { en: Cold beet soup, ru: Свекольник }
  aliases:
    {
      en: [svekolnik],
      ru:
        [
          холодник,
          холодный борщ,
          свекольный суп,
          холодник на кефире,
          свекольник на кефире,
          холодный борщ на кефире,
        ],
    }
  ingredients:
    beetroot-boiled: 450
    kefir-2-5: 900
    water: 350
    cucumber: 300
    egg-boiled: 200
    green-onion: 40
    dill: 20
    salt: 10
  yieldGrams: 2270
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 34
- id: milk-noodle-soup
  name: { en: Milk soup with noodles, ru: Суп молочный с вермишелью }
  aliases: { en: [], ru: [молочный суп, молочная лапша, молочная вермишель, вермишель с молоком] }
  ingredients:
    milk-2-5: 800
    water: 200
    pasta-dry: 90
    sugar: 20
    butter: 10
    salt: 3
  yieldGrams: 1040
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 26
- id: shurpa
  name: { en: Shurpa, ru: Шурпа }
  aliases:
    {
      en: [shorpo],
      ru: [шорпа, шурпа из говядины, шурпа из баранины, шурпа с мясом, шурпа с говядиной, шурпа с бараниной],
    }
  ingredients:
    lamb-raw: 600
    potato-raw: 500
    carrot: 250
    onion: 250
    bell-pepper: 150
    tomato: 200
    salt: 20
    water: 2000
  yieldGrams: 3260
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 32
- id: lagman
  name: { en: Lagman, ru: Лагман }
  aliases: { en: [laghman], ru: [лагман с говядиной, лагман с бараниной, лагман с мясом] }
  ingredients:
    beef-raw: 450
    egg-noodles-cooked: 800
    onion: 200
    bell-pepper: 200
    tomato: 300
    daikon: 120
    carrot: 120
    sunflower-oil: 70
    garlic: 20
    salt: 16
    water: 700
  yieldGrams: 2640
  portions: { bowl: 400 }
  art: stew
  popularity: 38
- id: chikhirtma
  name: { en: Chikhirtma, ru: Чихиртма }
  aliases: { en: [], ru: [] }
  ingredients:
    chicken-raw: 600
    onion: 200
    egg-raw: 150
    wheat-flour: 30
    butter: 25
    wine-vinegar: 25
    cilantro: 20
    salt: 14
    water: 1700
  yieldGrams: 2350
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 10
- id: miso-soup
  name: { en: Miso soup, ru: Мисо-суп }
  aliases: { en: [], ru: [] }
  ingredients:
    miso-paste: 60
    silken-tofu: 150
    wakame: 30
    green-onion: 15
    fish-stock: 400
    water: 450
  yieldGrams: 1070
  portions: { bowl: 240 }
  art: stew
  popularity: 36
- id: tom-yum
  name: { en: Tom yum, ru: Том ям }
  aliases: { en: [tom yum soup], ru: [том-ям, том ям с креветками, том ям с морепродуктами] }
  ingredients:
    shrimp-raw: 300
    mushrooms: 200
    coconut-milk-canned: 250
    chicken-stock: 800
    tomato: 120
    curry-paste: 40
    fish-sauce: 30
    lime-juice: 35
    lemongrass: 15
    sugar: 10
  yieldGrams: 1660
  portions: { bowl: 400 }
  art: stew
  popularity: 38
- id: pho
  name: { en: Pho with beef, ru: Фо бо }
  aliases: { en: [pho, pho bo, rice noodle soup with beef], ru: [суп фо, фо бо с говядиной] }
  ingredients:
    {
      beef-stock: 380,
      rice-noodles-cooked: 180,
      beef-lean-raw: 80,
      bean-sprouts: 40,
      onion: 15,
      fish-sauce: 8,
      cilantro: 5,
    }
  yieldGrams: 708
  portions: { bowl: 708 }
  art: stew
  popularity: 36
- id: ramen
  name: { en: Ramen with pork, ru: Рамен со свининой }
  aliases:
    {
      en: [ramen, chicken ramen, pork ramen, tonkotsu ramen, miso ramen, tonkotsu, shoyu ramen],
      ru: [рамен, рамэн, рамен с курицей, рамен с говядиной],
    }
  ingredients:
    chicken-stock: 350
    egg-noodles-cooked: 180
    pork-neck-roasted: 60
    egg-boiled: 50
    soy-sauce: 20
    sesame-oil: 5
    green-onion: 10
  yieldGrams: 675
  portions: { bowl: 675 }
  art: stew
  popularity: 46
- id: wonton-soup
  name: { en: Wonton soup, ru: Суп с вонтонами }
  aliases: { en: [], ru: [] }
  ingredients:
    wonton-wrappers: 160
    pork-ground-raw: 200
    chicken-stock: 1400
    bok-choy: 150
    soy-sauce: 25
    green-onion: 20
    ginger: 8
  yieldGrams: 1860
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 18
- id: goulash-soup
  name: { en: Goulash soup, ru: Суп-гуляш }
  aliases: { en: [], ru: [бограч] }
  ingredients:
    beef-raw: 600
    potato-raw: 500
    onion: 250
    bell-pepper: 200
    tomato: 200
    lard: 35
    paprika: 15
    salt: 14
    water: 1300
  yieldGrams: 2490
  portions: { bowl: 300, cup: 245 }
  art: stew
  popularity: 18
