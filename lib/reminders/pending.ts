import { isSameValue } from '@/domain/entities';
import {
  cancelNotification,
  listScheduled,
  scheduleNotification,
  type PlannedNotification,
} from '@/lib/core/device/notifications';

/** The notifications that wait on the phone. It makes only the calls that change something. */
export class PendingNotifications {
  private constructor(private readonly known: Map<string, PlannedNotification | { fireAt: number }>) {}

  /** What an earlier run left is set again when next put, since Android may have lost its alarm. */
  static async read(): Promise<PendingNotifications> {
    const scheduled = [...(await listScheduled())];
    return new PendingNotifications(new Map(scheduled.map(([id, fireAt]) => [id, { fireAt }])));
  }

  ids(): string[] {
    return [...this.known.keys()];
  }

  timeOf(id: string): number | undefined {
    return this.known.get(id)?.fireAt;
  }

  async put(planned: PlannedNotification): Promise<void> {
    const known = this.known.get(planned.id);
    if (planned.fireAt <= Date.now()) {
      // Nothing is set late, but an inexact alarm that was set in time may still be on its way.
      if (known?.fireAt !== planned.fireAt) await this.remove(planned.id);
    } else if (!isSameValue(known, planned)) {
      await scheduleNotification(planned);
      this.known.set(planned.id, planned);
    }
  }

  async remove(id: string): Promise<void> {
    if (!this.known.has(id)) return;
    await cancelNotification(id);
    this.known.delete(id);
  }
}
