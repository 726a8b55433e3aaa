import { CodedError } from '@/domain/common/errors';

export interface TaskControl {
  /** `fraction` is in [0, 1]. */
  onProgress: (fraction: number) => void;
  /** Aborting makes the task undo its work and reject with `CANCELLED`. */
  signal?: AbortSignal;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotCancelled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new CodedError('CANCELLED', 'signal is aborted');
}

/** Returns a function that counts processed bytes. It calls `onProgress` once per percent. */
export function createProgressCounter(totalBytes: number, control: TaskControl) {
  let processedBytes = 0;
  let reportedPercent = 0;
  return (byteCount: number): void => {
    assertNotCancelled(control);
    processedBytes = Math.min(totalBytes, processedBytes + byteCount);
    const percent = Math.floor((100 * processedBytes) / totalBytes);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      control.onProgress(percent / 100);
    }
  };
}
