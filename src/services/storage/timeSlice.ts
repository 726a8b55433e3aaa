import { yieldToEventLoop } from '@/analysis/scheduling';

/** With one more iteration on top, a block of the JavaScript thread stays below 50 ms. */
const TIME_SLICE_MS = 15;

let sliceStartedAt = 0;

/** For each iteration of a long loop. A timer can take a frame, so yielding every time is slow. */
export async function yieldAfterTimeSlice(): Promise<void> {
  if (performance.now() - sliceStartedAt < TIME_SLICE_MS) return;
  await yieldToEventLoop();
  sliceStartedAt = performance.now();
}
