import type { progress as english } from '../en/progress';
import type { RussianMessages } from '../russianMessages';

export const progress: RussianMessages<typeof english> = {};
