import { useState } from 'react';

import type { Defect } from '@/domain/condition/defect';
import { getDefectQuestion } from '@/domain/condition/sellerQuestions';
import type { Vehicle } from '@/domain/garage/vehicle';
import { findDefectNote } from '@/domain/price/cost';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatAmount } from '@/i18n/amountText';
import { garageApi } from '@/store/garageApi';

import { DefectNoteSheet } from './DefectNoteSheet';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';

/** The repair quote of an open defect and, for a candidate, the seller's answer. */
export function DefectNoteCard({ vehicle, defect }: { vehicle: Vehicle; defect: Defect }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const query = garageApi.useListDefectNotesQuery(vehicle.id);
  const [isEditing, setIsEditing] = useState(false);
  const note = findDefectNote(query.data ?? [], defect.subject);
  const repairQuote = note?.repairQuote ?? null;
  const amount =
    repairQuote === null ? undefined : formatAmount(localizer, repairQuote, vehicle.currency);
  const sellerAnswer = note?.sellerAnswer;

  return (
    <QueryView query={query}>
      {() => (
        <>
          <ListCard>
            <ListRow
              leading={<IconTile name="construct-outline" />}
              title={t('price.repairQuote')}
              subtitle={amount ? undefined : t('price.addQuote')}
              trailing={amount && <AppText variant="subheading">{amount}</AppText>}
              trailingLabel={amount}
              onPress={() => setIsEditing(true)}
            />
            {vehicle.purpose === 'evaluating' && (
              <ListRow
                leading={<IconTile name="chatbubbles-outline" />}
                title={t(sellerAnswer ? 'seller.answer' : 'seller.ask')}
                subtitle={sellerAnswer ?? t(`seller.questions.${getDefectQuestion(defect)}`)}
                onPress={() => setIsEditing(true)}
              />
            )}
          </ListCard>
          {isEditing && (
            <DefectNoteSheet
              vehicle={vehicle}
              defect={defect}
              note={note}
              onClose={() => setIsEditing(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
