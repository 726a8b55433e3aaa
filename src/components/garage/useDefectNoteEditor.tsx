import { useState } from 'react';

import type { Defect } from '@/domain/condition/defect';
import type { Vehicle } from '@/domain/garage/vehicle';
import { findDefectNote, type DefectNote } from '@/domain/price/cost';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatAmount } from '@/i18n/amountText';

import { DefectNoteSheet } from './DefectNoteSheet';
import { SheetPresence } from '../common/SheetPresence';

/** Returns what a defect's note says, and the `sheet` that edits it after `startEditing`. */
export function useDefectNoteEditor(
  vehicle: Vehicle,
  defect: Defect,
  notes: readonly DefectNote[],
) {
  const localizer = useLocalizer();
  const [isEditing, setIsEditing] = useState(false);
  const note = findDefectNote(notes, defect.subject);
  const repairQuote = note?.repairQuote ?? null;
  return {
    amount:
      repairQuote === null ? undefined : formatAmount(localizer, repairQuote, vehicle.currency),
    sellerAnswer: note?.sellerAnswer,
    startEditing: () => setIsEditing(true),
    sheet: (
      <SheetPresence>
        {isEditing && (
          <DefectNoteSheet
            vehicle={vehicle}
            defect={defect}
            note={note}
            onClose={() => setIsEditing(false)}
          />
        )}
      </SheetPresence>
    ),
  };
}
