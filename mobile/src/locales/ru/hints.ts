import type { hints as english } from '../en/hints';
import type { RussianMessages } from '../russianMessages';

export const hints: RussianMessages<typeof english> = {
  setting: 'Подсказки тренера',
  settingNote:
    'Подсказка приходит, пока день ещё можно выправить: не чаще раза в день и четырёх раз в неделю.',
  permissionTitle: 'Разрешить уведомления',
  permissionMessage: 'Без них подсказки видны только на главной.',
  dismiss: 'Скрыть',
  nothingLogged: {
    title: 'Сегодня ещё всё впереди',
    message: 'Начните с того, что ели последним. Это займёт пару секунд.',
    action: 'Записать еду',
  },
  overshoot: {
    title: 'Блюдо полегче — и день по плану',
    message: 'На сегодня осталось {{amount}}. Выберите подходящий рецепт.',
    action: 'К рецептам',
  },
  workout: {
    title: 'Тренировка ждёт',
    message: 'Мало времени? Даже одно упражнение пойдёт в зачёт.',
    action: 'К тренировке',
  },
  protein: {
    title: 'Белка пока маловато',
    message: 'Осталось {{amount}}. {{food}} поможет добрать.',
    action: 'Добрать белок',
    messageWithoutFood: 'Осталось {{amount}}. Добавьте белок в следующий приём пищи.',
  },
  water: {
    title: 'Воды пока маловато',
    message: 'Осталось {{amount}} — начните со стакана.',
    action: 'Добавить стакан',
  },
};
