import type { photo as english } from '../en/photo';
import type { RussianMessages } from '../russianMessages';

export const photo: RussianMessages<typeof english> = {
  tile: { title: 'Фото еды', caption: 'Блюдо или этикетка' },
  takePhoto: 'Сделать фото',
  chooseFromLibrary: 'Выбрать из галереи',
  retake: 'Переснять',
  tryAnother: 'Другое фото',
  searchInstead: 'Найти по названию',
  yourPhoto: 'Ваше фото',
  privacy: 'Сервер прочтёт фото и не сохранит.',
  cameraDenied: 'Разрешите доступ к камере в настройках телефона или выберите готовое фото.',
  pickFailed: 'Не удалось открыть это фото. Попробуйте другое.',
  kinds: {
    plate: {
      name: 'Блюдо',
      title: 'Фото блюда',
      processing: 'Смотрим, что на тарелке…',
      tips: {
        frame: 'Снимите всю тарелку крупным планом.',
        angle: 'Снимайте сверху, чтобы была видна вся еда.',
        light: 'Лучше всего при ярком свете.',
      },
      nothingFound: {
        title: 'На фото не видно еды',
        message: 'Снимите поближе и сверху или найдите блюдо по названию.',
      },
    },
    label: {
      name: 'Этикетка',
      title: 'Фото этикетки',
      processing: 'Читаем этикетку…',
      tips: {
        frame: 'Снимите пищевую ценность крупным планом.',
        angle: 'Расправьте упаковку и держите телефон ровно.',
        light: 'Избегайте бликов.',
      },
      nothingFound: {
        title: 'Не видно пищевой ценности',
        message: 'Поднесите камеру ближе и дождитесь резкости.',
      },
    },
  },
  failures: {
    needsConnection: { title: 'Нужен интернет', message: 'Фото на месте. Повторите, когда появится связь.' },
    proRequired: { title: 'Фото на месте', message: 'Распознаем его, как только включится Pro.' },
    quotaExceeded: {
      title: 'На сегодня фото закончились',
      message: 'Мы распознаём до {{quota}} фото в день. Поиск работает без ограничений.',
    },
    photoTooLarge: {
      title: 'Фото слишком большое',
      message: 'Подойдёт фото до {{megabytes}} МБ и {{megapixels}} мегапикселей.',
    },
    photoUnreadable: {
      title: 'Не удаётся открыть снимок',
      message: 'Возможно, он повреждён или слишком мал. Сделайте новый или выберите другой.',
    },
    unexpected: {
      title: 'Не получилось распознать фото',
      message: 'Повторите чуть позже или найдите еду по названию.',
    },
  },
  plate: {
    dishCount_one: '{{count, number}} продукт',
    dishCount_few: '{{count, number}} продукта',
    dishCount_many: '{{count, number}} продуктов',
    dishCount_other: '{{count, number}} продукта',
    checkWeights: 'Вес примерный, проверьте его.',
    checkRoughWeights: 'Края тарелки не видно, поэтому вес очень примерный. Проверьте его.',
    empty: { title: 'Тарелка пуста', message: 'Добавьте продукт или переснимите фото.' },
    remembered: 'Как в прошлый раз',
    changeDish: 'Заменить: {{name}}, {{caption}}',
    amountOf: 'Количество: {{name}}, {{unit}}',
    removeDish: 'Убрать: {{name}}',
    removed: 'Убрано: {{name}}',
    portion: 'Порция',
    sizes: { small: 'Мало', medium: 'Средне', large: 'Много' },
    addDish: 'Добавить ещё',
    addDishTitle: 'Что мы пропустили?',
    chooseDishTitle: 'Что это?',
    searchLabel: 'Название блюда',
    saveTo: {
      breakfast: 'Сохранить в завтрак',
      lunch: 'Сохранить в обед',
      dinner: 'Сохранить в ужин',
      snack: 'Сохранить в перекус',
    },
  },
  estimate: {
    start: 'Нет в списке? Оценить',
    title: 'Наша оценка',
    basedOn: 'По самым похожим блюдам: {{names}}. Исправьте, если знаете точнее.',
    nothingClose: 'Похожих блюд не нашлось. Введите то, что знаете.',
    use: 'Выбрать это блюдо',
    edit: 'Изменить оценку',
  },
};
