/** Props that end a text with an ellipsis after that many lines. */
export function lineClamp(numberOfLines: number): object {
  return { numberOfLines };
}
