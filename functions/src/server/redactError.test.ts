import { describe, expect, it } from 'vitest';

import { redactError } from './redactError';

describe('redactError', () => {
  it('leaves out every line of the message', () => {
    const error = new Error('Cannot parse "two eggs\n    at breakfast"');

    expect(JSON.stringify(redactError(error))).not.toMatch(/eggs|breakfast/);
  });

  it('keeps the name, code and stack frames', () => {
    const error = Object.assign(new RangeError('private detail'), { code: 'EENVELOPE' });

    expect(redactError(error)).toEqual({
      errorName: 'RangeError',
      errorCode: 'EENVELOPE',
      stackFrames: expect.arrayContaining([expect.stringContaining('redactError.test.ts')]),
    });
  });
});
