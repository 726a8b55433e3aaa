import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countFreeSlots, listAreaShots, type Shot } from '@/domain/capture/walkAround';
import { isSameArea } from '@/domain/paint/bodyAreas';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { WalkAround } from '@/hooks/useWalkAround';
import { describeArea } from '@/i18n/areaText';
import { joinDetails } from '@/i18n/localizer';
import { describeFraming } from '@/i18n/walkAroundText';
import { spacing } from '@/theme/tokens';

import { FrameCorners } from './FrameCorners';
import { ShotStrip } from './ShotStrip';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { OverlayLabel } from '../common/OverlayLabel';
import { StoredPhoto } from '../common/StoredPhoto';

interface WalkAroundViewfinderProps {
  walk: WalkAround;
  shots: readonly Shot[];
  /** Set when there is no preview. */
  cameraNotice: ReactNode;
  earlierPhotoToggle: ReactNode;
  onOpenShot: (shot: Shot) => void;
}

/** The framing aids over the preview, and the photos that the current area has. */
export function WalkAroundViewfinder(props: WalkAroundViewfinderProps) {
  const { walk, shots, cameraNotice, onOpenShot } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const areaShots = listAreaShots(shots, walk.area);
  const strip = <ShotStrip shots={areaShots} onOpenShot={onOpenShot} />;

  if (cameraNotice) {
    const importedPhoto = areaShots.at(-1)?.photo;
    if (!importedPhoto) return cameraNotice;
    return (
      <Column fill justify="flex-end" style={styles.overlays}>
        <StoredPhoto photo={importedPhoto} />
        <Row>{strip}</Row>
      </Column>
    );
  }

  function getHint(): string {
    if (walk.isRetaking) return t('paintCapture.retaking');
    if (walk.remainingCount === 0) return t('paintCapture.zoneFull');
    const isCloseUp = areaShots.length > 0 && walk.replacedPhotoId === null;
    return isCloseUp ? t('walkAround.framing.closeUp') : describeFraming(localizer, walk.area);
  }

  const lastPhoto = shots.at(-1)?.photo;
  const canAddCloseUp =
    lastPhoto && !isSameArea(lastPhoto, walk.area) && countFreeSlots(shots, lastPhoto) > 0;

  return (
    <>
      <FrameCorners />
      <Column fill justify="space-between" style={styles.overlays}>
        <Column align="center" aria-live="polite">
          <OverlayLabel text={getHint()} />
        </Column>
        <Row align="flex-end">
          {props.earlierPhotoToggle}
          {strip}
          {canAddCloseUp && areaShots.length === 0 && (
            <Button
              label={joinDetails(t('walkAround.closeUp'), describeArea(localizer, lastPhoto))}
              icon="add"
              variant="overlay"
              size="small"
              onPress={() => walk.selectArea(lastPhoto)}
            />
          )}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  overlays: { padding: spacing.lg },
});
