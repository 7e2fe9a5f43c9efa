import type { ThemeId } from '@dayring/core/settings/appearance';

interface ThemeColors {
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

const LIGHT_BASE_COLORS = {
  ...DATA_COLORS,
  dangerText: '#B82A2A',
  successText: '#196E32',
  scrim: 'rgba(20, 18, 15, 0.45)',
};

const DARK_BASE_COLORS = {
  ...DATA_COLORS,
  dangerText: '#FF8080',
  successText: '#34C759',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const THEMES: Record<ThemeId, Theme> = {
  light: {
    id: 'light',
    isDark: false,
    colors: {
      ...LIGHT_BASE_COLORS,
      background: '#F9F7F5',
      card: '#FFFFFF',
      fill: '#F2EFE9',
      border: '#E8E4DC',
      text: '#2D2A26',
      textSecondary: '#6F6960',
      primary: '#2D2A26',
      onPrimary: '#FFFFFF',
    },
    gradient: ['#FFE4D6', '#FFCFCF'],
  },
  dark: {
    id: 'dark',
    isDark: true,
    colors: {
      ...DARK_BASE_COLORS,
      background: '#000000',
      card: '#1C1C1E',
      fill: '#2C2C2E',
      border: '#3A3A3C',
      text: '#FFFFF0',
      textSecondary: '#9C9CA3',
      primary: '#FFFFF0',
      onPrimary: '#000000',
    },
    gradient: ['#3A2622', '#5C2C2C'],
  },
  matcha: {
    id: 'matcha',
    isDark: false,
    colors: {
      ...LIGHT_BASE_COLORS,
      background: '#EEF3E6',
      card: '#FBFDF7',
      fill: '#E4ECD8',
      border: '#D3DFC3',
      text: '#22301D',
      textSecondary: '#55654B',
      primary: '#3B5D2C',
      onPrimary: '#FFFFFF',
      accent: '#69A344',
    },
    gradient: ['#DCEFC2', '#B5DDA4'],
  },
  glacier: {
    id: 'glacier',
    isDark: false,
    colors: {
      ...LIGHT_BASE_COLORS,
      background: '#EAF3FA',
      card: '#FFFFFF',
      fill: '#DFECF6',
      border: '#CDDFED',
      text: '#14293C',
      textSecondary: '#4B6378',
      primary: '#17507F',
      onPrimary: '#FFFFFF',
      accent: '#2F97E0',
    },
    gradient: ['#D3F0FA', '#B7D4FA'],
  },
  blossom: {
    id: 'blossom',
    isDark: false,
    colors: {
      ...LIGHT_BASE_COLORS,
      background: '#FDEFF3',
      card: '#FFFBFC',
      fill: '#F9E3EA',
      border: '#F0D1DC',
      text: '#3F1D2C',
      textSecondary: '#7C5364',
      primary: '#A02859',
      onPrimary: '#FFFFFF',
      accent: '#F0609A',
    },
    gradient: ['#FFD9E4', '#EBCBF7'],
  },
  dune: {
    id: 'dune',
    isDark: false,
    colors: {
      ...LIGHT_BASE_COLORS,
      background: '#F3E8D5',
      card: '#FDF8EE',
      fill: '#EFE2CB',
      border: '#E2D1B3',
      text: '#3A2917',
      textSecondary: '#6E5A40',
      primary: '#8C431A',
      onPrimary: '#FFFFFF',
      accent: '#DD7F35',
    },
    gradient: ['#FADFA8', '#F4BE98'],
  },
  forest: {
    id: 'forest',
    isDark: true,
    colors: {
      ...DARK_BASE_COLORS,
      background: '#08150F',
      card: '#13251C',
      fill: '#1D3328',
      border: '#2B4638',
      text: '#ECF7EE',
      textSecondary: '#98B3A2',
      primary: '#A9E5B4',
      onPrimary: '#08150F',
      accent: '#5FD38A',
    },
    gradient: ['#173D2A', '#2C5630'],
  },
  ocean: {
    id: 'ocean',
    isDark: true,
    colors: {
      ...DARK_BASE_COLORS,
      background: '#061324',
      card: '#0F233C',
      fill: '#18314F',
      border: '#264465',
      text: '#EAF4FF',
      textSecondary: '#94AECB',
      primary: '#8FD3FF',
      onPrimary: '#061324',
      accent: '#3FC5F0',
    },
    gradient: ['#10365F', '#0E5568'],
  },
  ember: {
    id: 'ember',
    isDark: true,
    colors: {
      ...DARK_BASE_COLORS,
      background: '#170C08',
      card: '#291712',
      fill: '#38221A',
      border: '#4E3125',
      text: '#FFF2E6',
      textSecondary: '#C2A391',
      primary: '#FFB36B',
      onPrimary: '#170C08',
      accent: '#FF8442',
    },
    gradient: ['#54200F', '#75381A'],
  },
  nebula: {
    id: 'nebula',
    isDark: true,
    colors: {
      ...DARK_BASE_COLORS,
      background: '#0F0A24',
      card: '#1D1640',
      fill: '#292054',
      border: '#3B306E',
      text: '#F4EFFF',
      textSecondary: '#ADA3D6',
      primary: '#CDB4FF',
      onPrimary: '#0F0A24',
      accent: '#C77DFF',
    },
    gradient: ['#35207A', '#702670'],
  },
};
