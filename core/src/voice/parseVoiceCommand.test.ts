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
    ['I just had like two glasses of water you know', 500],
    ['add to glasses of water', 500],
    ['water seven fifty', 750],
    ['add point five liters of water', 500],
    ['выпил ноль тридцать три воды', 330],
    ['a litre and a half of water', 1500],
    ['литр двести воды', 1200],
    ['two 500 ml bottles of water', 1000],
    ['a bottle of water 330 ml', 330],
    ['две кружки воды по триста', 600],
    ['три по двести воды', 600],
    ['в 10 утра выпил стакан воды', 250],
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
    ['вес 81 и ноль пять', 81.05],
    ['72 kilos and a half on the scale', 72.5],
    ['two oh five pounds on the scale', 92.986],
    ['I weigh 11 stone 4', 71.668],
    ['this morning I was 83.2 kg', 83.2],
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
    ['weight 60 for 8', { exercise: null, weightKg: 60, reps: 8 }],
    ['вес 80 повторений 5', { exercise: null, weightKg: 80, reps: 5 }],
    ['squats 5 at 100', { weightKg: 100, reps: 5 }],
    ['squat one twenty five by five', { weightKg: 125, reps: 5 }],
    ['жим 62 и 5 на 8', { weightKg: 62.5, reps: 8 }],
    ['жим 60 и 8 раз', { weightKg: 60, reps: 8 }],
    ['становая 140 на раз', { weightKg: 140, reps: 1 }],
    ['set 2 bench 80 for 6', { weightKg: 80, reps: 6 }],
    ['plank 1:30', { weightKg: null, durationSeconds: 90 }],
    ['планка минута двадцать', { weightKg: null, durationSeconds: 80 }],
    ['10 pullups', { exercise: { id: 'pull-up' }, reps: 10 }],
    ['планка 45 секунд', { exercise: { measure: 'time' }, durationSeconds: 45 }],
  ])('reads "%s"', (text, expectedFields) => {
    expect(parseText(text)).toMatchObject({ kind: 'logSet', ...expectedFields });
  });
});

describe('corrections', () => {
  it.each([
    ['add 300 no 500 ml of water', { ml: 500 }],
    ['add a glass of water, I mean a bottle', { ml: 500 }],
    ['запиши не двести, а триста воды', { ml: 300 }],
    ['вес 73 ой нет 72 и 4', { kg: 72.4 }],
    ['weight 80 today, no, yesterday', { kg: 80, date: '2027-01-06' }],
    ['bench 60 for 8 no 10', { weightKg: 60, reps: 10 }],
    ['bench 60 for 8 sorry 65', { weightKg: 65, reps: 8 }],
    ['bench 60 for 8, no, 65 for 6', { weightKg: 65, reps: 6 }],
    ['mark breakfast no lunch as done', { blockKind: 'lunch' }],
    ['открой настройки ой нет арену', { screen: 'arena' }],
  ])('applies the one in "%s"', (text, expectedFields) => {
    expect(parseText(text)).toMatchObject(expectedFields);
  });
});

it.each([
  ['a correction that fits two numbers', 'curls 12 for 10 no 11'],
  ['a command that is taken back', 'добавь воды а нет не надо'],
  ['a negated undo', 'не надо отменять'],
  ['a volume of one glass or of both', 'two glasses of water 500 ml'],
  ['a change of weight', 'I’m down 30 kg'],
  ['a weight without a day', 'I was 95 kg'],
  ['a year', 'my weight in 2024'],
  ['a count of sets', 'три подхода по 12 приседаний'],
  ['what may be a count of sets', 'bench 4x8'],
  ['reps before a bare load', 'bench 8 by 100'],
  ['steps, which resemble an exercise', 'did 10000 steps'],
])('finds no command in %s: "%s"', (_description, text) => {
  expect(parseText(text)).toBeNull();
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
