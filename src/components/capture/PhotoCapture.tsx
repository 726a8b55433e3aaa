import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDraftItems, type Draft } from '@/domain/capture/draft';
import type { Photo, PhotoSubject } from '@/domain/capture/photo';
import { createPreviewGuide, type PreviewGuide } from '@/domain/capture/preview';
import type { Rectangle, Size } from '@/domain/common/geometry';
import type { Vehicle } from '@/domain/garage/vehicle';
import { useCamera } from '@/hooks/useCamera';
import { useMeasuredLayout } from '@/hooks/useLayout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePhotoImport, type PhotoOrigin } from '@/hooks/usePhotoImport';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmitCapture } from '@/hooks/useSubmitCapture';
import type { CaptureParams } from '@/navigation/routes';
import type { CameraHandle } from '@/services/services';
import { draftActions } from '@/store/draftsSlice';
import { sizes, spacing } from '@/theme/tokens';

import { AnalyzeBar } from './AnalyzeBar';
import { CameraAction, type CameraActionProps } from './CameraAction';
import { CameraLayout } from './CameraLayout';
import { CameraProblemNotice } from './CameraProblemNotice';
import { CapturePrompt } from './CapturePrompt';
import { ShutterButton } from './ShutterButton';
import { Paragraph } from '../common/AppText';
import { IconButton } from '../common/Button';
import { StackHeader } from '../common/Headers';
import { Column, Row } from '../common/Layout';

interface PhotoCaptureProps {
  vehicle: Vehicle;
  params: CaptureParams;
  draft: Draft;
  title: string;
  /** A line under the title. */
  hint?: string;
  /** What the next photo shows. */
  subject: PhotoSubject;
  /** How many more photos `subject` accepts. */
  remainingCount: number;
  /** The paint photo that the next usable one replaces. */
  replacedPhotoId?: string | null;
  /** Covers the whole preview, including what lies behind the controls. */
  previewOverlay?: ReactNode;
  subjectPicker: ReactNode;
  /** The button to the right of the shutter. */
  secondaryAction?: CameraActionProps;
  /** Returns the part of the viewfinder that is analyzed. By default it is the whole photo. */
  getGuideFrame?: (viewfinderSize: Size) => Rectangle;
  /** `size` is null until measured. `cameraNotice` is set when there is no preview, and says why. */
  renderViewfinder: (size: Size | null, cameraNotice: ReactNode) => ReactNode;
  onPhotoAdded: (photo: Photo, origin: PhotoOrigin) => void;
}

/** The camera screen that the tire and paint checks share. */
export function PhotoCapture(props: PhotoCaptureProps) {
  const { vehicle, params, draft, subject, remainingCount } = props;
  const { t } = useTranslation();
  const { CameraPreview } = useServices();
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [previewLayout, handlePreviewLayout] = useMeasuredLayout();
  const [viewfinderLayout, handleViewfinderLayout] = useMeasuredLayout();
  const photoImport = usePhotoImport(draft, props.onPhotoAdded, props.replacedPhotoId);
  const itemCount = countDraftItems(draft);
  const hasContent = itemCount > 0 || photoImport.isImporting;
  const leaveGuard = useLeaveGuard(hasContent);
  const submitCapture = useSubmitCapture(params, leaveGuard);
  const canAddPhoto = remainingCount > 0 && !photoImport.isImporting;

  function getPreviewGuide(): PreviewGuide | null {
    if (!props.getGuideFrame || !previewLayout || !viewfinderLayout) return null;
    const frame = props.getGuideFrame(viewfinderLayout);
    return createPreviewGuide(frame, viewfinderLayout, previewLayout);
  }

  async function takePhoto() {
    if (!cameraRef.current) return;
    await photoImport.importFromCamera(cameraRef.current, subject, getPreviewGuide());
  }

  function saveOdometerText(text: string) {
    if (text === draft.odometerText) return;
    dispatch(draftActions.odometerTextChanged({ key: draft, text }));
  }

  const cameraNotice = camera.problem && (
    <View style={styles.notice}>
      <CameraProblemNotice problem={camera.problem} onRetry={camera.restartCamera} />
    </View>
  );
  const torchButton = camera.isReady && (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      variant={isTorchOn ? 'primary' : 'glass'}
      label={t(isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <>
      <CameraLayout
        onPreviewLayout={handlePreviewLayout}
        onViewfinderLayout={handleViewfinderLayout}
        preview={
          camera.isPreviewMounted && (
            <>
              <CameraPreview
                ref={cameraRef}
                subject={draft.type}
                isTorchOn={isTorchOn}
                onReady={camera.handleReady}
                onError={camera.handleError}
              />
              {props.previewOverlay}
            </>
          )
        }
        header={
          <>
            <StackHeader isClosable title={props.title} action={torchButton} />
            {props.hint ? (
              <Paragraph align="center" style={styles.hint}>
                {props.hint}
              </Paragraph>
            ) : null}
          </>
        }
        viewfinder={props.renderViewfinder(viewfinderLayout, cameraNotice)}
        controls={
          <>
            {props.subjectPicker}
            <Row>
              <Column fill>
                <CameraAction
                  caption={t('capture.library')}
                  icon="images-outline"
                  variant={camera.problem ? 'primary' : 'glass'}
                  label={t('capture.importPhoto')}
                  disabled={!canAddPhoto}
                  onPress={() => photoImport.importFromLibrary(subject, remainingCount)}
                />
              </Column>
              <ShutterButton
                kind="photo"
                label={t('capture.takePhoto')}
                disabled={!canAddPhoto || !camera.isReady}
                onPress={takePhoto}
              />
              <Column fill>
                {props.secondaryAction && (
                  <CameraAction
                    {...props.secondaryAction}
                    disabled={photoImport.isImporting || props.secondaryAction.disabled}
                  />
                )}
              </Column>
            </Row>
            <AnalyzeBar
              vehicle={vehicle}
              params={params}
              label={
                itemCount > 0
                  ? t(`${draft.type}Capture.analyze`, { count: itemCount })
                  : t('capture.analyze')
              }
              disabled={itemCount === 0 || photoImport.isImporting}
              // A reading that was typed without capturing anything is stale by the next check.
              initialOdometerText={hasContent ? draft.odometerText : ''}
              onOdometerTextChange={saveOdometerText}
              onAnalyze={(reading) => submitCapture(draft, reading)}
            />
          </>
        }
      />
      <CapturePrompt draftKey={draft} importer={photoImport} guard={leaveGuard} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.sm },
  notice: {
    width: '100%',
    maxWidth: sizes.narrowContentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
});
