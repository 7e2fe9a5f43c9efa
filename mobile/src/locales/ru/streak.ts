import type { streak as english } from '../en/streak';
import type { RussianMessages } from '../russianMessages';

export const streak: RussianMessages<typeof english> = {};
