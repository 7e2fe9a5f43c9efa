- id: churchkhela
  name: { en: 'Churchkhela, walnuts in grape jelly', ru: Чурчхела }
  aliases: { en: [churchkhela], ru: [чурчхелла] }
  per100: { kcal: 403, proteinGrams: 7.7, fatGrams: 16, carbsGrams: 57 }
  source: 'Open Food Facts, churchkhela: product 4623720687625'
  portions: { piece: 80, slice: 15 }
  art: candy
  diet: vegan
  popularity: 20
- id: kurt
  name: { en: 'Kurt, dried salted curd', ru: Курт }
  aliases: { en: [qurt], ru: [курут] }
  per100: { kcal: 345, proteinGrams: 56.5, fatGrams: 6, carbsGrams: 16 }
  source: 'Open Food Facts, kurt: median of 2 products sold in Russia'
  portions: { piece: 12, handful: 40 }
  art: cheese
  diet: vegetarian
  popularity: 20
