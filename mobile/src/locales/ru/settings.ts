import type { settings as english } from '../en/settings';
import type { RussianMessages } from '../russianMessages';

export const settings: RussianMessages<typeof english> = {
  title: 'Настройки',
  general: 'Основные',
  system: 'Как в телефоне',
  language: {
    title: 'Язык',
    en: 'English',
    ru: 'Русский',
  },
  units: {
    title: 'Единицы',
    metric: 'Кг и см',
    imperial: 'Фунты и футы',
  },
  appearance: {
    title: 'Оформление',
    systemDetail: 'Светлая или тёмная',
    theme: 'Тема',
    themes: {
      light: 'Светлая',
      dark: 'Тёмная',
      matcha: 'Матча',
      glacier: 'Ледник',
      blossom: 'Сакура',
      dune: 'Дюна',
      forest: 'Лес',
      ocean: 'Океан',
      ember: 'Угли',
      nebula: 'Космос',
    },
    icon: 'Значок приложения',
    icons: {
      Classic: 'Классика',
      Midnight: 'Полночь',
      Coral: 'Коралл',
      Matcha: 'Матча',
      Ocean: 'Океан',
      Nebula: 'Космос',
    },
    iconNote: 'Значки бесплатны и меняются, только когда вы выбираете их здесь.',
    iconNeedsRestart: 'Чтобы снова сменить значок, закройте Dayring и откройте заново.',
    iconFailed: 'Не удалось сменить значок. Попробуйте ещё раз.',
  },
  about: {
    title: 'О приложении',
    version: 'Версия {{version}}',
    foodCount_one: '{{count, number}} продукт в телефоне',
    foodCount_few: '{{count, number}} продукта в телефоне',
    foodCount_many: '{{count, number}} продуктов в телефоне',
    foodCount_other: '{{count, number}} продукта в телефоне',
    credits: 'Источники',
    sources: {
      usda: {
        title: 'USDA FoodData Central',
        text: 'Обычные и фирменные продукты. Общественное достояние.',
      },
      openFoodFacts: {
        title: 'Open Food Facts',
        text: 'Продукты из российских магазинов от участников проекта. Лицензия ODbL.',
      },
      ciqual: {
        title: 'Anses Ciqual',
        text: 'Французская таблица состава продуктов, 2020 и 2025. Лицензия Etalab 2.0.',
      },
      sgFoodId: {
        title: 'SG FoodID',
        text: 'Содержит сведения из Singapore Food Insights Database (SG FoodID), полученные 23 ноября 2026 года от Health Promotion Board на условиях go.gov.sg/termsofuse-hpbsgfoodid.',
      },
      nationalTables: {
        title: 'Национальные таблицы состава',
        text: 'Продукты разных кухонь. Эфиопия (© Ethiopian Public Health Institute), Бразилия (TACO от NEPA-UNICAMP и IBGE), Бангладеш, Индонезия, Италия, Колумбия, Малайзия, Мексика, Перу, Тунис, Филиппины, Центральная Америка и Шри-Ланка.',
      },
      nhs: {
        title: 'NHS и Public Health England',
        text: 'Рецепты и состав продуктов. Содержит сведения государственного сектора по лицензии Open Government Licence v3.0.',
      },
      usRecipes: {
        title: 'US Veterans Affairs и NHLBI',
        text: 'Рецепты. Общественное достояние.',
      },
      strength: {
        title: 'van den Hoek и др., 2024',
        text: 'Силовые нормативы пауэрлифтеров. CC BY 4.0.',
      },
      plates: {
        title: 'FoodSeg103 и Nutrition5k',
        text: 'Фото и порции, на которых обучено распознавание блюд. Apache 2.0 и CC BY 4.0.',
      },
      art: {
        title: 'Fluent Emoji',
        text: 'Иллюстрации Microsoft. Лицензия MIT.',
      },
    },
  },
  exactAlarms: {
    title: 'Напоминания могут опаздывать',
    message:
      'Разрешите Dayring «Будильники и напоминания», чтобы уведомления и таймер отдыха срабатывали вовремя.',
  },
  privacy: {
    title: 'Приватность',
    headline: 'Ваш дневник — ваш',
    summary: 'В Dayring нет рекламы, трекеров и аналитики. Мы не продаём ваши данные.',
    groups: {
      phone: 'Остаётся в телефоне',
      server: 'Отправляется на наш сервер',
      others: 'Кто ещё участвует',
      control: 'Решаете вы',
    },
    items: {
      bodyPhotos: {
        title: 'Фото тела',
        text: 'Хранятся под блокировкой телефона и не попадают ни в одну резервную копию.',
      },
      camera: {
        title: 'Счётчик повторений и штрихкоды',
        text: 'Кадры обрабатываются на телефоне, не сохраняются и не отправляются.',
      },
      voice: {
        title: 'Ваш голос',
        text: 'Микрофон включается только по нажатию, а речь распознаётся на телефоне.',
      },
      calendar: {
        title: 'События календаря',
        text: 'Видны в вашем дне, но их текст никуда не отправляется.',
      },
      backup: {
        title: 'Резервная копия',
        text: 'Если вы вошли и копия включена, мы храним ваш дневник только для вашего аккаунта.',
      },
      photos: {
        title: 'Фото еды и этикеток',
        text: 'Отправляются без геометки, распознаются и не сохраняются.',
      },
      coach: {
        title: 'Вопросы тренеру',
        text: 'Отправляются с вашим профилем и сводкой дневника и не хранятся нигде, кроме вашей копии.',
      },
      health: {
        title: 'Шаги и активная энергия',
        text: 'Отправляются только итоги дня и только в сводке для тренера.',
      },
      arena: {
        title: 'Арена',
        text: 'Получает ваш ник, часовой пояс, даты, очки и повторения. Другие игроки не видят ваш вес, еду и цели.',
      },
      account: {
        title: 'Аккаунт и подписка',
        text: 'Мы храним адрес или номер для входа и состояние подписки. Без аккаунта вместо них — случайный идентификатор.',
      },
      providers: {
        title: 'Сервер, вход и оплата',
        text: 'Наш сервер работает в Google Firebase, а коды доставляет почтовый или SMS-сервис. Оплату, а по вашему выбору и вход, проводит Apple или Google.',
      },
      system: {
        title: 'Службы вашего телефона',
        text: 'Чтение вслух, диктовка на часах и голосовые помощники подчиняются настройкам приватности телефона.',
      },
      export: {
        title: 'Заберите данные',
        text: 'Весь дневник можно выгрузить таблицей в настройках.',
      },
      delete: {
        title: 'Удалите данные',
        text: 'Выключите копию — и она удалится с сервера. Удаление аккаунта стирает всё.',
      },
    },
  },
};
