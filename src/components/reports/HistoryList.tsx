import { FlashList } from '@shopify/flash-list';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssessedReport } from '@/domain/reports/report';
import { useWindowClass } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import type { VehicleName } from '@/services/garage/vehicles';
import { spacing } from '@/theme/tokens';

import { ReportRow } from './ReportRow';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/Headers';
import { useBottomPadding } from '../common/Screen';

/** A month heading carries the first report of its month. */
interface HistoryItem {
  kind: 'month' | 'report';
  report: AssessedReport;
}

function insertMonthHeadings(reports: readonly AssessedReport[]): HistoryItem[] {
  return reports.flatMap((report, index): HistoryItem[] => {
    const isNewMonth = index === 0 || !isSameMonth(report.createdAt, reports[index - 1].createdAt);
    const item: HistoryItem = { kind: 'report', report };
    return isNewMonth ? [{ kind: 'month', report }, item] : [item];
  });
}

interface HistoryListProps {
  reports: readonly AssessedReport[];
  vehicles: readonly VehicleName[];
  header: ReactElement | null;
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function HistoryList({
  reports,
  vehicles,
  header,
  emptyState,
  onEndReached,
}: HistoryListProps) {
  const { formatDate, formatRelativeDate } = useLocalizer();
  const columnCount = useWindowClass().isWide ? 2 : 1;
  const paddingBottom = useBottomPadding();

  function renderItem({ item: { kind, report } }: { item: HistoryItem }) {
    if (kind === 'month') {
      return (
        <View style={styles.month}>
          <SectionHeader title={formatDate(report.createdAt, 'monthAndYear')} />
        </View>
      );
    }
    const vehicle = vehicles.find(({ id }) => id === report.vehicleId);
    return (
      <Card style={styles.report}>
        <ReportRow
          report={report}
          subtitle={joinDetails(vehicle?.nickname, formatRelativeDate(report.createdAt))}
        />
      </Card>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={insertMonthHeadings(reports)}
        renderItem={renderItem}
        keyExtractor={({ kind, report }) => `${kind}-${report.id}`}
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
  report: { flexGrow: 1, justifyContent: 'center', margin: spacing.xs, paddingVertical: 2 },
});
