import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../backend/paths';

/** Real map data, recordings and GPX samples live beside the checkout, never in it. */
export const sharedPath = (...parts: string[]) => join(PROJECT_ROOT, '..', 'shared', ...parts);

export const hasShared = existsSync(sharedPath('annapurna'));
