import type { Defect } from '@/domain/condition/defect';
import { getDefectQuestion } from '@/domain/condition/sellerQuestions';
import type { Vehicle } from '@/domain/garage/vehicle';
import { useLocalizer } from '@/hooks/useLocalizer';
import { garageApi } from '@/store/garageApi';

import { useDefectNoteEditor } from './useDefectNoteEditor';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';

/** The repair quote of an open defect and, for a candidate, the seller's answer. */
export function DefectNoteCard({ vehicle, defect }: { vehicle: Vehicle; defect: Defect }) {
  const { t } = useLocalizer();
  const query = garageApi.useListDefectNotesQuery(vehicle.id);
  const { amount, sellerAnswer, startEditing, sheet } = useDefectNoteEditor(
    vehicle,
    defect,
    query.data ?? [],
  );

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
              onPress={startEditing}
            />
            {vehicle.purpose === 'evaluating' && (
              <ListRow
                leading={<IconTile name="chatbubbles-outline" />}
                title={t(sellerAnswer ? 'seller.answer' : 'seller.ask')}
                subtitle={sellerAnswer ?? t(`seller.questions.${getDefectQuestion(defect)}`)}
                onPress={startEditing}
              />
            )}
          </ListCard>
          {sheet}
        </>
      )}
    </QueryView>
  );
}
