import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { calculateIssueDelayMs } from './codeLimits';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/localDate';

describe('calculateIssueDelayMs', () => {
  it('allows the first code at once', () => {
    expect(calculateIssueDelayMs([], 0)).toBe(0);
  });

  it('allows the next code after 30 seconds', () => {
    expect(calculateIssueDelayMs([0], 30_000)).toBe(0);
  });

  it('delays a sixth code until an hour after the first', () => {
    const issueTimes = range(5).map((index) => index * MS_PER_MINUTE);

    expect(calculateIssueDelayMs(issueTimes, 10 * MS_PER_MINUTE)).toBe(50 * MS_PER_MINUTE);
  });

  it('delays an eleventh code until a day after the first', () => {
    const issueTimes = range(10).map((index) => index * MS_PER_HOUR);

    expect(calculateIssueDelayMs(issueTimes, 10 * MS_PER_HOUR)).toBe(14 * MS_PER_HOUR);
  });
});
