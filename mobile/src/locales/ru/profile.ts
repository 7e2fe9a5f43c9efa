import type { profile as english } from '../en/profile';
import type { RussianMessages } from '../russianMessages';

export const profile: RussianMessages<typeof english> = {
  title: 'Обо мне',
  weight: {
    title: 'Утренний вес',
    add: 'Записать вес',
    edit: 'Утренний вес: {{weight}}',
    saved: 'Вес записан: {{weight}}',
    deleted: 'Вес удалён',
    start: 'Старт {{weight}}',
    goal: 'Цель {{weight}}',
    progress: 'Путь к желаемому весу',
  },
  goalReached: {
    title: 'Цель {{weight}} достигнута!',
    lose: 'Норма калорий всё ещё рассчитана на похудение. Удерживайте вес или поставьте новую цель.',
    gain: 'Норма калорий всё ещё рассчитана на набор веса. Удерживайте вес или поставьте новую цель.',
    action: 'Выбрать новую цель',
  },
  proposal: {
    title: 'Обновить цели?',
    message: 'При весе {{weight}} советуем {{proposed}} в день вместо {{current}}.',
    accept: 'Обновить',
    decline: 'Оставить',
  },
  goals: {
    title: 'Цели и план',
    perDay: '{{kcal}} в день',
    targets: 'Цели на день',
    plan: 'Ваш план',
    body: 'О вас',
    recalculate: 'Рассчитать заново',
    saved: 'Сохранено. Прошлые дни не изменятся.',
  },
};
