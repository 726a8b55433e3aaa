import { StyleSheet } from 'react-native';

import type { Box } from '@/domain/common/geometry';
import type { NumberedFinding } from '@/domain/paint/paintNumbering';
import type { PaintReport } from '@/domain/reports/report';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describePhoto } from '@/i18n/paintText';
import { spacing } from '@/theme/tokens';

import { FindingBoxes } from './FindingBoxes';
import { PhotoFrame } from './PhotoFrame';
import { constrainZoom, getZoomForBox, NO_ZOOM, type Zoom } from './zoom';
import { ZoomableView } from './ZoomableView';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Figure } from '../common/Figure';
import { Column, Row } from '../common/Layout';
import { OverlayLabel } from '../common/OverlayLabel';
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
  const { photoIndex, focus } = view;
  const photoCount = report.photos.length;
  const photo = report.photos[photoIndex];
  const photoFindings = findings.filter((finding) => finding.photoIndex === photoIndex);
  const caption = describePhoto(localizer, report, photoIndex);
  const errorTitle = photo.errorCode && t(`errors.${photo.errorCode}.title`);
  const result = errorTitle ?? t('paint.findingCount', { count: photoFindings.length });

  const setZoom = (zoom: Zoom) => onViewChange({ photoIndex, focus: zoom });
  const turnPage = (step: number) =>
    onViewChange({ photoIndex: (photoIndex + step + photoCount) % photoCount, focus: NO_ZOOM });

  return (
    <Column gap={spacing.sm}>
      <PhotoFrame photoSize={photo}>
        {(size) => {
          const zoom = 'scale' in focus ? constrainZoom(focus, size) : getZoomForBox(focus, size);
          return (
            <>
              <Figure label={joinDetails(caption, result)}>
                <ZoomableView
                  key={photo.id}
                  size={size}
                  zoom={zoom}
                  onZoomChange={setZoom}
                  onSwipe={turnPage}
                >
                  <StoredPhoto photo={photo} contentFit="fill" />
                  <FindingBoxes findings={photoFindings} size={size} zoomScale={zoom.scale} />
                </ZoomableView>
              </Figure>
              <Row style={styles.corner}>
                {errorTitle ? <OverlayLabel text={errorTitle} /> : null}
                {zoom.scale > 1 && (
                  <IconButton
                    icon="contract-outline"
                    variant="overlay"
                    label={t('paint.zoomOut')}
                    onPress={() => setZoom(NO_ZOOM)}
                  />
                )}
              </Row>
            </>
          );
        }}
      </PhotoFrame>
      {photoCount > 1 && (
        <Row aria-live="polite" justify="space-between">
          <IconButton
            icon="chevron-back"
            label={t('paint.previousPhoto')}
            onPress={() => turnPage(-1)}
          />
          <AppText variant="smallStrong">{caption}</AppText>
          <IconButton
            icon="chevron-forward"
            label={t('paint.nextPhoto')}
            onPress={() => turnPage(1)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
