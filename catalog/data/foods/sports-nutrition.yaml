- id: whey-protein
  name: { en: Whey protein powder, ru: Протеин сывороточный }
  aliases:
    {
      en:
        [
          protein powder,
          whey,
          protein,
          gold standard whey,
          on gold standard,
          optimum nutrition whey,
          impact whey,
          myprotein whey,
          whey powder,
        ],
      ru: [протеин, протеиновый порошок],
    }
  usda: '14066'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegetarian
  popularity: 76
- id: whey-isolate
  name: { en: Whey isolate powder, ru: Изолят сывороточный }
  aliases: { en: [iso100, clear whey], ru: [изолят] }
  usda: '14058'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegetarian
  popularity: 40
- id: soy-protein-powder
  name: { en: Soy protein powder, ru: Протеин соевый }
  aliases:
    {
      en:
        [
          plant protein powder,
          vegan protein,
          soy powder,
          soy drink powder,
          soy powder drink,
          orgain,
          orgain protein powder,
        ],
      ru: [растительный протеин],
    }
  usda: '14067'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegan
  popularity: 32
- id: soy-protein-isolate
  name: { en: Soy protein isolate, ru: Изолят соевый }
  aliases: { en: [], ru: [] }
  usda: '16122'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegan
  popularity: 12
- id: pea-protein-powder
  name: { en: Pea protein powder, ru: Протеин гороховый }
  aliases: { en: [pea protein], ru: [] }
  per100:
    {
      kcal: 370,
      proteinGrams: 77.8,
      fatGrams: 5.6,
      carbsGrams: 7.4,
      fiberGrams: 3.7,
      sugarGrams: 0,
      sodiumMilligrams: 963,
    }
  source: USDA FoodData Central 2477360
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegan
  popularity: 22
- id: casein-powder
  name: { en: Casein protein powder, ru: Казеин }
  aliases: { en: [casein], ru: [казеиновый протеин] }
  per100:
    {
      kcal: 375,
      proteinGrams: 79.2,
      fatGrams: 2.1,
      carbsGrams: 4.2,
      fiberGrams: 0,
      sugarGrams: 4.2,
      sodiumMilligrams: 250,
    }
  source: USDA FoodData Central 2339072
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegetarian
  popularity: 24
- id: collagen-powder
  name: { en: Collagen powder, ru: Коллаген }
  aliases: { en: [collagen, collagen peptides], ru: [] }
  per100:
    {
      kcal: 357,
      proteinGrams: 85.7,
      fatGrams: 0,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 321,
    }
  source: USDA FoodData Central 2587229
  portions: { scoop: 10, spoon: 7 }
  art: jar
  diet: omni
  popularity: 28
- id: milk-protein-powder
  name: { en: Milk protein powder, ru: Протеин молочный }
  aliases: { en: [muscle milk], ru: [] }
  usda: '01223'
  portions: { scoop: 35 }
  art: jar
  diet: vegetarian
  popularity: 16
- id: meal-replacement-powder
  name: { en: Meal replacement powder, ru: Заменитель питания сухой }
  aliases: { en: [nutrition shake mix, huel, huel powder], ru: [гербалайф, энерджи диет] }
  usda: '14654'
  portions: { scoop: 30, spoon: 10 }
  art: jar
  diet: vegetarian
  popularity: 14
- id: protein-bar
  name: { en: Protein bar, ru: Батончик протеиновый }
  aliases:
    {
      en:
        [
          grenade bar,
          carb killa,
          grenade protein bar,
          fulfil bar,
          pure protein bar,
          built bar,
          trek bar,
          protein flapjack,
          myprotein bar,
          kirkland protein bar,
          musashi bar,
          think bar,
          atkins bar,
          huel bar,
          yoga bar,
          chikalab,
          bombbar,
        ],
      ru: [белковый батончик, чикалаб, протеинка, бомббар, бомбар, батончик бомббар, батончик bombbar],
    }
  per100: { kcal: 391, proteinGrams: 25, fatGrams: 15, carbsGrams: 41 }
  source: 'Open Food Facts, protein bar: median of 33 products sold in Russia'
  portions: { piece: 60 }
  art: chocolate
  diet: omni
  popularity: 70
- id: protein-cookie
  name: { en: Protein cookie, ru: Печенье протеиновое }
  aliases: { en: [lenny and larry's cookie], ru: [] }
  per100: { kcal: 289, proteinGrams: 25, fatGrams: 13, carbsGrams: 17.5 }
  source: 'Open Food Facts, protein cookie: median of 19 products sold in Russia'
  portions: { piece: 40 }
  art: cookie
  diet: vegetarian
  popularity: 34
- id: energy-bar
  name: { en: Energy bar, ru: Батончик энергетический }
  aliases: { en: [power bar, clif bar, gomacro bar, go macro bar, perfect bar], ru: [] }
  usda: '25017'
  portions: { piece: 68 }
  art: chocolate
  diet: vegetarian
  popularity: 32
- id: meal-replacement-bar
  name: { en: Meal replacement bar, ru: Батончик — заменитель питания }
  aliases: { en: [], ru: [] }
  usda: '25020'
  portions: { piece: 55 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: energy-gel
  name: { en: Energy gel, ru: Гель энергетический }
  aliases: { en: [running gel, gu gel, maurten gel, sis gel], ru: [спортивный гель] }
  per100:
    { kcal: 294, proteinGrams: 0, fatGrams: 0, carbsGrams: 73.5, sugarGrams: 35.3, sodiumMilligrams: 265 }
  source: USDA FoodData Central 2660074
  portions: { pack: 34 }
  art: jar
  diet: vegan
  popularity: 14
- id: fiber-bar
  name: { en: Fiber bar, ru: Батончик с клетчаткой }
  aliases: { en: [fibre bar], ru: [] }
  usda: '25045'
  portions: { piece: 40 }
  art: chocolate
  diet: vegetarian
  popularity: 14
- id: protein-drink
  name: { en: 'Protein drink, bottled', ru: Напиток протеиновый готовый }
  aliases: { en: [protein drink, ready-to-drink protein, ufit, ufit shake], ru: [напиток протеиновый] }
  per100:
    {
      kcal: 61,
      proteinGrams: 6.59,
      fatGrams: 3.38,
      carbsGrams: 0.85,
      fiberGrams: 0.4,
      sugarGrams: 0.6,
      sodiumMilligrams: 72,
    }
  source: USDA FoodData Central 2710726
  portions: { bottle: 330, glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 38
- id: sports-drink
  name: { en: Sports drink, ru: Изотоник }
  aliases:
    {
      en:
        [
          gatorade,
          powerade,
          isotonic drink,
          lucozade sport,
          body armor drink,
          bodyarmor,
          pedialyte,
          liquid iv,
        ],
      ru: [спортивный напиток, пауэрэйд],
    }
  usda: '14460'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 36
- id: sports-drink-zero
  name: { en: 'Sports drink, sugar-free', ru: Изотоник без сахара }
  aliases:
    {
      en:
        [
          electrolyte drink,
          electrolytes,
          prime hydration,
          prime drink,
          gatorade zero,
          powerade zero,
          propel water,
          lmnt,
          nuun,
          bcaa,
          bcaa drink,
          berocca,
          hydralyte,
        ],
      ru: [],
    }
  usda: '14599'
  portions: { bottle: 500, glass: 250 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 16
