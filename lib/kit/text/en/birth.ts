export const birth = {} as const;
