import type { voice as english } from '../en/voice';
import type { RussianMessages } from '../russianMessages';

export const voice: RussianMessages<typeof english> = {
  listen: 'Сказать',
  stop: 'Закончить',
  listening: 'Слушаю…',
  examples: 'Например: «добавь стакан воды», «жим лёжа 60 на 8» или «сколько осталось?»',
  working: 'Секунду…',
  openChat: 'Открыть чат',
  download: 'Скачать',
  problems: {
    noSpeech: { title: 'Ничего не слышно', message: 'Нажмите на микрофон и сразу говорите.' },
    failed: {
      title: 'Не получилось послушать',
      message: 'Возможно, микрофон занят звонком или другим приложением.',
    },
    permissionDenied: {
      title: 'Нет доступа к микрофону',
      message: 'Кнопка микрофона скрыта, пока вы не разрешите доступ в настройках телефона.',
    },
    languageMissing: {
      title: 'Скачайте языковой пакет',
      message: 'Речь распознаётся на телефоне, и для этого нужен пакет языка: {{language}}.',
    },
    languageDownloading: {
      title: 'Загрузка началась',
      message: 'Повторите, когда она закончится. Телефон может дождаться Wi-Fi.',
    },
    downloadFailed: { title: 'Пакет не скачался', message: 'Проверьте интернет и попробуйте снова.' },
    dictationOff: {
      title: 'Включите диктовку',
      message:
        'В Настройках откройте «Основные», затем «Клавиатура». Включите диктовку и добавьте язык: {{language}}.',
    },
    unsupported: {
      title: 'Голос здесь недоступен',
      message: 'Этот телефон не распознаёт выбранный язык без отправки звука. Тренеру можно написать.',
    },
  },
  replies: {
    unknown: 'Извините, я не понял.',
    waterAdded: 'Добавил {{amount}} воды.',
    weightLogged: 'Записал вес: {{weight}}.',
    setLogged: 'Записал: {{name}}, {{set}}.',
    outOfRange: 'Могу записать от {{min}} до {{max}}.',
    needsExercise: 'Какое упражнение? Скажите, например, «жим лёжа 60 на 8».',
    needsLoad: 'Назовите вес и повторения, например «60 на 8».',
    needsReps: 'Назовите число повторений, например «12 раз».',
    needsDuration: 'Назовите время, например «45 секунд».',
    workoutStarted: 'Тренировка идёт.',
    blockChecked: 'Отметил: {{name}}.',
    blockAlreadyDone: 'Уже выполнено: {{name}}.',
    noSuchBlock: 'На сегодня нет блока «{{name}}».',
    opened: 'Открываю.',
    undone: 'Отменил.',
    nothingToUndo: 'Отменять нечего.',
    needsAccount: 'Войдите, чтобы диктовать еду и спрашивать тренера.',
    needsPro: 'Запись еды голосом и тренер доступны в Dayring Pro.',
    needsConnection: 'Для этого нужен интернет. Сообщение осталось в чате.',
    failed: 'Не получилось. Попробуйте ещё раз.',
  },
  settings: {
    title: 'Голос',
    isOn: 'Голосовые команды',
    language: 'Язык голоса',
    appLanguage: 'Как в меню',
    footnote: 'Микрофон слушает только после нажатия, а речь распознаётся на телефоне.',
  },
};
