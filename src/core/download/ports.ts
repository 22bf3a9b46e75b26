import type { PackContent } from '../pack/content';
import type { PackManifest } from '../pack/manifest';
import type { PackRegion } from '../pack/region';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface Exchange {
  signal: AbortSignal;
  /** The body's bytes so far. */
  onProgress(receivedBytes: number): void;
}

export interface Reply {
  /** Null where no answer came. */
  status: number | null;
  /** As much of the body as the platform hands over: after a cut, iOS hands over nothing. */
  body: Bytes;
  isWhole: boolean;
  retryAfter?: string | null;
}

/** A cut or an abort is a reply too: these reject only when the phone's storage fails. */
export interface PackHost {
  manifest(exchange: Exchange): Promise<Reply>;
  /** `end` is exclusive. */
  range(name: string, start: number, end: number, exchange: Exchange): Promise<Reply>;
}

export interface PackFiles {
  /** Short or empty where the file ends early or is missing. */
  read(folder: string, name: string, offset: number, length: number): Promise<Bytes>;
  /** Creates the folder and the file, and may write past the file's end. */
  write(folder: string, name: string, offset: number, bytes: Bytes): Promise<void>;
  folders(): Promise<string[]>;
  remove(folder: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface StoredPack {
  /** A name, never a path: iOS moves the app's container. */
  folder: string;
  manifest: PackManifest;
}
export interface InstalledRecord extends StoredPack {
  region: PackRegion;
}
export interface IncomingRecord extends StoredPack {
  isPaused: boolean;
}

/** The installed pack and the download are separate, so a failed update leaves the map alone. */
export interface PackRecords {
  load(): Promise<{ installed: InstalledRecord | null; incoming: IncomingRecord | null }>;
  loadContent(region: PackRegion): Promise<PackContent>;
  saveIncoming(incoming: StoredPack): Promise<void>;
  setPaused(isPaused: boolean): Promise<void>;
  dropIncoming(): Promise<void>;
  /** Makes the incoming pack the installed one, in one transaction. */
  switchOver(content: PackContent): Promise<void>;
  dropInstalled(): Promise<void>;
}

export interface PackPorts {
  host: PackHost;
  files: PackFiles;
  records: PackRecords;
  sha256(bytes: Bytes): Promise<ArrayBuffer>;
  /** Frees spent buffers now, where the engine allows. Left alone, they pile up beside the zip. */
  collectGarbage(): void;
}
