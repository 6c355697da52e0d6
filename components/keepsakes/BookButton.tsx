export function BookButton(): null {
  return null;
}
