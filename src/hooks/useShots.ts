import { useEffect, useRef, useState } from 'react';

import type { Photo } from '@/domain/capture/photo';
import type { Shot, ShotResult } from '@/domain/capture/walkAround';
import { logRejection } from '@/services/diagnostics/errorLog';
import { taskApi } from '@/store/taskApi';

import { useAppDispatch } from './useStore';

/** Returns the paint photos among `photos`, each with its result from the moment that it has one. */
export function useShots(photos: readonly Photo[]): Shot[] {
  const dispatch = useAppDispatch();
  const [resultsById, setResultsById] = useState<Partial<Record<string, ShotResult>>>({});
  const requestedIds = useRef(new Set<string>());

  useEffect(() => {
    for (const photo of photos) {
      if (photo.type !== 'paint' || requestedIds.current.has(photo.id)) continue;
      requestedIds.current.add(photo.id);
      const task = dispatch(taskApi.endpoints.getShotResult.initiate(photo, { track: false }));
      const saveResult = (result: ShotResult) =>
        setResultsById((results) => ({ ...results, [photo.id]: result }));
      void logRejection('get shot result', task.unwrap().then(saveResult));
    }
  }, [dispatch, photos]);

  return photos
    .filter((photo) => photo.type === 'paint')
    .map((photo) => ({ photo, result: resultsById[photo.id] ?? { state: 'pending' } }));
}
