export const bodyDiary = {} as const;
