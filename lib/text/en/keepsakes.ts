export const keepsakes = {} as const;
