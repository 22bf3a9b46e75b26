const SAFE_RISE_M = 500;
const THIN_AIR_M = 3000;

/** A night more than 500 m above the last and above 3,000 m raises the risk of AMS. */
export function risesTooFast(previousSleepM: number, sleepM: number): boolean {
  return sleepM > THIN_AIR_M && sleepM - previousSleepM > SAFE_RISE_M;
}
