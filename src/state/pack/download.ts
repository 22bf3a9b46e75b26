import { create } from 'zustand';
import { PackMachine } from '@core/download/machine';
import type { InstalledRecord } from '@core/download/ports';
import type { Problem } from '@core/download/problem';
import { isAtWork, NO_PACK, type PackStatus } from '@core/download/status';
import type { PackContent } from '@core/pack/content';
import { archiveEntry } from '@core/pack/manifest';
import { holdScreenAwake } from '@data/pack/screenAwake';
import { archiveAddress, packFiles } from '@data/pack/packFiles';
import { packPorts } from '@data/pack/packPorts';
import { track } from '../analytics/analytics';
import { useConnection } from '../connection';
import { usePreferences } from '../settings';
import { useInstalledPack, type InstalledPack } from './installed';
import { countOutcome } from './outcome';

export const usePackStatus = create<PackStatus>(() => NO_PACK);

/** Set from the user's tap until its outcome is counted. */
let tapped: 'pack_download' | 'pack_update' | null = null;

function describe({ folder, manifest, region }: InstalledRecord): InstalledPack {
  return {
    version: manifest.version,
    sizeBytes: manifest.sizeBytes + manifest.contentBytes,
    region,
    archives: {
      map: archiveAddress(folder, archiveEntry('map')),
      terrain: archiveAddress(folder, archiveEntry('terrain')),
    },
  };
}

function onInstalled(record: InstalledRecord | null, content: PackContent | null): void {
  const shown = useInstalledPack.getState().pack;
  const pack = record && describe(record);
  useInstalledPack.setState({
    status: pack ? 'ready' : 'none',
    // The same object while it is the same pack, or the map would load its style again.
    pack: pack?.archives.map === shown?.archives.map ? shown : pack,
    content,
  });
}

function onStatus(status: PackStatus): void {
  usePackStatus.setState(status);
  holdScreenAwake(isAtWork(status));
  if (tapped && countOutcome(tapped, status)) tapped = null;
}

const machine = new PackMachine(packPorts, { onStatus, onInstalled });

useConnection.subscribe(({ kind }) => machine.setNetwork(kind));

/** Resolves once it is known whether there is a pack. An unfinished download carries on after. */
export async function restorePack(): Promise<void> {
  await new Promise<void>((resolve) => {
    const stop = usePackStatus.subscribe(() => {
      stop();
      resolve();
    });
    machine.setNetwork(useConnection.getState().kind);
    void machine.restore();
  });
  if (useInstalledPack.getState().status === 'loading') {
    throw new Error('The pack’s tables could not be read.');
  }
}

/** Download, Resume and Retry alike. */
export function startDownload(options?: { overMobileData: boolean }): void {
  const { state, keptBytes } = usePackStatus.getState();
  if (keptBytes) track('pack_resume', { after: state === 'failed' ? 'failure' : 'pause' });
  tapped = useInstalledPack.getState().pack ? 'pack_update' : 'pack_download';
  void machine.start(options);
}

export function pauseDownload(): void {
  tapped = null;
  void machine.pause();
}

export function discardDownload(): Promise<void> {
  tapped = null;
  return machine.discard();
}

export function deletePack(): Promise<void> {
  tapped = null;
  track('pack_delete');
  return machine.discard({ installedToo: true });
}

/** Learns what the server offers. Resolves to why it could not, else to null. */
export function lookUpPack(): Promise<Problem | null> {
  return machine.check();
}

export async function checkForUpdate(): Promise<Problem | null> {
  const problem = await lookUpPack();
  const found = usePackStatus.getState().state === 'ready' ? 'current' : 'available';
  track('pack_check', { outcome: problem ? 'failed' : found });
  if (!problem) usePreferences.setState({ lastPackCheck: new Date().toISOString() });
  return problem;
}

export const readFreeBytes = packFiles.freeBytes;
