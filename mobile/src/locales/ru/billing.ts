import type { billing as english } from '../en/billing';
import type { RussianMessages } from '../russianMessages';

export const billing: RussianMessages<typeof english> = {
  pro: 'Dayring Pro',
  seePro: 'Узнать о Dayring Pro',
  afterTrial: 'Потом фото и тренер будут в Pro, а остальное бесплатно.',
  features: {
    plate: {
      title: 'Фото тарелки',
      description: 'Блюда, граммы и калории по одному снимку.',
      locked: 'Фото тарелки доступно в Pro',
    },
    label: {
      title: 'Фото этикетки',
      description: 'Калории и БЖУ прямо с упаковки.',
      locked: 'Фото этикетки доступно в Pro',
    },
    coach: {
      title: 'Ваш тренер',
      description: 'Диктуйте, что съели, и спрашивайте о своём дневнике.',
      locked: 'Тренер доступен в Pro',
    },
  },
  summary: {
    trial: {
      day_one: 'Всё открыто ещё {{count}} день',
      day_few: 'Всё открыто ещё {{count}} дня',
      day_many: 'Всё открыто ещё {{count}} дней',
      day_other: 'Всё открыто ещё {{count}} дня',
      hour_one: 'Всё открыто ещё {{count}} час',
      hour_few: 'Всё открыто ещё {{count}} часа',
      hour_many: 'Всё открыто ещё {{count}} часов',
      hour_other: 'Всё открыто ещё {{count}} часа',
    },
    trialEnded: '3 пробных дня закончились',
    subscriptionEnded: 'Подписка закончилась',
    renewalDue: 'Ждём, когда магазин подтвердит продление',
    freeUntil: 'Бесплатно до {{date}}',
    renews: 'Продлится {{date}}',
    ends: 'Закончится {{date}}',
  },
  offer: {
    title: 'Записывайте еду за\u00A0секунды',
    terms:
      'Подписка продлевается сама, пока вы не отмените её в магазине хотя бы за сутки. Дневник, тренировки и Арена бесплатны.',
    tryFree: 'Попробовать {{period}} бесплатно',
    subscribe: 'Оформить подписку',
    restore: 'Восстановить покупку',
    termsOfUse: 'Условия',
    privacyPolicy: 'Конфиденциальность',
  },
  plan: {
    free: '{{period}} бесплатно',
    cancelAnyTime: 'Отмена в любой момент',
    every: 'за {{period}}',
    per: { day: 'в день', week: 'в неделю', month: 'в месяц', year: 'в год' },
  },
  period: {
    day_one: '{{count}} день',
    day_few: '{{count}} дня',
    day_many: '{{count}} дней',
    day_other: '{{count}} дня',
    week_one: '{{count}} неделю',
    week_few: '{{count}} недели',
    week_many: '{{count}} недель',
    week_other: '{{count}} недели',
    month_one: '{{count}} месяц',
    month_few: '{{count}} месяца',
    month_many: '{{count}} месяцев',
    month_other: '{{count}} месяца',
    year_one: '{{count}} год',
    year_few: '{{count}} года',
    year_many: '{{count}} лет',
    year_other: '{{count}} года',
  },
  messages: {
    cancelled: 'Покупка отменена. Деньги не списаны.',
    purchaseFailed: 'Оплата не прошла. Проверьте способ оплаты и попробуйте снова.',
    restoreFailed: 'Не удалось связаться с магазином. Попробуйте чуть позже.',
    nothingToRestore: 'У этого аккаунта магазина нет действующей подписки.',
  },
  subscribed: { title: 'У вас Dayring Pro', manage: 'Управлять подпиской' },
  pending: {
    title: 'Ждём подтверждения',
    message: 'Pro включится сам, как только магазин подтвердит оплату. А пока можно вести дневник.',
  },
  confirming: { title: 'Проверяем подписку', message: 'Это займёт пару секунд.' },
  unconfirmed: {
    title: 'Не удалось подтвердить подписку',
    message: 'Покупка сохранена в магазине. Повторная попытка ничего не спишет.',
  },
  storeUnavailable: {
    title: 'Магазин не отвечает',
    message: 'Проверьте, что вы вошли в магазин на этом телефоне, и попробуйте снова.',
  },
  needsConnection: 'Подключитесь, чтобы открыть Dayring Pro. Если подписка уже оформлена, она не пропадёт.',
};
