import { sum } from 'd3-array';

import type { VehicleOverview } from '../condition/computeCondition';
import { isSameSubject, type DefectSubject } from '../condition/defect';

export interface DefectNote {
  subject: DefectSubject;
  /** In the vehicle's currency. */
  repairQuote: number | null;
  sellerAnswer: string | null;
}

export interface OverviewWithNotes extends VehicleOverview {
  notes: DefectNote[];
}

export interface Cost {
  /** The sum of the quotes for the open defects. */
  quoteTotal: number;
  quotedCount: number;
  /** While this is above 0, both totals are lower bounds. */
  unquotedCount: number;
  /** The asking price plus `quoteTotal`; null without an asking price. */
  total: number | null;
}

export function findDefectNote(
  notes: readonly DefectNote[],
  subject: DefectSubject,
): DefectNote | undefined {
  return notes.find((note) => isSameSubject(note.subject, subject));
}

/** Adds up only what the user entered: a defect without a quote is counted, never estimated. */
export function computeCost(
  { vehicle, condition }: VehicleOverview,
  notes: readonly DefectNote[],
): Cost {
  const quotes = condition.defects.flatMap(
    ({ subject }) => findDefectNote(notes, subject)?.repairQuote ?? [],
  );
  const quoteTotal = sum(quotes);
  return {
    quoteTotal,
    quotedCount: quotes.length,
    unquotedCount: condition.defects.length - quotes.length,
    total: vehicle.askingPrice === null ? null : vehicle.askingPrice + quoteTotal,
  };
}
