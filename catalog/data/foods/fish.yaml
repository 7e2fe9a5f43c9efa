- id: salmon-cooked
  name: { en: 'Salmon, baked', ru: Лосось запечённый }
  aliases:
    {
      en:
        [
          salmon,
          salmon fillet,
          grilled salmon,
          cooked salmon,
          blackened salmon,
          poached salmon,
          pan fried salmon,
          rawas,
        ],
      ru: [лосось, сёмга, красная рыба, стейк из лосося, шашлык из сёмги, сёмужка, лососина],
    }
  usda: '15237'
  portions: { serving: 150, piece: 170 }
  art: fish
  diet: omni
  popularity: 86
- id: salmon-raw
  name: { en: 'Salmon, raw', ru: Лосось сырой }
  aliases: { en: [], ru: [сырая сёмга, сашими] }
  usda: '15236'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 56
- id: salmon-wild
  name: { en: 'Wild salmon, baked', ru: Лосось дикий запечённый }
  aliases: { en: [wild salmon], ru: [лосось дикий] }
  usda: '15209'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 30
- id: salmon-smoked
  name: { en: Smoked salmon, ru: Лосось копчёный }
  aliases: { en: [lox], ru: [копчёная сёмга, форель копчёная, горбуша копчёная, кета копчёная] }
  usda: '15077'
  portions: { serving: 50, slice: 20 }
  art: fish
  diet: omni
  popularity: 58
- id: salmon-salted
  name: { en: 'Salmon, lightly salted', ru: Сёмга слабосолёная }
  aliases:
    {
      en: [gravlax],
      ru:
        [
          слабосолёный лосось,
          слабосолёная форель,
          солёная красная рыба,
          форель слабой соли,
          сёмга слабой соли,
          малосольная сёмга,
          малосольная форель,
          солёная сёмга,
          солёная форель,
          солёная горбуша,
          брюшки лосося,
          кета солёная,
        ],
    }
  per100: { kcal: 178, proteinGrams: 20.5, fatGrams: 10, carbsGrams: 0 }
  source: 'Open Food Facts, lightly salted salmon and trout: median of 6 products sold in Russia'
  portions: { serving: 50, slice: 15 }
  art: fish
  diet: omni
  popularity: 60
- id: salmon-canned
  name: { en: 'Salmon, canned', ru: Горбуша консервированная }
  aliases: { en: [], ru: [консервированный лосось] }
  usda: '15260'
  portions: { serving: 85, can: 170 }
  art: cannedFood
  diet: omni
  popularity: 28
- id: pink-salmon-cooked
  name: { en: 'Pink salmon, baked', ru: Горбуша запечённая }
  aliases: { en: [pink salmon], ru: [горбуша] }
  usda: '15212'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 50
- id: pink-salmon-raw
  name: { en: 'Pink salmon, raw', ru: Горбуша сырая }
  aliases: { en: [], ru: [] }
  usda: '15083'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 26
- id: chum-salmon-cooked
  name: { en: 'Chum salmon, baked', ru: Кета запечённая }
  aliases: { en: [chum salmon], ru: [кета] }
  usda: '15211'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 30
- id: chum-salmon-raw
  name: { en: 'Chum salmon, raw', ru: Кета сырая }
  aliases: { en: [], ru: [] }
  usda: '15079'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 14
- id: sockeye-cooked
  name: { en: 'Sockeye salmon, baked', ru: Нерка запечённая }
  aliases: { en: [sockeye salmon], ru: [нерка] }
  usda: '15086'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 20
- id: coho-cooked
  name: { en: 'Coho salmon, baked', ru: Кижуч запечённый }
  aliases: { en: [coho salmon], ru: [кижуч] }
  usda: '15247'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 16
- id: trout-cooked
  name: { en: 'Trout, baked', ru: Форель запечённая }
  aliases: { en: [trout, rainbow trout, steelhead], ru: [форель, голец, стейк форели, стейк из форели] }
  usda: '15241'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 54
- id: trout-raw
  name: { en: 'Trout, raw', ru: Форель сырая }
  aliases: { en: [], ru: [] }
  usda: '15240'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 28
- id: tuna-canned
  name: { en: 'Tuna, canned in water', ru: Тунец в собственном соку }
  aliases:
    {
      en:
        [
          tuna,
          tinned tuna,
          canned tuna,
          canned tuna fish,
          tuna pouch,
          tuna chunks,
          tuna in brine,
          tuna in spring water,
        ],
      ru: [тунец, консервированный тунец],
    }
  usda: '15121'
  portions: { can: 120, serving: 85, spoon: 15 }
  art: cannedFood
  diet: omni
  popularity: 80
- id: tuna-canned-oil
  name: { en: 'Tuna, canned in oil', ru: Тунец в масле }
  aliases: { en: [tuna fish in oil, canned tuna fish in oil], ru: [] }
  usda: '15119'
  portions: { can: 120, serving: 85 }
  art: cannedFood
  diet: omni
  popularity: 44
- id: tuna-albacore
  name: { en: 'Albacore tuna, canned', ru: Тунец белый консервированный }
  aliases: { en: [albacore tuna], ru: [тунец белый] }
  usda: '15126'
  portions: { can: 120, serving: 85 }
  art: cannedFood
  diet: omni
  popularity: 22
- id: tuna-cooked
  name: { en: 'Tuna steak, grilled', ru: Стейк из тунца }
  aliases: { en: [tuna steak, seared ahi, seared tuna, grilled tuna], ru: [] }
  usda: '15221'
  portions: { piece: 150 }
  art: fish
  diet: omni
  popularity: 36
- id: tuna-raw
  name: { en: 'Tuna, raw', ru: Тунец сырой }
  aliases: { en: [ahi, tuna tartare], ru: [] }
  usda: '15127'
  portions: { serving: 100 }
  art: fish
  diet: omni
  popularity: 28
- id: cod-cooked
  name: { en: 'Cod, baked', ru: Треска запечённая }
  aliases: { en: [cod, skate wing, ray wing, cod loin], ru: [треска, треска на пару] }
  usda: '15016'
  portions: { serving: 150, piece: 180 }
  art: fish
  diet: omni
  popularity: 62
- id: cod-raw
  name: { en: 'Cod, raw', ru: Треска сырая }
  aliases: { en: [], ru: [] }
  usda: '15015'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 38
- id: cod-dried
  name: { en: Dried salted fish, ru: Рыба сушёная }
  aliases: { en: [salt cod, saltfish], ru: [вяленая рыба, сушёная треска] }
  usda: '15018'
  portions: { serving: 30 }
  art: fish
  diet: omni
  popularity: 18
- id: cod-liver
  name: { en: 'Cod liver, canned', ru: Печень трески }
  aliases: { en: [cod liver], ru: [] }
  per100: { kcal: 612, proteinGrams: 4.1, fatGrams: 65.8, carbsGrams: 0.6 }
  source: 'Open Food Facts, canned cod liver: median of 2 products sold in Russia'
  portions: { serving: 30, spoon: 20, can: 120 }
  art: cannedFood
  diet: omni
  popularity: 32
- id: white-fish-cooked
  name: { en: 'White fish, baked', ru: Рыба белая запечённая }
  aliases:
    {
      en:
        [
          white fish,
          fish,
          fish fillet,
          hake,
          whiting,
          bream,
          mojarra,
          grouper,
          parrotfish,
          snakehead,
          flying fish,
          goatfish,
          threadfin,
          slipmouth,
          siganid,
          rabbitfish,
          cavalla,
          trevally,
          lapu-lapu,
          bisugo,
          basa,
          basa fillet,
          hoki,
          flathead,
          ling fillet,
          orange roughy,
          john dory,
          rockfish,
          pangasius,
          swai,
          gurnard,
        ],
      ru:
        [
          рыба белая,
          рыба,
          рыбка,
          рыбное филе,
          хек,
          отварная рыба,
          путассу,
          навага,
          ледяная рыба,
          морской язык,
          рыба на пару,
        ],
    }
  usda: '15133'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 66
- id: hake-raw
  name: { en: 'Hake, raw', ru: Хек сырой }
  aliases: { en: [raw white fish, raw whiting], ru: [] }
  usda: '15132'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 22
- id: pollock-cooked
  name: { en: 'Pollock, baked', ru: Минтай запечённый }
  aliases: { en: [pollock], ru: [минтай, отварной минтай] }
  usda: '15267'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 54
- id: pollock-raw
  name: { en: 'Pollock, raw', ru: Минтай сырой }
  aliases: { en: [], ru: [] }
  usda: '15266'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 32
- id: saithe-cooked
  name: { en: 'Saithe, baked', ru: Сайда запечённая }
  aliases: { en: [saithe, coley], ru: [сайда] }
  usda: '15205'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 8
- id: haddock-cooked
  name: { en: 'Haddock, baked', ru: Пикша запечённая }
  aliases: { en: [haddock], ru: [пикша] }
  usda: '15034'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 28
- id: haddock-raw
  name: { en: 'Haddock, raw', ru: Пикша сырая }
  aliases: { en: [], ru: [] }
  usda: '15033'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 14
- id: haddock-smoked
  name: { en: 'Haddock, smoked', ru: Пикша копчёная }
  aliases: { en: [], ru: [] }
  usda: '15035'
  portions: { serving: 100 }
  art: fish
  diet: omni
  popularity: 14
- id: tilapia-cooked
  name: { en: 'Tilapia, baked', ru: Тилапия запечённая }
  aliases: { en: [tilapia, tilapia fillet], ru: [тилапия, телапия] }
  usda: '15262'
  portions: { piece: 87, serving: 150 }
  art: fish
  diet: omni
  popularity: 44
- id: tilapia-raw
  name: { en: 'Tilapia, raw', ru: Тилапия сырая }
  aliases: { en: [], ru: [] }
  usda: '15261'
  portions: { piece: 116 }
  art: fish
  diet: omni
  popularity: 22
- id: mackerel-cooked
  name: { en: 'Mackerel, baked', ru: Скумбрия запечённая }
  aliases: { en: [mackerel], ru: [скумбрия, макрель] }
  usda: '15047'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 52
- id: mackerel-raw
  name: { en: 'Mackerel, raw', ru: Скумбрия сырая }
  aliases: { en: [], ru: [] }
  usda: '15046'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 22
- id: mackerel-smoked
  name: { en: Smoked mackerel in oil, ru: Скумбрия копчёная в масле }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 367,
      proteinGrams: 18.3,
      fatGrams: 33.3,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 517,
    }
  source: USDA FoodData Central 2275278
  portions: { serving: 60 }
  art: fish
  diet: omni
  popularity: 28
- id: mackerel-salted
  name: { en: 'Mackerel, salted', ru: Скумбрия солёная }
  aliases: { en: [cured mackerel], ru: [] }
  usda: '83110'
  portions: { serving: 80, slice: 20 }
  art: fish
  diet: omni
  popularity: 30
- id: mackerel-canned
  name: { en: 'Jack mackerel, canned', ru: Ставрида консервированная }
  aliases: { en: [jack mackerel, tinned mackerel], ru: [] }
  usda: '15048'
  portions: { serving: 85, can: 190 }
  art: cannedFood
  diet: omni
  popularity: 16
- id: herring-salted
  name: { en: 'Herring, salted', ru: Сельдь солёная }
  aliases:
    { en: [herring], ru: [сельдь, селёдка, селёдочка, слабосолёная сельдь, солёная рыба, хвост селёдки] }
  per100: { kcal: 148, proteinGrams: 14.2, fatGrams: 9.9, carbsGrams: 0 }
  source: 'Open Food Facts, salted herring: median of 4 products sold in Russia'
  portions: { serving: 80, piece: 15, slice: 20 }
  art: fish
  diet: omni
  popularity: 58
- id: herring-pickled
  name: { en: 'Herring, pickled', ru: Сельдь маринованная }
  aliases: { en: [rollmops], ru: [] }
  usda: '15041'
  portions: { serving: 60, piece: 15 }
  art: fish
  diet: omni
  popularity: 24
- id: herring-smoked
  name: { en: Kippers, ru: Сельдь копчёная }
  aliases: { en: [smoked herring], ru: [] }
  usda: '15042'
  portions: { piece: 100 }
  art: fish
  diet: omni
  popularity: 18
- id: herring-cooked
  name: { en: 'Herring, baked', ru: Сельдь запечённая }
  aliases: { en: [], ru: [] }
  usda: '15040'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: herring-raw
  name: { en: 'Herring, raw', ru: Сельдь сырая }
  aliases: { en: [], ru: [] }
  usda: '15039'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 10
- id: sardines-canned
  name: { en: 'Sardines, canned in oil', ru: Сардины в масле }
  aliases: { en: [sardines], ru: [сардины, рыбные консервы] }
  usda: '15088'
  portions: { can: 92, piece: 12 }
  art: cannedFood
  diet: omni
  popularity: 42
- id: sardines-tomato
  name: { en: Sardines in tomato sauce, ru: Сардины в томате }
  aliases: { en: [pilchards, canned sardines in tomato sauce], ru: [] }
  usda: '15089'
  portions: { serving: 90, piece: 38 }
  art: cannedFood
  diet: omni
  popularity: 20
- id: saury-canned
  name: { en: 'Saury, canned', ru: Сайра консервированная }
  aliases: { en: [saury], ru: [сайра] }
  per100:
    {
      kcal: 240,
      proteinGrams: 13,
      fatGrams: 20,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 700,
    }
  source: USDA FoodData Central 2182710
  portions: { serving: 100, can: 250 }
  art: cannedFood
  diet: omni
  popularity: 32
- id: sprats
  name: { en: Sprats in oil, ru: Шпроты }
  aliases: { en: [], ru: [шпротина] }
  per100: { kcal: 336, proteinGrams: 17.5, fatGrams: 30, carbsGrams: 0 }
  source: 'Open Food Facts, sprats in oil: median of 4 products sold in Russia'
  portions: { serving: 50, piece: 10, can: 160 }
  art: cannedFood
  diet: omni
  popularity: 32
- id: kilka-tomato
  name: { en: Sprats in tomato sauce, ru: Килька в томате }
  aliases: { en: [], ru: [килька] }
  per100: { kcal: 176, proteinGrams: 12, fatGrams: 12, carbsGrams: 4 }
  source: 'Open Food Facts, sprats in tomato sauce: median of 13 products sold in Russia'
  portions: { serving: 100, can: 240 }
  art: cannedFood
  diet: omni
  popularity: 26
- id: anchovies
  name: { en: 'Anchovies, canned', ru: Анчоусы }
  aliases: { en: [anchovies], ru: [] }
  usda: '15002'
  portions: { piece: 4, can: 45 }
  art: cannedFood
  diet: omni
  popularity: 18
- id: halibut-cooked
  name: { en: 'Halibut, baked', ru: Палтус запечённый }
  aliases: { en: [halibut], ru: [палтус] }
  usda: '15037'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 26
- id: halibut-raw
  name: { en: 'Halibut, raw', ru: Палтус сырой }
  aliases: { en: [], ru: [] }
  usda: '15036'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: flounder-cooked
  name: { en: 'Flounder, baked', ru: Камбала запечённая }
  aliases: { en: [flounder, sole, plaice, lemon sole, dover sole, turbot], ru: [камбала] }
  usda: '15029'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 28
- id: flounder-raw
  name: { en: 'Flounder, raw', ru: Камбала сырая }
  aliases: { en: [], ru: [] }
  usda: '15028'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: sea-bass-cooked
  name: { en: 'Sea bass, baked', ru: Сибас запечённый }
  aliases:
    { en: [sea bass, branzino, barramundi, barra fillet, barramundi fillet, striped bass], ru: [сибас] }
  usda: '15092'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 34
- id: sea-bass-raw
  name: { en: 'Sea bass, raw', ru: Сибас сырой }
  aliases: { en: [], ru: [] }
  usda: '15091'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 14
- id: sea-bream-cooked
  name: { en: 'Sea bream, baked', ru: Морской карась запечённый }
  aliases: { en: [sea bream, porgy, dorado], ru: [морской карась, дорадо, дорада] }
  usda: '15213'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 26
- id: ocean-perch-cooked
  name: { en: 'Ocean perch, baked', ru: Окунь морской запечённый }
  aliases: { en: [ocean perch, redfish], ru: [окунь морской] }
  usda: '15058'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 22
- id: perch-cooked
  name: { en: 'Perch, baked', ru: Окунь речной запечённый }
  aliases: { en: [perch], ru: [окунь речной] }
  usda: '15061'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 16
- id: zander-cooked
  name: { en: 'Zander, baked', ru: Судак запечённый }
  aliases: { en: [zander, walleye, pike-perch], ru: [судак] }
  usda: '15204'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 26
- id: zander-raw
  name: { en: 'Zander, raw', ru: Судак сырой }
  aliases: { en: [], ru: [] }
  usda: '15064'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: pike-cooked
  name: { en: 'Pike, baked', ru: Щука запечённая }
  aliases: { en: [pike], ru: [щука] }
  usda: '15063'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 20
- id: pike-raw
  name: { en: 'Pike, raw', ru: Щука сырая }
  aliases: { en: [], ru: [] }
  usda: '15062'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 8
- id: carp-cooked
  name: { en: 'Carp, baked', ru: Карп запечённый }
  aliases: { en: [carp], ru: [карп, сазан] }
  usda: '15009'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 24
- id: carp-raw
  name: { en: 'Carp, raw', ru: Карп сырой }
  aliases: { en: [], ru: [] }
  usda: '15008'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 10
- id: catfish-cooked
  name: { en: 'Catfish, baked', ru: Сом запечённый }
  aliases: { en: [catfish], ru: [сом, пангасиус] }
  usda: '15235'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 22
- id: catfish-raw
  name: { en: 'Catfish, raw', ru: Сом сырой }
  aliases: { en: [], ru: [] }
  usda: '15234'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 8
- id: catfish-fried
  name: { en: 'Catfish, breaded and fried', ru: Сом в панировке }
  aliases: { en: [], ru: [] }
  usda: '15011'
  portions: { piece: 87 }
  art: fish
  diet: omni
  popularity: 12
- id: wolffish-cooked
  name: { en: 'Wolffish, baked', ru: Зубатка запечённая }
  aliases: { en: [wolffish], ru: [зубатка] }
  usda: '15224'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 10
- id: burbot-cooked
  name: { en: 'Burbot, baked', ru: Налим запечённый }
  aliases: { en: [burbot], ru: [налим] }
  usda: '15190'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 4
- id: smelt-cooked
  name: { en: 'Smelt, baked', ru: Корюшка запечённая }
  aliases: { en: [smelt, whitebait], ru: [корюшка] }
  usda: '15100'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: mullet-cooked
  name: { en: 'Mullet, baked', ru: Кефаль запечённая }
  aliases: { en: [mullet], ru: [кефаль, барабулька] }
  usda: '15056'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 6
- id: snapper-cooked
  name: { en: 'Snapper, baked', ru: Луциан запечённый }
  aliases: { en: [snapper, red snapper], ru: [луциан] }
  usda: '15102'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: mahi-mahi-cooked
  name: { en: 'Mahi-mahi, baked', ru: Махи-махи запечённая }
  aliases: { en: [mahi-mahi, mahi], ru: [махи-махи] }
  usda: '15194'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 12
- id: swordfish-cooked
  name: { en: 'Swordfish, grilled', ru: Рыба-меч на гриле }
  aliases: { en: [swordfish], ru: [рыба-меч] }
  usda: '15111'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 10
- id: sturgeon-cooked
  name: { en: 'Sturgeon, baked', ru: Осётр запечённый }
  aliases: { en: [sturgeon], ru: [осётр, осетрина, стерлядь] }
  usda: '15105'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 8
- id: whitefish-smoked
  name: { en: Smoked whitefish, ru: Сиг копчёный }
  aliases: { en: [smoked fish], ru: [копчёная рыба] }
  usda: '15131'
  portions: { serving: 85 }
  art: fish
  diet: omni
  popularity: 16
- id: eel-cooked
  name: { en: 'Eel, grilled', ru: Угорь на гриле }
  aliases: { en: [eel, unagi], ru: [угорь, унаги] }
  usda: '15026'
  portions: { serving: 85 }
  art: fish
  diet: omni
  popularity: 14
- id: fish-sticks
  name: { en: Fish fingers, ru: Рыбные палочки }
  aliases: { en: [fish sticks, cod fingers, codfish fingers, fish goujons], ru: [рыбные наггетсы] }
  usda: '15027'
  portions: { piece: 28 }
  art: fish
  diet: omni
  popularity: 38
- id: fish-battered
  name: { en: Fish in batter, ru: Рыба в кляре }
  aliases:
    {
      en:
        [
          battered fish,
          breaded fish,
          fish and batter,
          fish fry,
          battered cod,
          breaded cod,
          battered haddock,
          breaded haddock,
          crumbed fish,
        ],
      ru: [минтай в кляре, треска в кляре, хек в кляре],
    }
  usda: '36033'
  portions: { piece: 150 }
  art: fish
  diet: omni
  popularity: 36
- id: caviar
  name: { en: Caviar, ru: Икра красная или чёрная }
  aliases: { en: [salmon roe, red caviar], ru: [икра, красная икра, чёрная икра, икорка, икра лососевая] }
  usda: '15012'
  portions: { spoon: 16, teaspoon: 6 }
  art: fish
  diet: omni
  popularity: 40
- id: fish-roe
  name: { en: Fish roe, ru: Икра рыбная }
  aliases: { en: [], ru: [икра минтая, икра трески, щучья икра, икра щуки, икра сельди, тобико, масаго] }
  usda: '15072'
  portions: { spoon: 14 }
  art: fish
  diet: omni
  popularity: 16
