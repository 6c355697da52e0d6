/** A phone's lists draw further rows on a timer already. */
export function keepListsDrawing(): void {}
