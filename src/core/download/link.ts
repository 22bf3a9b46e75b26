const SPEED_WINDOW_MS = 5000;
const RANGE_SECONDS = 1.5;
const RANGE_BYTES = { least: 1024, first: 65_536, most: 1_048_576 };
/** A cut on iOS loses the ranges in flight, so each is a small share of a typical clean run. */
const RANGES_PER_RUN = 12;

/** Learns the link's speed, delay and steadiness, and sizes requests to suit. */
export class LinkGauge {
  /** A host that ignores Range sends the whole pack to each request, so it gets one at a time. */
  honoursRange = false;
  private delayMs = 0;
  private totalBytes = 0;
  private samples: { atMs: number; totalBytes: number }[] = [];
  private speedBefore = 0;
  private runBytes = 0;
  private typicalRunBytes = RANGE_BYTES.first * RANGES_PER_RUN;

  /** Null until there is something to go by. */
  get bytesPerSecond(): number | null {
    const [oldest] = this.samples;
    const elapsedMs = oldest ? Date.now() - oldest.atMs : 0;
    if (!oldest || elapsedMs <= 0 || this.samples.length < 2) return null;
    return ((this.totalBytes - oldest.totalBytes) * 1000) / elapsedMs;
  }

  get rangeBytes(): number {
    const bySpeed = Math.max(this.bytesPerSecond ?? 0, this.speedBefore) * RANGE_SECONDS;
    const byRun = Math.max(this.runBytes, this.typicalRunBytes) / RANGES_PER_RUN;
    const wanted = Math.min(Math.max(bySpeed, RANGE_BYTES.first), byRun, RANGE_BYTES.most);
    return Math.max(RANGE_BYTES.least, Math.floor(wanted));
  }

  /** With no more than this still to arrive, the next request must leave or the link will idle. */
  get leadBytes(): number {
    return ((this.bytesPerSecond ?? 0) * this.delayMs * 1.25) / 1000;
  }

  /** After a wait, which says nothing about speed. New connections will add their handshakes. */
  restart(): void {
    this.speedBefore = this.bytesPerSecond ?? 0;
    this.delayMs = 0;
    this.samples = [];
  }

  /** Rises only slowly: a long wait is mostly the time spent queued behind our other request. */
  noteDelay(ms: number): void {
    this.delayMs = this.delayMs ? Math.min(ms, this.delayMs * 1.05) : ms;
  }

  noteBytes(count: number): void {
    const atMs = Date.now();
    this.totalBytes += count;
    this.runBytes += count;
    this.samples.push({ atMs, totalBytes: this.totalBytes });
    while (atMs - (this.samples[1]?.atMs ?? atMs) > SPEED_WINDOW_MS) this.samples.shift();
  }

  /** Bytes crossed the link and were then thrown away with their request. */
  noteLoss(): void {
    if (this.runBytes === 0) return;
    this.typicalRunBytes = Math.sqrt(this.typicalRunBytes * this.runBytes);
    this.runBytes = 0;
  }
}
