import { describe, expect, it } from 'vitest';
import type { z } from 'zod';

import { codeSchema, emailSchema, newPasswordSchema, phoneSchema } from './credentials';

function getIssue(schema: z.ZodType, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message;
}

describe('emailSchema', () => {
  it('trims and lowercases an address', () => {
    expect(emailSchema.parse(' Name+Diary@Example.COM ')).toBe('name+diary@example.com');
  });

  it.each(['', 'name', 'name@example', 'a@example.com, b@example.com', 'a@example.com\nb'])(
    'rejects %j',
    (text) => {
      expect(getIssue(emailSchema, text)).toBe('emailInvalid');
    },
  );
});

describe('phoneSchema', () => {
  it.each([
    ['+1 (202) 555-0100', '+12025550100'],
    ['0044 20 7946 0000', '+442079460000'],
    ['8 900 123-45-67', '+79001234567'],
    ['79001234567', '+79001234567'],
    ['\u202a+7 900 123\u201145\u201167\u202c', '+79001234567'],
  ])('reads %s as %s', (text, expectedNumber) => {
    expect(phoneSchema.parse(text)).toBe(expectedNumber);
  });

  it('asks for a missing country code', () => {
    expect(getIssue(phoneSchema, '202 555 0100')).toBe('phoneLacksCountryCode');
  });

  it.each(['', '+1 202', '+1 202 CALL NOW', '+1234567890123456'])('rejects %j', (text) => {
    expect(getIssue(phoneSchema, text)).toBe('phoneInvalid');
  });
});

describe('newPasswordSchema', () => {
  it('keeps spaces', () => {
    expect(newPasswordSchema.parse(' two words ')).toBe(' two words ');
  });

  it('rejects seven characters', () => {
    expect(getIssue(newPasswordSchema, '1234567')).toBe('passwordTooShort');
  });
});

describe('codeSchema', () => {
  it('reads a pasted code with a space and a leading zero', () => {
    expect(codeSchema.parse('012 345')).toBe('012345');
  });

  it('rejects five digits', () => {
    expect(getIssue(codeSchema, '12345')).toBe('codeIncomplete');
  });
});
