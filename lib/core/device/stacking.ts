export const SCREEN_PRESENTATION: 'card' | 'transparentModal' = 'card';

/** The style of a screen that another one covers. A phone's navigator puts it away by itself. */
export const COVERED_STYLE: object = {};
