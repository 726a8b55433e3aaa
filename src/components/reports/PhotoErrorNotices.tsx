import { requiresNewCapture } from '@/domain/common/errors';
import { getPhotosWithoutResult, type PhotoReport } from '@/domain/reports/report';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecapture } from '@/hooks/useRecapture';
import { describePhotoError } from '@/i18n/errorText';

import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Status';

/** Lists the photos of a complete report that gave no result. */
export function PhotoErrorNotices({ report }: { report: PhotoReport }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { retryAnalysis } = useAnalysis();
  const retakePhoto = useRecapture(report);

  return getPhotosWithoutResult(report).map((photo) => {
    const canRetry = !photo.errorCode || !requiresNewCapture(photo.errorCode);
    return (
      <Notice key={photo.id} tone="attention" {...describePhotoError(localizer, report, photo)}>
        <Row wrap>
          <Button
            label={t('capture.retake')}
            icon="camera-outline"
            variant="glass"
            size="small"
            onPress={() => retakePhoto(photo)}
          />
          {canRetry && (
            <Button
              label={t('common.retry')}
              icon="refresh"
              variant="glass"
              size="small"
              onPress={() => retryAnalysis(report.id)}
            />
          )}
        </Row>
      </Notice>
    );
  });
}
