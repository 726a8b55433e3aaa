import { eq, sql } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';

import type { Row } from './format';
import type { MergeLog, RecordLabel } from './mergeLog';
import type { RowReader } from './readRows';
import { CONTENT_TABLE_NAMES, mergeReportVersions, type ReportVersion } from './reportVersions';
import { hasSameContent } from './rowVersions';
import { insertRows, selectLocalVersions, updateRow } from './tableAccess';
import type { Session } from '../database/openDatabase';
import * as schema from '../database/schema';
import { INTERRUPTED_COLUMNS } from '../storage/recovery';

type ReportRow = Row<'reports'>;
type ContentRow = Row<(typeof CONTENT_TABLE_NAMES)[number]>;

/** The two versions of the row of a report that both sides have. */
interface ReportPair {
  localRow: ReportRow;
  backupRow: ReportRow;
}

function createLabel({ type, vehicleId, createdAt }: ReportRow): RecordLabel {
  return { kind: `${type}Report`, vehicleId, recordedAt: createdAt };
}

function createVersion(report: ReportRow): ReportVersion {
  return { report, media: [], engineFindings: [], paintFindings: [], tireReadings: [] };
}

/** Inserts the new reports with their content. Resolves to the known reports that differ. */
async function insertNewReports(session: Session, readRows: RowReader, log: MergeLog) {
  const pairsById = new Map<string, ReportPair>();
  const differingIds = new Set<string>();
  await readRows('reports', async (rows) => {
    const localRowsById = await selectLocalVersions(session, 'reports', rows);
    const newRows = [];
    for (const row of rows) {
      const backupRow = row.status === 'analysing' ? { ...row, ...INTERRUPTED_COLUMNS } : row;
      const localRow = localRowsById.get(row.id);
      if (!localRow) {
        newRows.push(backupRow);
        continue;
      }
      pairsById.set(row.id, { localRow, backupRow });
      if (!isDeepEqual(localRow, backupRow)) differingIds.add(row.id);
    }
    await insertRows(session, 'reports', newRows);
    log.added.push(...newRows.map(createLabel));
  });

  for (const tableName of CONTENT_TABLE_NAMES) {
    await readRows(tableName, async (rows: ContentRow[]) => {
      await insertRows(
        session,
        tableName,
        rows.filter((row) => !pairsById.has(row.reportId)),
      );
      const knownRows = rows.filter((row) => pairsById.has(row.reportId));
      if (knownRows.length === 0) return;
      const localRowsById = await selectLocalVersions(session, tableName, knownRows);
      for (const row of knownRows) {
        if (!isDeepEqual(localRowsById.get(row.id), row)) differingIds.add(row.reportId);
      }
    });
  }
  return [...differingIds].flatMap((id) => pairsById.get(id) ?? []);
}

/** This second pass keeps the content of the unchanged reports, the large majority, out of memory. */
async function readBackupVersions(readRows: RowReader, reportRows: ReportRow[]) {
  const versionsById = new Map(reportRows.map((row) => [row.id, createVersion(row)]));
  for (const tableName of CONTENT_TABLE_NAMES) {
    await readRows(tableName, (rows: ContentRow[]) => {
      for (const row of rows) {
        const versionRows: ContentRow[] | undefined = versionsById.get(row.reportId)?.[tableName];
        versionRows?.push(row);
      }
    });
  }
  return [...versionsById.values()];
}

async function selectLocalVersion(session: Session, report: ReportRow): Promise<ReportVersion> {
  const version = createVersion(report);
  for (const tableName of CONTENT_TABLE_NAMES) {
    const table = schema[tableName];
    const rows = await session
      .select()
      .from(table)
      .where(eq(table.reportId, report.id))
      .orderBy(sql`rowid`);
    (version[tableName] as ContentRow[]).push(...(rows as ContentRow[]));
  }
  return version;
}

function listRows(version: ReportVersion): object[] {
  return [version.report, ...CONTENT_TABLE_NAMES.flatMap<object>((name) => version[name])];
}

/** Returns true when `version` has the content of every row of `otherVersion`. */
function containsVersion(version: ReportVersion, otherVersion: ReportVersion): boolean {
  const rows = listRows(version);
  return listRows(otherVersion).every((other) => rows.some((row) => hasSameContent(row, other)));
}

async function replaceContent(session: Session, version: ReportVersion): Promise<void> {
  for (const tableName of CONTENT_TABLE_NAMES) {
    const table = schema[tableName];
    await session.delete(table).where(eq(table.reportId, version.report.id));
  }
  for (const tableName of CONTENT_TABLE_NAMES) {
    await insertRows(session, tableName, version[tableName]);
  }
}

export async function mergeReports(session: Session, readRows: RowReader, log: MergeLog) {
  const pairs = await insertNewReports(session, readRows, log);
  if (pairs.length === 0) return;
  const backupVersions = await readBackupVersions(
    readRows,
    pairs.map((pair) => pair.backupRow),
  );

  for (const [index, backup] of backupVersions.entries()) {
    const local = await selectLocalVersion(session, pairs[index].localRow);
    const merged = mergeReportVersions(local, backup);
    const label = createLabel(merged.report);
    if (!isDeepEqual(merged.report, local.report)) {
      await updateRow(session, 'reports', merged.report);
    }
    if (!containsVersion(local, merged) || !containsVersion(merged, local)) {
      await replaceContent(session, merged);
      log.updated.push(label);
    }
    if (!containsVersion(merged, backup)) {
      log.skipped.push({ ...label, reason: 'localVersionKept' });
    }
  }
}
