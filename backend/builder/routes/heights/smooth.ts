export interface Reading {
  alongM: number;
  heightM: number;
  /** How far off the reading may be. Zero pins the result to it. */
  errorM: number;
}

/**
 * The likeliest heights, given that a path's height wanders by `wanderM` over 100 m and that the
 * readings' errors repeat over about as far (a Kalman smoother). Sure readings are followed
 * closely, and a run of doubtful ones is bridged.
 */
export function smoothHeights(readings: readonly Reading[], wanderM: number): number[] {
  const heights: number[] = [];
  const variances: number[] = [];
  const drifts: number[] = [];
  readings.forEach(({ alongM, heightM, errorM }, index) => {
    const before = readings[index - 1]?.alongM ?? alongM;
    const after = readings[index + 1]?.alongM ?? alongM;
    // Readings that lie close together share one error, so each counts for less.
    const noise = (errorM ** 2 * 100) / Math.max((after - before) / 2, 0.1);
    const drift = (wanderM ** 2 * Math.max(alongM - before, 0.1)) / 100;
    const spread = (variances.at(-1) ?? 0) + drift;
    const trust = index === 0 ? 1 : spread / (spread + noise);
    const expected = heights.at(-1) ?? heightM;
    heights.push(expected + trust * (heightM - expected));
    variances.push(trust * noise);
    drifts.push(drift);
  });
  for (let index = readings.length - 2; index >= 0; index--) {
    const pull = variances[index]! / (variances[index]! + drifts[index + 1]!);
    heights[index]! += pull * (heights[index + 1]! - heights[index]!);
  }
  return heights;
}
