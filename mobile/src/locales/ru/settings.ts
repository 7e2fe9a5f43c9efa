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
    metric: 'Метрические',
    imperial: 'Имперские',
  },
  appearance: {
    title: 'Оформление',
    light: 'Светлая',
    dark: 'Тёмная',
  },
};
