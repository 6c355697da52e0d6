/** A browser follows the zone by itself. */
export function followTimeZone(): void {}
