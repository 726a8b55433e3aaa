import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { OBSERVATION_INTERVAL_S } from '@/analysis/engine/liveAssessment';
import {
  createRecordingProcessor,
  type ProcessedRecording,
  type RecordingProgress,
} from '@/analysis/engine/recordingProcessor';
import type { ErrorCode } from '@/domain/common/errors';
import { findRecordingError, MAX_RECORDING_DURATION_S } from '@/domain/engine/engine';

import { useAppNavigation } from './useAppNavigation';
import { useLiveAssessment } from './useLiveAssessment';
import { useServices } from './useServices';

export type RecordingState =
  | { phase: 'idle' }
  | { phase: 'recording' }
  | { phase: 'rejected'; errorCode: ErrorCode; wasInterrupted: boolean }
  | { phase: 'recorded'; recording: ProcessedRecording; wasInterrupted: boolean };

/** Records from the microphone and extracts the features while the audio arrives. */
export function useEngineRecording() {
  const { audioRecorder } = useServices();
  const navigation = useAppNavigation();
  const [state, setState] = useState<RecordingState>({ phase: 'idle' });
  const [progressHistory, setProgressHistory] = useState<RecordingProgress[]>([]);
  const { assessment, observeAudio, clearObservations } = useLiveAssessment();
  const stopStream = useRef<(() => ProcessedRecording) | null>(null);

  const finishRecording = useCallback((wasInterrupted: boolean) => {
    const recording = stopStream.current?.();
    stopStream.current = null;
    if (!recording) return;

    const errorCode = findRecordingError(recording);
    if (errorCode) {
      setProgressHistory([]);
      setState({ phase: 'rejected', errorCode, wasInterrupted });
    } else {
      setState({ phase: 'recorded', recording, wasInterrupted });
    }
  }, []);
  useFocusEffect(useCallback(() => () => finishRecording(true), [finishRecording]));

  async function startRecording(): Promise<void> {
    const processor = createRecordingProcessor();
    let nextObservationS = OBSERVATION_INTERVAL_S;
    clearObservations();
    const stream = await audioRecorder.start({
      onChunk: (chunk) => {
        const progress = processor.push(chunk);
        setProgressHistory((history) => [...history, progress]);
        if (progress.durationS >= MAX_RECORDING_DURATION_S) {
          finishRecording(false);
        } else if (progress.durationS >= nextObservationS) {
          nextObservationS = progress.durationS + OBSERVATION_INTERVAL_S;
          void observeAudio(processor.getRecentAudio());
        }
      },
      onInterruption: () => finishRecording(true),
    });
    // The user can leave the screen while the microphone starts.
    if (!navigation.isFocused()) return stream.stop();

    stopStream.current = () => {
      stream.stop();
      return processor.finish();
    };
    setState({ phase: 'recording' });
  }

  function discardRecording(): void {
    setProgressHistory([]);
    setState({ phase: 'idle' });
  }

  return {
    state,
    progressHistory,
    liveAssessment: assessment,
    startRecording,
    stopRecording: () => finishRecording(false),
    discardRecording,
  };
}
