/*
 * Merges two versions of one report. The unit of a merge is an item: the recording, one paint
 * photo, or one tire position, each with its results. An item's rows refer only to each other.
 */
import { group, max, min, union } from 'd3-array';

import type { Row } from './format';
import { mergeVersions } from './rowVersions';

export const CONTENT_TABLE_NAMES = [
  'media',
  'engineFindings',
  'paintFindings',
  'tireReadings',
] as const;

type ReportRow = Row<'reports'>;
type Content = { [Name in (typeof CONTENT_TABLE_NAMES)[number]]: Row<Name>[] };
export type ReportVersion = Content & { report: ReportRow };

function splitIntoItems(content: Content): Map<string, Content> {
  const mediaByKey = group(content.media, (row) => row.tirePosition ?? row.id);
  const keys = union<string>(
    mediaByKey.keys(),
    content.tireReadings.map((row) => row.position),
  );
  return new Map(
    [...keys].map((key) => [
      key,
      {
        media: mediaByKey.get(key) ?? [],
        engineFindings: content.engineFindings,
        paintFindings: content.paintFindings.filter((row) => row.mediaId === key),
        tireReadings: content.tireReadings.filter((row) => row.position === key),
      },
    ]),
  );
}

function getEditTime(...rowLists: { updatedAt: number }[][]): number {
  return max(rowLists.flat(), (row) => row.updatedAt) ?? 0;
}

function hasResult({ media, engineFindings, tireReadings }: Content): boolean {
  const hasPaintResult = media.some((row) => row.agingScore !== null);
  return hasPaintResult || engineFindings.length > 0 || tireReadings.length > 0;
}

/**
 * Orders two versions of an item by their last edit. Format 1 did not date its edits, so a tie goes
 * to the version with a result, then to a measurement over a photo estimate, then to the lower depth.
 */
function compareItems(first: Content, second: Content): number {
  const criteria = [
    (item: Content) => getEditTime(item.media, item.tireReadings),
    (item: Content) => Number(hasResult(item)),
    (item: Content) => Number(item.tireReadings.some((row) => row.measurementMethod !== 'photo')),
    (item: Content) => -(item.tireReadings.at(0)?.minMm ?? 0),
  ];
  return criteria.map((getScore) => getScore(first) - getScore(second)).find(Boolean) ?? 0;
}

/** Findings are marked and dismissed one by one, so each is merged on its own. */
function mergeItem(localItem: Content, backupItem: Content): Content {
  const findingsById = new Map(localItem.paintFindings.map((row) => [row.id, row]));
  for (const row of backupItem.paintFindings) {
    findingsById.set(row.id, mergeVersions(findingsById.get(row.id) ?? row, row));
  }
  const laterItem = compareItems(backupItem, localItem) > 0 ? backupItem : localItem;
  return { ...laterItem, paintFindings: [...findingsById.values()] };
}

/** Removing an item advances its report's `updatedAt`, and leaves no other trace. */
function isEditedAfter(report: ReportRow, item: Content): boolean {
  return report.updatedAt > getEditTime(item.media, item.paintFindings, item.tireReadings);
}

/** A report has the sequence of the latest item that it was created with. */
function isOriginalItem(report: ReportRow, item: Content): boolean {
  const sequence = min([...item.media, ...item.tireReadings], (row) => row.sequence) ?? 0;
  return sequence <= report.sequence;
}

function mergeItems(local: ReportVersion, backup: ReportVersion): Content[] {
  const localItems = splitIntoItems(local);
  const backupItems = splitIntoItems(backup);
  const isBackupLater = backup.report.updatedAt > local.report.updatedAt;
  const items: Content[] = [];
  for (const [key, item] of localItems) {
    const backupItem = backupItems.get(key);
    // An item that was added afterwards may never have reached the other phone, so it stays.
    const isRemovedInBackup =
      isBackupLater && isOriginalItem(local.report, item) && isEditedAfter(backup.report, item);
    if (backupItem) items.push(mergeItem(item, backupItem));
    else if (!isRemovedInBackup) items.push(item);
  }
  for (const [key, item] of backupItems) {
    if (!localItems.has(key) && !isEditedAfter(local.report, item)) items.push(item);
  }
  // Each phone can have removed the items that the other kept.
  return items.length > 0 ? items : [...localItems.values()];
}

function countResults(content: Content): number {
  return [...splitIntoItems(content).values()].filter(hasResult).length;
}

export function mergeReportVersions(local: ReportVersion, backup: ReportVersion): ReportVersion {
  const items = mergeItems(local, backup);
  const content = {
    media: items.flatMap((item) => item.media),
    engineFindings: items.flatMap((item) => item.engineFindings),
    paintFindings: items.flatMap((item) => item.paintFindings),
    tireReadings: items.flatMap((item) => item.tireReadings),
  };
  const report = mergeVersions(local.report, backup.report, ['note']);
  // A later note must not hide the results of an analysis that finished on the other phone.
  const laterVersion = backup.report.updatedAt > local.report.updatedAt ? backup : local;
  if (countResults(content) > countResults(laterVersion)) {
    return { ...content, report: { ...report, status: 'complete', errorCode: null } };
  }
  return { ...content, report };
}
