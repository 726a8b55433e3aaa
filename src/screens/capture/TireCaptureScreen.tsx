import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureGate } from '@/components/capture/CaptureGate';
import { PhotoCapture } from '@/components/capture/PhotoCapture';
import { IconButton } from '@/components/common/Button';
import { GaugeSheet } from '@/components/tire/GaugeSheet';
import { GaugeValues } from '@/components/tire/GaugeValues';
import { getGuideFrame, GuideFrame } from '@/components/tire/GuideFrame';
import { PositionPicker } from '@/components/tire/PositionPicker';
import { TreadPhoto } from '@/components/tire/TreadPhoto';
import { findTireItems, getNextPosition } from '@/domain/capture/draft';
import { DEFAULT_INNER_SIDES, type Photo } from '@/domain/capture/photo';
import type { Size } from '@/domain/common/geometry';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { TirePosition } from '@/domain/tire/tire';
import type { ManualMeasurement } from '@/domain/tire/tireReading';
import { useDraft } from '@/hooks/useDraft';
import { useAppDispatch } from '@/hooks/useStore';
import type { CaptureParams, ScreenProps } from '@/navigation/routes';
import { getDraftKey } from '@/navigation/routes/capture';
import { draftActions } from '@/store/draftsSlice';

function TireCapture({ vehicle, params }: { vehicle: Vehicle; params: CaptureParams }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const key = getDraftKey(params, 'tire');
  const { draft, rejections } = useDraft(key);
  const [position, setPosition] = useState<TirePosition>(params.initialPosition ?? 'FL');
  const [innerSides, setInnerSides] = useState(DEFAULT_INNER_SIDES);
  // While retaking, the preview is live and the old photo stays in the draft until replaced.
  const [isRetaking, setIsRetaking] = useState(false);
  const [isGaugeOpen, setIsGaugeOpen] = useState(false);

  const { photo: storedPhoto, measurement } = findTireItems(draft, position);
  const photo = isRetaking ? undefined : storedPhoto;
  const isFilled = Boolean(photo ?? measurement);
  const innerSide = photo?.innerSide ?? innerSides[position];

  function selectPosition(nextPosition: TirePosition) {
    setPosition(nextPosition);
    setIsRetaking(false);
  }

  /** An imported photo stays on screen, so that the user can check its inner side. */
  function advanceAfterPhoto({ guideFrame }: Photo) {
    selectPosition(guideFrame ? getNextPosition(draft, position) : position);
  }

  function addMeasurement(entry: ManualMeasurement) {
    dispatch(draftActions.measurementAdded({ key, measurement: entry }));
    selectPosition(getNextPosition(draft, position));
  }

  function flipSides() {
    const flippedSide = innerSide === 'left' ? 'right' : 'left';
    setInnerSides({ ...innerSides, [position]: flippedSide });
    if (photo) {
      dispatch(draftActions.innerSideChanged({ key, photoId: photo.id, innerSide: flippedSide }));
    }
  }

  const frameActions = (
    <>
      {!measurement && (
        <IconButton
          icon="swap-horizontal"
          variant="overlay"
          label={t('tireCapture.flipSides')}
          onPress={flipSides}
        />
      )}
      {photo && (
        <IconButton
          icon="camera-reverse-outline"
          variant="overlay"
          label={t('capture.retake')}
          onPress={() => setIsRetaking(true)}
        />
      )}
      {isFilled && (
        <IconButton
          icon="trash-outline"
          variant="overlay"
          label={t('common.delete')}
          onPress={() => dispatch(draftActions.positionCleared({ key, position }))}
        />
      )}
    </>
  );

  function renderViewfinder(size: Size | null, cameraNotice: ReactNode) {
    if (!size || (cameraNotice && !isFilled)) return cameraNotice;
    return (
      <GuideFrame
        viewfinderSize={size}
        hasScrim={!cameraNotice}
        innerSide={measurement ? 'left' : innerSide}
        actions={frameActions}
      >
        {photo && <TreadPhoto photo={photo} />}
        {measurement?.profile && <GaugeValues depths={measurement.profile} />}
      </GuideFrame>
    );
  }

  return (
    <>
      <PhotoCapture
        vehicle={vehicle}
        params={params}
        draft={draft}
        title={t(`tireCapture.titles.${position}`)}
        hint={t('tireCapture.hint')}
        subject={{ type: 'tire', tirePosition: position, innerSide }}
        remainingCount={isFilled ? 0 : 1}
        getGuideFrame={getGuideFrame}
        renderViewfinder={renderViewfinder}
        subjectPicker={
          <PositionPicker
            draft={draft}
            rejections={rejections}
            position={position}
            onChange={selectPosition}
          />
        }
        secondaryAction={{
          icon: 'create-outline',
          caption: t('tireCapture.gauge'),
          label: t('tireCapture.enterGauge'),
          onPress: () => setIsGaugeOpen(true),
        }}
        onPhotoAdded={advanceAfterPhoto}
      />
      {isGaugeOpen && (
        <GaugeSheet
          position={position}
          initialDepths={measurement?.profile}
          onSave={addMeasurement}
          onClose={() => setIsGaugeOpen(false)}
        />
      )}
    </>
  );
}

export function TireCaptureScreen({ route: { params } }: ScreenProps<'TireCapture'>) {
  return (
    <CaptureGate type="tire" vehicleId={params.vehicleId}>
      {(vehicle) => <TireCapture vehicle={vehicle} params={params} />}
    </CaptureGate>
  );
}
