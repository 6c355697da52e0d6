// A browser reads the chosen file where it lies, and keeps no copy.
export async function erasePickerCache(): Promise<void> {}

export function withPickerCache(work: () => Promise<void>): Promise<void> {
  return work();
}
