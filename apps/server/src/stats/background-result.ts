import { EventEmitter } from 'node:events';

const POLL_INTERVAL_MS = 5000;
const RETRY_DELAY_MS = 5000;

export interface BackgroundResultOptions<T> {
  /** Returns a value that changes whenever an input of `compute` does. */
  getVersion: () => Promise<string>;
  compute: (signal: AbortSignal) => Promise<T>;
  minIntervalMs: number;
  getNow: () => Date;
}

/**
 * The result of a slow computation. It is first computed on demand, and is then kept current in
 * the background. A failed computation emits `failure` and leaves the previous result in use.
 */
export class BackgroundResult<T> extends EventEmitter<{ failure: [error: unknown] }> {
  private latest: { version: string; value: T } | undefined;
  private activeRefresh: Promise<void> | undefined;
  private nextComputeTime = 0;
  private timer: NodeJS.Timeout | undefined;
  private readonly closing = new AbortController();

  constructor(private readonly options: BackgroundResultOptions<T>) {
    super();
  }

  /** Waits only if there is no result yet. Returns undefined if every computation has failed. */
  async getValue(): Promise<T | undefined> {
    this.startRefreshIfDue();
    if (!this.latest) await this.activeRefresh;
    return this.latest?.value;
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    this.closing.abort();
    await this.activeRefresh;
  }

  private startRefreshIfDue(): void {
    const time = this.options.getNow().getTime();
    if (this.activeRefresh || time < this.nextComputeTime || this.closing.signal.aborted) return;
    this.timer ??= setInterval(() => this.startRefreshIfDue(), POLL_INTERVAL_MS).unref();
    this.activeRefresh = this.refreshValue(time).finally(() => (this.activeRefresh = undefined));
  }

  private async refreshValue(startTime: number): Promise<void> {
    const { getVersion, compute, minIntervalMs, getNow } = this.options;
    try {
      const version = await getVersion();
      if (version === this.latest?.version) return;
      this.latest = { version, value: await compute(this.closing.signal) };
      this.nextComputeTime = startTime + minIntervalMs;
    } catch (error) {
      this.nextComputeTime = getNow().getTime() + (this.latest ? minIntervalMs : RETRY_DELAY_MS);
      if (!this.closing.signal.aborted) this.emit('failure', error);
    }
  }
}
