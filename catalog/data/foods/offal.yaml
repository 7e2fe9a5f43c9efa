- id: beef-liver-fried
  name: { en: 'Beef liver, fried', ru: Печень говяжья жареная }
  aliases: { en: [beef liver, liver], ru: [печень, печёнка, говяжья печень] }
  usda: '13327'
  portions: { serving: 100, slice: 80 }
  art: steak
  diet: omni
  popularity: 48
- id: beef-liver-braised
  name: { en: 'Beef liver, braised', ru: Печень говяжья тушёная }
  aliases: { en: [], ru: [печень тушёная] }
  usda: '13326'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 34
- id: beef-liver-raw
  name: { en: 'Beef liver, raw', ru: Печень говяжья сырая }
  aliases: { en: [], ru: [] }
  usda: '13325'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 22
- id: chicken-liver-fried
  name: { en: 'Chicken liver, fried', ru: Печень куриная жареная }
  aliases: { en: [chicken liver], ru: [куриная печень] }
  usda: '05661'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 47
- id: chicken-liver-boiled
  name: { en: 'Chicken liver, simmered', ru: Печень куриная отварная }
  aliases: { en: [], ru: [тушёная куриная печень] }
  usda: '05028'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 36
- id: chicken-liver-raw
  name: { en: 'Chicken liver, raw', ru: Печень куриная сырая }
  aliases: { en: [], ru: [] }
  usda: '05027'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 26
- id: pork-liver-braised
  name: { en: 'Pork liver, braised', ru: Печень свиная тушёная }
  aliases: { en: [pork liver], ru: [печень свиная] }
  usda: '10111'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 14
- id: turkey-liver
  name: { en: 'Turkey liver, simmered', ru: Печень индейки отварная }
  aliases: { en: [turkey liver], ru: [печень индейки] }
  usda: '05178'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 12
- id: veal-liver
  name: { en: "Calf's liver, fried", ru: Печень телячья жареная }
  aliases: { en: [calf's liver, veal liver], ru: [печень телячья] }
  usda: '17204'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 8
- id: lamb-liver
  name: { en: "Lamb's liver, fried", ru: Печень баранья жареная }
  aliases: { en: [lamb's liver], ru: [печень баранья] }
  usda: '17201'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 6
- id: chicken-heart
  name: { en: 'Chicken hearts, simmered', ru: Сердечки куриные отварные }
  aliases: { en: [chicken hearts], ru: [сердечки куриные, сердечки, тушёные сердечки] }
  usda: '05026'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 36
- id: chicken-heart-raw
  name: { en: 'Chicken hearts, raw', ru: Сердечки куриные сырые }
  aliases: { en: [], ru: [] }
  usda: '05025'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 16
- id: chicken-gizzard
  name: { en: 'Chicken gizzards, simmered', ru: Желудки куриные отварные }
  aliases:
    { en: [chicken gizzards], ru: [желудки куриные, желудочки, пупки, желудки тушёные, куриные потроха] }
  usda: '05024'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 24
- id: chicken-feet
  name: { en: 'Chicken feet, boiled', ru: Лапки куриные отварные }
  aliases: { en: [chicken feet], ru: [лапки куриные] }
  usda: '05335'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 4
- id: beef-tongue
  name: { en: 'Beef tongue, boiled', ru: Язык говяжий отварной }
  aliases: { en: [beef tongue, tongue], ru: [язык говяжий, язык] }
  usda: '13340'
  portions: { serving: 100, slice: 20 }
  art: steak
  diet: omni
  popularity: 32
- id: pork-tongue
  name: { en: 'Pork tongue, braised', ru: Язык свиной отварной }
  aliases: { en: [pork tongue], ru: [язык свиной] }
  usda: '10122'
  portions: { serving: 100, slice: 20 }
  art: steak
  diet: omni
  popularity: 14
- id: beef-heart
  name: { en: 'Beef heart, boiled', ru: Сердце говяжье отварное }
  aliases: { en: [beef heart], ru: [сердце говяжье] }
  usda: '13322'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 16
- id: pork-heart
  name: { en: 'Pork heart, braised', ru: Сердце свиное тушёное }
  aliases: { en: [pork heart], ru: [сердце свиное] }
  usda: '10104'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 8
- id: beef-kidney
  name: { en: 'Beef kidney, boiled', ru: Почки говяжьи отварные }
  aliases: { en: [beef kidney], ru: [почки говяжьи] }
  usda: '13324'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 8
- id: beef-tripe
  name: { en: 'Tripe, boiled', ru: Рубец отварной }
  aliases: { en: [tripe, beef stomach], ru: [рубец, требуха] }
  usda: '23640'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 6
- id: pork-feet
  name: { en: "Pig's trotters, boiled", ru: Ножки свиные отварные }
  aliases: { en: [pig's trotters, pig's feet], ru: [ножки свиные] }
  usda: '10173'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 6
- id: pork-ears
  name: { en: "Pig's ears, boiled", ru: Уши свиные отварные }
  aliases: { en: [pig's ears], ru: [уши свиные] }
  usda: '10101'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 6
