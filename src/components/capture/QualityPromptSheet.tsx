import { useTranslation } from 'react-i18next';

import type { Photo, PhotoQualityIssue } from '@/domain/capture/photo';

import { PhotoSheet } from './PhotoSheet';
import { Paragraph } from '../common/AppText';
import { Button } from '../common/Button';

interface QualityPromptSheetProps {
  photo: Photo;
  qualityIssue: PhotoQualityIssue;
  onAnswer: (isAccepted: boolean) => void;
}

export function QualityPromptSheet({ photo, qualityIssue, onAnswer }: QualityPromptSheetProps) {
  const { t } = useTranslation();
  const type = photo.type === 'paint' ? 'paint' : 'tire';
  const rejectPhoto = () => onAnswer(false);
  return (
    <PhotoSheet
      photo={photo}
      title={t(`capture.quality.${qualityIssue}.title`)}
      onClose={rejectPhoto}
    >
      <Paragraph>{t(`capture.quality.${qualityIssue}.${type}`)}</Paragraph>
      <Button label={t('capture.retake')} icon="camera-outline" locksTaps onPress={rejectPhoto} />
      <Button
        label={t('capture.useAnyway')}
        variant="outline"
        locksTaps
        onPress={() => onAnswer(true)}
      />
    </PhotoSheet>
  );
}
