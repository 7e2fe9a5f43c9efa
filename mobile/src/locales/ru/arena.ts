import type { arena as english } from '../en/arena';
import type { RussianMessages } from '../russianMessages';

export const arena: RussianMessages<typeof english> = {};
