import { drawableName } from '@core/map/lettering';
import type { Tags } from '../sources/model';

const DEVANAGARI_RUN = /[\u0900-\u097f](?:[\u0900-\u097f\s,.\u200c\u200d]*[\u0900-\u097f])?/;
/** "Sinuwa (2340)", "Khopra Danda 3600m": the height is shown beside the name anyway. */
const TRAILING_HEIGHT = /[\s,]*(\(\s*\d[\d,]{2,4}\s*m?\s*\)|\b\d[\d,]{2,4}\s*m)$/i;
const LODGING_WORDS =
  /\b(hotel|guest ?-?house|gh|lodge|inn|home ?stay|tea ?house|rest[a-z]*nt|cottage|and|the)\b/g;

function tidyLatin(name: string | undefined): string | undefined {
  return drawableName(name)
    ?.replace(/^[ ,;/-]+|[ ,;/-]+$/g, '')
    .replace(TRAILING_HEIGHT, '');
}

export function namesOf(tags: Tags): { name?: string; nameDevanagari?: string } {
  const latin = [tags.name, tags['name:en'], tags.int_name, tags['name:ne-Latn']];
  const local = [tags['name:ne'], tags.name];
  return {
    name: latin.map(tidyLatin).find(Boolean),
    nameDevanagari: local.map((name) => name?.match(DEVANAGARI_RUN)?.[0]).find(Boolean),
  };
}

/**
 * What is left of a name without the parts that mappers spell as they please, so that "Thorung
 * Phedi" equals "Thorong Phedi" and "Hotel Yak" equals "Yak Lodge". Empty for a generic name.
 */
export function nameSkeleton(name = ''): string {
  return name
    .toLowerCase()
    .replace(LODGING_WORDS, '')
    .replace(/[vw]/g, 'b')
    .replace(/ng+/g, 'n')
    .replace(/[^a-z\d]|[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
}
