- id: mushrooms
  name: { en: Mushrooms, ru: Шампиньоны }
  aliases: { en: [button mushrooms, white mushrooms, champignons], ru: [грибы, грибочки] }
  usda: '11260'
  portions: { serving: 100, piece: 18, cup: 70 }
  art: mushroom
  diet: vegan
  popularity: 72

- id: mushrooms-boiled
  name: { en: 'Mushrooms, boiled', ru: Грибы варёные }
  aliases: { en: [cooked mushrooms], ru: [отварные шампиньоны] }
  usda: '11261'
  portions: { serving: 100, cup: 156 }
  art: mushroom
  diet: vegan
  popularity: 34

- id: mushrooms-canned
  name: { en: 'Mushrooms, canned', ru: Шампиньоны консервированные }
  aliases: { en: [tinned mushrooms], ru: [] }
  usda: '11264'
  portions: { serving: 80, cup: 156 }
  art: mushroom
  diet: vegan
  popularity: 26

- id: mushrooms-pickled
  name: { en: 'Mushrooms, pickled', ru: Грибы маринованные }
  aliases:
    {
      en: [marinated mushrooms],
      ru:
        [
          солёные грибы,
          маринованные опята,
          грузди,
          опята,
          маслята,
          рыжики,
          маринованные маслята,
          маринованные шампиньоны,
        ],
    }
  per100:
    {
      kcal: 46,
      proteinGrams: 2.4,
      fatGrams: 0.3,
      carbsGrams: 8.3,
      fiberGrams: 1.4,
      sugarGrams: 6.5,
      sodiumMilligrams: 949,
    }
  source: USDA FoodData Central 2710084
  portions: { serving: 80, spoon: 20 }
  art: mushroom
  diet: vegan
  popularity: 36

- id: brown-mushrooms
  name: { en: Brown mushrooms, ru: Шампиньоны королевские }
  aliases: { en: [cremini, chestnut mushrooms, baby bella], ru: [] }
  usda: '11266'
  portions: { serving: 100, piece: 20, cup: 72 }
  art: mushroom
  diet: vegan
  popularity: 28

- id: portobello-mushroom
  name: { en: Portobello mushroom, ru: Портобелло }
  aliases: { en: [portabella], ru: [] }
  usda: '11265'
  portions: { piece: 84 }
  art: mushroom
  diet: vegan
  popularity: 20

- id: portobello-mushroom-grilled
  name: { en: 'Portobello mushroom, grilled', ru: Грибы на гриле }
  aliases: { en: [grilled mushrooms], ru: [запечённые шампиньоны] }
  usda: '11243'
  portions: { serving: 100, cup: 121 }
  art: mushroom
  diet: vegan
  popularity: 26

- id: oyster-mushrooms
  name: { en: Oyster mushrooms, ru: Вешенки }
  usda: '11987'
  portions: { serving: 100, cup: 86 }
  art: mushroom
  diet: vegan
  popularity: 26

- id: chanterelles
  name: { en: Chanterelles, ru: Лисички }
  aliases: { en: [girolles], ru: [] }
  usda: '11239'
  portions: { serving: 100, cup: 54 }
  art: mushroom
  diet: vegan
  popularity: 24

- id: morels
  name: { en: Morels, ru: Сморчки }
  usda: '11240'
  portions: { cup: 66, piece: 13 }
  art: mushroom
  diet: vegan
  popularity: 5

- id: shiitake
  name: { en: Shiitake, ru: Шиитаке }
  aliases: { en: [shiitake mushrooms], ru: [] }
  usda: '11238'
  portions: { serving: 80, piece: 19 }
  art: mushroom
  diet: vegan
  popularity: 20

- id: shiitake-cooked
  name: { en: 'Shiitake, cooked', ru: Шиитаке варёные }
  usda: '11269'
  portions: { cup: 145 }
  art: mushroom
  diet: vegan
  popularity: 10

- id: shiitake-dried
  name: { en: 'Shiitake, dried', ru: Шиитаке сушёные }
  aliases: { en: [dried mushrooms], ru: [сушёные грибы] }
  usda: '11268'
  portions: { handful: 15, piece: 4 }
  art: mushroom
  diet: vegan
  popularity: 12

- id: enoki
  name: { en: Enoki, ru: Эноки }
  aliases: { en: [enoki mushrooms], ru: [] }
  usda: '11950'
  portions: { cup: 65 }
  art: mushroom
  diet: vegan
  popularity: 9

- id: maitake
  name: { en: Maitake, ru: Майтаке }
  aliases: { en: [hen of the woods], ru: [] }
  usda: '11993'
  portions: { cup: 70 }
  art: mushroom
  diet: vegan
  popularity: 4

- id: wood-ear-mushrooms-dried
  name: { en: 'Wood ear mushrooms, dried', ru: Древесные грибы сушёные }
  aliases: { en: [black fungus], ru: [муэр] }
  usda: '11988'
  portions: { handful: 10, cup: 28 }
  art: mushroom
  diet: vegan
  popularity: 5
