- id: beef-cooked
  name: { en: 'Beef, cooked', ru: Говядина готовая }
  aliases: { en: [beef, meat, cow meat, ox meat, buffalo meat, bovine meat], ru: [говядина, мясо] }
  usda: '13361'
  portions: { serving: 100, slice: 30 }
  art: steak
  diet: omni
  popularity: 80
- id: beef-raw
  name: { en: 'Beef, raw', ru: Говядина сырая }
  aliases: { en: [], ru: [] }
  usda: '23482'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 58
- id: beef-lean-raw
  name: { en: 'Beef, lean, raw', ru: Говядина постная сырая }
  aliases: { en: [low-fat raw beef], ru: [говядина постная, нежирная говядина] }
  usda: '23485'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 42
- id: beef-boiled
  name: { en: 'Beef, boiled', ru: Говядина отварная }
  aliases: { en: [], ru: [варёная говядина, варёное мясо] }
  usda: '13407'
  portions: { serving: 100, slice: 30 }
  art: steak
  diet: omni
  popularity: 68
- id: beef-braised
  name: { en: 'Beef, braised', ru: Говядина тушёная }
  aliases: { en: [stewed beef, chuck steak, swiss steak], ru: [тушёное мясо] }
  usda: '23090'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 60
- id: beef-stewing-raw
  name: { en: 'Stewing beef, raw', ru: Говядина для тушения сырая }
  aliases:
    {
      en: [stewing beef, beef chuck, braising steak, beef shin, raw diced beef],
      ru: [говядина для тушения, говяжья лопатка],
    }
  usda: '23093'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 26
- id: beef-roast
  name: { en: Roast beef, ru: Говядина запечённая }
  aliases: { en: [topside, silverside, eye of round, top round], ru: [ростбиф] }
  usda: '13399'
  portions: { serving: 100, slice: 30 }
  art: steak
  diet: omni
  popularity: 50
- id: beef-pot-roast
  name: { en: Pot roast, ru: Говяжья лопатка томлёная }
  aliases: { en: [chuck roast], ru: [] }
  usda: '13373'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 24
- id: steak-sirloin
  name: { en: 'Beef steak, sirloin', ru: Стейк из говядины }
  aliases:
    {
      en:
        [
          beef steak,
          steak,
          grilled steak,
          rump steak,
          sirloin,
          sirloin steak,
          fried steak,
          fried beef steak,
          pan-fried steak,
          rump,
          flat iron,
          flat iron steak,
          tri tip,
          minute steak,
          top sirloin,
          sizzle steak,
        ],
      ru: [стейк, жареная говядина, лангет],
    }
  usda: '13451'
  portions: { piece: 200, serving: 100 }
  art: steak
  diet: omni
  popularity: 76
- id: steak-sirloin-raw
  name: { en: 'Sirloin steak, raw', ru: Стейк из говядины сырой }
  aliases: { en: [], ru: [] }
  usda: '13929'
  portions: { piece: 250 }
  art: steak
  diet: omni
  popularity: 28
- id: steak-ribeye
  name: { en: Ribeye steak, ru: Стейк рибай }
  aliases:
    {
      en: [rib eye, ribeye, scotch fillet, tomahawk steak, delmonico, entrecote, wagyu steak],
      ru: [рибай, антрекот],
    }
  usda: '23227'
  portions: { piece: 250, serving: 100 }
  art: steak
  diet: omni
  popularity: 50
- id: steak-ribeye-raw
  name: { en: 'Ribeye steak, raw', ru: Стейк рибай сырой }
  aliases: { en: [], ru: [] }
  usda: '23230'
  portions: { piece: 300 }
  art: steak
  diet: omni
  popularity: 20
- id: steak-strip
  name: { en: Strip steak, ru: Стейк стриплойн }
  aliases: { en: [new york strip, striploin, ny strip, strip steak, ny strip steak], ru: [стейк нью-йорк] }
  usda: '13445'
  portions: { piece: 220, serving: 100 }
  art: steak
  diet: omni
  popularity: 30
- id: steak-t-bone
  name: { en: T-bone steak, ru: Стейк тибон }
  aliases: { en: [porterhouse], ru: [] }
  usda: '13473'
  portions: { piece: 300, serving: 100 }
  art: steak
  diet: omni
  popularity: 22
- id: steak-flank
  name: { en: Flank steak, ru: Стейк фланк }
  aliases: { en: [london broil], ru: [] }
  usda: '13948'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 22
- id: steak-skirt
  name: { en: Skirt steak, ru: Стейк мачете }
  aliases: { en: [carne asada, arrachera, hanger steak, bavette, onglet], ru: [] }
  usda: '23214'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 16
- id: beef-tenderloin
  name: { en: 'Beef tenderloin, grilled', ru: Говяжья вырезка на гриле }
  aliases:
    {
      en:
        [
          beef tenderloin,
          filet mignon,
          fillet steak,
          eye fillet,
          beef fillet,
          chateaubriand,
          beef medallions,
        ],
      ru: [говяжья вырезка, филе-миньон, медальоны из говядины],
    }
  usda: '13439'
  portions: { piece: 150 }
  art: steak
  diet: omni
  popularity: 36
- id: beef-tenderloin-raw
  name: { en: 'Beef tenderloin, raw', ru: Говяжья вырезка сырая }
  aliases: { en: [], ru: [] }
  usda: '23342'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 22
- id: beef-brisket
  name: { en: 'Beef brisket, braised', ru: Говяжья грудинка тушёная }
  aliases: { en: [beef brisket, brisket, burnt ends, smoked brisket], ru: [говяжья грудинка, брискет] }
  usda: '13367'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 26
- id: beef-brisket-raw
  name: { en: 'Beef brisket, raw', ru: Говяжья грудинка сырая }
  aliases: { en: [], ru: [] }
  usda: '13803'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 12
- id: beef-ribs
  name: { en: 'Beef short ribs, braised', ru: Говяжьи рёбра тушёные }
  aliases: { en: [beef short ribs, short rib, beef ribs], ru: [говяжьи рёбра] }
  usda: '23125'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 20
- id: beef-ground-cooked
  name: { en: 'Ground beef, cooked', ru: Фарш говяжий жареный }
  aliases:
    {
      en:
        [
          ground beef,
          minced beef,
          beef mince,
          mince,
          ground meat,
          minced meat,
          taco meat,
          hamburger meat,
          80/20 ground beef,
        ],
      ru: [],
    }
  usda: '23570'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 74
- id: beef-ground-raw
  name: { en: 'Ground beef, raw', ru: Фарш говяжий сырой }
  aliases: { en: [raw beef mince], ru: [фарш, говяжий фарш] }
  usda: '23567'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 54
- id: beef-ground-lean-raw
  name: { en: 'Ground beef, 5% fat, raw', ru: Фарш говяжий 5% сырой }
  aliases: { en: [extra lean beef mince], ru: [] }
  usda: '23557'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 40
- id: beef-ground-10-raw
  name: { en: 'Ground beef, 10% fat, raw', ru: Фарш говяжий 10% сырой }
  aliases: { en: [], ru: [] }
  usda: '23562'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 38
- id: beef-ground-20-raw
  name: { en: 'Ground beef, 20% fat, raw', ru: Фарш говяжий 20% сырой }
  aliases: { en: [], ru: [] }
  usda: '23572'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 34
- id: beef-ground-lean-cooked
  name: { en: 'Ground beef, lean, cooked', ru: Фарш говяжий постный жареный }
  aliases:
    {
      en: [lean mince, lean ground beef, lean beef mince, 93/7 ground beef, 93/7 beef, 90/10 ground beef],
      ru: [фарш говяжий постный],
    }
  usda: '23560'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 44
- id: beef-patty
  name: { en: 'Beef patty, grilled', ru: Бифштекс рубленый }
  aliases:
    {
      en:
        [
          beef patty,
          burger patty,
          raw burger,
          hamburger patty,
          burger without bun,
          bunless burger,
          quarter pounder patty,
        ],
      ru: [бифштекс, котлета для бургера, бургер без булки],
    }
  usda: '23568'
  portions: { piece: 85 }
  art: steak
  diet: omni
  popularity: 46
- id: veal-cooked
  name: { en: 'Veal, cooked', ru: Телятина готовая }
  aliases: { en: [veal, osso buco], ru: [телятина, отварная телятина] }
  usda: '17091'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 36
- id: veal-raw
  name: { en: 'Veal, raw', ru: Телятина сырая }
  aliases: { en: [], ru: [] }
  usda: '17088'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 22
- id: veal-ground-raw
  name: { en: 'Ground veal, raw', ru: Фарш телячий сырой }
  aliases: { en: [ground veal], ru: [фарш телячий] }
  usda: '17142'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 8
- id: pork-cooked
  name: { en: 'Pork, cooked', ru: Свинина готовая }
  aliases: { en: [pork], ru: [свинина] }
  usda: '10188'
  portions: { serving: 100, slice: 30 }
  art: steak
  diet: omni
  popularity: 72
- id: pork-raw
  name: { en: 'Pork, raw', ru: Свинина сырая }
  aliases: { en: [], ru: [] }
  usda: '10187'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 48
- id: pork-lean-raw
  name: { en: 'Pork, lean, raw', ru: Свинина постная сырая }
  aliases: { en: [], ru: [свинина постная, нежирная свинина] }
  usda: '10002'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 32
- id: pork-roast
  name: { en: Roast pork, ru: Свинина запечённая }
  aliases: { en: [pork loin], ru: [] }
  usda: '10023'
  portions: { serving: 100, slice: 30 }
  art: steak
  diet: omni
  popularity: 50
- id: pork-braised
  name: { en: 'Pork, braised', ru: Свинина тушёная }
  aliases: { en: [stewed pork], ru: [] }
  usda: '10021'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 46
- id: pork-fried
  name: { en: 'Pork, fried', ru: Свинина жареная }
  aliases: { en: [], ru: [жареное мясо] }
  usda: '10197'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 54
- id: pork-chop
  name: { en: 'Pork chop, grilled', ru: Стейк из свинины }
  aliases: { en: [pork chop, pork steak, pork loin steak], ru: [корейка на гриле, эскалоп, свинина на кости] }
  usda: '10038'
  portions: { piece: 150 }
  art: steak
  diet: omni
  popularity: 58
- id: pork-loin-raw
  name: { en: 'Pork loin, raw', ru: Свиная корейка сырая }
  aliases: { en: [raw pork chop], ru: [свиная корейка] }
  usda: '10062'
  portions: { piece: 180 }
  art: steak
  diet: omni
  popularity: 26
- id: pork-tenderloin
  name: { en: 'Pork tenderloin, roasted', ru: Свиная вырезка запечённая }
  aliases: { en: [pork tenderloin, pork fillet, pork medallions], ru: [свиная вырезка, медальоны из свинины] }
  usda: '10222'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 40
- id: pork-tenderloin-raw
  name: { en: 'Pork tenderloin, raw', ru: Свиная вырезка сырая }
  aliases: { en: [], ru: [] }
  usda: '10218'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 26
- id: pork-shoulder-raw
  name: { en: 'Pork shoulder, raw', ru: Свиная лопатка сырая }
  aliases: { en: [pork shoulder], ru: [свиная лопатка] }
  usda: '10070'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 18
- id: pork-neck-raw
  name: { en: 'Pork neck, raw', ru: Свиная шея сырая }
  aliases: { en: [boston butt], ru: [] }
  usda: '10080'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 20
- id: pork-neck-roasted
  name: { en: 'Pork neck, roasted', ru: Свиная шея запечённая }
  aliases: { en: [pork neck], ru: [свиная шея, шейка] }
  usda: '10083'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 26
- id: pork-belly-raw
  name: { en: 'Pork belly, raw', ru: Свиная грудинка сырая }
  aliases: { en: [pork belly], ru: [свиная грудинка] }
  usda: '10005'
  portions: { serving: 100 }
  art: bacon
  diet: omni
  popularity: 24
- id: pork-ribs
  name: { en: 'Pork ribs, roasted', ru: Свиные рёбра запечённые }
  aliases: { en: [pork ribs, ribs, spare ribs], ru: [свиные рёбра, рёбрышки, рёбра, копчёные рёбра] }
  usda: '10940'
  portions: { serving: 150, piece: 35 }
  art: meatOnBone
  diet: omni
  popularity: 44
- id: pork-ribs-raw
  name: { en: 'Pork ribs, raw', ru: Свиные рёбра сырые }
  aliases: { en: [], ru: [] }
  usda: '10088'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 14
- id: pork-shank
  name: { en: 'Pork knuckle, roasted', ru: Рулька запечённая }
  aliases: { en: [pork knuckle, ham hock], ru: [рулька] }
  usda: '10017'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 20
- id: pork-ground-raw
  name: { en: 'Ground pork, raw', ru: Фарш свиной сырой }
  aliases: { en: [raw pork mince], ru: [фарш свиной] }
  usda: '10219'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 34
- id: pork-ground-cooked
  name: { en: 'Ground pork, cooked', ru: Фарш свиной жареный }
  aliases: { en: [ground pork, pork mince], ru: [] }
  usda: '10220'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 26
- id: pulled-pork
  name: { en: Pulled pork, ru: Рваная свинина }
  aliases: { en: [barbecue pork], ru: [] }
  usda: '22972'
  portions: { serving: 150, cup: 249 }
  art: steak
  diet: omni
  popularity: 32
- id: lamb-cooked
  name: { en: 'Lamb, cooked', ru: Баранина готовая }
  aliases: { en: [lamb, mutton, sheep meat], ru: [баранина, ягнятина] }
  usda: '17002'
  portions: { serving: 100 }
  art: meatOnBone
  diet: omni
  popularity: 46
- id: lamb-raw
  name: { en: 'Lamb, raw', ru: Баранина сырая }
  aliases: { en: [], ru: [] }
  usda: '17001'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 24
- id: lamb-lean-raw
  name: { en: 'Lamb, lean, raw', ru: Баранина постная сырая }
  aliases: { en: [diced lamb], ru: [баранина постная] }
  usda: '17059'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 16
- id: lamb-leg
  name: { en: 'Leg of lamb, roasted', ru: Баранья нога запечённая }
  aliases:
    {
      en: [leg of lamb, roast lamb, lamb shoulder, lamb steak, lamb rump, slow cooked lamb, pulled lamb],
      ru: [баранья нога],
    }
  usda: '17012'
  portions: { serving: 100, slice: 30 }
  art: meatOnBone
  diet: omni
  popularity: 26
- id: lamb-chop
  name: { en: 'Lamb chop, grilled', ru: Баранья корейка на гриле }
  aliases: { en: [lamb chop, lamb cutlet, rack of lamb, lamb loin chop], ru: [баранья корейка, каре ягнёнка] }
  usda: '17024'
  portions: { piece: 65 }
  art: meatOnBone
  diet: omni
  popularity: 28
- id: lamb-shank
  name: { en: 'Lamb shank, braised', ru: Баранья голяшка тушёная }
  aliases: { en: [lamb shank], ru: [баранья голяшка, тушёная баранина] }
  usda: '17008'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 16
- id: lamb-ground-raw
  name: { en: 'Ground lamb, raw', ru: Фарш бараний сырой }
  aliases: { en: [ground lamb, lamb mince, raw lamb mince], ru: [фарш бараний] }
  usda: '17224'
  portions: { serving: 100 }
  art: steak
  diet: omni
  popularity: 14
- id: rabbit-stewed
  name: { en: 'Rabbit, stewed', ru: Кролик тушёный }
  aliases: { en: [rabbit], ru: [кролик, крольчатина] }
  usda: '17179'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 30
- id: rabbit-raw
  name: { en: 'Rabbit, raw', ru: Кролик сырой }
  aliases: { en: [], ru: [] }
  usda: '17177'
  portions: { serving: 150 }
  art: meatOnBone
  diet: omni
  popularity: 14
- id: frog-legs
  name: { en: 'Frog legs, raw', ru: Лягушачьи лапки }
  aliases: { en: [frog, frog legs], ru: [] }
  usda: '80200'
  portions: { serving: 100, piece: 45 }
  art: meatOnBone
  diet: omni
  popularity: 2
- id: venison
  name: { en: 'Venison, roasted', ru: Оленина запечённая }
  aliases: { en: [venison, deer, venison steak, elk], ru: [оленина] }
  usda: '17165'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 14
- id: goat-meat
  name: { en: 'Goat meat, roasted', ru: Козлятина запечённая }
  aliases: { en: [goat meat], ru: [козлятина] }
  usda: '17169'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 8
- id: horse-meat
  name: { en: 'Horse meat, roasted', ru: Конина запечённая }
  aliases: { en: [horse meat], ru: [конина, жая] }
  usda: '17171'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 8
- id: moose-meat
  name: { en: 'Moose, roasted', ru: Лосятина запечённая }
  aliases: { en: [moose], ru: [лосятина] }
  usda: '17173'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 5
- id: wild-boar
  name: { en: 'Wild boar, roasted', ru: Мясо кабана запечённое }
  aliases: { en: [wild boar], ru: [мясо кабана, кабан, кабанятина] }
  usda: '17159'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 4
- id: bison-ground
  name: { en: 'Ground bison, cooked', ru: Фарш из бизона жареный }
  aliases: { en: [ground bison], ru: [фарш из бизона] }
  usda: '17331'
  portions: { serving: 150 }
  art: steak
  diet: omni
  popularity: 8
