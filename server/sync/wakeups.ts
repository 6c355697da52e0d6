import { EventEmitter } from 'node:events';

/** Ends the held `GET /sync` calls of a family when it changes. */
export class Wakeups {
  private readonly families = new EventEmitter().setMaxListeners(0);
  private holding = true;

  wake(familyId: string): void {
    this.families.emit(familyId);
  }

  wakeAll(): void {
    for (const familyId of this.families.eventNames()) this.families.emit(familyId);
  }

  /** Ends every held call, and holds no new one. */
  stopHolding(): void {
    this.holding = false;
    this.wakeAll();
  }

  /** Resolves at the family's next change, or when the signal aborts. */
  async next(familyId: string, signal: AbortSignal): Promise<void> {
    if (!this.holding || signal.aborted) return;
    return new Promise((resolve) => {
      const finish = (): void => {
        this.families.off(familyId, finish);
        signal.removeEventListener('abort', finish);
        resolve();
      };
      this.families.on(familyId, finish);
      signal.addEventListener('abort', finish);
    });
  }

  async close(): Promise<void> {}
}
