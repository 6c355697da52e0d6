const FIRST_DELAY_MS = 500;

/** Doubles with each failure in a row up to `longestMs`, with jitter so that phones do not return together. */
function backoffMs(failures: number, longestMs: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), longestMs) * (0.75 + Math.random() / 4);
}

/** Runs a job on request, one run at a time, and again with backoff for as long as it fails. */
export class RetryingJob {
  private failures = 0;
  private running = false;
  private requested = false;
  private stopped = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly job: () => Promise<void>,
    private readonly longestDelayMs: number,
  ) {}

  /** Runs it now, or straight after the run that is under way. */
  request(): void {
    this.requested = true;
    if (!this.running) void this.drain();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async drain(): Promise<void> {
    this.running = true;
    while (this.requested && !this.stopped) {
      this.requested = false;
      clearTimeout(this.retry);
      try {
        await this.job();
        this.failures = 0;
      } catch {
        this.failures += 1;
        if (!this.stopped)
          this.retry = setTimeout(() => this.request(), backoffMs(this.failures, this.longestDelayMs));
      }
    }
    this.running = false;
  }
}
