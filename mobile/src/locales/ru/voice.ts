import type { voice as english } from '../en/voice';
import type { RussianMessages } from '../russianMessages';

export const voice: RussianMessages<typeof english> = {};
