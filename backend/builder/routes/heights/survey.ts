import type { LonLat } from '@core/geo/coordinates';
import { runningMetres } from '@core/geo/distance';
import type { PublishedPoint } from '../../region';
import type { MapSources } from '../../sources/model';
import { metresApart } from '../line/geometry';
import type { TracePoint } from '../line/traceDay';
import type { Footprint, FootprintIndex } from '../recordings';
import { reshapeByRecordings, type Station } from './recordedHeights';
import { RiverHumps } from './riverHumps';
import type { Reading } from './smooth';
import { terrainProfile, terrainReading, tieEnds } from './terrain';

const PUBLISHED_REACH_M = 100;
/** This close to a published pass or summit, nothing on the line is higher. */
const CREST_M = 300;
const ALTIMETER_ERROR_M = 25;
const RECORDING_REACH_M = { least: 30, most: 60 };

/** Works out heights along a line from published figures, recordings and terrain. */
export class HeightSurvey {
  private readonly humps: RiverHumps;

  constructor(
    private readonly sources: MapSources,
    private readonly prints: FootprintIndex,
    private readonly published: readonly PublishedPoint[],
  ) {
    this.humps = new RiverHumps(sources.osm.lines, sources.relief);
  }

  private terrainAt(at: LonLat): Omit<Reading, 'alongM'> {
    return terrainReading(this.sources.relief, this.humps, at);
  }

  private reachAt(at: LonLat): number {
    const { least, most } = RECORDING_REACH_M;
    return Math.min(most, Math.max(least, this.sources.relief.cellMetresAt(...at) / 3));
  }

  private publishedAt(at: LonLat): number | undefined {
    return this.published.find((point) => metresApart(point.at, at) <= PUBLISHED_REACH_M)?.heightM;
  }

  /** Depends on the position alone, so a village has one height on every route. */
  private spotHeight(at: LonLat): number {
    const publishedM = this.publishedAt(at);
    if (publishedM !== undefined) return publishedM;

    const closest = new Map<number, Footprint>();
    for (const print of this.prints.within(at, RECORDING_REACH_M.most)) {
      const rival = closest.get(print.segment);
      const isCloser = !rival || metresApart(print.at, at) < metresApart(rival.at, at);
      if (print.heightM !== null && isCloser) closest.set(print.segment, print);
    }
    const terrain = this.terrainAt(at);
    // Smoothing cannot see an error that a whole cell shares, but a single height carries it.
    const terrainErrorM = terrain.errorM + this.sources.relief.cellMetresAt(...at) / 10;
    let weight = terrainErrorM ** -2;
    let total = terrain.heightM * weight;
    for (const { heightM } of closest.values()) {
      weight += ALTIMETER_ERROR_M ** -2;
      total += heightM! * ALTIMETER_ERROR_M ** -2;
    }
    return total / weight;
  }

  private heightsOfStretch(stations: readonly Station[]): readonly number[] {
    const readings = tieEnds(
      stations.map(({ at, alongM }) => ({ alongM, ...this.terrainAt(at) })),
      this.spotHeight(stations[0]!.at),
      this.spotHeight(stations.at(-1)!.at),
    );
    return reshapeByRecordings(stations, terrainProfile(readings), this.prints);
  }

  /** The line is cut at passes and viewpoints, which smoothing would otherwise round off. */
  heightsAlong(trace: readonly TracePoint[]): number[] {
    const running = runningMetres(trace.map(({ at }) => at));
    const stations = trace.map(({ at }, index): Station => ({
      at,
      alongM: running[index]!,
      reachM: this.reachAt(at),
    }));
    const heights = [this.spotHeight(trace[0]!.at)];
    trace.forEach(({ at, place }, index) => {
      const isTie = place && (place.kind !== 'village' || this.publishedAt(at) !== undefined);
      if (index === 0 || !(isTie || index === trace.length - 1)) return;
      const stretch = stations.slice(heights.length - 1, index + 1);
      heights.push(...this.heightsOfStretch(stretch).slice(1));
    });
    const crests = this.published.filter(({ kind }) => kind !== 'place');
    return heights.map((heightM, index) => {
      const crest = crests.find(({ at }) => metresApart(at, trace[index]!.at) <= CREST_M);
      return Math.min(heightM, crest?.heightM ?? Infinity);
    });
  }
}
