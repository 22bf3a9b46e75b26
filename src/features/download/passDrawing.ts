// The first-run picture's shapes, on a canvas of 390 by 260.

type Spot = readonly [x: number, y: number];

const pine = ([x, y]: Spot, size: number): string =>
  `M${x} ${y - size * 3}l${size * 0.7} ${size * 1.5}h${-size * 0.3}l${size * 0.6} ${size * 1.5}` +
  `h${-size * 2}l${size * 0.6} ${-size * 1.5}h${-size * 0.3}z`;

// prettier-ignore
const PINES: [Spot, number][] = [
  [[10, 228], 9], [[25, 228], 7], [[38, 231], 5], [[296, 232], 5], [[310, 229], 7],
  [[327, 226], 9], [[343, 224], 6], [[360, 223], 11], [[379, 224], 8],
];

/** Back to front. */
export const SHAPES = [
  { colour: 'far', d: 'M0 118l26-20 30 16 90 14 34-12 20 9 26-14 60 6 62-24 42 22v145H0z' },
  { colour: 'rock', d: 'M0 150l38-30 18-6 52-52 88 80 10 1 78-80 10 8 8-5 48 56 40 24v114H0z' },
  { colour: 'rockShade', d: 'M108 62l88 80-30 40-48-22 8-30zM302 66l48 56 40 24v50l-74-22 4-40z' },
  {
    colour: 'snow',
    d: 'M108 62l-52 52-10 4 20 3-6 14 22-15 4 17 14-21 12 20 10-12zM284 63l-58 59 20-5-3 16 21-17 6 20 16-22 12 18 14-14-10-52-8 5z',
  },
  {
    colour: 'snowShade',
    d: 'M108 62l62 56-17-3 7 19-24-16-2 16-12-10-12-20 5-16zM302 66l48 56-16-5 1 18-15-12-8 11-10-30 5-16zM284 63l10 8-5 17 4 14-11-15z',
  },
  {
    colour: 'upland',
    d: 'M0 178c40-18 78-6 116-16s58-20 85-20 50 16 86 24 70 0 103 12v82H0z',
  },
  {
    colour: 'contour',
    d: 'M0 188c44-16 82-4 120-14s56-18 82-18 48 14 84 21 70 1 104 11M0 199c48-14 86-2 124-12s54-15 79-15 46 11 82 17 70 2 105 10M130 200c30-8 50-12 74-12s44 8 80 13',
  },
  { colour: 'hill', d: 'M0 204c50-12 90 0 140 4s90 2 130-4 80-10 120-4v60H0z' },
  { colour: 'wall', d: 'M62 214h32v16H62z' },
  { colour: 'roof', d: 'M57 215l9-10h24l9 10zM83 222h6v8h-6z' },
  { colour: 'window', d: 'M66 219h5v5h-5zM74 219h5v5h-5z' },
  { colour: 'forest', d: 'M0 226c60 2 110 10 180 12s130-12 210-17v39H0z' },
  { colour: 'forest', d: PINES.map(([spot, size]) => pine(spot, size)).join('') },
  { colour: 'page', d: 'M0 246c70-6 130 6 200 6s120-10 190-8v17H0z' },
] as const;

export const STARS =
  'M24 62h0M58 38h0M84 66h0M136 30h0M160 64h0M186 42h0M232 52h0M252 24h0M330 70h0M368 84h0M112 18h0';

/** Prayer flags fly in this order: sky, air, fire, water, earth. */
const FLAG_COLOURS = ['#2F6FB5', '#FFFDF6', '#C8372D', '#3E8B4F', '#F0BE2C'];

/** Two cords sag from a pole on the pass. `side` is -1 for the left one. */
function flagOn(side: number, step: number): string {
  const along = (share: number): Spot => [
    201 + side * 44 * share,
    116 + 52 * share - 18 * share ** 2,
  ];
  const [[x1, y1], [x2, y2]] = [along(0.08 + step * 0.16), along(0.21 + step * 0.16)];
  return `M${x1} ${y1}L${x2} ${y2}v6.5L${x1} ${y1 + 6.5}z`;
}

export const FLAGS = {
  cord: 'M201 143V113M201 116q-22 26-44 34M201 116q22 26 44 34',
  cloths: [-1, 1].flatMap((side) =>
    FLAG_COLOURS.map((fill, step) => ({ fill, d: flagOn(side, step) })),
  ),
};

// prettier-ignore
const BENDS: Spot[] = [
  [100, 227], [150, 229], [205, 222], [268, 214], [236, 203], [150, 196], [186, 184],
  [246, 178], [214, 168], [178, 163], [216, 153], [201, 145],
];

const between = ([x1, y1]: Spot, [x2, y2]: Spot, share: number): Spot => [
  x1 + (x2 - x1) * share,
  y1 + (y2 - y1) * share,
];

/** Cuts every corner, which turns a zigzag into switchbacks. */
function rounded(line: Spot[]): Spot[] {
  const cut = line
    .slice(1)
    .flatMap((to, index) => [0.25, 0.75].map((share) => between(line[index]!, to, share)));
  return [line[0]!, ...cut, line.at(-1)!];
}

const TRAIL = rounded(rounded(rounded(BENDS)));

export function trailUpTo(share: number): { path: string; tip: Spot } {
  const walked = TRAIL.slice(0, 1 + Math.round(share * (TRAIL.length - 1)));
  return { path: `M${walked.map((spot) => spot.join(' ')).join('L')}`, tip: walked.at(-1)! };
}

export const WHOLE_TRAIL = trailUpTo(1).path;
