import type { reminders as english } from '../en/reminders';
import type { RussianMessages } from '../russianMessages';

export const reminders: RussianMessages<typeof english> = {
  title: 'Напоминания',
  on: 'Вкл.',
  off: 'Выкл.',
  hour: 'Часы',
  minute: 'Минуты',
  intro: {
    title: 'Напомним вовремя',
    message: 'Уведомления о воде и еде приходят в выбранное вами время и только пока они нужны.',
    action: 'Включить напоминания',
  },
  offer: {
    title: 'Напоминать о важном?',
    message: 'Напомним о воде и еде, пришлём подсказку тренера и предупредим, если серия под угрозой.',
    accept: 'Да, напоминать',
    decline: 'Не нужно',
  },
  deniedMessage: 'Чтобы получать напоминания, разрешите уведомления для Dayring в настройках телефона.',
  switch: 'Напоминать',
  scheduledThrough: 'Запланированы по {{date}} и продлеваются, когда вы открываете Dayring.',
  meals: {
    title: 'Еда',
    footnote: 'О записанном приёме пищи мы не напоминаем.',
    turnOff: 'Выключить',
  },
  water: {
    title: 'Вода',
    switch: 'Напоминать о воде',
    footnote: 'Когда норма выполнена, напоминаний до завтра не будет.',
    add: 'Добавить время',
  },
  scheduleFailed: 'Телефон не принял уведомление. Перезапустите Dayring, чтобы повторить.',
  groups: {
    reminders: 'Напоминания о воде и еде',
    hints: 'Подсказки тренера',
    restTimer: 'Таймер отдыха',
    streakRescue: 'Серия',
  },
  addGlass: 'Добавить стакан',
  notifications: {
    waterTitle: 'Пора выпить воды',
    waterToday: 'На сегодня осталось {{amount}}',
    waterBody: 'Стакан сейчас — и норма ближе.',
    mealTitles: {
      breakfast: 'Что на завтрак?',
      lunch: 'Что на обед?',
      dinner: 'Что на ужин?',
      snack: 'Время перекусить?',
    },
    mealBody: 'Запишите, пока не забылось.',
    renewalTitle: 'Продолжим напоминать?',
    renewalBody: 'Это последнее напоминание. Откройте Dayring, и они возобновятся.',
  },
};
