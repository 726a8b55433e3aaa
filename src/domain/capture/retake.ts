import { findItemPosition, getItemTime, type CaptureItem } from './draft';
import type { Sequenced } from '../common/sequence';
import { canAmendReport, type PhotoReport } from '../reports/report';

function isBetween({ sequence }: Sequenced, first: Sequenced, second: Sequenced): boolean {
  return (
    sequence >= Math.min(first.sequence, second.sequence) &&
    sequence <= Math.max(first.sequence, second.sequence)
  );
}

/**
 * Returns true when the retaken `item` belongs in `report`: it was captured within the amendment
 * window, shows the same tire, and would not replace a later reading.
 */
export function canJoinReport(
  item: CaptureItem,
  report: PhotoReport,
  tireChanges: readonly Sequenced[],
): boolean {
  if (!canAmendReport(report, getItemTime(item).measuredAt)) return false;
  // A restore tells an added item from a removed one by its later sequence.
  if (item.sequence < report.sequence) return false;
  if (report.type === 'paint') return true;

  const reading = report.tireReadings.find(({ position }) => position === findItemPosition(item));
  if (reading && reading.sequence > item.sequence) return false;
  return !tireChanges.some(
    (change) => isBetween(change, report, item) || (reading && isBetween(change, reading, item)),
  );
}
