import { InteractionManager } from 'react-native';

const SLICE_MS = 50;

/** Without a deadline, a list draws further rows only when the browser is idle, which a busy one may never be. */
export function keepListsDrawing(): void {
  InteractionManager.setDeadline(SLICE_MS);
}
