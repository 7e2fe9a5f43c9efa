- id: panta-bhat
  name: { en: Panta bhat, ru: 'Панта бхат, замоченный варёный рис' }
  aliases: { en: [panta, pakhala, pazhankanji], ru: [панта бхат] }
  ingredients: { parboiled-rice-cooked: 300, salt: 2, water: 150 }
  yieldGrams: 450
  portions: { bowl: 350 }
  art: rice
  popularity: 2
- id: biryani-mutton
  name: { en: Mutton biryani, ru: Бирьяни с бараниной }
  aliases:
    {
      en:
        [
          lamb biryani,
          goat biryani,
          kacchi biryani,
          gosht biryani,
          mutton biriyani,
          lamb biriyani,
          mutton pulao,
        ],
    }
  ingredients:
    {
      white-rice-dry: 420,
      goat-meat-raw: 370,
      lamb-raw: 180,
      yogurt-plain: 170,
      onion: 280,
      ghee: 90,
      curry-powder: 18,
      salt: 14,
      water: 800,
    }
  yieldGrams: 1900
  portions: { serving: 300, cup: 200 }
  art: rice
  popularity: 12
- id: biryani-beef
  name: { en: Beef biryani, ru: Бирьяни с говядиной }
  aliases: { en: [beef biriyani, beef tehari, beef pulao, tehari] }
  ingredients:
    white-rice-dry: 420
    beef-stewing-raw: 550
    yogurt-plain: 150
    onion: 280
    sunflower-oil: 95
    curry-powder: 18
    salt: 14
    water: 800
  yieldGrams: 1900
  portions: { serving: 300, cup: 200 }
  art: rice
  popularity: 8
- id: macher-jhol
  name: { en: Rohu curry, ru: Карри из роху }
  aliases: { en: [rohu, rui, macher jhol, maacher jhol, bengali fish curry, rui curry, catla curry] }
  ingredients:
    rohu-raw: 500
    potato-raw: 150
    onion: 120
    tomato: 120
    mustard-oil: 45
    curry-powder: 10
    salt: 7
    water: 350
  yieldGrams: 1020
  portions: { serving: 220 }
  art: curry
  popularity: 4
- id: hilsa-curry
  name: { en: Hilsa curry, ru: Карри из хилсы }
  aliases: { en: [hilsa, ilish, shorshe ilish, ilish curry, ilish bhapa] }
  ingredients:
    hilsa-raw: 500
    onion: 80
    mustard-powder: 20
    mustard-oil: 35
    green-chili-pepper: 15
    salt: 6
    water: 220
  yieldGrams: 730
  portions: { serving: 150 }
  art: curry
  popularity: 3
- id: aloo-gosht
  name: { en: Aloo gosht, ru: Карри из мяса с картофелем }
  aliases: { en: [mutton potato curry, mangshor jhol, salan] }
  ingredients:
    {
      goat-meat-raw: 300,
      lamb-raw: 150,
      potato-raw: 350,
      onion: 180,
      tomato: 180,
      sunflower-oil: 60,
      curry-powder: 15,
      salt: 9,
      water: 550,
    }
  yieldGrams: 1350
  portions: { serving: 250 }
  art: curry
  popularity: 4
- id: nihari
  name: { en: Nihari, ru: Нихари }
  aliases: { en: [beef nihari, mutton nihari] }
  ingredients:
    beef-stewing-raw: 700
    onion: 150
    whole-wheat-flour: 50
    ghee: 90
    curry-powder: 20
    ginger: 20
    salt: 11
    water: 1300
  yieldGrams: 1500
  portions: { serving: 280 }
  art: stew
  popularity: 4
- id: haleem
  name: { en: Haleem, ru: Халим }
  aliases: { en: [halim, daleem, khichra] }
  ingredients:
    beef-stewing-raw: 500
    wheat-groats-dry: 160
    chana-dal-dry: 80
    red-lentils-dry: 60
    onion: 200
    ghee: 90
    curry-powder: 20
    salt: 13
    water: 1700
  yieldGrams: 2000
  portions: { bowl: 280 }
  art: stew
  popularity: 5
- id: seekh-kebab
  name: { en: Seekh kebab, ru: Сикх-кебаб }
  aliases: { en: [seekh kabab, chapli kabab, chapli kebab] }
  ingredients:
    beef-ground-raw: 500
    onion: 100
    chickpea-flour: 20
    sunflower-oil: 10
    curry-powder: 12
    salt: 7
  yieldGrams: 470
  portions: { piece: 50 }
  art: skewer
  popularity: 7
- id: shami-kebab
  name: { en: Shami kebab, ru: Котлета из мяса с нутом }
  aliases: { en: [shami kabab, shammi kabab, shammi kebab] }
  ingredients:
    beef-lean-raw: 500
    chana-dal-dry: 130
    onion: 100
    egg-raw: 100
    sunflower-oil: 50
    curry-powder: 12
    salt: 8
    water: 300
  yieldGrams: 880
  portions: { piece: 50 }
  art: falafel
  popularity: 4
