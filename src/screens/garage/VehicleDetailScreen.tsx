import { Paragraph } from '@/components/common/AppText';
import { Button, IconButton } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Headers';
import { IconTile } from '@/components/common/Icon';
import { Column, TwoColumns } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { CarSideView } from '@/components/garage/CarSideView';
import { CheckTiles } from '@/components/garage/CheckTiles';
import { RecentReports } from '@/components/garage/RecentReports';
import type { VehicleOverview } from '@/domain/condition/vehicleOverview';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeModel, describeVehicleStatus } from '@/i18n/vehicleText';
import { CAPTURE_ROUTES, type ScreenProps } from '@/navigation/routes';
import { databaseApi } from '@/store/databaseApi';
import { spacing } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';

function VehicleSummary({ overview }: { overview: VehicleOverview }) {
  const localizer = useLocalizer();
  const { isShort } = useWindowClass();
  const { vehicle } = overview;
  const { tone } = describeVehicleStatus(localizer, overview);
  return (
    <Column gap={spacing.xs} align="center">
      <CarSideView width={isShort ? '60%' : '74%'} color={TONE_COLORS[tone]} />
      <Paragraph align="center">
        {joinDetails(describeModel(vehicle), localizer.formatOdometer(vehicle))}
      </Paragraph>
    </Column>
  );
}

function VehicleDetail({ overview }: { overview: VehicleOverview }) {
  const { t, formatDate } = useLocalizer();
  const navigation = useAppNavigation();
  const { id: vehicleId, nickname } = overview.vehicle;
  const { data: inspection } = databaseApi.useGetLatestInspectionQuery(vehicleId);
  const isInspectionOpen = inspection?.completedAt === null;

  function openLatestInspection() {
    if (inspection) navigation.navigate('Inspection', { inspectionId: inspection.id });
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('vehicle.edit')}
      onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
    />
  );
  return (
    <Screen header={<StackHeader title={nickname} action={editButton} />}>
      <TwoColumns
        first={
          <>
            <VehicleSummary overview={overview} />
            <CheckTiles
              overview={overview}
              onStartCheck={(type) => navigation.navigate(CAPTURE_ROUTES[type], { vehicleId })}
            />
            {isInspectionOpen ? (
              <Button label={t('inspection.resume')} icon="play" onPress={openLatestInspection} />
            ) : (
              <Button
                label={t('inspection.title')}
                icon="scan-outline"
                onPress={() => navigation.navigate('InspectionStart', { vehicleId })}
              />
            )}
          </>
        }
        second={
          <>
            <RecentReports vehicleId={vehicleId} />
            <ListCard>
              {inspection && !isInspectionOpen && (
                <ListRow
                  leading={<IconTile name="scan-outline" />}
                  title={t('inspection.latest')}
                  subtitle={formatDate(inspection.createdAt)}
                  onPress={openLatestInspection}
                />
              )}
              <ListRow
                leading={<IconTile name="sync-outline" />}
                title={t('tireChange.title')}
                subtitle={t('tireChange.subtitle')}
                onPress={() => navigation.navigate('TireChange', { vehicleId })}
              />
            </ListCard>
          </>
        }
      />
    </Screen>
  );
}

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>) {
  const query = databaseApi.useGetVehicleOverviewQuery(route.params.vehicleId);
  return (
    <QueryScreen query={query} title="">
      {(overview) => <VehicleDetail overview={overview} />}
    </QueryScreen>
  );
}
