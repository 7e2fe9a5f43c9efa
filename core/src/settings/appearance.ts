import { z } from 'zod';

import { defineSetting } from './setting';

export const THEME_IDS = [
  'light',
  'dark',
  'matcha',
  'glacier',
  'blossom',
  'dune',
  'forest',
  'ocean',
  'ember',
  'nebula',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];

/** "system" follows the phone between the light and the dark theme. */
export const themeSetting = defineSetting('themeId', z.enum(['system', ...THEME_IDS]), 'system');
