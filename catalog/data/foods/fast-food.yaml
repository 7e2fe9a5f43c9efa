- id: hamburger
  name: { en: Hamburger, ru: Гамбургер }
  aliases: { en: [], ru: [] }
  usda: '21108'
  portions: { piece: 97 }
  art: burger
  diet: omni
  popularity: 64
- id: burger-large
  name: { en: Burger, ru: Бургер }
  aliases: { en: [beef burger, bison burger, venison burger], ru: [бургер с говядиной, бургер ангус] }
  usda: '21113'
  portions: { piece: 218 }
  art: burger
  diet: omni
  popularity: 72
- id: cheeseburger
  name: { en: Cheeseburger, ru: Чизбургер }
  aliases: { en: [], ru: [чизик] }
  usda: '21090'
  portions: { piece: 127 }
  art: burger
  diet: omni
  popularity: 68
- id: cheeseburger-double
  name: { en: Double cheeseburger, ru: Чизбургер двойной }
  aliases: { en: [], ru: [двойной чиз, дабл чизбургер] }
  usda: '21395'
  portions: { piece: 155 }
  art: burger
  diet: omni
  popularity: 42
- id: cheeseburger-bacon
  name: { en: Bacon cheeseburger, ru: Чизбургер с беконом }
  aliases: { en: [], ru: [] }
  usda: '21097'
  portions: { piece: 211 }
  art: burger
  diet: omni
  popularity: 32
- id: big-mac
  name: { en: Big Mac, ru: Биг Мак }
  aliases: { en: [], ru: [бигмак, биг хит, бигхит, биг кинг] }
  usda: '21237'
  portions: { piece: 219 }
  art: burger
  diet: omni
  popularity: 48
- id: quarter-pounder
  name: { en: Quarter Pounder with cheese, ru: Роял чизбургер }
  aliases: { en: [], ru: [бургер гранд, роял] }
  usda: '21235'
  portions: { piece: 199 }
  art: burger
  diet: omni
  popularity: 28
- id: whopper
  name: { en: Whopper, ru: Воппер }
  aliases: { en: [], ru: [] }
  usda: '21252'
  portions: { piece: 291 }
  art: burger
  diet: omni
  popularity: 30
- id: chicken-burger
  name: { en: Chicken burger, ru: Бургер с курицей }
  aliases:
    { en: [mcchicken, crispy chicken sandwich, mayo chicken, junior chicken], ru: [чикенбургер, цезарь кинг] }
  usda: '21230'
  portions: { piece: 152 }
  art: burger
  diet: omni
  popularity: 48
- id: chicken-burger-grilled
  name: { en: Grilled chicken burger, ru: Бургер с курицей гриль }
  aliases: { en: [], ru: [] }
  usda: '21490'
  portions: { piece: 230 }
  art: burger
  diet: omni
  popularity: 26
- id: fish-burger
  name: { en: Fish burger, ru: Фишбургер }
  aliases: { en: [filet-o-fish, fish sandwich], ru: [филе-о-фиш] }
  usda: '21106'
  portions: { piece: 134 }
  art: burger
  diet: omni
  popularity: 24
- id: egg-muffin-sandwich
  name: { en: Egg and bacon muffin, ru: Маффин с яйцом и беконом }
  aliases:
    { en: [egg mcmuffin, breakfast sandwich, bacon and egg mcmuffin, bacon and egg muffin], ru: [макмаффин] }
  usda: '21021'
  portions: { piece: 126 }
  art: burger
  diet: omni
  popularity: 30
- id: sausage-muffin-sandwich
  name: { en: Sausage and egg muffin, ru: Маффин с яйцом и котлетой }
  aliases: { en: [sausage mcmuffin], ru: [] }
  usda: '21022'
  portions: { piece: 165 }
  art: burger
  diet: omni
  popularity: 20
- id: croissant-sandwich
  name: { en: Ham and egg croissant, ru: Круассан с ветчиной и сыром }
  aliases: { en: [croissant sandwich, ham and cheese croissant], ru: [] }
  usda: '21013'
  portions: { piece: 155 }
  art: croissant
  diet: omni
  popularity: 24
- id: hot-dog
  name: { en: Hot dog, ru: Хот-дог }
  aliases:
    {
      en: [hotdog, frankfurter sandwich, sausage sandwich, glizzy, chicago dog, cheese dog, polish dog],
      ru: [хотдог, датский хот-дог],
    }
  usda: '21118'
  portions: { piece: 98 }
  art: hotDog
  diet: omni
  popularity: 56
- id: chili-dog
  name: { en: Chili dog, ru: Хот-дог с чили }
  aliases: { en: [], ru: [] }
  usda: '21119'
  portions: { piece: 114 }
  art: hotDog
  diet: omni
  popularity: 10
- id: corn-dog
  name: { en: Corn dog, ru: Корн-дог }
  aliases: { en: [], ru: [] }
  usda: '22973'
  portions: { piece: 78 }
  art: hotDog
  diet: omni
  popularity: 14
- id: french-fries
  name: { en: French fries, ru: Картофель фри }
  aliases:
    {
      en:
        [
          fries,
          deep-fried potatoes,
          shoestring fries,
          curly fries,
          waffle fries,
          skinny fries,
          mcdonald's fries,
          crinkle fries,
          skin on fries,
          cajun fries,
          peri peri fries,
          truffle fries,
          frites,
        ],
      ru: [картошка фри, фри, кинг фри, фришка, картоха фри],
    }
  usda: '21138'
  portions: { serving: 117 }
  art: fries
  diet: vegan
  popularity: 78
- id: hash-browns
  name: { en: Hash browns, ru: Хашбраун }
  aliases: { en: [], ru: [] }
  usda: '21026'
  portions: { piece: 53, serving: 120 }
  art: potato
  diet: vegan
  popularity: 36
- id: onion-rings
  name: { en: Onion rings, ru: Луковые кольца }
  aliases: { en: [blooming onion, bloomin onion], ru: [] }
  usda: '21130'
  portions: { serving: 117, piece: 10 }
  art: onion
  diet: vegetarian
  popularity: 26
- id: mozzarella-sticks
  name: { en: Mozzarella sticks, ru: Сырные палочки жареные }
  aliases: { en: [mozzarella dippers, fried mozzarella], ru: [сырные палочки, жареный сыр] }
  usda: '36012'
  portions: { piece: 31 }
  art: cheese
  diet: vegetarian
  popularity: 22
- id: chicken-nuggets
  name: { en: Chicken nuggets, ru: Наггетсы куриные }
  aliases:
    {
      en:
        [
          nuggets,
          mcnuggets,
          nuggies,
          nugs,
          chicken dippers,
          dino nuggets,
          turkey dinosaurs,
          chick-fil-a nuggets,
          chicken mcnuggets,
          chicken bites,
        ],
      ru: [наггетсы],
    }
  usda: '21229'
  portions: { serving: 96, piece: 16 }
  art: poultry
  diet: omni
  popularity: 60
- id: chicken-tenders
  name: { en: Chicken tenders, ru: Стрипсы куриные }
  aliases:
    {
      en:
        [
          chicken strips,
          chicken fingers,
          goujons,
          chicken selects,
          tendies,
          chicken goujons,
          raising cane's,
          chicken fries,
          nashville hot chicken,
        ],
      ru: [стрипсы],
    }
  usda: '21401'
  portions: { piece: 30, serving: 120 }
  art: poultry
  diet: omni
  popularity: 42
- id: popcorn-chicken
  name: { en: Popcorn chicken, ru: Байтсы куриные }
  aliases: { en: [], ru: [байтсы] }
  usda: '21422'
  portions: { serving: 114 }
  art: poultry
  diet: omni
  popularity: 16
- id: fried-chicken-drumstick
  name: { en: Breaded chicken drumstick, ru: Куриная ножка в панировке }
  aliases: { en: [kfc chicken, fried chicken drumstick, fried chicken leg], ru: [ножка кфс, ножка ростикс] }
  usda: '21470'
  portions: { piece: 75 }
  art: poultry
  diet: omni
  popularity: 28
- id: fried-chicken-wing
  name: { en: Breaded chicken wing, ru: Крылышки в панировке }
  aliases:
    {
      en: [hot wings],
      ru:
        [
          острые крылышки,
          крылья кфс,
          крылышки кфс,
          крылышки kfc,
          острые крылышки kfc,
          крылья ростикс,
          острые крылья,
        ],
    }
  usda: '21472'
  portions: { piece: 58 }
  art: poultry
  diet: omni
  popularity: 28
- id: pizza-cheese
  name: { en: 'Pizza, cheese', ru: Пицца с сыром }
  aliases:
    {
      en:
        [
          pizza,
          domino's,
          domino's pizza,
          pizza hut pizza,
          papa john's,
          little caesars,
          new york slice,
          cheese and tomato pizza,
        ],
      ru: [пицца, сырная пицца, пиццуля, пицца додо],
    }
  usda: '21299'
  portions: { slice: 107 }
  art: pizza
  diet: vegetarian
  popularity: 84
- id: pizza-pepperoni
  name: { en: 'Pizza, pepperoni', ru: Пицца пепперони }
  aliases:
    {
      en: [pepperoni passion, diavola, diavola pizza, american hot pizza],
      ru: [пицца с колбасой, пепперони из додо, пицца с салями, пицца диабло],
    }
  usda: '21302'
  portions: { slice: 111 }
  art: pizza
  diet: omni
  popularity: 68
- id: pizza-supreme
  name: { en: 'Pizza, meat and vegetable', ru: Пицца с мясом и овощами }
  aliases:
    { en: [supreme pizza, pizza with meat], ru: [пицца четыре сезона, пицца ассорти, пицца деревенская] }
  usda: '21304'
  portions: { slice: 136 }
  art: pizza
  diet: omni
  popularity: 42
- id: pizza-sausage
  name: { en: 'Pizza, sausage', ru: Пицца мясная }
  aliases: { en: [meat pizza], ru: [] }
  usda: '21484'
  portions: { slice: 116 }
  art: pizza
  diet: omni
  popularity: 36
- id: pizza-thin-crust
  name: { en: 'Pizza, thin crust', ru: Пицца на тонком тесте }
  aliases: { en: [thin crust pizza], ru: [] }
  usda: '21301'
  portions: { slice: 76 }
  art: pizza
  diet: vegetarian
  popularity: 34
- id: pizza-frozen
  name: { en: 'Pizza, frozen, baked', ru: Пицца замороженная }
  aliases: { en: [], ru: [] }
  usda: '21224'
  portions: { slice: 81 }
  art: pizza
  diet: vegetarian
  popularity: 24
- id: sub-turkey
  name: { en: Turkey sub, ru: Саб с индейкой }
  aliases: { en: [subway, subway turkey sandwich, subway sandwich], ru: [сабвей] }
  usda: '21155'
  portions: { piece: 184 }
  art: sandwich
  diet: omni
  popularity: 26
- id: sub-cold-cut
  name: { en: Cold cut sub, ru: Саб с колбасой }
  aliases:
    {
      en:
        [italian sub, hoagie, sub, footlong, italian bmt, bmt, spicy italian sub, cold cut combo, muffuletta],
      ru: [],
    }
  usda: '21124'
  portions: { piece: 196 }
  art: sandwich
  diet: omni
  popularity: 20
- id: sub-tuna
  name: { en: Tuna sub, ru: Саб с тунцом }
  aliases: { en: [], ru: [] }
  usda: '21126'
  portions: { piece: 237 }
  art: sandwich
  diet: omni
  popularity: 14
- id: sub-meatball
  name: { en: Meatball sub, ru: Саб с фрикадельками }
  aliases:
    { en: [meatball marinara, meatball marinara sub, subway meatball marinara, meatball sandwich], ru: [] }
  usda: '21158'
  portions: { piece: 209 }
  art: sandwich
  diet: omni
  popularity: 14
- id: sub-steak
  name: { en: Steak and cheese sub, ru: Саб с говядиной и сыром }
  aliases:
    {
      en: [philly cheesesteak, cheesesteak, cheese steak, steak and cheese sub, philly cheese steak],
      ru: [чизстейк],
    }
  usda: '21160'
  portions: { piece: 290 }
  art: sandwich
  diet: omni
  popularity: 20
- id: sub-chicken-teriyaki
  name: { en: Chicken teriyaki sub, ru: Саб с курицей терияки }
  aliases: { en: [], ru: [] }
  usda: '21151'
  portions: { piece: 228 }
  art: sandwich
  diet: omni
  popularity: 12
- id: roast-beef-sandwich
  name: { en: Roast beef sandwich, ru: Сэндвич с ростбифом }
  aliases: { en: [], ru: [сэндвич с говядиной] }
  usda: '21121'
  portions: { piece: 149 }
  art: sandwich
  diet: omni
  popularity: 20
- id: wrap-crispy-chicken
  name: { en: Crispy chicken wrap, ru: Ролл с хрустящей курицей }
  aliases: { en: [snack wrap], ru: [твистер, шефролл, шеф ролл] }
  usda: '21517'
  portions: { piece: 133 }
  art: burrito
  diet: omni
  popularity: 28
- id: taco-beef
  name: { en: 'Taco, beef', ru: Тако с говядиной }
  aliases: { en: [taco, crunchy taco, doritos locos taco, hard shell taco, taco supreme], ru: [тако] }
  usda: '21082'
  portions: { piece: 69 }
  art: taco
  diet: omni
  popularity: 50
- id: taco-chicken
  name: { en: 'Taco, chicken', ru: Тако с курицей }
  aliases: { en: [], ru: [] }
  usda: '21487'
  portions: { piece: 98 }
  art: taco
  diet: omni
  popularity: 34
- id: burrito-beef
  name: { en: 'Burrito, beef and bean', ru: Буррито с говядиной }
  aliases: { en: [burrito], ru: [буррито] }
  usda: '21064'
  portions: { piece: 241 }
  art: burrito
  diet: omni
  popularity: 50
- id: burrito-bean
  name: { en: 'Burrito, bean and cheese', ru: Буррито с фасолью и сыром }
  aliases: { en: [], ru: [] }
  usda: '21061'
  portions: { piece: 185 }
  art: burrito
  diet: vegetarian
  popularity: 28
- id: burrito-breakfast
  name: { en: Breakfast burrito, ru: Буррито с яйцом }
  aliases: { en: [], ru: [] }
  usda: '21519'
  portions: { piece: 220 }
  art: burrito
  diet: omni
  popularity: 28
- id: nachos
  name: { en: Nachos with cheese, ru: Начос с сыром }
  aliases: { en: [nachos], ru: [начос] }
  usda: '21078'
  portions: { serving: 80 }
  art: taco
  diet: vegetarian
  popularity: 34
- id: quesadilla-chicken
  name: { en: 'Quesadilla, chicken', ru: Кесадилья с курицей }
  aliases: { en: [], ru: [] }
  usda: '21488'
  portions: { piece: 180 }
  art: stuffedFlatbread
  diet: omni
  popularity: 36
- id: instant-noodles-dry
  name: { en: 'Instant noodles, dry', ru: Лапша быстрого приготовления сухая }
  aliases: { en: [dry ramen], ru: [] }
  usda: '06583'
  portions: { pack: 85 }
  art: noodles
  diet: omni
  popularity: 30
- id: empanada
  name: { en: 'Empanada, beef', ru: Эмпанада }
  aliases: { en: [empanada], ru: [] }
  usda: '36403'
  portions: { piece: 89 }
  art: dumpling
  diet: omni
  popularity: 16
- id: tamale
  name: { en: 'Tamale, pork', ru: Тамале }
  aliases: { en: [tamale, tamal, tamal de cerdo], ru: [] }
  usda: '36412'
  portions: { piece: 142 }
  art: tamale
  diet: omni
  popularity: 12
- id: spring-roll
  name: { en: 'Spring roll, fried', ru: Спринг-ролл жареный }
  aliases: { en: [spring roll, egg roll, lumpia, chiko roll], ru: [спринг-ролл] }
  usda: '36601'
  portions: { piece: 89 }
  art: takeout
  diet: omni
  popularity: 30
- id: orange-chicken
  name: { en: Orange chicken, ru: Курица в апельсиновом соусе }
  aliases: { en: [], ru: [] }
  usda: '36629'
  portions: { serving: 200 }
  art: takeout
  diet: omni
  popularity: 24
- id: general-tso-chicken
  name: { en: General Tso's chicken, ru: Курица генерала Цо }
  aliases: { en: [], ru: [] }
  usda: '36618'
  portions: { serving: 200 }
  art: takeout
  diet: omni
  popularity: 16
- id: sesame-chicken
  name: { en: Sesame chicken, ru: Курица в кунжуте }
  aliases: { en: [], ru: [] }
  usda: '36633'
  portions: { serving: 200 }
  art: takeout
  diet: omni
  popularity: 16
- id: sundae
  name: { en: 'Sundae, hot fudge', ru: Мороженое с шоколадным топпингом }
  aliases: { en: [sundae, knickerbocker glory, ice cream sundae], ru: [] }
  usda: '21033'
  portions: { serving: 158 }
  art: softIceCream
  diet: vegetarian
  popularity: 18
- id: mcflurry
  name: { en: Soft serve with cookie pieces, ru: Мороженое с печеньем }
  aliases:
    {
      en: [mcflurry, oreo mcflurry, dairy queen blizzard, dq blizzard, oreo blizzard, m&m mcflurry],
      ru: [макфлурри, айс де люкс],
    }
  usda: '21413'
  portions: { serving: 200 }
  art: softIceCream
  diet: vegetarian
  popularity: 14
