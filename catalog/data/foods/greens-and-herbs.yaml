- id: lettuce
  name: { en: Lettuce, ru: Салат листовой }
  aliases: { en: [green leaf lettuce], ru: [листья салата, латук] }
  usda: '11253'
  portions: { cup: 36, piece: 10 }
  art: leafyGreen
  diet: vegan
  popularity: 76

- id: iceberg-lettuce
  name: { en: Iceberg lettuce, ru: Салат айсберг }
  aliases: { en: [iceberg], ru: [айсберг, листья айсберга] }
  usda: '11252'
  portions: { cup: 72, piece: 15 }
  art: leafyGreen
  diet: vegan
  popularity: 60

- id: romaine-lettuce
  name: { en: Romaine lettuce, ru: Салат романо }
  aliases: { en: [romaine, cos lettuce, little gem, gem lettuce, baby gem], ru: [ромэн] }
  usda: '11251'
  portions: { cup: 47, piece: 10 }
  art: leafyGreen
  diet: vegan
  popularity: 56

- id: butter-lettuce
  name: { en: Butter lettuce, ru: Салат маслянистый }
  aliases: { en: [bibb lettuce, round lettuce], ru: [] }
  usda: '11250'
  portions: { cup: 55, piece: 8 }
  art: leafyGreen
  diet: vegan
  popularity: 16

- id: red-leaf-lettuce
  name: { en: Red leaf lettuce, ru: Салат краснолистный }
  aliases: { en: [lollo rosso], ru: [лолло росса] }
  usda: '11257'
  portions: { cup: 28 }
  art: leafyGreen
  diet: vegan
  popularity: 12

- id: salad-greens
  name: { en: Salad greens, ru: Салатный микс }
  aliases: { en: [mixed greens, spring mix, salad leaves, mesclun, mixed leaves], ru: [смесь салатов] }
  per100:
    {
      kcal: 21,
      proteinGrams: 1.3,
      fatGrams: 0.2,
      carbsGrams: 3.4,
      fiberGrams: 1.4,
      sugarGrams: 1,
      sodiumMilligrams: 41,
    }
  source: USDA FoodData Central 2709792
  portions: { serving: 50, cup: 35, handful: 20 }
  art: salad
  diet: vegan
  popularity: 62

- id: spinach
  name: { en: Spinach, ru: Шпинат }
  aliases: { en: [baby spinach, raw spinach], ru: [свежий шпинат] }
  usda: '11457'
  portions: { cup: 30, handful: 25 }
  art: leafyGreen
  diet: vegan
  popularity: 76

- id: spinach-cooked
  name: { en: 'Spinach, cooked', ru: Шпинат варёный }
  aliases: { en: [wilted spinach, sauteed spinach], ru: [тушёный шпинат] }
  usda: '11458'
  portions: { serving: 90, cup: 180 }
  art: leafyGreen
  diet: vegan
  popularity: 40

- id: spinach-frozen
  name: { en: 'Spinach, frozen', ru: Шпинат замороженный }
  usda: '11463'
  portions: { serving: 100, cup: 156 }
  art: leafyGreen
  diet: vegan
  popularity: 26

- id: arugula
  name: { en: Arugula, ru: Руккола }
  aliases: { en: [rocket], ru: [рукола] }
  usda: '11959'
  portions: { handful: 20, cup: 20 }
  art: leafyGreen
  diet: vegan
  popularity: 56

- id: kale
  name: { en: Kale, ru: Кейл }
  aliases: { en: [curly kale, cavolo nero, lacinato kale], ru: [кудрявая капуста, кале] }
  usda: '11233'
  portions: { cup: 21, serving: 80 }
  art: leafyGreen
  diet: vegan
  popularity: 48

- id: kale-cooked
  name: { en: 'Kale, cooked', ru: Кейл варёный }
  usda: '11234'
  portions: { cup: 130 }
  art: leafyGreen
  diet: vegan
  popularity: 20

- id: swiss-chard
  name: { en: Swiss chard, ru: Мангольд }
  aliases: { en: [chard, silverbeet], ru: [] }
  usda: '11147'
  portions: { cup: 36 }
  art: leafyGreen
  diet: vegan
  popularity: 14

- id: collard-greens
  name: { en: Collard greens, ru: Капуста листовая варёная }
  aliases: { en: [collards, spring greens], ru: [] }
  usda: '11162'
  portions: { cup: 190 }
  art: leafyGreen
  diet: vegan
  popularity: 16

- id: mustard-greens
  name: { en: Mustard greens, ru: Горчица листовая }
  usda: '11270'
  portions: { cup: 56 }
  art: leafyGreen
  diet: vegan
  popularity: 7

- id: beet-greens
  name: { en: Beet greens, ru: Ботва свекольная }
  usda: '11086'
  portions: { cup: 38 }
  art: leafyGreen
  diet: vegan
  popularity: 7

- id: lambs-lettuce
  name: { en: Lamb's lettuce, ru: Салат корн }
  aliases: { en: [mache], ru: [] }
  usda: '11190'
  portions: { cup: 56, handful: 20 }
  art: leafyGreen
  diet: vegan
  popularity: 12

- id: watercress
  name: { en: Watercress, ru: Водяной кресс }
  aliases: { en: [], ru: [жеруха] }
  usda: '11591'
  portions: { handful: 20, cup: 34 }
  art: herb
  diet: vegan
  popularity: 16

- id: garden-cress
  name: { en: Garden cress, ru: Кресс-салат }
  aliases: { en: [cress, microgreens], ru: [микрозелень] }
  usda: '11203'
  portions: { handful: 10, cup: 50 }
  art: seedling
  diet: vegan
  popularity: 16

- id: endive
  name: { en: Endive, ru: Эндивий }
  aliases: { en: [frisee, escarole], ru: [фризе] }
  usda: '11213'
  portions: { cup: 50 }
  art: leafyGreen
  diet: vegan
  popularity: 9

- id: belgian-endive
  name: { en: Belgian endive, ru: Цикорий салатный }
  aliases: { en: [witloof], ru: [] }
  usda: '11151'
  portions: { piece: 53 }
  art: leafyGreen
  diet: vegan
  popularity: 6

- id: radicchio
  name: { en: Radicchio, ru: Радиккио }
  aliases: { en: [red chicory], ru: [радичио] }
  usda: '11952'
  portions: { cup: 40 }
  art: leafyGreen
  diet: vegan
  popularity: 9

- id: sorrel
  name: { en: Sorrel, ru: Щавель }
  usda: '11616'
  portions: { handful: 30, cup: 133 }
  art: leafyGreen
  diet: vegan
  popularity: 20

- id: nettles-blanched
  name: { en: 'Nettles, blanched', ru: Крапива }
  usda: '35205'
  portions: { cup: 89 }
  art: herb
  diet: vegan
  popularity: 5

- id: dandelion-greens
  name: { en: Dandelion greens, ru: Листья одуванчика }
  usda: '11207'
  portions: { cup: 55 }
  art: herb
  diet: vegan
  popularity: 3

- id: green-onion
  name: { en: Green onion, ru: Лук зелёный }
  aliases: { en: [spring onion, scallion], ru: [зелёный лучок, перо лука] }
  usda: '11291'
  portions: { piece: 15, spoon: 6, cup: 100 }
  art: onion
  diet: vegan
  popularity: 56

- id: chives
  name: { en: Chives, ru: Шнитт-лук }
  usda: '11156'
  portions: { spoon: 3 }
  art: herb
  diet: vegan
  popularity: 18

- id: dill
  name: { en: Dill, ru: Укроп }
  aliases: { en: [fresh herbs], ru: [зелень, укропчик] }
  usda: '02045'
  portions: { spoon: 3, handful: 10 }
  art: herb
  diet: vegan
  popularity: 56

- id: parsley
  name: { en: Parsley, ru: Петрушка }
  usda: '11297'
  portions: { spoon: 4, handful: 15, cup: 60 }
  art: herb
  diet: vegan
  popularity: 52

- id: cilantro
  name: { en: Cilantro, ru: Кинза }
  aliases: { en: [fresh coriander, coriander], ru: [] }
  usda: '11165'
  portions: { spoon: 1, handful: 10, cup: 16 }
  art: herb
  diet: vegan
  popularity: 38

- id: basil
  name: { en: Basil, ru: Базилик }
  aliases: { en: [fresh basil], ru: [] }
  usda: '02044'
  portions: { spoon: 3, handful: 10 }
  art: herb
  diet: vegan
  popularity: 36

- id: mint
  name: { en: Mint, ru: Мята }
  aliases: { en: [spearmint, peppermint], ru: [] }
  usda: '02065'
  portions: { spoon: 6 }
  art: herb
  diet: vegan
  popularity: 24

- id: rosemary
  name: { en: Rosemary, ru: Розмарин }
  usda: '02063'
  portions: { spoon: 2 }
  art: herb
  diet: vegan
  popularity: 14

- id: thyme
  name: { en: Thyme, ru: Тимьян }
  aliases: { en: [], ru: [чабрец] }
  usda: '02049'
  portions: { teaspoon: 1 }
  art: herb
  diet: vegan
  popularity: 14

- id: lemongrass
  name: { en: Lemongrass, ru: Лемонграсс }
  usda: '11972'
  portions: { spoon: 5 }
  art: herb
  diet: vegan
  popularity: 6

- id: grape-leaves
  name: { en: Grape leaves, ru: Виноградные листья }
  aliases: { en: [vine leaves], ru: [] }
  usda: '11975'
  portions: { piece: 4 }
  art: leafyGreen
  diet: vegan
  popularity: 5

- id: bean-sprouts
  name: { en: Bean sprouts, ru: Ростки маша }
  aliases: { en: [beansprouts, soybean sprouts, mung bean sprouts], ru: [проростки] }
  usda: '11043'
  portions: { cup: 104, handful: 30 }
  art: seedling
  diet: vegan
  popularity: 24

- id: alfalfa-sprouts
  name: { en: Alfalfa sprouts, ru: Ростки люцерны }
  usda: '11001'
  portions: { cup: 33 }
  art: seedling
  diet: vegan
  popularity: 10

- id: wheat-sprouts
  name: { en: Wheat sprouts, ru: Пшеница пророщенная }
  aliases: { en: [], ru: [ростки пшеницы] }
  usda: '20087'
  portions: { spoon: 10, cup: 108 }
  art: seedling
  diet: vegan
  popularity: 10

- id: kelp
  name: { en: Kelp, ru: Ламинария }
  aliases: { en: [seaweed, kombu], ru: [морская капуста, водоросли] }
  usda: '11445'
  portions: { serving: 80, spoon: 5 }
  art: leafyGreen
  diet: vegan
  popularity: 38

- id: wakame
  name: { en: Wakame, ru: Вакаме }
  usda: '11669'
  portions: { spoon: 5, serving: 40 }
  art: leafyGreen
  diet: vegan
  popularity: 12

- id: nori
  name: { en: Nori, ru: Нори }
  aliases: { en: [dried seaweed], ru: [сушёные водоросли, чипсы нори] }
  per100:
    {
      kcal: 196,
      proteinGrams: 39.2,
      fatGrams: 0,
      carbsGrams: 39.2,
      fiberGrams: 39.2,
      sugarGrams: 0,
      sodiumMilligrams: 60,
    }
  source: Median of 4 USDA FoodData Central branded products
  portions: { piece: 3 }
  art: leafyGreen
  diet: vegan
  popularity: 24

- id: spirulina
  name: { en: Spirulina, ru: Спирулина }
  usda: '11667'
  portions: { teaspoon: 2, spoon: 7 }
  art: herb
  diet: vegan
  popularity: 12
