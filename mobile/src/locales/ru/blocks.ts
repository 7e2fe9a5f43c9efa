import type { blocks as english } from '../en/blocks';
import type { RussianMessages } from '../russianMessages';

export const blocks: RussianMessages<typeof english> = {};
