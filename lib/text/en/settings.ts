export const settings = {
  largeText: 'Large text',
  largeTextHint: 'Bigger words and stronger contrast',
  membership: 'Membership',
} as const;
