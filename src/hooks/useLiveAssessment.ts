import { useRef, useState } from 'react';

import { assessObservations, type Observation } from '@/analysis/engine/liveAssessment';
import type { RecentAudio } from '@/analysis/engine/recordingProcessor';
import { engineTaskApi } from '@/store/engineApi';

/** Assesses a recording in progress from the audio passed to `observeAudio`. */
export function useLiveAssessment() {
  const [detectEngine] = engineTaskApi.useDetectEngineMutation();
  const [observations, setObservations] = useState<Observation[]>([]);
  const isDetecting = useRef(false);

  /** The speed appears at once. The detection follows, unless the model is loading or has failed. */
  async function observeAudio({ window, engineSpeed }: RecentAudio): Promise<void> {
    const observation: Observation = { engineSpeed, engineProbability: null };
    setObservations((previous) => [...previous, observation]);
    if (!window || isDetecting.current) return;

    isDetecting.current = true;
    const { data: engineProbability = null } = await detectEngine(window);
    isDetecting.current = false;
    setObservations((previous) =>
      previous.map((other) => (other === observation ? { engineSpeed, engineProbability } : other)),
    );
  }

  return {
    assessment: assessObservations(observations),
    observeAudio,
    clearObservations: () => setObservations([]),
  };
}
