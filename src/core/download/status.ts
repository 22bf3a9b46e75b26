import type { Problem } from './problem';

type PackState = 'none' | 'downloading' | 'paused' | 'ready' | 'failed' | 'updateAvailable';

export interface PackStatus {
  /** False until start-up has looked at what is on the phone. */
  isRestored: boolean;
  state: PackState;
  /** The pack coming in, else the one that the server offers. Null until that is known. */
  offer: { version: number; sizeBytes: number; neededBytes: number } | null;
  /** On disk and verified, so it never falls. Null where no download has begun. */
  keptBytes: number | null;
  bytesPerSecond: number | null;
  /** All bytes are here, and are being checked and installed. */
  isInstalling: boolean;
  problem: Problem | null;
  /** When a failed download will try again by itself. */
  retryAtMs: number | null;
  /** The server withdrew the pack midway, and its successor is being fetched from the start. */
  wasSuperseded: boolean;
  /** The installed pack failed its check at start-up. */
  isDamaged: boolean;
  /** The user has agreed to it, for this download. */
  mayUseMobileData: boolean;
}

export const NO_PACK: PackStatus = {
  isRestored: false,
  state: 'none',
  offer: null,
  keptBytes: null,
  bytesPerSecond: null,
  isInstalling: false,
  problem: null,
  retryAtMs: null,
  wasSuperseded: false,
  isDamaged: false,
  mayUseMobileData: false,
};

/** Rounds down, so that 100 means every byte. */
export function percentKept({ offer, keptBytes }: PackStatus): number {
  return offer && keptBytes ? Math.floor((keptBytes * 100) / offer.sizeBytes) : 0;
}

export function secondsLeft({ offer, keptBytes, bytesPerSecond }: PackStatus): number | null {
  return offer && bytesPerSecond ? (offer.sizeBytes - (keptBytes ?? 0)) / bytesPerSecond : null;
}

/** Begun and not finished, whether or not it is moving. */
export function isUnderWay(status: PackStatus): boolean {
  return status.keptBytes !== null || status.state === 'paused' || isAtWork(status);
}

/** Fetching, or waiting to try again: the screen must not sleep. */
export function isAtWork({ state, retryAtMs }: PackStatus): boolean {
  return state === 'downloading' || retryAtMs !== null;
}
