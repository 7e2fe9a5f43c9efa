import { describe, expect, it } from 'vitest';

import { describeLines, draftText } from '../test/plainCloneContext';

describe('a slip that is corrected in the same message', () => {
  it.each([
    ['rice 150 g, no wait, 200 g', 'white-rice-cooked 200'],
    ['three no sorry four eggs', 'egg-boiled 200'],
    ['два яйца ой нет три яйца', 'egg-boiled 150'],
  ])('gives the later amount of "%s"', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it('is not an addition that follows the same word', async () => {
    expect(describeLines(await draftText('яйцо, ой, и яблоко'))).toBe('egg-boiled 50, apple 182');
  });

  it('replaces only the last food', async () => {
    expect(describeLines(await draftText('an egg and pear, I mean an apple'))).toBe(
      'egg-boiled 50, apple 182',
    );
  });
});
