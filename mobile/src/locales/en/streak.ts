export const streak = {} as const;
