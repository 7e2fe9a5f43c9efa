- id: gallo-pinto
  name: { en: Gallo pinto, ru: Гальо пинто }
  aliases: { en: [moros y cristianos, casamiento], ru: [] }
  ingredients:
    white-rice-cooked: 450
    black-beans-cooked: 300
    onion: 60
    bell-pepper: 40
    sunflower-oil: 25
    salt: 5
  yieldGrams: 850
  portions: { serving: 220, cup: 160 }
  art: rice
  popularity: 8
- id: tapioca-crepe
  name: { en: Tapioca crepe, ru: Блин из тапиоки }
  aliases: { en: [beiju, tapioca pancake, brazilian tapioca], ru: [] }
  ingredients: { tapioca-starch: 50, water: 28 }
  yieldGrams: 70
  portions: { piece: 70 }
  art: pancakes
  popularity: 5
- id: acai-bowl
  name: { en: Açaí bowl, ru: Асаи-боул }
  aliases: { en: [acai], ru: [] }
  ingredients: { smoothie-bowl: 300 }
  yieldGrams: 300
  portions: { bowl: 300 }
  art: bowl
  popularity: 16
- id: atole
  name: { en: Atole, ru: Атоле }
  aliases: { en: [cereal drink, atol, atole con leche], ru: [] }
  ingredients: { masa-harina: 60, milk-whole: 500, sugar: 60, water: 500 }
  yieldGrams: 1050
  portions: { cup: 250 }
  liquid: true
  art: milk
  popularity: 5
- id: agua-fresca
  name: { en: Agua fresca, ru: Агуа фреска }
  aliases: { en: [agua de frutas, agua de sabor, fresco natural, refresco natural], ru: [] }
  ingredients: { pineapple: 300, sugar: 70, water: 800 }
  yieldGrams: 1170
  portions: { glass: 300 }
  liquid: true
  art: juice
  popularity: 6
- id: masa-dough
  name: { en: Masa dough, ru: Тесто кукурузное }
  aliases: { en: [maize dough], ru: [] }
  ingredients: { masa-harina: 250, water: 300 }
  yieldGrams: 550
  portions: { serving: 60 }
  art: corn
  popularity: 3
- id: pozole
  name: { en: Pozole, ru: Посоле }
  aliases: { en: [], ru: [] }
  ingredients: { hominy: 800, pork-shoulder-raw: 500, onion: 150, chili-powder: 20, salt: 10, water: 1400 }
  yieldGrams: 2400
  portions: { bowl: 400 }
  art: stew
  popularity: 6
- id: chilaquiles
  name: { en: Chilaquiles, ru: Чилакилес }
  aliases: { en: [], ru: [] }
  ingredients: { tortilla-chips: 100, salsa-verde: 200, queso-fresco: 40, sour-cream: 30 }
  yieldGrams: 350
  portions: { serving: 300 }
  art: taco
  popularity: 6
- id: milanesa
  name: { en: Beef milanesa, ru: Шницель говяжий }
  aliases: { en: [milanesa, breaded beef, breaded meat, breaded veal], ru: [] }
  ingredients: { beef-lean-raw: 500, egg-raw: 80, breadcrumbs: 130, sunflower-oil: 60, salt: 5 }
  yieldGrams: 620
  portions: { piece: 150 }
  art: steak
  popularity: 10
- id: arroz-con-pollo
  name: { en: Arroz con pollo, ru: Аррос кон польо }
  aliases: { en: [], ru: [] }
  ingredients:
    white-rice-dry: 300
    chicken-thigh-raw: 500
    onion: 120
    bell-pepper: 100
    green-peas-cooked: 80
    sunflower-oil: 35
    salt: 8
    water: 600
  yieldGrams: 1450
  portions: { serving: 320 }
  art: rice
  popularity: 8
- id: lomo-saltado
  name: { en: Lomo saltado, ru: Ломо сальтадо }
  aliases: { en: [], ru: [] }
  ingredients:
    beef-lean-raw: 400
    onion: 200
    tomato: 200
    french-fries: 250
    soy-sauce: 30
    sunflower-oil: 25
  yieldGrams: 900
  portions: { serving: 320 }
  art: panDish
  popularity: 4
- id: alfajor
  name: { en: Alfajor, ru: Альфахор }
  aliases: { en: [alfajores], ru: [] }
  ingredients: { shortbread: 32, milk-condensed-boiled: 18 }
  yieldGrams: 50
  portions: { piece: 50 }
  art: cookie
  popularity: 5
- id: jerk-chicken
  name: { en: Jerk chicken, ru: Курица джерк }
  aliases: { en: [], ru: [] }
  ingredients: { chicken-thigh: 500, green-onion: 40, soy-sauce: 25, brown-sugar: 15, sunflower-oil: 10 }
  yieldGrams: 550
  portions: { serving: 180 }
  art: poultry
  popularity: 8
- id: chicha-morada
  name: { en: Chicha morada, ru: Чича морада }
  aliases: { en: [chicha, purple corn drink], ru: [] }
  ingredients: { apple-juice: 100, lime-juice: 20, sugar: 90, water: 800 }
  yieldGrams: 1000
  portions: { glass: 250 }
  liquid: true
  art: juice
  popularity: 3
