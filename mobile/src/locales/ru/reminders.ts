import type { reminders as english } from '../en/reminders';
import type { RussianMessages } from '../russianMessages';

export const reminders: RussianMessages<typeof english> = {};
