import { expect, it } from 'vitest';

import { parseInviteCode } from './inviteCode';

it.each(['k7qm-4xpd', ' K7QM 4XPD ', 'Join: dayring://clan/K7QM4XPD (code K7QM-4XPD)'])(
  'reads "%s"',
  (text) => {
    expect(parseInviteCode(text)).toBe('K7QM4XPD');
  },
);

it.each(['', 'K7QM', 'K7QM/4XP', 'K7QM4XPDA'])('rejects "%s"', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
