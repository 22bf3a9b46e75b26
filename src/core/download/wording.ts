import { hoursText, sizeText } from '../format/figures';
import type { Problem } from './problem';

interface Message {
  title: string;
  text: string;
}

const MESSAGES: Record<Exclude<Problem['kind'], 'space'>, Message> = {
  offline: {
    title: 'No connection',
    text: 'Connect to Wi-Fi or mobile data.',
  },
  unreachable: {
    title: 'The map server is not answering',
    text: 'Move closer to the Wi-Fi, and check whether it wants you to sign in.',
  },
  busy: {
    title: 'The map server is busy',
    text: 'Nothing is wrong with your phone. Give it a little time.',
  },
  signIn: {
    title: 'This Wi-Fi wants you to sign in',
    text: 'It sent its own page in place of the map. Open a browser, sign in, and come back.',
  },
  missing: {
    title: 'The server did not hand over the map',
    text: 'It may be in the middle of an update, or this network may block it. Try later, or on another network.',
  },
  garbled: {
    title: 'The data arrived damaged',
    text: 'The damaged part was thrown away. If this keeps happening, try another network.',
  },
  mobileData: {
    title: 'Waiting for Wi-Fi',
    text: 'You are on mobile data, which may cost you. The download carries on when Wi-Fi is back, or if you tap Resume.',
  },
  storage: {
    title: 'The phone could not save the map',
    text: 'Free some space or restart the phone, then try again.',
  },
  checksum: {
    title: 'The download failed its check',
    text: 'It did not match the server’s checksum, so it was deleted. Retry fetches it afresh.',
  },
  invalid: {
    title: 'The server’s map is faulty',
    text: 'It cannot be used, and nothing was installed. Try again later.',
  },
  newerFormat: {
    title: 'Update the app',
    text: 'The server’s map is made for a newer version of this app.',
  },
  tooLarge: {
    title: 'The server’s map is too large',
    text: 'It is past the size that this version can install. Update the app, or try again later.',
  },
};

/** What happened, and what to do about it. */
export function problemMessage(problem: Problem): Message {
  if (problem.kind !== 'space') return MESSAGES[problem.kind];
  const { neededBytes, freeBytes } = problem;
  // Rounded up, so that freeing this much is always enough.
  const shortBytes = Math.ceil((neededBytes - freeBytes) / 100_000) * 100_000;
  return {
    title: 'Not enough space',
    text: `The map needs ${sizeText(neededBytes)} and this phone has ${sizeText(freeBytes)} free. Free another ${sizeText(shortBytes)}, then try again.`,
  };
}

/** Coarse, since a finer figure would only jitter. */
export function waitText(seconds: number): string {
  if (seconds <= 55) return `${Math.max(5, Math.ceil(seconds / 5) * 5)}\u00a0s`;
  return seconds < 3570 ? `${Math.round(seconds / 60)}\u00a0min` : hoursText(seconds / 3600);
}
