- id: ragi-roti
  name: { en: Ragi roti, ru: Роти из муки раги }
  aliases:
    {
      en:
        [ragi rotti, nachni bhakri, nachni roti, kurakkan roti, finger millet roti, finger millet flatbread],
    }
  ingredients: { ragi-flour: 250, onion: 60, sunflower-oil: 15, salt: 4, water: 190 }
  yieldGrams: 420
  portions: { piece: 60 }
  art: flatbread
  popularity: 5
- id: akki-roti
  name: { en: Rice roti, ru: Роти рисовая }
  aliases: { en: [akki roti, akki rotti, rice bhakri, pathiri] }
  ingredients: { rice-flour: 250, onion: 50, sunflower-oil: 15, salt: 4, water: 240 }
  yieldGrams: 440
  portions: { piece: 60 }
  art: flatbread
  popularity: 4
- id: idli
  name: { en: Idli, ru: Идли }
  aliases: { en: [idly] }
  ingredients: { white-rice-dry: 300, urad-dal-dry: 100, salt: 6, water: 660 }
  yieldGrams: 1040
  portions: { piece: 40 }
  art: riceBall
  popularity: 20
- id: rava-idli
  name: { en: Rava idli, ru: Идли из манки }
  aliases: { en: [semolina idli, sooji idli] }
  ingredients: { semolina-dry: 200, yogurt-plain: 180, sunflower-oil: 20, cashews: 10, salt: 5, water: 180 }
  yieldGrams: 570
  portions: { piece: 50 }
  art: riceBall
  popularity: 4
- id: dosa
  name: { en: Dosa, ru: Доса }
  aliases: { en: [dosai, thosai, egg dosa], ru: [] }
  ingredients: { white-rice-dry: 300, urad-dal-dry: 100, sunflower-oil: 40, salt: 6, water: 600 }
  yieldGrams: 820
  portions: { piece: 80 }
  art: pancakes
  popularity: 20
- id: masala-dosa
  name: { en: Masala dosa, ru: Масала-доса }
  ingredients: { dosa: 90, potato-bhaji: 90 }
  yieldGrams: 180
  portions: { piece: 180 }
  art: pancakes
  popularity: 16
- id: rava-dosa
  name: { en: Rava dosa, ru: Доса из манки }
  aliases: { en: [semolina dosa, sooji dosa] }
  ingredients:
    semolina-dry: 100
    rice-flour: 100
    wheat-flour: 50
    onion: 50
    sunflower-oil: 45
    salt: 5
    water: 650
  yieldGrams: 540
  portions: { piece: 90 }
  art: pancakes
  popularity: 4
- id: neer-dosa
  name: { en: Neer dosa, ru: Доса рисовая тонкая }
  ingredients: { white-rice-dry: 250, sunflower-oil: 12, salt: 4, water: 560 }
  yieldGrams: 630
  portions: { piece: 45 }
  art: pancakes
  popularity: 3
- id: pesarattu
  name: { en: Pesarattu, ru: Доса из маша }
  aliases: { en: [moong dosa, green gram dosa, dal dosa, moong chilla, adai] }
  ingredients: { mung-beans-dry: 200, white-rice-dry: 30, onion: 50, sunflower-oil: 25, salt: 5, water: 340 }
  yieldGrams: 520
  portions: { piece: 80 }
  art: pancakes
  popularity: 3
- id: uttapam
  name: { en: Uttapam, ru: Уттапам }
  aliases: { en: [uthappam, uttappa, set dosa, onion uttapam], ru: [] }
  ingredients:
    white-rice-dry: 300
    urad-dal-dry: 100
    onion: 200
    tomato: 120
    sunflower-oil: 45
    salt: 7
    water: 540
  yieldGrams: 1080
  portions: { piece: 120 }
  art: pancakes
  popularity: 6
- id: appam
  name: { en: Appam, ru: Аппам }
  aliases: { en: [palappam, vellayappam] }
  ingredients: { white-rice-dry: 300, coconut-milk-canned: 150, sugar: 15, salt: 4, water: 420 }
  yieldGrams: 730
  portions: { piece: 55 }
  art: pancakes
  popularity: 5
- id: egg-hoppers
  name: { en: Egg hoppers, ru: Хопперы с яйцом }
  aliases: { en: [egg appam] }
  ingredients: { hoppers: 30, egg-raw: 50 }
  yieldGrams: 75
  portions: { piece: 75 }
  art: pancakes
  popularity: 3
- id: upma
  name: { en: Upma, ru: Упма }
  aliases: { en: [uppittu, uppit, uppuma, rava upma, semolina upma] }
  ingredients: { semolina-dry: 170, onion: 80, green-peas-cooked: 40, sunflower-oil: 30, salt: 5, water: 480 }
  yieldGrams: 700
  portions: { serving: 200, cup: 200 }
  art: bowl
  popularity: 12
- id: vermicelli-upma
  name: { en: Vermicelli upma, ru: Упма из вермишели }
  aliases: { en: [semiya upma, seviyan upma, shavige uppittu, shavige bath] }
  ingredients: { pasta-dry: 170, onion: 90, carrot: 40, sunflower-oil: 30, salt: 5, water: 360 }
  yieldGrams: 600
  portions: { serving: 200, cup: 170 }
  art: noodles
  popularity: 5
- id: ragi-malt
  name: { en: Ragi malt, ru: Напиток из муки раги с молоком }
  aliases: { en: [ragi porridge, ragi ganji, ragi kanji, ragi java] }
  ingredients: { ragi-flour: 25, milk-whole: 100, jaggery: 15, water: 160 }
  yieldGrams: 275
  portions: { glass: 250 }
  art: milk
  popularity: 3
  liquid: true
- id: ragi-mudde
  name: { en: Ragi mudde, ru: 'Раги мудде, крутая каша из проса' }
  aliases:
    { en: [mudde, ragi ball, ragi sangati, ragi kali, thalapa, kurakkan thalapa, dhido], ru: [раги мудде] }
  ingredients: { ragi-flour: 200, salt: 2, water: 420 }
  yieldGrams: 560
  portions: { piece: 200 }
  art: riceBall
  popularity: 5
- id: pongal
  name: { en: Pongal, ru: Понгал }
  aliases: { en: [ven pongal, khara pongal] }
  ingredients: { white-rice-dry: 160, moong-dal-dry: 80, ghee: 50, cashews: 20, salt: 6, water: 850 }
  yieldGrams: 950
  portions: { bowl: 220 }
  art: rice
  popularity: 5
- id: lemon-rice
  name: { en: Lemon rice, ru: Рис с лимоном и арахисом }
  aliases: { en: [chitranna, tamarind rice, puliyogare, pulihora] }
  ingredients:
    white-rice-cooked: 600
    peanuts: 35
    chana-dal-dry: 10
    sunflower-oil: 35
    lemon-juice: 30
    salt: 6
  yieldGrams: 700
  portions: { serving: 200 }
  art: rice
  popularity: 6
- id: curd-rice
  name: { en: Curd rice, ru: Рис с йогуртом }
  aliases: { en: [thayir sadam, mosaranna, dahi chawal] }
  ingredients: { white-rice-cooked: 300, yogurt-plain: 250, sunflower-oil: 8, salt: 3 }
  yieldGrams: 560
  portions: { bowl: 250 }
  art: rice
  popularity: 8
- id: bisi-bele-bath
  name: { en: Bisi bele bath, ru: Рис с самбаром }
  aliases: { en: [bisibelebath, sambar rice] }
  ingredients:
    white-rice-dry: 160
    toor-dal-dry: 100
    mixed-vegetables-frozen: 250
    tamarind: 20
    ghee: 40
    curry-powder: 20
    salt: 9
    water: 1100
  yieldGrams: 1400
  portions: { bowl: 280 }
  art: rice
  popularity: 4
- id: kiribath
  name: { en: Kiribath, ru: Рис на кокосовом молоке по-ланкийски }
  aliases: { en: [kiri bath, sri lankan milk rice] }
  ingredients: { white-rice-dry: 300, coconut-milk-canned: 280, salt: 6, water: 620 }
  yieldGrams: 1020
  portions: { piece: 90 }
  art: rice
  popularity: 3
- id: sambar
  name: { en: Sambar, ru: Самбар }
  aliases: { en: [sambhar, dal sambar, huli] }
  ingredients:
    toor-dal-dry: 150
    onion: 100
    tomato: 150
    carrot: 100
    eggplant: 100
    tamarind: 20
    sunflower-oil: 30
    curry-powder: 15
    salt: 8
    water: 900
  yieldGrams: 1350
  portions: { bowl: 150, cup: 240 }
  art: curry
  popularity: 18
- id: rasam
  name: { en: Rasam, ru: Расам }
  aliases: { en: [saaru, charu] }
  ingredients: { tomato: 250, tamarind: 20, pigeon-peas-dry: 30, sunflower-oil: 10, salt: 6, water: 750 }
  yieldGrams: 950
  portions: { bowl: 150 }
  art: curry
  popularity: 8
- id: sundal
  name: { en: Sundal, ru: Нут обжаренный с кокосом }
  aliases:
    {
      en:
        [
          chana sundal,
          chana usal,
          chana bhaji,
          kadale usli,
          kadale usali,
          kadle usli,
          kadle usali,
          kadli usali,
          bengal gram bhaji,
          bengal gram usal,
          tempered chickpeas,
        ],
    }
  ingredients: { chickpeas-cooked: 450, onion: 50, coconut: 25, sunflower-oil: 15, salt: 4 }
  yieldGrams: 520
  portions: { serving: 120 }
  art: beans
  popularity: 4
- id: avial
  name: { en: Avial, ru: Овощи с кокосом и йогуртом }
  aliases: { en: [aviyal, vegetable kurma, vegetable sagu] }
  ingredients:
    carrot: 120
    green-beans-raw: 120
    pumpkin: 150
    potato-raw: 150
    coconut: 90
    yogurt-plain: 100
    coconut-oil: 15
    salt: 6
    water: 120
  yieldGrams: 760
  portions: { serving: 150 }
  art: curry
  popularity: 3
- id: chicken-sukka
  name: { en: Chicken sukka, ru: Курица тушёная в специях без подливы }
  aliases: { en: [chicken sukha, chicken chukka, chicken bhuna, dry chicken curry, bhuna], ru: [] }
  ingredients:
    chicken-skinless-raw: 600
    onion: 200
    coconut: 40
    sunflower-oil: 40
    curry-powder: 18
    salt: 7
  yieldGrams: 680
  portions: { serving: 150 }
  art: poultry
  popularity: 5
- id: chicken-65
  name: { en: Chicken 65, ru: Курица острая во фритюре }
  aliases: { en: [chicken pakora] }
  ingredients:
    chicken-thigh-raw: 500
    yogurt-plain: 50
    cornstarch: 35
    rice-flour: 20
    sunflower-oil: 45
    curry-powder: 10
    salt: 6
  yieldGrams: 490
  portions: { serving: 150, piece: 20 }
  art: poultry
  popularity: 5
- id: kosambari
  name: { en: Kosambari, ru: Салат из маша с огурцом }
  aliases: { en: [kosambri, kosumalli, moong dal salad] }
  ingredients:
    moong-dal-dry: 70
    cucumber: 150
    carrot: 50
    coconut: 25
    lemon-juice: 12
    sunflower-oil: 5
    salt: 3
    water: 70
  yieldGrams: 385
  portions: { serving: 80 }
  art: salad
  popularity: 3
- id: coconut-chutney
  name: { en: Coconut chutney, ru: Чатни кокосовый }
  ingredients:
    coconut: 150
    chickpeas-dry: 25
    sunflower-oil: 10
    green-chili-pepper: 10
    salt: 4
    water: 130
  yieldGrams: 325
  portions: { serving: 40, spoon: 15 }
  art: jar
  popularity: 8
- id: peanut-chutney
  name: { en: Peanut chutney, ru: Чатни арахисовый }
  ingredients:
    peanuts: 120
    onion: 40
    tamarind: 8
    sunflower-oil: 10
    green-chili-pepper: 10
    salt: 4
    water: 140
  yieldGrams: 320
  portions: { serving: 40, spoon: 15 }
  art: jar
  popularity: 3
- id: chutney-powder
  name: { en: Chutney powder, ru: Чатни сухой }
  aliases: { en: [chutney pudi, idli podi, milagai podi, podi, shenga chutney, dry chutney] }
  ingredients: { peanuts: 100, chana-dal-dry: 60, desiccated-coconut: 30, chili-powder: 20, salt: 10 }
  yieldGrams: 210
  portions: { teaspoon: 4, spoon: 10 }
  art: jar
  popularity: 2
- id: tomato-chutney
  name: { en: 'Tomato chutney, South Indian', ru: Чатни из томатов острый }
  aliases: { en: [kara chutney, onion chutney, tomato thokku] }
  ingredients: { tomato: 350, onion: 120, chana-dal-dry: 10, sunflower-oil: 25, chili-powder: 5, salt: 5 }
  yieldGrams: 380
  portions: { serving: 40, spoon: 15 }
  art: jar
  popularity: 3
- id: filter-coffee-indian
  name: { en: South Indian coffee, ru: Кофе южноиндийский с молоком }
  aliases: { en: [kaapi, filter kaapi, indian filter coffee, madras filter coffee] }
  ingredients: { coffee-black: 45, milk-whole: 105, sugar: 10 }
  yieldGrams: 160
  portions: { cup: 150 }
  liquid: true
  art: coffee
  popularity: 4
