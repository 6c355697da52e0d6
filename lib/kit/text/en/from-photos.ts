export const fromPhotos = {} as const;
