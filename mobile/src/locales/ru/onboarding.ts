import type { onboarding as english } from '../en/onboarding';
import type { RussianMessages } from '../russianMessages';

export const onboarding: RussianMessages<typeof english> = {
  welcome: {
    title: 'Весь день в одном кольце',
    subtitle: 'Еда, вода и тренировки — за секунды. Без рекламы и слежки.',
    start: 'Начать',
  },
  progress: 'Шаг {{step}} из {{total}}',
  questions: {
    sex: {
      title: 'Ваш пол',
      subtitle: 'От него зависит расход энергии в покое.',
    },
    birthDate: {
      title: 'Когда вы родились?',
      subtitle: 'С возрастом потребность в энергии меняется.',
    },
    heightCm: {
      title: 'Ваш рост',
      subtitle: 'Единицы можно поменять позже в настройках.',
    },
    weightKg: {
      title: 'Ваш вес сейчас',
      subtitle: 'Можно указать примерно.',
    },
    goal: {
      title: 'Какая у вас цель?',
      subtitle: 'Её можно поменять в любой момент.',
    },
    goalWeightKg: {
      title: 'Желаемый вес',
      subtitle: 'Выберите достижимую цель.',
    },
    diet: {
      title: 'Как вы питаетесь?',
      subtitle: 'Учтём это в рецептах и советах.',
    },
    activityLevel: {
      title: 'Ваша активность',
      subtitle: 'Вспомните обычную неделю.',
    },
    trainingLocation: {
      title: 'Где вы тренируетесь?',
      subtitle: 'План на неделю учтёт, что есть под рукой.',
    },
  },
  sex: {
    female: 'Женский',
    male: 'Мужской',
  },
  fields: {
    day: 'День',
    month: 'Месяц',
    year: 'Год',
    sex: 'Пол',
    birthDate: 'Дата рождения',
    heightCm: 'Рост',
    weightKg: 'Вес',
    goal: 'Цель',
    goalWeightKg: 'Желаемый вес',
    diet: 'Питание',
    activityLevel: 'Активность',
    trainingLocation: 'Тренировки',
  },
  errors: {
    impossibleDate: 'В этом месяце нет такого дня.',
    ageOutOfRange: 'Dayring рассчитан на возраст от 13 до 110 лет. Проверьте год.',
    underage: 'До 18 лет мы не планируем снижение веса. Посоветуйтесь с врачом.',
    underweight: 'При вашем росте здоровый вес начинается с {{weight}} — выберите цель не ниже.',
    notBelowWeight: 'Чтобы снизить вес, выберите цель ниже текущего.',
    notAboveWeight: 'Чтобы набрать вес, выберите цель выше текущего.',
  },
  forecast: {
    title_one: 'Примерно {{count, number}} неделя',
    title_few: 'Примерно {{count, number}} недели',
    title_many: 'Примерно {{count, number}} недель',
    title_other: 'Примерно {{count, number}} недели',
    lose: 'Если терять {{weight}} в неделю',
    gain: 'Если набирать {{weight}} в неделю',
  },
  plan: {
    title: 'Ваш план на день',
    subtitle: 'Любое число можно изменить.',
    kcalPerDay: 'ккал в день',
    expenditure: 'Вы тратите около {{kcal}} в день',
    method: 'По возрасту, росту, весу и активности',
    water: 'Пейте {{amount}} воды',
    waterNote: 'В дни тренировок — больше',
    start: 'Открыть дневник',
    useTargets: 'Применить эти цели',
    keepTargets: 'Оставить прежние цели',
  },
  options: {
    lose: {
      title: 'Снизить вес',
      subtitle: 'На 500 ккал в день меньше расхода',
    },
    keep: {
      title: 'Удержать вес',
      subtitle: 'Есть столько, сколько тратите',
    },
    gain: {
      title: 'Набрать вес',
      subtitle: 'На 300 ккал в день больше расхода',
    },
    omni: {
      title: 'Ем всё',
      subtitle: 'Без ограничений',
    },
    vegetarian: {
      title: 'Вегетарианство',
      subtitle: 'Без мяса и рыбы',
    },
    vegan: {
      title: 'Веганство',
      subtitle: 'Только растительная еда',
    },
    sedentary: {
      title: 'Минимальная',
      subtitle: 'Сидячий образ жизни',
    },
    light: {
      title: 'Низкая',
      subtitle: '1–3 тренировки в неделю',
    },
    moderate: {
      title: 'Средняя',
      subtitle: '3–5 тренировок в неделю',
    },
    high: {
      title: 'Высокая',
      subtitle: '6–7 тренировок в неделю',
    },
    extreme: {
      title: 'Очень высокая',
      subtitle: 'Физический труд и спорт каждый день',
    },
    home: {
      title: 'Дома',
      subtitle: 'Свой вес и простой инвентарь',
    },
    gym: {
      title: 'В зале',
      subtitle: 'Штанги, тренажёры и блоки',
    },
  },
};
