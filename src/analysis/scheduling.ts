/** Ends the current block of the JavaScript thread, so that input and rendering can run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
