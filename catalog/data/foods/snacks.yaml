- id: potato-chips
  name: { en: Potato chips, ru: Чипсы картофельные }
  aliases:
    {
      en:
        [
          chips,
          lays,
          kettle chips,
          mccoy's,
          ruffles,
          tyrrells,
          sensations crisps,
          smith's chips,
          red rock deli,
          cape cod chips,
          miss vickie's,
          ketchup chips,
          all dressed chips,
        ],
      ru:
        [
          чипсы,
          чипсики,
          лейс,
          лэйс,
          лейз,
          эстрелла,
          чипсы русская картошка,
          чипсина,
          лейс с крабом,
          чипсы с крабом,
          чипсы с беконом,
          чипсы с паприкой,
          чипсы с солью,
        ],
    }
  usda: '19411'
  portions: { serving: 30, handful: 15, pack: 80, piece: 2 }
  art: potato
  diet: vegan
  popularity: 70
- id: potato-chips-sour-cream
  name: { en: 'Potato chips, sour cream and onion', ru: Чипсы со сметаной и луком }
  aliases: { en: [], ru: [лейс сметана и зелень, лейс сметана и лук, чипсы сметана и зелень] }
  usda: '19043'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: potato
  diet: vegetarian
  popularity: 30
- id: potato-chips-barbecue
  name: { en: 'Potato chips, barbecue', ru: Чипсы барбекю }
  aliases: { en: [], ru: [] }
  usda: '19042'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: potato
  diet: vegetarian
  popularity: 22
- id: potato-chips-cheese
  name: { en: 'Potato chips, cheese', ru: Чипсы с сыром }
  aliases: { en: [], ru: [лейс с сыром] }
  usda: '19421'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: potato
  diet: vegetarian
  popularity: 22
- id: potato-chips-stacked
  name: { en: Stacked potato chips, ru: Чипсы в тубе }
  aliases: { en: [pringles], ru: [принглс] }
  usda: '19410'
  portions: { serving: 30, piece: 2, can: 165 }
  art: potato
  diet: vegan
  popularity: 28
- id: potato-chips-baked
  name: { en: 'Potato chips, baked', ru: Чипсы запечённые }
  aliases: { en: [], ru: [] }
  usda: '42283'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: potato
  diet: vegan
  popularity: 16
- id: tortilla-chips
  name: { en: Tortilla chips, ru: Чипсы кукурузные }
  aliases: { en: [corn chips, totopos, tostitos, nacho chips], ru: [] }
  usda: '19056'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: corn
  diet: vegan
  popularity: 46
- id: tortilla-chips-cheese
  name: { en: 'Tortilla chips, nacho cheese', ru: Чипсы кукурузные с сыром }
  aliases: { en: [doritos, cool ranch doritos, nacho cheese doritos], ru: [доритос] }
  usda: '19057'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: corn
  diet: vegetarian
  popularity: 32
- id: cheese-puffs
  name: { en: Cheese puffs, ru: Кукурузные снеки с сыром }
  aliases:
    {
      en:
        [
          cheetos,
          corn curls,
          corn puffs,
          kurkure,
          wotsits,
          hot cheetos,
          flamin hot cheetos,
          twisties,
          cheezels,
          pirate's booty,
          cheese balls,
        ],
      ru: [читос],
    }
  usda: '19008'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: corn
  diet: vegetarian
  popularity: 26
- id: corn-puffs-sweet
  name: { en: Sweet corn puffs, ru: Кукурузные палочки }
  aliases: { en: [], ru: [] }
  per100: { kcal: 411, proteinGrams: 6, fatGrams: 12.9, carbsGrams: 67.6 }
  source: 'Open Food Facts, sweet corn puffs: median of 22 products sold in Russia'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: corn
  diet: vegetarian
  popularity: 26
- id: sweet-potato-chips
  name: { en: Sweet potato chips, ru: Чипсы из батата }
  aliases: { en: [], ru: [] }
  usda: '25012'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: sweetPotato
  diet: vegan
  popularity: 10
- id: vegetable-chips
  name: { en: Vegetable chips, ru: Чипсы овощные }
  aliases: { en: [veggie crisps], ru: [] }
  usda: '25040'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: potato
  diet: vegan
  popularity: 14
- id: banana-chips
  name: { en: Banana chips, ru: Чипсы банановые }
  aliases: { en: [], ru: [] }
  usda: '19400'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: banana
  diet: vegan
  popularity: 20
- id: plantain-chips
  name: { en: Plantain chips, ru: Чипсы из плантана }
  aliases: { en: [], ru: [] }
  usda: '25027'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: banana
  diet: vegan
  popularity: 8
- id: pita-chips
  name: { en: Pita chips, ru: Чипсы из питы }
  aliases: { en: [], ru: [чипсы из лаваша] }
  usda: '25037'
  portions: { serving: 30, handful: 15, pack: 80 }
  art: cracker
  diet: vegan
  popularity: 14
- id: sukhariki
  name: { en: Flavored rusk snacks, ru: Сухарики со вкусом }
  aliases:
    {
      en: [sukhariki],
      ru:
        [
          кириешки,
          сухарики,
          сухарики три корочки,
          хрустим,
          воронцовские сухарики,
          компашки,
          сухарики ржаные,
          сухарики с сыром,
          сухарики с холодцом,
          сухарики с беконом,
          сухарики с чесноком,
        ],
    }
  per100: { kcal: 397, proteinGrams: 10, fatGrams: 10, carbsGrams: 65 }
  source: 'Open Food Facts, flavoured rusk snack: median of 42 products sold in Russia'
  portions: { pack: 60, handful: 15, piece: 2 }
  art: cracker
  diet: omni
  popularity: 34
- id: popcorn
  name: { en: Popcorn, ru: Попкорн }
  aliases: { en: [salted popcorn, skinny pop, skinnypop, propercorn], ru: [воздушная кукуруза] }
  usda: '19807'
  portions: { serving: 30, cup: 11, pack: 90 }
  art: popcorn
  diet: vegan
  popularity: 56
- id: popcorn-air-popped
  name: { en: 'Popcorn, air-popped', ru: Попкорн без масла }
  aliases: { en: [], ru: [] }
  usda: '19034'
  portions: { serving: 30, cup: 8, pack: 90 }
  art: popcorn
  diet: vegan
  popularity: 34
- id: popcorn-butter
  name: { en: 'Popcorn, buttered', ru: Попкорн с маслом }
  aliases: { en: [microwave popcorn], ru: [] }
  usda: '25026'
  portions: { serving: 30, cup: 8, pack: 90 }
  art: popcorn
  diet: vegetarian
  popularity: 32
- id: popcorn-caramel
  name: { en: 'Popcorn, caramel', ru: Попкорн карамельный }
  aliases: { en: [sweet popcorn], ru: [сладкий попкорн] }
  usda: '19039'
  portions: { serving: 30, pack: 90 }
  art: popcorn
  diet: vegetarian
  popularity: 26
- id: popcorn-cheese
  name: { en: 'Popcorn, cheese', ru: Попкорн сырный }
  aliases: { en: [smartfood, white cheddar popcorn], ru: [] }
  usda: '19040'
  portions: { serving: 30, cup: 11 }
  art: popcorn
  diet: vegetarian
  popularity: 14
- id: crackers
  name: { en: Crackers, ru: Крекеры }
  aliases:
    {
      en: [ritz, cheese biscuits, jatz, club crackers, ritz crackers, town house crackers],
      ru: [крекер рыбки],
    }
  usda: '18229'
  portions: { serving: 30, piece: 4 }
  art: cracker
  diet: vegetarian
  popularity: 52
- id: crackers-saltine
  name: { en: Saltine crackers, ru: Крекеры солёные }
  aliases: { en: [soda crackers, saltines, salted crackers, crix, skyflakes], ru: [] }
  usda: '18228'
  portions: { serving: 15, piece: 3 }
  art: cracker
  diet: vegan
  popularity: 30
- id: crackers-whole-wheat
  name: { en: Whole-wheat crackers, ru: Крекеры цельнозерновые }
  aliases: { en: [], ru: [] }
  usda: '18235'
  portions: { serving: 30, piece: 4 }
  art: cracker
  diet: vegan
  popularity: 28
- id: crackers-cheese
  name: { en: Cheese crackers, ru: Крекеры сырные }
  aliases: { en: [cheez-it, cheez-its, cheezits], ru: [] }
  usda: '18214'
  portions: { serving: 30 }
  art: cracker
  diet: vegetarian
  popularity: 24
- id: water-biscuits
  name: { en: Water biscuits, ru: Галеты }
  aliases: { en: [water crackers, carr's crackers], ru: [] }
  usda: '28327'
  portions: { piece: 8, serving: 30 }
  art: cracker
  diet: vegan
  popularity: 20
- id: rice-cakes
  name: { en: Rice cakes, ru: Хлебцы рисовые }
  aliases: { en: [], ru: [хлебцы доктор корнер, хлебцы dr korner, доктор корнер] }
  usda: '19816'
  portions: { piece: 9 }
  art: cracker
  diet: vegan
  popularity: 48
- id: corn-cakes
  name: { en: Corn cakes, ru: Хлебцы кукурузные }
  aliases: { en: [corn thins], ru: [] }
  usda: '19419'
  portions: { piece: 9 }
  art: cracker
  diet: vegan
  popularity: 24
- id: rice-crackers
  name: { en: Rice crackers, ru: Крекеры рисовые }
  aliases: { en: [], ru: [] }
  usda: '25071'
  portions: { serving: 30, piece: 4 }
  art: cracker
  diet: vegan
  popularity: 16
- id: pretzels
  name: { en: Pretzels, ru: Крендельки солёные }
  aliases:
    { en: [pretzel sticks, salt sticks, salty sticks, pretzel crisps, pretzel thins], ru: [солёная соломка] }
  usda: '19047'
  portions: { serving: 30, handful: 20 }
  art: pretzel
  diet: vegan
  popularity: 40
- id: pretzel-soft
  name: { en: Soft pretzel, ru: Брецель }
  aliases: { en: [auntie anne's pretzel, auntie anne's, pretzel bun], ru: [крендель] }
  usda: '43109'
  portions: { piece: 115 }
  art: pretzel
  diet: vegetarian
  popularity: 18
- id: prawn-crackers
  name: { en: Prawn crackers, ru: Чипсы креветочные }
  aliases: { en: [shrimp crackers], ru: [] }
  usda: '25070'
  portions: { serving: 30, piece: 4 }
  art: cracker
  diet: omni
  popularity: 10
- id: granola-bar
  name: { en: Granola bar, ru: Батончик мюсли }
  aliases:
    { en: [cereal bar, muesli bar], ru: [злаковый батончик, батончик, фитнес батончик, батончик корни] }
  usda: '19015'
  portions: { piece: 25 }
  art: cracker
  diet: vegetarian
  popularity: 58
- id: granola-bar-chocolate
  name: { en: 'Granola bar, chocolate chip', ru: Батончик мюсли с шоколадом }
  aliases: { en: [chewy bar, quaker chewy bar, tracker bar, brunch bar, made good bar], ru: [] }
  usda: '19404'
  portions: { piece: 28 }
  art: cracker
  diet: vegetarian
  popularity: 32
- id: granola-bar-nut
  name: { en: 'Granola bar, fruit and nut', ru: Батончик с орехами и изюмом }
  aliases: { en: [nut bar], ru: [ореховый батончик] }
  usda: '19406'
  portions: { piece: 35 }
  art: cracker
  diet: vegetarian
  popularity: 30
- id: trail-mix
  name: { en: Trail mix, ru: Смесь орехов и сухофруктов }
  aliases: { en: [fruit and nut mix], ru: [студенческая смесь] }
  usda: '19059'
  portions: { handful: 35, cup: 150 }
  art: peanuts
  diet: vegan
  popularity: 40
- id: wasabi-peas
  name: { en: Wasabi peas, ru: Горошек с васаби }
  aliases: { en: [], ru: [] }
  usda: '25066'
  portions: { handful: 30 }
  art: peas
  diet: vegan
  popularity: 8
- id: beef-jerky
  name: { en: Beef jerky, ru: Мясо вяленое }
  aliases: { en: [jerky], ru: [джерки, мясные чипсы] }
  usda: '19002'
  portions: { serving: 28, piece: 20 }
  art: bacon
  diet: omni
  popularity: 36
- id: meat-stick
  name: { en: Meat stick, ru: Колбаска-снек }
  aliases:
    {
      en: [beef stick, chomps stick, chomps beef stick, turkey stick],
      ru: [пивчики, пиколини, колбаски пиколини, колбаски кнуты, кабаносы, мясные снеки],
    }
  usda: '19407'
  portions: { piece: 20 }
  art: hotDog
  diet: omni
  popularity: 16
- id: pork-rinds
  name: { en: Pork rinds, ru: Шкварки }
  aliases: { en: [pork scratchings, pork skin, crackling, chicharron], ru: [] }
  usda: '19041'
  portions: { serving: 28 }
  art: bacon
  diet: omni
  popularity: 12
