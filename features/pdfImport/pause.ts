/** A timer takes a frame on a phone, so waiting for one after every short page would slow a long file. */
const WORK_BETWEEN_PAUSES_MS = 40;

/**
 * Reading runs on microtasks alone, so nothing would render and no touch would arrive. Awaiting the result between
 * steps lets the screen respond, and throws once the reading is cancelled.
 */
export function createPause(signal: AbortSignal): () => Promise<void> {
  let resumedAt = -Infinity;
  return async () => {
    if (performance.now() - resumedAt > WORK_BETWEEN_PAUSES_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      resumedAt = performance.now();
    }
    if (signal.aborted) throw new Error('Cancelled');
  };
}
