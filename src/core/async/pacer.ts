const SLICE_MS = 12;

/** Awaited inside a long loop: gives the screen a turn once the loop has run for a frame. */
export type Pacer = () => Promise<void>;

export function nextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createPacer(): Pacer {
  let sliceStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStart) < SLICE_MS) return;
    await nextTurn();
    sliceStart = Date.now();
  };
}
