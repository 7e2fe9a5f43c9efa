export const water = {
  title: 'Water',
  tileLabel: 'Water: {{amount}} of {{target}}',
  addAmount: 'Add {{amount}} of water',
  added: 'Added {{amount}} of water',
  deleteAmount: 'Delete {{amount}} at {{time}}',
  deleted: 'Deleted {{amount}} of water',
  ofTarget: 'of {{target}}',
  toGo: '{{amount}} to go',
  reached: 'Target reached. Well done!',
  customAmount: 'Other amount',
  amount: 'Amount',
  logTitle: 'Drinks',
  empty: {
    title: 'No water yet',
    message: 'Tap a size above to log your first drink.',
  },
  targetNote: 'Your target follows your weight, and grows with each workout that you log.',
} as const;
