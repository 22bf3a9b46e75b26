/** The browser's own font size setting. */
export function themeTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}
