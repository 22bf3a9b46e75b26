// What the builder writes into a pack's tiles and the style reads from them.
import type { HeightUnit } from '../format/figures';
import type { PoiType, WaterKind } from '../pack/poi';

/** The deepest tiles are precise to about a metre, and the map magnifies them from there. */
export const TILE_ZOOMS = { min: 6, max: 12 } as const;

export const TERRAIN_TILE_PIXELS = 512;
export const TERRAIN_ENCODING = 'terrarium';

/** Metres between contours. Each divides those before it, so finer lines only fill in. */
export const CONTOUR_STEPS = [1000, 200, 100, 50, 25] as const;
export type ContourStep = (typeof CONTOUR_STEPS)[number];

export type CoverKind = 'forest' | 'grass' | 'farm' | 'rock' | 'settlement' | 'glacier' | 'water';
export type WayKind = 'highway' | 'road' | 'street' | 'track' | 'path' | 'runway';
export type LandmarkKind = 'airport' | 'camp' | 'shelter' | 'temple' | 'viewpoint';
export type PoiSymbol = Exclude<PoiType, 'water'> | WaterKind;

/** The part of a label that lies next to its point. */
export type LabelAnchor = 'left' | 'right' | `${'top' | 'bottom'}${'' | '-left' | '-right'}`;

/** A height as its label in each unit. */
export type HeightLabels = Partial<Record<HeightUnit, string>>;

/** Where labels compete for room, the lower rank wins. */
interface Ranked {
  rank: number;
}

/** The properties of each layer's features. */
export interface TileLayers {
  cover: { kind: CoverKind };
  /** A line that fades out towards coarser terrain has a `strength`, between 0 and 1. */
  contour: { step: ContourStep; strength?: number; isDoubtful?: true } & HeightLabels;
  waterway: { kind: 'river' | 'stream'; name?: string; isSeasonal?: true };
  way: { kind: WayKind; isBridge?: true };
  building: Record<string, never>;
  route: { kind: 'whole' | 'road' };
  poi: {
    id: string;
    type: PoiType;
    symbol: PoiSymbol;
    name?: string;

    /** An overnight stop, or a pass that a route crosses. */
    isMajor?: true;
    anchor?: LabelAnchor;
    /** A stop's name with its line break, and its side, where a far zoom has room for it. */
    farName?: string;
    farAnchor?: LabelAnchor;
  } & Ranked &
    HeightLabels;
  peak: { name?: string } & Ranked & HeightLabels;
  /** A lake's or a glacier's rank is the zoom at which it is large enough to name. */
  place: { kind: 'locality' | 'lake' | 'glacier'; name: string } & Ranked;
  landmark: { kind: LandmarkKind; name?: string };
}
export type TileLayerName = keyof TileLayers;
