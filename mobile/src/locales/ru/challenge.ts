import type { challenge as english } from '../en/challenge';
import type { RussianMessages } from '../russianMessages';

export const challenge: RussianMessages<typeof english> = {};
