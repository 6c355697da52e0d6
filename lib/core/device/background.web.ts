// A closed page cannot be woken.
export function defineBackgroundWork(): void {}

export function allowBackgroundWork(): void {}
