import { createPacer } from '../async/pacer';
import { hexOf, joinBytes } from './bytes';
import type { Bytes, PackPorts, StoredPack } from './ports';
import { SplitZip } from './splitZip';

const READ_BYTES = 2 ** 20;
/** Each read leaves a spent buffer, so reading the whole zip stops this often to free them. */
const COLLECTIONS = 3;

/** Bytes to ask for, from blocks that no other request is fetching. */
export interface Claim {
  start: number;
  end: number;
  release(): void;
}

/** Knows which blocks of a pack are on disk with the right hash, and writes no others. */
export class BlockLedger {
  /** The most ever held, begun blocks included. Fetching a bad block again does not raise it. */
  mostHeldBytes = 0;
  private readonly zip: SplitZip;
  private kept = new Set<number>();
  private readonly claimed = new Set<number>();
  /** The first bytes of blocks whose rest has yet to come. */
  private readonly begun = new Map<number, Bytes>();

  constructor(
    private readonly ports: PackPorts,
    readonly pack: StoredPack,
  ) {
    this.zip = new SplitZip(ports.files, pack);
  }

  get isComplete(): boolean {
    return this.kept.size === this.pack.manifest.blocks.length;
  }

  get keptBytes(): number {
    const { blocks, blockBytes, sizeBytes } = this.pack.manifest;
    const unused = this.kept.has(blocks.length - 1) ? blocks.length * blockBytes - sizeBytes : 0;
    return this.kept.size * blockBytes - unused;
  }

  /** Where the last kept block ends. Gaps before it already take up room on some file systems. */
  get reachedBytes(): number {
    return this.startOf(Math.max(-1, ...this.kept) + 1);
  }

  /** Hashes what is on disk, which is the only record of progress. */
  async scan(): Promise<void> {
    const { blockBytes, blocks } = this.pack.manifest;
    const perRead = Math.floor(READ_BYTES / blockBytes);
    const kept = new Set<number>();
    const pace = createPacer();
    let next = 0;
    const scanOn = async (): Promise<void> => {
      const buffer = new Uint8Array(this.startOf(perRead));
      while (next < blocks.length) {
        const first = next;
        next += perRead;
        const offset = this.startOf(first);
        const absent = await this.zip.readInto(buffer, offset);
        const checks = blocks.slice(first, first + perRead).map(async (_, step) => {
          const [start, end] = [this.startOf(first + step), this.startOf(first + step + 1)];
          if (absent.some((span) => span.offset < end && start < span.offset + span.length)) return;
          const bytes = buffer.subarray(start - offset, end - offset);
          if (await this.isRight(first + step, bytes)) kept.add(first + step);
        });
        await Promise.all(checks);
        if (next < blocks.length) await pace();
      }
    };
    // Two at once, so that one reads while the other hashes: start-up waits for this.
    await Promise.all([scanOn(), scanOn()]);
    this.kept = kept;
    this.mostHeldBytes = this.keptBytes;
  }

  /** The earliest bytes still to ask for, about `wantedBytes` of them. */
  claim(wantedBytes: number): Claim | null {
    const { blocks } = this.pack.manifest;
    const isOpen = (block: number): boolean =>
      block < blocks.length && !this.kept.has(block) && !this.claimed.has(block);
    const first = blocks.findIndex((_, block) => isOpen(block));
    if (first < 0) return null;
    const start = this.startOf(first) + (this.begun.get(first)?.length ?? 0);
    let next = first + 1;
    while (isOpen(next) && !this.begun.has(next) && this.startOf(next + 1) - start <= wantedBytes) {
      next++;
    }
    const taken = Array.from({ length: next - first }, (_, step) => first + step);
    taken.forEach((block) => this.claimed.add(block));
    return {
      start,
      end: Math.min(this.startOf(next), start + wantedBytes),
      release: () => taken.forEach((block) => this.claimed.delete(block)),
    };
  }

  /** Takes bytes said to start at `offset`. Resolves to false if some block's hash was wrong. */
  async accept(offset: number, body: Bytes): Promise<boolean> {
    const { blockBytes, sizeBytes } = this.pack.manifest;
    const bodyEnd = Math.min(offset + body.length, sizeBytes);
    const pace = createPacer();
    let isSound = true;
    for (let block = Math.floor(offset / blockBytes); this.startOf(block) < bodyEnd; block++) {
      if (this.kept.has(block)) continue;
      const [start, end] = [this.startOf(block), this.startOf(block + 1)];
      const before = this.begun.get(block) ?? new Uint8Array(0);
      const bytes = joinBytes([
        before.subarray(0, Math.max(0, offset - start)),
        body.subarray(Math.max(0, start - offset), end - offset),
      ]);
      if (bytes.length <= before.length) continue;
      this.begun.delete(block);
      if (bytes.length < end - start) {
        this.begun.set(block, bytes);
      } else if (await this.isRight(block, bytes)) {
        await this.zip.write(start, bytes);
        this.kept.add(block);
      } else {
        isSound = false;
      }
      await pace();
    }
    const begunBytes = [...this.begun.values()].reduce((sum, { length }) => sum + length, 0);
    this.mostHeldBytes = Math.max(this.mostHeldBytes, this.keptBytes + begunBytes);
    return isSound;
  }

  /** The whole zip as it is on disk. */
  async readAll(): Promise<Bytes> {
    const zip = new Uint8Array(this.pack.manifest.sizeBytes);
    const pace = createPacer();
    const reads = Math.ceil(zip.length / READ_BYTES);
    for (let read = 0; read < reads; read++) {
      if (read % Math.ceil(reads / COLLECTIONS) === 0) this.ports.collectGarbage();
      const offset = read * READ_BYTES;
      await this.zip.readInto(zip.subarray(offset, offset + READ_BYTES), offset);
      await pace();
    }
    return zip;
  }

  private startOf(block: number): number {
    return Math.min(block * this.pack.manifest.blockBytes, this.pack.manifest.sizeBytes);
  }

  private async isRight(block: number, bytes: Bytes): Promise<boolean> {
    return hexOf(await this.ports.sha256(bytes)) === this.pack.manifest.blocks[block];
  }
}
