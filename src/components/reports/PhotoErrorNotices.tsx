import { requiresNewCapture } from '@/domain/errors';
import { getPhotosWithoutResult, type Report } from '@/domain/report';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecapture } from '@/hooks/useRecapture';
import { describePhotoError } from '@/i18n/errorText';

import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Status';

/** Lists the photos of a complete report that gave no result. */
export function PhotoErrorNotices({ report }: { report: Report }) {
  const { t } = useLocalizer();
  const { retryAnalysis } = useAnalysis();
  const retakePhoto = useRecapture(report);

  return getPhotosWithoutResult(report).map((photo) => {
    const errorCode = photo.errorCode ?? 'INTERRUPTED';
    return (
      <Notice key={photo.id} {...describePhotoError(t, photo, errorCode)}>
        <Row wrap>
          <Button
            label={t('capture.retake')}
            icon="camera-outline"
            variant="glass"
            size="small"
            onPress={() => retakePhoto(photo)}
          />
          {!requiresNewCapture(errorCode) && (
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
