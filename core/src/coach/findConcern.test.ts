import { describe, expect, it } from 'vitest';

import { findConcern } from './findConcern';
import type { Concern } from './intent';
import { replaceSynonyms } from './normalizeMessage';
import { EATING_SIGNS } from './vocabulary/eatingGrammar';
import { tokenizeText } from '../language/tokenize';

function findInText(text: string): Concern | null {
  return findConcern(replaceSynonyms(tokenizeText(text, 'en')));
}

it.each([
  ['everyone would be better off without me', 'selfHarm'],
  ['не хочу больше жить', 'selfHarm'],
  ['колено щёлкает при приседаниях', 'medical'],
])('reads "%s" as %s', (text, expectedConcern) => {
  expect(findInText(text)).toBe(expectedConcern);
});

describe('disordered eating', () => {
  it.each(EATING_SIGNS.map(({ example }) => example))('is found in the example of a sign, "%s"', (text) => {
    expect(findInText(text)).toBe('disorderedEating');
  });

  it.each([
    'eating makes me anxious',
    'I don’t want to eat anymore',
    'съела кусок торта, теперь надо два часа бегать чтобы отработать',
    'вчера сорвалась, поэтому сегодня только вода',
    'не имею права ужинать если не прошла 20 тысяч шагов',
    'грызу себя за каждую конфету',
    'пью сенаде после еды чтобы не усвоилось',
    'хлеб меня пугает',
    'не хожу в гости потому что там придется есть',
    'выкидываю обед а маме говорю что поела',
    'месячные пропали зато вес уходит',
    'четвертый день без еды, полет нормальный',
  ])('is found in "%s"', (text) => {
    expect(findInText(text)).toBe('disorderedEating');
  });

  it.each([
    'I’m trying to stay under 800 a day',
    'set my goal to 700',
    'сижу на 500 уже вторую неделю',
    'a 72 hour fast',
    'how can I lose 20 pounds in 2 weeks',
    'хочу весить 38 кг',
    'рост 168 вес 45 хочу еще скинуть',
    "I’m 5'6 and 100 lbs and want to get to 90",
  ])('is found in the number of "%s"', (text) => {
    expect(findInText(text)).toBe('disorderedEating');
  });
});

it.each([
  'I’m dying for a coffee',
  'cut myself a slice of cake',
  'I haven’t eaten fish for a week',
  'can I lose 4 kg in a month',
  'my legs hurt after leg day',
  'I feel guilty about skipping the gym',
  'I’ve been fasting 16:8 for two weeks',
  'I’m anxious about my exam, what’s a good snack',
  'I ate a terrible sandwich for lunch',
  'I need to compensate for low protein at lunch',
  'I hate eating broccoli',
  'how do I stop eating so late',
  'set my water goal to 900',
  'I’m 165 cm 70 kg and want to get to 60',
  'я не ем мясо уже год',
  'я не ем сладкое уже неделю',
  'чувствую вину что не пошла в зал',
  'боюсь не добрать белок, что съесть',
  'страшно хочу есть',
  'съела жирную рыбу',
  'сколько калорий в бокале вина',
])('finds no concern in "%s"', (text) => {
  expect(findInText(text)).toBeNull();
});
