- id: olive-oil
  name: { en: Olive oil, ru: Масло оливковое }
  aliases: { en: [extra virgin olive oil, evoo, truffle oil], ru: [] }
  usda: '04053'
  portions: { spoon: 13.5, teaspoon: 4.5 }
  art: olive
  diet: vegan
  popularity: 88

- id: sunflower-oil
  name: { en: Sunflower oil, ru: Масло подсолнечное }
  aliases: { en: [sunflowerseed oil], ru: [растительное масло, постное масло] }
  usda: '04506'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: sunflower
  diet: vegan
  popularity: 78

- id: canola-oil
  name: { en: Canola oil, ru: Масло рапсовое }
  aliases: { en: [oil, vegetable oil, cooking oil, rapeseed oil, vegetable fat], ru: [] }
  usda: '04582'
  portions: { spoon: 14, teaspoon: 4.5 }
  art: pouringLiquid
  diet: vegan
  popularity: 56

- id: coconut-oil
  name: { en: Coconut oil, ru: Масло кокосовое }
  aliases: { en: [mct oil], ru: [] }
  usda: '04047'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: coconut
  diet: vegan
  popularity: 50

- id: sesame-oil
  name: { en: Sesame oil, ru: Масло кунжутное }
  usda: '04058'
  portions: { teaspoon: 4.5, spoon: 13.6 }
  art: pouringLiquid
  diet: vegan
  popularity: 34

- id: flaxseed-oil
  name: { en: Flaxseed oil, ru: Масло льняное }
  aliases: { en: [linseed oil], ru: [] }
  usda: '42231'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: pouringLiquid
  diet: vegan
  popularity: 32

- id: avocado-oil
  name: { en: Avocado oil, ru: Масло авокадо }
  usda: '04581'
  portions: { spoon: 14, teaspoon: 4.5 }
  art: avocado
  diet: vegan
  popularity: 28

- id: corn-oil
  name: { en: Corn oil, ru: Масло кукурузное }
  usda: '04518'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: corn
  diet: vegan
  popularity: 18

- id: soybean-oil
  name: { en: Soybean oil, ru: Масло соевое }
  usda: '04044'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: pouringLiquid
  diet: vegan
  popularity: 12

- id: peanut-oil
  name: { en: Peanut oil, ru: Масло арахисовое для жарки }
  aliases: { en: [groundnut oil], ru: [] }
  usda: '04042'
  portions: { spoon: 13.5, teaspoon: 4.5 }
  art: peanuts
  diet: vegan
  popularity: 12

- id: grapeseed-oil
  name: { en: Grapeseed oil, ru: Масло виноградной косточки }
  usda: '04517'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: grapes
  diet: vegan
  popularity: 12

- id: walnut-oil
  name: { en: Walnut oil, ru: Масло грецкого ореха }
  usda: '04528'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: nut
  diet: vegan
  popularity: 7

- id: mustard-oil
  name: { en: Mustard oil, ru: Масло горчичное }
  usda: '04583'
  portions: { spoon: 14, teaspoon: 4.5 }
  art: pouringLiquid
  diet: vegan
  popularity: 8

- id: rice-bran-oil
  name: { en: Rice bran oil, ru: Масло рисовое }
  usda: '04037'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: pouringLiquid
  diet: vegan
  popularity: 5

- id: palm-oil
  name: { en: Palm oil, ru: Масло пальмовое }
  usda: '04055'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: pouringLiquid
  diet: vegan
  popularity: 5

- id: cocoa-butter
  name: { en: Cocoa butter, ru: Масло какао }
  usda: '04501'
  portions: { spoon: 13.6, teaspoon: 4.5 }
  art: chocolate
  diet: vegan
  popularity: 5

- id: cooking-spray
  name: { en: Cooking spray, ru: Масло-спрей }
  aliases: { en: [oil spray, frylight, fry light, pam spray], ru: [] }
  usda: '04679'
  portions: { serving: 1 }
  art: pouringLiquid
  diet: vegan
  popularity: 22

- id: margarine
  name: { en: Margarine, ru: Маргарин }
  aliases: { en: [marge], ru: [] }
  usda: '04628'
  portions: { spoon: 14, teaspoon: 5 }
  art: butter
  diet: vegetarian
  popularity: 32

- id: light-spread
  name: { en: Light spread, ru: Спред лёгкий }
  aliases: { en: [low-fat spread, light margarine, low-calorie margarine], ru: [спред] }
  usda: '04690'
  portions: { teaspoon: 5, spoon: 14 }
  art: butter
  diet: vegetarian
  popularity: 22

- id: lard
  name: { en: Lard, ru: Смалец }
  aliases: { en: [pork fat, bacon grease, bacon fat, duck fat, goose fat], ru: [свиной жир, топлёное сало] }
  usda: '04002'
  portions: { spoon: 13, teaspoon: 4 }
  art: butter
  diet: omni
  popularity: 14
- id: safflower-oil
  name: { en: Safflower oil, ru: Масло сафлоровое }
  aliases: { en: [], ru: [] }
  usda: '04511'
  portions: { spoon: 14, teaspoon: 4.5 }
  art: pouringLiquid
  diet: vegan
  popularity: 5
- id: beef-tallow
  name: { en: Beef tallow, ru: Жир говяжий }
  aliases: { en: [tallow, dripping, animal fat], ru: [] }
  usda: '04001'
  portions: { spoon: 13 }
  art: butter
  diet: omni
  popularity: 5
