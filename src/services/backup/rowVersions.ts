import isDeepEqual from 'fast-deep-equal';

export interface VersionedRow {
  id: string;
  updatedAt: number;
}

export function hasSameContent(first: object, second: object): boolean {
  return isDeepEqual({ ...first, updatedAt: null }, { ...second, updatedAt: null });
}

/**
 * Returns the version that was edited later, and the local one of two that tie. An edit in the
 * backup is to the whole row, so a null in one of `protectedColumns` can mean that the value was
 * entered only on this phone: it never erases that value. Format 1 did not date its edits, so in a
 * tie the backup supplies those columns where the local row lacks them.
 */
export function mergeVersions<Version extends VersionedRow>(
  localRow: Version,
  backupRow: Version,
  protectedColumns: readonly (keyof Version)[] = [],
): Version {
  if (backupRow.updatedAt < localRow.updatedAt) return localRow;
  const isBackupLater = backupRow.updatedAt > localRow.updatedAt;
  const row = { ...(isBackupLater ? backupRow : localRow) };
  for (const column of protectedColumns) row[column] ??= localRow[column] ?? backupRow[column];
  return row;
}
