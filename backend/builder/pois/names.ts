import type { Tags } from '../sources/model';

const DEVANAGARI_RUN = /[\u0900-\u097f](?:[\u0900-\u097f\s,.\u200c\u200d]*[\u0900-\u097f])?/;
/** Whatever the map's bundled glyphs cannot draw. */
const UNDRAWABLE = /[^\u0020-\u007e\u00a1-\u017f\u2010-\u201f]+/g;
/** "Sinuwa (2340)", "Khopra Danda 3600m": the height is shown beside the name anyway. */
const TRAILING_HEIGHT = /[\s,]*(\(\s*\d[\d,]{2,4}\s*m?\s*\)|\b\d[\d,]{2,4}\s*m)$/i;
const LODGING_WORDS =
  /\b(hotel|guest ?-?house|gh|lodge|inn|home ?stay|tea ?house|rest[a-z]*nt|cottage|and|the)\b/g;

function drawable(name: string | undefined): string | undefined {
  const cleaned = name
    ?.normalize('NFC')
    .replace(UNDRAWABLE, ' ')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,;/-]+|[ ,;/-]+$/g, '')
    .replace(TRAILING_HEIGHT, '');
  return cleaned && /[a-z]{2}/i.test(cleaned) ? cleaned : undefined;
}

export function namesOf(tags: Tags): { name?: string; nameDevanagari?: string } {
  const latin = [tags.name, tags['name:en'], tags.int_name, tags['name:ne-Latn']];
  const local = [tags['name:ne'], tags.name];
  return {
    name: latin.map(drawable).find(Boolean),
    nameDevanagari: local.map((name) => name?.match(DEVANAGARI_RUN)?.[0]).find(Boolean),
  };
}

/**
 * What is left of a name without the parts that mappers spell as they please, so that "Thorung
 * Phedi" equals "Thorong Phedi" and "Hotel Yak" equals "Yak Lodge". Empty for a generic name.
 */
export function nameSkeleton(name = ''): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(LODGING_WORDS, '')
    .replace(/[vw]/g, 'b')
    .replace(/[^a-z\d]|[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
}
