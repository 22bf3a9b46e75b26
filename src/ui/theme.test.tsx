import { createTheme } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const ROLES = ['primary', 'secondary', 'tertiary', 'error'];
const on = (ground) => `on${ground[0].toUpperCase()}${ground.slice(1)}`;

describe.each([
  ['light', false],
  ['dark', true],
])('%s theme', (_, isDark) => {
  const { colors } = createTheme(isDark, { bySystem: 1, byTheme: 1 });
  const grounds = [colors.background, colors.surface, ...Object.values(colors.elevation).slice(1)];

  test.each([...ROLES, 'onSurface', 'onSurfaceVariant'])('%s holds 7:1 on every ground', (ink) => {
    for (const ground of grounds) expect(contrast(colors[ink], ground)).toBeGreaterThanOrEqual(7);
  });

  test.each([...ROLES, ...ROLES.map((role) => `${role}Container`), 'surfaceVariant'])(
    'text on %s holds 7:1',
    (fill) => expect(contrast(colors[on(fill)], colors[fill])).toBeGreaterThanOrEqual(7),
  );

  test.each(['outline', 'route'])('%s lines hold 3:1', (line) => {
    expect(contrast(colors[line], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
