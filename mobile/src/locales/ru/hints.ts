import type { hints as english } from '../en/hints';
import type { RussianMessages } from '../russianMessages';

export const hints: RussianMessages<typeof english> = {};
