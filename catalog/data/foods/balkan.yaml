# Sirene and telemea have the figures of the same brined cheeses in the French table: feta of cow's and sheep's milk.
- id: sirene
  name: { en: "Sirene, cow's milk", ru: Сирене из коровьего молока }
  aliases:
    {
      en: [sirene, sirene cheese, telemea, bulgarian white cheese, brined cow cheese, cow brine cheese],
      ru: [сирене, болгарская брынза, телемя],
    }
  per100:
    {
      kcal: 270,
      proteinGrams: 16,
      fatGrams: 21.7,
      carbsGrams: 1.4,
      fiberGrams: 0,
      sugarGrams: 1.4,
      sodiumMilligrams: 917,
    }
  source: Anses Ciqual French food composition table, 2020, 12060
  portions: { serving: 50, slice: 25 }
  art: cheese
  diet: vegetarian
  popularity: 7
- id: sirene-sheep
  name: { en: "Sirene, sheep's milk", ru: Сирене из овечьего молока }
  aliases: { en: [sheep sirene, sheep telemea, brined sheep cheese, sheep brine cheese], ru: [овечья брынза] }
  per100:
    {
      kcal: 285,
      proteinGrams: 14.8,
      fatGrams: 24.3,
      carbsGrams: 0.7,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 908,
    }
  source: Anses Ciqual French food composition table, 2020, 12066
  portions: { serving: 50, slice: 25 }
  art: cheese
  diet: vegetarian
  popularity: 3
- id: savory-dried
  name: { en: 'Summer savory, dried', ru: Чабер сушёный }
  aliases: { en: [summer savory, chubritsa, cimbru], ru: [чабер, чубрица] }
  usda: '02039'
  portions: { teaspoon: 1.4 }
  art: herb
  diet: vegan
  popularity: 2
- id: rakia
  name: { en: Fruit brandy, ru: Ракия }
  aliases:
    {
      en: [rakia, rakija, tuica, palinca, slivovitz, plum brandy, grappa, tsipouro, eau de vie],
      ru: [сливовица, граппа, чача],
    }
  per100:
    {
      kcal: 229,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 0.4,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1,
    }
  source: Anses Ciqual French food composition table, 2020, 1001
  portions: { shot: 50 }
  art: spirits
  diet: vegan
  popularity: 6
  liquid: true
  alcoholGrams: 32.5
