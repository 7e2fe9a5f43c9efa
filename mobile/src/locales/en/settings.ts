export const settings = {
  title: 'Settings',
  general: 'General',
  system: 'Same as phone',
  language: {
    title: 'Language',
    en: 'English',
    ru: 'Русский',
  },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
  },
  appearance: {
    title: 'Appearance',
    systemDetail: 'Light or Dark, as your phone is',
    theme: 'Theme',
    themes: {
      light: 'Light',
      dark: 'Dark',
      matcha: 'Matcha',
      glacier: 'Glacier',
      blossom: 'Blossom',
      dune: 'Dune',
      forest: 'Forest',
      ocean: 'Ocean',
      ember: 'Ember',
      nebula: 'Nebula',
    },
    icon: 'App icon',
    icons: {
      Classic: 'Classic',
      Midnight: 'Midnight',
      Coral: 'Coral',
      Matcha: 'Matcha',
      Ocean: 'Ocean',
      Nebula: 'Nebula',
    },
    iconNote: 'Icons are free, and change only when you choose one here.',
    iconNeedsRestart: 'Close Dayring and open it again to change the icon once more.',
    iconFailed: 'The icon couldn’t be changed. Try again.',
  },
  about: {
    title: 'About Dayring',
    version: 'Version {{version}}',
    foodCount_one: '{{count, number}} food on this phone',
    foodCount_other: '{{count, number}} foods on this phone',
    credits: 'Sources',
    sources: {
      usda: {
        title: 'USDA FoodData Central',
        text: 'Generic and branded foods. Public domain.',
      },
      openFoodFacts: {
        title: 'Open Food Facts',
        text: 'Products sold in Russia, from its contributors. Open Database License.',
      },
      ciqual: {
        title: 'Anses Ciqual',
        text: 'French food composition table, 2020 and 2025. Etalab Open Licence 2.0.',
      },
      sgFoodId: {
        title: 'SG FoodID',
        text: 'Contains information from Singapore Food Insights Database (SG FoodID) accessed on 23 November 2026 from Health Promotion Board which is made available under the terms found at go.gov.sg/termsofuse-hpbsgfoodid.',
      },
      nationalTables: {
        title: 'National food tables',
        text: 'Regional foods. Ethiopia (© Ethiopian Public Health Institute), Brazil (TACO by NEPA-UNICAMP, and IBGE), Bangladesh, Central America, Colombia, Indonesia, Italy, Malaysia, Mexico, Peru, the Philippines, Sri Lanka and Tunisia.',
      },
      nhs: {
        title: 'NHS and Public Health England',
        text: 'Recipes and food figures. Contains public sector information licensed under the Open Government Licence v3.0.',
      },
      usRecipes: {
        title: 'US Veterans Affairs and NHLBI',
        text: 'Recipes. Public domain.',
      },
      strength: {
        title: 'van den Hoek et al., 2024',
        text: 'Strength norms of powerlifters. CC BY 4.0.',
      },
      plates: {
        title: 'FoodSeg103 and Nutrition5k',
        text: 'The photos and portions that plate recognition learned from. Apache 2.0 and CC BY 4.0.',
      },
      art: {
        title: 'Fluent Emoji',
        text: 'Pictures by Microsoft. MIT License.',
      },
    },
  },
  exactAlarms: {
    title: 'Reminders may come late',
    message: 'Allow “Alarms & reminders” for Dayring to get reminders and the rest timer on time.',
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your diary is yours',
    summary: 'Dayring has no ads, trackers or analytics, and never sells your data.',
    groups: {
      phone: 'Stays on this phone',
      server: 'Goes to our server',
      others: 'Who else takes part',
      control: 'You decide',
    },
    items: {
      bodyPhotos: {
        title: 'Body photos',
        text: 'Kept behind your phone’s lock, and left out of every backup.',
      },
      camera: {
        title: 'The rep counter and barcodes',
        text: 'Camera frames are read on the phone, and never saved or sent.',
      },
      voice: {
        title: 'Your voice',
        text: 'The microphone works only after a tap, and speech becomes text on the phone.',
      },
      calendar: {
        title: 'Calendar events',
        text: 'Shown in your day, and their text is never sent.',
      },
      backup: {
        title: 'Your backup',
        text: 'When you are signed in and backup is on, we keep a copy of your diary for your account alone.',
      },
      photos: {
        title: 'Meal and label photos',
        text: 'Sent without their location, read, and not kept.',
      },
      coach: {
        title: 'Questions to the coach',
        text: 'Sent with your profile and a summary of your log, and not kept outside your backup.',
      },
      health: {
        title: 'Steps and active energy',
        text: 'Only daily totals are sent, and only in the summary that goes to the coach.',
      },
      arena: {
        title: 'Arena',
        text: 'Gets your nickname, time zone, dates, points and reps. Other players never see your weight, meals or goals.',
      },
      account: {
        title: 'Your account and subscription',
        text: 'We keep the address or number that you sign in with, and the state of your subscription. Without an account, a random ID stands in for you.',
      },
      providers: {
        title: 'Hosting, sign-in and payment',
        text: 'Our server runs on Google’s Firebase, and a mail or SMS service delivers your codes. Apple or Google handles payment, and sign-in if you choose it.',
      },
      system: {
        title: 'Your phone’s own services',
        text: 'Reading aloud, dictation on the watch and voice assistants follow your phone’s privacy settings.',
      },
      export: {
        title: 'Take it with you',
        text: 'Export the whole diary as a spreadsheet in Settings.',
      },
      delete: {
        title: 'Delete it',
        text: 'Turning backup off deletes the server copy. Deleting your account removes everything.',
      },
    },
  },
} as const;
