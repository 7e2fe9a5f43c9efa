- id: milk-human
  name: { en: Breast milk, ru: Молоко грудное }
  aliases: { en: [human milk], ru: [] }
  usda: '01107'
  portions: { serving: 100 }
  art: babyBottle
  diet: vegetarian
  popularity: 3
  liquid: true
- id: infant-formula
  name: { en: 'Infant formula, prepared', ru: Смесь детская молочная готовая }
  aliases:
    {
      en:
        [
          infant formula,
          baby formula,
          formula milk,
          formula,
          follow-on milk,
          follow-on formula,
          toddler milk,
          growing-up milk,
          infant milk,
        ],
      ru: [детская смесь, молочная смесь],
    }
  usda: '03800'
  portions: { bottle: 120 }
  art: babyBottle
  diet: vegetarian
  popularity: 4
  liquid: true
- id: infant-formula-powder
  name: { en: Infant formula powder, ru: Смесь детская молочная сухая }
  aliases:
    {
      en:
        [
          dry infant formula,
          formula powder,
          formula milk powder,
          follow-on formula powder,
          aptamil,
          similac,
          enfamil,
          dry aptamil milk,
          dry formula,
          dry formula milk,
          infant milk powder,
          baby milk powder,
        ],
      ru: [сухая смесь, нутрилон, симилак],
    }
  usda: '03802'
  portions: { scoop: 8.7 }
  art: babyBottle
  diet: vegetarian
  popularity: 3
- id: baby-cereal-dry
  name: { en: 'Baby cereal, dry', ru: Каша детская сухая }
  aliases: { en: [baby cereal, infant cereal, cerelac, nestum], ru: [] }
  usda: '03185'
  portions: { serving: 15, spoon: 2.5 }
  art: bowl
  diet: vegetarian
  popularity: 4
- id: fruit-puree
  name: { en: Fruit puree, ru: Пюре фруктовое }
  aliases:
    {
      en:
        [
          fruit pouch,
          peach puree,
          apricot puree,
          pear puree,
          plum puree,
          banana puree,
          mango puree,
          fruit baby food,
          apple and banana puree,
          apple and pear puree,
          homogenized fruit,
        ],
      ru: [фрутоняня, детское пюре],
    }
  usda: '03130'
  portions: { pack: 100, spoon: 17 }
  art: jar
  diet: vegan
  popularity: 22
- id: baby-milk-cereal
  name: { en: 'Baby milk cereal, prepared', ru: Каша детская молочная }
  aliases:
    { en: [baby milk porridge, milk gruel, biscuit gruel, baby porridge, papilla, pappa lattea], ru: [] }
  per100:
    {
      kcal: 86,
      proteinGrams: 2.2,
      fatGrams: 2.8,
      carbsGrams: 13.7,
      fiberGrams: 1.1,
      sugarGrams: 4.7,
      sodiumMilligrams: 26,
    }
  source: Anses Ciqual French food composition table, 2020, 13170
  portions: { bowl: 180, bottle: 250 }
  art: bowl
  diet: vegetarian
  popularity: 7
- id: baby-milk-cereal-fruit
  name: { en: 'Baby milk cereal with fruit, prepared', ru: Каша детская молочная с фруктами }
  aliases: { en: [baby milk porridge with fruit], ru: [] }
  usda: '03686'
  portions: { bowl: 180 }
  art: bowl
  diet: vegetarian
  popularity: 5
- id: baby-rice-cereal-dry
  name: { en: 'Baby rice cereal, dry', ru: Каша детская рисовая сухая }
  aliases: { en: [baby rice cereal, infant rice cereal, crema di riso], ru: [] }
  usda: '03194'
  portions: { serving: 15, spoon: 2.5 }
  art: grain
  diet: vegan
  popularity: 3
- id: baby-biscuit
  name: { en: Baby biscuit, ru: Печенье детское }
  aliases: { en: [baby cookie, infant biscuit, children's biscuit, plasmon, plasmon biscuit], ru: [] }
  per100:
    {
      kcal: 439,
      proteinGrams: 7.5,
      fatGrams: 12.3,
      carbsGrams: 75.7,
      fiberGrams: 2.4,
      sugarGrams: 24.8,
      sodiumMilligrams: 145,
    }
  source: Anses Ciqual French food composition table, 2020, 24689
  portions: { piece: 6 }
  art: cookie
  diet: vegetarian
  popularity: 7
- id: baby-rusk
  name: { en: Baby rusk, ru: Сухарик детский }
  aliases: { en: [teething biscuit, teething rusk, "children's rusk"], ru: [] }
  usda: '03216'
  portions: { piece: 11 }
  art: cookie
  diet: vegetarian
  popularity: 3
- id: baby-meat-puree
  name: { en: Baby meat puree, ru: Пюре детское мясное }
  aliases:
    {
      en: [strained meat, homogenized meat, beef puree, veal puree, rabbit puree, turkey puree],
      ru: [пюре из говядины, пюре из индейки, пюре из кролика],
    }
  usda: '03002'
  portions: { pack: 80, spoon: 15 }
  art: jar
  diet: omni
  popularity: 4
- id: baby-chicken-dinner
  name: { en: Chicken and vegetable puree, ru: Пюре из курицы с овощами }
  aliases: { en: [chicken puree, chicken puree with vegetables, chicken baby food], ru: [] }
  usda: '03073'
  portions: { pack: 190, spoon: 16 }
  art: jar
  diet: omni
  popularity: 4
- id: baby-dinner
  name: { en: Baby meal in a jar, ru: Пюре детское из овощей с мясом }
  aliases:
    {
      en:
        [
          baby meal,
          toddler meal,
          veal puree with vegetables,
          beef puree with vegetables,
          rabbit puree with vegetables,
          turkey puree with vegetables,
          fish puree with vegetables,
        ],
      ru: [],
    }
  per100:
    {
      kcal: 55,
      proteinGrams: 2.8,
      fatGrams: 1.3,
      carbsGrams: 9.2,
      fiberGrams: 2.5,
      sugarGrams: 1.4,
      sodiumMilligrams: 94,
    }
  source: Anses Ciqual French food composition table, 2020, 42604
  portions: { pack: 190, spoon: 16 }
  art: jar
  diet: omni
  popularity: 4
- id: baby-fruit-cereal
  name: { en: Fruit puree with cereal, ru: Пюре фруктовое со злаками }
  aliases: { en: [fruit puree with biscuits, fruit and cereal baby food], ru: [пюре фруктовое с печеньем] }
  per100:
    {
      kcal: 88,
      proteinGrams: 1.46,
      fatGrams: 0.68,
      carbsGrams: 19.24,
      fiberGrams: 1.2,
      sugarGrams: 8.18,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2708502
  portions: { pack: 190, spoon: 16 }
  art: jar
  diet: vegetarian
  popularity: 3
- id: baby-yogurt
  name: { en: Baby yogurt with fruit, ru: Йогурт детский фруктовый }
  aliases: { en: [baby yogurt, toddler yogurt], ru: [детский йогурт] }
  per100:
    {
      kcal: 98,
      proteinGrams: 3.48,
      fatGrams: 4.04,
      carbsGrams: 11.9,
      fiberGrams: 0.1,
      sugarGrams: 8.53,
      sodiumMilligrams: 41,
    }
  source: USDA FoodData Central 2705465
  portions: { pack: 100 }
  art: milk
  diet: vegetarian
  popularity: 5
