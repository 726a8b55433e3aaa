import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { PreviewGuide } from '@/domain/capture/preview';
import type { TreadZone } from '@/domain/tire/tire';
import { useCamera } from '@/hooks/useCamera';
import type { CoinPhotoSource } from '@/hooks/useCoinPhotos';
import { useServices } from '@/hooks/useServices';
import type { CameraHandle } from '@/services/services';
import { colors, spacing } from '@/theme/tokens';

import { MeasuringSummary } from './MeasuringIllustration';
import { SquareFrame } from './SquareFrame';
import { CameraAction } from '../../capture/CameraAction';
import { CameraProblemNotice } from '../../capture/CameraProblemNotice';
import { ShutterButton } from '../../capture/ShutterButton';
import { Column, Row, TwoColumns } from '../../common/Layout';
import { OverlayLabel } from '../../common/OverlayLabel';
import { Screen } from '../../common/Screen';

/**
 * The frame shows this share of the photo's width. A coin then fills the circle from about 13 cm,
 * and is still large enough at 20 cm, the closest that some phones focus.
 */
const FRAME_WIDTH_SHARE = 0.4;
const GUIDE_RADIUS = 0.235;

/** Returns a 3:4 preview around a centered square of `side` points. */
function getPreviewGuide(side: number): PreviewGuide {
  const width = side / FRAME_WIDTH_SHARE;
  const height = (width * 4) / 3;
  return {
    frame: { left: (width - side) / 2, top: (height - side) / 2, width: side, height: side },
    previewSize: { width, height },
  };
}

function CoinGuide({ side }: { side: number }) {
  const treadY = side * (0.5 + 0.6 * GUIDE_RADIUS);
  return (
    <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
      <Circle
        cx={side / 2}
        cy={side / 2}
        r={side * GUIDE_RADIUS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeDasharray="8 6"
      />
      <Line x2={side} y1={treadY} y2={treadY} stroke={colors.text} strokeDasharray="4 6" />
    </Svg>
  );
}

interface CoinCameraProps {
  header: ReactNode;
  methodPicker: ReactNode;
  groovePicker: ReactNode;
  coinField: ReactNode;
  /** Null when one groove is measured. */
  zone: TreadZone | null;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onPhoto: (source: CoinPhotoSource) => Promise<unknown>;
}

export function CoinCamera({ zone, isTorchOn, onPhoto, ...props }: CoinCameraProps) {
  const { t } = useTranslation();
  const { CameraPreview, filePicker } = useServices();
  const camera = useCamera();
  const cameraRef = useRef<CameraHandle>(null);
  const [isImporting, setIsImporting] = useState(false);

  function runImport(importSource: () => Promise<void>) {
    setIsImporting(true);
    return importSource().finally(() => setIsImporting(false));
  }

  async function takePhoto() {
    if (!cameraRef.current) return;
    // The guide's proportions do not depend on the frame's size.
    await onPhoto({ sourceUri: await cameraRef.current.takePhoto(), guide: getPreviewGuide(1) });
  }

  async function pickPhoto() {
    const pickedPhoto = (await filePicker.pickPhotos(1)).at(0);
    if (!pickedPhoto) return;
    await onPhoto({ sourceUri: pickedPhoto.uri, guide: null, takenAt: pickedPhoto.takenAt });
  }

  function renderViewfinder(side: number) {
    const { frame, previewSize } = getPreviewGuide(side);
    return (
      <>
        <View style={[styles.preview, previewSize, { left: -frame.left, top: -frame.top }]}>
          {camera.isPreviewMounted && (
            <CameraPreview
              ref={cameraRef}
              subject="coin"
              isTorchOn={isTorchOn}
              onReady={camera.handleReady}
              onError={camera.handleError}
            />
          )}
        </View>
        <CoinGuide side={side} />
        <Column align="center" style={styles.hint}>
          <OverlayLabel text={zone ? t(`measure.grooveSteps.${zone}`) : t('coin.frameHint')} />
        </Column>
      </>
    );
  }

  const controls = (
    <Row>
      <Column fill>
        <CameraAction
          caption={t('capture.library')}
          icon="images-outline"
          variant={camera.problem ? 'primary' : 'glass'}
          label={t('capture.importPhoto')}
          disabled={isImporting}
          onPress={() => runImport(pickPhoto)}
        />
      </Column>
      <ShutterButton
        kind="photo"
        label={t('capture.takePhoto')}
        disabled={isImporting || !camera.isReady}
        onPress={() => runImport(takePhoto)}
      />
      <Column fill>
        <CameraAction
          caption={t('coin.torch')}
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'primary' : 'glass'}
          label={t(isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
          disabled={!camera.isReady}
          onPress={() => props.onTorchChange(!isTorchOn)}
        />
      </Column>
    </Row>
  );

  return (
    <Screen header={props.header} footer={controls}>
      <TwoColumns
        first={
          <>
            {props.methodPicker}
            {camera.problem ? (
              <CameraProblemNotice problem={camera.problem} onRetry={camera.restartCamera} />
            ) : (
              <SquareFrame>{renderViewfinder}</SquareFrame>
            )}
          </>
        }
        second={
          <>
            <MeasuringSummary method="coin" />
            {props.coinField}
            {props.groovePicker}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute' },
  hint: { padding: spacing.cardGap },
});
