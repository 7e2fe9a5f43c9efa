export const diary = {
  kcalLeft: 'kcal left',
  kcalOver: 'kcal over',
  eaten: '{{kcal}} eaten',
  target: '{{kcal}} target',
  active: '{{kcal}} active',
  macroLeft: '{{name}}: {{grams}} left',
  macroOver: '{{name}}: {{grams}} over',
  dayLabel: '{{date}}, {{kcal}} eaten',
  calendar: 'Calendar',
  backToToday: 'Back to today',
  legend: {
    onTarget: 'On target',
    under: 'Under',
    over: 'Over',
  },
  quarantine: {
    title: 'Some saved data couldn’t be read',
    dates: 'It belongs to {{dates}}. We set it aside unchanged, and the other days are fine.',
    other: 'Check your settings, own foods and body photos, as some may be missing.',
  },
} as const;
