import type { ChangeSummary } from '@/domain/reports/reportChanges';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeChange } from '@/i18n/changeText';
import { TONE_COLORS, TONE_ICONS } from '@/theme/tones';

import { Paragraph } from '../common/AppText';
import { Card, CardTitle } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

export function ChangeCard({ summary }: { summary: ChangeSummary }) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  return (
    <Card>
      <CardTitle
        icon="git-compare-outline"
        title={t('changes.title', { date: formatDate(summary.previousCheckAt) })}
      />
      {summary.changes.length === 0 && <Paragraph>{t('changes.none')}</Paragraph>}
      {summary.changes.map((change) => {
        const { text, tone } = describeChange(localizer, change);
        return (
          <Row key={text}>
            <Icon name={TONE_ICONS[tone]} color={TONE_COLORS[tone]} />
            <Paragraph>{text}</Paragraph>
          </Row>
        );
      })}
    </Card>
  );
}
