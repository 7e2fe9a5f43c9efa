import type { label as english } from '../en/label';
import type { RussianMessages } from '../russianMessages';

export const label: RussianMessages<typeof english> = {
  title: 'Этикетка прочитана',
  checkCount_one: 'Сверьте {{count, number}} значение',
  checkCount_few: 'Сверьте {{count, number}} значения',
  checkCount_many: 'Сверьте {{count, number}} значений',
  checkCount_other: 'Сверьте {{count, number}} значения',
  subtitle: 'Добавим в «Мои продукты».',
  photo: 'Ваше фото',
  showPhoto: 'Показать фото целиком',
  basis: 'Значения на этикетке указаны',
  bases: { '100g': 'На 100 г', '100ml': 'На 100 мл', serving: 'На порцию' },
  basisDoubtful: 'Проверьте, на какое количество указаны значения.',
  grams: 'граммы',
  millilitres: 'миллилитры',
  saltEquivalent: '{{basis}}: {{grams, number}} г соли',
  warnings: { doubtful: 'Сверьте', missing: 'Введите' },
  servingMissing: 'Сколько граммов в одной порции?',
  energyMismatch: 'Калории не сходятся с белками, жирами и углеводами. Сверьте их с упаковкой.',
  amount: 'Сколько записать?',
  servings: 'Порции',
  typeValues: 'Ввести значения вручную',
  photographLabel: 'Снять этикетку',
};
