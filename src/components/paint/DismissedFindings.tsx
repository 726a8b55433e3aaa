import { StyleSheet } from 'react-native';

import type { PaintReport } from '@/domain/reports/report';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePaging } from '@/hooks/usePaging';
import { joinDetails } from '@/i18n/localizer';
import { describeFinding } from '@/i18n/paintText';
import { paintApi } from '@/store/paintApi';
import { spacing } from '@/theme/tokens';

import { Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function DismissedFindings({ report }: { report: PaintReport }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [setFindingDismissed] = paintApi.useSetFindingDismissedMutation();
  const { visibleItems, hiddenCount, showMore } = usePaging(
    report.paintFindings.filter(({ dismissedAt }) => dismissedAt !== null),
  );
  if (visibleItems.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Caption role="heading">{t('paint.dismissed')}</Caption>
      {visibleItems.map((finding) => (
        <ListRow
          key={finding.id}
          title={describeFinding(localizer, finding)}
          trailing={
            <Button
              label={t('paint.restore')}
              aria-label={joinDetails(t('paint.restore'), describeFinding(localizer, finding))}
              variant="glass"
              size="small"
              locksTaps
              onPress={() =>
                setFindingDismissed({ findingId: finding.id, isDismissed: false }).unwrap()
              }
            />
          }
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow title={t('paint.showMore', { hiddenCount })} onPress={showMore} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
