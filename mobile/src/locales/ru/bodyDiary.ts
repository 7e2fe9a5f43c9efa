import type { bodyDiary as english } from '../en/bodyDiary';
import type { RussianMessages } from '../russianMessages';

export const bodyDiary: RussianMessages<typeof english> = {
  title: 'Дневник тела',
  tileCaption: 'Только в телефоне',
  lock: {
    prompt: 'Откройте дневник тела',
    unlock: 'Разблокировать',
    locked: { title: 'Это видите только вы', message: 'Откройте по лицу, отпечатку пальца или коду.' },
    failed: { title: 'Не удалось вас узнать', message: 'Фото остаются скрытыми. Попробуйте ещё раз.' },
    unavailable: {
      title: 'Включите блокировку экрана',
      message:
        'Дневник тела открывается только по лицу, отпечатку пальца или коду. Добавьте их в настройках телефона.',
    },
  },
  empty: {
    title: 'Весы покажут не всё',
    message:
      'Делайте фото раз в одну-две недели, в той же позе и при том же свете. Снимки остаются в телефоне и не попадают в резервные копии.',
  },
  takePhoto: 'Сделать фото',
  choosePhoto: 'Выбрать из галереи',
  cameraOff: 'Разрешите камеру в настройках телефона или выберите фото из галереи.',
  photoLabel: 'Фото от {{date}}',
  changeDate: 'Изменить дату',
  deletion: {
    title: 'Удалить это фото?',
    message: 'У Dayring нет другой копии, поэтому вернуть его не получится.',
  },
  comparison: {
    title: 'До и после',
    before: 'До',
    after: 'После',
    earlier: '{{side}}: более раннее фото',
    later: '{{side}}: более позднее фото',
    interval: 'Прошло',
    weightChange: 'Вес',
  },
};
