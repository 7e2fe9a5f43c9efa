import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@dayring/core/arena/inviteCode';
import { range } from 'es-toolkit';

export function generateInviteCode(): string {
  return range(INVITE_CODE_LENGTH)
    .map(() => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)))
    .join('');
}
