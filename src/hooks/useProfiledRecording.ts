import type { Recording } from '@/domain/reports/report';
import { engineTaskApi } from '@/store/engineApi';

/** Returns `stored` with a `soundProfile`, which takes a few seconds if it was saved without one. */
export function useProfiledRecording(stored: Recording) {
  const { currentData, isFetching, isError } = engineTaskApi.useAddSoundProfileQuery(
    stored.localUri,
    { skip: stored.soundProfile !== null },
  );
  const recording: Recording = { ...stored, ...currentData };
  return { recording, isPending: isFetching && !currentData, isUnreadable: isError };
}
