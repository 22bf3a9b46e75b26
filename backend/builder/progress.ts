/** Progress goes to standard error, which leaves standard output to results. */
export function reportProgress(step: string): void {
  process.stderr.write(`${step}\n`);
}
