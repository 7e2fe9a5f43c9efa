import { describe, expect, it } from 'vitest';

import { describeLines, draftText } from '../test/plainCloneContext';

describe('a weight for each food', () => {
  it.each([
    '50 g each of carrots and onion',
    'carrots and onion, 50 g each',
    'по 50 г моркови и лука',
    'морковь и лук по 50 г',
  ])('goes to both foods of "%s"', async (text) => {
    expect(describeLines(await draftText(text))).toBe('carrot 50, onion 50');
  });

  it.each(['морковь, лук и перец по 50 г', 'по 50 г моркови, лука и перца'])(
    'goes to the whole list of "%s"',
    async (text) => {
      expect(describeLines(await draftText(text))).toBe('carrot 50, onion 50, bell-pepper 50');
    },
  );

  it('does not multiply the count of an earlier food', async () => {
    expect(describeLines(await draftText('2 eggs and 30 g each of ham and cheddar'))).toBe(
      'egg-boiled 100, ham 30, cheddar 30',
    );
  });

  it('does not go to an earlier food that is in no list', async () => {
    expect(describeLines(await draftText('чай, котлеты по 80 г'))).toBe('tea-black 250, cutlet 80');
  });
});
