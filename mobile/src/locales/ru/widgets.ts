import type { widgets as english } from '../en/widgets';
import type { RussianMessages } from '../russianMessages';

export const widgets: RussianMessages<typeof english> = {};
