import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { countDraftItems } from '@/domain/capture/draft';
import type { InspectionDetail } from '@/domain/inspection/inspection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useInspectionSteps } from '@/hooks/useInspectionSteps';
import { useAppDispatch } from '@/hooks/useStore';
import { draftActions } from '@/store/draftsSlice';
import { inspectionApi } from '@/store/inspectionApi';
import { colors } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Notice } from '../common/Status';

interface CancelInspectionSheetProps {
  detail: InspectionDetail;
  title: string;
  onClose: () => void;
}

export function CancelInspectionSheet({ detail, title, onClose }: CancelInspectionSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [cancelInspection] = inspectionApi.useCancelInspectionMutation();
  const { drafts } = useInspectionSteps(detail);
  const answerCount = detail.condition.checklist.answers.length;
  const draftItemCount = sum(drafts, countDraftItems);

  async function confirmCancellation() {
    await cancelInspection(detail.inspection.id).unwrap();
    for (const draft of drafts) dispatch(draftActions.draftDiscarded(draft));
    navigation.goBack();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color={colors.textSecondary}>{t('inspection.cancelMessage')}</AppText>
      {answerCount > 0 && (
        <Notice tone="attention" text={t('inspection.deletedAnswers', { count: answerCount })} />
      )}
      {draftItemCount > 0 && (
        <Notice
          tone="attention"
          text={t('inspection.deletedDraftItems', { count: draftItemCount })}
        />
      )}
      <Button label={title} variant="danger" onPress={confirmCancellation} />
      <Button label={t('inspection.keep')} variant="outline" onPress={onClose} />
    </BottomSheet>
  );
}
