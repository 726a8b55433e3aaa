import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { TabHeader } from '@/components/common/Headers';
import { TwoColumns } from '@/components/common/Layout';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/common/SelectField';
import { HistoryList } from '@/components/reports/HistoryList';
import { CHECK_TYPES } from '@/domain/common/check';
import type { TabRoutes } from '@/navigation/routes';
import type { HistoryFilter } from '@/services/reports/history';
import { databaseApi } from '@/store/databaseApi';

type TypeFilter = NonNullable<HistoryFilter['type']> | 'all';

export function HistoryScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'History'>) {
  const { t } = useTranslation();
  const { data: vehicles = [] } = databaseApi.useListVehiclesQuery();
  // The filter lapses when its vehicle is deleted.
  const vehicleId = vehicles.find(({ id }) => id === route.params?.vehicleId)?.id;
  const type = route.params?.type;
  const query = databaseApi.useListHistoryInfiniteQuery({ vehicleId, type });
  const isHistoryEmpty = !vehicleId && !type && query.currentData?.pages[0].length === 0;

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage();
  }

  function clearFilters() {
    navigation.setParams({ vehicleId: undefined, type: undefined });
  }

  const header = <TabHeader title={t('history.title')} subtitle={t('history.subtitle')} />;
  if (isHistoryEmpty) {
    return (
      <Screen header={header}>
        <MessageView
          illustration={<MessageIcon name="document-text-outline" />}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button label={t('history.openGarage')} onPress={() => navigation.navigate('Garage')} />
        </MessageView>
      </Screen>
    );
  }

  const filters = (
    <TwoColumns
      first={
        <SegmentedControl<TypeFilter>
          label={t('history.type')}
          segments={[
            { value: 'all', label: t('history.allTypes') },
            ...CHECK_TYPES.map((value) => ({ value, label: t(`checks.${value}`) })),
            {
              value: 'inspection',
              label: t('history.inspections'),
              accessibilityLabel: t('inspection.title'),
            },
          ]}
          value={type ?? 'all'}
          onChange={(value) => navigation.setParams({ type: value === 'all' ? undefined : value })}
          isDense
        />
      }
      second={
        <SelectField
          icon="car-sport-outline"
          label={t('history.vehicle')}
          options={[
            { value: undefined, label: t('history.allVehicles') },
            ...vehicles.map(({ id, nickname }) => ({ value: id, label: nickname })),
          ]}
          value={vehicleId}
          onChange={(id) => navigation.setParams({ vehicleId: id })}
        />
      }
    />
  );
  const noMatchState = (
    <MessageView
      illustration={<MessageIcon name="funnel-outline" />}
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}
    >
      <Button label={t('history.clearFilters')} onPress={clearFilters} />
    </MessageView>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <QueryView query={query}>
        {({ pages }) => (
          <HistoryList
            entries={pages.flat()}
            vehicles={vehicles}
            header={filters}
            emptyState={noMatchState}
            onEndReached={loadNextPage}
          />
        )}
      </QueryView>
    </Screen>
  );
}
