import type { wallet as english } from '../en/wallet';
import type { RussianMessages } from '../russianMessages';

export const wallet: RussianMessages<typeof english> = {};
