// The room that MapLibre gives a label, in dp from its point with y growing downward.
import { LINE_HEIGHT_EM } from '@core/map/labelSizes';
import type { LabelAnchor } from '@core/map/tileSchema';

export type Box = [left: number, top: number, right: number, bottom: number];

const GLYPH_EM = 24;
/** MapLibre draws a label above or below its point this much closer than its offset says. */
const BASELINE_EM = 7 / GLYPH_EM;
const USUAL_ADVANCE = 15;

/** The bundled bold glyphs, by how far each advances the pen. */
const ADVANCES = new Map(
  Object.entries({
    6: " '.",
    7: '-Jijl',
    9: 'If',
    10: 'rt',
    11: 'z',
    12: 'cs',
    13: 'EFLSTZvxy',
    14: 'Paek',
    16: 'AX',
    17: 'DG',
    18: 'HOQU',
    19: 'N',
    20: 'w',
    22: 'M',
    23: 'Wm',
  }).flatMap(([advance, letters]) => [...letters].map((letter) => [letter, Number(advance)])),
);

export const widthEm = (line: string): number =>
  [...line].reduce((sum, letter) => sum + (ADVANCES.get(letter) ?? USUAL_ADVANCE), 0) / GLYPH_EM;

export function labelBox(
  lines: string[],
  anchor: LabelAnchor,
  textDp: number,
  offsetEm: number,
): Box {
  const east = anchor.endsWith('left') ? 1 : anchor.endsWith('right') ? -1 : 0;
  const south = anchor.startsWith('top') ? 1 : anchor.startsWith('bottom') ? -1 : 0;
  const gap = offsetEm / Math.hypot(east, south);
  const halfWidth = Math.max(...lines.map(widthEm)) / 2;
  const halfHeight = (lines.length * LINE_HEIGHT_EM) / 2;
  const x = east * (gap + halfWidth);
  const y = south * (gap - BASELINE_EM + halfHeight);
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight].map(
    (em) => em * textDp,
  ) as Box;
}

export const squareBox = (dp: number): Box => [-dp / 2, -dp / 2, dp / 2, dp / 2];

/** Whether `a` touches `b`, whose point lies `x` and `y` from that of `a`. */
export const touches = (a: Box, b: Box, x: number, y: number): boolean =>
  a[0] <= b[2] + x && b[0] + x <= a[2] && a[1] <= b[3] + y && b[1] + y <= a[3];
