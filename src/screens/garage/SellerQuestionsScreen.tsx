import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, StackHeader } from '@/components/common/Headers';
import { Grid } from '@/components/common/Layout';
import { MessageIcon, MessageView } from '@/components/common/MessageView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { QuestionCard } from '@/components/garage/QuestionCard';
import { listQuestionEntries } from '@/domain/condition/sellerQuestions';
import type { OverviewWithNotes } from '@/domain/price/cost';
import type { ScreenProps } from '@/navigation/routes';
import { garageApi } from '@/store/garageApi';

function QuestionSections({ overviews }: { overviews: readonly OverviewWithNotes[] }) {
  const { t } = useTranslation();
  const sections = overviews
    .map((overview) => ({ overview, entries: listQuestionEntries(overview) }))
    .filter(({ entries }) => entries.length > 0);
  if (sections.length === 0) {
    return (
      <MessageView
        illustration={<MessageIcon name="chatbubbles-outline" />}
        title={t('seller.emptyTitle')}
        message={t('seller.emptyMessage')}
      />
    );
  }
  return sections.map(({ overview, entries }) => (
    <Fragment key={overview.vehicle.id}>
      <SectionHeader title={overview.vehicle.nickname} count={entries.length} />
      <Grid>
        {entries.map((entry) => (
          <QuestionCard key={entry.question} overview={overview} entry={entry} />
        ))}
      </Grid>
    </Fragment>
  ));
}

export function SellerQuestionsScreen({ route }: ScreenProps<'SellerQuestions'>) {
  const { t } = useTranslation();
  const query = garageApi.useListOverviewsWithNotesQuery(route.params.vehicleIds);
  return (
    <Screen header={<StackHeader title={t('seller.ask')} />}>
      <QueryView query={query}>
        {(overviews) => <QuestionSections overviews={overviews} />}
      </QueryView>
    </Screen>
  );
}
