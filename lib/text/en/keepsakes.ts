export const keepsakes = {
  exportFailed: 'The file could not be made. Free some storage on this phone and try again.',
} as const;
