export function NextReminder(): null {
  return null;
}
