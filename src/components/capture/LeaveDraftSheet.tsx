import { useTranslation } from 'react-i18next';

import type { DraftKey } from '@/domain/capture/draft';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { draftActions } from '@/store/draftsSlice';

import { Paragraph } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

export function LeaveDraftSheet({ draftKey, guard }: { draftKey: DraftKey; guard: LeaveGuard }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function discardDraft() {
    guard.confirmLeave();
    dispatch(draftActions.draftDiscarded(draftKey));
  }

  return (
    <BottomSheet title={t('capture.leaveTitle')} onClose={guard.cancelLeave}>
      <Paragraph variant="body">{t('capture.leaveMessage')}</Paragraph>
      <Button label={t('capture.keepDraft')} onPress={guard.confirmLeave} />
      <Button label={t('common.discard')} variant="outline" onPress={discardDraft} />
    </BottomSheet>
  );
}
