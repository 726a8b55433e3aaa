import { useTranslation } from 'react-i18next';

import type { PhotoCheckType } from '@/domain/common/check';
import type { QualityPrompt } from '@/hooks/usePhotoImport';

import { PhotoSheet } from './PhotoSheet';
import { Paragraph } from '../common/AppText';
import { Button } from '../common/Button';

interface QualityPromptSheetProps {
  type: PhotoCheckType;
  prompt: QualityPrompt;
  onAnswer: (prompt: QualityPrompt, isAccepted: boolean) => void;
}

export function QualityPromptSheet({ type, prompt, onAnswer }: QualityPromptSheetProps) {
  const { t } = useTranslation();
  const { photo, qualityIssue } = prompt;
  const rejectPhoto = () => onAnswer(prompt, false);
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
        onPress={() => onAnswer(prompt, true)}
      />
    </PhotoSheet>
  );
}
