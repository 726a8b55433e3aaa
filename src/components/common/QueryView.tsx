import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/theme/tokens';

import { Button } from './Button';
import { StackHeader } from './Headers';
import { MessageIcon, MessageView } from './MessageView';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface Query<Data> {
  /** Undefined until loaded; null when the row has been deleted. */
  data?: Data | null;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

function QueryFallback({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <MessageView
        illustration={<MessageIcon name="alert-circle-outline" color={colors.attention} />}
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => query.refetch()} />
      </MessageView>
    );
  }
  if (query.data === undefined) return <Skeleton />;
  return (
    <MessageView
      illustration={<MessageIcon name="file-tray-outline" />}
      title={t('common.deletedTitle')}
      message={t('common.deletedMessage')}
    />
  );
}

/**
 * Defers new data, so that React renders it in slices between which the app handles input. Until
 * then it renders with the old data again, which costs nothing where the content is a `memo`.
 */
function useDeferredQuery<Data>(query: Query<Data>): Query<Data> {
  return { ...query, data: useDeferredValue(query.data) };
}

/** Shows the loading, error or deleted state until `query` has current data. */
export function QueryView<Data>({ query: latestQuery, children }: QueryViewProps<Data>) {
  const query = useDeferredQuery(latestQuery);
  return query.data && !query.isError ? children(query.data) : <QueryFallback query={query} />;
}

/** Like `QueryView`, for `children` that render a whole screen. */
export function QueryScreen<Data>({
  query: latestQuery,
  title,
  children,
}: QueryViewProps<Data> & { title: string }) {
  const query = useDeferredQuery(latestQuery);
  if (query.data && !query.isError) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
