import { describe, expect, it } from 'vitest';

import { describeLines, draftText } from '../test/plainCloneContext';

describe('a pasted list', () => {
  it.each([
    '**100 g** of rice and **2** eggs',
    '* 100 g rice\n* 2 eggs',
    '* 100 g rice * 2 eggs',
    '1. 100 g rice\n2. 2 eggs',
    '1 - 100 g rice\n2 - 2 eggs',
    'a) 100 g rice\nb) 2 eggs',
    '1) рис 100 г 2) яйца 2 шт',
  ])('has no amounts in the markup of %j', async (text) => {
    expect(describeLines(await draftText(text))).toBe('white-rice-cooked 100, egg-boiled 100');
  });

  it('keeps multiplication signs', async () => {
    expect(describeLines(await draftText('ham 2*30 g, cheddar 3*20 g'))).toBe('ham 60, cheddar 60');
  });

  it('keeps a count that is not the next item number', async () => {
    expect(describeLines(await draftText('1. eggs 3.\n2. a banana'))).toBe('egg-boiled 150, banana 118');
  });
});
