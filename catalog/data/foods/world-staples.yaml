- id: corn-flour-whole
  name: { en: 'Maize flour, whole-grain', ru: Мука кукурузная цельнозерновая }
  aliases: { en: [maize flour, white maize flour, mealie meal], ru: [] }
  usda: '20316'
  portions: { spoon: 7, cup: 117 }
  art: corn
  diet: vegan
  popularity: 14
- id: corn-grain-dry
  name: { en: 'Maize grain, dry', ru: Зерно кукурузы сухое }
  aliases: { en: [dried maize, dried corn, maize grain], ru: [] }
  usda: '20314'
  portions: { cup: 166 }
  art: corn
  diet: vegan
  popularity: 6
- id: wheat-grain-dry
  name: { en: 'Wheat berries, dry', ru: Зерно пшеницы сухое }
  aliases: { en: [wheat grain, wheat berries, raw wheat], ru: [] }
  usda: '20072'
  portions: { serving: 50, cup: 192 }
  art: grain
  diet: vegan
  popularity: 8
- id: teff-dry
  name: { en: 'Teff, dry', ru: Тефф сухой }
  aliases: { en: [teff flour], ru: [] }
  usda: '20142'
  portions: { serving: 50, cup: 193 }
  art: grain
  diet: vegan
  popularity: 5
- id: millet-flour
  name: { en: Millet flour, ru: Мука пшённая }
  aliases: { en: [ragi, ragi flour, bajra flour], ru: [] }
  usda: '20647'
  portions: { spoon: 7, cup: 119 }
  art: grain
  diet: vegan
  popularity: 8
- id: sorghum-flour
  name: { en: Sorghum flour, ru: Мука из сорго }
  aliases: { en: [jowar flour], ru: [] }
  usda: '20648'
  portions: { spoon: 8, cup: 121 }
  art: grain
  diet: vegan
  popularity: 7
- id: pan-dulce
  name: { en: Pan dulce, ru: Пан дульсе }
  aliases: { en: [sweet bread, concha], ru: [] }
  usda: '18955'
  portions: { piece: 63 }
  art: bread
  diet: vegetarian
  popularity: 14
- id: milk-buffalo
  name: { en: Buffalo milk, ru: Молоко буйволиное }
  aliases: { en: [], ru: [] }
  usda: '01108'
  portions: { glass: 250, cup: 244 }
  art: milk
  diet: vegetarian
  popularity: 8
  liquid: true
- id: milkfish-cooked
  name: { en: 'Milkfish, baked', ru: Ханос запечённый }
  aliases: { en: [milkfish, bangus], ru: [] }
  usda: '15202'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 7
- id: amaranth-leaves
  name: { en: 'Amaranth leaves, cooked', ru: Листья амаранта варёные }
  aliases: { en: [amaranth leaves, callaloo], ru: [] }
  usda: '11004'
  portions: { cup: 132 }
  art: leafyGreen
  diet: vegan
  popularity: 5
- id: pumpkin-leaves
  name: { en: 'Pumpkin leaves, cooked', ru: Листья тыквы варёные }
  aliases: { en: [pumpkin leaves], ru: [] }
  usda: '11419'
  portions: { cup: 71 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: sweet-potato-leaves
  name: { en: 'Sweet potato leaves, cooked', ru: Листья батата варёные }
  aliases: { en: [sweet potato leaves], ru: [] }
  usda: '11506'
  portions: { cup: 64 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: cowpea-leaves
  name: { en: 'Cowpea leaves, cooked', ru: Листья вигны варёные }
  aliases: { en: [cowpea leaves, bean leaves], ru: [] }
  usda: '11202'
  portions: { cup: 53 }
  art: leafyGreen
  diet: vegan
  popularity: 3
- id: moringa-leaves
  name: { en: 'Moringa leaves, cooked', ru: Листья моринги варёные }
  aliases: { en: [moringa, moringa leaves, drumstick leaves, malunggay], ru: [] }
  usda: '11223'
  portions: { cup: 42 }
  art: leafyGreen
  diet: vegan
  popularity: 5
- id: jute-leaves
  name: { en: 'Jute leaves, cooked', ru: Листья джута варёные }
  aliases: { en: [jute leaves, molokhia, ewedu], ru: [] }
  usda: '11232'
  portions: { cup: 87 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: bitter-gourd
  name: { en: 'Bitter gourd, cooked', ru: Момордика варёная }
  aliases: { en: [bitter gourd, bitter melon, karela], ru: [] }
  usda: '11025'
  portions: { cup: 124 }
  art: cucumber
  diet: vegan
  popularity: 8
- id: bottle-gourd
  name: { en: 'Bottle gourd, cooked', ru: Лагенария варёная }
  aliases: { en: [bottle gourd, gourd, calabash, lauki], ru: [] }
  usda: '11219'
  portions: { cup: 146 }
  art: cucumber
  diet: vegan
  popularity: 7
- id: nopales
  name: { en: 'Nopales, cooked', ru: Нопаль варёный }
  aliases: { en: [nopales, nopal, cactus], ru: [] }
  usda: '11964'
  portions: { cup: 149, piece: 29 }
  art: leafyGreen
  diet: vegan
  popularity: 6
- id: malted-drink-powder
  name: { en: Malted chocolate drink powder, ru: Напиток солодовый шоколадный сухой }
  aliases: { en: [malt drink powder, milo powder, ovaltine], ru: [] }
  usda: '14317'
  portions: { spoon: 7 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: fruit-drink-powder
  name: { en: Fruit drink powder, ru: Напиток фруктовый сухой }
  aliases: { en: [juice powder, powdered juice, dehydrated fruit juice], ru: [] }
  usda: '14407'
  portions: { spoon: 13 }
  art: juice
  diet: vegan
  popularity: 8
- id: yerba-mate
  name: { en: Yerba mate, ru: Мате }
  aliases: { en: [mate, mate tea, mate infusion], ru: [] }
  usda: '14381'
  portions: { cup: 250 }
  liquid: true
  art: mate
  diet: vegan
  popularity: 18
- id: ugali
  name: { en: Ugali, ru: Угали }
  aliases: { en: [nshima, sadza, posho, stiff maize porridge], ru: [] }
  per100: { kcal: 108, proteinGrams: 2.1, fatGrams: 1.2, carbsGrams: 23.1 }
  source: 'Computed from USDA SR28 20316, at 30 g of maize flour in 100 g'
  portions: { serving: 250 }
  art: corn
  diet: vegan
  popularity: 8
