# Rice
- id: nasi-lemak
  name: { en: Nasi lemak, ru: 'Наси лемак, кокосовый рис с анчоусами' }
  aliases: { en: [], ru: [наси лемак] }
  per100: { kcal: 169, proteinGrams: 4.2, fatGrams: 5.7, carbsGrams: 25.3 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221019
  portions: { serving: 230, pack: 230 }
  art: rice
  diet: omni
  popularity: 10
- id: nasi-goreng
  name: { en: Nasi goreng, ru: 'Наси горенг, жареный рис' }
  aliases: { en: [indonesian fried rice, malaysian fried rice], ru: [наси горенг] }
  per100: { kcal: 193, proteinGrams: 4.9, fatGrams: 7.6, carbsGrams: 26.3 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221021
  portions: { serving: 330, cup: 140 }
  art: rice
  diet: omni
  popularity: 12
- id: nasi-minyak
  name: { en: Nasi minyak, ru: 'Наси миньяк, рис с топлёным маслом' }
  aliases: { en: [oily rice, nasi tomato], ru: [наси миньяк] }
  per100: { kcal: 178, proteinGrams: 3.1, fatGrams: 5, carbsGrams: 30.1 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221022
  portions: { serving: 245, cup: 160 }
  art: rice
  diet: vegetarian
  popularity: 3
- id: nasi-dagang
  name: { en: Nasi dagang, ru: 'Наси даганг, клейкий кокосовый рис' }
  aliases: { en: [], ru: [наси даганг] }
  per100: { kcal: 203, proteinGrams: 3.2, fatGrams: 4.9, carbsGrams: 36.6 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221020
  portions: { serving: 250 }
  art: rice
  diet: vegan
  popularity: 2
- id: nasi-campur
  name: { en: Nasi campur, ru: 'Наси чампур, рис с мясом и овощами' }
  aliases: { en: [economy rice, cai fan, nasi rames], ru: [наси чампур] }
  per100: { kcal: 123, proteinGrams: 6.2, fatGrams: 5, carbsGrams: 12.4 }
  source: Singapore HPB, SG FoodID, F05100032
  portions: { serving: 550 }
  art: rice
  diet: omni
  popularity: 4
- id: nasi-padang
  name: { en: Nasi padang, ru: 'Наси паданг, рис с карри и гарнирами' }
  aliases: { en: [nasi kandar], ru: [наси паданг] }
  per100: { kcal: 189, proteinGrams: 11.8, fatGrams: 8.1, carbsGrams: 17.9 }
  source: Singapore HPB, SG FoodID, F05100093
  portions: { serving: 540 }
  art: curry
  diet: omni
  popularity: 3
- id: chicken-rice-hainanese
  name: { en: Hainanese chicken rice, ru: Курица с рисом по-хайнаньски }
  aliases: { en: [nasi ayam, khao man gai, singapore chicken rice, com ga], ru: [као ман гай] }
  per100: { kcal: 147, proteinGrams: 6, fatGrams: 3.6, carbsGrams: 21.9 }
  source: Singapore HPB, SG FoodID, F05100133
  portions: { serving: 350 }
  art: rice
  diet: omni
  popularity: 10
- id: char-siu-rice
  name: { en: Char siu rice, ru: Рис со свининой чар сиу }
  aliases: { en: [char siew rice, barbecue pork rice, khao moo daeng], ru: [] }
  per100: { kcal: 170, proteinGrams: 8.8, fatGrams: 3.5, carbsGrams: 24.7 }
  source: Singapore HPB, SG FoodID, F05100013
  portions: { serving: 350 }
  art: rice
  diet: omni
  popularity: 5
- id: claypot-rice
  name: { en: Claypot chicken rice, ru: Рис с курицей в глиняном горшочке }
  aliases: { en: [claypot rice], ru: [] }
  per100: { kcal: 175, proteinGrams: 12.3, fatGrams: 5.2, carbsGrams: 17.8 }
  source: Singapore HPB, SG FoodID, F05100022
  portions: { serving: 540 }
  art: rice
  diet: omni
  popularity: 3
- id: pad-kra-pao-rice
  name: { en: Thai basil pork with rice, ru: Свинина с тайским базиликом и рисом }
  aliases: { en: [pad kra pao, pad krapow, pad ka prao, thai basil pork], ru: [пад крапао] }
  per100: { kcal: 145, proteinGrams: 6.8, fatGrams: 4.5, carbsGrams: 19 }
  source: Singapore HPB, SG FoodID, F05100143
  portions: { serving: 330 }
  art: rice
  diet: omni
  popularity: 6
- id: taro-rice
  name: { en: Taro rice, ru: Рис с таро }
  aliases: { en: [yam rice], ru: [] }
  per100: { kcal: 147, proteinGrams: 3.3, fatGrams: 1.6, carbsGrams: 29.6 }
  source: Singapore HPB, SG FoodID, F05100151
  portions: { serving: 250 }
  art: rice
  diet: omni
  popularity: 2
- id: ketupat
  name: { en: Ketupat, ru: 'Кетупат, прессованный рис' }
  aliases: { en: [lontong, nasi impit, compressed rice], ru: [лонтонг, кетупат] }
  per100: { kcal: 92, proteinGrams: 2.3, fatGrams: 0, carbsGrams: 20.8 }
  source: Singapore HPB, SG FoodID, F05100063
  portions: { piece: 95 }
  art: riceBall
  diet: vegan
  popularity: 3
- id: lo-mai-gai
  name: { en: Lo mai gai, ru: Клейкий рис с курицей на пару }
  aliases: { en: [lor mai kai, sticky rice in lotus leaf], ru: [] }
  per100: { kcal: 195, proteinGrams: 8.2, fatGrams: 7.5, carbsGrams: 23.5 }
  source: Singapore HPB, SG FoodID, F05100075
  portions: { piece: 230 }
  art: riceBall
  diet: omni
  popularity: 3
- id: zongzi
  name: { en: Sticky rice dumpling, ru: 'Цзунцзы, клейкий рис в листьях бамбука' }
  aliases: { en: [zongzi, bak chang, banh chung, banh tet], ru: [цзунцзы] }
  per100: { kcal: 209, proteinGrams: 6.4, fatGrams: 7.3, carbsGrams: 29.5 }
  source: Singapore HPB, SG FoodID, F07030012
  portions: { piece: 185 }
  art: riceBall
  diet: omni
  popularity: 3
- id: congee-pork
  name: { en: Congee with pork, ru: Конджи со свининой }
  aliases: { en: [pork congee, pork porridge, rice porridge with pork, jok moo], ru: [] }
  per100: { kcal: 61, proteinGrams: 2.4, fatGrams: 2.1, carbsGrams: 8 }
  source: Singapore HPB, SG FoodID, F05100077
  portions: { bowl: 450 }
  art: bowl
  diet: omni
  popularity: 5
- id: congee-fish
  name: { en: Congee with fish, ru: Конджи с рыбой }
  aliases: { en: [fish congee, rice porridge with fish, chao ca], ru: [] }
  per100: { kcal: 46, proteinGrams: 2.6, fatGrams: 0.8, carbsGrams: 7.2 }
  source: Singapore HPB, SG FoodID, F05100130
  portions: { bowl: 450 }
  art: bowl
  diet: omni
  popularity: 3

# Noodles
- id: yellow-noodles
  name: { en: 'Yellow wheat noodles, fresh', ru: Лапша пшеничная жёлтая свежая }
  aliases: { en: [yellow noodles, yellow mee, mee kuning], ru: [] }
  per100: { kcal: 207, proteinGrams: 4.5, fatGrams: 0.8, carbsGrams: 45.5 }
  source: Nutrient Composition of Malaysian Foods, 1997, 101062
  portions: { serving: 150 }
  art: noodles
  diet: vegan
  popularity: 3
- id: rice-noodles-flat
  name: { en: 'Flat rice noodles, fresh', ru: Лапша рисовая широкая свежая }
  aliases: { en: [flat rice noodles, kway teow, kuey teow, kuih teow, banh pho, ho fun], ru: [] }
  per100: { kcal: 140, proteinGrams: 3, fatGrams: 0, carbsGrams: 31.9 }
  source: Nutrient Composition of Malaysian Foods, 1997, 101026
  portions: { serving: 180 }
  art: noodles
  diet: vegan
  popularity: 4
- id: rice-noodle-rolls
  name: { en: Rice noodle rolls, ru: Рулеты из рисового теста }
  aliases: { en: [rice noodle sheet, cheung fun, chee cheong fun], ru: [] }
  per100: { kcal: 127, proteinGrams: 1.6, fatGrams: 1.9, carbsGrams: 24.9 }
  source: Singapore HPB, SG FoodID, F05100014
  portions: { serving: 260, piece: 85 }
  art: noodles
  diet: vegan
  popularity: 3
- id: char-kway-teow
  name: { en: Char kway teow, ru: 'Чар квей теоу, жареная широкая лапша' }
  aliases:
    {
      en: [fried kway teow, fried kuey teow, char kuey teow, kwetiau goreng, fried flat rice noodles],
      ru: [чар квей теоу],
    }
  per100: { kcal: 189, proteinGrams: 5.5, fatGrams: 9.1, carbsGrams: 21.3 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221007
  portions: { serving: 350 }
  art: noodles
  diet: omni
  popularity: 7
- id: bee-hoon-fried
  name: { en: Fried rice vermicelli, ru: Вермишель рисовая жареная }
  aliases: { en: [fried bee hoon, fried mee hoon, mee hoon goreng, bihun goreng], ru: [] }
  per100: { kcal: 173, proteinGrams: 4.3, fatGrams: 6.7, carbsGrams: 23.9 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221013
  portions: { serving: 250 }
  art: noodles
  diet: omni
  popularity: 7
- id: hokkien-mee
  name: { en: Hokkien mee, ru: 'Хоккиен ми, жареная лапша с креветками' }
  aliases: { en: [hokkien noodles], ru: [хоккиен ми] }
  per100: { kcal: 149, proteinGrams: 5.4, fatGrams: 8, carbsGrams: 13.4 }
  source: Singapore HPB, SG FoodID, F05060064
  portions: { serving: 450 }
  art: noodles
  diet: omni
  popularity: 5
- id: instant-noodles-drained
  name: { en: 'Instant noodles, drained and seasoned', ru: Лапша быстрого приготовления без бульона }
  aliases:
    {
      en:
        [
          instant mi goreng,
          indomie,
          maggi,
          maggi noodles,
          masala maggi,
          super noodles,
          two minute noodles,
          yippee noodles,
          mi goreng noodles,
        ],
      ru: [],
    }
  per100: { kcal: 206, proteinGrams: 5.2, fatGrams: 9, carbsGrams: 26 }
  source: Singapore HPB, SG FoodID, F05060066
  portions: { pack: 160 }
  art: noodles
  diet: omni
  popularity: 8
- id: wonton-noodles-dry
  name: { en: Wonton noodles with sauce, ru: Лапша с вонтонами и соусом }
  aliases: { en: [wonton noodles, wantan mee, wanton mee, kolo mee, mie ayam], ru: [] }
  per100: { kcal: 161, proteinGrams: 8.7, fatGrams: 5.5, carbsGrams: 19.1 }
  source: Singapore HPB, SG FoodID, F05060134
  portions: { serving: 380 }
  art: noodles
  diet: omni
  popularity: 5
- id: bak-chor-mee
  name: { en: Minced pork noodles, ru: Лапша со свиным фаршем }
  aliases: { en: [bak chor mee, mee pok, noodles with pork balls], ru: [] }
  per100: { kcal: 125, proteinGrams: 5, fatGrams: 3.6, carbsGrams: 17 }
  source: Singapore HPB, SG FoodID, F05060002
  portions: { bowl: 430 }
  art: noodles
  diet: omni
  popularity: 3
- id: hor-fun
  name: { en: Rice noodles in gravy, ru: Лапша рисовая в подливе }
  aliases: { en: [hor fun, wat tan hor, rad na, lad na], ru: [] }
  per100: { kcal: 85, proteinGrams: 2.5, fatGrams: 2.8, carbsGrams: 12.2 }
  source: Singapore HPB, SG FoodID, F05060112
  portions: { serving: 600 }
  art: noodles
  diet: omni
  popularity: 4
- id: mee-rebus
  name: { en: Mee rebus, ru: 'Ми ребус, лапша в густом соусе' }
  aliases: { en: [mee bandung, mee jawa, lor mee], ru: [ми ребус] }
  per100: { kcal: 113, proteinGrams: 4.2, fatGrams: 4.1, carbsGrams: 13.5 }
  source: Singapore HPB, SG FoodID, F05060084
  portions: { bowl: 550 }
  art: noodles
  diet: omni
  popularity: 3
- id: mee-siam
  name: { en: Mee siam, ru: 'Ми сиам, вермишель в кисло-сладком бульоне' }
  aliases: { en: [], ru: [ми сиам] }
  per100: { kcal: 110, proteinGrams: 3.2, fatGrams: 4.2, carbsGrams: 12.9 }
  source: Singapore HPB, SG FoodID, F05060085
  portions: { bowl: 600 }
  art: noodles
  diet: omni
  popularity: 3
- id: mee-soup
  name: { en: 'Wheat noodle soup, Malaysian', ru: Суп с жёлтой лапшой по-малайски }
  aliases: { en: [mee soup, mee sup, mee soto, yellow noodle soup], ru: [] }
  per100: { kcal: 68, proteinGrams: 3.6, fatGrams: 2.6, carbsGrams: 7.5 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221011
  portions: { bowl: 550 }
  art: noodles
  diet: omni
  popularity: 4
- id: curry-mee
  name: { en: Curry mee, ru: 'Карри ми, лапша в кокосовом карри' }
  aliases: { en: [mee kari, curry noodles], ru: [карри ми] }
  per100: { kcal: 129, proteinGrams: 2.9, fatGrams: 9, carbsGrams: 9 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221009
  portions: { bowl: 450 }
  art: noodles
  diet: omni
  popularity: 4
- id: asam-laksa
  name: { en: Asam laksa, ru: 'Асам лакса, кислый рыбный суп с лапшой' }
  aliases: { en: [assam laksa, penang laksa], ru: [асам лакса] }
  per100: { kcal: 59, proteinGrams: 2.8, fatGrams: 0.7, carbsGrams: 10.5 }
  source: Singapore HPB, SG FoodID, F05060093
  portions: { bowl: 600 }
  art: noodles
  diet: omni
  popularity: 4
- id: fish-ball-noodle-soup
  name: { en: Fish ball noodle soup, ru: Суп с лапшой и рыбными шариками }
  aliases: { en: [fishball noodle soup, fishball noodles, kway teow soup], ru: [] }
  per100: { kcal: 64, proteinGrams: 4.2, fatGrams: 0.8, carbsGrams: 9.7 }
  source: Singapore HPB, SG FoodID, F05060057
  portions: { bowl: 600 }
  art: noodles
  diet: omni
  popularity: 5
- id: prawn-noodle-soup
  name: { en: Prawn noodle soup, ru: Суп с лапшой и креветками }
  aliases: { en: [prawn mee, har mee], ru: [] }
  per100: { kcal: 65, proteinGrams: 3.4, fatGrams: 1.1, carbsGrams: 9.9 }
  source: Singapore HPB, SG FoodID, F05060106
  portions: { bowl: 600 }
  art: noodles
  diet: omni
  popularity: 4
- id: ban-mian
  name: { en: Ban mian, ru: 'Бань мянь, суп с домашней лапшой и анчоусами' }
  aliases: { en: [pan mee], ru: [бань мянь] }
  per100: { kcal: 76, proteinGrams: 3.2, fatGrams: 2.2, carbsGrams: 10.3 }
  source: Singapore HPB, SG FoodID, F05060005
  portions: { bowl: 650 }
  art: noodles
  diet: omni
  popularity: 3
- id: boat-noodles
  name: { en: Thai boat noodles, ru: Лодочная лапша по-тайски }
  aliases: { en: [boat noodles, kuay teow reua], ru: [] }
  per100: { kcal: 75, proteinGrams: 4, fatGrams: 2.2, carbsGrams: 9.8 }
  source: Singapore HPB, SG FoodID, F05060129
  portions: { bowl: 500 }
  art: noodles
  diet: omni
  popularity: 3
- id: mie-bakso
  name: { en: Bakso noodle soup, ru: 'Баксо, суп с фрикадельками и лапшой' }
  aliases: { en: [bakso, mie bakso], ru: [баксо] }
  per100: { kcal: 114, proteinGrams: 5.3, fatGrams: 3, carbsGrams: 16.4 }
  source: Tabel Komposisi Pangan Indonesia, 2020, AP086
  portions: { bowl: 350 }
  art: noodles
  diet: omni
  popularity: 5

# Soups
- id: soto-ayam
  name: { en: Soto ayam, ru: 'Сото аям, куриный суп с куркумой' }
  aliases: { en: [soto], ru: [сото аям] }
  per100: { kcal: 38, proteinGrams: 3.4, fatGrams: 1.4, carbsGrams: 3.1 }
  source: Singapore HPB, SG FoodID, F05060121
  portions: { bowl: 400 }
  art: stew
  diet: omni
  popularity: 4
- id: bak-kut-teh
  name: { en: Bak kut teh, ru: 'Бак кут те, суп из свиных рёбер с травами' }
  aliases: { en: [], ru: [бак кут те] }
  per100: { kcal: 143, proteinGrams: 9.6, fatGrams: 10.4, carbsGrams: 2.8 }
  source: Singapore HPB, SG FoodID, F06100018
  portions: { bowl: 400 }
  art: stew
  diet: omni
  popularity: 3
- id: yong-tau-foo
  name: { en: Yong tau foo, ru: 'Йонг тау фу, фаршированный тофу в бульоне' }
  aliases: { en: [yong tau fu], ru: [] }
  per100: { kcal: 75, proteinGrams: 2.9, fatGrams: 4.9, carbsGrams: 4.4 }
  source: Singapore HPB, SG FoodID, F08010063
  portions: { bowl: 600 }
  art: stew
  diet: omni
  popularity: 3
- id: sayur-lodeh
  name: { en: Vegetables in coconut milk, ru: Овощи в кокосовом молоке }
  aliases: { en: [sayur lodeh, sayur lemak], ru: [] }
  per100: { kcal: 80, proteinGrams: 3.3, fatGrams: 5.3, carbsGrams: 4 }
  source: Singapore HPB, SG FoodID, F14080029
  portions: { bowl: 250 }
  art: curry
  diet: omni
  popularity: 4
- id: sayur-asem
  name: { en: Sayur asem, ru: 'Саюр асем, овощной суп с тамариндом' }
  aliases: { en: [tamarind vegetable soup], ru: [саюр асем] }
  per100: { kcal: 29, proteinGrams: 0.7, fatGrams: 0.6, carbsGrams: 5 }
  source: Tabel Komposisi Pangan Indonesia, 2020, DP047
  portions: { bowl: 250 }
  art: stew
  diet: vegan
  popularity: 2

# Meat, fish and soy
- id: chicken-coconut-gravy
  name: { en: Chicken in coconut milk, ru: Курица в кокосовом молоке }
  aliases: { en: [ayam masak lemak, opor ayam, gulai ayam], ru: [] }
  per100: { kcal: 164, proteinGrams: 12.1, fatGrams: 11.8, carbsGrams: 2.3 }
  source: Singapore HPB, SG FoodID, F11020004
  portions: { serving: 150 }
  art: curry
  diet: omni
  popularity: 4
- id: chicken-sambal
  name: { en: Chicken in sambal, ru: Курица в соусе самбал }
  aliases: { en: [sambal chicken, ayam sambal, ayam masak merah, ayam balado], ru: [] }
  per100: { kcal: 206, proteinGrams: 22.9, fatGrams: 12.1, carbsGrams: 1.4 }
  source: Singapore HPB, SG FoodID, F11020046
  portions: { serving: 120 }
  art: poultry
  diet: omni
  popularity: 3
- id: satay
  name: { en: Chicken satay, ru: Сатэ из курицы }
  aliases: { en: [satay, sate], ru: [] }
  per100: { kcal: 243, proteinGrams: 18.9, fatGrams: 12.9, carbsGrams: 12.7 }
  source: Nutrient Composition of Malaysian Foods, 1997, 222016
  portions: { piece: 15, serving: 120 }
  art: skewer
  diet: omni
  popularity: 10
- id: satay-beef
  name: { en: Beef satay, ru: Сатэ из говядины }
  aliases: { en: [sate sapi, satay daging], ru: [] }
  per100: { kcal: 240, proteinGrams: 20.4, fatGrams: 7.8, carbsGrams: 22.1 }
  source: Nutrient Composition of Malaysian Foods, 1997, 222006
  portions: { piece: 15, serving: 120 }
  art: skewer
  diet: omni
  popularity: 4
- id: char-siu
  name: { en: Char siu, ru: Свинина чар сиу }
  aliases: { en: [char siew, chinese barbecue pork], ru: [чар сиу] }
  per100: { kcal: 220, proteinGrams: 25.7, fatGrams: 9.7, carbsGrams: 6.5 }
  source: Singapore HPB, SG FoodID, F06100012
  portions: { serving: 70 }
  art: steak
  diet: omni
  popularity: 6
- id: pork-belly-braised
  name: { en: Pork belly braised in soy sauce, ru: 'Свиная грудинка, тушённая в соевом соусе' }
  aliases: { en: [braised pork belly, thit kho, moo palo, babi kecap], ru: [] }
  per100: { kcal: 244, proteinGrams: 16.6, fatGrams: 16.9, carbsGrams: 7 }
  source: Singapore HPB, SG FoodID, F06100009
  portions: { serving: 120 }
  art: meatOnBone
  diet: omni
  popularity: 5
- id: pork-floss
  name: { en: Pork floss, ru: 'Жоусун, сушёная свиная стружка' }
  aliases: { en: [meat floss, rousong, moo yong], ru: [жоусун] }
  per100: { kcal: 392, proteinGrams: 32.3, fatGrams: 5.9, carbsGrams: 52.2 }
  source: Singapore HPB, SG FoodID, F06110004
  portions: { spoon: 10 }
  art: bacon
  diet: omni
  popularity: 2
- id: chinese-sausage
  name: { en: Chinese sausage, ru: Колбаса китайская сладкая }
  aliases: { en: [lap cheong, lap xuong, kun chiang], ru: [] }
  per100: { kcal: 516, proteinGrams: 27.7, fatGrams: 40.7, carbsGrams: 10.3 }
  source: Nutrient Composition of Malaysian Foods, 1997, 108038
  portions: { piece: 40 }
  art: hotDog
  diet: omni
  popularity: 3
- id: fish-balls
  name: { en: Fish balls, ru: Фрикадельки рыбные азиатские }
  aliases: { en: [fishballs], ru: [фишболы] }
  per100: { kcal: 75, proteinGrams: 10.3, fatGrams: 1.4, carbsGrams: 5.4 }
  source: Singapore HPB, SG FoodID, F03040010
  portions: { piece: 18, serving: 90 }
  art: skewer
  diet: omni
  popularity: 4
- id: otak-otak
  name: { en: Otak-otak, ru: 'Отак-отак, рыбная паста в банановом листе' }
  aliases: { en: [otah, fish custard, hor mok, mok pa], ru: [отак-отак] }
  per100: { kcal: 98, proteinGrams: 5.8, fatGrams: 6.4, carbsGrams: 4.2 }
  source: Singapore HPB, SG FoodID, F03040011
  portions: { piece: 30, serving: 100 }
  art: fish
  diet: omni
  popularity: 2
- id: pempek
  name: { en: Pempek, ru: 'Пемпек, рыбные клёцки с тапиокой' }
  aliases: { en: [empek-empek], ru: [пемпек] }
  per100: { kcal: 173, proteinGrams: 7.2, fatGrams: 1.2, carbsGrams: 33.4 }
  source: Tabel Komposisi Pangan Indonesia, 2020, GP083
  portions: { piece: 60 }
  art: dumpling
  diet: omni
  popularity: 2
# The figures are of black pomfret.
- id: fish-sambal
  name: { en: Fish fried with chili, ru: Рыба жареная в соусе самбал }
  aliases: { en: [sambal fish, ikan goreng berlada, ikan balado, fish fried in chili], ru: [] }
  per100: { kcal: 242, proteinGrams: 24.3, fatGrams: 14.6, carbsGrams: 3.4 }
  source: Nutrient Composition of Malaysian Foods, 1997, 223005
  portions: { piece: 90 }
  art: fish
  diet: omni
  popularity: 3
- id: asam-pedas
  name: { en: Asam pedas, ru: 'Асам педас, рыба в остро-кислом соусе' }
  aliases: { en: [assam fish, fish in tamarind], ru: [асам педас] }
  per100: { kcal: 73, proteinGrams: 12.3, fatGrams: 2.2, carbsGrams: 1.2 }
  source: Singapore HPB, SG FoodID, F03020001
  portions: { serving: 150 }
  art: curry
  diet: omni
  popularity: 2
- id: stingray-grilled
  name: { en: 'Stingray, grilled with sambal', ru: Скат на гриле с самбалом }
  aliases: { en: [stingray, sting ray, ikan pari], ru: [] }
  per100: { kcal: 167, proteinGrams: 16.4, fatGrams: 8.2, carbsGrams: 6.8 }
  source: Singapore HPB, SG FoodID, F03060025
  portions: { serving: 200 }
  art: fish
  diet: omni
  popularity: 2
- id: anchovies-sambal
  name: { en: Dried anchovies in sambal, ru: Анчоусы сушёные в соусе самбал }
  aliases: { en: [sambal ikan bilis, anchovies fried in chili], ru: [] }
  per100: { kcal: 316, proteinGrams: 28.2, fatGrams: 20.9, carbsGrams: 3.8 }
  source: Nutrient Composition of Malaysian Foods, 1997, 223003
  portions: { spoon: 15, serving: 40 }
  art: fish
  diet: omni
  popularity: 2
- id: prawns-sambal
  name: { en: Prawns in sambal, ru: Креветки в соусе самбал }
  aliases: { en: [sambal prawns, sambal udang], ru: [] }
  per100: { kcal: 122, proteinGrams: 9.2, fatGrams: 7.6, carbsGrams: 4.2 }
  source: Singapore HPB, SG FoodID, F03060023
  portions: { serving: 100 }
  art: shrimp
  diet: omni
  popularity: 3
- id: squid-sambal
  name: { en: Squid in sambal, ru: Кальмар в соусе самбал }
  aliases: { en: [sambal squid, sambal sotong, cuttlefish fried in chili], ru: [] }
  per100: { kcal: 148, proteinGrams: 13.3, fatGrams: 7.7, carbsGrams: 6.3 }
  source: Nutrient Composition of Malaysian Foods, 1997, 223007
  portions: { serving: 100 }
  art: squid
  diet: omni
  popularity: 2
- id: cockles
  name: { en: 'Cockles, raw or blanched', ru: Моллюски сердцевидки }
  aliases: { en: [cockles, kerang], ru: [] }
  per100: { kcal: 79, proteinGrams: 13.5, fatGrams: 0.7, carbsGrams: 4.7 }
  source: Singapore HPB, SG FoodID, F03050010
  portions: { serving: 50 }
  art: oyster
  diet: omni
  popularity: 3
- id: tempeh-fried
  name: { en: 'Tempeh, fried', ru: Темпе жареный }
  aliases: { en: [tempe goreng, fried tempe, fried fermented soybeans], ru: [] }
  per100: { kcal: 336, proteinGrams: 20, fatGrams: 28, carbsGrams: 7.8 }
  source: Tabel Komposisi Pangan Indonesia, 2020, CP083
  portions: { piece: 25 }
  art: beans
  diet: vegan
  popularity: 5

# Salads and dips
- id: gado-gado
  name: { en: Gado-gado, ru: 'Гадо-гадо, овощи с арахисовым соусом' }
  aliases: { en: [pecel], ru: [гадо-гадо] }
  per100: { kcal: 157, proteinGrams: 7.1, fatGrams: 9.5, carbsGrams: 10.5 }
  source: Singapore HPB, SG FoodID, F14080013
  portions: { serving: 350 }
  art: salad
  diet: vegetarian
  popularity: 5
- id: rojak
  name: { en: Rojak, ru: 'Роджак, фруктовый салат с креветочной пастой' }
  aliases: { en: [rujak], ru: [роджак] }
  per100: { kcal: 190, proteinGrams: 5, fatGrams: 7.7, carbsGrams: 23 }
  source: Singapore HPB, SG FoodID, F08010018
  portions: { serving: 300 }
  art: salad
  diet: omni
  popularity: 3
- id: pasembur
  name: { en: Indian rojak, ru: 'Пасембур, салат из оладий с арахисовым соусом' }
  aliases: { en: [pasembur, rojak mamak], ru: [пасембур] }
  per100: { kcal: 164, proteinGrams: 5.9, fatGrams: 8.7, carbsGrams: 15.4 }
  source: Singapore HPB, SG FoodID, F08010036
  portions: { serving: 400 }
  art: salad
  diet: omni
  popularity: 2
- id: shrimp-paste
  name: { en: Shrimp paste, ru: Паста креветочная }
  aliases: { en: [belacan, terasi, kapi, mam tom], ru: [креветочная паста] }
  per100: { kcal: 155, proteinGrams: 22.3, fatGrams: 2.9, carbsGrams: 9.9 }
  source: Tabel Komposisi Pangan Indonesia, 2020, NP011
  portions: { teaspoon: 6 }
  art: jar
  diet: omni
  popularity: 3

# Vegetables
- id: chinese-broccoli
  name: { en: 'Chinese broccoli, cooked', ru: Брокколи китайская варёная }
  aliases: { en: [chinese broccoli, chinese kale, gai lan, kai lan, kailan], ru: [кай-лан] }
  usda: '11969'
  portions: { serving: 90, cup: 88 }
  art: leafyGreen
  diet: vegan
  popularity: 4
- id: chinese-broccoli-stir-fried
  name: { en: 'Chinese broccoli, stir-fried', ru: Брокколи китайская жареная }
  aliases: { en: [fried chinese kale, fried kailan], ru: [] }
  per100: { kcal: 75, proteinGrams: 1.7, fatGrams: 5.9, carbsGrams: 3.7 }
  source: Singapore HPB, SG FoodID, F14080048
  portions: { serving: 100 }
  art: leafyGreen
  diet: omni
  popularity: 3
- id: choy-sum
  name: { en: 'Choy sum, cooked', ru: 'Чой-сум, листовая капуста варёная' }
  aliases: { en: [choy sum, chye sim, sawi, chinese mustard leaves, mustard leaves], ru: [чой-сум] }
  usda: '11271'
  portions: { serving: 90, cup: 140 }
  art: leafyGreen
  diet: vegan
  popularity: 3
# The figures are of stir-fried bok choy.
- id: asian-greens-stir-fried
  name: { en: 'Asian greens, stir-fried', ru: Капуста листовая жареная по-азиатски }
  aliases:
    {
      en:
        [
          fried bok choy,
          fried pak choi,
          fried choy sum,
          fried mustard greens,
          fried mustard leaves,
          fried chinese cabbage,
          fried celery cabbage,
        ],
      ru: [],
    }
  per100: { kcal: 58, proteinGrams: 1.6, fatGrams: 4.9, carbsGrams: 1.6 }
  source: Singapore HPB, SG FoodID, F14080037
  portions: { serving: 100 }
  art: leafyGreen
  diet: omni
  popularity: 4
- id: winged-beans
  name: { en: 'Winged beans, cooked', ru: Бобы крылатые варёные }
  aliases: { en: [winged beans, angled beans, kacang botol], ru: [] }
  usda: '11596'
  portions: { serving: 60 }
  art: peas
  diet: vegan
  popularity: 2
- id: petai
  name: { en: Petai beans, ru: Бобы петаи }
  aliases: { en: [petai, stink beans, fried petai beans], ru: [] }
  per100: { kcal: 124, proteinGrams: 10, fatGrams: 1.8, carbsGrams: 16.9 }
  source: Nutrient Composition of Malaysian Foods, 1997, 105076
  portions: { serving: 30 }
  art: beans
  diet: vegan
  popularity: 2
- id: winter-melon
  name: { en: 'Winter melon, cooked', ru: Тыква восковая варёная }
  aliases: { en: [winter melon, wax gourd, ash gourd], ru: [] }
  usda: '11594'
  portions: { serving: 100, cup: 175 }
  art: melon
  diet: vegan
  popularity: 3
- id: lotus-root
  name: { en: 'Lotus root, cooked', ru: Корень лотоса варёный }
  aliases: { en: [lotus root], ru: [корень лотоса] }
  usda: '11255'
  portions: { serving: 60, slice: 9 }
  art: potato
  diet: vegan
  popularity: 3
- id: papaya-green
  name: { en: Green papaya, ru: Папайя зелёная }
  aliases: { en: [unripe papaya], ru: [] }
  per100: { kcal: 29, proteinGrams: 2.1, fatGrams: 0.1, carbsGrams: 4.9 }
  source: Tabel Komposisi Pangan Indonesia, 2020, DR133
  portions: { cup: 100 }
  art: mango
  diet: vegan
  popularity: 2

# Fruit
- id: rambutan
  name: { en: Rambutan, ru: Рамбутан }
  per100: { kcal: 59, proteinGrams: 0.7, fatGrams: 0.1, carbsGrams: 13.9 }
  source: Nutrient Composition of Malaysian Foods, 1997, 106084
  portions: { piece: 18, serving: 100 }
  art: cherries
  diet: vegan
  popularity: 6
- id: mangosteen
  name: { en: Mangosteen, ru: Мангостин }
  aliases: { en: [manggis], ru: [мангустин] }
  per100: { kcal: 63, proteinGrams: 0.6, fatGrams: 0.6, carbsGrams: 15.6 }
  source: Tabel Komposisi Pangan Indonesia, 2020, ER064
  portions: { piece: 30, serving: 100 }
  art: peach
  diet: vegan
  popularity: 6
- id: langsat
  name: { en: Langsat, ru: Лангсат }
  aliases: { en: [longkong, duku, lanzones], ru: [лонгконг] }
  per100: { kcal: 56, proteinGrams: 0.9, fatGrams: 0.2, carbsGrams: 14.3 }
  source: Tabel Komposisi Pangan Indonesia, 2020, ER051
  portions: { piece: 12, serving: 100 }
  art: grapes
  diet: vegan
  popularity: 3
- id: water-apple
  name: { en: Water apple, ru: Яблоко яванское }
  aliases: { en: [wax apple, rose apple, java apple, jambu air], ru: [чомпу] }
  usda: '09312'
  portions: { piece: 55 }
  art: apple
  diet: vegan
  popularity: 3
- id: salak
  name: { en: Salak, ru: Змеиный фрукт }
  aliases: { en: [snake fruit], ru: [фрукт салак] }
  per100: { kcal: 77, proteinGrams: 0.7, fatGrams: 0.1, carbsGrams: 18.4 }
  source: Nutrient Composition of Malaysian Foods, 1997, 106086
  portions: { piece: 45 }
  art: pear
  diet: vegan
  popularity: 2
- id: jujube
  name: { en: 'Jujube, fresh', ru: Унаби свежий }
  aliases: { en: [jujube], ru: [зизифус, унаби] }
  usda: '09146'
  portions: { piece: 20, serving: 100 }
  art: greenApple
  diet: vegan
  popularity: 3
# The figures are of pisang abu, the closest cultivar in the table.
- id: banana-nam-wa
  name: { en: Nam wa banana, ru: Банан тайский нам ва }
  aliases: { en: [namwa banana, pisang awak, pisang abu], ru: [] }
  per100: { kcal: 124, proteinGrams: 1.3, fatGrams: 0.1, carbsGrams: 29.6 }
  source: Nutrient Composition of Malaysian Foods, 1997, 106005
  portions: { piece: 55 }
  art: banana
  diet: vegan
  popularity: 2
- id: coconut-young
  name: { en: Young coconut flesh, ru: Мякоть молодого кокоса }
  aliases: { en: [young coconut, tender coconut flesh], ru: [] }
  per100: { kcal: 68, proteinGrams: 1, fatGrams: 0.9, carbsGrams: 14 }
  source: Tabel Komposisi Pangan Indonesia, 2020, ER046
  portions: { serving: 80 }
  art: coconut
  diet: vegan
  popularity: 3

# Breads and snacks
- id: kaya
  name: { en: Kaya, ru: 'Кайя, кокосовый джем' }
  aliases: { en: [coconut jam, egg jam, seri kaya], ru: [кокосовый джем, кайя] }
  per100: { kcal: 261, proteinGrams: 2.2, fatGrams: 2.8, carbsGrams: 56.7 }
  source: Nutrient Composition of Malaysian Foods, 1997, 107003
  portions: { spoon: 18, teaspoon: 6 }
  art: jar
  diet: vegetarian
  popularity: 4
- id: kaya-toast
  name: { en: Kaya toast, ru: Тост с кокосовым джемом и маслом }
  aliases: { en: [roti bakar], ru: [] }
  per100: { kcal: 400, proteinGrams: 6.5, fatGrams: 21.9, carbsGrams: 43.2 }
  source: Singapore HPB, SG FoodID, F05020057
  portions: { serving: 94 }
  art: sandwich
  diet: vegetarian
  popularity: 4
- id: roti-telur
  name: { en: Roti telur, ru: Роти с яйцом }
  aliases: { en: [egg prata, roti canai with egg], ru: [] }
  per100: { kcal: 264, proteinGrams: 9.2, fatGrams: 10, carbsGrams: 34.2 }
  source: Nutrient Composition of Malaysian Foods, 1997, 221024
  portions: { piece: 135 }
  art: flatbread
  diet: vegetarian
  popularity: 3
- id: murtabak
  name: { en: Murtabak, ru: 'Муртабак, лепёшка с мясом и яйцом' }
  aliases: { en: [martabak telur], ru: [муртабак] }
  per100: { kcal: 258, proteinGrams: 12.9, fatGrams: 14.7, carbsGrams: 18.6 }
  source: Singapore HPB, SG FoodID, F05020064
  portions: { piece: 330, slice: 80 }
  art: stuffedFlatbread
  diet: omni
  popularity: 3
- id: youtiao
  name: { en: Youtiao, ru: 'Ютяо, жареные палочки из теста' }
  aliases:
    {
      en: [you tiao, yau char kwai, yau car kue, fried dough stick, chinese cruller, patongko, cakwe],
      ru: [ютяо],
    }
  per100: { kcal: 417, proteinGrams: 8, fatGrams: 21.9, carbsGrams: 46.9 }
  source: Nutrient Composition of Malaysian Foods, 1997, 212024
  portions: { piece: 40 }
  art: baguette
  diet: vegan
  popularity: 4
- id: pau-vegetable
  name: { en: Steamed vegetable bun, ru: Паровая булочка с овощами }
  aliases: { en: [vegetable pau, vegetable bao], ru: [] }
  per100: { kcal: 187, proteinGrams: 4.8, fatGrams: 3.1, carbsGrams: 34.9 }
  source: Singapore HPB, SG FoodID, F05020118
  portions: { piece: 80 }
  art: dumpling
  diet: vegan
  popularity: 2
- id: pau-red-bean
  name: { en: Steamed red bean bun, ru: Паровая булочка с бобовой пастой }
  aliases: { en: [red bean pau, red bean bun, tau sar pau], ru: [] }
  per100: { kcal: 301, proteinGrams: 6.7, fatGrams: 7.6, carbsGrams: 48.9 }
  source: Singapore HPB, SG FoodID, F05020102
  portions: { piece: 63 }
  art: dumpling
  diet: vegan
  popularity: 3
- id: popiah
  name: { en: Popiah, ru: 'Попиа, свежий ролл с хикамой' }
  aliases: { en: [popia], ru: [попиа] }
  per100: { kcal: 184, proteinGrams: 6.2, fatGrams: 6.8, carbsGrams: 24.6 }
  source: Nutrient Composition of Malaysian Foods, 1997, 213026
  portions: { piece: 70 }
  art: burrito
  diet: omni
  popularity: 3
- id: bakwan
  name: { en: Bakwan, ru: 'Бакван, овощные оладьи во фритюре' }
  aliases: { en: [cucur, gorengan], ru: [бакван] }
  per100: { kcal: 280, proteinGrams: 8.2, fatGrams: 10.2, carbsGrams: 39 }
  source: Tabel Komposisi Pangan Indonesia, 2020, AP031
  portions: { piece: 40 }
  art: falafel
  diet: vegetarian
  popularity: 3
- id: cucur-badak
  name: { en: Cucur badak, ru: Пончики из батата с острым кокосом }
  per100: { kcal: 253, proteinGrams: 5.5, fatGrams: 9.6, carbsGrams: 36.1 }
  source: Nutrient Composition of Malaysian Foods, 1997, 213004
  portions: { piece: 35 }
  art: falafel
  diet: omni
  popularity: 2
- id: fish-crackers
  name: { en: 'Fish crackers, fried', ru: Чипсы рыбные из тапиоки }
  aliases: { en: [fish crackers, keropok, kerupuk, krupuk], ru: [крупук] }
  per100: { kcal: 504, proteinGrams: 5.6, fatGrams: 28.1, carbsGrams: 57.1 }
  source: Tabel Komposisi Pangan Indonesia, 2020, BP042
  portions: { handful: 20, piece: 5 }
  art: cracker
  diet: omni
  popularity: 3
- id: cream-crackers
  name: { en: Cream crackers, ru: Крекеры слоёные несладкие }
  aliases: { en: [cream cracker biscuit, jacob's crackers], ru: [] }
  per100: { kcal: 500, proteinGrams: 9.1, fatGrams: 23.4, carbsGrams: 64 }
  source: Singapore HPB, SG FoodID, F11080020
  portions: { piece: 8 }
  art: cracker
  diet: vegetarian
  popularity: 12
- id: peanuts-boiled
  name: { en: 'Peanuts, boiled', ru: Арахис варёный }
  usda: '16088'
  portions: { handful: 30, cup: 180 }
  art: peanuts
  diet: vegan
  popularity: 4

# Sweets
- id: kuih-lapis
  name: { en: Kuih lapis, ru: 'Куих лапис, слоёный рисовый десерт' }
  aliases: { en: [kueh lapis, kue lapis, khanom chan, kuih, kueh], ru: [куих лапис] }
  per100: { kcal: 174, proteinGrams: 1, fatGrams: 5, carbsGrams: 31.3 }
  source: Singapore HPB, SG FoodID, F11090050
  portions: { piece: 70 }
  art: cake
  diet: vegan
  popularity: 4
- id: kuih-seri-muka
  name: { en: Kuih seri muka, ru: 'Сери мука, клейкий рис с пандановым кремом' }
  aliases: { en: [seri muka, kueh salat], ru: [сери мука] }
  per100: { kcal: 151, proteinGrams: 3.3, fatGrams: 4.5, carbsGrams: 24.2 }
  source: Singapore HPB, SG FoodID, F11090033
  portions: { piece: 55 }
  art: cake
  diet: vegetarian
  popularity: 2
- id: kuih-talam
  name: { en: Kuih talam, ru: 'Куих талам, кокосовый десерт с панданом' }
  aliases: { en: [kueh talam], ru: [куих талам] }
  per100: { kcal: 186, proteinGrams: 1.4, fatGrams: 5.6, carbsGrams: 32.5 }
  source: Singapore HPB, SG FoodID, F11090034
  portions: { piece: 65 }
  art: cake
  diet: vegan
  popularity: 2
- id: kuih-lopes
  name: { en: Kuih lopes, ru: 'Лопес, клейкий рис с кокосом и сиропом' }
  aliases: { en: [kueh lopes, lopes pulut, lupis], ru: [] }
  per100: { kcal: 168, proteinGrams: 3.2, fatGrams: 2.4, carbsGrams: 33.3 }
  source: Singapore HPB, SG FoodID, F11090030
  portions: { piece: 72 }
  art: riceBall
  diet: vegan
  popularity: 2
- id: kuih-ketayap
  name: { en: Kuih ketayap, ru: Блинчик пандановый с кокосом }
  aliases: { en: [kueh dadar, dadar gulung], ru: [] }
  per100: { kcal: 254, proteinGrams: 4.3, fatGrams: 11.5, carbsGrams: 33.2 }
  source: Singapore HPB, SG FoodID, F11090026
  portions: { piece: 50 }
  art: pancakes
  diet: vegetarian
  popularity: 2
- id: kuih-keria
  name: { en: Kuih keria, ru: Пончик из батата в глазури }
  aliases: { en: [sweet potato doughnut], ru: [] }
  per100: { kcal: 236, proteinGrams: 2.6, fatGrams: 3.9, carbsGrams: 47.7 }
  source: Nutrient Composition of Malaysian Foods, 1997, 212019
  portions: { piece: 40 }
  art: doughnut
  diet: vegan
  popularity: 2
- id: bingka-ubi
  name: { en: Bingka ubi, ru: 'Бингка, запеканка из маниока' }
  aliases: { en: [kuih bingka, baked tapioca cake], ru: [бингка] }
  per100: { kcal: 221, proteinGrams: 1.2, fatGrams: 4.2, carbsGrams: 44.5 }
  source: Nutrient Composition of Malaysian Foods, 1997, 213001
  portions: { piece: 70 }
  art: cake
  diet: vegetarian
  popularity: 2
- id: onde-onde
  name: { en: Onde-onde, ru: 'Онде-онде, рисовые шарики с пальмовым сахаром' }
  aliases: { en: [ondeh ondeh, klepon], ru: [онде-онде] }
  per100: { kcal: 272, proteinGrams: 2.7, fatGrams: 10, carbsGrams: 44.5 }
  source: Singapore HPB, SG FoodID, F11090041
  portions: { piece: 20 }
  art: riceBall
  diet: vegan
  popularity: 3
- id: tangyuan
  name: { en: Tangyuan in syrup, ru: 'Танъюань, рисовые шарики в сиропе' }
  aliases: { en: [tangyuan, tang yuan, sticky rice ball dessert, bua loy], ru: [танъюань] }
  per100: { kcal: 130, proteinGrams: 2.7, fatGrams: 5.7, carbsGrams: 16.9 }
  source: Singapore HPB, SG FoodID, F02050029
  portions: { bowl: 250 }
  art: bowl
  diet: vegan
  popularity: 3
- id: apam-balik
  name: { en: Apam balik, ru: 'Апам балик, толстый блин с арахисом' }
  aliases: { en: [min jiang kueh, martabak manis, peanut pancake], ru: [апам балик] }
  per100: { kcal: 314, proteinGrams: 9.9, fatGrams: 13.2, carbsGrams: 37 }
  source: Singapore HPB, SG FoodID, F11090036
  portions: { piece: 110 }
  art: pancakes
  diet: vegetarian
  popularity: 3
- id: love-letters
  name: { en: Love letter wafers, ru: 'Куих капит, хрустящие кокосовые вафли' }
  aliases: { en: [love letters, kuih kapit, thong muan], ru: [куих капит] }
  per100: { kcal: 431, proteinGrams: 8.9, fatGrams: 11.5, carbsGrams: 72.8 }
  source: Singapore HPB, SG FoodID, F11080033
  portions: { piece: 13 }
  art: cookie
  diet: vegetarian
  popularity: 2
- id: mooncake
  name: { en: Mooncake, ru: Лунный пряник }
  aliases: { en: [moon cake, lotus paste mooncake], ru: [юэбин] }
  per100: { kcal: 381, proteinGrams: 5.6, fatGrams: 17.3, carbsGrams: 50.8 }
  source: Singapore HPB, SG FoodID, F07030002
  portions: { slice: 40, piece: 160 }
  art: mooncake
  diet: vegetarian
  popularity: 5
- id: wife-cake
  name: { en: Wife cake, ru: Слойка с восковой тыквой }
  aliases: { en: [lao po bing, lao po bing pastry], ru: [] }
  per100: { kcal: 426, proteinGrams: 4.6, fatGrams: 21.5, carbsGrams: 53.5 }
  source: Singapore HPB, SG FoodID, F11110016
  portions: { piece: 72 }
  art: pie
  diet: omni
  popularity: 2
- id: cendol
  name: { en: Cendol, ru: 'Чендол, десерт со льдом и кокосовым молоком' }
  aliases: { en: [chendol, lod chong, es dawet], ru: [чендол] }
  per100: { kcal: 81, proteinGrams: 1.5, fatGrams: 3.1, carbsGrams: 10.1 }
  source: Singapore HPB, SG FoodID, F02020002
  portions: { bowl: 350 }
  art: shavedIce
  diet: vegan
  popularity: 3
- id: ais-kacang
  name: { en: Ais kacang, ru: 'Айс качанг, колотый лёд с сиропом и фасолью' }
  aliases: { en: [ice kacang, es campur], ru: [айс качанг] }
  per100: { kcal: 63, proteinGrams: 1.2, fatGrams: 0.3, carbsGrams: 14.1 }
  source: Singapore HPB, SG FoodID, F02020007
  portions: { bowl: 425 }
  art: shavedIce
  diet: vegetarian
  popularity: 2
- id: mung-bean-dessert
  name: { en: Mung bean dessert soup, ru: Сладкий суп из маша с кокосовым молоком }
  aliases: { en: [bubur kacang, sweet mung bean soup, che dau xanh], ru: [] }
  per100: { kcal: 104, proteinGrams: 4.6, fatGrams: 3.2, carbsGrams: 14.1 }
  source: Singapore HPB, SG FoodID, F02050005
  portions: { bowl: 250 }
  art: bowl
  diet: vegan
  popularity: 3
- id: bubur-cha-cha
  name: { en: Bubur cha cha, ru: Батат и таро в сладком кокосовом молоке }
  aliases: { en: [bo bo cha cha, kolak], ru: [] }
  per100: { kcal: 151, proteinGrams: 1.9, fatGrams: 9.5, carbsGrams: 14.7 }
  source: Singapore HPB, SG FoodID, F02050004
  portions: { bowl: 250 }
  art: bowl
  diet: vegan
  popularity: 2
- id: jobs-tears-dry
  name: { en: "Job's tears, dry", ru: 'Коикс, крупа сухая' }
  aliases: { en: [adlay, coix seed], ru: [коикс] }
  per100: { kcal: 324, proteinGrams: 11, fatGrams: 4, carbsGrams: 61 }
  source: Tabel Komposisi Pangan Indonesia, 2020, AR019
  portions: { serving: 50 }
  art: grain
  diet: vegan
  popularity: 2
# The figures are of herbal jelly with syrup.
- id: grass-jelly
  name: { en: Grass jelly in syrup, ru: Желе травяное в сиропе }
  aliases: { en: [grass jelly, cincau, herbal jelly, guilinggao, gui ling gao, turtle jelly], ru: [] }
  per100: { kcal: 30, proteinGrams: 0.1, fatGrams: 0, carbsGrams: 7.3 }
  source: Singapore HPB, SG FoodID, F02030007
  portions: { bowl: 240 }
  art: custard
  diet: vegan
  popularity: 3

# Drinks
- id: kopi
  name: { en: Coffee with condensed milk, ru: Кофе со сгущёнкой }
  aliases: { en: [kopi, kopi susu], ru: [кофе со сгущенным молоком] }
  per100: { kcal: 77, proteinGrams: 0.7, fatGrams: 2.2, carbsGrams: 13.7 }
  source: Singapore HPB, SG FoodID, D09010035
  portions: { cup: 200 }
  art: coffee
  diet: vegetarian
  popularity: 10
  liquid: true
- id: kopi-o
  name: { en: Kopi O, ru: 'Копи о, сладкий чёрный кофе' }
  aliases: { en: [kopi tubruk], ru: [копи о] }
  per100: { kcal: 31, proteinGrams: 0.2, fatGrams: 0, carbsGrams: 7.6 }
  source: Singapore HPB, SG FoodID, D09010039
  portions: { cup: 200 }
  art: coffee
  diet: vegan
  popularity: 3
  liquid: true
- id: kopi-c
  name: { en: Kopi C, ru: 'Копи си, кофе с концентрированным молоком' }
  aliases: { en: [], ru: [копи си] }
  per100: { kcal: 52, proteinGrams: 0.8, fatGrams: 1.3, carbsGrams: 9.3 }
  source: Singapore HPB, SG FoodID, D09010036
  portions: { cup: 200 }
  art: coffee
  diet: vegetarian
  popularity: 2
  liquid: true
# The figures are of iced kopi, which is also strong coffee with condensed milk.
- id: coffee-vietnamese-iced
  name: { en: Vietnamese iced coffee, ru: Кофе по-вьетнамски со льдом }
  aliases: { en: [vietnamese coffee, ca phe sua da, iced kopi, kopi peng], ru: [вьетнамский кофе] }
  per100: { kcal: 60, proteinGrams: 0.5, fatGrams: 1.7, carbsGrams: 10.7 }
  source: Singapore HPB, SG FoodID, D09010032
  portions: { glass: 300 }
  art: coffee
  diet: vegetarian
  popularity: 8
  liquid: true
- id: teh-c
  name: { en: Teh C, ru: 'Те си, чай с концентрированным молоком' }
  aliases: { en: [], ru: [те си] }
  per100: { kcal: 50, proteinGrams: 0.7, fatGrams: 1.4, carbsGrams: 8.7 }
  source: Singapore HPB, SG FoodID, D09020067
  portions: { cup: 200 }
  art: tea
  diet: vegetarian
  popularity: 2
  liquid: true
- id: thai-milk-tea
  name: { en: Thai iced tea, ru: Чай тайский со льдом и молоком }
  aliases: { en: [thai tea, thai milk tea, cha yen], ru: [тайский чай] }
  per100: { kcal: 69, proteinGrams: 0.8, fatGrams: 2.3, carbsGrams: 11.2 }
  source: Singapore HPB, SG FoodID, D09020078
  portions: { glass: 400 }
  art: bubbleTea
  diet: vegetarian
  popularity: 7
  liquid: true
- id: sirap-bandung
  name: { en: Rose syrup milk, ru: 'Бандунг, молоко с розовым сиропом' }
  aliases: { en: [sirap bandung, bandung drink], ru: [бандунг] }
  per100: { kcal: 35, proteinGrams: 0.5, fatGrams: 0.8, carbsGrams: 6.5 }
  source: Singapore HPB, SG FoodID, D05010001
  portions: { glass: 300 }
  art: tropicalDrink
  diet: vegetarian
  popularity: 2
  liquid: true
- id: cultured-milk-drink
  name: { en: 'Cultured milk drink, sweetened', ru: Напиток кисломолочный сладкий «Якульт» }
  aliases: { en: [yakult, vitagen, cultured drink], ru: [якульт] }
  per100: { kcal: 66, proteinGrams: 1.3, fatGrams: 0, carbsGrams: 15 }
  source: Singapore HPB, SG FoodID, D02010004
  portions: { bottle: 80 }
  art: milk
  diet: vegetarian
  popularity: 8
  liquid: true
