import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleOverview } from '@/domain/condition/computeCondition';

import { ConditionShareSheet } from './ConditionShareSheet';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function ConditionReportRow({ overview }: { overview: VehicleOverview }) {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile name="share-outline" />}
        title={t('conditionReport.title')}
        subtitle={t('conditionReport.rowHint')}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && <ConditionShareSheet request={overview} onClose={() => setIsSharing(false)} />}
    </>
  );
}
