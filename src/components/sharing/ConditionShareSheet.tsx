import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConditionRequest } from '@/services/sharing/conditionReport/content';
import { taskApi } from '@/store/taskApi';

import { ConditionCard } from './ConditionCard';
import { ShareOptions } from './ShareOptions';
import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';

/** Shares the condition report of a vehicle, or of one inspection. */
export function ConditionShareSheet({
  request,
  onClose,
}: {
  request: ConditionRequest;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [createConditionPdf] = taskApi.useCreateConditionPdfMutation();
  const [nameConditionImage] = taskApi.useNameConditionImageMutation();
  const [includesHistory, setIncludesHistory] = useState(false);
  return (
    <BottomSheet title={t('conditionReport.title')} onClose={onClose}>
      {request.vehicle.purpose === 'owned' && !request.inspection && (
        <ListCard>
          <SwitchRow
            icon="time-outline"
            title={t('conditionReport.includeHistory')}
            subtitle={t('conditionReport.includeHistoryHint')}
            value={includesHistory}
            onChange={setIncludesHistory}
          />
        </ListCard>
      )}
      <ShareOptions
        createPdf={() => createConditionPdf({ ...request, includesHistory }).unwrap()}
        nameImage={(imageUri) => nameConditionImage({ request, imageUri }).unwrap()}
      >
        <ConditionCard request={request} />
      </ShareOptions>
    </BottomSheet>
  );
}
