import type { TFunction } from 'i18next';
import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/common/Button';
import { SectionHeader, TabHeader } from '@/components/common/Headers';
import { Grid } from '@/components/common/Layout';
import { MessageView } from '@/components/common/MessageView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SheetPresence } from '@/components/common/SheetPresence';
import { ArchivedVehicles } from '@/components/garage/ArchivedVehicles';
import { CarSideView } from '@/components/garage/CarSideView';
import { VehicleActionsSheet } from '@/components/garage/VehicleActionsSheet';
import { VehicleCard } from '@/components/garage/VehicleCard';
import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { isArchived, PURPOSES, type Vehicle } from '@/domain/garage/vehicle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { conditionApi } from '@/store/conditionApi';
import { colors } from '@/theme/tokens';

function describeGarage(t: TFunction, overviews: readonly VehicleOverview[]): string {
  for (const status of ['urgent', 'attention'] as const) {
    const count = overviews.filter(
      ({ vehicle, condition }) => !isArchived(vehicle) && condition.status === status,
    ).length;
    if (count > 0) return t(`garage.${status}Count`, { count });
  }
  return t('garage.subtitle');
}

function EmptyGarage({ hasArchive }: { hasArchive: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MessageView
      illustration={<CarSideView width={240} color={colors.accent} />}
      title={t('garage.emptyTitle')}
      message={t('garage.emptyMessage')}
    >
      <Button
        label={t(hasArchive ? 'garage.addNext' : 'garage.addFirst')}
        icon="add"
        onPress={() => navigation.navigate('VehicleForm', {})}
      />
    </MessageView>
  );
}

const VehicleSections = memo(function VehicleSections({
  overviews,
}: {
  overviews: readonly VehicleOverview[];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedVehicle, setSelectedVehicle] = useState<Vehicle | null>(null);

  const activeOverviews = overviews.filter(({ vehicle }) => !isArchived(vehicle));
  const sections = PURPOSES.map((purpose) => ({
    purpose,
    members: activeOverviews.filter(({ vehicle }) => vehicle.purpose === purpose),
  })).filter(({ members }) => members.length > 0);
  const compareButton = activeOverviews.length > 1 && (
    <Button
      label={t('compare.title')}
      icon="git-compare-outline"
      variant="glass"
      size="small"
      onPress={() => navigation.navigate('Compare')}
    />
  );

  return (
    <>
      {sections.map(({ purpose, members }, index) => (
        <Fragment key={purpose}>
          <SectionHeader
            title={t(`garage.sections.${purpose}`)}
            count={members.length}
            action={index === sections.length - 1 && compareButton}
          />
          <Grid>
            {members.map((overview) => (
              <VehicleCard
                key={overview.vehicle.id}
                overview={overview}
                onShowActions={setSelectedVehicle}
              />
            ))}
          </Grid>
        </Fragment>
      ))}
      {activeOverviews.length === 0 && <EmptyGarage hasArchive={overviews.length > 0} />}
      <ArchivedVehicles
        overviews={overviews.filter(({ vehicle }) => isArchived(vehicle))}
        onShowActions={setSelectedVehicle}
      />
      <SheetPresence>
        {selectedVehicle && (
          <VehicleActionsSheet vehicle={selectedVehicle} onClose={() => setSelectedVehicle(null)} />
        )}
      </SheetPresence>
    </>
  );
});

export function GarageScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = conditionApi.useListVehicleOverviewsQuery();
  const addVehicle = () => navigation.navigate('VehicleForm', {});

  return (
    <Screen
      header={
        <TabHeader
          title={t('garage.title')}
          subtitle={describeGarage(t, query.data ?? [])}
          action={
            <IconButton
              icon="add"
              variant="primary"
              label={t('vehicle.add')}
              onPress={addVehicle}
            />
          }
        />
      }
    >
      <QueryView query={query}>
        {(overviews) => <VehicleSections overviews={overviews} />}
      </QueryView>
    </Screen>
  );
}
