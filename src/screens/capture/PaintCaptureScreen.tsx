import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureGate } from '@/components/capture/CaptureGate';
import { PhotoCapture } from '@/components/capture/PhotoCapture';
import { Column } from '@/components/common/Layout';
import { OverlayLabel } from '@/components/common/OverlayLabel';
import { StoredPhoto } from '@/components/common/StoredPhoto';
import { ThumbnailStrip } from '@/components/paint/ThumbnailStrip';
import { ZonePicker } from '@/components/paint/ZonePicker';
import type { Vehicle } from '@/domain/garage/vehicle';
import { type BodyZone } from '@/domain/paint/bodyAreas';
import { MAX_PHOTOS_PER_ZONE } from '@/domain/paint/paint';
import { useDraft } from '@/hooks/useDraft';
import { useAppDispatch } from '@/hooks/useStore';
import type { CaptureParams, ScreenProps } from '@/navigation/routes';
import { getDraftKey } from '@/navigation/routes/capture';
import { draftActions } from '@/store/draftsSlice';

function PaintCapture({ vehicle, params }: { vehicle: Vehicle; params: CaptureParams }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const key = getDraftKey(params, 'paint');
  const { draft, rejections } = useDraft(key);
  const photos = draft.photos.filter((photo) => photo.type === 'paint');
  const [zone, setZone] = useState<BodyZone>(
    params.initialArea?.zone ?? photos.at(-1)?.zone ?? 'front',
  );
  // A photo that is being retaken stays in the draft until its replacement is accepted.
  const [retakenPhotoId, setRetakenPhotoId] = useState<string | null>(null);

  const zonePhotos = photos.filter((photo) => photo.zone === zone);
  const remainingCount = retakenPhotoId ? 1 : MAX_PHOTOS_PER_ZONE - zonePhotos.length;
  const latestPhoto = zonePhotos.at(-1);
  const errorCode = zonePhotos.map((photo) => rejections[photo.id]).find(Boolean);

  function selectZone(nextZone: BodyZone) {
    setZone(nextZone);
    setRetakenPhotoId(null);
  }

  function deletePhoto(photoId: string) {
    dispatch(draftActions.photoRemoved({ key, photoId }));
    setRetakenPhotoId(null);
  }

  function getHint(): string {
    if (retakenPhotoId) return t('paintCapture.retaking');
    return t(remainingCount > 0 ? 'paintCapture.hint' : 'paintCapture.zoneFull');
  }

  return (
    <PhotoCapture
      vehicle={vehicle}
      params={params}
      draft={draft}
      title={t('paintCapture.title')}
      hint={getHint()}
      subject={{ type: 'paint', zone, panel: null }}
      remainingCount={remainingCount}
      renderViewfinder={(_size, cameraNotice) => (
        <>
          <Column fill justify="center">
            {cameraNotice && latestPhoto ? (
              <StoredPhoto photo={latestPhoto} contentFit="contain" />
            ) : (
              cameraNotice
            )}
          </Column>
          <Column align="center" aria-live="polite">
            {errorCode && <OverlayLabel text={t(`errors.${errorCode}.title`)} />}
          </Column>
          <ThumbnailStrip
            zone={zone}
            photos={zonePhotos}
            rejections={rejections}
            onRetake={setRetakenPhotoId}
            onDelete={deletePhoto}
          />
        </>
      )}
      subjectPicker={
        <ZonePicker photos={photos} rejections={rejections} zone={zone} onChange={selectZone} />
      }
      replacedPhotoId={retakenPhotoId}
 onPhotoAdded={() => setRetakenPhotoId(null)}
    />
  );
}

export function PaintCaptureScreen({ route: { params } }: ScreenProps<'PaintCapture'>) {
  return (
    <CaptureGate type="paint" vehicleId={params.vehicleId}>
      {(vehicle) => <PaintCapture vehicle={vehicle} params={params} />}
    </CaptureGate>
  );
}
