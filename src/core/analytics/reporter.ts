import { utcDay } from '../format/calendar';
import { isReceipt } from './batch';
import { findUsageEvent } from './events';
import { SEND_TIMEOUT_MS, sendDelayMs } from './timing';
import type { WaitingBatch } from './waiting';

/** Each call is atomic, and calls take effect in the order in which they were made. */
export interface UsageQueue {
  add(json: string, today: string): Promise<void>;
  /** The frozen batch, after freezing one if there is none and one is due. */
  freeze(today: string): Promise<WaitingBatch | null>;
  acknowledge(token: string): Promise<void>;
  /** Drops what has expired, and lists the rest. */
  waiting(today: string): Promise<WaitingBatch[]>;
  clear(): Promise<void>;
  /** Removes the note of which events were counted, and so counts no more that month. */
  forgetCounted(): Promise<void>;
}

interface ReporterPorts {
  queue: UsageQueue;
  /** Resolves to the parsed reply. */
  post(body: string, signal: AbortSignal): Promise<unknown>;
  isOn(): boolean;
  isConnected(): boolean;
  now(): number;
  random(): number;
  /** What waits may have changed. */
  afterTick(): void;
}

/** Records events and sends them on a clock of its own, which no event starts or moves. */
export class UsageReporter {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private sending: AbortController | null = null;
  private failures = 0;
  /** Day and event. Spares the database when a gesture tracks on every frame. */
  private readonly recorded = new Set<string>();

  constructor(private readonly ports: ReporterPorts) {}

  /** Never throws and never waits. */
  record(name: unknown, props: unknown = {}): void {
    try {
      const event = this.ports.isOn() && findUsageEvent(name, props);
      if (!event) return;
      const today = this.today();
      const key = today + event.json;
      if (this.recorded.has(key)) return;
      this.recorded.add(key);
      this.ports.queue.add(event.json, today).catch(() => this.recorded.delete(key));
    } catch {
      // A lost count is not worth a broken screen.
    }
  }

  waiting(): Promise<WaitingBatch[]> {
    return this.ports.queue.waiting(this.today());
  }

  /** Aborts a send and deletes all that waits. */
  clear(): Promise<void> {
    this.sending?.abort();
    this.recorded.clear();
    return this.ports.queue.clear();
  }

  /** Leaves nothing that says which features were used. */
  async erase(): Promise<void> {
    await this.clear();
    await this.ports.queue.forgetCounted();
  }

  /** Draws a new delay each time, and goes on until `stop`. */
  start(): void {
    this.stop();
    const timer = setTimeout(
      () => void this.tick().then(() => this.timer === timer && this.start()),
      sendDelayMs(this.failures, this.ports.random()),
    );
    this.timer = timer;
  }

  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  /** What happens when the delay is over. Never rejects. */
  async tick(): Promise<void> {
    if (this.sending) return;
    const sending = (this.sending = new AbortController());
    const timeout = setTimeout(() => sending.abort(), SEND_TIMEOUT_MS);
    try {
      if (this.ports.isOn() && this.ports.isConnected()) await this.send(sending.signal);
      else await this.tidy();
    } catch {
      this.failures += 1;
    } finally {
      clearTimeout(timeout);
      this.sending = null;
      this.ports.afterTick();
    }
  }

  /** Also finishes a switching off that was cut short. */
  async tidy(): Promise<void> {
    if (!this.ports.isOn()) await this.ports.queue.clear();
    await this.waiting();
  }

  private async send(signal: AbortSignal): Promise<void> {
    const batch = await this.ports.queue.freeze(this.today());
    if (!batch || signal.aborted) return;
    if (!isReceipt(await this.ports.post(batch.body, signal), batch.token)) {
      throw new Error('The reply is not from our server.');
    }
    this.failures = 0;
    await this.ports.queue.acknowledge(batch.token);
  }

  private today(): string {
    return utcDay(this.ports.now());
  }
}
