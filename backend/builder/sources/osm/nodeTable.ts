import type { LonLat } from '@core/geo/coordinates';

/** OpenStreetMap stores positions as whole ten-millionths of a degree. */
const UNITS_PER_DEGREE = 1e7;
const NO_ID = 0;

/** Node positions by id, in 16 bytes a slot. A Map needs five times that and stops at 16 million. */
export class NodeTable {
  private ids = new Float64Array(1 << 16);
  private units = new Int32Array(2 << 16);
  private count = 0;

  has(id: number): boolean {
    return this.ids[this.slotOf(id)] !== NO_ID;
  }

  get(id: number): LonLat | undefined {
    const slot = this.slotOf(id);
    if (this.ids[slot] === NO_ID) return undefined;
    return [this.units[2 * slot]! / UNITS_PER_DEGREE, this.units[2 * slot + 1]! / UNITS_PER_DEGREE];
  }

  /** Returns false, and keeps the first position, if the id is there already. */
  add(id: number, lon: number, lat: number): boolean {
    const slot = this.slotOf(id);
    if (this.ids[slot] !== NO_ID) return false;
    this.fill(slot, id, Math.round(lon * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE));
    if (++this.count > this.ids.length * 0.6) this.grow();
    return true;
  }

  private fill(slot: number, id: number, lonUnits: number, latUnits: number): void {
    this.ids[slot] = id;
    this.units[2 * slot] = lonUnits;
    this.units[2 * slot + 1] = latUnits;
  }

  private slotOf(id: number): number {
    const { ids } = this;
    const mask = ids.length - 1;
    // A way's nodes mostly have consecutive ids, so each eight stay together in the cache.
    const group = Math.imul(id / 8, 0x9e3779b1) >>> (Math.clz32(mask) + 3);
    let slot = (group << 3) | (id & 7);
    while (ids[slot] !== NO_ID && ids[slot] !== id) slot = (slot + 9) & mask;
    return slot;
  }

  private grow(): void {
    const { ids, units } = this;
    this.ids = new Float64Array(ids.length * 2);
    this.units = new Int32Array(units.length * 2);
    for (let slot = 0; slot < ids.length; slot++) {
      const id = ids[slot]!;
      if (id !== NO_ID) this.fill(this.slotOf(id), id, units[2 * slot]!, units[2 * slot + 1]!);
    }
  }
}
