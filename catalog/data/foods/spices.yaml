- id: salt
  name: { en: Salt, ru: Соль }
  aliases: { en: [table salt, sea salt], ru: [поваренная соль] }
  usda: '02047'
  portions: { teaspoon: 6 }
  art: salt
  diet: vegan
  popularity: 44

- id: black-pepper
  name: { en: Black pepper, ru: Перец чёрный молотый }
  aliases: { en: [ground pepper, peppercorns], ru: [] }
  usda: '02030'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 34

- id: white-pepper
  name: { en: White pepper, ru: Перец белый молотый }
  usda: '02032'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 6

- id: cayenne-pepper
  name: { en: Cayenne pepper, ru: Перец красный молотый }
  aliases: { en: [chilli flakes, red pepper flakes], ru: [кайенский перец] }
  usda: '02031'
  portions: { teaspoon: 2 }
  art: chili
  diet: vegan
  popularity: 16

- id: chili-powder
  name: { en: Chili powder, ru: Чили молотый }
  aliases: { en: [chilli powder], ru: [] }
  usda: '02009'
  portions: { teaspoon: 3, spoon: 8 }
  art: chili
  diet: vegan
  popularity: 16

- id: paprika
  name: { en: Paprika, ru: Паприка }
  aliases: { en: [smoked paprika], ru: [] }
  usda: '02028'
  portions: { teaspoon: 2, spoon: 7 }
  art: chili
  diet: vegan
  popularity: 26

- id: cinnamon
  name: { en: Cinnamon, ru: Корица }
  usda: '02010'
  portions: { teaspoon: 3 }
  art: salt
  diet: vegan
  popularity: 40

- id: turmeric
  name: { en: Turmeric, ru: Куркума }
  aliases: { en: [haldi], ru: [] }
  usda: '02043'
  portions: { teaspoon: 3 }
  art: ginger
  diet: vegan
  popularity: 22

- id: cumin
  name: { en: Cumin, ru: Зира }
  aliases: { en: [jeera], ru: [кумин] }
  usda: '02014'
  portions: { teaspoon: 2, spoon: 6 }
  art: salt
  diet: vegan
  popularity: 16

- id: caraway-seeds
  name: { en: Caraway seeds, ru: Тмин }
  usda: '02005'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 8

- id: ground-coriander
  name: { en: Ground coriander, ru: Кориандр молотый }
  aliases: { en: [coriander seeds], ru: [кориандр] }
  usda: '02013'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 12

- id: curry-powder
  name: { en: Curry powder, ru: 'Карри, приправа' }
  aliases: { en: [garam masala], ru: [порошок карри] }
  usda: '02015'
  portions: { teaspoon: 2, spoon: 6 }
  art: salt
  diet: vegan
  popularity: 16

- id: ground-ginger
  name: { en: Ground ginger, ru: Имбирь молотый }
  usda: '02021'
  portions: { teaspoon: 2 }
  art: ginger
  diet: vegan
  popularity: 12

- id: garlic-powder
  name: { en: Garlic powder, ru: Чеснок сушёный }
  aliases: { en: [granulated garlic], ru: [] }
  usda: '02020'
  portions: { teaspoon: 3 }
  art: garlic
  diet: vegan
  popularity: 20

- id: onion-powder
  name: { en: Onion powder, ru: Лук сушёный молотый }
  usda: '02026'
  portions: { teaspoon: 2 }
  art: onion
  diet: vegan
  popularity: 12

- id: nutmeg
  name: { en: Nutmeg, ru: Мускатный орех }
  usda: '02025'
  portions: { teaspoon: 2 }
  art: nut
  diet: vegan
  popularity: 10

- id: cloves
  name: { en: Cloves, ru: Гвоздика }
  usda: '02011'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 7

- id: cardamom
  name: { en: Cardamom, ru: Кардамон }
  usda: '02006'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 8

- id: allspice
  name: { en: Allspice, ru: Перец душистый }
  usda: '02001'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 6

- id: anise-seeds
  name: { en: Anise seeds, ru: Анис }
  aliases: { en: [aniseed], ru: [] }
  usda: '02002'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 4

- id: fennel-seeds
  name: { en: Fennel seeds, ru: Семена фенхеля }
  usda: '02018'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 4

- id: fenugreek
  name: { en: Fenugreek, ru: Пажитник }
  aliases: { en: [methi], ru: [уцхо-сунели] }
  usda: '02019'
  portions: { teaspoon: 4 }
  art: salt
  diet: vegan
  popularity: 4

- id: saffron
  name: { en: Saffron, ru: Шафран }
  usda: '02037'
  portions: { spoon: 2 }
  art: salt
  diet: vegan
  popularity: 4

- id: mustard-powder
  name: { en: Mustard powder, ru: Горчичный порошок }
  aliases: { en: [mustard seeds], ru: [сухая горчица] }
  usda: '02024'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 6

- id: bay-leaf
  name: { en: Bay leaf, ru: Лавровый лист }
  aliases: { en: [], ru: [лаврушка] }
  usda: '02004'
  portions: { spoon: 2 }
  art: herb
  diet: vegan
  popularity: 9

- id: oregano
  name: { en: Oregano, ru: Орегано }
  aliases: { en: [mixed herbs, italian seasoning], ru: [душица, итальянские травы, прованские травы] }
  usda: '02027'
  portions: { teaspoon: 1 }
  art: herb
  diet: vegan
  popularity: 18

- id: dried-basil
  name: { en: Dried basil, ru: Базилик сушёный }
  usda: '02003'
  portions: { teaspoon: 1 }
  art: herb
  diet: vegan
  popularity: 8

- id: dried-thyme
  name: { en: Dried thyme, ru: Тимьян сушёный }
  usda: '02042'
  portions: { teaspoon: 1 }
  art: herb
  diet: vegan
  popularity: 7

- id: dried-dill
  name: { en: Dried dill, ru: Укроп сушёный }
  usda: '02017'
  portions: { teaspoon: 1 }
  art: herb
  diet: vegan
  popularity: 7

- id: dried-parsley
  name: { en: Dried parsley, ru: Петрушка сушёная }
  usda: '02029'
  portions: { spoon: 2 }
  art: herb
  diet: vegan
  popularity: 6

- id: sage
  name: { en: Sage, ru: Шалфей }
  usda: '02038'
  portions: { spoon: 2 }
  art: herb
  diet: vegan
  popularity: 5

- id: marjoram
  name: { en: Marjoram, ru: Майоран }
  usda: '02023'
  portions: { spoon: 2 }
  art: herb
  diet: vegan
  popularity: 4

- id: tarragon
  name: { en: Tarragon, ru: Эстрагон }
  usda: '02041'
  portions: { spoon: 2 }
  art: herb
  diet: vegan
  popularity: 4

- id: mixed-spice
  name: { en: Mixed spice, ru: Пряности для выпечки }
  aliases: { en: [pumpkin pie spice], ru: [] }
  usda: '02035'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 6

- id: taco-seasoning
  name: { en: Taco seasoning, ru: Приправа для тако }
  aliases: { en: [fajita seasoning], ru: [] }
  per100:
    {
      kcal: 333,
      proteinGrams: 16.7,
      fatGrams: 0,
      carbsGrams: 66.7,
      fiberGrams: 14.3,
      sugarGrams: 16.7,
      sodiumMilligrams: 7000,
    }
  source: Median of 19 USDA FoodData Central branded products
  portions: { teaspoon: 3, pack: 28 }
  art: salt
  diet: vegan
  popularity: 10

- id: poultry-seasoning
  name: { en: Poultry seasoning, ru: Приправа для птицы }
  aliases: { en: [seasoning, spices, everything bagel seasoning], ru: [приправа, специи] }
  usda: '02034'
  portions: { teaspoon: 2 }
  art: salt
  diet: vegan
  popularity: 12
