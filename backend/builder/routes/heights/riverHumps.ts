import Flatbush from 'flatbush';
import { extentOf, type LonLat } from '@core/geo/coordinates';
import type { OsmLine, Relief } from '../../sources/model';
import { boxAround, metresApart, pointsTowards } from '../line/geometry';

const SPACING_M = 50;

interface Course {
  humps: { at: LonLat; humpM: number }[];
  /** The lowest ground that the water has passed by the end of the way. */
  lowestM: number;
}

/**
 * Where radar could not see into a gorge, the terrain has a dam across it, in places 400 m high.
 * Water does not run uphill, so ground above the lowest point upstream is an error of that size.
 */
export class RiverHumps {
  private readonly rivers: OsmLine[];
  private readonly boxes: Flatbush | null;
  private readonly endingAt = new Map<number, OsmLine[]>();
  private readonly starts = new Set<number>();
  private readonly courses = new Map<OsmLine, Course>();

  constructor(
    lines: readonly OsmLine[],
    private readonly relief: Relief,
  ) {
    this.rivers = lines.filter(({ tags }) => /^(river|stream)$/.test(tags.waterway ?? ''));
    this.boxes = this.rivers.length > 0 ? new Flatbush(this.rivers.length) : null;
    for (const river of this.rivers) {
      const end = river.nodeIds.at(-1)!;
      this.endingAt.set(end, [...(this.endingAt.get(end) ?? []), river]);
      this.starts.add(river.nodeIds[0]!);
      this.boxes?.add(...extentOf(river.line));
    }
    this.boxes?.finish();
  }

  private courseOf(river: OsmLine): Course {
    const known = this.courses.get(river);
    if (known) return known;
    const course: Course = { humps: [], lowestM: Infinity };
    // Stored before it is filled, so that a channel mapped as a loop ends the recursion.
    this.courses.set(river, course);

    const { line, nodeIds } = river;
    const upstream = this.endingAt.get(nodeIds[0]!) ?? [];
    const isMidstream = upstream.length > 0 && this.starts.has(nodeIds.at(-1)!);
    const isDrawnUphill = this.relief.heightAt(...line[0]!) < this.relief.heightAt(...line.at(-1)!);
    if (isDrawnUphill && !isMidstream) return course;

    course.lowestM = Math.min(...upstream.map((way) => this.courseOf(way).lowestM));
    for (let index = 1; index < line.length; index++) {
      for (const at of pointsTowards(line[index - 1]!, line[index]!, SPACING_M)) {
        const heightM = this.relief.heightAt(...at);
        if (heightM > course.lowestM) course.humps.push({ at, humpM: heightM - course.lowestM });
        else course.lowestM = heightM;
      }
    }
    return course;
  }

  /** The highest hump within reach, counting for less the farther away it is. */
  near(at: LonLat, reachM: number): number {
    const [west, south, east, north] = boxAround(at, reachM);
    let highestM = 0;
    for (const index of this.boxes?.search(west, south, east, north) ?? []) {
      for (const hump of this.courseOf(this.rivers[index]!).humps) {
        if (hump.humpM <= highestM || hump.at[1] < south || hump.at[1] > north) continue;
        highestM = Math.max(highestM, hump.humpM * (1 - (metresApart(hump.at, at) / reachM) ** 2));
      }
    }
    return highestM;
  }
}
