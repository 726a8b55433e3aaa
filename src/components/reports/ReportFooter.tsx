import { useState } from 'react';

import type { ReportDetail } from '@/domain/reports/reportDetail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { databaseApi } from '@/store/databaseApi';
import { colors } from '@/theme/tokens';

import { ChangeCard } from './ChangeCard';
import { DeleteReportSheet } from './DeleteReportSheet';
import { NoteSheet } from './NoteSheet';
import { OdometerSheet } from './OdometerSheet';
import { Paragraph } from '../common/AppText';
import { Card, CardTitle, ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SheetPresence } from '../common/SheetPresence';

/** What every complete report ends with: changes, the note and the actions. */
export function ReportFooter({ detail }: { detail: ReportDetail }) {
  const { t, formatOdometer } = useLocalizer();
  const navigation = useAppNavigation();
  const [saveNote] = databaseApi.useSaveNoteMutation();
  const [correctOdometer] = databaseApi.useCorrectOdometerMutation();
  const [openSheet, setOpenSheet] = useState<'note' | 'odometer' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { report, changeSummary } = detail;
  const { inspectionId } = report;
  const noteTitle = t(report.note ? 'report.editNote' : 'report.addNote');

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
          title={noteTitle}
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
      <SheetPresence>
        {openSheet === 'note' && (
          <NoteSheet
            title={noteTitle}
            label={t('report.note')}
            placeholder={t('report.noteHint')}
            note={report.note}
            onSave={(note) => saveNote({ reportId: report.id, note }).unwrap()}
            onClose={closeSheet}
          />
        )}
      </SheetPresence>
      <SheetPresence>
        {openSheet === 'odometer' && (
          <OdometerSheet
            title={t('odometer.atCheck')}
            entry={report}
            previousOdometer={detail.previousOdometer}
            onSave={(reading) => correctOdometer({ reportId: report.id, reading }).unwrap()}
            onClose={closeSheet}
          />
        )}
      </SheetPresence>
      <SheetPresence>
        {openSheet === 'delete' && <DeleteReportSheet reportId={report.id} onClose={closeSheet} />}
      </SheetPresence>
    </>
  );
}
