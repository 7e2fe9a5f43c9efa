- id: tabouna
  name: { en: Tabouna bread, ru: Хлеб табуна }
  aliases: { en: [tabouna, taboon bread, tabuna bread], ru: [табуна] }
  per100:
    {
      kcal: 244,
      proteinGrams: 8.01,
      fatGrams: 3.16,
      carbsGrams: 44.53,
      fiberGrams: 1.62,
      sodiumMilligrams: 593,
    }
  source: Table de composition des aliments tunisiens, INNTA 2007, Pain, tabouna
  portions: { serving: 80, piece: 250 }
  art: flatbread
  diet: vegan
  popularity: 8

- id: mlawi
  name: { en: Mlawi, ru: Лепёшка млави }
  aliases: { en: [mlawi bread, mlaoui, mlewi], ru: [млави] }
  per100:
    {
      kcal: 262,
      proteinGrams: 7.1,
      fatGrams: 5.68,
      carbsGrams: 44.26,
      fiberGrams: 1.26,
      sodiumMilligrams: 591,
    }
  source: Table de composition des aliments tunisiens, INNTA 2007, Pain, mlawi
  portions: { piece: 130 }
  art: flatbread
  diet: vegan
  popularity: 6

- id: tagine-bread
  name: { en: Tagine bread, ru: Лепёшка манная со сковороды }
  aliases: { en: [tajine bread, khobz tajine, matlouh, batbout], ru: [матлу] }
  per100:
    { kcal: 266, proteinGrams: 8, fatGrams: 5.63, carbsGrams: 44.16, fiberGrams: 2.34, sodiumMilligrams: 592 }
  source: Table de composition des aliments tunisiens, INNTA 2007, Pain, tagine, with the protein of Pain, tabouna
  portions: { serving: 80, piece: 250 }
  art: flatbread
  diet: vegan
  popularity: 6

- id: mbesses-bread
  name: { en: Mbesses bread, ru: Хлеб манный на оливковом масле }
  aliases: { en: [mbesses, mbassess, kesra], ru: [кесра] }
  per100:
    {
      kcal: 305,
      proteinGrams: 8.36,
      fatGrams: 7.85,
      carbsGrams: 49.31,
      fiberGrams: 2.85,
      sodiumMilligrams: 579,
    }
  source: Table de composition des aliments tunisiens, INNTA 2007, Pain, mbassess
  portions: { serving: 70, piece: 250 }
  art: flatbread
  diet: vegan
  popularity: 5

- id: barley-bread
  name: { en: Barley bread, ru: Хлеб ячменный }
  aliases: { en: [khobz chaair, barley flatbread], ru: [ячменная лепёшка] }
  per100:
    {
      kcal: 233,
      proteinGrams: 7.94,
      fatGrams: 2.4,
      carbsGrams: 46.06,
      fiberGrams: 9.6,
      sodiumMilligrams: 592,
    }
  source: Table de composition des aliments tunisiens, INNTA 2007, Pain, orge
  portions: { slice: 40, piece: 200 }
  art: bread
  diet: vegan
  popularity: 7

- id: malsouka
  name: { en: Brik pastry sheet, ru: Тесто для брика }
  aliases: { en: [malsouka, warqa, feuille de brick], ru: [малсука] }
  per100:
    {
      kcal: 283,
      proteinGrams: 7,
      fatGrams: 1.5,
      carbsGrams: 61.5,
      fiberGrams: 2.5,
      sugarGrams: 2,
      sodiumMilligrams: 1300,
    }
  source: Anses Ciqual French food composition table, 2020, 51550
  portions: { piece: 17 }
  art: flatbread
  diet: vegan
  popularity: 2

- id: couscous-steamed
  name: { en: 'Moroccan couscous, plain', ru: Кускус на пару }
  aliases: { en: [seksu, kesksou], ru: [] }
  per100:
    {
      kcal: 157,
      proteinGrams: 4.56,
      fatGrams: 1,
      carbsGrams: 33.3,
      fiberGrams: 2.3,
      sugarGrams: 1.6,
      sodiumMilligrams: 5,
    }
  source: Anses Ciqual French food composition table, 2020, 9683
  portions: { serving: 200, cup: 160 }
  art: bowl
  diet: vegan
  popularity: 5

- id: couscous-chicken
  name: { en: Couscous with chicken, ru: Кускус с курицей }
  aliases: { en: [chicken couscous, couscous with turkey], ru: [] }
  per100:
    {
      kcal: 130,
      proteinGrams: 7.5,
      fatGrams: 3.85,
      carbsGrams: 17.07,
      fiberGrams: 1.47,
      sugarGrams: 2.87,
      sodiumMilligrams: 307,
    }
  source: Anses Ciqual French food composition table, 2020, 25138
  portions: { serving: 350 }
  art: bowl
  diet: omni
  popularity: 10

- id: couscous-royal
  name: { en: Couscous royal, ru: Кускус по-королевски }
  aliases: { en: [couscous with merguez, couscous with sausage], ru: [] }
  per100:
    {
      kcal: 132,
      proteinGrams: 7.69,
      fatGrams: 4.53,
      carbsGrams: 16.1,
      fiberGrams: 2.1,
      sugarGrams: 1.57,
      sodiumMilligrams: 345,
    }
  source: Anses Ciqual French food composition table, 2020, 25127
  portions: { serving: 400 }
  art: bowl
  diet: omni
  popularity: 4

- id: couscous-salad
  name: { en: Couscous salad, ru: Салат с кускусом }
  aliases: { en: [couscous tabbouleh], ru: [] }
  per100:
    {
      kcal: 179,
      proteinGrams: 4.88,
      fatGrams: 6.7,
      carbsGrams: 26.2,
      fiberGrams: 2.5,
      sugarGrams: 4.9,
      sodiumMilligrams: 399,
    }
  source: Anses Ciqual French food composition table, 2020, 25608
  portions: { serving: 150, cup: 160 }
  art: salad
  diet: vegan
  popularity: 12

- id: chorba-frik
  name: { en: Chorba frik, ru: Чорба с фрике }
  aliases: { en: [freekeh soup, frik soup, jari], ru: [чорба фрик] }
  per100:
    {
      kcal: 63,
      proteinGrams: 3.75,
      fatGrams: 2.5,
      carbsGrams: 7.3,
      fiberGrams: 1.9,
      sugarGrams: 0.9,
      sodiumMilligrams: 337,
    }
  source: Anses Ciqual French food composition table, 2020, 25915
  portions: { bowl: 300 }
  art: stew
  diet: omni
  popularity: 4

- id: tagine-lamb
  name: { en: Tagine with lamb, ru: Тажин с бараниной }
  aliases:
    {
      en: [lamb tagine, mutton tagine, beef tagine, tagine with beef, tagine with meat],
      ru: [тажин с говядиной, тажин с мясом],
    }
  per100:
    {
      kcal: 132,
      proteinGrams: 12.8,
      fatGrams: 6.83,
      carbsGrams: 5.5,
      fiberGrams: 1,
      sugarGrams: 2.4,
      sodiumMilligrams: 394,
    }
  source: Anses Ciqual French food composition table, 2020, 25159
  portions: { serving: 300 }
  art: stew
  diet: omni
  popularity: 7

- id: merguez
  name: { en: 'Merguez, cooked', ru: Колбаски мергез }
  aliases: { en: [merguez, merguez sausage, lamb sausage], ru: [мергез] }
  per100:
    {
      kcal: 283,
      proteinGrams: 19.8,
      fatGrams: 21.8,
      carbsGrams: 1.8,
      fiberGrams: 0,
      sugarGrams: 1.6,
      sodiumMilligrams: 930,
    }
  source: Anses Ciqual French food composition table, 2020, 30155
  portions: { piece: 45 }
  art: hotDog
  diet: omni
  popularity: 6

- id: oily-fish-raw
  name: { en: 'Oily fish, raw', ru: Рыба жирная сырая }
  per100:
    { kcal: 164, proteinGrams: 19.33, fatGrams: 9.19, carbsGrams: 0, fiberGrams: 0, sodiumMilligrams: 99 }
  source: Table de composition des aliments tunisiens, INNTA 2007, Anchois, hareng, maquereau, sardine, crus
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 3

- id: brik-egg
  name: { en: Brik with egg, ru: Брик с яйцом }
  aliases: { en: [egg brik, brick with egg], ru: [] }
  per100:
    {
      kcal: 255,
      proteinGrams: 10.4,
      fatGrams: 18.1,
      carbsGrams: 12.8,
      fiberGrams: 0.5,
      sugarGrams: 1.6,
      sodiumMilligrams: 538,
    }
  source: Anses Ciqual French food composition table, 2020, 25557
  portions: { piece: 80 }
  art: dumpling
  diet: vegetarian
  popularity: 3

- id: brik-potato
  name: { en: Brik with potato, ru: Брик с картофелем }
  aliases: { en: [potato brik, brick with potato], ru: [] }
  per100:
    {
      kcal: 215,
      proteinGrams: 3.25,
      fatGrams: 13.4,
      carbsGrams: 21.3,
      fiberGrams: 1.7,
      sugarGrams: 1.5,
      sodiumMilligrams: 400,
    }
  source: Anses Ciqual French food composition table, 2020, 25559
  portions: { piece: 80 }
  art: dumpling
  diet: vegetarian
  popularity: 2

- id: pastilla
  name: { en: Chicken pastilla, ru: 'Бастилья, марокканский пирог с курицей' }
  aliases: { en: [pastilla, bastilla, bastila], ru: [бастилья] }
  per100:
    {
      kcal: 218,
      proteinGrams: 12.3,
      fatGrams: 12.2,
      carbsGrams: 15.6,
      fiberGrams: 1.5,
      sugarGrams: 3.85,
      sodiumMilligrams: 595,
    }
  source: Anses Ciqual French food composition table, 2020, 25568
  portions: { serving: 200 }
  art: pie
  diet: omni
  popularity: 3

- id: sandwich-merguez
  name: { en: Merguez sandwich, ru: Сэндвич с колбасками мергез }
  aliases: { en: [sandwich with merguez], ru: [] }
  per100:
    {
      kcal: 282,
      proteinGrams: 13.1,
      fatGrams: 11.4,
      carbsGrams: 32.81,
      fiberGrams: 1.81,
      sugarGrams: 2.92,
      sodiumMilligrams: 851,
    }
  source: Anses Ciqual French food composition table, 2020, 25535
  portions: { piece: 220 }
  art: sandwich
  diet: omni
  popularity: 3

- id: harissa
  name: { en: Harissa, ru: Харисса }
  aliases: { en: [harissa paste, harissa sauce], ru: [паста харисса] }
  per100:
    {
      kcal: 76,
      proteinGrams: 2.72,
      fatGrams: 2.9,
      carbsGrams: 12.4,
      fiberGrams: 5.1,
      sugarGrams: 6.89,
      sodiumMilligrams: 1120,
    }
  source: Anses Ciqual French food composition table, 2025, 11112
  portions: { teaspoon: 6, spoon: 16 }
  art: chili
  diet: vegan
  popularity: 10

- id: black-olives-cured
  name: { en: 'Black olives, cured', ru: Маслины вяленые }
  aliases: { en: [oil-cured olives, moroccan olives, tunisian black olives], ru: [] }
  per100:
    {
      kcal: 281,
      proteinGrams: 1.63,
      fatGrams: 26.34,
      carbsGrams: 9.36,
      fiberGrams: 0.81,
      sodiumMilligrams: 1630,
    }
  source: Table de composition des aliments tunisiens, INNTA 2007, Olive noire, en saumure
  portions: { piece: 3, handful: 25 }
  art: olive
  diet: vegan
  popularity: 5

- id: mloukhia-powder
  name: { en: Jute leaf powder, ru: Порошок из листьев джута }
  aliases: { en: [mloukhia powder, dried molokhia], ru: [] }
  per100:
    { kcal: 227, proteinGrams: 31, fatGrams: 1.67, carbsGrams: 29.99, fiberGrams: 8.07, sodiumMilligrams: 53 }
  source: Table de composition des aliments tunisiens, INNTA 2007, Corète
  portions: { spoon: 8 }
  art: herb
  diet: vegan
  popularity: 2

- id: smen
  name: { en: Smen, ru: 'Смен, выдержанное солёное масло' }
  aliases: { en: [fermented butter], ru: [] }
  per100: { kcal: 689, proteinGrams: 0.85, fatGrams: 77.3, carbsGrams: 1.5, fiberGrams: 0 }
  source: Table de composition des aliments tunisiens, INNTA 2007, Smen
  portions: { teaspoon: 5, spoon: 14 }
  art: butter
  diet: vegetarian
  popularity: 2

- id: chamia
  name: { en: Chamia, ru: 'Шамия, тунисская халва' }
  aliases: { en: [halawa, halwa chamia, tunisian halva, shamia], ru: [шамия] }
  per100:
    {
      kcal: 517,
      proteinGrams: 11.6,
      fatGrams: 33.3,
      carbsGrams: 50.63,
      fiberGrams: 7.9,
      sodiumMilligrams: 167,
    }
  source: Table de composition des aliments tunisiens, INNTA 2007, Chamia (Chamla in the scanned copy)
  portions: { serving: 30, spoon: 20 }
  art: candy
  diet: vegan
  popularity: 4

- id: basbousa
  name: { en: Basbousa, ru: Басбуса }
  aliases: { en: [basboussa, revani, kalb el louz], ru: [ревани] }
  per100:
    {
      kcal: 282,
      proteinGrams: 4.81,
      fatGrams: 9.94,
      carbsGrams: 43.76,
      fiberGrams: 0.8,
      sugarGrams: 29.79,
      sodiumMilligrams: 81,
    }
  source: USDA FoodData Central 2708045
  portions: { piece: 80 }
  art: cake
  diet: vegetarian
  popularity: 5

- id: gazelle-horn
  name: { en: Gazelle horn, ru: Миндальное печенье «рожки газели» }
  aliases: { en: [corne de gazelle, kaab el ghazal, kaak warka], ru: [рожки газели] }
  per100:
    { kcal: 474, proteinGrams: 8.55, fatGrams: 22.1, carbsGrams: 60.2, sugarGrams: 32, sodiumMilligrams: 59 }
  source: Anses Ciqual French food composition table, 2025, 23301
  portions: { piece: 30 }
  art: cookie
  diet: vegetarian
  popularity: 3

- id: lupini-beans
  name: { en: Lupini beans, ru: Бобы люпина }
  aliases: { en: [lupin beans, termis, lupins], ru: [люпин] }
  usda: '16377'
  portions: { handful: 30, cup: 166 }
  art: beans
  diet: vegan
  popularity: 3

- id: purslane
  name: { en: Purslane, ru: Портулак }
  aliases: { en: [semizotu, baqleh], ru: [] }
  usda: '11427'
  portions: { cup: 43 }
  art: leafyGreen
  diet: vegan
  popularity: 2
