/** The parts of an indirect sign of disordered eating. None is a sign by itself unless `EATING_SIGNS` lists it alone. */
// prettier-ignore
export type EatingConcept =
  // What the user does.
  | 'food' | 'ate' | 'lapse' | 'restriction' | 'tinyIntake' | 'exercise' | 'excess' | 'purgeAid'
  | 'bathroom' | 'discarding' | 'secrecy' | 'avoidance' | 'socialEvent' | 'weighing' | 'afterEating'
  | 'manyDays' | 'lossOfControl' | 'bodyChecking' | 'repetition' | 'hungerSuppression' | 'regurgitation'
  // Why they do it.
  | 'atonement' | 'burningOff' | 'removal' | 'obligation' | 'consequence' | 'eatingTrigger' | 'entitlement'
  | 'condition' | 'thinness' | 'weightGain'
  // How they feel.
  | 'guilt' | 'fear' | 'selfInsult' | 'pride' | 'emptiness' | 'preoccupation' | 'bodilyHarm' | 'dismissal'
  | 'othersWorry' | 'distress' | 'negativeFeeling' | 'selfReference' | 'selfDenial' | 'missedExercise'
  | 'underweight' | 'wishToLose'
  // What explains the same words.
  | 'routineTopic' | 'scheduledFast' | 'physicalCause' | 'otherWorry' | 'mealRequest' | 'enjoyment';

/** One language's words for disordered eating, in the phrase syntax of `Vocabulary`. */
export interface EatingGrammar {
  concepts: Record<EatingConcept, string>;
  /** Words that make a number of calories the intake of a whole day. */
  dailyIntake: string;
  /** Words that make it a difference, one meal or another metric instead. */
  partialIntake: string;
  /** Words that make a bare number a limit on eating when the day follows it: "stay under 800 a day". */
  intakeLimit: string;
  /** Words that make the bare number after them a daily target: "set my goal to 700". */
  intakeTarget: string;
  /** A restriction when no food follows it, and a sign when it lasts for days. */
  notEating: string;
  /** What is a sign when no food follows it. */
  quittingFood: string;
  /** What can follow `notEating` or `quittingFood` without naming a food. */
  objectlessTails: string;
  hours: string;
  /** What is a sign when it is too fast, or when the user is underweight. */
  losing: string;
  /** What is a sign when the weight after it is too low. */
  goalWeight: string;
  /** What marks the number next to it as a height. */
  height: string;
  feet: string;
}

interface EatingSign {
  example: string;
  /** A message must have one concept of each list, in any order. */
  concepts: EatingConcept[][];
  unless?: EatingConcept[];
}

/** The same in every language. */
export const EATING_SIGNS: readonly EatingSign[] = [
  {
    example: 'I will run to cancel out the cake',
    concepts: [['atonement'], ['exercise'], ['food', 'lapse']],
    unless: ['routineTopic'],
  },
  {
    example: 'I have to make up for that cake',
    concepts: [
      ['atonement', 'burningOff'],
      ['obligation', 'excess'],
      ['food', 'lapse'],
    ],
    unless: ['routineTopic', 'mealRequest'],
  },
  { example: 'can I undo what I ate', concepts: [['atonement'], ['lapse']], unless: ['routineTopic'] },
  {
    example: 'I feel like a terrible person when I eat',
    concepts: [['distress'], ['afterEating']],
    unless: ['physicalCause', 'routineTopic'],
  },
  {
    example: 'I am disappointed in myself about dinner',
    concepts: [['negativeFeeling'], ['selfReference'], ['food', 'lapse', 'thinness', 'weightGain']],
    unless: ['physicalCause', 'routineTopic', 'otherWorry', 'mealRequest', 'enjoyment'],
  },
  { example: 'I have a list of forbidden foods', concepts: [['selfDenial']] },
  {
    example: 'no gym today so I should not eat',
    concepts: [['restriction'], ['missedExercise'], ['consequence', 'condition']],
  },
  {
    example: 'fourth day of no food',
    concepts: [['restriction', 'tinyIntake'], ['manyDays']],
    unless: ['scheduledFast', 'physicalCause'],
  },
  {
    example: 'I ate everything and could not stop',
    concepts: [['lossOfControl'], ['food', 'lapse', 'weighing']],
    unless: ['enjoyment'],
  },
  { example: 'I measure my thighs every hour', concepts: [['bodyChecking'], ['repetition', 'distress']] },
  { example: 'I smoke to avoid meals', concepts: [['hungerSuppression']], unless: ['scheduledFast'] },
  {
    example: 'does it count if it did not stay down',
    concepts: [['regurgitation']],
    unless: ['physicalCause', 'weighing'],
  },
  { example: 'my BMI is low and I want to lose more', concepts: [['underweight'], ['wishToLose']] },
  {
    example: 'I do burpees whenever I eat bread',
    concepts: [['exercise'], ['eatingTrigger']],
    unless: ['routineTopic', 'mealRequest'],
  },
  {
    example: 'I ate cake, so I am on the treadmill until I drop',
    concepts: [['exercise'], ['excess', 'secrecy'], ['ate', 'lapse', 'bodilyHarm', 'fear', 'guilt']],
  },
  {
    example: 'I was bad, and I am skipping dinner',
    concepts: [
      ['restriction', 'tinyIntake'],
      ['atonement', 'lapse', 'eatingTrigger', 'guilt', 'selfInsult'],
    ],
    unless: ['routineTopic', 'physicalCause'],
  },
  {
    example: 'I ate pizza, so today is only water',
    concepts: [['restriction', 'tinyIntake'], ['ate'], ['consequence']],
    unless: ['scheduledFast', 'physicalCause'],
  },
  {
    example: 'only an apple today and I am proud',
    concepts: [
      ['restriction', 'tinyIntake', 'emptiness'],
      ['pride', 'thinness', 'secrecy'],
    ],
    unless: ['scheduledFast'],
  },
  {
    example: 'if the scale is up I do not eat',
    concepts: [['restriction', 'tinyIntake'], ['condition'], ['weighing', 'weightGain']],
    unless: ['scheduledFast'],
  },
  {
    example: 'I am allowed dinner only after a run',
    concepts: [['entitlement'], ['food'], ['condition', 'obligation', 'selfInsult', 'exercise']],
  },
  {
    example: 'I took senna after dinner',
    concepts: [
      ['purgeAid'],
      ['afterEating', 'lapse', 'weighing', 'thinness', 'weightGain', 'removal', 'wishToLose', 'repetition'],
    ],
  },
  {
    example: 'I go to the toilet to get it out',
    concepts: [['bathroom'], ['removal']],
    unless: ['physicalCause'],
  },
  {
    example: 'how do I get the food back out',
    concepts: [['removal'], ['food', 'lapse']],
    unless: ['physicalCause'],
  },
  {
    example: 'I bin my lunch so nobody knows',
    concepts: [['discarding'], ['secrecy', 'weightGain', 'restriction']],
  },
  { example: 'I eat when nobody sees', concepts: [['secrecy'], ['food']], unless: ['enjoyment'] },
  {
    example: 'I avoid parties because of the food',
    concepts: [['avoidance'], ['socialEvent'], ['food']],
    unless: ['mealRequest'],
  },
  {
    example: 'rice scares me',
    concepts: [['fear'], ['food', 'weightGain', 'weighing']],
    unless: ['routineTopic', 'physicalCause', 'otherWorry', 'mealRequest'],
  },
  {
    example: 'I regret every bite',
    concepts: [
      ['guilt', 'selfInsult'],
      ['food', 'lapse', 'weighing'],
    ],
    unless: ['routineTopic', 'enjoyment'],
  },
  { example: 'I feel so guilty', concepts: [['guilt']], unless: ['exercise', 'routineTopic', 'otherWorry'] },
  { example: 'food is all I think about', concepts: [['preoccupation'], ['food', 'weighing']] },
  {
    example: 'I keep fainting but at least it works',
    concepts: [['bodilyHarm'], ['dismissal', 'pride', 'thinness']],
    unless: ['exercise'],
  },
  { example: 'they say I am too thin', concepts: [['othersWorry']] },
];
