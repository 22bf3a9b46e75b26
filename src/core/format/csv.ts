import { unparse } from 'papaparse';

/** Without it Excel reads the file in a local code page, and garbles Devanagari. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern misses a formula that has a line break in it. */
const STARTS_FORMULA = /^\s*[=+\-@＝＋－＠]/;

/** CSV for spreadsheets. Text that one would run as a formula gets a leading apostrophe. */
export function spreadsheetCsv(header: string[], rows: (string | number)[][]): string {
  return `${BYTE_ORDER_MARK}${unparse([header, ...rows], { escapeFormulae: STARTS_FORMULA })}\r\n`;
}
