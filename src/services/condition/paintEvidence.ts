import { and, inArray, isNotNull, lt, ne, eq, sql, type SQL } from 'drizzle-orm';

import { getPaintSubject, getResolvedSequence } from '@/domain/condition/defect';
import type { PaintEvidence } from '@/domain/condition/history';
import { BODY_AREAS } from '@/domain/paint/bodyAreas';
import { DAMAGE_KINDS } from '@/domain/paint/paint';

import { getSequenceLimit, type EvidenceScope } from './evidenceScope';
import { media, paintFindings } from '../database/schema';
import { selectRows } from '../database/selectRows';
import { selectPhotos } from '../reports/photoRows';
import { IS_ACTIVE_FINDING } from '../reports/reportQueries';

const PAINT_SUBJECTS = BODY_AREAS.flatMap((area) =>
  DAMAGE_KINDS.map((kind) => getPaintSubject({ ...area, kind })),
);

type AreaTable = typeof media | typeof paintFindings;

function matchScope(table: AreaTable, scope: EvidenceScope): SQL | undefined {
  return and(
    lt(table.sequence, getSequenceLimit(scope)),
    scope.before && ne(table.reportId, scope.before.id),
  );
}

/** Looks up one row of `table` through its index for each of `items`, and selects its report. */
function selectReportIdPerItem(
  scope: EvidenceScope,
  table: AreaTable,
  { items, condition, order }: { items: readonly object[]; condition: SQL | undefined; order: SQL },
): SQL {
  const isMatch = and(
    eq(table.vehicleId, scope.vehicleId),
    sql`${table.zone} = item.value ->> 'zone' AND ${table.panel} IS item.value ->> 'panel'`,
    matchScope(table, scope),
    condition,
  );
  return sql`
    SELECT (SELECT ${table.reportId} FROM ${table} WHERE ${isMatch} ORDER BY ${table.sequence} ${order} LIMIT 1)
    FROM json_each(${JSON.stringify(items)}) AS item`;
}

/** Returns the reports with each area's latest photo, and each open defect's first and last finding. */
async function selectDecidingReportIds(scope: EvidenceScope): Promise<string[]> {
  const openFindings = {
    items: PAINT_SUBJECTS.map((subject) => ({
      ...subject,
      resolvedSequence: getResolvedSequence(scope.resolutions, subject),
    })),
    condition: and(
      sql`${paintFindings.kind} = item.value ->> 'kind'`,
      sql`${paintFindings.sequence} > item.value ->> 'resolvedSequence'`,
      IS_ACTIVE_FINDING,
    ),
  };
  const lookups = [
    selectReportIdPerItem(scope, media, {
      items: BODY_AREAS,
      condition: isNotNull(media.agingScore),
      order: sql`DESC`,
    }),
    selectReportIdPerItem(scope, paintFindings, { ...openFindings, order: sql`ASC` }),
    selectReportIdPerItem(scope, paintFindings, { ...openFindings, order: sql`DESC` }),
  ];
  const rows = await scope.session.values<[string | null]>(sql.join(lookups, sql` UNION `));
  return rows.flatMap(([reportId]) => reportId ?? []);
}

export async function selectPaintEvidence(scope: EvidenceScope): Promise<PaintEvidence> {
  const { session } = scope;
  const reportIds = await selectDecidingReportIds(scope);
  if (reportIds.length === 0) return { paintPhotos: [], paintFindings: [] };

  const matchRows = (table: AreaTable) =>
    and(inArray(table.reportId, reportIds), matchScope(table, scope));
  const photos = await selectPhotos(session, matchRows(media));
  return {
    paintPhotos: photos.filter((photo) => photo.type === 'paint'),
    paintFindings: await selectRows(session, paintFindings, matchRows(paintFindings)),
  };
}
