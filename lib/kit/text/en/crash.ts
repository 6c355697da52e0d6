export const crash = {
  title: 'This screen ran into a problem',
  body: 'Everything that you saved is safe on this phone.',
  home: 'Go to Home',
} as const;
