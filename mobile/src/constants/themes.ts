import type { ThemeId } from '@dayring/core/settings/appearance';

export interface ThemeColors {
  background: string;
  card: string;
  /** Fields, chips and art tiles. */
  fill: string;
  /** Separators, and the track of a ring or bar. */
  border: string;
  text: string;
  textSecondary: string;
  /** The primary button and a selected control. */
  primary: string;
  onPrimary: string;
  /** Text colours for errors and for good news. The data colours below are too light for text. */
  dangerText: string;
  successText: string;
  accent: string;
  protein: string;
  carbs: string;
  fat: string;
  water: string;
  success: string;
  scrim: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  id: ThemeId;
  isDark: boolean;
  colors: ThemeColors;
  /** A highlighted tile's background, under `colors.text`. */
  gradient: [string, string];
}

const DATA_COLORS = {
  accent: '#FF6B6B',
  protein: '#FF6B6B',
  carbs: '#FCA549',
  fat: '#4D96FF',
  water: '#2BB3E8',
  success: '#34C759',
};

export const THEMES: Record<ThemeId, Theme> = {
  light: {
    id: 'light',
    isDark: false,
    colors: {
      ...DATA_COLORS,
      background: '#F9F7F5',
      card: '#FFFFFF',
      fill: '#F2EFE9',
      border: '#E8E4DC',
      text: '#2D2A26',
      textSecondary: '#6F6960',
      primary: '#2D2A26',
      onPrimary: '#FFFFFF',
      dangerText: '#C22F2F',
      successText: '#1B7535',
      scrim: 'rgba(20, 18, 15, 0.45)',
    },
    gradient: ['#FFE4D6', '#FFCFCF'],
  },
  dark: {
    id: 'dark',
    isDark: true,
    colors: {
      ...DATA_COLORS,
      background: '#000000',
      card: '#1C1C1E',
      fill: '#2C2C2E',
      border: '#3A3A3C',
      text: '#FFFFF0',
      textSecondary: '#9C9CA3',
      primary: '#FFFFF0',
      onPrimary: '#000000',
      dangerText: '#FF8080',
      successText: '#34C759',
      scrim: 'rgba(0, 0, 0, 0.7)',
    },
    gradient: ['#3A2622', '#5C2C2C'],
  },
};
