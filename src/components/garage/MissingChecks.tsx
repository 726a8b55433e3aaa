import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { isChecklistBehind } from '@/domain/comparison/comparison';
import { getIncompleteChecks, type VehicleOverview } from '@/domain/condition/computeCondition';
import type { Vehicle } from '@/domain/garage/vehicle';
import { isInspectionExpired } from '@/domain/inspection/inspection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CAPTURE_ROUTES } from '@/navigation/routes';
import { inspectionApi } from '@/store/inspectionApi';

import { Button } from '../common/Button';
import { CHECK_ICONS } from '../common/Icon';

/** Opens the checklist of the vehicle's current inspection, or else starts an inspection. */
function ChecklistButton({ vehicle: { id: vehicleId, nickname } }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: inspection } = inspectionApi.useGetLatestInspectionQuery(vehicleId);

  function openChecklist() {
    if (inspection && !isInspectionExpired(inspection, Date.now())) {
      navigation.navigate('Checklist', { inspectionId: inspection.id });
    } else {
      navigation.navigate('InspectionStart', { vehicleId });
    }
  }

  return (
    <Button
      label={t('compare.runCheck.checklist', { nickname })}
      icon="clipboard-outline"
      variant="outline"
      onPress={openChecklist}
    />
  );
}

/** A button for each check that the comparison lacks. */
export function MissingChecks({ overviews }: { overviews: readonly VehicleOverview[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return overviews.map((overview) => {
    const { id: vehicleId, nickname } = overview.vehicle;
    return (
      <Fragment key={vehicleId}>
        {getIncompleteChecks(overview.condition).map((type) => (
          <Button
            key={type}
            label={t(`compare.runCheck.${type}`, { nickname })}
            icon={CHECK_ICONS[type]}
            variant="outline"
            onPress={() => navigation.navigate(CAPTURE_ROUTES[type], { vehicleId })}
          />
        ))}
        {isChecklistBehind(overview, overviews) && <ChecklistButton vehicle={overview.vehicle} />}
      </Fragment>
    );
  });
}
