/** A phone enlarges text by itself. */
export function themeTextScale(): number {
  return 1;
}
