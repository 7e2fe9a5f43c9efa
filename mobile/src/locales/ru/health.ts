import type { health as english } from '../en/health';
import type { RussianMessages } from '../russianMessages';

export const health: RussianMessages<typeof english> = {
  platforms: { healthKit: 'Apple Здоровье', healthConnect: 'Health Connect' },
  on: 'Вкл.',
  off: 'Выкл.',
  steps: 'Шаги',
  stepUnit_one: 'шаг',
  stepUnit_few: 'шага',
  stepUnit_many: 'шагов',
  stepUnit_other: 'шага',
  tileLabel: 'Шаги: {{steps}}',
  noData: 'нет данных',
  period: 'Период',
  activeEnergy: '+{{kcal}} к норме дня',
  averageSteps: 'Шагов в день',
  averageEnergy: 'Активных ккал в\u00A0день',
  history: 'По дням',
  connect: {
    title: 'Пусть шаги идут в зачёт',
    message:
      'Подключите {{platform}}, чтобы видеть шаги и добавлять активную энергию к норме. Dayring сохранит туда вес, рост и воду.',
    action: 'Подключить',
  },
  denied: {
    title: 'Нет доступа к данным о\u00A0здоровье',
    message: 'Разрешите доступ для Dayring в приложении {{platform}}, чтобы видеть шаги и активную энергию.',
  },
  unavailable: {
    title: 'Данные о здоровье недоступны',
    healthKit: 'Это устройство не передаёт данные о здоровье. Всё остальное в Dayring работает и без них.',
    healthConnect: 'Установите или обновите Health Connect в Google Play и вернитесь сюда.',
    action: 'Открыть Google Play',
  },
  empty: {
    title: 'Шагов пока нет',
    message:
      'Если вы уже ходили, проверьте в приложении {{platform}}, что Dayring может читать шаги и активную энергию.',
  },
  failed: {
    title: '{{platform}}: сбой синхронизации',
    message: 'Дневник в порядке. Dayring попробует ещё раз.',
  },
  sedentary: {
    title: 'Не считайте активность дважды',
    message:
      'В норму {{current}} уже заложены нагрузки, а теперь к ней добавляется активная энергия. Без нагрузок норма составит {{proposed}}.',
    accept: 'Пересчитать',
    decline: 'Оставить',
    saved: 'Теперь норма — {{target}} плюс активность',
  },
  settings: {
    sync: 'Синхронизация',
    syncNote: 'После отключения записи в приложении {{platform}} останутся.',
    reads: 'Dayring читает',
    readsNote: 'Шаги и активная энергия не попадают в резервную копию.',
    energy: 'Активная энергия',
    energyNote: 'Добавляется к норме дня',
    writes: 'Dayring сохраняет',
    writesNote: 'Каждая запись сохраняется один раз, а правки и удаления переносятся.',
    kinds: { weight: 'Вес', height: 'Рост', water: 'Вода' },
    notAllowed: 'Нет доступа',
    manage: 'Настроить доступ',
  },
};
