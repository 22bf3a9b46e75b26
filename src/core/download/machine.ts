import type { PackManifest } from '../pack/manifest';
import { waitAfter, waitUnlessAborted } from './backoff';
import type { BlockLedger } from './ledger';
import { LinkGauge } from './link';
import type { PackPorts } from './ports';
import { mayPass, PackError, problemOf, type Problem } from './problem';
import { fetchManifest } from './request';
import { PackShelf, type InstalledListener } from './shelf';
import { bytesNeeded } from './space';
import type { PackStatus } from './status';
import { transferBlocks } from './transfer';

const PROGRESS_EVERY_MS = 200;

type Network = 'wifi' | 'cellular' | 'other' | 'none';
type Activity = Partial<Pick<PackStatus, 'isInstalling' | 'problem' | 'retryAtMs'>> & {
  state?: 'downloading' | 'paused' | 'failed';
};

interface Listeners {
  onStatus(status: PackStatus): void;
  onInstalled: InstalledListener;
}

/**
 * The pack's one state machine. A command stops what is running and then takes its turn. Its
 * promise never rejects, and settles once the machine is at rest or given another command.
 */
export class PackMachine {
  private readonly shelf: PackShelf;
  private link = new LinkGauge();
  private network: Network = 'other';
  private activity: Activity = {};
  private offered: PackManifest | null = null;
  /** The user has asked for the pack and has not paused. */
  private isWanted = false;
  private mayUseMobileData = false;
  private wasSuperseded = false;
  private shownAtMs = 0;
  private turn = { controller: new AbortController(), done: Promise.resolve() };

  constructor(
    private readonly ports: PackPorts,
    private readonly listeners: Listeners,
  ) {
    this.shelf = new PackShelf(ports, listeners.onInstalled);
  }

  /** Mounts the installed pack, sweeps leftovers, and carries on with an unpaused download. */
  restore(): Promise<void> {
    return this.takeTurn(async (signal) => {
      const isPaused = await this.shelf.open();
      if (this.shelf.incoming && !isPaused && !signal.aborted) this.isWanted = true;
      if (this.isWanted) await this.pursue(signal);
      else this.show(this.shelf.incoming ? { state: 'paused' } : {});
    });
  }

  /** Download, Resume and Retry alike. */
  start({ overMobileData = false } = {}): Promise<void> {
    this.isWanted = true;
    this.mayUseMobileData ||= overMobileData;
    return this.takeTurn(async (signal) => {
      // An install cannot be stopped, so the turn before may have finished the job.
      if (!this.isWanted) return;
      this.show({ state: 'downloading' });
      await this.ports.records.setPaused(false);
      await this.shelf.incoming?.scan();
      await this.pursue(signal);
    });
  }

  pause(): Promise<void> {
    this.isWanted = false;
    return this.takeTurn(async () => {
      await this.ports.records.setPaused(true);
      this.show(this.shelf.incoming ? { state: 'paused' } : {});
    });
  }

  /** Drops the download and, if asked, the installed pack too. */
  discard({ installedToo = false } = {}): Promise<void> {
    this.isWanted = false;
    return this.takeTurn(async () => {
      await this.shelf.discardIncoming();
      if (installedToo) await this.shelf.uninstall();
      this.settle();
    });
  }

  setNetwork(network: Network): void {
    if (network === this.network) return;
    this.network = network;
    this.link = new LinkGauge();
    if (this.isWanted) void this.takeTurn((signal) => this.pursue(signal));
  }

  /** Asks for the manifest and nothing else. Resolves to why it could not, else to null. */
  async check(): Promise<Problem | null> {
    if (this.network === 'none') return { kind: 'offline' };
    try {
      this.offered = await fetchManifest(this.ports.host);
      const { state, retryAtMs } = this.activity;
      const isSpent = state === 'failed' && !retryAtMs && !this.shelf.incoming;
      this.show(isSpent ? {} : this.activity);
      return null;
    } catch (error) {
      return problemOf(error);
    }
  }

  private takeTurn(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.turn.controller.abort();
    const controller = new AbortController();
    const done = this.turn.done
      .then(() => work(controller.signal))
      .catch(async (error: unknown) => {
        const problem = await this.shelf.explain(error);
        if (!controller.signal.aborted) this.isWanted = false;
        this.show({ state: 'failed', problem });
      });
    this.turn = { controller, done };
    return done;
  }

  /** Tries until the pack is in. Throws a problem that trying again would not mend. */
  private async pursue(signal: AbortSignal): Promise<void> {
    let fruitlessTries = 0;
    let doubtsManifest = false;
    while (this.isWanted && !signal.aborted) {
      const before = this.shelf.incoming?.mostHeldBytes ?? 0;
      try {
        await this.attempt(signal, doubtsManifest);
        this.isWanted = false;
        return this.settle();
      } catch (error) {
        const problem = problemOf(error);
        if (problem.kind === 'mobileData') return this.show({ state: 'paused', problem });
        if (!mayPass(problem)) throw error;
        if (signal.aborted) return;
        fruitlessTries =
          (this.shelf.incoming?.mostHeldBytes ?? 0) > before ? 0 : fruitlessTries + 1;
        doubtsManifest =
          problem.kind === 'missing' || (problem.kind === 'garbled' && fruitlessTries > 2);
        const waitMs = waitAfter(problem, fruitlessTries);
        if (waitMs === null) return this.show({ state: 'failed', problem });
        if (waitMs === 0) continue;
        this.show({ state: 'failed', problem, retryAtMs: Date.now() + waitMs });
        await waitUnlessAborted(waitMs, signal);
      }
    }
  }

  private async attempt(signal: AbortSignal, doubtsManifest: boolean): Promise<void> {
    let ledger = this.shelf.incoming;
    if (!ledger?.isComplete) {
      if (this.network === 'none') throw new PackError({ kind: 'offline' });
      if (this.network === 'cellular' && !this.mayUseMobileData) {
        throw new PackError({ kind: 'mobileData' });
      }
      // A retry keeps its message up until bytes flow, so that the screen does not flicker.
      if (!this.activity.retryAtMs) this.show({ state: 'downloading' });
      if (!ledger || doubtsManifest) ledger = await this.adoptOffer(signal);
      if (!ledger) return;
      await this.fetchRest(ledger, signal);
    }
    this.show({ state: 'downloading', isInstalling: true });
    await this.shelf.install(ledger);
  }

  /** Resolves to null where the server offers the pack that is installed. */
  private async adoptOffer(signal: AbortSignal): Promise<BlockLedger | null> {
    const manifest = (this.offered = await fetchManifest(this.ports.host, signal));
    const { incoming, installed } = this.shelf;
    if (manifest.checksum === installed?.manifest.checksum) {
      await this.shelf.discardIncoming();
      return null;
    }
    if (incoming && incoming.pack.manifest.checksum !== manifest.checksum) {
      this.wasSuperseded ||= incoming.keptBytes > 0;
    }
    return this.shelf.stage(manifest);
  }

  private async fetchRest(ledger: BlockLedger, signal: AbortSignal): Promise<void> {
    await this.shelf.requireSpace(ledger.pack.manifest, ledger.reachedBytes);
    const before = ledger.mostHeldBytes;
    const onProgress = (): void => {
      if (this.activity.retryAtMs && ledger.mostHeldBytes === before) return;
      if (Math.abs(Date.now() - this.shownAtMs) < PROGRESS_EVERY_MS) return;
      this.show({ state: 'downloading' });
    };
    await transferBlocks({ host: this.ports.host, ledger, link: this.link, signal, onProgress });
  }

  private settle(): void {
    this.mayUseMobileData = this.wasSuperseded = false;
    this.show({});
  }

  private show(activity: Activity): void {
    this.activity = activity;
    this.shownAtMs = Date.now();
    const { incoming, installed, damaged } = this.shelf;
    const manifest = incoming?.pack.manifest ?? this.offered;
    const keptBytes = incoming?.keptBytes ?? null;
    const isCurrent = !manifest || manifest.checksum === installed?.manifest.checksum;
    this.listeners.onStatus({
      isRestored: true,
      state: activity.state ?? (!installed ? 'none' : isCurrent ? 'ready' : 'updateAvailable'),
      offer: manifest && {
        version: manifest.version,
        sizeBytes: manifest.sizeBytes,
        neededBytes: bytesNeeded(manifest, keptBytes),
      },
      keptBytes,
      bytesPerSecond: activity.state === 'downloading' ? this.link.bytesPerSecond : null,
      isInstalling: activity.isInstalling ?? false,
      problem: activity.problem ?? null,
      retryAtMs: activity.retryAtMs ?? null,
      wasSuperseded: this.wasSuperseded,
      isDamaged: damaged !== null,
      mayUseMobileData: this.mayUseMobileData,
    });
  }
}
