/** `fraction` is in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function that counts processed bytes. It calls `onProgress` once per percent. */
export function createProgressCounter(totalBytes: number, onProgress: ProgressListener) {
  let processedBytes = 0;
  let reportedPercent = 0;
  return (byteCount: number): void => {
    processedBytes += byteCount;
    const percent = Math.floor((100 * processedBytes) / totalBytes);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  };
}
