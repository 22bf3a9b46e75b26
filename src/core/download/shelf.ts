import { nextTurn } from '../async/pacer';
import type { PackContent } from '../pack/content';
import type { PackManifest } from '../pack/manifest';
import { hexOf } from './bytes';
import { BlockLedger } from './ledger';
import type { InstalledRecord, PackPorts } from './ports';
import { PackError, problemOf, type Problem } from './problem';
import { bytesNeeded } from './space';
import { takeJsonEntries, unpackContent } from './unpack';
import type { ZipEntry } from './zipEntries';

/** Hears of the usable pack: at start-up first without its content, so that the map can draw. */
export type InstalledListener = (pack: InstalledRecord | null, content: PackContent | null) => void;

/** What is on the phone: the installed pack and the one coming in. A kill at any step is safe. */
export class PackShelf {
  installed: InstalledRecord | null = null;
  /** On record as installed, but its files or rows are not right. */
  damaged: InstalledRecord | null = null;
  incoming: BlockLedger | null = null;

  constructor(
    private readonly ports: PackPorts,
    private readonly onInstalled: InstalledListener,
  ) {}

  /** Resolves to whether the user had paused the incoming pack. */
  async open(): Promise<boolean> {
    const { installed, incoming } = await this.ports.records.load();
    this.installed = installed && (await this.mount(installed)) ? installed : null;
    this.damaged = this.installed ? null : installed;
    if (!this.installed) this.onInstalled(null, null);
    this.incoming = incoming && new BlockLedger(this.ports, incoming);
    await this.sweep();
    await this.incoming?.scan();
    return incoming?.isPaused ?? false;
  }

  /** Makes room for a pack and records it as incoming, in place of any other. */
  async stage(manifest: PackManifest): Promise<BlockLedger> {
    if (JSON.stringify(this.incoming?.pack.manifest) === JSON.stringify(manifest)) {
      return this.incoming!;
    }
    // The same pack, damaged or begun under another name, needs only the blocks that it lacks.
    const mendable = [this.incoming?.pack, this.damaged].find(
      (pack) => pack?.manifest.checksum === manifest.checksum,
    );
    if (!mendable) {
      if (this.damaged) await this.uninstall();
      await this.discardIncoming();
    }
    // Never a name used before, since the map libraries remember an archive by its path.
    const name = `${manifest.checksum.slice(0, 12)}-${Date.now().toString(36)}`;
    const ledger = new BlockLedger(this.ports, { folder: mendable?.folder ?? name, manifest });
    if (mendable) await ledger.scan();
    await this.requireSpace(manifest, mendable ? ledger.reachedBytes : null);
    await this.ports.records.saveIncoming(ledger.pack);
    this.incoming = ledger;
    return ledger;
  }

  async requireSpace(manifest: PackManifest, keptBytes: number | null): Promise<void> {
    const neededBytes = bytesNeeded(manifest, keptBytes);
    const freeBytes = await this.ports.files.freeBytes();
    if (freeBytes < neededBytes) throw new PackError({ kind: 'space', neededBytes, freeBytes });
  }

  /** Each platform words a full disk in its own way, so the free space is asked instead. */
  async explain(error: unknown): Promise<Problem> {
    const { incoming } = this;
    if (error instanceof PackError || !incoming) return problemOf(error);
    return this.requireSpace(incoming.pack.manifest, incoming.keptBytes).then(
      () => problemOf(error),
      problemOf,
    );
  }

  /** The old pack's folder stays until the next sweep, as the map may still be reading it. */
  async install(ledger: BlockLedger): Promise<void> {
    const content = await this.verify(ledger)
      .finally(this.ports.collectGarbage)
      .then(unpackContent)
      .catch(async (error: unknown) => {
        if (error instanceof PackError) await this.discardIncoming();
        throw error;
      });
    await this.ports.records.switchOver(content);
    const { folder, manifest } = ledger.pack;
    this.installed = { folder, manifest, region: content.region };
    this.incoming = this.damaged = null;
    this.onInstalled(this.installed, content);
  }

  async discardIncoming(): Promise<void> {
    this.incoming = null;
    await this.dropWithFiles(() => this.ports.records.dropIncoming());
  }

  async uninstall(): Promise<void> {
    this.installed = this.damaged = null;
    this.onInstalled(null, null);
    await this.dropWithFiles(() => this.ports.records.dropInstalled());
  }

  /** The record goes first, unless the disk is so full that SQLite needs the files' room for it. */
  private async dropWithFiles(dropRecord: () => Promise<void>): Promise<void> {
    await dropRecord().catch(() => this.sweep().then(dropRecord));
    await this.sweep();
  }

  /** Every block is hashed first, because one bad tile can abort the phone's map library. */
  private async mount(pack: InstalledRecord): Promise<boolean> {
    try {
      const ledger = new BlockLedger(this.ports, pack);
      await ledger.scan();
      if (!ledger.isComplete) return false;
      this.onInstalled(pack, null);
      this.onInstalled(pack, await this.ports.records.loadContent(pack.region));
      return true;
    } catch {
      return false;
    }
  }

  private async verify(ledger: BlockLedger): Promise<Map<string, ZipEntry>> {
    const { manifest } = ledger.pack;
    const zip = await ledger.readAll();
    // The native hash cannot be sliced, so it gets a turn of the thread to itself.
    await nextTurn();
    const checksum = hexOf(await this.ports.sha256(zip));
    await nextTurn();
    if (checksum !== manifest.checksum) throw new PackError({ kind: 'checksum' });
    return takeJsonEntries(zip, manifest);
  }

  /** A folder that will not go now is tried again next time, and stops nothing. */
  private async sweep(): Promise<void> {
    const inUse = [this.installed, this.damaged, this.incoming?.pack].map((pack) => pack?.folder);
    for (const folder of await this.ports.files.folders()) {
      if (!inUse.includes(folder)) await this.ports.files.remove(folder).catch(() => undefined);
    }
  }
}
