import { GpxError } from './gpxError';

const DEEPEST_NESTING = 32;
const START_TAG = /<([^\s<>/"']{1,200})(?=[\s/>])[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*>/y;
const NOT_TAGS = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
  ['<?', '?>'],
  ['<!DOCTYPE', '>'],
] as const;

/**
 * Steps from tag to tag and checks that they pair up. fast-xml-parser does not: it takes a cut-off
 * file for a short one. Nor can it pause, so it is given only the pieces that this cursor finds.
 */
export class TagCursor {
  /** The current tag, without its namespace prefix. */
  name = '';
  /** An empty-element tag both opens and closes. */
  opens = false;
  closes = false;
  /** The number of elements around this one. */
  depth = 0;
  start = 0;
  nameEnd = 0;
  end = 0;
  private readonly unclosed: string[] = [];

  constructor(private readonly xml: string) {}

  /** False at the end of the text. Comments and the like are steps that neither open nor close. */
  advance(): boolean {
    const { xml, unclosed } = this;
    const start = xml.indexOf('<', this.end);
    if (start < 0) {
      if (unclosed.length > 0) throw this.cutOff();
      return false;
    }
    this.start = start;
    const second = xml[start + 1];
    if (second === '!' || second === '?') return this.skipNonTag();

    this.opens = second !== '/';
    const fullName = this.opens ? this.readStartTag() : this.readEndTag();
    this.name = fullName.slice(fullName.indexOf(':') + 1);
    this.closes = !this.opens || xml[this.end - 2] === '/';
    this.depth = unclosed.length;
    if (!this.closes && unclosed.push(fullName) > DEEPEST_NESTING) {
      throw this.malformed(`tags nested more than ${DEEPEST_NESTING} deep`);
    }
    return true;
  }

  malformed(what: string): GpxError {
    let line = 1;
    for (let at = this.xml.indexOf('\n'); at >= 0 && at < this.start; line++) {
      at = this.xml.indexOf('\n', at + 1);
    }
    return new GpxError('malformed', `The file is not valid XML: line ${line} has ${what}`);
  }

  private readStartTag(): string {
    const { xml, start } = this;
    START_TAG.lastIndex = start;
    const fullName = START_TAG.exec(xml)?.[1];
    if (!fullName) throw xml.includes('>', start) ? this.malformed('a broken tag') : this.cutOff();
    this.nameEnd = start + 1 + fullName.length;
    this.end = START_TAG.lastIndex;
    return fullName;
  }

  private readEndTag(): string {
    this.end = this.xml.indexOf('>', this.start) + 1;
    if (this.end === 0) throw this.cutOff();
    const fullName = this.xml.slice(this.start + 2, this.end - 1).trimEnd();
    if (fullName !== this.unclosed.pop()) {
      throw this.malformed(`an unexpected </${fullName.slice(0, 40)}>`);
    }
    return fullName;
  }

  private cutOff(): GpxError {
    return new GpxError('cut_off', 'The file is cut off, so it is not valid XML. Save it again');
  }

  private skipNonTag(): true {
    const { xml, start } = this;
    const marks = NOT_TAGS.find(([opening]) => xml.startsWith(opening, start));
    const closeAt = xml.indexOf(marks?.[1] ?? '>', start + 2);
    if (closeAt < 0) throw this.cutOff();
    if (!marks) throw this.malformed('a broken tag');
    if (marks[0] === '<!DOCTYPE' && xml.slice(start, closeAt).includes('[')) {
      throw this.malformed('entity definitions, which GPX does not use');
    }
    this.end = closeAt + marks[1].length;
    this.opens = this.closes = false;
    return true;
  }
}
