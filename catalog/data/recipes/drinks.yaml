- id: blueberry-and-banana-milk-smoothie
  title: { en: Blueberry and banana milk smoothie, ru: Смузи с голубикой и бананом }
  description:
    en: A purple glass of fruit and milk with vanilla.
    ru: Фиолетовый коктейль из фруктов и молока с ванилью.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/blueberry-and-banana-smoothie/
  servings: 4
  minutes: 5
  slots: [breakfast, snack]
  art: blueberries
  sourceKcal: 102
  ingredients:
    blueberries: 75
    banana: 180
    milk-2: 412
    vanilla-extract: 2

- id: forest-berry-milkshake
  title: { en: Forest berry milkshake, ru: Молочный коктейль с лесными ягодами }
  description:
    en: Banana and yogurt make it thick without ice cream.
    ru: Банан и йогурт делают его густым без мороженого.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/forest-fruit-milkshake/
  servings: 4
  minutes: 5
  slots: [breakfast, snack]
  art: milk
  sourceKcal: 157
  ingredients:
    banana: 110
    mixed-berries-frozen: 150
    yogurt-low-fat: 150
    milk-1: 773

- id: raspberry-and-banana-shake
  title: { en: Raspberry and banana shake, ru: Коктейль с малиной и бананом }
  description:
    en: A cold pink shake with no added sugar.
    ru: Холодный розовый коктейль без сахара.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/raspberry-and-banana-shakes/
  servings: 6
  minutes: 5
  slots: [breakfast, snack]
  art: milk
  sourceKcal: 80
  ingredients:
    banana: 220
    raspberries-frozen: 150
    yogurt-low-fat: 200
    milk-1: 412
    vanilla-extract: 4

- id: muesli-shake
  title: { en: Muesli shake, ru: Коктейль с мюсли }
  description:
    en: A bowl of cereal that you can drink.
    ru: Порция мюсли, которую можно выпить.
  sourceUrl: https://www.nhs.uk/healthier-families/recipes/vanilla-muesli-milkshake/
  servings: 6
  minutes: 5
  slots: [breakfast]
  art: milk
  sourceKcal: 93
  ingredients:
    banana: 136
    yogurt-low-fat: 150
    muesli: 50
    milk-skim: 567
    vanilla-extract: 2

- id: mango-and-banana-shake
  title: { en: Mango and banana shake, ru: Коктейль с манго и бананом }
  description:
    en: Ripe fruit blended with cold milk.
    ru: Спелые фрукты, взбитые с холодным молоком.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/mango-shake
  servings: 4
  minutes: 5
  slots: [breakfast, snack]
  art: mango
  sourceKcal: 106
  ingredients:
    milk-1: 488
    mango: 207
    banana: 101

- id: pineapple-yogurt-smoothie
  title: { en: Pineapple yogurt smoothie, ru: Ананасовый смузи с йогуртом }
  description:
    en: A fat-free blend with strawberries and banana.
    ru: Обезжиренный смузи с клубникой и бананом.
  sourceUrl: https://www.nhlbi.nih.gov/health/heart-healthy-living/healthy-foods/healthy-eating-recipes/summer-breeze-smoothie
  servings: 3
  minutes: 5
  slots: [breakfast, snack]
  art: tropicalDrink
  sourceKcal: 121
  ingredients:
    yogurt-nonfat: 245
    strawberries: 72
    pineapple-canned: 245
    banana: 118
    vanilla-extract: 4

- id: strawberry-and-beetroot-smoothie
  title: { en: Strawberry and beetroot smoothie, ru: Смузи с клубникой и свёклой }
  description:
    en: Beetroot adds deep colour and gentle sweetness.
    ru: Свёкла даёт глубокий цвет и мягкую сладость.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Beverages/Berry-Beet-SmoothieOCT21.pdf
  servings: 2
  minutes: 25
  slots: [breakfast, snack]
  art: strawberry
  sourceKcal: 175
  ingredients:
    beetroot-raw: 136
    milk-1: 366
    strawberries-frozen: 298
    honey: 21

- id: golden-milk
  title: { en: Golden milk, ru: Золотое молоко }
  description:
    en: Warm milk with turmeric, ginger and cinnamon.
    ru: Тёплое молоко с куркумой, имбирём и корицей.
  sourceUrl: https://www.nutrition.va.gov/NUTRITION/docs/Recipes/Beverages/SoothingSpiceInfusedGoldenMilkJAN2023.pdf
  servings: 1
  minutes: 10
  slots: [snack]
  art: milk
  sourceKcal: 170
  ingredients:
    milk-1: 244
    cinnamon: 1
    turmeric: 1
    ground-ginger: 1
    honey: 14
