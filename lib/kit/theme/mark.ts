/** The app's mark, a sprout under a small sun, on a 48-point square. The logo and the icons are drawn from it. */
export const MARK = {
  stem: 'M24 38V26',
  leaves: 'M24 30c-8 1-13-3-13-11 8-1 13 3 13 11ZM24 27c-1-9 5-14 14-13 0 9-5 14-14 13Z',
  sun: { cx: 19.5, cy: 12, r: 3.2 },
  sunColor: '#F0A93B',
} as const;
