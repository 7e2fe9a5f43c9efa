import { listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import { describe, expect, it } from 'vitest';

import { parseVoiceCommand } from './parseVoiceCommand';
import type { UnitSystem } from '../units/units';
import { searchExercises } from '../workouts/searchExercises';

const TODAY = '2027-01-07';

function parseText(text: string, unitSystem: UnitSystem = 'metric') {
  const findExercise = (query: string) => searchExercises(listExercises(), { query, locale: 'en' })[0];
  return parseVoiceCommand(text, {
    locale: 'en',
    unitSystem,
    today: TODAY,
    findExercise,
    blockTitles: ['Evening stretching'],
  });
}

describe('water', () => {
  it.each([
    ['Add water', 250],
    ['add 300 ml of water', 300],
    ['I drank half a litre', 500],
    ['two glasses of water, please', 500],
    ['water 400', 400],
    ['Can you log a bottle of water?', 500],
    ['добавь стакан воды', 250],
    ['выпила полтора литра воды', 1500],
    ['вода 0,5', 500],
    ['um, two more glasses of water, thanks', 500],
  ])('reads "%s" as %d ml', (text, ml) => {
    expect(parseText(text)).toEqual({ kind: 'addWater', ml, date: TODAY });
  });

  it('reads ounces as fluid ounces', () => {
    expect(parseText('add 16 ounces of water')).toMatchObject({ ml: 473 });
  });

  it('reads the day', () => {
    expect(parseText('I drank a glass of water yesterday')).toMatchObject({ date: '2027-01-06' });
  });
});

describe('weight', () => {
  it.each([
    ['log weight 72.5', 72.5],
    ['I weigh seventy two point five kilos', 72.5],
    ['my weight this morning is 160 pounds', 72.575],
    ['запиши вес 72,5', 72.5],
    ['вес семьдесят два и три', 72.3],
    ['вешу 72 кг 300 г', 72.3],
    ['I’m down to 77 kg', 77],
    ['на весах 65', 65],
  ])('reads "%s" as %d kg', (text, kg) => {
    expect(parseText(text)).toEqual({ kind: 'logWeight', kg, date: TODAY });
  });

  it('reads a bare number in the imperial system as pounds', () => {
    expect(parseText('weight 160', 'imperial')).toMatchObject({ kg: 72.575 });
  });
});

describe('sets', () => {
  it.each([
    ['60 by 8', { exercise: null, weightKg: 60, reps: 8 }],
    ['log a set 62.5 x 8', { exercise: null, weightKg: 62.5, reps: 8 }],
    ['8 reps at 60 kilos', { exercise: null, weightKg: 60, reps: 8 }],
    ['bench press 60 kg for 8 reps', { exercise: { dotsLift: 'bench' }, weightKg: 60, reps: 8 }],
    ['I did 20 push-ups', { exercise: { id: 'push-up' }, weightKg: null, reps: 20 }],
    ['жим лёжа шестьдесят на восемь', { exercise: { dotsLift: 'bench' }, weightKg: 60, reps: 8 }],
    ['подход 40 кг 12 раз', { exercise: null, weightKg: 40, reps: 12 }],
    ['deadlifted 140 for a triple', { exercise: { dotsLift: 'deadlift' }, weightKg: 140, reps: 3 }],
    ['пожал 80 на 5', { exercise: { dotsLift: 'bench' }, weightKg: 80, reps: 5 }],
    ['10 pullups', { exercise: { id: 'pull-up' }, reps: 10 }],
    ['планка 45 секунд', { exercise: { measure: 'time' }, durationSeconds: 45 }],
  ])('reads "%s"', (text, expectedFields) => {
    expect(parseText(text)).toMatchObject({ kind: 'logSet', ...expectedFields });
  });
});

it.each([
  ['Start my workout', { kind: 'startWorkout' }],
  ['let’s start today’s workout', { kind: 'startWorkout' }],
  ['начни тренировку', { kind: 'startWorkout' }],
  ['time to train', { kind: 'startWorkout' }],
  ['погнали тренироваться', { kind: 'startWorkout' }],
  ['oops, delete that', { kind: 'undo' }],
  ['I did my stretching', { kind: 'checkBlock', name: 'stretching' }],
  ['scan a barcode', { kind: 'openScreen', screen: 'barcode' }],
  ['Undo that', { kind: 'undo' }],
  ['отмена', { kind: 'undo' }],
  ['mark lunch as done', { kind: 'checkBlock', blockKind: 'lunch' }],
  ['check off stretching', { kind: 'checkBlock', blockKind: null, name: 'stretching' }],
  ['отметь тренировку', { kind: 'checkBlock', blockKind: 'workout' }],
  ['open settings', { kind: 'openScreen', screen: 'settings' }],
  ['go to the food tab', { kind: 'openScreen', screen: 'food' }],
  ['открой рецепты', { kind: 'openScreen', screen: 'recipes' }],
  ['перейди на главную', { kind: 'openScreen', screen: 'home' }],
])('reads "%s"', (text, expectedCommand) => {
  expect(parseText(text)).toMatchObject(expectedCommand);
});

it.each([
  'How much water did I drink?',
  'water',
  'check my steps',
  'I drank a glass of milk',
  'a glass of water and an apple',
  'coconut water 300 ml',
  'rice 200 grams for lunch',
  '3 rolls',
  'ham x 2',
  'a hot cross bun',
  'I drank a pint',
  'make it 150',
  'show my steps',
  'I got lunch',
  'I didn’t drink water',
  'my goal weight is 70',
  'hi coach',
  'add water tomorrow',
  'when will I weigh 70 kg',
  'выпил стакан кефира',
  '',
])('finds no command in "%s"', (text) => {
  expect(parseText(text)).toBeNull();
});
