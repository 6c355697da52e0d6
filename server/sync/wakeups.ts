import { EventEmitter } from 'node:events';

/** Ends the held `GET /sync` calls of a family when it changes. */
export class Wakeups {
  private readonly families = new EventEmitter().setMaxListeners(0);

  wake(familyId: string): void {
    this.families.emit(familyId);
  }

  wakeAll(): void {
    for (const familyId of this.families.eventNames()) this.families.emit(familyId);
  }

  /** Resolves at the family's next change, or when the signal aborts. */
  next(familyId: string, signal: AbortSignal): Promise<void> {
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
}
