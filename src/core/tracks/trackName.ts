import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { characterCount } from '../input/characters';

const LONGEST_NAME = 80;

/** The name in the file, else the file's own name, cut to what the name field accepts. */
export function suggestedName(nameInFile: string | null, fileName: string): string {
  const name = nameInFile ?? fileName.replace(/\.gpx$/i, '');
  return [...splitGraphemes(name)].slice(0, LONGEST_NAME).join('').trim();
}

export function trackNameProblem(name: string): string | undefined {
  const length = characterCount(name);
  if (length === 0) return 'Give the track a name';
  return length > LONGEST_NAME ? `Use at most ${LONGEST_NAME} characters` : undefined;
}
