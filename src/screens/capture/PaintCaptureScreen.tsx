import { useState } from 'react';

import { CaptureGate } from '@/components/capture/CaptureGate';
import { PhotoCapture } from '@/components/capture/PhotoCapture';
import { SheetPresence } from '@/components/common/SheetPresence';
import { AreaSheet } from '@/components/walkAround/AreaSheet';
import { EarlierPhotoOverlay, EarlierPhotoToggle } from '@/components/walkAround/EarlierPhoto';
import { ShotSheet } from '@/components/walkAround/ShotSheet';
import { WalkAroundProgress } from '@/components/walkAround/WalkAroundProgress';
import { WalkAroundViewfinder } from '@/components/walkAround/WalkAroundViewfinder';
import { findEarlierPhoto, type Shot } from '@/domain/capture/walkAround';
import type { Vehicle } from '@/domain/garage/vehicle';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDraft } from '@/hooks/useDraft';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useShots } from '@/hooks/useShots';
import { useAppDispatch } from '@/hooks/useStore';
import { useWalkAround } from '@/hooks/useWalkAround';
import { describeArea } from '@/i18n/areaText';
import type { CaptureParams, ScreenProps } from '@/navigation/routes';
import { getDraftKey } from '@/navigation/routes/capture';
import { conditionApi } from '@/store/conditionApi';
import { draftActions } from '@/store/draftsSlice';

function PaintCapture({ vehicle, params }: { vehicle: Vehicle; params: CaptureParams }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const key = getDraftKey(params, 'paint');
  const { draft } = useDraft(key);
  const shots = useShots(draft.photos);
  const walk = useWalkAround(draft, shots, params.initialArea);
  const { data: overview } = conditionApi.useGetVehicleOverviewQuery(vehicle.id);
  const [isOverlaid, setIsOverlaid] = useState(false);
  const [isChoosingPanel, setIsChoosingPanel] = useState(false);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const title = describeArea(localizer, walk.area);
  const earlierPhoto = findEarlierPhoto(overview?.condition.paint.panels ?? [], walk.area);
  const openShot = shots.find(({ photo }) => photo.id === openPhotoId);
  const showShot = ({ photo }: Shot) => setOpenPhotoId(photo.id);
  useAnnouncement(title);

  return (
    <>
      <PhotoCapture
        vehicle={vehicle}
        params={params}
        draft={draft}
        title={title}
        subject={{ type: 'paint', ...walk.area }}
        remainingCount={walk.remainingCount}
        replacedPhotoId={walk.replacedPhotoId}
        previewOverlay={earlierPhoto && isOverlaid && <EarlierPhotoOverlay photo={earlierPhoto} />}
        renderViewfinder={(_size, cameraNotice) => (
          <WalkAroundViewfinder
            walk={walk}
            shots={shots}
            cameraNotice={cameraNotice}
            earlierPhotoToggle={
              earlierPhoto && (
                <EarlierPhotoToggle
                  photo={earlierPhoto}
                  isOverlaid={isOverlaid}
                  onToggle={() => setIsOverlaid(!isOverlaid)}
                />
              )
            }
            onOpenShot={showShot}
          />
        )}
        subjectPicker={
          <WalkAroundProgress
            walk={walk}
            shots={shots}
            onOpenPanels={() => setIsChoosingPanel(true)}
            onOpenShot={showShot}
          />
        }
        secondaryAction={
          walk.isGuided
            ? {
                icon: 'play-skip-forward-outline',
                caption: t(walk.isAreaCovered ? 'walkAround.advance' : 'walkAround.skip'),
                label: t(walk.isAreaCovered ? 'walkAround.advancePanel' : 'walkAround.skipPanel'),
                disabled: !walk.nextPanel,
                locksTaps: true,
                onPress: walk.skipPanel,
              }
            : undefined
        }
        onPhotoAdded={walk.handlePhotoAdded}
      />
      <SheetPresence>
        {isChoosingPanel && (
          <AreaSheet
            title={t('walkAround.choosePanel')}
            shots={shots}
            selectedArea={walk.area}
            onSelect={walk.selectArea}
            onClose={() => setIsChoosingPanel(false)}
          />
        )}
      </SheetPresence>
      <SheetPresence>
        {openShot && (
          <ShotSheet
            shot={openShot}
            shots={shots}
            onAddCloseUp={() => walk.selectArea(openShot.photo)}
            onRetake={() => walk.retakeShot(openShot)}
            onMove={(area) =>
              dispatch(draftActions.photoMoved({ key, photoId: openShot.photo.id, area }))
            }
            onDelete={() =>
              dispatch(draftActions.photoRemoved({ key, photoId: openShot.photo.id }))
            }
            onClose={() => setOpenPhotoId(null)}
          />
        )}
      </SheetPresence>
    </>
  );
}

export function PaintCaptureScreen({ route: { params } }: ScreenProps<'PaintCapture'>) {
  return (
    <CaptureGate type="paint" vehicleId={params.vehicleId}>
      {(vehicle) => <PaintCapture vehicle={vehicle} params={params} />}
    </CaptureGate>
  );
}
