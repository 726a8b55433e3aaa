import { useTranslation } from 'react-i18next';

import { MAX_CLIPPING_RATIO } from '@/domain/engine/engine';
import type { RecordingState } from '@/hooks/useEngineRecording';
import { describeError } from '@/i18n/errorText';

import { Notice } from '../common/Status';

export function RecordingNotices({ state }: { state: RecordingState }) {
  const { t } = useTranslation();
  if (state.phase === 'idle' || state.phase === 'recording') return null;
  const isClipped =
    state.phase === 'recorded' && state.recording.clippingRatio > MAX_CLIPPING_RATIO;
  return (
    <>
      {state.phase === 'rejected' && (
        <Notice tone="attention" {...describeError(t, state.errorCode)} />
      )}
      {isClipped && (
        <Notice
          tone="attention"
          title={t('engineCapture.clippingTitle')}
          text={t('engineCapture.clippingMessage')}
        />
      )}
      {state.wasInterrupted && <Notice tone="fair" text={t('engineCapture.interrupted')} />}
    </>
  );
}
