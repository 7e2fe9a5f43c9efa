import type { coach as english } from '../en/coach';
import type { RussianMessages } from '../russianMessages';

export const coach: RussianMessages<typeof english> = {};
