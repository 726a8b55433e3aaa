import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Box, Size } from '@/domain/common/geometry';
import { isOpenSuggestion } from '@/domain/paint/paint';
import type { NumberedFinding } from '@/domain/paint/paintNumbering';
import type { PaintReport } from '@/domain/reports/report';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describePhoto } from '@/i18n/paintText';
import { spacing } from '@/theme/tokens';

import { FindingBoxes } from './FindingBoxes';
import { PhotoFrame } from './PhotoFrame';
import { PhotoThumbnails } from './PhotoThumbnails';
import { RemovePhotoSheet } from './RemovePhotoSheet';
import { constrainZoom, getVisibleBox, getZoomForBox, NO_ZOOM, type Zoom } from './zoom';
import { ZoomableView } from './ZoomableView';
import { Button, IconButton } from '../common/Button';
import { Figure } from '../common/Figure';
import { Column, Row } from '../common/Layout';
import { OverlayLabel } from '../common/OverlayLabel';
import { SheetPresence } from '../common/SheetPresence';
import { StoredPhoto } from '../common/StoredPhoto';

export interface PagerView {
  photoIndex: number;
  /** The zoom that a gesture set, or the box of a finding to zoom in on. */
  focus: Zoom | Box;
}

interface PhotoPagerProps {
  report: PaintReport;
  findings: readonly NumberedFinding[];
  view: PagerView;
  onViewChange: (view: PagerView) => void;
}

export function PhotoPager({ report, findings, view, onViewChange }: PhotoPagerProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { photoIndex, focus } = view;
  const photoCount = report.photos.length;
  const photo = report.photos[photoIndex];
  const photoFindings = findings.filter((finding) => finding.photoIndex === photoIndex);
  const suggestions = report.paintFindings.filter(
    (finding) => finding.mediaId === photo.id && isOpenSuggestion(finding),
  );
  const caption = describePhoto(localizer, report, photoIndex);
  const errorTitle = photo.errorCode && t(`errors.${photo.errorCode}.title`);
  const result = errorTitle ?? t('paint.findingCount', { count: photoFindings.length });

  const setZoom = (zoom: Zoom) => onViewChange({ photoIndex, focus: zoom });
  const selectPhoto = (index: number) =>
    onViewChange({ photoIndex: (index + photoCount) % photoCount, focus: NO_ZOOM });

  function renderPhoto(size: Size) {
    const zoom = 'scale' in focus ? constrainZoom(focus, size) : getZoomForBox(focus, size);
    return (
      <>
        <Figure label={joinDetails(caption, result)}>
          <ZoomableView
            key={photo.id}
            size={size}
            zoom={zoom}
            onZoomChange={setZoom}
            onSwipe={(step) => selectPhoto(photoIndex + step)}
          >
            <StoredPhoto photo={photo} contentFit="fill" />
            <FindingBoxes
              findings={photoFindings}
              suggestions={suggestions}
              size={size}
              zoomScale={zoom.scale}
            />
          </ZoomableView>
        </Figure>
        <View aria-live="polite" style={styles.caption}>
          <OverlayLabel text={joinDetails(caption, errorTitle)} />
        </View>
        <View style={styles.corner}>
          {zoom.scale > 1 ? (
            <IconButton
              icon="contract-outline"
              variant="overlay"
              label={t('paint.zoomOut')}
              locksTaps
              onPress={() => setZoom(NO_ZOOM)}
            />
          ) : (
            <IconButton
              icon="trash-outline"
              variant="overlay"
              label={t('paint.removal.open')}
              onPress={() => setIsRemoving(true)}
            />
          )}
        </View>
        <Row style={styles.action}>
          <Button
            label={t('markDamage.title')}
            icon="add"
            variant="overlay"
            size="small"
            onPress={() =>
              navigation.navigate('MarkDamage', { photo, visibleBox: getVisibleBox(zoom, size) })
            }
          />
        </Row>
      </>
    );
  }

  return (
    <Column gap={spacing.sm}>
      <PhotoFrame photoSize={photo}>{renderPhoto}</PhotoFrame>
      <PhotoThumbnails report={report} selectedIndex={photoIndex} onSelect={selectPhoto} />
      <SheetPresence>
        {isRemoving && (
          <RemovePhotoSheet
            report={report}
            photoId={photo.id}
            onClose={() => setIsRemoving(false)}
          />
        )}
      </SheetPresence>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '76%',
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  action: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
