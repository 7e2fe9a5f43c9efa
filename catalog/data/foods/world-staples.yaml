- id: corn-flour-whole
  name: { en: 'Maize flour, whole-grain', ru: Мука кукурузная цельнозерновая }
  aliases: { en: [maize flour, white maize flour, mealie meal], ru: [] }
  usda: '20316'
  portions: { spoon: 7, cup: 117 }
  art: corn
  diet: vegan
  popularity: 14
- id: corn-grain-dry
  name: { en: 'Maize grain, dry', ru: Зерно кукурузы сухое }
  aliases: { en: [dried maize, dried corn, maize grain, raw maize grain], ru: [] }
  usda: '20314'
  portions: { cup: 166 }
  art: corn
  diet: vegan
  popularity: 6
- id: wheat-grain-dry
  name: { en: 'Wheat berries, dry', ru: Зерно пшеницы сухое }
  aliases: { en: [wheat grain, wheat berries, raw wheat], ru: [] }
  usda: '20072'
  portions: { serving: 50, cup: 192 }
  art: grain
  diet: vegan
  popularity: 8
- id: teff-dry
  name: { en: 'Teff, dry', ru: Тефф сухой }
  aliases: { en: [teff flour], ru: [] }
  usda: '20142'
  portions: { serving: 50, cup: 193 }
  art: grain
  diet: vegan
  popularity: 5
- id: millet-flour
  name: { en: Millet flour, ru: Мука пшённая }
  aliases: { en: [], ru: [] }
  usda: '20647'
  portions: { spoon: 7, cup: 119 }
  art: grain
  diet: vegan
  popularity: 8
- id: sorghum-flour
  name: { en: Sorghum flour, ru: Мука из сорго }
  aliases: { en: [jowar flour], ru: [] }
  usda: '20648'
  portions: { spoon: 8, cup: 121 }
  art: grain
  diet: vegan
  popularity: 7
- id: pan-dulce
  name: { en: Pan dulce, ru: Пан дульсе }
  aliases: { en: [sweet bread, concha, mexican sweet bread, sweet yeast bread, pan de muerto], ru: [] }
  usda: '18955'
  portions: { piece: 63 }
  art: bread
  diet: vegetarian
  popularity: 14
- id: milk-buffalo
  name: { en: Buffalo milk, ru: Молоко буйволиное }
  aliases: { en: [], ru: [] }
  usda: '01108'
  portions: { glass: 250, cup: 244 }
  art: milk
  diet: vegetarian
  popularity: 8
  liquid: true
- id: milkfish-cooked
  name: { en: 'Milkfish, baked', ru: Ханос запечённый }
  aliases: { en: [milkfish, bangus], ru: [] }
  usda: '15202'
  portions: { serving: 150 }
  art: fish
  diet: omni
  popularity: 7
- id: amaranth-leaves
  name: { en: 'Amaranth leaves, cooked', ru: Листья амаранта варёные }
  aliases: { en: [amaranth leaves, callaloo], ru: [] }
  usda: '11004'
  portions: { cup: 132 }
  art: leafyGreen
  diet: vegan
  popularity: 5
- id: pumpkin-leaves
  name: { en: 'Pumpkin leaves, cooked', ru: Листья тыквы варёные }
  aliases: { en: [pumpkin leaves], ru: [] }
  usda: '11419'
  portions: { cup: 71 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: sweet-potato-leaves
  name: { en: 'Sweet potato leaves, cooked', ru: Листья батата варёные }
  aliases: { en: [sweet potato leaves, sweet potato shoots, kamote leaves, kamote tops], ru: [] }
  usda: '11506'
  portions: { cup: 64 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: cowpea-leaves
  name: { en: 'Cowpea leaves, cooked', ru: Листья вигны варёные }
  aliases: { en: [cowpea leaves, bean leaves], ru: [] }
  usda: '11202'
  portions: { cup: 53 }
  art: leafyGreen
  diet: vegan
  popularity: 3
- id: moringa-leaves
  name: { en: 'Moringa leaves, cooked', ru: Листья моринги варёные }
  aliases: { en: [moringa, moringa leaves, drumstick leaves, malunggay, horseradish tree leaves], ru: [] }
  usda: '11223'
  portions: { cup: 42 }
  art: leafyGreen
  diet: vegan
  popularity: 5
- id: jute-leaves
  name: { en: 'Jute leaves, cooked', ru: Листья джута варёные }
  aliases: { en: [jute leaves, molokhia, ewedu], ru: [] }
  usda: '11232'
  portions: { cup: 87 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: bitter-gourd
  name: { en: 'Bitter gourd, cooked', ru: Момордика варёная }
  aliases: { en: [bitter gourd, bitter melon, karela], ru: [] }
  usda: '11025'
  portions: { cup: 124 }
  art: cucumber
  diet: vegan
  popularity: 8
- id: bottle-gourd
  name: { en: 'Bottle gourd, cooked', ru: Лагенария варёная }
  aliases: { en: [bottle gourd, gourd, calabash, lauki], ru: [] }
  usda: '11219'
  portions: { cup: 146 }
  art: cucumber
  diet: vegan
  popularity: 7
- id: nopales
  name: { en: 'Nopales, cooked', ru: Нопаль варёный }
  aliases:
    { en: [nopales, nopal, cactus, prickly pear stems, prickly pear pads, cactus pads, nopalitos], ru: [] }
  usda: '11964'
  portions: { cup: 149, piece: 29 }
  art: leafyGreen
  diet: vegan
  popularity: 6
- id: malted-drink-powder
  name: { en: Malted chocolate drink powder, ru: Напиток солодовый шоколадный сухой }
  aliases: { en: [malt drink powder, milo powder, ovaltine, milo, horlicks, bournvita], ru: [] }
  usda: '14317'
  portions: { spoon: 7 }
  art: chocolate
  diet: vegetarian
  popularity: 12
- id: fruit-drink-powder
  name: { en: Fruit drink powder, ru: Напиток фруктовый сухой }
  aliases:
    {
      en:
        [juice powder, powdered juice, dehydrated fruit juice, drink mix, drink powder, powdered drink base],
      ru: [],
    }
  usda: '14407'
  portions: { spoon: 13 }
  art: juice
  diet: vegan
  popularity: 8
- id: yerba-mate
  name: { en: Yerba mate, ru: Мате }
  aliases: { en: [mate, mate tea, mate infusion, chimarrao, terere, mate cocido], ru: [] }
  usda: '14381'
  portions: { cup: 250 }
  liquid: true
  art: mate
  diet: vegan
  popularity: 18
- id: sticky-rice-dry
  name: { en: 'Sticky rice, dry', ru: Рис клейкий сухой }
  aliases: { en: [raw sticky rice], ru: [] }
  usda: '20054'
  portions: { serving: 60, cup: 185 }
  art: rice
  diet: vegan
  popularity: 6
- id: arepa
  name: { en: Arepa, ru: Арепа }
  aliases: { en: [], ru: [] }
  usda: '36415'
  portions: { piece: 98 }
  art: flatbread
  diet: vegan
  popularity: 16
- id: pupusa
  name: { en: Pupusa with cheese, ru: Пупуса с сыром }
  aliases: { en: [pupusa], ru: [] }
  usda: '36409'
  portions: { piece: 117 }
  art: stuffedFlatbread
  diet: vegetarian
  popularity: 8
- id: bunuelos
  name: { en: Buñuelos, ru: Буньуэлос }
  aliases: { en: [], ru: [] }
  usda: '36416'
  portions: { piece: 70 }
  art: doughnut
  diet: vegetarian
  popularity: 6
- id: tamale-corn
  name: { en: 'Tamale, corn', ru: Тамале кукурузный }
  aliases: { en: [humita, pamonha, sweet tamale, tamal de elote, uchepo], ru: [] }
  usda: '36411'
  portions: { piece: 166 }
  art: tamale
  diet: vegetarian
  popularity: 6
- id: horchata
  name: { en: Horchata, ru: Орчата }
  aliases: { en: [], ru: [] }
  usda: '14638'
  portions: { glass: 250, cup: 228 }
  liquid: true
  art: milk
  diet: vegetarian
  popularity: 10
- id: fry-bread
  name: { en: Fry bread, ru: Лепёшка жареная }
  aliases:
    {
      en: [fried bread, fried dough, fried dumpling, langos, torta frita, bannock, sopapilla],
      ru: [лангош, шелпек],
    }
  usda: '35142'
  portions: { piece: 80 }
  art: flatbread
  diet: omni
  popularity: 12
- id: plantain-fried
  name: { en: 'Plantain, fried', ru: Плантан жареный }
  aliases: { en: [maduros, dodo, kelewele, alloco], ru: [] }
  usda: '09447'
  portions: { serving: 120, cup: 169 }
  art: banana
  diet: vegan
  popularity: 16
- id: tostones
  name: { en: Tostones, ru: Тостонес }
  aliases: { en: [fried green plantain, patacones], ru: [] }
  usda: '09446'
  portions: { serving: 80, cup: 118 }
  art: banana
  diet: vegan
  popularity: 8
- id: breadfruit
  name: { en: 'Breadfruit, raw', ru: Плод хлебного дерева сырой }
  aliases: { en: [], ru: [] }
  usda: '09059'
  portions: { serving: 150, cup: 220 }
  art: melon
  diet: vegan
  popularity: 5
- id: prickly-pear
  name: { en: Prickly pear, ru: Опунция }
  aliases: { en: [cactus fruit, cactus pear], ru: [] }
  usda: '09287'
  portions: { piece: 103, cup: 149 }
  art: pear
  diet: vegan
  popularity: 6
- id: soursop
  name: { en: Soursop, ru: Сметанное яблоко }
  aliases: { en: [guanabana, graviola], ru: [саусеп] }
  usda: '09315'
  portions: { cup: 225 }
  art: melon
  diet: vegan
  popularity: 4
- id: sapodilla
  name: { en: Sapodilla, ru: Саподилла }
  aliases: { en: [chikoo, sapota], ru: [] }
  usda: '09313'
  portions: { piece: 170 }
  art: kiwi
  diet: vegan
  popularity: 4
- id: guava-nectar
  name: { en: Guava nectar, ru: Нектар из гуавы }
  aliases: { en: [guava juice], ru: [] }
  usda: '09435'
  portions: { glass: 250 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 8
- id: passion-fruit-juice
  name: { en: Passion fruit juice, ru: Сок маракуйи }
  aliases: { en: [granadilla juice], ru: [] }
  usda: '09233'
  portions: { glass: 250 }
  liquid: true
  art: juice
  diet: vegan
  popularity: 6
- id: water-spinach
  name: { en: 'Water spinach, cooked', ru: Водяной шпинат варёный }
  aliases: { en: [water spinach, kangkong, morning glory, swamp cabbage], ru: [] }
  usda: '11504'
  portions: { cup: 98 }
  art: leafyGreen
  diet: vegan
  popularity: 6
- id: malabar-spinach
  name: { en: Malabar spinach, ru: Базелла }
  aliases: { en: [basella, malabar nightshade, alugbati], ru: [] }
  usda: '11587'
  portions: { cup: 44 }
  art: leafyGreen
  diet: vegan
  popularity: 3
- id: taro-leaves
  name: { en: 'Taro leaves, cooked', ru: Листья таро варёные }
  aliases: { en: [taro leaves, dasheen leaves, kontomire], ru: [] }
  usda: '11521'
  portions: { cup: 145 }
  art: leafyGreen
  diet: vegan
  popularity: 3
- id: yardlong-beans
  name: { en: 'Yardlong beans, cooked', ru: Вигна стручковая варёная }
  aliases: { en: [yardlong beans, long beans, snake beans, cowpea pods], ru: [] }
  usda: '11200'
  portions: { cup: 104 }
  art: peas
  diet: vegan
  popularity: 6
- id: ridge-gourd
  name: { en: Ridge gourd, ru: Люффа }
  aliases: { en: [luffa, sponge gourd, ivy gourd, ivygourd, snake gourd, tindora], ru: [] }
  usda: '11220'
  portions: { cup: 95 }
  art: cucumber
  diet: vegan
  popularity: 4
- id: fava-beans-green
  name: { en: 'Broad beans, green, raw', ru: Бобы зелёные }
  aliases: { en: [fresh broad beans, raw broad beans, fresh fava beans], ru: [] }
  usda: '11088'
  portions: { cup: 109 }
  art: peas
  diet: vegan
  popularity: 5
- id: fava-beans-dry
  name: { en: 'Fava beans, dry', ru: Бобы сухие }
  aliases: { en: [dry broad beans], ru: [] }
  usda: '16052'
  portions: { serving: 50, cup: 150 }
  art: beans
  diet: vegan
  popularity: 3
- id: moth-beans-cooked
  name: { en: 'Moth beans, cooked', ru: Фасоль аконитолистная варёная }
  aliases: { en: [moth beans, matki], ru: [] }
  usda: '16079'
  portions: { serving: 150, cup: 177 }
  art: beans
  diet: vegan
  popularity: 3
- id: tapioca-starch
  name: { en: Tapioca starch, ru: Крахмал тапиоковый }
  aliases: { en: [tapioca flour, cassava starch, arrowroot flour], ru: [мука тапиоки] }
  usda: '20003'
  portions: { spoon: 8, cup: 128 }
  art: grain
  diet: vegan
  popularity: 6
- id: chili-dried
  name: { en: 'Chili pepper, dried', ru: Перец чили сушёный }
  aliases:
    { en: [dried hot pepper, dried red pepper, ancho, dried peppers, guajillo, pasilla, chile seco], ru: [] }
  usda: '11962'
  portions: { piece: 1, cup: 37 }
  art: chili
  diet: vegan
  popularity: 5
- id: malt-drink
  name: { en: Malt drink, ru: Напиток солодовый }
  aliases: { en: [malta, supermalt, vitamalt, non-alcoholic malt drink], ru: [] }
  per100: { kcal: 67, proteinGrams: 0.6, fatGrams: 0, carbsGrams: 16.1 }
  source: USDA FoodData Central 2670960
  portions: { bottle: 330, cup: 237 }
  liquid: true
  art: softDrink
  diet: vegan
  popularity: 8
- id: fruit-drink-prepared
  name: { en: Fruit drink from powder, ru: Напиток фруктовый из порошка }
  aliases:
    {
      en:
        [
          powdered drink,
          kool-aid,
          tang,
          cordial,
          orange squash,
          syrup drink,
          squash drink,
          artificial fruit drink,
          refresco en polvo,
          zuko,
          elderflower cordial,
          lime cordial,
          lime and soda,
          lemon squash,
          lemon barley water,
          rooh afza,
        ],
      ru: [],
    }
  usda: '14541'
  portions: { glass: 250 }
  art: juice
  diet: vegan
  popularity: 14
  liquid: true
- id: soup-mix-dry
  name: { en: 'Soup mix, dry', ru: Суп сухой из пакета }
  aliases: { en: [dry soup, soup powder, dehydrated soup, dry vegetable soup, dry chicken soup], ru: [] }
  usda: '06128'
  portions: { pack: 22 }
  art: jar
  diet: omni
  popularity: 6
- id: vegetable-puree
  name: { en: Vegetable puree, ru: Пюре овощное }
  aliases: { en: [carrot puree], ru: [] }
  usda: '03286'
  portions: { pack: 113, spoon: 15 }
  art: jar
  diet: vegan
  popularity: 10
- id: meat-puree
  name: { en: Meat and vegetable puree, ru: Пюре мясное с овощами }
  aliases: { en: [meat puree], ru: [] }
  usda: '03054'
  portions: { pack: 113, spoon: 16 }
  art: jar
  diet: omni
  popularity: 6
- id: oven-chips
  name: { en: Oven chips, ru: Картофель фри из духовки }
  aliases: { en: [oven fries, air fryer chips, mccain chips, frozen chips], ru: [] }
  usda: '11403'
  portions: { serving: 150 }
  art: fries
  diet: vegan
  popularity: 24
