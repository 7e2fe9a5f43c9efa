import { expect, it } from 'vitest';

import { CLAN_NAME_LENGTH_RANGE, createNameSchema, getNameKey, listSearchKeys } from './names';

const schema = createNameSchema(CLAN_NAME_LENGTH_RANGE, (error) => error);

it('cleans the spacing and the apostrophe of a typed name', () => {
  expect(schema.parse('  Anna’s   Crew ')).toBe("Anna's Crew");
});

it.each(['Гиря 32', 'Scunthorpe', 'Хлеб и рубля', 'Grape Cocktail', 'Café-Club', 'a'.repeat(24)])(
  'accepts "%s"',
  (name) => {
    expect(schema.parse(name)).toBe(name);
  },
);

it.each([
  [' ab ', 'length'],
  ['a'.repeat(25), 'length'],
  ['\u3164\u3164\u3164', 'length'],
  ['me@example.test', 'characters'],
  ['---', 'characters'],
  ['555 123-45-67', 'phoneNumber'],
  ['Dayring Team', 'restricted'],
  ['BigSh1t', 'restricted'],
  ['f u c k', 'restricted'],
  ['Мудаки', 'restricted'],
])('rejects "%s" for its %s', (name, expectedError) => {
  expect(schema.safeParse(name).error?.issues[0]?.message).toBe(expectedError);
});

it('gives names that look alike the same key', () => {
  expect(getNameKey('IR\u041eN_wolves')).toBe(getNameKey('Iron Wolves'));
});

it.each(['ir', 'Iron W', 'WOL'])('finds "Iron Wolves" by "%s"', (query) => {
  expect(listSearchKeys('Iron Wolves')).toContain(getNameKey(query));
});
