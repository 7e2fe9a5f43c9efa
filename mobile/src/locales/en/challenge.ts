export const challenge = {} as const;
