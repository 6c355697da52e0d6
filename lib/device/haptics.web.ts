/** A browser has no haptics. */
export function feel(): void {}
