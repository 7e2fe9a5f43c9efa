import type { health as english } from '../en/health';
import type { RussianMessages } from '../russianMessages';

export const health: RussianMessages<typeof english> = {};
