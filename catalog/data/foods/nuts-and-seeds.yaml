- id: almonds
  name: { en: Almonds, ru: Миндаль }
  aliases: { en: [], ru: [миндальные орехи, миндалина, миндалинка, орехи миндаля] }
  usda: '12061'
  portions: { handful: 28, piece: 1.2, spoon: 9, cup: 143 }
  art: nut
  diet: vegan
  popularity: 84

- id: almonds-roasted
  name: { en: 'Almonds, roasted', ru: Миндаль жареный }
  aliases: { en: [salted almonds, smoked almonds, tamari almonds], ru: [] }
  usda: '12563'
  portions: { handful: 28, piece: 1.2, cup: 138 }
  art: nut
  diet: vegan
  popularity: 46

- id: walnuts
  name: { en: Walnuts, ru: Грецкие орехи }
  usda: '12155'
  portions: { handful: 28, piece: 4, spoon: 8, cup: 117 }
  art: nut
  diet: vegan
  popularity: 80

- id: cashews
  name: { en: Cashews, ru: Кешью }
  aliases: { en: [cashew nuts], ru: [кешьюшка, орехи кешью, орешки кешью] }
  usda: '12087'
  portions: { handful: 28, piece: 1.6, cup: 137 }
  art: nut
  diet: vegan
  popularity: 72

- id: cashews-roasted
  name: { en: 'Cashews, roasted', ru: Кешью жареный }
  aliases: { en: [salted cashews], ru: [] }
  usda: '12585'
  portions: { handful: 28, cup: 137 }
  art: nut
  diet: vegan
  popularity: 44

- id: hazelnuts
  name: { en: Hazelnuts, ru: Фундук }
  aliases: { en: [filberts], ru: [лесной орех, фундучина, орехи фундук] }
  usda: '12120'
  portions: { handful: 28, piece: 1.4, cup: 135 }
  art: nut
  diet: vegan
  popularity: 62

- id: hazelnuts-roasted
  name: { en: 'Hazelnuts, roasted', ru: Фундук жареный }
  usda: '12122'
  portions: { handful: 28 }
  art: nut
  diet: vegan
  popularity: 28

- id: peanuts
  name: { en: Peanuts, ru: Арахис }
  aliases: { en: [groundnuts, monkey nuts], ru: [земляной орех] }
  usda: '16087'
  portions: { handful: 28, spoon: 9, cup: 146 }
  art: peanuts
  diet: vegan
  popularity: 70

- id: peanuts-roasted-and-salted
  name: { en: 'Peanuts, roasted and salted', ru: Арахис жареный солёный }
  aliases:
    {
      en: [dry roasted peanuts, salted peanuts, chilli nuts, kp nuts, beer nuts],
      ru: [солёные орешки, орешки к пиву, солёный арахис],
    }
  usda: '16090'
  portions: { handful: 28, pack: 50, cup: 146 }
  art: peanuts
  diet: vegan
  popularity: 56

- id: pistachios
  name: { en: Pistachios, ru: Фисташки }
  aliases: { en: [pistachio nuts, salted pistachios], ru: [] }
  usda: '12652'
  portions: { handful: 28, cup: 123 }
  art: nut
  diet: vegan
  popularity: 62

- id: pistachios-raw
  name: { en: 'Pistachios, raw', ru: Фисташки сырые }
  usda: '12151'
  portions: { handful: 28, cup: 123 }
  art: nut
  diet: vegan
  popularity: 22

- id: pecans
  name: { en: Pecans, ru: Пекан }
  aliases: { en: [pecan nuts], ru: [] }
  usda: '12142'
  portions: { handful: 28, piece: 3, cup: 109 }
  art: nut
  diet: vegan
  popularity: 46

- id: macadamia-nuts
  name: { en: Macadamia nuts, ru: Макадамия }
  aliases: { en: [macadamias], ru: [] }
  usda: '12131'
  portions: { handful: 28, piece: 2.5, cup: 134 }
  art: nut
  diet: vegan
  popularity: 36

- id: brazil-nuts
  name: { en: Brazil nuts, ru: Бразильский орех }
  usda: '12078'
  portions: { piece: 5, handful: 28 }
  art: nut
  diet: vegan
  popularity: 40

- id: pine-nuts
  name: { en: Pine nuts, ru: Кедровые орехи }
  aliases: { en: [pignoli], ru: [кедровые орешки] }
  usda: '12147'
  portions: { spoon: 9, handful: 28, cup: 135 }
  art: nut
  diet: vegan
  popularity: 44

- id: mixed-nuts
  name: { en: Mixed nuts, ru: Ореховая смесь }
  aliases: { en: [nuts], ru: [орехи, орешки, смесь орехов] }
  usda: '12135'
  portions: { handful: 28, cup: 131 }
  art: nut
  diet: vegan
  popularity: 72

- id: mixed-nuts-salted
  name: { en: 'Mixed nuts, salted', ru: Ореховая смесь солёная }
  usda: '12637'
  portions: { handful: 28, cup: 134 }
  art: nut
  diet: vegan
  popularity: 32

- id: chestnuts-roasted
  name: { en: 'Chestnuts, roasted', ru: Каштаны жареные }
  aliases: { en: [chestnuts], ru: [каштаны] }
  usda: '12167'
  portions: { serving: 84, piece: 8 }
  art: nut
  diet: vegan
  popularity: 16

- id: coconut
  name: { en: Coconut, ru: Кокос }
  aliases: { en: [coconut meat], ru: [мякоть кокоса] }
  usda: '12104'
  portions: { piece: 45, cup: 80 }
  art: coconut
  diet: vegan
  popularity: 32

- id: desiccated-coconut
  name: { en: Desiccated coconut, ru: Кокосовая стружка }
  aliases: { en: [shredded coconut, coconut flakes], ru: [] }
  usda: '12108'
  portions: { spoon: 6, cup: 80 }
  art: coconut
  diet: vegan
  popularity: 34

- id: coconut-milk-canned
  name: { en: 'Coconut milk, canned', ru: Кокосовое молоко консервированное }
  aliases: { en: [coconut milk], ru: [кокосовое молоко] }
  usda: '12118'
  portions: { serving: 100, spoon: 15, cup: 226, can: 400 }
  liquid: true
  art: coconut
  diet: vegan
  popularity: 44

- id: light-coconut-milk
  name: { en: Light coconut milk, ru: Кокосовое молоко лёгкое }
  aliases: { en: [reduced fat coconut milk], ru: [] }
  per100:
    {
      kcal: 62,
      proteinGrams: 0,
      fatGrams: 6.2,
      carbsGrams: 1.3,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 10,
    }
  source: Median of 25 USDA FoodData Central branded products
  portions: { serving: 100, cup: 240, can: 400 }
  liquid: true
  art: coconut
  diet: vegan
  popularity: 20

- id: coconut-cream
  name: { en: Coconut cream, ru: Кокосовые сливки }
  usda: '12115'
  portions: { spoon: 15, cup: 240 }
  art: coconut
  diet: vegan
  popularity: 18

- id: peanut-butter
  name: { en: Peanut butter, ru: Арахисовая паста }
  aliases: { en: [smooth peanut butter, pb, skippy, jif], ru: [арахисовое масло] }
  usda: '16098'
  portions: { spoon: 16, teaspoon: 5, serving: 32 }
  art: peanuts
  diet: vegan
  popularity: 84

- id: crunchy-peanut-butter
  name: { en: Crunchy peanut butter, ru: Арахисовая паста с кусочками }
  aliases: { en: [chunky peanut butter], ru: [] }
  usda: '16097'
  portions: { spoon: 16, serving: 32 }
  art: peanuts
  diet: vegan
  popularity: 42

- id: peanut-powder
  name: { en: Peanut powder, ru: Арахисовая мука }
  aliases: { en: [powdered peanut butter, peanut flour, pb2, pbfit], ru: [] }
  usda: '16100'
  portions: { spoon: 6 }
  art: peanuts
  diet: vegan
  popularity: 16

- id: almond-butter
  name: { en: Almond butter, ru: Миндальная паста }
  aliases: { en: [nut butter], ru: [ореховая паста, урбеч] }
  usda: '12195'
  portions: { spoon: 16, teaspoon: 5 }
  art: jar
  diet: vegan
  popularity: 44

- id: cashew-butter
  name: { en: Cashew butter, ru: Паста из кешью }
  usda: '12088'
  portions: { spoon: 16 }
  art: jar
  diet: vegan
  popularity: 14

- id: sunflower-seed-butter
  name: { en: Sunflower seed butter, ru: Паста из семечек }
  usda: '12040'
  portions: { spoon: 16 }
  art: jar
  diet: vegan
  popularity: 9

- id: tahini
  name: { en: Tahini, ru: Тахини }
  aliases: { en: [sesame paste], ru: [кунжутная паста, тхина] }
  usda: '12166'
  portions: { spoon: 15, teaspoon: 5 }
  art: jar
  diet: vegan
  popularity: 32

- id: sunflower-seeds
  name: { en: Sunflower seeds, ru: Семечки подсолнечника }
  aliases: { en: [], ru: [семечки, семена подсолнечника] }
  usda: '12036'
  portions: { handful: 28, spoon: 9, cup: 140 }
  art: sunflower
  diet: vegan
  popularity: 60

- id: sunflower-seeds-roasted
  name: { en: 'Sunflower seeds, roasted', ru: Семечки жареные }
  aliases: { en: [], ru: [семки, семечки от мартина, бабкины семечки, семачки] }
  usda: '12037'
  portions: { handful: 28, cup: 128 }
  art: sunflower
  diet: vegan
  popularity: 42

- id: pumpkin-seeds
  name: { en: Pumpkin seeds, ru: Тыквенные семечки }
  aliases: { en: [pepitas], ru: [семена тыквы] }
  usda: '12014'
  portions: { handful: 28, spoon: 9, cup: 129 }
  art: seedling
  diet: vegan
  popularity: 58

- id: chia-seeds
  name: { en: Chia seeds, ru: Семена чиа }
  aliases: { en: [chia], ru: [чиа] }
  usda: '12006'
  portions: { spoon: 12, teaspoon: 4 }
  art: seedling
  diet: vegan
  popularity: 64

- id: flaxseed
  name: { en: Flaxseed, ru: Семена льна }
  aliases: { en: [linseed, flax seeds, ground flax, milled flaxseed], ru: [лён, льняное семя] }
  usda: '12220'
  portions: { spoon: 10, teaspoon: 3 }
  art: seedling
  diet: vegan
  popularity: 52

- id: sesame-seeds
  name: { en: Sesame seeds, ru: Кунжут }
  aliases: { en: [sesame], ru: [сезам] }
  usda: '12023'
  portions: { teaspoon: 3, spoon: 9 }
  art: seedling
  diet: vegan
  popularity: 42

- id: hemp-seeds
  name: { en: Hemp seeds, ru: Семена конопли }
  aliases: { en: [hemp hearts], ru: [] }
  usda: '12012'
  portions: { spoon: 10 }
  art: seedling
  diet: vegan
  popularity: 32

- id: poppy-seeds
  name: { en: Poppy seeds, ru: Мак }
  usda: '02033'
  portions: { teaspoon: 3, spoon: 9 }
  art: seedling
  diet: vegan
  popularity: 16

- id: mixed-seeds
  name: { en: Mixed seeds, ru: Смесь семян }
  aliases: { en: [seeds, seed mix], ru: [] }
  per100:
    {
      kcal: 580,
      proteinGrams: 22,
      fatGrams: 49.6,
      carbsGrams: 21.7,
      fiberGrams: 10,
      sugarGrams: 2.4,
      sodiumMilligrams: 7,
    }
  source: USDA FoodData Central 2707589
  portions: { spoon: 9, handful: 28 }
  art: sunflower
  diet: vegan
  popularity: 28
