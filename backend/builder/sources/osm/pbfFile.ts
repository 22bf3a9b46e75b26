import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline, type TransformCallback } from 'node:stream';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { Refusal } from '../../../refusal';
import { reportProgress } from '../../progress';
import type { Tags } from '../model';

const OBJECTS_PER_REPORT = 5e6;

export interface RawNode {
  type: 'node';
  id: number;
  lon: number;
  lat: number;
  tags?: Tags;
}

export interface RawWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface RawRelation {
  type: 'relation';
  id: number;
  members: { type: RawEntity['type']; ref: number; role: string }[];
  tags?: Tags;
}

export type RawEntity = RawNode | RawWay | RawRelation;

interface Header {
  required_features: string[];
  osmosis_replication_timestamp: number;
}

/** The library throws inside the stream, where nothing could catch it. */
class BlockStream extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

/** An .osm.pbf file, read a block at a time so that a whole country never sits in memory. */
export class PbfFile {
  /** What each block held when it was last decoded. */
  private readonly typesInBlock: (Set<RawEntity['type']> | undefined)[] = [];

  private constructor(
    readonly path: string,
    /** When the data was taken from OpenStreetMap, or 0 if the file does not say. */
    readonly takenAtMs: number,
  ) {}

  static async open(path: string): Promise<PbfFile> {
    for await (const part of partsOf(path)) {
      if (!Array.isArray(part)) break;
      if (part[0].required_features.includes('HistoricalInformation')) {
        throw new Refusal(`${path}: this is a history file. Use an extract of the current map.`);
      }
      return new PbfFile(path, part[0].osmosis_replication_timestamp * 1000);
    }
    throw damaged(path);
  }

  /** With `wanted`, blocks that are known to lack that type are not decoded again. */
  async *blocks(wanted?: RawEntity['type']): AsyncGenerator<RawEntity[]> {
    let blockNo = 0;
    let count = 0;
    let reportAt = OBJECTS_PER_REPORT;
    for await (const part of partsOf(this.path)) {
      if (Array.isArray(part)) continue;
      const known = this.typesInBlock[blockNo++];
      if (wanted && known && !known.has(wanted)) continue;
      const entities = this.decode(part);
      const types = new Set<RawEntity['type']>();
      let last: RawEntity['type'] | undefined;
      for (const { type } of entities) if (type !== last) types.add((last = type));
      this.typesInBlock[blockNo - 1] = types;
      count += entities.length;
      if (count >= reportAt) {
        const doing = wanted ? `Fetching ${wanted}s beyond the region's edge from` : 'Reading';
        reportProgress(`${doing} ${basename(this.path)}: ${reportAt / 1e6} million objects`);
        reportAt += OBJECTS_PER_REPORT;
      }
      yield entities;
    }
  }

  private decode(block: Buffer): RawEntity[] {
    try {
      return parse(inflateSync(block), PARSE_OPTIONS) as RawEntity[];
    } catch {
      throw damaged(this.path);
    }
  }
}

// `parse` honours options only in the form of a stream that holds them.
const PARSE_OPTIONS = new OSMTransform();

function damaged(path: string): Refusal {
  return new Refusal(
    `${path}: the file is cut off, damaged or not an OpenStreetMap .osm.pbf. Download it again.`,
  );
}

async function* partsOf(path: string): AsyncGenerator<[Header] | Buffer> {
  const file = createReadStream(path, { highWaterMark: 1 << 20 });
  try {
    // A failure anywhere in the pipeline surfaces in the iteration.
    yield* pipeline(file, new BlockStream({ writeRaw: true }), () => {});
  } catch (error) {
    const isUnreadable = error instanceof Error && 'syscall' in error;
    throw isUnreadable ? new Refusal(`${path}: ${error.message}`) : damaged(path);
  }
}
