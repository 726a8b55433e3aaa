import { useTranslation } from 'react-i18next';

import { getReliableRpm } from '@/analysis/engine/engineSpeed';
import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import { isAboveIdle, isClipped } from '@/domain/engine/engine';
import type { RecordingState } from '@/hooks/useEngineRecording';
import { describeError } from '@/i18n/errorText';

import { Button } from '../common/Button';
import { Notice } from '../common/Status';

function classifyRecording(recording: ProcessedRecording, isEngineAbsent: boolean) {
  if (isClipped(recording)) return 'clipped';
  if (isEngineAbsent) return 'engineAbsent';
  return isAboveIdle(getReliableRpm(recording.engineSpeed)) ? 'aboveIdle' : 'good';
}

interface RecordingNoticesProps {
  state: RecordingState;
  /** Whether the last seconds of the recording had no engine. */
  isEngineAbsent: boolean;
  onDiscard: () => void;
}

/** The outcome of a recording. It opens the screen, so that Record again is far from Stop. */
export function RecordingNotices({ state, isEngineAbsent, onDiscard }: RecordingNoticesProps) {
  const { t } = useTranslation();
  if (state.phase === 'idle' || state.phase === 'recording') return null;
  const quality = state.phase === 'recorded' && classifyRecording(state.recording, isEngineAbsent);
  return (
    <>
      {state.phase === 'rejected' && (
        <Notice tone="attention" {...describeError(t, state.errorCode)} />
      )}
      {quality && (
        <Notice
          tone={quality === 'good' ? 'ok' : 'attention'}
          title={t(`engineCapture.outcomes.${quality}.title`)}
          text={t(`engineCapture.outcomes.${quality}.text`)}
        >
          <Button
            label={t('engineCapture.recordAgain')}
            icon="refresh"
            variant="outline"
            size="small"
            onPress={onDiscard}
          />
        </Notice>
      )}
      {state.wasInterrupted && <Notice tone="fair" text={t('engineCapture.interrupted')} />}
    </>
  );
}
