/** A browser has no backup to stay out of, so SQLite's default place will do. */
export async function privateFolder(): Promise<string | undefined> {
  return undefined;
}
