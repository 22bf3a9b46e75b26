import type { LinePoint } from '../geo/coordinates';
import { runningMetres } from '../geo/distance';

/** Height against distance along a line. */
export interface Profile {
  line: readonly LinePoint[];
  /** Metres from the start to each point. */
  running: Float64Array;
  lengthM: number;
  lowM: number;
  highM: number;
  highIndex: number;
}

const measured = new WeakMap<readonly LinePoint[], Profile>();

/** Measured once per line, since the card, the chart and the comparison all ask for it. */
export function profileOf(line: readonly LinePoint[]): Profile {
  const known = measured.get(line);
  if (known) return known;
  const running = runningMetres(line);
  let lowM = Infinity;
  let highM = -Infinity;
  let highIndex = 0;
  for (let index = 0; index < line.length; index++) {
    const heightM = line[index]![2];
    if (heightM < lowM) lowM = heightM;
    if (heightM > highM) {
      highM = heightM;
      highIndex = index;
    }
  }
  const profile = { line, running, lengthM: running[line.length - 1]!, lowM, highM, highIndex };
  measured.set(line, profile);
  return profile;
}

/** The first point at or past a distance; the last point if there is none. */
export function indexAt({ running }: Profile, alongM: number): number {
  let low = 0;
  let high = running.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (running[middle]! < alongM) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function heightAlong(profile: Profile, alongM: number): number {
  const { line, running } = profile;
  const next = indexAt(profile, alongM);
  if (next === 0 || running[next]! <= alongM) return line[next]![2];
  const share = (alongM - running[next - 1]!) / (running[next]! - running[next - 1]!);
  return line[next - 1]![2] + share * (line[next]![2] - line[next - 1]![2]);
}

/**
 * The indices of at most `limit` points (4 or more) that keep the line's shape: its ends, and the
 * lowest and highest of each stretch. Taking every nth point would shave the passes off.
 */
export function keyPoints({ line, running, lengthM }: Profile, limit: number): number[] {
  const last = line.length - 1;
  const stretches = Math.max(1, Math.floor((limit - 2) / 2));
  const kept = [0];
  let index = 1;
  for (let stretch = 1; stretch <= stretches; stretch++) {
    const endM = stretch === stretches ? Infinity : (lengthM * stretch) / stretches;
    if (index >= last || running[index]! > endM) continue;
    let low = index;
    let high = index;
    let lowM = line[index]![2];
    let highM = lowM;
    for (index++; index < last && running[index]! <= endM; index++) {
      const heightM = line[index]![2];
      if (heightM < lowM) {
        lowM = heightM;
        low = index;
      } else if (heightM > highM) {
        highM = heightM;
        high = index;
      }
    }
    kept.push(Math.min(low, high));
    if (low !== high) kept.push(Math.max(low, high));
  }
  kept.push(last);
  return kept;
}
