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
        ],
      ru: [],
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
        ],
      ru: [],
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
        ],
      ru: [фрутоняня],
    }
  usda: '03130'
  portions: { pack: 100, spoon: 17 }
  art: jar
  diet: vegan
  popularity: 22
