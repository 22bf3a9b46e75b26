// Renders the map's lettering from Noto Sans into assets/glyphs.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { GLYPH_RANGE, MAP_FONTS } from '@core/map/lettering';
import { PROJECT_ROOT } from '../backend/paths';

const FACES = { regular: '500Medium', bold: '700Bold', italic: '500Medium_Italic' };

// fontnik ships no types.
const load = createRequire(__filename);
const renderRange = promisify<object, Buffer>(load('fontnik').range);
const fontFile = (path: string): Buffer =>
  readFileSync(load.resolve(`@expo-google-fonts/noto-sans/${path}`));

async function drawGlyphs(): Promise<void> {
  const dir = join(PROJECT_ROOT, 'assets', 'glyphs');
  mkdirSync(dir, { recursive: true });
  for (const [role, face] of Object.entries(FACES)) {
    const font = fontFile(`${face}/NotoSans_${face}.ttf`);
    const name = MAP_FONTS[role as keyof typeof FACES];
    writeFileSync(join(dir, `${name}.pbf`), await renderRange({ font, ...GLYPH_RANGE }));
  }
  writeFileSync(join(dir, 'LICENSE.txt'), fontFile('LICENSE_FONT'));
}

void drawGlyphs();
