export const settings = {
  title: 'Settings',
  general: 'General',
  system: 'Same as phone',
  language: {
    title: 'Language',
    en: 'English',
    ru: 'Русский',
  },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
  },
  appearance: {
    title: 'Appearance',
    light: 'Light',
    dark: 'Dark',
  },
} as const;
