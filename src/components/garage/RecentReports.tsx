import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { databaseApi } from '@/store/databaseApi';

import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/Headers';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { ReportRow } from '../reports/ReportRow';

const RECENT_REPORT_COUNT = 5;

export function RecentReports({ vehicleId }: { vehicleId: string }) {
  const { t, formatOdometer, formatRelativeDate } = useLocalizer();
  const navigation = useAppNavigation();
  const query = databaseApi.useListReportsQuery({ vehicleId, pageSize: RECENT_REPORT_COUNT });

  return (
    <>
      <SectionHeader
        title={t('vehicle.recentReports')}
        action={
          <Button
            label={t('trends.title')}
            icon="trending-up"
            variant="glass"
            size="small"
            onPress={() => navigation.navigate('Trends', { vehicleId })}
          />
        }
      />
      <QueryView query={query}>
        {(reports) => (
          <ListCard>
            {reports.length === 0 && (
              <ListRow
                leading={<IconTile name="document-text-outline" />}
                title={t('history.emptyTitle')}
                subtitle={t('vehicle.noReports')}
              />
            )}
            {reports.map((report) => (
              <ReportRow
                key={report.id}
                report={report}
                subtitle={joinDetails(formatRelativeDate(report.createdAt), formatOdometer(report))}
              />
            ))}
            {reports.length === RECENT_REPORT_COUNT && (
              <ListRow
                title={t('vehicle.allReports')}
                onPress={() =>
                  navigation.popTo('Tabs', {
                    screen: 'History',
                    params: { vehicleId, type: undefined },
                  })
                }
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
