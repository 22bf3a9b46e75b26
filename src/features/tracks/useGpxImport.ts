import { useEffect, useRef, useState } from 'react';
import { checkGpxSize, GpxError } from '@core/gpx/gpxError';
import type { ImportedGpx } from '@core/gpx/digestGpx';
import { suggestedName } from '@core/tracks/trackName';
import { pickFile } from '@data/tracks/pickFile';
import { track } from '@state/analytics/analytics';

type ImportPhase =
  | { kind: 'idle' }
  | { kind: 'reading'; percent: number }
  | { kind: 'naming'; gpx: ImportedGpx; name: string }
  | { kind: 'refused'; reason: string };

interface GpxImport {
  phase: ImportPhase;
  start: () => void;
  /** Stops a read, or drops a file that has been read. */
  reset: () => void;
}

export function useGpxImport(): GpxImport {
  const [phase, setPhase] = useState<ImportPhase>({ kind: 'idle' });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function pickAndRead(signal: AbortSignal): Promise<ImportPhase> {
    const file = await pickFile();
    if (!file) return { kind: 'idle' };
    try {
      checkGpxSize(file.sizeBytes);
      let shown = -1;
      const onProgress = (share: number): void => {
        const percent = Math.floor(share * 100);
        if (percent > shown) setPhase({ kind: 'reading', percent: (shown = percent) });
      };
      onProgress(0);
      // The parser and its character tables stay off the app's start-up.
      const { digestGpx } = await import('@core/gpx/digestGpx');
      const gpx = await digestGpx(await file.read(), { signal, onProgress });
      return { kind: 'naming', gpx, name: suggestedName(gpx.name, file.name) };
    } finally {
      file.release();
    }
  }

  async function start(): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const next = await pickAndRead(signal).catch((error: unknown): ImportPhase => {
      if (!(error instanceof GpxError))
        return { kind: 'refused', reason: 'The file could not be read' };
      track('gpx_import', { outcome: error.fault });
      return { kind: 'refused', reason: error.message };
    });
    if (signal.aborted) return;
    running.current = null;
    setPhase(next);
  }

  function reset(): void {
    running.current?.abort();
    running.current = null;
    setPhase({ kind: 'idle' });
  }

  return { phase, start: () => void start(), reset };
}
