- id: chicken-breast-cooked
  name: { en: 'Chicken breast, cooked', ru: Куриная грудка запечённая }
  aliases:
    {
      en: [chicken, chicken breast, chicken fillet, baked chicken breast, poultry, fowl],
      ru: [куриная грудка, куриное филе, грудка, курогрудь, филешка],
    }
  usda: '05064'
  portions: { serving: 150, piece: 172, cup: 140 }
  art: poultry
  diet: omni
  popularity: 99
- id: chicken-breast-boiled
  name: { en: 'Chicken breast, boiled', ru: Куриная грудка отварная }
  aliases: { en: [poached chicken], ru: [варёная куриная грудка, отварное куриное филе] }
  usda: '05065'
  portions: { serving: 150, piece: 190, cup: 140 }
  art: poultry
  diet: omni
  popularity: 86
- id: chicken-breast-grilled
  name: { en: 'Chicken breast, grilled', ru: Куриная грудка на гриле }
  aliases:
    {
      en:
        [
          grilled chicken,
          air-fried chicken,
          cajun chicken,
          blackened chicken,
          chargrilled chicken,
          chicken tenderloins,
          chicken mini fillets,
          lemon pepper chicken,
          marinated chicken,
        ],
      ru: [],
    }
  usda: '05747'
  portions: { serving: 150, piece: 180 }
  art: poultry
  diet: omni
  popularity: 84
- id: chicken-breast-fried
  name: { en: 'Chicken breast, pan-fried', ru: Куриная грудка жареная }
  aliases: { en: [fried chicken breast], ru: [жареное куриное филе] }
  usda: '05063'
  portions: { serving: 150, piece: 172 }
  art: poultry
  diet: omni
  popularity: 66
- id: chicken-breast-raw
  name: { en: 'Chicken breast, raw', ru: Куриная грудка сырая }
  aliases: { en: [raw chicken, raw chicken fillet], ru: [сырое куриное филе] }
  usda: '05062'
  portions: { serving: 150, piece: 230 }
  art: poultry
  diet: omni
  popularity: 76
- id: chicken-breast-skin
  name: { en: 'Chicken breast with skin, roasted', ru: Куриная грудка с кожей запечённая }
  aliases: { en: [chicken breast with skin], ru: [куриная грудка с кожей] }
  usda: '05060'
  portions: { serving: 150, piece: 196 }
  art: poultry
  diet: omni
  popularity: 30
- id: chicken-roasted
  name: { en: 'Chicken, roasted', ru: Курица запечённая }
  aliases:
    { en: [roast chicken, rotisserie chicken], ru: [курица, курочка, кура, курица гриль, цыплёнок, курятина] }
  usda: '05009'
  portions: { serving: 150, cup: 140 }
  art: poultry
  diet: omni
  popularity: 85
- id: chicken-whole
  name: { en: Whole roast chicken, ru: Курица запечённая целиком }
  aliases: { en: [whole chicken, whole rotisserie chicken], ru: [] }
  usda: '05009'
  portions: { serving: 150, piece: 598 }
  art: poultry
  diet: omni
  popularity: 5
- id: chicken-skinless-roasted
  name: { en: 'Chicken, skinless, roasted', ru: Курица без кожи запечённая }
  aliases: { en: [shredded chicken], ru: [курица без кожи] }
  usda: '05013'
  portions: { serving: 150, cup: 140 }
  art: poultry
  diet: omni
  popularity: 48
- id: chicken-boiled
  name: { en: 'Chicken, boiled', ru: Курица отварная }
  aliases: { en: [hen], ru: [варёная курица] }
  usda: '05014'
  portions: { serving: 150, cup: 140 }
  art: poultry
  diet: omni
  popularity: 70
- id: chicken-stewed
  name: { en: 'Chicken, stewed', ru: Курица тушёная }
  aliases: { en: [], ru: [] }
  usda: '05010'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 54
- id: chicken-fried
  name: { en: 'Chicken, fried', ru: Курица жареная }
  aliases: { en: [], ru: [] }
  usda: '05008'
  portions: { serving: 150, piece: 100 }
  art: poultry
  diet: omni
  popularity: 64
- id: chicken-raw
  name: { en: 'Chicken, whole, raw', ru: Курица сырая }
  aliases: { en: [], ru: [тушка курицы] }
  usda: '05006'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 36
- id: chicken-skinless-raw
  name: { en: 'Chicken, skinless, raw', ru: Курица без кожи сырая }
  aliases: { en: [], ru: [] }
  usda: '05011'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 22
- id: chicken-thigh
  name: { en: 'Chicken thigh, roasted', ru: Куриное бедро запечённое }
  aliases: { en: [chicken thigh], ru: [куриное бедро, бёдрышко] }
  usda: '05094'
  portions: { piece: 110 }
  art: poultry
  diet: omni
  popularity: 74
- id: chicken-thigh-skinless
  name: { en: 'Chicken thigh, skinless, roasted', ru: Филе куриного бедра запечённое }
  aliases: { en: [], ru: [филе куриного бедра, бедро без кожи] }
  usda: '05098'
  portions: { piece: 90 }
  art: poultry
  diet: omni
  popularity: 58
- id: chicken-dark-meat
  name: { en: 'Chicken dark meat, roasted', ru: 'Курица, тёмное мясо' }
  aliases: { en: [dark meat chicken, dark chicken meat], ru: [] }
  usda: '05045'
  portions: { serving: 140 }
  art: poultry
  diet: omni
  popularity: 10
- id: chicken-thigh-fried
  name: { en: 'Chicken thigh, fried', ru: Куриное бедро жареное }
  aliases: { en: [floured chicken thigh], ru: [] }
  usda: '05093'
  portions: { piece: 100 }
  art: poultry
  diet: omni
  popularity: 38
- id: chicken-thigh-raw
  name: { en: 'Chicken thigh, skinless, raw', ru: Филе куриного бедра сырое }
  aliases: { en: [], ru: [] }
  usda: '05096'
  portions: { piece: 130 }
  art: poultry
  diet: omni
  popularity: 44
- id: chicken-thigh-skin-raw
  name: { en: 'Chicken thigh with skin, raw', ru: Куриное бедро сырое }
  aliases: { en: [], ru: [] }
  usda: '05091'
  portions: { piece: 160 }
  art: poultry
  diet: omni
  popularity: 26
- id: chicken-drumstick
  name: { en: 'Chicken drumstick, roasted', ru: Куриная голень запечённая }
  aliases:
    {
      en: [chicken drumstick, drumstick],
      ru: [куриная голень, куриная ножка, голень, ножка, куриные голени тушёные],
    }
  usda: '05069'
  portions: { piece: 75 }
  art: poultry
  diet: omni
  popularity: 66
- id: chicken-drumstick-boiled
  name: { en: 'Chicken drumstick, boiled', ru: Куриная голень отварная }
  aliases: { en: [], ru: [] }
  usda: '05070'
  portions: { piece: 75 }
  art: poultry
  diet: omni
  popularity: 36
- id: chicken-drumstick-raw
  name: { en: 'Chicken drumstick, raw', ru: Куриная голень сырая }
  aliases: { en: [raw chicken leg], ru: [] }
  usda: '05066'
  portions: { piece: 100 }
  art: poultry
  diet: omni
  popularity: 24
- id: chicken-leg
  name: { en: 'Chicken leg, roasted', ru: Окорочок запечённый }
  aliases: { en: [chicken leg, leg quarter], ru: [окорочок, куриный окорочок] }
  usda: '05078'
  portions: { piece: 180 }
  art: poultry
  diet: omni
  popularity: 46
- id: chicken-wing
  name: { en: 'Chicken wings, roasted', ru: Куриные крылья запечённые }
  aliases: { en: [wings, chicken wings], ru: [куриные крылья, крылышки, куриные крылышки, крылья] }
  usda: '05103'
  portions: { piece: 35, serving: 150 }
  art: poultry
  diet: omni
  popularity: 60
- id: chicken-wing-fried
  name: { en: 'Chicken wings, fried', ru: Куриные крылья жареные }
  aliases: { en: [floured chicken wings], ru: [] }
  usda: '05102'
  portions: { piece: 32, serving: 150 }
  art: poultry
  diet: omni
  popularity: 40
- id: chicken-wing-barbecue
  name: { en: 'Chicken wings, barbecue', ru: Крылышки барбекю }
  aliases: { en: [bbq wings], ru: [] }
  usda: '05320'
  portions: { piece: 32, serving: 150 }
  art: poultry
  diet: omni
  popularity: 30
- id: chicken-wing-raw
  name: { en: 'Chicken wings, raw', ru: Куриные крылья сырые }
  aliases: { en: [], ru: [] }
  usda: '05100'
  portions: { piece: 50 }
  art: poultry
  diet: omni
  popularity: 16
- id: chicken-ground-raw
  name: { en: 'Ground chicken, raw', ru: Фарш куриный сырой }
  aliases: { en: [raw chicken mince], ru: [фарш куриный] }
  usda: '05332'
  portions: { serving: 100 }
  art: poultry
  diet: omni
  popularity: 42
- id: chicken-ground-cooked
  name: { en: 'Ground chicken, cooked', ru: Фарш куриный жареный }
  aliases: { en: [ground chicken, chicken mince], ru: [] }
  usda: '05333'
  portions: { serving: 100 }
  art: poultry
  diet: omni
  popularity: 30
- id: chicken-canned
  name: { en: 'Chicken, canned', ru: Курица консервированная }
  aliases: { en: [], ru: [] }
  usda: '05311'
  portions: { can: 125 }
  art: poultry
  diet: omni
  popularity: 16
- id: turkey-breast-cooked
  name: { en: 'Turkey breast, cooked', ru: Филе индейки запечённое }
  aliases:
    {
      en: [turkey breast, turkey steak, turkey tenderloin, turkey crown],
      ru: [грудка индейки, филе индейки, отварная индейка],
    }
  usda: '05220'
  portions: { serving: 150, slice: 28 }
  art: poultry
  diet: omni
  popularity: 72
- id: turkey-breast-raw
  name: { en: 'Turkey breast, raw', ru: Филе индейки сырое }
  aliases: { en: [raw turkey], ru: [] }
  usda: '05219'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 50
- id: turkey-roasted
  name: { en: 'Turkey, roasted', ru: Индейка запечённая }
  aliases: { en: [turkey, roast turkey], ru: [индейка, индюшка, индюшатина] }
  usda: '05168'
  portions: { serving: 150, slice: 28, cup: 140 }
  art: poultry
  diet: omni
  popularity: 73
- id: turkey-thigh
  name: { en: 'Turkey thigh, roasted', ru: Бедро индейки запечённое }
  aliases: { en: [turkey thigh], ru: [бедро индейки] }
  usda: '05741'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 34
- id: turkey-thigh-raw
  name: { en: 'Turkey thigh, raw', ru: Бедро индейки сырое }
  aliases: { en: [], ru: [] }
  usda: '05740'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 24
- id: turkey-leg
  name: { en: 'Turkey leg, roasted', ru: Голень индейки запечённая }
  aliases: { en: [turkey leg, turkey drumstick], ru: [голень индейки, ножка индейки] }
  usda: '05737'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 18
- id: turkey-ground-raw
  name: { en: 'Ground turkey, raw', ru: Фарш из индейки сырой }
  aliases: { en: [raw turkey mince], ru: [] }
  usda: '05665'
  portions: { serving: 100 }
  art: poultry
  diet: omni
  popularity: 42
- id: turkey-ground-cooked
  name: { en: 'Ground turkey, cooked', ru: Фарш из индейки жареный }
  aliases:
    {
      en: [ground turkey, turkey mince, 93/7 ground turkey, 93/7 turkey, lean ground turkey],
      ru: [фарш из индейки],
    }
  usda: '05306'
  portions: { serving: 100 }
  art: poultry
  diet: omni
  popularity: 52
- id: turkey-ground-lean-raw
  name: { en: 'Ground turkey breast, raw', ru: Фарш из грудки индейки сырой }
  aliases: { en: [ground turkey breast, fat-free ground turkey], ru: [фарш из грудки индейки] }
  usda: '05662'
  portions: { serving: 100 }
  art: poultry
  diet: omni
  popularity: 20
- id: turkey-smoked
  name: { en: 'Turkey, smoked', ru: Индейка копчёная }
  aliases: { en: [], ru: [] }
  usda: '43391'
  portions: { serving: 85, slice: 28 }
  art: poultry
  diet: omni
  popularity: 18
- id: duck-whole
  name: { en: Whole roast duck, ru: Утка запечённая целиком }
  aliases: { en: [whole duck], ru: [] }
  usda: '05140'
  portions: { serving: 150, piece: 764 }
  art: poultry
  diet: omni
  popularity: 2
- id: duck-roasted
  name: { en: 'Duck, roasted', ru: Утка запечённая }
  aliases: { en: [duck], ru: [утка] }
  usda: '05140'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 36
- id: duck-raw
  name: { en: 'Duck, raw', ru: Утка сырая }
  aliases: { en: [], ru: [] }
  usda: '05139'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 10
- id: duck-breast
  name: { en: 'Duck breast, roasted', ru: Утиная грудка запечённая }
  aliases: { en: [duck breast], ru: [утиная грудка] }
  usda: '05315'
  portions: { piece: 120 }
  art: poultry
  diet: omni
  popularity: 24
- id: duck-leg
  name: { en: 'Duck leg, roasted', ru: Утиная ножка запечённая }
  aliases: { en: [duck leg], ru: [утиная ножка] }
  usda: '05317'
  portions: { piece: 92 }
  art: poultry
  diet: omni
  popularity: 16
- id: goose-roasted
  name: { en: 'Goose, roasted', ru: Гусь запечённый }
  aliases: { en: [goose], ru: [гусь, гусятина] }
  usda: '05147'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 12
- id: quail-cooked
  name: { en: 'Quail, cooked', ru: Перепёлка готовая }
  aliases: { en: [quail], ru: [перепёлка, перепел] }
  usda: '43282'
  portions: { piece: 75 }
  art: poultry
  diet: omni
  popularity: 6
- id: pheasant-cooked
  name: { en: 'Pheasant, cooked', ru: Фазан готовый }
  aliases: { en: [pheasant], ru: [фазан] }
  usda: '43283'
  portions: { serving: 150 }
  art: poultry
  diet: omni
  popularity: 3
