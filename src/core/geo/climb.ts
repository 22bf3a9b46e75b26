const NOISE_M = 3;

export interface Climb {
  ascentM: number;
  descentM: number;
}

/**
 * Sums ascent and descent, ignoring changes under 3 m. A change is measured from the last counted
 * height: measured step by step, a dense recording of a long climb would sum to almost nothing.
 */
export class ClimbMeter implements Climb {
  ascentM = 0;
  descentM = 0;
  private counted: number | null = null;

  add(heightM: number): void {
    const change = heightM - (this.counted ?? heightM);
    if (this.counted !== null && Math.abs(change) < NOISE_M) return;
    if (change > 0) this.ascentM += change;
    else this.descentM -= change;
    this.counted = heightM;
  }

  /** Starts a new segment: the step across a gap was not walked. */
  skipGap(): void {
    this.counted = null;
  }
}

export function climbOver(heightsM: Iterable<number>): Climb {
  const meter = new ClimbMeter();
  for (const heightM of heightsM) meter.add(heightM);
  return { ascentM: meter.ascentM, descentM: meter.descentM };
}
