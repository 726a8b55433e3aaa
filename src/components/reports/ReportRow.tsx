import { memo } from 'react';

import type { AssessedReport } from '@/domain/reports/report';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeReportStatus, describeVerdict } from '@/i18n/reportText';

import { CHECK_ICONS, IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/Status';

export const ReportRow = memo(function ReportRow({
  report,
  subtitle,
}: {
  report: AssessedReport;
  subtitle: string;
}) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile name={CHECK_ICONS[report.type]} />}
      title={describeVerdict(localizer, report)}
      subtitle={subtitle}
      trailing={<StatusBadge {...describeReportStatus(localizer, report)} />}
      trailingLabel={describeReportStatus(localizer, report).text}
      onPress={() => navigation.navigate('Report', { reportId: report.id })}
    />
  );
});
