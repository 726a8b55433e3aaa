import { FlashList } from '@shopify/flash-list';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import type { VehicleName } from '@/services/garage/vehicles';
import type { HistoryEntry } from '@/services/reports/history';
import { spacing } from '@/theme/tokens';

import { ReportRow } from './ReportRow';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/Headers';
import { useBottomPadding } from '../common/Screen';
import { InspectionRow } from '../inspection/InspectionRow';

/** A month heading carries the first entry of its month. */
interface HistoryItem {
  kind: 'month' | 'entry';
  entry: HistoryEntry;
}

function insertMonthHeadings(entries: readonly HistoryEntry[]): HistoryItem[] {
  return entries.flatMap((entry, index): HistoryItem[] => {
    const isNewMonth = index === 0 || !isSameMonth(entry.createdAt, entries[index - 1].createdAt);
    const item: HistoryItem = { kind: 'entry', entry };
    return isNewMonth ? [{ kind: 'month', entry }, item] : [item];
  });
}

interface HistoryListProps {
  entries: readonly HistoryEntry[];
  vehicles: readonly VehicleName[];
  header: ReactElement | null;
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function HistoryList({
  entries,
  vehicles,
  header,
  emptyState,
  onEndReached,
}: HistoryListProps) {
  const { formatDate, formatRelativeDate } = useLocalizer();
  const columnCount = useWindowClass().isWide ? 2 : 1;
  const paddingBottom = useBottomPadding();

  function renderItem({ item: { kind, entry } }: { item: HistoryItem }) {
    if (kind === 'month') {
      return (
        <View style={styles.month}>
          <SectionHeader title={formatDate(entry.createdAt, 'monthAndYear')} />
        </View>
      );
    }
    const vehicle = vehicles.find(({ id }) => id === entry.vehicleId);
    const subtitle = joinDetails(vehicle?.nickname, formatRelativeDate(entry.createdAt));
    return (
      <Card style={styles.entry}>
        {entry.kind === 'report' ? (
          <ReportRow report={entry.report} subtitle={subtitle} />
        ) : (
          <InspectionRow detail={entry.detail} subtitle={subtitle} />
        )}
      </Card>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={insertMonthHeadings(entries)}
        renderItem={renderItem}
        keyExtractor={({ kind, entry }) => `${kind}-${entry.id}`}
        getItemType={({ kind }) => kind}
        numColumns={columnCount}
        overrideItemLayout={(layout, { kind }) => {
          layout.span = kind === 'month' ? columnCount : 1;
        }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        onEndReached={onEndReached}
        // The default would keep the old first row in position and hide a new report above it.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.xs },
  header: { padding: spacing.xs },
  emptyState: { paddingHorizontal: spacing.xs },
  month: { paddingHorizontal: spacing.xs, paddingTop: spacing.cardGap },
  entry: { flexGrow: 1, justifyContent: 'center', margin: spacing.xs, paddingVertical: 2 },
});
