import { least } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import isDeepEqual from 'fast-deep-equal';

import { convertDistance } from '@/domain/common/units';
import type { TireChangeAction } from '@/domain/tire/tireChanges';

import type { Row, TableName } from './format';
import type { MergeLog } from './mergeLog';
import type { RowReader } from './readRows';
import { updateRow } from './tableAccess';
import type { Session } from '../database/openDatabase';
import { tireChanges } from '../database/schema';

type ChangeRow = Row<'tireChanges'>;

/** Two people can record one change weeks apart, but nobody repeats a change this soon. */
const MAX_INTERVAL_MS = 30 * millisecondsInDay;
const MAX_DISTANCE_KM = 2000;

function normalizeAction(action: TireChangeAction): TireChangeAction {
  if (action.kind !== 'replacement') return action;
  return { ...action, positions: [...action.positions].sort() };
}

function getIntervalMs(first: ChangeRow, second: ChangeRow): number {
  return Math.abs(first.changedAt - second.changedAt);
}

function isSameChange(first: ChangeRow, second: ChangeRow): boolean {
  const getKm = ({ odometer, odoUnit }: ChangeRow) => convertDistance(odometer, odoUnit, 'km');
  return (
    first.vehicleId === second.vehicleId &&
    isDeepEqual(normalizeAction(first.action), normalizeAction(second.action)) &&
    getIntervalMs(first, second) <= MAX_INTERVAL_MS &&
    Math.abs(getKm(first) - getKm(second)) <= MAX_DISTANCE_KM
  );
}

function listExclusiveChanges(rows: ChangeRow[], otherRows: ChangeRow[]): ChangeRow[] {
  const otherIds = new Set(otherRows.map((row) => row.id));
  return rows.filter((row) => row.deletedAt === null && !otherIds.has(row.id));
}

/** The id of a tire that a replacement brought starts with the id of that change. */
function redirectTireId(tireId: string, localIdsByDuplicateId: Map<string, string>): string {
  return tireId.replace(/^.+(?=-\w+$)/, (id) => localIdsByDuplicateId.get(id) ?? id);
}

/**
 * Finds the tire changes that both phones recorded, each under its own id. The local row stands for
 * both, at the earlier date: readings since then were taken after the change. Resolves to a reader
 * that omits the duplicates.
 */
export async function resolveDuplicateChanges(
  session: Session,
  readRows: RowReader,
  log: MergeLog,
): Promise<RowReader> {
  const localRows = await session.select().from(tireChanges);
  const backupRows: ChangeRow[] = [];
  await readRows('tireChanges', (rows) => backupRows.push(...rows));

  const candidates = new Set(listExclusiveChanges(localRows, backupRows));
  const localIdsByDuplicateId = new Map<string, string>();
  for (const backupRow of listExclusiveChanges(backupRows, localRows)) {
    const matches = [...candidates].filter((row) => isSameChange(row, backupRow));
    const localRow = least(matches, (row) => getIntervalMs(row, backupRow));
    if (!localRow) continue;
    candidates.delete(localRow);
    localIdsByDuplicateId.set(backupRow.id, localRow.id);
    if (backupRow.sequence < localRow.sequence) {
      await updateRow(session, 'tireChanges', {
        ...backupRow,
        id: localRow.id,
        updatedAt: Date.now(),
      });
    }
    const { vehicleId, changedAt: recordedAt } = backupRow;
    log.skipped.push({ kind: 'tireChange', vehicleId, recordedAt, reason: 'duplicateChange' });
  }

  const redirectRow = <TableRow extends Row<TableName>>(row: TableRow): TableRow =>
    'manufactureYear' in row ? { ...row, id: redirectTireId(row.id, localIdsByDuplicateId) } : row;
  return (tableName, handleBatch) =>
    readRows(tableName, (rows) =>
      handleBatch(rows.filter((row) => !localIdsByDuplicateId.has(row.id)).map(redirectRow)),
    );
}
