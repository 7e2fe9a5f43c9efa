export const profile = {
  title: 'About me',
  weight: {
    title: 'Morning weight',
    add: 'Add weight',
    edit: 'Morning weight: {{weight}}',
    saved: 'Weight saved: {{weight}}',
    deleted: 'Weight deleted',
    start: 'Start {{weight}}',
    goal: 'Goal {{weight}}',
    progress: 'Progress to your goal weight',
  },
  goalReached: {
    title: 'You’ve reached {{weight}}!',
    lose: 'Your calorie target is still set for losing weight. Keep this weight, or aim for a new one.',
    gain: 'Your calorie target is still set for gaining weight. Keep this weight, or aim for a new one.',
    action: 'Choose a new goal',
  },
  proposal: {
    title: 'Update your targets?',
    message: 'At {{weight}} we’d suggest {{proposed}} a day instead of {{current}}.',
    accept: 'Update',
    decline: 'Keep mine',
  },
  goals: {
    title: 'Goals and targets',
    perDay: '{{kcal}} a day',
    targets: 'Daily targets',
    plan: 'Your plan',
    body: 'About you',
    recalculate: 'Recalculate for me',
    saved: 'Saved. Earlier days keep their targets.',
  },
} as const;
