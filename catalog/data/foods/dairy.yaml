- id: milk-whole
  name: { en: 'Milk, whole', ru: 'Молоко 3,2%' }
  aliases:
    {
      en: [milk, full-fat milk, cow's milk, full cream milk, blue top milk, homo milk, homogenized milk],
      ru:
        [
          цельное молоко,
          коровье молоко,
          'молоко 3,5%',
          молоко отборное,
          молоко деревенское,
          молоко домашнее,
          парное молоко,
        ],
    }
  usda: '01077'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 97
- id: milk-2-5
  name: { en: 'Milk, 2.5%', ru: 'Молоко 2,5%' }
  aliases: { en: [toned milk], ru: [молоко, молочко, молоко простоквашино, молоко домик в деревне] }
  per100: { kcal: 53, proteinGrams: 3, fatGrams: 2.5, carbsGrams: 4.7 }
  source: 'Open Food Facts, milk with 2.5% fat: median of 113 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 90
- id: milk-2
  name: { en: 'Milk, 2%', ru: Молоко 2% }
  aliases:
    {
      en:
        [semi-skimmed milk, reduced-fat milk, semi skimmed, semi skim, green top milk, lite milk, light milk],
      ru: [],
    }
  usda: '01079'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 82
- id: milk-1-5
  name: { en: 'Milk, 1.5%', ru: 'Молоко 1,5%' }
  aliases: { en: [], ru: [] }
  per100: { kcal: 44, proteinGrams: 3, fatGrams: 1.5, carbsGrams: 4.7 }
  source: 'Open Food Facts, milk with 1.5% fat: median of 49 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 62
- id: milk-1
  name: { en: 'Milk, 1%', ru: Молоко 1% }
  aliases: { en: [low-fat milk, lowfat milk], ru: [нежирное молоко] }
  usda: '01082'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 62
- id: milk-skim
  name: { en: 'Milk, skim', ru: Молоко обезжиренное }
  aliases: { en: [skimmed milk, nonfat milk, fat-free milk, red top milk, trim milk, skim, skimmed], ru: [] }
  usda: '01085'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 70
- id: milk-lactose-free
  name: { en: Lactose-free milk, ru: Молоко безлактозное }
  aliases: { en: [lactaid, lactaid milk, lactofree milk], ru: [молоко без лактозы] }
  per100: { kcal: 46, proteinGrams: 3, fatGrams: 1.5, carbsGrams: 4.7 }
  source: 'Open Food Facts, lactose-free milk: median of 16 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 42
- id: milk-baked
  name: { en: Baked milk, ru: Молоко топлёное }
  aliases: { en: [], ru: [] }
  per100: { kcal: 64, proteinGrams: 3, fatGrams: 3.8, carbsGrams: 4.7 }
  source: 'Open Food Facts, baked milk: median of 18 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 38
- id: milk-goat
  name: { en: Goat milk, ru: Молоко козье }
  aliases: { en: [], ru: [] }
  usda: '01106'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 28
- id: milk-sheep
  name: { en: Sheep milk, ru: Молоко овечье }
  aliases: { en: [], ru: [] }
  usda: '01109'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 6
- id: milk-chocolate-drink
  name: { en: Chocolate milk, ru: Молоко шоколадное }
  aliases: { en: [flavored milk, cocoa milk, oak milk, oak chocolate milk], ru: [] }
  usda: '01103'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 42
- id: buttermilk
  name: { en: Buttermilk, ru: Пахта }
  aliases: { en: [leben, lben], ru: [] }
  usda: '01088'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 26
- id: whey-liquid
  name: { en: 'Whey, liquid', ru: Сыворотка молочная }
  aliases: { en: [milk whey], ru: [сыворотка] }
  usda: '01112'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 10
- id: kefir-2-5
  name: { en: 'Kefir, 2.5%', ru: 'Кефир 2,5%' }
  aliases:
    {
      en: [kefir],
      ru:
        [
          кефир,
          кефирчик,
          биокефир,
          бифидок,
          бифилайф,
          биобаланс,
          кефирка,
          кефир простоквашино,
          кефир домик в деревне,
        ],
    }
  per100: { kcal: 50, proteinGrams: 3, fatGrams: 2.5, carbsGrams: 4 }
  source: 'Open Food Facts, kefir with 2.5% fat: median of 26 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15, bottle: 500, pack: 500 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 88
- id: kefir-1
  name: { en: 'Kefir, 1%', ru: Кефир 1% }
  aliases: { en: [low-fat kefir], ru: [нежирный кефир, обезжиренный кефир] }
  per100: { kcal: 37, proteinGrams: 3, fatGrams: 1, carbsGrams: 4 }
  source: 'Open Food Facts, kefir with 1% fat: median of 37 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 76
- id: kefir-3-2
  name: { en: 'Kefir, 3.2%', ru: 'Кефир 3,2%' }
  aliases: { en: [whole milk kefir], ru: [] }
  per100: { kcal: 57, proteinGrams: 3, fatGrams: 3.2, carbsGrams: 4 }
  source: 'Open Food Facts, kefir with 3.2% fat: median of 26 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 62
- id: kefir-strawberry
  name: { en: 'Kefir, strawberry', ru: Кефир клубничный }
  aliases: { en: [fruit kefir], ru: [фруктовый кефир] }
  usda: '01290'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 20
- id: ryazhenka-4
  name: { en: 'Ryazhenka, 4%', ru: Ряженка 4% }
  aliases: { en: [ryazhenka, fermented baked milk], ru: [ряженка] }
  per100: { kcal: 65, proteinGrams: 3, fatGrams: 4, carbsGrams: 4.2 }
  source: 'Open Food Facts, ryazhenka with 4% fat: median of 11 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 62
- id: ryazhenka-3-2
  name: { en: 'Ryazhenka, 3.2%', ru: 'Ряженка 3,2%' }
  aliases: { en: [], ru: [] }
  per100: { kcal: 58, proteinGrams: 3, fatGrams: 3.2, carbsGrams: 4.2 }
  source: 'Open Food Facts, ryazhenka with 3.2% fat: median of 7 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 45
- id: ryazhenka-2-5
  name: { en: 'Ryazhenka, 2.5%', ru: 'Ряженка 2,5%' }
  aliases: { en: [], ru: [] }
  per100: { kcal: 51, proteinGrams: 3, fatGrams: 2.5, carbsGrams: 4.2 }
  source: 'Open Food Facts, ryazhenka with 2.5% fat: median of 9 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 50
- id: prostokvasha
  name: { en: Soured milk, ru: Простокваша }
  aliases:
    {
      en: [prostokvasha, clabber, rayeb, raib, fermented milk],
      ru: [кислое молоко, наринэ, мечниковская простокваша],
    }
  per100: { kcal: 63, proteinGrams: 2.7, fatGrams: 4, carbsGrams: 4.2 }
  source: 'Open Food Facts, prostokvasha: median of 4 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  art: milk
  diet: vegetarian
  popularity: 32
  liquid: true
- id: varenets
  name: { en: Varenets, ru: Варенец }
  aliases: { en: [], ru: [] }
  per100: { kcal: 54, proteinGrams: 2.8, fatGrams: 2.9, carbsGrams: 4.1 }
  source: 'Open Food Facts, varenets: median of 4 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 22
- id: snezhok
  name: { en: Snezhok, ru: Снежок }
  aliases: { en: [sweet cultured milk], ru: [] }
  per100: { kcal: 77, proteinGrams: 2.8, fatGrams: 2.5, carbsGrams: 11 }
  source: 'Open Food Facts, snezhok: median of 9 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 28
- id: ayran
  name: { en: Ayran, ru: Айран }
  aliases: { en: [], ru: [чалап] }
  per100: { kcal: 30, proteinGrams: 1.4, fatGrams: 1.8, carbsGrams: 2.4 }
  source: 'Open Food Facts, ayran: median of 10 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 34
- id: tan
  name: { en: Tan, ru: Тан }
  aliases: { en: [doogh], ru: [] }
  per100: { kcal: 17, proteinGrams: 1.4, fatGrams: 0.5, carbsGrams: 1.8 }
  source: 'Open Food Facts, tan: median of 3 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 20
- id: acidophilus-milk
  name: { en: Acidophilus milk, ru: Ацидофилин }
  aliases: { en: [], ru: [] }
  per100: { kcal: 54, proteinGrams: 2.8, fatGrams: 2.7, carbsGrams: 4 }
  source: 'Open Food Facts, acidophilus milk: median of 5 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 14
- id: matsoni
  name: { en: Matsoni, ru: Мацони }
  aliases: { en: [matzoon], ru: [мацун, катык, қатық] }
  per100: { kcal: 57, proteinGrams: 2.9, fatGrams: 3.4, carbsGrams: 3.9 }
  source: 'Open Food Facts, matsoni: median of 4 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 16
- id: kumis
  name: { en: Kumis, ru: Кумыс }
  aliases: { en: [koumiss], ru: [] }
  per100: { kcal: 40, proteinGrams: 2, fatGrams: 1.1, carbsGrams: 5.4 }
  source: 'Open Food Facts, kumis: median of 2 products sold in Russia'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 8
- id: yogurt-drink
  name: { en: Drinking yogurt, ru: Йогурт питьевой }
  aliases:
    { en: [yogurt drink, yoghurt drink, probiotic drink, fermented milk drink, probiotic milk drink], ru: [] }
  per100: { kcal: 69, proteinGrams: 3.2, fatGrams: 2, carbsGrams: 11 }
  source: 'Open Food Facts, drinking yogurt: median of 41 products sold in Russia'
  portions: { bottle: 270, glass: 250 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 62
- id: milk-evaporated
  name: { en: Evaporated milk, ru: Молоко концентрированное }
  aliases: { en: [], ru: [] }
  usda: '01096'
  portions: { spoon: 16, cup: 252 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 18
- id: cream-10
  name: { en: 'Cream, 10%', ru: Сливки 10% }
  aliases: { en: [half and half], ru: [сливки, сливки для кофе, порционные сливки, сливочки] }
  usda: '01049'
  portions: { spoon: 15, cup: 242 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 62
- id: cream-20
  name: { en: 'Cream, 20%', ru: Сливки 20% }
  aliases:
    { en: [cream, single cream, light cream, coffee cream, elmlea, pouring cream, table cream], ru: [] }
  usda: '01050'
  portions: { spoon: 15, cup: 240 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 52
- id: cream-30
  name: { en: 'Whipping cream, 30%', ru: Сливки 30% }
  aliases: { en: [whipping cream], ru: [сливки для взбивания] }
  usda: '01052'
  portions: { spoon: 15, cup: 239 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 26
- id: cream-heavy
  name: { en: Heavy cream, ru: Сливки 35% }
  aliases:
    { en: [double cream, 35% cream, thickened cream, heavy whipping cream], ru: [жирные сливки, сливки 33%] }
  usda: '01053'
  portions: { spoon: 15, cup: 238 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 44
- id: coffee-creamer
  name: { en: Coffee creamer, ru: Сливки растительные }
  aliases: { en: [creamer, coffee whitener], ru: [заменитель сливок] }
  usda: '01067'
  portions: { spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 34
- id: eggnog
  name: { en: Eggnog, ru: Эгг-ног }
  aliases: { en: [], ru: [гоголь-моголь] }
  usda: '01057'
  portions: { glass: 250, cup: 244, spoon: 15 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 8
- id: milkshake-vanilla
  name: { en: 'Milkshake, vanilla', ru: Молочный коктейль }
  aliases:
    {
      en:
        [milkshake, milk shake, oreo milkshake, thick shake, vanilla shake, mcdonald's milkshake, oreo shake],
      ru: [милкшейк],
    }
  usda: '01111'
  portions: { glass: 300 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 44
- id: milkshake-chocolate
  name: { en: 'Milkshake, chocolate', ru: Молочный коктейль шоколадный }
  aliases: { en: [chocolate shake], ru: [] }
  usda: '01110'
  portions: { glass: 300 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 34
- id: milkshake-strawberry
  name: { en: 'Milkshake, strawberry', ru: Молочный коктейль клубничный }
  aliases: { en: [strawberry shake], ru: [] }
  usda: '14428'
  portions: { glass: 300 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 28
- id: milk-condensed
  name: { en: Condensed milk, ru: Молоко сгущённое }
  aliases: { en: [sweetened condensed milk], ru: [сгущёнка, сгуха, сгущёнка с какао] }
  usda: '01095'
  portions: { spoon: 20, teaspoon: 8 }
  art: jar
  diet: vegetarian
  popularity: 56
- id: milk-condensed-boiled
  name: { en: Dulce de leche, ru: Сгущёнка варёная }
  aliases:
    { en: [boiled condensed milk, manjar, arequipe, cajeta, doce de leite, manjar blanco], ru: [варёнка] }
  usda: '01225'
  portions: { spoon: 20, teaspoon: 8 }
  art: jar
  diet: vegetarian
  popularity: 34
- id: milk-powder-whole
  name: { en: 'Milk powder, whole', ru: Молоко сухое цельное }
  aliases:
    {
      en: [milk powder, dried milk, powdered milk, full-fat milk powder, full-fat powdered milk],
      ru: [сухое молоко],
    }
  usda: '01090'
  portions: { spoon: 8, cup: 128 }
  art: jar
  diet: vegetarian
  popularity: 14
- id: milk-powder-skim
  name: { en: 'Milk powder, skim', ru: Молоко сухое обезжиренное }
  aliases:
    {
      en:
        [
          nonfat dry milk,
          low-fat milk powder,
          skim powdered milk,
          non-fat milk powder,
          fat-free milk powder,
          no-fat powdered milk,
          non-fat powdered milk,
        ],
      ru: [],
    }
  usda: '01091'
  portions: { spoon: 8, cup: 120 }
  art: jar
  diet: vegetarian
  popularity: 12
- id: coffee-creamer-powder
  name: { en: 'Coffee creamer, powdered', ru: Сливки сухие растительные }
  aliases: { en: [], ru: [сухие сливки] }
  usda: '01069'
  portions: { teaspoon: 2, spoon: 6 }
  art: jar
  diet: vegetarian
  popularity: 14
- id: cream-whipped
  name: { en: Whipped cream, ru: Сливки взбитые }
  aliases: { en: [squirty cream], ru: [] }
  usda: '01054'
  portions: { serving: 15, spoon: 3, cup: 60 }
  art: jar
  diet: vegetarian
  popularity: 30
- id: smetana-10
  name: { en: 'Sour cream, 10%', ru: Сметана 10% }
  aliases: { en: [smetana 10%], ru: [нежирная сметана] }
  per100: { kcal: 116, proteinGrams: 2.7, fatGrams: 10, carbsGrams: 3.9 }
  source: 'Open Food Facts, smetana with 10% fat: median of 14 products sold in Russia'
  portions: { spoon: 20, teaspoon: 8 }
  art: jar
  diet: vegetarian
  popularity: 60
- id: smetana-15
  name: { en: 'Sour cream, 15%', ru: Сметана 15% }
  aliases: { en: [smetana], ru: [сметана, сметанка] }
  per100: { kcal: 160, proteinGrams: 2.6, fatGrams: 15, carbsGrams: 3.6 }
  source: 'Open Food Facts, smetana with 15% fat: median of 62 products sold in Russia'
  portions: { spoon: 20, teaspoon: 8 }
  art: jar
  diet: vegetarian
  popularity: 84
- id: sour-cream
  name: { en: 'Sour cream, 20%', ru: Сметана 20% }
  aliases: { en: [sour cream, soured cream, smetana 20%], ru: [] }
  usda: '01056'
  portions: { spoon: 20, teaspoon: 8, cup: 230 }
  art: jar
  diet: vegetarian
  popularity: 74
- id: smetana-25
  name: { en: 'Sour cream, 25%', ru: Сметана 25% }
  aliases: { en: [smetana 25%], ru: [жирная сметана] }
  per100: { kcal: 247, proteinGrams: 2.4, fatGrams: 25, carbsGrams: 3.1 }
  source: 'Open Food Facts, smetana with 25% fat: median of 3 products sold in Russia'
  portions: { spoon: 20, teaspoon: 8 }
  art: jar
  diet: vegetarian
  popularity: 36
- id: sour-cream-fat-free
  name: { en: 'Sour cream, fat-free', ru: Сметана обезжиренная }
  aliases: { en: [nonfat sour cream], ru: [] }
  usda: '01180'
  portions: { spoon: 20, teaspoon: 8 }
  art: jar
  diet: vegetarian
  popularity: 12
- id: butter
  name: { en: Butter, ru: Масло сливочное }
  aliases: { en: [unsalted butter], ru: [масло, масло 82%, маслице, слив масло] }
  usda: '01145'
  portions: { serving: 10, teaspoon: 5, spoon: 14 }
  art: butter
  diet: vegetarian
  popularity: 90
- id: butter-salted
  name: { en: 'Butter, salted', ru: Масло сливочное солёное }
  aliases: { en: [kerrygold, kerrygold butter, amul butter], ru: [] }
  usda: '01001'
  portions: { serving: 10, teaspoon: 5, spoon: 14 }
  art: butter
  diet: vegetarian
  popularity: 52
- id: butter-72
  name: { en: 'Butter, 72.5%', ru: 'Масло сливочное 72,5%' }
  aliases: { en: [], ru: [масло крестьянское] }
  per100: { kcal: 662, proteinGrams: 1, fatGrams: 72.5, carbsGrams: 1.4 }
  source: 'Open Food Facts, butter with 72.5% fat: median of 41 products sold in Russia'
  portions: { serving: 10, teaspoon: 5, spoon: 14 }
  art: butter
  diet: vegetarian
  popularity: 58
- id: butter-whipped
  name: { en: 'Butter, whipped', ru: Масло сливочное взбитое }
  aliases: { en: [], ru: [] }
  usda: '01002'
  portions: { spoon: 9, teaspoon: 3 }
  art: butter
  diet: vegetarian
  popularity: 10
- id: ghee
  name: { en: Ghee, ru: Масло топлёное }
  aliases: { en: [clarified butter], ru: [гхи] }
  usda: '01003'
  portions: { teaspoon: 4, spoon: 13 }
  art: butter
  diet: vegetarian
  popularity: 32
- id: tvorog-5
  name: { en: 'Tvorog, 5%', ru: Творог 5% }
  aliases:
    {
      en: [tvorog, farmer's cheese, curd cheese],
      ru: [творог, творожок 5%, творог простоквашино, творог савушкин],
    }
  per100: { kcal: 120, proteinGrams: 16, fatGrams: 5, carbsGrams: 3 }
  source: 'Open Food Facts, tvorog with 5% fat: median of 155 products sold in Russia'
  portions: { serving: 150, pack: 180, spoon: 25 }
  art: bowl
  diet: vegetarian
  popularity: 94
- id: tvorog-9
  name: { en: 'Tvorog, 9%', ru: Творог 9% }
  aliases: { en: [], ru: [жирный творог, домашний творог] }
  per100: { kcal: 157, proteinGrams: 16, fatGrams: 9, carbsGrams: 3 }
  source: 'Open Food Facts, tvorog with 9% fat: median of 67 products sold in Russia'
  portions: { serving: 150, pack: 180, spoon: 25 }
  art: bowl
  diet: vegetarian
  popularity: 74
- id: tvorog-2
  name: { en: 'Tvorog, 2%', ru: Творог 2% }
  aliases: { en: [low-fat tvorog], ru: [нежирный творог] }
  per100: { kcal: 99, proteinGrams: 17.8, fatGrams: 1.8, carbsGrams: 3.3 }
  source: 'Open Food Facts, tvorog with 1.8 to 2% fat: median of 40 products sold in Russia'
  portions: { serving: 150, pack: 180, spoon: 25 }
  art: bowl
  diet: vegetarian
  popularity: 70
- id: tvorog-0
  name: { en: 'Tvorog, fat-free', ru: Творог обезжиренный }
  aliases: { en: [non-fat curd], ru: [творог 0%, 'творог 0,5%', 'творог 0,1%', 'творог 0,2%', обезжирка] }
  per100: { kcal: 81, proteinGrams: 17.3, fatGrams: 0.2, carbsGrams: 3.3 }
  source: 'Open Food Facts, tvorog with up to 0.6% fat: median of 55 products sold in Russia'
  portions: { serving: 150, pack: 180, spoon: 25 }
  art: bowl
  diet: vegetarian
  popularity: 72
- id: quark
  name: { en: Quark, ru: Творог мягкий }
  aliases: { en: [soft tvorog, fromage frais], ru: [кварк] }
  per100: { kcal: 85, proteinGrams: 8.5, fatGrams: 5, carbsGrams: 1.9 }
  source: 'Open Food Facts, soft tvorog with 4 to 5% fat: median of 15 products sold in Russia'
  portions: { serving: 125, spoon: 25 }
  art: bowl
  diet: vegetarian
  popularity: 52
- id: curd-mass
  name: { en: Sweet curd mass, ru: Творожная масса }
  aliases:
    {
      en: [sweet curd],
      ru: [сырковая масса, масса с изюмом, творожная масса с изюмом, творожная масса с курагой],
    }
  per100: { kcal: 243, proteinGrams: 10.4, fatGrams: 13, carbsGrams: 21.7 }
  source: 'Open Food Facts, sweet curd mass: median of 35 products sold in Russia'
  portions: { serving: 100, pack: 180, spoon: 25 }
  art: bowl
  diet: vegetarian
  popularity: 40
- id: curd-dessert
  name: { en: Fruit curd dessert, ru: Творожок фруктовый }
  aliases:
    {
      en: [],
      ru:
        [
          творожок,
          творожный десерт,
          творожок с черникой,
          творожок с клубникой,
          творожок с вишней,
          творожок с персиком,
        ],
    }
  per100: { kcal: 110, proteinGrams: 7, fatGrams: 3.6, carbsGrams: 12.8 }
  source: 'Open Food Facts, curd dessert: median of 24 products sold in Russia'
  portions: { pack: 120, spoon: 25 }
  art: bowl
  diet: vegetarian
  popularity: 46
- id: curd-bar-glazed
  name: { en: Glazed curd bar, ru: Сырок глазированный }
  aliases:
    {
      en: [syrok],
      ru:
        [
          сырок,
          творожный сырок,
          сырок с варёной сгущёнкой,
          сырок со сгущёнкой,
          сырок ванильный,
          сырок в шоколаде,
          сырок ростагроэкспорт,
        ],
    }
  per100: { kcal: 390, proteinGrams: 8.1, fatGrams: 25.5, carbsGrams: 33.5 }
  source: 'Open Food Facts, glazed curd bar: median of 59 products sold in Russia'
  portions: { piece: 40 }
  art: chocolate
  diet: vegetarian
  popularity: 60
- id: cottage-cheese
  name: { en: Cottage cheese, ru: Творог зернёный }
  aliases: { en: [], ru: [зернистый творог, зернёнка, творог в сливках] }
  usda: '01012'
  portions: { serving: 113, cup: 210, spoon: 14 }
  art: bowl
  diet: vegetarian
  popularity: 76
- id: cottage-cheese-2
  name: { en: 'Cottage cheese, 2%', ru: Творог зернёный 2% }
  aliases: { en: [low-fat cottage cheese], ru: [] }
  usda: '01015'
  portions: { serving: 113, cup: 226, spoon: 14 }
  art: bowl
  diet: vegetarian
  popularity: 56
- id: cottage-cheese-1
  name: { en: 'Cottage cheese, 1%', ru: Творог зернёный 1% }
  aliases: { en: [], ru: [] }
  usda: '01016'
  portions: { serving: 113, cup: 226, spoon: 14 }
  art: bowl
  diet: vegetarian
  popularity: 36
- id: cottage-cheese-fruit
  name: { en: Cottage cheese with fruit, ru: Творог зернёный с фруктами }
  aliases: { en: [], ru: [] }
  usda: '01013'
  portions: { serving: 113, cup: 226 }
  art: bowl
  diet: vegetarian
  popularity: 20
- id: yogurt-plain
  name: { en: 'Yogurt, plain', ru: Йогурт натуральный }
  aliases:
    {
      en: [yogurt, yoghurt, natural yogurt, dahi, curd, yeo valley],
      ru: [йогурт, йогурт без добавок, биойогурт, термостатный йогурт],
    }
  usda: '01116'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 90
- id: yogurt-low-fat
  name: { en: 'Yogurt, low-fat', ru: Йогурт нежирный }
  aliases:
    { en: [low-fat yoghurt, semi-skimmed yogurt, 2% yogurt, 2% fat yogurt, 1.5% yogurt, 1% yogurt], ru: [] }
  usda: '01117'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 58
- id: yogurt-nonfat
  name: { en: 'Yogurt, fat-free', ru: Йогурт обезжиренный }
  aliases: { en: [nonfat yogurt], ru: [] }
  usda: '01118'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 46
- id: yogurt-vanilla
  name: { en: 'Yogurt, vanilla', ru: Йогурт ванильный }
  aliases: { en: [], ru: [] }
  usda: '01119'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 44
- id: yogurt-fruit
  name: { en: 'Yogurt, fruit', ru: Йогурт фруктовый }
  aliases:
    {
      en:
        [
          strawberry yogurt,
          peach yogurt,
          fruit yoghurt,
          flavored yogurt,
          flavoured yogurt,
          sweetened yogurt,
          yogurt with fruit,
          danonino,
          petits filous,
          yoplait,
          yoplait yogurt,
          raspberry yogurt,
          blueberry yogurt,
          cherry yogurt,
          mango yogurt,
          noosa yogurt,
          kids yogurt,
          onken,
          dannon yogurt,
          epigamia,
        ],
      ru:
        [
          клубничный йогурт,
          сладкий йогурт,
          йогурт с персиком,
          йогурт с клубникой,
          йогурт с вишней,
          йогурт с черникой,
          йогурт со злаками,
          йогурт черничный,
          йогурт персиковый,
          йогурт вишнёвый,
          йогурт слобода,
        ],
    }
  usda: '01121'
  portions: { serving: 125, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 66
- id: yogurt-light
  name: { en: 'Yogurt, sugar-free vanilla', ru: Йогурт с подсластителем }
  aliases: { en: [light yogurt, diet yogurt], ru: [] }
  usda: '01184'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 22
- id: yogurt-greek
  name: { en: Greek yogurt, ru: Йогурт греческий }
  aliases:
    {
      en:
        [
          greek yoghurt,
          low-fat greek yogurt,
          greek yogurt 2%,
          strained yogurt,
          fage,
          fage 2%,
          fage total,
          fage yogurt,
        ],
      ru: [],
    }
  usda: '01287'
  portions: { serving: 170, cup: 245, spoon: 18 }
  art: bowl
  diet: vegetarian
  popularity: 88
- id: yogurt-greek-nonfat
  name: { en: 'Greek yogurt, fat-free', ru: Йогурт греческий обезжиренный }
  aliases:
    { en: [nonfat greek yogurt, greek yogurt 0%, fage 0%, fage total 0%, fat free greek yogurt], ru: [] }
  usda: '01256'
  portions: { serving: 170, cup: 245, spoon: 18 }
  art: bowl
  diet: vegetarian
  popularity: 72
- id: yogurt-greek-whole
  name: { en: 'Greek yogurt, whole milk', ru: Йогурт греческий 5% }
  aliases: { en: [full-fat greek yogurt, fage 5%], ru: [] }
  usda: '01293'
  portions: { serving: 170, cup: 245, spoon: 18 }
  art: bowl
  diet: vegetarian
  popularity: 58
- id: yogurt-greek-strawberry
  name: { en: 'Greek yogurt, strawberry', ru: Йогурт греческий клубничный }
  aliases: { en: [], ru: [] }
  usda: '01284'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 36
- id: yogurt-greek-vanilla
  name: { en: 'Greek yogurt, vanilla', ru: Йогурт греческий ванильный }
  aliases: { en: [], ru: [] }
  usda: '01297'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 38
- id: skyr
  name: { en: Skyr, ru: Скир }
  aliases: { en: [icelandic yogurt, siggi's, siggi's yogurt, arla skyr], ru: [исландский йогурт] }
  per100:
    { kcal: 59, proteinGrams: 8.2, fatGrams: 1.5, carbsGrams: 3.5, sugarGrams: 3.5, sodiumMilligrams: 32 }
  source: USDA FoodData Central 2756578
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegetarian
  popularity: 42
- id: yogurt-soy
  name: { en: Soy yogurt, ru: Йогурт соевый }
  aliases: { en: [soya yoghurt, dairy-free yogurt, alpro yogurt, vegan yogurt], ru: [растительный йогурт] }
  usda: '43476'
  portions: { serving: 150, cup: 245, spoon: 15 }
  art: bowl
  diet: vegan
  popularity: 18
- id: creme-fraiche
  name: { en: Crème fraîche, ru: Крем-фреш }
  aliases: { en: [], ru: [] }
  usda: '01052'
  portions: { spoon: 15, teaspoon: 5 }
  art: jar
  diet: vegetarian
  popularity: 26
