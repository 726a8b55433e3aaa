import { useTranslation } from 'react-i18next';

import { listQuestionEntries } from '@/domain/condition/sellerQuestions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { garageApi } from '@/store/garageApi';
import { colors } from '@/theme/tokens';

import { ListCard } from '../common/Card';
import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** Counts the questions for the sellers of `vehicleIds`, and opens them. */
export function SellerQuestionsCard({ vehicleIds }: { vehicleIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: overviews = [] } = garageApi.useListOverviewsWithNotesQuery(vehicleIds);
  const entryLists = overviews.map(listQuestionEntries).filter((list) => list.length > 0);
  const entries = entryLists.flat();
  if (entries.length === 0) return null;

  const answeredCount = entries.filter((entry) => entry.isAnswered).length;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="chatbubbles-outline" color={colors.accent} />}
        title={
          entryLists.length > 1
            ? t('seller.countForSeveral', { questionCount: entries.length })
            : t('seller.count', { count: entries.length })
        }
        subtitle={t('seller.answeredCount', { answeredCount })}
        onPress={() => navigation.navigate('SellerQuestions', { vehicleIds })}
      />
    </ListCard>
  );
}
