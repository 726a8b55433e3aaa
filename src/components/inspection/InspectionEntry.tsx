import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { inspectionApi } from '@/store/inspectionApi';

import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** Starts an inspection, or resumes the open one. */
export function InspectionButton({ vehicleId }: { vehicleId: string }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { data: inspection } = inspectionApi.useGetLatestInspectionQuery(vehicleId);
  return inspection?.completedAt === null ? (
    <Button
      label={t('inspection.resume')}
      icon="play"
      onPress={() => navigation.navigate('Inspection', { inspectionId: inspection.id })}
    />
  ) : (
    <Button
      label={t('inspection.title')}
      icon="scan-outline"
      onPress={() => navigation.navigate('InspectionStart', { vehicleId })}
    />
  );
}

export function LatestInspectionRow({ vehicleId }: { vehicleId: string }) {
  const { t, formatDate } = useLocalizer();
  const navigation = useAppNavigation();
  const { data: inspection } = inspectionApi.useGetLatestInspectionQuery(vehicleId);
  if (!inspection || inspection.completedAt === null) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="scan-outline" />}
        title={t('inspection.latest')}
        subtitle={formatDate(inspection.createdAt)}
        onPress={() => navigation.navigate('Inspection', { inspectionId: inspection.id })}
      />
    </ListCard>
  );
}
