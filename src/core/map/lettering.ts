/** Without spaces, since each name is also a folder on the phone. */
export const MAP_FONTS = {
  regular: 'NotoSans-Regular',
  bold: 'NotoSans-Bold',
  italic: 'NotoSans-Italic',
} as const;

/** The only range that is bundled. A label with any other character would fail to load. */
export const GLYPH_RANGE = { start: 0, end: 255 } as const;

const UNDRAWABLE = /[^\u0020-\u007e\u00a0-\u00ff]/gu;

function nearestDrawable(character: string): string {
  if (/[\u2018\u2019\u02bb\u02bc]/.test(character)) return "'";
  if (/[\u2010-\u2015]/.test(character)) return '-';
  if (/\s/.test(character)) return ' ';
  return character.normalize('NFKD').replace(UNDRAWABLE, '');
}

/** A name in the bundled glyphs: "Thoraṅ" is "Thoran". Undefined if no Latin letter is left. */
export function drawableName(name: string | undefined): string | undefined {
  const drawable = name
    ?.normalize('NFC')
    .replace(UNDRAWABLE, nearestDrawable)
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return drawable && /[a-z]/i.test(drawable) ? drawable : undefined;
}
