import { useTranslation } from 'react-i18next';

import type { DraftKey } from '@/domain/capture/draft';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import type { PhotoImporter } from '@/hooks/usePhotoImport';
import { useAppDispatch } from '@/hooks/useStore';
import { draftActions } from '@/store/draftsSlice';

import { Paragraph } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

interface LeaveDraftSheetProps {
  draftKey: DraftKey;
  importer: PhotoImporter;
  guard: LeaveGuard;
}

export function LeaveDraftSheet({ draftKey, importer, guard }: LeaveDraftSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function discardDraft() {
    importer.cancelImport();
    guard.confirmLeave();
    dispatch(draftActions.draftDiscarded(draftKey));
  }

  return (
    <BottomSheet title={t('capture.leaveTitle')} onClose={guard.cancelLeave}>
      <Paragraph variant="body">{t('capture.leaveMessage')}</Paragraph>
      <Button
        label={t(importer.isImporting ? 'capture.importing' : 'capture.keepDraft')}
        disabled={importer.isImporting}
        onPress={guard.confirmLeave}
      />
      <Button label={t('common.discard')} variant="outline" onPress={discardDraft} />
    </BottomSheet>
  );
}
