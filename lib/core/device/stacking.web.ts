/** Under any other presentation a covered screen loses its layout, and its list then measures every row again. */
export const SCREEN_PRESENTATION = 'transparentModal';

/** Keeps the layout, and takes the screen's controls out of the keyboard's reach. */
export const COVERED_STYLE: object = { contentVisibility: 'hidden' };
