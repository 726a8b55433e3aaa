import isDeepEqual from 'fast-deep-equal';

import { CodedError } from '@/domain/common/errors';

import { resolveDuplicateChanges } from './duplicateChanges';
import type { Row, TableName } from './format';
import type { MergeLog, RecordKind, RecordLabel } from './mergeLog';
import { mergeReports } from './mergeReports';
import type { RowReader } from './readRows';
import { hasSameContent, mergeVersions } from './rowVersions';
import { insertRows, selectLocalVersions, updateRow } from './tableAccess';
import { hasSqliteMessage, type Session } from '../database/openDatabase';

/** The tables in which each row is a record of its own, in insertion order. */
const RECORD_KINDS = {
  vehicles: 'vehicle',
  inspections: 'inspection',
  checklistAnswers: 'checklistAnswer',
  tireSets: 'tireSet',
  tires: 'tire',
  tireChanges: 'tireChange',
  defectResolutions: 'defectResolution',
  defectNotes: 'defectNote',
} as const satisfies Partial<Record<TableName, RecordKind>>;

type RecordTableName = keyof typeof RECORD_KINDS;
type RecordRow = Row<RecordTableName>;

/** The optional entries, which a null in the backup never erases. */
const PROTECTED_COLUMNS: { [Name in RecordTableName]?: (keyof Row<Name>)[] } = {
  vehicles: [
    'make',
    'model',
    'year',
    'vin',
    'engine',
    'powertrain',
    'coverPhoto',
    'askingPrice',
    'currency',
  ],
  checklistAnswers: ['note', 'photo'],
  tireSets: ['name', 'season', 'size'],
  defectNotes: ['repairQuote', 'sellerAnswer'],
};

function getRecordDate(row: RecordRow): number | null {
  if ('changedAt' in row) return row.changedAt;
  if ('resolvedAt' in row) return row.resolvedAt;
  if ('answeredAt' in row) return row.answeredAt;
  return 'completedAt' in row ? row.createdAt : null;
}

function createLabel(tableName: RecordTableName, row: RecordRow): RecordLabel {
  const vehicleId = 'vehicleId' in row ? row.vehicleId : row.id;
  return { kind: RECORD_KINDS[tableName], vehicleId, recordedAt: getRecordDate(row) };
}

function isTombstone(row: RecordRow): boolean {
  return (
    ('deletedAt' in row && row.deletedAt !== null) || ('undoneAt' in row && row.undoneAt !== null)
  );
}

async function mergeRecords<Name extends RecordTableName>(
  session: Session,
  tableName: Name,
  backupRows: Row<Name>[],
  log: MergeLog,
): Promise<void> {
  const localRowsById = await selectLocalVersions(session, tableName, backupRows);
  const newRows = [];
  for (const backupRow of backupRows) {
    const label = createLabel(tableName, backupRow);
    const localRow = localRowsById.get(backupRow.id);
    if (!localRow) {
      newRows.push(backupRow);
      if (!isTombstone(backupRow)) log.added.push(label);
      continue;
    }
    const row = mergeVersions<Row<Name>>(localRow, backupRow, PROTECTED_COLUMNS[tableName]);
    if (!isDeepEqual(row, localRow)) await updateRow(session, tableName, row);
    if (!hasSameContent(row, localRow)) log.updated.push(label);
    if (!hasSameContent(row, backupRow)) log.skipped.push({ ...label, reason: 'localVersionKept' });
  }
  await insertRows(session, tableName, newRows);
}

/** Merges every table by id. Of two versions of a record, the one edited later wins. */
export async function mergeRows(session: Session, readRows: RowReader, log: MergeLog) {
  try {
    const readDistinctRows = await resolveDuplicateChanges(session, readRows, log);
    for (const tableName of Object.keys(RECORD_KINDS) as RecordTableName[]) {
      await readDistinctRows(tableName, (rows) => mergeRecords(session, tableName, rows, log));
    }
    await mergeReports(session, readRows, log);
  } catch (cause) {
    if (!hasSqliteMessage(cause, 'constraint failed')) throw cause;
    throw new CodedError('BACKUP_DAMAGED', 'a row violates a constraint', { cause });
  }
}
