/** Bad input. The command prints the message as one line and exits with status 1. */
export class Refusal extends Error {}

export function reasonOf(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/\s*\n\s*/g, ' ');
}
