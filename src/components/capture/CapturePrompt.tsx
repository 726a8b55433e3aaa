import type { DraftKey } from '@/domain/capture/draft';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import type { PhotoImporter } from '@/hooks/usePhotoImport';

import { DatePromptSheet } from './DatePromptSheet';
import { ImportFailuresSheet } from './ImportFailuresSheet';
import { LeaveDraftSheet } from './LeaveDraftSheet';
import { QualityPromptSheet } from './QualityPromptSheet';

interface CapturePromptProps {
  draftKey: DraftKey;
  importer: PhotoImporter;
  guard: LeaveGuard;
}

/** Shows one open question at a time. Leaving comes last, so that no photo is left undecided. */
export function CapturePrompt({ draftKey, importer, guard }: CapturePromptProps) {
  const { failures, oldPhotos, doubtfulPhoto } = importer;
  if (failures.length > 0) {
    return <ImportFailuresSheet failures={failures} onClose={importer.dismissFailures} />;
  }
  if (oldPhotos.length > 0) {
    return <DatePromptSheet photos={oldPhotos} onAnswer={importer.answerDatePrompt} />;
  }
  if (doubtfulPhoto?.qualityIssue) {
    return (
      <QualityPromptSheet
        key={doubtfulPhoto.id}
        photo={doubtfulPhoto}
        qualityIssue={doubtfulPhoto.qualityIssue}
        onAnswer={importer.answerQualityPrompt}
      />
    );
  }
  if (!guard.isConfirming) return null;
  return <LeaveDraftSheet draftKey={draftKey} importer={importer} guard={guard} />;
}
