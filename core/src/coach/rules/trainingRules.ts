import {
  hasCue,
  hasNoSubject,
  hasOnlyKnownWords,
  hasPeriod,
  isAbout,
  isAboutTraining,
  isAboutWorkouts,
  isQuestion,
  lacksCue,
  matchAny,
  matchNot,
  spansDays,
} from './conditions';
import type { Rule } from './rule';

const mayBeAboutWorkouts = isAbout('workoutCount', null);

export const STRENGTH_RULES: Rule[] = [
  [
    'strength',
    'am I getting stronger',
    hasCue('strength'),
    mayBeAboutWorkouts,
    lacksCue('whichDay', 'plan', 'latest', 'howTo', 'frequency'),
  ],
  ['strength', 'my records', hasCue('record'), mayBeAboutWorkouts, lacksCue('whichDay')],
];

export const WORKOUT_RULES: Rule[] = [
  [
    'plannedWorkout',
    'my next workout',
    isAboutWorkouts,
    hasCue('plan', 'need', 'suggest'),
    lacksCue('latest', 'howMuch', 'frequency', 'howTo'),
  ],
  ['lastWorkout', 'my last workout', isAboutWorkouts, hasCue('latest')],
  [
    'total',
    'how often do I train',
    isAboutTraining,
    hasCue('howMuch', 'frequency', 'howManyDays', 'total', 'average', 'usually'),
    lacksCue('need'),
  ],
  ['total', 'workouts this month', isAboutTraining, matchAny(spansDays, isAbout('volumeKg'))],
  [
    'lastWorkout',
    'what did I train yesterday',
    isAboutWorkouts,
    hasCue('past'),
    isQuestion,
    matchAny(matchNot(hasPeriod), hasCue('question', 'request')),
  ],
  [
    'plannedWorkout',
    'do I train today?',
    isAboutWorkouts,
    isQuestion,
    matchAny(hasNoSubject, hasPeriod),
    lacksCue('howTo', 'why', 'best'),
  ],
  [
    'plannedWorkout',
    'workout for tomorrow',
    isAboutWorkouts,
    hasOnlyKnownWords,
    matchAny(hasPeriod, lacksCue('firstPerson')),
    lacksCue('past', 'best'),
  ],
  [null, 'I am at the gym', isAboutTraining],
];
