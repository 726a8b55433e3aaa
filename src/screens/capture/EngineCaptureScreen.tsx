import { useTranslation } from 'react-i18next';

import { getReliableRpm } from '@/analysis/engine/engineSpeed';
import { AnalyzeBar } from '@/components/capture/AnalyzeBar';
import { CaptureGate } from '@/components/capture/CaptureGate';
import { ShutterButton } from '@/components/capture/ShutterButton';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { StackHeader } from '@/components/common/Headers';
import { Column, TwoColumns } from '@/components/common/Layout';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { Screen } from '@/components/common/Screen';
import { SheetPresence } from '@/components/common/SheetPresence';
import { Notice } from '@/components/common/Status';
import { LevelMeter } from '@/components/engine/LevelMeter';
import { RecordingNotices } from '@/components/engine/RecordingNotices';
import { RecordingTips } from '@/components/engine/RecordingTips';
import { RingTimer } from '@/components/engine/RingTimer';
import { MIN_RECORDING_DURATION_S } from '@/domain/engine/engine';
import type { Vehicle } from '@/domain/garage/vehicle';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEngineRecording } from '@/hooks/useEngineRecording';
import { useWindowClass } from '@/hooks/useLayout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { useSubmitCapture } from '@/hooks/useSubmitCapture';
import type { CaptureParams, ScreenProps } from '@/navigation/routes';
import { colors, spacing } from '@/theme/tokens';

function MicrophoneDenied() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <MessageView
      illustration={<MessageIcon name="mic-off-outline" color={colors.attention} />}
      title={t('engineCapture.deniedTitle')}
      message={t('engineCapture.deniedMessage')}
    >
      <Button label={t('common.openSettings')} onPress={() => permissions.openSystemSettings()} />
    </MessageView>
  );
}

interface RecordControlProps {
  isRecording: boolean;
  durationS: number;
  onPress: () => unknown;
}

function RecordControl({ isRecording, durationS, onPress }: RecordControlProps) {
  const { t } = useTranslation();
  const recordingHint = durationS >= MIN_RECORDING_DURATION_S ? 'longEnoughHint' : 'recordingHint';
  const hint = t(`engineCapture.${isRecording ? recordingHint : 'idleHint'}`);
  // Speech would be recorded, so the only announcement comes when the user can stop.
  useAnnouncement(recordingHint === 'longEnoughHint' && hint);
  return (
    <Column gap={spacing.sm} align="center">
      <ShutterButton
        kind={isRecording ? 'stop' : 'record'}
        label={t(isRecording ? 'engineCapture.stop' : 'engineCapture.start')}
        onPress={onPress}
      />
      <AppText variant="small" align="center">
        {hint}
      </AppText>
    </Column>
  );
}

function EngineCapture({ vehicle, params }: { vehicle: Vehicle; params: CaptureParams }) {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const microphone = usePermission('microphone');
  const {
    state,
    progressHistory,
    liveAssessment,
    startRecording,
    stopRecording,
    discardRecording,
  } = useEngineRecording();
  const isRecording = state.phase === 'recording';
  const leaveGuard = useLeaveGuard(isRecording || state.phase === 'recorded');
  const submitCapture = useSubmitCapture(params, leaveGuard);
  const durationS = progressHistory.at(-1)?.durationS ?? 0;
  const liveProblem = isRecording ? liveAssessment.problem : null;
  const finalRpm = state.phase === 'recorded' ? getReliableRpm(state.recording.engineSpeed) : null;
  const isEngineAbsent = liveAssessment.problem === 'engineAbsent';
  const rpm = isRecording || isEngineAbsent ? liveAssessment.rpm : finalRpm;

  async function startWithPermission() {
    if ((await microphone.requestPermission()) === 'granted') await startRecording();
  }

  const header = <StackHeader isClosable title={t('engineCapture.title')} />;
  if (microphone.status === 'denied' && state.phase !== 'recorded') {
    return (
      <Screen header={header}>
        <MicrophoneDenied />
      </Screen>
    );
  }

  const footer =
    state.phase === 'recorded' ? (
      <AnalyzeBar
        vehicle={vehicle}
        params={params}
        label={t('capture.analyze')}
        onAnalyze={(reading) =>
          submitCapture({ type: 'engine', recording: state.recording }, reading)
        }
      />
    ) : (
      <RecordControl
        isRecording={isRecording}
        durationS={durationS}
        onPress={isRecording ? stopRecording : startWithPermission}
      />
    );
  return (
    <Screen header={header} footer={footer}>
      <RecordingNotices
        state={state}
        isEngineAbsent={isEngineAbsent}
        onDiscard={discardRecording}
      />
      <TwoColumns
        isCentered
        first={<RingTimer durationS={durationS} size={isShort ? 170 : 244} />}
        second={
          <>
            {liveProblem && (
              <Notice
                tone="attention"
                title={t(`engineCapture.liveProblems.${liveProblem}.title`)}
                text={t(`engineCapture.liveProblems.${liveProblem}.text`)}
              />
            )}
            {/* On a short screen the safety tips take the meter's space until recording starts. */}
            {(!isShort || durationS > 0) && <LevelMeter history={progressHistory} rpm={rpm} />}
            {state.phase !== 'recorded' && !liveProblem && (
              <RecordingTips powertrain={vehicle.powertrain} />
            )}
          </>
        }
      />
      <SheetPresence>
        {leaveGuard.isConfirming && (
          <ConfirmSheet
            isDestructive
            title={t('engineCapture.leaveTitle')}
            message={t('engineCapture.leaveMessage')}
            confirmLabel={t('common.discard')}
            onConfirm={leaveGuard.confirmLeave}
            onCancel={leaveGuard.cancelLeave}
          />
        )}
      </SheetPresence>
    </Screen>
  );
}

export function EngineCaptureScreen({ route: { params } }: ScreenProps<'EngineCapture'>) {
  return (
    <CaptureGate type="engine" vehicleId={params.vehicleId}>
      {(vehicle) => <EngineCapture vehicle={vehicle} params={params} />}
    </CaptureGate>
  );
}
