/** A browser has no haptics. */
export function playHaptic(): void {}
