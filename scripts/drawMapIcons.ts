// Renders the map's icons into assets/icons. Most shapes are Material Design Icons.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import * as mdi from '@mdi/js';
import sharp from 'sharp';
import { ICON_OVERSAMPLING, type MapIconName } from '@core/map/icons';
import { BADGE_COLORS, mapPalette, type MapPalette } from '@core/map/palette';
import { PROJECT_ROOT } from '../backend/paths';

const WHITE = '#FFFFFF';
const { water: WATER, teahouse: TEAHOUSE, health: HEALTH, office: OFFICE } = BADGE_COLORS;
const DISC = 'circle cx="12" cy="12" r="11"';
const DIAMOND = 'path d="M12 1 23 12 12 23 1 12Z" stroke-linejoin="round"';
const SQUARE = 'rect x="1.5" y="1.5" width="21" height="21" rx="5"';

/** `body` is drawn on a 24-unit square. */
const svg = (dp: number, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${dp * ICON_OVERSAMPLING}" height="${dp * ICON_OVERSAMPLING}" viewBox="0 0 24 24">${body}</svg>`;

const centred = (scale: number, body: string): string =>
  `<g transform="translate(12 12) scale(${scale}) translate(-12 -12)">${body}</g>`;

const shape = (path: string, color: string): string => `<path d="${path}" fill="${color}"/>`;
const strokes = (path: string): string =>
  `<path d="${path}" fill="none" stroke="${WHITE}" stroke-width="2.8" stroke-linejoin="round" stroke-linecap="round"/>`;

const badge = (outline: string, fill: string, sign: string, rim = WHITE): string =>
  svg(24, `<${outline} fill="${fill}" stroke="${rim}" stroke-width="1.6"/>${centred(0.64, sign)}`);

function mark(dp: number, path: string, color: string, { halo }: MapPalette): string {
  const edge = `<path d="${path}" stroke="${halo}" stroke-width="4" stroke-linejoin="round"/>`;
  return svg(dp, centred(0.85, edge + shape(path, color)));
}

type Marks<Time extends string> = Record<Extract<MapIconName, `${string}-${Time}`>, string>;

function marks<Time extends 'day' | 'night'>(time: Time): Marks<Time> {
  const palette = mapPalette(time === 'night');
  const landmark = (path: string): string => mark(19, path, palette.quietText, palette);
  return {
    [`peak-${time}`]: mark(13, 'M12 3 23 21H1Z', palette.peakText, palette),
    [`village-${time}`]: svg(
      12,
      `<circle cx="12" cy="12" r="9" fill="${WHITE}" stroke="${mapPalette(false).text}" stroke-width="4.5"/>`,
    ),
    [`airport-${time}`]: landmark(mdi.mdiAirplane),
    [`camp-${time}`]: landmark(mdi.mdiTent),
    [`shelter-${time}`]: landmark(mdi.mdiHomeRoof),
    [`temple-${time}`]: landmark(mdi.mdiTempleBuddhist),
    [`viewpoint-${time}`]: landmark(mdi.mdiBinoculars),
  } as Marks<Time>;
}

// Water is round, and filled unless it is an open stream; whatever is built or staffed is square.
const ICONS: Record<MapIconName, string> = {
  station: badge(DISC, WATER, shape(mdi.mdiWaterCheck, WHITE)),
  tap: badge(DISC, WATER, shape(mdi.mdiWaterPump, WHITE)),
  spring: badge(DISC, WATER, shape(mdi.mdiWater, WHITE)),
  stream: badge(DISC, WHITE, shape(mdi.mdiWaves, WATER), WATER),
  pass: badge(DIAMOND, '#6A35A0', strokes('M5.5 7 9 9.5V14.5L5.5 17M18.5 7 15 9.5V14.5L18.5 17')),
  teahouse: badge(SQUARE, TEAHOUSE, shape(mdi.mdiBed, WHITE)),
  checkpoint: badge(SQUARE, OFFICE, shape(mdi.mdiShieldCheck, WHITE)),
  health: badge(SQUARE, HEALTH, shape(mdi.mdiHospital, WHITE)),
  helipad: badge(SQUARE, OFFICE, strokes('M6 4V20M18 4V20M6 12H18')),
  blank: svg(24, ''),
  ...marks('day'),
  ...marks('night'),
};

const dir = join(PROJECT_ROOT, 'assets', 'icons');
mkdirSync(dir, { recursive: true });
for (const [name, drawing] of Object.entries(ICONS)) {
  void sharp(Buffer.from(drawing))
    .png({ compressionLevel: 9 })
    .toFile(join(dir, `${name}.png`));
}
