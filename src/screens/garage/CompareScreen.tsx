import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DIAGRAM_FONT_SCALE, MaxFontScaleContext } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Chip, toggleSelection } from '@/components/common/Chip';
import { DisclaimerBar } from '@/components/common/DisclaimerBar';
import { StackHeader } from '@/components/common/Headers';
import { CHECK_ICONS } from '@/components/common/Icon';
import { Grid, Row } from '@/components/common/Layout';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { CandidateCard } from '@/components/garage/CandidateCard';
import { ComparisonTable } from '@/components/garage/ComparisonTable';
import { SellerQuestions } from '@/components/garage/SellerQuestions';
import { getIncompleteChecks, type VehicleOverview } from '@/domain/condition/computeCondition';
import { getSellerQuestions } from '@/domain/condition/sellerQuestions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CAPTURE_ROUTES } from '@/navigation/routes';
import { conditionApi } from '@/store/conditionApi';
import { spacing } from '@/theme/tokens';

const MIN_VEHICLE_COUNT = 2;
const MAX_VEHICLE_COUNT = 3;

/** Selects the most recently added candidates, or any vehicles when there are too few of those. */
function getInitialSelection(overviews: readonly VehicleOverview[]): string[] {
  const vehicles = overviews.map((overview) => overview.vehicle);
  const candidates = vehicles.filter((vehicle) => vehicle.purpose === 'evaluating');
  const selection = candidates.length >= MIN_VEHICLE_COUNT ? candidates : vehicles;
  return selection.slice(-MAX_VEHICLE_COUNT).map((vehicle) => vehicle.id);
}

function ComparisonResults({ overviews }: { overviews: readonly VehicleOverview[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <MaxFontScaleContext value={DIAGRAM_FONT_SCALE}>
        <Row align="stretch">
          {overviews.map((overview) => (
            <CandidateCard key={overview.vehicle.id} overview={overview} />
          ))}
        </Row>
      </MaxFontScaleContext>
      <ComparisonTable overviews={overviews} />
      <Grid>
        {overviews
          .filter((overview) => getSellerQuestions(overview).length > 0)
          .map((overview) => (
            <SellerQuestions key={overview.vehicle.id} overview={overview} />
          ))}
      </Grid>
      <Grid>
        {overviews.flatMap((overview) => {
          const { id: vehicleId, nickname } = overview.vehicle;
          return getIncompleteChecks(overview.condition).map((type) => (
            <Button
              key={`${vehicleId}-${type}`}
              label={t(`compare.runCheck.${type}`, { nickname })}
              icon={CHECK_ICONS[type]}
              variant="outline"
              onPress={() => navigation.navigate(CAPTURE_ROUTES[type], { vehicleId })}
            />
          ));
        })}
      </Grid>
    </>
  );
}

function Comparison({ overviews }: { overviews: readonly VehicleOverview[] }) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(() => getInitialSelection(overviews));
  const selection = overviews.filter(({ vehicle }) => selectedIds.includes(vehicle.id));

  return (
    <>
      {overviews.length > MIN_VEHICLE_COUNT && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chips}
          contentContainerStyle={styles.chipRow}
        >
          {overviews.map(({ vehicle: { id, nickname } }) => (
            <Chip
              key={id}
              label={nickname}
              isSelected={selectedIds.includes(id)}
              disabled={!selectedIds.includes(id) && selection.length === MAX_VEHICLE_COUNT}
              onPress={() => setSelectedIds(toggleSelection(selectedIds, id))}
            />
          ))}
        </ScrollView>
      )}
      {selection.length >= MIN_VEHICLE_COUNT ? (
        <ComparisonResults overviews={selection} />
      ) : (
        <MessageView
          illustration={<MessageIcon name="git-compare-outline" />}
          title={t('compare.choose')}
          message={t('compare.chooseMessage')}
        />
      )}
    </>
  );
}

export function CompareScreen() {
  const { t } = useTranslation();
  const query = conditionApi.useListVehicleOverviewsQuery();
  return (
    <Screen header={<StackHeader title={t('compare.title')} />} bottomBar={<DisclaimerBar />}>
      <QueryView query={query}>{(overviews) => <Comparison overviews={overviews} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, marginHorizontal: -spacing.screen },
  chipRow: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
