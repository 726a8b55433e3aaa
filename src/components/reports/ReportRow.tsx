import type { Report } from '@/domain/report';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/localizer';
import { describeReportStatus, describeVerdict } from '@/i18n/reportText';

import { CHECK_ICONS, IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/Status';

export function ReportRow({ report, nickname }: { report: Report; nickname?: string }) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const date = localizer.formatRelativeDate(report.createdAt);
  return (
    <ListRow
      leading={<IconTile name={CHECK_ICONS[report.type]} />}
      title={describeVerdict(localizer, report)}
      subtitle={
        nickname ? joinDetails(nickname, date) : joinDetails(date, localizer.formatOdometer(report))
      }
      trailing={<StatusBadge {...describeReportStatus(localizer, report)} />}
      onPress={() => navigation.navigate('Report', { reportId: report.id })}
    />
  );
}
