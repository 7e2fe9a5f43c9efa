export const hints = {
  setting: 'Coach hints',
  settingNote: 'A hint comes only while the day can still be saved: at most one a day and four a week.',
  permissionTitle: 'Allow notifications',
  permissionMessage: 'Until then, hints show only on Home.',
  dismiss: 'Hide hint',
  nothingLogged: {
    title: 'There’s still time for today',
    message: 'Start with the last thing you ate. It takes a few seconds.',
    action: 'Log a meal',
  },
  overshoot: {
    title: 'A lighter meal keeps you on plan',
    message: 'You have {{amount}} left for today. Pick a recipe that fits.',
    action: 'See what fits',
  },
  workout: {
    title: 'Your workout is waiting',
    message: 'Short on time? Even the first exercise counts.',
    action: 'Open workout',
  },
  protein: {
    title: 'Protein is running behind',
    message: '{{amount}} to go. {{food}} would close some of the gap.',
    action: 'Add protein',
    messageWithoutFood: '{{amount}} to go. Add a source of protein to your next meal.',
  },
  water: {
    title: 'Water is running behind',
    message: '{{amount}} to go. Start with a glass now.',
    action: 'Add a glass',
  },
} as const;
