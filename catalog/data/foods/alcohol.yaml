# alcoholGrams is the energy that protein, fat and carbohydrate leave unexplained, at 6.93 kcal/g.
- id: beer
  name: { en: Beer, ru: Пиво }
  aliases:
    {
      en:
        [
          lager,
          ale,
          pint,
          pilsner,
          pils,
          stella,
          stella artois,
          carling,
          foster's,
          carlsberg,
          san miguel,
          moretti,
          birra moretti,
          madri,
          kronenbourg,
          amstel,
          estrella,
          tennent's,
          kingfisher,
          kingfisher beer,
          cobra beer,
          tuborg,
          vb,
          victoria bitter,
          carlton draught,
          tooheys,
          brewski,
          draft beer,
          draught beer,
          pale ale,
          golden ale,
          amber ale,
          wheat beer,
          hefeweizen,
          blue moon,
          hoegaarden,
          sour beer,
          kolsch,
          session ipa,
          neck oil,
          camden hells,
          harp lager,
          saison,
          red ale,
          mexican lager,
          craft lager,
        ],
      ru:
        [
          светлое пиво,
          пивко,
          пивас,
          пивчанский,
          пивандрий,
          нефильтрованное,
          нефильтрованное пиво,
          нефильтрат,
          пшеничное пиво,
          разливное,
          разливное пиво,
          живое пиво,
          пилснер,
          жигулёвское,
          жигули,
          балтика,
          балтика семёрка,
          клинское,
          хугарден,
          хайнекен,
          туборг,
          карлсберг,
          пиво козел,
          пиво бад,
          пиво корона,
          стелла артуа,
          эфес,
          старый мельник,
          амстел,
          крушовице,
          бланш,
          лидское,
          оболонь,
          гиннесс,
          стаут,
          светлое нефильтрованное,
          пиво лагер,
        ],
    }
  usda: '14003'
  alcoholGrams: 3.9
  portions: { bottle: 500, can: 355, glass: 500, cup: 500 }
  liquid: true
  art: beer
  diet: vegan
  popularity: 78
- id: beer-light
  name: { en: Light beer, ru: Пиво лёгкое }
  aliases:
    {
      en:
        [
          lite beer,
          bud light,
          bud lite,
          coors light,
          coors,
          miller lite,
          michelob ultra,
          mich ultra,
          busch light,
          natty light,
          natural light beer,
          corona light,
          xxxx gold,
          great northern beer,
          mid strength beer,
          low carb beer,
        ],
      ru: [],
    }
  usda: '14006'
  alcoholGrams: 3.1
  portions: { can: 355, bottle: 355, glass: 500 }
  liquid: true
  art: beer
  diet: vegan
  popularity: 44
- id: beer-strong
  name: { en: Strong beer, ru: Пиво крепкое }
  aliases:
    {
      en:
        [
          ipa,
          craft beer,
          stout,
          hazy ipa,
          double ipa,
          neipa,
          punk ipa,
          brewdog,
          porter beer,
          imperial stout,
          belgian beer,
          leffe,
          duvel,
          tripel,
          kingfisher strong,
          lagunitas,
          sierra nevada,
          milk stout,
        ],
      ru: [крафтовое пиво, тёмное пиво, балтика девятка, охота крепкое, ипа, портер, крафт, пиво ипа],
    }
  usda: '14251'
  alcoholGrams: 7.7
  portions: { bottle: 500, can: 355, glass: 500 }
  liquid: true
  art: beer
  diet: vegan
  popularity: 38
- id: cider
  name: { en: Cider, ru: Сидр }
  aliases:
    {
      en:
        [
          hard cider,
          strongbow,
          magners,
          bulmers,
          thatchers,
          thatchers gold,
          angry orchard,
          somersby,
          aspall,
          orchard thieves,
          scrumpy,
        ],
      ru: [пуаре, сидр яблочный, сидр грушевый],
    }
  per100:
    {
      kcal: 56,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 5.92,
      fiberGrams: 0,
      sugarGrams: 5.92,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710621
  alcoholGrams: 4.7
  portions: { bottle: 500, can: 355, glass: 500, cup: 500 }
  liquid: true
  art: beer
  diet: vegan
  popularity: 36
- id: hard-lemonade
  name: { en: Hard lemonade, ru: Коктейль слабоалкогольный }
  aliases:
    {
      en:
        [
          alcopop,
          smirnoff ice,
          wkd,
          twisted tea,
          mike's hard lemonade,
          bacardi breezer,
          breezer,
          vodka cruiser,
          wine cooler,
        ],
      ru: [пиво гараж, коктейль ягуар],
    }
  usda: '14239'
  alcoholGrams: 4
  portions: { bottle: 335 }
  liquid: true
  art: beer
  diet: vegan
  popularity: 12
- id: wine-red
  name: { en: Red wine, ru: Вино красное сухое }
  aliases:
    {
      en:
        [
          wine,
          malbec,
          shiraz,
          syrah,
          rioja,
          chianti,
          zinfandel,
          tempranillo,
          sangiovese,
          bordeaux,
          claret,
          beaujolais,
          cotes du rhone,
          montepulciano,
          primitivo,
          grenache,
          barolo,
          house red,
          vino,
        ],
      ru:
        [
          вино,
          красное вино,
          винишко,
          красное сухое,
          винцо,
          саперави,
          мукузани,
          кьянти,
          шираз,
          мальбек,
          темпранильо,
          риоха,
        ],
    }
  usda: '14096'
  alcoholGrams: 10.7
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 74
- id: wine-white
  name: { en: White wine, ru: Вино белое сухое }
  aliases:
    {
      en:
        [
          chenin blanc,
          chablis,
          albarino,
          viognier,
          picpoul,
          gavi,
          semillon,
          vinho verde,
          house white,
          orange wine,
          dry white wine,
        ],
      ru: [белое вино, белое сухое, цинандали, ркацители, алиготе, вино верде],
    }
  usda: '14106'
  alcoholGrams: 10.3
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 66
- id: wine-rose
  name: { en: Rosé wine, ru: Вино розовое }
  aliases: { en: [rose wine, white zinfandel, whispering angel], ru: [розовое сухое, вино розе] }
  usda: '14253'
  alcoholGrams: 9.6
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 34
- id: wine-semi-sweet
  name: { en: Muscat wine, ru: Вино мускатное }
  aliases: { en: [moscato, semi-sweet wine], ru: [полусладкое вино, полусладкое] }
  usda: '14140'
  alcoholGrams: 8.8
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 36
- id: wine-cabernet
  name: { en: Cabernet Sauvignon, ru: Каберне совиньон }
  aliases: { en: [cab sav, cab sauv], ru: [каберне] }
  usda: '14097'
  alcoholGrams: 10.4
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 22
- id: wine-merlot
  name: { en: Merlot, ru: Мерло }
  aliases: { en: [], ru: [] }
  usda: '14602'
  alcoholGrams: 10.5
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 18
- id: wine-pinot-noir
  name: { en: Pinot Noir, ru: Пино нуар }
  aliases: { en: [pinot], ru: [] }
  usda: '14099'
  alcoholGrams: 10.5
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 18
- id: wine-chardonnay
  name: { en: Chardonnay, ru: Шардоне }
  aliases: { en: [], ru: [] }
  usda: '14160'
  alcoholGrams: 10.8
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 20
- id: wine-sauvignon-blanc
  name: { en: Sauvignon Blanc, ru: Совиньон блан }
  aliases: { en: [sauv blanc, sav blanc, sancerre, savvy b], ru: [совиньон] }
  usda: '14134'
  alcoholGrams: 10.5
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 20
- id: wine-pinot-grigio
  name: { en: Pinot Grigio, ru: Пино гриджо }
  aliases: { en: [pinot gris], ru: [] }
  usda: '14113'
  alcoholGrams: 10.7
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 16
- id: wine-riesling
  name: { en: Riesling, ru: Рислинг }
  aliases: { en: [], ru: [] }
  usda: '14132'
  alcoholGrams: 9.3
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 14
- id: wine-dessert
  name: { en: Dessert wine, ru: Вино десертное }
  aliases: { en: [port], ru: [портвейн, кагор, мадера, сливовое вино, портвешок] }
  usda: '14057'
  alcoholGrams: 15.1
  portions: { glass: 70 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 16
- id: wine-fortified-dry
  name: { en: Sherry, ru: Херес }
  aliases: { en: [fortified wine], ru: [креплёное вино] }
  usda: '14536'
  alcoholGrams: 15.1
  portions: { glass: 70 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 8
- id: wine-sparkling
  name: { en: Sparkling wine, ru: Шампанское }
  aliases:
    {
      en: [champagne, prosecco, cava, cremant, moet, asti, kir royale],
      ru: [игристое вино, просекко, брют, игристое, шампусик, абрау, абрау-дюрсо, креман, шампанское брют],
    }
  per100:
    {
      kcal: 75,
      proteinGrams: 0.07,
      fatGrams: 0,
      carbsGrams: 2.31,
      fiberGrams: 0,
      sugarGrams: 1,
      sodiumMilligrams: 5,
    }
  source: USDA FoodData Central 2710687
  alcoholGrams: 9.4
  portions: { glass: 150, bottle: 750 }
  liquid: true
  art: champagne
  diet: vegan
  popularity: 48
- id: sangria
  name: { en: Sangria, ru: Сангрия }
  aliases: { en: [frose], ru: [] }
  per100:
    {
      kcal: 85,
      proteinGrams: 0.04,
      fatGrams: 0.02,
      carbsGrams: 7.23,
      fiberGrams: 0,
      sugarGrams: 6.14,
      sodiumMilligrams: 10,
    }
  source: USDA FoodData Central 2710695
  alcoholGrams: 8
  portions: { glass: 200 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 14
- id: mulled-wine
  name: { en: Mulled wine, ru: Глинтвейн }
  aliases: { en: [glogg], ru: [] }
  per100:
    {
      kcal: 96,
      proteinGrams: 0.1,
      fatGrams: 0.14,
      carbsGrams: 6.24,
      fiberGrams: 0.1,
      sugarGrams: 4.15,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710698
  alcoholGrams: 10
  portions: { glass: 200 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 16
- id: sake
  name: { en: Sake, ru: Саке }
  aliases: { en: [rice wine], ru: [] }
  usda: '43479'
  alcoholGrams: 16.2
  portions: { shot: 30 }
  liquid: true
  art: wine
  diet: vegan
  popularity: 8
- id: vodka
  name: { en: Vodka, ru: Водка }
  aliases:
    {
      en: [lao whisky, rice whisky, tito's, smirnoff, absolut, grey goose],
      ru:
        [
          водочка,
          самогон,
          самогонка,
          горилка,
          перцовка,
          хреновуха,
          зубровка,
          горькая настойка,
          водяра,
          абсент,
        ],
    }
  usda: '14051'
  alcoholGrams: 33.3
  portions: { shot: 47, bottle: 470, glass: 94 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 52
- id: whiskey
  name: { en: Whiskey, ru: Виски }
  aliases:
    {
      en:
        [
          whisky,
          bourbon,
          scotch,
          jack daniel's,
          jameson,
          johnnie walker,
          jim beam,
          single malt,
          maker's mark,
          crown royal,
          glenfiddich,
          famous grouse,
          rye whiskey,
          royal stag,
          blenders pride,
        ],
      ru: [бурбон, вискарь, вискарик, джек дэниэлс, джек дэниелс, джеймсон, скотч, чивас],
    }
  usda: '14052'
  alcoholGrams: 36
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 48
- id: brandy
  name: { en: Brandy, ru: Коньяк }
  aliases:
    {
      en: [cognac, pisco, hennessy, armagnac],
      ru: [бренди, коньячок, писко, хеннесси, коньяк арарат, кальвадос, метакса],
    }
  per100:
    {
      kcal: 231,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1,
    }
  source: USDA FoodData Central 2710699
  alcoholGrams: 33.3
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 38
- id: rum
  name: { en: Rum, ru: Ром }
  aliases:
    {
      en: [cachaca, bacardi, captain morgan, old monk, spiced rum, bundaberg rum],
      ru: [кашаса, бакарди, капитан морган],
    }
  usda: '14050'
  alcoholGrams: 33.3
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 30
- id: gin
  name: { en: Gin, ru: Джин }
  aliases: { en: [gordon's gin, bombay sapphire, tanqueray, hendrick's, pink gin], ru: [] }
  usda: '14049'
  alcoholGrams: 38
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 30
- id: tequila
  name: { en: Tequila, ru: Текила }
  aliases: { en: [mezcal, don julio, casamigos, jose cuervo], ru: [] }
  per100:
    {
      kcal: 231,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 0,
      fiberGrams: 0,
      sugarGrams: 0,
      sodiumMilligrams: 1,
    }
  source: USDA FoodData Central 2710705
  alcoholGrams: 33.3
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 28
- id: liqueur
  name: { en: Liqueur, ru: Ликёр }
  aliases:
    {
      en:
        [
          jager,
          sambuca,
          amaretto,
          disaronno,
          limoncello,
          malibu rum,
          cointreau,
          triple sec,
          grand marnier,
          schnapps,
          southern comfort,
          fireball whisky,
          fireball shot,
          sloe gin,
          ouzo,
          campari,
        ],
      ru: [наливка, лимончелло, амаретто, самбука, куантро, малибу, кампари],
    }
  per100:
    {
      kcal: 279,
      proteinGrams: 0,
      fatGrams: 0.11,
      carbsGrams: 33.2,
      fiberGrams: 0,
      sugarGrams: 33.27,
      sodiumMilligrams: 1,
    }
  source: USDA FoodData Central 2710623
  alcoholGrams: 21
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 18
- id: liqueur-coffee
  name: { en: Coffee liqueur, ru: Ликёр кофейный }
  aliases: { en: [kahlua, tia maria], ru: [] }
  usda: '14414'
  alcoholGrams: 21
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegan
  popularity: 8
- id: liqueur-cream
  name: { en: Cream liqueur, ru: Ликёр сливочный }
  aliases: { en: [baileys, irish cream, rumchata, advocaat, baby guinness], ru: [бейлис] }
  usda: '14415'
  alcoholGrams: 13.1
  portions: { shot: 42 }
  liquid: true
  art: spirits
  diet: vegetarian
  popularity: 16
- id: gin-and-tonic
  name: { en: Gin and tonic, ru: Джин-тоник }
  aliases: { en: [g&t, g and t, gin tonic, gin n tonic], ru: [джин с тоником] }
  per100:
    {
      kcal: 84,
      proteinGrams: 0,
      fatGrams: 0,
      carbsGrams: 6.57,
      fiberGrams: 0,
      sugarGrams: 6.57,
      sodiumMilligrams: 9,
    }
  source: USDA FoodData Central 2710633
  alcoholGrams: 8.3
  portions: { glass: 200 }
  liquid: true
  art: cocktail
  diet: vegan
  popularity: 30
- id: rum-and-cola
  name: { en: Rum and cola, ru: Ром с колой }
  aliases:
    {
      en: [cuba libre, rum and coke, bacardi and coke, malibu and coke, bundy and coke, brandy and coke],
      ru: [куба либре],
    }
  per100:
    {
      kcal: 89,
      proteinGrams: 0,
      fatGrams: 0.19,
      carbsGrams: 7.8,
      fiberGrams: 0,
      sugarGrams: 7.48,
      sodiumMilligrams: 3,
    }
  source: USDA FoodData Central 2710660
  alcoholGrams: 8.1
  portions: { glass: 200 }
  liquid: true
  art: cocktail
  diet: vegan
  popularity: 20
- id: margarita-cocktail
  name: { en: Margarita cocktail, ru: Коктейль «Маргарита» }
  aliases: { en: [margarita, spicy margarita, frozen margarita, skinny margarita], ru: [] }
  per100:
    {
      kcal: 122,
      proteinGrams: 0.08,
      fatGrams: 0.08,
      carbsGrams: 16.06,
      fiberGrams: 0,
      sugarGrams: 16.06,
      sodiumMilligrams: 204,
    }
  source: USDA FoodData Central 2710638
  alcoholGrams: 8.2
  portions: { glass: 150 }
  liquid: true
  art: cocktail
  diet: vegan
  popularity: 28
- id: mojito
  name: { en: Mojito, ru: Мохито }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 61,
      proteinGrams: 0.09,
      fatGrams: 0.03,
      carbsGrams: 2.45,
      fiberGrams: 0.2,
      sugarGrams: 1.82,
      sodiumMilligrams: 15,
    }
  source: USDA FoodData Central 2710644
  alcoholGrams: 7.3
  portions: { glass: 250 }
  liquid: true
  art: tropicalDrink
  diet: vegan
  popularity: 26
- id: martini
  name: { en: Martini, ru: Мартини сухой }
  aliases: { en: [dirty martini, vodka martini, gin martini, gimlet], ru: [] }
  per100:
    {
      kcal: 201,
      proteinGrams: 0.07,
      fatGrams: 0,
      carbsGrams: 0.15,
      fiberGrams: 0,
      sugarGrams: 0.15,
      sodiumMilligrams: 2,
    }
  source: USDA FoodData Central 2710639
  alcoholGrams: 28.9
  portions: { glass: 90 }
  liquid: true
  art: cocktail
  diet: vegan
  popularity: 18
- id: bloody-mary
  name: { en: Bloody Mary, ru: Кровавая Мэри }
  aliases: { en: [caesar cocktail], ru: [] }
  per100:
    {
      kcal: 73,
      proteinGrams: 0.67,
      fatGrams: 0.23,
      carbsGrams: 3.8,
      fiberGrams: 0.4,
      sugarGrams: 2.26,
      sodiumMilligrams: 200,
    }
  source: USDA FoodData Central 2710628
  alcoholGrams: 7.7
  portions: { glass: 200 }
  liquid: true
  art: cocktail
  diet: omni
  popularity: 10
- id: old-fashioned
  name: { en: Old fashioned, ru: Олд фэшн }
  aliases: { en: [], ru: [] }
  per100:
    {
      kcal: 164,
      proteinGrams: 0.16,
      fatGrams: 0.04,
      carbsGrams: 6.11,
      fiberGrams: 0.5,
      sugarGrams: 5.57,
      sodiumMilligrams: 4,
    }
  source: USDA FoodData Central 2710646
  alcoholGrams: 20
  portions: { glass: 90 }
  liquid: true
  art: cocktail
  diet: vegan
  popularity: 12
- id: long-island
  name: { en: Long Island cocktail, ru: Лонг-Айленд }
  aliases: { en: [long island iced tea], ru: [] }
  per100:
    {
      kcal: 107,
      proteinGrams: 0.01,
      fatGrams: 0.15,
      carbsGrams: 8.66,
      fiberGrams: 0,
      sugarGrams: 8.43,
      sodiumMilligrams: 16,
    }
  source: USDA FoodData Central 2710679
  alcoholGrams: 10.2
  portions: { glass: 250 }
  liquid: true
  art: cocktail
  diet: vegan
  popularity: 10
- id: pina-colada
  name: { en: Piña colada, ru: Пина колада }
  aliases: { en: [pina colada], ru: [] }
  usda: '14017'
  alcoholGrams: 9.3
  portions: { glass: 200 }
  liquid: true
  art: tropicalDrink
  diet: vegan
  popularity: 14
- id: daiquiri
  name: { en: Daiquiri, ru: Дайкири }
  aliases: { en: [], ru: [] }
  usda: '14010'
  alcoholGrams: 22.7
  portions: { glass: 90 }
  liquid: true
  art: cocktail
  diet: vegan
  popularity: 8
- id: whiskey-sour
  name: { en: Whiskey sour, ru: Виски сауэр }
  aliases: { en: [amaretto sour], ru: [] }
  usda: '14531'
  alcoholGrams: 13.9
  portions: { glass: 105 }
  liquid: true
  art: cocktail
  diet: vegetarian
  popularity: 8
