export function serverAddress(): string {
  return location.origin;
}
