export const onboarding = {
  welcome: {
    title: 'Your whole day in one ring',
    subtitle: 'Meals, water and training, logged in seconds.\nNo ads and no trackers.',
    start: 'Get started',
  },
  progress: 'Step {{step}} of {{total}}',
  questions: {
    sex: {
      title: 'What’s your sex?',
      subtitle: 'It affects how much energy you burn at rest.',
    },
    birthDate: {
      title: 'When were you born?',
      subtitle: 'Energy needs change with age.',
    },
    heightCm: {
      title: 'How tall are you?',
      subtitle: 'You can change units later in Settings.',
    },
    weightKg: {
      title: 'What do you weigh now?',
      subtitle: 'A rough figure is fine.',
    },
    goal: {
      title: 'What’s your goal?',
      subtitle: 'You can change it at any time.',
    },
    goalWeightKg: {
      title: 'What’s your goal weight?',
      subtitle: 'Pick something that feels within reach.',
    },
    diet: {
      title: 'How do you eat?',
      subtitle: 'Recipes and ideas will match it.',
    },
    activityLevel: {
      title: 'How active are you?',
      subtitle: 'Think of a usual week.',
    },
    trainingLocation: {
      title: 'Where do you train?',
      subtitle: 'Your weekly plan will use what’s there.',
    },
  },
  sex: {
    female: 'Female',
    male: 'Male',
  },
  fields: {
    day: 'Day',
    month: 'Month',
    year: 'Year',
    sex: 'Sex',
    birthDate: 'Birth date',
    heightCm: 'Height',
    weightKg: 'Weight',
    goal: 'Goal',
    goalWeightKg: 'Goal weight',
    diet: 'Eating style',
    activityLevel: 'Activity',
    trainingLocation: 'Training',
  },
  errors: {
    impossibleDate: 'That month doesn’t have this day.',
    ageOutOfRange: 'Dayring is for ages 13 to 110. Check the year.',
    underage: 'We don’t plan weight loss under 18. A doctor can advise you.',
    underweight: 'We don’t plan weight loss below {{weight}}, the lowest healthy weight for your height.',
    notBelowWeight: 'To lose weight, pick a goal below your weight now.',
    notAboveWeight: 'To gain weight, pick a goal above your weight now.',
  },
  forecast: {
    title_one: 'About {{count, number}} week',
    title_other: 'About {{count, number}} weeks',
    lose: 'If you lose {{weight}} a week',
    gain: 'If you gain {{weight}} a week',
  },
  plan: {
    title: 'Your daily plan',
    subtitle: 'Tap any number to make it your own.',
    kcalPerDay: 'kcal a day',
    expenditure: 'You burn about {{kcal}} a day',
    method: 'From your age, size and activity',
    water: 'Drink {{amount}} of water',
    waterNote: 'More on training days',
    start: 'Start my diary',
    useTargets: 'Use these targets',
    keepTargets: 'Keep my current targets',
  },
  options: {
    lose: {
      title: 'Lose weight',
      subtitle: '500 kcal a day below what you burn',
    },
    keep: {
      title: 'Keep my weight',
      subtitle: 'Eat about what you burn',
    },
    gain: {
      title: 'Gain weight',
      subtitle: '300 kcal a day above what you burn',
    },
    omni: {
      title: 'Everything',
      subtitle: 'No restrictions',
    },
    vegetarian: {
      title: 'Vegetarian',
      subtitle: 'No meat or fish',
    },
    vegan: {
      title: 'Vegan',
      subtitle: 'Only plant foods',
    },
    sedentary: {
      title: 'Mostly sitting',
      subtitle: 'Little or no exercise',
    },
    light: {
      title: 'Lightly active',
      subtitle: 'Exercise 1 to 3 days a week',
    },
    moderate: {
      title: 'Moderately active',
      subtitle: 'Exercise 3 to 5 days a week',
    },
    high: {
      title: 'Very active',
      subtitle: 'Exercise 6 or 7 days a week',
    },
    extreme: {
      title: 'Extremely active',
      subtitle: 'Physical work and daily training',
    },
    home: {
      title: 'At home',
      subtitle: 'Bodyweight and simple equipment',
    },
    gym: {
      title: 'At a gym',
      subtitle: 'Barbells, machines and cables',
    },
  },
} as const;
