import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Paragraph } from '@/components/common/AppText';
import { IconButton } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Headers';
import { Column, Row, TwoColumns } from '@/components/common/Layout';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { StatusBadge } from '@/components/common/Status';
import { ConditionMapCard } from '@/components/condition/ConditionMapCard';
import { DefectList } from '@/components/condition/DefectList';
import { ResolvedDefects } from '@/components/condition/ResolvedDefects';
import { ArchiveNotice } from '@/components/garage/ArchiveNotice';
import { CheckTiles } from '@/components/garage/CheckTiles';
import { DecisionList } from '@/components/garage/DecisionList';
import { PriceCard } from '@/components/garage/PriceCard';
import { RecentReports } from '@/components/garage/RecentReports';
import { SellerQuestionsCard } from '@/components/garage/SellerQuestionsCard';
import { VehiclePicture } from '@/components/garage/VehiclePicture';
import { InspectionButton, LatestInspectionRow } from '@/components/inspection/InspectionEntry';
import { ConditionReportRow } from '@/components/sharing/ConditionReportRow';
import { TiresRow } from '@/components/tire/TiresRow';
import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { isArchived } from '@/domain/garage/vehicle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeCondition, describeStatus } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { describeModel } from '@/i18n/vehicleText';
import type { ScreenProps } from '@/navigation/routes';
import { conditionApi } from '@/store/conditionApi';
import { getMapContent, listMapPins } from '@/theme/conditionMap';
import { spacing } from '@/theme/tokens';

function VehicleSummary({ overview }: { overview: VehicleOverview }) {
  const localizer = useLocalizer();
  const { t, formatOdometer } = localizer;
  const { hasLargeText, isNarrow } = useWindowClass();
  const { vehicle, condition } = overview;
  const count = condition.defects.length;
  return (
    <Row gap={spacing.cardGap}>
      <Column fill gap={spacing.xs} align="flex-start">
        <AppText role="heading" variant={isNarrow ? 'heading' : 'headline'}>
          {describeCondition(localizer, condition)}
        </AppText>
        <Row wrap>
          <StatusBadge {...describeStatus(localizer, condition.status)} />
          {count > 0 && <Paragraph>{t('condition.defectCount', { count })}</Paragraph>}
        </Row>
        <Paragraph>{joinDetails(describeModel(vehicle), formatOdometer(vehicle))}</Paragraph>
      </Column>
      {!hasLargeText && <VehiclePicture overview={overview} style={styles.picture} />}
    </Row>
  );
}

const VehicleDetail = memo(function VehicleDetail({ overview }: { overview: VehicleOverview }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { vehicle, condition } = overview;
  const vehicleId = vehicle.id;

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('vehicle.edit')}
      onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={vehicle.nickname} action={editButton} />}
      footer={<InspectionButton vehicleId={vehicleId} />}
    >
      <TwoColumns
        first={
          <>
            <ArchiveNotice vehicle={vehicle} />
            <VehicleSummary overview={overview} />
            <ConditionMapCard vehicleId={vehicleId} content={getMapContent(condition)} />
            <CheckTiles overview={overview} />
          </>
        }
        second={
          <>
            {condition.defects.length > 0 && (
              <DefectList
                vehicleId={vehicleId}
                defects={condition.defects}
                pins={listMapPins(condition.paint.defects)}
              />
            )}
            <PriceCard overview={overview} />
            <SellerQuestionsCard vehicleIds={[vehicleId]} />
            <ResolvedDefects overview={overview} />
            <RecentReports vehicleId={vehicleId} />
            <LatestInspectionRow vehicleId={vehicleId} />
            <ListCard>
              <TiresRow vehicleId={vehicleId} />
              <ConditionReportRow overview={overview} />
            </ListCard>
            {!isArchived(vehicle) && <DecisionList vehicle={vehicle} />}
          </>
        }
      />
    </Screen>
  );
});

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>) {
  const query = conditionApi.useGetVehicleOverviewQuery(route.params.vehicleId);
  return (
    <QueryScreen query={query} title="">
      {(overview) => <VehicleDetail overview={overview} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '26%' },
});
