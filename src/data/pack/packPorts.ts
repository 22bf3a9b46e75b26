import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { PackPorts } from '@core/download/ports';
import { appDatabase } from '../db/open';
import { packHost } from '../network/packHost';
import { packFiles } from './packFiles';
import { createPackRecords } from './packRecords';

export const packPorts: PackPorts = {
  host: packHost,
  files: packFiles,
  records: createPackRecords(appDatabase),
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  // Hermes has it; a browser does not.
  collectGarbage: () => globalThis.gc?.(),
};
