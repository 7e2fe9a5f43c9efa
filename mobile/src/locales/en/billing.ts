export const billing = {
  pro: 'Dayring Pro',
  seePro: 'See Dayring Pro',
  afterTrial: 'Then photos and the coach need Pro. The rest stays free.',
  features: {
    plate: {
      title: 'Plate photos',
      description: 'Dishes, grams and calories in one shot.',
      locked: 'Plate photos come with Pro',
    },
    label: {
      title: 'Label photos',
      description: 'Calories and macros, read off the pack.',
      locked: 'Label photos come with Pro',
    },
    coach: {
      title: 'Your coach',
      description: 'Say a meal, or ask about your diary.',
      locked: 'The coach comes with Pro',
    },
  },
  summary: {
    trial: {
      day_one: 'Everything is open for {{count}} more day',
      day_other: 'Everything is open for {{count}} more days',
      hour_one: 'Everything is open for {{count}} more hour',
      hour_other: 'Everything is open for {{count}} more hours',
    },
    trialEnded: 'Your 3 open days have ended',
    subscriptionEnded: 'Your subscription has ended',
    renewalDue: 'Waiting for the store to confirm your renewal',
    freeUntil: 'Free until {{date}}',
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}}',
  },
  offer: {
    title: 'Log any meal in seconds with Pro',
    terms:
      'The subscription renews by itself until you cancel it in the store, at least a day ahead. Your diary, workouts and Arena are always free.',
    tryFree: 'Try {{period}} free',
    subscribe: 'Subscribe',
    restore: 'Restore purchase',
    termsOfUse: 'Terms of use',
    privacyPolicy: 'Privacy policy',
  },
  plan: {
    free: 'First {{period}} free',
    cancelAnyTime: 'Cancel any time',
    every: 'every {{period}}',
    per: { day: 'a day', week: 'a week', month: 'a month', year: 'a year' },
  },
  period: {
    day_one: '{{count}} day',
    day_other: '{{count}} days',
    week_one: '{{count}} week',
    week_other: '{{count}} weeks',
    month_one: '{{count}} month',
    month_other: '{{count}} months',
    year_one: '{{count}} year',
    year_other: '{{count}} years',
  },
  messages: {
    cancelled: 'Purchase cancelled. You weren’t charged.',
    purchaseFailed: 'The payment didn’t go through. Check your payment method and try again.',
    restoreFailed: 'We couldn’t reach the store. Try again in a moment.',
    nothingToRestore: 'This store account has no active subscription.',
  },
  subscribed: { title: 'You have Dayring Pro', manage: 'Manage subscription' },
  pending: {
    title: 'Waiting for approval',
    message: 'Pro opens by itself as soon as the store approves the payment. You can keep using your diary.',
  },
  confirming: { title: 'Checking your subscription', message: 'This takes just a moment.' },
  unconfirmed: {
    title: 'We couldn’t confirm your subscription',
    message: 'Your purchase is safe in the store, and trying again won’t charge you.',
  },
  storeUnavailable: {
    title: 'The store isn’t answering',
    message: 'Check that you’re signed in to the store on this phone, then try again.',
  },
  needsConnection: 'Connect to see Dayring Pro. If you’ve already subscribed, your purchase is safe.',
} as const;
