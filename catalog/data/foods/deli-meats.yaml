- id: bacon
  name: { en: 'Bacon, fried', ru: Бекон жареный }
  aliases: { en: [bacon, streaky bacon, rasher, maple bacon, smoked bacon], ru: [бекон] }
  usda: '10862'
  portions: { slice: 11.5 }
  art: bacon
  diet: omni
  popularity: 78
- id: bacon-raw
  name: { en: 'Bacon, raw', ru: Бекон сырой }
  aliases: { en: [], ru: [бекон сырокопчёный] }
  usda: '10123'
  portions: { slice: 28 }
  art: bacon
  diet: omni
  popularity: 32
- id: back-bacon
  name: { en: 'Back bacon, fried', ru: Бекон постный жареный }
  aliases:
    { en: [back bacon, canadian bacon, bacon medallion, peameal bacon, short cut bacon], ru: [бекон постный] }
  usda: '10998'
  portions: { slice: 14 }
  art: bacon
  diet: omni
  popularity: 26
- id: turkey-bacon
  name: { en: Turkey bacon, ru: Бекон из индейки }
  aliases: { en: [turkey rasher], ru: [] }
  usda: '07973'
  portions: { slice: 8 }
  art: bacon
  diet: omni
  popularity: 32
- id: ham
  name: { en: Ham, ru: Ветчина }
  aliases: { en: [sliced ham, jamon cocido], ru: [ветчинка] }
  usda: '07029'
  portions: { slice: 28, serving: 56 }
  art: bacon
  diet: omni
  popularity: 76
- id: ham-lean
  name: { en: 'Ham, lean', ru: Ветчина нежирная }
  aliases:
    { en: [deli ham, wafer thin ham, black forest ham, cold cuts, lunch meat, deli meat, cooked ham], ru: [] }
  usda: '07028'
  portions: { slice: 20, serving: 50 }
  art: bacon
  diet: omni
  popularity: 42
- id: ham-honey
  name: { en: Honey ham, ru: Ветчина медовая }
  aliases: { en: [honey baked ham, spiral ham, glazed ham], ru: [] }
  usda: '07938'
  portions: { slice: 20, serving: 50 }
  art: bacon
  diet: omni
  popularity: 20
- id: ham-roasted
  name: { en: 'Ham, roasted', ru: Окорок запечённый }
  aliases: { en: [gammon, roast ham], ru: [окорок] }
  usda: '10136'
  portions: { serving: 85, slice: 30 }
  art: bacon
  diet: omni
  popularity: 24
- id: prosciutto
  name: { en: Prosciutto, ru: Прошутто }
  aliases:
    {
      en: [parma ham, prosciutto crudo, raw ham, raw cured ham, dry-cured ham],
      ru: [сыровяленая ветчина, кумпяк],
    }
  per100:
    {
      kcal: 248,
      proteinGrams: 27.2,
      fatGrams: 15.4,
      carbsGrams: 0.3,
      fiberGrams: 0,
      sugarGrams: 0.3,
      sodiumMilligrams: 2180,
    }
  source: Anses Ciqual French food composition table, 2020, 28844
  portions: { slice: 15 }
  art: bacon
  diet: omni
  popularity: 34
- id: turkey-ham
  name: { en: Turkey ham, ru: Ветчина из индейки }
  aliases: { en: [], ru: [] }
  usda: '42128'
  portions: { slice: 20, serving: 50 }
  art: bacon
  diet: omni
  popularity: 38
- id: turkey-deli
  name: { en: Deli turkey, ru: Индейка в нарезке }
  aliases:
    { en: [sliced turkey, turkey lunch meat, turkey slices], ru: [буженина из индейки, пастрома из индейки] }
  usda: '07081'
  portions: { slice: 16, serving: 56 }
  art: bacon
  diet: omni
  popularity: 52
- id: chicken-deli
  name: { en: Deli chicken, ru: Ветчина куриная }
  aliases: { en: [sliced chicken, chicken slices], ru: [куриная нарезка, пастрома куриная] }
  usda: '07961'
  portions: { slice: 12, serving: 56 }
  art: bacon
  diet: omni
  popularity: 36
- id: roast-beef-deli
  name: { en: Deli roast beef, ru: Ростбиф в нарезке }
  aliases: { en: [], ru: [] }
  usda: '07043'
  portions: { slice: 14, serving: 56 }
  art: bacon
  diet: omni
  popularity: 20
- id: pastrami
  name: { en: Pastrami, ru: Пастрами }
  aliases: { en: [], ru: [пастрома] }
  usda: '13355'
  portions: { slice: 28 }
  art: bacon
  diet: omni
  popularity: 18
- id: corned-beef
  name: { en: Corned beef, ru: Солонина }
  aliases: { en: [], ru: [] }
  usda: '13348'
  portions: { slice: 21, serving: 85 }
  art: bacon
  diet: omni
  popularity: 16
- id: beef-dried
  name: { en: Cured dried beef, ru: Говядина сыровяленая }
  aliases: { en: [bresaola, biltong, dried meat], ru: [брезаола, бастурма] }
  usda: '13350'
  portions: { serving: 28, slice: 3 }
  art: bacon
  diet: omni
  popularity: 12
- id: karbonad
  name: { en: Smoked pork loin, ru: Карбонад }
  aliases: { en: [karbonad], ru: [карбонат] }
  per100: { kcal: 135, proteinGrams: 15, fatGrams: 7, carbsGrams: 1 }
  source: 'Open Food Facts, smoked pork loin: median of 10 products sold in Russia'
  portions: { slice: 20, serving: 50 }
  art: bacon
  diet: omni
  popularity: 36
- id: buzhenina
  name: { en: Buzhenina, ru: Буженина }
  aliases: { en: [cold roast meat], ru: [] }
  per100: { kcal: 150, proteinGrams: 14, fatGrams: 10, carbsGrams: 1 }
  source: 'Open Food Facts, buzhenina: median of 7 products sold in Russia'
  portions: { slice: 20, serving: 50 }
  art: bacon
  diet: omni
  popularity: 32
- id: pork-belly-smoked
  name: { en: Smoked pork belly, ru: Грудинка варёно-копчёная }
  aliases: { en: [], ru: [грудинка, подчеревок, шейка копчёная, копчёная грудинка, грудинка сырокопчёная] }
  per100: { kcal: 447, proteinGrams: 9.5, fatGrams: 45, carbsGrams: 1 }
  source: 'Open Food Facts, cured pork belly: median of 2 products sold in Russia'
  portions: { slice: 20, serving: 50 }
  art: bacon
  diet: omni
  popularity: 28
- id: salo
  name: { en: Salo, ru: Сало }
  aliases:
    {
      en: [salt pork, cured pork fat],
      ru: [шпик, сальце, шпиг, сало копчёное, сало солёное, сало с чесноком, шмат сала],
    }
  usda: '10165'
  portions: { slice: 10, serving: 30 }
  art: bacon
  diet: omni
  popularity: 46
- id: tushonka-beef
  name: { en: Canned stewed beef, ru: Тушёнка говяжья }
  aliases: { en: [tushonka], ru: [тушёнка, тушняк] }
  usda: '13166'
  portions: { serving: 100, can: 325 }
  art: cannedFood
  diet: omni
  popularity: 38
- id: tushonka-pork
  name: { en: Canned stewed pork, ru: Тушёнка свиная }
  aliases: { en: [], ru: [] }
  per100: { kcal: 226, proteinGrams: 11.5, fatGrams: 18, carbsGrams: 0 }
  source: 'Open Food Facts, canned stewed pork: median of 4 products sold in Russia'
  portions: { serving: 100, can: 325 }
  art: cannedFood
  diet: omni
  popularity: 24
- id: luncheon-meat
  name: { en: Luncheon meat, ru: Ветчина консервированная }
  aliases: { en: [spam], ru: [] }
  usda: '07045'
  portions: { slice: 28 }
  art: cannedFood
  diet: omni
  popularity: 14
- id: liver-pate
  name: { en: Liver pâté, ru: Паштет печёночный }
  aliases: { en: [pate, brussels pate, ardennes pate], ru: [паштет] }
  usda: '07055'
  portions: { spoon: 13, serving: 30 }
  art: cannedFood
  diet: omni
  popularity: 42
- id: chicken-pate
  name: { en: Chicken liver pâté, ru: Паштет куриный }
  aliases: { en: [], ru: [] }
  usda: '07053'
  portions: { spoon: 13, serving: 30 }
  art: cannedFood
  diet: omni
  popularity: 30
- id: foie-gras
  name: { en: Foie gras, ru: Фуа-гра }
  aliases: { en: [], ru: [гусиный паштет] }
  usda: '05282'
  portions: { spoon: 13, serving: 30 }
  art: cannedFood
  diet: omni
  popularity: 6
- id: headcheese
  name: { en: Head cheese, ru: Зельц }
  aliases: { en: [brawn], ru: [сальтисон] }
  usda: '07034'
  portions: { slice: 28 }
  art: bacon
  diet: omni
  popularity: 8
- id: sausage-doktorskaya
  name: { en: Doktorskaya sausage, ru: Колбаса докторская }
  aliases:
    {
      en: [doctor's sausage, kolbasa],
      ru:
        [
          колбаса,
          варёная колбаса,
          колбаска,
          докторская,
          молочная колбаса,
          русская колбаса,
          чайная колбаса,
          колбасень,
          колбасятина,
          колбаса вязанка,
          колбаса папа может,
          останкинская колбаса,
        ],
    }
  per100: { kcal: 228, proteinGrams: 12, fatGrams: 20, carbsGrams: 1 }
  source: 'Open Food Facts, Doktorskaya sausage: median of 7 products sold in Russia'
  portions: { slice: 25, serving: 50 }
  art: hotDog
  diet: omni
  popularity: 76
- id: bologna
  name: { en: Bologna, ru: Колбаса болонская }
  aliases: { en: [baloney, polony, haslet, luncheon sausage], ru: [] }
  usda: '07008'
  portions: { slice: 28 }
  art: hotDog
  diet: omni
  popularity: 26
- id: bologna-turkey
  name: { en: Turkey bologna, ru: Колбаса варёная из индейки }
  aliases: { en: [], ru: [] }
  usda: '07011'
  portions: { slice: 28 }
  art: hotDog
  diet: omni
  popularity: 14
- id: mortadella
  name: { en: Mortadella, ru: Мортаделла }
  aliases: { en: [mortadella sausage], ru: [колбаса любительская, любительская] }
  usda: '07050'
  portions: { slice: 15 }
  art: hotDog
  diet: omni
  popularity: 18
- id: servelat
  name: { en: Cervelat, ru: Сервелат }
  aliases:
    { en: [servelat, summer sausage], ru: [варёно-копчёная колбаса, сервелат финский, московская колбаса] }
  per100: { kcal: 260, proteinGrams: 13, fatGrams: 22, carbsGrams: 2 }
  source: 'Open Food Facts, cervelat: median of 19 products sold in Russia'
  portions: { slice: 10, serving: 30 }
  art: hotDog
  diet: omni
  popularity: 56
- id: salami
  name: { en: Salami, ru: Салями }
  aliases: { en: [], ru: [] }
  usda: '07072'
  portions: { slice: 10, serving: 30 }
  art: hotDog
  diet: omni
  popularity: 54
- id: sausage-dry-cured
  name: { en: Dry-cured sausage, ru: Колбаса сырокопчёная }
  aliases:
    {
      en: [lukanka, lukanka salami, sudzhuk],
      ru: [сыровяленая колбаса, луканка, сырокопчёная, брауншвейгская, брауншвейгская колбаса],
    }
  per100: { kcal: 416, proteinGrams: 22.5, fatGrams: 34, carbsGrams: 0.5 }
  source: 'Open Food Facts, dry-cured sausage: median of 12 products sold in Russia'
  portions: { slice: 6, serving: 30 }
  art: hotDog
  diet: omni
  popularity: 48
- id: sausage-smoked
  name: { en: Smoked sausage, ru: Колбаса копчёная }
  aliases:
    {
      en: [andouille, andouille sausage, kransky, hot link],
      ru: [полукопчёная колбаса, одесская колбаса, таллинская колбаса, полукопчёная],
    }
  usda: '07075'
  portions: { slice: 12, piece: 68 }
  art: hotDog
  diet: omni
  popularity: 50
- id: kielbasa
  name: { en: Kielbasa, ru: Колбаса краковская }
  aliases: { en: [polish sausage], ru: [краковская] }
  usda: '07970'
  portions: { serving: 85, slice: 12 }
  art: hotDog
  diet: omni
  popularity: 30
- id: pepperoni
  name: { en: Pepperoni, ru: Пепперони }
  aliases: { en: [], ru: [] }
  usda: '07057'
  portions: { serving: 28, slice: 2 }
  art: hotDog
  diet: omni
  popularity: 38
- id: chorizo
  name: { en: Chorizo, ru: Чоризо }
  aliases: { en: [], ru: [] }
  usda: '07019'
  portions: { serving: 30, piece: 60 }
  art: hotDog
  diet: omni
  popularity: 30
- id: liverwurst
  name: { en: Liverwurst, ru: Колбаса ливерная }
  aliases: { en: [liver sausage], ru: [ливерка, ливерная] }
  usda: '07041'
  portions: { slice: 18 }
  art: hotDog
  diet: omni
  popularity: 16
- id: blood-sausage
  name: { en: Black pudding, ru: Колбаса кровяная }
  aliases: { en: [blood sausage, morcilla], ru: [кровянка, кровяная] }
  usda: '07005'
  portions: { slice: 25 }
  art: hotDog
  diet: omni
  popularity: 12
- id: sosiski
  name: { en: Milk sausages, ru: Сосиски молочные }
  aliases:
    {
      en: [sosiski],
      ru: [сосиски, сосиска, сосисочка, сливочные сосиски, сосисоны, сосиски вязанка, сосиски варёные],
    }
  per100: { kcal: 211, proteinGrams: 10, fatGrams: 18, carbsGrams: 3 }
  source: 'Open Food Facts, milk sausage: median of 11 products sold in Russia'
  portions: { piece: 50 }
  art: hotDog
  diet: omni
  popularity: 76
- id: sardelki
  name: { en: Sardelki, ru: Сардельки }
  aliases: { en: [thick frankfurter], ru: [сарделина] }
  per100: { kcal: 220, proteinGrams: 11, fatGrams: 18.1, carbsGrams: 2 }
  source: 'Open Food Facts, sardelki: median of 14 products sold in Russia'
  portions: { piece: 100 }
  art: hotDog
  diet: omni
  popularity: 44
- id: frankfurter
  name: { en: Frankfurter, ru: Сосиски венские }
  aliases: { en: [wiener, hot dog sausage], ru: [баварские сосиски] }
  usda: '07950'
  portions: { piece: 52 }
  art: hotDog
  diet: omni
  popularity: 44
- id: frankfurter-beef
  name: { en: 'Frankfurter, beef', ru: Сосиски говяжьи }
  aliases: { en: [beef frank], ru: [] }
  usda: '07022'
  portions: { piece: 50 }
  art: hotDog
  diet: omni
  popularity: 30
- id: frankfurter-chicken
  name: { en: 'Frankfurter, chicken', ru: Сосиски куриные }
  aliases: { en: [], ru: [] }
  usda: '07024'
  portions: { piece: 45 }
  art: hotDog
  diet: omni
  popularity: 42
- id: frankfurter-turkey
  name: { en: 'Frankfurter, turkey', ru: Сосиски из индейки }
  aliases: { en: [], ru: [] }
  usda: '07025'
  portions: { piece: 45 }
  art: hotDog
  diet: omni
  popularity: 26
- id: sausage-pork
  name: { en: 'Pork sausage, fried', ru: Колбаски свиные жареные }
  aliases:
    {
      en:
        [
          pork sausage,
          sausage,
          banger,
          breakfast sausage,
          wurst,
          cumberland sausage,
          lincolnshire sausage,
          richmond sausage,
          irish sausage,
          snags,
        ],
      ru: [колбаски свиные, купаты, колбаски гриль, жареная колбаска, домашняя колбаса, колбаски для жарки],
    }
  usda: '07064'
  portions: { piece: 48 }
  art: hotDog
  diet: omni
  popularity: 68
- id: sausage-pork-raw
  name: { en: 'Pork sausage, raw', ru: Колбаски свиные сырые }
  aliases: { en: [sausage meat], ru: [] }
  usda: '07063'
  portions: { piece: 57 }
  art: hotDog
  diet: omni
  popularity: 16
- id: sausage-beef
  name: { en: 'Beef sausage, cooked', ru: Колбаски говяжьи жареные }
  aliases: { en: [beef sausage], ru: [колбаски говяжьи] }
  usda: '07956'
  portions: { piece: 45 }
  art: hotDog
  diet: omni
  popularity: 20
- id: sausage-turkey
  name: { en: 'Turkey sausage, cooked', ru: Колбаски из индейки жареные }
  aliases: { en: [turkey sausage], ru: [колбаски из индейки] }
  usda: '07958'
  portions: { piece: 57 }
  art: hotDog
  diet: omni
  popularity: 28
- id: sausage-chicken
  name: { en: 'Chicken sausage, cooked', ru: Колбаски куриные жареные }
  aliases:
    { en: [chicken sausage, chicken apple sausage, heck sausage, chicken chipolata], ru: [колбаски куриные] }
  usda: '07923'
  portions: { piece: 84 }
  art: hotDog
  diet: omni
  popularity: 34
- id: sausage-italian
  name: { en: Italian sausage, ru: Колбаски итальянские }
  aliases: { en: [], ru: [] }
  usda: '07089'
  portions: { piece: 83 }
  art: hotDog
  diet: omni
  popularity: 24
- id: bratwurst
  name: { en: Bratwurst, ru: Колбаски баварские }
  aliases: { en: [brat, currywurst], ru: [братвурст] }
  usda: '07013'
  portions: { piece: 85 }
  art: hotDog
  diet: omni
  popularity: 28
- id: knackwurst
  name: { en: Knackwurst, ru: Шпикачки }
  aliases: { en: [], ru: [] }
  usda: '07038'
  portions: { piece: 72 }
  art: hotDog
  diet: omni
  popularity: 14
- id: sausage-hunter
  name: { en: Hunter's sausages, ru: Колбаски охотничьи }
  aliases: { en: [kabanos], ru: [охотничья колбаска, охотничьи сосиски] }
  per100: { kcal: 462, proteinGrams: 15, fatGrams: 42.5, carbsGrams: 0 }
  source: "Open Food Facts, hunter's sausage: median of 4 products sold in Russia"
  portions: { piece: 35 }
  art: hotDog
  diet: omni
  popularity: 24
