import type { diary as english } from '../en/diary';
import type { RussianMessages } from '../russianMessages';

export const diary: RussianMessages<typeof english> = {
  kcalLeft: 'ккал осталось',
  kcalOver: 'ккал сверх цели',
  eaten: 'Съедено {{kcal}}',
  target: 'цель {{kcal}}',
  active: 'активность {{kcal}}',
  macroLeft: '{{name}}: осталось {{grams}}',
  macroOver: '{{name}}: {{grams}} сверх цели',
  dayLabel: '{{date}}, съедено {{kcal}}',
  calendar: 'Календарь',
  backToToday: 'К сегодняшнему дню',
  legend: {
    onTarget: 'В цели',
    under: 'Меньше',
    over: 'Больше',
  },
  quarantine: {
    title: 'Часть данных не удалось прочитать',
    dates: 'Это записи за {{dates}}. Мы отложили их без изменений, остальные дни в порядке.',
    other: 'Проверьте настройки, свои продукты и фото тела: чего-то может не хватать.',
  },
};
