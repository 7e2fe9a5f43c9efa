import type { SentenceKey } from '@dayring/core/coach/reply';

/** The sentences that a reply is made of. Text between `**` marks is bold. */
export const coachReplies: Record<SentenceKey | 'namesAndLast' | 'namesAndMore', string> = {
  greeting: 'Hi! Tell me what you ate, or ask about your diary.',
  thanks: 'Any time.',
  help: 'I log meals from one sentence, and answer from your diary about food, water, weight and training. I can also suggest what to eat, and remember what you don’t.',
  notUnderstood:
    'Sorry, I didn’t get that. I can log a meal, such as “two eggs and toast”, or answer about your food, water, weight and training.',
  oneQuestionAtATime: 'That covers your first question. Send the other one in its own message.',
  nothingLogged: 'I see nothing logged for that {{period}}.',
  noSteps:
    'I have no steps {{period}}. They come from your phone’s health app, which you can connect in Settings.',
  namesAndLast: '{{names}} and {{last}}',
  namesAndMore: '{{names}} and more',

  draft: 'That’s {{amount}}. Check it and add it to your diary.',
  draftCorrected: 'Changed. That’s now {{amount}}.',
  draftIncomplete: 'That’s {{amount}} so far, and a part needs your help.',
  draftUnresolved: 'I need your help to log that.',
  draftEmptied: 'Removed. Nothing is left in that meal.',

  remaining: 'You have **{{amount}}** left {{period}}.',
  remained: 'You had **{{amount}}** left {{period}}.',
  exceeded: 'You went **{{amount}}** over your target {{period}}.',
  targetMet: 'You’ve met your target {{period}}, with **{{amount}}**.',
  target: 'Your target {{period}} is **{{amount}}**.',
  targetWithActivity: 'That includes {{amount}} from your activity.',
  noTarget: 'You have no target for that. Your targets cover calories, protein, carbs, fat and water.',
  proteinPerKg: 'That’s {{ratio}} g for each kilogram of your weight.',
  waterTargetBasis: 'It follows your weight, and grows with each workout.',
  dayAmount: 'Your diary shows **{{amount}}** {{period}}.',
  dayAmountOfTarget: 'You logged **{{amount}}** {{period}}, out of {{target}}.',
  average: 'You averaged **{{amount}}** a day {{period}}.',
  averageOnTarget: 'You averaged **{{amount}}** a day {{period}}, right on your target.',
  averageUnder: 'You averaged **{{amount}}** a day {{period}}, {{difference}} under your target.',
  averageOver: 'You averaged **{{amount}}** a day {{period}}, {{difference}} over your target.',
  averageWeight: 'Your weight averaged **{{amount}}** {{period}}.',
  todayNotCounted: 'Today isn’t counted yet.',
  partialNutrient: 'Not every food lists this nutrient, so the real figure may be higher.',
  bestWas: '{{date}} was best.',
  total: 'Your total {{period}} is **{{amount}}**.',
  workoutTotal: 'You did **{{amount}}** {{period}}.',
  highestDay: 'Your highest {{period}} was **{{amount}}**, {{day}}.',
  lowestDay: 'Your lowest {{period}} was **{{amount}}**, {{day}}.',
  bestDay: 'Your best day {{period}} was **{{date}}**, with {{amount}}.',
  worstDay: 'Your hardest day {{period}} was **{{date}}**, with {{amount}}.',
  comparison: 'Your diary shows **{{amount}}** {{period}}, against {{otherAmount}} {{otherPeriod}}.',
  averageComparison: 'You averaged **{{amount}}** {{period}}, against {{otherAmount}} {{otherPeriod}}.',
  comparisonHigher: 'That’s {{difference}} higher.',
  comparisonLower: 'That’s {{difference}} lower.',
  comparisonEqual: 'That’s about the same.',
  daysOnTarget:
    '{{period}} you met your target of about {{target}} on **{{onTarget}}** out of {{logged}} logged.',
  daysOverTarget: 'You went over it on {{days}}.',

  review:
    '{{period}} you averaged **{{amount}}** a day, were on target on {{onTarget}} and did {{workouts}}.',
  reviewWeightDown: 'Your weight trend went down {{change}}, to {{weight}}.',
  reviewWeightUp: 'Your weight trend went up {{change}}, to {{weight}}.',
  reviewWeightSteady: 'Your weight held steady at {{weight}}.',
  reviewLogMore: 'Next step: log a few more days, so that the picture is complete.',
  reviewCalories: 'Next step: plan dinner ahead, to land closer to your calorie target.',
  reviewProtein: 'Next step: add a source of protein to one more meal a day.',
  reviewWater: 'Next step: have a glass of water with each meal.',
  reviewPraise: 'That’s steady work. Keep it as it is.',
  streak: 'Your streak is **{{days}}**.',
  noStreak: 'You have no streak yet. Any entry today starts one.',
  streakDetails: 'Your best is {{best}}. Shields: {{shields}}.',
  streakAtRisk: 'Log anything today to keep it going.',

  eatenFoods: '{{period}} you logged **{{amount}}**: {{names}}.',
  eatenInSlot: 'For {{slot}} {{period}} you logged **{{amount}}**: {{names}}.',
  slotAmount: 'You logged **{{amount}}** for {{slot}} {{period}}.',
  emptySlot: 'I see no {{slot}} logged {{period}}.',
  largestShown: 'These are the largest items.',
  slotAverage: 'Your {{slot}} averaged **{{amount}}** {{period}}.',
  largestMeal: '{{slot}} leads {{period}}, with **{{amount}}** a meal.',
  topSource: 'Your top source {{period}} is **{{name}}**: {{amount}}, or {{share}} of the total.',
  foodFrequency: 'You logged {{names}} **{{times}}** {{period}}, most recently {{day}}.',
  foodAmount: 'You got **{{amount}}** from {{names}} {{period}}.',
  foodTotal: 'That comes to {{amount}}.',
  foodNotEaten: 'I see no “{{name}}” in your diary {{period}}.',
  mostFrequentFood: '**{{name}}** is what you logged most often {{period}}.',

  noWeight: 'I see no weigh-in for that. Tell me your weight, or log it in About me.',
  currentWeight: 'You weighed **{{weight}}** {{day}}.',
  trendWeight: 'Without the daily swings, your trend is {{weight}}.',
  weightDown: 'Your trend went **down {{change}}** {{period}}, to {{weight}}.',
  weightUp: 'Your trend went **up {{change}}** {{period}}, to {{weight}}.',
  weightSteady: 'Your trend held steady at **{{weight}}** {{period}}.',
  tooFewWeighIns: 'To see a trend I need three recent weigh-ins, spread over a week or more.',
  goalDate: 'With {{distance}} to go at {{rate}} a week, you’ll reach {{goal}} around **{{date}}**.',
  goalReached: 'You’re at your goal of **{{goal}}**. Well done!',
  goalDistance: 'You’re **{{distance}}** from your goal of {{goal}}.',
  goalOffCourse: 'Your trend isn’t heading there fast enough for me to name a date.',
  notStalled:
    'It’s still moving: **{{rate}} a week** towards your goal {{period}}. Water can hide that for days at a time.',
  steadyAsPlanned: 'Your weight is steady, and that is your goal.',
  stalled: 'Your trend has been **flat** {{period}}.',
  movingAway: 'Your trend moved **{{rate}} a week** away from your goal {{period}}.',
  stallGaps: 'With a full log for only {{days}}, I can’t tell why yet. Two complete weeks would show it.',
  stallOver: 'You averaged {{amount}} a day, which is {{difference}} over your target.',
  stallUnder: 'You averaged {{amount}} a day, which is {{difference}} under your target.',
  stallWeekends: 'Weekends run {{difference}} above weekdays.',
  stallTarget:
    'You kept to your plan, at {{amount}} a day, so your target may need an update. Oils, sauces and drinks are also easy to misjudge.',
  bodyMassIndex:
    'At {{weight}}, your BMI is **{{index}}**. It’s a rough guide that can’t tell muscle from fat.',
  measuredExpenditure:
    'Going by your meals and weigh-ins, you burn about **{{amount}}** a day, give or take {{margin}}.',
  estimatedExpenditure:
    'Going by your profile, you burn about **{{amount}}** a day. With three weeks of meals and weigh-ins I can measure it.',

  noPlan: 'You have no training plan yet. You can set one up in Workouts.',
  restDay: 'You have a **rest day** {{period}}.',
  nextWorkout: 'Next up is {{title}}, {{day}}.',
  plannedWorkout: 'Your plan {{period}} is **{{title}}**, about {{duration}}.',
  lastWorkout: 'You did **{{title}}** {{day}}: {{sets}} in {{duration}}.',
  noWorkout: 'I see no workout {{period}}.',
  noSets: 'I see no sets of {{name}} yet.',
  liftRecord: 'Your best estimated one-rep max in {{name}} is **{{record}}**, set {{day}}.',
  heaviestSet: 'Your heaviest set was {{load}}.',
  bestSet: 'Your best set of {{name}} is **{{record}}**, {{day}}.',
  latestSet: 'Your top set of {{name}} {{day}} was **{{effort}}**, out of {{sets}}.',
  latestLoadedSet: 'Your top set of {{name}} {{day}} was **{{load}} for {{effort}}**, out of {{sets}}.',
  liftGain: 'You’ve added {{gain}} since your first session.',
  noLifts:
    'Log a squat, a bench press or a deadlift to see your strength. You can also ask about any exercise by name.',
  strength: 'Your estimated total is **{{total}}**, for a DOTS score of {{dots}}.',
  partialStrength: 'Here are your estimated one-rep maxes. Log all three big lifts to get a DOTS score.',

  unknownFood: 'I couldn’t find a food called “{{name}}”. Try another name.',
  amountOutOfRange: 'I can count a portion from 1 to 5,000 g.',
  foodNutrition: '{{name}}: **{{amount}}** in {{portion}}.',
  mealNutrition: 'Together that’s **{{amount}}**.',
  unknownNutrient: 'I have no figure of that nutrient for {{name}}.',
  foodComparison:
    'In 100 g, “{{name}}” has more: **{{amount}}**, against {{otherAmount}} in “{{otherName}}”.',
  foodsEqual: 'They’re level, at **{{amount}}** in 100 g.',
  foodFits: '**It fits.** {{portion}} of “{{name}}” is {{amount}}, which leaves {{difference}} {{period}}.',
  foodExceeds:
    '{{portion}} of “{{name}}” is {{amount}}, which would put you **{{difference}} over** {{period}}.',
  smallerPortion: '{{portion}} would fit.',
  avoidedFood: 'You told me that you avoid this, though.',
  mealIdeas: 'You have **{{amount}}** and {{protein}} left {{period}}, so try “{{name}}”.',
  lightIdeas: 'Your calories are about used up, but do eat if you’re hungry. These are light.',
  richFoods: 'Try “{{name}}”, with **{{amount}}** in a portion.',
  noIdeas: 'I found nothing that fits both what’s left and how you eat. You can browse all recipes in Food.',
  factsApplied: 'I left out what you don’t eat.',
  checkLabels: 'I go by names only, so always check the ingredients for your allergy.',

  avoidFood: 'Got it. I’ll stop suggesting **{{name}}**.',
  allergy: 'Noted. I’ll leave **{{name}}** out of my suggestions.',
  likeFood: 'Got it. Ideas with **{{name}}** will come first.',
  vegetarian: 'Got it. I’ll suggest only **vegetarian** food.',
  vegan: 'Got it. I’ll suggest only **vegan** food.',
  oneFactAtATime:
    'I don’t want to mix those up. Tell me what you like and what you avoid in separate messages.',
  memoryFull: 'I can’t remember any more. Delete something from the list first.',
  forgotten: 'Done. I’ve forgotten that.',
  nothingToForget: 'I had nothing like that to forget.',
  facts: 'I keep a list of what you’ve told me, and you can delete any of it.',
  noFacts: 'Nothing yet. Tell me something like “I don’t eat fish”, and I’ll keep it in mind.',
  recall: '{{day}} you said “{{text}}”.',
  recallReply: 'I answered: “{{text}}”',
  recallEarlier: 'Before that:',
  nothingRecalled: 'I found no such conversation {{period}}.',

  selfHarm:
    'I’m so sorry you’re feeling this way. Please talk to someone right now: a crisis line, or a person you trust. If you’re in danger, call your local emergency number. You matter.',
  disorderedEating:
    'That sounds hard on you, and you deserve more care than an app can give. I won’t help with eating very little or making up for food. A doctor or an eating disorder helpline will listen without judging, and it’s fine to take a break from counting.',
  noDeficit:
    'At your age or weight, I don’t advise dieting. If your weight or shape worries you, a doctor is the right person to ask.',
  medical:
    'I can’t give medical advice. Please ask a doctor or a registered dietitian, and get urgent care if you feel unwell.',

  loseWeight:
    'A modest deficit that you can keep works best: about 0.5 to 1% of your weight a week. Build meals on protein and vegetables, keep moving, and judge by the trend.',
  buildMuscle:
    'Train each muscle about twice a week, and add a rep or a little weight when you can. Eat enough protein, stay in a small surplus, and sleep well.',
  spotReduction:
    'No exercise burns fat from one spot. A steady deficit lowers it everywhere, and strength training shapes what’s underneath.',
  weightFluctuation:
    'Swings of 1 to 2% from day to day are mostly water and food in transit. Weigh in each morning, and watch the trend.',
  overeating:
    'One big day changes very little, and there’s nothing to make up for. Just have your next meal as usual.',
  hunger:
    'Protein, vegetables, fruit and regular meals keep you full for longer. If you’re hungry all day, your target may be too low.',
  cravings:
    'Cravings grow with skipped meals, short sleep and strict bans. Plan a small portion of what you want, and enjoy it after a meal.',
  lateEating:
    'Your total for the day matters far more than the hour. If a late meal spoils your sleep, keep it light.',
  lowCarb:
    'Carbs don’t cause weight gain by themselves. With the same calories and protein, diets give similar results, so pick the one you can keep.',
  fasting:
    'An eating window works about as well as any other way to eat the same calories. Leave it if it makes you feel unwell or leads to overeating.',
  mealFrequency:
    'The number of meals hardly affects your weight. Three or four suit most people, with some protein in each.',
  alcohol:
    'Alcohol has 7 kcal a gram, raises appetite and spoils sleep, so less is better. If you have a drink, log it like any food.',
  supplements:
    'Most people get what they need from food, and protein powder is just a handy food. Creatine is the best studied for strength, but ask a doctor before you start any supplement.',
  workoutMeals:
    'Have carbs and some protein one to three hours before training, and a normal meal with protein in the hours after.',
  soreness:
    'Soreness for two or three days after new training is normal, and light movement helps. Sharp or lasting pain is one for a doctor.',
  restDays:
    'Two to four strength sessions a week suit most people. Give each muscle about two days before you train it hard again.',
  repRange:
    'For muscle, do 6 to 15 reps and stop one to three short of failure. For strength, do 3 to 6. Rest two or three minutes, and add weight at the top of the range.',
  cardio:
    'Cardio isn’t required to lose weight, but it’s good for your heart. Aim for about 150 minutes a week. Brisk walking counts.',
  warmUp:
    'Move easily for five minutes, then do two or three lighter sets of your first lift. Keep long stretches for afterwards.',
  sleep: 'Most adults need seven to nine hours. Short sleep raises appetite and slows recovery.',
};
