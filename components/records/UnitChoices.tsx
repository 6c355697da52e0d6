export function UnitChoices(): null {
  return null;
}
