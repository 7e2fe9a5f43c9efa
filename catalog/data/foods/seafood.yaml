- id: shrimp-cooked
  name: { en: 'Shrimp, cooked', ru: Креветки варёные }
  aliases:
    {
      en: [shrimp, prawns, king prawns, tiger prawns, jumbo shrimp, langoustine],
      ru: [креветки, отварные креветки, лангустины, королевские креветки, тигровые креветки, креветочки],
    }
  usda: '15271'
  portions: { serving: 100, piece: 6 }
  art: shrimp
  diet: omni
  popularity: 72
- id: shrimp-raw
  name: { en: 'Shrimp, raw', ru: Креветки сырые }
  aliases: { en: [raw prawns], ru: [] }
  usda: '15270'
  portions: { serving: 100, piece: 10 }
  art: shrimp
  diet: omni
  popularity: 38
- id: shrimp-fried
  name: { en: 'Shrimp, breaded and fried', ru: Креветки в панировке }
  aliases:
    {
      en: [tempura prawns, scampi, popcorn shrimp, breaded shrimp, butterfly prawns, panko prawns],
      ru: [креветки темпура, креветки в кляре],
    }
  usda: '15150'
  portions: { serving: 100, piece: 15 }
  art: friedShrimp
  diet: omni
  popularity: 30
- id: shrimp-canned
  name: { en: 'Shrimp, canned', ru: Креветки консервированные }
  aliases: { en: [], ru: [] }
  usda: '15152'
  portions: { serving: 100 }
  art: shrimp
  diet: omni
  popularity: 8
- id: crab-sticks
  name: { en: Crab sticks, ru: Крабовые палочки }
  aliases: { en: [imitation crab, surimi, seafood sticks], ru: [сурими, снежный краб] }
  usda: '15138'
  portions: { piece: 20, pack: 200 }
  art: crab
  diet: omni
  popularity: 56
- id: crab-cooked
  name: { en: 'Crab, cooked', ru: Краб варёный }
  aliases: { en: [crab, crab meat, crab legs, snow crab, king crab, dressed crab], ru: [краб, мясо краба] }
  usda: '15137'
  portions: { serving: 100 }
  art: crab
  diet: omni
  popularity: 28
- id: crab-canned
  name: { en: 'Crab, canned', ru: Краб консервированный }
  aliases: { en: [], ru: [] }
  usda: '15141'
  portions: { can: 125 }
  art: crab
  diet: omni
  popularity: 10
- id: crab-cake
  name: { en: Crab cake, ru: Крабовая котлета }
  aliases: { en: [], ru: [] }
  usda: '15142'
  portions: { piece: 75 }
  art: crab
  diet: omni
  popularity: 12
- id: lobster
  name: { en: 'Lobster, cooked', ru: Омар варёный }
  aliases: { en: [lobster, lobster tail, moreton bay bug], ru: [омар, лобстер] }
  usda: '15148'
  portions: { serving: 100 }
  art: lobster
  diet: omni
  popularity: 18
- id: crayfish
  name: { en: 'Crayfish, boiled', ru: Раки варёные }
  aliases: { en: [crayfish, crawfish], ru: [раки] }
  usda: '15146'
  portions: { serving: 100 }
  art: lobster
  diet: omni
  popularity: 14
- id: spiny-lobster
  name: { en: 'Spiny lobster, cooked', ru: Лангуст варёный }
  aliases: { en: [spiny lobster], ru: [лангуст] }
  usda: '15228'
  portions: { serving: 100 }
  art: lobster
  diet: omni
  popularity: 4
- id: squid-raw
  name: { en: Squid, ru: Кальмар }
  aliases: { en: [raw squid], ru: [тушка кальмара] }
  usda: '15175'
  portions: { serving: 100 }
  art: squid
  diet: omni
  popularity: 44
- id: sea-cucumber
  name: { en: Sea cucumber, ru: Трепанг }
  aliases: { en: [], ru: [] }
  usda: '35070'
  portions: { serving: 100 }
  art: squid
  diet: omni
  popularity: 2
- id: squid-fried
  name: { en: 'Calamari, fried', ru: Кальмар жареный }
  aliases: { en: [calamari, fried squid], ru: [кольца кальмара, кальмары в кляре, кальмары в панировке] }
  usda: '15176'
  portions: { serving: 100 }
  art: squid
  diet: omni
  popularity: 28
- id: octopus
  name: { en: 'Octopus, cooked', ru: Осьминог варёный }
  aliases: { en: [octopus], ru: [осьминог] }
  usda: '15230'
  portions: { serving: 100 }
  art: squid
  diet: omni
  popularity: 14
- id: cuttlefish
  name: { en: 'Cuttlefish, cooked', ru: Каракатица варёная }
  aliases: { en: [cuttlefish], ru: [каракатица] }
  usda: '15229'
  portions: { serving: 100 }
  art: squid
  diet: omni
  popularity: 3
- id: mussels-cooked
  name: { en: 'Mussels, cooked', ru: Мидии варёные }
  aliases: { en: [mussels], ru: [мидии] }
  usda: '15165'
  portions: { serving: 100, piece: 6 }
  art: oyster
  diet: omni
  popularity: 36
- id: mussels-raw
  name: { en: 'Mussels, raw', ru: Мидии сырые }
  aliases: { en: [], ru: [] }
  usda: '15164'
  portions: { serving: 100 }
  art: oyster
  diet: omni
  popularity: 12
- id: oysters
  name: { en: Oysters, ru: Устрицы }
  aliases: { en: [], ru: [] }
  usda: '15167'
  portions: { piece: 14 }
  art: oyster
  diet: omni
  popularity: 20
- id: scallops-cooked
  name: { en: 'Scallops, cooked', ru: Гребешки готовые }
  aliases: { en: [scallops], ru: [гребешки, морской гребешок] }
  usda: '90240'
  portions: { serving: 100, piece: 15 }
  art: oyster
  diet: omni
  popularity: 24
- id: scallops-raw
  name: { en: 'Scallops, raw', ru: Гребешки сырые }
  aliases: { en: [], ru: [] }
  usda: '15172'
  portions: { serving: 100, piece: 20 }
  art: oyster
  diet: omni
  popularity: 10
- id: clams-cooked
  name: { en: 'Clams, cooked', ru: Моллюски варёные }
  aliases: { en: [clams], ru: [моллюски, вонголе] }
  usda: '15159'
  portions: { serving: 100 }
  art: oyster
  diet: omni
  popularity: 14
- id: snails
  name: { en: Snails, ru: Улитки }
  aliases: { en: [escargot], ru: [] }
  usda: '90560'
  portions: { serving: 100 }
  art: oyster
  diet: omni
  popularity: 3
