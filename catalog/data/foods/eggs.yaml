- id: egg-boiled
  name: { en: 'Egg, boiled', ru: Яйцо варёное }
  aliases:
    {
      en: [egg, hard-boiled egg, soft-boiled egg, dippy egg, hb egg, googy egg, pickled egg, jammy egg],
      ru: [яйцо, яичко, яйцо вкрутую, яйцо всмятку, яйцо отварное, яйцо куриное, яйцо в мешочек],
    }
  usda: '01129'
  portions: { piece: 50, slice: 8, spoon: 8.5 }
  art: egg
  diet: vegetarian
  popularity: 100
- id: egg-raw
  name: { en: 'Egg, raw', ru: Яйцо сырое }
  aliases: { en: [whole egg], ru: [] }
  usda: '01123'
  portions: { piece: 50 }
  art: egg
  diet: vegetarian
  popularity: 72
- id: egg-fried
  name: { en: 'Egg, fried', ru: Яичница }
  aliases:
    {
      en: [sunny side up, over easy egg, eggs over easy, over medium egg],
      ru: [глазунья, жареное яйцо, яишенка, яишница, яиченка],
    }
  usda: '01128'
  portions: { piece: 46 }
  art: friedEgg
  diet: vegetarian
  popularity: 90
- id: egg-scrambled
  name: { en: Scrambled eggs, ru: Яичница-болтунья }
  aliases: { en: [huevo picado, huevos revueltos], ru: [скрэмбл, скрембл] }
  usda: '01132'
  portions: { serving: 122, piece: 61, cup: 220 }
  art: friedEgg
  diet: vegetarian
  popularity: 88
- id: egg-poached
  name: { en: 'Egg, poached', ru: Яйцо пашот }
  aliases: { en: [], ru: [] }
  usda: '01131'
  portions: { piece: 50 }
  art: egg
  diet: vegetarian
  popularity: 52
- id: egg-white-raw
  name: { en: Egg white, ru: Белок яичный }
  aliases:
    {
      en: [egg without yolk, boiled egg without yolk, liquid egg whites],
      ru: [белок, белок яйца, яйцо без желтка],
    }
  usda: '01124'
  portions: { piece: 33, cup: 243 }
  art: egg
  diet: vegetarian
  popularity: 64
- id: egg-yolk-raw
  name: { en: Egg yolk, ru: Желток яичный }
  aliases: { en: [yolk], ru: [желток] }
  usda: '01125'
  portions: { piece: 17 }
  art: egg
  diet: vegetarian
  popularity: 34
- id: egg-quail
  name: { en: Quail egg, ru: Яйцо перепелиное }
  aliases: { en: [], ru: [] }
  usda: '01140'
  portions: { piece: 9 }
  art: egg
  diet: vegetarian
  popularity: 36
- id: egg-duck
  name: { en: Duck egg, ru: Яйцо утиное }
  aliases: { en: [], ru: [] }
  usda: '01138'
  portions: { piece: 70 }
  art: egg
  diet: vegetarian
  popularity: 8
- id: egg-goose
  name: { en: Goose egg, ru: Яйцо гусиное }
  aliases: { en: [], ru: [] }
  usda: '01139'
  portions: { piece: 144 }
  art: egg
  diet: vegetarian
  popularity: 4
- id: egg-powder
  name: { en: Egg powder, ru: Яичный порошок }
  aliases: { en: [dried egg], ru: [] }
  usda: '01133'
  portions: { spoon: 5 }
  art: egg
  diet: vegetarian
  popularity: 4
- id: egg-substitute
  name: { en: Liquid egg substitute, ru: Яичная смесь без желтков }
  aliases: { en: [egg beaters], ru: [] }
  usda: '01226'
  portions: { serving: 60, cup: 240 }
  art: egg
  diet: vegetarian
  popularity: 10
