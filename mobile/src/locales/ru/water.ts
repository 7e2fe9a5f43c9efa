import type { water as english } from '../en/water';
import type { RussianMessages } from '../russianMessages';

export const water: RussianMessages<typeof english> = {
  title: 'Вода',
  tileLabel: 'Вода: {{amount}} из {{target}}',
  addAmount: 'Добавить {{amount}} воды',
  added: 'Добавлено {{amount}} воды',
  deleteAmount: 'Удалить {{amount}} в {{time}}',
  deleted: 'Удалено {{amount}} воды',
  ofTarget: 'из {{target}}',
  toGo: 'Осталось {{amount}}',
  reached: 'Норма выполнена. Отлично!',
  customAmount: 'Другой объём',
  amount: 'Объём',
  logTitle: 'Выпито',
  empty: {
    title: 'Воды пока нет',
    message: 'Нажмите на объём выше, чтобы сделать первую запись.',
  },
  targetNote: 'Норма зависит от веса и растёт с каждой записанной тренировкой.',
};
