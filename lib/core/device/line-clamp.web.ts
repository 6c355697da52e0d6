// Tamagui's Text drops numberOfLines in the web build.
export function lineClamp(lines: number): object {
  return {
    style: {
      display: '-webkit-box',
      WebkitBoxOrient: 'vertical',
      WebkitLineClamp: String(lines),
      overflow: 'hidden',
    },
  };
}
