import type { progress as english } from '../en/progress';
import type { RussianMessages } from '../russianMessages';

export const progress: RussianMessages<typeof english> = {
  trend: {
    title: 'Тренд веса',
    rate: '{{change}} в неделю',
    empty: 'Запишите вес за два дня, чтобы увидеть тренд.',
    emptyRange: 'Для графика нужны два взвешивания за этот период.',
    ranges: { month: '30 дн.', quarter: '90 дн.', year: 'Год', all: 'Всё' },
    weight: 'Вес по тренду',
    goal: 'Цель {{weight}}',
    forecast: { reached: 'Достигнута', offCourse: 'Нужен другой темп', unknown: 'Пока рано судить' },
  },
  week: {
    title: 'Калории и БЖУ',
    previous: 'Предыдущая неделя',
    next: 'Следующая неделя',
    average_one: 'В среднем за {{count, number}} день · цель {{target}}',
    average_few: 'В среднем за {{count, number}} дня · цель {{target}}',
    average_many: 'В среднем за {{count, number}} дней · цель {{target}}',
    average_other: 'В среднем за {{count, number}} дня · цель {{target}}',
    empty: 'За эту неделю нет записей о еде.',
  },
  expenditure: {
    title: 'Расход энергии',
    perDay: '{{kcal}} в день',
    measuring: 'Собрано {{percent}}% данных',
    hasProposal: '{{kcal}} в день. Норму можно уточнить',
    unit: 'ккал в день, ±{{margin}}',
    intake: 'Вы едите',
    weightChange: 'Ваш вес',
    active: 'Активность',
    activeDetail: '{{kcal}} в день, прибавляются к норме',
    formula: 'По формуле',
    pendingTitle: 'Собираем данные',
    pendingMessage:
      'Записывайте еду и утренний вес. Примерно через три недели вы увидите, сколько тратите на самом деле.',
    coverage: {
      completeDayCount: 'Полные дни',
      weighInCount: 'Взвешивания',
      spanDays: 'Дни истории веса',
    },
    proposalTitle: 'Более точная норма: {{kcal}}',
    proposalMessage: 'Она учитывает вашу цель и реальный расход. Сейчас ваша норма — {{kcal}}.',
    accept: 'Применить норму',
    saved: 'Нормы обновлены',
    fitsTitle: 'Ваша норма подходит',
    fitsMessage: 'Судя по измерению, {{kcal}} в день менять не нужно.',
    method:
      'Расход считается по еде и изменению веса за период до шести недель. Дни, записанные не полностью, не учитываются.',
  },
};
