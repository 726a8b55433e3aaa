import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { DisclaimerBar } from '@/components/common/DisclaimerBar';
import { StackHeader } from '@/components/common/Headers';
import { IconTile } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { ListRow } from '@/components/common/ListRow';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { QueryScreen, QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ComparisonShareSheet } from '@/components/garage/ComparisonShareSheet';
import { ComparisonSummary } from '@/components/garage/ComparisonSummary';
import { MissingChecks } from '@/components/garage/MissingChecks';
import { SellerQuestionsCard } from '@/components/garage/SellerQuestionsCard';
import { VehicleChoiceSheet } from '@/components/garage/VehicleChoiceSheet';
import { getInitialSelection, MIN_COMPARED_COUNT } from '@/domain/comparison/comparison';
import { isArchived, type Vehicle } from '@/domain/garage/vehicle';
import { useWindowClass } from '@/hooks/useLayout';
import { conditionApi } from '@/store/conditionApi';
import { garageApi } from '@/store/garageApi';
import { spacing } from '@/theme/tokens';

function Comparison({ vehicles }: { vehicles: readonly Vehicle[] }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const [openSheet, setOpenSheet] = useState<'choice' | 'share' | null>(null);
  const [chosenIds, setChosenIds] = useState(() => getInitialSelection(vehicles));
  const vehicleIds = vehicles.map(({ id }) => id).filter((id) => chosenIds.includes(id));
  const query = garageApi.useListOverviewsWithNotesQuery(vehicleIds);
  const overviews = query.data ?? [];
  const canCompare = overviews.length >= MIN_COMPARED_COUNT;
  const closeSheet = () => setOpenSheet(null);
  const scrollRef = useRef<ScrollView>(null);

  function chooseVehicles(ids: string[]) {
    setChosenIds(ids);
    closeSheet();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const shareButton = canCompare && (
    <IconButton
      icon="share-outline"
      label={t('compare.share')}
      onPress={() => setOpenSheet('share')}
    />
  );
  const hasChoice = vehicles.length > MIN_COMPARED_COUNT || vehicleIds.length < vehicles.length;
  return (
    <Screen
      header={<StackHeader title={t('compare.title')} action={shareButton} />}
      bottomBar={<DisclaimerBar />}
      scrollRef={scrollRef}
    >
      <QueryView query={query}>
        {() => (
          <Column style={isWide && styles.wideColumns}>
            <Column style={isWide && styles.wideSummary}>
              {canCompare ? (
                <ComparisonSummary overviews={overviews} isInteractive />
              ) : (
                <MessageView
                  illustration={<MessageIcon name="git-compare-outline" />}
                  title={t('compare.choose')}
                  message={t('compare.chooseMessage')}
                />
              )}
            </Column>
            <Column fill={isWide}>
              <SellerQuestionsCard vehicleIds={vehicleIds} />
              {hasChoice && (
                <ListCard>
                  <ListRow
                    leading={<IconTile name="git-compare-outline" />}
                    title={t('compare.chooseVehicles')}
                    subtitle={t('compare.chosenCount', {
                      chosenCount: vehicleIds.length,
                      totalCount: vehicles.length,
                    })}
                    onPress={() => setOpenSheet('choice')}
                  />
                </ListCard>
              )}
              {canCompare && <MissingChecks overviews={overviews} />}
            </Column>
          </Column>
        )}
      </QueryView>
      {openSheet === 'share' && <ComparisonShareSheet overviews={overviews} onClose={closeSheet} />}
      {openSheet === 'choice' && (
        <VehicleChoiceSheet
          vehicles={vehicles}
          initialIds={vehicleIds}
          onChoose={chooseVehicles}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function CompareScreen() {
  const { t } = useTranslation();
  const query = conditionApi.useListVehicleOverviewsQuery();
  return (
    <QueryScreen query={query} title={t('compare.title')}>
      {(overviews) => (
        <Comparison
          vehicles={overviews
            .map(({ vehicle }) => vehicle)
            .filter((vehicle) => !isArchived(vehicle))}
        />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  wideColumns: { flexDirection: 'row', gap: spacing.screen },
  wideSummary: { flex: 1.6 },
});
