- id: corn-tortilla-blue
  name: { en: Blue corn tortilla, ru: Тортилья из синей кукурузы }
  aliases: { en: [tortilla azul], ru: [] }
  per100: { kcal: 266, proteinGrams: 6.5, fatGrams: 2.9, carbsGrams: 56.4, fiberGrams: 4.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A12070'
  portions: { piece: 30 }
  art: flatbread
  diet: vegan
  popularity: 4
- id: corn-tortilla-thick
  name: { en: Thick corn tortilla, ru: Тортилья кукурузная толстая }
  aliases:
    { en: [handmade corn tortilla, tortilla palmeada, salvadoran tortilla, guatemalan tortilla], ru: [] }
  per100: { kcal: 211, proteinGrams: 4.9, fatGrams: 2.1, carbsGrams: 44.4 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 14052'
  portions: { piece: 45 }
  art: flatbread
  diet: vegan
  popularity: 5
- id: tostada-fried
  name: { en: Fried corn tortilla, ru: Тортилья кукурузная жареная }
  aliases: { en: [fried tortilla, tortilla frita], ru: [тостада] }
  per100: { kcal: 456, proteinGrams: 8.3, fatGrams: 17.4, carbsGrams: 66.4, fiberGrams: 9.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A12073'
  portions: { piece: 13 }
  art: flatbread
  diet: vegan
  popularity: 6
- id: tostada-baked
  name: { en: Baked tostada, ru: Тостада запечённая }
  aliases: { en: [tostada horneada, salmas], ru: [] }
  per100: { kcal: 366, proteinGrams: 8.4, fatGrams: 2.1, carbsGrams: 77, fiberGrams: 9.9 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A12072'
  portions: { piece: 11 }
  art: cracker
  diet: vegan
  popularity: 4
- id: bolillo
  name: { en: Bolillo, ru: Булочка мексиканская болильо }
  aliases: { en: [telera, birote, mexican bread roll], ru: [болильо] }
  per100: { kcal: 293, proteinGrams: 8.1, fatGrams: 1.3, carbsGrams: 62.1, fiberGrams: 1.9 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A14044'
  portions: { piece: 65 }
  art: baguette
  diet: vegan
  popularity: 8
- id: semita
  name: { en: Semita, ru: Пирог сальвадорский семита }
  aliases: { en: [pan semita], ru: [] }
  per100: { kcal: 333, proteinGrams: 5.4, fatGrams: 7.4, carbsGrams: 60.5 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 14043'
  portions: { piece: 70 }
  art: pie
  diet: vegetarian
  popularity: 2
- id: quesadilla-salvadorena
  name: { en: Salvadoran sweet cheese bread, ru: Кекс сырный сальвадорский }
  aliases: { en: [quesadilla salvadorena, salvadoran quesadilla], ru: [] }
  usda: '18953'
  portions: { slice: 55 }
  art: cake
  diet: vegetarian
  popularity: 3
- id: coconut-bread-honduran
  name: { en: Honduran coconut bread, ru: Хлеб кокосовый гондурасский }
  aliases: { en: [honduran pan de coco], ru: [] }
  per100: { kcal: 341, proteinGrams: 10.3, fatGrams: 6.9, carbsGrams: 58.6 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 14038'
  portions: { piece: 70 }
  art: bread
  diet: vegan
  popularity: 2
- id: guava-pastry
  name: { en: Guava pastry, ru: Слойка с гуавой }
  aliases: { en: [pastelito de guayaba, guava turnover], ru: [] }
  usda: '18959'
  portions: { piece: 86 }
  art: croissant
  diet: vegetarian
  popularity: 4
- id: empanada-sweet
  name: { en: 'Empanada, sweet', ru: Эмпанада сладкая }
  aliases:
    {
      en: [empanada dulce, pineapple empanada, empanada de pina, empanada de chiverre, pumpkin empanada],
      ru: [],
    }
  per100: { kcal: 366, proteinGrams: 5.2, fatGrams: 15.1, carbsGrams: 52.8, fiberGrams: 0.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A03049'
  portions: { piece: 60 }
  art: pie
  diet: vegetarian
  popularity: 4
- id: rosquillas-corn
  name: { en: Corn and cheese rosquillas, ru: Колечки кукурузные с сыром }
  aliases: { en: [rosquillas de maiz, rosquillas somotenas], ru: [] }
  per100: { kcal: 321, proteinGrams: 13.5, fatGrams: 10.4, carbsGrams: 48.8 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 14045'
  portions: { handful: 30, piece: 6 }
  art: pretzel
  diet: vegetarian
  popularity: 2
- id: tamal-asado
  name: { en: Tamal asado, ru: Запеканка кукурузная сладкая }
  aliases: { en: [baked corn cake], ru: [] }
  per100: { kcal: 217, proteinGrams: 2.8, fatGrams: 0.9, carbsGrams: 49.5 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 24055'
  portions: { slice: 80 }
  art: cake
  diet: vegetarian
  popularity: 2
- id: capirotada
  name: { en: Capirotada, ru: Пудинг хлебный мексиканский }
  aliases: { en: [mexican bread pudding], ru: [капиротада] }
  per100: { kcal: 223, proteinGrams: 3.1, fatGrams: 8.4, carbsGrams: 34.4, fiberGrams: 0.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A03015'
  portions: { serving: 150 }
  art: custard
  diet: vegetarian
  popularity: 2
- id: cookie-marshmallow
  name: { en: Marshmallow cookie, ru: Печенье с маршмеллоу }
  aliases: { en: [marshmallow biscuit, galleta con bombon, mikado biscuit, kimberley biscuit], ru: [] }
  per100: { kcal: 399, proteinGrams: 6.7, fatGrams: 5.3, carbsGrams: 71.7, fiberGrams: 1.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A14019'
  portions: { piece: 15, pack: 55 }
  art: cookie
  diet: omni
  popularity: 5
- id: cookie-marshmallow-chocolate
  name: { en: 'Marshmallow cookie, chocolate-covered', ru: Печенье с маршмеллоу в шоколаде }
  aliases: { en: [chocolate marshmallow cookie, marshmallow pie, mamut], ru: [] }
  usda: '18176'
  portions: { piece: 30 }
  art: cookie
  diet: omni
  popularity: 5
- id: cookie-fruit-filled
  name: { en: Jam-filled cookie, ru: Печенье с фруктовой начинкой }
  aliases:
    {
      en: [fruit-filled cookie, cookie with jam filling, jam biscuit, barritas marinela],
      ru: [печенье с джемом],
    }
  per100: { kcal: 448, proteinGrams: 4.5, fatGrams: 18.4, carbsGrams: 65.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A14020'
  portions: { piece: 17, pack: 67 }
  art: cookie
  diet: vegetarian
  popularity: 8
- id: polvoron-mexican
  name: { en: Mexican shortbread, ru: Печенье песочное мексиканское }
  aliases: { en: [polvorones marinela, mexican polvoron], ru: [] }
  per100: { kcal: 504, proteinGrams: 7.2, fatGrams: 21.6, carbsGrams: 64.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A14023'
  portions: { piece: 19 }
  art: cookie
  diet: vegetarian
  popularity: 3
- id: sandwich-crackers-cheese
  name: { en: Cheese sandwich crackers, ru: Крекеры с сырной начинкой }
  aliases: { en: [cheese-filled crackers, filled crackers], ru: [] }
  per100: { kcal: 477, proteinGrams: 9.3, fatGrams: 21.1, carbsGrams: 61.7 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 23035'
  portions: { pack: 34, piece: 7 }
  art: cracker
  diet: vegetarian
  popularity: 6
- id: snack-cake-filled
  name: { en: Cream-filled snack cake, ru: Пирожное фабричное с кремом }
  aliases:
    {
      en:
        [
          snack cake,
          pastelillo,
          gansito,
          pinguinos,
          chocorroles,
          twinkie,
          little debbie,
          zebra cake,
          ding dong,
          hostess cupcake,
          oatmeal creme pie,
        ],
      ru: [],
    }
  per100: { kcal: 424, proteinGrams: 6, fatGrams: 18, carbsGrams: 59.5, fiberGrams: 1.6 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A14069
  portions: { piece: 50 }
  art: cupcake
  diet: vegetarian
  popularity: 7
- id: corn-chips-extruded
  name: { en: 'Corn chips, extruded', ru: Снеки кукурузные жареные }
  aliases: { en: [fritos, churrumais, frituras de maiz], ru: [] }
  usda: '19003'
  portions: { pack: 57, handful: 28 }
  art: cracker
  diet: vegan
  popularity: 8
- id: alegria
  name: { en: Amaranth bar, ru: Батончик из амаранта }
  aliases: { en: [alegria, amaranth candy], ru: [] }
  per100: { kcal: 359, proteinGrams: 11.1, fatGrams: 9, carbsGrams: 56.6, fiberGrams: 5.1 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A13000'
  portions: { piece: 30 }
  art: candy
  diet: vegetarian
  popularity: 3
- id: mazapan-peanut
  name: { en: Peanut mazapán, ru: Конфета арахисовая мексиканская }
  aliases: { en: [mazapan de cacahuate], ru: [] }
  per100: { kcal: 510, proteinGrams: 12.5, fatGrams: 22.5, carbsGrams: 65 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A03087
  portions: { piece: 28 }
  art: candy
  diet: vegan
  popularity: 4
- id: tamarind-candy
  name: { en: Tamarind candy, ru: Конфеты из тамаринда }
  aliases: { en: [dulce de tamarindo, pulparindo], ru: [] }
  usda: '19921'
  portions: { piece: 14 }
  art: candy
  diet: vegan
  popularity: 3
- id: cotton-candy
  name: { en: Cotton candy, ru: Сахарная вата }
  aliases: { en: [candy floss, candyfloss, algodon de azucar], ru: [сладкая вата] }
  per100:
    {
      kcal: 401,
      proteinGrams: 0,
      fatGrams: 0.3,
      carbsGrams: 99.6,
      fiberGrams: 0,
      sugarGrams: 99.8,
      sodiumMilligrams: 1,
    }
  source: USDA FoodData Central 2710363
  portions: { serving: 30 }
  art: lollipop
  diet: vegan
  popularity: 8
- id: ate-membrillo
  name: { en: Quince paste, ru: Мармелад из айвы }
  aliases: { en: [ate de membrillo, membrillo, quince cheese, dulce de membrillo], ru: [] }
  per100: { kcal: 241, proteinGrams: 0.7, fatGrams: 0.1, carbsGrams: 59, fiberGrams: 6.2 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A03081'
  portions: { slice: 25 }
  art: candy
  diet: vegan
  popularity: 3
- id: piloncillo
  name: { en: Piloncillo, ru: 'Пилонсильо, тростниковый сахар' }
  aliases: { en: [tapa de dulce, rapadura, panela, chancaca], ru: [пилонсильо] }
  per100: { kcal: 356, proteinGrams: 0.4, fatGrams: 0.5, carbsGrams: 90.6 }
  source: INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 15027
  portions: { spoon: 12, piece: 30 }
  art: candy
  diet: vegan
  popularity: 4
- id: chocolate-mexican
  name: { en: Mexican chocolate tablet, ru: Шоколад мексиканский для напитка }
  aliases: { en: [mexican chocolate, table chocolate, chocolate de mesa, chocolate abuelita], ru: [] }
  usda: '19124'
  portions: { piece: 20 }
  art: chocolate
  diet: vegan
  popularity: 4
- id: paleta-fruit
  name: { en: Fruit paleta, ru: Фруктовый лёд из сока }
  aliases: { en: [paleta de agua, paleta de fruta, fruit popsicle], ru: [] }
  usda: '19263'
  portions: { piece: 77 }
  art: shavedIce
  diet: vegan
  popularity: 6
- id: gelatin-milk
  name: { en: Milk jelly, ru: Желе молочное }
  aliases: { en: [milk gelatin, gelatina de leche], ru: [] }
  per100: { kcal: 116, proteinGrams: 4.3, fatGrams: 3.1, carbsGrams: 17.7, fiberGrams: 0.3 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A03063'
  portions: { serving: 125 }
  art: custard
  diet: omni
  popularity: 5
- id: drink-powder-sugar-free
  name: { en: 'Fruit drink powder, sugar-free', ru: Напиток фруктовый сухой без сахара }
  aliases:
    {
      en: [sugar-free drink powder, sugar-free drink mix, drink powder with sweetener, clight powder],
      ru: [],
    }
  usda: '42055'
  portions: { pack: 7, teaspoon: 2 }
  art: juice
  diet: vegan
  popularity: 4
- id: fruit-drink-sugar-free
  name: { en: 'Fruit drink from powder, sugar-free', ru: Напиток из порошка без сахара }
  aliases: { en: [sugar-free powdered drink, diet fruit drink, clight, crystal light], ru: [] }
  per100:
    {
      kcal: 2,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 0.7,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 7,
    }
  source: USDA FoodData Central 2710599
  portions: { glass: 250 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 6
- id: lemon-drink-prepared
  name: { en: Lemon drink from powder, ru: Напиток лимонный из порошка }
  aliases: { en: [powdered lemonade, lemon powdered drink, artificial lemon drink], ru: [] }
  usda: '14297'
  portions: { glass: 250 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 5
- id: orange-drink-prepared
  name: { en: Orange drink from powder, ru: Напиток апельсиновый из порошка }
  aliases: { en: [orange powdered drink, artificial orange drink], ru: [] }
  usda: '14408'
  portions: { glass: 250 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 5
- id: apple-soda
  name: { en: Apple soda, ru: Газировка яблочная }
  aliases: { en: [apple soft drink, sidral, manzanita, refresco de manzana, cidona], ru: [] }
  per100: { kcal: 44, proteinGrams: 0, fatGrams: 0, carbsGrams: 11.1 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A05165'
  portions: { glass: 250, can: 355, bottle: 600 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 5
- id: pinolillo-powder
  name: { en: Pinolillo powder, ru: Смесь кукурузы и какао для напитка }
  aliases: { en: [dry pinolillo, pinolillo mix], ru: [] }
  per100: { kcal: 400, proteinGrams: 10.1, fatGrams: 11.7, carbsGrams: 68 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 13077'
  portions: { spoon: 10 }
  art: corn
  diet: vegan
  popularity: 2
- id: pinole
  name: { en: Pinole, ru: Мука из жареной кукурузы }
  aliases: { en: [pinol, toasted corn flour], ru: [пиноле] }
  per100: { kcal: 370, proteinGrams: 11.2, fatGrams: 5.4, carbsGrams: 72.9 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 13075'
  portions: { spoon: 10 }
  art: corn
  diet: vegan
  popularity: 2
- id: incaparina-powder
  name: { en: Incaparina powder, ru: Смесь кукурузно-соевая Инкапарина }
  aliases: { en: [dry incaparina], ru: [] }
  per100: { kcal: 373, proteinGrams: 21.3, fatGrams: 5.3, carbsGrams: 64 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 25008'
  portions: { spoon: 9 }
  art: grain
  diet: vegan
  popularity: 2
- id: incaparina
  name: { en: Incaparina, ru: Напиток кукурузно-соевый Инкапарина }
  aliases: { en: [atol de incaparina], ru: [] }
  per100: { kcal: 43, proteinGrams: 1.6, fatGrams: 0.4, carbsGrams: 8.6 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 25009'
  portions: { cup: 250 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 3
- id: atole-water
  name: { en: Atole with water, ru: Атоле на воде }
  aliases: { en: [atole de agua, atole without milk, atole de maiz, atol de masa], ru: [] }
  per100: { kcal: 76, proteinGrams: 1.8, fatGrams: 0.9, carbsGrams: 15.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A05064'
  portions: { cup: 250 }
  liquid: true
  art: milk
  diet: vegan
  popularity: 4
- id: atole-cornstarch
  name: { en: Cornstarch atole, ru: Атоле молочный на крахмале }
  aliases: { en: [atole de maizena, atol de maicena, atole de vainilla, vanilla atole], ru: [] }
  per100: { kcal: 80, proteinGrams: 2.5, fatGrams: 2.6, carbsGrams: 11.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A05065'
  portions: { cup: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 4
- id: atole-oat
  name: { en: Oat atole, ru: Атоле овсяный }
  aliases: { en: [atole de avena, atol de avena, mosh, oat drink with milk], ru: [] }
  per100:
    {
      kcal: 83,
      proteinGrams: 1.7,
      fatGrams: 1.6,
      carbsGrams: 15.5,
      fiberGrams: 0.2,
      sugarGrams: 14,
      sodiumMilligrams: 18,
    }
  source: USDA FoodData Central 2710605
  portions: { cup: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 5
- id: champurrado
  name: { en: Champurrado, ru: Атоле шоколадный }
  aliases: { en: [chocolate atole, atole de chocolate], ru: [чампуррадо] }
  per100:
    {
      kcal: 103,
      proteinGrams: 1.8,
      fatGrams: 1.8,
      carbsGrams: 20.3,
      fiberGrams: 0.6,
      sugarGrams: 17.2,
      sodiumMilligrams: 30,
    }
  source: USDA FoodData Central 2710608
  portions: { cup: 250 }
  liquid: true
  art: coffee
  diet: vegetarian
  popularity: 4
- id: pozol
  name: { en: Pozol drink, ru: 'Посоль, напиток из кукурузы и какао' }
  aliases: { en: [pozol de cacao, tejate], ru: [] }
  per100: { kcal: 96, proteinGrams: 1.5, fatGrams: 3.8, carbsGrams: 14.3, fiberGrams: 0.5 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A05163
  portions: { glass: 300 }
  art: milk
  diet: vegan
  popularity: 2
  liquid: true
- id: licuado-banana
  name: { en: Banana licuado, ru: Коктейль молочный с бананом по-мексикански }
  aliases:
    { en: [licuado, licuado de platano, batido de banano, batido en leche, fresco en leche], ru: [ликуадо] }
  per100: { kcal: 78, proteinGrams: 2.3, fatGrams: 2.1, carbsGrams: 13.3, fiberGrams: 0.9 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A05148'
  portions: { glass: 300 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 6
- id: queso-oaxaca
  name: { en: Oaxaca cheese, ru: Сыр оахака }
  aliases: { en: [queso oaxaca, quesillo, queso palmito], ru: [] }
  per100: { kcal: 280, proteinGrams: 20.8, fatGrams: 20.8, carbsGrams: 3.4 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A10100'
  portions: { serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 7
- id: queso-panela
  name: { en: Panela cheese, ru: Сыр панела }
  aliases: { en: [queso panela, queso canasto], ru: [] }
  per100: { kcal: 278, proteinGrams: 26.5, fatGrams: 18, carbsGrams: 2.5 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A10113'
  portions: { slice: 30 }
  art: cheese
  diet: vegetarian
  popularity: 7
- id: queso-cotija
  name: { en: Cotija cheese, ru: Сыр котиха }
  aliases: { en: [cotija, queso cotija, queso anejo], ru: [] }
  usda: '01267'
  portions: { spoon: 8, serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 6
- id: queso-chihuahua
  name: { en: Chihuahua cheese, ru: Сыр чиуауа }
  aliases: { en: [queso chihuahua, queso menonita, asadero, queso asadero], ru: [] }
  usda: '01167'
  portions: { slice: 28 }
  art: cheese
  diet: vegetarian
  popularity: 4
- id: queso-manchego-mexican
  name: { en: Mexican manchego, ru: Сыр манчего мексиканский }
  aliases: { en: [queso manchego mexicano], ru: [] }
  per100: { kcal: 332, proteinGrams: 21.5, fatGrams: 27, carbsGrams: 0.9 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A10098'
  portions: { slice: 20 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: queso-seco
  name: { en: Dry white cheese, ru: Сыр сухой центральноамериканский }
  aliases: { en: [queso seco, queso duro, queso bagaces], ru: [] }
  usda: '01227'
  portions: { serving: 30 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: queso-turrialba
  name: { en: Turrialba cheese, ru: Сыр свежий турриальба }
  aliases: { en: [queso turrialba, queso tierno], ru: [] }
  per100: { kcal: 254, proteinGrams: 24.3, fatGrams: 15.9, carbsGrams: 2.8 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 1030'
  portions: { slice: 30 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: crema-mexicana
  name: { en: Mexican crema, ru: Сметана мексиканская }
  aliases: { en: [crema mexicana, crema acida, crema fresca], ru: [] }
  per100: { kcal: 207, proteinGrams: 2.6, fatGrams: 20, carbsGrams: 4.2 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A10010'
  portions: { spoon: 15 }
  art: milk
  diet: vegetarian
  popularity: 6
- id: carnitas
  name: { en: Carnitas, ru: Свинина томлёная карнитас }
  aliases: { en: [pork carnitas], ru: [карнитас] }
  per100:
    {
      kcal: 271,
      proteinGrams: 24.6,
      fatGrams: 18.3,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 440,
    }
  source: USDA FoodData Central 2705864
  portions: { serving: 120 }
  art: meatOnBone
  diet: omni
  popularity: 10
- id: cecina
  name: { en: Mexican cecina, ru: Говядина солёная сесина }
  aliases: { en: [cecina de res, cecina de yecapixtla], ru: [] }
  per100: { kcal: 273, proteinGrams: 34.7, fatGrams: 14.9, carbsGrams: 0 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A06036'
  portions: { serving: 80 }
  art: steak
  diet: omni
  popularity: 3
- id: chorizo-fresh-fried
  name: { en: 'Mexican chorizo, fried', ru: Чоризо мексиканская жареная }
  aliases: { en: [mexican chorizo, chorizo frito], ru: [] }
  per100: { kcal: 267, proteinGrams: 20.9, fatGrams: 20.3, carbsGrams: 0.1 }
  source: INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 7040
  portions: { serving: 50, piece: 60 }
  art: hotDog
  diet: omni
  popularity: 6
- id: frijoles-refritos-home
  name: { en: 'Refried beans, homemade', ru: Пюре из фасоли жареное домашнее }
  aliases: { en: [mexican refried beans, frijoles refritos caseros], ru: [] }
  usda: '36418'
  portions: { serving: 100, cup: 240 }
  art: beans
  diet: omni
  popularity: 8
- id: frijoles-molidos
  name: { en: Mashed red beans, ru: Пюре из красной фасоли жареное }
  aliases: { en: [frijoles molidos, frijoles volteados, frijoles licuados, refried red beans], ru: [] }
  usda: '16173'
  portions: { serving: 70, spoon: 15 }
  art: beans
  diet: vegan
  popularity: 5
- id: frijoles-colados
  name: { en: Refried black beans, ru: Пюре из чёрной фасоли жареное }
  aliases: { en: [frijoles colados, frijoles negros fritos, mashed black beans], ru: [] }
  per100: { kcal: 167, proteinGrams: 7.4, fatGrams: 5.9, carbsGrams: 20 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 24048'
  portions: { serving: 70, spoon: 15 }
  art: beans
  diet: vegan
  popularity: 5
- id: taco-al-pastor
  name: { en: Taco al pastor, ru: Тако аль пастор }
  aliases: { en: [], ru: [] }
  per100: { kcal: 198, proteinGrams: 8.5, fatGrams: 7.9, carbsGrams: 23.3, fiberGrams: 1.1 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21053'
  portions: { piece: 80 }
  art: taco
  diet: omni
  popularity: 10
- id: taco-bistec
  name: { en: 'Taco, steak', ru: Тако со стейком }
  aliases: { en: [taco de bistec, carne asada taco, taco de asada, street taco, steak taco], ru: [] }
  per100: { kcal: 234, proteinGrams: 14.8, fatGrams: 8, carbsGrams: 25, fiberGrams: 0.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21055'
  portions: { piece: 80 }
  art: taco
  diet: omni
  popularity: 10
- id: taco-barbacoa
  name: { en: 'Taco, barbacoa', ru: Тако с барбакоа }
  aliases: { en: [taco de barbacoa, birria taco, quesabirria], ru: [] }
  per100: { kcal: 200, proteinGrams: 6.8, fatGrams: 8.7, carbsGrams: 23.7, fiberGrams: 1.1 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21054'
  portions: { piece: 80 }
  art: taco
  diet: omni
  popularity: 6
- id: taco-bean
  name: { en: 'Taco, bean', ru: Тако с фасолью }
  aliases: { en: [taco de frijoles], ru: [] }
  per100: { kcal: 156, proteinGrams: 4.5, fatGrams: 4.4, carbsGrams: 25.1, fiberGrams: 2.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20270'
  portions: { piece: 70 }
  art: taco
  diet: vegan
  popularity: 5
- id: taco-canasta
  name: { en: Taco de canasta, ru: Тако де канаста }
  aliases: { en: [basket taco, taco sudado], ru: [] }
  per100: { kcal: 289, proteinGrams: 4.5, fatGrams: 17.4, carbsGrams: 29.1, fiberGrams: 1.2 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A21056
  portions: { piece: 50 }
  art: taco
  diet: omni
  popularity: 3
- id: taco-dorado
  name: { en: Taquitos, ru: 'Такитос, жареные трубочки из тортильи' }
  aliases: { en: [flautas, tacos dorados, rolled tacos, taco tico], ru: [такитос, флаутас] }
  per100: { kcal: 264, proteinGrams: 9.7, fatGrams: 14.3, carbsGrams: 24.1, fiberGrams: 0.9 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A20284
  portions: { piece: 45 }
  art: taco
  diet: omni
  popularity: 9
- id: quesadilla-corn
  name: { en: Quesadilla on a corn tortilla, ru: Кесадилья на кукурузной тортилье }
  aliases: { en: [corn quesadilla, quesadilla de maiz, prensada], ru: [] }
  per100: { kcal: 257, proteinGrams: 13.6, fatGrams: 12.8, carbsGrams: 22.5, fiberGrams: 0.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21045'
  portions: { piece: 60 }
  art: stuffedFlatbread
  diet: vegetarian
  popularity: 6
- id: sincronizada
  name: { en: Ham and cheese quesadilla, ru: Кесадилья с ветчиной и сыром }
  aliases: { en: [sincronizada], ru: [] }
  per100: { kcal: 312, proteinGrams: 14.1, fatGrams: 21.8, carbsGrams: 14.5, fiberGrams: 0.3 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20251'
  portions: { piece: 110 }
  art: stuffedFlatbread
  diet: omni
  popularity: 5
- id: sope
  name: { en: Sope with beans, ru: 'Сопе, кукурузная лепёшка с фасолью' }
  aliases: { en: [sope, memela, picadita], ru: [сопе] }
  per100: { kcal: 178, proteinGrams: 4.1, fatGrams: 10.2, carbsGrams: 16.8, fiberGrams: 2.1 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A21050
  portions: { piece: 90 }
  art: flatbread
  diet: vegetarian
  popularity: 5
- id: gordita
  name: { en: Gordita, ru: 'Гордита, кукурузная лепёшка с начинкой' }
  aliases: { en: [], ru: [гордита] }
  per100: { kcal: 263, proteinGrams: 6, fatGrams: 16.5, carbsGrams: 23.1, fiberGrams: 1.1 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A21015
  portions: { piece: 110 }
  art: stuffedFlatbread
  diet: omni
  popularity: 5
- id: tlacoyo
  name: { en: Tlacoyo, ru: 'Тлакойо, кукурузная лепёшка с фасолью' }
  aliases: { en: [], ru: [тлакойо] }
  per100: { kcal: 175, proteinGrams: 7.5, fatGrams: 5.4, carbsGrams: 23.7, fiberGrams: 4.2 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A21067
  portions: { piece: 100 }
  art: stuffedFlatbread
  diet: vegetarian
  popularity: 3
- id: huarache
  name: { en: Huarache with steak, ru: 'Уараче, кукурузная лепёшка с говядиной' }
  aliases: { en: [huarache], ru: [уараче] }
  per100: { kcal: 151, proteinGrams: 7.2, fatGrams: 5.9, carbsGrams: 17.3, fiberGrams: 1.5 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A21030
  portions: { piece: 250 }
  art: flatbread
  diet: omni
  popularity: 3
- id: tostada-chicken
  name: { en: Chicken tostada, ru: Тостада с курицей }
  aliases: { en: [tostada de pollo, tostada de tinga], ru: [] }
  per100: { kcal: 180, proteinGrams: 12.7, fatGrams: 9.8, carbsGrams: 10.3, fiberGrams: 1.4 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21074'
  portions: { piece: 110 }
  art: taco
  diet: omni
  popularity: 5
- id: tostada-bean
  name: { en: Bean tostada, ru: Тостада с фасолью }
  aliases: { en: [tostada de frijol], ru: [] }
  per100: { kcal: 255, proteinGrams: 8, fatGrams: 17, carbsGrams: 16.7, fiberGrams: 1.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21077'
  portions: { piece: 70 }
  art: taco
  diet: vegetarian
  popularity: 4
- id: enchiladas-verdes
  name: { en: Enchiladas verdes, ru: Энчилада в зелёном соусе }
  aliases: { en: [green enchiladas, enchiladas suizas], ru: [] }
  per100: { kcal: 171, proteinGrams: 8.2, fatGrams: 10.9, carbsGrams: 10.2, fiberGrams: 0.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21009'
  portions: { piece: 100 }
  art: burrito
  diet: omni
  popularity: 6
- id: enchiladas-mole
  name: { en: Enchiladas with mole, ru: Энчилада в соусе моле }
  aliases: { en: [enmoladas, enchiladas de mole], ru: [] }
  per100: { kcal: 217, proteinGrams: 7.3, fatGrams: 14.1, carbsGrams: 15.7, fiberGrams: 1.5 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21007'
  portions: { piece: 100 }
  art: burrito
  diet: omni
  popularity: 3
- id: enchiladas-cheese
  name: { en: Cheese enchiladas, ru: Энчилада с сыром }
  aliases: { en: [], ru: [] }
  usda: '36050'
  portions: { piece: 137 }
  art: burrito
  diet: vegetarian
  popularity: 8
- id: enfrijoladas
  name: { en: Enfrijoladas, ru: Тортильи в фасолевом соусе }
  aliases: { en: [tortillas in bean sauce], ru: [] }
  per100: { kcal: 167, proteinGrams: 7.2, fatGrams: 9.3, carbsGrams: 13.6, fiberGrams: 1.3 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21012'
  portions: { piece: 90 }
  art: burrito
  diet: vegetarian
  popularity: 4
- id: chimichanga
  name: { en: Chimichanga, ru: Чимичанга }
  aliases: { en: [fried burrito], ru: [] }
  per100: { kcal: 244, proteinGrams: 11.3, fatGrams: 11.3, carbsGrams: 24.6 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 21251'
  portions: { piece: 175 }
  art: burrito
  diet: omni
  popularity: 8
- id: molletes
  name: { en: Molletes, ru: Булочка запечённая с фасолью и сыром }
  aliases: { en: [mexican mollete], ru: [] }
  per100: { kcal: 211, proteinGrams: 9.7, fatGrams: 8.7, carbsGrams: 23.8, fiberGrams: 1.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21032'
  portions: { piece: 90 }
  art: sandwich
  diet: vegetarian
  popularity: 4
- id: torta-mexican
  name: { en: Mexican torta, ru: Сэндвич мексиканский торта }
  aliases: { en: [torta sandwich, torta de milanesa, torta cubana], ru: [] }
  per100: { kcal: 260, proteinGrams: 10.5, fatGrams: 13.8, carbsGrams: 24.2, fiberGrams: 1.5 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A21069'
  portions: { piece: 220 }
  art: sandwich
  diet: omni
  popularity: 6
- id: torta-ham
  name: { en: Ham torta, ru: Сэндвич мексиканский с ветчиной }
  aliases: { en: [torta de jamon], ru: [] }
  per100: { kcal: 229, proteinGrams: 6.9, fatGrams: 13.3, carbsGrams: 20.9, fiberGrams: 2.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20295'
  portions: { piece: 180 }
  art: sandwich
  diet: omni
  popularity: 4
- id: elote-preparado
  name: { en: Mexican street corn, ru: 'Элоте, кукуруза с майонезом и сыром' }
  aliases: { en: [elote, elote preparado, elote loco], ru: [элоте] }
  per100: { kcal: 114, proteinGrams: 3.4, fatGrams: 3.9, carbsGrams: 19.8, fiberGrams: 2.6 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A21006
  portions: { piece: 160 }
  art: corn
  diet: vegetarian
  popularity: 7
- id: esquites
  name: { en: Esquites, ru: 'Эскитес, кукуруза в стаканчике' }
  aliases: { en: [], ru: [эскитес] }
  per100: { kcal: 96, proteinGrams: 3.3, fatGrams: 1.4, carbsGrams: 21.6, fiberGrams: 2.7 }
  source: Base de Alimentos de México, EFSA-format catalogue 1.02, A21013
  portions: { cup: 200 }
  art: corn
  diet: vegetarian
  popularity: 4
- id: tamale-cheese
  name: { en: 'Tamale, cheese', ru: Тамале с сыром }
  aliases: { en: [tamal de queso, tamal de rajas], ru: [] }
  usda: '36056'
  portions: { piece: 150 }
  art: tamale
  diet: vegetarian
  popularity: 4
- id: tamale-chicken
  name: { en: 'Tamale, chicken', ru: Тамале с курицей }
  aliases: { en: [tamal de pollo, tamal colorado, tamal verde, chuchito], ru: [] }
  per100: { kcal: 166, proteinGrams: 5.3, fatGrams: 9.9, carbsGrams: 13.1 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 24056'
  portions: { piece: 150 }
  art: tamale
  diet: omni
  popularity: 6
- id: tamale-plain
  name: { en: 'Tamale, plain masa', ru: Тамале без начинки }
  aliases: { en: [tamalito, tamal pisque, tamalito de masa], ru: [] }
  per100: { kcal: 136, proteinGrams: 3.2, fatGrams: 1.4, carbsGrams: 28.6 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 14047'
  portions: { piece: 80 }
  art: tamale
  diet: vegan
  popularity: 3
- id: nacatamal
  name: { en: Nacatamal, ru: Тамале никарагуанский }
  aliases: { en: [nicaraguan tamale], ru: [] }
  per100: { kcal: 122, proteinGrams: 3.7, fatGrams: 6.3, carbsGrams: 12.7 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 24062'
  portions: { piece: 350 }
  art: tamale
  diet: omni
  popularity: 3
- id: pupusa-bean
  name: { en: Pupusa with beans, ru: Пупуса с фасолью }
  aliases: { en: [bean pupusa, pupusa de frijol], ru: [] }
  usda: '36408'
  portions: { piece: 126 }
  art: stuffedFlatbread
  diet: vegetarian
  popularity: 4
- id: pupusa-pork
  name: { en: Pupusa with pork, ru: Пупуса со свининой }
  aliases: { en: [pork pupusa, pupusa de chicharron, pupusa revuelta], ru: [] }
  usda: '36410'
  portions: { piece: 122 }
  art: stuffedFlatbread
  diet: omni
  popularity: 4
- id: enyucado
  name: { en: Cassava and cheese fritter, ru: Крокет из маниока с сыром }
  aliases: { en: [enyucado], ru: [] }
  per100: { kcal: 283, proteinGrams: 3.6, fatGrams: 19.6, carbsGrams: 22 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 24230'
  portions: { piece: 80 }
  art: falafel
  diet: vegetarian
  popularity: 2
- id: mole-poblano
  name: { en: Mole poblano, ru: Соус моле поблано }
  aliases: { en: [mole, mole sauce, mole negro], ru: [моле] }
  per100: { kcal: 144, proteinGrams: 3.7, fatGrams: 3.9, carbsGrams: 25.1, fiberGrams: 3.3 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20181'
  portions: { serving: 100, spoon: 18 }
  art: stew
  diet: omni
  popularity: 5
- id: chicken-mole
  name: { en: Chicken with mole, ru: Курица в соусе моле }
  aliases: { en: [chicken mole, mole con pollo, pollo con mole], ru: [] }
  per100: { kcal: 205, proteinGrams: 12.1, fatGrams: 10.8, carbsGrams: 15.1, fiberGrams: 2 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20179'
  portions: { serving: 250 }
  art: stew
  diet: omni
  popularity: 6
- id: chicken-tinga
  name: { en: Chicken tinga, ru: Курица тушёная с чипотле }
  aliases: { en: [tinga, tinga de pollo], ru: [тинга] }
  per100: { kcal: 132, proteinGrams: 12.9, fatGrams: 7.2, carbsGrams: 3.6, fiberGrams: 0.8 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20293'
  portions: { serving: 150 }
  art: stew
  diet: omni
  popularity: 5
- id: cochinita-pibil
  name: { en: Cochinita pibil, ru: Свинина томлёная по-юкатански }
  aliases: { en: [cochinita], ru: [] }
  per100: { kcal: 127, proteinGrams: 10.1, fatGrams: 7.7, carbsGrams: 3.8, fiberGrams: 0.5 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20069'
  portions: { serving: 150 }
  art: stew
  diet: omni
  popularity: 4
- id: birria
  name: { en: Birria, ru: Мясо в остром бульоне биррия }
  aliases: { en: [], ru: [биррия] }
  per100: { kcal: 72, proteinGrams: 9.4, fatGrams: 3.1, carbsGrams: 1.6, fiberGrams: 0.3 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20016'
  portions: { bowl: 350 }
  art: stew
  diet: omni
  popularity: 6
- id: picadillo-beef
  name: { en: Beef picadillo, ru: 'Пикадильо, фарш с картофелем' }
  aliases: { en: [picadillo, picadillo de res, picadillo de carne], ru: [пикадильо] }
  per100:
    {
      kcal: 137,
      proteinGrams: 10.4,
      fatGrams: 7.9,
      carbsGrams: 5.6,
      fiberGrams: 0.8,
      sugarGrams: 0.7,
      sodiumMilligrams: 333,
    }
  source: USDA FoodData Central 2706479
  portions: { serving: 180 }
  art: panDish
  diet: omni
  popularity: 7
- id: chicharron-en-salsa
  name: { en: Pork rinds in salsa, ru: Шкварки в соусе сальса }
  aliases: { en: [chicharron en salsa, chicharron en salsa verde], ru: [] }
  per100: { kcal: 115, proteinGrams: 9.5, fatGrams: 6.7, carbsGrams: 4.6, fiberGrams: 0.9 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20053'
  portions: { serving: 180 }
  art: stew
  diet: omni
  popularity: 3
- id: papas-con-chorizo
  name: { en: Potatoes with chorizo, ru: Картофель с чоризо }
  aliases: { en: [papas con chorizo], ru: [] }
  per100: { kcal: 216, proteinGrams: 8.6, fatGrams: 14.7, carbsGrams: 11.9, fiberGrams: 0.5 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20067'
  portions: { serving: 150 }
  art: panDish
  diet: omni
  popularity: 4
- id: chile-relleno
  name: { en: Chile relleno, ru: Перец поблано с сыром в кляре }
  aliases: { en: [stuffed poblano], ru: [чили рельено] }
  per100:
    {
      kcal: 228,
      proteinGrams: 7.8,
      fatGrams: 17.2,
      carbsGrams: 10.4,
      fiberGrams: 0.7,
      sugarGrams: 1.5,
      sodiumMilligrams: 445,
    }
  source: USDA FoodData Central 2710043
  portions: { piece: 145 }
  art: chili
  diet: vegetarian
  popularity: 6
- id: rajas-con-crema
  name: { en: Poblano strips in cream, ru: Перец поблано в сливках }
  aliases: { en: [rajas con crema, rajas], ru: [] }
  per100: { kcal: 108, proteinGrams: 2, fatGrams: 7.2, carbsGrams: 9.3, fiberGrams: 1.4 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20227'
  portions: { serving: 130 }
  art: panDish
  diet: vegetarian
  popularity: 3
- id: calabacitas
  name: { en: Calabacitas, ru: Кабачки тушёные по-мексикански }
  aliases: { en: [calabacitas a la mexicana, mexican stewed squash], ru: [] }
  per100: { kcal: 54, proteinGrams: 1.2, fatGrams: 3.3, carbsGrams: 5.8, fiberGrams: 1.3 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20020'
  portions: { serving: 150 }
  art: panDish
  diet: vegan
  popularity: 4
- id: nopales-egg
  name: { en: Nopales with egg, ru: Нопаль с яйцом }
  aliases: { en: [nopales con huevo, eggs with nopales], ru: [] }
  per100: { kcal: 96, proteinGrams: 6.1, fatGrams: 6.9, carbsGrams: 2.5, fiberGrams: 1.1 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20184'
  portions: { serving: 180 }
  art: friedEgg
  diet: vegetarian
  popularity: 3
- id: nopales-salad
  name: { en: Nopales salad, ru: Салат из нопаля }
  aliases: { en: [ensalada de nopales, cactus salad], ru: [] }
  per100: { kcal: 78, proteinGrams: 4.5, fatGrams: 4.2, carbsGrams: 5.2, fiberGrams: 1.4 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20111'
  portions: { serving: 150 }
  art: salad
  diet: vegetarian
  popularity: 3
- id: sopa-de-fideo
  name: { en: Mexican noodle soup, ru: Суп томатный с вермишелью по-мексикански }
  aliases: { en: [sopa de fideo, sopa de pasta, sopa aguada, fideo soup], ru: [] }
  per100: { kcal: 57, proteinGrams: 2.6, fatGrams: 1.7, carbsGrams: 7.5, fiberGrams: 0.4 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20260'
  portions: { bowl: 250 }
  art: noodles
  diet: omni
  popularity: 7
- id: caldo-de-pollo
  name: { en: Caldo de pollo, ru: Суп куриный с овощами по-мексикански }
  aliases: { en: [mexican chicken soup, sopa de pollo, caldo tlalpeno], ru: [] }
  per100:
    {
      kcal: 55,
      proteinGrams: 6.2,
      fatGrams: 1.6,
      carbsGrams: 4,
      fiberGrams: 0.8,
      sugarGrams: 1.1,
      sodiumMilligrams: 295,
    }
  source: USDA FoodData Central 2707135
  portions: { bowl: 400 }
  art: stew
  diet: omni
  popularity: 7
- id: caldo-de-res
  name: { en: Caldo de res, ru: Суп говяжий с овощами по-мексикански }
  aliases: { en: [mexican beef soup, sopa de res, cocido de res], ru: [] }
  per100:
    {
      kcal: 71,
      proteinGrams: 5.9,
      fatGrams: 3.4,
      carbsGrams: 4,
      fiberGrams: 0.8,
      sugarGrams: 1.1,
      sodiumMilligrams: 294,
    }
  source: USDA FoodData Central 2707128
  portions: { bowl: 400 }
  art: stew
  diet: omni
  popularity: 6
- id: menudo-mexican
  name: { en: Mexican tripe soup, ru: Суп из рубца по-мексикански }
  aliases: { en: [mexican menudo, menudo soup, pancita, sopa de mondongo, menudo], ru: [] }
  usda: '36414'
  portions: { bowl: 400 }
  art: stew
  diet: omni
  popularity: 4
- id: salsa-roja
  name: { en: Salsa roja, ru: Сальса красная острая }
  aliases: { en: [red salsa, salsa ranchera], ru: [] }
  per100: { kcal: 46, proteinGrams: 0.8, fatGrams: 3, carbsGrams: 4.3, fiberGrams: 1 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A20239'
  portions: { spoon: 15 }
  art: chili
  diet: vegan
  popularity: 5
- id: chayote-boiled
  name: { en: 'Chayote, boiled', ru: Чайот варёный }
  aliases: { en: [guisquil], ru: [] }
  usda: '11150'
  portions: { cup: 160, piece: 200 }
  art: pear
  diet: vegan
  popularity: 4
- id: poblano-pepper
  name: { en: Poblano pepper, ru: Перец поблано }
  aliases: { en: [poblano, chile poblano], ru: [] }
  per100: { kcal: 43, proteinGrams: 1.8, fatGrams: 0.2, carbsGrams: 8.4, fiberGrams: 1.4 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A17062'
  portions: { piece: 80 }
  art: chili
  diet: vegan
  popularity: 6
- id: serrano-pepper
  name: { en: Serrano pepper, ru: Перец серрано }
  aliases: { en: [chile serrano], ru: [] }
  usda: '11977'
  portions: { piece: 6 }
  art: chili
  diet: vegan
  popularity: 5
- id: epazote
  name: { en: Epazote, ru: Эпазот }
  aliases: { en: [], ru: [] }
  usda: '11984'
  portions: { spoon: 1 }
  art: herb
  diet: vegan
  popularity: 2
- id: quelites
  name: { en: 'Lambsquarters, cooked', ru: Марь варёная }
  aliases: { en: [quelites, lambsquarters], ru: [] }
  usda: '11245'
  portions: { cup: 180 }
  art: leafyGreen
  diet: vegan
  popularity: 2
- id: squash-blossoms
  name: { en: Squash blossoms, ru: Цветки тыквы }
  aliases: { en: [flor de calabaza, pumpkin flowers, zucchini flowers], ru: [] }
  usda: '11416'
  portions: { cup: 33, piece: 2 }
  art: sunflower
  diet: vegan
  popularity: 3
- id: huitlacoche
  name: { en: Huitlacoche, ru: Гриб кукурузный уитлакоче }
  aliases: { en: [cuitlacoche, corn smut], ru: [] }
  per100: { kcal: 52, proteinGrams: 3, fatGrams: 0.3, carbsGrams: 9.2, fiberGrams: 1.6 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A17116'
  portions: { serving: 60 }
  art: mushroom
  diet: vegan
  popularity: 2
- id: pejibaye
  name: { en: Peach palm fruit, ru: Плод персиковой пальмы }
  aliases: { en: [pejibaye, pixbae, chontaduro, pupunha], ru: [] }
  per100: { kcal: 196, proteinGrams: 2.6, fatGrams: 4.4, carbsGrams: 41.7 }
  source: 'INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 12117'
  portions: { piece: 35 }
  art: peach
  diet: vegan
  popularity: 3
- id: mamey-sapote
  name: { en: Mamey sapote, ru: Сапота мамей }
  aliases: { en: [mamey, zapote], ru: [] }
  usda: '09314'
  portions: { serving: 150, cup: 175 }
  art: mango
  diet: vegan
  popularity: 3
- id: jocote
  name: { en: Jocote, ru: 'Хокоте, мексиканская слива' }
  aliases: { en: [red mombin, siriguela], ru: [хокоте] }
  per100: { kcal: 71, proteinGrams: 0.6, fatGrams: 0.6, carbsGrams: 17.9 }
  source: INCAP, Tabla de composición de alimentos de Centroamérica, 3rd edition, 12066
  portions: { piece: 15, handful: 75 }
  art: cherries
  diet: vegan
  popularity: 2
- id: nance
  name: { en: Nance, ru: Плоды нансе }
  aliases: { en: [nanche], ru: [] }
  usda: '09449'
  portions: { cup: 112, piece: 3 }
  art: cherries
  diet: vegan
  popularity: 2
- id: tejocote
  name: { en: Tejocote, ru: Плоды техокоте }
  aliases: { en: [mexican hawthorn], ru: [] }
  per100: { kcal: 97, proteinGrams: 0.8, fatGrams: 0.6, carbsGrams: 22, fiberGrams: 2.7 }
  source: 'Base de Alimentos de México, EFSA-format catalogue 1.02, A16104'
  portions: { piece: 25 }
  art: apple
  diet: vegan
  popularity: 2
