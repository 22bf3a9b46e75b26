// The style draws stops and passes at these sizes, and the builder arranges their names by them.
import type { LabelAnchor } from './tileSchema';

export type ZoomStops = [zoom: number, value: number][];

export interface LabelSizes {
  textDp: ZoomStops;
  /** From the point to its name. */
  offsetEm: ZoomStops;
  /** The mark's icon, and the scale at which it is drawn. */
  markDp: number;
  markScale: ZoomStops;
}

export const LINE_HEIGHT_EM = 1.05;

/** From here a village's name keeps to the side that the builder found clear. */
export const NEAR_ZOOM = 12;
export const NEAR_OFFSET_EM = 1.1;

export const STOP_SIZES: LabelSizes = {
  textDp: [
    [8, 9.5],
    [9, 10],
    [11, 13],
    [15, 16],
  ],
  offsetEm: [
    [7, 0.62],
    [9, 0.74],
    [11, 0.95],
  ],
  markDp: 12,
  markScale: [
    [8, 0.5],
    [9, 0.6],
    [11, 1],
  ],
};

export const PASS_SIZES: LabelSizes = {
  textDp: [
    [8, 10.5],
    [13, 15],
  ],
  offsetEm: [
    [7, 1.15],
    [11, 1.6],
  ],
  markDp: 24,
  markScale: [
    [8, 0.65],
    [12, 1.25],
  ],
};

/** In order of preference. A side pass is one that no route crosses. */
export const PASS_ANCHORS: Record<'pass' | 'side-pass', LabelAnchor[]> = {
  pass: ['bottom-left', 'bottom', 'left', 'right', 'top'],
  'side-pass': ['bottom', 'left', 'right', 'top'],
};

/** In order of preference. */
export const LABEL_ANCHORS: LabelAnchor[] = [
  'left',
  'right',
  'bottom',
  'top',
  'bottom-left',
  'top-left',
  'bottom-right',
  'top-right',
];
