import { countDraftItems } from '@/domain/capture/draft';
import {
  isInspectionExpired,
  type InspectionDetail,
  type InspectionStepType,
} from '@/domain/inspection/inspection';
import { CAPTURE_ROUTES } from '@/navigation/routes';

import { useAppNavigation } from './useAppNavigation';
import { useAppSelector } from './useStore';

/** Returns the unanalyzed drafts of an inspection, and the means to open its steps. */
export function useInspectionSteps({ inspection, condition }: InspectionDetail) {
  const navigation = useAppNavigation();
  const { id, vehicleId } = inspection;
  const drafts = useAppSelector((state) => state.drafts).filter(
    ({ target }) => target.kind === 'inspectionStep' && target.inspectionId === id,
  );
  // The selector runs again on every action, which includes the app's return to the foreground.
  const isExpired = useAppSelector(() => isInspectionExpired(inspection, Date.now()));

  function isStepStarted(type: InspectionStepType): boolean {
    if (type === 'checklist') return condition.checklist.answers.length > 0;
    return drafts.some((draft) => draft.type === type && countDraftItems(draft) > 0);
  }

  function openStep(type: InspectionStepType): void {
    if (type === 'checklist') {
      navigation.navigate('Checklist', { inspectionId: id });
    } else {
      navigation.navigate(CAPTURE_ROUTES[type], { vehicleId, inspection: { id } });
    }
  }

  return { drafts, isExpired, isStepStarted, openStep };
}
