export const memos = {} as const;
