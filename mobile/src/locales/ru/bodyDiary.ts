import type { bodyDiary as english } from '../en/bodyDiary';
import type { RussianMessages } from '../russianMessages';

export const bodyDiary: RussianMessages<typeof english> = {};
