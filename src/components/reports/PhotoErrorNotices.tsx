import { useState } from 'react';

import { requiresNewCapture } from '@/domain/common/errors';
import {
  getPhotosWithoutResult,
  type PhotoReport,
  type ReportPhoto,
} from '@/domain/reports/report';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecapture } from '@/hooks/useRecapture';
import { describePhotoError } from '@/i18n/errorText';
import { databaseApi } from '@/store/databaseApi';

import { PhotoSheet } from '../capture/PhotoSheet';
import { Button } from '../common/Button';
import { ConfirmationContent } from '../common/ConfirmSheet';
import { Row } from '../common/Layout';
import { Notice } from '../common/Status';

function RemovePhotoButton({ reportId, photo }: { reportId: string; photo: ReportPhoto }) {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeFromReport] = databaseApi.useRemoveFromReportMutation();
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <Button
        label={t('capture.removal.action')}
        icon="trash-outline"
        variant="glass"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PhotoSheet photo={photo} title={t('capture.removal.title')} onClose={closeSheet}>
          <ConfirmationContent
            message={t('capture.removal.message')}
            confirmLabel={t('capture.removal.confirm')}
            isDestructive
            onConfirm={() => removeFromReport({ reportId, photoId: photo.id }).unwrap()}
            onCancel={closeSheet}
          />
        </PhotoSheet>
      )}
    </>
  );
}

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
          <RemovePhotoButton reportId={report.id} photo={photo} />
        </Row>
      </Notice>
    );
  });
}
