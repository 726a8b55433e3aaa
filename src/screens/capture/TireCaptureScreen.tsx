import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureGate } from '@/components/capture/CaptureGate';
import { PhotoCapture } from '@/components/capture/PhotoCapture';
import { IconButton } from '@/components/common/Button';
import { FrameReading } from '@/components/tire/FrameReading';
import { getGuideFrame, GuideFrame } from '@/components/tire/GuideFrame';
import { PositionPicker } from '@/components/tire/PositionPicker';
import { findTireItems, getNextPosition } from '@/domain/capture/draft';
import { DEFAULT_INNER_SIDES, type Photo } from '@/domain/capture/photo';
import type { Size } from '@/domain/common/geometry';
import type { Vehicle } from '@/domain/garage/vehicle';
import { ROAD_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDraft } from '@/hooks/useDraft';
import { useWindowClass } from '@/hooks/useLayout';
import { useAppDispatch } from '@/hooks/useStore';
import type { CaptureParams, ScreenProps } from '@/navigation/routes';
import { getDraftKey } from '@/navigation/routes/capture';
import { databaseApi } from '@/store/databaseApi';
import { draftActions } from '@/store/draftsSlice';

function TireCapture({ vehicle, params }: { vehicle: Vehicle; params: CaptureParams }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isWide } = useWindowClass();
  const key = getDraftKey(params, 'tire');
  const { draft, rejections } = useDraft(key);
  const [position, setPosition] = useState<TirePosition>(params.initialPosition ?? 'FL');
  const [innerSides, setInnerSides] = useState(DEFAULT_INNER_SIDES);
  const isAmending = params.amendedReportId !== undefined;
  const { data: amended } = databaseApi.useGetReportDetailQuery(
    params.amendedReportId ?? skipToken,
  );
  const reportReadings = amended?.type === 'tire' ? amended.report.tireReadings : [];
  // While retaking, the preview is live, and what the tire has stays until it is replaced.
  const [isRetaking, setIsRetaking] = useState(
    isAmending && !findTireItems(draft, position).isFilled,
  );

  const { photo: storedPhoto, measurement } = findTireItems(draft, position);
  const photo = isRetaking || (storedPhoto && rejections[storedPhoto.id]) ? undefined : storedPhoto;
  const reportReading =
    isRetaking || storedPhoto || measurement
      ? undefined
      : reportReadings.find((reading) => reading.position === position);
  const isFilled = Boolean(photo ?? measurement ?? reportReading);
  const innerSide = photo?.innerSide ?? innerSides[position];

  function selectPosition(nextPosition: TirePosition) {
    setPosition(nextPosition);
    setIsRetaking(false);
  }

  /** A retake stays on its tire. So does an import, so that the user can check its inner side. */
  function advanceAfterPhoto({ guideFrame }: Photo) {
    selectPosition(guideFrame && !isAmending ? getNextPosition(draft, position) : position);
  }

  function startMeasuring() {
    const emptyPositions = isAmending
      ? []
      : ROAD_POSITIONS.filter(
          (other) => other !== position && !findTireItems(draft, other).isFilled,
        );
    setIsRetaking(false);
    navigation.navigate('Measure', {
      vehicleId: vehicle.id,
      positions: [position, ...emptyPositions],
      destination: { draftKey: key },
      correctedMeasurement: measurement?.measurementMethod === 'gauge' ? measurement : undefined,
    });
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
      {!measurement && !reportReading && (
        <IconButton
          icon="swap-horizontal"
          variant="overlay"
          label={t('tireCapture.flipSides')}
          onPress={flipSides}
        />
      )}
      {(photo ?? reportReading) && (
        <IconButton
          icon="camera-reverse-outline"
          variant="overlay"
          label={t('capture.retake')}
          onPress={() => setIsRetaking(true)}
        />
      )}
      {(storedPhoto ?? measurement) && (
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
        innerSide={measurement || reportReading ? null : innerSide}
        photo={photo}
        actions={frameActions}
      >
        {measurement && <FrameReading measurement={measurement} />}
        {reportReading && (
          <FrameReading measurement={reportReading} note={t('tireCapture.inReport')} />
        )}
      </GuideFrame>
    );
  }

  return (
    <PhotoCapture
      vehicle={vehicle}
      params={params}
      draft={draft}
      title={t(`tireCapture.titles.${position}`)}
      hint={t('tireCapture.hint')}
      subject={{ type: 'tire', tirePosition: position, innerSide }}
      remainingCount={isFilled ? 0 : 1}
      getGuideFrame={(size) => getGuideFrame(size, isWide)}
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
        icon: 'resize-outline',
        caption: t('measure.start'),
        label: t('tireCapture.enterGauge'),
        onPress: startMeasuring,
      }}
      onPhotoAdded={advanceAfterPhoto}
    />
  );
}

export function TireCaptureScreen({ route: { params } }: ScreenProps<'TireCapture'>) {
  return (
    <CaptureGate type="tire" vehicleId={params.vehicleId}>
      {(vehicle) => <TireCapture vehicle={vehicle} params={params} />}
    </CaptureGate>
  );
}
