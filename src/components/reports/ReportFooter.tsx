import { useState } from 'react';

import type { ReportDetail } from '@/domain/reports/reportDetail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

import { ChangeCard } from './ChangeCard';
import { DeleteReportSheet } from './DeleteReportSheet';
import { NoteSheet } from './NoteSheet';
import { OdometerSheet } from './OdometerSheet';
import { Paragraph } from '../common/AppText';
import { Card, CardTitle, ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** What every complete report ends with: changes, the note and the actions. */
export function ReportFooter({ detail }: { detail: ReportDetail }) {
  const { t, formatOdometer } = useLocalizer();
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'note' | 'odometer' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { report, changeSummary } = detail;
  const { inspectionId } = report;

  return (
    <>
      {changeSummary && <ChangeCard summary={changeSummary} />}
      {report.note ? (
        <Card>
          <CardTitle icon="reader-outline" title={t('report.note')} />
          <Paragraph selectable>{report.note}</Paragraph>
        </Card>
      ) : null}
      <ListCard>
        <ListRow
          leading={<IconTile name="create-outline" />}
          title={t(report.note ? 'report.editNote' : 'report.addNote')}
          onPress={() => setOpenSheet('note')}
        />
        <ListRow
          leading={<IconTile name="speedometer-outline" />}
          title={t('odometer.label')}
          subtitle={formatOdometer(report) ?? t('odometer.missing')}
          onPress={() => setOpenSheet('odometer')}
        />
        {inspectionId !== null && (
          <ListRow
            leading={<IconTile name="scan-outline" />}
            title={t('inspection.title')}
            onPress={() => navigation.navigate('Inspection', { inspectionId }, { pop: true })}
          />
        )}
        <ListRow
          leading={<IconTile name="trash-outline" color={colors.urgent} />}
          title={t('report.delete')}
          titleColor={colors.urgent}
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'note' && <NoteSheet report={report} onClose={closeSheet} />}
      {openSheet === 'odometer' && <OdometerSheet detail={detail} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteReportSheet reportId={report.id} onClose={closeSheet} />}
    </>
  );
}
